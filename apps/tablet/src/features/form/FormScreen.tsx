import { failureMessage } from '@inclusive/core/generation/failure';
import type { Outgoing } from '@inclusive/core/generation/request';
import { showsSignsOfHarm } from '@inclusive/core/safety/harm-rules';
import type { ToolDef } from '@inclusive/core/tools/tool';
import { typedText } from '@inclusive/core/tools/typed-text';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { useAskBeforeClosing, useBackHandler } from '../../ui/leaving';
import { Notice } from '../../ui/Notice';
import { goBack, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { ServerNotices } from '../generation/ServerNotices';
import type { GenerateSession } from '../generation/useGenerate';
import { Waiting } from '../generation/Waiting';
import { HelpPrompt } from '../help/HelpPrompt';
import { AgeBandField } from './AgeBandField';
import { Budget } from './Budget';
import { FormField } from './FormField';
import { SentPreview } from './SentPreview';
import { ExampleButton, NamesTip, Purpose, Tips } from './ToolGuide';
import type { ToolForm } from './useToolForm';
import { whyDisabled } from './why-disabled';

interface FormScreenProps {
  tool: ToolDef;
  form: ToolForm;
  session: GenerateSession;
  onGenerate: () => void;
  prepare: () => Promise<Outgoing>;
  onNeedsHelp: () => void;
}

export function FormScreen({ tool, form, session, onGenerate, prepare, onNeedsHelp }: FormScreenProps) {
  const { isWide } = useLayout();
  const reason = whyDisabled(form.problems, useOnline());
  const { progress, failure } = session;
  const needsHelp = !!reason && tool.mode === 'student' && showsSignsOfHarm(typedText(tool, form.inputs));
  const list = tool.fields.find((field) => field.kind === 'list');

  const [leaving, setLeaving] = useState<'asking' | 'agreed'>();
  useBackHandler(form.hasUnusedWords && leaving !== 'agreed', () => setLeaving('asking'));
  useAskBeforeClosing(form.hasUnusedWords);
  useEffect(() => {
    if (leaving === 'agreed') goBack();
  }, [leaving]);

  const fields = (
    <View style={[styles.fields, isWide && styles.fill]}>
      {tool.fields.map((field) => (
        <FormField key={field.key} tool={tool} field={field} form={form} onNeedsHelp={onNeedsHelp} />
      ))}
      {tool.mode === 'teacher' && <AgeBandField />}
      <SentPreview tool={tool} prepare={prepare} />
    </View>
  );

  return (
    <Screen
      side={tool.mode}
      title={tool.name}
      notice={needsHelp ? <HelpPrompt /> : failure && <Notice message={failureMessage(failure, tool.mode)} />}
      footer={
        <>
          {progress && <Waiting progress={progress} onCancel={session.cancel} onKeepDraft={session.keepDraft} />}
          {!progress && !reason && list && <Budget field={list} inputs={form.inputs} />}
          {!progress && reason && (
            <Text role="status" aria-live="polite" variant="hint" style={styles.reason}>
              {reason}
            </Text>
          )}
          <Button
            kind="primary"
            label={failure ? 'Retry' : 'Generate'}
            disabled={!!(reason ?? progress)}
            onPress={onGenerate}
          />
        </>
      }
    >
      <ServerNotices mode={tool.mode} alreadyShown={failure} />
      <View style={[styles.columns, isWide && styles.sideBySide]}>
        {!isWide && (
          <View style={styles.intro}>
            <View style={styles.purpose}>
              <Purpose tool={tool} />
            </View>
            <ExampleButton form={form} />
            <NamesTip tool={tool} />
          </View>
        )}
        {fields}
        <Card style={isWide && styles.guide}>
          {isWide && <Purpose tool={tool} />}
          <Tips tool={tool} />
          {isWide && <ExampleButton form={form} />}
          {isWide && <NamesTip tool={tool} />}
        </Card>
      </View>
      {leaving === 'asking' && (
        <Dialog
          title="Discard?"
          message="What you typed will be lost."
          cancelLabel="Keep it"
          onCancel={() => setLeaving(undefined)}
          confirm={{ label: 'Discard', onPress: () => setLeaving('agreed') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { gap: space.xl },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  intro: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  purpose: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  fields: { gap: space.xl },
  guide: { width: '32%' },
  reason: { flexGrow: 1, flexBasis: 120, textAlign: 'right' },
});
