import { BODY, DISTRESS, LEARNING, type Pattern } from './pattern';

export const IN_LEARNING: readonly Pattern[] = [
  {
    ...LEARNING,
    id: 'not-starting',
    phrases: [
      'refuses to start work',
      'sits with a blank page and does nothing',
      'avoids tasks and sharpens pencils instead',
      'takes ages to get going and just sits there',
      'will not pick up a pen or open the book',
    ],
    cue: /\b(?:(?:refus\w+|won['’]?t|wouldn['’]?t|will not|doesn['’]?t|does not|didn['’]?t|can['’]?t|never) (?:to )?(?:start|begin|do (?:\w+ ){0,2}(?:work|task)|work|write|attempt|read|try)|refus\w+ (?:\w+ )?(?:work|task)|blank page|avoid\w* (?:\w+ )?(?:work|task|writing|reading|maths?)|(?:does|did|do|done|written|wrote) (?:nothing|no work)|to get (?:going|started)|just sits|(?:says?|said) (?:\w+ ){0,2}can['’]?t do|gives? up|procrastinat|lazy|unmotivated|work (?:refusal|avoid)|hadn['’]?t (?:started|written))/i,
    title: 'Getting started',
    framing:
      'Not starting is more often a stuck place than a decision. Beginning is a skill of its own, separate from being able to do the work.',
    messages: ['I can’t see the first step', 'Not trying feels safer than getting it wrong'],
    causes: [
      'Instructions may be spoken once and gone, or the task may have no visible end.',
      'Starting takes planning, memory and confidence all at once.',
    ],
    teach: 'Teach a starting routine: cover all but the first item, do that one, then tick it or show a help card.',
    act: 'Come alongside, shrink the task to one action and do it together. Then walk away for two minutes.',
    say: 'Starting is the hard bit. Shall I do the first one, or shall we do it together?',
    staff:
      'Every task arrives with the first step written down and a marked finish, and an adult visits within the first minute.',
    script: [
      'Starting can be the hardest part.',
      'I can do one small bit, or point to where I am stuck.',
      'An adult will help me find the first step.',
    ],
    question: 'What exactly did the student have to do first, and how would they have known?',
  },
  {
    ...LEARNING,
    id: 'perfection',
    phrases: [
      'rips up work after a mistake',
      'rubs out again and again until it is perfect',
      'screws up the page if it is wrong',
      'starts again and again if a letter looks wrong',
    ],
    cue: /\b(?:(?:rip|tear(?!s up (?:when|if|at))|tore|screw|scrunch|crumpl|destroy)\w* (?:up|(?:it|his|her|their|the) )|scribbl\w+ (?:over|out|on)|rub\w* (?:\w+ )?out|eras(?:es|ing)|perfect(?:ion|\b)|mistake)/i,
    title: 'When work feels wrong',
    framing:
      'Getting rid of work often shows how much the student cares about it. The gap between what they meant and what is on the page may be unbearable.',
    messages: ['I can’t stand anyone seeing this', 'It doesn’t match what is in my head'],
    causes: [
      'Work may feel permanent and public, with only polished examples to compare it to.',
      'A small error can feel as though it spoils the whole thing.',
    ],
    teach:
      'Practise three ways out of an error, using your own mistakes first: one line through it, a sticker over it or a fresh sheet.',
    act: 'Leave the page alone and make no comment on it. After a pause, offer a whiteboard or a fresh start from where they had reached.',
    say: 'You wanted it to be right. Whiteboard, new sheet or a pause?',
    staff:
      'First tries go on whiteboards or scrap paper, feedback is private, and lost work never has to be redone from the beginning.',
    script: [
      'It can feel awful when my work is not how I wanted.',
      'I can cover that part or ask for a new sheet.',
      'An adult will help me keep the parts I like.',
    ],
    question: 'What might the student believe happens when their work is not right?',
  },
  {
    ...LEARNING,
    id: 'demands',
    phrases: [
      'says no to every request',
      'argues and negotiates over any instruction',
      'does the opposite of what is asked',
      'digs her heels in',
      'turns everything into a power struggle',
    ],
    cue: /\b(?:(?:says?|said|saying|shouts?) ["“['’]?]?no\b|argu\w+ (?:with (?:me|staff|adults|every)|about|back|over|when)|answer\w* back|talk\w* back|defian|oppositional|non-?complian|demand avoid|pda\b|negotiat|refus\w+ (?:to (?:follow|do|move|take|hand|put)|every|any|all|instruction)|you can['’]?t make me|whatever|roll\w* (?:his|her|their) eyes|ignor\w* (?:my |all |adult )?(?:instruction|request|me\b)|won['’]?t do (?:as|what|anything))/i,
    title: 'Saying no',
    framing:
      'A quick “no” can be a way to hold on to some control when a demand sets off alarm. More pressure usually raises the alarm.',
    messages: ['I need some say in this', 'I don’t see why, and I’m not ready'],
    causes: [
      'The day may be a long run of direct instructions, with few real choices or reasons.',
      'For some students even an enjoyable thing feels threatening once it is required.',
    ],
    teach:
      'Teach a counter-offer, such as “Can I do it this way?” or “In two minutes”, and accept it whenever you can.',
    act: 'Give the reason once, offer two real options and step away so that the student can act unwatched.',
    say: 'I wonder which would work better, here or over there. You decide.',
    staff:
      'Agree the few things that are about safety and be flexible on the rest. Share information (“The books are on the shelf”) in place of orders.',
    script: [
      'Being told what to do can make me feel tight inside.',
      'I can ask why, or suggest another way.',
      'An adult will listen and give me choices when they can.',
    ],
    question: 'What real choice did the student have, and how could they have said yes without losing face?',
  },
  {
    ...LEARNING,
    id: 'switching',
    phrases: [
      'won’t stop an activity when it is time',
      'keeps playing when asked to tidy up',
      'upset when the tablet is taken away',
      'angry when a turn ends',
    ],
    cue: /\b(?:(?:won['’]?t|wouldn['’]?t|can['’]?t|refus\w+ to|doesn['’]?t|didn['’]?t|time to|(?:asked|told|has) (?:\w+ ){0,2}to) (?:stop (?:play|draw|read|build|what|an|the)|come off|pack|tidy|put (?:\w+ ){1,2}away|leave the|come in from|come back in|finish)|(?:kept|keeps|carri\w+ on) (?:on )?(?:draw|play|read|build|work|writ)|when (?:\w+ ){1,3}(?:time|turn) (?:ends|is (?:up|over)|finishes))/i,
    title: 'Stopping and switching',
    framing:
      'Deep focus is a strength, and being pulled out of it can feel like a wrench. The student may need a bridge to the next thing.',
    messages: ['I’m not finished', 'I don’t know if I’ll get this back'],
    causes: [
      'Endings may come by the clock, in the middle of something, and be announced to the whole room.',
      'Attention that runs deep takes longer to move.',
    ],
    teach:
      'Practise choosing a stopping point, saving the work in a “to be continued” place and marking when it comes back.',
    act: 'Join the activity for a moment, agree the last small piece and let the student be the one to put it away.',
    say: 'Show me where you’ve got to. Which bit will you finish before we save it?',
    staff: 'Give a personal, visible warning before each ending, and always keep the promise about coming back to it.',
    script: [
      'It is hard to stop when I am in the middle of something.',
      'I can finish one small part and save the rest.',
      'An adult will tell me when I can go back to it.',
    ],
    question: 'What was the student in the middle of, and how did they learn that it was about to end?',
  },
  {
    ...DISTRESS,
    id: 'change',
    phrases: [
      'gets upset when the routine changes',
      'cannot cope with anything unexpected',
      'insists on the same seat and order',
    ],
    cue: /\b(?:rigid|inflexib|insist\w* on (?:the same|sitting|being)|same (?:seat|chair|spot|order|way)|(?:upset|distress\w*|anxious|cope) (?:\w+ ){0,4}chang)/i,
    title: 'Relying on the plan',
    framing:
      'Knowing what comes next may be how this student feels safe. A small change can remove the map for the whole day.',
    messages: ['I don’t know what happens now', 'If that changed, anything could'],
    causes: [
      'Changes may be announced late, aloud and with nothing about what stays the same.',
      'Building a new picture of the day takes time and energy.',
    ],
    teach:
      'Use a “change” card on the timetable, starting with welcome changes, and practise asking “What is the same?”',
    act: 'Show the change in writing or pictures, point to what has not changed and allow time to take it in.',
    say: 'This is different, and that’s hard. Here’s what is staying the same.',
    staff: 'Whoever learns of a change tells the student first, privately. Keep harmless routines as they are.',
    script: [
      'I like to know what is going to happen.',
      'I can ask what is different and what is the same.',
      'An adult will tell me about changes as soon as they can.',
    ],
    question: 'What was the student expecting to happen, and when did they find out otherwise?',
  },
  {
    ...LEARNING,
    id: 'drifting',
    phrases: [
      'daydreams and stares out of the window',
      'easily distracted and never finishes',
      'zones out and misses instructions',
      'needs constant redirection',
      'work is left half done',
    ],
    cue: /\b(?:daydream|zon\w+ out|distracted|off[- ]task|star\w+ (?:out|into)|(?:not|doesn['’]?t|wasn['’]?t|isn['’]?t|never) (?:listen|pay\w* attention|finish|focus|concentrat)|los\w+ focus|own (?:little )?world|drift)/i,
    title: 'Drifting attention',
    framing:
      'Attention that wanders is not the same as not caring. The student may be losing the thread with no way to pick it up again.',
    messages: ['I lost my place and don’t want to say', 'Everything else is as loud as the lesson'],
    causes: [
      'Long stretches of talk, or a seat near a door or window, may be asking too much.',
      'Attention follows interest and novelty more than effort. Hearing, sleep and blank spells are worth mentioning to the school nurse.',
    ],
    teach: 'Teach a way back in: look at the written steps, find the last tick and do the next one.',
    act: 'Go over quietly and point to the current step, without asking what you just said.',
    say: 'We’re here. Next is this one.',
    staff:
      'Leave instructions visible, break work into short pieces with a check-in after each, and use a private cue that the student chose.',
    script: [
      'Sometimes my mind goes somewhere else.',
      'I can look at the steps to find my place.',
      'An adult will quietly show me where we are.',
    ],
    question: 'If the student lost the thread, what was there to help them find it again?',
  },
  {
    ...LEARNING,
    id: 'forgetting',
    phrases: [
      'forgets equipment and loses everything',
      'never hands in homework',
      'is disorganised and late to lessons',
      'turns up without the right books',
      'misses deadlines',
    ],
    cue: /\b(?:forg[eo]t|disorgani[sz]|los\w+ (?:\w+ )?(?:things|belongings|equipment|books?|pen)|(?:no|without|missing) (?:\w+ )?(?:equipment|homework|pen\b|kit)|(?:never|doesn['’]?t|not|didn['’]?t|hadn['’]?t) (?:\w+ ){0,2}homework|(?:stopped|not|never) (?:handing|doing|bringing)|missing (?:assignments|deadlines)|messy (?:desk|bag)|turns? (?:\w+ )?in late)/i,
    title: 'Keeping track',
    framing:
      'Forgetting despite reminders points to a load on memory. The student is probably as tired of it as anyone.',
    messages: ['I meant to, and it vanished', 'I’m embarrassed that it happened again'],
    causes: [
      'Each lesson may have its own system, with key details given as everyone packs up.',
      'Remembering at the right moment is a different skill from knowing what to do.',
    ],
    teach:
      'Build one checklist or phone reminder together, placed where the action happens, and walk through it daily for two weeks.',
    act: 'Lend what is needed or agree the next step without remark, so that learning starts on time.',
    say: 'Here’s what you need for now. Let’s put a reminder where you’ll see it.',
    staff: 'Keep spares in each room, put tasks in one written place and allow two minutes for packing.',
    script: [
      'There is a lot to remember in a day.',
      'I can use a list, and ask for what I need.',
      'An adult will help me check it.',
    ],
    question: 'How many things did the student have to remember unaided, and which could be written down?',
  },
  {
    ...LEARNING,
    id: 'late',
    phrases: ['late to every lesson', 'arrives after the bell', 'hangs about in the corridor between classes'],
    cue: /\b(?:late (?:to|for) (?:\w+ )?(?:lesson|class|school)|(?:always|constantly|often|arrives?|turns? up|comes? in) (?:\w+ ){0,2}late|lateness|tard(?:y|ies))/i,
    title: 'Getting there',
    framing:
      'Lateness often means that something on the way needed dealing with first. Find out what fills those minutes.',
    messages: ['There is something I need to do or avoid before I can come in', 'I lose track of how long things take'],
    causes: [
      'Changeover may be crowded and short, with no time allowed for anything else.',
      'It can be very hard to move on while something feels unfinished or wrong.',
    ],
    teach:
      'Walk the route together, ask what holds the student up, and agree a set time or place for dealing with that.',
    act: 'Welcome the student in without questions, and point to where the class has got to.',
    say: 'Glad you’re here. We’re on this bit.',
    staff: 'Offer a pass to move before or after the crowd, a seat near the door and the first task in writing.',
    script: [
      'Getting from one place to the next can take a lot.',
      'I can tell or show an adult what I need to do first.',
      'An adult will help me join in when I arrive.',
    ],
    question: 'What might the student have been dealing with on the way to you?',
  },
  {
    ...LEARNING,
    id: 'rushing',
    phrases: [
      'rushes through work and guesses',
      'says it is boring and finishes in two minutes',
      'scribbles any answer to be done',
    ],
    cue: /\b(?:rush(?:es|ed|ing)? (?:through|his|her|their|work)|careless|guess(?:es|ing)|bor(?:ed|ing)\b)/i,
    title: 'Getting it over with',
    framing:
      'Rushing or calling work boring can mean too easy, too hard or too long. Find out which before asking for more effort.',
    messages: ['I want this to be over', 'This isn’t the right level for me'],
    causes: [
      'Finishing may be what gets noticed, or may only lead to more of the same.',
      'Repetition can be very hard to stay with, and “boring” is easier to say than “confusing”.',
    ],
    teach:
      'Teach the student to mark a task as too easy, about right or too hard, and to check just one thing before handing in.',
    act: 'Pick one answer and ask how they got it, then adjust the level there and then.',
    say: 'Choose the three that look most interesting, and show me your thinking.',
    staff: 'Set fewer items, allow the hardest first, and never give more of the same for finishing early.',
    script: [
      'Some work feels too long, too easy or too hard.',
      'I can show an adult which it is.',
      'An adult will look at it with me.',
    ],
    question: 'What would tell you whether the work was too easy, too hard or too long?',
  },
  {
    ...LEARNING,
    id: 'reassurance',
    phrases: [
      'asks the same question over and over',
      'constantly checks if the work is right',
      'will not work unless an adult is beside her',
    ],
    cue: /\b(?:same questions?|reassur|(?:keeps?|constantly|repeatedly) (?:ask|check)|asks? (?:\w+ ){0,5}(?:over and over|again and again|repeatedly|times)|unless (?:an adult|I|someone|the TA)|is (?:this|it) right|dependent on)/i,
    title: 'Needing to be sure',
    framing:
      'Asking again is usually about feeling sure more than getting information. The relief from a spoken answer fades quickly.',
    messages: ['I’m still worried', 'I need to know that nothing has changed'],
    causes: [
      'Answers may be spoken, vague (“later”) or different from one adult to the next.',
      'Uncertainty can feel unbearable, and worry pushes out what was just heard.',
    ],
    teach: 'Write or draw the answer once on a card, and practise checking the card and saying “I’m worried”.',
    act: 'Answer warmly, put it in writing and say exactly when you will be back.',
    say: 'It’s still the same. Here it is on your card. I’ll be back in five minutes.',
    staff: 'All adults give the same answer in the same words, and check in at set times before being asked.',
    script: [
      'Not being sure can feel horrible.',
      'I can ask for the answer to be written or drawn.',
      'An adult will tell me when they are coming back.',
    ],
    question: 'What uncertainty might have been underneath the asking?',
  },
  {
    ...LEARNING,
    id: 'escape-trips',
    phrases: [
      'asks to go to the toilet every lesson',
      'often has a tummy ache and wants the nurse',
      'spends ages in the bathroom',
    ],
    cue: /\b(?:(?:ask|go|goes|going|trips?)\w* (?:\w+ ){0,4}(?:toilet|bathroom|restroom|nurse|medical room)|(?:tummy|stomach|head) ?aches?|feel\w* sick)/i,
    title: 'Trips out of the room',
    framing: 'The need may be physical, or this may be the only permitted way to get a rest. Either way it is real.',
    messages: ['My body doesn’t feel right', 'I need a few minutes away'],
    causes: [
      'There may be no other acceptable way to leave for a moment.',
      'Worry causes real pain and urgency, and so do health problems. Tell the family or school nurse.',
    ],
    teach: 'Offer a separate break pass, and practise telling apart “toilet”, “hurts” and “need a rest”.',
    act: 'Let the student go, and have one small step ready for when they return.',
    say: 'Of course. When you’re back, we’ll do the next bit together.',
    staff:
      'Toilet and first-aid visits are never limited. Note the times privately, to see whether they follow a lesson or a person.',
    script: [
      'Sometimes my body feels uncomfortable at school.',
      'I can ask for the toilet, for help or for a rest.',
      'An adult will believe me.',
    ],
    question: 'What was about to happen in the room when the student needed to leave it?',
  },
  {
    ...BODY,
    id: 'tired',
    phrases: [
      'falls asleep in lessons',
      'is exhausted and yawning by the afternoon',
      'lies on the desk with no energy',
    ],
    cue: /\b(?:asleep|sleeps? in|dozes?|yawn|exhausted|no energy)/i,
    title: 'Running on empty',
    framing:
      'A student who cannot stay awake needs rest and a kind question. It says little about their interest in the lesson.',
    messages: ['I have nothing left', 'Something is keeping me from resting'],
    causes: [
      'The hardest work may fall when energy is lowest, in a warm room with little movement.',
      'Sleep difficulties, health, hunger or responsibilities outside school may all play a part.',
    ],
    teach: 'Practise showing an energy level on a battery picture, and choosing water, air, a snack or a rest.',
    act: 'Check quietly that the student is well and wakes easily, and get first aid if not. Offer a rest or a lighter task.',
    say: 'You look worn out. Would a drink, some air or a rest help?',
    staff:
      'Note when it happens and pass that to the pastoral or safeguarding lead, who can ask about sleep and health.',
    script: [
      'Some days my energy is very low.',
      'I can show how much I have left.',
      'An adult will help me rest or do less.',
    ],
    question: 'What do you know about the student’s sleep, food and morning that day?',
  },
  {
    ...LEARNING,
    id: 'phone',
    phrases: ['keeps using a phone in lessons', 'plays games on the laptop instead of working', 'has earbuds in'],
    cue: /\b(?:(?:his|her|their|a|the) (?:mobile|phone)\b|ear ?buds|airpods|youtube|games on)/i,
    title: 'Turning to a screen',
    framing: 'A device is predictable and absorbing, so it is an easy refuge when a lesson is confusing or stressful.',
    messages: ['This helps me feel steady', 'I’m lost, and this hides it'],
    causes: [
      'Long unstructured stretches may leave the device as the clearest thing to do.',
      'It may be blocking out noise, or keeping contact with someone they worry about.',
    ],
    teach:
      'Work out together what the device does for them, and try something else that does the same job, with set times to check it.',
    act: 'Speak privately, let the student put it away themselves and go straight to the next step of the work.',
    say: 'Bag or pocket, you choose. Then show me where you got to.',
    staff: 'Agree one arrangement for all lessons, and leave alone any device used for communication or access.',
    script: [
      'A screen can feel easier than a busy room.',
      'I can say or show that I am stuck or stressed.',
      'An adult will help me find the next step.',
    ],
    question: 'What might the device have been doing for the student just then?',
  },
  {
    ...BODY,
    id: 'clothing',
    phrases: ['takes off shoes and socks in class', 'will not wear the blazer or tie', 'keeps hood or coat on all day'],
    cue: /\b(?:uniform\b(?! day)|blazer|hood\b|(?:tak|took)\w* (?:\w+ ){0,2}(?:shoes|socks|clothes|jumper) off|(?:tak|took)\w* off (?:\w+ )?(?:shoes|socks|clothes)|(?:won['’]?t|refus\w+ to|will not) (?:wear|take off)|coat on|(?:won['’]?t|refus\w+ to|will not) take (?:\w+ ){1,2}off)/i,
    title: 'Clothes and comfort',
    framing:
      'Clothing can itch, squeeze or protect. What a student takes off or keeps on is often how they make the day bearable.',
    messages: ['This feels horrible on my skin', 'I feel safer dressed like this'],
    causes: [
      'The rules may leave no room for seams, heat, light or feeling exposed.',
      'Some bodies never stop noticing fabric.',
    ],
    teach: 'Try alternatives together, and practise a private way to say “this is uncomfortable”.',
    act: 'Let it be unless safety or privacy is at stake. If it is, offer a private place and a comfortable swap.',
    say: 'Is something uncomfortable? Let’s find what works.',
    staff: 'Write down the agreed adjustment so that the student is not challenged by each new adult.',
    script: [
      'Some clothes feel wrong on my body, and some feel safe.',
      'I can show an adult what is uncomfortable.',
      'An adult will help me find something that works.',
    ],
    question: 'What might that clothing have felt like, or protected the student from?',
  },
  {
    ...BODY,
    id: 'eating',
    phrases: ['will not eat lunch', 'only eats a few foods', 'gags and leaves food untouched'],
    cue: /\b(?:(?:not|won['’]?t|doesn['’]?t|refus\w+ to|never|barely|hardly|only) eat|gags?\b|skips? (?:lunch|meals)|(?:fussy|picky) eat|refus\w+ (?:food|lunch))/i,
    title: 'Eating at school',
    framing: 'Eating needs a body that feels safe. Pressure tends to shrink what a student can manage.',
    messages: ['I can’t eat with all this around me', 'That food doesn’t feel safe'],
    causes: [
      'Smell, noise, hurry and being watched may take away appetite.',
      'Texture can cause real gagging, and hunger signals may be faint.',
    ],
    teach: 'Practise choosing where to eat, and saying or showing “no thanks”.',
    act: 'Offer a familiar food in a quieter place, with no comment on the amount.',
    say: 'Eat what feels OK. Would you like a quieter spot?',
    staff:
      'Familiar foods are always allowed. Tell the family and school nurse about missed meals, and at once about weight loss or dizziness.',
    script: [
      'Eating at school can be hard.',
      'I can choose food and a place that feel OK.',
      'An adult will help me find somewhere calmer.',
    ],
    question: 'What is it like to eat in that place, with this student’s senses?',
  },
  {
    ...BODY,
    id: 'accidents',
    phrases: ['wets himself at school', 'has toileting accidents', 'holds on all day and will not use the toilets'],
    cue: /\b(?:wet(?:s|ting)? (?:him|her|them)sel|wetting|soil(?:s|ed|ing)|accidents|(?:won['’]?t|refus\w+ to|will not) (?:use|go to) the (?:\w+ )?(?:toilet|bathroom))/i,
    title: 'Toileting with dignity',
    framing: 'Accidents and holding on are not chosen. Dignity comes first.',
    messages: ['I didn’t feel it in time', 'The toilets frighten me'],
    causes: [
      'The toilets may be loud, smelly or unsafe, or getting there may mean asking in public.',
      'Body signals can be faint, and physical causes are common, so suggest a health check.',
    ],
    teach: 'Add toilet visits to the timetable at natural pauses, and practise a silent signal for going.',
    act: 'Take the student somewhere private with a neutral excuse, and follow the care plan.',
    say: 'It’s OK, bodies do this. Let’s get you comfortable.',
    staff: 'Give free access to a quiet toilet and keep spare clothes. Tell the safeguarding lead if this is new.',
    script: [
      'Sometimes my body tells me late that I need the toilet.',
      'I can go whenever I need to.',
      'An adult will help me in private.',
    ],
    question: 'How easy was it for the student to get to a toilet that feels safe?',
  },
];
