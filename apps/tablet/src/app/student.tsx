import { useSettings } from '../data/hooks';
import { HubScreen } from '../features/hub/HubScreen';
import { FinishedButton } from '../features/shared-tablet/FinishedButton';
import { FinishSlot } from '../ui/Screen';

export default function StudentHub() {
  return (
    <FinishSlot value={!useSettings().personalDevice && <FinishedButton />}>
      <HubScreen mode="student" />
    </FinishSlot>
  );
}
