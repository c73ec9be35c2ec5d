// Moves for an instruction of no kind that the library knows. They rest only on its verb, and quote it as `{step}`.
import { wordSet } from '../../text/words';
import type { Lens } from '../tags';
import { DEVICES, HANDLING, SPORT } from './settings';

export const STEP_LIMIT = 60;

/** How a step is done, whatever the subject. */
export interface Manner {
  id: string;
  verbs: ReadonlySet<string>;
  /** Words that the lesson must use as well, since “drag”, “push” and “turn” each have several senses. */
  setting?: RegExp;
  moves: Record<Lens, string>;
}

export const HAND_VERBS = wordSet(`
  assemble attach bend blot brush chop clamp connect crease crumple cut dab dig dip drain drill dunk flatten fold
  glue grate hammer hang knead knit knot lean loop mash mix mould peel pin pinch plant pour rinse rub sand saw screw
  seal sew shake sieve slice slide snip soak sprinkle squeeze stack staple stir stuff swirl tape tear tease thread
  tie tighten trim twist unscrew weave whisk wind wrap
`);

export const MANNERS: readonly Manner[] = [
  {
    id: 'on-screen',
    setting: DEVICES,
    verbs: wordSet('browse click download drag enter insert log rename save screenshot search submit type upload zoom'),
    moves: {
      sensory:
        'Before {step}, let pupils set their own zoom and brightness and close any window that they do not need. A crowded, bright screen tires some eyes quickly.',
      'executive function':
        'Put up a screenshot of how things look once {step} is done. Pupils can then check for themselves before they go on.',
      communication:
        'Show {step} on your own screen, pointing as you name each part. Let a stuck pupil point to the place on theirs instead of describing it.',
      social:
        'Name one neighbour each pupil can ask about {step}. Agree that helpers point and suggest, and never take over the controls.',
      'attention and movement':
        'Use {step} as a pause point: once it is done, pupils stand, stretch and look away from the screen. Let anyone in full flow carry on.',
      literacy:
        'Give {step} with a screenshot that has the right place ringed, and show everyone how to enlarge text or have it read aloud.',
      anxiety:
        'Before {step}, show what to do if it goes wrong on screen. Say that time lost to a device will not count against anyone.',
    },
  },
  {
    id: 'whole-body',
    setting: SPORT,
    verbs: wordSet(`
      balance bend bounce bowl catch crawl crouch dodge dribble hit hop jog jump kick kneel land lunge march pivot push
      roll serve shoot skate skip spin sprint squat stretch swim swing throw travel twist
    `),
    moves: {
      sensory:
        'Say how {step} will feel before pupils try it, and keep a less crowded place at one end, in your sight, for anyone who wants it.',
      'executive function':
        'Teach {step} as two or three short cues, adding one at a time. Show where each go starts and where it ends.',
      communication:
        'Have {step} shown as you name it, and agree hand signals for stop, go and “I need a rest”. Called words get lost once everyone is moving.',
      social:
        'For {step}, say who goes when and how much space to leave. Agree that nobody comments on how another person moves.',
      'attention and movement':
        'Get pupils trying {step} within a minute of your explanation, in short goes. Give anyone waiting one thing to watch for.',
      literacy:
        'Put {step} on a large card with a stick figure, and hold it up as you say it. Nobody has to read to take part.',
      anxiety:
        'Show an easier version of {step} as well, and let pupils choose. Anyone unsure can watch one go first, then try it near you.',
    },
  },
  {
    id: 'by-hand',
    setting: HANDLING,
    verbs: HAND_VERBS,
    moves: {
      sensory:
        'Before {step}, say how it will feel, sound or smell. Let a pupil who finds that hard take it in short goes, or direct someone else’s hands.',
      'executive function':
        'Show how things look just before and just after {step}, with the real thing or a photo. Have only what this step needs within reach.',
      communication:
        'Show {step} slowly with your own hands and no talking, then again in a few words. Agree a hand sign for “Show me again.”',
      social:
        'For {step}, say whether each pupil does it or who goes first. Agree that anyone who wants to help asks first: “Do you want a hand?”',
      'attention and movement':
        'Finish explaining {step} before pupils pick anything up, since things in the hand win over a voice. Let them shake out their hands once it is done.',
      literacy:
        'Put {step} on a card with a photo of hands doing it, and name each thing as you hold it up. Pupils need not read while their hands are busy.',
      anxiety:
        'Before {step}, say what to do if it goes wrong: “Stop and show me, and we will sort it out.” Let a wary pupil watch one go, then try it beside you.',
    },
  },
  {
    id: 'on-the-page',
    verbs: wordSet('annotate circle colour color highlight number outline rule shade tick trace underline'),
    moves: {
      sensory:
        'For {step}, offer a larger, uncluttered page and a plain card to cover the parts not in use. A busy page is tiring for some eyes.',
      'executive function':
        'Make a start on {step} together, on a large copy that stays up. Pupils can then see both how to begin and what it should look like.',
      communication:
        'Show {step} on your own copy as you say it. When you come round, let pupils point to their page instead of explaining.',
      social:
        'Say whether pupils may compare pages during {step}, and name who with. Offer the words: “Can I see how you started?”',
      'attention and movement':
        'Offer a clipboard or a standing place for {step}, and have pupils hold it up or bring it to you when done. The check doubles as a stretch.',
      literacy: 'Read {step} aloud, along with any words that pupils need for it, and leave a marked example in view.',
      anxiety:
        'Let pupils do {step} lightly in pencil first, and check the start quietly with you. Say: “Changing your mind is part of this.”',
    },
  },
];

/** For any other verb. */
export const ANY_STEP_MOVES: Record<Lens, string> = {
  sensory:
    'Keep one calmer place, in your sight, with fewer people and less noise around it. Offer it to anyone just before {step}.',
  'executive function':
    'Give {step} as an instruction on its own, and show what it looks like when done. Hold back the next one until pupils have got there.',
  communication:
    'Say {step} in just those words, show what you mean and wait ten seconds. Check with “Show me how you will start”, which needs no spoken answer.',
  social:
    'Say whether pupils may talk or help each other during {step}. Name one person each can turn to, with the words: “Can I check this with you?”',
  'attention and movement':
    'Treat {step} as a checkpoint: pupils signal when it is done, then stretch or change position before going on. A near finish line is easier to stay with.',
  literacy:
    'Put {step} on a large card with a sketch or example, and read it aloud. Pupils can then check what to do without decoding it alone.',
  anxiety:
    'Before {step}, show one example and say what to do if unsure. Agree a signal for help that classmates will not notice.',
};
