// What the teacher says is hard for the pupil, so that the script can answer each thing.
import type { Kit } from '../../compose/kit';
import type { Situation } from '../../practice/situations/situation';
import { ANY_WORRY, WORRIES } from '../../practice/situations/worries';
import type { Worry } from '../../practice/situations/worry';
import { isAffirming } from '../../safety/affirming';
import { isEasyToRead } from '../../safety/reading';
import weights from '../../sorters/script-worries.json';
import { sorterFrom } from '../../sorters/sorter';
import { isLeftOut } from '../../task/left-out';
import { isClause } from './clause';
import type { Particulars } from './particulars';
import { isThing } from './sentences';
import type { Said } from './roles';

const SURE = 0.4;
/** Where the teacher says that something is hard, the only question is which worry it is. */
const LEAST = { saidToBeHard: 0.3, withNoRival: 0.15, otherwise: 0.75 };
const CLEAR_LEAD = 5;
const ASIDES_READ = 8;
const PIECES_READ = 4;
const MOST_WORRIES = 3;
const CHARACTERS_READ = 200;

const IN_QUOTES = /(?<!\w)['‘"“][^'’"”]{2,30}['’"”]/g;

const OF_THE_BODY = /\b(?:eyes?|look\w*|still|quiet hands|flap\w*|rock\w*|hum\w*|stim\w*|normal|jump\w*|fidget\w*)\b/i;

const SAYS_IT_IS_HARD =
  /\b(?:worr|scare|afraid|fear|frighten|terrif|anxi|nervous|dread|phobi|panic|hate|upset|distress|unsure|struggl|overwhelm|think|thought|believ|ask|finds|hard|sensitive|won['’]t wear|what (?:if|happens)|last (?:time|year)|n['’]t (?:like|cope|stand|bear|want))/i;
/** An account of getting on with people names many things in passing. Only these are worth an answer there. */
const AMONG_PEOPLE = [
  'hope',
  'masking',
  'hearing-no',
  'unfair',
  'crowds',
  'noise',
  'in-trouble',
  'laughed-at',
  'mistakes',
  'touch',
];

const NAMES_A_WORRY =
  /\b(?:worrie[ds]|anxious|nervous|scared|afraid|frightened|terrified|distressed) (?:about|of) ([^,"“]+)$|\b(?:worrie[ds]|anxious|nervous|scared|afraid|frightened|terrified|distressed|(?<=^|s?he )thinks) (?:that )?([^,"“]+)$/i;
const A_FEARED_THING = /\b(?:wrong|fail|lose|laugh|last|trouble|die|sent|has to|never|not|no one|nobody)\b/;

const sort = sorterFrom(weights);

/** A worry that the library has no answer to is still named, in the teacher's words. */
function ownWorry({ words }: Said, inPupilsVoice: Particulars['inPupilsVoice']): Worry[] {
  const [, thing, belief] = NAMES_A_WORRY.exec(words) ?? [];
  const isSound = thing ? isThing(thing) || /^(?:being|not|\w{3,}ing) /.test(thing) : belief && isClause(belief);
  // What a pupil only "thinks" may be a hope.
  if (/\bthinks\b/.test(words) && !A_FEARED_THING.test(words)) return [];
  const feel = inPupilsVoice(`I might worry ${thing ? `about ${thing}` : `that ${belief}`}.`);
  if (!isSound || !isEasyToRead(feel) || !isAffirming(feel) || isLeftOut(feel)) return [];
  return [{ ...ANY_WORRY, feel }];
}

/** In the order that they are named. Each thing in a list is sorted by itself, or the first would hide the rest. */
export async function worriesIn(
  kit: Kit,
  { asides, inPupilsVoice }: Particulars,
  { id, lenses }: Situation,
  isDrill: boolean,
): Promise<Worry[]> {
  const ofThePupil = asides
    .filter(({ chance, isAskedFor }) => !(isAskedFor ?? chance('request') >= SURE) && chance('staff') < SURE)
    .slice(0, ASIDES_READ);
  const isHard = ofThePupil.some(({ words }) => SAYS_IT_IS_HARD.test(words));
  const isHope = ({ words, chance }: Said) => chance('hope') >= SURE && !A_FEARED_THING.test(words);

  async function labelsOf(aside: Said): Promise<string[]> {
    if (isHope(aside)) return ['hope'];
    const pieces = aside.words
      .slice(0, CHARACTERS_READ)
      .replace(IN_QUOTES, '')
      .replace(/\bnothing about .*/, '')
      .split(/,? (?:and|or) |, /, PIECES_READ)
      .map((piece) => piece.replace(/^(?:mainly|mostly|especially|also|what (?:happens )?if)(?: of| about)? /i, ''))
      .filter((piece) => /\w/.test(piece));
    return (await Promise.all(pieces.map((piece) => sort(kit, piece)))).flatMap(([best, next]) => {
      const standsOut = isHard && best!.chance >= Math.max(LEAST.withNoRival, CLEAR_LEAD * next!.chance);
      return standsOut || best!.chance >= (isHard ? LEAST.saidToBeHard : LEAST.otherwise) ? best!.label : [];
    });
  }

  const labels = await Promise.all(ofThePupil.map(labelsOf));
  const isToMask = asides.some(({ words, chance }) => chance('masking') >= SURE && OF_THE_BODY.test(words));
  const known = [...new Set([...(isToMask ? ['masking'] : []), ...labels.flat()])]
    .filter((label) => !lenses.includes('social') || AMONG_PEOPLE.includes(label))
    .flatMap((label) => WORRIES.find((worry) => worry.id === label) ?? [])
    .filter((worry) => (isDrill ? worry.inADrill : worry.answer) && !worry.notFor?.includes(id));
  const unknown = isDrill ? [] : ofThePupil.filter((_, at) => labels[at]!.length === 0);
  return [...known, ...unknown.flatMap((aside) => ownWorry(aside, inPupilsVoice)).slice(0, 1)].slice(0, MOST_WORRIES);
}
