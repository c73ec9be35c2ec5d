import type { Barrier } from './option';

export const THINKING_AND_LEARNING: readonly Barrier[] = [
  {
    id: 'slip',
    label: 'A familiar slip',
    text: '[You note {mention}. ]A habit like that lasts until pupils see for themselves where it fails.',
    option: {
      udl: '3.2',
      text: 'After your model, put an example with the slip that you noted beside a sound one. Pupils find the difference, and make a one-line check to use on their own work.',
    },
  },
  {
    id: 'misconception',
    label: 'An idea they already hold',
    text: '[You note {mention}. ]An idea that pupils already hold will outlast being told otherwise.',
    option: {
      udl: '3.1',
      text: 'Have pupils commit privately to what they think, then show a case that the mistaken idea cannot explain, and ask what they think now.',
    },
  },
  {
    id: 'mix-ups',
    label: 'Look-alike ideas',
    text: '[You note {mention}. ]Things that look alike blur together unless the difference is shown.',
    option: {
      udl: '3.2',
      text: 'Put the things that get mixed up side by side, label the one difference, and have pupils practise telling them apart before using them.',
    },
  },
  {
    id: 'earlier-step',
    label: 'A step on the way',
    text: '[You note {mention}. ]That one step can stand between a pupil and today’s goal.',
    option: {
      udl: '5.3',
      text: 'Show the earlier step that you noted by itself first, leave a picture guide to it out, and offer anyone a version with that step started.',
    },
  },
  {
    id: 'number',
    label: 'Number skills',
    text: 'Today’s idea can be blocked by earlier number work that is not yet secure.',
    option: {
      udl: '5.3',
      text: 'Spend two minutes on just the number skill that today needs, keep the first numbers easy, and leave a number line or fact grid out for anyone.',
    },
  },
  {
    id: 'dyscalculia',
    label: 'Number sense',
    text: 'Numerals alone can carry little meaning for some pupils.',
    option: {
      udl: '3.3',
      text: 'Show each amount with objects or dots beside its symbol, and leave a number line and a key out for anyone.',
    },
  },
  {
    id: 'choosing',
    label: 'Choosing a method',
    text: 'Knowing each method does not show when to use it.',
    option: {
      udl: '6.2',
      text: 'Give a picture card for each method, and have pupils match questions to cards before solving any.',
    },
  },
  {
    id: 'abstract',
    label: 'Abstract ideas',
    text: 'An idea that cannot be seen or handled has nothing to attach to.',
    option: {
      udl: '3.3',
      text: 'Begin each hard idea with an everyday example, object or picture. Have pupils draw or retell it, and only then give the term.',
    },
  },
  {
    id: 'retention',
    label: 'Remembering',
    text: 'If the task depends on recalling earlier work, pupils who cannot are shut out of today’s thinking.',
    option: {
      udl: '3.4',
      text: 'Start with three unmarked recall questions, show the answers, and leave the few facts or quotations that today needs on a card.',
    },
  },
  {
    id: 'memory',
    label: 'Holding steps in mind',
    text: 'Steps must be held in mind while the work is being done.',
    option: {
      udl: '6.3',
      text: 'Give the steps as a numbered picture strip that stays beside each pupil, to tick off.',
    },
  },
  {
    id: 'background',
    label: 'Different experience',
    text: 'The lesson may lean on things that some pupils have never met.',
    option: {
      udl: '3.1',
      text: 'Give everyone the same starting point with a real example or photos, and time to look and ask. Invite anyone who knows more to add to it, if they wish.',
    },
  },
  {
    id: 'absence',
    label: 'Missed work',
    text: 'Some pupils lack the earlier part that today builds on.',
    option: {
      udl: '3.1',
      text: 'Open with a two-minute recap for everyone, and leave a one-page picture summary of it on each table.',
    },
  },
  {
    id: 'missed-event',
    label: 'Not there on the day',
    text: 'A task built on one event leaves out the pupils who were not there.',
    option: {
      udl: '3.1',
      text: 'Go through the event with photos or shared notes first. Let anyone work from those, ask a classmate about it, or use an experience of their own.',
    },
  },
  {
    id: 'late',
    label: 'Arriving part-way',
    text: 'A pupil who is away for part of the lesson, or back after time off, loses the thread.',
    option: {
      udl: '3.1',
      text: 'Leave the goal and steps on a card at their place, mark the one part that matters most, and welcome them without questions.',
    },
  },
  {
    id: 'finishers',
    label: 'Ready for more',
    text: 'More of the same gives nothing to pupils who have already understood.',
    option: { udl: '8.2', text: 'Put the “Think deeper” task on show from the start, for anyone who is ready.' },
  },
  {
    id: 'range',
    label: 'Different starting points',
    text: 'One version of the task will be out of reach for some pupils and too slight for others.',
    option: {
      udl: '8.2',
      text: 'Offer the same task in three forms: with the first part done, with prompts, and with no help. Let pupils choose, and change.',
    },
  },
  {
    id: 'support-plans',
    label: 'Individual plans',
    text: 'Adjustments that are added one pupil at a time are easily missed, and single pupils out.',
    option: {
      udl: '8.2',
      text: 'Check the pupils’ plans beforehand, and build the adjustments that recur, such as text read aloud or fewer items, into the task for everyone. Note the rest beside the timeline.',
    },
  },
  {
    id: 'two-classes',
    label: 'More than one year group',
    text: 'One pitch will not suit every year group, and one group waits while you teach another.',
    option: {
      udl: '8.2',
      text: 'Open together, then set the same task at two depths, with a picture card that one group can follow while you are with the other.',
    },
  },
  {
    id: 'rushing',
    label: 'Checking as they go',
    text: 'If finishing looks like the goal, pupils have no reason to stop and check.',
    option: {
      udl: '6.4',
      text: 'Set fewer items, and stop after the first for everyone to check it against two things on the board.',
    },
  },
  {
    id: 'copying',
    label: 'Copying',
    text: 'When a finished answer is all that counts, copying is the quickest way to it.',
    option: {
      udl: '5.3',
      text: 'Have pupils note three key words or steps, put the source away, and explain to a partner before they record anything.',
    },
  },
  {
    id: 'starting',
    label: 'Getting started',
    text: 'An open task does not show where to begin, or where the next idea will come from.',
    option: {
      udl: '6.2',
      text: 'Do the first small step together, and leave three ideas on show for anyone to borrow.',
    },
  },
  {
    id: 'asking',
    label: 'Asking for help',
    text: 'If help has to be asked for aloud, some pupils go without.',
    option: {
      udl: '8.5',
      text: 'Give everyone a card to turn over for help, and check in with each table early, asking “Show me where you are.”',
    },
  },
  {
    id: 'attention',
    label: 'Long stretches',
    text: 'Attention fades in a long stretch with nothing to do and no end in sight.',
    option: {
      udl: '6.4',
      text: 'Show the lesson’s parts as a strip to tick, and give something to do or show every few minutes while you explain.',
    },
  },
  {
    id: 'long-lesson',
    label: 'A long lesson',
    text: 'Attention runs out when one kind of work goes on with no end in sight.',
    option: {
      udl: '6.4',
      text: 'Show the lesson’s parts and its break as a strip to tick, and change position or partner about every 15 minutes.',
    },
  },
  {
    id: 'speed',
    label: 'Time pressure',
    text: 'Time pressure measures speed and nerves, not understanding.',
    option: {
      udl: '7.4',
      text: 'Use no timers or races, wait ten seconds after a question, and count a few careful answers as enough.',
    },
  },
  {
    id: 'hard-part',
    label: 'A hard part',
    text: '[You note {mention}. ]That is where pupils are likeliest to get stuck, and one explanation of it will not be enough.',
    option: {
      udl: '5.3',
      text: 'Model the hard part that you noted by itself, with everyone trying it straight after. Leave a worked example of it on a card, and check it first during practice.',
    },
  },
];
