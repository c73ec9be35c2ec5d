import type { Response } from './response';

export const OVERSIGHTS: readonly Response[] = [
  {
    id: 'broken-promise',
    needs: /\b(?:promis|['’]d (?:said|told)|agreed|deal|forgot|never did|earned|didn['’]t)/i,
    did: 'didn’t do what I had said I would',
    adding: 'You were counting on it, and it makes sense that you were upset.',
    assumes: 'that the student would understand that plans slip',
    reading:
      'The student may have been holding on to your words all along. From their side, something that they were told was true turned out not to be.',
    theirSide: 'What had the student been counting on, and when did they learn that it would not happen?',
    question: 'When did you know that it might not happen, and what could you have said then?',
    undo: 'Keep the promise as soon as you can, with no conditions, and write down when.',
    next: 'Write down any promise with its time. If it is at risk, tell the student early and agree a new time together.',
    decisive: true,
  },
  {
    id: 'changed-plan',
    needs:
      /\b(?:swap|switch|chang|cancel|moved (?:the|all|PE)|warn|telling|without (?:saying|a word|explaining)|didn['’]?t tell|rearrang|sprang|dropped|forgot|instead|unannounced|surprise)/i,
    did: 'changed things without helping you get ready',
    adding: 'You were counting on the plan, and it makes sense that it was hard.',
    assumes: 'that the change was a small one',
    reading:
      'Knowing what comes next may be how the student feels safe. A small change can remove the map for the whole day.',
    theirSide: 'What was the student expecting, and what could they still be sure of?',
    question: 'What did you need from the student just then, and what would have helped them to take in the change?',
    next: 'Tell the student about the next change privately, with the reason, and write down the new plan and what stays the same.',
    goesWith: ['change', 'other-adult'],
    decisive: true,
  },
  {
    id: 'bystander',
    needs:
      /\b(?:(?:didn['’]?t|did not) (?:say|speak|step|feel|stop|challenge|intervene)|said nothing|quiet|silent|stood by|went along|let (?:it|her|him)|mouth shut|watched|stepped in)/i,
    did: 'didn’t speak up for you',
    adding: 'That should not have happened, and it wasn’t your fault.',
    assumes: 'that speaking up there and then was not your place, or would make things worse',
    reading:
      'The student may have been hoping that you would step in. Your colleague may not have known what you know about them.',
    theirSide: 'What might the student have needed from the adults just then?',
    question: 'What made it hard to speak, and what could you have said without showing your colleague up?',
    undo: 'Put right whatever the student lost, then talk to your colleague privately about what the student needs. Report any force or harm to the headteacher today.',
    next: 'Agree a phrase with your colleague, such as “I’ll take this one”, that lets either of you step in without a dispute.',
    decisive: true,
  },
  {
    id: 'froze',
    needs:
      /\b(?:froze|stood there|nothing|pretend|ignor|let it go|didn['’]?t (?:know|challenge|step)|moved on|carried on|le(?:ft|ave) (?:him|her))/i,
    did: 'didn’t step in when you needed me to',
    adding: 'It mattered, and I’m going to follow it up.',
    assumes: 'that it would pass, or that stepping in would make it worse',
    reading:
      'An adult’s silence can look like agreement, or like not having noticed. Freezing is common, and it is not too late to act.',
    theirSide: 'What might the student have hoped that you would do?',
    question: 'What was going through your mind, and what would have helped you step in?',
    undo: 'If other students were unkind, speak to them separately and record it under the anti-bullying policy.',
    next: 'Keep one sentence ready for when you are unsure: “I’ve seen this, and I’m going to help.”',
  },
  {
    id: 'overlooked',
    needs:
      /\b(?:notic|reali[sz]|miss|forgot|never (?:got|went)|didn['’]?t see|haven['’]?t spoken|skipped|caption|enlarge)/i,
    did: 'missed what you needed',
    adding: 'That was mine to notice, and you matter here.',
    assumes: 'that all was well unless you heard otherwise',
    reading: 'A student who makes no fuss may be stuck, or used to being missed.',
    theirSide: 'What might that time have been like for the student?',
    question: 'What usually draws your attention in the room, and who does that leave out?',
    next: 'Put this student on your lesson plan, and check in with them quietly in the first two minutes.',
    goesWith: ['silent-struggle'],
  },
  {
    id: 'gave-in',
    needs: /\b(?:gave in|backed down|caved|let (?:him|her)|said yes|changed the rule)/i,
    did: 'wasn’t clear with you',
    adding: 'That was hard for both of us. Let’s plan it together before next time.',
    assumes: 'that the only choices were to hold firm or to give up',
    reading:
      'Easing off may have been just what the student needed. What unsettles is more often not knowing what the answer will be.',
    theirSide: 'What might the student have been unable to manage just then?',
    question: 'What did easing off make possible, and which part of the goal still matters?',
    next: 'Decide beforehand which part is essential, and offer a choice about the rest from the start.',
  },
];
