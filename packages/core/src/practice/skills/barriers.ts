/** What to change for a difficulty that the teacher mentions beside a skill. Each key is a label of the task-stall sorter. */
export const FOR_A_BARRIER: Readonly<Record<string, string>> = {
  fear: 'Let the learner watch the frightening part from a distance that they choose, with a warning just before it. An adult does that part until they ask to try.',
  noise:
    'Give a warning before the loud part, and let the learner cover their ears or step away where that is safe. Unless it is a safety alarm, an adult can do that part or swap it for something quiet.',
  touch: 'Offer gloves or a tool so that the learner need not touch it, and keep a cloth in reach.',
  'smell-or-light':
    'Change the taste, smell or light that bothers the learner before you teach any step, and let them choose the replacement.',
  discomfort: 'Find out what feels wrong and change that first. Teach the steps only once the learner is comfortable.',
  fiddly:
    'Practise that move by itself, slowly, and look for an aid or another way of doing it. Until it comes, do that part for the learner so that it does not hold up the rest.',
  'wrong-order':
    'Lay the things out from left to right in the order of use, under numbered pictures, and keep later ones out of reach at first.',
  'mixes-up':
    'Mark the two that get mixed up with different colours or arrows, and use those marks in place of the words.',
  'needs-prompts': 'Point to the picture of the next step in place of saying it, so that the pictures become the cue.',
  playing:
    'Give a set time to enjoy any safe materials before or after, shown on a timer, so that the job is not the only chance.',
  'unsafe-handling':
    'Keep an adult within arm’s reach at every stage, ready to step in. Knowing the steps is not a reason to fade that.',
  'reading-barrier': 'Use a photo for each step, and mark anything that has to be found with a colour.',
  'not-speaking': 'Accept a sign, a card or a communication aid for any step that uses words.',
  waiting: 'Show each wait on a timer, and give the learner something to hold or do until it ends.',
  crowd: 'Teach it when the place is empty, and let the learner go ahead of the others afterwards.',
  overdoing: 'Mark the right amount, or give it ready measured in a small container.',
};
