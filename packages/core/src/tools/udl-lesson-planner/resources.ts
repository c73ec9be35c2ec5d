import type { UdlOption } from '../../practice/udl-options/option';
import { RESOURCE_USES } from '../../practice/udl-options/resources';
import { fill } from '../../text/template';
import { listOf, withoutFullStop } from '../../text/words';

const MOST_USES = 3;
const MOST_NAME_WORDS = 4;
const LACKING = /\b(?:no|none|not|nothing|without|broken|n\/a)\b|n['’]t\b/i;
const AMOUNT =
  /^(?:(?:we have|I have|just|only|an?|the|some|one|two|three|four|five|six|ten|\d+x?|(?:class )?sets? of|lots of|a few|access to|1:1) )+/i;
const PLACE =
  /\b(?:hall|gym|room|suite|lab|studio|space|grounds|playground|field|garden|kitchen|pool|library|outdoors?|classroom)$/i;
const HAZARD =
  /\b(?:acids?|HCl|iodine|chemicals|bunsens?|burners?|kni(?:fe|ves)|woks?|ovens?|hobs?|saws?|needles|glue guns?|kettles?|goggles|water baths?)\b/i;
const STATIONERY = /^(?:pens?|pencils?|paper|exercise books|usual\b.*|basics?)$/i;

export interface Resources {
  options: UdlOption[];
  /** What pupils will handle. */
  equipment: string[];
}

function namesIn(typed: string): string[] {
  return typed
    .replace(/\([^()]*\)/g, '')
    .split(/[,;\n]|\. | and | but /)
    .filter((piece) => !LACKING.test(piece))
    .map((piece) => withoutFullStop(piece.trim()).replace(AMOUNT, ''))
    .filter((name) => /\p{L}/u.test(name) && name.split(' ').length <= MOST_NAME_WORDS)
    .filter((name) => !PLACE.test(name) && !STATIONERY.test(name));
}

/** A use for each resource that the library knows, and one option that covers the rest. */
export function readResources(typed: string): Resources {
  const names = namesIn(typed);
  const useOf = (name: string) => RESOURCE_USES.find(({ cue }) => cue.test(name));
  const uses = [...new Set(names.flatMap((name) => useOf(name) ?? []))].slice(0, MOST_USES + 1);
  const equipment = names.filter((name) => !useOf(name));
  const options = uses.map((use) => ({
    ...use.option,
    text: fill(use.option.text, { resource: listOf(names.filter((name) => useOf(name) === use)) }),
  }));
  const setOut = `Introduce the ${listOf(equipment)} while you model${HAZARD.test(typed) ? ', with the safety rules' : ''}, so that every pupil has seen what to do before their turn.`;
  return { equipment, options: equipment.length > 0 ? [...options, { udl: '4.2', text: setOut }] : options };
}
