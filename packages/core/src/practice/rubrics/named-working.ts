import type { NamedCriterion } from './rubric';

export const WORKING_CRITERIA: readonly NamedCriterion[] = [
  {
    name: 'Starting',
    called: /^(?:(?:task )?initiation|(?:gets?|getting) started|starts work)$/i,
    inTask: /\b(?:(?:start|begin)s? (?:\w+ )?(?:work|tasks?)\b)/i,
    levels: [
      'Does the first step with someone alongside',
      'Starts after one agreed cue',
      'Starts from the checklist or timetable, within the agreed time',
      'Starts in the same way in another lesson or room',
    ],
  },
  {
    name: 'Following a routine',
    called: /^(?:routines?|follow\w* (?:the |a )?(?:routine|schedule|checklist))$/i,
    levels: [
      'Does one step of the routine, after seeing it shown',
      'Does several steps, with each picture pointed out',
      'Does every step, using own checklist if wanted',
      'Keeps the routine going when one thing is different',
    ],
  },
  {
    name: 'Asking for help',
    called: /^(?:ask\w* for (?:help|a break)|self[- ]advoca\w+|help[- ]seeking)$/i,
    inTask: /\b(?:(?:ask for|request) (?:help|a break))/i,
    levels: [
      'Accepts or declines help when it is offered',
      'Asks by word, sign or card after a reminder',
      'Asks for help or a break when it is needed, by word, sign or card',
      'Says what would help, with different adults',
    ],
  },
  {
    name: 'Taking part',
    called: /^(?:participat\w+|takes part|joins in|contribut\w+)$/i,
    levels: [
      'Watches, or makes one choice',
      'Joins one part, in a way they choose',
      'Adds something at each stage, by speaking, writing or doing',
      'Makes room for someone else’s idea or turn',
    ],
  },
  {
    name: 'Sharing the jobs',
    called: /^(?:(?:group )?roles|shar\w+ (?:the )?(?:work|jobs|load)|does (?:their )?(?:part|share))$/i,
    levels: [
      'Picks a job from two',
      'Does own job, with a role card',
      'Agrees who does what, and completes own part',
      'Offers to swap or help when the plan changes',
    ],
  },
  {
    name: 'Finishing',
    called: /^(?:complet(?:e|ed|ion|eness)|finished|all parts (?:done|complete\w*))$/i,
    levels: [
      'Completes one part',
      'Completes several parts, ticking each off',
      'Completes every part that was agreed',
      'Checks the whole against the task, and fills any gap',
    ],
  },
  {
    name: 'Reflection',
    called: /^(?:(?:self[- ])?(?:reflection|assessment)|reflects)$/i,
    inTask: /\b(?:(?:reflect on|write a (?:short )?reflection))/i,
    levels: [
      'Points to a part that went well',
      'Names one success and one difficulty',
      'Says what worked and what to change, with an example of each',
      'Sets a next step, and acts on it',
    ],
  },
  {
    name: 'Peer review',
    called: /^(?:(?:peer |giv\w+ )(?:feedback|assessment|review))$/i,
    inTask: /\b(?:(?:peer[- ]assess|give (?:\w+ )?feedback))/i,
    levels: [
      'Points to a part of a partner’s work that they like',
      'Gives a comment from a starter',
      'Names a strength and a next step, tied to the criteria',
      'Shows the partner how the next step could look',
    ],
  },
  {
    name: 'Comments in code',
    fields: ['computing'],
    called: /^(?:comment(?:s|ed|ing)(?: code)?)$/i,
    levels: [
      'Matches a comment to its piece of code',
      'Adds a comment to one part',
      'Comments each section to say what it is for',
      'Explains a tricky choice so that someone else could change it',
    ],
  },
  {
    name: 'Input and output',
    fields: ['computing'],
    called: /^(?:inputs?(?: (?:and|&) outputs?)?|outputs?|user input|controls)$/i,
    levels: [
      'Shows what makes the program respond',
      'Changes an input or output in given code',
      'Takes an input and gives the right output for it',
      'Handles an input that was not expected',
    ],
  },
  {
    name: 'Ease of use',
    called: /^(?:usability|user[- ]friendly|easy to (?:use|follow|read|play|understand))$/i,
    levels: [
      'Picks the clearer of two examples',
      'Makes one part clear enough for a partner to follow',
      'Makes the whole clear enough for someone new to follow unaided',
      'Watches someone try it, and fixes where they got stuck',
    ],
  },
  {
    name: 'Sprites',
    fields: ['computing'],
    called: /^(?:sprites?(?: and \w+)?|backdrops?|graphics)$/i,
    levels: [
      'Picks a sprite and a backdrop',
      'Makes one sprite move, following a guide',
      'Gives each sprite the look and script that its job needs',
      'Makes sprites respond to each other',
    ],
  },
  {
    name: 'Setting goals',
    called: /^(?:(?:smart )?goals?(?: setting)?|targets?)$/i,
    inTask: /\b(?:(?:set (?:an? |\w+ )?(?:smart )?goals?|one goal))/i,
    levels: [
      'Picks a goal from two',
      'Words own goal with a frame',
      'Sets goals that say what they will do and by when',
      'Says how each goal will be checked, and what to do if it slips',
    ],
  },
  {
    name: 'Steps to take',
    called: /^(?:(?:action|next) steps)$/i,
    levels: [
      'Picks one thing to try',
      'Names a first step',
      'Gives small, realistic steps, and who or what can help',
      'Tries a step, and adjusts the plan afterwards',
    ],
  },
  {
    name: 'Checking for danger',
    called: /^(?:check\w* for danger|scene safety)$/i,
    levels: [
      'Points to a danger in a picture',
      'Stops to look for danger after a cue',
      'Checks that it is safe before going near',
      'Says what to do if it is not safe to go near',
    ],
  },
  {
    name: 'Getting help',
    called: /^(?:call\w* for help|emergency call)$/i,
    levels: [
      'Picks the emergency number from two',
      'Gives the place in a practice call, with a card',
      'Says where they are and what has happened in a practice call',
      'Answers follow-up questions, and stays on the line',
    ],
  },
  {
    name: 'First aid steps',
    called: /^(?:first aid(?: steps)?)$/i,
    levels: [
      'Puts pictures of the steps in order',
      'Does each step as it is called out',
      'Does the taught steps in order, using a dummy for any compressions, breaths or thrusts',
      'Explains what each step is for, and what to keep checking',
    ],
  },
  {
    name: 'Acting on feedback',
    called: /^(?:(?:respon\w+ to|acts? on|appl\w+) feedback)$/i,
    levels: [
      'Picks one of two suggested changes',
      'Makes a change that was pointed out',
      'Uses feedback to make changes, and shows where',
      'Asks for feedback on one part, and explains which advice they took',
    ],
  },
  {
    name: 'The user’s need',
    fields: ['making', 'computing', 'art'],
    called: /^(?:(?:user|client|customer)['’]?s? needs?|defin\w+ (?:the )?problem)$/i,
    levels: [
      'Picks who the design is for',
      'Names one thing that the user needs',
      'States the user’s problem, and shows how the design answers it',
      'Checks with a real user, and changes the design to suit',
    ],
  },
];
