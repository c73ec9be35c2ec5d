// What a reader does not see (shape, ids, pictures, spares) rides in one HTML comment under each heading,
// so the stored Markdown still reads cleanly anywhere.
import * as v from 'valibot';
import { CHECKS, PAGE_STYLES, SHAPES } from './doc';

const unseenParts = { picture: v.optional(v.string()), minutes: v.optional(v.number()) };

// Seen in every shape but a table, whose rows have no place for them.
const asides = { label: v.optional(v.string()), quote: v.optional(v.string()) };

const spare = v.object({
  text: v.string(),
  ...asides,
  cells: v.optional(v.array(v.string())),
  ...unseenParts,
});

const itemAnnotation = v.object({ id: v.string(), spares: v.optional(v.array(spare)), ...unseenParts, ...asides });

const sectionParts = {
  shape: v.picklist(SHAPES),
  meter: v.optional(v.object({ used: v.number(), total: v.number() })),
  ownPage: v.optional(v.boolean()),
};

export const itemSchema = v.object({ ...spare.entries, ...itemAnnotation.entries });
export const sectionHeadSchema = v.object({
  heading: v.string(),
  columns: v.optional(v.array(v.string())),
  ...sectionParts,
});

const checks = v.array(v.picklist(CHECKS));
const checked = v.object({
  passed: checks,
  failed: v.optional(checks),
  lostAnItem: v.optional(v.boolean()),
  revised: v.optional(v.boolean()),
});

const annotationSchema = v.partial(
  v.object({ ...sectionParts, page: v.picklist(PAGE_STYLES), checked, items: v.array(itemAnnotation) }),
);
export type Annotation = v.InferOutput<typeof annotationSchema>;

export function writeAnnotation(annotation: Annotation): string {
  return `<!-- ${JSON.stringify(annotation).replace(/</g, '\\u003c').replace(/>/g, '\\u003e')} -->`;
}

export function readAnnotation(html: string): Annotation | undefined {
  const json = /^<!-- (\{[^]*\}) -->$/.exec(html.trim())?.[1];
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), annotationSchema), json);
  return parsed.success ? parsed.output : undefined;
}
