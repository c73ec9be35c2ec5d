import { BODY, DISTRESS, type Pattern } from './pattern';

export const IN_DISTRESS: readonly Pattern[] = [
  {
    ...DISTRESS,
    id: 'despair',
    cue: /\b(?:(?:wants?|wanted) to die|(?:kill|end)\w* (?:him|her|them|my)sel|suicid|wish\w* (?:\w+ ){2}(?:dead|never born|not (?:here|alive))|(?:doesn['’]?t|don['’]?t|didn['’]?t) want to (?:live|be (?:here|alive))|better off without|end it all|overdos|(?:no one|nobody) would (?:notice|care|miss)|(?:wants?|wish\w* \w+ could) (?:to )?disappear|no point (?:in )?(?:living|being)|rather (?:die|be dead))/i,
    urgent: true,
    passOn: true,
    title: 'Talk of not wanting to live',
    framing:
      'Words like these are taken seriously every time, even when said in frustration. Tell your safeguarding lead now, before anything else in this plan.',
    messages: ['I am in more pain than I can handle', 'I need someone to notice and help'],
    causes: [
      'Pressure, bullying or isolation at school may be part of it. Your safeguarding lead will arrange for someone trained to ask.',
      'When distress is intense, it can seem that nothing will ever change.',
    ],
    teach:
      'Once the safeguarding lead has a safety plan in place, rehearse with the student how to reach a chosen adult at any time, with or without words.',
    act: 'Stay with the student, listen calmly and send for the safeguarding lead. Do not promise secrecy. Call the emergency services if life may be at risk.',
    say: 'I’m glad you said that out loud. You’re not in trouble. I’m staying with you and getting help.',
    staff:
      'Write down the exact words and pass them on straight away, every time. Everyone follows the same safety plan.',
    script: [
      'Sometimes I feel so bad that it is hard to carry.',
      'I can tell or show an adult I trust straight away.',
      'An adult will listen and get help for me.',
    ],
    question: 'Who has been told, and who is with the student now?',
    ask: 'How are you doing today? I have time to listen.',
    next: 'Before the student leaves today, check that your safeguarding lead has their exact words and that someone is with them.',
  },
  {
    ...DISTRESS,
    id: 'disclosure',
    cue: /\b(?:bruis|flinch(?![^.]*(?:nois|loud|bell|sound|bang))|(?:scared|afraid|frightened|terrified) (?:to go|of going) home|(?:dad|mum|mom|father|mother|step\w+|uncle|boyfriend|grandad|someone at home) (?:\w+ )?(?:hit|hurt|touch|beat|lock|smack)\w* (?:him|her|them|me)|disclos(?!\w* (?:\w+ ){0,2}(?:diagnos|autis|adhd))|neglect(?!ed (?:him|her|the|to|my))|unwashed|no food at home|(?:don['’]?t|doesn['’]?t|didn['’]?t|not) want to go home|(?:he|she|dad|mum|mom)(?:['’]ll| will) (?:hit|kill|beat|hurt) me|left (?:home )?alone (?:at night|overnight))/i,
    urgent: true,
    passOn: true,
    title: 'Signs that need passing on',
    framing:
      'This may be a sign that the student is being harmed. Tell your safeguarding lead now, and leave the finding out to them.',
    messages: ['I may not be safe', 'I am testing whether I can tell you'],
    causes: [
      'There may be few private chances at school to tell someone.',
      'A child who is frightened may show it long before they can say it.',
    ],
    teach:
      'On your safeguarding lead’s advice, help the student choose safe adults and a way to reach them without words.',
    act: 'Listen without leading questions, and do not promise secrecy. Write down the exact words and what you saw. Call the emergency services if the danger is immediate.',
    say: 'Thank you for telling me. It’s not your fault. I need to tell someone whose job is to keep you safe.',
    staff:
      'Pass every concern to the safeguarding lead before the student goes home. Nobody contacts the family about it without their advice.',
    script: [
      'I have a right to feel safe everywhere.',
      'I can tell or show any adult I trust.',
      'An adult will listen and get help for me.',
    ],
    question: 'What exactly was seen and said, and has your safeguarding lead heard it yet?',
    ask: 'I am here if you want to tell me anything.',
    next: 'Write down exactly what you saw and heard, and hand it to your safeguarding lead before the student goes home.',
  },
  {
    ...DISTRESS,
    id: 'dangerous-item',
    cue: /\b(?:(?:br(?:ing|ought)|carr[yi]|ha[sd]|show|threat|hid)\w* (?:\w+ ){0,4}(?:kni[fv]e|blade|weapon|(?<!glue |toy |water )gun\b|lighter(?=[.,]|$| (?:to|in|and)\b)|drugs|cannabis|alcohol|vodka)|(?:set|start|light|lit)\w* (?:\w+ ){0,2}(?:(?<!quick |rapid )fires?\b(?! alarm| drill)|alight)|arson)/i,
    title: 'A danger that needs passing on',
    framing:
      'Someone could be seriously hurt, and this can also be a sign that the student is frightened or being used. Tell your safeguarding lead and a senior leader now.',
    messages: ['I do not feel safe', 'I have not grasped how dangerous this is'],
    causes: [
      'There may be a threat or pressure from someone else, in school or outside it.',
      'Fear, curiosity or a wish to belong can outweigh a sense of danger.',
    ],
    teach:
      'Once the safeguarding lead agrees, name one adult the student can go to when they feel unsafe or pressured.',
    act: 'Move others away, call senior staff and follow the school’s emergency procedure. Do not search, grab or confront. Call the emergency services for fire or immediate danger.',
    say: 'I’m getting help so that everyone is safe, including you.',
    staff:
      'Record exactly what was seen and said. Nobody investigates alone, and everyone follows the risk assessment that results.',
    script: [
      'Some things feel too big to handle alone.',
      'I can tell or show any adult if I do not feel safe.',
      'An adult will listen and get help.',
    ],
    question: 'Who needs to know about this today, and have they been told?',
    urgent: true,
    passOn: true,
    ask: 'Is there anything that is making you feel unsafe?',
    next: 'Write down exactly what you saw and heard, and hand it to your safeguarding lead straight away.',
  },
  {
    ...DISTRESS,
    id: 'health',
    cue: /\b(?:eyelids? flutter|flutter\w* (?:\w+ )?eye|eyes roll\w* (?:back|up)|blank spells?|star\w+ blank\w*[^.]{0,60}(?:seconds|remember|respond)|seizure|faint(?:s|ed|ing| and)|(?:feels?|felt) faint|black\w* out|dizz|los\w+ weight|(?:always|very|constantly) thirsty|wheez|breathless|chest pain|blood in|vomit)/i,
    title: 'Check health first',
    framing:
      'This could have a physical cause, which only a health professional can judge. Tell the family and the school nurse or first aider today, before treating it as behaviour.',
    messages: ['My body does not feel right', 'I do not know that this is happening'],
    causes: [
      'Heat, light, missed food or drink and effort can all bring on physical signs.',
      'The student may have no control over it, or no words for it.',
    ],
    teach: 'Practise showing an “I feel unwell” card to any adult, with a body picture to point at.',
    act: 'Stay with the student, keep them safe, note the time and send for a first aider. Follow any care plan. Call the emergency services if they do not respond, struggle to breathe, or have a first seizure or one lasting five minutes.',
    say: 'I’m with you. You’re not in trouble, and I’m getting someone to help.',
    staff:
      'Log the time, length and signs of each occasion for the family to take to a doctor. Water, food, rest and the toilet are never limited.',
    script: [
      'Sometimes my body may feel strange or unwell.',
      'I can tell or show any adult straight away.',
      'An adult will stay with me and get help.',
    ],
    question: 'Could the student have been unwell, and who has been told?',
    urgent: true,
    ask: 'How does your body feel just before?',
    next: 'Note the time, length and signs, and pass them to the school nurse and the family today.',
  },
  {
    ...DISTRESS,
    id: 'self-injury',
    cue: /\b(?:head[- ]?bang|bang\w* (?:\w+ ){1,2}head|(?:hit|bit|scratch|hurt|slap|punch|pinch|cut|harm)\w* (?:him|her|them)sel(?![^.]{0,20}(?:accident|by mistake))|self[- ](?:harm|injur)|(?:bit|scratch|slap|hit|cut|burn|punch)\w* (?:his|her|their) (?:own )?(?:hand|arm|face|head|wrist|leg)|pull\w* (?:out )?(?:his|her|their) (?:own )?(?:hair|eyelash))/i,
    urgent: true,
    passOn: true,
    title: 'When distress turns inward',
    framing:
      'A student who hurts their own body is in real distress or pain. This needs more than a classroom plan, so involve your safeguarding lead today.',
    messages: ['This is more than I can bear', 'Something hurts and I cannot tell you'],
    causes: [
      'Noise, talk or demands may carry on after the first signs of overload, with no way out.',
      'Pain is easily missed in a student who cannot describe it. Ask the safeguarding lead about a health check.',
    ],
    teach:
      'At a calm time, practise a one-touch way to say “stop” and “it hurts”, and let the student try safe strong input, such as pushing a wall or squeezing a cushion.',
    act: 'Stop all demands, move onlookers away and put something soft between the student and any hard surface. Stay, call a second adult and get first aid for any injury, always for a knock to the head.',
    say: 'I’m here. Nothing to do. You can squeeze this.',
    staff:
      'Record every occasion and pass it to the safeguarding lead that day. Agree a written safety plan with them.',
    script: [
      'Sometimes a feeling is very big, or my body hurts.',
      'I can point to where it hurts, or squeeze a cushion.',
      'An adult will stay with me and help keep me safe.',
    ],
    question: 'What pain or overload might have been building, and who needs to know about it today?',
    ask: 'Does anything hurt? What was too much?',
    next: 'Agree with your safeguarding lead which early sign will stop all demands, and keep something safe to squeeze or bite within reach.',
  },
  {
    ...DISTRESS,
    id: 'running',
    cue: /\b(?:(?:run|ran|bolt)\w* (?:out(?! of (?:time|steam|energy|ideas)|(?<=\b(?:we|they['’]d|they had|we['’]d|we had) r[ua]n out) of)|off|away)|(?:walk|storm)\w* out(?! (?:to|for) (?:the |a |get )?(?:water|drink))|bolt(?:s|ed|ing)|abscond|elop|(?:leav\w+|left) (?:the )?(?:class(?:room)?|room|lesson|building|site)|escap\w+ (?:from )?the|r[ua]n\w* (?:to|into|across|towards?) the (?:car ?park|parking|gate|road|field|fence)|r[ua]ns? from)/i,
    urgent: true,
    title: 'Needing to get out',
    framing:
      'Leaving is often the quickest way a student knows to make something stop. The aim is a safe way out that they never have to fight for.',
    messages: ['I have to get away from this, now', 'I don’t know how to ask to leave'],
    causes: [
      'There may be no agreed way to step out, or it may depend on asking aloud at the worst moment.',
      'In a flight response, the body moves before thoughts of rules or danger arrive.',
    ],
    teach:
      'Choose a safe place together, and rehearse showing an exit card, going there and coming back, on days when nothing is wrong.',
    act: 'Alert a second adult and keep the student in sight without chasing or cornering. If they head for a road or off site, follow the school’s emergency procedure at once.',
    say: 'You can have space. I’ll stay over here where I can see you.',
    staff:
      'Write down who follows, who stays with the class and who is called. Agree an exit card, honour it first time, and welcome the student back without comment.',
    script: [
      'Sometimes my body feels that it needs to get away.',
      'I can show an adult and go to a safe place that we choose together.',
      'An adult will stay where I can see them.',
    ],
    question: 'What might the student have been getting away from, and where did they go to feel safer?',
    ask: 'What did you need to get away from?',
    next: 'Agree one safe place and an exit card with the student, and walk there together before the next lesson.',
    reaction: 'If they run off, or you do not know where they are going',
  },
  {
    ...DISTRESS,
    id: 'hitting',
    cue: /\bpush(?:es|ed|ing) (?:an)?other (?:child|kid|pupil|student)|\b(?:hit(?:s|ting)?\b(?! (?:him|her|them)sel| (?:him|her(?! (?:friend|class|T|t|peer|sis|bro)))\b| (?:his|her|their) (?:own )?(?:head|legs?|face|chest)| the (?:\w+ )?(?:door|wall|table|desk))|(?:kick|punch)(?!\w* (?:off|(?:him|her|them)sel|(?:the |a )?(?:\w+ )?(?:door|wall|table|desk|chair|bin|\w*ball|footy|furniture)))|(?:has|have) bitten\b(?! (?:his|her|through))|lash\w* out|(?:bit|bites|biting)\b (?:other|another|a |me\b|staff|child|peer|people|the T|adult|class)|biting\b(?=[.,]|$| (?:and|or|when|if)\b)|(?<!\b(?:if|when|being|gets|was|is) )push(?:es|ed|ing)?\b(?! (?:his|her|the|a) (?:desk|chair|table|book|work)| (?:\w+ ){1,3}(?:away|aside|off the|on the floor)| back| (?:to the front|in)\b)|shov(?:e|ing)(?!\w* (?:the|an?|his|her|their|it|(?:\w+ ){1,2}(?:in|into|away|off|desk|chair|table))\b)|(?:push|shov)\w* (?:the|an?|another|his|her|their) (?:\w+ )?(?:boy|girl|child|kid|pupil|student|friend|peer|partner|classmate|teacher|TA|adult)s?\b(?!['’])|slap|spit(?!e|\w* on (?:the|his|her) (?:floor|desk|table))|spat\b|pinch(?!\w* (?:him|her|them)sel)|aggress|(?<!want a |play[- ]?)fight|violen|hurt\w* (?:other|another|child|peer|staff)|scratch\w* (?:other|another|staff|m[ey]\b)|pull\w* (?:\w+['’]?s|other \w+) hair|bit(?:es)? (?:the|his|her) (?:friend|TA|teacher)|(?<!(?:two|three|few|more|\d) )bites\b(?=[.,]|$| (?:and|or|when|if)\b)|(?<!panic |anxiety |asthma )attack|threaten\w* (?:other|to (?:hit|hurt|kill))|bit (?:my|his|her|the \w+['’]s|a \w+['’]s) (?:arm|hand|leg|finger|shoulder)(?<!bit (?:his|her) \w+))/i,
    urgent: true,
    title: 'When distress reaches other people',
    framing:
      'Lashing out usually comes at the end of a build-up, once other ways of coping have run out. Everyone has a right to be safe, and the best chance to help is earlier.',
    messages: ['Something felt like a threat to me', 'I couldn’t find words fast enough'],
    causes: [
      'Crowding, an unexpected touch or a remark that adults did not hear may come just before.',
      'Once a student feels under threat, the body reacts faster than language.',
    ],
    teach:
      'Rehearse one quick signal for “back off”, such as a flat hand, and a route to somewhere with more room. Teach classmates to respect the signal.',
    act: 'Move other people out of reach, step back, leave the way out clear and call a second adult. Look after anyone who is hurt.',
    say: 'I’m giving you room. My job is to keep everyone safe.',
    staff:
      'Agree the student’s early signs and offer space at the first one. Record injuries, support anyone who was hurt, and hear each side separately later.',
    script: [
      'Sometimes my body feels hot and tight very fast.',
      'I can hold up my hand to ask for room, and step away.',
      'An adult will help keep me and everyone else safe.',
    ],
    question: 'What happened in the minute before, as the student would tell it?',
    ask: 'What happened just before, and what did your body feel?',
    next: 'Find one early sign with the student, such as clenched hands, and offer space the moment that you see it.',
    reaction: 'If someone could be hurt',
    amends:
      'Check on whoever was hurt, even if it was you, and record it under your school’s policy. Hear any other child’s side separately.',
  },
  {
    ...DISTRESS,
    id: 'throwing',
    cue: /\b(?:thr(?:ow|ew)(?!\w* (?:up|a (?:tantrum|fit|strop)|\w+self))|chuck|(?:tip|flip|knock)\w* (?!water)(?:(?:\w+ )?(?:things|everything|\w*chairs?|tables?|desks?|furniture|bins?|trays?|pots?|it) over|over (?:the|a|his|her|things|chairs|tables|furniture))|flip\w* (?:\w+ )?(?:table|desk|chair)|(?:kick|punch|hit)\w* (?:the |a )?(?:\w+ )?(?:door|wall|table|desk|chair|bin|furniture)|(?:break|broke|snap)\w* (?:\w+ )?(?:things|pencils?|rulers?|equipment)|smash|trash|swe(?:ep|pt)\w* [^.]{0,20}(?:off|on(?:to)? the floor)|slam|(?:rip|pull|tear|tore)\w* (?:\w+ ){0,2}(?:off|down) the wall|(?:rip|pull|tear)\w* (?:down )?(?:\w+ )?displays?|damag|vandal|destroy\w* (?:\w+ )?(?:room|class|other)|(?:tipped|dumped) (?:\w+ ){0,2}(?:out|on)|shov\w+ (?:the |a |his |her )(?:table|desk|chair))/i,
    urgent: true,
    title: 'When it comes out on objects',
    framing:
      'Throwing, kicking or breaking things can release a feeling that has become too big, and it makes the hard thing stop. The student needs a safer way to do both.',
    messages: ['Make this stop', 'I have too much in my body and nowhere to put it'],
    causes: [
      'Quieter signals may be missed, so that only a big action changes anything.',
      'Frustration can rise faster than the student can notice it.',
    ],
    teach:
      'Practise putting a “stop” card on the desk, then doing something heavy, such as carrying books or pushing a wall.',
    act: 'Move others out of range, quietly clear hard objects and call a second adult if anyone is at risk. Leave the mess for later.',
    say: 'That was too much. We’re stopping. I’m over here.',
    staff:
      'Keep spare hard objects out of the way at the usual times, and offer a pause at the first sign of strain. Put things right together once the student has recovered.',
    script: [
      'Sometimes a feeling gets too big for my body.',
      'I can show “stop”, then push a wall or carry something heavy.',
      'An adult will pause things and give me room.',
    ],
    question: 'What smaller signs came first, and what happened when the student showed them?',
    ask: 'What had become too much just then?',
    next: 'Put a “stop” card on the student’s desk, and pause the demand at the first push-away or groan.',
    reaction: 'If throwing, kicking or slamming could hurt someone',
  },
  {
    ...BODY,
    id: 'climbing',
    cue: /\b(?:climb(?!\w* (?:under|frame|wall|in\b|into))\w* (?:on|onto|up|over|out|the|furniture|things|everything|trees?|fences?|shelves)|climb(?:s|ing)(?=[.,]|$)|jump\w* (?:off|from) |stand\w* on (?:\w+ )?(?:table|chair|desk))/i,
    urgent: true,
    reaction: 'If they climb',
    title: 'Climbing and jumping',
    framing:
      'Climbing gives strong feedback to the body and a place away from everyone. The need is real, and it needs a safe outlet.',
    messages: ['My body needs big movement', 'I feel safer up here'],
    causes: [
      'The day may offer little hard physical play, while furniture is always within reach.',
      'Some students seek height and impact before they can judge the risk.',
    ],
    teach: 'Show a picture of a place where climbing or jumping is safe, and practise handing it over to ask.',
    act: 'Stay close, clear the space below and call a second adult if there is a risk of falling. Keep your voice low so that you do not startle them.',
    say: 'I’m here. Come down slowly, the way you went up.',
    staff:
      'Secure furniture and windows, update the risk assessment and timetable heavy movement before the usual times.',
    script: [
      'Sometimes my body needs big movement.',
      'I can ask for a safe place to climb or jump.',
      'An adult will help me find one.',
    ],
    question: 'What was the student’s body looking for, and where else could it have been found?',
    ask: 'What feels good about being up there?',
    next: 'Timetable five minutes of safe climbing or heavy carrying just before the time when it happened.',
  },
  {
    ...BODY,
    id: 'mouthing',
    cue: /\b(?:pica\b|swallow\w* (?:\w+ )?(?:things|objects|beads|paper|stones?|coins?|small)|(?:eat|eats|eating|ate)\b (?:\w+ )?(?:paper|stones?|glue|sand\b|soil|dirt|play-?dough|rubbers?|erasers?|non-food|things (?:off|that)|blu\b|crayons?)|(?:objects|things|everything|lego|beads) in (?:his|her|their) mouth|lick(?:s|ing)\b)/i,
    urgent: true,
    title: 'Putting things in the mouth',
    framing:
      'Mouthing or eating non-food items may meet a sensory need, and it carries a risk of choking or poisoning. It needs a health professional’s advice as well as a classroom plan.',
    messages: ['My mouth needs something to do', 'I might be hungry or uncomfortable'],
    causes: [
      'Small items may be in easy reach during waiting times.',
      'There can be a physical cause, which only a health professional can look into.',
    ],
    teach: 'Keep a safe chew in one place, and practise swapping for it and asking for it.',
    act: 'Offer a swap calmly. Get emergency help at once for choking, or if a battery, magnet, sharp object or chemical may have been swallowed.',
    say: 'Here’s your chew. Swap with me.',
    staff: 'Check the room for small items each day, and tell the school nurse and the family what has been seen.',
    script: [
      'Sometimes my mouth wants something to do.',
      'I can ask for something that is safe to chew.',
      'An adult will help me find it.',
    ],
    question: 'What was within reach, and what safe thing was there to chew?',
    ask: 'Does your mouth need something, or are you hungry?',
    next: 'Keep a safe chew within reach, and tell the school nurse what you have seen.',
  },
  {
    ...DISTRESS,
    id: 'overload',
    title: 'Overload',
    framing: 'This sounds like overload, which is not a choice. What looks sudden has often been filling up for hours.',
    messages: ['Everything is too much', 'I have been coping for as long as I can'],
    causes: [
      'Noise, changes and demands may be stacking up, with no recovery time between them.',
      'The student may not feel stress rising until it is already overwhelming.',
    ],
    teach: 'Find one early body clue together, such as a hot face, and rehearse going from that clue to a quiet place.',
    act: 'Stop talking and drop the demand. Lower the noise, move the audience away and let one adult wait nearby, side-on.',
    say: 'You’re not in trouble. I’m here. Take all the time you need.',
    staff: 'Timetable short recovery breaks before the usual hard points, and keep the hour after an overload light.',
    script: [
      'Sometimes everything feels like too much.',
      'I can go somewhere quieter until it passes.',
      'An adult will stay nearby and use few words.',
    ],
    question: 'What had the student already coped with that day before this moment?',
    ask: 'What was filling you up before it spilled over?',
    next: 'Give a five-minute quiet break before the point in the day when this happened, without waiting for signs.',
    reaction: 'If distress takes over',
    within: ['masking', 'switching', 'whole-class', 'calling-out', 'tics'],
  },
  {
    ...DISTRESS,
    id: 'hiding',
    title: 'Finding somewhere to hide',
    framing:
      'A small, enclosed space cuts out noise and eyes. The student may already have found something that helps them recover.',
    messages: ['I need to feel safe and unseen', 'I can’t face this yet'],
    causes: [
      'The room may have no approved place to be out of view.',
      'Being watched while struggling can feel like danger.',
    ],
    teach: 'Set up a den or screened seat together, and practise going there and turning a card to “ready”.',
    act: 'Check that the spot is safe, then sit a little way off, with no coaxing and no audience. Leave an easy way back in.',
    say: 'You can stay there. I’ll check on you in two minutes.',
    staff:
      'Except in an emergency, nobody pulls or talks the student out. One adult checks in at the promised time, and the return passes without comment.',
    script: [
      'Sometimes I need to be somewhere small and quiet.',
      'I can go to a quiet place that we choose together.',
      'An adult will check on me and wait until I am ready.',
    ],
    question: 'What did that hiding place give the student that the room did not?',
    ask: 'What felt better once you were in there?',
    next: 'Choose a screened, quiet spot with the student, which they can use without asking.',
    reaction: 'If they hide',
    cue: /\b(?:goes|crawls|hides|gets) under (?:the|a|his|her|my) (?:table|desk|coats)/i,
  },
  {
    ...DISTRESS,
    id: 'shutdown',
    title: 'Shutting down',
    framing:
      'Going still and silent can be as much distress as shouting. Speech and movement may really be out of reach for a while.',
    messages: ['I can’t take in any more', 'I have nothing left just now'],
    causes: [
      'Each well-meant question may add to the load.',
      'Some students respond to overload by switching off, and recover slowly.',
    ],
    teach: 'Practise pointing to one of three cards: “time”, “help” or “somewhere else”.',
    act: 'Check that the student is awake and well, and get first aid if not. Stop asking questions. Put a short note within reach, then step away and look in every few minutes.',
    say: 'No need to talk. I’ll come back in five minutes.',
    staff: 'Everyone treats silence as “not yet”, and offers one small way back in, with no catching up demanded.',
    script: [
      'Sometimes my words go away and my body feels heavy.',
      'I can rest, and point when I am ready.',
      'An adult will wait without asking lots of questions.',
    ],
    question: 'If the student had nothing left to give just then, what might have used it up?',
    ask: 'When words stop, what would you like me to do?',
    next: 'Leave three cards on the desk, “time”, “help” and “somewhere else”, so that the student can answer without speaking.',
    reaction: 'If they go still or silent',
    within: ['not-speaking', 'on-the-spot', 'masking', 'low-mood'],
  },
  {
    ...DISTRESS,
    id: 'crying',
    title: 'Tears and worry',
    framing:
      'Tears show that something matters or has become too much. The visible trigger may only be the last of many.',
    messages: ['I am more worried than I look', 'I need to know that someone is with me'],
    causes: [
      'The student may not know what is coming, or what happens if they cannot do it.',
      'Feelings can arrive at full strength before the student can name them.',
    ],
    teach:
      'Practise pointing to a picture scale for the size of the feeling, then choosing between company, space and help.',
    act: 'Come alongside, shield the student from onlookers and let the tears finish before solving anything.',
    say: 'This feels big. It’s OK to cry. Company or space?',
    staff: 'One familiar adult has a two-minute check-in before the hard time and goes through what will happen.',
    script: [
      'Sometimes I feel worried or sad, and it comes on fast.',
      'I can choose company or space.',
      'An adult will give me time.',
    ],
    question: 'What might have made this matter so much to the student just then?',
    ask: 'Which part felt the worst?',
    next: 'Agree a quiet signal for “I’m near tears”, and a place where the student can go without having to explain.',
    reaction: 'If tears or panic come',
    within: ['parting', 'masking', 'reassurance', 'family-worry'],
  },
  {
    ...BODY,
    id: 'ears',
    needs:
      /\b(?:(?:nois|sound)(?<!\b(?:makes|making|made) (?:silly |animal |odd |funny )?\w{4,5}(?=e?s\b))|loud|ears?\b|quiet|echo|music|sing(?!le)|band\b|drum|volume|voices|bell\b|bang|tune)/i,
    title: 'When sound hurts',
    framing: 'A sound that others barely notice can be painful. Believe the reaction, and start with the room.',
    messages: ['This hurts', 'I can’t think with all this going on'],
    causes: [
      'Echo and several sounds at once may be adding up, with no way to get further from them.',
      'Sensitivity often rises with tiredness, so the same place can be bearable one day and too much the next.',
    ],
    teach: 'Let the student try ear defenders and a quieter spot, and practise getting either without having to ask.',
    act: 'Turn down the source or walk with the student to somewhere quieter. Let them cover their ears. If it is a fire alarm, leave together at once.',
    say: 'It’s too much in here. Let’s find somewhere quieter.',
    staff:
      'Agree a quieter, supervised place that the student can use. Warn before planned noise, keep ear defenders within reach and never ask the student to get used to it.',
    script: [
      'Some sounds feel too strong for me.',
      'I can cover my ears or move somewhere quieter.',
      'An adult will try to warn me before loud times.',
    ],
    question: 'What could the student hear that you had stopped noticing?',
    ask: 'Which sounds are the worst, and where is it easier?',
    next: 'Before the next loud activity, tell the student privately and offer ear defenders or a spot near the door.',
  },
  {
    ...DISTRESS,
    id: 'swearing',
    title: 'Strong words',
    framing:
      'Strong language is often the last speech left when a student feels cornered. It can hurt, and it is rarely the whole message.',
    messages: ['Back off, I’m at my limit', 'I’d rather look angry than look stuck'],
    causes: [
      'Being corrected in front of peers may leave no way to back down with dignity.',
      'Under stress, automatic words come more easily than careful ones.',
    ],
    teach:
      'Agree a phrase that the student would really use, such as “I need a minute”, and show that it works every time.',
    act: 'Answer the feeling and leave the wording until later. Lower your voice, move on and give time. Check on anyone the words were aimed at.',
    say: 'I can hear you’ve had enough. Take a minute. We’ll talk later.',
    staff:
      'Give corrections privately. Talk about the effect of the words once calm, and give the adult involved a moment to recover too.',
    script: [
      'Sometimes I feel cornered or fed up.',
      'I can say or show, “I need a minute.”',
      'An adult will give me that minute and listen later.',
    ],
    question: 'If you set the wording aside, what was the student telling you?',
    ask: 'What did you need me to know just then?',
    next: 'Next time, give the instruction privately with its reason, then step away and allow a minute for it.',
    reaction: 'If strong words come',
    within: ['tics'],
  },
  {
    ...DISTRESS,
    id: 'masking',
    needs: /\b(?:home|after school|evening|car\b|gate|pick.?up|m[uoa]m says|dad says|parents)/i,
    title: 'Holding it in all day',
    framing:
      'Seeming fine at school and falling apart afterwards are often the same story. The effort of coping is being paid for later.',
    messages: ['I use everything I have to get through the day', 'I only let go where I feel safest'],
    causes: [
      'Support may go only to students whose distress shows.',
      'Copying others and hiding discomfort all day is exhausting.',
    ],
    teach:
      'Go through the timetable together, marking what drains and what restores, and agree a private signal for “less, please”.',
    act: 'When the student goes quiet or very careful, offer a low-key job or a rest without waiting to be asked.',
    say: 'You don’t have to be fine. Would a quiet five minutes help?',
    staff:
      'Believe the family’s account. Timetable two rests a day, lighten the last half hour and ask weekly how the evenings are.',
    script: [
      'School can use a lot of my energy, even when it does not show.',
      'I can rest before I run out.',
      'An adult will believe me when I say it is hard.',
    ],
    question: 'What might it be costing the student to look fine?',
    ask: 'Which parts of the day take the most out of you?',
    next: 'Go through the timetable with the student, and put a ten-minute rest after the part that drains them most.',
  },
  {
    ...DISTRESS,
    id: 'attendance',
    needs: /\b(?:attend|absen|car\b|miss|morning|refus|days|come in|monday)/i,
    title: 'Getting through the door',
    framing:
      'Trouble coming in is usually “I can’t” more than “I won’t”. The distress is real even if it seems to lift later.',
    messages: ['I can’t face what is waiting for me in there', 'I don’t know how today will go'],
    causes: [
      'The entrance may be crowded, or one lesson or relationship may be dreaded. Ask about bullying.',
      'Worry can cause real sickness and pain, and it is often stronger after time away.',
    ],
    teach:
      'Sort the parts of the school day into “fine”, “hard” and “too hard” together. Plan one small step that the student picks, and a short answer for anyone who asks questions.',
    act: 'One familiar adult waits quietly with the student, wherever they have stopped, and everyone else steps back. Offer something familiar to do first. Nobody is carried or pulled in.',
    say: 'I’m glad to see you. We’ll only do the first bit.',
    staff:
      'Keep the same greeter and first ten minutes every day. Nobody asks where the student has been or hands over a backlog, and each step is planned with the student and family.',
    script: [
      'Coming into school can feel very hard.',
      'I can start with one small, quiet thing.',
      'An adult will meet me and tell me the plan.',
    ],
    question: 'Which part of the day might the student be dreading, and how could you find out?',
    ask: 'Which part of the day is hardest to think about?',
    next: 'Arrange for the same adult to meet the student at a quiet door, with something familiar to do first.',
  },
  {
    ...DISTRESS,
    id: 'self-criticism',
    title: 'Hard on themselves',
    framing:
      'Harsh words about themselves often follow years of finding things harder than others seem to. Take them seriously.',
    messages: ['I’m ashamed that this is hard', 'If I say it first, it will hurt less'],
    causes: [
      'The student may hear far more correction than recognition, or see their work compared.',
      'One setback can feel like proof about their whole self.',
    ],
    teach:
      'Practise swapping a verdict for a request, such as “This bit is hard, show me”, and keep a folder of things that have become easier.',
    act: 'Acknowledge the feeling before any reassurance, then name one true thing they did. Any talk of self-harm or not wanting to live goes to the safeguarding lead at once.',
    say: 'That sounds horrible to feel. This part is hard, and I’ll do it with you.',
    staff:
      'Each adult notices one specific success a day, privately. Tell the pastoral lead if the low mood spreads or lasts.',
    script: [
      'When things are hard, I can feel bad about myself.',
      'I can say or show, “This bit is hard.”',
      'An adult will help, and remind me what I can do.',
    ],
    question: 'What does the student hear about themselves in an ordinary day here?',
    ask: 'Which bit made you feel that way?',
    next: 'When you next hear it, stop and say “That sounds horrible to feel”, then look at the hard part together.',
    reaction: 'If they put themselves down',
    amends: 'Tell the pastoral lead what the student said about themselves, and listen out for it again.',
  },
];
