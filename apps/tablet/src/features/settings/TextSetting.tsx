import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import * as v from 'valibot';
import { useSettings } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { NOT_SAVED } from './words';

interface TextSettingProps {
  name: 'trustedAdult' | 'helpline';
  label: string;
  hint: string;
  schema: v.GenericSchema<string>;
  input: TextInputProps;
}

function EditDialog({ name, label, hint, schema, input, onClose }: TextSettingProps & { onClose: () => void }) {
  const settings = useSettings();
  const [typed, setTyped] = useState(settings[name]);
  const { mutate, error } = useMutation({
    mutationFn: async () => settings.update({ [name]: v.parse(schema, typed) }),
    onSuccess: onClose,
  });
  return (
    <Dialog title={label} onCancel={onClose} confirm={{ label: 'Save', onPress: mutate }}>
      <TextField
        {...input}
        label={hint}
        autoFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => mutate()}
        error={error ? (v.isValiError(error) ? error.message : NOT_SAVED) : undefined}
      />
    </Dialog>
  );
}

/** A row that shows a setting's value, and changes it in a dialog so that half-typed text is never stored. */
export function TextSetting({ purpose, ...props }: TextSettingProps & { purpose: string }) {
  const value = useSettings()[props.name];
  const [editing, setEditing] = useState(false);
  const verb = value ? 'Change' : 'Add';
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text strong>{props.label}</Text>
        {!!value && <Text>{value}</Text>}
        <Text variant="hint">{purpose}</Text>
      </View>
      <Button label={verb} spokenLabel={`${verb} ${props.label.toLowerCase()}`} onPress={() => setEditing(true)} />
      {editing && <EditDialog {...props} onClose={() => setEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg, rowGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
