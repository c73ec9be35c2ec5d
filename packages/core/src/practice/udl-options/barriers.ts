import { says } from '../triggers/cues';
import { CIRCUMSTANCES } from './circumstances';
import type { Barrier } from './option';

/**
 * What teachers expect to get in the way, restated as something in the design, with a way round it. Narrowest first.
 * `{words}` are those that the cue found, and `{mention}` is all that the teacher said of it.
 */
export const BARRIERS: readonly Barrier[] = [
  ...CIRCUMSTANCES,
  {
    id: 'colour',
    cue: says('colou?r deficien\\w+|colou?r[- ]?(?:blind\\w*|vision)'),
    phrases: ['a colour-blind pupil'],
    label: 'Colour',
    text: 'Anything shown by colour alone can be lost to a colour-blind pupil.',
    option: { udl: '1.2', text: 'Give everything that is coloured a letter, symbol or pattern as well.' },
  },
  {
    id: 'sight',
    cue: says(
      'albinism|nystagmus|CVI|large print|visual(?:ly)?[- ]impair\\w*|(?<!colou?r[- ]?)blind|low vision|sight\\w*|braille|VI',
    ),
    phrases: ['a visually impaired pupil'],
    label: 'Seeing',
    text: 'Small print and silent demonstrations shut out a pupil with low vision.',
    option: {
      udl: '1.1',
      text: 'Say aloud all that you show, offer large, high-contrast or touchable versions, and keep equipment in fixed places.',
    },
  },
  {
    id: 'signing',
    cue: says('BSL|ASL|ISL|NZSL|auslan|makaton|l[aá]mh|key word sign|sign language|signing|uses signs?'),
    phrases: ['one uses sign language'],
    label: 'Signing',
    text: 'A lesson that runs on speech alone shuts out a pupil who signs.',
    option: {
      udl: '5.4',
      text: 'Find out the signs for today’s key words in the pupil’s own system and use them with everyone. Allow time for signing, and count a signed answer the same as a spoken one.',
    },
  },
  {
    id: 'hearing',
    cue: says("deaf\\w*|hearing|cochlear|lip-?read\\w*|radio aid|can['’]?t hear|echo\\w*|acoustics"),
    phrases: ['a deaf pupil', 'the hall is echoey'],
    label: 'Hearing',
    text: 'Spoken information is lost when it is hard to hear.',
    option: {
      udl: '1.2',
      text: 'Gather pupils where they can see your face, use any hearing equipment, and pair each instruction with a written word, picture or signal.',
    },
  },
  {
    id: 'wheelchair',
    cue: says(
      'standing frame|power ?chair|prosthetic leg|hypermobil\\w+|walking frame|spina bifida|muscular dystrophy|in a (?:cast|sling|boot)|injur\\w+|wheelchair|mobility|cerebral(?!.*\\b(?:hand|arm))|crutches|physical(?:ly)? disab\\w+|walker|broken (?:leg|arm)',
    ),
    phrases: ['one wheelchair user'],
    label: 'Access',
    text: 'A task set up only for standing and walking shuts out a pupil who moves differently.',
    option: {
      udl: '4.1',
      text: 'Keep routes clear and equipment within reach, show a seated version to everyone, and ask the pupil what works.',
    },
  },
  {
    id: 'coordination',
    cue: says('dyspraxi\\w*|DCD|co-?ordination|gross motor|clums\\w+'),
    phrases: ['a pupil with dyspraxia'],
    label: 'Coordination',
    text: 'Planning a new movement takes effort that others spend on the goal.',
    option: {
      udl: '4.2',
      text: 'Show each movement slowly, one part at a time, and offer larger equipment, more room and extra tries.',
    },
  },
  {
    id: 'sharp',
    cue: says('kni(?:fe|ves)|sharp|blades?'),
    phrases: ['using knives'],
    label: 'Sharp or hot equipment',
    text: 'A tool that could hurt makes some pupils freeze and others rush.',
    option: {
      udl: '4.2',
      text: 'Show the safe grip first, start with soft things and safer tools, and keep first tries beside an adult. Supervise every use.',
    },
  },
  {
    id: 'hands',
    cue: says(
      'tremors?|arthritis|limb difference|hemiplegi\\w+|(?:shaky|weak|unsteady) hands?|broken (?:wrist|hand|finger)|protractors?|rulers?|compasses|pencil control|motor|(?:one|left|right)[- ]hand\\w*|sore fingers|scissors|threading|tying (?:knots|laces|string)|fiddly|grip|cutting',
    ),
    phrases: ['cannot hold a pencil properly', 'fine motor difficulties'],
    label: 'Handling',
    text: 'Small, fiddly equipment tests the hands in place of the goal.',
    option: {
      udl: '4.2',
      text: 'Offer larger or easier-grip equipment, a non-slip surface and some parts ready prepared.',
    },
  },
  {
    id: 'language',
    cue: says(
      'EAL/D|emergent bilinguals?|(?:ukrainian|syrian|polish) (?:children|pupils|students)|(?:just|recently) (?:arrived|came) from|EAL|ELLs?|ELs|MLs|ESL|ESOL|new to english|english (?:language )?learners?|english as an?|(?:little|no|limited) english|multilingual|bilingual|newly arrived|newcomers?|new arrivals?|speaks? (?:only )?(?:\\w+ at home|spanish|arabic|ukrainian|polish|urdu)',
    ),
    phrases: ['pupils new to English'],
    label: 'English',
    text: 'If meaning is carried by English alone, pupils who are learning it cannot show what they understand.',
    option: {
      udl: '2.3',
      text: 'Share {keyWords} beforehand with pictures and a home-language version, and let pupils think and rehearse in any language.',
    },
  },
  {
    id: 'stimming',
    cue: says('stim\\w*|rocks?(?= and|$)|rocking|hums?|humming|flap\\w*|chew\\w*'),
    phrases: ['he rocks and hums', 'chews everything'],
    label: 'Moving to stay settled',
    text: 'A lesson with no room for rocking, humming or chewing takes away what helps some pupils to stay settled.',
    option: {
      udl: '7.4',
      text: 'Let harmless movement and sound carry on, keep safe things to hold or chew to hand, and offer a quieter seat to anyone who is distracted.',
    },
  },
  {
    id: 'explaining',
    cue: says('(?:explain|justify)\\w*|reasoning|one[- ]word answers|into words|elaborat\\w+'),
    phrases: ['they cannot explain their thinking', 'answers are very short'],
    label: 'Putting thinking into words',
    text: 'A pupil can understand an idea and still not have the sentences for it.',
    option: {
      udl: '5.3',
      text: 'Let pupils point to or draw their thinking first, then offer “I know … because …” to rehearse with a partner.',
    },
  },
  {
    id: 'worded',
    cue: says('word(?:ed|y)? (?:problems?|questions?)|exam questions?|command words'),
    phrases: ['word problems throw them'],
    label: 'Worded questions',
    text: 'The wording of a question can hide a task that pupils could do.',
    option: {
      udl: '2.1',
      text: 'Read each question aloud, and have pupils draw or retell it and ring what it asks before they start.',
    },
  },
  {
    id: 'asking',
    cue: says('ask(?:ing)? for help|masks|masking|under the radar|pretends? to'),
    phrases: ['will not ask for help'],
    label: 'Asking for help',
    text: 'If help has to be asked for aloud, some pupils go without.',
    option: {
      udl: '8.5',
      text: 'Give everyone a card to turn over for help, and check in with each table early, asking “Show me where you are.”',
    },
  },
  {
    id: 'rushing',
    cue: says(
      'show (?:their )?work|races? (?:to finish|through)|rush\\w*|careless|(?:don.?t|never|not) check\\w*|show (?:their )?working',
    ),
    phrases: ['they rush and make slips'],
    label: 'Checking as they go',
    text: 'If finishing looks like the goal, pupils have no reason to stop and check.',
    option: {
      udl: '6.4',
      text: 'Set fewer items, and stop after the first for everyone to check it against two things on the board.',
    },
  },
  {
    id: 'fasting',
    cue: says('fasting|ramadan'),
    phrases: ['several are fasting'],
    label: 'Fasting',
    text: 'Pupils who are fasting may have less energy, especially late in the day.',
    option: {
      udl: '7.4',
      text: 'Offer everyone a seated or gentler way to take part, and ask nobody to eat or drink.',
    },
  },
  {
    id: 'hungry',
    cue: says('hungry|hunger|(?:no|without|miss\\w*) breakfast'),
    phrases: ['some come in hungry'],
    label: 'Hunger',
    text: 'A hungry pupil has little attention to spare.',
    option: {
      udl: '7.4',
      text: 'Quietly arrange food that is safe for any hungry pupil before the work starts.',
    },
  },
  {
    id: 'dark',
    cue: says('lights? (?:being |going |are |go )?(?:off|out)|the dark|darkness'),
    phrases: ['scared of the dark'],
    label: 'A darkened room',
    text: 'Sudden darkness can frighten a pupil out of the lesson.',
    option: {
      udl: '7.4',
      text: 'Keep the room lights on, and shade any lamp work with a box or screen. Say beforehand if the light will change at all.',
    },
  },
  {
    id: 'comments',
    cue: says(
      'laugh at|make fun|mock each other|n[- ]word|racist|slurs?|strong (?:views|opinions)|(?:make|makes|making|unkind|rude|sexist|racist|inappropriate) (?:comments|remarks|jokes)|banter|teas(?:e|ing)',
    ),
    phrases: ['some will make comments'],
    label: 'Hurtful comments',
    text: 'One remark can make a topic unsafe for others to talk about.',
    option: {
      udl: '9.4',
      text: 'Agree beforehand how the class talks about people, take first thoughts in writing, and answer a hurtful remark briefly, then follow up in private.',
    },
  },
  {
    id: 'role-play',
    cue: says('role[- ]?play\\w*|acting (?:it|things) out'),
    phrases: ['they dislike role play'],
    label: 'Role play',
    text: 'Having to act a part can shut out pupils who understand the idea.',
    option: {
      udl: '5.1',
      text: 'Use written or pictured situations to sort and advise on, so that nobody has to act.',
    },
  },
  {
    id: 'hush',
    cue: says('(?:stay|keep|be) (?:quiet|silent)|(?:exams?|testing) next door'),
    phrases: ['we have to stay quiet'],
    label: 'A quiet room',
    text: 'When the room must stay quiet, pupils who think by talking or moving lose their usual way in.',
    option: {
      udl: '4.1',
      text: 'Let pairs talk on paper, and spread the task round the walls so that anyone can stand and move without noise.',
    },
  },
  {
    id: 'two-classes',
    cue: says('(?:two|three|\\d) (?:classes|year groups|grades)|multi[- ]?(?:grade|age)|composite|split class'),
    phrases: ['two year groups in one room'],
    label: 'More than one year group',
    text: 'One pitch will not suit every year group, and one group waits while you teach another.',
    option: {
      udl: '8.2',
      text: 'Open together, then set the same task at two depths, with a picture card that one group can follow while you are with the other.',
    },
  },
  {
    id: 'belief',
    cue: says('JW|jehovah\\S*|muslims?|christians?|sikhs?|hindus?|jewish|religio\\w+|faiths?|beliefs?'),
    phrases: ['one family has religious objections'],
    label: 'Faith and belief',
    text: 'Part of a lesson can ask for something that a pupil’s faith or family does not allow.',
    option: {
      udl: '8.4',
      text: 'Ask the pupil or family beforehand what they can join in with, and offer everyone a second way to reach the same goal.',
    },
  },
  {
    id: 'shortage',
    cue: says(
      'only one (?:sink|set|tap|computer)|(?:projector|printer|\\w*board|internet) (?:is )?(?:dead|down|broken)|unreliable|only \\d+ (?:working )?(?!min)\\w+s|no (?:calculators|sink|devices|internet)|(?:not|never) charged|forg[eo]t (?:their )?(?:kit|equipment|pens?)|not enough (?!time)\\w+|to go a?round|log(?:ging)?[- ]?(?:in|on)s?|wi-?fi|passwords',
    ),
    phrases: ['too few devices to go round', 'the laptops are unreliable'],
    label: 'Equipment',
    text: 'Pupils lose the thread while they wait for equipment that is shared or not working.',
    option: {
      udl: '4.2',
      text: 'Set up the equipment beforehand, show the order of turns, and have a paper version of the task for anyone who is waiting.',
    },
  },
  {
    id: 'contact',
    cue: says('be(?:ing)? touched|physical contact|personal space|hold(?:ing)? hands'),
    phrases: ['dislikes being touched'],
    label: 'Touch',
    text: 'A task that needs touch or closeness shuts out pupils who cannot bear it.',
    option: {
      udl: '7.4',
      text: 'Show a version with no contact as well, and have pupils ask first and take no for an answer.',
    },
  },
  {
    id: 'notation',
    cue: says('notation|read(?:ing)? music|(?<!half )symbols'),
    phrases: ['cannot read notation'],
    label: 'Notation',
    text: 'Symbols that have not been taught stand between pupils and the task.',
    option: {
      udl: '2.2',
      text: 'Write the plain name beside each symbol, and let anyone work from the names or by copying you.',
    },
  },
  {
    id: 'scales',
    cue: says('scales?(?! of)'),
    phrases: ['they read the wrong scale'],
    label: 'Reading a scale',
    text: 'A crowded scale is easy to start from the wrong end.',
    option: { udl: '2.2', text: 'Enlarge the scale, mark its zero with an arrow, and count up from there together.' },
  },
  {
    id: 'reading',
    cue: says(
      "(?:their|his|her) (?:letters|sounds)|phonics|non-?readers?|(?<!not |n['’]t )read(?:ing|ers?)?(?! (?:the wrong|music|notation))|(?:can['’]?t|cannot) read(?! (?:music|notation))|dyslexi\\w*|decod\\w+|literacy|text[- ]heavy|(?:dense|long) texts?|wordy",
    ),
    phrases: ['cannot access the text', 'some find reading hard', 'dyslexic pupils'],
    label: 'Print',
    text: 'If the ideas are only in print, decoding decides who gets to them.',
    option: {
      udl: '2.2',
      text: 'Read aloud anything that pupils need, and give it in short, well-spaced chunks that anyone can hear again.',
    },
  },
  {
    id: 'long-answers',
    cue: says(
      '\\d{1,2}[- ]mark\\w*|essays?|(?:long|extended) (?:\\w+ )?(?:answers?|writing)|planning|organi[sz]\\w+ (?:their )?(?:ideas|writing|thoughts)|structur\\w+',
    ),
    phrases: ['long exam answers put them off'],
    label: 'Long answers',
    text: 'A long answer asks pupils to find, order and write ideas all at once.',
    option: {
      udl: '6.3',
      text: 'Have pupils put one idea on each slip and order the slips, then build the answer one part at a time.',
    },
  },
  {
    id: 'typing',
    cue: says('(?<!voice )typing|keyboard skills'),
    phrases: ['typing is slow'],
    label: 'Typing',
    text: 'Slow typing uses up the time meant for thinking.',
    option: { udl: '5.2', text: 'Give a starter file, so that pupils change and arrange more than they type.' },
  },
  {
    id: 'writing',
    cue: says(
      'voice typing|speech[- ]to[- ]text|scrib\\w+|only draws?|pen(?:cil)? to paper|copy (?:from|off) the board|letter formation|(?<!essay |extended )writ\\w+|copying|handwriting|dysgraphi\\w*|spelling|recording',
    ),
    phrases: ['will not put pen to paper', 'reluctant writers', 'handwriting is slow'],
    label: 'Writing',
    text: 'If writing is the only way to answer, it hides what pupils know.',
    option: {
      udl: '5.2',
      text: 'Print anything that would be copied, and let anyone dictate, type or arrange ready-made words.',
    },
  },
  {
    id: 'vocabulary',
    cue: says('vocab\\w*|terminology|key ?words|technical (?:words|terms)|jargon'),
    phrases: ['lots of new vocabulary'],
    label: 'New words',
    text: 'Too many new words at once crowd out the idea.',
    option: {
      udl: '2.1',
      text: 'Give each pupil a small picture glossary before the lesson, and accept everyday words while the new ones settle.',
    },
  },
  {
    id: 'spoken-language',
    cue: says('DLD|SLCN|speech (?:and|&) language|language (?:delay|needs|difficult\\w+|disorder)'),
    phrases: ['speech and language needs'],
    label: 'Spoken language',
    text: 'Fast, long speech is gone before some pupils have made sense of it.',
    option: {
      udl: '2.5',
      text: 'Use short sentences with a gesture or picture, wait ten seconds, and accept pointing as an answer.',
    },
  },
  {
    id: 'literal',
    cue: says('black and white|face value|literal\\w*|figurative|sarcasm|inference'),
    phrases: ['some take things literally'],
    label: 'Hidden meanings',
    text: 'Meanings that are only implied leave literal thinkers guessing.',
    option: {
      udl: '2.1',
      text: 'Say when words are not meant literally, and show what they say beside what they mean.',
    },
  },
  {
    id: 'speed',
    cue: says('timed|time pressure|slow(?:er)? process\\w+|processing|need\\w* (?:more|extra) time|work slowly'),
    phrases: ['timed tests upset them'],
    label: 'Time pressure',
    text: 'Time pressure measures speed and nerves, not understanding.',
    option: {
      udl: '7.4',
      text: 'Use no timers or races, wait ten seconds after a question, and count a few careful answers as enough.',
    },
  },
  {
    id: 'slip',
    cue: says(
      'instead of|(?:they|some|most|many|lots|half|kids|pupils|students) (?:just|always|keep|still|tend to) (?!think|believe|assume|talk|chat|shout|call|sit|get|want|need|leav|giv|copy|ask|do\\b|don|can\\b|won|struggl|hate|switch|zone|count on|rush|mess|argu)\\w+ \\w+|forg[eo]t\\w* (?:to|the) (?!bring|instr|steps)\\w+|wrong way round',
    ),
    phrases: ['they just add the tops and bottoms'],
    label: 'A familiar slip',
    text: 'You note: “{mention}”. A habit like that lasts until pupils see for themselves where it fails.',
    option: {
      udl: '3.2',
      text: 'Put an example with that slip (“{mention}”) beside a correct one. Pupils find the difference, and write a one-line check to use on every answer.',
    },
  },
  {
    id: 'retention',
    cue: says(
      '(?:remember|retain|recall|forg[eo]t)\\w* (?:\\w+ )?(?:quot\\w+|facts|dates|formula\\w*|anything|everything|it all|last (?:week|lesson|term|year))|retention|doesn.?t stick',
    ),
    phrases: ['they forget it all by next lesson'],
    label: 'Remembering',
    text: 'If the task depends on recalling earlier work, pupils who cannot are shut out of today’s thinking.',
    option: {
      udl: '3.4',
      text: 'Start with three unmarked recall questions, show the answers, and leave the few facts or quotations that today needs on a card.',
    },
  },
  {
    id: 'memory',
    cue: says(
      'recall|memory|forget\\w*(?! (?:to|the|their)\\b)|(?<!hear )instructions|directions|multi[- ]?step|remember\\w*|retain\\w*|lose (?:track|their place)|sequencing|steps',
    ),
    phrases: ['they forget instructions'],
    label: 'Holding steps in mind',
    text: 'Steps that are only spoken must be held in mind while the work is done.',
    option: {
      udl: '6.3',
      text: 'Give the steps as a numbered picture strip that stays beside each pupil, to tick off.',
    },
  },
  {
    id: 'misconception',
    cue: says(
      'misconceptions?|(?:some|they|many|most|lots|half|pupils|students|children) (?:still |often |all )?(?:think|believe|assume)(?! they|.{0,30}(?:boring|pointless|babyish|stupid|dumb))|think that(?! they)|stereotyp\\w+',
    ),
    phrases: ['a misconception about it'],
    label: 'An idea they already hold',
    text: 'You note: “{mention}”. An idea that pupils already hold will outlast being told otherwise.',
    option: {
      udl: '3.1',
      text: 'Have pupils predict first, then show a case that their idea cannot explain, and ask what they think now.',
    },
  },
  {
    id: 'mix-ups',
    cue: says('mix\\w* up|confus\\w+|muddl\\w+'),
    phrases: ['they mix up the terms'],
    label: 'Look-alike ideas',
    text: 'Ideas that look alike blur together unless the difference is shown.',
    option: {
      udl: '3.2',
      text: 'Put the ideas that get mixed up side by side, mark the one difference, and have pupils sort examples before using them.',
    },
  },
  {
    id: 'speaking',
    cue: says(
      "being (?:asked|called on|picked|put on the spot)|cold[- ]call\\w*|(?:doesn.?t|don.?t|never) (?:speak|talk|answer|volunteer)|whakam[aā]|hands? up|eye gaze|uses? (?:a )?switch(?:es)?|speech (?:sound )?difficult\\w+|non-?speaking|(?:non|pre|minimally)[- ]?verbal|AAC|PECS|communication (?:book|board|device|aid)|talker|mutism|mute|shy|stammer\\w*|stutter\\w*|speak(?:ing)?(?= (?:in front|up|aloud|out)|$)|(?:won['’]?t|not) (?:speak|talk|read (?:out|aloud))|quiet (?:ones|pupils|students|girls)|presenting",
    ),
    phrases: ['some will not speak in front of the class'],
    label: 'Answering aloud',
    text: 'If speech is the only way to join in, some pupils’ thinking goes unseen.',
    option: {
      udl: '5.4',
      text: 'Let anyone answer by card, pointing, writing or device, or to one partner, and count each the same as speaking.',
    },
  },
  {
    id: 'watched',
    cue: says(
      "go first|too cool|body[- ]conscious|get(?:ting)? changed|laughed at|(?:won['’]?t|not) (?:take part|join in|participate)|perform\\w*|self[- ]conscious|embarrass\\w*|in front of|giggl\\w+|silly comments",
    ),
    phrases: ['some refuse to perform', 'embarrassment'],
    label: 'Being watched',
    text: 'Being watched by classmates can feel too risky to try.',
    option: {
      udl: '7.4',
      text: 'Agree how the class responds to each other, have everyone work at once, and let pupils share privately or pass.',
    },
  },
  {
    id: 'painful',
    cue: says(
      'was killed|(?:farm|car|road) (?:accident|crash)|burn(?:t|ed) down|drowned|heart attack|had a stroke|(?:seriously|very) (?:ill|sick|unwell)|overdose|^sensitive$|cancer|terminal\\w*|in hospital|suicide|self[- ]harm|funeral|tangi|sorry business|undocumented|deport\\w+|deployed|lost (?:their )?homes?|homeless|(?:is|are) sensitive|(?:family|families|relatives|grandparents|parents) (?:\\w+ ){0,2}(?:attended|affected|survivors|lived through)|(?:were|was) (?:flooded|evacuated)|young carers?|(?:sad|difficult|distressing) (?:topics?|content|stor\\w+)|close to (?:home|the bone)|prison|divorc\\w+|passed away|lost (?:his|her|their|a) (?!place)\\w+|eating disorders?|adopted|foster\\w*|fled|refugees?|trauma\\w*|bereave\\w+|(?:bad|difficult|personal) experiences?|sensitive (?:topic|subject|issue)s?|upsetting|triggers?|in care|looked[- ]after|died',
    ),
    phrases: [
      'the topic may be upsetting for one child',
      'something similar happened in her family',
      'a child has had a bad experience',
    ],
    label: 'Personal experience',
    text: 'A pupil with a painful experience may be reminded of it without warning.',
    option: {
      udl: '7.4',
      text: 'Tell those concerned what is coming, ask nobody to share their own story, agree a way to step out, and pass any disclosure to your safeguarding lead.',
    },
  },
  {
    id: 'squeamish',
    cue: says('squeam\\w+|faint\\w*|gross\\w*'),
    phrases: ['one is squeamish about blood'],
    label: 'Squeamishness',
    text: 'Realistic pictures or descriptions can make a pupil feel ill.',
    option: {
      udl: '7.4',
      text: 'Say what is coming, use simple diagrams, and let anyone look away. A pupil who feels faint lies down, with an adult beside them.',
    },
  },
  {
    id: 'allergy',
    cue: says(
      'stoma|feeding tube|concussion|migraines?|cystic fibrosis|sickle cell|catheter|co?eliac|gluten|anaphyla\\w+|epi-?pen|heart condition|seizures?|eczema|allerg\\w+|asthma|diabet\\w+|epilep\\w+|dietary|medical',
    ),
    phrases: ['allergies'],
    label: 'Health',
    text: 'Ordinary materials or activities may be unsafe for someone in the class.',
    option: {
      udl: '7.4',
      text: 'Check each pupil’s health plan against the lesson beforehand, and choose materials and activities that the whole class can use.',
    },
  },
  {
    id: 'fear',
    cue: says(
      '(?:fear|afraid|scared|frightened|terrified|petrified|phobia) of (?!(?:getting|being|making|looking|fail|mistakes|speaking|reading|maths?))\\w+',
    ),
    phrases: ['fear of water'],
    label: 'Fear',
    text: 'A real fear takes all of a pupil’s attention, and pressure makes it grow.',
    option: {
      udl: '8.2',
      text: 'Offer small stages that start with watching, and let each pupil decide when to take the next.',
    },
  },
  {
    id: 'mess',
    cue: says('glue|clay|touch(?:ing)?|feel of|slim[ey]|mess(?:y)?|tactile|textures?|sticky|dirty|wet hands'),
    phrases: ['one hates messy hands'],
    label: 'Mess and touch',
    text: 'Some textures are too uncomfortable to think through.',
    option: {
      udl: '4.2',
      text: 'Put out gloves, long-handled tools and a damp cloth, and let anyone wash at any time.',
    },
  },
  {
    id: 'smell',
    cue: says('smell\\w*|fumes|odou?rs?'),
    phrases: ['the smell bothers some'],
    label: 'Smell',
    text: 'A strong smell can make it impossible to stay and think.',
    option: { udl: '7.4', text: 'Warn of the smell, air the room, and keep a place near a window or door for anyone.' },
  },
  {
    id: 'leaving',
    cue: says('runners?|run\\w* off|bolts?|abscond\\w*|elop\\w+|wander\\w*'),
    phrases: ['runners'],
    label: 'Staying with the group',
    text: 'Unclear boundaries, and no agreed way to get space, make leaving the only way out.',
    option: {
      udl: '7.4',
      text: 'Show the boundary, name the adult to stay near, and agree a safe place for a break within that adult’s sight.',
    },
  },
  {
    id: 'noise',
    cue: says(
      'compressors?|extractors?|\\w*mowers?|drilling|traffic(?! light)|planes overhead|clank\\w*|whirr\\w*|screech\\w*|hammering|road ?works|construction (?:outside|next door)|hand dryers?|popping|bangs?|open[- ]plan|building work|sharing the (?:gym|hall)|ear defenders|nois\\w+|(?<!out )loud|sensory|overwhelmed|overload\\w*|overstimul\\w+|bright',
    ),
    phrases: ['sensitive to noise'],
    label: 'Noise',
    text: 'Noise and bustle can fill a pupil’s attention before the lesson does.',
    option: {
      udl: '7.4',
      text: 'Keep a quieter spot and ear defenders open to anyone, and give notice before anything loud.',
    },
  },
  {
    id: 'setbacks',
    cue: says(
      'when (?:stuck|it gets hard)|leaves (?:the room|when|class)|tears? up|flips? (?:out|tables)|melts? down|upset (?:when|if)|hides?|cries|tears|walks? out|storms? \\w+|perfection\\w*|gives? up|giving up|frustrat\\w+|meltdowns?|resilience|(?:hates?|fears?|upset by) errors|rip\\w* up|shuts? down',
    ),
    phrases: ['cries when the work is hard', 'they give up when it goes wrong'],
    label: 'When it goes wrong',
    text: 'If only a finished, right result counts, a setback feels like the end.',
    option: {
      udl: '9.1',
      text: 'Show a slip of your own and what you did next, call the first try a test, and agree a way to take a break.',
    },
  },
  {
    id: 'worry',
    cue: says(
      'looks? (?:too )?(?:hard|difficult)|freezes? (?:up|when|at)|(?:decided|convinced) (?:that )?they|(?:think|say|believe) they(?: are|.re)? (?:can.?t|cannot|bad|rubbish|no good)|copy (?:off )?each other|fixed mindset|anxi\\w+|phobia|panic\\w*|worr\\w+|confiden\\w+|(?:getting|be|being) (?:it |things )?wrong|mistakes?|fear\\w*|afraid|scared|nervous|self[- ]esteem',
    ),
    phrases: ['they think they are no good at it', 'worry about getting it wrong', 'maths anxiety'],
    label: 'Fear of mistakes',
    text: 'If first tries are public, avoiding a mistake matters more than learning.',
    option: {
      udl: '7.4',
      text: 'Begin with something that everyone can do, keep first tries private, and let pupils check with a partner before sharing.',
    },
  },
  {
    id: 'losing',
    cue: says('when (?:s?he|they) loses?|losing|competitive\\w*|winning|sore losers?'),
    phrases: ['arguments about losing'],
    label: 'Winning and losing',
    text: 'When there are winners, the result can swamp the learning.',
    option: {
      udl: '8.4',
      text: 'Score against each pupil’s own last try, or add everyone’s scores to one class total.',
    },
  },
  {
    id: 'calling-out',
    cue: says(
      'talk\\w* (?:constantly|non-?stop|a lot)|talkative|answers? everything|chat(?:ter|ting)|call\\w* out|shout\\w* out|blurt\\w*|interrupt\\w*|chatty|talk\\w* over|impulsiv\\w+',
    ),
    phrases: ['lots of calling out'],
    label: 'Waiting to speak',
    text: 'One voice at a time means a long wait for pupils who are bursting with an idea.',
    option: {
      udl: '4.1',
      text: 'Have everyone answer at once by showing or telling a partner, and give slips for parking other thoughts.',
    },
  },
  {
    id: 'waiting',
    cue: says(
      'one teacher|2\\d (?:kids|students|pupils|children)$|(?:no|without (?:an?|my)) (?:TA|EA|SNA|LSA|SLSO|aide|para\\w*|teacher aide|support|co-?teacher)|(?:TA|EA|SNA|LSA|aide|para|co-?teacher)(?:.s| is| only)? (?:off|out|away|absent|sick|only|shared|pulled|leaves|until)|on my own|[3-6]\\d (?:kids|students|pupils|children|in the)|wait\\w*|queu\\w+|(?:one|only) adult|no TA|large class|class of \\d+',
    ),
    phrases: ['waiting for help'],
    label: 'Waiting for help',
    text: 'Pupils lose the thread while they wait for one adult.',
    option: {
      udl: '6.2',
      text: 'Give a help card to put out, a worked example to check, and one thing to get on with meanwhile.',
    },
  },
  {
    id: 'attention',
    cue: says(
      "attention|focus\\w*|ADHD|distract\\w+|concentrat\\w+|drift\\w*|off[- ]task|switch off|zone out|(?:don['’]?t|not) listen\\w*",
    ),
    phrases: ['short attention spans', 'several pupils with ADHD'],
    label: 'Long stretches',
    text: 'Attention fades in a long stretch with nothing to do and no end in sight.',
    option: {
      udl: '6.4',
      text: 'Show the lesson’s parts as a strip to tick, and give something to do or show every few minutes while you explain.',
    },
  },
  {
    id: 'movement',
    cue: says(
      'climbing the walls|stuck in(?:side|doors)|cooped up|(?:wet|indoor) (?:play|break|lunch|recess)|bouncing|wiggl\\w+|antsy|squirrel+y|fidget\\w*|restless|sit(?:ting)?(?! (?:near|with|next|together|at the back))|move(?:ment)?|energetic|high energy|lively|hyper\\w*|wriggl\\w+|out of (?:their )?seats?',
    ),
    phrases: ['cannot stay in his seat', 'need to move a lot'],
    label: 'Keeping still',
    text: 'Staying in one position uses up the effort of pupils who think better on the move.',
    option: {
      udl: '4.1',
      text: 'Let anyone stand, kneel or hold a fidget, and build in a reason to move between parts.',
    },
  },
  {
    id: 'tired',
    cue: says(
      'stamina|tires|(?:AC|air ?con\\w*) (?:is )?(?:broken|out)|work\\w* (?:nights|late|shifts)|up (?:all night|late)|asleep|exhausted|shattered|fried|drained|knackered|after school|P[56]|mocks|heat ?wave|(?:too|very|so) hot|hot room|^hot|no (?:air ?con\\w*|AC|shade)|fri(?:day)? pm|end of (?:the )?(?:day|term|week)|double(?: lesson| period| on)|period [56]|tired\\w*|sleepy|first period|(?<!missed |away |absent |from |since )last (?:period|lesson)|friday afternoon|fatigue',
    ),
    phrases: ['tired by the afternoon'],
    label: 'Low energy',
    text: 'Tired pupils have little to spare for a demanding start.',
    option: {
      udl: '7.4',
      text: 'Start gently, keep each part short with its end in sight, and let anyone rest or stretch between parts.',
    },
  },
  {
    id: 'phones',
    cue: says('phones?'),
    phrases: ['phones'],
    label: 'Phones',
    text: 'A phone within reach competes with any task that has gaps in it.',
    option: {
      udl: '7.4',
      text: 'Agree one place for phones, apart from any used as an aid, and have a task waiting as pupils arrive.',
    },
  },
  {
    id: 'change',
    cue: says(
      'subs?|reliever|relief teacher|cover teacher|(?:different|new) room|first time in|what(?: is|.s) (?:coming|next)|surprises|(?:supply|substitute) teacher|transitions?|routines?|changes?|unpredictab\\w+|uncertain\\w*|tidy\\w*|pack\\w* (?:up|away)|clean[- ]?up',
    ),
    phrases: ['transitions are hard', 'tidying up is chaos'],
    label: 'Changes',
    text: 'Unannounced changes of activity take attention and can be distressing.',
    option: {
      udl: '7.4',
      text: 'Show the order of the lesson, give two minutes’ notice of each change, and give each pupil one clear job during it.',
    },
  },
  {
    id: 'autistic',
    cue: says('autis\\w+|ASD|ASC'),
    phrases: ['two autistic pupils'],
    label: 'Unstated expectations',
    text: 'Expectations that are left unsaid make autistic pupils guess.',
    option: {
      udl: '8.1',
      text: 'Show a finished example, and say exactly how much to do, with whom, and what comes next.',
    },
  },
  {
    id: 'demands',
    cue: says('PDA|demand avoid\\w+|(?<!school )refus\\w+|defian\\w+|oppositional'),
    phrases: ['demand avoidance'],
    label: 'Direct demands',
    text: 'A task with only one way in can feel like a threat, and leave “no” as the only choice.',
    option: { udl: '7.1', text: 'Offer two ways to start, put as an invitation, and step back while pupils decide.' },
  },
  {
    id: 'groups',
    cue: says(
      'hogs?|wind each other up|(?:sit|work) (?:near|with|next to|beside) each other|can\\S* be (?:together|near)|cliques?|bicker\\w*|squabbl\\w+|feud\\w*|work with (?:any\\w+|others|each other)|work(?:ing)? (?:alone|together)|tak\\w+ turns|left out|takes? over|group ?work|groups|team ?work|social\\w*|partners?|friendships?|argu\\w+(?! about losing)|dominat\\w+|turn[- ]taking|sharing|fall\\w* out|group (?!of\\b)\\w+',
    ),
    phrases: ['does not get on with the others', 'group work falls apart'],
    label: 'Working with others',
    text: 'Unstructured group work adds social rules that nobody has stated.',
    option: {
      udl: '8.3',
      text: 'Set the pairs or groups yourself, give each person a named job, and let anyone work alone and compare afterwards.',
    },
  },
  {
    id: 'number',
    cue: says(
      '(?:basic |multiplication |(?<=their ))facts|negatives|tables(?= (?:are|not|aren))|(?<=their )tables|graph\\w*(?: skills)?|number (?:facts|sense|bonds)|times ?tables?|tables facts|numeracy|arithmetic|negative numbers|(?:skip )?count\\w*(?! on (?:their )?fingers)|maths?(?: skills| facts|(?= is weak))|place value',
    ),
    phrases: ['shaky times tables', 'weak negative numbers'],
    label: 'Number skills',
    text: 'Today’s idea can be blocked by an earlier skill that is not yet secure: “{words}”.',
    option: {
      udl: '5.3',
      text: 'Spend two minutes on just the part of “{words}” that today needs, and leave a reference card out for anyone.',
    },
  },
  {
    id: 'dyscalculia',
    cue: says('on (?:their )?fingers|dyscalculi\\w*'),
    phrases: ['a pupil with dyscalculia'],
    label: 'Number sense',
    text: 'Numerals alone can carry little meaning for some pupils.',
    option: {
      udl: '3.3',
      text: 'Show each amount with objects or dots beside its symbol, and leave a number line and a key out for anyone.',
    },
  },
  {
    id: 'tics',
    cue: says('tourette\\S*|tics'),
    phrases: ['a pupil with Tourette’s'],
    label: 'Tics',
    text: 'Holding in tics, or being noticed for them, takes attention from learning.',
    option: {
      udl: '8.4',
      text: 'Carry on through tics without comment, and ask the pupil privately what helps. Any break is theirs to choose.',
    },
  },
  {
    id: 'old-language',
    cue: says('shakespear\\w+|archaic|old[- ]fashioned|(?:difficult|hard|complex|academic) language|grammar terms'),
    phrases: ['Shakespearean language'],
    label: 'Unfamiliar language',
    text: 'Unfamiliar wording hides ideas that pupils could otherwise handle.',
    option: {
      udl: '2.1',
      text: 'Put a plain-English version beside the original wording, and give the meaning before the term.',
    },
  },
  {
    id: 'choosing',
    cue: says('which (?:\\w+ )?to use|choos\\w+ (?:the|a|which)|apply\\w*'),
    phrases: ['they cannot see which method to use'],
    label: 'Choosing a method',
    text: 'Knowing each method does not show when to use it.',
    option: {
      udl: '6.2',
      text: 'Give a picture card for each method, and have pupils match questions to cards before solving any.',
    },
  },
  {
    id: 'late',
    cue: says(
      '(?:is|are) out (?:for|at)|(?:at|out for|out at|off to) (?:\\w+ ){1,2}(?:practice|training|trip|tournament)|swimming before|(?:get|are|being) pulled|pull-?outs?|withdrawn for|leave early|going to an? \\w+(?: match)?|reduced timetables?|late|pulled out|returning|school refus\\w+|EBSA|part[- ]time',
    ),
    phrases: ['some arrive late'],
    label: 'Arriving part-way',
    text: 'A pupil who is away for part of the lesson, or back after time off, loses the thread.',
    option: {
      udl: '3.1',
      text: 'Leave the goal and steps on a card at their place, mark the one part that matters most, and welcome them without questions.',
    },
  },
  {
    id: 'excited',
    cue: says('excitable|first prac\\w*|(?:gets?|being) silly|spills?|silly with|mess about|safety'),
    phrases: ['they get excitable with equipment'],
    label: 'Excitement and equipment',
    text: 'New equipment draws all the attention, so instructions given after it arrives are lost.',
    option: {
      udl: '8.1',
      text: 'Give the steps before the equipment, allow a minute to explore anything harmless, and rehearse one stop signal.',
    },
  },
  {
    id: 'fairness',
    cue: says('strong feelings|unfair\\w*|injustice|upset\\w*|emotional'),
    phrases: ['strong feelings about unfairness'],
    label: 'Strong feelings',
    text: 'The lesson may stir real feelings, and they need somewhere to go.',
    option: {
      udl: '9.2',
      text: 'Say beforehand what may feel unfair or upsetting, and leave time to talk about it and what could be done.',
    },
  },
  {
    id: 'abstract',
    cue: says('abstract|visuali[sz]\\w+|hard to (?:picture|imagine)'),
    phrases: ['it is very abstract'],
    label: 'Abstract ideas',
    text: 'An idea that cannot be seen or handled has nothing to attach to.',
    option: {
      udl: '3.3',
      text: 'Begin with something that pupils can move with their hands, then draw it, and only then use the terms.',
    },
  },
  {
    id: 'background',
    cue: says(
      '(?:have|has) never \\w+|new (?:student|pupil|child|kid|boy|girl|starter)s?|(?:were|been|was) (?:away|off|out)|(?:haven.?t|didn.?t|not) (?:read|done|do|come|covered|go on)|just (?:back|joined)|new to (?:the )?(?:school|class)|background|prior knowledge|gaps|absen\\w+|attendance|missed|never (?:seen|been|done)|no experience',
    ),
    phrases: ['gaps from absence', 'limited background knowledge'],
    label: 'Missing background',
    text: 'The lesson may lean on things that some pupils have never met.',
    option: {
      udl: '3.1',
      text: 'Open with a one-page picture summary of what today builds on, and leave it on every table.',
    },
  },
  {
    id: 'finishers',
    cue: says(
      'know (?:it|this) (?:all )?already|already know (?:it|this)|finish\\w* (?:\\w+ )?(?:early|quickly|fast|first)|(?:early|fast) finishers?|gifted|advanced|(?:way|well|far) ahead|more able|(?<! to )greater depth|high attain\\w+',
    ),
    phrases: ['some finish very quickly'],
    label: 'Ready for more',
    text: 'More of the same gives nothing to pupils who have already understood.',
    option: { udl: '8.2', text: 'Put the “Think deeper” task on show from the start, for anyone who is ready.' },
  },
  {
    id: 'range',
    cue: says(
      "fluent|(?:complete|total) beginners|native speakers|extension|(?:year|yr|grade) \\d level|(?:big|massive|broad) range|spread|working at|mixed|range of|(?:wide|huge|skill) range|experience|abilit\\w+|attain\\w+|behind|below|levels|IEPs?|SEND?|EHCPs?|504s?|learning (?:difficult|disabilit)\\w+|down['’]?s? syndrome",
    ),
    phrases: ['a wide range of attainment'],
    label: 'Different starting points',
    text: 'One version of the task will be out of reach for some pupils and too slight for others.',
    option: {
      udl: '8.2',
      text: 'Offer the same task with the first part done, with prompts or open-ended, and let pupils choose and change.',
    },
  },
  {
    id: 'interest',
    cue: says(
      "is (?:stupid|dumb|babyish|for babies)|checked out|given up|senioritis|(?:they|class|most|boys|girls) (?:all )?(?:hates?|dislikes?)(?! me| each)|pointless|why they (?:have|need) to|can.?t be bothered|bor(?:ed|ing)|\\w*motivat\\w+|\\w*engag\\w+|interest\\w*|the point|relevan\\w+|lazy|apath\\w+|cynic\\w+|don['’]?t care",
    ),
    phrases: ['they do not like this subject', 'they find it boring'],
    label: 'Seeing the point',
    text: 'Effort is hard to find when the purpose is not clear.',
    option: {
      udl: '7.2',
      text: 'Start with one way that this matters outside school, and let pupils add examples from what they care about.',
    },
  },
  {
    id: 'unsettled',
    cue: says(
      'excit\\w+|ratty|rowdy|feral|on report|hyped|buzzing|after (?:PE|gym|swimming|assembly)|behaviou?r\\w*(?! plan)|disrupt\\w+|SEMH|dysregulat\\w+|outbursts?|anger|angry|unsettled|high as (?:a )?kites?|giddy|wound up|after (?:lunch|break|recess)',
    ),
    phrases: ['unsettled after lunch'],
    label: 'Feeling unsettled',
    text: 'Pupils who arrive unsettled cannot go straight into listening.',
    option: {
      udl: '9.2',
      text: 'Begin with two calm, predictable minutes, and agree a signal and a place for taking a break.',
    },
  },
  {
    id: 'starting',
    cue: says(
      'thinking of an? \\w+|(?:com(?:e|ing) up with|think of) ideas|what to write|start(?:ing)?|(?:get|getting) started|where to begin|blank pages?|(?:no|out of|thinking of|generating) ideas|disorgani[sz]ed|executive|independen\\w+|rely on',
    ),
    phrases: ['trouble getting started'],
    label: 'Getting started',
    text: 'An open task does not show where to begin, or where the next idea will come from.',
    option: {
      udl: '6.2',
      text: 'Do the first small step together, and leave three ideas on show for anyone to borrow.',
    },
  },
];

/** For anything else that pupils cannot yet do. */
export const EARLIER_STEP: Barrier = {
  id: 'earlier-step',
  cue: says(
    "(?:don.?t|doesn.?t|do not) (?:really )?(?:know|understand|get|have a (?:feel|sense)) \\w+|(?:struggles?|trouble|difficulty) with \\w+|not secure|is (?:weak|shaky|poor)|(?:can['’]?t|cannot|unable to|struggles? to|(?:not|n['’]t) know how to) (?!cope|stand|bear|stop|handle|manage|be\\b)\\w+ \\w+|(?:shaky|weak|not secure) (?:on|at|with)",
  ),
  phrases: [],
  label: 'A step on the way',
  text: 'You note: “{mention}”. That one step can stand between a pupil and the lesson’s real goal.',
  option: {
    udl: '5.3',
    text: 'For the step that you noted (“{mention}”), show it by itself first, leave a picture guide out, and offer anyone a version with it started.',
  },
};
