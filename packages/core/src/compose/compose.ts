import type { GenerateEvent } from '../generation/wire';
import { asksForDetailsOnline } from '../safety/private-details';
import { TITLE_LIMIT, type Checked, type Doc, type Item, type ItemContent, type Section } from '../shapes/doc';
import { cut, oneLine, shorten } from '../text/words';
import type { Mode } from '../tools/tool';
import { checksFor, faultsOf, repeats } from './check';
import type { Candidate, Draft, Plan, SectionPlan, Slot } from './plan';
import { unchanged, type Wording } from './regional/regional';

const SPARES = 2;
const QUOTE_LIMIT = 400;

/** A quote stays exact, so a very long one ends at a word with no mark. */
const opening = (quote: string) => (quote.length > QUOTE_LIMIT ? cut(quote, QUOTE_LIMIT).replace(/ \S*$/, '') : quote);

interface Setting {
  mode: Mode;
  source: string;
  wording?: Wording;
  onEvent?: (event: GenerateEvent) => void;
  /** Gives every section back, as the same object unless it has changed. */
  revise?: (drafted: readonly Drafted[], draft: Doc) => Promise<Section[]>;
}

/** On one line, and in the region's words. A quote is the user's, so it keeps theirs. */
export function tidy(candidate: string | Draft, wording: Wording = unchanged): Draft {
  const worded = (text: string) => wording(oneLine(text));
  const { text, label, quote, cells, picture, minutes, fixed }: Draft =
    typeof candidate === 'string' ? { text: candidate } : candidate;
  return {
    text: worded(text),
    ...(label && { label: worded(label) }),
    ...(quote && { quote: opening(oneLine(quote)) }),
    ...(cells && { cells: cells.map(worded) }),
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
async function passing(slot: Slot, { wording }: Setting, passes: (item: ItemContent) => boolean) {
  const passed: ItemContent[] = [];
  for (const candidate of [slot].flat() as Candidate[]) {
    if (passed.length > SPARES) break;
    if (typeof candidate === 'function' && passed.length > 0) continue;
    const drafted = typeof candidate === 'function' ? await candidate() : candidate;
    if (drafted === undefined) continue;
    const { fixed, ...item } = tidy(drafted, wording);
    if (item.quote && asksForDetailsOnline(item.quote)) delete item.quote;
    if (fixed && passed.length === 0) return { passed: [item], isFixed: true };
    if (passes(item)) passed.push(item);
  }
  return { passed, isFixed: false };
}

async function draftSection(plan: SectionPlan, number: number, setting: Setting): Promise<Drafted> {
  const { slots, accepts = () => true, columns, ...rest } = plan;
  const head = { ...rest, ...(columns && { columns: columns.map(setting.wording ?? unchanged) }) };
  const items: Item[] = [];
  const fixedIds = new Set<string>();
  const context = { ...setting, shape: head.shape };
  let lostAnItem = false;
  for await (const slot of slots) {
    let hadAFault = false;
    const { passed, isFixed } = await passing(slot, setting, (item) => {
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

/** Checks a plan item by item, announcing each as it passes, then has it revised. An empty section is dropped. */
export async function compose(plan: Plan, setting: Setting): Promise<Doc> {
  const { wording = unchanged } = setting;
  const drafted: Drafted[] = [];
  for (const [index, section] of plan.sections.entries()) drafted.push(await draftSection(section, index + 1, setting));
  const kept = drafted.filter(({ section }) => section.items.length > 0);
  const docOf = (sections: Section[], isRevised: boolean): Doc => ({
    title: shorten(wording(oneLine(plan.title)), TITLE_LIMIT),
    notes: (plan.notes ?? []).map(oneLine).map(wording),
    ...(plan.page && { page: plan.page }),
    checked: { ...whatWasChecked(drafted, setting), ...(isRevised && { revised: true }) },
    sections: sections.map(({ items, ...head }) => ({
      ...head,
      items: items.map((item) => withoutShownSpares(item, items)),
    })),
  });
  const draft = docOf(
    kept.map(({ section }) => section),
    false,
  );
  const sections = await setting.revise?.(kept, draft);
  if (!sections) return draft;
  const revised = sections.filter((section, index) => section !== kept[index]!.section);
  for (const { items, ...section } of revised) setting.onEvent?.({ type: 'replace', section, items });
  return docOf(sections, revised.length > 0);
}
