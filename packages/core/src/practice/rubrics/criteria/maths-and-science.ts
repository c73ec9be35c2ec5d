import type { SharedCriteria } from '../rubric';

export const MATHS_AND_SCIENCE: readonly SharedCriteria[] = [
  {
    fields: ['maths', 'science'],
    criteria: [
      {
        name: 'Showing working',
        called: 'working, working out, shows work, work shown, steps, layout, setting out',
        askedBy: 'show your working, show all steps',
        levels: [
          'Shows one step with objects, a drawing or numbers',
          'Records some steps, using a frame',
          'Records each step so that someone else can follow',
          'Adds a note to say what each step finds',
        ],
      },
      {
        name: 'Units',
        called: 'units and rounding, correct units, labels and units',
        askedBy: 'units',
        levels: [
          'Picks the unit from two choices',
          'Writes a unit with some answers',
          'Gives every answer with the right unit',
          'Converts between units, and rounds to suit the question',
        ],
      },
    ],
  },
  {
    fields: ['maths'],
    criteria: [
      {
        name: 'Accuracy',
        called:
          'correct answers, answer, answers, calculation, calculations, computation, solution, arithmetic, correctness, precision, maths',
        levels: [
          'Reaches a correct answer with equipment or a started example',
          'Reaches correct answers to questions like the example',
          'Reaches correct answers across the task, putting any slips right',
          'Stays accurate with harder numbers or more steps',
        ],
      },
      {
        name: 'Strategy',
        called: 'method, strategies, problem solving, approach, process, efficiency',
        levels: [
          'Tries a strategy that has been shown',
          'Picks a strategy from two',
          'Chooses a strategy that fits, and carries it through',
          'Compares two strategies, and says which suits these numbers',
        ],
      },
      {
        name: 'Explaining thinking',
        called:
          'explanation, reasoning, justification, communication, explain, mathematical reasoning, justify, explains thinking, mathematical communication, understanding',
        levels: [
          'Shows or says what they did first',
          'Describes their steps, with a starter',
          'Explains why their steps work, in words or with a diagram',
          'Shows that it would work for other numbers too',
        ],
      },
      {
        name: 'Models and diagrams',
        called:
          'model, diagram, representation, drawing, visual model, pictures, manipulatives, equipment, use of materials',
        askedBy: 'bar model, number line',
        levels: [
          'Matches a model to a question',
          'Completes a started model',
          'Makes a labelled model that fits the question',
          'Links each part of the model to a step in the calculation',
        ],
      },
      {
        name: 'Mathematical words',
        called: 'vocabulary, language, maths language, mathematical vocabulary, math vocabulary, notation, terminology',
        levels: [
          'Matches a word or symbol to an example',
          'Uses words and symbols from a bank',
          'Uses the right words and symbols in their own explanation',
          'Defines a term, with an example and a non-example',
        ],
      },
      {
        name: 'Area',
        called: 'area calculations',
        askedBy: 'area',
        levels: [
          'Counts the squares in a shape',
          'Finds an area, with the formula given',
          'Works out each area correctly, in square units',
          'Finds the area of a shape made of several parts',
        ],
      },
      {
        name: 'Checking',
        called: 'estimating, estimation, reasonableness, self checking',
        askedBy: 'check, estimate',
        levels: [
          'Compares an answer with a given one',
          'Checks an answer in a way that is suggested',
          'Checks with an estimate or a second method, and corrects any slip',
          'Finds and explains the slip in a wrong answer',
        ],
      },
      {
        name: 'Applying it',
        called: 'application, real life, real world, context, problem solving in context',
        askedBy: 'word problems',
        levels: [
          'Matches a story to its calculation',
          'Solves a problem like the example',
          'Picks out the maths in a new problem, and answers in context',
          'Writes and solves a problem of their own',
        ],
      },
      {
        name: 'Fluency',
        called: 'speed, recall, facts, number facts',
        levels: [
          'Finds a fact on a chart',
          'Works out facts by counting on or in steps',
          'Recalls or derives the facts needed, in their own time',
          'Uses known facts as short cuts with larger numbers',
        ],
      },
    ],
  },
  {
    fields: ['science'],
    criteria: [
      {
        name: 'Prediction',
        called: 'hypothesis, predicting',
        levels: [
          'Picks what they think will happen',
          'Says what they think will happen, in their own words',
          'Gives a prediction that can be tested, with a reason',
          'Says what result would show the prediction to be wrong',
        ],
      },
      {
        name: 'Question',
        called: 'testable question, aim, research question',
        levels: [
          'Picks a question to test',
          'Asks a question of their own',
          'Asks a question that names what will be changed and measured',
          'Explains why the question is worth testing',
        ],
      },
      {
        name: 'Variables',
        called: 'fair test, controls, keeping it fair',
        levels: [
          'Picks the one thing to change',
          'Fills in “change” and “measure” on a planning board',
          'Says what to change, what to measure and what to keep the same',
          'Explains how each thing kept the same could affect the result',
        ],
      },
      {
        name: 'Method',
        called: 'procedure, steps, plan',
        levels: [
          'Puts pictures of the steps in order',
          'Lists the equipment and main steps',
          'Gives steps that someone else could repeat',
          'Justifies the choice of equipment and repeats',
        ],
      },
      {
        name: 'Observations',
        called: 'observation, observing',
        levels: [
          'Points out one thing that they notice',
          'Describes what they notice',
          'Notes exact details of what happens',
          'Keeps what was seen apart from what it might mean',
        ],
      },
      {
        name: 'Practical technique',
        called: 'technique, practical skills, lab skills',
        levels: [
          'Does one step after seeing it shown',
          'Follows the technique with a picture card',
          'Carries out the technique correctly and safely throughout',
          'Explains how each step protects the result',
        ],
      },
      {
        name: 'Measuring',
        called: 'measurement, measurements, using equipment, equipment',
        levels: [
          'Reads a numbered mark, with a guide',
          'Measures with the equipment set up for them',
          'Measures accurately, with the right units',
          'Repeats readings, and checks any that differ',
        ],
      },
      {
        name: 'Conclusion',
        called: 'conclusions, analysis, interpreting results, data analysis',
        levels: [
          'Says or shows what happened',
          'Says what the results show',
          'Answers the question, using the results and a science idea',
          'Says how sure the answer is, and why',
        ],
      },
      {
        name: 'Science ideas',
        called:
          'knowledge, understanding, accuracy, content, science, scientific knowledge, science concepts, scientific accuracy',
        levels: [
          'Picks out one true fact',
          'Gives the main facts, with notes or a diagram',
          'Uses the science ideas accurately throughout',
          'Applies them to an example not met in class',
        ],
      },
    ],
  },
  {
    fields: ['science', 'maths', 'humanities', 'making', 'computing', 'any'],
    criteria: [
      {
        name: 'Recording results',
        called: 'recording, results, table, data, data collection, data table',
        askedBy: 'results table',
        levels: [
          'Shows one result, with a mark, word or photo',
          'Fills in a ready-made table',
          'Records every result in a table, with headings and any units',
          'Designs the table so that a pattern is easy to see',
        ],
      },
      {
        name: 'Graph',
        called: 'graphs, chart, graphing',
        askedBy: 'graph',
        levels: [
          'Adds a value to a started graph',
          'Plots the data on ready-drawn axes',
          'Draws a suitable graph, with even scales, labels and accurate values',
          'Marks the trend, and any value that does not fit',
        ],
      },
      {
        name: 'Labelled diagram',
        called: 'diagram, diagrams, labels, labelling, annotation, drawing',
        askedBy: 'labelled diagram',
        levels: [
          'Matches labels to a given diagram',
          'Labels the main parts, using a word bank',
          'Gives a clear diagram with each important part labelled',
          'Adds notes that say what each part does or shows',
        ],
      },
    ],
  },
];
