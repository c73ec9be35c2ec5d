import { isTextField, type ToolDef } from '@inclusive/core/tools/tool';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Bullet } from '../../ui/Bullet';
import { Dialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import type { ToolForm } from './useToolForm';

const NAMES_TIP = {
  teacher: 'Please don’t enter full student names. “The student” or an initial is enough.',
  student: 'Do not type your full name, or anyone else’s.',
};

export function Purpose({ tool }: { tool: ToolDef }) {
  return (
    <View style={styles.row}>
      <Picture id={tool.picture} size={56} />
      <Text strong>{tool.purpose}</Text>
    </View>
  );
}

export function Tips({ tool }: { tool: ToolDef }) {
  return (
    <View role="list" aria-label="Tips" style={styles.tips}>
      {tool.tips.map((tip) => (
        <Bullet key={tip}>
          <Text tone="softInk">{tip}</Text>
        </Bullet>
      ))}
    </View>
  );
}

export function NamesTip({ tool }: { tool: ToolDef }) {
  if (!tool.fields.some((field) => isTextField(field) || field.kind === 'list')) return null;
  return (
    <View style={[styles.row, styles.wholeLine]}>
      <Icon icon={ShieldCheck} tone="softInk" size={20} />
      <Text variant="hint">{NAMES_TIP[tool.mode]}</Text>
    </View>
  );
}

export function ExampleButton({ form }: { form: ToolForm }) {
  const [asking, setAsking] = useState(false);
  function fill() {
    form.fillExample();
    setAsking(false);
  }
  return (
    <>
      <Button label="Try an example" icon={Lightbulb} onPress={form.hasOwnWords ? () => setAsking(true) : fill} />
      {asking && (
        <Dialog
          title="Replace your text?"
          message="The example will take the place of what you typed."
          cancelLabel="Keep mine"
          onCancel={() => setAsking(false)}
          confirm={{ label: 'Replace', onPress: fill }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wholeLine: { width: '100%' },
  tips: { gap: space.sm },
});
