// A last way in for a library lesson that has two of its own. `{name}` is that lesson's.
import type { Subject } from './topic';

export const THIRD_WAYS: Partial<Record<Subject, string>> = {
  maths:
    'Have the student make up two problems on {name} with real details from {interest}, in words or pictures, and check a partner’s answers.',
  writing:
    'Have the student practise {name} in a few lines of their own about {interest}, and mark each example for a partner.',
};
