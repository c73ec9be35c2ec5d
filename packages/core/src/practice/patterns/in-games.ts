import { BODY, CONNECTION, type Pattern } from './pattern';

export const IN_GAMES: readonly Pattern[] = [
  {
    ...CONNECTION,
    id: 'game-rules',
    needs: /\b(?:rule|cheat|fair|referee|wasn['’]?t (?:out|a goal)|call it)/i,
    title: 'When the rules of a game keep moving',
    framing:
      'Playground rules are often unspoken and change mid-game. For a student who relies on rules, that can feel like cheating, and they may have a point.',
    messages: ['The rules changed and nobody agreed it', 'I want to play, and I need it to be fair'],
    causes: [
      'The game may have no agreed rules and no way to settle a close call.',
      'Something unfair can be very hard to put down until it has been heard.',
    ],
    teach:
      'Write the game’s rules with the student and the other players, with one way to settle a dispute, such as replaying the point. Practise calling “Rule check” and going to an adult.',
    act: 'Let the student cool off, then hear what happened and write it down. Go back to the agreed rules with the players before the next game.',
    say: 'That felt unfair, and I want to hear it. We’ll check the rules before the next game.',
    staff:
      'Put the rules up where the game is played, and change them only between games. An adult stays near, checks that they apply to everyone and sees that the student is let in.',
    script: [
      'It can feel unfair when the rules of a game change.',
      'I can ask for a rule check, or go to an adult.',
      'An adult will listen and help us agree the rules.',
    ],
    question: 'Which rules did the student think everyone had agreed to?',
    ask: 'Which rules get changed, and what would make it fair?',
    next: 'Before the next game, agree three rules with all the players, and how a close call is settled.',
  },
  {
    ...CONNECTION,
    id: 'joining-in',
    needs: /\b(?:join|play|friend|chase|notice)/i,
    title: 'Trying to join in',
    framing:
      'This may be a bid for company that is landing badly. The way into other people’s play or talk is rarely explained.',
    messages: ['I want to be part of this', 'I don’t know another way in'],
    causes: [
      'Groups may form quickly, by signals that nobody spells out.',
      'Any reaction can feel better than not being noticed.',
    ],
    teach:
      'Find one opening that suits the student, such as “What can I be?” or bringing something to share. Rehearse it with a kind classmate, along with what to do if the answer is no.',
    act: 'Check on the others, put the student’s bid into words and help to find them a real part.',
    say: 'It looks as if you want to join in. Let’s ask together.',
    staff:
      'Set up a small activity with clear parts and an adult nearby. Teach classmates to say plainly and kindly what they do and do not like.',
    script: [
      'I might want to join in and not know how.',
      'I can ask, “Can I join?” or ask an adult to come with me.',
      'An adult will help me find a way in.',
    ],
    question: 'If the student was trying to join in, what other way in did they have?',
    ask: 'Who would you like to be with, and what would you like to do together?',
    next: 'Before the next break, help the student arrange one activity with one classmate.',
  },
  {
    ...CONNECTION,
    id: 'shut-out',
    needs: /\b(?:nobody|no one|left out|no friends|exclu|turned away|invited)/i,
    title: 'When there is nobody to be with',
    framing:
      'Being left out hurts, and it follows a student into lessons. It is for adults to look into, and the student does not have to change who they are.',
    messages: ['I want someone to want me there', 'I need help with this, and it is hard to ask'],
    causes: [
      'Social time may depend on being invited, where adults cannot hear what is said.',
      'After being turned away, trying again can feel too risky.',
    ],
    teach:
      'Make a plan together for social times: one classmate to look for, one activity that needs no invitation and one adult to tell.',
    act: 'Listen in private, write down what happened and help the student to something that they can join now.',
    say: 'That sounds lonely. I’m glad I know, and I’m going to help.',
    staff:
      'Watch several breaks from close by, and follow up deliberate exclusion under the anti-bullying policy. Offer a small club around something that the student enjoys.',
    script: [
      'It can hurt to be left out. It is not my fault.',
      'I can tell or show an adult.',
      'An adult will help me find people and things that I enjoy.',
    ],
    question: 'What is social time like for this student, and who has watched it?',
    ask: 'Who do you feel comfortable with, and what happens when you try to join in?',
    next: 'Watch one break from close by, then set up an activity that the student can join without an invitation.',
  },
  {
    ...BODY,
    id: 'rough-play',
    needs: /\b(?:rough|wrestl|tackl|play|too hard|tag\b|strength)/i,
    title: 'When play gets too rough',
    framing:
      'Play can tip into hurting without anyone meaning it. The student may be enjoying the game and missing the moment when others stop enjoying it.',
    messages: ['I thought we were still playing', 'I can’t tell how hard that was'],
    causes: [
      'Active games may have no agreed limits or stop signal.',
      'Judging force and reading faces both get harder with excitement.',
    ],
    teach:
      'Teach all the players one stop word, and practise freezing on it. Try out light, medium and strong pushes on a mat or ball, so that the student can feel the difference.',
    act: 'Pause the game, see to anyone who is hurt and offer something just as active with no contact.',
    say: 'Pause. That was too hard for them. Let’s check that they’re OK, then find a safer game.',
    staff:
      'Agree the limits before play begins, keep an adult close and offer hard physical play that needs no contact. Record any injury.',
    script: [
      'When I am excited, it can be hard to tell how strong I am.',
      'I can pause when someone says “stop”, and check that they are OK.',
      'An adult will help us find a safe, active game.',
    ],
    question: 'How would the student have known that it had stopped being a game?',
    ask: 'How can you tell when someone has stopped enjoying the game?',
    next: 'Before the next break, agree one stop word with all the players and practise it.',
  },
  {
    ...CONNECTION,
    id: 'not-chosen',
    needs: /\b(?:pick|chosen|choose|turn|job|leader|helper)/i,
    title: 'When someone else is chosen',
    framing:
      'Not being picked can feel like not being seen. The student may have been counting on it, with no way to know when their turn will come.',
    messages: ['I was so ready, and it wasn’t me', 'I don’t believe that my turn will come'],
    causes: [
      'Turns may be given out in a way that the student cannot predict.',
      'Disappointment can arrive at full strength and take time to fade.',
    ],
    teach:
      'Show the student how to find their turn on a list, and practise one thing to do when it is someone else’s, such as jotting down their idea for you.',
    act: 'Acknowledge the disappointment quietly, and show when their turn is coming.',
    say: 'You really wanted that turn. I saw you. Let’s look at when yours is.',
    staff:
      'Give out turns and jobs in a visible order, keep to it and tell the student beforehand when it will not be them.',
    script: [
      'It can hurt when someone else is picked.',
      'I can check when my turn is.',
      'An adult will show me the order.',
    ],
    question: 'How could the student have known when their turn would come?',
    ask: 'What do you think it means when someone else is picked?',
    next: 'Put the order of turns where the student can see it, and keep to it.',
  },
  {
    ...CONNECTION,
    id: 'telling',
    needs: /\b(?:tell|tattl|report|snitch|dob|police|rule)/i,
    title: 'When other people break the rules',
    framing:
      'A student who reports others is often taking the rules as seriously as adults asked them to. Rules that are stated and then not kept can make a room feel unreliable.',
    messages: [
      'If it is a rule, it needs to be true for everyone',
      'I can’t settle until I know that an adult has it in hand',
    ],
    causes: [
      'Rules may be stated firmly and applied loosely, with the exceptions never explained.',
      'A broken rule can nag like an unfinished job.',
    ],
    teach:
      'Sort real examples together into “tell now” (someone is hurt, unsafe or being picked on) and “write it down”. Explain honestly why adults let some small things go.',
    act: 'Take the matter off the student’s hands in one quiet sentence, and do not correct the other child on the spot unless someone is unsafe.',
    say: 'You’re right that it’s a rule. It’s my job now, and you can leave it with me.',
    staff:
      'Keep only the rules that you mean, and explain exceptions. Read what the student writes down, and stop any name-calling from classmates.',
    script: [
      'Rules matter to me. It can feel wrong when people do not follow them.',
      'I can write it down, or tell straight away if someone may get hurt.',
      'An adult will look after the rules.',
    ],
    question: 'What had the student been told about that rule, and what did they then see?',
    ask: 'What does it feel like when someone breaks a rule and nothing happens?',
    next: 'Give the student a notebook for small rule breaks, and read it with them once a day.',
  },
  {
    ...BODY,
    id: 'in-line',
    needs: /\b(?:line|lining|queue|bump|too close|squash|touching me|squeez)/i,
    title: 'Too close in the line',
    framing:
      'In a line, people stand close and touch comes from behind. An accidental bump can feel like a shove, and the body may answer before the student can think.',
    messages: ['People are too close to me', 'That touch felt as if it was on purpose'],
    causes: [
      'Lines may be tight and slow, with nothing to do while waiting.',
      'Light or unexpected touch can feel much stronger to some bodies.',
    ],
    teach:
      'Let the student try the front, the back and walking ahead with a job, and keep the one with most room. Practise saying “Space, please” and stepping aside.',
    act: 'Make room, check on anyone who was bumped and walk beside the student.',
    say: 'That was too close. Come and walk here, where there’s room.',
    staff:
      'Send the class a few at a time, keep waits short and give the student a place with nobody close behind. It is offered as comfort, never as a penalty.',
    script: [
      'Lines can feel too close. People sometimes bump by accident.',
      'I can say, “Space, please”, or step to the side.',
      'An adult will help me find a place with more room.',
    ],
    question: 'How close were other people, and what touch might the student have felt first?',
    ask: 'Where in the line feels best, and where feels worst?',
    next: 'Let the student choose a regular place with room around it, or go ahead with a job.',
  },
];
