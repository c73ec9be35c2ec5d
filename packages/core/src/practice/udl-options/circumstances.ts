import { says } from '../triggers/cues';
import type { Barrier } from './option';

/** Barriers in the day, the room or what the lesson touches on. Their cues are exact, so they are tried first. */
export const CIRCUMSTANCES: readonly Barrier[] = [
  {
    id: 'flashing',
    cue: says('photosensitiv\\w+|strob\\w+|flash\\w+ lights?'),
    phrases: ['a photosensitive pupil'],
    label: 'Flashing light',
    text: 'Flickering or flashing light can be unsafe for someone in the class.',
    option: {
      udl: '7.4',
      text: 'Follow the pupil’s health plan, keep every light steady, with no flicking on and off, and check any clip for flashes beforehand.',
    },
  },
  {
    id: 'frightening',
    cue: says(
      'nightmares?|eco[- ]?anxi\\w+|climate anxi\\w+|(?:anxious|upset|distressed|worried|worries) (?:at|by|about) (?:any )?(?:mention|talk|war|death|dying|disasters?|the news)|scares? easily',
    ),
    phrases: ['one gets nightmares'],
    label: 'A frightening subject',
    text: 'A subject that frightens a pupil can take over, in the lesson and after it.',
    option: {
      udl: '7.4',
      text: 'Tell the pupil privately what is coming, keep pictures and details mild, offer everyone a gentler example, and agree a way to step out.',
    },
  },
  {
    id: 'money',
    cue: says(
      'food insecur\\w+|food ?banks?|poverty|low[- ]income|can.?t afford|money is tight|hardship|no (?:internet|wi-?fi|devices?) at home|(?:lives?|living) in an? (?:motel|shelter|car)',
    ),
    phrases: ['money is tight at home'],
    label: 'Money at home',
    text: 'Examples that assume spare money can expose pupils whose families have little.',
    option: {
      udl: '8.4',
      text: 'Use invented people and budgets, supply everything that is needed, and ask nobody what their family buys or has.',
    },
  },
  {
    id: 'family',
    cue: says(
      'do(?:es)?(?:n.?t| not) (?:know|have|see|live with) (?:an? |their |his |her )?(?:birth |own )?(?:famil(?:y|ies)|parents?|mum|mom|dad|mother|father|whakapapa|iwi|mob|heritage|ancest\\w+)',
    ),
    phrases: ['some do not know their family history'],
    label: 'Family',
    text: 'Anything that asks about family can expose a pupil who does not know, or would rather not say.',
    option: {
      udl: '8.4',
      text: 'Talk privately with those pupils and their carers first. Let anyone use a person or place that matters to them in place of family details, or leave that part out.',
    },
  },
  {
    id: 'lighting',
    cue: says('glare|flicker\\w*|fluorescent|(?:strip|bright) lights?'),
    phrases: ['there is glare on the board'],
    label: 'Harsh light',
    text: 'Glare or flicker makes it tiring to look, and can hurt.',
    option: {
      udl: '1.1',
      text: 'Switch off or shade the light that causes it, let anyone change seats, and put what is on the board on paper too.',
    },
  },
  {
    id: 'drill',
    cue: says('(?:fire|lockdown|evacuation|earthquake|tornado) (?:drill|practice)'),
    phrases: ['a fire drill is due'],
    label: 'An interruption',
    text: 'A drill breaks the lesson, and its alarm can be distressing.',
    option: {
      udl: '7.4',
      text: 'Say beforehand what the drill will involve, and follow it at once when it comes. Afterwards, allow two calm minutes and show where to pick up.',
    },
  },
  {
    id: 'special-day',
    cue: says(
      'hallowe.?en|nativity|rehearsals?|sports day|field day|picture day|photo day|pep rally|non-?uniform|mufti|carnival|(?:day|week) before (?:the )?(?:\\w+ )?(?:holidays?|break|christmas|half term)|last (?:day|week) of (?:term|school)',
    ),
    phrases: ['it is the last day of term'],
    label: 'An unusual day',
    text: 'On a day that is out of routine, excitement and uncertainty leave less attention for new learning.',
    option: {
      udl: '8.1',
      text: 'Show where this lesson sits in the day, give a minute to talk about what is different, and name the one thing to finish.',
    },
  },
  {
    id: 'own-confidence',
    cue: says(
      'I.?(?:a?m not|don.t feel) (?:very |that )?(?:confident|a specialist|an expert|fluent)|not my subject|non-?specialist',
    ),
    phrases: ['I am not a specialist'],
    label: 'New to you too',
    text: 'Teaching something that is new to you leaves less attention for the class.',
    option: {
      udl: '9.1',
      text: 'Use one trusted recording or worked example as the model, say that you are learning too, and keep a list of questions to look up together.',
    },
  },
  {
    id: 'remote',
    cue: says('zoom|hybrid|remote\\w*|joining from home|dial\\w* in'),
    phrases: ['two are joining from home'],
    label: 'Joining from elsewhere',
    text: 'Pupils on a screen miss what is pointed at, passed round or said to a partner.',
    option: {
      udl: '4.2',
      text: 'Send the examples and steps beforehand, show your model to the camera, and give each remote pupil a partner and a way to answer by typing.',
    },
  },
  {
    id: 'singled-out',
    cue: says(
      'singled out|only \\w+ (?:student|pupil|child|kid|girl|boy)|one (?:black|aboriginal|indigenous|m[aā]ori|jewish|muslim|traveller) \\w+',
    ),
    phrases: ['I do not want anyone singled out'],
    label: 'Being singled out',
    text: 'A pupil can be made to feel watched, or asked to stand for a whole group.',
    option: {
      udl: '8.4',
      text: 'Tell those concerned privately what is coming, ask nobody to speak for a group, and use sources in which the people concerned speak for themselves.',
    },
  },
  {
    id: 'heated',
    cue: says('gets? heated|controversial|divisive|political'),
    phrases: ['it gets heated'],
    label: 'Strong views',
    text: 'A topic that touches families’ views or livelihoods can turn into taking sides.',
    option: {
      udl: '9.4',
      text: 'Agree to discuss evidence and not each other’s families, take first thoughts in writing, and have pupils state another view fairly before their own.',
    },
  },
  {
    id: 'room',
    cue: says(
      '(?:so|now|we.re|we are|moved to|stuck|taught) (?:\\S+ )?in (?:the|an?) (?:library|hall|gym|canteen|cafeteria|corridor|portable|prefab)|room change|(?:tiny|small|cramped) (?:class)?room|no (?:space|room to)',
    ),
    phrases: ['we are in a cramped room'],
    label: 'The room',
    text: 'A different or cramped space takes away the cues and the room that pupils rely on.',
    option: {
      udl: '4.2',
      text: 'Show the layout before you start, mark where each pair works and one calm spot, and bring the examples and equipment in one box for each group.',
    },
  },
  {
    id: 'split-lesson',
    cue: says('split by|interrupted|interruptions|cut short'),
    phrases: ['the lesson is split by lunch'],
    label: 'A broken lesson',
    text: 'Pupils lose their place when the lesson stops part of the way through.',
    option: {
      udl: '6.4',
      text: 'Before any break, have pupils mark their next step. Start again with one minute on the model.',
    },
  },
  {
    id: 'exam-time',
    cue: says('(?:testing|exam|test|SATs|NAPLAN) (?:week|season|all morning|this morning)|deadlines?'),
    phrases: ['it is exam week'],
    label: 'Tests and deadlines',
    text: 'With tests or deadlines near, one more task can feel like one more judgement.',
    option: {
      udl: '7.4',
      text: 'Leave today’s work ungraded if you can and say so, name the one part that matters most, and keep each stretch short.',
    },
  },
  {
    id: 'mouthing',
    cue: says('in(?:to)? (?:his|her|their) mouths?|mouth(?:s|ing)|pica|eats (?:everything|things)|swallow\\w*'),
    phrases: ['one puts things in his mouth'],
    label: 'Things in the mouth',
    text: 'Small parts and substances are unsafe for a pupil who puts things in their mouth.',
    option: {
      udl: '4.2',
      text: 'Use only large, non-toxic things, with no small magnets or button batteries. Count them out and back in, keep an adult beside the pupil, and offer something that is safe to chew.',
    },
  },
  {
    id: 'danger',
    cue: says(
      'no (?:fear|sense) of (?:anything|danger)|(?:no|little|poor) (?:danger|safety|risk) awareness|fearless|reckless',
    ),
    phrases: ['one has no sense of danger'],
    label: 'Hidden risks',
    text: 'A danger that is only talked about may not be noticed in the moment.',
    option: {
      udl: '4.2',
      text: 'Show and rehearse each safety rule, hand out equipment a step at a time, and keep an adult beside anything that could hurt.',
    },
  },
];
