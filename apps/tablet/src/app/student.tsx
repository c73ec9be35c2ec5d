import { HubScreen } from '../features/hub/HubScreen';

export default function StudentHub() {
  return <HubScreen mode="student" />;
}
