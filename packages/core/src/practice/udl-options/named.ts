// Words that name a barrier outright. They count even where the rest of the sentence leaves the sorter unsure.
import { says } from '../triggers/cues';

export const NAMED_BY: Record<string, RegExp> = {
  coordination: says('dyspraxi[ac]|DCD'),
  dyscalculia: says('dyscalculi[ac]'),
  aac: says('AAC|PECS|proloquo\\w*|touchchat|communication (?:aid|book|device)'),
  noise: says('ear defenders'),
  'eye-contact': says('looks? at the floor'),
  'mix-ups': says('confuses? (?:\\w+ ){0,2}(?:w|with)'),
  'no-devices': says('(?:wi-?fi|internet|network) (?:is )?(?:down|off)|no (?:wi-?fi|internet)(?! at home)'),
  worry: says(
    '(?:worr\\w+|scared|afraid|anxious|nervous|fears?) (?:\\w+ )?(?:(?:being|getting \\w+) wrong|(?:making )?(?:a )?mistakes?)',
  ),
  tired: says(
    'tires? (?:quickly|easily)|fri(?:day)? (?:afternoon|pm|p[5-8])|last (?:period|lesson) (?:of the day|on a \\w+day)',
  ),
};

export const barriersNamedIn = (words: string): string[] =>
  Object.keys(NAMED_BY).filter((id) => NAMED_BY[id]!.test(words));
