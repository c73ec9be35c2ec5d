import { anyOf, does, says } from '../triggers/cues';
import { COMPANY_SETTLED } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Family } from './kind';
import { COMPUTING } from './settings';

const OFF_SCREEN = says('algorithms?|pseudocode|paper');

export const ON_SCREEN: Family = {
  id: 'on-screen',
  moves: [
    sensory(
      2,
      'Show pupils how to dim the screen, zoom in and set their own volume before this computer work. Glare and a roomful of devices wear some down quickly.',
      { unless: OFF_SCREEN },
    ),
    attention(
      2,
      'Have only what this task needs open on screen, and call a stand-and-stretch every ten minutes. Give two minutes’ notice before stopping, as screens are hard to leave.',
      { unless: OFF_SCREEN },
    ),
    executive(
      2,
      'Give the steps for this as numbered screenshots beside each device. Pupils can then go at their own pace, and find their place after a wrong click.',
    ),
    anxiety(
      1,
      'Show how to undo and save before this computer work, and say that time lost to a fault will not count against anyone. Pupils can then try things without fear.',
    ),
    literacy(
      2,
      'Show pupils how to enlarge the text on screen and have it read aloud, and put anything that they must type on a card. Reading and spelling then do not hold up the task.',
      { unless: OFF_SCREEN },
    ),
    communication(
      1,
      'Give pupils a card to stand by their device for “Help, please”, and let them show you the problem on screen. They then need not call out or describe it.',
    ),
    social(
      1,
      'Name a neighbour for each pupil to ask during this computer work, and agree that helpers point but do not take over. Asking and helping then have clear rules.',
      { done: COMPANY_SETTLED },
    ),
  ],
  kinds: [
    {
      id: 'coding',
      names: anyOf(
        does(
          'write|create|type|enter|run|modify|edit|copy|fix|correct|test|extend',
          'programs?|code|algorithm|pseudocode',
        ),
        says(
          'debug\\w*|(?:in|using) (?:scratch|python|snap|makecode)|(?:writing|their) (?:own )?(?:programs?|code)|(?<=^|then |and |, |to )(?:program|code) (?:an?|the|their)',
        ),
      ),
      hints: says(
        'cod(?:e|ing)|program\\w*|script|sprites?|loops?|blocks?|variable|python|scratch|html|robots?|bee-?bots?|function|micro:?bit',
      ),
      setting: COMPUTING,
      unless: says('whiteboards?|cards|act(?:s|ing)? (?:\\w+ )?out|secret code|morse'),
      notIn: says('unplugged|without (?:a )?computers?'),
      size: 2,
      overrules: [
        'copying',
        'long-writing',
        'short-writing',
        'building',
        'editing',
        'experiment',
        'game',
        'worksheet',
        'designing',
      ],
      strength: 'A program can be tried, changed and tried again, so a slip is cheap and easy to see.',
      moves: [
        executive(
          3,
          'Have pupils add or change one small piece of code at a time, and run it after each. Keep a working example in view, so they need not hold the whole program in mind.',
        ),
        anxiety(
          3,
          'Make an error in your own code first, and show how you find it and undo it. Pupils then read a program that fails as a normal step, and not as a verdict on them.',
        ),
        literacy(
          2,
          'Give any code that pupils need in large print or as a starter file, with the parts that matter in colour. One misread word or symbol then does not stop the whole program.',
        ),
        communication(
          2,
          'Let pupils ask for help with their code by pointing to the place and finishing “I wanted… but it…”. Describing a bug from scratch is harder than fixing it.',
        ),
      ],
    },
    {
      id: 'devices',
      names: says(
        'log(?:s|ging)? ?(?:on|in|into|onto)|upload|download|screenshot|on (?:the |their )?(?:laptops|chromebooks|ipads|computers|tablets)|spreadsheet|mathletics|sparx|IXL|desmos|phet|^click',
      ),
      hints: says(
        'click\\w*|open|load|apps?|online|website|laptops?|chromebooks?|ipads?|computers?|software|install|save|submit|excel|browser',
      ),
      size: 1,
      strength: 'Work on screen can be undone and tried again, and does not depend on handwriting.',
      moves: [
        executive(
          3,
          'List the clicks for this in order, with a screenshot of each, and keep log-in details to hand. A pupil who misses one step can then catch up alone.',
          { only: says('log\\w*|sign in|download\\w*|upload\\w*|submit|install|screenshot') },
        ),
      ],
    },
    {
      id: 'digital-making',
      names: anyOf(
        does('create|make|build|design|produce', 'slideshow|slides|powerpoint|animation|e-?book|digital \\w+'),
        says('stop[- ]motion|canva|imovie|tinkercad|book creator|minecraft'),
      ),
      hints: says('slides?|digital\\w*|photoshop|edit|transitions'),
      size: 2,
      overrules: ['poster', 'designing', 'drawing', 'building'],
      strength: 'Work on screen can be undone and tried again, and does not depend on handwriting.',
      moves: [
        executive(
          3,
          'Give a starter file and a short list of what this piece must have, with content before effects. Prompt everyone to save as they finish each part.',
        ),
        attention(
          2,
          'Allow two minutes to explore the software first, then set one part to finish at a time, with a stretch between. Fonts and effects can otherwise swallow the lesson.',
        ),
      ],
    },
  ],
};
