// Notes drop "a" and "the". Whether a phrase wants one depends on its head noun.
import { wordSet } from '../text/words';

const NOT_COUNTED = wordSet(`
  advice air applause art assembly attention bedtime breakfast cake children chocolate christmas clay company dinner
  dough drama easter eid encouragement equipment exercise experience feet food football fruit fun gum halloween help
  homework humor humour information juice lego lunch lunchtime math milk minecraft money movement mud music noise notice
  paper pasta pe people pizza play playdough playtime pokemon practice praise preparation pressure putty quiet rain
  reassurance recess roblox routine sand school science shade silence slime soccer space staff support tack teeth time toast
  transport warning water weather work yoga
`);
const DETERMINED =
  /^(?:an?|the|my|his|her|their|our|no|not|some|one|two|three|\d+|lots|some\w+|any\w*|extra|more|when|what|how|to|being|if|mum|mom|dad|m(?:rs?|s|iss)|dr|\S+['’]s?)\b|^\w+ing\b(?<!reading|swimming|sleeping|talking|climbing|changing|cooking|building|seating|writing|morning|evening|spelling|drumming|training|boxing|hearing)|^\w+ing(?:$| (?:a|an|the|my|his|her|it|to|in|on|at|up|with|for|things)\b)/i;
const AFTER_THE_HEAD =
  /(?: (?:in|at|on|with|by|for|of|to|from|near|next|this|tomorrow|today|before|after|during|out|that|and|or|nearby)\b|[,(/:]).*/i;

/** Whether the phrase is about one countable thing and has nothing before it to say which. */
export function lacksArticle(phrase: string): boolean {
  const words = phrase.replace(AFTER_THE_HEAD, '').trim().split(' ');
  const head = words[words.length - 1]!;
  const isName = /^\p{Lu}\p{Ll}/u.test(head);
  const isCountedHere =
    /\b(?:school|class|christmas|nativity) play$|\b(?:quiet|safe|calm) space$|minute warning$|^(?:first|last) day$|^class assembly$|packed lunch$/i.test(
      words.join(' '),
    );
  if (
    (DETERMINED.test(phrase) && !/^\d+[- ](?:night|day|week|hour|minute) \w/.test(phrase)) ||
    isName ||
    /\d$/.test(head)
  )
    return false;
  return (
    isCountedHere ||
    !(NOT_COUNTED.has(head.toLowerCase()) || /(?:[^su]s|\w{3}ing|(?<!ral|fami|assemb)ly|ed|^day)$/i.test(head))
  );
}

const articleFor = (phrase: string) =>
  /^(?:same|(?:end|front|back) of)\b/i.test(phrase) ? 'the' : /^(?:[aeio]|u[mp])/i.test(phrase) ? 'an' : 'a';

export const withArticle = (phrase: string): string =>
  lacksArticle(phrase) ? `${articleFor(phrase)} ${phrase}` : phrase;
