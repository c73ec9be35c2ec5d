import { useSettings } from '../data/hooks';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { PupilTurn } from '../features/shared-tablet/PupilTurn';

export default function Library() {
  return (
    <PupilTurn active={useSettings().lastMode === 'student'}>
      <LibraryScreen />
    </PupilTurn>
  );
}
