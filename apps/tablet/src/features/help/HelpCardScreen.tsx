import { failureMessage } from '@inclusive/core/generation/failure';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useBackHandler } from '../../ui/leaving';
import { Notice } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ReadButton } from '../read-aloud/ReadButton';
import { useReading } from '../read-aloud/useReading';
import { HelpLayout } from './HelpLayout';
import { GROWN_UP, ShownCard } from './ShownCard';

// "Not sent" is promised only where the device stopped the words itself.
const WHAT_WAS_KEPT = {
  option: 'Nothing was sent or saved.',
  words: 'What you typed was not sent or saved.',
  help: 'What you typed was not saved.',
  refused: undefined,
};

const OPENING = 'You are not in trouble.';
export const TELL_AN_ADULT =
  'If you or a friend feel hurt, scared or not safe, tell an adult you trust. You can do it now.';
const ADVICE = [
  TELL_AN_ADULT,
  'You can say, “I need to tell you something.” Or you can show a card.',
  'If the first adult does not help, tell another one.',
];
export const LIMIT = 'This app cannot tell anyone for you.';

interface HelpCardScreenProps {
  cause: keyof typeof WHAT_WAS_KEPT;
  onBack: () => void;
  onSchoolwork?: () => void;
}

/** Fixed words, and calm ones, since some alarms are false. */
export function HelpCardScreen({ cause, onBack, onSchoolwork }: HelpCardScreenProps) {
  const [showing, setShowing] = useState(false);
  const reading = useReading([OPENING, ...ADVICE, LIMIT]);
  const hide = () => setShowing(false);
  useBackHandler(true, showing ? hide : onBack);

  if (showing) return <ShownCard card={GROWN_UP} onClose={hide} />;
  return (
    <Screen
      side="student"
      title="Someone can help"
      onBack={onBack}
      footer={
        <>
          {onSchoolwork && <Button label="This is about my schoolwork" onPress={onSchoolwork} />}
          <Button kind="primary" label="Show a card to an adult" onPress={() => setShowing(true)} />
        </>
      }
    >
      {cause === 'refused' && <Notice kind="info" message={failureMessage({ kind: cause })} />}
      <HelpLayout>
        <Card>
          <Picture id="open-hands" size={72} />
          <Text variant="heading" level={2}>
            {OPENING}
          </Text>
          {ADVICE.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
          <Text strong>{LIMIT}</Text>
          {WHAT_WAS_KEPT[cause] && <Text tone="softInk">{WHAT_WAS_KEPT[cause]}</Text>}
          <ReadButton reading={reading} about="this card" />
        </Card>
      </HelpLayout>
    </Screen>
  );
}
