import { findTool } from '@inclusive/core/tools';
import { useLocalSearchParams } from 'expo-router';
import { useLock } from '../../data/hooks';
import { ToolScreen } from '../../features/generation/ToolScreen';
import { NotFoundScreen } from '../../features/home/NotFoundScreen';
import { PupilTurn } from '../../features/shared-tablet/PupilTurn';

export default function Tool() {
  const tool = findTool(useLocalSearchParams<{ id: string }>().id);
  const { hasPin } = useLock();
  // Resetting a forgotten PIN changes the key, so it uncovers no half-filled form.
  return tool ? (
    <PupilTurn active={tool.mode === 'student'}>
      <ToolScreen key={`${tool.id} ${hasPin}`} tool={tool} />
    </PupilTurn>
  ) : (
    <NotFoundScreen />
  );
}
