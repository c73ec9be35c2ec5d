import { anyOf, says } from '../triggers/cues';
import type { Assumption } from './assumption';

export const WORDING: readonly Assumption[] = [
  {
    id: 'ability-label',
    focus: 'wording',
    weight: 3,
    udl: '6.5',
    cue: anyOf(
      says(
        '(?:slow(?:er)?|weak(?:er|est)?|low(?:er)?[- ](?:ability|attaining|achieving|level)|less[- ]able|bottom[- ]set) (?:learners?|pupils?|students?|children|chn|kids|readers?|writers?|groups?|table|ones)|low(?:er)?[- ]ability|less[- ]able|(?:bottom|low) (?:group|table|set)|the lows|low achievers',
      ),
      says('LAP?s?(?= ?(?::|w/|with|chn|group|table|to ))'),
    ),
    unless: says('\\blaps? (?:with|to)\\b|\\bla table\\b'),
    thing: says(
      '(?:slow(?:er)?|weak(?:er|est)?|low(?:er)?[- ](?:ability|attaining|achieving|level)|less[- ]able) (?:learners|pupils|students|children|chn|kids|readers|writers)',
    ),
    phrases: [
      'Slower learners do the easy sheet',
      'Lower ability group works with the assistant',
      'LA with TA',
      'Weaker students',
    ],
    swap: 'pupils who want more support',
    leavesOut: 'pupils who hear a label as a verdict on what they can ever do',
    rewrite: 'Name the support, not the child: “Anyone who wants a worked start can use this.”',
  },
  {
    id: 'clever-label',
    focus: 'wording',
    weight: 2,
    udl: '6.5',
    cue: says(
      '(?:bright(?:er|est)?|clever(?:er|est)?|smart(?:er|est)?|(?:more|most)[- ]able|high(?:er)?[- ]ability|gifted|strong(?:er|est)) (?:learners?|pupils?|students?|children|chn|kids|ones)|top table',
    ),
    thing: says(
      '(?:bright(?:er|est)?|clever(?:er|est)?|smart(?:er|est)?|(?:more|most)[- ]able|high(?:er)?[- ]ability|gifted|strong(?:er|est)) (?:learners|pupils|students|children|chn|kids)',
    ),
    phrases: ['The brighter pupils do the extension', 'More able students try the challenge', 'Gifted children'],
    swap: 'pupils who want a challenge',
    leavesOut:
      'pupils who are ready for the challenge but have not been picked out, often because writing or speed hides it',
    rewrite: 'Open it to everyone: “Try the challenge when you feel ready.”',
  },
  {
    id: 'normal',
    focus: 'wording',
    weight: 3,
    udl: '2.4',
    cue: says(
      '(?:normal|regular) (?:children|child|pupils|students|kids|people)|special[- ]needs (?:children|pupils|students|kids)|(?:the )?SEND? (?:kids|table)|(?:high|low)[- ]functioning',
    ),
    phrases: ['Normal children do the main task', 'Special needs students', 'Low-functioning pupils'],
    leavesOut: 'disabled and neurodivergent pupils, who are placed outside the class by the wording',
    rewrite: 'Say what someone will use: “Pupils who use a word bank” or “the rest of the class”.',
  },
  {
    id: 'pity',
    focus: 'wording',
    weight: 3,
    udl: '2.4',
    cue: says(
      'suffer(?:s|ing)? from (?:autism|ADHD|dyslexia|dyspraxia|a disability)|wheelchair[- ]bound|confined to a wheelchair|(?:the )?handicapped|deaf and dumb',
    ),
    phrases: ['Children who suffer from autism', 'A wheelchair-bound person', 'The handicapped'],
    leavesOut: 'disabled pupils and relatives, who hear their lives described as a misfortune',
    rewrite: 'Use plain description: “is autistic”, “uses a wheelchair”, “disabled people”.',
  },
  {
    id: 'motive',
    focus: 'wording',
    weight: 3,
    udl: '9.4',
    cue: says(
      '(?:lazy|naughty|disruptive) ones|(?:lazy|naughty|disruptive|difficult|unmotivated|problem|badly[- ]behaved) (?:pupils?|students?|children|child|chn|kids|learners?|boys|girls)|troublemakers?|attention[- ]seek\\w+',
    ),
    phrases: [
      'A consequence for the lazy ones',
      'Lazy students will not finish',
      'Sit the naughty children at the front',
      'Disruptive pupils',
    ],
    leavesOut: 'pupils whose difficulty with starting, noise or waiting is read as a choice',
    rewrite: 'Describe the need: “Check in early with pupils who find it hard to start or settle.”',
  },
  {
    id: 'easy',
    focus: 'wording',
    weight: 1,
    udl: '9.1',
    cue: says(
      "(?:this|it|that) (?:is|should be|will be) (?:really |very |so )?(?:easy|obvious)(?! to)|(?:everyone|you all|they all|you should all) (?:already )?knows?|they(?:['’]ve| have) all seen",
    ),
    phrases: ['This should be easy', 'Everyone knows this already', 'They have all seen this'],
    leavesOut: 'pupils who missed it or find it hard, and will now not ask',
    rewrite: '“Some of you have met this before. Here is a reminder for all of us.”',
  },
  {
    id: 'withheld-break',
    focus: 'wording',
    weight: 3,
    udl: '6.5',
    cue: says(
      '(?:stay in|stays in|kept in|finish (?:it )?)(?: ?at| ?during) (?:break|lunch|recess|playtime)|(?:miss|lose)s? (?:their |your )?(?:break|playtime|recess|golden time)',
    ),
    phrases: ['Anyone who does not finish stays in at break', 'They will miss recess', 'Finish it at lunch'],
    leavesOut: 'pupils who find the work hardest, and who most need the break to recover',
    rewrite: '“Everyone gets their break. We will go over the tricky parts together in lesson time.”',
  },
];
