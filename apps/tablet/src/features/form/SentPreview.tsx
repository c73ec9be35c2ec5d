import type { Outgoing } from '@inclusive/core/generation/request';
import { NAME_PLACEHOLDER } from '@inclusive/core/safety/names';
import { sendableFields, type Inputs, type Mode, type ToolDef } from '@inclusive/core/tools/tool';
import { writeValue } from '@inclusive/core/generation/prompt';
import { useMutation } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

const WORDS: Record<Mode, { intro: string; swapped: string; limit: string; whole: string }> = {
  teacher: {
    intro: 'Generate sends this to your school’s server.',
    swapped: 'The marked words stand for names, which are put back on this device.',
    limit: 'Names that are not on your list in Settings are not detected, so check for them here.',
    whole: 'It goes with a random ID for this device and the school’s join code, if there is one.',
  },
  student: {
    intro: 'This goes to your school’s computer.',
    swapped: 'The marked names are made up, to keep the real ones private. You will see the real ones in your answer.',
    limit: 'If you see a real name here, you can go back and take it out.',
    whole: 'It goes with a code for this tablet and a code for your school.',
  },
};

/** The text with each of `marks` picked out. They are letters and braces, so only a brace needs escaping. */
function Marked({ text, marks }: { text: string; marks: readonly string[] }) {
  const styles = useStyles();
  const pieces = text.split(new RegExp(`(${marks.join('|').replace(/[{}]/g, '\\$&')})`, 'i'));
  return (
    <Text selectable>
      {pieces.map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} strong tone="accent" style={styles.mark}>
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}

function SentDialog({ tool, outgoing, onClose }: { tool: ToolDef; outgoing: Outgoing; onClose: () => void }) {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const { request, swap } = outgoing;
  const words = WORDS[tool.mode];
  const marks = [NAME_PLACEHOLDER, ...swap.madeUpNames()];
  const fields = sendableFields(tool)
    .map((field) => ({ label: field.label, text: writeValue(field, (request.inputs as Inputs)[field.key]!) }))
    .filter(({ text }) => text !== '');
  const hasMarks = marks.length > 1 || fields.some(({ text }) => text.includes(NAME_PLACEHOLDER));
  return (
    <Dialog forReading title="What will be sent" onCancel={onClose} cancelLabel="Close">
      <Text>{[words.intro, hasMarks && words.swapped].filter(Boolean).join(' ')}</Text>
      {fields.length === 0 && <Notice kind="info" message="The form is empty so far." />}
      {fields.map(({ label, text }) => (
        <View key={label} style={styles.field}>
          <Text variant="hint" level={3}>
            {label}
          </Text>
          <Marked text={text} marks={marks} />
        </View>
      ))}
      <Text variant="hint">{words.limit}</Text>
      <Button
        kind="quiet"
        label="The whole message"
        icon={showsAll ? ChevronUp : ChevronDown}
        expanded={showsAll}
        onPress={() => setShowsAll(!showsAll)}
        style={styles.quiet}
      />
      {showsAll && (
        <>
          <Text selectable variant="hint" tone="ink" style={styles.whole}>
            {JSON.stringify(request, undefined, 2)}
          </Text>
          <Text variant="hint">{words.whole}</Text>
        </>
      )}
    </Dialog>
  );
}

/** `prepare` is the function that Generate uses, so what is shown cannot differ from what is sent. */
export function SentPreview({ tool, prepare }: { tool: ToolDef; prepare: () => Promise<Outgoing> }) {
  const styles = useStyles();
  const { data: outgoing, isError, mutate, reset } = useMutation({ mutationFn: prepare });
  return (
    <>
      <Button kind="quiet" label="See what will be sent" icon={Eye} onPress={mutate} style={styles.quiet} />
      {isError && <Notice message="That could not be shown. Close the app and open it again." />}
      {outgoing && <SentDialog tool={tool} outgoing={outgoing} onClose={reset} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quiet: { alignSelf: 'flex-start', marginLeft: -space.md },
  field: { gap: space.xs, paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.line },
  mark: { backgroundColor: colors.wash },
  whole: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.ground },
}));
