import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Button } from '../../ui/Button';

export function MakeItMyselfButton() {
  return <Button label="Make cards myself" icon={PencilLine} onPress={() => router.push('/own-cards')} />;
}
