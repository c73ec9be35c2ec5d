// The teacher's own details, in the pupil's voice. A script never tells a child about their unwanted behaviour.
import { firstPersonVoice } from '../../account/first-person';
import { hasFiniteVerb } from '../../account/grammar';
import { isAffirming } from '../../safety/affirming';
import { isEasyToRead } from '../../safety/reading';
import { isLeftOut } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { capitalise, listOf, oneLine, uncapitalise, withoutFullStop, wordsOf } from '../../text/words';

const MOST_FACTS = 10;
const FRAGMENT = 4;
const OPENING_SENTENCES = 2;
const ABOUT_BEHAVIOUR =
  /\b(?:hit(?:s|ting)?|kick\w*|bit(?:es|ing)|scream\w*|shout\w*|swear\w*|thr[oe]w\w*|push(?:es|ing)|grab\w*|snatch\w*|melt ?downs?|refus\w+|cr(?:ies|ied|ying)|r[ua]ns? (?:off|away|out|into)|bolts?|hid(?:es)?|struggl\w+|upset|angry|anxious|worried|scared|terrified|panic\w*|hates?|behav\w+|can['’]?t cope|distress\w*|disrupt\w*|autis\w+|adhd|diagnos\w+|rude|in trouble|not allowed|only (?:at|during) (?:break|lunch|play)|last time|instead of holding|script|story about|be good|(?:happy|proud|sad|cross) (?:when|if))\b|\bmakes? (?:\w+ ){1,2}(?:happy|proud|sad)\b/i;
const UNSAFE =
  /\b(?:(?:hit|fight|push)\w* (?:\w+ )?back|stand up to|ignor\w+|(?:keep|is) (?:it )?(?:a )?secret|(?:not|never|n['’]t) (?:to )?tell|tales|just (?:joking|playing|a joke)|tak(?:e|es|ing) (?:\w+ ){1,2}time|finish\w*|(?:stay|wait|remain)\w* (?:inside|behind|in the class\w*|until)|go(?:es)? back|fetch|collect|hid(?:e|ing)|lift\b|elevator|(?:not|never|isn['’]t) (?:a )?real|only a (?:drill|practice))\b/i;
// A list of unsafe advice can never be whole, so a script about safety takes only these kinds of detail.
const WHEN_WHERE_WHO =
  /\b(?:meet\w*|lines? up|(?:go|goes|sit|sits) (?:to|in)|(?:walks?|be|stays?) with|(?:tell|talk to|find) (?:M(?:rs?|s|iss)|an adult|any|the|his|her)|(?:on|next|this) (?:\w+day|week)|tomorrow|sounds? like|(?:alarm|signal|bell|exit|office|room) is)\b|^\w+day\b/i;
const A_COMFORT =
  /\b(?:ear ?(?:defenders|plugs)|headphones|holding|fidget|teddy|toy|cards?|warning|knowing|buddy|friend|M(?:rs?|s|iss)|adult|breath\w*|counting|chew\w*|pictures?|drawing|writing|squeez\w+)\b/i;
const A_PLAN =
  /\b(?:will(?! not| only)|died|(?:is|are) (?:doing|replacing|going|starting|moving|having|getting|coming|leaving|visiting|changing)|next (?:week|term|month|year)|tomorrow|(?:on|this|next) \w+day|in (?:january|february|march|april|may|june|july|september|october|november|december))\b/i;
const WHEN = /^(?:(on|at|in) )?(?:(\w+day)|(\d{1,2}(?:[.:]\d\d)? ?(?:am|pm)|\d{1,2}[.:]\d\d)|next|tomorrow)\b/i;

// Kindly meant, but nobody can be sure of it, and a script that turns out false is not trusted again.
const A_PROMISE =
  /\b(?:(?:won['’]?t|will not|doesn['’]?t|does not|not going to|never) (?:\w+ )?(?:hurt|feel|be (?:scary|loud|hard|sad)|happen again|leave|die|go away)|nothing (?:bad|to (?:worry|be|fear))|no need to (?:worry|be)|painless|promise\w*|(?:will|['’]ll|going to) (?:all )?(?:be (?:\w+ )?(?:fine|ok|okay|alright|fun|easy|great|better|safe|happy|kind|nice)|love|enjoy|like|have (?:\w+ )?fun|get better|make (?:\w+ ){0,3}friends|win|pass)|(?:gone|went) to sleep|just sleeping)\b/i;

const isFitForScript = (text: string) =>
  !A_PROMISE.test(text) && !ABOUT_BEHAVIOUR.test(text) && !isLeftOut(text) && isAffirming(text);

/** Literally true, with no orders. */
const soften = (text: string) =>
  text
    .replace(/\b(?:must|should)(?: not|n['’]t)\b/g, 'will try not to')
    .replace(/\b(?:must|should)\b/g, 'will need to')
    .replace(/\balways\b/g, 'usually');

const OPENS_WITH_NAME =
  /^(?:(?!\w+ing )[A-Z]\w+[ -][A-Z\d]|(?:M(?:rs?|s|iss)|Christmas|Easter|Diwali|Eid|Halloween|\w+day)\b)/;
const asPhrase = (line: string) => (OPENS_WITH_NAME.test(line) ? line : uncapitalise(line));

const NEEDS_THE =
  /^(?=(?:(?:first|last|new|fire|whole|school) )?(?:alarm|bell|visit|day|coach|bus|train|trip|journey|pool|hall|room|test|exam|teacher|nurse|dentist|doctor|lesson|show|play|party|appointment|photographer|needle|injection|flight|funeral|drill|toilet|classroom|house|performance|race|match) (?:is|will|has|takes|lasts|leaves|starts|ends|comes|might|may|can)\b)/i;
const LOST_APOSTROPHE = /\b(do|does|did|is|are|was|has|have|wo|ca)nt\b/g;

/** Notes leave out the small words that a child reading alone needs. */
function inFull(note: string): string {
  const fact = note.replace(LOST_APOSTROPHE, '$1n’t').replace(/(\d) ?mins?\b/g, '$1 minutes');
  if (NEEDS_THE.test(fact)) return `The ${uncapitalise(fact)}`;
  if (/^(?:takes|lasts|starts|ends|finishes) /i.test(fact)) return `It ${uncapitalise(fact)}`;
  if (/^(?:can|may|will) /i.test(fact)) return `I ${uncapitalise(fact)}`;
  if (hasFiniteVerb(fact)) return fact;
  if (/^(?:M(?:rs?|s|iss)|Dr) \w+$/.test(fact)) return `${fact} will be there`;
  if (/^same /i.test(fact)) return `It is the ${uncapitalise(fact)}`;
  if (/^(?:in|at|on|with|by|after|before|during|outside|inside|due)\b/i.test(fact))
    return `It is ${uncapitalise(fact)}`;
  if (/^(?:lots of|no) /i.test(fact)) return `There will be ${uncapitalise(fact)}`;
  if (/^(?:about )?\d+ ?(?:min|hour|day|night|week)s?\w*$/i.test(fact))
    return `It lasts about ${fact.replace(/^about /i, '')}`;
  return fact;
}

/** A few words with no verb, which no rule can safely make into a sentence. */
const isFragment = (sentence: string) =>
  wordsOf(sentence).length <= FRAGMENT && !hasFiniteVerb(sentence) && !/^\w+s (?!\w+ing)\w+/.test(sentence);

/** Sentences as they are, and then the fragments in short lists. */
function factLines(facts: string[], voice: (sentence: string) => string): string[] {
  const lines = facts.map((fact) => asSentence(soften(voice(fact))));
  const notes = lines.filter(isFragment).map((line) => withoutFullStop(asPhrase(line)));
  const lists = notes.flatMap((_, at) =>
    at % 3 === 0 ? `${at === 0 ? 'Good' : 'Also good'} to know: ${notes.slice(at, at + 3).join(', ')}.` : [],
  );
  return [...lines.filter((line) => !isFragment(line)), ...lists];
}

function asSentence(fact: string): string {
  const when = !hasFiniteVerb(fact) && WHEN.exec(fact);
  if (!when) return `${inFull(fact)}.`;
  return when[1]
    ? `It is ${uncapitalise(fact)}.`
    : when[2]
      ? `It is on ${fact.replace(/day,? (?=\d{1,2}(?:[.:]|\s?[ap]m))/, 'day at ')}.`
      : when[3]
        ? `It is at ${fact}.`
        : `It is ${uncapitalise(fact)}.`;
}

const shortSentences = (text: string) =>
  sentencesOf(text).flatMap((sentence) => {
    const line = withoutFullStop(oneLine(sentence).replace(/^[-*•] ?/, ''));
    const notes = line.split(', ');
    const isNotes =
      notes.length > 1 &&
      notes.every(
        (note) => wordsOf(note).length <= FRAGMENT + 1 && !/^(?:and|then|but|so)\b| (?:and|or) /.test(note),
      ) &&
      !/^\w+day, \d/.test(line) &&
      (!hasFiniteVerb(notes[0]!) || (notes.every((note) => note.includes(' ')) && notes.length > 2));
    if (isNotes) return notes;
    const isMixed = !isEasyToRead(line) || !isFitForScript(line);
    return line.split(isMixed ? /; |,? (?:and|but|so|because) (?=(?:he|she|they|we|it|there|the|is|gets)\b)/ : /; /);
  });

export interface Particulars {
  /** What the situation itself says will happen. */
  opening: string[];
  facts: string[];
  helps: string[];
  leftOut: string[];
}

const withArticle = (topic: string) =>
  topic
    .replace(
      /^(?=(?:first|last|next|Year \d+) |(?:\w+(?<!ing|\ba|the|my|our) )?(?:play|concert|disco|fair|residential)$)/,
      'the ',
    )
    .replace(/^(?=new (?:class|school|house|TA|timetable|seat|step\w+)\b)/, 'a ')
    .replace(
      /^(?=(?:(?:school|class|new|supply|cover|substitute|fire|dentist|doctor|hospital) )?(?:drill|trip|visit|party|teacher|baby|test|change)\b)/,
      'a ',
    );

function openingOf(situation: string, voice: (sentence: string) => string): string[] {
  return shortSentences(situation)
    .slice(0, OPENING_SENTENCES)
    .flatMap((sentence, index) => {
      const line = voice(sentence);
      if (!isFitForScript(sentence) || /\b(?:needs?|wants?|finds?|should|must|how to)\b/i.test(sentence)) return [];
      const isActivity =
        /^\w{3,}ing (?:to|a|an|the|his|her|their|in|on|up|with|for)\b/i.test(sentence) &&
        !/\b(?:is|are|was|he|she)\b/.test(sentence);
      if (!isActivity && hasFiniteVerb(sentence)) return A_PLAN.test(sentence) ? [`${line}.`] : [];
      return index === 0 && wordsOf(sentence).length > 1 ? [`This is about ${withArticle(asPhrase(line))}.`] : [];
    });
}

function helpLines(pieces: string[], voice: (sentence: string) => string): string[] {
  const isSentence = (piece: string) => /^(?:he|she|they|I|it|we|can)\b|\bhelps?\b/i.test(piece);
  const things = pieces
    .filter((piece) => !isSentence(piece))
    .map((piece) => {
      const thing = voice(piece.replace(/^likes /i, ''));
      return /^M(?:rs?|s|iss)\b/.test(thing) || (thing.startsWith(piece[0]!) && pieces[0] !== piece)
        ? thing
        : uncapitalise(thing);
    });
  const groups = isEasyToRead(`One two three four five ${things.join(' and ')}`)
    ? [things]
    : things.map((thing) => [thing]);
  return [
    ...groups
      .filter((group) => group.length > 0)
      .map((group) => `${group.length > 1 ? 'These things' : 'This'} can help me: ${listOf(group)}.`),
    ...pieces.filter(isSentence).map((piece) => `${capitalise(voice(piece.replace(/^can /i, 'I can ')))}.`),
  ];
}

export function readParticulars(
  inputs: { situation: string; facts: string; helps: string },
  aboutSafety: boolean,
): Particulars {
  const account = [inputs.situation, inputs.facts, inputs.helps].join('\n');
  const voice = firstPersonVoice(account);
  const isUsable = (text: string) =>
    isFitForScript(text) &&
    (!aboutSafety || (!UNSAFE.test(text) && (WHEN_WHERE_WHO.test(text) || A_COMFORT.test(text))));
  const allFacts = shortSentences(inputs.facts).filter(Boolean);
  const facts = allFacts.slice(0, MOST_FACTS);
  const helps = sentencesOf(inputs.helps)
    .flatMap((sentence) => withoutFullStop(sentence).split(/[,;] ?(?:and )?/))
    .map(oneLine)
    .filter(Boolean);
  const isShown = (fact: string) => isUsable(fact) && isEasyToRead(asSentence(soften(fact)));
  return {
    opening: aboutSafety ? [] : openingOf(inputs.situation, voice).filter(isEasyToRead),
    facts: factLines(facts.filter(isShown), voice),
    helps: helpLines(helps.filter(isUsable), (piece) => firstPersonVoice(account)(piece)),
    leftOut: [
      ...allFacts.slice(MOST_FACTS),
      ...facts.filter((fact) => !isShown(fact)),
      ...helps.filter((help) => !isUsable(help)),
    ],
  };
}
