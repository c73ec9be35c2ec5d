import { CONNECTION, LEARNING, type Pattern } from './pattern';

export const STUCK_IN_WORK: readonly Pattern[] = [
  {
    ...LEARNING,
    id: 'lost-alone',
    needs: /\b(?:independent|own\b|alone|by (?:him|her|my)self|model|practice|example|when you do)/i,
    title: 'When the method slips away',
    framing:
      'Following an explanation and doing it alone are different skills. The steps may vanish just as independent work begins, and it can feel safer to hide that than to show it.',
    messages: ['It made sense while you did it, and now it has gone', 'I don’t want anyone to see that I’m stuck'],
    causes: [
      'The example may disappear just when it is needed, with no step between watching and working alone.',
      'Holding several steps in mind while using them takes a lot of working memory.',
    ],
    teach:
      'Teach the student to keep a worked example beside the first question, follow it line by line and mark where it stops making sense. Agree a private signal for “stuck”.',
    act: 'Get to the student as independent work begins, and do the first question together beside a worked example.',
    say: 'It’s easy to lose the steps at this point. Let’s do the first one together.',
    staff:
      'Leave a worked example in view, begin with one that is half done and visit in the first minute. Check privately for gaps in earlier learning.',
    script: [
      'Sometimes I understand, and then the steps slip away.',
      'I can look at an example, or show that I am stuck.',
      'An adult will help me with the first one.',
    ],
    question: 'What did the student have to look at once the explanation had ended?',
    ask: 'When you start on your own, where does it stop making sense?',
    next: 'Leave a worked example on the student’s desk, and do the first question together.',
  },
  {
    ...LEARNING,
    id: 'maths-fear',
    needs: /\b(?:math|numera|algebra|fraction|times table|number|calculat)/i,
    title: 'When maths feels threatening',
    framing:
      'Maths can feel fast, public and plainly right or wrong. Getting away from it may hurt less than trying and being wrong again.',
    messages: ['I’m lost, and I don’t want it to show', 'I expect to fail before I start'],
    causes: [
      'The work may rest on an earlier step that is not secure, or move on too quickly.',
      'Worry uses up the working memory that maths needs.',
    ],
    teach:
      'Find out privately what the student can do with ease, and build from there with objects or drawings. Practise pointing to the step where it stops making sense.',
    act: 'Cover all but one question, put a worked example beside it and start it together, with no time limit.',
    say: 'There’s no rush, and wrong answers are safe here. Let’s look at one together.',
    staff:
      'Open each maths lesson with something that the student can do. Keep number aids on every table and scores private, and ask the inclusion lead to look for gaps.',
    script: [
      'Maths can make me feel worried or stuck.',
      'I can do one question, use things that help or show where I am stuck.',
      'An adult will go through it with me.',
    ],
    question: 'What does the student expect to happen when maths begins?',
    ask: 'Which parts of maths feel OK, and where does it start to go wrong?',
    next: 'Start the next maths lesson with one question that the student can do, and a worked example to keep.',
    general: true,
  },
  {
    ...LEARNING,
    id: 'spelling',
    needs: /\b(?:spell)/i,
    title: 'When spelling blocks the writing',
    framing:
      'A student who is unsure of spellings may stop, or shrink their ideas to fit the words that feel safe. The thinking can be far ahead of the page.',
    messages: ['I can’t go on until I know that it’s right', 'I don’t want my spelling to be seen'],
    causes: [
      'Spelling may be judged at the same time as ideas, or where others can see.',
      'Recalling a spelling can take all the attention that the sentence needed.',
    ],
    teach:
      'Teach “have a go, dot it, carry on”: mark any unsure word and check them all at the end, with a personal word list or spellchecker.',
    act: 'Write the word down for the student without comment, and turn the talk back to their idea.',
    say: 'Here’s that word. Your idea is what I want to read.',
    staff:
      'Mark ideas apart from spelling, correct only a few useful words and keep scores private. Ask the inclusion lead to look at where spelling breaks down.',
    script: [
      'It can be hard to write a word when I am not sure of it.',
      'I can have a go, mark it and check it later.',
      'An adult will read my ideas first.',
    ],
    question: 'What does the student expect to happen when a word is wrong?',
    ask: 'What happens when you get to a word that you’re not sure of?',
    next: 'Tell the student that the next piece will be marked for ideas only, and keep to that.',
  },
  {
    ...LEARNING,
    id: 'open-ended',
    needs: /\b(?:creative|imagin|pretend|opinion|role.?play|drama|story|right answer|open|free writ)/i,
    title: 'When the task has no edges',
    framing:
      'A task with no single right answer can be the hardest kind. The student may have too many possibilities, or no way to tell what is wanted.',
    messages: ['I don’t know what you want from me', 'I need something definite to start from'],
    causes: [
      'The task may ask for imagination or opinion, with no example or limits.',
      'Choosing one idea from endless options can be harder than the work itself.',
    ],
    teach:
      'Teach the student to turn an open task into three small, definite questions, starting from something real that they know well.',
    act: 'Offer two definite starting points, and say how much is enough.',
    say: 'That was a very wide question. This one or this one? Either is right.',
    staff: 'Give every open task a narrower version, an example and a clear finish, on offer to anyone.',
    script: [
      'It can be hard when a task has lots of possible answers.',
      'I can ask for two choices or an example.',
      'An adult will help me find a place to start.',
    ],
    question: 'How could the student have known what a good answer looked like?',
    ask: 'What would you need to know to get started?',
    next: 'Offer two definite starting points and an example with the next open task.',
  },
  {
    ...LEARNING,
    id: 'too-easy',
    needs: /\b(?:easy|bored|boring|already know|gifted|finish\w* (?:early|in|first)|able)/i,
    title: 'When the work asks too little',
    framing:
      'Repeating what you already know, or waiting for others, is hard to bear. The student may be looking for something to think about.',
    messages: ['I can already do this', 'I need something worth doing'],
    causes: [
      'Finishing may lead only to waiting, or to more of the same.',
      'Attention may depend on challenge. Check privately, since “easy” can also cover a gap.',
    ],
    teach:
      'Agree a way to say “I know this”, by doing the hardest few first. Set up a project that the student can go to without asking.',
    act: 'Look at the hardest item together. If it is secure, swap the rest for something deeper.',
    say: 'Show me the hardest one. If that’s fine, we’ll find you something better.',
    staff:
      'Check what the student knows before each topic, and replace practice that they do not need. Finishing never brings more of the same.',
    script: [
      'It is hard to wait, or to repeat work that I know.',
      'I can show what I know, and ask for a challenge.',
      'An adult will help me find something to think about.',
    ],
    question: 'What was there for the student to think about just then?',
    ask: 'Which parts do you already know, and what would you like to work on?',
    next: 'Let the student try the hardest questions first, with something deeper ready if those go well.',
  },
  {
    ...LEARNING,
    id: 'copying',
    needs: /\b(?:cop[yi]|cheat|plagiar|AI\b|chatgpt)/i,
    title: 'Borrowing answers',
    framing:
      'Using someone else’s answers often means that the student wants to succeed and cannot see how to get there alone. It hides the very thing that they need help with.',
    messages: ['I can’t do this, and I have to hand in something', 'Being wrong feels worse than being found out'],
    causes: [
      'Right answers may count for more than showing where it got hard.',
      'There may be a gap that the student has been covering for some time.',
    ],
    teach:
      'Show the student that “I got this far” is an acceptable thing to hand in, and practise marking the point where they got stuck.',
    act: 'Say nothing in front of others. In private, try one small part together to find what they can do alone.',
    say: 'I’d rather see your own try, even half done. Show me where it gets hard.',
    staff:
      'Give credit for attempts, provide an example that anyone may use and let the student redo the work with help.',
    script: [
      'I might worry that my own work is not good enough.',
      'I can hand in my own try, and mark where I got stuck.',
      'An adult will help me with that part.',
    ],
    question: 'What could the student have done alone, and what did they expect if they showed you that?',
    ask: 'Which part would be hard to do by yourself?',
    next: 'Try one small part of the work together in private, to find where it gets hard.',
  },
  {
    ...LEARNING,
    id: 'handing-in',
    needs: /\b(?:submit|hands? (?:\w+ )?in|handing in|turns? (?:\w+ )?in|missing)/i,
    title: 'Done, but not handed in',
    framing:
      'The work is getting done, so the barrier is the last step. Handing in makes it final and open to judgement, and it also has to be remembered at the right moment.',
    messages: ['It doesn’t feel ready to be judged', 'The last step gets away from me'],
    causes: [
      'Handing in may be a separate step, done alone, with no chance to improve the work afterwards.',
      'Each late piece can make the next one more embarrassing to hand over.',
    ],
    teach:
      'Agree a short list of what “done enough” means, and practise handing in one piece together as it stands, marked “draft” if that helps.',
    act: 'Sit alongside, find one piece that exists and let the student hand it in there and then.',
    say: 'Let’s hand this one in as it is. You can still improve it afterwards.',
    staff:
      'Make handing in a two-minute part of the lesson. Give credit for work that you have seen, allow revisions and cut any backlog to what matters.',
    script: [
      'Handing work in can be harder than doing it.',
      'I can hand it in as it is, and ask to improve it later.',
      'An adult will do that step with me at first.',
    ],
    question: 'What stood between finishing the work and handing it in?',
    ask: 'What happens between finishing it and handing it in?',
    next: 'Hand in one finished piece together, with the promise that it can still be improved.',
  },
  {
    ...LEARNING,
    id: 'long-tasks',
    needs: /\b(?:project|deadline|coursework|due\b|procrastinat|night before|paper\b)/i,
    title: 'When the deadline is far away',
    framing:
      'A long task asks the student to plan, start and judge time with nobody alongside. Putting it off can be a sign of dread, however much they care.',
    messages: ['It is too big to know where to begin', 'It doesn’t feel real until it is nearly due'],
    causes: [
      'There may be one distant deadline, with no steps or check-ins on the way.',
      'Time can be hard to feel, and worry grows the longer it is left.',
    ],
    teach:
      'Break one real task into steps of about twenty minutes together, put each on a date and do the first one now.',
    act: 'Leave aside how late it is. Open the work together and pick one piece to do in the next ten minutes.',
    say: 'Let’s start from where it is today. What’s one small piece that we can do now?',
    staff:
      'Set long tasks as short parts with their own dates, look at each part in class and avoid deadlines that fall together.',
    script: [
      'Big tasks can be hard to start.',
      'I can pick one small piece, and do that.',
      'An adult will help me plan the steps.',
    ],
    question: 'What did the student have to plan alone?',
    ask: 'Which part are you dreading, and which could you start?',
    next: 'Do the first ten minutes of the task together, and set a date to see the next small part.',
  },
  {
    ...LEARNING,
    id: 'unused-aid',
    needs: /\b(?:hearing aid|glasses|laptop|overlay|defender|card|walker|magnif|aid\b)/i,
    title: 'When a support goes unused',
    framing:
      'A support helps only if the student can bear to use it. It may make them stand out, or be uncomfortable in a way that adults cannot see.',
    messages: ['I don’t want to be the only one with this', 'It costs me more than it helps just now'],
    causes: [
      'The student may be the only one using it, and be reminded where others can hear. Check for remarks from classmates.',
      'Fitting in can matter more, just now, than any task.',
    ],
    teach:
      'Ask the student to rate the support for comfort, usefulness and how much it shows. Let them design a less visible way, and pick one lesson to try it in.',
    act: 'Make no public reminder. Give the same access another way, and talk later in private.',
    say: 'It’s your choice today. I’ll make sure that you can follow either way.',
    staff:
      'Make supports ordinary by offering them widely where you can. Ask whoever provided this one to check it with the student, and stop any teasing.',
    script: [
      'I may not like using something that other people notice.',
      'I can say what I do not like about it.',
      'An adult will help me find a way that feels OK.',
    ],
    question: 'What might using it in front of classmates cost the student?',
    ask: 'What is the worst thing about using it, and what would make it OK?',
    next: 'Ask the student in private how the support could be less noticeable, and try their idea.',
  },
  {
    ...CONNECTION,
    id: 'new-language',
    needs: /\b(?:EAL|ELL|ESL|english|newcomer|translat|arrived|language)/i,
    title: 'Learning in a new language',
    framing:
      'Following a whole day in a new language is exhausting, and a quiet period is usual. The student probably knows far more than they can show in English.',
    messages: ['I don’t understand, and I can’t tell you that', 'I am worn out from trying to follow'],
    causes: [
      'Instructions and friendships may depend on fast spoken English.',
      'The student may also be missing people, places and being good at things.',
    ],
    teach:
      'Make cards together in both languages for “help”, “toilet”, “break” and “show me”, and practise using them.',
    act: 'Show what to do with an example, a picture or a translation, and accept an answer in any language or by pointing.',
    say: 'Watch me. Then we do it together.',
    staff:
      'Back instructions with pictures, welcome the home language and plan short rests. Hear from the student and family through an interpreter.',
    script: [
      'A day in a new language is tiring.',
      'I can point, draw or use my own language.',
      'An adult will show me what to do.',
    ],
    question: 'How much of what was said could the student follow, and what was helping them?',
    ask: 'What is easy at school, and what is hard? You can use any language.',
    next: 'Give your next instructions with pictures or a demonstration, and allow a moment for translating.',
  },
  {
    ...LEARNING,
    id: 'missing-it',
    needs: /\b(?:hear|deaf|see\b|squint|glue ear|glasses)/i,
    title: 'When the lesson cannot be heard or seen',
    framing:
      'A student cannot act on what has not reached them. Straining to hear or see is tiring, and it can look like not paying attention.',
    messages: ['I didn’t catch that', 'I’m tired of having to ask'],
    causes: [
      'Distance, background noise or glare may be hiding part of the lesson.',
      'The student may not know what they have missed. Ask the family about recent hearing and sight checks.',
    ],
    teach: 'Test different seats together, and agree a discreet signal for “I missed that”.',
    act: 'Move close, face the student and give it again, both aloud and on paper.',
    say: 'That didn’t reach you. Here it is again.',
    staff:
      'Face the class when speaking, cut background noise and give the student their own copy. Check each day that any equipment works.',
    script: [
      'Sometimes I miss what is said or shown.',
      'I can signal, move closer or ask for my own copy.',
      'An adult will go over it again.',
    ],
    question: 'What could the student hear and see from where they were?',
    ask: 'Where in the room is it easiest to hear and see?',
    next: 'Try the student’s seat yourself, and give them their own copy of the next instructions.',
  },
  {
    ...LEARNING,
    id: 'too-young',
    needs: /\b(?:bab|younger|little (?:kids|ones)|infant (?:book|read|work)|grade 1|kindergarten level)/i,
    title: 'When the work feels babyish',
    framing:
      'Work or groups meant for younger children can be humiliating, even when the level is right. The student may be protecting their dignity, and still want to learn.',
    messages: ['I am not a little child', 'I want work that respects my age'],
    causes: [
      'The materials or the group may show everyone that the student is at an earlier stage.',
      'The student’s thinking and interests may be far ahead of the skill being taught.',
    ],
    teach:
      'Let the student choose between materials that suit their age, and teach the same skill through those, in short private sessions. Agree a word or card for “too young” and one for “too hard”.',
    act: 'Put the task aside without comment, and offer a way into what their own age group is doing.',
    say: 'You’re right, you’re older than this. Let’s find something better.',
    staff:
      'Keep the student with their own age group and on the class’s topic, with pictures or reading aloud as a way in. Check privately what they can already do.',
    script: [
      'Some work can feel too young for me.',
      'I can show an adult, and help choose something else.',
      'An adult will look for work that suits my age.',
    ],
    question: 'What did that work tell the student about how they are seen?',
    ask: 'What kind of work would feel right for your age?',
    next: 'Offer the same skill through something made for the student’s own age.',
  },
];
