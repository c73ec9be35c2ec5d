import type { Kind } from '../topic';

export const NUMBER: readonly Kind[] = [
  {
    id: 'number-sense',
    subjects: ['maths'],
    goal: 'answer new questions of this kind, and prove an answer with a drawing or number line',
    snag: 'A written number does not show its size, so pupils can follow a rule about digits without picturing the amount.',
    words: ['digit', 'value', 'number line'],
    choice: 'Let pupils choose the size of the numbers that they start with, and move up when ready.',
    show: 'Show each number three ways at once: built or drawn, placed on a number line, and in digits.',
    express: 'Let pupils answer by building the number, marking a number line, saying it or writing it.',
    opener: 'Put up one of today’s numbers, and collect everything that pupils can say or show about it.',
    model:
      'Work through two examples[ on {topic}], building or drawing each number before you write it, and saying what you look at first.',
    practice:
      'Pairs do one example with objects or a number line, then each pupil does four more, drawing one to prove the answer.',
    stretch:
      'Show an answer with one digit in the wrong place. Pupils analyse the slip, and create a question that would catch it.',
    check:
      'Give two new questions like the model. Look for right answers, and a drawing or number line that proves one of them.',
    job: 'proves one of the group’s answers on a number line',
    ways: [
      'Ask for some real numbers to do with {interest}[, such as {data}]. Adjust them together to the size that the class is using, and have the student do today’s task with them.',
      'Make six cards about {interest}, each with a number from today’s questions. The student answers the class’s questions with the cards, and says what each number could be counting.',
      'Have the student write three number clues about {interest} that use today’s skill, for a partner to solve.',
    ],
  },
  {
    id: 'number-facts',
    subjects: ['maths'],
    goal: 'work out these facts from a picture or a fact that they already know',
    snag: 'Facts that are only recited give a pupil nothing to fall back on when one slips away.',
    words: ['fact', 'pattern', 'check'],
    choice: 'Let pupils choose three facts to work on, and whether to practise with cards, counters or a partner.',
    show: 'Build each fact with counters or dots beside its number sentence, and set the facts out in order so that the pattern shows.',
    express: 'Let pupils build, point to, say or write each answer, with no time limit.',
    opener: 'Show a picture of dots for one of today’s facts, and ask how pupils see it.',
    model: 'Build a fact that pupils know, then change it by one step to reach a new one, saying how the first helped.',
    practice:
      'Pupils build and record today’s facts, sort them into “know” and “can work out”, and practise the second pile with a partner.',
    stretch:
      'Pupils create two ways to work out the fact that they find hardest, and judge which is easier to remember.',
    check:
      'Ask three of today’s facts privately, with no timer. Look for the answer, and how they would work out one of them.',
    job: 'checks each answer by building it with counters',
    ways: [
      'Ask what comes in groups or gets counted in {interest}. The student sketches those things to show three of today’s facts, and writes the number sentence under each.',
      'Make pairs of cards, with one of today’s facts on one and that many things to do with {interest} on the other. The student matches them, with no timer.',
      'Have the student turn their three hardest facts into short number stories about {interest}, and try them on a partner.',
    ],
  },
  {
    id: 'arithmetic',
    subjects: ['maths'],
    goal: 'use this method on a new calculation, and check that the answer is sensible',
    snag: 'A method has several steps to hold in mind, and one slip can hide a sound idea.',
    words: ['estimate', 'method', 'check'],
    choice: 'Let pupils choose the size of the numbers that they start with, and when to put the equipment aside.',
    show: 'Show one calculation with counters or a number line beside the written steps, and number the steps to match.',
    express:
      'Let pupils work with counters, on a number line or on squared paper, or talk a partner through the steps.',
    opener: 'Show one of today’s calculations, and ask roughly how big the answer will be.',
    model:
      'Work two examples[ on {topic}] aloud: estimate, show each step with a drawing and in figures, then check against the estimate.',
    practice:
      'Pupils finish a half-worked example, then do four or five of their own, estimating first and checking one with the inverse.',
    stretch: 'Pupils analyse a worked answer with one slip in it, then create a story that fits the calculation.',
    check: 'Give two new calculations like the model. Look for an estimate, each step shown and a correct answer.',
    job: 'estimates each answer first, and tells the group when one is far off',
    ways: [
      'Keep the numbers in today’s first calculation, and ask what they could be counting in {interest}. The student solves it by the class method, and says what the answer means there.',
      'Rewrite three of today’s questions to be about {interest}[, counting {things}], with the same numbers. The student solves them, and corrects any detail that you got wrong.',
      'Have the student write two problems about {interest} that need today’s method, with worked answers, and swap them with a partner.',
    ],
  },
  {
    id: 'with-fractions',
    subjects: ['maths'],
    goal: 'solve a new problem of this kind, and show with a drawing why the answer makes sense',
    snag: 'Rules that work for whole numbers mislead here, and the symbols do not show how big each part is.',
    words: ['whole', 'equal parts', 'estimate'],
    choice: 'Let pupils choose paper strips, a grid or a number line to think with.',
    show: 'Draw each example as a bar or number line, with the whole marked, beside the same thing in symbols.',
    express: 'Let pupils answer by folding, shading, marking a number line or using symbols.',
    opener: 'Show one of today’s questions, and ask for a rough sketch of it before anyone calculates.',
    model: 'Work two examples[ on {topic}] as a drawing first, then match each part of the drawing to a written step.',
    practice:
      'Pupils finish a half-worked example, then solve four more, sketching at least two to check the size of the answer.',
    stretch:
      'Show a wrong answer that comes from treating the parts like whole numbers. Pupils analyse it, and create a drawing that shows why it fails.',
    check:
      'Give two new questions like the model. Look for the right answers, and a sketch that agrees with one of them.',
    job: 'sketches each of the group’s answers, to check that its size makes sense',
    ways: [
      'Ask what gets shared, split or partly filled in {interest}. The student draws that as the whole, and uses it to work today’s first question.',
      'Rewrite three of today’s questions to be about {interest}, with the same numbers. The student sketches each one, then solves it by the class method.',
      'Have the student write two problems of today’s kind about {interest}, each with a drawing that proves the answer, and swap them with a partner.',
    ],
  },
  {
    id: 'with-percentages',
    subjects: ['maths'],
    goal: 'solve a new percentage problem, and check that the answer is sensible',
    snag: 'It is easy to lose track of which amount is the 100%, and to apply a rule to the wrong one.',
    words: ['per cent', 'whole', 'estimate'],
    choice: 'Let pupils choose what their problems are about, and whether to start from a bar or a table.',
    show: 'Draw each problem as a bar from 0% to 100%, with the amounts written under the percentages and 10% marked.',
    express: 'Let pupils work on a bar, in a table or with a calculator, and say or write their steps.',
    opener: 'Show a price of 80, and ask for 50%, 10% and 1% of it. Collect how pupils got 40, 8 and 0.8.',
    model:
      'Work two of today’s problems aloud: mark which amount is 100%, estimate on the bar, calculate, then check against the estimate.',
    practice: 'Pupils finish a half-worked problem, then calculate four more, labelling the 100% each time.',
    stretch:
      'Pupils judge which is the better offer, 25% off or 10 off, and find the price at which the two are the same.',
    check: 'Give two new problems like the model. Look for the 100% named, the steps shown and a sensible answer.',
    job: 'checks which amount is the 100% before the group calculates',
    ways: [
      'Ask for a real price or score to do with {interest}[, such as the cost of {item}]. The student draws it as a 100% bar, and does today’s calculation on it.',
      'Make a short price list of things to do with {interest}, with today’s percentages beside them. The student works out each one, and says which result matters most to a buyer.',
      'Have the student write two percentage problems about {interest}, with worked answers, and swap them with a partner.',
    ],
  },
  {
    id: 'with-ratios',
    subjects: ['maths'],
    goal: 'use the link between two amounts to solve a new problem',
    snag: 'Pupils often add the same amount to both quantities, when they need to multiply.',
    words: ['for every', 'multiply', 'table'],
    choice: 'Let pupils choose what their problems are about, and whether to use a table or a double number line.',
    show: 'Put the two amounts in a table and on a double number line, with units, and draw an arrow for each multiplication.',
    express: 'Let pupils use counters, a table, a double number line or a calculation.',
    opener: 'Say that 2 tickets cost 6, and ask what else pupils can work out from that.',
    model:
      'Work two examples[ on {topic}] in a labelled table, saying “for every …” and marking what both amounts are multiplied or divided by.',
    practice: 'Pupils finish a half-filled table, then solve four more problems, labelling both amounts each time.',
    stretch:
      'Show an answer reached by adding the same number to both amounts. Pupils judge it, and prove their view with a drawing.',
    check:
      'Give two new problems like the model. Look for both amounts labelled, and the same multiplier used on each.',
    job: 'checks that both amounts were multiplied or divided by the same number',
    ways: [
      'Ask for two amounts that go together in {interest}[, such as {kindA} and {kindB}]. The student puts them in a “for every” table, and uses it for today’s kind of question.',
      'Rewrite three of today’s problems to be about {interest}, with the same numbers. The student solves them in a table, and says whether the answers are realistic.',
      'Have the student write two problems of today’s kind about {interest}, with worked answers, and swap them with a partner.',
    ],
  },
  {
    id: 'with-money',
    subjects: ['maths'],
    goal: 'solve a new money problem, and show how they checked it',
    snag: 'The size of a coin or note does not show its value, and one amount can be written in two ways.',
    words: ['price', 'total', 'change'],
    choice: 'Let pupils choose what to buy from a price list, with pretend money only.',
    show: 'Show each amount in play money, on a number line and in figures, side by side.',
    express: 'Let pupils lay out play money, jump along a number line or write the calculation.',
    opener: 'Show a price, and ask for two different ways to pay it.',
    model:
      'Act out one of today’s problems with play money, starting with the largest value, then write each step beside it.',
    practice:
      'Pairs take turns as buyer and seller for four or five of today’s problems, recording each amount and checking it with the money.',
    stretch: 'Give a receipt with one mistake. Pupils analyse it, then create one for a partner to check.',
    check:
      'Give one new problem like the model. Look for the right amount, written with its symbol, and a way of checking it.',
    job: 'is the cashier who checks each amount with play money',
    ways: [
      'Ask what the student would buy for {interest}[, such as {item}], and agree some prices together. They use those prices for today’s questions.',
      'Make a small shop of pictures to do with {interest}, priced with today’s amounts. The student buys and sells with play money, recording each sum.',
      'Have the student run a stall for fans of {interest}: they price three items, and check the money that a partner pays for each.',
    ],
  },
  {
    id: 'word-problems',
    subjects: ['maths'],
    goal: 'work out what a problem is asking, and choose the calculation',
    snag: 'The reading comes before the maths, and key words can point to the wrong operation.',
    words: ['known', 'unknown', 'operation'],
    choice: 'Let pupils choose which story to solve, and change its subject to one that they like.',
    show: 'Read each problem aloud without its numbers first, then draw it as a bar model.',
    express: 'Let pupils act it out with counters, draw bars or write the calculation.',
    opener: 'Show a story with no question, and ask what could be asked.',
    model: 'Retell one problem, draw its bars, mark the unknown and only then calculate.',
    practice: 'Pupils draw and solve more problems, checking each answer against the story.',
    stretch: 'Pupils create two different stories for one bar model.',
    check: 'Give one new problem. Pupils draw it and name the calculation before solving it.',
    job: 'retells each problem in plain words before anyone calculates',
    ways: [
      'Keep the numbers in today’s first problem, and retell it about {interest}. The student draws it and solves it, then does the class’s version.',
      'Draw the bar models for two of today’s problems, with no story. The student writes a story about {interest} for each, and solves it.',
      'Have the student write a problem about {interest} with one fact that is not needed, and a worked answer, for a partner to try.',
    ],
  },
  {
    id: 'with-symbols',
    subjects: ['maths'],
    goal: 'work a new example a step at a time, and check it with numbers',
    snag: 'The symbols are dense, and a step that is done in the head cannot be followed or checked.',
    words: ['term', 'expression', 'substitute'],
    choice: 'Let pupils choose which of three questions to start with, and move on when they have two right.',
    show: 'Set out each example with one step to a line, the part that changed ringed, and the reason beside it in plain words.',
    express: 'Let pupils order ready-written steps, write their own or dictate them to a partner.',
    opener:
      'Give one quick question on the step that comes just before today’s, then show a new one and ask what is different.',
    model:
      'Work two examples[ on {topic}], one step to a line, and check each by putting numbers in. After each, pupils try a near copy.',
    practice:
      'Pupils finish a half-worked example, then do four more that each change one thing, checking with numbers as they go.',
    stretch: 'Pupils analyse a worked answer with one slip in it, then create a question that would catch someone out.',
    check:
      'Give two new questions like the model. Look for one step to a line, a correct result and a check with numbers.',
    job: 'tests each of the group’s answers by putting numbers in',
    ways: [
      'Ask what changes or is unknown in {interest}, such as a score, a cost or a time. The student lets today’s letters stand for those, works the first example and says what the result means.',
      'Write three of today’s questions with a line about {interest} that says what each letter stands for. The student works them by the class method, and checks with realistic numbers.',
      'Have the student write two questions of today’s kind about {interest}, with worked answers, and swap them with a partner.',
    ],
  },
  {
    id: 'graphing',
    subjects: ['maths'],
    goal: 'move between a graph, its table and its rule, and say what each feature means',
    snag: 'The rule, the table and the graph look unrelated, and drawing axes can use up the time meant for thinking.',
    words: ['axis', 'point', 'table of values'],
    choice: 'Let pupils choose whether to start from the graph, the table or the rule.',
    show: 'Put the rule, its table and its graph side by side, and mark the same value in all three.',
    express: 'Give ready-drawn axes, and let pupils plot, match cards or describe the graph aloud.',
    opener: 'Show two graphs that differ in one way, and ask what is the same and what is different.',
    model:
      'Work one example[ on {topic}], moving between the graph, the table and the rule, and pointing to where each number shows in the others.',
    practice:
      'Pupils match three graphs to their tables or rules, then work three examples of their own, checking a point each time.',
    stretch: 'Pupils predict what changing one number will do to the graph, test it, and justify the result.',
    check:
      'Give one new example like the model. Look for the right values, and for the pupil pointing to where they show on the graph.',
    job: 'tests one point on each of the group’s graphs against its rule',
    ways: [
      'Ask what grows, falls or builds up over time in {interest}. The student labels the axes of today’s first graph with it, and says what each feature would mean.',
      'Give two of today’s graphs with axes labelled for {interest}. The student answers the class’s questions on them, and says which graph is more realistic.',
      'Have the student make a table, a graph and a rule of today’s kind about {interest}, on three cards for a partner to explain.',
    ],
  },
  {
    id: 'exploring',
    subjects: ['maths'],
    goal: 'test examples in order, and state the pattern that they find',
    snag: 'An open problem does not show where to start, or when enough has been done.',
    words: ['pattern', 'rule', 'predict'],
    choice: 'Let pupils choose which case to try first, and whether to build it or draw it.',
    show: 'Build or draw the first three cases in a row, and record each in a table under it.',
    express: 'Let pupils show a pattern by building the next case, filling in a table, or saying or writing its rule.',
    opener: 'Show the first example, and collect what pupils notice and wonder.',
    model:
      'Try the two simplest cases and record them in order. Make a prediction aloud, and show how you would test it.',
    practice: 'Pupils try at least four more cases in order, record each, and test a prediction on a new one.',
    stretch: 'Pupils judge whether their rule will always work, and justify it with a drawing or an example.',
    check: 'Give a case that nobody has tried. Look for a prediction, and the rule or reasoning behind it.',
    job: 'keeps the group’s results in order, so that the pattern shows',
    ways: [
      'Ask where something repeats or grows by a rule in {interest}. The student sketches three steps of it, then looks for the rule in the class’s problem in the same way.',
      'Set the class’s problem with pictures to do with {interest} in place of counters, keeping the numbers. The student records each case, and predicts the next.',
      'Have the student make a pattern puzzle about {interest} with a hidden rule, for a partner to crack.',
    ],
  },
  {
    id: 'proving',
    subjects: ['maths'],
    goal: 'build a proof in which every statement has a reason',
    snag: 'It is unclear what may be assumed, and a finished proof hides how anyone thought of it.',
    words: ['given', 'statement', 'reason'],
    choice: 'Let pupils choose to order a cut-up proof, fill the gaps in one or start from blank.',
    show: 'Set the proof out as a flow chart, from what is given to what must be shown, with a reason on each arrow.',
    express: 'Let pupils order statement and reason cards, annotate the problem, or say or write the proof.',
    opener: 'Show a claim, and ask whether three examples are enough to be sure.',
    model:
      'Mark what is given and what must be shown, then build one proof aloud, asking “How do we know?” at each line.',
    practice: 'Pupils order one cut-up proof, fill in the reasons for a second and write a third.',
    stretch: 'Pupils analyse a proof with one unjustified step, and mend it.',
    check: 'Give one short, new claim. Look for what is given, a reason for each step and a conclusion.',
    job: 'asks “How do we know?” about each line of the group’s proof',
    ways: [
      'Ask for a claim about {interest} that the student can prove, and keep asking “How do you know?” Write their answers as statements and reasons, and use that layout for today’s first proof.',
      'Write a short argument about {interest} with one step that does not follow. The student finds it, then hunts for the same kind of gap in one of today’s proofs.',
      'Ask for three rules or facts about {interest} that need no arguing. The student makes the same kind of rule card for today’s proofs, and cites it at every line.',
    ],
  },
  {
    id: 'maths',
    subjects: ['maths'],
    goal: 'work a new example, and give the reason for each step',
    snag: 'Symbols and steps arrive together, so one lost step can hide a sound idea.',
    choice: 'Let pupils choose which of three questions to start with, and change at any time.',
    show: 'Show one example[ on {topic}] as a diagram and in symbols side by side, with the steps numbered.',
    express: 'Let pupils show their method with objects, a diagram, symbols or a spoken explanation.',
    opener:
      'Give one quick question on the step that comes just before today’s, then show a new one and ask what is different.',
    model:
      'Work two examples[ on {topic}] aloud, on the diagram first and then in symbols. After each, pupils try a near copy.',
    practice: 'Pupils finish a half-worked example, then try three more that each change one thing.',
    stretch: 'Pupils analyse a worked answer with one slip in it, then create a question that would catch someone out.',
    check: 'Give two new questions[ on {topic}], like the model. Look for the right steps as well as the answer.',
    job: 'checks one answer from each person against the worked example',
    ways: [
      'Ask for real numbers to do with {interest}[, such as {data}]. Fit them into today’s first question together, for the student to solve and say what the answer means.',
      'Rewrite three of today’s questions to be about {interest}, with the same numbers. The student solves them by the class method, and corrects any detail that you got wrong.',
      'Have the student write two problems of today’s kind about {interest}, with worked answers, and swap them with a partner.',
    ],
  },
];
