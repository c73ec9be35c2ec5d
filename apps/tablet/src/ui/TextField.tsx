import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { makeStyles, useTheme } from './theme';
import { fonts, LINE_HEIGHT, OUTLINE, radius, space, textSizes } from './tokens';

interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** More than one makes it a box for long text. */
  lines?: number;
  ref?: Ref<TextInput>;
}

/** The box alone, named for screen readers only. */
export function Input({ label, invalid, lines = 1, style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors, scale } = useTheme();
  const lineHeight = Math.round(textSizes.body * scale * LINE_HEIGHT);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      multiline={lines > 1}
      // A browser would otherwise offer one person's words to the next.
      autoComplete="off"
      placeholderTextColor={colors.softInk}
      style={[
        styles.input,
        lines > 1 && { lineHeight, height: lines * lineHeight + 2 * space.md, textAlignVertical: 'top' },
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function TextField({ hint, error, optional, ...input }: FieldProps & InputProps) {
  return (
    <Field label={input.label} hint={hint} error={error} optional={optional}>
      <Input invalid={!!error} accessibilityHint={hint} {...input} />
    </Field>
  );
}

const useStyles = makeStyles(({ colors, scale, target }) => ({
  input: {
    minHeight: target,
    minWidth: 0,
    padding: space.md,
    borderWidth: OUTLINE,
    borderColor: colors.edge,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: Math.round(textSizes.body * scale),
  },
  invalid: { borderColor: colors.notice },
}));
