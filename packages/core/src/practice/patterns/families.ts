import { BODY, CONNECTION, CONTEXT, DISTRESS, LEARNING, type Pattern } from './pattern';

/** For an account that clearly belongs among `members`, when it is not clear which. True of them all. */
export const BROAD_PATTERNS: readonly (Pattern & { members: readonly string[] })[] = [
  {
    ...DISTRESS,
    id: 'the-senses',
    title: 'When the surroundings are too much',
    framing:
      'Sound, smell, light or touch that others hardly notice can be overwhelming. The student may be protecting themselves in the best way that they have.',
    messages: ['Something here is too strong for me', 'I need a way to get away from it'],
    causes: [
      'The place may be louder, busier or harder on the senses than adults notice.',
      'Sensations add up, so the same thing can be bearable one day and too much the next.',
    ],
    teach:
      'Go through that time together, one sense at a time, and let the student show you the worst part. Practise a word or card for “too much” that brings relief straight away.',
    act: 'Use few words, and help the student get some distance from whatever is too strong.',
    say: 'Something here is too much. Show me, or we can go somewhere easier.',
    staff:
      'Believe what the student reports, change the worst part first and keep a calmer place open to them. Nobody asks them to get used to it.',
    script: [
      'Some places and things feel too strong for me.',
      'I can show “too much”, and move somewhere easier.',
      'An adult will believe me and help.',
    ],
    question: 'What could the student hear, smell or feel that you had stopped noticing?',
    ask: 'Is it something that you hear, see, smell or feel?',
    next: 'Ask the student to show you the worst part of that place, and change that one thing.',
    members:
      'ears small-sounds alarm gatherings dining-room smells light textures clothing wearing-kit wet-clothes crowds in-line guarding changing toilets threshold'.split(
        ' ',
      ),
  },
  {
    ...LEARNING,
    id: 'the-work',
    title: 'When the work is out of reach',
    framing:
      'A student who is stuck does not always look stuck. Getting away from the work can feel safer than showing that it is too hard.',
    messages: ['I don’t know how to do this', 'I don’t want anyone to see that'],
    causes: [
      'The task may have an unclear first step, or rest on something that is not yet secure.',
      'After many struggles, the student may expect to fail before starting.',
    ],
    teach:
      'Try one task together in private, and find where it stops making sense. Agree a discreet signal for “stuck”, and practise it on easy work.',
    act: 'Come alongside quietly, shrink the task to one step and start it together.',
    say: 'Let’s find the tricky part. We’ll do the first bit together.',
    staff:
      'Give each task a written first step and an example, and check in during the first minute, before the student has to ask.',
    script: [
      'Sometimes work feels too hard to start.',
      'I can show that I am stuck, or ask for an example.',
      'An adult will help me with the first step.',
    ],
    question: 'Which part of the task might have been out of reach?',
    ask: 'Which part is hardest: knowing what to do, doing it or being seen to try?',
    next: 'Take a written first step to the student in the first minute of the next task.',
    members:
      'not-starting too-much-work new-work lost-alone maths-fear writing-block handwriting hard-to-read open-ended copying silent-struggle instructions processing keeping-up'.split(
        ' ',
      ),
  },
  {
    ...DISTRESS,
    id: 'being-seen',
    title: 'When being noticed is the hard part',
    framing:
      'Being watched or singled out can feel like danger. The student may be able to do far more when nobody is looking.',
    messages: ['Please take the eyes off me', 'I’m afraid of what people will think'],
    causes: [
      'Taking part may mean being seen or heard by everyone, with little warning.',
      'Feeling exposed can freeze speech and thinking, or set off a need to get away.',
    ],
    teach:
      'Sort the day’s moments together by how exposed they feel. Agree a private “pass” signal, and a less public way to do the hardest one.',
    act: 'Move the attention elsewhere, and come back to the student quietly.',
    say: 'You don’t have to do this with people watching. We’ll find another way.',
    staff:
      'Give help, praise and correction in private. Ask before making the student the centre of attention, and let them choose each step.',
    script: [
      'It can feel hard when people are looking at me.',
      'I can pass, or ask to do it in private.',
      'An adult will check with me first.',
    ],
    question: 'Who was watching, and what might that have cost the student?',
    ask: 'What would be different if nobody could see?',
    next: 'Agree a private “pass” signal, and honour it the first time that it is used.',
    members:
      'on-the-spot reading-aloud presenting praise walking-in looking-different work-unseen unused-aid not-speaking'.split(
        ' ',
      ),
  },
  {
    ...LEARNING,
    id: 'being-wrong',
    title: 'Fear of getting it wrong',
    framing:
      'The student may care so much about getting it right that a mistake feels unsafe. What you see may be their way of avoiding that risk.',
    messages: ['I need to be sure that it is right', 'A mistake would say something bad about me'],
    causes: [
      'It may be unclear what is good enough, and mistakes may feel final or public.',
      'Worry can block things that the student knows well.',
    ],
    teach: 'Agree what “good enough” looks like before a task, and practise a rough first try that nobody marks.',
    act: 'Acknowledge the worry, lower the stakes and offer one small step that can be changed later.',
    say: 'You want to get this right. This is only a first try, and we can change it.',
    staff: 'Show examples that are good enough, keep marks and feedback private and allow second tries.',
    script: [
      'I might worry about getting things wrong.',
      'I can make a rough try, or ask what is enough.',
      'An adult will help me, whether it is right or not.',
    ],
    question: 'What might the student believe happens when they get something wrong?',
    ask: 'What do you think would happen if it was wrong?',
    next: 'Before the next task, show an example that is good enough and allow a rough first try.',
    members: 'perfection correction test-fear grade-worry spelling approval waits-for-adult handing-in deciding'.split(
      ' ',
    ),
  },
  {
    ...CONTEXT,
    id: 'certainty',
    title: 'Needing to know what to expect',
    framing:
      'Knowing what will happen may be how this student feels safe. What you see may be their way of making things certain again.',
    messages: ['I need to know what is going to happen', 'This is not how I expected it to go'],
    causes: [
      'Plans may be spoken once, left vague or changed without notice.',
      'Not knowing can take up all of the student’s attention.',
    ],
    teach:
      'Write or draw that part of the day together, with a plan for if it goes differently. Practise checking it and asking “What is happening next?”',
    act: 'Say plainly what is happening and what stays the same, put it in writing or pictures and allow time.',
    say: 'You want to be sure. Here’s what is happening now, and here’s what comes next.',
    staff:
      'Keep that part of the day predictable, give the same true answers and tell the student early about any change.',
    script: [
      'I like to know what is going to happen.',
      'I can check my plan, or ask.',
      'An adult will tell me what they know.',
    ],
    question: 'What was the student expecting, and what could they be sure of?',
    ask: 'What would you like to know beforehand?',
    next: 'Write down what will happen at that time, and go through it with the student beforehand.',
    members:
      'change other-adult reassurance transitions own-place clock-watching sameness ordering keeping-watch moving-on'.split(
        ' ',
      ),
  },
  {
    ...CONNECTION,
    id: 'belonging',
    title: 'Finding a place with other people',
    framing:
      'Getting along with classmates runs on fast, unspoken rules, and misunderstanding goes both ways. The student may want connection and be finding it hard to get.',
    messages: ['I want to belong here', 'I don’t understand why it goes wrong'],
    causes: [
      'Social time may have little structure, and adults may see only how it ends. Check for teasing or exclusion.',
      'Following several people at once is tiring, and past hurts can make new ones more likely to be expected.',
    ],
    teach:
      'Draw one recent moment together, with what each person said and may have thought. Ask what the student wanted, and rehearse one way to ask for it.',
    act: 'Pause things calmly, check on everyone and hear each side separately.',
    say: 'I want to hear your side. What were you hoping would happen?',
    staff:
      'Watch the hard time from close by, and offer a small, structured activity with classmates whom the student chooses.',
    script: [
      'Being with other people can be fun, and it can be confusing.',
      'I can ask what someone meant, or get an adult.',
      'An adult will listen to my side.',
    ],
    question: 'What might the student have wanted from the other people there?',
    ask: 'Who is easiest to be with, and when does it go wrong?',
    next: 'Set up one short, structured activity with a classmate whom the student chooses.',
    members:
      'friction left-out shut-out one-friend joining-in alone group-work taking-charge game-rules being-used carry-over'.split(
        ' ',
      ),
  },
  {
    ...BODY,
    id: 'the-body',
    title: 'A body that needs something to do',
    framing:
      'Movement, touch and pressure help many students to stay calm and alert. The aim is to meet that need in a way that is safe for everyone.',
    messages: ['This helps my body feel right', 'I may not notice that I’m doing it'],
    causes: [
      'There may be long stretches of sitting or waiting, with little for the body to do.',
      'The need often grows with tiredness, excitement or worry.',
    ],
    teach:
      'Try two or three things together that give the same feeling, and let the student keep the best one to use without asking.',
    act: 'If it harms nobody, let it be. Otherwise, quietly offer something that gives the same feeling.',
    say: 'It looks as if your body needs something. Would moving or something to hold help?',
    staff: 'Plan movement before the usual time, and keep what helps within reach. It is never earned or taken away.',
    script: [
      'My body sometimes needs to move or feel things.',
      'I can use something that helps, or ask to move.',
      'An adult will help me find what works.',
    ],
    question: 'What might the student’s body have been looking for?',
    ask: 'What does it do for you, and when do you need it most?',
    next: 'Offer movement or something to hold just before the time when it happened.',
    members: 'moving floor-sitting crashing stimming chewing picking exploring doodling revved-up'.split(' '),
  },
];
