import { helpForRegion } from '@inclusive/core/safety/helplines';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../data/hooks';
import { deviceRegion } from '../../platform/region';
import { Card } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';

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
  return (
    <Card>
      <Text variant="heading" level={2}>
        Who can help
      </Text>
      <View role="list" style={styles.list}>
        {!!trustedAdult && <Helper picture="school" name={trustedAdult} line="It is their job to help you." />}
        <Helper
          picture="people-holding-hands"
          name="Any adult you trust"
          line="You choose who. You can ask for a friend too."
        />
        {helplines?.map(({ name, contact }) => (
          <Helper key={name} picture="telephone-receiver" name={name} line={contact} />
        ))}
        {region && (
          <Helper picture="health-worker" name="If someone is in danger now" line={`Call ${region.emergency}`} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  helper: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stacked: { gap: space.xs },
  words: { flex: 1 },
});
