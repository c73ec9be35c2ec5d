import { ScrollView, StyleSheet, View } from 'react-native';
import { useGeneration } from '../../data/hooks';
import { useBackHandler } from '../../ui/leaving';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Side } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { EditorBar } from '../editor/EditorBar';
import { useEditor } from '../editor/useEditor';
import { HelpPrompt } from '../help/HelpPrompt';
import { FinishedSheet } from './FinishedSheet';
import { useExport } from './useExport';

function useSaved(id: string) {
  const { data, isPending, isError } = useGeneration(id);
  const generation = data?.status === 'saved' ? data : undefined;
  const editor = useEditor(generation);
  // Other edits are stored on leaving.
  useBackHandler(!!editor.problem, editor.finish);
  const pdf = useExport(generation);
  // A hidden item and a missing one get the same words.
  const absent = isError
    ? 'This result could not be read. Go back and open it again.'
    : 'This result is not in the Library.';
  const body = generation ? (
    <FinishedSheet generation={generation} editor={editor} />
  ) : (
    !isPending && <Notice message={absent} />
  );
  const notice = editor.needsHelp ? <HelpPrompt onSchoolwork={editor.sayItIsSchoolwork} /> : pdf.notice;
  return { generation, body, notice, actions: editor.doc ? <EditorBar editor={editor} /> : pdf.button };
}

/** A pane that scrolls above its actions, which stay in view. */
export function SavedResult({ id }: { id: string }) {
  const { generation, body, notice, actions } = useSaved(id);
  return (
    <Side side={generation?.mode ?? 'teacher'}>
      <View style={styles.pane}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          {body}
        </ScrollView>
        {notice}
        {generation && <View style={styles.actions}>{actions}</View>}
      </View>
    </Side>
  );
}

/** The same, as a screen of its own. */
export function SavedResultScreen({ id }: { id: string }) {
  const { generation, body, notice, actions } = useSaved(id);
  return (
    <Screen side={generation?.mode} title="Saved result" notice={notice} footer={generation && actions}>
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.md, paddingBottom: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: space.md },
});
