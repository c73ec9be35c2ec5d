// What a teacher may want the lesson to end in, whatever its topic. Each needs its own time and its own check.
import type { Asked } from '../../practice/topics/asked';
import type { Lesson } from '../../practice/topics/lesson';
import { says } from '../../practice/triggers/cues';

interface Outcome {
  cue: RegExp;
  /** Shows that a design's own practice already has it. */
  included: RegExp;
  practice: string;
  check: string;
}

const OUTCOMES: readonly Outcome[] = [
  {
    cue: says('(?:judge?ment|analytical|analysis|[PT]EEL?|PETAL|CER|write (?:an?|one)) paragraph'),
    included: /paragraph|draft/,
    practice: 'the paragraph: model its first sentence, then pupils write, type or dictate their own',
    check: 'In each paragraph, look for a clear point that is backed up.',
  },
  {
    cue: says('summari[sz]e (?:the|an?) (?:text|article|chapter|story|passage)|write an? (?:\\w+ )?summary'),
    included: /summar/,
    practice: 'the summary: model joining key points into a sentence, then pupils write, type or dictate their own',
    check: 'In each summary, look for the key points in the pupil’s own words.',
  },
  {
    cue: says('socratic (?:seminar|circle)s?|fishbowl discussion'),
    included: /seminar|debate|discuss/,
    practice:
      'the discussion: in small circles, each pupil has a turn to offer a point with evidence, aloud or on a card, and to answer someone else’s',
    check: 'In the discussion, note one point and one response from each pupil, spoken or written.',
  },
  {
    cue: says('(?:mock|practice) (?:job )?interviews?'),
    included: /interview/,
    practice: 'short interviews, with the questions given beforehand and notes allowed',
    check: 'In the interview, judge only what the answers say.',
  },
];

export const outcomeOf = ({ context }: Asked, { practice }: Lesson): Outcome | undefined =>
  OUTCOMES.find(({ cue, included }) => cue.test(context) && !included.test(practice));
