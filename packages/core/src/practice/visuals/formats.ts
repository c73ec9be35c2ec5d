import type { PicturedLine } from '../situations/situation';
import type { Need } from './support';

type Alternative = readonly [name: string, text: string];

/** What holds for every board of one kind. `{first}`, `{second}`, `{last}` and `{focus}` are the board's own labels. */
export interface Format {
  need: Need;
  name: string;
  why: string;
  introduce: readonly string[];
  alternatives: readonly [Alternative, Alternative];
  /** In place of the alternatives, from the first on, for a student who is older or hates to stand out. */
  discreet?: readonly Alternative[];
  /** The labels to start from when neither the teacher nor the library has any. */
  starter?: readonly PicturedLine[];
}

export type FormatId =
  | Need
  | 'first-then'
  | 'week'
  | 'countdown'
  | 'reminder'
  | 'pacing'
  | 'tasks'
  | 'calendar'
  | 'changed-day'
  | 'swap'
  | 'swap-today'
  | 'drill'
  | 'progress'
  | 'which-today'
  | 'time-steps'
  | 'either-way'
  | 'open-wait';

export const FORMATS: Record<FormatId, Format> = {
  sequence: {
    need: 'sequence',
    name: 'Picture schedule',
    why: 'A spoken list is gone as soon as it is said. These {count} cards keep the order in view, from “{first}” to “{last}”, so what comes next can be checked at any time.',
    introduce: [
      'At a calm time, go through it together once, from “{first}” to “{last}”. Let the student choose where it is kept.',
      'In use, point to the card for now in place of a spoken reminder. The student ticks or covers it when that part is over, then looks at the next.',
    ],
    alternatives: [
      [
        'Now and next',
        'If {count} cards are too many at once, show only “{first}” and “{second}”, and move the cards along.',
      ],
      [
        'Photo strip',
        'If symbols mean little, photograph the real thing for each card, starting with “{first}”, and use those in the same order.',
      ],
    ],
    discreet: [
      [
        'Pocket checklist',
        'Write the same {count} lines, words only, on a bookmark or inside a planner, with a box to tick beside each.',
      ],
      [
        'Labels where it happens',
        'Put each line on its own small numbered label at the place where it is needed, starting with “{first}”.',
      ],
    ],
    starter: [
      ['Get what I need', 'basket'],
      ['Do one part', 'index-pointing-up'],
      ['Check', 'eyes'],
      ['Finished', 'chequered-flag'],
    ],
  },
  'first-then': {
    need: 'sequence',
    name: 'First/Then board',
    why: 'Two cards show that “{first}” is now and “{second}” is next, with nothing else to take in.',
    introduce: [
      'Show it a few minutes ahead. Point to “{first}”, then “{second}”, and agree exactly where the first part ends.',
      'Let the student turn over “{first}” when it ends. The board shows order and is never a bargain: “{second}” comes however the first part went.',
    ],
    alternatives: [
      [
        'Three-card strip',
        'If two cards raise the question “and then?”, add a third after “{second}” that shows what comes later.',
      ],
      [
        'Silent timer',
        'If the real question is how long, stand a visual timer on “{first}” and let the student start it.',
      ],
    ],
  },
  time: {
    need: 'time',
    name: 'Time strip',
    why: 'Time is invisible. This strip shows it passing, from “{first}” to “{last}”, so the student can check without asking.',
    introduce: [
      'Show the whole strip before you begin. Put a marker on “{first}”. Keep the time yourself, and give a quiet signal for the student to move the marker on.',
      'Keep to it, so that “{last}” comes when the strip says, and tell the student at once if that changes.',
    ],
    alternatives: [
      [
        'Disc timer',
        'Use a silent timer whose coloured part shrinks, with the “{last}” card beside it. The student starts it.',
      ],
      [
        'Three blocks',
        'Set three blocks in front of the “{last}” card, and take one away after each third of the time.',
      ],
    ],
    discreet: [
      ['Times in the margin', 'Write the start and finish times on a sticky note, to check against a digital clock.'],
      [
        'Vibrating timer',
        'Let the student set a watch or timer that buzzes silently at halfway, and again just before “{last}”.',
      ],
    ],
    starter: [
      ['Starting now', 'play-button'],
      ['Halfway', 'hourglass-not-done'],
      ['Nearly finished', 'timer-clock'],
      ['Finished', 'chequered-flag'],
    ],
  },
  pacing: {
    need: 'time',
    name: 'Pacing strip',
    why: 'It shares out the time beforehand, so that moving on is already decided. Change the minutes to match the marks or the work in each part.',
    introduce: [
      'Try it on a practice first. Have the student write the clock time beside “{first}” and each card after it.',
      'Agree that moving on from an unfinished part is the plan, and that it can be marked with a star for later. For a formal exam, check what is allowed on the desk.',
    ],
    alternatives: [
      ['Times on the paper', 'Teach the student to write a “move on at” time beside each part before starting.'],
      [
        'A timer for each part',
        'In practice, set a silent timer for one part at a time, beginning with “{first}”, so that the student learns how long each feels.',
      ],
    ],
  },
  tasks: {
    need: 'time',
    name: '“How much is left” strip',
    why: 'Each piece of work has its own card, so what is done and what is left can be seen at a glance.',
    introduce: [
      'Write the real task on each card with the student, starting with “{first}”, and let them turn each one over as it is done.',
      'Never add more once the strip is agreed. It shows progress and earns nothing: breaks and meals come on time, however much is done.',
    ],
    alternatives: [
      ['Two trays', 'Put the work itself in a “to do” tray, and let the student move each piece to a “done” tray.'],
      [
        'Sticky notes',
        'Write each task on its own note on the desk, for the student to order and throw away when done.',
      ],
    ],
  },
  countdown: {
    need: 'time',
    name: 'Countdown calendar',
    why: 'It turns “soon” into days that can be counted, with “{last}” in view at the end.',
    introduce: [
      'Write the real day on each card, and add more cards if the wait is longer. Point to “{last}” and count back together.',
      'Let the student cross off one card at the same time each day. When they ask, count what is left with them.',
    ],
    alternatives: [
      ['Paper chain', 'Make one link for each day before “{last}”, and let the student tear one off daily.'],
      ['Month on a page', 'Mark “{last}” on an ordinary calendar, and move a “today” clip along.'],
    ],
  },
  week: {
    need: 'sequence',
    name: 'Week board',
    why: 'The plan differs from day to day, and this shows each day’s answer before the student has to wonder.',
    introduce: [
      'Check the days with whoever sets them. Each morning, let the student move a “today” clip and read that card with you.',
      'Use real photos where you can. If a day changes, swap the card together as soon as you know.',
    ],
    alternatives: [
      ['Today only', 'Cut the days apart, and put just today’s card in a pocket or on the student’s bag.'],
      ['Home copy', 'Send the same week home, so that the student can check it the night before.'],
    ],
  },
  calendar: {
    need: 'time',
    name: 'Picture calendar',
    why: 'It shows a pattern that is too long to hold in mind.',
    introduce: [
      'Fill it in together, and let the student move “{first}” along each morning.',
      'When they ask, count the days with them. If the plan changes, swap the card together as soon as you know.',
    ],
    alternatives: [
      ['Coloured planner', 'Shade each day in the student’s planner, with one colour for each place or person.'],
      ['Bag tag', 'Hang one photo on the student’s bag each morning, showing what happens after school.'],
    ],
  },
  reminder: {
    need: 'sequence',
    name: 'Picture checklist',
    why: 'The list does the remembering. All {count} things stay in view until each is ticked.',
    introduce: [
      'Fix it where the things are needed, and check it together once: point to “{first}”, find it and tick it.',
      'After that, point to the list in place of naming what is missing, and let the student do the ticking.',
    ],
    alternatives: [
      ['One photo', 'Photograph everything laid out together, from “{first}” to “{last}”, for the student to match.'],
      ['Luggage tag', 'Put the same {count} things on a small tag that travels on the bag or pencil case.'],
    ],
  },
  choice: {
    need: 'choice',
    name: 'Choice board',
    why: 'Options such as “{first}” and “{second}” stay in view for as long as deciding takes, and a point is a whole answer.',
    introduce: [
      'Go through it at a calm time, showing what “{first}” and each other card means. When you offer it, wait at least ten seconds in silence.',
      'Accept a point, a look or a word, and act on it straight away. Cover any card that is not really available.',
    ],
    alternatives: [
      [
        'Two photos',
        'If the board is too much, hold up real photos for “{first}” and “{second}”, and let the student reach for one.',
      ],
      [
        'Choose ahead',
        'Put the same options on a slip to tick earlier in the day, so that nothing has to be decided on the spot.',
      ],
    ],
    discreet: [
      [
        'Written menu',
        'List the options, such as “{first}” and “{second}”, in words only, inside a planner or on a device.',
      ],
      [
        'Two at a time',
        'Ask only “{first}” or “{second}”, then set the winner against the next option until one is left.',
      ],
    ],
    starter: [
      ['This one', 'backhand-index-pointing-right'],
      ['Something else', 'shuffle-tracks-button'],
      ['More time', 'hourglass-not-done'],
      ['No thank you', 'person-gesturing-no'],
    ],
  },
  'time-steps': {
    need: 'time',
    name: '“How much longer” strip',
    why: 'It measures the wait in things that happen. The student can see how many are left before “{last}” without having to ask.',
    introduce: [
      'Go through it together at the start, and put a peg on “{first}”. Keep it where the student can see it.',
      'Let the student move the peg as each part ends. When they ask how long, answer, and count the cards left before “{last}” together.',
    ],
    alternatives: [
      [
        'Cards that come off',
        'Fix the cards on with sticky tack, for the student to pull off one by one until only “{last}” is left.',
      ],
      [
        'One part at a time',
        'If the whole strip looks too long, show only the card for now beside “{last}”, with a silent timer for that part.',
      ],
    ],
    discreet: [
      [
        'List to cross off',
        'Write the same {count} lines on a sticky note, for the student to cross off on the way to “{last}”.',
      ],
    ],
  },
  swap: {
    need: 'change',
    name: 'Change board',
    why: 'It puts what is new, “{focus}”, in plain view, so that the student can take the change in and check it again without having to ask.',
    introduce: [
      'Show it privately, as soon as you know. Go through the cards in order, stop at “{focus}” and say why in one sentence.',
      'Point out something that stays the same. Leave the board with the student, and go over it again just beforehand.',
    ],
    alternatives: [
      [
        'Mark the calendar',
        'On the student’s own timetable or calendar, add “{focus}” where it applies, and leave the usual plan readable.',
      ],
      [
        'A note to take home',
        'Send home a note or photo that shows “{focus}” and one thing that stays the same, to go over with the family.',
      ],
    ],
  },
  'swap-today': {
    need: 'change',
    name: 'Change board',
    why: 'It puts what is new, “{focus}”, in plain view, so that the student can check it again right up to the time.',
    introduce: [
      'Show it privately, as soon as you can. Go through the cards in order, stop at “{focus}” and say why in one sentence.',
      'Point out something that stays the same. Leave the board with the student, and allow a quiet minute for questions.',
    ],
    alternatives: [
      [
        'Swap it on the timetable',
        'Let the student stick “{focus}” over that part of their own timetable, with the usual plan still there underneath.',
      ],
      ['Pocket note', 'Write or draw “{focus}” on a slip, for the student to carry and show to any adult.'],
    ],
  },
  progress: {
    need: 'sequence',
    name: 'Progress card',
    why: 'It compares each pupil only with their own starting point.',
    introduce: [
      'Fill it in one to one, starting at “{first}”, with a real piece of the pupil’s work beside each card.',
      'Keep it inside the pupil’s own book, and update it together every few weeks.',
    ],
    alternatives: [
      ['Then and now', 'Keep an early piece of work beside a recent one, and let the pupil mark what has changed.'],
      ['One class total', 'Add everyone’s efforts to a single shared count, with no names on it.'],
    ],
  },
  drill: {
    need: 'sequence',
    name: 'Emergency strip',
    why: 'An alarm makes speech hard to take in. These {count} cards show the same steps every time, from “{first}” to “{last}”.',
    introduce: [
      'On a calm day, with no alarm sounding, walk through it together from “{first}” to “{last}”.',
      'Have an adult carry a copy. In a drill, show the card for now without stopping, and use as few words as you can.',
    ],
    alternatives: [
      ['Photo book', 'Photograph the real route and safe place, one page for each step, to look through on calm days.'],
      ['One card', 'If the strip is too much in the moment, rehearse a single card that means “Come with me”.'],
    ],
  },
  'which-today': {
    need: 'change',
    name: '“Which is it today?” board',
    why: 'The plan keeps changing, so this gives the student one place to check. It shows each way that it can go, and a peg marks today’s.',
    introduce: [
      'At a calm time, go through each card, from “{first}” on. Agree one place where the board is kept, and when the student will check it.',
      'Name one adult who moves the peg as soon as the plan is known. Until then it stays on “Not known yet”, and the student goes to that adult.',
    ],
    alternatives: [
      [
        'A slip in the hand',
        'Hand the student a slip that says, for example, “{first}”, as soon as the plan is settled.',
      ],
      [
        'Question mark on the timetable',
        'Put a question mark in that space on the student’s timetable, with the name of the adult to ask.',
      ],
    ],
  },
  change: {
    need: 'change',
    name: 'Change board',
    why: 'It shows that something is different and what stays the same, so that the student can check it again without having to ask.',
    introduce: [
      'Show it privately, as soon as you know. Start at “{first}”, add the real names or details to the cards together, and give the reason in one sentence.',
      'Name one thing that you are sure stays the same. Leave the board with the student, and allow time for feelings and questions.',
    ],
    alternatives: [
      [
        'Mark the calendar',
        'On the student’s own timetable or calendar, put a bright sticker where the change comes, and write what is new beside it.',
      ],
      [
        'A note to take home',
        'Write or draw two lines, “what is different” and “what is the same”, for the student to go over at home.',
      ],
    ],
    starter: [
      ['Change of plan', 'shuffle-tracks-button'],
      ['New plan', 'spiral-calendar'],
      ['What is the same?', 'check-mark-button'],
      ['I need a minute', 'pause-button'],
    ],
  },
  'changed-day': {
    need: 'change',
    name: 'Different-day timetable',
    why: 'Several things change at once, so this shows the whole day in order, through to “{last}”, to check as often as needed.',
    introduce: [
      'Go through it together the day before and again that morning, from “{first}” to “{last}”. Cover the usual timetable, so that only one is in view.',
      'Let the student keep it and turn over each card. If anything moves, change the card together before it happens.',
    ],
    alternatives: [
      ['Side by side', 'Put the usual day next to this one, and let the student mark what is the same in both.'],
      ['Home copy', 'Send the same {count} cards home the night before, to go over with the family.'],
    ],
  },
  'either-way': {
    need: 'change',
    name: 'Plan A or Plan B board',
    why: 'Nobody knows yet which it will be. This shows both plans, so that neither is a surprise, and promises neither.',
    introduce: [
      'On a calm day, go through both “{first}” and “{second}”: who will be there, and what stays the same either way.',
      'Keep a peg on “Not known yet”. As soon as you know, tell the student first and let them move it. If the news is late, say so.',
    ],
    alternatives: [
      [
        'Two-sided card',
        'Put “{first}” on one side and “{second}” on the other, for the student to turn and keep once it is settled.',
      ],
      [
        'Question mark on the timetable',
        'Put a question mark in that space on the usual timetable, and swap it together for the real plan.',
      ],
    ],
  },
  'open-wait': {
    need: 'time',
    name: 'Waiting board',
    why: 'Nobody knows how long this wait will be, so a countdown would mislead. This shows what the student can do until it ends.',
    introduce: [
      'Beforehand, say: “I don’t know how long it will be. I will tell you when it is over.” Have everything on the board ready to use.',
      'Give a quiet update every five minutes, even if it is “still waiting”, and answer “Any news?” truthfully each time. Never guess an end time.',
    ],
    alternatives: [
      [
        'Timer to the next update',
        'Set a silent timer for the next update, and make clear that it does not show the end of the wait.',
      ],
      [
        'Two-sided card',
        'Stand a card where the student can see it, and turn it from “{first}” to “Finished” only when the wait really ends.',
      ],
    ],
  },
  asking: {
    need: 'asking',
    name: 'Asking cards',
    why: 'Each message, such as “{first}”, is ready to point to or hand over, and any adult can understand it.',
    introduce: [
      'At a calm time, use the cards yourself: point to “{first}” and show what happens next. Then add “{second}”.',
      'Keep them within the student’s reach. Answer every use straight away, and never ask the student to say it aloud as well.',
    ],
    alternatives: [
      ['Key ring', 'Put small copies on a ring, with “{first}” on top, to take from room to room.'],
      ['Private signal', 'Agree a hand sign, or an object moved on the desk, that means “{first}”.'],
    ],
    discreet: [
      [
        'Planner page',
        'Print the same messages small, in words only, inside a planner. Leaving it open at that page calls you over quietly.',
      ],
    ],
    starter: [
      ['Help, please', 'person-raising-hand'],
      ['I need a break', 'pause-button'],
      ['I am fine', 'thumbs-up'],
    ],
  },
};
