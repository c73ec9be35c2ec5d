import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ThemeProvider } from '../../ui/theme';
import { Empty } from '../library/Empty';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <Screen
        title="The app stopped"
        onBack={null}
        footer={<Button kind="primary" label="Start again" onPress={retry} />}
      >
        <Empty picture="wrench" message="It is not your fault. Everything that was saved is still here." />
      </Screen>
    </ThemeProvider>
  );
}
