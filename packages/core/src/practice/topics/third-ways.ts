// A last way in for a library lesson that has two of its own. `{name}` is that lesson's.
import type { Subject } from './topic';

const EXPLAINING =
  'Have the student explain {name} to a partner with an example or comparison from {interest}, using {keyWords} correctly.';

export const THIRD_WAYS: Partial<Record<Subject, string>> = {
  maths:
    'Have the student write two problems on {name} that use real details from {interest}, with worked answers, and swap them with a partner.',
  writing:
    'Have the student write a few lines of their own about {interest} to practise {name}, and show a partner where they did.',
  science: EXPLAINING,
  geography: EXPLAINING,
  society: EXPLAINING,
};
