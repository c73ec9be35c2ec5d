import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ReadButton } from '../read-aloud/ReadButton';
import { useReading } from '../read-aloud/useReading';

export interface HelpCard {
  words: string;
  picture: string;
}

export const GROWN_UP: HelpCard = { words: 'I need a grown-up', picture: 'person-raising-hand' };

export const HELP_CARDS: readonly HelpCard[] = [
  { words: 'I need a break', picture: 'couch-and-lamp' },
  { words: 'It’s too loud', picture: 'headphone' },
  { words: 'I can’t talk', picture: 'face-without-mouth' },
  { words: 'It hurts', picture: 'adhesive-bandage' },
  GROWN_UP,
];

/** One card, large enough to read from across a table. */
export function ShownCard({ card, onClose }: { card: HelpCard; onClose: () => void }) {
  const { width, height } = useWindowDimensions();
  const reading = useReading([card.words]);
  const side = Math.min(width, height);
  const fontSize = Math.round(side / 9);
  return (
    <Screen
      side="student"
      title="Show this to an adult"
      onBack={onClose}
      actions={null}
      footer={
        <>
          <ReadButton reading={reading} about={card.words} />
          <Button kind="primary" label="Done" onPress={onClose} />
        </>
      }
    >
      <Card style={styles.card}>
        <Picture id={card.picture} size={Math.round(side * 0.42)} />
        <Text
          strong
          level={2}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25, textAlign: 'center' }}
        >
          {card.words}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
