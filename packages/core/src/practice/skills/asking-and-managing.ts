import { BODY_SKILL, ROUTINE, SPEAKING_UP, type Skill } from './skill';

export const ASKING_AND_MANAGING: readonly Skill[] = [
  {
    ...SPEAKING_UP,
    id: 'ask-toilet',
    phrases: [
      'asking to go to the toilet',
      'using a toilet card or pass',
      'telling an adult that he needs the bathroom',
    ],
    cue: /\b(?:ask|request|signal|tell)\w* (?:\w+ ){0,6}(?:toilet|bathroom|washroom|restroom|loo)\b/i,
    name: 'Asking to go to the toilet',
    steps: [
      ['Put down what you are using.', 'Things down', 'open-hands'],
      ['Get an adult’s attention with a word, wave or tap.', 'Get attention', 'waving-hand'],
      ['Say or sign “toilet”, or show the card.', 'Say toilet', 'backhand-index-pointing-right'],
      ['Go to the toilet.', 'Go', 'person-walking'],
      ['Come back to your place.', 'Come back', 'check-mark-button'],
    ],
    adapt:
      'Keep a card wherever the learner works, and always say yes at once. They may go without asking when it is urgent.',
  },
  {
    ...SPEAKING_UP,
    id: 'hand-up',
    phrases: [
      'raising a hand and waiting to be picked',
      'putting her hand up to answer',
      'signalling for a turn to talk in class',
    ],
    cue: /\b(?:(?:rais|putt?)\w* (?:up )?(?:an? |his |her |their )?hand\b(?!.*\bhelp)|hands? up\b(?!.*\bhelp))/i,
    name: 'Asking for a turn to speak',
    steps: [
      ['Jot or draw one word of your idea.', 'Jot it', 'writing-hand'],
      ['Raise your hand, or show your turn card.', 'Hand up', 'raised-hand'],
      ['Wait for the adult to say your name.', 'Wait', 'hourglass-not-done'],
      ['Share your idea by speaking, signing or showing it.', 'Share it', 'thumbs-up'],
    ],
    adapt:
      'At first, give a turn straight away each time. Nod to show that you have seen, and collect ideas that missed a turn.',
  },
  {
    ...SPEAKING_UP,
    id: 'aid-help',
    phrases: [
      'using an AAC device to ask for help',
      'pressing help on a talker when something is stuck or missing',
      'requesting help with a communication book',
    ],
    cue: /\b(?:aac|pecs|talker|communication (?:device|book|board|aid))\b.{0,40}\bhelp\b|\bhelp\b.{0,40}\b(?:aac|pecs|talker)\b/i,
    name: 'Asking for help with a communication aid',
    steps: [
      ['Pick up or open the aid.', 'Get my words', 'tablet'],
      ['Get a person’s attention with a wave, tap or sound.', 'Get attention', 'waving-hand'],
      ['Find the “help” word or picture.', 'Find help', 'magnifying-glass-tilted-left'],
      ['Press it or point to it.', 'Say help', 'backhand-index-pointing-right'],
      ['Show the person what the trouble is.', 'Show them', 'eyes'],
    ],
    adapt:
      'Keep “help” on the first page, and use it yourself when something is stuck. Go on answering every other way of asking too.',
  },
  {
    ...BODY_SKILL,
    id: 'care-plan-medicine',
    phrases: ['taking medication at school', 'using an inhaler with a spacer', 'having an insulin dose at lunch'],
    cue: /\b(?:medicine|medication|meds|inhaler|spacer|insulin|inject\w*|(?:his|her|their) (?:tablets|pills?))\b/i,
    name: 'Having medicine with a trained adult',
    steps: [
      ['Go to the trained adult who is named in your care plan.', 'Find my adult', 'teacher'],
      ['Wash your hands.', 'Wash hands', 'wash-hands'],
      ['Check the name on the label with the adult.', 'Check the name', 'label'],
      ['Wait for the adult to check the care plan.', 'Adult checks', 'clipboard'],
      ['Have it in the way that the plan says, with the adult.', 'Follow my plan', 'open-hands'],
      ['Tell or show the adult how you feel.', 'How I feel', 'thumbs-up'],
      ['Watch the adult write it in the record.', 'Record it', 'memo'],
    ],
    adapt:
      'Use these steps for planned doses only: in an emergency, help comes to the learner at once. Ask the nurse for the care plan’s exact steps, and never fade the adult’s checks.',
  },
  {
    ...BODY_SKILL,
    id: 'wellies',
    phrases: ['putting on wellies', 'pulling on gumboots', 'getting into rain boots'],
    cue: /\b(?:put\w* on|pull\w* on|get\w* into) (?:\w+ )?(?:wellies|wellingtons?|gum ?boots|rain ?boots)\b/i,
    name: 'Putting on wellies',
    steps: [
      ['Sit down beside your boots.', 'Sit down', 'backhand-index-pointing-right'],
      ['Take off your shoes.', 'Shoes off', 'running-shoe'],
      ['Stand each boot by its matching foot.', 'Match the feet', 'left-right-arrow'],
      ['Point your toes into the first boot.', 'Toes in', 'pinching-hand'],
      ['Pull the top until your heel is down.', 'Pull', 'up-arrow'],
      ['Put on the second boot in the same way.', 'Other boot', 'repeat-button'],
    ],
    adapt: 'Put half a sticker inside each boot, so that the halves match when they are the right way round.',
  },
  {
    ...ROUTINE,
    id: 'pay-exact',
    phrases: [
      'counting out the right coins for an item',
      'paying the exact amount with coins',
      'making an amount of money',
    ],
    cue: /\b(?:(?:right|correct|exact) (?:coins|money|amount)|mak\w+ (?:an )?amounts? (?:with|using|from) coins)\b/i,
    name: 'Counting out coins for a price',
    steps: [
      ['Read the price.', 'Read the price', 'label'],
      ['Lay out your coins from most to least value.', 'Sort the coins', 'left-right-arrow'],
      ['Take the highest-value coin that is not more than the price.', 'Highest value', 'pinching-hand'],
      ['Add the next coin that does not take the total over the price.', 'Add a coin', 'plus'],
      ['Say or write the total so far.', 'Total so far', 'input-numbers'],
      ['Repeat until the total matches the price.', 'Keep going', 'repeat-button'],
    ],
    adapt: 'Use real coins, on a mat that shows each coin with its value. Start with prices that need two coins.',
  },
  {
    ...ROUTINE,
    id: 'pe-equipment',
    phrases: [
      'putting PE equipment away',
      'stacking the PE mats',
      'collecting the cones and sports gear after a lesson',
    ],
    cue: /\b(?:stack|put|pack|collect|tidy)\w* (?:\w+ ){0,3}(?:(?:PE|gym|sports?|playground) (?:mats|equipment|gear)|cones|bibs away)\b/i,
    name: 'Putting PE equipment away',
    steps: [
      ['Check with the adult which things are yours to collect.', 'Check my job', 'teacher'],
      ['Pick up the first one, with a partner if it is big.', 'Pick it up', 'open-hands'],
      ['Carry it to its place.', 'Carry it', 'person-walking'],
      ['Set it down to match the photo.', 'Put it away', 'eyes'],
      ['Repeat until they are all away.', 'Keep going', 'repeat-button'],
    ],
    adapt:
      'Fix a photo where each kind of thing belongs, and start once the others have stopped moving about. An adult supervises any lifting.',
  },
  {
    ...BODY_SKILL,
    id: 'tube',
    phrases: ['opening a yogurt tube', 'tearing open a sauce sachet', 'opening a squeezy yoghurt without squirting'],
    cue: /\b(?:(?:yogh?urt|squeezy) (?:tubes?|sticks?)|frubes?|go-?gurt|open\w* (?:an? )?(?:\w+ )?sachets?)\b/i,
    name: 'Opening a tube or sachet',
    steps: [
      ['Hold it upright, just below the top.', 'Hold it up', 'pinching-hand'],
      ['Find the notch at the edge.', 'Find the notch', 'magnifying-glass-tilted-left'],
      ['Pinch above the notch with your other hand.', 'Pinch', 'pinching-hand'],
      ['Tear slowly across.', 'Tear', 'right-arrow'],
      ['Put the torn strip in the bin.', 'In the bin', 'wastebasket'],
    ],
    adapt: 'Mark the notch with a pen, and start the tear with scissors at first.',
  },
];
