import { FailureError, failureMessage } from '@inclusive/core/generation/failure';
import { type TextField } from '@inclusive/core/tools/tool';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickFile, type PickedFile } from '../../platform/picker';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useServer } from '../generation/useServer';
import { readUpload, type UploadedText } from './read-upload';
import { RecentLessons } from './RecentLessons';
import type { ToolForm } from './useToolForm';

const SENT_WHOLE = 'Unless it is plain text, a file goes to the server whole, with any names in it.';
const UNREADABLE = 'This file could not be opened. Choose it again, or paste the lesson instead.';

export function Upload({ field, form }: { field: TextField; form: ToolForm }) {
  const server = useServer();
  const [placed, setPlaced] = useState<UploadedText>();
  const [offered, setOffered] = useState<UploadedText>();
  const [error, setError] = useState<unknown>();
  const current = String(form.inputs[field.key]).trim();

  function place(upload: UploadedText) {
    form.setLesson(upload.text, { fileName: upload.name });
    setPlaced(upload);
    setOffered(undefined);
  }

  const reading = useMutation({
    mutationFn: (file: PickedFile) => readUpload(file, server.extract),
    onSuccess(upload) {
      const losesNothing = !form.hasOwnWords || current === '' || placed?.text.startsWith(current);
      if (losesNothing) place(upload);
      else setOffered(upload);
    },
    onError: setError,
  });

  function choose() {
    setError(undefined);
    pickFile().then((file) => file && reading.mutate(file), setError);
  }

  return (
    <>
      <View style={styles.row}>
        <Button label="Upload document" icon={FileUp} disabled={reading.isPending} onPress={choose} />
        <RecentLessons form={form} />
        <Text role="status" aria-live="polite" variant="hint" style={styles.status}>
          {reading.isPending
            ? `Reading ${reading.variables.name}…`
            : form.fileName
              ? `From ${form.fileName}. Check the text, and change anything you like.`
              : 'PDF, Word, PowerPoint or text, up to 5 MB'}
        </Text>
      </View>
      <Text variant="hint">{SENT_WHOLE}</Text>
      {!!error && <Notice message={error instanceof FailureError ? failureMessage(error.failure) : UNREADABLE} />}
      {offered && (
        <Dialog
          title="Replace your text?"
          message={`The text of ${offered.name} will take the place of what is in “${field.label}”.`}
          cancelLabel="Keep mine"
          onCancel={() => setOffered(undefined)}
          confirm={{ label: 'Replace', onPress: () => place(offered) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  status: { flexGrow: 1, flexBasis: 200 },
});
