import type { ListField, ListRow } from '@inclusive/core/tools/tool';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Stepper } from '../../ui/Stepper';
import { Input } from '../../ui/TextField';
import { makeStyles } from '../../ui/theme';
import { OUTLINE, space } from '../../ui/tokens';
import { Options } from './Options';

interface RowProps {
  field: ListField;
  row: ListRow;
  position: number;
  onChange: (row: ListRow) => void;
  onRemove: () => void;
}

function Row({ field: { min, max, unit }, row, position, onChange, onRemove }: RowProps) {
  const styles = useStyles();
  const name = row.name.trim() || `row ${position}`;
  return (
    <View role="group" aria-label={`Row ${position}`} style={styles.row}>
      <View style={styles.cells}>
        <Input
          label={`Name ${position}`}
          placeholder="What is it?"
          autoFocus={row.name === ''}
          value={row.name}
          onChangeText={(typed) => onChange({ ...row, name: typed })}
          style={styles.name}
        />
        <Stepper
          label={`${unit} for ${name}`}
          min={min}
          max={max}
          value={row.cost}
          onChange={(cost) => onChange({ ...row, cost })}
        />
        <Chip
          role="checkbox"
          label="Must do"
          selected={row.must}
          onPress={() => onChange({ ...row, must: !row.must })}
        />
      </View>
      <IconButton label={`Remove ${name}`} icon={X} onPress={onRemove} />
    </View>
  );
}

interface ListControlProps {
  field: ListField;
  rows: readonly ListRow[];
  error?: string;
  onChange: (rows: ListRow[]) => void;
  onNeedsHelp: () => void;
}

export function ListControl({ field, rows, error, onChange, onNeedsHelp }: ListControlProps) {
  const styles = useStyles();
  const isFull = rows.length >= field.maxRows;
  const add = (name: string, cost: number) => onChange([...rows, { name, cost, must: false }]);
  const lastRowOf = (name: string) => rows.map((row) => row.name).lastIndexOf(name);
  const remove = (index: number) => onChange(rows.filter((_, at) => at !== index));
  return (
    <Field
      label={field.label}
      hint={field.hint ?? `Tap to add. Then set the ${field.unit} for each in the list below.`}
      error={error}
    >
      {field.chips && (
        <Options
          label={`Add to ${field.label}`}
          options={field.chips}
          role="checkbox"
          isSelected={({ value }) => lastRowOf(value) >= 0}
          disabled={isFull}
          onChoose={({ value, cost }) => (lastRowOf(value) < 0 ? add(value, cost) : remove(lastRowOf(value)))}
          onNeedsHelp={onNeedsHelp}
        />
      )}
      {rows.map((row, index) => (
        <Row
          key={index}
          field={field}
          row={row}
          position={index + 1}
          onChange={(changed) => onChange(rows.map((each, at) => (at === index ? changed : each)))}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label={isFull ? `The list is full at ${field.maxRows}` : 'Add my own'}
        icon={Plus}
        disabled={isFull}
        onPress={() => add('', Math.max(field.min, 1))}
        style={styles.add}
      />
    </Field>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingTop: space.md,
    marginTop: space.xs,
    borderTopWidth: OUTLINE,
    borderColor: colors.line,
  },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * scale },
  add: { alignSelf: 'flex-start', marginTop: space.xs },
}));
