import { says } from '../triggers/cues';
import type { Learning } from './learning';

export const MATHS: readonly Learning[] = [
  {
    id: 'fractions',
    cue: says('fractions?|halves|quarters|numerators?|denominators?'),
    phrases: ['finding fractions of an amount', 'equivalent fractions', 'adding fractions'],
    atOnce:
      'Say: “Picture 12 {things}. How many is a half? A quarter? Two quarters?” The student sketches them, then uses the same picture for today’s questions on {topic}.',
    prepared: [
      'Draw three equal strips, each standing for one {group}, split into 2, 4 and 8 parts. The student shades how full each is and uses the strips to show their answers on {topic}.',
      'Keep the numbers in three of today’s fraction questions, but make them about {things}. The student solves them, then writes a fourth for a partner, with its answer.',
    ],
  },
  {
    id: 'proportion',
    cue: says('ratios?|proportion\\w*|percent\\w*|unit rates?|scale factors?'),
    phrases: ['ratio and proportion', 'finding percentages', 'unit rates'],
    atOnce:
      'Say: “There are 20 {things}, and 5 are new. Compare the new ones with the rest, then with the whole lot.” Ask what stays the same with 40 and 10, and link it to {topic}.',
    prepared: [
      'Have the student list {data}, then compare the largest with the smallest using today’s method for {topic}.',
      'Keep the numbers in three of today’s questions, but make them about two kinds of {things}. The student draws a bar model for each, then sets one for a partner.',
    ],
  },
  {
    id: 'times-share',
    cue: says('multipl\\w+|divi(?:de|ding|sion)|times tables?|arrays?|factors and|remainders?'),
    unless: says('cells?'),
    phrases: ['multiplication', 'times tables', 'long division', 'sharing equally'],
    atOnce:
      'Say: “Each {group} has 6 {things}. How many in 4? And if there are 30, how many can you fill?” Then swap in the numbers from today’s work on {topic}.',
    prepared: [
      'Give counters to stand for {things}, and a card for each {group}. The student builds each of today’s calculations as equal groups before writing it.',
      'Have the student write three problems about {things} that need today’s method, with an answer key. A classmate solves them and the student checks.',
    ],
  },
  {
    id: 'counting',
    cue: says('counting|count (?:in|on|back|to)'),
    phrases: ['counting in twos, fives and tens', 'skip counting', 'counting to twenty'],
    atOnce:
      'Sketch a row of boxes, each standing for one {group}, with as many {things} in each as today’s counting step. The student touches each box and says the running total.',
    prepared: [
      'Give counters to stand for {things}. The student loads each {group} with today’s step, and puts a number card under it for the total so far.',
      'Have the student make a number track that counts {things} in today’s steps, then cover two numbers for a classmate to work out.',
    ],
  },
  {
    id: 'add-take',
    cue: says('addition|adding|add|subtract\\w*|number bonds|take away|negative numbers'),
    phrases: ['addition and subtraction', 'number bonds to ten', 'column subtraction'],
    atOnce:
      'Read today’s first calculation as a story about {things} being added to or taken from one {group}. The student tells the story for the next one, then solves it.',
    prepared: [
      'Give counters to stand for {things}, and a drawn {group} to put them on. The student acts out each of today’s calculations before writing the number sentence.',
      'Have the student write three problems about {things} that practise {topic}, with an answer key for a classmate to use.',
    ],
  },
  {
    id: 'place-value',
    cue: says('place value|rounding|decimals?|ordering numbers|standard form|significant figures'),
    phrases: ['place value', 'rounding numbers', 'ordering decimals'],
    atOnce:
      'Ask for a real number that the student knows from {interest}. Write it large, ask what each digit is worth, and use it as the first example for {topic}.',
    prepared: [
      'Look up {data} together and write each on a card. The student places them on a number line, then uses them for today’s work on {topic}.',
      'Have the student make fact cards about {interest}, each with one number, and challenge a partner with questions on {topic}.',
    ],
  },
  {
    id: 'shape',
    cue: says(
      'area|perimeter|volume of|shapes?|angles?|symmetry|geometry|pythagoras\\w*|trigonometry|coordinates|triangles?|measuring|length',
    ),
    phrases: ['area and perimeter', 'properties of shapes', 'measuring angles', 'symmetry', "Pythagoras' theorem"],
    atOnce:
      'Ask for a quick plan of {setting} on squared paper, using straight lines. The student then finds or adds an example of {topic} in it.',
    prepared: [
      'Print a clear picture from {interest} and lay a grid over it. The student traces the shapes in it and uses them to practise {topic}.',
      'Set a design brief: draw something for {character}, to measurements you give. The student labels the working that shows {topic}.',
    ],
  },
  {
    id: 'time',
    cue: says("telling (?:the )?time|clocks?|timetables?|elapsed time|o['’]clock|durations?"),
    phrases: ['telling the time', 'reading timetables', 'elapsed time'],
    atOnce:
      'Ask what {character} does in a day, and when. The student shows each time on a clock face and works out the gap between two of them.',
    prepared: [
      'Make a schedule for {process}, with some times missing. The student fills the gaps using today’s method.',
      'Have the student write a day plan for {setting} and set three time questions on it for a partner.',
    ],
  },
  {
    id: 'money',
    cue: says('money|coins|budget\\w*|giving change|prices?|profit'),
    phrases: ['money and giving change', 'making a budget', 'adding prices'],
    atOnce:
      'Ask the student to name and price three things that {character} would need. Use those prices for today’s first questions on {topic}.',
    prepared: [
      'Set up a small shop of {interest} picture cards with price tags. The student buys, sells and records each sum.',
      'Give a fixed budget for an event about {interest}. The student chooses what to buy and shows that the total fits.',
    ],
  },
  {
    id: 'data',
    cue: says('graphs?|charts?|pictograms?|statistics|averages?|mean,? median|tally\\w*|data'),
    phrases: ['drawing bar charts', 'mean, median and mode', 'collecting data'],
    atOnce: 'Ask the student to jot down {data}, from memory or as estimates. Those become their data for {topic}.',
    prepared: [
      'Print a small table of real figures about {interest}. The student applies today’s method and says one thing it shows that a fan would care about.',
      'Let the student write a survey question about {interest}, collect ten answers and present them using today’s method.',
    ],
  },
  {
    id: 'chance',
    cue: says('probabilit\\w+|chance|likelihood'),
    phrases: ['probability', 'how likely an event is', 'tree diagrams'],
    atOnce:
      'Ask for one thing in {interest} that is certain, one that is impossible and one that could go either way. The student places each on a line from 0 to 1.',
    prepared: [
      'Put ten cards showing two kinds of {things} in a bag. The student predicts, draws and replaces 20 times, then compares the result with the prediction.',
      'Have the student design a game of chance about {interest} and show with numbers whether it is fair.',
    ],
  },
  {
    id: 'algebra',
    cue: says('algebra\\w*|equations?|linear|quadratics?|sequences|expressions|inequalities|simultaneous'),
    unless: says('chemical|facial|balancing'),
    phrases: ['solving equations', 'linear functions', 'algebraic expressions', 'number sequences'],
    atOnce:
      'Say that x is a mystery number of {things}, and read today’s first example as a clue about it. The student works it through, then chooses what the letter stands for in the next one.',
    prepared: [
      'Have the student pick two quantities from {interest} that change together, make a table and write a rule. Ask how their rule is like or unlike those in {topic}.',
      'Have the student hide a number fact about {interest} as the answer to a problem on {topic}. A partner solves it to reveal the fact.',
    ],
  },
];
