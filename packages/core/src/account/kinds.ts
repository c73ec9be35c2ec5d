// Kinds of thing whose members share their vocabulary but not their steps: an oboe and a clarinet both have a reed.
import type { Skill } from '../practice/skills/skill';

const INSTRUMENTS =
  /\b(?:clarinet|bassoon|oboe|cor anglais|sax(?:ophone)?|flute|piccolo|fife|recorder|(?:tin|penny) whistle|bagpipe|chanter|harmonica|ocarina|accordion|concertina|trumpet|cornet|trombone|horn|euphonium|tuba|violin|viola|cello|double bass|harp|guitar|ukulele|banjo|mandolin|sitar|piano|xylophone|glockenspiel)(?=s?\b)/g;
const SPORTS =
  /\b(?:table tennis|tennis|badminton|pickleball|volleyball|basketball|netball|cricket|hockey|lacrosse|rugby|golf)\b/g;

/** Whether the skill is for one instrument or sport, and the request names only others. */
export function isForAnotherOfItsKind({ name, phrases, cue }: Skill, text: string): boolean {
  const own = [name, ...phrases].join(' ').toLowerCase();
  return [INSTRUMENTS, SPORTS].some((kind) => {
    const [asked, taught] = [text.toLowerCase().match(kind), own.match(kind)];
    return asked && taught && !asked.some((member) => taught.includes(member) || cue?.source.includes(member));
  });
}
