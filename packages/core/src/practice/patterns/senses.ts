import { BODY, DISTRESS, type Pattern } from './pattern';

export const OF_THE_SENSES: readonly Pattern[] = [
  {
    ...BODY,
    id: 'wearing-kit',
    needs: /\b(?:goggle|apron|bib|lab coat|glove|helmet|hat\b|cap\b|hairnet|safety glasses|PPE)/i,
    title: 'When it feels wrong to wear',
    framing:
      'Straps, seams and shared clothing can hurt, itch or smell. The refusal may be about the item, with the student still wanting to take part.',
    messages: ['I can’t bear how this feels on me', 'I want to join in, in something else'],
    causes: [
      'There may be only one kind on offer, met for the first time just as it is needed.',
      'Some bodies never stop noticing pressure or fabric.',
    ],
    teach: 'Try two or three versions in private, and practise saying or showing which part is uncomfortable.',
    act: 'Ask privately what is wrong with it and offer another. If it is for safety, keep the rule and offer a real role at a safe distance.',
    say: 'Is it how it feels? Let’s find one that works for you.',
    staff: 'Keep the version that works labelled for this student, and let them wear it only while it is needed.',
    script: [
      'Some things feel wrong on my body.',
      'I can show which part is uncomfortable, and ask for another.',
      'An adult will help me look for one that works.',
    ],
    question: 'What might it have felt like to wear, and what other version was on offer?',
    ask: 'What does it feel like when you have it on?',
    next: 'Before it is next needed, let the student try two or three versions in private and keep the one that feels best.',
  },
  {
    ...BODY,
    id: 'textures',
    needs: /\b(?:touch|stick|messy|glue|clay|paint|slim|dough|textur|feels?\b)/i,
    title: 'When a texture is too much',
    framing:
      'A texture that others hardly notice can be unbearable. Keeping away from it is a sensible answer to a real sensation.',
    messages: ['I can’t bear how this feels', 'I need to know that I can get it off me'],
    causes: [
      'Taking part may mean direct contact, with no warning and no quick way to get clear.',
      'The sensation can linger long after the contact ends.',
    ],
    teach:
      'Find the worst part together. Try something between it and the skin, more distance or a way to wash it off sooner, and practise asking for what works.',
    act: 'Let the student step away from it, and offer a way to join in without the contact.',
    say: 'You don’t have to touch it. Would a tool, gloves or a different job help?',
    staff:
      'Say beforehand what there will be to touch, keep tools and a way to wash close by and never insist on contact.',
    script: [
      'Some things feel horrible to touch.',
      'I can ask for a tool, gloves or a different job.',
      'An adult will try to tell me what to expect.',
    ],
    question: 'What might that have felt like on the student’s skin?',
    ask: 'Which things are worst to touch, and which are OK?',
    next: 'Tell the student beforehand what there will be to touch, and agree a way to take part without contact.',
  },
  {
    ...DISTRESS,
    id: 'rituals',
    needs: /\b(?:wash|clean|germ|times\b|check|count|tap|feels? right|contaminat)/i,
    title: 'Having to do it again',
    framing:
      'Repeating something until it feels right can be a way to hold off fear. It is tiring for the student, and it needs advice from the school nurse or counsellor as well as kindness in class.',
    messages: ['It doesn’t feel safe until I have done it', 'I wish I could stop'],
    causes: [
      'Hurry, uncertainty or an audience may strengthen the urge.',
      'The relief may last only a moment, so the urge comes back.',
    ],
    teach: 'Agree a private way to show “the worry is loud”, and one adult to go to with it.',
    act: 'Let the student finish without comment or blocking, and help them rejoin at the right place.',
    say: 'That looks like a loud worry. I’ll keep your place.',
    staff:
      'Note when and for how long, share it with the family and the school nurse or counsellor, and follow their plan.',
    script: [
      'Sometimes a worry tells me to do things again.',
      'I can tell or show an adult when the worry is loud.',
      'An adult will listen and find help for me.',
    ],
    question: 'What might the student fear would happen if they did not do it?',
    ask: 'What does the worry say will happen?',
    next: 'Note when it happens and for how long, and share that with the school nurse or counsellor this week.',
  },
  {
    ...BODY,
    id: 'tics',
    needs: /\b(?:tics?\b|tourette)/i,
    title: 'Sounds and movements that are not chosen',
    framing:
      'Tics are not chosen, whatever they sound like. Attention and effort to hold them in usually make them stronger.',
    messages: ['I am not doing this on purpose', 'Holding it in takes everything I have'],
    causes: [
      'Silence, stress and being watched can all increase tics.',
      'Holding tics back is tiring, and leaves less attention for learning.',
    ],
    teach: 'Let the student decide what classmates are told, and practise using a pass to a private space.',
    act: 'Carry on as if nothing had happened, and deal quietly with anyone who copies or comments.',
    say: 'No need to say sorry. Step out any time that you want to.',
    staff:
      'No adult comments on a tic, asks for it to be held in or records it as behaviour, and any such record is withdrawn. Offer a separate room for tests.',
    script: [
      'My body sometimes moves or makes sounds by itself.',
      'I can let it happen, or go somewhere private if I want.',
      'An adult will help others understand, if I say so.',
    ],
    question: 'What did the student most need from the room just then?',
    ask: 'What would you like me to do when it happens?',
    next: 'Ask the student privately how they want tics handled, and pass that to every adult who teaches them.',
    harmless: true,
  },
  {
    ...BODY,
    id: 'in-character',
    needs: /\b(?:cat\b|dog\b|bark|meow|lines from|voice|character|echo|script|quot|pretend)/i,
    title: 'Speaking through a character',
    framing:
      'A borrowed voice can be a joy, a comfort and a real way of communicating when one’s own words are hard to reach.',
    messages: ['This is how I can say it right now', 'I feel safer like this'],
    causes: [
      'It may grow when questions are direct or the room is demanding.',
      'Familiar words and roles take less effort than new ones.',
    ],
    teach: 'Keep a list together of what each line or sound seems to mean, and add a card for “help” and “stop”.',
    act: 'Answer the likely meaning, and offer a way to respond by pointing.',
    say: 'I heard you. Do you need help, a break or to carry on?',
    staff: 'Everyone treats it as communication, shares the list of meanings and stops any teasing.',
    script: [
      'Words and characters that I love can help me feel steady.',
      'I can use them, or point to what I need.',
      'An adult will try to understand what I mean.',
    ],
    question: 'What might the student have been saying through that voice?',
    ask: 'When does it help most?',
    next: 'Note what was happening each time for a week, and answer the meaning that you find.',
  },
  {
    ...BODY,
    id: 'crashing',
    needs: /\b(?:crash|barg|bump|div(?:e|es|ing)|slam|squash|wrestl)/i,
    title: 'Seeking strong movement',
    framing:
      'Some bodies need strong pressure and impact to know where they are. The need is real, and other people need to be safe from it.',
    messages: ['My body needs to feel something strong', 'I can’t tell how hard that was'],
    causes: [
      'Long spells of sitting may be followed by crowded spaces, with no safe outlet between.',
      'Judging force can be hard when the body’s signals are faint.',
    ],
    teach:
      'Try out heavy work together, such as wall pushes and carrying, and practise asking for the one that works best.',
    act: 'Make room, check on anyone who was bumped and offer a heavy job straight away.',
    say: 'Your body needs something strong. Push this wall with me.',
    staff: 'Timetable five minutes of heavy work before each changeover, and let the student move ahead of the crowd.',
    script: [
      'Sometimes my body needs to push, squeeze or crash.',
      'I can push a wall or carry something heavy.',
      'An adult will help me find a safe way.',
    ],
    question: 'What was the student’s body looking for, and where else could it have been found?',
    ask: 'What does your body feel like just before?',
    next: 'Give the student something heavy to carry just before the time when it happened.',
  },
  {
    ...BODY,
    id: 'light',
    needs:
      /\b(?:bright|projector|my eyes|buzz|glar|flicker|sunglasses|fluorescent|lights? [^.]{0,20}(?:hurt|eyes)|squint|headache)/i,
    title: 'When light hurts',
    framing:
      'Glare and flicker that others barely notice can be painful. Shading the eyes may be what lets the student stay in the room.',
    messages: ['This light hurts', 'I can learn if I can shade my eyes'],
    causes: [
      'Overhead lights, screens and white paper may all add glare.',
      'Light can bring on real headaches, which are worth mentioning to the family or school nurse.',
    ],
    teach:
      'Test seats, dimmer lighting and a cap or tinted glasses together, and make a card that explains what is agreed.',
    act: 'Lower the light or offer a shadier seat, and let the student keep whatever shades their eyes.',
    say: 'Is it the light? Sit wherever is easiest on your eyes.',
    staff: 'Write the adjustment down for every teacher, so that the student never has to argue for it.',
    script: [
      'Some lights feel too strong for me.',
      'I can shade my eyes or ask for another seat.',
      'An adult will try to make the light softer.',
    ],
    question: 'What is the light like from the student’s seat?',
    ask: 'Where in the room is easiest on your eyes?',
    next: 'Agree a seat away from glare, and tell every teacher that the student may shade their eyes.',
  },
  {
    ...DISTRESS,
    id: 'crowds',
    needs: /\b(?:corridor|hall|stair|crowd|crush|empty|busy|changeover|passing|squash|rush)/i,
    title: 'When it is too crowded',
    framing:
      'A crowd means noise, unexpected touch and no clear way out. Avoiding it may be a sensible solution that the student has found alone.',
    messages: ['I can’t bear being in the middle of all those people', 'I have found a way that works for me'],
    causes: [
      'Everyone may have to move at the same time, by the same route. Check too that nobody is targeting the student there.',
      'Being jostled can leave the body on alert well into the next lesson.',
    ],
    teach: 'Plan a quieter time and route together, and practise showing a pass in place of asking aloud.',
    act: 'Let the student move early or wait, and make sure that an adult knows where they are.',
    say: 'Go ahead of the crowd. Just show me your pass as you leave.',
    staff: 'Issue a pass to move three minutes early, honoured by everyone, and stop recording it as a fault.',
    script: [
      'Crowded places can feel like too much.',
      'I can show my pass and move when it is quieter.',
      'An adult will help me plan a route.',
    ],
    question: 'What is that space like at its busiest, from the student’s height?',
    ask: 'Which places feel too crowded, and when?',
    next: 'Give the student a pass to move three minutes before the crowd.',
  },
  {
    ...DISTRESS,
    id: 'fear',
    needs: /\b(?:scar|terrif|afraid|fright|fear|phobi|panic|what if|since|hit (?:him|her))/i,
    title: 'A fear that takes over',
    framing:
      'The fear is real to the student, and may rest on something that has happened. What you see is how they are trying to stay safe.',
    messages: ['I really think that something bad will happen', 'I need to know what to do if it does'],
    causes: [
      'The student may have to face it without warning, facts or a way out.',
      'Alarm in the body is stronger than reassuring words.',
    ],
    teach: 'At a calm time, go through the true facts and make a short “if it happens” plan that the student keeps.',
    act: 'Stay close, name the fear and give one fact and one thing to do. In an emergency, go with the student to safety first.',
    say: 'That’s scary for you. I’m here, and this is what we’ll do.',
    staff:
      'Nobody teases, surprises or forces. The student chooses each small step, and the school counsellor is asked for advice if it lasts.',
    script: [
      'Some things feel very scary to me.',
      'I can look at my plan and stay near an adult.',
      'An adult will answer my questions honestly.',
    ],
    question: 'What did the student believe was about to happen?',
    ask: 'What did you think might happen, and what would you like to know?',
    next: 'Before it can come up again, go through the facts with the student and write a three-step plan for them to keep.',
  },
  {
    ...DISTRESS,
    id: 'belongings',
    needs: /\b(?:los[et]|broke|special|missing|knocked)/i,
    title: 'When a particular thing matters',
    framing:
      'An object can hold hours of effort, or be the one steady thing in the day. Its loss is as big as it feels to the student.',
    messages: ['That mattered to me more than you know', 'It can’t just be swapped for another'],
    causes: [
      'There may be no safe place for things that matter, and no asking before they are moved.',
      'One small loss can be the last of many strains that day.',
    ],
    teach: 'Make a plan together for precious things: a safe shelf, a photo or a spare, and who to tell.',
    act: 'Acknowledge how much it matters first. When the student is ready, help to find it, mend it or put it back.',
    say: 'That is important to you. We’ll work out what to do together.',
    staff: 'Everyone asks before moving the student’s things, and nobody calls the loss small.',
    script: [
      'It can hurt a lot when something of mine is lost, moved or spoiled.',
      'I can show an adult what has happened.',
      'An adult will try to keep my things safe.',
    ],
    question: 'What might that object have meant to the student?',
    ask: 'What was special about it, and how shall we put it right?',
    next: 'Agree a safe place for things that matter to the student, and ask before moving any of them.',
  },
  {
    ...BODY,
    id: 'revved-up',
    needs: /\b(?:gidd|hyper|silly|wild|excit|giggl|fast|manic)/i,
    title: 'Too revved up to stop',
    framing:
      'Giddiness can look like fun, and be a sign of tiredness or too much input. By the time that it shows, slowing down on request may be out of reach.',
    messages: ['My brain and body are going too fast', 'I can’t find the brakes'],
    causes: [
      'Noise, excitement and loose structure may build with no quiet stretch between them.',
      'Some students speed up when they are worn out.',
    ],
    teach:
      'Make a speed dial together, and practise noticing “getting fast” and choosing slow, heavy movement, such as carrying books.',
    act: 'Lower your own voice and pace, and give one physical job somewhere quieter, away from an audience.',
    say: 'Your body looks fast. Come and carry these with me.',
    staff:
      'Plan heavy movement and then five quiet minutes before the usual time, and keep tasks short and hands-on after it.',
    script: [
      'Sometimes my body and brain go very fast.',
      'I can push or carry something heavy, somewhere quiet.',
      'An adult will help me find a slower speed.',
    ],
    question: 'When did the student start to speed up, and what chance was there to slow down?',
    ask: 'What does it feel like just before you get fast?',
    next: 'Ten minutes before the usual time, send the student on a carrying errand, then offer a quiet start.',
  },
  {
    ...BODY,
    id: 'thirst',
    needs: /\b(?:water|drink|thirst|bubbler)/i,
    title: 'Needing water',
    framing:
      'Going for water may be just what it seems. It can also be a way to cool down or move, which are real needs too.',
    messages: ['I am thirsty or too hot', 'I need to move before I can think'],
    causes: [
      'The room may be warm, with no water within reach of the desk.',
      'Thirst and heat may go unnoticed until they are urgent.',
    ],
    teach: 'Practise filling a bottle before the lesson, and a silent signal for “I am going for water”.',
    act: 'Let the student drink, and show them where the class has got to when they return.',
    say: 'Of course. Fill your bottle, and keep it on your desk.',
    staff:
      'Water is never limited or earned. If the thirst is new or constant, tell the family and school nurse today.',
    script: [
      'It is hard to think when I am thirsty or hot.',
      'I can keep water with me and drink when I need to.',
      'An adult will help me to get water.',
    ],
    question: 'If the student really was thirsty or too hot, what else could they have done?',
    ask: 'Was it thirst, the heat, needing to move or something else?',
    next: 'Let everyone keep water on their desk, and agree a silent signal for going to refill it.',
    general: true,
  },
];
