import type { PictureId } from '../../pictures/catalogue';

/** Things that a pupil may need to tell an adult, each as its card says it. */
export const MESSAGES: readonly (readonly [named: RegExp, text: string, picture: PictureId])[] = [
  [/\b(?:for help|needs? help|help(?=,| or| and|$)|stuck)/i, 'Help, please', 'person-raising-hand'],
  [/\b(?:n['’]?t|not|\w+n['’]?t) understand|\bconfused/i, 'I don’t understand', 'confused-face'],
  [/\b(?:toilet|bathroom|restroom|loo)\b/i, 'I need the toilet', 'toilet'],
  [/\b(?:(?:a|for|movement|sensory|or|and) break|break card|to leave)\b|, break\b/i, 'I need a break', 'pause-button'],
  [/\b(?:drink|thirsty|water(?! (?:play|tray)))\b/i, 'I need a drink', 'cup-with-straw'],
  [/\bhungry\b/i, 'I am hungry', 'red-apple'],
  [/\b(?:too (?:loud|noisy))\b/i, 'It is too loud', 'speaker-high-volume'],
  [/\b(?:ill|unwell|sick|poorly)\b/i, 'I feel ill', 'nauseated-face'],
  [/\b(?:in pain|(?:is|['’]s) hurt|(?:it|something) hurts)\b/i, 'It hurts', 'adhesive-bandage'],
  [/\bmore time\b/i, 'More time, please', 'hourglass-not-done'],
  [/\b(?:register|roll call|the roll)\b/i, 'I am here', 'waving-hand'],
  [/\border\w* (?:\w+ )?(?:lunch|dinner)\b/i, 'This lunch, please', 'fork-and-knife-with-plate'],
];
