import { useLocalSearchParams } from 'expo-router';
import { StepByStepScreen } from '../../features/step-by-step/StepByStepScreen';

export default function StepByStep() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StepByStepScreen key={id} id={id} />;
}
