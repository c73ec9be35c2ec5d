import { says } from '../../triggers/cues';
import type { Kind } from '../topic';

export const MATHS: readonly Kind[] = [
  {
    id: 'constructing',
    suits: ['maths'],
    cue: says('construct\\w*|bisect\\w*|loci|locus|draw\\w*|^plot|plotting|sketch\\w*|graphing|tessellat\\w+'),
    goal: 'draw it accurately, and show how they checked it',
    snag: 'Handling the equipment takes the attention that the idea needs.',
    choice: 'Let pupils choose whether to start from a half-drawn example or a blank page.',
    show: 'Show one drawing for {topic} as a strip of pictures, with one new mark in each.',
    express: 'Let pupils draw, complete a started diagram, use a drawing program or direct a partner.',
    opener: 'Show an accurate and a faulty drawing, and ask how to tell which is which.',
    model: 'Make one drawing for {topic} large and slowly, saying what each mark is for, then check it.',
    practice: 'Pupils finish a started drawing, then make two of their own and check a partner’s.',
    stretch: 'Pupils analyse a drawing that has gone wrong, and say at which step.',
    check: 'Give one new drawing to make for {topic}. Look for the right steps and a check, more than for neatness.',
    job: 'checks each drawing against the steps',
    ways: [
      'Ask the student to make today’s first drawing part of a plan for {space}. The steps stay the same as for {topic}.',
      'Give a started design for a badge for {interest}. The student completes it using {topic}, and checks it.',
    ],
  },
  {
    id: 'exploring',
    suits: ['maths'],
    cue: says('investigat\\w+|discover\\w*|always,? sometimes|all (?:the )?possibilities'),
    goal: 'test examples in order, and state the pattern that they find',
    snag: 'An open problem shows no first step, and scattered results hide the pattern.',
    choice: 'Let pupils choose which cases to try first.',
    show: 'Set out the first cases of {topic} as objects or pictures, beside a table with its first row filled in.',
    express: 'Let pupils give their rule with objects, a diagram, words or symbols.',
    opener: 'Show the simplest case, and collect private guesses about the next.',
    model: 'Try the smallest cases of {topic} in order, record them, and make a guess aloud that you then test.',
    practice: 'Pupils try more cases, record each in the table and test a rule.',
    stretch: 'Pupils justify why their rule works, or find a case that breaks it.',
    check: 'Give one new case of {topic}. Pupils predict it from their rule, then test it.',
    job: 'keeps the group’s results in order',
    ways: [
      'Ask what patterns the student has noticed in {interest}, and how they checked. They record the first cases of {topic} in a table, and test a rule in the same way.',
      'Retell today’s problem as a puzzle for {character}, with the same numbers. The student tries cases in order, and reports the rule.',
    ],
  },
];
