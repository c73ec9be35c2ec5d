import type { GenerateEvent } from '../generation/wire';
import { TITLE_LIMIT, type Checked, type Doc, type Item, type ItemContent, type Section } from '../shapes/doc';
import { cut, oneLine, shorten } from '../text/words';
import type { Mode } from '../tools/tool';
import { checksFor, faultsOf, repeats } from './check';
import type { Candidate, Draft, Plan, SectionPlan, Slot } from './plan';

const SPARES = 2;
const QUOTE_LIMIT = 400;

/** A quote stays exact, so a very long one ends at a word with no mark. */
const opening = (quote: string) => (quote.length > QUOTE_LIMIT ? cut(quote, QUOTE_LIMIT).replace(/ \S*$/, '') : quote);

interface Setting {
  mode: Mode;
  source: string;
  onEvent?: (event: GenerateEvent) => void;
}

function tidy(candidate: string | Draft): Draft {
  const { text, label, quote, cells, picture, minutes, fixed }: Draft =
    typeof candidate === 'string' ? { text: candidate } : candidate;
  return {
    text: oneLine(text),
    ...(label && { label: oneLine(label) }),
    ...(quote && { quote: opening(oneLine(quote)) }),
    ...(cells && { cells: cells.map(oneLine) }),
    ...(picture && { picture }),
    ...(minutes !== undefined && { minutes }),
    fixed,
  };
}

/** A checked section, with what its plan knew. */
export interface Drafted {
  section: Section;
  fixedIds: ReadonlySet<string>;
  accepts: (item: ItemContent) => boolean;
  lostAnItem: boolean;
}

/** The slot's first passing candidate, then its spares. The model is never called for a spare. */
async function passing(slot: Slot, passes: (item: ItemContent) => boolean) {
  const passed: ItemContent[] = [];
  for (const candidate of [slot].flat() as Candidate[]) {
    if (passed.length > SPARES) break;
    if (typeof candidate === 'function' && passed.length > 0) continue;
    const drafted = typeof candidate === 'function' ? await candidate() : candidate;
    if (drafted === undefined) continue;
    const { fixed, ...item } = tidy(drafted);
    if (fixed && passed.length === 0) return { passed: [item], isFixed: true };
    if (passes(item)) passed.push(item);
  }
  return { passed, isFixed: false };
}

async function draftSection(plan: SectionPlan, number: number, setting: Setting): Promise<Drafted> {
  const { slots, accepts = () => true, ...head } = plan;
  const items: Item[] = [];
  const fixedIds = new Set<string>();
  const context = { ...setting, shape: head.shape };
  let lostAnItem = false;
  for await (const slot of slots) {
    let hadAFault = false;
    const { passed, isFixed } = await passing(slot, (item) => {
      if (item.text === '' || repeats(item, items)) return false;
      const isFaulty = faultsOf(item, context).length > 0;
      hadAFault ||= isFaulty;
      return !isFaulty && accepts(item);
    });
    const [content, ...spares] = passed;
    lostAnItem ||= !content && hadAFault;
    if (!content) continue;
    const item = { id: `${number}.${items.length + 1}`, ...content, ...(spares.length > 0 && { spares }) };
    items.push(item);
    if (isFixed) fixedIds.add(item.id);
    setting.onEvent?.({ type: 'item', section: head, item });
  }
  return { section: { ...head, items }, fixedIds, accepts, lostAnItem };
}

function withoutShownSpares({ spares = [], ...item }: Item, shown: Item[]): Item {
  const unused = spares.filter((spare) => !shown.some((other) => other.text === spare.text));
  return unused.length > 0 ? { ...item, spares: unused } : item;
}

/** Fixed wording is shown whatever the checks say, so the result must not claim one that it fails. */
function whatWasChecked(drafted: readonly Drafted[], setting: Setting): Checked {
  const faults = drafted.flatMap(({ section: { shape, items }, fixedIds }) =>
    items.filter(({ id }) => fixedIds.has(id)).flatMap((item) => faultsOf(item, { ...setting, shape })),
  );
  return {
    passed: checksFor(setting.mode).filter((check) => !faults.includes(check)),
    ...(faults.length > 0 && { failed: [...new Set(faults)] }),
    ...(drafted.some(({ lostAnItem }) => lostAnItem) && { lostAnItem: true }),
  };
}

/** Checks a plan item by item, announcing each as it passes. A section with nothing left in it is dropped. */
export async function compose(plan: Plan, setting: Setting): Promise<Doc> {
  const drafted: Drafted[] = [];
  for (const [index, section] of plan.sections.entries()) drafted.push(await draftSection(section, index + 1, setting));
  const sections = drafted.map(({ section }) => section).filter(({ items }) => items.length > 0);
  return {
    title: shorten(oneLine(plan.title), TITLE_LIMIT),
    notes: (plan.notes ?? []).map(oneLine),
    ...(plan.page && { page: plan.page }),
    checked: whatWasChecked(drafted, setting),
    sections: sections.map(({ items, ...head }) => ({
      ...head,
      items: items.map((item) => withoutShownSpares(item, items)),
    })),
  };
}
