import type { PicturedLine } from '../situations/situation';
import type { Need } from './support';

/** What holds for every board of one kind. */
export interface Format {
  name: string;
  why: string;
  /** `{first}` and `{second}` are the board's own labels. */
  introduce: readonly string[];
  alternatives: readonly (readonly [name: string, text: string])[];
  /** The labels to start from when neither the teacher nor the library has any. */
  starter: readonly PicturedLine[];
}

export const FORMATS: Record<Need | 'first-then', Format> = {
  sequence: {
    name: 'Picture schedule',
    why: 'Spoken steps vanish, while pictures stay in order and show where the end is.',
    introduce: [
      'Go through it together at a calm time, then keep it where “{first}” happens, at the student’s eye level.',
      'Point and say “{first}”, then wait. Let the student turn over or tick each picture before moving on to “{second}”.',
    ],
    alternatives: [
      ['Two at a time', 'If the whole row is too much, show only “{first}” and “{second}”, and move the cards along.'],
      [
        'Pocket checklist',
        'For a reader who wants something discreet, write the same steps from “{first}” on a small card.',
      ],
    ],
    starter: [
      ['Get ready', 'basket'],
      ['Do one part', 'index-pointing-up'],
      ['Check', 'eyes'],
      ['Finished', 'chequered-flag'],
    ],
  },
  'first-then': {
    name: 'First/Then board',
    why: 'Two pictures show what is now and what is next, with nothing else to take in.',
    introduce: [
      'Show it a few minutes ahead. Point and say “First {first}, then {second}”, and give time for that to sink in.',
      'Let the student turn over “{first}” when it ends. The board shows order and is never a bargain: “{second}” comes however the first part went.',
    ],
    alternatives: [
      [
        'Object to carry',
        'If pictures mean little yet, hand over a real object that belongs to “{second}” to take there.',
      ],
      ['Sand timer', 'If the question is how long, stand a silent timer on “{first}” and let the student turn it.'],
    ],
    starter: [],
  },
  time: {
    name: 'Time strip',
    why: 'Time is invisible, and a strip shows it passing and what comes after.',
    introduce: [
      'Start with a peg on “{first}”. Move it to “{second}” together, saying only the words on the card.',
      'Keep to what the strip shows. If watching time pass worries the student, count things to do in place of minutes.',
    ],
    alternatives: [
      ['Sand or disc timer', 'Stand a silent timer beside “{first}”, and let the student start it.'],
      ['Three blocks', 'Set out three blocks at “{first}” and take one away at a time, at a pace you can adjust.'],
    ],
    starter: [
      ['Starting now', 'play-button'],
      ['Halfway', 'hourglass-not-done'],
      ['Nearly finished', 'timer-clock'],
      ['Finished', 'chequered-flag'],
    ],
  },
  choice: {
    name: 'Choice board',
    why: 'The options stay in view for as long as deciding takes, and a point is a whole answer.',
    introduce: [
      'Begin with two cards, “{first}” and “{second}”. Name each one, then wait ten seconds in silence.',
      'Accept a point, a look or a word, and act on it straight away. Show only what is really available.',
    ],
    alternatives: [
      ['Real things', 'Hold out an object or photo for “{first}” and one for “{second}”, and let the student reach.'],
      ['Written menu', 'For a reader, list the options from “{first}” on a card, to be ticked ahead of time.'],
    ],
    starter: [
      ['This one', 'backhand-index-pointing-right'],
      ['Something else', 'shuffle-tracks-button'],
      ['More time', 'hourglass-not-done'],
      ['No thank you', 'person-gesturing-no'],
    ],
  },
  change: {
    name: 'Change board',
    why: 'It shows what is different, what takes its place and what can still be relied on.',
    introduce: [
      'Show it privately, as soon as you know. Point to “{first}”, then “{second}”, and give the reason in one sentence.',
      'Leave it with the student and allow time to be disappointed. Promise only what you are sure of.',
    ],
    alternatives: [
      [
        'Mark the timetable',
        'Put “{second}” on the usual timetable, leaving the old plan visible with one line through it.',
      ],
      [
        'A short note',
        'For a reader, write two lines to keep: one about “{first}”, and one about what stays the same.',
      ],
    ],
    starter: [
      ['Something is changing', 'shuffle-tracks-button'],
      ['The new plan', 'spiral-calendar'],
      ['What stays the same', 'check-mark-button'],
      ['I can ask', 'person-raising-hand'],
    ],
  },
  asking: {
    name: 'Asking cards',
    why: 'A card can be used when speech is hard, and any adult can understand it.',
    introduce: [
      'At a calm time, use the cards yourself: point to “{first}” and show what happens next. Then add “{second}”.',
      'Answer every use straight away, and never ask the student to say it aloud as well.',
    ],
    alternatives: [
      ['Key ring', 'Put small copies on a ring, with “{first}” on top, to take from room to room.'],
      ['Private signal', 'Agree a hand sign or an object on the desk that means “{first}”.'],
    ],
    starter: [
      ['Help, please', 'person-raising-hand'],
      ['I need a break', 'pause-button'],
      ['Yes', 'thumbs-up'],
      ['No', 'person-gesturing-no'],
    ],
  },
};
