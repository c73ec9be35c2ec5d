import { cardsDoc, readCards } from '@inclusive/core/own-cards/own-cards';
import { ROUTINES } from '@inclusive/core/own-cards/routines';
import { TITLE_LIMIT } from '@inclusive/core/shapes/doc';
import { writeDoc } from '@inclusive/core/shapes/write';
import { tools } from '@inclusive/core/tools';
import { initialInputs } from '@inclusive/core/tools/inputs';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../data/desk';
import { useLock, useStore } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { useAskBeforeClosing, useBackHandler } from '../../ui/leaving';
import { Notice } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { goBack, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useDraft } from '../form/useDraft';
import { PinScreen } from '../lock/TeacherGate';

const tool = tools.find(({ cardCountKey }) => cardCountKey)!;
const STARTS = ROUTINES.map((routine) => ({ ...routine, text: routine.steps.map(([text]) => text).join('\n') }));

const DRAFT = { id: 'own-cards', mode: 'teacher' } as const;

/** Step cards with no server: typed, or started from a routine. It opens with what was typed before the app closed. */
export function OwnCardsScreen() {
  const { drafts } = useStore();
  const { locked } = useLock();
  const [left, setLeft] = useState<Draft['inputs']>();
  useEffect(() => {
    if (left || locked) return;
    drafts.get(DRAFT.id).then(
      (draft) => setLeft(draft?.inputs ?? {}),
      () => setLeft({}),
    );
  }, [left, locked, drafts]);
  return left ? <OwnCards left={left} /> : locked && <PinScreen />;
}

function OwnCards({ left }: { left: Draft['inputs'] }) {
  const { generations } = useStore();
  const { locked } = useLock();
  const { isWide } = useLayout();
  const [title, setTitle] = useState(String(left.title ?? ''));
  const [typed, setTyped] = useState(String(left.steps ?? ''));
  const [leaving, setLeaving] = useState<'asking' | 'agreed'>();
  const { cards, problem } = useMemo(() => readCards(typed), [typed]);
  const start = STARTS.find(({ text }) => text === typed);
  const hasOwnWords = cards.length > 0 && !start;

  const save = useMutation({
    mutationFn: () => generations.add({ tool, inputs: initialInputs(tool.fields) }, writeDoc(cardsDoc(title, cards))),
  });
  const savedId = save.data?.id;
  useDraft(DRAFT, (title || typed) && !savedId ? { inputs: { title, steps: typed } } : undefined);
  const atRisk = hasOwnWords && !savedId && leaving !== 'agreed' && !locked;
  useBackHandler(atRisk, () => setLeaving('asking'));
  useAskBeforeClosing(atRisk);
  useEffect(() => {
    if (savedId) router.replace(`/result/${savedId}`);
    else if (leaving === 'agreed') goBack();
  }, [savedId, leaving]);

  if (locked) return <PinScreen />;
  return (
    <Screen
      title="Make cards myself"
      notice={save.isError && <Notice message="The cards could not be saved. Free some space and try again." />}
      footer={
        <Button
          kind="primary"
          label="Save cards"
          disabled={cards.length === 0 || !!problem || save.isPending}
          onPress={() => save.mutate()}
        />
      }
    >
      <View style={[styles.columns, isWide && styles.beside]}>
        <View style={[styles.column, isWide && styles.fill]}>
          <TextField label="Title" optional maxLength={TITLE_LIMIT} value={title} onChangeText={setTitle} />
          <TextField
            label="Steps"
            hint="One step on each line. Pictures are chosen as you type, with no Wi-Fi needed."
            lines={6}
            value={typed}
            onChangeText={setTyped}
            error={problem}
          />
          {cards.length > 0 && (
            <Card>
              {cards.map(({ id, text, picture }, index) => (
                <View key={id} style={styles.card}>
                  <Text strong>{index + 1}</Text>
                  <View style={styles.picture}>
                    <Picture id={picture} size={48} />
                  </View>
                  <Text style={styles.fill}>{text}</Text>
                </View>
              ))}
            </Card>
          )}
        </View>
        <View style={isWide && styles.fill}>
          <Field
            label="Or start from a routine"
            hint={hasOwnWords ? 'Clear your steps to choose one.' : 'Change any line to suit your room.'}
          >
            <ChipGroup label="Routines" columnWidth={210}>
              {STARTS.map((routine) => (
                <Chip
                  key={routine.title}
                  label={routine.title}
                  picture={routine.picture}
                  selected={routine === start}
                  disabled={hasOwnWords}
                  style={styles.grow}
                  onPress={() => {
                    if (!title || STARTS.some((each) => each.title === title)) setTitle(routine.title);
                    setTyped(routine.text);
                  }}
                />
              ))}
            </ChipGroup>
          </Field>
        </View>
      </View>
      {leaving === 'asking' && (
        <Dialog
          title="Leave without saving?"
          message="The steps that you typed will be lost."
          cancelLabel="Stay"
          onCancel={() => setLeaving(undefined)}
          confirm={{ label: 'Leave', onPress: () => setLeaving('agreed') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Without a least width, a browser lets one long word widen its row.
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  columns: { gap: space.xl },
  beside: { flexDirection: 'row' },
  column: { gap: space.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 48, minHeight: 48 },
});
