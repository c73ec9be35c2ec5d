// Each input's rules, declared once for the form and the server.
import * as v from 'valibot';
import { languageProblem } from '../lesson/language';
import { lengthAsTyped } from '../safety/names';
import { characterCount, thousands } from '../text/words';
import { isTextField, textLimit, type FieldDef, type FieldValue, type Inputs, type ListRow } from './tool';

const ROW_NAME_LIMIT = 60;

function initialValue(field: FieldDef): FieldValue {
  switch (field.kind) {
    case 'number':
      return field.default;
    case 'toggle':
      return field.default ?? false;
    case 'choice':
      return field.default ?? '';
    case 'multi':
    case 'list':
      return [];
    default:
      return '';
  }
}

export const initialInputs = (fields: readonly FieldDef[]): Inputs =>
  Object.fromEntries(fields.map((field) => [field.key, initialValue(field)]));

function wholeNumber({ min, max }: { min: number; max: number }) {
  const message = `Use a whole number from ${min} to ${max}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

function text(limit: number) {
  return v.pipe(
    v.string('This must be text.'),
    v.trim(),
    v.check(
      (value) => lengthAsTyped(value) <= limit,
      ({ input }) => `This has ${thousands(characterCount(input))} characters. The limit is ${thousands(limit)}.`,
    ),
  );
}

function fieldSchema(field: FieldDef): v.GenericSchema<unknown, FieldValue> {
  switch (field.kind) {
    case 'number':
      return wholeNumber(field);
    case 'toggle':
      return v.boolean('This must be true or false.');
    case 'choice':
    case 'multi': {
      const values = field.options.map((option) => option.value);
      const message = `Choose from: ${values.join(', ')}.`;
      if (field.kind === 'choice') return v.picklist(['', ...values], message);
      return v.pipe(
        v.array(v.picklist(values, message), 'This must be a list.'),
        v.transform((chosen) => values.filter((value) => chosen.includes(value))),
      );
    }
    case 'list': {
      const name = v.pipe(text(ROW_NAME_LIMIT), v.nonEmpty('Give each one a name.'));
      const row = v.object(
        { name, cost: wholeNumber(field), must: v.optional(v.boolean('"must" is true or false.'), false) },
        'Each one needs a name and a cost.',
      );
      return v.pipe(v.array(row, 'This must be a list.'), v.maxLength(field.maxRows, `Use ${field.maxRows} or fewer.`));
    }
    default:
      return text(textLimit(field));
  }
}

export interface FieldProblem {
  key: string;
  label: string;
  /** A required field left empty, as opposed to a wrong value. */
  missing: boolean;
  message: string;
}

export type CheckedInputs = { ok: true; inputs: Inputs } | { ok: false; problems: FieldProblem[] };

const isEmpty = (value: FieldValue) => value === '' || (Array.isArray(value) && value.length === 0);

/** Checks and tidies the given fields. Absent ones take their initial value, and unknown keys are dropped. */
export function checkInputs(fields: readonly FieldDef[], given: Readonly<Record<string, unknown>>): CheckedInputs {
  const inputs: Record<string, FieldValue> = {};
  const problems: FieldProblem[] = [];
  for (const field of fields) {
    const { key, label } = field;
    const report = (message: string, missing = false) => problems.push({ key, label, missing, message });
    const parsed = v.safeParse(fieldSchema(field), given[key] ?? initialValue(field));
    if (!parsed.success) report(parsed.issues[0].message);
    else if (field.required && isEmpty(parsed.output)) report('This is needed.', true);
    else {
      inputs[key] = parsed.output;
      const language = isTextField(field) && field.lesson && languageProblem(String(parsed.output));
      if (language) report(language);
    }
  }
  return problems.length > 0 ? { ok: false, problems } : { ok: true, inputs };
}

export const totalCost = (rows: readonly ListRow[]): number => rows.reduce((sum, row) => sum + row.cost, 0);
