import { AGE_BANDS, type AgeBand } from '@inclusive/core/generation/wire';
import { useMutation } from '@tanstack/react-query';
import { useSettings } from '../../data/hooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';

const LABEL = 'Age of the class';

export function AgeBandField() {
  const { ageBand, update } = useSettings();
  const remember = useMutation({ mutationFn: (band: AgeBand | undefined) => update({ ageBand: band }) });
  return (
    <Field
      label={LABEL}
      hint="Remembered for every teacher tool."
      optional
      error={remember.isError ? 'This device could not store that. Try again.' : undefined}
    >
      <ChipGroup label={LABEL}>
        {AGE_BANDS.map((band) => (
          <Chip
            key={band}
            label={band.replace('-', ' to ')}
            selected={band === ageBand}
            onPress={() => remember.mutate(band === ageBand ? undefined : band)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
