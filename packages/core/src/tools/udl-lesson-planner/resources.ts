import { isRealWord } from '../../practice/pupil-words/dictionary';
import type { UdlOption } from '../../practice/udl-options/option';
import { RESOURCE_USES } from '../../practice/udl-options/resources';
import { fill } from '../../text/template';
import { listOf, overlap, uncapitalise, withoutFullStop } from '../../text/words';

const MOST_USES = 6;
const ALIKE = 0.3;
const MOST_NAME_WORDS = 4;
const LACKING =
  /\b(?:no|none|not|nothing|without|broken|banned|locked|unavailable|(?:is|are|wi-?fi|internet) down|n\/a)\b|n['’]t\b/i;
const AMOUNT =
  /^(?:(?:we have|I have|just|only|a few|an?|the|some|one|two(?! colou?r)|three|four|five|six|ten|\d+x?|(?:class )?sets? of|lots of|access to|1:1) )+/i;
const PLACE =
  /\b(?:hall|gym|room|suite|lab|studio|space|grounds|playground|field|garden|kitchen|pool|library|outdoors?|area|yards?|sinks?|oval|court|carpet|rug|classroom)$/i;
const HAZARD =
  /\b(?:acids?|HCl|iodine|chemicals|bunsens?|burners?|kni(?:fe|ves)|woks?|ovens?|hobs?|(?:hack)?saws?|needles|glue guns?|kettles?|goggles|water baths?)\b/i;
const REWARD = /\b(?:prizes?|rewards?|stickers|\w*dojo|points|(?:clip|sticker|behaviou?r) charts?)\b/i;
/** A name ends where a remark on it starts, as in “the hall if it is free”. */
const REMARK = / (?:if|when|that['’]?s|which|for|from|w\/|with|on|in|x ?\d+|\d+ (?:between|per|each)|plus)(?!\w).*/i;
const A_SENTENCE = /\b(?:is|are|was|has|have|comes|goes|works?|I|we|they|it|them)\b/i;
const STATIONERY = /^(?:pens?|pencils?|paper|exercise books|copies|jotters|whiteboard|usual\b.*|basics?)$/i;

export interface Resources {
  options: UdlOption[];
  /** What pupils will handle. */
  equipment: string[];
}

/** A person, a brand or a title, none of which is handed round. */
const A_NAME = /\p{Lu}\p{Ll}|\p{Lu}$/u;

/** An ordinary word has its capital only because it opens the list. */
const inMidSentence = (name: string) =>
  !A_NAME.test(name.slice(1)) && isRealWord(name.split(' ')[0]!.toLowerCase()) ? uncapitalise(name) : name;

function namesIn(typed: string): string[] {
  return typed
    .replace(/\([^()]*\)/g, '')
    .split(/[,;\n]|\. |(?<!\b(?:red|blue|green|yellow|black|white|hot|big|large)) and | but /)
    .filter((piece) => !LACKING.test(piece))
    .map((piece) => withoutFullStop(piece.trim()).replace(AMOUNT, '').replace(REMARK, ''))
    .filter((name) => !A_SENTENCE.test(name))
    .filter((name) => /\p{L}/u.test(name) && name.split(' ').length <= MOST_NAME_WORDS)
    .filter((name) => !PLACE.test(name) && !STATIONERY.test(name) && !REWARD.test(name))
    .map(inMidSentence);
}

/** What the teacher says is missing or broken. */
export const lackingIn = (typed: string): string[] =>
  typed.split(/[,;.] /).filter((piece) => LACKING.test(piece) && piece.includes(' '));

/** A use for each resource that the library knows, unless one of the options `taken` already says much the same. */
export function readResources(typed: string, taken: readonly UdlOption[]): Resources {
  const names = namesIn(typed);
  const useOf = (name: string) => RESOURCE_USES.find(({ cue }) => cue.test(name));
  const uses = [...new Set(names.flatMap((name) => useOf(name) ?? []))]
    .filter(({ option }) => !taken.some(({ udl, text }) => udl === option.udl && overlap(text, option.text) > ALIKE))
    .slice(0, MOST_USES);
  const equipment = names.filter(
    (name) => !useOf(name) && !A_NAME.test(name) && !/interpreter|parents|volunteer/.test(name),
  );
  const options = uses.map((use) => ({
    ...use.option,
    text: fill(use.option.text, { resource: listOf(names.filter((name) => useOf(name) === use)) }),
  }));
  const hazards = names.filter((name) => HAZARD.test(name));
  const setOut = `Show the safety rules for the ${listOf(hazards)} while you model, and leave them on a picture card at each table.`;
  return { equipment, options: hazards.length > 0 ? [...options, { udl: '4.2', text: setOut }] : options };
}
