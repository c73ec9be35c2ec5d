import { characterCount, cut, thousands } from '@inclusive/core/text/words';
import { textLimit, type TextField } from '@inclusive/core/tools/tool';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { Input } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { LessonParts } from './LessonParts';
import { Options } from './Options';
import { Upload } from './Upload';
import type { ToolForm } from './useToolForm';

const NEAR_LIMIT = 0.8;

const lineCount = ({ kind, lesson, required }: TextField) => (kind === 'text' ? 1 : lesson ? 7 : required ? 4 : 3);

interface TextControlProps {
  field: TextField;
  form: ToolForm;
  error?: string;
  onNeedsHelp: () => void;
}

/** Has no `maxLength`, which would cut a paste without a word. Too much text is an error with a way to mend it. */
export function TextControl({ field, form, error, onNeedsHelp }: TextControlProps) {
  const { key, label, hint, chips, deviceOnly } = field;
  const text = String(form.inputs[key]);
  const [count, limit] = [characterCount(text.trim()), textLimit(field)];
  return (
    <View style={styles.control}>
      <Field label={label} hint={hint} error={error} optional={!field.required}>
        {chips && (
          <Options
            label={`Ideas for ${label}`}
            options={chips}
            role="radio"
            isSelected={({ value }) => value === text}
            onChoose={({ value }) => form.set(key, value === text ? '' : value)}
            onNeedsHelp={onNeedsHelp}
          />
        )}
        <Input
          label={label}
          accessibilityHint={hint}
          aria-required={field.required}
          invalid={!!error}
          lines={lineCount(field)}
          placeholder={field.placeholder ?? (chips && 'Or type your own')}
          value={text}
          onChangeText={(typed) => form.set(key, typed)}
          {...(deviceOnly && { autoCapitalize: 'words', autoCorrect: false, spellCheck: false })}
        />
      </Field>
      {count > limit * NEAR_LIMIT && count <= limit && (
        <Text variant="hint">{`${thousands(count)} of ${thousands(limit)} characters`}</Text>
      )}
      {count > limit && (
        <Button
          label={`Keep the first ${thousands(limit)} characters`}
          onPress={() =>
            field.lesson
              ? form.setLesson(text.trim(), { fileName: form.fileName })
              : form.set(key, cut(text.trim(), limit))
          }
          style={styles.mend}
        />
      )}
      {field.lesson && form.isPart && <LessonParts form={form} text={text} limit={limit} />}
      {field.lesson && <Upload field={field} form={form} />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
  mend: { alignSelf: 'flex-start' },
});
