import { characterCount, oneLine } from '../text/words';

const CLASS_LIMIT = 40;
const NAME_LIMIT = 40;

/** Names typed or pasted one to a line, or with commas. Two children may share a name, so repeats stay. */
export function readNames(typed: string, limit = CLASS_LIMIT): { names: string[]; problem?: string } {
  const rows = typed
    .split(/[\n\r]/)
    .map((line) => ({
      line,
      parts: line
        .split(/[\t,،，、;]/)
        .map(oneLine)
        .filter(Boolean),
    }))
    .filter(({ parts }) => parts.length > 0);
  // A register has one child a line, as "Surname, Forename" or in two columns.
  const isRegister = rows.length > 1 && rows.every(({ parts }) => parts.length === 2);
  const names = rows.flatMap(({ line, parts }) =>
    isRegister ? (line.includes(',') ? parts.reverse() : parts).join(' ') : parts,
  );
  if (names.length > limit) return { names, problem: `That is ${names.length} names. Use ${limit} or fewer.` };
  const long = names.findIndex((name) => characterCount(name) > NAME_LIMIT);
  if (long < 0) return { names };
  return { names, problem: `Name ${long + 1} has more than ${NAME_LIMIT} characters. Put each name on its own line.` };
}
