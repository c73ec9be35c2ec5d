import { BODY, CONTEXT, DISTRESS, type Pattern } from './pattern';

export const IN_PLACES: readonly Pattern[] = [
  {
    ...DISTRESS,
    id: 'gatherings',
    needs:
      /\b(?:assembl|hall\b|mass\b|rall(?:y|ies)|church|chapel|concert|auditorium|worship|whole school|liturg|rehears)/i,
    title: 'When everyone is in one room',
    framing:
      'A big gathering brings bodies, sound and a long wait together, with no easy way out. The student may be staying for as long as they can bear it.',
    messages: ['There are too many people and sounds in here', 'I need to know that I can get out'],
    causes: [
      'People may be packed close in an echoing room, with no sign of when it will end.',
      'Small sounds and movements can add up until the body has to do something.',
    ],
    teach:
      'Visit the room together when it is empty. Let the student choose a spot by the door and a quiet place nearby, and rehearse showing a card and going there.',
    act: 'Go with the student to the edge or the quiet place, with as few words as you can. Going back in is their choice.',
    say: 'It’s a lot in here. We can sit by the door or go somewhere quiet.',
    staff:
      'Tell the student what will happen and for how long. Let them arrive after the crowd, offer ear defenders and count listening from outside as taking part.',
    script: [
      'A room full of people can feel like too much.',
      'I can sit near the door, or ask to go somewhere quiet.',
      'An adult will come with me if I need to leave.',
    ],
    question: 'What could the student hear, see and feel from their place in that room?',
    ask: 'What is the hardest part in there, and where would be easier?',
    next: 'Before the next gathering, let the student choose a place by the door and a signal for leaving.',
  },
  {
    ...DISTRESS,
    id: 'dining-room',
    needs: /\b(?:canteen|cafeteria|(?:dinner|lunch|dining) ?(?:hall|room|queue)|eats? [^.]{0,30}hall|sitting)/i,
    title: 'When the lunch room is too much',
    framing:
      'It is hard to eat in a place that overwhelms the senses. The room may be the barrier, and a missed meal makes the afternoon harder too.',
    messages: ['I can’t eat with all this around me', 'I need somewhere calmer'],
    causes: [
      'Smells, noise, mess and crowding all peak at lunch.',
      'A body on alert can lose its appetite, and feel the hunger later.',
    ],
    teach: 'Try two calmer places to eat together, and practise a word or card for “I need to eat somewhere else”.',
    act: 'Take the student and their lunch somewhere calmer, and make no comment on how much is eaten.',
    say: 'It’s a lot in here. Let’s take your lunch somewhere easier.',
    staff:
      'Arrange a regular calm, clean place to eat, with a friend if wanted, and a snack later on. Tell lunch staff that play never depends on eating, and tell the family about missed meals.',
    script: [
      'The lunch room can be too loud, busy or smelly for me.',
      'I can ask to eat somewhere calmer.',
      'An adult will help me find a place.',
    ],
    question: 'What is it like to eat in that room, with this student’s senses?',
    ask: 'What is worst about that room, and where would you like to eat?',
    next: 'Offer a calmer place to eat tomorrow, with no comment on how much is eaten.',
  },
  {
    ...DISTRESS,
    id: 'changing',
    needs: /\b(?:chang(?:e|ed|es|ing)\b|kit\b|locker|dress(?:ing)? out|undress|togs)/i,
    title: 'When getting changed is the hard part',
    framing:
      'Getting changed can mean noise, smells, hurry and being seen. A student can like the activity and still be unable to face that part.',
    messages: ['I can’t face getting changed there', 'I would join in if I could skip that part'],
    causes: [
      'Changing is often crowded and hard to supervise. Check privately for teasing or anything unsafe.',
      'Discomfort like this can be embarrassing to explain, so avoiding it may be easier.',
    ],
    teach:
      'Look at the options together: a private place, changing before the others or arriving ready. Let the student pick one, and agree a discreet way to say if it is not working.',
    act: 'Speak privately, and offer somewhere else to change or a way to take part as they are.',
    say: 'You can change somewhere private, or we’ll find a way for you to join in as you are.',
    staff:
      'Make the student’s choice a standing arrangement that every adult knows, with extra time and no explanation needed.',
    script: [
      'Getting changed at school can feel like too much.',
      'I can ask for a private place or more time.',
      'An adult will help me find a way to join in.',
    ],
    question: 'What is getting changed like for this student?',
    ask: 'What is the hardest part of getting changed, and where would be better?',
    next: 'Before the next lesson, offer a private place to change or let the student arrive ready.',
  },
  {
    ...BODY,
    id: 'toilets',
    needs: /\b(?:toilet|bathroom|restroom|washroom|loo\b)/i,
    title: 'When the school toilets are hard to use',
    framing:
      'School toilets can be loud, smelly and short of privacy. Avoiding them is uncomfortable and can harm health, so the student needs one that they can use.',
    messages: ['Something in there is too much for me', 'I would rather hold on than face it'],
    causes: [
      'Dryers, flushes, smells or other students may make the room hard to bear. Check that nothing unsafe happens there.',
      'Holding on takes attention all day, and can cause pain or accidents.',
    ],
    teach:
      'Look at the toilets together when they are empty, and let the student show you the hard part. Choose one that feels OK, and practise a silent signal for going.',
    act: 'Quietly offer the toilet that the student finds easiest, straight away. Deal with any accident in private.',
    say: 'You can use the quiet toilet any time. You don’t have to ask.',
    staff:
      'Give free use of a quiet toilet, in lesson time too. Keep water on offer, and tell the family and school nurse about any holding on.',
    script: [
      'The toilets at school can feel hard to use.',
      'I can ask for a quiet toilet, and go when I need to.',
      'An adult will help me find one that feels OK.',
    ],
    question: 'What are the toilets like for this student, and which could they use?',
    ask: 'What is the worst thing about the toilets, and which one would be easier?',
    next: 'Agree a quiet toilet that the student can use at any time without asking.',
  },
  {
    ...CONTEXT,
    id: 'journey',
    needs: /\b(?:bus\b|taxi|transport|minibus|cab\b|van\b|ride)/i,
    title: 'When the journey is the hard part',
    framing:
      'A school journey can be long, loud and cramped, with no way to get out or ask for a change. Distress around it may be the student’s way of telling you so.',
    messages: ['Something on that ride is too much', 'I need an adult to know what it is like'],
    causes: [
      'Noise, seating or other passengers may be making it hard. Ask your safeguarding lead to check what happens on board, including any teasing.',
      'The journey comes at the edges of the day, when the student may have least in reserve.',
    ],
    teach:
      'Make a picture or written plan of the journey together, and practise “not yet”, “too loud” and “something is wrong” in the student’s own way of communicating.',
    act: 'Keep the student away from traffic, ask the driver for time and let one familiar adult stay near. Nobody lifts or pulls.',
    say: 'The ride is hard. There’s time. Show me what would help.',
    staff:
      'Agree a regular seat, less noise and unhurried boarding with the family and the transport provider. Any communication aid or comfort item stays in the student’s hands all the way.',
    script: [
      'The ride to or from school can feel like too much.',
      'I can keep something that helps with me, and show “not yet”.',
      'An adult will find out what would make the ride easier.',
    ],
    question: 'What is that journey like for the student, and who has seen it?',
    ask: 'What is the worst part of the ride?',
    next: 'Find out what the journey is like, and agree one change with the family and the driver.',
  },
  {
    ...DISTRESS,
    id: 'alarm',
    needs: /\b(?:alarm|drill|evacuat|siren)/i,
    title: 'Fear of the alarm',
    framing: 'An alarm is painfully loud and can come at any moment. Waiting for it can be as hard as hearing it.',
    messages: ['That sound hurts and frightens me', 'I can’t relax when it might go off'],
    causes: [
      'Drills may come without notice, followed by a crowd and a rush.',
      'One bad shock can keep the body on alert for weeks.',
    ],
    teach:
      'Walk the way out together with no alarm sounding, and make a three-step card: cover ears, go with my adult, wait at the meeting place.',
    act: 'If the fire alarm sounds, leave together at once, with ears covered. If it is worry beforehand, say truthfully what you know and look at the card together.',
    say: 'If the fire alarm rings, we cover our ears and go out together. I’ll tell you about any practice that I know of.',
    staff:
      'Write a personal evacuation plan that names an adult for each room. Give notice of drills, keep ear defenders within reach and never promise that it will not ring.',
    script: [
      'The fire alarm is very loud. Its job is to tell us to go outside.',
      'I can cover my ears and walk out with an adult.',
      'An adult will tell me about a practice when they know of one.',
    ],
    question: 'What did the student know about when the alarm would sound, and what to do?',
    ask: 'Which is worst: the sound, the surprise or thinking that there is a fire?',
    next: 'Write a personal evacuation plan with the student, and walk it together with no alarm sounding.',
  },
  {
    ...DISTRESS,
    id: 'walking-in',
    needs:
      /\b(?:(?:come|comes|coming|go|walk|walks|walking) (?:\w+ )?in|enter|(?:at|outside|by) (?:the|my) (?:\w+ )?door)/i,
    title: 'Walking in with everyone looking',
    framing:
      'Coming in when others are already there means a moment of being looked at. That moment can be harder than anything that follows it.',
    messages: ['I can’t bear everyone turning to look', 'I could manage if I were already inside'],
    causes: [
      'The way in may be in full view, and a greeting or coaxing can add to the audience.',
      'Dread can cause real aches, and it grows with each minute of waiting.',
    ],
    teach:
      'Plan an unnoticed way in together: which door, what time and which seat. Walk it once when nobody is there.',
    act: 'Let one familiar adult wait with the student, out of view. Go in when the others are busy, with no announcement.',
    say: 'I’m glad you’re here. We’ll go in quietly when everyone is busy.',
    staff:
      'Let the student settle in before the others where possible. Keep a seat by the door with the first task on it, and make no remark when they arrive.',
    script: [
      'It can feel hard to walk in when people might look.',
      'I can come in early, or wait until people are busy.',
      'An adult will help me come in quietly.',
    ],
    question: 'Who could see the student as they came in?',
    ask: 'What would make coming in less noticeable?',
    next: 'Keep a seat by the door, and let the student come in before the others or while they are busy.',
  },
  {
    ...DISTRESS,
    id: 'small-sounds',
    needs: /\b(?:chew|sniff|breath|click|cough|tick|tapp|crunch|humm)/i,
    title: 'When small sounds are unbearable',
    framing:
      'Sounds such as chewing, sniffing or tapping can set off instant distress in some people. It is real, and neither student is at fault.',
    messages: ['I can’t hear anything else once it starts', 'I need it to stop, or I need to get away'],
    causes: [
      'A quiet room and close seating make small sounds stand out.',
      'The reaction can arrive before any thought, and trying to ignore it can make it stronger.',
    ],
    teach:
      'Try earplugs, headphones and two different seats together, and practise a signal for moving away before it builds.',
    act: 'Let the student move or put on headphones straight away, and reassure whoever made the sound.',
    say: 'That sound is getting to you. Headphones, or another seat?',
    staff: 'Keep a second seat free, allow ear protection in every lesson and offer a separate space for silent work.',
    script: [
      'Some small sounds can feel unbearable to me.',
      'I can cover my ears, use headphones or move seats.',
      'An adult will believe me and help me find a place.',
    ],
    question: 'What could the student hear that you had stopped noticing?',
    ask: 'Which sounds are the worst, and what helps?',
    next: 'Agree a second seat and ear protection that the student can use without asking.',
  },
  {
    ...DISTRESS,
    id: 'smells',
    needs: /\b(?:smell|stink|reek|perfume|odou?r)/i,
    title: 'When a smell is too much',
    framing:
      'A smell that others hardly notice can be sickening, and there is no way to shut it out. Getting away from it is a sensible answer.',
    messages: ['This smell makes me feel ill', 'I need to get to fresh air'],
    causes: [
      'The room may hold smells, with little air and no warning of them.',
      'A strong sense of smell can bring real nausea or headaches.',
    ],
    teach:
      'List the worst smells together and find where the air is best. Practise a discreet way to say “I need air”.',
    act: 'Let the student move to fresh air, and bring the work to them.',
    say: 'I believe you. Let’s get you some air.',
    staff:
      'Warn the student before anything that smells strong, keep them a place by a window or door and never ask them to get used to it.',
    script: [
      'Some smells are too strong for me.',
      'I can ask to move or get some air.',
      'An adult will try to tell me before strong smells.',
    ],
    question: 'What could the student smell that you had stopped noticing?',
    ask: 'Which smells are the worst, and where is it easier?',
    next: 'Keep a place by a window or door, and warn the student before anything that smells strong.',
  },
  {
    ...BODY,
    id: 'floor-sitting',
    needs: /\b(?:carpet|mat\b|rug\b|circle time|floor)/i,
    title: 'When sitting on the floor is hard work',
    framing:
      'Sitting on the floor with nothing to lean on takes real effort. Shifting about and reaching for contact may be how the student stays upright and alert.',
    messages: ['My body can’t stay like this for so long', 'I need something to lean on and something for my hands'],
    causes: [
      'Floor time may be long, with no back support and classmates within reach.',
      'Some bodies need movement or pressure before they can listen.',
    ],
    teach:
      'Let the student test a chair, a wall to lean on and a space at the edge, each with something to hold. Practise moving there by choice, and asking before touching anyone.',
    act: 'Quietly offer a place with more support and room, or a job that involves moving, and keep teaching.',
    say: 'Your body needs a change. Chair, wall or a quick job for me?',
    staff:
      'Keep floor time to about ten minutes at a stretch, with active movement just before it. Judge listening by what the student can tell or show you.',
    script: [
      'Sitting on the floor can be hard work for my body.',
      'I can choose a chair, lean on a wall or hold something.',
      'An adult will help me find a comfortable place.',
    ],
    question: 'How long had the student been on the floor, and what were they still taking in?',
    ask: 'How does your body feel on the floor, and where would you like to sit?',
    next: 'Offer a chair or a wall to lean on, and break the next floor session with a minute of movement.',
  },
];
