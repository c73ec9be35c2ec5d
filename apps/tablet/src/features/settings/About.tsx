import { Platform } from 'react-native';
import { Text } from '../../ui/Text';
import { passedOn } from '../school/ElsewherePrompt';
import { useModelHost } from '../school/useModelHost';
import { Group } from './Group';

const KEPT =
  Platform.OS === 'web'
    ? 'Saved items are kept in this browser until you delete them. Clearing its site data deletes them too.'
    : 'Saved items are kept on this device until you delete them, and are left out of its cloud backups.';

function whereItGoes(known: { host?: string } | undefined): string {
  if (known?.host) return passedOn(known.host);
  if (known) return 'The server reports that its AI model runs on that same computer.';
  return 'If the server passes text to a model on another computer, the app asks a teacher first.';
}

export function Privacy() {
  const { known } = useModelHost();
  const goesFurther = !!known?.host;
  return (
    <>
      <Group title="What happens to my words?">
        <Text>When you ask a tool for help, your words go to your school’s computer. It makes your answer.</Text>
        <Text>
          {goesFurther
            ? 'It does not save your words. If a teacher says yes, it gets help from another computer, which might save them.'
            : 'It does not save your words.'}
        </Text>
        <Text>Things you save stay on this tablet. Other people who use this tablet may see them.</Text>
        <Text>The app does not tell anyone what you write. If you need help, tell an adult you trust.</Text>
      </Group>
      <Group title="Privacy">
        <Text strong>
          {goesFurther
            ? 'Content is sent to your school’s server to generate a result, and part of it goes further.'
            : 'Content is sent only to the AI service to generate a result and is not stored there.'}
        </Text>
        <Text>The AI service is your school’s server for this app. {whereItGoes(known)}</Text>
        <Text>
          The server receives what is in the form, any document uploaded for it to read, the age band, this device’s
          country and the school’s join code. It writes nothing from a form or document to a disk or a log, though
          recent text can stay in its memory until it is overwritten.
        </Text>
        <Text>
          To limit requests, it counts them for an hour against a random ID and this device’s network address.
        </Text>
        <Text>
          Names on the teacher’s list, and a child’s name where a form asks for one, are swapped out of the form’s text
          before it is sent. Other names are not detected. An uploaded PDF or office document is sent whole, with any
          names in it.
        </Text>
        <Text>
          {KEPT} Anything you export, print or copy is yours to look after. There are no accounts, adverts or analytics.
        </Text>
      </Group>
    </>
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
