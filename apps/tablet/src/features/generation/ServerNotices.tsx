import { failureMessage, type Failure } from '@inclusive/core/generation/failure';
import type { Mode } from '@inclusive/core/tools/tool';
import { useIsFocused } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../ui/Notice';
import { useServerStatus } from './useServer';

/** What to know before asking for a result. `alreadyShown` is a failure that the screen reports elsewhere. */
export function ServerNotices({ mode, alreadyShown }: { mode: Mode; alreadyShown?: Failure }) {
  const { problem, loading, demo } = useServerStatus();
  // Screens further back in the stack would announce the same news again.
  if (!useIsFocused()) return null;
  return (
    <>
      {problem && problem.kind !== alreadyShown?.kind && (
        <Notice icon={WifiOff} message={failureMessage(problem, mode)} />
      )}
      {loading && <Notice kind="info" icon={Hourglass} message="The server is starting up. It will be ready soon." />}
      {demo && (
        <Notice kind="caution" icon={FlaskConical} message="Demo mode: results are made without the AI models." />
      )}
    </>
  );
}
