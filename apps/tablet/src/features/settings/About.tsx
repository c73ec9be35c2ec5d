import { Platform } from 'react-native';
import { Text } from '../../ui/Text';
import { Group } from './Group';

const KEPT = Platform.select({
  web: 'Saved items are kept in this browser. Clearing its site data deletes them.',
  ios: 'Saved items are kept on this device, and in its own backups if those are turned on.',
  default: 'Saved items are kept on this device only.',
});

export function Privacy() {
  return (
    <Group title="Privacy">
      <Text strong>Content is sent only to the AI service to generate a result and is not stored there.</Text>
      <Text>
        The AI service is your school’s server for this app. If your school has connected that server to a model
        somewhere else, text goes there too, under that provider’s terms.
      </Text>
      <Text>
        It receives what is in the form, any document uploaded for it to read, the age band, this device’s country, and
        a random ID used only to limit requests.
      </Text>
      <Text>
        A child’s name, where a form asks for one, is never sent. Other names are not detected, so leave them out.
      </Text>
      <Text>{KEPT} There are no accounts, adverts or analytics.</Text>
    </Group>
  );
}

export function Credits() {
  return (
    <Group title="Credits">
      <Text variant="hint">
        Pictures by OpenMoji (openmoji.org), the open-source emoji and icon project. Licence: CC BY-SA 4.0.
      </Text>
      <Text variant="hint">Lexend typeface by the Lexend Project Authors. Licence: SIL Open Font License 1.1.</Text>
      <Text variant="hint">Icons by Lucide. Licence: ISC.</Text>
    </Group>
  );
}
