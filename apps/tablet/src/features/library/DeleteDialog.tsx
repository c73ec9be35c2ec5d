import { useMutation } from '@tanstack/react-query';
import { useStore } from '../../data/hooks';
import type { LibraryRow } from '../../data/library';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';

export function DeleteDialog({ row, onClose }: { row: LibraryRow; onClose: () => void }) {
  const { generations } = useStore();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => generations.remove(row.id),
    onSuccess: onClose,
  });
  return (
    <Dialog
      title="Delete this item?"
      message={`“${row.title}” will be deleted from this device. This cannot be undone.`}
      onCancel={onClose}
      confirm={{ label: 'Delete', onPress: mutate, disabled: isPending }}
    >
      {isError && <Notice message="It could not be deleted, so it is still in the Library. Try again." />}
    </Dialog>
  );
}
