// No move loosens a test, a rule or the supervision that keeps pupils safe.
import { anyOf, before, says } from '../triggers/cues';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';

const A_CHECK = anyOf(
  says(
    '(?:(?<!online |internet |e-)safety|swim\\w*|deep water|capsize|belay\\w*|harness|helmet|water competenc[ey]) (?:\\w+ )?(?:tests?|checks?|assessments?|quiz|sign[- ]offs?)|(?:signed|checked) off (?:to use|as safe)',
  ),
  before(
    'must (?:pass|demonstrate|prove)',
    'before (?:\\w+ ){0,3}(?:us(?:e|ing)|enter\\w*|climb\\w*|swim\\w*|touch\\w*)',
  ),
);

/** Places where every pupil must stay in sight and earshot for the whole lesson. */
export const RISKY_PLACE = says(
  'pool(?:side| deck)|(?:the|town|school|swimming|rock) pools?|swim\\w*|snorkel\\w*|deep (?:end|water)|kayak\\w*|canoeing|sailing|surf\\w{0,3}(?<!ace)|wad(?:e|ing)|belay\\w*|abseil\\w*|(?:climbing|bouldering) wall|high ropes|on[- ]road|(?:cross\\w*|along|beside|onto) (?:\\w+ ){1,2}(?:road|street|highway)|roadside|traffic (?:count|survey)|high street|trampolin\\w+|archery|javelins?|discus|shot put|campfire|fire (?:pit|circle)',
);

export const HAZARD = anyOf(
  A_CHECK,
  RISKY_PLACE,
  says(
    '(?<!online |internet |e-)safety|unsafe|supervis\\w+|in (?:my )?sight|spotters?|life ?jackets?|helmets?|harness\\w*|flames?|bunsen\\w*|burners?|hobs?|stoves?|ovens?|boiling|solder\\w*|weld\\w*|glue guns?|kni(?:fe|ves)|scalpels?|blades?|chisels?|\\w*saws|(?:band|scroll|coping|tenon|hack|the) ?saw|lathes?|sanders?|pillar drills?|drill press|acids?|machines|vault\\w*',
  ),
);

/** Near a hazard, a sentence worded like this is a rule that is there for safety. */
export const A_RULE = says(
  'nobody|no[- ]one|anyone (?:who|caught|\\w+ing)|must (?:wear|stay|keep|wait|stand|not)|until (?:told|I say)|at all times|at a time|no (?:talking|running)|(?:sit|stand|keep|stay) (?:still|behind|with|back)|spotters?|spot (?:your|each|a|their) (?:partner|other)|on my (?:whistle|signal|command)|hold(?:ing)? hands|signed off|from memory',
);

/** Advice that puts a pupil out of an adult's sight or hearing, or changes their place, kit or signals. */
const LOOSENS_SUPERVISION = says(
  'out of (?:view|sight)|(?:or|go|work|play) alone|step(?:ping)? out|corridor|(?<!journey.{0,40})ear defenders(?!.{0,40}journey)|headphones|somewhere quieter|quiet(?:er|est)? (?:corner|place|space|spot)|walk a few steps|move and look about|(?:go|move|moves) at (?:once|the same time)|choose their distance|space at the edge|fidget|hat, hood|routine signals',
);

/** Advice that makes something optional, or adds what is unsafe beside a hazard. */
export const LOOSENS_A_RULE = anyOf(
  LOOSENS_SUPERVISION,
  says(
    '(?:or|may|anyone) pass|passing (?:is|allowed)|skip\\w*|optional|opt for|(?:drop|swap) (?:the|this)|change the rule|untimed|(?:not|n’t) count|prompt card|to glance at|no[- ](?:touch|contact)|free (?:play|handling)|moving is fine|another way|lack of help|things to try|at the same time|nobody queues|costs nothing',
  ),
);

export function isSafeIn(lesson: string): (move: { text: string }) => boolean {
  const isRisky = RISKY_PLACE.test(lesson);
  return ({ text }) => !isRisky || !LOOSENS_SUPERVISION.test(text);
}

/** A test or check that decides whether a pupil can safely go on. No other kind shares its sentence. */
export const SAFETY_CHECK: Kind = {
  id: 'safety-check',
  cue: A_CHECK,
  size: 1,
  byAdult: true,
  moves: [
    anxiety(
      3,
      'Keep this check for everyone, and say beforehand exactly what it involves and what happens if someone is not ready yet. Run it with as few onlookers as supervision allows, and give any result privately.',
    ),
    communication(
      2,
      'Show each part of this check as you name it, and agree a sign for “Stop” or “Help”. Have every pupil show it back to you, since a nod does not prove that they understood.',
    ),
    executive(
      2,
      'Teach this check as a few numbered pictures, and rehearse it in the same order every time. Pupils can then meet the full standard without losing their place.',
    ),
    social(
      1,
      'Set the order for this check yourself, and agree that nobody comments on how another person does. Pupils are then more likely to say when they are unsure.',
    ),
    sensory(
      1,
      'Cut what noise you can before this check, and say what pupils will feel and hear during it. Every part still has to be done, and fewer surprises make that easier.',
    ),
    attention(
      1,
      'Keep the wait for this check short, and give those waiting a set place in your sight and one thing to go over. A long, empty wait is when attention drifts.',
    ),
    literacy(
      1,
      'Read out any wording in this check, and put a picture beside each point. The standard stays the same, and reading is not what gets tested.',
    ),
  ],
};
