import { anyOf, says } from '../triggers/cues';
import type { Assumption } from './assumption';

export const OWN_BODIES = says(
  "weighs? (?:yourself|themselves|each other|each (?:pupil|student|child))|(?:your|their) (?:own )?(?:BMI|body mass|weights?(?! (?:on|onto|from|forward|back|evenly)))|(?:shortest|tallest|heaviest) (?:person|pupil|student|child)|(?:in|by) (?:order of )?height(?: order)?(?<!in height)|line up (?:from )?(?:short|tall)est to|measures? (?:their|your|each other[’']s) (?:own )?(?:heights?|waists?)",
);

export const BODY: readonly Assumption[] = [
  {
    id: 'standing',
    focus: 'body',
    weight: 1,
    udl: '4.1',
    cue: says(
      '(?:everyone|everybody|all \\w+|the (?:whole )?class|pupils|students|children|chn) (?:must |should |will |to )?(?:stands? up|runs?|jumps?|hops?|sprints?)(?! (?:the|a|an|their|out|through|into)\\b)|stand up if|(?:must|have to) run',
    ),
    phrases: ['Everyone stands up', 'All the children run to the line', 'Stand up if you agree'],
    leavesOut: 'pupils who use a wheelchair, are in pain or tire quickly',
    rewrite: '“Move or signal in a way that works for you.” Show a seated version as one of the choices.',
  },
  {
    id: 'body-data',
    focus: 'body',
    weight: 3,
    udl: '7.4',
    cue: OWN_BODIES,
    unless: says('shift|transfer|objects?|towers?|plants?'),
    phrases: [
      'Pupils weigh themselves',
      'Line up in height order',
      'The tallest person is the leader',
      'Calculate your BMI',
    ],
    leavesOut: 'pupils who are self-conscious about their size, or have a growth or eating difficulty',
    rewrite: 'Use something other than bodies: “Measure these objects”, or “Take a number card.”',
  },
  {
    id: 'food-morals',
    focus: 'body',
    weight: 2,
    udl: '2.4',
    cue: says(
      '(?:good|healthy) (?:and|or|vs\\.?) bad foods?|(?:good|bad|naughty) foods|count (?:your|their) calories|food diary|(?:your|their) lunch ?box',
    ),
    phrases: ['Sort good and bad foods', 'Keep a food diary', 'Count your calories'],
    leavesOut: 'pupils with a restricted diet or an eating difficulty, and those with no say in what is bought',
    rewrite: '“Look at this sample menu. What does each food do for the body?”',
  },
  {
    id: 'colour-only',
    focus: 'body',
    weight: 2,
    udl: '1.2',
    cue: anyOf(
      says(
        'red (?:and|or) green (?:cards?|cups?|pens?|counters|dots)|(?:red|green) (?:for|if|means) (?:\\w+ ){1,4}(?:and |or )?(?:red|green)|colou?r[- ]cod\\w+',
      ),
      /\bin (?:red|green)\b[^.]{1,50}\bin (?:red|green)\b/i,
    ),
    phrases: ['Hold up red or green cards', 'Underline nouns in red and verbs in green', 'Colour-code the answers'],
    leavesOut: 'colour-blind pupils, about one in most classes',
    rewrite: 'Add a second signal: “Use a colour and a symbol, such as a tick, a circle or a wavy line.”',
  },
  {
    id: 'skin-colour',
    focus: 'body',
    weight: 3,
    udl: '1.3',
    cue: says(
      '(?:skin|flesh)[- ]colou?r(?:ed)? (?:crayons?|paint|pencils?|paper)|(?:pink|peach) for (?:the )?(?:skin|face)',
    ),
    phrases: ['Use the skin-coloured crayon', 'Flesh-coloured paint', 'Use peach for the face'],
    leavesOut: 'every pupil whose skin is not that one colour',
    rewrite: '“Choose or mix the shade that matches.”',
  },
  {
    id: 'knocked-out',
    focus: 'body',
    weight: 2,
    udl: '8.4',
    cue: says(
      "last (?:\\w+ ){1,2}standing|last remaining|(?:is|are|you['’]re) (?:out(?=[.,;!]|$| of the game)|eliminated)|(?:has|have) to sit (?:down|out)",
    ),
    unless: says('variable|term|species|lights?'),
    phrases: ['The last one standing wins', 'Anyone caught is out', 'The losing team has to do laps'],
    leavesOut: 'pupils who are slower or less coordinated, who go out first and get the least practice',
    rewrite: '“If you miss, do a quick practice go and join straight back in.”',
  },
  {
    id: 'all-senses',
    focus: 'body',
    weight: 1,
    udl: '1.2',
    cue: says(
      '(?:we all|everyone|everybody) (?:has|have) (?:two|ten|five) (?:\\w+)|use all (?:five|5) (?:of (?:your|their) )?senses|(?:everyone|we) can all (?:see|hear|walk)',
    ),
    unless: says('minutes|cards|cubes|counters|turns|goes'),
    phrases: ['We all have two hands and ten fingers', 'Everyone has five senses', 'Use all five senses'],
    leavesOut: 'pupils with a limb difference, and blind or deaf pupils',
    rewrite: '“Bodies differ. Use the senses and movements that work for you.”',
  },
  {
    id: 'no-exit',
    focus: 'body',
    weight: 3,
    udl: '6.5',
    cue: says(
      'no (?:toilet|bathroom|restroom|water|drink) (?:breaks?|trips?|passes)|(?:nobody|no one) (?:may |can |is to )?leaves? (?:until|their seat)|stay in (?:your|their) seats? (?:until|for the whole|at all times)',
    ),
    phrases: ['No toilet breaks during the test', 'Nobody leaves until it is done', 'Stay in your seat at all times'],
    leavesOut: 'pupils with a medical need, a period or a need to move',
    rewrite: '“If you need the toilet, water or a short break, show me your card and go.”',
  },
  {
    id: 'forfeit',
    focus: 'body',
    weight: 3,
    udl: '8.4',
    cue: says(
      '(?:slowest|losing|last) (?:team|pupil|student|child|one) (?:\\w+ )?(?:does|do|runs?|must|has to)|losers? (?:do|does|runs?)|forfeits?',
    ),
    phrases: ['The last one back does press-ups', 'The losing team runs a lap', 'Losers do a forfeit'],
    leavesOut: 'pupils who are slower or less coordinated, and who pay for it in front of everyone',
    rewrite: '“Go at your own pace and compare with your last try. Nobody does extra for finishing last.”',
  },
  {
    id: 'dress-rule',
    focus: 'body',
    weight: 2,
    udl: '7.1',
    cue: says(
      '(?:shorts|skirts|t-shirts|swimsuits) only|no (?:leggings|joggers|long sleeves|headscarves|head coverings)|must wear (?:shorts|skirts?)|bare feet only',
    ),
    phrases: ['Shorts only for PE', 'No leggings or long sleeves', 'Everyone must wear shorts'],
    leavesOut: 'pupils who cover up for faith, comfort or a skin condition, or cannot bear some fabrics',
    rewrite: '“Wear anything that you can move in safely.”',
  },
];
