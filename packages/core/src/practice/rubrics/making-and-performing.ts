import type { TaskRubric } from './rubric';
import { OWN_PART } from './shared-criteria';

export const MAKING_AND_PERFORMING: readonly TaskRubric[] = [
  {
    kinds: ['poster'],
    isForAnySubject: true,
    criteria: [
      {
        name: 'Information',
        levels: [
          'Gives one true fact or message[ about {topic}]',
          'Gives several relevant facts',
          'Selects facts[ about {topic}] that support one main message, in own words',
          'Explains why the facts matter to the reader',
        ],
      },
      {
        name: 'Layout',
        levels: [
          'Includes a title',
          'Groups the information under headings',
          'Uses size and space so that the main message is seen first',
          'Leads the reader through in a planned order, and says why',
        ],
      },
      {
        name: 'Pictures',
        levels: [
          'Includes a picture on the subject',
          'Adds labels or captions to pictures',
          'Uses pictures or diagrams that explain a point',
          'Creates a visual that shows something the words cannot',
        ],
      },
    ],
    supports: [
      'Give a template with boxes, and let parts be made on separate pieces and moved before sticking.',
      'Printed pictures and typed text count the same as drawn and handwritten ones.',
    ],
  },
  {
    kinds: ['presentation', 'talk', 'show-and-tell'],
    cue: /\b(?:talk|presentation|speech(?! marks)|present (?:your|their|an?))\b/i,
    field: 'speaking',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Content',
        levels: [
          'Shares one fact or idea[ about {topic}]',
          'Shares several relevant points',
          'Explains each main point[ about {topic}] with an example or evidence',
          'Draws the points into a conclusion and answers a question on it',
        ],
      },
      {
        name: 'Structure',
        levels: [
          'Tells the audience the subject',
          'Gives the points in a planned order',
          'Has an opening, signposted points and an ending',
          'Shapes the order and examples for this audience',
        ],
      },
      {
        name: 'Reaching the audience',
        levels: [
          'Shows a picture or object that fits',
          'Uses a slide or prop for each point',
          'Makes each point easy to follow, live or recorded, with visuals that add to it',
          'Includes a question or demonstration that involves the audience',
        ],
      },
    ],
    supports: [
      'Offer a choice of audience: the class, a small group, one adult or a recording.',
      'Allow cue cards or a script. Credit the message, never gaze, posture or fluency.',
    ],
  },
  {
    kinds: ['debate', 'seminar'],
    field: 'speaking',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Making a case',
        levels: [
          'Shows which side they take',
          'Gives a reason for their side',
          'Supports reasons with facts or examples[ about {topic}]',
          'Weighs the strongest point on each side to reach a view',
        ],
      },
      {
        name: 'Responding',
        levels: [
          'Shows agreement or disagreement with a point',
          'Restates someone else’s point',
          'Answers another person’s point with a reason',
          'Finds the assumption behind a point and questions it',
        ],
      },
      {
        name: 'Moving the talk on',
        levels: [
          'Offers an idea by speech, writing or card',
          'Adds an idea that stays on the question',
          'Builds on an idea or asks a question about it',
          'Sums up where people agree and differ',
        ],
      },
    ],
    supports: [
      'Share the question the day before, with fact cards for both sides.',
      'Make the turn order visible, and count written or passed-on points as contributions.',
    ],
  },
  {
    kinds: ['recording'],
    field: 'speaking',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Content',
        levels: [
          'Records one fact or idea[ about {topic}]',
          'Records several relevant points or scenes',
          'Develops one clear message or story[ about {topic}] with details',
          'Shapes the content for a named audience and explains how',
        ],
      },
      {
        name: 'Structure',
        levels: [
          'Says or shows what it is about',
          'Follows a plan with parts in order',
          'Has an opening, linked sections and an ending',
          'Uses a hook and changes of pace to hold interest',
        ],
      },
      {
        name: 'Production',
        levels: [
          'Captures one clip',
          'Records clips that can be seen or heard clearly',
          'Edits clips together and removes what is not needed',
          'Uses sound, captions or shots to add meaning',
        ],
      },
    ],
    supports: [
      'Offer jobs on and off the microphone, and a quiet place to record.',
      'Give a storyboard, and record in short takes that can be redone.',
    ],
  },
  {
    kinds: ['comic'],
    criteria: [
      {
        name: 'Sequence',
        levels: [
          'Shows one event in a frame',
          'Shows several events in order',
          'Covers the key events[ of {topic}] so that a new reader can follow',
          'Uses the size or number of frames to control pace',
        ],
      },
      {
        name: 'Words',
        levels: [
          'Adds a word or label',
          'Adds a caption or speech to each frame',
          'Uses words that add to what the picture shows',
          'Gives characters or the narrator distinct voices',
        ],
      },
      {
        name: 'Pictures',
        levels: [
          'Shows who or what is there',
          'Keeps characters or objects recognisable between frames',
          'Shows action or change through the pictures',
          'Uses close-ups or viewpoint to stress a key moment',
        ],
      },
    ],
    supports: [
      'Give ready-drawn frames on separate cards that can be reordered.',
      'Stick figures, photos and digital stickers count the same as drawings.',
    ],
  },
  {
    kinds: ['artwork', 'observing', 'clay'],
    cue: /\b(?:print(?:ing|making|s)|lino|weav\w+|in the style of|draw\w*|photograph\w*)\b/i,
    field: 'art',
    criteria: [
      {
        name: 'Exploring ideas',
        levels: [
          'Tries one material or idea',
          'Tries several and picks one',
          'Develops an idea from studies into the final {work}',
          'Combines influences into an idea of their own',
        ],
      },
      {
        name: 'Technique',
        levels: [
          'Makes marks or forms with the material',
          'Uses the taught technique in part of the work',
          'Uses the technique throughout to show shape, tone or texture',
          'Adapts the technique to get an intended effect',
        ],
      },
      {
        name: 'Reflecting',
        levels: [
          'Points to a part they like',
          'Says what they did to make it',
          'Explains a choice, using art words',
          'Compares their choices with an artist’s and says what to try next',
        ],
      },
    ],
    supports: [
      'Offer gloves, long-handled tools or a digital version for anyone who dislikes the feel of the materials.',
      'Show the technique in three photos, and give scrap pieces to try it on first.',
    ],
  },
  {
    kinds: ['graphic', 'any-design'],
    field: 'art',
    criteria: [
      {
        name: 'Fit to the brief',
        levels: [
          'Chooses an image or word that suits the subject',
          'Makes a design that shows what it is for',
          'Makes a design that suits its audience and meets the whole brief',
          'Tests it on someone and adapts it to their response',
        ],
      },
      {
        name: 'Visual choices',
        levels: [
          'Picks colours or shapes from a set',
          'Uses colours and lettering that go together',
          'Uses size, colour and space so that the main thing stands out',
          'Explains what each choice signals to the viewer',
        ],
      },
      {
        name: 'Developing ideas',
        levels: [
          'Sketches or assembles one idea',
          'Tries two or more ideas',
          'Refines one idea through stages, with notes',
          'Compares versions against the brief to justify the final one',
        ],
      },
    ],
    supports: [
      'Give real examples to sort by what works, and cut-out shapes and letters to move around.',
      'Offer stencils, tracing or a design app, so that drawing is not what is assessed.',
    ],
  },
  {
    kinds: ['model', 'any-making', 'sewing', 'circuit'],
    field: 'making',
    criteria: [
      {
        name: 'Design',
        levels: [
          'Chooses a design from examples',
          'Sketches an idea and names the materials',
          'Makes a labelled plan[ for the {work}] that meets the brief',
          'Compares two designs and justifies the one chosen',
        ],
      },
      {
        name: 'Making',
        levels: [
          'Joins or shapes parts, or directs someone to',
          'Makes the main parts from the plan',
          'Makes a finished {work} that does or shows what was asked',
          'Solves a problem during making and records the change',
        ],
      },
      {
        name: 'Evaluating',
        levels: [
          'Shows one part that works',
          'Says what works and what to change',
          'Tests it against the brief and reports the result',
          'Improves it after testing and shows the difference',
        ],
      },
    ],
    supports: [
      'Offer pre-cut parts, non-slip mats and a choice of ways to join things.',
      'Show photos of the stages, and give each pupil a tray for unfinished work.',
    ],
  },
  {
    kinds: ['cooking', 'sandwich'],
    field: 'cooking',
    criteria: [
      {
        name: 'Following the recipe',
        levels: [
          'Does one step after seeing it done',
          'Follows picture steps with reminders',
          'Follows the whole recipe in order, measuring accurately',
          'Adapts the recipe and explains the effect',
        ],
      },
      {
        name: 'Safety and hygiene',
        levels: [
          'Washes hands before starting',
          'Follows safety rules with a checklist',
          'Uses tools safely and keeps the area clean throughout',
          'Spots a risk beforehand and says how to avoid it',
        ],
      },
      {
        name: 'Evaluating',
        levels: [
          'Shows what they think of the result',
          'Describes its look, smell or texture',
          'Compares the result with the aim and suggests a change',
          'Links the result to an ingredient or technique',
        ],
      },
    ],
    supports: [
      'Give a picture recipe with ingredients set out in order.',
      'Tasting and touching are optional. Offer gloves and a place away from strong smells.',
    ],
  },
  {
    kinds: ['drama'],
    field: 'drama',
    criteria: [
      {
        name: 'Character',
        levels: [
          'Takes a role, or moves a puppet in role',
          'Shows the role through one choice of voice or movement',
          'Keeps up a character through the whole scene',
          'Shows the character changing, or hiding a feeling',
        ],
      },
      {
        name: 'Shaping the scene',
        levels: [
          'Shows one moment',
          'Shows a beginning and an end',
          'Builds to a clear key moment[ about {topic}] that the audience can follow',
          'Uses a technique such as a freeze or flashback for a stated effect',
        ],
      },
      {
        name: 'Rehearsing',
        levels: [
          'Tries an idea that is offered',
          'Offers an idea of their own',
          'Changes the scene in response to feedback',
          'Tries two versions and explains which works better',
        ],
      },
    ],
    supports: [
      'Offer roles with and without speech, and the choice of a small audience or a recording.',
      'Keep scripts in hand, and agree a signal for stepping out.',
    ],
  },
  {
    kinds: ['music', 'composing'],
    cue: /\b(?:rhythms?|melody|song|percussion|instruments?)\b/i,
    field: 'music',
    criteria: [
      {
        name: 'Beat and rhythm',
        levels: [
          'Joins in with a beat',
          'Keeps a steady beat for a short pattern',
          'Keeps the beat and rhythm through the whole piece',
          'Holds own part against a different one',
        ],
      },
      {
        name: 'Musical ideas',
        levels: [
          'Makes or chooses a sound that fits',
          'Repeats a pattern or phrase',
          'Shapes the piece with a clear start, contrast and ending',
          'Varies volume, speed or texture for a stated effect',
        ],
      },
      {
        name: 'Listening and improving',
        levels: [
          'Shows which version they prefer',
          'Names something they heard, such as loud or fast',
          'Picks a part to improve and changes it',
          'Explains in musical words how a change affected the piece',
        ],
      },
    ],
    supports: [
      'Offer ear defenders, a quieter practice space and a music app with headphones.',
      'Show the pattern as a grid or in colours as well as by ear.',
    ],
  },
  {
    kinds: ['movement'],
    cue: /\b(?:gymnastics?|dance|routine)\b/i,
    field: 'pe',
    criteria: [
      {
        name: 'Moves',
        levels: [
          'Copies or adapts one move',
          'Performs several different moves',
          'Performs each move with a clear shape, start and finish',
          'Varies level, speed or direction for effect',
        ],
      },
      {
        name: 'Linking',
        levels: [
          'Puts two moves together',
          'Follows a sequence with picture cards',
          'Repeats a whole sequence with planned links between moves',
          'Builds in a contrast or a repeated motif',
        ],
      },
      {
        name: 'Improving',
        levels: [
          'Picks a favourite move',
          'Says what went well',
          'Changes one part after feedback',
          'Gives exact feedback and explains how it would help',
        ],
      },
    ],
    supports: [
      'Give picture cards of the moves to lay out in order, with seated versions of each.',
      'Mark out personal spaces, and let pupils show a partner or a camera in place of the class.',
    ],
  },
  {
    kinds: ['sport', 'game'],
    cue: /\b(?:dribbl\w+|pass(?:ing)?|throw\w*|catch\w*|serv(?:e|ing)|shoot\w*|bowl\w*|batting|football|soccer|netball|basketball|hockey|tennis|cricket|rounders|athletics|badminton|volleyball|rugby|sprint\w*|javelin|relay|(?:forward|backward) roll|cartwheel|handstand|vault|long jump|high jump|hurdl\w+)\b/i,
    field: 'pe',
    criteria: [
      {
        name: 'Technique',
        levels: [
          'Tries one part of the skill, with support or equipment of their choice',
          'Shows the key points of the skill in practice',
          'Repeats the whole skill with control, several times in a row',
          'Adjusts force, speed or direction to suit the moment',
        ],
      },
      {
        name: 'Using the skill',
        levels: [
          'Uses it in own space',
          'Uses it with a partner or a target',
          'Uses it at the right moment in a game, sequence or challenge',
          'Chooses a tactic and explains why it worked',
        ],
      },
      {
        name: 'Improving',
        levels: [
          'Picks one thing to practise',
          'Names a key point of the skill',
          'Uses feedback to beat own earlier result',
          'Designs a practice for one part of the skill',
        ],
      },
    ],
    supports: [
      'Offer a choice of equipment, distance and speed, and set the teams yourself.',
      'Show the key points on picture cards, and use a visual stop signal in place of a whistle.',
    ],
  },
  {
    kinds: ['group-project'],
    field: 'personal',
    isForAnySubject: true,
    criteria: [
      OWN_PART,
      {
        name: 'Sharing ideas',
        levels: [
          'Offers an idea by speech, writing or pointing',
          'Responds to someone else’s idea',
          'Combines own idea with another person’s',
          'Suggests a fair way to settle a disagreement',
        ],
      },
      {
        name: 'The result',
        levels: [
          'Adds one piece to the shared work',
          'Helps to make work that meets part of the brief',
          'Checks with the others that every part of the brief is covered',
          'Proposes an improvement and helps to carry it out',
        ],
      },
    ],
    supports: [
      'Give each job a card that says exactly what it involves.',
      'Let anyone do their part beside the group and bring it back.',
    ],
  },
  {
    kinds: [
      'changing',
      'packing',
      'homework-routine',
      'arriving',
      'tidying',
      'lunch',
      'moving',
      'assembly',
      'stations',
      'copying',
    ],
    field: 'personal',
    criteria: [
      {
        name: 'Following the steps',
        levels: [
          'Does one step alongside an adult',
          'Does several steps when shown each picture',
          'Does all the steps, using own checklist',
          'Uses the routine in a new place or on a changed day',
        ],
      },
      {
        name: 'Managing things',
        levels: [
          'Puts one item in its place',
          'Finds or puts away items with a picture list',
          'Ends with everything where it belongs',
          'Sets things out beforehand to make the routine easier',
        ],
      },
      {
        name: 'Getting help',
        levels: [
          'Accepts or declines help when it is offered',
          'Shows a help card or sign when asked',
          'Asks for help or more time in own way',
          'Says which support works best and asks for it beforehand',
        ],
      },
    ],
    supports: [
      'Put a picture strip of the steps where the routine happens.',
      'Let anyone start early, before the space gets crowded.',
    ],
  },
  {
    // Apart from the other routines, since no level may allow for packing, more time or turning down help.
    kinds: ['evacuating'],
    field: 'personal',
    criteria: [
      {
        name: 'Leaving at once',
        levels: [
          'Leaves straight away with a named adult',
          'Leaves straight away when shown a picture or sign',
          'Leaves as soon as the alarm starts, with belongings left behind',
          'Says or shows why nobody stops for their things',
        ],
      },
      {
        name: 'Knowing the way',
        levels: [
          'Goes along the route beside an adult',
          'Follows the class to the meeting place',
          'Shows the usual exit and meeting place on a quiet day',
          'Shows a second way out, and the way from another room',
        ],
      },
      {
        name: 'At the meeting place',
        levels: [
          'Waits outside beside an adult, with anything that helps',
          'Waits with the class, moving or covering ears as needed',
          'Answers or signals at the register, and waits for the all-clear',
          'Says or shows who to report to when apart from the class',
        ],
      },
    ],
    supports: [
      'Name an adult who goes straight to the pupil, with ear defenders, and leaves with them at once.',
      'Walk the route on a quiet day, and give notice of drills. At every level, everyone gets out at once.',
    ],
  },
];
