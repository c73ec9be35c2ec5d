import { Platform } from 'react-native';
import * as v from 'valibot';
import { Group } from './Group';
import { serverAddress } from './server-address';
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
      {Platform.OS !== 'web' && (
        <TextSetting
          name="serverUrl"
          label="Server address"
          purpose="The school computer that makes the results."
          hint="The address that the server shows when it starts"
          schema={serverAddress}
          input={{ placeholder: 'https://', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
        />
      )}
    </Group>
  );
}
