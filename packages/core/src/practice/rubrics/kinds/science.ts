import type { Rubric } from '../rubric';

export const SCIENCE: readonly Rubric[] = [
  {
    id: 'science',
    field: 'science',
    criteria: [
      {
        name: 'Science ideas',
        called:
          'knowledge, understanding, accuracy, content, scientific knowledge, scientific accuracy, facts, concepts, science, scientific understanding',
        levels: [
          'Picks out one true fact',
          'Describes the main points, with a diagram or notes',
          'Gives accurate key ideas and an example[ about {topic}]',
          'Applies the ideas to an example not met in class',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, reasoning, cause and effect, application, explain',
        levels: [
          'Matches a cause to its effect',
          'Gives a reason with “because”',
          'Explains how or why it happens, one step leading to the next',
          'Predicts what would happen if one thing changed, and says why',
        ],
      },
      {
        name: 'Science words',
        called: 'vocabulary, scientific vocabulary, key words, terminology, scientific language, key terms',
        levels: [
          'Matches key words to pictures',
          'Uses key words from a word bank',
          'Uses the key words correctly in their own explanation',
          'Makes clear the difference between terms that are easily confused',
        ],
      },
    ],
    supports: [
      'Start from something to see or handle, and leave a labelled diagram on each table.',
      'Give a picture word bank, and accept a drawn, spoken or written explanation.',
    ],
  },
  {
    id: 'planning-a-test',
    field: 'science',
    criteria: [
      {
        name: 'Prediction',
        called: 'hypothesis, question, predicting, aim',
        levels: [
          'Picks what they think will happen',
          'Says what they think will happen, in their own words',
          'Gives a prediction that can be tested, with a reason',
          'Says what result would show the prediction to be wrong',
        ],
      },
      {
        name: 'Fair test',
        called: 'variables, keeping it fair, controls, fair testing, control variables, identifying variables',
        levels: [
          'Picks the one thing to change',
          'Fills in “change” and “measure” on a planning board',
          'Says what to change, what to measure and what to keep the same',
          'Explains how each thing kept the same could affect the result',
        ],
      },
      {
        name: 'Method',
        called: 'procedure, plan, steps, planning, equipment, materials, design',
        levels: [
          'Puts pictures of the steps in order',
          'Lists the equipment and main steps',
          'Gives safe steps that someone else could follow, with how to measure',
          'Builds in repeats or a comparison, and says why',
        ],
      },
    ],
    supports: [
      'Plan on a board with sticky notes for change, measure and keep the same.',
      'Put the real equipment on the table to handle while planning.',
    ],
  },
  {
    id: 'experiment',
    field: 'science',
    criteria: [
      {
        name: 'Prediction',
        isExtra: true,
        askedBy: 'predict, prediction, hypothesis',
        levels: [
          'Picks what they think will happen',
          'Says what they think will happen, in their own words',
          'Gives a prediction that can be tested, with a reason',
          'Says what result would show the prediction to be wrong',
        ],
      },
      {
        name: 'Carrying out the test',
        called:
          'method, fair test, variables, procedure, planning, practical skills, investigation, fair testing, keeping it fair, testing',
        levels: [
          'Does one step safely, following a picture method',
          'Follows the method safely, changing one thing',
          'Works safely, changing one thing and keeping the rest the same',
          'Repeats or adjusts the test to make the results more trustworthy',
        ],
      },
      {
        name: 'Recording',
        called: 'results, data, observations, table, results table, data collection, recording results',
        levels: [
          'Shows one result, with a mark, word or photo',
          'Fills in a ready-made table',
          'Records every result clearly, with headings and any units',
          'Marks a result that does not fit, and checks it',
        ],
      },
      {
        name: 'Concluding',
        called: 'conclusion, explanation, analysis, explaining, explain, findings, reasoning',
        levels: [
          'Says or shows what happened',
          'Says what the results show',
          'Answers the question, using the results and a science idea',
          'Says how sure the answer is, and what to test next',
        ],
      },
    ],
    supports: [
      'Give a picture method and a ready-drawn results table.',
      'Offer a choice of job, such as measuring, timing or recording, and say beforehand if there will be noise or smells.',
    ],
  },
  {
    id: 'lab-report',
    field: 'science',
    criteria: [
      {
        name: 'Hypothesis and method',
        called: 'method, hypothesis, planning, procedure, aim, prediction, design, introduction',
        levels: [
          'Says what was tested and what they expected',
          'Gives a prediction, and what was changed and measured',
          'Gives a reasoned hypothesis, the variables and a method that others could repeat',
          'Justifies the range, the repeats and how each variable was controlled',
        ],
      },
      {
        name: 'Results',
        called: 'data, table, results table, recording, data presentation, observations, data collection',
        levels: [
          'Enters results in a ready-made table',
          'Records results with units, and plots any graph on given axes',
          'Presents all results in a headed table with units, and any graph accurately',
          'Shows means or a best-fit line, and marks results that do not fit',
        ],
      },
      {
        name: 'Conclusion',
        called: 'analysis, explanation, discussion, interpretation, data analysis, scientific explanation',
        levels: [
          'Says what happened',
          'States the pattern in the results',
          'Explains the pattern with figures from the results and the science behind it',
          'Says how far the results support the hypothesis, and where they stop',
        ],
      },
      {
        name: 'Evaluation',
        called: 'errors, improvements, sources of error, limitations, reliability, evaluating',
        levels: [
          'Names one thing that was hard to do or measure',
          'Names a possible source of error',
          'Explains how an error affected the results, and how to reduce it',
          'Uses the spread of the results to judge which error mattered most',
        ],
      },
      {
        name: 'Hypothesis',
        isExtra: true,
        called: 'prediction, aim, question',
        levels: [
          'Picks what they expect to happen',
          'States a prediction',
          'States how one variable will affect the other, with a scientific reason',
          'Says what result would show the hypothesis to be wrong',
        ],
      },
      {
        name: 'Method',
        isExtra: true,
        called: 'procedure, steps',
        levels: [
          'Puts the steps in order',
          'Lists the equipment and main steps',
          'Gives steps, amounts and safety points that others could repeat',
          'Justifies the range, the repeats and the choice of equipment',
        ],
      },
    ],
    supports: [
      'Give a report frame with a heading and a starter for each section, and a finished report on a different experiment.',
      'Offer ready-drawn tables and axes or a spreadsheet, and a spare set of results.',
    ],
  },
  {
    id: 'claim-and-evidence',
    field: 'science',
    criteria: [
      {
        name: 'Claim',
        called: 'answer, statement, conclusion',
        levels: [
          'Picks a claim from two',
          'States a claim on the topic',
          'States a claim that answers the question exactly',
          'States the claim with the conditions under which it holds',
        ],
      },
      {
        name: 'Evidence',
        called: 'data, support, use of data',
        levels: [
          'Points to one fact or result that fits',
          'Gives a piece of evidence for the claim',
          'Gives enough relevant facts or data to support the claim',
          'Includes evidence that points the other way, and weighs it',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, justification, scientific reasoning, analysis',
        levels: [
          'Links evidence and claim with “because”',
          'Names a science idea that applies',
          'Uses a science idea to explain why the evidence supports the claim',
          'Shows why another claim fits the evidence less well',
        ],
      },
    ],
    supports: [
      'Give a frame with one labelled box each for claim, evidence and reasoning.',
      'Put the evidence on cards to sort into “supports it” and “does not” before writing.',
    ],
  },
  {
    id: 'science-model',
    field: 'science',
    criteria: [
      {
        name: 'What the model shows',
        called:
          'accuracy, model, parts, structure, scientific accuracy, content, representation, completeness, components',
        levels: [
          'Makes one part, and matches it to a diagram',
          'Shows the main parts, with a diagram alongside',
          'Shows and labels each part asked for, in its right place',
          'Chooses sizes, shapes or materials that show what each part is like',
        ],
      },
      {
        name: 'Explaining with the model',
        called:
          'explanation, function, functions, explanation of function, understanding, explain, knowledge, description',
        levels: [
          'Names a part while pointing to it',
          'Says what several parts do or stand for',
          'Uses the model to explain what the parts do and how they work together',
          'Uses the model to predict what would happen if one part changed',
        ],
      },
      {
        name: 'Limits of the model',
        called: 'limitations, evaluation, limits, evaluating the model',
        levels: [
          'Points to one way in which the model is like the real thing',
          'Gives one way in which it differs from the real thing',
          'Explains what the model shows well and what it leaves out',
          'Suggests a change that would make it truer, and what would still be missing',
        ],
      },
    ],
    supports: [
      'Keep a large labelled diagram beside each pupil, with ready-printed labels.',
      'Supply a choice of materials in school, including dry ones and a digital model.',
    ],
  },
  {
    id: 'labelled-diagram',
    field: 'science',
    criteria: [
      {
        name: 'Parts and labels',
        called: 'labels, labelling, accuracy, diagram, naming, parts, identification, knowledge, drawing',
        levels: [
          'Matches a label to one part',
          'Labels the main parts, using a word bank',
          'Labels every part asked for, each in the right place',
          'Labels the same parts on an unfamiliar example or view',
        ],
      },
      {
        name: 'What each part does',
        called: 'function, functions, description, explanation, annotations, understanding, describe',
        levels: [
          'Matches one part to its job',
          'Completes a started sentence about what each main part does',
          'Gives the job of each part accurately',
          'Explains how a part’s shape or position suits its job',
        ],
      },
      {
        name: 'How the parts work together',
        called: 'connections, process, sequence, system, reasoning, explain',
        levels: [
          'Points to two parts that are linked',
          'Says how one part leads to or helps another',
          'Explains how the parts work together as a whole',
          'Predicts what would happen if one part stopped working',
        ],
      },
    ],
    supports: [
      'Give a large, clear diagram with labels that can be moved before they are fixed.',
      'Have a model or the real thing to look at, and accept spoken explanations.',
    ],
  },
  {
    id: 'cycles',
    field: 'science',
    criteria: [
      {
        name: 'Stages',
        called: 'order, sequence, accuracy, diagram, content, knowledge, labels, label',
        levels: [
          'Puts two stages in order, using pictures',
          'Orders the main stages, with a model alongside',
          'Shows and names every stage in order, with arrows that close the cycle',
          'Shows another route through the cycle, or compares it with a second one',
        ],
      },
      {
        name: 'What happens',
        called: 'explanation, understanding, description, processes, explain, describe',
        levels: [
          'Says or shows what happens at one stage',
          'Describes what happens at most stages',
          'Explains what changes between each stage and the next',
          'Predicts what would follow if one stage were disrupted',
        ],
      },
      {
        name: 'Science words',
        called: 'vocabulary, scientific vocabulary, key words, terminology',
        levels: [
          'Matches key words to pictures',
          'Uses key words from a word bank',
          'Uses the key words correctly in their own explanation',
          'Links each key word to an example from everyday life',
        ],
      },
    ],
    supports: [
      'Give stage cards and arrows to arrange in a ring.',
      'Show a short captioned clip or a real example beside the diagram.',
    ],
  },
  {
    id: 'food-webs',
    field: 'science',
    criteria: [
      {
        name: 'Feeding links',
        called: 'accuracy, arrows, food web, food chain, diagram, model, energy flow, order',
        levels: [
          'Matches an animal to what it eats',
          'Orders a chain that starts with a producer',
          'Links all the living things correctly, with arrows that show where energy goes',
          'Adds decomposers, or shows that less energy passes on at each step',
        ],
      },
      {
        name: 'Roles',
        called: 'vocabulary, science words, labels, trophic levels, key words, scientific vocabulary',
        levels: [
          'Sorts living things into plants and animals',
          'Labels a producer and a consumer',
          'Gives each living thing its role, such as producer, predator or prey',
          'Shows that one living thing can have more than one role',
        ],
      },
      {
        name: 'Effects of a change',
        called: 'prediction, predict, explanation, reasoning, interdependence, explain, analysis',
        levels: [
          'Points to an animal that would lose its food',
          'Says what happens to the next link when one is removed',
          'Explains how a change in one population affects several others',
          'Traces an indirect effect, and says what might limit it',
        ],
      },
    ],
    supports: [
      'Give picture cards and arrow cards to arrange before drawing.',
      'Write “gives energy to” on each arrow at first.',
    ],
  },
  {
    id: 'classifying',
    field: 'science',
    criteria: [
      {
        name: 'Observing features',
        called: 'observation, features, describing, properties, characteristics, vocabulary',
        levels: [
          'Points to one feature',
          'Describes features, using a word bank',
          'Describes the features that tell the examples apart',
          'Says which features are useful for sorting, and which mislead',
        ],
      },
      {
        name: 'Grouping',
        called: 'sorting, classification, accuracy, classifying',
        levels: [
          'Puts two like examples together',
          'Sorts examples into given groups',
          'Puts every example in a group that fits its features',
          'Places an awkward or unfamiliar example, and defends the choice',
        ],
      },
      {
        name: 'Keys',
        isExtra: true,
        called: 'questions',
        askedBy: 'key, branching',
        levels: [
          'Answers one yes-or-no question about an example',
          'Follows a key to name an example',
          'Uses or writes yes-or-no questions that lead to each example',
          'Improves a key so that it needs fewer questions',
        ],
      },
      {
        name: 'Giving reasons',
        called: 'reasoning, explanation, justification, explain',
        levels: [
          'Shows what two examples share',
          'Gives the rule for one group',
          'Explains why each example belongs where it does',
          'Sorts the same set another way, and compares the two',
        ],
      },
    ],
    supports: [
      'Give real things or clear photos to move into hoops.',
      'Keep a picture card for each group, with its key features.',
    ],
  },
  {
    id: 'circuits',
    field: 'science',
    criteria: [
      {
        name: 'Building',
        called: 'circuit, construction, practical, making, working circuit, practical skills',
        levels: [
          'Connects one part into a started circuit',
          'Builds a circuit by copying a picture',
          'Builds a circuit that works as asked, and handles it safely',
          'Finds and mends a fault by testing one part at a time',
        ],
      },
      {
        name: 'Circuit diagram',
        called: 'diagram, symbols, drawing, recording',
        levels: [
          'Matches parts to their pictures or symbols',
          'Draws the circuit with a symbol card alongside',
          'Draws a diagram that matches the circuit, with no gaps',
          'Draws a different circuit that would do the same job',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, understanding, reasoning, prediction, explain, knowledge',
        levels: [
          'Shows whether a circuit is on or off',
          'Says that the loop must be complete',
          'Explains what each part does, and why the circuit behaves as it does',
          'Predicts the effect of a change, and tests it',
        ],
      },
    ],
    supports: [
      'Use low-voltage batteries only. Offer large clip or snap-together parts, and a bulb in place of a buzzer.',
      'Keep a card with each part’s photo, name and symbol on every table.',
    ],
  },
  {
    id: 'particles',
    field: 'science',
    criteria: [
      {
        name: 'States and their properties',
        called: 'properties, knowledge, sorting, understanding, accuracy, content',
        levels: [
          'Sorts examples as solid, liquid or gas',
          'Gives a property of each state',
          'Describes how each state keeps or changes its shape and volume',
          'Argues the state of an awkward example, such as sand or foam',
        ],
      },
      {
        name: 'Particles',
        isExtra: true,
        called: 'diagrams, model, particle diagrams',
        askedBy: 'particle, molecules',
        levels: [
          'Matches a particle picture to its state',
          'Draws the particles in each state',
          'Shows how the particles are arranged and move in each state',
          'Uses particles to explain something new, such as a spreading smell',
        ],
      },
      {
        name: 'Changing state',
        called: 'changes of state, explanation, explain, reasoning',
        levels: [
          'Says what happens when ice warms',
          'Names the changes, using a word bank',
          'Explains how heating or cooling causes each change',
          'Explains an everyday case, such as a misted window',
        ],
      },
      {
        name: 'Science words',
        called: 'vocabulary, key words, scientific vocabulary',
        levels: [
          'Matches key words to pictures',
          'Uses key words from a word bank',
          'Uses the key words correctly in their own explanation',
          'Tells apart terms that are easily confused, such as melting and dissolving',
        ],
      },
    ],
    supports: [
      'Give real examples to look at, and counters to stand for particles.',
      'Keep a diagram of the states, with the changes as labelled arrows, on each table.',
    ],
  },
  {
    id: 'balancing-equations',
    field: 'science',
    criteria: [
      {
        name: 'Counting atoms',
        called: 'formulae, formulas, reading formulas, understanding',
        levels: [
          'Builds a formula with counters',
          'Counts the atoms in one formula',
          'Counts each kind of atom on both sides',
          'Counts correctly where there are brackets',
        ],
      },
      {
        name: 'Balancing',
        called: 'accuracy, coefficients, method',
        levels: [
          'Says whether the two sides match',
          'Balances an equation that needs one number',
          'Balances equations by changing only the numbers in front',
          'Writes and balances an equation from its words',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, conservation of mass, reasoning',
        levels: [
          'Points to the reactants and the products',
          'Says that the atoms are rearranged',
          'Explains why the two sides must have the same atoms',
          'Explains why a formula cannot be changed to make it balance',
        ],
      },
    ],
    supports: ['Give counters or model atoms to build both sides.', 'Offer a tally table with a row for each element.'],
  },
  {
    id: 'science-calculations',
    field: 'science',
    criteria: [
      {
        name: 'Choosing the formula',
        called: 'formula, equation, method, selecting the equation, setup',
        levels: [
          'Matches each quantity to its symbol',
          'Lists what is known and what is wanted',
          'Picks the formula that links them',
          'Links two formulas to solve a longer problem',
        ],
      },
      {
        name: 'Calculating',
        called: 'working, accuracy, substitution, rearranging, calculation, showing work',
        levels: [
          'Puts numbers into a started calculation',
          'Substitutes and solves, beside an example',
          'Substitutes, rearranges where needed and reaches correct answers',
          'Predicts how the answer changes when one quantity is doubled',
        ],
      },
      {
        name: 'Units',
        called: 'unit, answer, significant figures, conversions',
        levels: [
          'Picks the unit from two choices',
          'Writes a unit with each answer',
          'Converts units where needed, and gives the right one',
          'Uses the units and size of an answer to check it',
        ],
      },
    ],
    supports: [
      'Keep a formula sheet with units on every table, and allow a calculator.',
      'Give a frame with a line each for values, formula, working and answer.',
    ],
  },
  {
    id: 'forces',
    field: 'science',
    criteria: [
      {
        name: 'Naming the forces',
        called: 'identifying forces, knowledge, vocabulary, accuracy, key words',
        levels: [
          'Shows a push or a pull',
          'Labels a picture from a bank of force words',
          'Names each force that is acting, and what causes it',
          'Picks out the forces in an unfamiliar situation',
        ],
      },
      {
        name: 'Showing the forces',
        called: 'diagram, force diagram, arrows, model, free body diagram',
        levels: [
          'Points the way that a force acts',
          'Adds an arrow for a force',
          'Draws labelled arrows that show direction and size',
          'Combines the arrows to show the overall force',
        ],
      },
      {
        name: 'Explaining the effect',
        called: 'explanation, understanding, reasoning, explain, application',
        levels: [
          'Says whether something moves or stops',
          'Links one force to a change in movement',
          'Explains how the forces together account for what the object does',
          'Predicts what happens when one force changes, and says why',
        ],
      },
    ],
    supports: [
      'Let pupils feel each force with real objects first.',
      'Give cut-out arrows of different lengths to place on a picture.',
    ],
  },
  {
    id: 'adaptation',
    field: 'science',
    criteria: [
      {
        name: 'Features',
        called: 'adaptations, identifying adaptations, knowledge, accuracy, content, design, labels',
        levels: [
          'Points to one feature of the living thing',
          'Describes several of its features',
          'Picks out the features of body or behaviour that matter where it lives',
          'Shows that a helpful feature can also have a cost',
        ],
      },
      {
        name: 'The environment',
        called: 'habitat, environment, conditions, research',
        levels: [
          'Matches the living thing to where it lives',
          'Describes what that place is like',
          'Describes the challenges there, such as food, climate or predators',
          'Predicts what a change in that place would mean',
        ],
      },
      {
        name: 'Linking the two',
        called: 'explanation, reasoning, justification, explain, survival, understanding',
        levels: [
          'Matches a feature to its use',
          'Says how one feature helps',
          'Explains how each feature helps it to survive there',
          'Explains how such features become common over many generations',
        ],
      },
    ],
    supports: [
      'Give photo cards of living things and places to match and talk about.',
      'Offer the frame “It has … which helps it to … because …”, and accept labelled drawings.',
    ],
  },
  {
    id: 'inheritance',
    field: 'science',
    criteria: [
      {
        name: 'Setting up the cross',
        called: 'punnett square, diagram, setup, accuracy, method',
        levels: [
          'Places given letters on a grid',
          'Completes a grid from given parents',
          'Works out the parents’ alleles and completes the grid',
          'Works back from the offspring to the parents',
        ],
      },
      {
        name: 'Reading the results',
        called: 'probability, ratios, interpretation, prediction, analysis',
        levels: [
          'Matches a pair of letters to a trait',
          'Counts the offspring with each trait',
          'Gives the chance of each genotype and phenotype',
          'Explains why real offspring may not match the ratio',
        ],
      },
      {
        name: 'Science words',
        called: 'vocabulary, key terms, terminology, explanation',
        levels: [
          'Matches key words to examples',
          'Uses “dominant” and “recessive” with a word bank',
          'Uses the genetic terms correctly to explain the result',
          'Explains how a trait can skip a generation',
        ],
      },
    ],
    supports: [
      'Give letter tiles and large blank grids, using letters whose capitals look different.',
      'Use plants, animals or invented creatures, and never pupils’ own families.',
    ],
  },
  {
    id: 'observing',
    field: 'science',
    criteria: [
      {
        name: 'Observing',
        called: 'observation, observations, detail, drawing, description, accuracy',
        levels: [
          'Points out one thing that they notice',
          'Describes or draws what they see',
          'Notes exact details or measurements each time',
          'Notices small changes, and keeps what was seen apart from guesses',
        ],
      },
      {
        name: 'Keeping the record',
        called: 'recording, diary, journal, data, organisation, measuring, labels',
        levels: [
          'Adds a photo, mark or word to the record',
          'Fills in a ready-made record',
          'Keeps dated, labelled entries that can be compared',
          'Shows the whole record in a chart or sequence',
        ],
      },
      {
        name: 'Finding patterns',
        called: 'conclusion, patterns, explanation, analysis, reasoning',
        levels: [
          'Says whether two entries are the same or different',
          'Describes one change or difference',
          'Describes the pattern, using the record as evidence',
          'Suggests a reason for the pattern, and a way to check it',
        ],
      },
    ],
    supports: [
      'Give a record sheet with a box for each entry, and allow photos or voice notes.',
      'Offer magnifiers, gloves and tools, so that nobody has to touch anything.',
    ],
  },
  {
    id: 'lab-technique',
    field: 'science',
    criteria: [
      {
        name: 'Using the equipment',
        called: 'technique, practical skills, apparatus, method, procedure, equipment, setup, skills',
        levels: [
          'Names or picks out the equipment',
          'Sets it up by following a picture method',
          'Sets up and uses the equipment correctly, in the right order',
          'Adjusts their technique to get a better result, and says why',
        ],
      },
      {
        name: 'Working safely',
        called: 'safety, lab safety, risk',
        levels: [
          'Puts on any protection needed, with a picture prompt',
          'Follows each safety rule, with a checklist',
          'Follows the safety rules from setting up to clearing away',
          'Names each hazard beforehand, and how to control it',
        ],
      },
      {
        name: 'Result',
        called: 'results, accuracy, recording, observations, drawing, precision, measurement',
        levels: [
          'Shows what they got',
          'Records the result in a given frame',
          'Gets a clear result, and records it accurately',
          'Judges the quality of the result, and what limited it',
        ],
      },
    ],
    supports: [
      'Show each step, and leave a photo method at every bench.',
      'Offer a dry run, clamps or stands to steady things, and a seated place to work safely.',
    ],
  },
];
