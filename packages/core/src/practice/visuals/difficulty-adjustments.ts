import type { Adjustment } from './adjustment';

export const DIFFICULTY_ADJUSTMENTS: readonly Adjustment[] = [
  {
    id: 'keeps-asking',
    needs: ['sequence', 'time', 'change'],
    fit: 'A spoken answer fades, and this one is there each time the question comes back.',
    tip: 'Treat a repeated question as a need for reassurance: give the same kind answer each time, pointing to the card.',
  },
  {
    id: 'waits-for-prompt',
    needs: ['sequence'],
    fit: 'It gives the next step, so the student does not have to wait for an adult to say it.',
    tip: 'Count to ten silently before you point, and stand a little further off each week.',
  },
  {
    id: 'forgets',
    needs: ['sequence'],
    fit: 'Nothing has to be held in mind, and anything missed is easy to spot.',
    tip: 'If something is missed, point to its card without comment.',
  },
  {
    id: 'wrong-order',
    needs: ['sequence'],
    fit: 'The numbers settle what comes first, so the order does not have to be remembered.',
  },
  {
    id: 'lingers',
    needs: ['sequence'],
    fit: 'It shows that each step has an end and what follows it.',
    tip: 'For the step where the student lingers, agree a clear finish, such as a count of ten. If they enjoy that part, give it its own time later.',
  },
  {
    id: 'rushes',
    needs: ['sequence'],
    fit: 'It shows that what the student is hurrying towards is still coming.',
    tip: 'Take away the reason to hurry: start a few minutes early, or keep the student’s place for them.',
  },
  {
    id: 'cannot-pick',
    needs: ['choice'],
    fit: 'A few things to look at are easier to decide between than an open question.',
    tip: 'Let the student choose a little ahead of time, and say that they may try one and then swap.',
  },
  {
    id: 'same-choice',
    needs: ['choice'],
    tip: 'Change the cards’ positions now and then, to see whether it is a real preference. If it is, let it stand.',
  },
  {
    id: 'content-alone',
    needs: ['choice'],
    fit: 'It shows what is on offer without saying that the student ought to change.',
    tip: 'Treat what the student already does as a choice as good as any other.',
  },
  {
    id: 'hard-to-stop',
    needs: ['time', 'sequence'],
    fit: 'The end can be seen coming, so it is not a surprise.',
    tip: 'Agree a stopping point before starting, and show when the activity will come round again.',
  },
  {
    id: 'loses-time',
    needs: ['time'],
    fit: 'It does the keeping track, which is hard to do while absorbed in something.',
  },
  {
    id: 'disputes-turns',
    needs: ['time'],
    fit: 'Everyone can see the same answer, so it does not rest on anyone’s word.',
    tip: 'Let whoever is waiting start a timer that both can see, and give them something to do a little way off.',
  },
  {
    id: 'short-notice',
    needs: ['change'],
    fit: 'It can be learned beforehand, so that it is already familiar when the news comes late.',
    tip: 'Keep it to hand for next time, and ask whoever decides to tell you first, so that the student gets a few minutes’ warning.',
    alternatives: [
      [
        'Two-sided sign',
        'Put “Same as usual” on one side and “{focus}” on the other, where the student can check it before getting ready.',
      ],
      [
        'Question mark on the timetable',
        'Mark the part that may change with a question mark, and swap it together for the real plan as soon as you hear.',
      ],
    ],
  },
  {
    id: 'avoids-new-place',
    needs: ['change'],
    tip: 'Visit together while it is quiet, take a photo for the board and let the student choose their place. Offer to go in ahead of the others.',
  },
  {
    id: 'change-distress',
    stated: /\b(?:gets?|becomes?|will be) (?:very |really |so )?(?:distressed|upset)\b/i,
    needs: ['change'],
    tip: 'Say that it is OK to be upset, and leave time for that before asking anything of the student.',
  },
  {
    id: 'grabs',
    needs: ['choice', 'asking'],
    fit: 'It gives a quick, clear way to ask that any adult can answer.',
    tip: 'If the student reaches for something, take that as asking: point to its card and respond.',
  },
  {
    id: 'runs-out',
    needs: ['asking'],
    fit: 'It gives the student a way to tell you before they have to go.',
    tip: 'Agree one safe place to go, and honour the card even when it is shown on the way out.',
  },
  {
    id: 'follows-others',
    needs: ['sequence'],
    fit: 'It shows this student’s own next place, so there is no need to guess from other people.',
    tip: 'Put a matching card at each place, and let the student carry theirs there at the signal.',
  },
  {
    id: 'stays-silent',
    needs: ['asking'],
    fit: 'The student can let you know without speaking up or raising a hand.',
    tip: 'At first, come by every few minutes and ask the student to point to a card, since starting to ask may be the hardest part.',
  },
];
