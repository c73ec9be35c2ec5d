/** Outlines that hold for a whole family of skills. The cue captures the `{thing}`. */
export const FRAMES: readonly { cue: RegExp; steps: readonly string[] }[] = [
  {
    cue: /^put(?:ting)? on (.+)/i,
    steps: [
      'Pick up the {thing}',
      'Find the front and turn it the right way round',
      'Put the {thing} on',
      'Close any fastening',
      'Check the fit and adjust it until comfortable',
    ],
  },
  {
    cue: /^(?:tak(?:e|ing) off|remov(?:e|ing)) (.+)/i,
    steps: [
      'Undo any fastening on the {thing}',
      'Pull one side free',
      'Pull the other side free',
      'Put the {thing} away',
    ],
  },
  {
    cue: /^(?:pack|put)(?:t?ing)? (?:away|up(?<=pack(?:ing)? up)) (.+)/i,
    steps: [
      'Open the case or box for the {thing}',
      'Take off any loose parts',
      'Put each part in its place, matching the photo',
      'Close the case or box',
      'Carry it to where it is kept',
    ],
  },
  {
    cue: /^pack(?:ing)? (.*\b(?:kit|things|equipment|lunch|books))(?: for .*)?$/i,
    steps: [
      'Open the bag for the {thing}',
      'Lay out everything on the packing list',
      'Put in one item at a time, ticking it off',
      'Close the bag',
      'Put it where it will be picked up',
    ],
  },
  {
    cue: /^pack(?:ing)? (.+?)(?: for .*)?$/i,
    steps: [
      'Open the {thing}',
      'Lay out everything on the packing list',
      'Put in one item at a time, ticking it off',
      'Close the {thing}',
      'Put it where it will be picked up',
    ],
  },
  {
    cue: /^(?:clean|wip|wash)(?:e|ing)? (?:down )?((?:\w+ ){0,2}(?:table|desk|\w*board|window|mirror|tray|surface|worktop|counter|sink|shelf)s?)(?: (?:in|at) .*)?$/i,
    steps: [
      'Move anything that is in the way',
      'Wet a cloth and squeeze it out',
      'Wipe the {thing} from one side to the other',
      'Check for missed spots and wipe them',
      'Rinse the cloth and put it away',
    ],
  },
  {
    cue: /^(?:sort(?:ing)?|organi[sz](?:e|ing)) (?:out )?(.+)/i,
    steps: [
      'Bring the {thing} to a clear space',
      'Set out a labelled place for each group',
      'Pick up one item and match it to a label',
      'Put it in that place',
      'Repeat until nothing is left',
    ],
  },
  {
    cue: /^feed(?:ing)? (?!\w+sel)(.+)/i,
    steps: [
      'Fetch the food for the {thing}',
      'Measure out the marked amount',
      'Put it in the feeding place',
      'Close the food and put it away',
      'Wash hands',
    ],
  },
  {
    cue: /^(?:tak(?:e|ing)|deliver(?:ing)?|carry(?:ing)?) (.+?) to (?:the )?\w+/i,
    steps: [
      'Collect the {thing}',
      'Check where to go on the picture card',
      'Walk there by the agreed route',
      'Hand over the {thing}',
      'Walk back and let the adult know',
    ],
  },
  {
    cue: /^(?:build|assembl|construct)(?:e|ing)? (.+)/i,
    steps: [
      'Lay out the parts for the {thing}',
      'Open the instructions at the first picture',
      'Find the parts that it shows',
      'Join them to match the picture',
      'Repeat for each picture until the last',
    ],
  },
  {
    cue: /^set(?:ting)? (?:up|out) (?:for )?(.+)/i,
    steps: [
      'Clear a space for the {thing}',
      'Fetch each item on the picture list',
      'Put each item in its place, matching the photo',
      'Check the finished set-up against the photo',
      'Show an adult that it is ready',
    ],
  },
  {
    cue: /^un(?:pack|load)(?:ing)? (.+)/i,
    steps: [
      'Open the {thing}',
      'Take out one item',
      'Put it where it belongs',
      'Repeat until nothing is left',
      'Close the {thing}',
    ],
  },
  {
    cue: /^(?:log|sign)(?:g?ing)? (?:out|off)(?: of| from)? (.+)/i,
    steps: [
      'Save any work that is open',
      'Close each window on the {thing}',
      'Click on your name or picture',
      'Choose the option to sign out',
      'Check that the sign-in screen is showing',
    ],
  },
  {
    cue: /^fill(?:ing)? (?:in|out) (.+)/i,
    steps: [
      'Put the {thing} beside your card of details',
      'Read the first question or box',
      'Write the answer, copying from the card if it helps',
      'Repeat for each box, marking any to ask about',
      'Check for empty boxes and hand it in',
    ],
  },
  {
    cue: /^fold(?:ing)? (?:up )?((?:\w+ ){0,2}(?:towel|blanket|sheet|napkin|cloth|pillowcase)s?)$/i,
    steps: [
      'Lay the {thing} flat on the table',
      'Pick up the two nearest corners',
      'Bring them to meet the two far corners',
      'Smooth it flat',
      'Fold it in half from side to side',
      'Put it on the pile',
    ],
  },
  {
    cue: /^(?:log|sign)(?:g?ing)? (?:in|on) ?to (.+)/i,
    steps: [
      'Open {thing}',
      'Click in the username box',
      'Type the username from the card',
      'Click in the password box',
      'Type the password',
      'Press Enter',
    ],
  },
];

export const ANY_SKILL: readonly string[] = [
  'Set out {things}',
  'Go through it with the adult first, in words or pictures',
  '{action}, a little at a time, with the adult',
  'Put away {things}',
];
