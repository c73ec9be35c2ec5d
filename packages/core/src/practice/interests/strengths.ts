import { says } from '../triggers/cues';

export interface Strength {
  cue: RegExp;
  name: string;
  /** A way to do any job in a group that puts the strength to work. */
  use: string;
  playful?: boolean;
}

export const STRENGTHS: readonly Strength[] = [
  {
    cue: says(
      'details?|spots(?! patterns)|clues|observer|notic\\w+|accura\\w+|precis\\w+|observant|perceptive|careful|sharp',
    ),
    name: 'an eye for detail',
    use: 'ask them to point out one thing that everyone else has missed',
  },
  {
    cue: says('spatial|3D'),
    name: 'spatial thinking',
    use: 'let them lay it out as a plan or model that others can follow',
  },
  {
    cue: says('memory|remembers?|learns|memori[sz]\\w+|facts|knowledge\\w*|recall|by heart|knows'),
    name: 'a strong memory',
    use: 'make them the person to ask when the group needs a key fact',
  },
  {
    cue: says('diagrams?|visual\\w*|maps?'),
    name: 'visual thinking',
    use: 'let them keep a diagram of the work for others to follow',
  },
  { cue: says('draw\\w*|art\\w*|sketch\\w*'), name: 'drawing', use: 'let them show what they find in quick sketches' },
  {
    cue: says('(?<!world[- ])build\\w*|hands|practical|making|makes|fix\\w*|apart|construct\\w*'),
    name: 'practical skill',
    use: 'let them show what they find with objects or a quick model',
  },
  {
    cue: says('AAC|signs?|signing|communication (?:aid|device|book)'),
    name: 'skill with their own way of communicating',
    use: 'have today’s key words ready in it, and leave time for their report',
  },
  {
    cue: says(
      'talk\\w*|verbal\\w*|explain\\w*|speak(?:er|s)|articulate|storytell\\w+|debat\\w+|chatty|oral\\w*|argu\\w+',
    ),
    name: 'a way with spoken words',
    use: 'let them explain what they find aloud, to you or a partner',
  },
  { cue: says('vocabulary|words'), name: 'a wide vocabulary', use: 'ask them for the most exact word for each idea' },
  {
    cue: says('logic\\w*|patterns?|problem[- ]?solv\\w+|systems?|analytic\\w*|strateg\\w+|reasoning'),
    name: 'logical thinking',
    use: 'ask them to look for a rule or pattern that will help the others',
  },
  {
    cue: says('creativ\\w+|imaginat\\w+|ideas|inventive'),
    name: 'imagination',
    use: 'invite them to think up a fresh example for the group to try',
  },
  {
    cue: says('kind\\w*|caring|help\\w*|empath\\w+|gentle|friendly|supportive|loyal'),
    name: 'care for others',
    use: 'once their own work is under way, let them offer a hint to anyone who asks',
  },
  {
    cue: says('fair\\w*|justice|honest\\w*'),
    name: 'fairness and honesty',
    use: 'ask them to make sure that every idea gets the same test',
  },
  {
    cue: says('maths?|numbers?|arithmetic|calculat\\w+|data|stat\\w*s'),
    name: 'skill with numbers',
    use: 'let them keep any counts, figures or times that the group needs',
  },
  {
    cue: says('copy \\w+ sounds?|impressions|acting|drama\\w*|perform\\w+|voices|accents|mimic\\w*'),
    name: 'a gift for performing',
    use: 'let them give their report in a voice or style of their choice',
    playful: true,
  },
  {
    cue: says('funny|humou?r|jokes?|witty'),
    name: 'humour',
    use: 'invite a funny way to remember the main point',
    playful: true,
  },
  {
    cue: says('energ\\w+|active|sporty|movement|physical\\w*|flexible|athletic|co-?ordinat\\w+'),
    name: 'energy',
    use: 'let them do the job on their feet, moving between people',
    playful: true,
  },
  {
    cue: says('focus\\w*|persist\\w+|persever\\w+|determin\\w+|concentrat\\w+|patien\\w+|calm|hard[- ]?work\\w*'),
    name: 'steady focus',
    use: 'give them unbroken time to do it thoroughly',
  },
  {
    cue: says('curious|curiosity|thoughtful|enthusias\\w+|questions|research\\w*'),
    name: 'curiosity',
    use: 'ask them to bring one question of their own back to the class',
  },
  {
    cue: says('organi[sz]\\w+|lists?|tidy|neat|methodical|routines?|order\\w*|sorting'),
    name: 'a sense of order',
    use: 'let them make a checklist for the job and run it',
  },
  {
    cue: says('leader\\w*|confident|sociable|team\\w*|popular'),
    name: 'leadership',
    use: 'let them decide how the group will go about it',
  },
  { cue: says('read\\w*'), name: 'strong reading', use: 'let them look up anything that the group is unsure of' },
  { cue: says('writ\\w+|spell\\w+'), name: 'skill in writing', use: 'let them word the group’s record' },
  {
    cue: says('music\\w*|sing\\w*|rhythm\\w*|pitch'),
    name: 'a musical ear',
    use: 'invite them to put the main point into a short chant or tune',
    playful: true,
  },
  {
    cue: says('tech\\w*|computers?|typing|types|coding|editing'),
    name: 'skill with technology',
    use: 'let them keep the record on a device',
  },
];
