import * as v from 'valibot';
import { Connection } from '../school/Connection';
import { Group } from './Group';
import { TextSetting } from './TextSetting';

const ADULT_LIMIT = 80;
const adult = v.pipe(v.string(), v.trim(), v.maxLength(ADULT_LIMIT, `Use ${ADULT_LIMIT} characters or fewer.`));

export function School() {
  return (
    <Group title="Your school">
      <TextSetting
        name="trustedAdult"
        label="Named adult"
        purpose="Shown to a pupil who opens Help. Never sent."
        hint="Who to find, and where"
        schema={adult}
        input={{ placeholder: 'Ms Okafor, in the library' }}
      />
      <Connection />
    </Group>
  );
}
