import type { Rubric } from '../rubric';

export const ALGEBRA_SHAPE_AND_DATA: readonly Rubric[] = [
  {
    id: 'equations',
    field: 'maths',
    criteria: [
      {
        name: 'Choosing steps',
        called: 'method, inverse operations, strategy, process, understanding, procedure',
        levels: [
          'Shows the problem with a balance, tiles or a bar model',
          'Picks the next step, with a worked example alongside',
          'Chooses steps that lead to the unknown, in a sensible order',
          'Forms and solves their own from a word problem',
        ],
      },
      {
        name: 'Working',
        called: 'accuracy, solving, showing work, algebra, steps, layout, notation, calculation',
        levels: [
          'Completes the missing line in a worked example',
          'Writes a step that does the same to both sides',
          'Keeps every line true, signs included, and reaches the solution',
          'Keeps the working correct with fractions or brackets',
        ],
      },
      {
        name: 'Checking',
        called: 'check, substitution, verifying, reasoning',
        levels: [
          'Tests a given value to see whether it works',
          'Substitutes their answer, using a frame',
          'Substitutes each answer into the original, and corrects any slip',
          'Finds and explains the slip in someone else’s working',
        ],
      },
    ],
    supports: [
      'Give worked examples that fade: fully done, half done, then blank.',
      'Keep algebra tiles and a number line out, and allow a calculator for the arithmetic.',
    ],
  },
  {
    id: 'expressions',
    field: 'maths',
    criteria: [
      {
        name: 'Reading expressions',
        called: 'understanding, vocabulary, terms, model, notation, representation',
        levels: [
          'Matches an expression to tiles or a picture',
          'Picks out the terms, each with its sign',
          'Says what each part of an expression means',
          'Writes an expression for a situation or a shape',
        ],
      },
      {
        name: 'Working with terms',
        called: 'accuracy, method, simplifying, expanding, factorising, manipulation, algebra, procedure',
        levels: [
          'Completes the missing step, using tiles or a grid',
          'Follows a worked example with positive terms',
          'Carries out each step correctly, signs included',
          'Combines several steps, or works backwards to a missing term',
        ],
      },
      {
        name: 'Checking',
        called: 'check, reasoning, substitution, explanation',
        levels: [
          'Picks the correct one of two answers',
          'Compares an answer with a worked one',
          'Checks by putting in a number or reversing the step',
          'Finds and explains the slip in a wrong answer',
        ],
      },
    ],
    supports: [
      'Give algebra tiles and blank grids, and have each term ringed with its sign.',
      'Give worked examples that fade: fully done, half done, then blank.',
    ],
  },
  {
    id: 'graphs-of-functions',
    field: 'maths',
    criteria: [
      {
        name: 'Plotting',
        called: 'graph, accuracy, graphing, table of values, drawing, points',
        levels: [
          'Plots given points on ready-drawn axes',
          'Completes a table of values and plots it',
          'Draws an accurate graph, with even scales and labelled axes',
          'Sketches the graph from its equation, without a table',
        ],
      },
      {
        name: 'Key features',
        called: 'slope, gradient, intercept, y intercept, features, slope and intercept',
        levels: [
          'Points to where the graph crosses an axis',
          'Reads off a feature, with an example alongside',
          'Finds the key features, such as gradient and intercepts',
          'Predicts how the graph moves when a number in the equation changes',
        ],
      },
      {
        name: 'Linking graph and rule',
        called: 'equation, interpretation, reasoning, explanation, context, interpreting, understanding',
        levels: [
          'Matches a graph to its table',
          'Matches a graph to its equation or story',
          'Moves between graph, table and equation, and says what the numbers mean',
          'Compares two graphs, and explains what a crossing point means',
        ],
      },
    ],
    supports: [
      'Offer ready-drawn axes, large squared paper or graphing software.',
      'Keep one example in view with its table, graph and equation side by side.',
    ],
  },
  {
    id: 'patterns',
    field: 'maths',
    criteria: [
      {
        name: 'Continuing',
        called: 'extending, extend, accuracy, continue, next terms',
        levels: [
          'Copies a pattern with objects or numbers',
          'Adds the next step',
          'Continues the pattern for several steps, and fills a gap',
          'Works out a far-off step without building all those before it',
        ],
      },
      {
        name: 'Giving the rule',
        called: 'rule, describing, explanation, describe, reasoning, nth term, generalising, communication',
        levels: [
          'Points to what changes or repeats',
          'Describes how to get from one step to the next',
          'States a rule that fits every step, including where it starts',
          'Links the rule to the step number, and shows why it works',
        ],
      },
      {
        name: 'Making a pattern',
        called: 'creating, create, own pattern, representation',
        levels: [
          'Chooses pieces or a starting number for a given rule',
          'Makes a pattern like a model',
          'Makes their own pattern that keeps to one rule',
          'Shows the same pattern in another form, such as a table',
        ],
      },
    ],
    supports: [
      'Give blocks or counters to build each step, and a numbered strip or table to lay them on.',
      'Let the rule be shown, said or written.',
    ],
  },
  {
    id: 'coordinates',
    field: 'maths',
    criteria: [
      {
        name: 'Plotting',
        called: 'accuracy, plotting points, graphing',
        levels: [
          'Moves along and then up a grid, following arrows',
          'Plots points with a reminder of the order',
          'Plots each point correctly, including on the axes',
          'Finds a missing point from a shape or pattern',
        ],
      },
      {
        name: 'Reading and writing',
        called: 'notation, reading coordinates, ordered pairs, recording',
        levels: [
          'Picks the pair that names a point',
          'Fills in a started pair',
          'Writes the coordinates of any point, in order and in brackets',
          'Gives coordinates on axes with no grid lines',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, vocabulary, understanding',
        levels: [
          'Points to each axis and the origin',
          'Says what each number tells them',
          'Explains why the order of the numbers matters',
          'Describes what points on the same line have in common',
        ],
      },
    ],
    supports: [
      'Give large grids with the axes labelled and arrows for the order.',
      'Let pupils move a counter to the point before marking it.',
    ],
  },
  {
    id: 'area',
    field: 'maths',
    criteria: [
      {
        name: 'Finding the lengths',
        called: 'measuring, measurement, diagram, dimensions, labelling, model',
        levels: [
          'Points to the edge or surface that is to be measured',
          'Reads the lengths from a labelled diagram',
          'Finds and labels every length that the calculation needs',
          'Works out lengths that are not given',
        ],
      },
      {
        name: 'Calculating',
        called: 'accuracy, formula, method, calculation, calculations, strategy, computation',
        askedBy: 'area, perimeter',
        levels: [
          'Counts squares or edge units',
          'Uses a given rule or formula, beside an example',
          'Chooses the right method for each measure, and reaches correct answers',
          'Splits up an unfamiliar shape, or works back from the answer to a length',
        ],
      },
      {
        name: 'Units and meaning',
        called: 'units, reasoning, explanation, understanding',
        levels: [
          'Picks the unit from two choices',
          'Writes a unit with each answer',
          'Uses length and square units correctly, and says what each answer measures',
          'Explains what happens to the answer when a length is doubled',
        ],
      },
    ],
    supports: [
      'Give squared paper, tiles and string, so that shapes can be covered and traced.',
      'Keep a formula card with pictures on every table, and allow a calculator.',
    ],
  },
  {
    id: 'volume',
    field: 'maths',
    criteria: [
      {
        name: 'Reading the solid',
        called: 'diagram, nets, dimensions, model, understanding, labelling',
        levels: [
          'Builds or handles the solid, and points to its faces',
          'Reads the lengths from a labelled diagram',
          'Picks out every face or length that the calculation needs',
          'Splits a compound solid into simpler ones',
        ],
      },
      {
        name: 'Calculating',
        called: 'accuracy, formula, method, calculation, substitution, computation',
        levels: [
          'Counts cubes or squares',
          'Uses a given formula, beside an example',
          'Chooses the right formula, and reaches correct answers',
          'Works back from the answer to a missing length',
        ],
      },
      {
        name: 'Units and meaning',
        called: 'units, reasoning, explanation',
        levels: [
          'Picks the unit from two choices',
          'Writes a unit with each answer',
          'Uses square and cubic units correctly, and says what each answer measures',
          'Explains what happens to the answer when a length is doubled',
        ],
      },
    ],
    supports: [
      'Keep cubes, real boxes and nets that fold on every table.',
      'Give a formula card with pictures, and allow a calculator.',
    ],
  },
  {
    id: 'right-triangles',
    field: 'maths',
    criteria: [
      {
        name: 'Diagram',
        called: 'labelling, sketch, labelling sides, model, drawing, setup',
        levels: [
          'Finds the right angle and the longest side',
          'Labels the sides on a given triangle',
          'Draws and labels the triangle with what is known and what is wanted',
          'Finds the right-angled triangle inside a harder figure',
        ],
      },
      {
        name: 'Choosing the rule',
        called: 'choosing ratio, ratio, formula, method, equation, strategy, selecting the ratio',
        levels: [
          'Matches a labelled triangle to its rule',
          'Picks the rule, using a prompt card',
          'Picks the rule or ratio that links the known and wanted parts, and writes the equation',
          'Plans a route that needs two steps',
        ],
      },
      {
        name: 'Calculating',
        called: 'working, accuracy, calculation, solving, showing work, rearranging',
        levels: [
          'Completes the missing line in a worked example',
          'Substitutes and solves, beside an example',
          'Rearranges and solves correctly, one step to a line',
          'Keeps exact values until the end, and checks the answer against the diagram',
        ],
      },
    ],
    supports: [
      'Give triangles that can be turned, and a card with each rule beside a labelled picture.',
      'Keep a worked example and the calculator key presses in view.',
    ],
  },
  {
    id: 'measuring-angles',
    field: 'maths',
    criteria: [
      {
        name: 'Kinds of angle',
        called: 'naming, classifying, estimating, vocabulary, types of angles, estimation',
        levels: [
          'Finds a right angle, using a corner',
          'Sorts angles as more or less than a right angle',
          'Names each kind of angle, and estimates its size',
          'Uses an estimate to catch a wrong reading',
        ],
      },
      {
        name: 'Measuring',
        called: 'accuracy, using a protractor, protractor, reading the scale',
        levels: [
          'Puts the centre of the tool on the corner',
          'Lines up the zero, and reads a marked scale',
          'Measures to within two degrees, on the right scale',
          'Measures reflex angles and angles in any position',
        ],
      },
      {
        name: 'Drawing',
        called: 'constructing, drawing angles, labelling',
        levels: [
          'Makes an angle with two strips',
          'Completes an angle from a given line',
          'Draws and labels an angle of a given size',
          'Draws a shape from its angles and sides',
        ],
      },
    ],
    supports: [
      'Offer large diagrams with long arms, and a protractor with a single scale.',
      'Give hinged strips for making each angle first.',
    ],
  },
  {
    id: 'angle-facts',
    field: 'maths',
    criteria: [
      {
        name: 'Choosing the fact',
        called: 'knowledge, angle facts, rules, method, understanding, identifying',
        levels: [
          'Matches a diagram to an angle fact card',
          'Picks the fact for a one-step question',
          'Picks the facts that apply in a new diagram',
          'Links several facts, adding a line if it helps',
        ],
      },
      {
        name: 'Finding the angle',
        called: 'accuracy, calculation, working, solving',
        levels: [
          'Completes a started calculation',
          'Works out an angle, beside an example',
          'Works out each missing angle correctly, and marks it on the diagram',
          'Forms and solves an equation to find an angle',
        ],
      },
      {
        name: 'Giving reasons',
        called: 'reasons, reasoning, justification, explanation, vocabulary, communication',
        levels: [
          'Points to the fact that they used',
          'Gives the reason in everyday words',
          'Gives the reason for each step in mathematical words',
          'Sets out a chain of reasons that holds for any size of angle',
        ],
      },
    ],
    supports: [
      'Give a card for each angle fact, with a picture and its wording.',
      'Offer enlarged diagrams and tracing paper.',
    ],
  },
  {
    id: 'shapes',
    field: 'maths',
    criteria: [
      {
        name: 'Naming',
        called: 'identifying, names, recognition, knowledge',
        levels: [
          'Matches a shape to the same shape',
          'Names common shapes, using a picture card',
          'Names each shape in any size or position',
          'Gives more than one correct name for a shape, and says why',
        ],
      },
      {
        name: 'Properties',
        called:
          'describing, sides, vertices, faces, edges, corners, counts sides, vocabulary, attributes, language, description',
        levels: [
          'Points to a side, corner or face',
          'Counts the sides or faces of a shape that they can hold',
          'Describes each shape by its properties, in mathematical words',
          'Gives the fewest clues that identify a shape',
        ],
      },
      {
        name: 'Sorting',
        called: 'classifying, comparing, reasoning, classification',
        levels: [
          'Puts like shapes together',
          'Sorts shapes by a given property',
          'Sorts by properties, and explains the rule',
          'Sorts by two properties at once, and explains any overlap',
        ],
      },
    ],
    supports: [
      'Give real shapes to handle and turn, including unusual examples.',
      'Keep a picture card for each property word on every table.',
    ],
  },
  {
    id: 'transformations',
    field: 'maths',
    criteria: [
      {
        name: 'Drawing the image',
        called: 'accuracy, drawing, transforming, method, plotting, completing',
        levels: [
          'Moves, folds or flips a cut-out to show the result',
          'Draws the result with tracing paper or a mirror',
          'Draws the result with every point in the right place',
          'Works with a slanted line, or with one change after another',
        ],
      },
      {
        name: 'Describing',
        called: 'vocabulary, description, notation, language, identifying, communication',
        levels: [
          'Picks the word that fits a picture',
          'Names what has been done to a shape',
          'Describes it fully, with the line, centre, distance or scale that applies',
          'Finds a second way to get the same result',
        ],
      },
      {
        name: 'Checking',
        called: 'reasoning, explanation, properties',
        levels: [
          'Lays one shape over the other to compare',
          'Checks one pair of matching points',
          'Checks matching points, and says what has stayed the same',
          'Predicts where a point will go without drawing',
        ],
      },
    ],
    supports: [
      'Give cut-out shapes, mirrors, tracing paper and large grids.',
      'Have pupils mark and move one corner at a time.',
    ],
  },
  {
    id: 'measuring',
    field: 'maths',
    criteria: [
      {
        name: 'Using the tool',
        called: 'measuring, accuracy, technique, tools, reading scales, measurement',
        levels: [
          'Compares two things directly',
          'Starts from zero and reads a numbered mark',
          'Measures accurately, reading between the numbered marks',
          'Chooses the tool and precision that suit the job',
        ],
      },
      {
        name: 'Units',
        called: 'recording, unit, notation',
        levels: [
          'Picks the unit from two choices',
          'Writes a number with its unit, in a frame',
          'Records each measurement with a unit that suits it',
          'Gives the same measurement in two units',
        ],
      },
      {
        name: 'Estimating and comparing',
        called: 'estimating, estimation, comparing, reasoning',
        levels: [
          'Says which of two things is more',
          'Estimates, with a known amount to look at',
          'Makes sensible estimates, and compares them with the measurements',
          'Uses one measurement to improve the next estimate',
        ],
      },
    ],
    supports: [
      'Offer tools with large, clear scales and the zero marked.',
      'Keep an example of each unit to see or hold, and a ready-drawn table.',
    ],
  },
  {
    id: 'converting-units',
    field: 'maths',
    criteria: [
      {
        name: 'Knowing the units',
        called: 'knowledge, units, understanding, facts',
        levels: [
          'Picks the larger of two units',
          'Finds how the units are linked, on a chart',
          'States how many of one unit make the other',
          'Links units that are two steps apart',
        ],
      },
      {
        name: 'Converting',
        called: 'accuracy, method, calculation, conversions',
        levels: [
          'Matches equal amounts on a double number line',
          'Converts whole amounts, beside an example',
          'Converts correctly in both directions',
          'Converts within a problem that mixes units',
        ],
      },
      {
        name: 'Checking the size',
        called: 'reasoning, explanation, checking, estimating',
        levels: [
          'Says whether the number will grow or shrink',
          'Says whether to multiply or divide',
          'Explains why the answer is a sensible size',
          'Finds and explains the slip in a wrong answer',
        ],
      },
    ],
    supports: [
      'Keep a conversion chart and a double number line on every table.',
      'Have a ruler, jug or scales that show both units to hand.',
    ],
  },
  {
    id: 'telling-time',
    field: 'maths',
    criteria: [
      {
        name: 'Reading a clock',
        called: 'accuracy, reading, telling time, reading the time',
        levels: [
          'Points to the hour hand and the minute hand',
          'Reads the time on a clock with the minutes labelled',
          'Reads each time asked for on an ordinary clock',
          'Estimates the time from the hour hand alone',
        ],
      },
      {
        name: 'Showing a time',
        called: 'drawing hands, making times, recording, writing the time',
        levels: [
          'Copies a time onto a geared clock',
          'Sets the hands for a given time, beside an example',
          'Sets or draws both hands correctly, and writes the time',
          'Gives the same time in words and in digital form',
        ],
      },
      {
        name: 'Using time',
        called: 'vocabulary, application, reasoning, language',
        levels: [
          'Matches a time to a part of the day',
          'Puts times in order',
          'Says which of two times is earlier, and how they know',
          'Works out what the time will be after a given wait',
        ],
      },
    ],
    supports: [
      'Give geared clocks with the minutes labelled and two clearly different hands.',
      'Work with one hand at a time before putting them together.',
    ],
  },
  {
    id: 'durations',
    field: 'maths',
    criteria: [
      {
        name: 'Reading times',
        called: 'reading timetables, timetable, 24 hour time, accuracy, understanding',
        levels: [
          'Points to when something begins',
          'Finds the start and end times, with a guide',
          'Reads every time needed, in the form given',
          'Moves between 12-hour and 24-hour times',
        ],
      },
      {
        name: 'Working out how long',
        called: 'calculation, method, strategy, elapsed time, duration',
        levels: [
          'Counts on in whole hours, using a clock',
          'Counts on in hours and minutes on a number line',
          'Finds durations correctly, including across the hour',
          'Works back from an end time, or joins several stages',
        ],
      },
      {
        name: 'Answering the question',
        called: 'reasoning, explanation, application, problem solving',
        levels: [
          'Picks the time that fits, from two',
          'Gives the answer with its unit',
          'Gives an answer that fits the situation, and shows why',
          'Compares two options, and justifies the better one',
        ],
      },
    ],
    supports: [
      'Give geared clocks and blank number lines.',
      'Enlarge any timetable, with a strip of card to keep the place.',
    ],
  },
  {
    id: 'scale-drawing',
    field: 'maths',
    criteria: [
      {
        name: 'Drawing accurately',
        called: 'accuracy, drawing, construction, precision, measuring, use of equipment',
        levels: [
          'Traces or completes a started drawing',
          'Draws the main lines, following a step card',
          'Draws every length and angle accurately',
          'Checks the drawing by measuring a part that was not given',
        ],
      },
      {
        name: 'Scale',
        isExtra: true,
        called: 'proportion, conversion, scale factor',
        askedBy: 'scale',
        levels: [
          'Says what one square or unit stands for',
          'Converts a length with a given scale',
          'Keeps every length to one stated scale',
          'Chooses a scale to fit the page, and says why',
        ],
      },
      {
        name: 'Labels and marks',
        called: 'labels, labelling, presentation, communication, construction lines',
        levels: [
          'Labels one part',
          'Labels the main lengths',
          'Shows the measurements and marks that someone would need to check it',
          'Adds notes from which someone else could redraw it',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, method, justification',
        levels: [
          'Shows which step came first',
          'Describes the steps taken',
          'Explains how they know that the drawing fits what was asked',
          'Says what would change if one measurement did',
        ],
      },
    ],
    supports: [
      'Offer large squared paper, non-slip rulers or drawing software.',
      'Give a step card with a picture of each stage.',
    ],
  },
  {
    id: 'drawing-graphs',
    field: 'maths',
    criteria: [
      {
        name: 'Collecting data',
        isExtra: true,
        called: 'data collection, recording, table, question, data',
        askedBy: 'collect, tally, survey',
        levels: [
          'Adds a mark for each answer or result',
          'Records results in a ready-made table',
          'Collects and records every result, with totals that match',
          'Plans how to collect the data fairly, and says why',
        ],
      },
      {
        name: 'Plotting',
        called: 'graph, accuracy, chart, display, bars, graphing, data display',
        levels: [
          'Builds the display with objects or stickers',
          'Plots the data on a ready-made frame',
          'Draws a display that shows every value accurately',
          'Chooses the kind of display that suits the data, and says why',
        ],
      },
      {
        name: 'Scale and labels',
        called: 'scale, labels, title, axes, key, conventions, title and labels, presentation',
        levels: [
          'Picks a title that fits',
          'Adds a title and labels from a list',
          'Gives a title, labels and an even scale or key',
          'Shows how a different scale or key would change the picture',
        ],
      },
      {
        name: 'Interpreting',
        called:
          'interpretation, analysis, conclusion, conclusions, statements, reading the graph, findings, description, describe, trend',
        levels: [
          'Points to the most or the least',
          'Reads values from the display',
          'Makes true statements about what the data shows, using numbers',
          'Draws a conclusion, and says what the data cannot tell us',
        ],
      },
    ],
    supports: [
      'Offer ready-drawn axes, large squared paper or a spreadsheet.',
      'Build the chart with cubes or sticky notes before drawing it.',
    ],
  },
  {
    id: 'reading-graphs',
    field: 'maths',
    criteria: [
      {
        name: 'Reading values',
        called: 'accuracy, reading, scale, reading the scale',
        levels: [
          'Finds the title and labels',
          'Reads values that sit on a marked line',
          'Reads any value, using the scale or key',
          'Estimates between values, and says how sure that is',
        ],
      },
      {
        name: 'Comparing',
        called: 'calculation, comparison, analysis, trends',
        levels: [
          'Points to the most or the least',
          'Says which of two values is greater',
          'Works out differences or totals, and describes any trend',
          'Compares patterns in two parts or two displays',
        ],
      },
      {
        name: 'Conclusions',
        called: 'interpretation, reasoning, explanation, interpreting',
        levels: [
          'Picks a true statement from two',
          'Makes a true statement of their own',
          'Draws a conclusion, backed by numbers',
          'Says what the display does not show, or how it could mislead',
        ],
      },
    ],
    supports: [
      'Give enlarged copies, with a clear ruler for reading across.',
      'Talk through the title, labels and scale before any questions.',
    ],
  },
  {
    id: 'averages',
    field: 'maths',
    criteria: [
      {
        name: 'Organising data',
        called: 'organisation, ordering, data, working',
        levels: [
          'Puts value cards in order',
          'Lists the values in a given frame',
          'Sets out the data so that no value is missed',
          'Works from a table or chart without listing every value',
        ],
      },
      {
        name: 'Calculating',
        called: 'accuracy, calculation, method, calculations, computation',
        levels: [
          'Finds one measure by moving cards or cubes',
          'Works out each measure, beside an example',
          'Works out each measure asked for correctly, showing the steps',
          'Shows how one extreme value changes each measure',
        ],
      },
      {
        name: 'Interpreting',
        called:
          'interpretation, conclusion, reasoning, comparison, explanation, justification, decide, compare, decision, justify',
        levels: [
          'Says what one result tells us, with a starter',
          'Makes a true statement from the results',
          'Uses the results to back a conclusion or choice about the data',
          'Argues which measure is fairest here, and why',
        ],
      },
    ],
    supports: [
      'Put each value on a card that can be moved into order.',
      'Give a picture card for each measure, and allow a calculator.',
    ],
  },
  {
    id: 'probability',
    field: 'maths',
    criteria: [
      {
        name: 'Outcomes',
        called: 'sample space, listing outcomes, tree diagram, diagram, representation, organisation',
        levels: [
          'Names one thing that could happen',
          'Lists several outcomes',
          'Shows all the outcomes in a list, table or diagram',
          'Shows the outcomes when two events are combined or one affects the next',
        ],
      },
      {
        name: 'Giving the chance',
        called: 'calculation, accuracy, probability, calculating, vocabulary, notation',
        levels: [
          'Sorts events as possible or impossible',
          'Places events on a line from impossible to certain',
          'Gives each chance correctly, in the words or numbers asked for',
          'Designs a spinner or game to have a given chance',
        ],
      },
      {
        name: 'Trials',
        isExtra: true,
        called: 'recording, results',
        askedBy: 'experiment, trials, experimental',
        levels: [
          'Records the result of one trial',
          'Tallies a set of trials',
          'Records the trials, and compares them with what was expected',
          'Explains why more trials tend to come closer to what was expected',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, prediction, justification, conclusion',
        levels: [
          'Picks the likelier of two events',
          'Gives a reason for a prediction',
          'Uses the outcomes to justify a prediction',
          'Explains why a likely result may still not happen',
        ],
      },
    ],
    supports: [
      'Give real dice, coins or spinners to try first, with a tray to keep them quiet.',
      'Keep a labelled probability line and blank tables on every table.',
    ],
  },
];
