import { FailureError } from '@inclusive/core/generation/failure';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet, View } from 'react-native';
import { BACKUP_LIMIT_MB, BackupError } from '../../data/backup-file';
import { useLock, useStore } from '../../data/hooks';
import { saveJson } from '../../platform/files';
import { pickFile } from '../../platform/picker';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { Group } from '../settings/Group';

const LIMIT_BYTES = BACKUP_LIMIT_MB * 1024 * 1024;

function contents(items: number, names: number): string {
  const counted = (count: number, thing: string) => `${count} ${thing}${count === 1 ? '' : 's'}`;
  return counted(items, 'item') + (names > 0 ? ` and ${counted(names, 'name')}` : '');
}

function causeOf(error: Error): string {
  if (error instanceof BackupError) return error.message;
  if (error instanceof FailureError) return `A backup can be at most ${BACKUP_LIMIT_MB} MB.`;
  return 'That did not work. Check that this device has free space, then try again.';
}

export function BackupSettings() {
  const { backup } = useStore();
  const { locked } = useLock();
  const task = useMutation({ mutationFn: (work: () => Promise<string>) => work() });

  async function backUp() {
    const { count, names, json } = await backup.write();
    if (count + names === 0) return 'The Library is empty, so there is nothing to back up.';
    // A file that could never be restored is worse than none.
    if (new TextEncoder().encode(json).length > LIMIT_BYTES) throw new FailureError({ kind: 'too-large' });
    await saveJson(`Library backup - ${new Date().toISOString().slice(0, 10)}.json`, json);
    return `The backup holds ${contents(count, names)}.`;
  }

  async function restore() {
    const file = await pickFile(LIMIT_BYTES);
    if (!file) return '';
    const { added, updated, kept, names } = await backup.restore(file.bytes);
    return [`Added ${contents(added, names)}.`, updated && `Updated ${updated}.`, kept && `${kept} already here.`]
      .filter(Boolean)
      .join(' ');
  }

  if (locked) return null;
  return (
    <Group title="Backup">
      <Text>
        Put the whole Library and your list of names in one file, or add a backup to what is here. The file holds
        pupils’ names and work and has no PIN, so keep it somewhere private.
      </Text>
      <View style={styles.actions}>
        <Button label="Back up" icon={Download} disabled={task.isPending} onPress={() => task.mutate(backUp)} />
        <Button label="Restore" icon={Upload} onPress={() => task.mutate(restore)} />
      </View>
      {!!task.data && <Notice kind="info" message={task.data} />}
      {task.error && <Notice message={`${causeOf(task.error)} Nothing was changed.`} />}
    </Group>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
