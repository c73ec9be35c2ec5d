import type { Barrier } from './option';

export const CIRCUMSTANCES: readonly Barrier[] = [
  {
    id: 'waiting',
    label: 'Few adults',
    text: 'Pupils lose the thread while they wait for an adult to reach them.',
    option: {
      udl: '6.2',
      text: 'Give a help card to put out, a finished example to check against, and one thing to get on with meanwhile. If you have help for part of the time, use it to get pupils started.',
    },
  },
  {
    id: 'shortage',
    label: 'Shared equipment',
    text: 'Pupils lose the thread while they wait for equipment.',
    option: {
      udl: '4.2',
      text: 'Set the pairs and the order of turns beforehand, swap on a signal, and give whoever is waiting a part of the task to do on paper.',
    },
  },
  {
    id: 'no-devices',
    label: 'Missing technology',
    text: 'A task that depends on a device or a connection stops when that is missing.',
    option: {
      udl: '4.2',
      text: 'Have the examples and the task ready on paper or on the board, so that the whole lesson works without a device.',
    },
  },
  {
    id: 'logging-in',
    label: 'Logging in',
    text: 'Time and attention are lost before the learning starts.',
    option: {
      udl: '4.2',
      text: 'Have the devices on and the page open beforehand, give each pupil a private login card, and set the opening question on paper for anyone who is waiting.',
    },
  },
  {
    id: 'not-brought',
    label: 'Things from home',
    text: 'A lesson that depends on what pupils bring shuts out those who come without it.',
    option: {
      udl: '4.2',
      text: 'Keep spares of everything needed where anyone can take them, without asking or comment.',
    },
  },
  {
    id: 'clearing-up',
    label: 'Clearing up',
    text: 'Clearing up is many unstated jobs at once, in a crowd.',
    option: {
      udl: '6.2',
      text: 'Give five minutes’ notice before practice ends, show a picture list with one clearing job each, and send one table at a time.',
    },
  },
  {
    id: 'room',
    label: 'The room',
    text: 'The space does not have the layout or equipment that the lesson would usually rely on.',
    option: {
      udl: '4.2',
      text: 'Keep to what is safe in this space, and demonstrate or use pictures for the rest. Show where each pair works, and bring materials in one box for each group.',
    },
  },
  {
    id: 'hush',
    label: 'A quiet room',
    text: 'When the room must stay quiet, pupils who think by talking or moving lose their usual way in.',
    option: {
      udl: '4.1',
      text: 'Let pairs talk on paper, and spread the task round the walls so that anyone can stand and move without noise.',
    },
  },
  {
    id: 'short-time',
    label: 'Little time',
    text: 'When there is too much for the time, the practice is what gets squeezed out.',
    option: {
      udl: '8.1',
      text: 'Name the one thing that everyone should finish, have materials out beforehand, and carry “Think deeper” over to the next lesson if you need to.',
    },
  },
  {
    id: 'split-lesson',
    label: 'A broken lesson',
    text: 'Pupils lose their place when the lesson stops part of the way through.',
    option: {
      udl: '6.4',
      text: 'Before any break, have pupils mark their next step. Start again with one minute on the model.',
    },
  },
  {
    id: 'drill',
    label: 'An interruption',
    text: 'A drill breaks into the lesson, and its alarm can be distressing.',
    option: {
      udl: '7.4',
      text: 'Say beforehand what the drill will involve, have ear defenders by the door, and follow it at once when it comes.',
    },
  },
  {
    id: 'special-day',
    label: 'An unusual day',
    text: 'On a day that is out of routine, excitement and uncertainty leave less attention for new learning.',
    option: {
      udl: '8.1',
      text: 'Show where this lesson sits in the day, give a minute to talk about what is different, and name the one thing to finish.',
    },
  },
  {
    id: 'exam-time',
    label: 'Tests and deadlines',
    text: 'With tests or deadlines near, one more task can feel like one more judgement.',
    option: {
      udl: '7.4',
      text: 'Leave today’s work ungraded if you can and say so, name the one part that matters most, and keep each stretch short.',
    },
  },
  {
    id: 'own-confidence',
    label: 'New to you too',
    text: 'Teaching something that is new to you leaves less attention for the class.',
    option: {
      udl: '9.1',
      text: 'Use one trusted recording or worked example as the model, say that you are learning too, and keep a list of questions to look up together.',
    },
  },
  {
    id: 'remote',
    label: 'Joining from elsewhere',
    text: 'Pupils on a screen miss what is pointed at, passed round or said to a partner.',
    option: {
      udl: '4.2',
      text: 'Send the examples and steps beforehand, show your model to the camera, and give each remote pupil a partner and a way to answer by typing.',
    },
  },
  {
    id: 'busy-place',
    label: 'Interruptions',
    text: 'Each passer-by or interruption takes pupils’ attention, and their place in the task.',
    option: {
      udl: '7.4',
      text: 'Seat pupils facing away from the traffic, work in short parts that each finish, and have them mark their place whenever they are interrupted.',
    },
  },
  {
    id: 'missing-out',
    label: 'Missing something else',
    text: 'It is hard to give attention to one lesson while losing another that you enjoy.',
    option: {
      udl: '9.1',
      text: 'Say that you know what they are missing, show exactly when they will go back, and ask for the time to be rotated or the missed activity saved for them.',
    },
  },
  {
    id: 'one-sided',
    label: 'One-sided sources',
    text: 'Sources from only one group make its view look like the whole story.',
    option: {
      udl: '1.3',
      text: 'Add at least one account from the people who are left out, such as an oral history, and have pupils mark who made each source and whose voice is missing.',
    },
  },
  {
    id: 'unknown-class',
    label: 'A class that is new to you',
    text: 'Without knowing the pupils, it is easy to pitch the work wrongly or miss an agreed adjustment.',
    option: {
      udl: '3.1',
      text: 'Ask beforehand for the seating plan and any support or health plans, and start with one private question that shows what pupils already know.',
    },
  },
  {
    id: 'protection',
    label: 'Safety equipment',
    text: 'Without protection for everyone, the activity is not safe for the whole class at once.',
    option: {
      udl: '4.2',
      text: 'Let only pupils who have the right protection near the activity. Run it in turns while the others work at a safe distance, or show it on video.',
    },
  },
];
