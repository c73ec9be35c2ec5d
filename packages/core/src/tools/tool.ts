import type { PictureId } from '../pictures/catalogue';
import type { Doc } from '../shapes/doc';

export type Mode = 'teacher' | 'student';

export const LONG_TEXT_LIMIT = 12_000;
const SHORT_TEXT_LIMIT = 200;

export interface Option {
  /** Sent and stored, so it never changes. Shown with a capital letter unless there is a `label`. */
  value: string;
  label?: string;
  picture?: PictureId;
  /** Choosing this brings the help card instead of a result. */
  opensHelp?: boolean;
}

interface FieldBase {
  key: string;
  label: string;
  required: boolean;
  hint?: string;
}

export interface TextField extends FieldBase {
  kind: 'text' | 'longtext';
  maxLength?: number;
  placeholder?: string;
  /** Holds a child's name. It is never sent, and is taken out of every other field first. */
  deviceOnly?: boolean;
  /** Takes a lesson: offers an upload and must be English. `activity` also offers a choice of its activities. */
  lesson?: 'whole' | 'activity';
  /** Picture chips that fill the field, so that typing is optional. */
  chips?: readonly Option[];
}

interface NumberField extends FieldBase {
  kind: 'number';
  min: number;
  max: number;
  default: number;
  step?: number;
  unit?: string;
}

export interface ChoiceField extends FieldBase {
  kind: 'choice' | 'multi';
  options: readonly Option[];
  default?: string;
}

interface ToggleField extends FieldBase {
  kind: 'toggle';
  default?: boolean;
}

export interface ListRow {
  name: string;
  cost: number;
  must: boolean;
}

/** Named rows, each with a cost from `min` to `max` and a "must do" mark. */
export interface ListField extends FieldBase {
  kind: 'list';
  min: number;
  max: number;
  maxRows: number;
  unit: string;
  /** The number field that the form totals the costs against, as they are typed. */
  budgetKey: string;
  chips?: readonly (Option & { cost: number })[];
}

export type FieldDef = TextField | NumberField | ChoiceField | ToggleField | ListField;
export type FieldValue = string | number | boolean | readonly string[] | readonly ListRow[];
export type Inputs = Readonly<Record<string, FieldValue>>;

type OptionValue<F> = F extends { options: readonly { value: infer V }[] } ? V : never;
type ValueOf<F extends FieldDef> = {
  text: string;
  longtext: string;
  number: number;
  toggle: boolean;
  choice: F extends { required: true } | { default: string } ? OptionValue<F> : OptionValue<F> | '';
  multi: readonly OptionValue<F>[];
  list: readonly ListRow[];
}[F['kind']];

type Sendable<Fields extends readonly FieldDef[]> = {
  readonly [F in Fields[number] as F extends { deviceOnly: true } ? never : F['key']]: ValueOf<F>;
};

/** What drafting code receives. Device-only fields are absent; an optional field left alone is empty, not missing. */
export type InputsOf<T extends { fields: readonly FieldDef[] }> = Sendable<T['fields']>;

export interface ToolDef {
  id: string;
  mode: Mode;
  /** Its place in its hub, lowest first. */
  order: number;
  name: string;
  /** One literal line for the tile. */
  purpose: string;
  picture: PictureId;
  /** Two or three short lines beside the form: what comes back, and how to get a good result. */
  tips: readonly string[];
  fields: readonly FieldDef[];
  /** The task in full, with a `{key}` for each sendable field, for a backend that reads only `prompt`. */
  promptTemplate: string;
  /** The headings a whole result has, in order. */
  outputSections(inputs: Inputs): string[];
  /** For a result with parts that are worked out from others: gives `after` with those parts redone. */
  followEdit?(before: Doc, after: Doc, inputs: Inputs): Doc;
  /** For a tool whose result is an exact number of cards: the number field that says how many. */
  cardCountKey?: string;
  /** The input describes a real pupil, so signs of harm put a safeguarding note above the result. */
  safeguarding?: boolean;
  /** Its job is to point out masking and sanctions in its input, so it has no request to decline. */
  reviewsPractice?: boolean;
  /** Its steps are the teacher's own, so they are not handed to a pupil. */
  stepsAreForStaff?: boolean;
  /** Fills the form for "Try an example". */
  example: Inputs;
}

type TypedTool<Fields extends readonly FieldDef[]> = Omit<
  ToolDef,
  'fields' | 'outputSections' | 'followEdit' | 'example'
> & {
  fields: Fields;
  outputSections(inputs: Sendable<Fields>): string[];
  followEdit?(before: Doc, after: Doc, inputs: Sendable<Fields>): Doc;
  example: Partial<Sendable<Fields>>;
};

export function defineTool<const Fields extends readonly FieldDef[]>(tool: TypedTool<Fields>) {
  return tool as unknown as Omit<ToolDef, 'fields'> & { fields: Fields };
}

export const isTextField = (field: FieldDef): field is TextField => field.kind === 'text' || field.kind === 'longtext';

export const isDeviceOnly = (field: FieldDef): boolean => isTextField(field) && field.deviceOnly === true;

export const sendableFields = (tool: ToolDef): FieldDef[] => tool.fields.filter((field) => !isDeviceOnly(field));

export const textLimit = (field: TextField): number =>
  field.maxLength ?? (field.kind === 'longtext' ? LONG_TEXT_LIMIT : SHORT_TEXT_LIMIT);
