import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { Generation } from '../../data/generation';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useLayout } from '../../ui/theme';
import { useSharePdf } from '../print-many/useSharePdf';
import { printable } from './printable';

/** The Export PDF button, and the notice to show if it fails. */
export function useExport(generation: Generation | null | undefined) {
  const { isPhone } = useLayout();
  const sharePdf = useSharePdf();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (result: Generation) => sharePdf([printable(result)]),
  });
  return {
    button: (
      <Button
        kind="primary"
        label="Export PDF"
        icon={isPhone ? undefined : Share}
        disabled={!generation || isPending}
        onPress={() => generation && mutate(generation)}
      />
    ),
    notice: isError ? (
      <Notice message="The PDF could not be made. The result is still here, so try again." />
    ) : undefined,
  };
}
