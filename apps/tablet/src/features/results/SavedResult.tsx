import { StyleSheet, View } from 'react-native';
import { useGeneration } from '../../data/hooks';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Side } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { FinishedSheet } from './FinishedSheet';
import { useExport } from './useExport';

function useSaved(id: string) {
  const { data, isPending, isError } = useGeneration(id);
  const generation = data?.status === 'saved' ? data : undefined;
  // A hidden item and a missing one get the same words.
  const absent = isError
    ? 'This result could not be read. Go back and open it again.'
    : 'This result is not in the Library.';
  const body = generation ? <FinishedSheet generation={generation} /> : !isPending && <Notice message={absent} />;
  return { generation, body, pdf: useExport(generation) };
}

/** Read mode, for a pane that already scrolls. */
export function SavedResult({ id }: { id: string }) {
  const { generation, body, pdf } = useSaved(id);
  return (
    <Side side={generation?.mode ?? 'teacher'}>
      <View style={styles.pane}>
        {generation && <View style={styles.actions}>{pdf.button}</View>}
        {pdf.notice}
        {body}
      </View>
    </Side>
  );
}

/** Read mode, as a screen of its own. */
export function SavedResultScreen({ id }: { id: string }) {
  const { generation, body, pdf } = useSaved(id);
  return (
    <Screen side={generation?.mode} title="Saved result" notice={pdf.notice} footer={generation && pdf.button}>
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { gap: space.md },
  actions: { alignItems: 'flex-end' },
});
