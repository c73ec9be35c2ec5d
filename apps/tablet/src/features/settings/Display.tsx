import { useMutation } from '@tanstack/react-query';
import { useSettings } from '../../data/hooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Switch } from '../../ui/Switch';
import { Group } from './Group';
import { NOT_SAVED } from './words';

export function Display() {
  const { textSize, reduceMotion, update } = useSettings();
  const { mutate, isError } = useMutation({ mutationFn: update });
  return (
    <Group title="Display">
      <Field label="Text size">
        <ChipGroup label="Text size">
          <Chip label="Standard" selected={textSize === 'standard'} onPress={() => mutate({ textSize: 'standard' })} />
          <Chip label="Large" selected={textSize === 'large'} onPress={() => mutate({ textSize: 'large' })} />
        </ChipGroup>
      </Field>
      <Switch
        label="Reduce motion"
        hint="Screens change without sliding."
        value={reduceMotion}
        onChange={(value) => mutate({ reduceMotion: value })}
      />
      {isError && <Notice message={NOT_SAVED} />}
    </Group>
  );
}
