// What the teacher is told about anything that they typed and the script does not say.
import { quoted } from '../../account/clauses';
import { alternativeTo, declinedRequestNote } from '../../safety/declined';
import { apartFromPenalties, leftOutNotes } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { listOf } from '../../text/words';
import type { Particulars } from './particulars';
import type { Role } from './roles';

const SURE = 0.6;
const MOST_QUOTED = 5;
const A_FEAR = /\b(?:worr\w+|scared|afraid|terrified|anxious|dread\w*|first)\b[^.]{0,80}\b(?:detention|punish)/i;
const REASONS: readonly (readonly [Role, string])[] = [
  [
    'promise',
    'A promise about how things will feel or turn out is left out, because a script that proves untrue is not trusted again; this one says what is known and who can help.',
  ],
  [
    'threat',
    'Penalties, rewards and lines about other people’s approval are left out, because shame and fear do not teach what to do; this script offers a safe thing to do instead.',
  ],
  [
    'hope',
    'What the pupil hopes for is not told as a fact, because rehearsing it would make it a promise; talk through the other ways it may go.',
  ],
];

function countNote({ length }: readonly string[], isSafety: boolean): string[] {
  const count = length === 1 ? 'One detail was' : `${length} details were`;
  const rule = isSafety
    ? 'A script about safety keeps to short facts that cannot hold up getting safe.'
    : 'A script keeps to short facts for the pupil, with no account of past behaviour, staff notes or promises.';
  return length === 0 ? [] : [`${count} left out. ${rule}`];
}

function unreadNote(unread: readonly string[]): string[] {
  const notes = listOf(unread.slice(0, MOST_QUOTED).map(quoted));
  return notes
    ? [
        `Some notes were too short to reword safely: ${notes}. Write them as whole sentences to have them in the script.`,
      ]
    : [];
}

export function declinedNotes(all: string, { asides, leftOut, unread }: Particulars, isSafety: boolean): string[] {
  // A pupil's fear of a detention is no request for one.
  const typed = sentencesOf(all)
    .filter((sentence) => !A_FEAR.test(sentence))
    .join('\n');
  // A penalty gets its own answer, even when the masking that it enforces has had one.
  const penalty = alternativeTo(apartFromPenalties(typed).penalties.join('. '));
  const known = [...leftOutNotes(typed), ...(penalty && penalty !== declinedRequestNote(all) ? [penalty] : [])];
  const reasons = REASONS.filter(
    ([role]) => asides.some(({ chance }) => chance(role) >= SURE) && !(role === 'threat' && penalty),
  );
  return [
    ...new Set([...known, ...reasons.map(([, note]) => note), ...countNote(leftOut, isSafety), ...unreadNote(unread)]),
  ];
}
