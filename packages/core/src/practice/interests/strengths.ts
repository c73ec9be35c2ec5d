import { says } from '../triggers/cues';

/** How a strength that the teacher names can be put to work on `{topic}`. */
export const STRENGTHS: readonly { cue: RegExp; use: string; playful?: boolean }[] = [
  {
    cue: says('details?|notic\\w+|accura\\w+|precis\\w+|observant'),
    use: 'Use their eye for detail: ask them to find the one slip in a worked example on {topic}.',
  },
  {
    cue: says('memory|remembers?|memoris\\w+|facts|knowledge\\w*'),
    use: 'Use their memory: invite them to collect the key facts on {topic} for others to check against.',
  },
  {
    cue: says('draw\\w*|art\\w*|visual\\w*|sketch\\w*'),
    use: 'Use their visual thinking: invite them to sketch the main ideas of {topic} on one page that others can use.',
  },
  {
    cue: says('build\\w*|hands[- ]on|practical|making|fixing'),
    use: 'Use their practical skill: let them build or arrange something that shows {topic} before any writing.',
  },
  {
    cue: says('talk\\w*|verbal\\w*|explain\\w*|speak\\w*|vocabulary|storytell\\w+'),
    use: 'Use their way with words: let them record a one-minute explanation of {topic}.',
  },
  {
    cue: says('logic\\w*|patterns?|problem[- ]solv\\w+|systems?'),
    use: 'Use their logic: ask them to find a rule in {topic} and test where it stops working.',
  },
  {
    cue: says('creativ\\w+|imaginat\\w+|ideas|inventive'),
    use: 'Use their imagination: ask for a “what if” question on {topic} for the class to try.',
  },
  {
    cue: says('kind\\w*|caring|helpful|helps|empath\\w+'),
    use: 'Use their care for others: once their own work is under way, invite them to write a hint card on {topic}.',
  },
  {
    cue: says('fair\\w*|justice|honest\\w*'),
    use: 'Use their sense of fairness: ask them to weigh two answers about {topic} against the same criteria, and give a verdict.',
  },
  {
    cue: says('maths?|numbers?|arithmetic|calculat\\w+'),
    use: 'Use their skill with numbers: invite them to estimate any figures in {topic} first, then check how close they came.',
  },
  {
    cue: says('acting|drama|perform\\w+'),
    playful: true,
    use: 'Use their acting: invite them to act out an example of {topic} for a partner to put into words.',
  },
  {
    cue: says('funny|humou?r|jokes?'),
    playful: true,
    use: 'Use their humour: invite a joke or cartoon that only works if you understand {topic}.',
  },
  {
    cue: says('energ\\w+|active|sporty|movement|physical'),
    playful: true,
    use: 'Use their energy: invite them to work out actions for the key ideas in {topic}.',
  },
  {
    cue: says('focus\\w*|persist\\w+|determin\\w+|concentrat\\w+|curious|patien\\w+'),
    use: 'Use their depth of focus: offer one rich question on {topic}, with unbroken time, in place of many short ones.',
  },
  {
    cue: says('organis\\w+|organiz\\w+|lists?|tidy|routines?|leader\\w*'),
    use: 'Use their sense of order: invite them to turn the work on {topic} into a checklist for the group.',
  },
  {
    cue: says('read\\w*|writ\\w+|spell\\w+'),
    use: 'Use their skill with text: invite them to write the class glossary for {topic}.',
  },
  {
    cue: says('music\\w*|sing\\w*|rhythm\\w*'),
    playful: true,
    use: 'Use their ear: invite them to set the key words of {topic} to a beat.',
  },
  {
    cue: says('tech\\w*|computers?|typing|coding'),
    use: 'Use their skill with technology: let them make a slide or short animation that explains {topic}.',
  },
];
