import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import * as v from 'valibot';
import { useSettings } from '../../data/hooks';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { SettingRow } from './SettingRow';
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
  return (
    <>
      <SettingRow label={props.label} value={value} purpose={purpose} onEdit={() => setEditing(true)} />
      {editing && <EditDialog {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
