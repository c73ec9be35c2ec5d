import type { ChoiceField, FieldDef, ListRow, ToolDef } from '@inclusive/core/tools/tool';
import { Field } from '../../ui/Field';
import { Stepper } from '../../ui/Stepper';
import { Switch } from '../../ui/Switch';
import { ActivityPicker } from './ActivityPicker';
import { ListControl } from './ListControl';
import { Options } from './Options';
import { TextControl } from './TextControl';
import type { ToolForm } from './useToolForm';

interface FormFieldProps<F extends FieldDef> {
  tool: ToolDef;
  field: F;
  form: ToolForm;
  onNeedsHelp: () => void;
}

function ChoiceControl({ field, form, onNeedsHelp }: FormFieldProps<ChoiceField>) {
  const chosen = [form.inputs[field.key]].flat() as string[];
  const mayBeEmpty = !field.required && field.default === undefined;
  function choose(value: string) {
    const isChosen = chosen.includes(value);
    if (field.kind === 'choice') form.set(field.key, isChosen && mayBeEmpty ? '' : value);
    else form.set(field.key, isChosen ? chosen.filter((each) => each !== value) : [...chosen, value]);
  }
  return (
    <Field label={field.label} hint={field.hint} optional={mayBeEmpty}>
      <Options
        label={field.label}
        options={field.options}
        role={field.kind === 'choice' ? 'radio' : 'checkbox'}
        isSelected={({ value }) => chosen.includes(value)}
        onChoose={({ value }) => choose(value)}
        onNeedsHelp={onNeedsHelp}
      />
    </Field>
  );
}

export function FormField({ field, ...props }: FormFieldProps<FieldDef>) {
  const { tool, form, onNeedsHelp } = props;
  const { key, label, hint } = field;
  const value = form.inputs[key];
  // An empty field is not an error to show beside it: the bottom bar says what is still needed.
  const error = form.problems.find((problem) => problem.key === key && !problem.missing)?.message;

  switch (field.kind) {
    case 'toggle':
      return <Switch label={label} hint={hint} value={value === true} onChange={(on) => form.set(key, on)} />;
    case 'number': {
      const { min, max, step, unit } = field;
      return (
        <Field label={label} hint={hint} error={error}>
          <Stepper
            {...{ label, min, max, step, unit }}
            value={Number(value)}
            onChange={(next) => form.set(key, next)}
          />
        </Field>
      );
    }
    case 'choice':
    case 'multi':
      return <ChoiceControl field={field} {...props} />;
    case 'list':
      return (
        <ListControl
          field={field}
          rows={value as ListRow[]}
          error={error}
          onChange={(rows) => form.set(key, rows)}
          onNeedsHelp={onNeedsHelp}
        />
      );
    default:
      return (
        <>
          <TextControl field={field} form={form} error={error} onNeedsHelp={onNeedsHelp} />
          {field.lesson === 'activity' && <ActivityPicker tool={tool} form={form} />}
        </>
      );
  }
}
