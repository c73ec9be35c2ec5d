import { Platform, type TextStyle } from 'react-native';
import { PIN_LENGTH } from '../../data/pin-hash';
import { TextField } from '../../ui/TextField';

// Not a password box in a browser, which would offer to remember the PIN and then fill it in for a pupil.
const isWeb = Platform.OS === 'web';
const style = { fontSize: 28, letterSpacing: 16, textAlign: 'center', ...(isWeb && { WebkitTextSecurity: 'disc' }) };

interface PinFieldProps {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  onSubmit?: () => void;
  error?: string;
  autoFocus?: boolean;
}

export function PinField({ onChange, onSubmit, ...props }: PinFieldProps) {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      secureTextEntry={!isWeb}
      importantForAutofill="no"
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, PIN_LENGTH))}
      onSubmitEditing={onSubmit}
      style={style as TextStyle}
    />
  );
}
