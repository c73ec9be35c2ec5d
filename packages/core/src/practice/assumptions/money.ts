import { anyOf, does, says } from '../triggers/cues';
import type { Assumption } from './assumption';

export const MONEY: readonly Assumption[] = [
  {
    id: 'holiday',
    focus: 'money',
    weight: 3,
    udl: '7.2',
    cue: says(
      '(?:you|they|who) (?:went|go|have been|has been) (?:away )?on (?:holiday|vacation|a plane)|(?:your|their) (?:last |next |summer |favou?rite |best |family )+(?:holiday|vacation)s?|(?:your|their) (?:holiday|vacation)s?|(?:been|travell?ed) abroad|countries (?:you|they) have (?:visited|been)',
    ),
    phrases: ['Write about your summer holiday', 'Who went away on holiday?', 'Countries you have visited'],
    leavesOut: 'pupils whose families cannot afford to travel, or whose time off was hard',
    rewrite: '“Choose a place you know well or would love to see. It can be round the corner.”',
  },
  {
    id: 'bring-in',
    focus: 'money',
    weight: 2,
    udl: '4.2',
    cue: says(
      'bring (?:in )?(?:\\w+ ){0,5}from home|bring (?:in )?(?:your|their) own|bring in (?:a|an|some|ingredients)|(?:needs?|must have) (?:your |their )?own (?:\\w+ )?(?:calculator|kit|instrument|equipment)',
    ),
    unless: says('photo|baby|phone|device|idea'),
    phrases: [
      'Bring materials from home',
      'Bring in a toy',
      'Pupils bring their own ingredients',
      'You need your own calculator',
    ],
    leavesOut: 'pupils whose homes have nothing to spare, or nobody free to help them remember',
    rewrite: '“Everything you need is here. Add something of your own if you like.”',
  },
  {
    id: 'pay',
    focus: 'money',
    weight: 3,
    udl: '6.5',
    cue: says(
      '(?:bring|pay|donate|contribute|send) (?:in )?(?:[£$€]\\d+|money|a pound|a dollar)|(?:parents|families|pupils|students) (?:\\w+ ){0,2}(?:buy|purchase|pay)|sponsor(?:ship)? (?:forms?|money)',
    ),
    unless: says('how (?:much|many)|change|each pay|if (?:\\w+ ){1,2}(?:buy|pay)'),
    phrases: ['Bring £2 for the trip', 'Parents need to buy the book', 'Collect sponsor money'],
    leavesOut: 'pupils whose families cannot pay, and who may hide it by not coming',
    rewrite: '“Everyone takes part, at no cost.” Ask for any voluntary contribution privately.',
  },
  {
    id: 'home-tech',
    focus: 'money',
    weight: 3,
    udl: '4.2',
    cue: /\b(?:homework|at home)\b[^.]{0,60}\b(?:online|internet|print|computer|laptop|website|app|youtube|type)\b|\b(?:online|internet|print|computer|laptop|website|youtube)\b[^.]{0,50}\b(?:at home|for homework)\b/i,
    phrases: ['For homework, research it online', 'Print a picture at home', 'Watch the video at home on a computer'],
    leavesOut: 'pupils with no device, data or printer of their own at home',
    rewrite: '“Use the paper copy, or a school computer in the time set aside.”',
  },
  {
    id: 'own-phone',
    focus: 'money',
    weight: 2,
    udl: '4.2',
    cue: says(
      '(?:use|using|on|take out|get out|bring) (?:your|their) (?:own )?(?:smart|mobile |cell ?)?phones?|(?:use|using|on) phones|phones out|(?:your|their) own devices?|BYOD',
    ),
    phrases: ['Use your phone to scan the code', 'Students take out their phones', 'Bring your own device'],
    leavesOut: 'pupils with no phone, no data or an old handset that they would rather not show',
    rewrite: '“Use a school device, one between two.”',
  },
  {
    id: 'costume',
    focus: 'money',
    weight: 2,
    udl: '8.4',
    cue: says(
      'come (?:to school )?(?:dressed|in costume)|(?:wear|bring|buy) (?:a |their |your )?costumes?|fancy dress|dress[- ]up day',
    ),
    phrases: ['Come dressed as a book character', 'Wear a costume', 'Fancy dress day'],
    leavesOut: 'pupils whose families cannot buy or make a costume, and those who cannot bear unfamiliar clothes',
    rewrite: '“We will make a badge or prop in class. Wear whatever is comfortable.”',
  },
  {
    id: 'own-room',
    focus: 'money',
    weight: 2,
    udl: '7.2',
    cue: anyOf(
      says(
        '(?:your|their) (?:own )?(?:bedroom|garden|backyard|back yard)|rooms (?:are there )?in (?:your|their) (?:house|home)|how many bedrooms|(?:your|their) own room',
      ),
      does('draw|describe|measure', '(?:your|their) (?:own )?(?:house|home)'),
    ),
    unless: says('dream|ideal|imaginary'),
    phrases: ['Draw a plan of your bedroom', 'Look in your garden', 'Describe your house'],
    leavesOut: 'pupils who share a room, have no outdoor space or live in temporary housing',
    rewrite: '“Choose any space you know, or design one you would like.”',
  },
  {
    id: 'belongings',
    focus: 'money',
    weight: 2,
    udl: '7.4',
    cue: says(
      "how much (?:pocket money|allowance)|(?:your|their) (?:pocket money|allowance)|how (?:much pocket money|many (?:cars|TVs|televisions|toys|devices|computers)) (?:do |does )?(?:you|they|your|their)|(?:your|their) (?:family|parents)['’]s? cars?|(?:you|they) (?:had|ate|have) for breakfast",
    ),
    phrases: [
      'How much pocket money do you get?',
      'Survey how many cars their family has',
      'What they had for breakfast',
    ],
    leavesOut: 'pupils who would have to show the class that they have less',
    rewrite: '“Use this made-up set of answers”, or ask about something that costs nothing.',
  },
  {
    id: 'income',
    focus: 'money',
    weight: 3,
    udl: '7.4',
    cue: says("(?:your|their) (?:parents?|family|household|mum|mom|dad)['’]?s?['’]? (?:earns?|income|salar\\w+|wages)"),
    phrases: ['Find out what your parents earn', 'Use your household income', 'Ask about their family’s wages'],
    leavesOut: 'pupils whose families have little, are out of work or keep money private',
    rewrite: '“Use the figures for this made-up household.”',
  },
];
