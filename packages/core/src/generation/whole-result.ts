// A result with the wrong number of cards or a missing section gets one more request, and is then made to fit.
import { CARD_LIMIT, CARDS_HEADING, type Doc, type Item } from '../shapes/doc';
import { withoutPhotos } from '../shapes/photo';
import { readDoc } from '../shapes/read';
import { writeDoc } from '../shapes/write';
import { listOf, shorten, wordsOf } from '../text/words';
import type { Inputs, ToolDef } from '../tools/tool';
import { FailureError } from './failure';
import type { GenerateOptions, GenerateReply, GenerateRequest, GenerationService } from './wire';

export const PADDING_CARD = 'Check with your teacher';
const PADDING_ID = 'padding-';
const NOT_WHOLE = 'This result is not whole.';

const REJECTING_CODES = new Set(['invalid-input', 'unusable-input', 'unknown-tool']);

/** What a whole result has, for one filled-in form. */
interface Wanted {
  cardCount?: number;
  headings: string[];
  /** Sections that a switch on the form has turned off. */
  switchedOff: string[];
}

function wantedOf(tool: ToolDef, inputs: Inputs): Wanted {
  const headings = tool.outputSections(inputs);
  const allOn = Object.fromEntries(tool.fields.filter(({ kind }) => kind === 'toggle').map(({ key }) => [key, true]));
  return {
    headings,
    switchedOff: tool.outputSections({ ...inputs, ...allOn }).filter((heading) => !headings.includes(heading)),
    ...(tool.cardCountKey && { cardCount: Number(inputs[tool.cardCountKey]) }),
  };
}

// Another backend may number its headings, or change their case and punctuation.
const headingKey = (heading: string) => wordsOf(heading.replace(/^\d+[.)]/, '')).join(' ');

function missingHeadings({ sections }: Doc, headings: readonly string[]): string[] {
  const present = new Set(sections.filter(({ items }) => items.length > 0).map(({ heading }) => headingKey(heading)));
  return headings.filter((heading) => !present.has(headingKey(heading)));
}

/** A numbered list stands in for cards when a backend gave none. */
function cardsOf({ sections }: Doc): Item[] {
  const shape = sections.some((section) => section.shape === 'cards') ? 'cards' : 'steps';
  return sections.filter((section) => section.shape === shape).flatMap((section) => section.items);
}

const faultCount = (doc: Doc, wanted: Wanted): number =>
  wanted.cardCount === undefined
    ? missingHeadings(doc, wanted.headings).length
    : Math.abs(cardsOf(doc).length - wanted.cardCount);

function withCardCount(doc: Doc, count: number): Doc {
  const cards = cardsOf(doc);
  if (cards.length === 0) throw new FailureError({ kind: 'empty' });
  const items = Array.from({ length: count }, (_, index): Item => {
    const card = cards[index] ?? { id: `${PADDING_ID}${index + 1}`, text: PADDING_CARD, picture: 'teacher' };
    return { ...card, text: shorten(card.text, CARD_LIMIT) };
  });
  return { ...doc, sections: [{ heading: CARDS_HEADING, shape: 'cards', items }] };
}

/** Why cards were padded, for as long as any still is. It is for the screen: a child's sheet does not carry it. */
export function paddingNotice(doc: Doc): string | undefined {
  const count = cardsOf(doc).filter(({ id, text }) => id.startsWith(PADDING_ID) && text === PADDING_CARD).length;
  if (count === 0) return undefined;
  const cards = count === 1 ? '1 card says' : `${count} cards say`;
  return `Fewer steps were found in the lesson than you asked for, so ${cards} “${PADDING_CARD}”. Use Edit to write your own or remove them.`;
}

/** The Doc with a note that names each requested section that it lacks, unless it has that note already. */
export function withShortfallNoted(doc: Doc, headings: readonly string[]): Doc {
  const missing = missingHeadings(doc, headings).map((heading) => `“${heading}”`);
  const isNoted = doc.notes.some((note) => note.startsWith(NOT_WHOLE));
  if (missing.length === 0 || isNoted) return doc;
  return { ...doc, notes: [...doc.notes, `${NOT_WHOLE} It has no ${listOf(missing, 'or')}.`] };
}

function withWantedSections(doc: Doc, wanted: Wanted): Doc {
  const switchedOff = new Set(wanted.switchedOff.map(headingKey));
  return {
    ...withShortfallNoted(doc, wanted.headings),
    sections: doc.sections.filter(({ heading }) => !switchedOff.has(headingKey(heading))),
  };
}

function docOf({ status, text, reason, code = '', message }: GenerateReply): Doc {
  if (status === 'refused') throw new FailureError({ kind: reason === 'help' ? 'help' : 'refused' });
  if (status === 'error') {
    throw new FailureError({ kind: REJECTING_CODES.has(code) ? 'rejected' : 'service', detail: message });
  }
  const doc = withoutPhotos(readDoc(text));
  if (doc.sections.every(({ items }) => items.length === 0)) throw new FailureError({ kind: 'empty' });
  return doc;
}

/** The Markdown to store, after at most two requests. An error, a refusal or an empty answer is never retried. */
export async function generateWhole(
  service: GenerationService,
  tool: ToolDef,
  request: GenerateRequest,
  { signal, onEvent }: GenerateOptions = {},
): Promise<string> {
  const wanted = wantedOf(tool, request.inputs as Inputs);
  let doc = docOf(await service.generate(request, { signal, onEvent }));
  if (faultCount(doc, wanted) > 0) {
    onEvent?.({ type: 'progress', message: 'Checking once more' });
    try {
      const second = docOf(await service.generate(request, { signal }));
      if (faultCount(second, wanted) <= faultCount(doc, wanted)) doc = second;
    } catch (error) {
      // The first answer is still worth having, unless the second leads to help.
      if (!(error instanceof FailureError) || error.failure.kind === 'help') throw error;
    }
  }
  return writeDoc(
    wanted.cardCount === undefined ? withWantedSections(doc, wanted) : withCardCount(doc, wanted.cardCount),
  );
}
