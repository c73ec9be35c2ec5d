import { useLocalSearchParams } from 'expo-router';
import { useSettings } from '../../data/hooks';
import { SavedResultScreen } from '../../features/results/SavedResult';
import { PupilTurn } from '../../features/shared-tablet/PupilTurn';

export default function Result() {
  return (
    <PupilTurn active={useSettings().lastMode === 'student'}>
      <SavedResultScreen id={useLocalSearchParams<{ id: string }>().id} />
    </PupilTurn>
  );
}
