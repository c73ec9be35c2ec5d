import { readNames } from '@inclusive/core/print/class-list';
import { CARD_LAYOUTS, type CardLayout } from '@inclusive/core/print/job';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { STORED, useStore } from '../../data/hooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { isCardSet, jobsFor } from './jobs';
import { useSharePdf } from './useSharePdf';

const COPY_LIMIT = 250;

const LAYOUT_NAMES: Record<CardLayout, string> = {
  page: 'Full page',
  strip: 'Desk strip',
  'cut-out': 'Cut-out cards',
  'first-then': 'First / Then',
};

export function PrintDialog({ ids, onClose }: { ids: readonly string[]; onClose: () => void }) {
  const { generations, classList } = useStore();
  const { data, isError } = useQuery({
    queryKey: [STORED, 'print', ids],
    queryFn: async () => ({
      results: (await Promise.all(ids.map(generations.get))).flatMap((result) => result ?? []),
      remembered: (await classList.get()).join('\n'),
    }),
  });
  const [typed, setTyped] = useState<string>();
  const [layout, setLayout] = useState<CardLayout>('page');
  const { results = [], remembered = '' } = data ?? {};
  const { names, problem } = readNames(typed ?? remembered);
  const sets = results.filter(isCardSet).length;
  const copies = results.length + sets * names.length;
  const tooMany = copies > COPY_LIMIT && `That is ${copies} copies. Print ${COPY_LIMIT} or fewer at a time.`;

  const sharePdf = useSharePdf();
  const print = useMutation({
    async mutationFn() {
      if (typed !== undefined) await classList.set(names);
      await sharePdf(results.flatMap((result) => jobsFor(result, names, layout)));
    },
    onSuccess: onClose,
  });

  return (
    <Dialog
      title={ids.length > 1 ? `Print ${ids.length} items` : sets > 0 ? 'Print for the class' : 'Print 1 item'}
      onCancel={onClose}
      confirm={{
        label: print.isPending ? 'Making the PDF…' : 'Make PDF',
        onPress: () => print.mutate(),
        disabled: copies === 0 || !!problem || !!tooMany || print.isPending,
      }}
    >
      {sets > 0 && (
        <>
          <TextField
            label="Names"
            hint="One on each line. Kept on this device for next time, and never sent."
            optional
            lines={6}
            autoCapitalize="words"
            autoCorrect={false}
            value={typed ?? remembered}
            onChangeText={setTyped}
            error={problem}
          />
          <Field label="Cards">
            <ChipGroup label="Cards">
              {CARD_LAYOUTS.map((each) => (
                <Chip
                  key={each}
                  label={LAYOUT_NAMES[each]}
                  selected={each === layout}
                  onPress={() => setLayout(each)}
                  style={CHIP}
                />
              ))}
            </ChipGroup>
          </Field>
        </>
      )}
      <Text tone="softInk">
        {sets > 0 && names.length > 0
          ? `One PDF, with cards for ${names.length === 1 ? '1 child' : `${names.length} children`} and a copy with no name.`
          : 'One PDF, with one copy of each item.'}
      </Text>
      {!!tooMany && <Notice message={tooMany} />}
      {(isError || print.isError) && <Notice message="The PDF could not be made. Nothing is lost, so try again." />}
    </Dialog>
  );
}

const CHIP = { flexGrow: 1, flexBasis: 180 };
