import { router } from 'expo-router';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function NotFoundScreen() {
  return (
    <Screen
      title="Nothing here"
      footer={<Button kind="primary" label="Go to Home" onPress={() => router.dismissTo('/')} />}
    >
      <Text>This link does not lead to anything in the app.</Text>
    </Screen>
  );
}
