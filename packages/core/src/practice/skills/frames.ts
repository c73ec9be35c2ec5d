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
    cue: /^(?:tak(?:e|ing)|deliver(?:ing)?) (.+?) to (?:the )?(?:\w+ )?(?:office|reception|kitchen|library|staff ?room|class)/i,
    steps: [
      'Collect the {thing}',
      'Check where to go on the picture card',
      'Walk there by the agreed route',
      'Hand over the {thing}',
      'Walk back and let the adult know',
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
