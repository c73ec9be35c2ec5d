// An order that names a page, a run of questions or two things can be taken a portion at a time, in its own words.
import { capitalise } from '../../text/words';

const QUESTIONS =
  /^((?:Answer|Do|Complete|Solve|Practi[sc]e) (?:.* )?)(question|problem|task card)s (\d+)[-–](\d+)\b(?!.*\b(?:odd|even))(.*)$/;
const ITEM = String.raw`(?:\d+|an?|one|two|three|four|five) (?:[\w-]+ )?[\w-]+`;
const TWO_THINGS = new RegExp(`^(Pick up|Get|Collect|List|Write|Draw|Add|Find|Give) (${ITEM}) and (${ITEM})$`);
const TWO_VERBS =
  /^(Draw|Sketch|Cut out|Read|Copy|Measure|Count|Trace) and (label|colou?r|annotate|complete|record|write|sort) ((?:the|an?|your|each|\d+) .+)$/;
const PLACE_IN_A_BOOK = /^(?:Read|Do|Answer|Complete|Solve|Practi[sc]e) (?:.*? )?(page|chapter)s? (\d+)/;

function runsOfQuestions(order: string, room: number): string[] | undefined {
  const [, lead, name, from, to, rest] = QUESTIONS.exec(order) ?? [];
  const total = Number(to) - Number(from) + 1;
  if (!(total > 1)) return undefined;
  const length = Math.min(room, total);
  const start = (run: number) => Number(from) + Math.ceil((run * total) / length);
  return Array.from({ length }, (_, run) => {
    const [first, last] = [start(run), start(run + 1) - 1];
    return `${lead}${first === last ? `${name} ${first}` : `${name}s ${first}-${last}`}${rest}`;
  });
}

function halves(order: string): string[] | undefined {
  const [, verb, thing, other] = TWO_THINGS.exec(order) ?? [];
  if (verb) return [`${verb} ${thing}`, `${verb} ${other}`];
  const [, first, second, object] = TWO_VERBS.exec(order) ?? [];
  if (second) return [`${first} ${object}`, `${capitalise(second)} ${object!.replace(/^(?:an? |(?=\d))/, 'the ')}`];
  return /^(?:Read|Listen|Watch) .* twice$/.test(order)
    ? [order.replace(/twice$/, 'once'), order.replace(/twice$/, 'again')]
    : undefined;
}

/** At most `room` cards that together say what `order` says. */
export function portionsOf(order: string, room: number): string[] {
  const portions = runsOfQuestions(order, room) ?? halves(order) ?? [order];
  const [, unit, number] = PLACE_IN_A_BOOK.exec(order) ?? [];
  return unit && portions.length < room ? [`Turn to ${unit} ${number}`, ...portions] : portions;
}
