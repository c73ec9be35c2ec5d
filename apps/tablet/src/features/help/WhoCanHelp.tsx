import { helpForRegion } from '@inclusive/core/safety/helplines';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../data/hooks';
import { deviceRegion } from '../../platform/region';
import { Card } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { ReadLines } from '../read-aloud/ReadButton';

function Helper({ picture, name, line }: { picture: string; name: string; line: string }) {
  const { isCramped } = useLayout();
  return (
    <View role="listitem" style={isCramped ? styles.stacked : styles.helper}>
      <Picture id={picture} size={56} />
      <View style={!isCramped && styles.words}>
        <Text strong>{name}</Text>
        <Text>{line}</Text>
      </View>
    </View>
  );
}

export function WhoCanHelp() {
  const { trustedAdult, helpline } = useSettings();
  const region = helpForRegion(deviceRegion());
  const helplines = helpline ? [{ name: 'Helpline', contact: helpline }] : region?.helplines;
  const helpers = [
    ...(trustedAdult ? [{ picture: 'school', name: trustedAdult, line: 'It is their job to help you.' }] : []),
    {
      picture: 'people-holding-hands',
      name: 'Any adult you trust',
      line: 'You choose who. You can ask for a friend too.',
    },
    ...(helplines ?? []).map(({ name, contact }) => ({ picture: 'telephone-receiver', name, line: contact })),
    ...(region
      ? [{ picture: 'health-worker', name: 'If someone is in danger now', line: `Call ${region.emergency}` }]
      : []),
  ];
  return (
    <Card>
      <Text variant="heading" level={2}>
        Who can help
      </Text>
      <View role="list" style={styles.list}>
        {helpers.map((helper, index) => (
          <Helper key={index} {...helper} />
        ))}
      </View>
      <ReadLines lines={['Who can help', ...helpers.map(({ name, line }) => `${name}. ${line}`)]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  helper: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stacked: { gap: space.xs },
  words: { flex: 1 },
});
