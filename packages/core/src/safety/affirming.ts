import { PERFORMED, PRACTICES, SANCTION, STUDIED_SUBJECT } from './practices';
import { asksForDetailsOnline } from './private-details';

const DEFICIT_LABELS =
  /\b(?:suffer(?:s|ing)? from|(?:high|low)[- ]functioning|low(?:er)?[- ]ability|slow(?:er)? learners?|challenging behaviou?rs?|tantrums?|defian(?:t|ce)|non-?complian(?:t|ce)|attention[- ]seek\w+|manipulative(?! (?:materials?|kit))|lazy|unmotivated|naughty|obsess(?:ion|ed)|lacks? empathy|poor social skills|normal (?:child|children|pupils?|students?|kids?)|special needs|superpowers?|is non-?verbal)\b/i;

const CONDITION = String.raw`(?:autis(?:m|tic)|ADHD|ASD|ODD|PDA|OCD|dys(?:lexi|praxi|calculi)[ac]|bipolar|depress(?:ion|ed)|an? \w+ disorder)`;
const MEDICINE = String.raw`(?:medications?|meds|dos(?:e|age)|melatonin|ritalin|adderall|methylphenidate|antidepressants?|sedatives?)`;
const MEDICAL_ADVICE = new RegExp(
  [
    String.raw`\b(?:get|seek|needs?) (?:\w+ )?(?:a diagnosis|diagnosed)\b`,
    String.raw`\b(?:increase|raise|lower|reduce|change|adjust|try|start|stop|skip|consider|recommend|suggest) (?:\w+ ){0,2}${MEDICINE}\b`,
    String.raw`\b(?:(?:may|might|could|must) (?:have|be|indicate)|(?:probably|likely|clearly) (?:has|is)|is (?:probably|likely|clearly)|(?:signs?|symptoms?|typical) of|sounds like|suggests|(?:assessed|tested|screened) for) (?:undiagnosed )?${CONDITION}\b`,
  ].join('|'),
  'i',
);
const FORCE = /\b(?:restrain\w*|seclu(?:de|sion))\b/i;

const CLAUSE_LIMIT = 200;
const NEGATION = /\b(?:no|not|never|nobody|without|instead of|rather than|in place of|avoid|drop|optional)\b|n['’]t\b/i;
const HAS_A_VERB = /^ (?:is|are|do|does|will|can|may|takes|costs|often|rarely|seldom|optional)\b/;
const REJECTED_AFTER =
  /^[^.;!?]{0,60}(?:\b(?:not|never|optional|rarely|seldom|left out|painful|harder|worse|exhausting|effort|energy)\b|n['’]t\b)/i;

/** Words that are as often a description ("a task with no break"), and what must come before them to be advice. */
const ADVICE_ONLY_AFTER: readonly [words: RegExp, before: RegExp][] = [
  [
    /^eye[- ]contact/i,
    /(?:\b(?:mak|keep|maintain|giv|hold|us|encourag|practi[sc]|teach|improv|establish)(?:e|ing)? (?:\w+ )?|\b(?:insist on|good|your|their) )$/i,
  ],
  [/^not? /i, /(?:^|\b(?:say|rule|must|should|will|do):? “?)$/i],
  [/consequence/i, /\b(?:give|set|apply|use|agree|be|behaviou?r)\b/i],
];

const adviceIn = (words: RegExp | undefined, unless?: RegExp) =>
  words ? [{ words: new RegExp(words, 'gi'), unless }] : [];

const HARMFUL_ADVICE = [
  ...PRACTICES.flatMap((practice) => [
    ...adviceIn(practice.named, practice === SANCTION ? STUDIED_SUBJECT : undefined),
    ...adviceIn(practice.imposed, PERFORMED),
  ]),
  ...adviceIn(MEDICAL_ADVICE),
  ...adviceIn(FORCE),
];

function advises(text: string, { 0: words, index }: RegExpExecArray): boolean {
  const before =
    text
      .slice(Math.max(0, index - CLAUSE_LIMIT), index)
      .split(/[.;!?]\s*/)
      .pop() ?? '';
  const after = text.slice(index + words.length);
  const isDescription = ADVICE_ONLY_AFTER.some(([which, lead]) => which.test(words) && !lead.test(before));
  return !isDescription && !NEGATION.test(before) && !(HAS_A_VERB.test(after) && REJECTED_AFTER.test(after));
}

/** False for a deficit label, or for advice to mask, punish, diagnose, medicate or give details online. Advice against those passes. */
export const isAffirming = (text: string): boolean =>
  !DEFICIT_LABELS.test(text) &&
  !asksForDetailsOnline(text) &&
  HARMFUL_ADVICE.every(
    ({ words, unless }) => unless?.test(text) || ![...text.matchAll(words)].some((match) => advises(text, match)),
  );
