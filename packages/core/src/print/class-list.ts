import { characterCount, oneLine } from '../text/words';

export const CLASS_LIMIT = 40;
const NAME_LIMIT = 40;

/** Names typed or pasted one to a line, or with commas. Two children may share a name, so repeats stay. */
export function readNames(typed: string, limit = CLASS_LIMIT): { names: string[]; problem?: string } {
  const names = typed
    .split(/[\n\r\t,،，、;]/)
    .map(oneLine)
    .filter(Boolean);
  if (names.length > limit) return { names, problem: `That is ${names.length} names. Use ${limit} or fewer.` };
  const long = names.findIndex((name) => characterCount(name) > NAME_LIMIT);
  if (long < 0) return { names };
  return { names, problem: `Name ${long + 1} has more than ${NAME_LIMIT} characters. Put each name on its own line.` };
}
