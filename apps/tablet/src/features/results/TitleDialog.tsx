import { TITLE_LIMIT } from '@inclusive/core/shapes/doc';
import { characterCount } from '@inclusive/core/text/words';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Generation } from '../../data/generation';
import { useStore } from '../../data/hooks';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';

interface TitleDialogProps {
  item: Pick<Generation, 'id' | 'title'>;
  onRenamed?: (renamed: Generation) => void;
  onClose: () => void;
}

export function TitleDialog({ item, onRenamed, onClose }: TitleDialogProps) {
  const { generations } = useStore();
  const [title, setTitle] = useState(item.title);
  const rename = useMutation({
    mutationFn: () => generations.rename(item.id, title),
    onSuccess(renamed) {
      onRenamed?.(renamed);
      onClose();
    },
  });
  const length = characterCount(title.trim());
  const problem =
    length === 0
      ? 'Type a title.'
      : length > TITLE_LIMIT
        ? `This has ${length} characters. The limit is ${TITLE_LIMIT}.`
        : undefined;
  const submit = () => !problem && rename.mutate();
  return (
    <Dialog title="Edit title" onCancel={onClose} confirm={{ label: 'Rename', onPress: submit, disabled: !!problem }}>
      <TextField
        label="Title"
        value={title}
        error={problem ?? (rename.isError ? 'The new title could not be stored. Try again.' : undefined)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
