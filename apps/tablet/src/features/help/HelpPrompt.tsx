import { router } from 'expo-router';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LIMIT, TELL_AN_ADULT } from './HelpCardScreen';

/** For words that suggest harm where there is no Generate to bring the help card: offline, or in an edit. */
export function HelpPrompt({ onSchoolwork }: { onSchoolwork?: () => void }) {
  return (
    <Notice kind="info" message={`${TELL_AN_ADULT} ${LIMIT}`}>
      <Button label="See who can help" onPress={() => router.push('/help')} />
      {onSchoolwork && <Button kind="quiet" label="This is about my schoolwork" onPress={onSchoolwork} />}
    </Notice>
  );
}
