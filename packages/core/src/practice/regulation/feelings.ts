import type { Action } from '../pupil-words/action';
import type { Feeling } from './option';

interface FeelingWords {
  /** How the pupil would say it. */
  said: string;
  accepted: Action;
  /** What comes before any step. */
  first: string;
  /** Added wherever the pupil may be in a building. */
  indoors?: string;
}

export const FEELINGS: Record<Feeling, FeelingWords> = {
  worried: {
    said: 'I am worried.',
    accepted: { text: 'It is okay to feel worried. You do not have to sort it out alone.', picture: 'worried-face' },
    first: 'Pause what you are doing for one minute. You can take this one step at a time.',
  },
  angry: {
    said: 'I am angry.',
    accepted: { text: 'It is okay to feel angry. Something may feel unfair or too much.', picture: 'angry-face' },
    first: 'Turn away from what is bothering you, if you can. Talking can wait.',
  },
  sad: {
    said: 'I am sad.',
    accepted: { text: 'It is okay to feel sad. You can cry, or not cry.', picture: 'crying-face' },
    first: 'Get as comfy as you can where you are.',
  },
  overwhelmed: {
    said: 'It is all too much.',
    accepted: { text: 'It is all too much right now. That is not your fault.', picture: 'exploding-head' },
    first: 'Stop what you are doing. You do not have to talk.',
  },
  'too loud': {
    said: 'It is too loud or bright.',
    accepted: { text: 'Noise and light can hurt. What you feel is real.', picture: 'speaker-high-volume' },
    first: 'Cover your ears or shade your eyes.',
    indoors: 'If it is a fire alarm, go out with the others first.',
  },
  tired: {
    said: 'I am tired.',
    accepted: { text: 'It is okay to be tired. Everyone needs rest.', picture: 'yawning-face' },
    first: 'Pause for a minute. You can go slowly.',
  },
  restless: {
    said: 'I need to move.',
    accepted: { text: 'Your body needs to move. That is a real need.', picture: 'person-running' },
    first: 'Let your feet or fingers move now.',
  },
  excited: {
    said: 'I am excited.',
    accepted: { text: 'Being excited is a big feeling. It is okay to show it.', picture: 'star-struck' },
    first: 'Check that you have some room around you.',
  },
  embarrassed: {
    said: 'I feel embarrassed.',
    accepted: {
      text: 'Feeling embarrassed is hard. It happens to everyone, and it usually fades.',
      picture: 'flushed-face',
    },
    first: 'Look down or away if you want. You do not have to explain.',
  },
  frozen: {
    said: 'I am stuck and words are hard.',
    accepted: { text: 'Sometimes words and moving get stuck. It is not your fault.', picture: 'face-without-mouth' },
    first: 'Take your time. You can point to this screen instead of talking.',
  },
  hot: {
    said: 'I am too hot.',
    accepted: { text: 'Being too hot makes things harder. Your body needs to cool down.', picture: 'hot-face' },
    first: 'Take off a coat or jumper if you can. If you feel dizzy or sick, tell an adult now.',
  },
  hungry: {
    said: 'I am hungry or thirsty.',
    accepted: { text: 'Your body needs food or a drink. That comes before work.', picture: 'cup-with-straw' },
    first: 'Have your own snack or drink now, if you have one.',
  },
  "don't know": {
    said: 'I don’t know how I feel.',
    accepted: { text: 'It is okay not to know. A feeling does not need a name.', picture: 'person-shrugging' },
    first: 'Check your body. Do you need food, a drink or the toilet?',
  },
};
