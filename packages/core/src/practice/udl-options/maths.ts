import type { Strand } from './strand';

export const MATHS: readonly Strand[] = [
  {
    id: 'number',
    cue: /\b(?:place value|count(?:ing)?|number (?:lines?|bonds?)|round(?:ing)?|negative numbers|odd and even|primes?|factors|multiples|numerals?|(?:order|compar|partition)\w* (?:[\w-]+ ){0,3}numbers|tens and ones|standard form|indices)\b/i,
    phrases: [
      'place value of three digit numbers',
      'counting in twos',
      'number bonds to ten',
      'rounding and ordering numbers',
    ],
    goal: 'show their thinking about {topic} with objects, a drawing and numbers',
    barrier: 'Digits on their own are abstract, and quick-fire questions reward speed over understanding.',
    options: [
      {
        udl: '7.1',
        text: 'Put out three sets of numbers, from small to large, and let pupils choose where to start and move between them.',
      },
      { udl: '7.3', text: 'Play an untimed “guess my number” in pairs, with clues that use today’s idea.' },
      {
        udl: '2.5',
        text: 'Show each number three ways, side by side: with counters or blocks, on a number line and in digits.',
      },
      { udl: '3.2', text: 'Line up examples that differ in only one way, and colour the part that changes.' },
      { udl: '4.1', text: 'Let pupils answer by building the number, pointing on a line or holding up digit cards.' },
      {
        udl: '5.3',
        text: 'Give a labelled mat or number line for the first examples, then a blank one when the pupil is ready.',
      },
    ],
    opener: 'Show three numbers. Pupils pick an odd one out and give any reason.',
    model: 'Work through two examples about {topic} with counters or blocks, writing the digits beside each move.',
    practice: 'Pupils build or draw their own examples, then record each one in digits.',
    stretch:
      'Give a statement about today’s numbers. Pupils test whether it is always, sometimes or never true, and show why.',
    check: 'Give one new example. Pupils show the answer in digits and with objects or a drawing.',
  },
  {
    id: 'operations',
    cue: /\b(?:add(?:ing|ition)?|subtract\w*|multipl(?:y|ying|ication)|divi(?:de|ding|sion)|times tables?|arrays?|column method|doubl\w+|halving|BIDMAS|order of operations)\b(?!.*\b(?:fractions?|suffix\w*|prefix\w*|cells?|detail))|\bword problems\b/i,
    phrases: [
      'column subtraction with exchanging',
      'long division',
      'multiplication using arrays',
      'solve two step word problems',
    ],
    goal: 'solve questions about {topic} and show how the method works',
    barrier:
      'The steps of the method and the number facts have to be held in mind together, so one slip hides what a pupil understands.',
    options: [
      {
        udl: '7.2',
        text: 'Set the questions in a context that the class votes for, such as game scores, tickets or recipes.',
      },
      {
        udl: '8.5',
        text: 'Put answers at a checking station after every three questions, with a hint on which step to look at again.',
      },
      {
        udl: '2.5',
        text: 'Model with counters or a bar model on one side and the written calculation on the other, one move at a time.',
      },
      { udl: '2.1', text: 'Display each symbol with the words that mean it and a small picture of the action.' },
      { udl: '5.3', text: 'Give worked examples that fade: one complete, one half done, one blank.' },
      { udl: '4.2', text: 'Keep squared paper, counters and number-fact grids on every table for anyone to use.' },
    ],
    opener: 'Show one calculation. Pupils estimate or picture the answer, and share different ways in.',
    model: 'Think aloud through one example about {topic}. Pupils then do a near twin, step by step with you.',
    practice: 'Pupils work through a short set, with a model where it helps, checking after every three.',
    stretch: 'Show a worked answer with one mistake. Pupils find it, explain the thinking behind it and write a tip.',
    check: 'Give one new question. Pupils solve it and mark the step that needs most care.',
  },
  {
    id: 'fractions',
    cue: /\b(?:fractions?|decimals?|percent\w*|ratios?|proportion|halves|quarters|numerators?|denominators?)\b(?<!distillation)(?!al)/i,
    phrases: [
      'equivalent fractions',
      'add fractions with different denominators',
      'percentages of amounts',
      'ratio and proportion',
    ],
    goal: 'solve questions about {topic} and show why the answer works with a bar or number line',
    barrier:
      'The notation packs a relationship into a few symbols, and invites whole-number habits that no longer work.',
    options: [
      {
        udl: '7.2',
        text: 'Start from sharing something real that the class picks, such as pizza, game time or prize money.',
      },
      {
        udl: '8.2',
        text: 'Offer questions with bars ready drawn, with blank bars and with symbols only. Pupils choose and can move up.',
      },
      {
        udl: '2.5',
        text: 'Fold or shade equal-length paper strips, then show the same amounts on a number line and in symbols.',
      },
      {
        udl: '2.1',
        text: 'Give “whole” and “part” one colour each, and keep those colours in every picture and written number.',
      },
      {
        udl: '4.1',
        text: 'Let pupils answer by folding, shading or placing a card on a number line before they write.',
      },
      {
        udl: '5.3',
        text: 'Give the frame “The whole is …, so each part is …” and ready-divided bars, to drop when not needed.',
      },
    ],
    opener: 'Show two shaded bars of the same length. Pupils say or point to what is the same and what is different.',
    model: 'Model two examples about {topic} on a bar, writing the symbols beside each step.',
    practice: 'Pupils try their own examples with strips or bars, then record them in symbols.',
    stretch: 'Show two different answers to one question. Pupils judge which is right and prove it with a drawing.',
    check: 'Give one new question. Pupils answer in symbols and back it up with a strip, bar or number line.',
  },
  {
    id: 'algebra',
    cue: /\b(?:algebra\w*|(?<!chemical |word |balancing )equations?|expressions|quadratic\w*|simultaneous|inequalit(?:y|ies)(?! in)|nth term|sequences|factoris\w+|brackets|linear|gradients?|slope|functions\b(?! of)|logarithms?|calculus|differentiation|derivatives?)\b/i,
    phrases: [
      'solve linear equations',
      'expand and factorise brackets',
      'straight line graphs and gradient',
      'nth term of a sequence',
    ],
    goal: 'solve problems about {topic} and justify each step',
    barrier: 'Dense notation hides its meaning, and one copying slip can undo a line of sound reasoning.',
    options: [
      {
        udl: '7.4',
        text: 'Have first attempts done on something wipeable, in pairs or alone, so that wrong turns leave no trace.',
      },
      {
        udl: '8.2',
        text: 'Set questions in three columns of rising demand. Pupils move across after two correct in a row.',
      },
      {
        udl: '2.2',
        text: 'Read each expression aloud in words and colour-code its parts, with one step on each line.',
      },
      {
        udl: '2.5',
        text: 'Show the same example in symbols and as a diagram, table or graph, and point to what matches.',
      },
      {
        udl: '5.3',
        text: 'Pair each worked example with a near twin to try, then take away the last line, then the last two.',
      },
      { udl: '4.1', text: 'Offer the lines of a solution on cards to put in order, as a way in to writing one.' },
    ],
    opener: 'Give a number puzzle that uses today’s idea with no letters in it. Pupils try it any way they like.',
    model: 'Work one example about {topic} in silence, then again, saying why each step is allowed.',
    practice: 'Pupils work through example and problem pairs, checking each by substituting values.',
    stretch:
      'Show two solutions, one with a hidden error. Pupils judge which holds, then write a question that would catch that error.',
    check: 'Give one new problem. Pupils solve it and note the reason for one step.',
  },
  {
    id: 'geometry',
    cue: /\b(?:shapes?|angles?|symmetry|geometry|triangles?|polygons?|quadrilaterals?|circles?|pythagoras\w*|trigonometry|coordinates|transformations|rotations?|vectors|nets)\b/i,
    phrases: ['properties of 2D and 3D shapes', 'measuring angles', 'Pythagoras theorem', 'lines of symmetry'],
    goal: 'use diagrams and the right words to solve problems about {topic}',
    barrier: 'Accurate drawing and a load of new words can get in the way of seeing the relationships.',
    options: [
      { udl: '7.3', text: 'Run a hunt for today’s idea in the room or in photos of buildings, logos and games.' },
      {
        udl: '8.3',
        text: 'In pairs, one pupil describes a hidden diagram and the other sketches it, then they compare.',
      },
      { udl: '1.2', text: 'Give cut-outs to turn, fold and lay over each other, alongside large printed diagrams.' },
      {
        udl: '3.2',
        text: 'Show examples in unusual positions next to near misses, and mark the feature that decides it.',
      },
      {
        udl: '4.2',
        text: 'Provide diagrams ready drawn, tracing paper and non-slip rulers, so that drawing is not the test.',
      },
      { udl: '5.1', text: 'Let pupils reason by marking up a diagram, moving cut-outs or writing steps.' },
    ],
    opener: 'Show four diagrams. Pupils choose one that does not belong and give a reason.',
    model: 'Mark up one large diagram about {topic}, naming each feature as you colour it.',
    practice: 'Pupils work on their own diagrams, marking what they know before they answer.',
    stretch: 'Pupils create one example and one near miss, and explain what separates them.',
    check: 'Give a diagram in an unfamiliar position. Pupils mark it up and answer one question about it.',
  },
  {
    id: 'measures',
    cue: /\b(?:area|perimeter|volume of|measur\w+|length|capacity|money|coins|(?:tell(?:ing)? (?:the )?time)|clocks?|units|metric)\b/i,
    phrases: [
      'area and perimeter of rectangles',
      'telling the time',
      'money and giving change',
      'measuring length and mass',
    ],
    goal: 'solve practical problems about {topic}, using the right units',
    barrier:
      'Small markings, units and calculation all arrive at once, so it is hard to see which one is the obstacle.',
    options: [
      { udl: '7.2', text: 'Use a real job that pupils pick, such as planning a room, a shop or a day out.' },
      { udl: '7.3', text: 'Have everyone estimate first, in private, and try to get closer each round.' },
      {
        udl: '1.2',
        text: 'Put the real thing in pupils’ hands, beside an enlarged picture with its markings made bold.',
      },
      { udl: '2.1', text: 'Display each unit with its symbol and a familiar example of that size.' },
      { udl: '4.1', text: 'Let pupils show answers on the equipment itself, on a drawing or in writing.' },
      { udl: '6.3', text: 'Give a three-column sheet: my estimate, what I did, my answer with its unit.' },
    ],
    opener: 'Show two real examples. Pupils estimate how they compare and say how they could find out.',
    model: 'Demonstrate one example about {topic} with large equipment, saying what you look at first.',
    practice: 'Pupils estimate, then work out, a few real examples, alone or in pairs.',
    stretch: 'Show an answer that cannot be right. Pupils judge what went wrong and design a way to catch it.',
    check: 'Give one new example. Pupils show the answer with its unit and how they know.',
  },
  {
    id: 'data',
    cue: /\b(?:statistics|data|bar charts?|pie charts?|pictograms?|line graphs?|scatter|histograms?|averages?|mean|median|probability|tally|chance)\b/i,
    phrases: ['draw and interpret bar charts', 'mean median and mode', 'probability with dice', 'scatter graphs'],
    goal: 'use data to answer a question about {topic}',
    barrier: 'Copying numbers and ruling tables can use up the lesson before any thinking about the data.',
    options: [
      {
        udl: '7.2',
        text: 'Let the class choose the question that the data will answer, avoiding anything about bodies or family money.',
      },
      { udl: '8.3', text: 'Pool each pair’s results into one class set, so that everyone’s part is needed.' },
      {
        udl: '2.5',
        text: 'Build the data with cubes or sticky notes first, then show the same data as a table and a chart.',
      },
      { udl: '3.2', text: 'Reveal a display one layer at a time, and ask what each new layer tells us.' },
      { udl: '4.2', text: 'Provide tables and axes ready drawn, and calculators for the arithmetic.' },
      { udl: '5.3', text: 'Give the frame “The data shows …, because …”, then let pupils word their own.' },
    ],
    opener: 'Show a small set of results with no title. Pupils say what they notice and wonder.',
    model: 'Model one example about {topic} with a small data set that everyone can see.',
    practice: 'Pupils work with a data set of their own and state one finding.',
    stretch: 'Give a headline about the data. Pupils judge whether it is fair and write a better one.',
    check: 'Show a new, small data set. Pupils answer one question and point to the numbers that they used.',
  },
];
