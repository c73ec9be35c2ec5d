import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import { useSettings } from '../../data/hooks';
import { Notice } from '../../ui/Notice';
import { Switch } from '../../ui/Switch';
import { Group } from './Group';
import { TextSetting } from './TextSetting';
import { NOT_SAVED } from './words';

const HELPLINE_LIMIT = 120;
const helpline = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(HELPLINE_LIMIT, `Use ${HELPLINE_LIMIT} characters or fewer.`),
);

export function Pupils() {
  const { personalDevice, update } = useSettings();
  const { mutate, isError } = useMutation({ mutationFn: update });
  return (
    <Group title="For pupils">
      <TextSetting
        name="helpline"
        label="Helpline"
        purpose="Shown in Help in place of this country’s helpline. Leave it empty to keep that one."
        hint="Its name and number"
        schema={helpline}
        input={{}}
      />
      <Switch
        label="One pupil’s own device"
        hint="Nothing clears by itself, and the pupil’s saved items open without the PIN."
        value={personalDevice}
        onChange={(value) => mutate({ personalDevice: value })}
      />
      {isError && <Notice message={NOT_SAVED} />}
    </Group>
  );
}
