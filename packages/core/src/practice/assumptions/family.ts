import { anyOf, does, says } from '../triggers/cues';
import type { Assumption } from './assumption';

export const FAMILY: readonly Assumption[] = [
  {
    id: 'mum-and-dad',
    focus: 'family',
    weight: 3,
    udl: '1.3',
    cue: says(
      '(?:your|their|ask|tell|show|to|for) (?:mum|mom|mummy|mommy|mother)s? (?:and|or|&) (?:dad|daddy|father)s?|(?:ask|tell|show) (?:your|their) (?:mum|mom|dad|mother|father)|mums and dads|moms and dads',
    ),
    thing: says(
      "(?:(?:your|their) )?(?:(?:mum|mom|mummy|mommy|mother)s? (?:and|or|&) (?:dad|daddy|father)s?)|(?:your|their) (?:mum|mom|dad|mother|father)(?!['’])",
    ),
    phrases: ['Ask your mum and dad', 'A day out with their mom and dad', 'Tell your mother'],
    swap: 'someone who matters to {them}',
    leavesOut: 'pupils who live with one parent, two mums or dads, relatives or carers',
    rewrite: '“Ask someone who looks after you.”',
  },
  {
    id: 'parent-day',
    focus: 'family',
    weight: 3,
    udl: '7.1',
    cue: says(
      "(?:mother|father)['’]?s['’]? day|cards? for (?:your |their )?(?:mum|mom|dad|mummy|mommy|daddy|mother|father)",
    ),
    phrases: ["Make a Mother's Day card", "Father's Day gift", 'A card for your mum'],
    leavesOut: 'pupils who are bereaved, in care or apart from that parent',
    rewrite: '“Make this for anyone you would like to thank.”',
  },
  {
    id: 'family-tree',
    focus: 'family',
    weight: 3,
    udl: '7.1',
    cue: says(
      '(?:your|their) (?:own )?(?:family (?:tree|history)|ancestors)|(?:both sets of|all four) grandparents|(?:draw|make|create|complete) an? family tree(?! (?:of|for))',
    ),
    phrases: [
      'Draw your family tree',
      'Research their family history',
      'Find out about your ancestors',
      'Add all four grandparents',
    ],
    leavesOut: 'pupils who are adopted, in care or cut off from relatives',
    rewrite: '“Map the people who matter to you, or the family of a character or famous person.”',
  },
  {
    id: 'baby-photo',
    focus: 'family',
    weight: 3,
    udl: '7.1',
    cue: says(
      'baby (?:photo|picture)\\w*|(?:photo|picture)\\w* of (?:yourself|themselves|you|them) as a baby|(?:timeline|story) of (?:your|their) (?:own )?life|(?:bring|share) (?:in )?(?:a )?family photo\\w*|how (?:you|they) got (?:your|their) names?',
    ),
    phrases: ['Bring in a baby photo', 'Make a timeline of your life', 'Share a family photo'],
    leavesOut: 'pupils who are adopted, in care or refugees, who may have no pictures or a painful early story',
    rewrite: '“Choose any time you like to remember, or use a made-up person, and draw it.”',
  },
  {
    id: 'adult-help',
    focus: 'family',
    weight: 2,
    udl: '4.2',
    cue: says(
      '(?:ask|get|with|interview) (?:a|an|your|their) (?:parents?|grandparents?|grandma|grandad|grandpa|family member)|parents? (?:should|must|will|can|to) (?:help|sign|check|listen|practi[sc]e|test|read)|with (?:the )?help (?:of|from) (?:a|your|their) parents?',
    ),
    unless: says('carer|guardian'),
    phrases: ['Ask your parents to help', 'Interview a grandparent', 'Parents must sign it'],
    leavesOut: 'pupils whose adults work late, are unwell, are far away or do not read English',
    rewrite: '“Do this with anyone you choose, at home or at school.”',
  },
  {
    id: 'inherited',
    focus: 'family',
    weight: 3,
    udl: '7.1',
    cue: says(
      "(?:inherit\\w*|get|got) from (?:your|their) (?:parents|mum|mom|dad|mother|father)|(?:your|their) (?:parents|mum|mom|dad)['’]?s?['’]? (?:eye|hair) colou?r|look like (?:your|their) (?:parents|mum|mom|dad)",
    ),
    phrases: [
      'Which traits did you inherit from your parents?',
      "Record your parents' eye colour",
      'Do you look like your mum?',
    ],
    leavesOut: 'pupils who are adopted, fostered or donor-conceived',
    rewrite: '“Use this made-up family to trace the traits.”',
  },
  {
    id: 'parents-jobs',
    focus: 'family',
    weight: 2,
    udl: '7.4',
    cue: says(
      "what (?:jobs?|work) (?:your|their) (?:parents?|mum|mom|dad|mother|father)\\w*|(?:your|their) (?:parents?|mum|mom|dad|mother|father)['’]?s?['’]? (?:jobs?|occupations?|do(?:es)? for (?:a living|work))",
    ),
    phrases: [
      'Say what job their mum does',
      'What do your parents do for a living?',
      "Write about their dad's job",
      "Their parents' occupations",
    ],
    leavesOut: 'pupils whose adults are out of work, ill or in prison',
    rewrite: '“Choose any job that you are curious about.”',
  },
  {
    id: 'disclosure',
    focus: 'family',
    weight: 2,
    udl: '7.1',
    cue: anyOf(
      does(
        'share|tell|describe|say|write',
        '(?:saddest|worst|most embarrassing) \\w+|a time (?:when )?(?:you|they) (?:were|felt) (?:bullied|sad|scared|afraid|hurt|ashamed)',
      ),
      says('feel most (?:unhappy|sad|afraid)'),
    ),
    phrases: ['Share your saddest memory', 'Describe a time you were bullied', 'Say what made them feel most unhappy'],
    leavesOut: 'pupils whose true answer is too painful or private for a classroom',
    rewrite: '“Use a small example or a made-up one. You choose what to share.”',
  },
];
