import { useLocalSearchParams } from 'expo-router';
import { SavedResultScreen } from '../../features/results/SavedResult';

export default function Result() {
  return <SavedResultScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
