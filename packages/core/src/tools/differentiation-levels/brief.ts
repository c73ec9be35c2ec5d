// A goal often names its work and the parts of it with no verb: "Book talk. Hook, summary, theme".
import { isJob, type Item } from '../../task/items/item';
import { readTask, type SetTask } from '../../task/items/read';
import { isPiece, namedIn, objectOf, orderFor, standingOf } from '../../task/named-work';
import { capitalise } from '../../text/words';

/** A "project" says nothing of what is made. */
function namesAPiece(words: string): boolean {
  const named = namedIn(words);
  return isPiece(named) && named.entry.form !== 'set';
}

function namesSmallerWork(words: string): boolean {
  const named = namedIn(words);
  return named !== undefined && !isPiece(named) && standingOf(named) !== 'trimming';
}

const makesAPiece = ({ action }: Item) => action !== undefined && namesAPiece(objectOf(action));

/** The work that is named ahead of the first order, unless an order sets the piece itself. */
function onlyNamed(items: readonly Item[]): string | undefined {
  if (items.some(makesAPiece)) return undefined;
  const firstJob = items.findIndex(isJob);
  const names = (firstJob === -1 ? items : items.slice(0, firstJob))
    .filter(({ role, isPart }) => (role === 'name' || role === 'thing') && !isPart)
    .map(({ text }) => text.replace(/^task: /i, ''));
  return names.find(namesAPiece) ?? names.find(namesSmallerWork);
}

function withItsOrder({ text, items }: SetTask): Item[] {
  const work = onlyNamed(items);
  if (!work) return items;
  const order = orderFor(work);
  // With its verb in place, a list after the work is read as belonging to it.
  return readTask(text.replace(work, () => order)).items.map((item) =>
    item.role === 'name' && item.text.endsWith(order) ? { role: 'job', text: order, action: order } : item,
  );
}

export function readBrief(typed: string): SetTask {
  const task = readTask(typed);
  let followsAPiece = false;
  const items = withItsOrder(task).map((item) => {
    if (isJob(item)) followsAPiece = makesAPiece(item);
    return followsAPiece && item.role === 'thing' && !item.isAlone ? { ...item, isPart: true } : item;
  });
  return { ...task, items };
}

export const ordersIn = ({ items }: SetTask): string[] => items.filter(isJob).map(({ action }) => capitalise(action!));
