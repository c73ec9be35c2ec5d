import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ThemeProvider } from '../../ui/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <Screen
        title="The app stopped"
        onBack={null}
        footer={<Button kind="primary" label="Start again" onPress={retry} />}
      >
        <Text>It is not your fault. Everything that was saved is still here.</Text>
      </Screen>
    </ThemeProvider>
  );
}
