import type { StorageObstacle } from '../platform/storage-access';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { widths } from '../ui/tokens';

export type Problem = StorageObstacle | 'newer' | 'unreadable';

const WORDS: Record<Problem, { heading: string; advice: string; canRetry?: boolean }> = {
  'other-tab': {
    heading: 'The app is already open in another tab',
    advice: 'Your saved items can be open in one tab at a time. Close the other tab, and this one will open by itself.',
  },
  'insecure-address': {
    heading: 'This address is not secure',
    advice:
      'Browsers only let the app keep your saved items at an address that starts with https://, or at localhost on the ' +
      'computer that runs it. Ask whoever set up the app for its https:// address.',
  },
  newer: {
    heading: 'Your saved items need a newer version of the app',
    advice: 'Nothing has been changed or deleted. Update the app, then try again.',
    canRetry: true,
  },
  unreadable: {
    heading: 'Your saved items could not be opened',
    advice:
      'Nothing has been changed or deleted. Check that this device has free space and that this is not a private ' +
      'browser window, then try again. If it keeps happening, ask whoever looks after this device.',
    canRetry: true,
  },
};

export function StartProblem({ problem, onRetry }: { problem: Problem; onRetry: () => void }) {
  const { heading, advice, canRetry } = WORDS[problem];
  return (
    <Screen title="Inclusive Classroom" onBack={null}>
      <Card role="alert" style={{ maxWidth: widths.text, alignItems: 'flex-start' }}>
        <Text variant="heading" level={2}>
          {heading}
        </Text>
        <Text>{advice}</Text>
        {canRetry && <Button kind="primary" label="Try again" onPress={onRetry} />}
      </Card>
    </Screen>
  );
}
