// Reads the interests that a teacher lists, and finds each one's world.
import { INTERESTS } from '../../practice/interests';
import { openWorld, type World } from '../../practice/interests/interest';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';
import { beforeRemark, isRequest } from './remarks';

const MOST_INTERESTS = 3;
const MOST_INTEREST_WORDS = 6;
const DISLIKE =
  /\b(?:hates?|dislikes?|not|never|scared|afraid|nothing|none|unsure|no idea|dunno)\b|n['’]t\b|\bdoesnt\b/i;
const LEAD_IN =
  /^.{0,40}?\b(?:loves?|likes?|enjoys?|into|obsessed with|interested in|fascinated by|fan of|mad (?:about|on)|knows (?:everything|all) about|anything (?:about|to do with)) /i;
const FILLER =
  /^(?:(?:also|maybe|mainly|mostly|especially|esp|particularly|really|just|and|watching|playing|collecting|all things|anything) )+/iu;
const COMPANY = / (?:with (?:his|her|their|my|grand\w+|mum|mom|dad|nan)\b.*|stuff|etc|a lot|at the moment)$/i;
// “Buses - knows every route” says more about one interest, and names no second.
const ABOUT_THE_STUDENT =
  /^(?:knows|can|will|has|is|talks|tells|reads|watches|plays|spends|wants|goes|brings|could|would|all|every\w*)\b/i;
const BETWEEN = /[,;/\n()+]|\.(?: |$)| but | [–—-] | (?=esp(?:ecially)?\b)/;

export interface NamedInterest {
  /** As the teacher wrote it. */
  name: string;
  world: ReturnType<typeof openWorld>;
  /** The library's entry, if it has one. */
  id?: string;
}

export function interestNames(text: string): string[] {
  const names = text
    .split(BETWEEN)
    .filter((piece) => !DISLIKE.test(piece) && !isRequest(piece))
    .flatMap((piece) => piece.replace(LEAD_IN, '').split(/(?<!dungeons|kings|\bd) (?:and|&) /i))
    .map((piece) =>
      beforeRemark(
        withoutFullStop(piece.trim())
          .replace(FILLER, '')
          .replace(COMPANY, '')
          .replace(/^(?:his|her|their) (?=.*s$)/i, '')
          .replace(/\b(?:his|her)\b/i, 'their'),
      ),
    )
    .filter(
      (name) => /\p{L}/u.test(name) && !ABOUT_THE_STUDENT.test(name) && name.split(' ').length <= MOST_INTEREST_WORDS,
    );
  return [...new Set(names)];
}

function recognise(name: string): NamedInterest {
  // The longest cue is the most telling: "true crime" over "podcasts", "American football" over "football".
  const [match] = INTERESTS.map((entry) => ({ entry, length: entry.cue.exec(name)?.[0].length ?? 0 }))
    .filter(({ length }) => length > 0)
    .sort((a, b) => b.length - a.length);
  const slots = Object.entries(match?.entry.world ?? openWorld(name));
  const world = Object.fromEntries(slots.map(([slot, text]) => [slot, fill(text, { name })])) as World;
  return { name, world, id: match?.entry.id };
}

/** The interests to build on, those that the library knows first. An example in brackets adds no second world. */
export function readInterests(text: string): NamedInterest[] {
  const asides = interestNames([...text.matchAll(/\(([^()]*)\)/g)].map(([, aside]) => aside).join(','));
  const all = interestNames(text).map(recognise);
  const known = all.filter(({ id }, at) => id && all.findIndex((other) => other.id === id) === at);
  const unknown = all.filter(({ id, name }) => !id && (known.length === 0 || !asides.includes(name)));
  return [...known, ...unknown].slice(0, MOST_INTERESTS);
}
