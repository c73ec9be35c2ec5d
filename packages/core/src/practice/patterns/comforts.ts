import { BODY, CONTEXT, DISTRESS, LEARNING, type Pattern } from './pattern';

export const COMFORTS: readonly Pattern[] = [
  {
    ...DISTRESS,
    id: 'covering-up',
    needs:
      /\b(?:hood|hat\b|cap\b|beanie|mask|(?:coat|jacket)[^.]{0,30}(?:off|all day|zip|every lesson)|(?:keeps?|remove|off) (?:\w+ ){0,2}(?:coat|jacket))/i,
    title: 'Feeling safer covered up',
    framing:
      'A hood, hat or coat can soften a room and make a student feel less on show. It may be what makes staying in the lesson possible.',
    messages: ['I feel safer with this on', 'Taking it off leaves me exposed'],
    causes: [
      'The rule may be raised in public, by one adult after another.',
      'Light, noise or worry about being looked at may be hard to explain.',
    ],
    teach:
      'Find out in private what it does for the student, and agree a card or a few words that explain it to any adult.',
    act: 'Greet the student and let it be. If it has to come off for safety or heat, explain that in private and offer another way to feel covered.',
    say: 'Good to see you. Keep it on if it helps.',
    staff:
      'Write down the agreed adjustment, so that the student is not challenged by each new adult. Offer a seat with a wall behind it.',
    script: [
      'I may feel safer when I am covered up.',
      'I can tell or show an adult that it helps me.',
      'An adult will talk with me in private about it.',
    ],
    question: 'What might keeping it on have been doing for the student?',
    ask: 'What is different for you when you have it on?',
    next: 'Greet the student before mentioning anything that they are wearing, and ask in private what it does for them.',
  },
  {
    ...BODY,
    id: 'music',
    needs: /\b(?:ear ?bud|headphone|airpod|earphone|music)/i,
    title: 'Using headphones to cope',
    framing: 'Sound that the student chooses can cover sound that they cannot control. It may be helping them to work.',
    messages: ['This helps me concentrate', 'The room is harder without it'],
    causes: [
      'The room may be full of small noises, with one rule about headphones for every kind of task.',
      'Steady sound can make it easier for some people to focus or stay calm.',
    ],
    teach:
      'Compare one task with headphones and one without, together. Agree a signal for the times when the student needs to hear you.',
    act: 'Come into view, use the signal if they need to hear, and say when the headphones can go back on.',
    say: 'I need you to listen for two minutes. Then your headphones can go back on.',
    staff:
      'Agree one written arrangement for all lessons: on for independent work, off for instructions and anything that involves safety.',
    script: [
      'Choosing what I hear can help me think.',
      'I can ask when it is a good time for headphones.',
      'An adult will show me when I need to listen.',
    ],
    question: 'What might the headphones have been doing for the student?',
    ask: 'What is the room like with them, and without them?',
    next: 'Agree privately when headphones are fine, and a signal for when you need to be heard.',
  },
  {
    ...DISTRESS,
    id: 'comfort-item',
    needs: /\b(?:toy|teddy|blanket|backpack|bag\b|carr|plush|scarf|from home)/i,
    title: 'Keeping something close',
    framing:
      'A familiar object can be the one steady thing in a school day. Having it near may be what frees the student to learn.',
    messages: ['I feel safe when I have this', 'I need to know where it is'],
    causes: [
      'Rules about belongings may leave no safe, allowed place for it.',
      'Being parted from it can take up all of the student’s attention.',
    ],
    teach:
      'Choose a place together where it can wait in sight when both hands are needed, and practise with the student doing the putting down.',
    act: 'Let the student keep it. If it is in the way, offer two places where they can still see it.',
    say: 'It can stay with you. Where shall it go while you do this?',
    staff: 'Nobody takes it or makes it something to earn. Tell every adult, and stop any teasing.',
    script: [
      'Having my own thing near me can help me feel safe.',
      'I can keep it close, or choose a safe place for it.',
      'An adult will ask before touching it.',
    ],
    question: 'What might that object have been giving the student?',
    ask: 'How does it help, and where is it OK for it to wait?',
    next: 'Agree a place where the object can stay in the student’s sight, and tell every adult.',
  },
  {
    ...CONTEXT,
    id: 'collecting',
    needs: /\b(?:collect|hoard|stash|pockets|keeps them|lin(?:es|ing) them|tin\b|tub\b|gather)/i,
    title: 'Building a collection',
    framing:
      'Gathering and keeping small things can bring real pleasure, and order on an uncertain day. The collection can be respected while other people’s things are protected.',
    messages: ['Having these together makes things feel right', 'I need to know that they will stay safe'],
    causes: [
      'There may be no allowed supply of things to collect, and no plain rule about which are free to take.',
      'The pull to collect often grows when the day is less predictable.',
    ],
    teach:
      'Sort real examples together into “free to collect” and “needed where it is”. Give the student a supply of their own, and practise asking or swapping.',
    act: 'Leave the collection where it is. If the new item is needed, offer a swap and let the student be the one to put it back. Make anything dangerous safe at once.',
    say: 'Your collection is safe. This one is needed here, so let’s swap it for one that you can keep.',
    staff:
      'Agree one safe home for the collection, which nobody moves or empties. Allow a regular time with it, and plan any returns with the student.',
    script: [
      'I like collecting things and keeping them together.',
      'I can ask, “Is this one free to keep?”',
      'An adult will ask before touching my collection.',
    ],
    question: 'What might the collection be giving the student?',
    ask: 'What do you like about them, and where would they be safest?',
    next: 'Give the student a box and an allowed supply, and agree that nobody moves it.',
  },
  {
    ...LEARNING,
    id: 'own-book',
    needs:
      /\b(?:under the (?:desk|table)|book (?:away|out)|always reading|reads? (?:\w+ ){0,2}(?:instead|through|all)|chapter|stop reading)/i,
    title: 'Disappearing into a book',
    framing:
      'Reading can be a joy, a rest from the room or a way to fill time when the work does not fit. It is a strength to build on.',
    messages: ['This is where I feel calm and interested', 'It is very hard to stop in the middle'],
    causes: [
      'There may be waits, work at the wrong level or no set time for reading.',
      'Deep focus can shut out a voice completely.',
    ],
    teach:
      'Agree when the book is welcome, and practise finding a stopping place, marking it and leaving the book in sight.',
    act: 'Come alongside, let the student reach the end of the paragraph and check how the work is going. The book stays with them.',
    say: 'Find a place to stop, and show me where you are with this. Then we’ll fix your next reading time.',
    staff:
      'Give a reading time that the student can count on, and check privately whether the work is too easy or too hard.',
    script: [
      'It can be hard to stop when I am reading.',
      'I can mark my place and ask when I can read again.',
      'An adult will give me time to find a stopping place.',
    ],
    question: 'What was the book giving the student just then?',
    ask: 'What makes you reach for your book in a lesson?',
    next: 'Agree when the student may read, and look at their work before mentioning the book.',
  },
  {
    ...CONTEXT,
    id: 'sameness',
    needs: /\b(?:same|order|routine|has to|particular|only|job|ritual)/i,
    title: 'Needing it done the same way',
    framing:
      'Doing a thing the same way each time makes one part of the day certain. It may look small, and be holding up a great deal.',
    messages: ['This is how I know that things are all right', 'When it is different, I can’t move on'],
    causes: [
      'The usual way may be changed or interrupted by people who do not know that it matters.',
      'The need for sameness often grows when other things feel uncertain.',
    ],
    teach:
      'Write down the student’s usual way together, and let them choose a second-best plan for days when it is not possible.',
    act: 'Let the student do it their way if it is safe. If it cannot happen, say why, show the second-best plan and allow time.',
    say: 'I know that this matters. Let’s see how close to the usual way we can get.',
    staff:
      'Protect harmless routines, allow time for them and give notice when one has to change. Tell the inclusion lead if they grow or seem driven by fear.',
    script: [
      'I like some things to be the same each time.',
      'I can show an adult my way, or use my second plan.',
      'An adult will try to tell me before it changes.',
    ],
    question: 'What did the usual way make certain for the student?',
    ask: 'What does it feel like when it is different?',
    next: 'Ask the student to show you their usual way, and agree a second-best plan together.',
  },
  {
    ...CONTEXT,
    id: 'clearing-away',
    needs: /\b(?:lego|model|tower|built|build|construction|blocks|made)/i,
    title: 'When something they made has to be cleared away',
    framing:
      'What looks like tidying to an adult can feel like having your work destroyed. The student may have a plan for it that is not finished.',
    messages: ['I haven’t finished, and it will be gone', 'What I made matters to me'],
    causes: [
      'There may be nowhere to keep work in progress, so stopping means losing it.',
      'Leaving something incomplete can be very hard after deep focus.',
    ],
    teach:
      'Practise a saving routine: choose a stopping point, add a name card and move it to a safe shelf. If it cannot stay, the student takes a photo and takes it apart themselves.',
    act: 'Stop anyone from clearing it, and offer a way to keep it.',
    say: 'You worked hard on that. Shall we save it on the shelf, or take a photo?',
    staff:
      'Keep a shelf for unfinished work. Say before the student starts whether it can be kept, and when they can come back to it.',
    script: [
      'It is hard when something I made has to be put away.',
      'I can ask to save it, or take a photo.',
      'An adult will ask before moving what I made.',
    ],
    question: 'What had the student put into it, and what did they expect to happen to it?',
    ask: 'What would you like to happen to the things that you make?',
    next: 'Clear a shelf for unfinished work, and say beforehand what can be kept.',
  },
];
