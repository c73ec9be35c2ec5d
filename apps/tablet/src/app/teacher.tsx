import { HubScreen } from '../features/hub/HubScreen';
import { TeacherGate } from '../features/lock/TeacherGate';

export default function TeacherHub() {
  return (
    <TeacherGate>
      <HubScreen mode="teacher" />
    </TeacherGate>
  );
}
