// A sentence stays whole unless the words after a cut are surely something of their own.
import { firstWord } from '../../lesson/verbs';
import { isAnOrder } from '../../task/items/orders';
import { wordCount } from '../../text/words';
import { isOneOf, isWork, jobOf, LIKELY, pieceOf, standsAlone, SURE, type Part } from './part';

const LONGEST_LABEL = 4;
const BANS = /\b(?:do not|don['’]?t|never|must not|mustn['’]t|avoid|not allowed to) \w/i;
const OPENS_A_LIST = /^(?::| [-–—] | that | which | including )/;
const QUALIFIES =
  /^(?:(?:one|each|both) (?:as|from|for|on|about|of|must|with)|using|including|showing|explaining|or|not|but|so|because|which) /;
const ONLY_A_SIZE = /^(?:at least |about )?\S+ (?:\w+ )?(?:paragraphs?|sentences?|words)(?: \(.*)?$/i;

/** Whether the words after a cut only finish what came before it. */
function belongsTo(last: Part, part: Part, isLineOfAList: boolean): boolean {
  // In "Do not copy and paste", the ban covers both.
  if (BANS.test(last.words) && !/then|;| - /.test(part.joint)) return true;
  if (isOneOf(last, 'chat', 'threat')) return !standsAlone(part) || part.sureness < SURE;
  if (isOneOf(part, 'chat', 'threat', 'due', 'optional') && part.sureness > SURE) return false;
  if (last.label === 'feature' && /^(?:try to )?use\b/i.test(last.words)) return !part.isOrder || part.sureness < SURE;
  if (isWork(part) ? part.isOrder || part.joint.includes('then') : part.isOrder && wordCount(part.text) > 5)
    return false;
  if (part.joint !== ': ' && QUALIFIES.test(part.text)) return !pieceOf(last) || !part.isIncluded;
  if (part.isIncluded && !isLineOfAList) return false;
  const isOwnWork = standsAlone(part) && (part.sureness > LIKELY || part.label === 'questions');
  if (pieceOf(last))
    return (
      (isOneOf(part, 'prompt', 'heading', 'chat') && part.sureness > LIKELY) ||
      (part.joint === ' and ' && (!isOwnWork || !part.text.includes(' ')))
    );
  if (last.label === 'heading') return !isOwnWork && part.sentence === 0 && !/\d/.test(part.text);
  if (part.joint === ' with ' || (part.joint === ' and ' && /^(?:compare|contrast)\b/i.test(last.words))) return true;
  if (!isWork(last)) return !isOwnWork && (isOneOf(last, 'prompt', 'due', 'optional') || part.joint === ' and ');
  if (isLineOfAList || OPENS_A_LIST.test(part.joint)) return true;
  if (ONLY_A_SIZE.test(part.text) && isOneOf(last, 'paragraph', 'log', 'ending', 'opening') && !last.isListed)
    return last.isOrder || last.label === 'log';
  if (last.isOrder && (/: | with /.test(last.words) || (part.joint === ' and ' && !/^\d/.test(part.text))))
    return !(isOwnWork && part.sureness > SURE && part.words.includes(' '));
  // "Page 4, adding fractions" names the same work twice.
  if (isOwnWork) return last.label === 'questions' && part.label === 'questions' && !/\d|sheet/.test(part.text);
  return last.isOrder || !jobOf(last)?.isAPart || part.joint === ' and ' || isOneOf(part, 'prompt', 'chat');
}

/** "Spellings: learn the list" and "Must include: a map" open with a name for what follows. */
function onlyIntroduces([first, next, ...rest]: readonly Part[]): boolean {
  if (!first || !next || !/^(?::| [-–—]) $/.test(next.joint) || pieceOf(first)) return false;
  if (first.isOrder)
    return /^(?:remember|don['’]t forget)$/i.test(first.words) || (first.label === 'unknown' && rest.some(standsAlone));
  return wordCount(first.text) <= LONGEST_LABEL && (!standsAlone(first) || standsAlone(next));
}

/** In "colour, cut and glue the pictures", the verbs share one object. */
const sharesAnObject = (last: Part, part: Part, isFirst: boolean) =>
  part.isOrder &&
  (/^\w+(?:, \w+)+$/.test(last.words)
    ? last.isOrder
    : /^(?:in (?:pairs|groups(?: of \w+)?),? )?\w+$/i.test(last.words) &&
      isAnOrder(`${last.words.split(' ').pop()} it`) &&
      (isFirst || part.joint === ' and '));

/** In "learn your lines and the song", the objects share one verb. */
const sharesAVerb = (last: Part, part: Part) =>
  last.isOrder &&
  !part.isOrder &&
  part.joint === ' and ' &&
  (last.label === 'memorise' ? /^(?:an?|the|your|\d+) / : /^\d+ /).test(part.text) &&
  isOneOf(last, 'memorise', 'read', 'watch') &&
  isOneOf(part, 'content', 'memorise', 'read', 'watch', 'poem', 'feature', 'rule');

/** In "Lab report: rates of reaction", the one thing after the colon is no section of the piece. */
const isItsTopic = (last: Part, part: Part, parts: readonly Part[]) =>
  !!pieceOf(last) &&
  part === parts.at(-1) &&
  /^(?::| [-–—]) $/.test(part.joint) &&
  part.label === 'content' &&
  !part.isIncluded;

export function rejoined(parts: readonly Part[], isLineOfAList: boolean): Part[] {
  const kept: Part[] = [];
  for (const part of parts) {
    if (kept.length === 1 && part === parts[1] && onlyIntroduces(parts))
      kept[0] = {
        ...kept[0]!,
        label: 'heading',
        isOrder: false,
        isListed: /includ|need|have|^SC$|criteria|remember/i.test(kept[0]!.text),
      };
    const last = kept.at(-1);
    if (!last) {
      kept.push(part);
      continue;
    }
    const both = { text: last.text + part.joint + part.text, words: last.words + part.joint + part.text };
    if (sharesAnObject(last, part, kept.length === 1)) {
      const main = (jobOf(last)?.minutes ?? 0) > (jobOf(part)?.minutes ?? Infinity) ? last : part;
      kept.splice(-1, 1, { ...main, ...both, joint: last.joint, isOrder: true });
    } else if (
      kept.length === 1 &&
      last.label === 'content' &&
      !last.isOrder &&
      !last.isListed &&
      part.isOrder &&
      part.joint === ', '
    )
      kept[0] = { ...part, ...both, joint: '' };
    else if (sharesAVerb(last, part))
      kept.push({ ...part, label: last.label, isOrder: true, words: `${firstWord(last.words)} ${part.text}` });
    else if (isItsTopic(last, part, parts) || belongsTo(last, part, isLineOfAList))
      kept.splice(-1, 1, { ...last, ...both });
    else {
      const isListed = part.isListed || last.isListed || (!!pieceOf(last) && !part.isOrder);
      // Among a piece's contents, words that cannot be placed are most likely more of them.
      const isUnplaced = part.label === 'heading' || (!isWork(part) && !part.isOrder && part.sureness < LIKELY);
      const isATopic = last.label !== 'heading' && isUnplaced && isListed;
      kept.push({ ...part, isListed, label: isATopic ? 'content' : part.label });
    }
  }
  return kept;
}
