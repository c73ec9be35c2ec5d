// Where the library lacks the content, the teacher's verb still says what kind of lesson it is.
import { anyOf, says } from '../triggers/cues';
import type { Topic } from './topic';

export type Thinking = Pick<
  Topic,
  | 'id'
  | 'cue'
  | 'goal'
  | 'snag'
  | 'choice'
  | 'show'
  | 'opener'
  | 'model'
  | 'practice'
  | 'stretch'
  | 'check'
  | 'job'
  | 'ways'
>;

/** The ways in use only `{interest}`, so that they hold for any interest. */
const THINKING: readonly Thinking[] = [
  {
    id: 'proving',
    cue: says('prove|proving|proofs?'),
    goal: 'build a proof in which every statement has a reason',
    snag: 'A result that looks true seems to need no proof, and a finished proof hides how its steps were found.',
    choice: 'Let pupils choose to order a cut-up proof, finish a started one or write their own.',
    show: 'Set out one proof with each statement beside its reason, and colour what is given and what is to be proved.',
    opener: 'Show a claim that holds for three examples and fails for a fourth. Ask how we could ever be sure.',
    model: 'Prove one of today’s results aloud: what is given, what is wanted, and the reason for each step.',
    practice: 'Pupils order a cut-up proof, supply the missing reasons in a second, then write a third.',
    stretch: 'Pupils analyse a proof that assumes what it sets out to show, and repair it.',
    check:
      'Give one short new result to prove. Look for a reason beside every statement, and none that says “it looks right”.',
    job: 'asks “How do we know?” at each line of the group’s proof',
    ways: [
      'Ask for one thing about {interest} that must be true, and how they would convince a doubter. The student sets out today’s proof in the same way.',
      'Write an argument about {interest} with one step missing. The student finds the gap, then looks for the gap in one of today’s proofs.',
    ],
  },
  {
    id: 'staying-safe',
    cue: says('safety|(?:stay|keep)\\w* safe|hazards|emergency'),
    goal: 'spot a danger, say the safe thing to do, and say who to get help from',
    snag: '“Be careful” does not say what to do, and frightening stories can crowd out the rule.',
    choice: 'Let pupils choose which invented situation to work on, and whether to act it, draw it or talk it through.',
    show: 'Put each safety rule on a picture card that shows what to do, with its reason in one plain sentence.',
    opener: 'Say what the lesson covers. Show a calm picture of the situation, and ask what could go wrong.',
    model: 'Talk through one situation: the sign of danger, the safe action and how to get an adult’s help.',
    practice: 'Pairs match new situations to the rule cards, and rehearse what they would do and say.',
    stretch: 'Pupils judge which of two choices is safer, and create one clear rule for a younger child.',
    check: 'Show one new situation. Each pupil gives the danger, the safe action and who to tell.',
    job: 'checks each of the group’s answers against the rule cards',
    ways: [
      'Ask which rules matter most in {interest}, and why. The student gives the reason for each of today’s safety rules in the same way.',
      'Write a short scene in which a fan of {interest} meets today’s danger. The student decides what they should do, step by step.',
    ],
  },
  {
    id: 'decoding',
    cue: says('alphabets?|braille|morse|runes|hieroglyph\\w*|ciphers?|semaphore'),
    goal: 'use a key to read and write a short message',
    snag: 'New signs look alike, and holding them in memory gets in the way of using them.',
    choice: 'Let pupils choose a name or short message to write, and what to make it with.',
    show: 'Give everyone a large, clear key that pairs each sign with its meaning, and mark where reading starts.',
    opener: 'Show one short real message in today’s signs, and ask who might have made it and why.',
    model: 'Read one word from the key, a sign at a time, then write one in the same way.',
    practice: 'Pupils write a word using the key, swap, and read a partner’s.',
    stretch: 'Pupils judge what this way of writing is good for, and what it makes hard.',
    check: 'Give one new word to read and one to write, with the key still in view.',
    job: 'checks the group’s messages against the key',
    ways: [
      'Ask for three words from {interest}. The student writes them in today’s signs for a partner to read.',
      'Write a short question about {interest} in today’s signs. The student reads it and answers in the same signs.',
    ],
  },
  {
    id: 'modelling',
    cue: says(
      '(?:develop|us|build|mak|creat|draw)\\w* (?:an? )?(?:models?|diagrams?) (?:of how|to show|to explain|to describe)',
    ),
    goal: 'make a model that shows the parts and how they are linked',
    snag: 'Pupils can copy a model’s parts without knowing what its links stand for.',
    choice: 'Let pupils choose to build their model with cards and string, draw it or lay it out with objects.',
    show: 'Put each part on a picture card, join the cards with arrows, and write on each arrow what it stands for.',
    opener: 'Show pictures of three of the parts, and ask how one could affect another.',
    model: 'Build the first two links of the model aloud, saying what moves or changes along each arrow.',
    practice: 'Pupils build the whole model, label every arrow, and trace one path through it for a partner.',
    stretch: 'Take one part away. Pupils use their model to predict what follows, and judge what the model leaves out.',
    check: 'Point to one arrow on each pupil’s model, and ask what it shows. Then give one new part to add.',
    job: 'checks that every arrow in the group’s model says what it stands for',
    ways: [
      'Ask for a quick sketch of how the parts of {interest} depend on each other. The student draws today’s model with the same kind of arrows.',
      'Put the parts of today’s model on cards. The student links them, then finds a match for each in {interest} and says where the likeness stops.',
    ],
  },
  {
    id: 'judging',
    cue: says(
      'evaluat\\w+|judg\\w+|decid\\w+|justify\\w*|prioriti[sz]\\w+|whether|should (?!be able)\\w+|to what extent|how (?:far|useful|successful)|for and against|pros and cons|work\\w* out if',
    ),
    goal: 'reach a judgement, and back it with evidence',
    snag: 'The tests behind a good judgement usually go unsaid, so pupils guess or give a bare opinion.',
    choice: 'Let pupils choose which case to judge, and whether to share their verdict or hand it in.',
    show: 'Put the two or three tests for today’s judgement in a grid, with a space for the evidence beside each.',
    opener: 'Show one case to judge. Pupils privately note a first verdict, and what else they would need to know.',
    model: 'Take that case through the grid aloud, one test at a time, and end with “On balance … because …”.',
    practice: 'Pupils take a second case through the same grid, note the evidence and give a verdict.',
    stretch: 'Add one fact that points the other way. Pupils judge whether it changes their verdict.',
    check: 'Give one new case. Pupils give a verdict, and the piece of evidence that mattered most.',
    job: 'asks “What is our evidence?” before the group gives its verdict',
    ways: [
      'Ask how the student judges what is good or poor in {interest}. They list their tests, then write and use tests for today’s judgement.',
      'Give a grid with “for”, “against” and “verdict”. The student fills it in for a real choice in {interest}, then for today’s question.',
    ],
  },
  {
    id: 'sorting',
    cue: says('sort(?:ing)?|classify\\w*|categori[sz]\\w+|grouping|(?:types|kinds) of'),
    goal: 'put a new example in the right group, and say which feature decides it',
    snag: 'The feature that decides the group is often not the one that stands out.',
    choice: 'Let pupils choose which examples to sort first, and whether to use objects, pictures or words.',
    show: 'Head each group with its name, its deciding feature and one clear example.',
    opener: 'Show three of today’s examples. Pupils pick an odd one out and give any reason.',
    model: 'Sort two examples aloud, asking the same question of each, then show one that nearly fits.',
    practice: 'Pupils sort a mixed set, and record the feature that decided each one.',
    stretch: 'Give an example that could go in two groups. Pupils judge where it belongs, and improve the rule.',
    check: 'Give two new examples. Pupils place each and name the deciding feature.',
    job: 'checks each of the group’s examples against the rule for its pile',
    ways: [
      'Ask how the student would group the things that they know from {interest}, and by which features. They sort today’s examples feature by feature in the same way.',
      'Make one fact card for something from {interest}, with three features rated. The student makes matching cards for today’s examples, and groups them.',
    ],
  },
  {
    id: 'comparing',
    cue: says('compar\\w+|contrast\\w*|differences? between|similarities|vs|versus'),
    goal: 'give a similarity and a difference, with evidence for each',
    snag: 'Comparing means holding two things in mind at once, so pupils describe each and never link them.',
    choice: 'Let pupils choose which feature to compare first, and add one of their own.',
    show: 'Put the things being compared side by side in a table, with one row for each feature.',
    opener: 'Show the things being compared side by side. Pupils note one way that they are alike or differ.',
    model: 'Fill in one row of the table aloud, then turn it into a sentence with “both” or “whereas”.',
    practice: 'Pupils complete three more rows with evidence, and turn two into comparing sentences.',
    stretch: 'Pupils judge which difference matters most, and justify it.',
    check: 'Pupils give one similarity and one difference, each with its evidence.',
    job: 'checks that the group has evidence for both sides of each row',
    ways: [
      'Ask how the student tells apart two things to do with {interest}. They name the features that they check, then compare today’s examples feature by feature.',
      'Draw a comparison table. The student fills it in for two things to do with {interest}, then makes one for today’s examples and says which difference matters most.',
    ],
  },
  {
    id: 'sequencing',
    cue: says('sequenc(?:e|ing) (?:the|events)|timelines?|stages of|in order'),
    goal: 'put the events or stages in order, and say how one leads to the next',
    snag: 'An order that is only heard has to be held in memory before it can be understood.',
    choice: 'Let pupils choose one event or stage to find out more about.',
    show: 'Put each event or stage on a card with a picture and one sentence, along a line with its start and end marked.',
    opener: 'Show the first and last cards, and ask what might come between.',
    model: 'Place the first two cards aloud, pointing to the clue that shows which comes first.',
    practice: 'Pupils order the rest, then retell them with “first”, “next” and “because”.',
    stretch: 'Pupils judge which card mattered most, and what would change without it.',
    check: 'Show the cards with two swapped. Pupils put them right and say how they knew.',
    job: 'keeps the group’s cards in order, and asks for the clue behind each move',
    ways: [
      'Ask for something in {interest} that has to happen in a set order, and why. The student orders today’s stages and gives the same kind of reason.',
      'Give two blank strips. The student maps a sequence from {interest} on one and today’s on the other, and marks the turning point of each.',
    ],
  },
  {
    id: 'investigating',
    cue: says('investigat\\w+|experiments?|practical|fieldwork|survey'),
    goal: 'collect results, and say what they show',
    snag: 'Following a method, handling things and recording all come at once, so the question gets lost.',
    choice: 'Let pupils choose to set up, observe or record, and swap if they wish.',
    show: 'Keep the question on show above a numbered picture method and a ready-drawn results table.',
    opener: 'Show what pupils will be using, and give the question. They privately note a prediction.',
    model: 'Carry out the first step, saying any safety rule, and show where the result goes in the table.',
    practice: 'Pupils follow the method, record each result, and finish “We found … which shows …”.',
    stretch: 'Pupils judge how far their results can be trusted, and design one improvement.',
    check: 'Pupils answer the lesson’s question, and point to the result that shows it.',
    job: 'checks that each result is in the table before the group goes on',
    ways: [
      'Ask what the student would like to find out about {interest}, and how they could test it. They use the same plan for today’s question.',
      'Give a results table to fill in with three facts about {interest}. The student records today’s results in the same way, and says what they show.',
    ],
  },
  {
    id: 'designing',
    cue: says('(?:design|invent|plan|storyboard|creat|build)\\w* (?:and \\w+ )?(?:an?|our|their|your)'),
    goal: 'make something that meets the brief, and explain one choice',
    snag: 'An open brief does not show where to start, or what finished looks like.',
    choice: 'Let pupils choose who their piece is for, and whether to adapt an example or start afresh.',
    show: 'Show a finished example beside its rough plan, labelled with the three things that the brief asks for.',
    opener: 'Show two finished examples. Pupils say which works better, and why.',
    model: 'Rough out your own idea aloud, check it against the brief and change one thing.',
    practice: 'Pupils rough out two ideas, pick one and develop it, ticking off the brief as they go.',
    stretch: 'Pupils judge their piece against the brief, and redesign one part.',
    check: 'Pupils show where their piece meets each point of the brief, and explain one choice.',
    job: 'checks the group’s ideas against the brief',
    ways: [
      'Keep the class brief, and let the student make their piece about {interest} or for someone who loves it.',
      'Bring a picture of something well made from {interest}. The student lists why it works, and uses two of those points in their own piece.',
    ],
  },
  {
    id: 'explaining',
    cue: anyOf(says('explain\\w*|why|effects? of|causes of'), /\bhow (?!to\b|many\b|much\b)/),
    goal: 'explain it as a chain of linked points, with evidence',
    snag: 'An explanation has several links, and one missed link leaves only facts to memorise.',
    choice: 'Let pupils choose one link in the explanation to become expert on and teach to a partner.',
    show: 'Set out the explanation as three or four picture cards, joined by arrows that read “so” or “because”.',
    opener: 'Put the lesson’s question on the board with one photo or object. Pupils note or draw a first idea.',
    model: 'Build the explanation one card at a time, giving the evidence for each link.',
    practice: 'Pupils rebuild the chain from shuffled cards, then explain it in their own words or drawings.',
    stretch: 'Give a believable wrong explanation. Pupils analyse where it breaks down, and put it right.',
    check: 'Pupils go back to their first idea and improve it. Look for two linked points and one piece of evidence.',
    job: 'asks “How does that lead to the next thing?” at each link',
    ways: [
      'Ask the student to explain why something happens in {interest}, with “because” at each link. They explain today’s question as the same kind of chain.',
      'Put the links of today’s explanation on cards. The student orders them, finds a parallel in {interest} for one, and says where the likeness stops.',
    ],
  },
];

/** The kind of thinking that is named first. */
export const thinkingIn = (statement: string): Thinking | undefined =>
  THINKING.filter(({ cue }) => cue.test(statement)).sort(
    (a, b) => statement.search(a.cue) - statement.search(b.cue),
  )[0];
