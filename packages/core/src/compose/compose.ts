import type { GenerateEvent } from '../generation/wire';
import { TITLE_LIMIT, type Doc, type Item, type ItemContent, type Section } from '../shapes/doc';
import { cut, oneLine, shorten } from '../text/words';
import type { Mode } from '../tools/tool';
import { passesChecks } from './check';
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

/** The slot's first passing candidate, then its spares. The model is never called for a spare. */
async function passing(slot: Slot, passes: (item: ItemContent) => boolean): Promise<ItemContent[]> {
  const passed: ItemContent[] = [];
  for (const candidate of [slot].flat() as Candidate[]) {
    if (passed.length > SPARES) break;
    if (typeof candidate === 'function' && passed.length > 0) continue;
    const drafted = typeof candidate === 'function' ? await candidate() : candidate;
    if (drafted === undefined) continue;
    const { fixed, ...item } = tidy(drafted);
    if (fixed && passed.length === 0) return [item];
    if (passes(item)) passed.push(item);
  }
  return passed;
}

async function composeSection(plan: SectionPlan, number: number, setting: Setting): Promise<Section> {
  const { slots, accepts = () => true, ...head } = plan;
  const items: Item[] = [];
  const context = { ...setting, shape: head.shape, earlier: items };
  for await (const slot of slots) {
    const [content, ...spares] = await passing(slot, (item) => passesChecks(item, context) && accepts(item));
    if (!content) continue;
    const item = { id: `${number}.${items.length + 1}`, ...content, ...(spares.length > 0 && { spares }) };
    items.push(item);
    setting.onEvent?.({ type: 'item', section: head, item });
  }
  return { ...head, items: items.map((item) => withoutShownSpares(item, items)) };
}

function withoutShownSpares({ spares = [], ...item }: Item, shown: Item[]): Item {
  const unused = spares.filter((spare) => !shown.some((other) => other.text === spare.text));
  return unused.length > 0 ? { ...item, spares: unused } : item;
}

/** Checks a plan item by item, announcing each as it passes. A section with nothing left in it is dropped. */
export async function compose(plan: Plan, setting: Setting): Promise<Doc> {
  const sections: Section[] = [];
  for (const [index, section] of plan.sections.entries()) {
    sections.push(await composeSection(section, index + 1, setting));
  }
  return {
    title: shorten(oneLine(plan.title), TITLE_LIMIT),
    notes: (plan.notes ?? []).map(oneLine),
    ...(plan.page && { page: plan.page }),
    sections: sections.filter((section) => section.items.length > 0),
  };
}
