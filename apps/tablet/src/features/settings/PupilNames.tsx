import { readNames } from '@inclusive/core/print/class-list';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { STORED, useLock, useStore } from '../../data/hooks';
import { Dialog } from '../../ui/Dialog';
import { useAskBeforeClosing } from '../../ui/leaving';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Group } from './Group';
import { SettingRow } from './SettingRow';
import { NOT_SAVED } from './words';

const LABEL = 'Pupils’ names';
/** Enough for a secondary teacher's timetable. */
const LIST_LIMIT = 300;

const counted = ({ length }: readonly string[]) => (length === 1 ? '1 name' : `${length} names`);

function NamesDialog({ saved, onClose }: { saved: string; onClose: () => void }) {
  const [typed, setTyped] = useState(saved);
  const [asking, setAsking] = useState(false);
  const { names, problem } = readNames(typed, LIST_LIMIT);
  const save = useMutation({ mutationFn: useStore().pupilNames.set, onSuccess: onClose });
  useAskBeforeClosing(typed !== saved);

  if (asking) {
    return (
      <Dialog
        title="Discard?"
        message="Your changes to the list will be lost."
        cancelLabel="Keep them"
        onCancel={() => setAsking(false)}
        confirm={{ label: 'Discard', onPress: onClose }}
      />
    );
  }
  return (
    <Dialog
      title={LABEL}
      onCancel={typed === saved ? onClose : () => setAsking(true)}
      confirm={{ label: 'Save', onPress: () => save.mutate(names), disabled: !!problem || save.isPending }}
    >
      <TextField
        label="Names"
        hint="One pupil on each line, or paste your register. Add nicknames and other spellings too."
        lines={8}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        spellCheck={false}
        value={typed}
        onChangeText={setTyped}
        error={problem ?? (save.isError ? NOT_SAVED : undefined)}
      />
    </Dialog>
  );
}

/** The row gives a count only, since Settings may be open on a desk. */
export function PupilNames() {
  const { pupilNames } = useStore();
  const { hasPin } = useLock();
  const { data: names, isError } = useQuery({ queryKey: [STORED, 'pupil-names'], queryFn: pupilNames.get });
  const [editing, setEditing] = useState(false);
  return (
    <Group title="Keep names private">
      {names && (
        <SettingRow
          label={LABEL}
          value={names.length > 0 ? counted(names) : ''}
          purpose="In every tool, these are swapped for made-up names before a form is sent, and put back in the result."
          onEdit={() => setEditing(true)}
        />
      )}
      {isError && <Notice message="The list could not be read. Close the app and open it again." />}
      <Text variant="hint">
        Other names are not detected. An uploaded PDF, Word or PowerPoint file goes to the server whole.
      </Text>
      {!hasPin && !!names?.length && <Notice kind="caution" message="Set a PIN, or pupils can open this list." />}
      {editing && names && <NamesDialog saved={names.join('\n')} onClose={() => setEditing(false)} />}
    </Group>
  );
}
