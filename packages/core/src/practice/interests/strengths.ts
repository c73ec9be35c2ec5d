import { says } from '../triggers/cues';

export interface Strength {
  cue: RegExp;
  /** A way to do any job in a group that puts the strength to work. */
  use: string;
  playful?: boolean;
}

export const STRENGTHS: readonly Strength[] = [
  {
    cue: says(
      'details?|spots(?! patterns)|clues|observer|notic\\w+|accura\\w+|precis\\w+|observant|perceptive|careful|meticulous|good eye|sharp',
    ),
    use: 'ask them to point out one thing that everyone else has missed',
  },
  {
    cue: says('spatial|3D'),
    use: 'let them lay it out as a plan or model that others can follow',
  },
  {
    cue: says('memory|remembers?|learns|memori[sz]\\w+|facts|knowledge\\w*|recall|by heart|knows'),
    use: 'make them the person to ask when the group needs a key fact',
  },
  {
    cue: says('diagrams?|visual\\w*|maps?'),
    use: 'let them keep a diagram of the work for others to follow',
  },
  {
    cue: says('draw\\w*|art|arty|artist\\w*|artwork|sketch\\w*'),
    use: 'let them show what they find in quick sketches',
  },
  {
    cue: says(
      '(?<!world[- ])build\\w*|hands|practical|mak(?:es|ing) (?:things|models)|wiring|fine motor|fix\\w*|apart|construct\\w*',
    ),
    use: 'let them show what they find with objects or a quick model',
  },
  {
    cue: says('AAC|signs?|signing|communication (?:aid|device|book)'),
    use: 'have today’s key words ready in it, and leave time for their report',
  },
  {
    cue: says(
      'talk\\w*|verbal\\w*|explain\\w*|speak(?:er|s)|articulate|storytell\\w+|debat\\w+|chatty|oral\\w*|argu\\w+|persuasive',
    ),
    use: 'let them explain what they find aloud, to you or a partner',
  },
  { cue: says('vocab\\w*|words'), use: 'ask them for the most exact word for each idea' },
  {
    cue: says('logic\\w*|patterns?|problem[- ]?solv\\w+|systems?|analytic\\w*|strateg\\w+|reasoning'),
    use: 'ask them to look for a rule or pattern that will help the others',
  },
  {
    cue: says('creativ\\w+|imaginat\\w+|ideas|inventive|makes up|world[- ]?building'),
    use: 'invite them to think up a fresh example for the group to try',
  },
  {
    cue: says(
      'kind\\w*|caring|help\\w*|empath\\w+|gentle|friendly|supportive|loyal|looks after|reads people|good with (?:younger|little)',
    ),
    use: 'once their own work is under way, let them offer a hint to anyone who asks',
  },
  {
    cue: says('fair\\w*|justice|honest\\w*'),
    use: 'ask them to make sure that every idea gets the same test',
  },
  {
    cue: says('maths?|numbers?|arithmetic|calculat\\w+|data|money|tables|count\\w+|stat\\w*s'),
    use: 'let them keep any counts, figures or times that the group needs',
  },
  {
    cue: says('copy \\w+ sounds?|impressions|acting|drama\\w*|perform\\w+|voices|accents|mimic\\w*'),
    use: 'let them give their report in a voice or style of their choice',
    playful: true,
  },
  {
    cue: says('funny|humou?r|jokes?|witty'),
    use: 'invite a funny way to remember the main point',
    playful: true,
  },
  {
    cue: says('energ\\w+|active|sporty|movement|physical\\w*|flexible|athletic|co-?ordinat\\w+'),
    use: 'let them do the job on their feet, moving between people',
    playful: true,
  },
  {
    cue: says('focus\\w*|persist\\w+|persever\\w+|determin\\w+|concentrat\\w+|patien\\w+|calm|hard[- ]?work\\w*'),
    use: 'give them unbroken time to do it thoroughly',
  },
  {
    cue: says('curious|curiosity|thoughtful|enthusias\\w+|questions|research\\w*'),
    use: 'ask them to bring one question of their own back to the class',
  },
  {
    cue: says('organi[sz]\\w+|lists?|tidy|neat\\w*|records|lin\\w+ things up|methodical|routines?|order\\w*|sorting'),
    use: 'let them make a checklist for the job and run it',
  },
  {
    cue: says('leader\\w*|confident|sociable|social|team\\w*|popular'),
    use: 'let them decide how the group will go about it',
  },
  {
    cue: says('\\w+lingual|translat\\w+|languages'),
    use: 'invite them to give the key words in their other language too',
  },
  { cue: says('read\\w*'), use: 'let them look up anything that the group is unsure of' },
  { cue: says('writ\\w+|spell\\w+'), use: 'let them word the group’s record' },
  {
    cue: says('music\\w*|sing\\w*|rhythm\\w*|pitch'),
    use: 'invite them to put the main point into a short chant or tune',
    playful: true,
  },
  {
    cue: says('tech|technology|computers?|typing|types|coding|editing|spreadsheets'),
    use: 'let them keep the record on a device',
  },
];
