import type { Doc } from '@inclusive/core/shapes/doc';
import { stepsOf } from '@inclusive/core/steps/checklist';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { Button } from '../../ui/Button';

export function DoItButton({ generationId, doc }: { generationId: string; doc: Doc }) {
  if (stepsOf(doc).length === 0) return null;
  return (
    <Button label="Do it, step by step" icon={Footprints} onPress={() => router.navigate(`/steps/${generationId}`)} />
  );
}
