import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Headline } from '../../ui/Headline';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { widths } from '../../ui/tokens';
import { ReadButton } from '../read-aloud/ReadButton';
import { useReading } from '../read-aloud/useReading';

export function StepCard({ caption, text, picture }: { caption: string; text: string; picture?: string }) {
  const { isPhone } = useLayout();
  const reading = useReading([text]);
  return (
    <Card style={styles.card}>
      <Text tone="softInk" style={styles.words}>
        {caption}
      </Text>
      <Picture id={picture} size={isPhone ? 120 : 220} />
      <Headline variant={isPhone ? 'heading' : 'title'} level={2} style={styles.words}>
        {text}
      </Headline>
      <View>
        <ReadButton reading={reading} about="this step" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  words: { textAlign: 'center', width: '100%', maxWidth: widths.text },
});
