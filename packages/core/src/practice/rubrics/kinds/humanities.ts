import type { Rubric } from '../rubric';

export const HUMANITIES: readonly Rubric[] = [
  {
    id: 'humanities',
    field: 'humanities',
    criteria: [
      {
        name: 'Knowledge',
        called:
          'facts, accuracy, content, information, understanding, knowledge and understanding, detail, historical knowledge, historical accuracy',
        levels: [
          'Gives one true fact',
          'Describes several facts, using notes or pictures',
          'Gives accurate facts and specific examples[ about {topic}]',
          'Shows how things differed between people, places or times',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, analysis, reasoning, thinking, explain, connections',
        levels: [
          'Matches a fact to a reason for it',
          'Gives a reason with “because”',
          'Explains how or why, with an example for each point',
          'Shows how the points connect, and which matters most',
        ],
      },
      {
        name: 'Subject words',
        called: 'vocabulary, key terms, terminology, key words',
        levels: [
          'Matches key words to pictures or meanings',
          'Uses key words from a word bank',
          'Uses the topic’s key words correctly in their own account',
          'Explains a key word for someone new to the topic, with an example',
        ],
      },
    ],
    supports: [
      'Give short sources with pictures, which can be read or listened to, and fact cards to sort.',
      'Keep a picture word bank in view, and accept a spoken, drawn or written answer.',
    ],
  },
  {
    id: 'causes',
    field: 'humanities',
    criteria: [
      {
        name: 'Causes and effects',
        called: 'knowledge, causes, content, accuracy, consequences, understanding, factors, effects, ao1',
        levels: [
          'Names one cause or effect',
          'Describes several causes or effects',
          'Sets out the main causes or effects accurately, grouped by kind',
          'Tells long-term from short-term ones, and shows how they connect',
        ],
      },
      {
        name: 'Explaining the links',
        called: 'explanation, analysis, reasoning, cause and effect, explain, ao2, causation',
        levels: [
          'Matches a cause to what it led to',
          'Links a cause and its effect with “because” or “so”',
          'Explains how each one led to its outcome',
          'Argues which mattered most, by comparing it with the others',
        ],
      },
      {
        name: 'Evidence',
        called: 'examples, supporting detail, detail, facts, support, use of evidence',
        levels: [
          'Gives one fact that fits',
          'Adds a fact to some points',
          'Backs each point with exact names, dates or figures',
          'Picks the most telling evidence, and says what it proves',
        ],
      },
    ],
    supports: [
      'Give cause and effect cards to sort, link with arrows and rank before writing.',
      'Offer a paragraph frame with linking phrases, and accept a spoken answer or an annotated diagram.',
    ],
  },
  {
    id: 'judgement',
    field: 'humanities',
    criteria: [
      {
        name: 'Knowledge',
        called:
          'evidence, ao1, facts, own knowledge, accuracy, content, detail, knowledge and understanding, supporting evidence, examples',
        levels: [
          'Picks an evidence card that bears on the question',
          'Gives relevant facts for some points',
          'Backs each point with accurate, specific evidence',
          'Selects the most telling evidence, and sets it in its wider context',
        ],
      },
      {
        name: 'Analysis',
        called: 'explanation, ao2, argument, reasoning, balance, both sides, factors',
        levels: [
          'Gives a reason for one side',
          'Explains a point on each side',
          'Explains how each factor or view bears on the question',
          'Shows how the factors or views connect, and weighs them against each other',
        ],
      },
      {
        name: 'Judgement',
        called: 'conclusion, evaluation, claim, ao3, line of argument, evaluate',
        askedBy: 'thesis',
        levels: [
          'Says which view they take',
          'Gives a view with a reason',
          'Takes a clear position that follows from the evidence',
          'Holds one line of argument throughout, and says what it depends on',
        ],
      },
      {
        name: 'Using the documents',
        isExtra: true,
        called: 'sources, sourcing, use of documents, document analysis',
        askedBy: 'documents, point of view',
        levels: [
          'Picks a document that fits their view',
          'Quotes or describes documents, and names them',
          'Uses the documents asked for as evidence, and explains how an author’s position shapes one',
          'Sets documents against each other, and says which deserves more weight',
        ],
      },
    ],
    supports: [
      'Give evidence cards to place on a for-and-against scale before writing.',
      'Offer a paragraph frame with “however” and “overall”, and an annotated answer to a different question.',
    ],
  },
  {
    id: 'sources',
    field: 'humanities',
    criteria: [
      {
        name: 'Reading the source',
        called:
          'content, inference, comprehension, message, evidence, observation, understanding, interpretation, analysis',
        levels: [
          'Points to one detail in the source',
          'Says what the source shows or says',
          'Draws inferences, each backed by a detail from the source',
          'Notices what the source leaves out or takes for granted',
        ],
      },
      {
        name: 'Origin and purpose',
        called: 'provenance, sourcing, nature origin purpose, author, bias, perspective',
        levels: [
          'Finds who made the source, or when',
          'Says who made it, when and for whom',
          'Explains how who made it, and why, shapes what it says',
          'Uses what was happening at the time to explain its viewpoint',
        ],
      },
      {
        name: 'Judging the source',
        called: 'judgement, evaluation, conclusion, evaluate',
        levels: [
          'Says one thing that the source helps us to know',
          'Gives a strength or a limit of the source',
          'Judges its value for the question, with strengths and limits',
          'Tests it against another source or their own knowledge',
        ],
      },
      {
        name: 'Origin',
        isExtra: true,
        called: 'provenance, author',
        levels: [
          'Finds who made the source',
          'Says who made it, when and what kind of source it is',
          'Explains what its maker was in a position to know',
          'Links its time and place to what it says',
        ],
      },
      {
        name: 'Purpose',
        isExtra: true,
        called: 'audience, motive',
        levels: [
          'Picks why it was made, from two choices',
          'Says who it was made for, and why',
          'Explains its purpose, with details from the source',
          'Shows how its purpose shaped what was put in and left out',
        ],
      },
      {
        name: 'Reliability',
        isExtra: true,
        called: 'trustworthiness, accuracy, credibility',
        levels: [
          'Sorts its statements into fact and opinion',
          'Gives one reason to trust or doubt it',
          'Judges how far it can be trusted, from its maker and content',
          'Tests its claims against another source or their own knowledge',
        ],
      },
      {
        name: 'Usefulness',
        isExtra: true,
        called: 'utility, value',
        levels: [
          'Picks a question that the source could answer',
          'Says what it does and does not tell us',
          'Judges how useful it is for the question, with reasons',
          'Shows how even a one-sided source is useful evidence',
        ],
      },
    ],
    supports: [
      'Give an enlarged copy to annotate, with a plain-language version and audio of any text.',
      'Keep a card of source questions in view: who, when, for whom and why?',
    ],
  },
  {
    id: 'timeline',
    field: 'humanities',
    criteria: [
      {
        name: 'Order',
        called: 'chronology, sequence, chronological order, accuracy, dates, sequencing',
        levels: [
          'Puts two events in order',
          'Orders several events, using their dates',
          'Places every event in order, with its date',
          'Spaces events to scale, and shows periods that overlap',
        ],
      },
      {
        name: 'Events',
        called: 'content, information, description, detail, selection, key events, facts',
        levels: [
          'Matches a picture to an event',
          'Gives each event a label',
          'Picks the key events, and describes each briefly',
          'Says why each one earned its place',
        ],
      },
      {
        name: 'Change over time',
        called: 'change, connections, analysis, understanding',
        levels: [
          'Says which came first',
          'Says one thing that changed',
          'Uses the timeline to describe what changed and what lasted',
          'Picks out a turning point, and justifies it',
        ],
      },
    ],
    supports: [
      'Give event cards to move along a ready-marked line before fixing them.',
      'Accept pictures, printed labels or a digital timeline.',
    ],
  },
  {
    id: 'comparing',
    field: 'humanities',
    criteria: [
      {
        name: 'Likenesses and differences',
        called:
          'comparison, similarities and differences, comparing, compare, content, analysis, similarities, differences',
        levels: [
          'Sorts facts or pictures between the two',
          'Gives one likeness and one difference',
          'Compares the two point by point, on several features',
          'Picks out the most important likeness or difference, and says why',
        ],
      },
      {
        name: 'Supporting detail',
        called: 'evidence, knowledge, accuracy, facts, examples, detail, information',
        levels: [
          'Gives one true fact about either',
          'Gives a fact about each',
          'Backs each comparison with accurate details from both',
          'Shows that there is variety within each as well',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, conclusion, reasoning, reasons, explain',
        levels: [
          'Says whether they are mostly alike or different',
          'Suggests a reason for one difference',
          'Explains why they are alike or different',
          'Draws a conclusion that could be tested on a third case',
        ],
      },
    ],
    supports: [
      'Give fact and picture cards to place on a large Venn diagram or grid.',
      'Offer comparing phrases such as “both” and “whereas”, and accept a spoken answer.',
    ],
  },
  {
    id: 'research',
    field: 'humanities',
    criteria: [
      {
        name: 'Finding out',
        called: 'research, use of sources, note taking, inquiry, research skills, gathering information',
        askedBy: 'sources',
        levels: [
          'Finds one fact in a given source',
          'Takes notes from a given source',
          'Selects relevant facts from more than one source, and names the sources',
          'Compares the sources, and says which is more trustworthy',
        ],
      },
      {
        name: 'Information',
        called: 'accuracy, content, facts, knowledge, understanding, findings, detail, depth',
        levels: [
          'Gives one true fact on the subject',
          'Fills in several boxes of a note grid correctly',
          'Covers each part asked for with accurate facts, in their own words',
          'Links the facts to reach a conclusion of their own',
        ],
      },
      {
        name: 'Organisation',
        called: 'structure, layout, order',
        levels: [
          'Sorts facts under given headings',
          'Groups facts under headings of their own',
          'Orders the sections so that each fact is easy to find',
          'Opens with a question or main idea, and ties each section to it',
        ],
      },
      {
        name: 'Sharing the findings',
        isExtra: true,
        called: 'sharing, presentation, communication, presenting, delivery, final product',
        askedBy: 'present, share',
        levels: [
          'Shows one finding to one person',
          'Shares the main findings, in a form that they choose',
          'Shares the findings so that the audience can follow, with helpful pictures or objects',
          'Answers a question from the audience, using the research',
        ],
      },
    ],
    supports: [
      'Give two or three chosen sources that can be read or listened to, and a note grid with a box for each question.',
      'Break the project into short stages with a check-in after each, and supply time and materials in school.',
    ],
  },
  {
    id: 'making-maps',
    field: 'humanities',
    criteria: [
      {
        name: 'Placing features',
        called: 'accuracy, features, content, location, layout, placement, detail',
        levels: [
          'Places one feature on a started map',
          'Places the main features, with a model alongside',
          'Shows each feature in the right place, as seen from above',
          'Keeps sizes and distances in proportion',
        ],
      },
      {
        name: 'Symbols and key',
        called: 'key, legend, symbols, map key',
        levels: [
          'Matches a symbol to its feature',
          'Uses symbols from a given key',
          'Uses clear symbols, each explained in a key',
          'Groups the key by kind of feature',
        ],
      },
      {
        name: 'Map conventions',
        called:
          'conventions, compass, title, labels, compass rose, boltss, scale, directions, map elements, map features',
        levels: [
          'Gives the map a title',
          'Adds labels and a north arrow',
          'Gives a title, labels and direction, and any scale asked for',
          'Uses them to give a route that someone else can follow',
        ],
      },
    ],
    supports: [
      'Offer a base map or an aerial photo to work over, and symbols to stick on.',
      'Keep a finished map with its parts labelled on each table.',
    ],
  },
  {
    id: 'locating',
    field: 'humanities',
    criteria: [
      {
        name: 'Locating',
        called: 'accuracy, location, labelling, naming, knowledge, labels',
        levels: [
          'Matches one name to its place',
          'Finds places, with a labelled map alongside',
          'Names and locates each place asked for',
          'Locates the same places on a different kind of map',
        ],
      },
      {
        name: 'Using maps',
        called: 'atlas skills, map skills, using an atlas, key',
        levels: [
          'Tells land from water on a map',
          'Uses the key or index, with a prompt',
          'Uses the key, index or grid to find a new place',
          'Chooses the best map for a question, and says why',
        ],
      },
      {
        name: 'Describing position',
        called: 'direction, vocabulary, compass directions, description, describing',
        levels: [
          'Says or shows what is next to a place',
          'Uses words such as “near” or “north”',
          'Describes where places are, with directions and nearby features',
          'Describes a pattern in where things are',
        ],
      },
    ],
    supports: [
      'Give large, uncluttered maps and name labels that can be moved.',
      'Have a globe or jigsaw map to handle, and a compass card on each table.',
    ],
  },
  {
    id: 'grid-references',
    field: 'humanities',
    criteria: [
      {
        name: 'Finding a place',
        called: 'reading references, locating, accuracy, map reading',
        levels: [
          'Follows two highlighted lines to where they meet',
          'Finds a place from its reference, with a reminder of the order',
          'Finds the place for each kind of reference asked',
          'Follows or plans a route from references alone',
        ],
      },
      {
        name: 'Giving a reference',
        called: 'writing references, references, precision, grid references',
        levels: [
          'Picks the right reference from two',
          'Completes a started reference',
          'Gives references in the right order, as exactly as asked',
          'Explains when a more exact reference is needed',
        ],
      },
      {
        name: 'Reading the map',
        called: 'symbols, map symbols, key, map skills',
        levels: [
          'Matches a symbol to the key',
          'Names the feature at a given place',
          'Uses the key to say what is at and around each place',
          'Describes what a place would be like from the map alone',
        ],
      },
    ],
    supports: [
      'Give an enlarged map extract, and a clear overlay that splits a square into tenths.',
      'Mark which way to read first with a numbered arrow on each edge.',
    ],
  },
  {
    id: 'landforms',
    field: 'humanities',
    criteria: [
      {
        name: 'The process',
        called: 'explanation, sequence, processes, understanding, knowledge, accuracy, formation, explain',
        levels: [
          'Puts pictures of the stages in order',
          'Describes what happens at each stage',
          'Explains how each stage leads to the next',
          'Explains why it happens faster or differently in some places',
        ],
      },
      {
        name: 'Diagram',
        called: 'diagrams, labels, annotation, annotated diagram, labelling',
        levels: [
          'Matches labels to a given diagram',
          'Labels the main features',
          'Draws or annotates a diagram that shows what is happening',
          'Shows change over time in a series of diagrams',
        ],
      },
      {
        name: 'Geographical words',
        called: 'vocabulary, key terms, terminology, key words, geographical vocabulary',
        levels: [
          'Matches key words to pictures',
          'Uses key words from a word bank',
          'Names each feature and process correctly',
          'Applies the terms to a real, named place',
        ],
      },
    ],
    supports: [
      'Show the process with a model or a captioned clip, then give stage cards to order.',
      'Offer outline diagrams and a picture word bank.',
    ],
  },
  {
    id: 'case-study',
    field: 'humanities',
    criteria: [
      {
        name: 'Place detail',
        called: 'knowledge, facts, case study detail, location, accuracy, evidence, content, specific detail',
        levels: [
          'Says where it is',
          'Gives some facts about the place or event',
          'Uses accurate names, dates and figures throughout',
          'Picks the details that show why this case is typical or unusual',
        ],
      },
      {
        name: 'Impacts',
        called: 'effects, explanation, analysis, understanding',
        levels: [
          'Names one effect on people or the place',
          'Describes several effects',
          'Explains the main effects, and who or what each one reached',
          'Explains why some groups or places were affected more',
        ],
      },
      {
        name: 'Responses',
        called: 'management, solutions, evaluation, judgement, conclusion',
        levels: [
          'Names one thing that people did or could do',
          'Describes several responses',
          'Explains how well the responses work',
          'Weighs the responses from different groups’ points of view',
        ],
      },
    ],
    supports: [
      'Give a one-page fact sheet with a map and photos, and a grid for causes, impacts and responses.',
      'Say beforehand what the case covers, and offer another to anyone who has lived through something like it.',
    ],
  },
  {
    id: 'fieldwork',
    field: 'humanities',
    criteria: [
      {
        name: 'Collecting data',
        called: 'data collection, method, methods, fieldwork, recording, planning, methodology',
        levels: [
          'Takes one count or measurement',
          'Collects data on a ready-made sheet',
          'Collects data in the same way at each place or time',
          'Justifies where, when and how much was collected',
        ],
      },
      {
        name: 'Presenting data',
        called: 'presentation, graphs, data presentation, results, maps',
        levels: [
          'Adds a result to a class chart',
          'Draws a chart on a given frame',
          'Shows the data in labelled charts or maps that suit it',
          'Combines data on one map or chart to show a link',
        ],
      },
      {
        name: 'Conclusion',
        called: 'analysis, conclusions, findings, interpretation, evaluation',
        levels: [
          'Says one thing that was found',
          'Describes a pattern in the data',
          'Answers the enquiry question, using the data',
          'Says how far the data can be trusted, and how to improve it',
        ],
      },
    ],
    supports: [
      'Show photos of the site and the plan for the visit beforehand, with a step-free route.',
      'Give ready-made recording sheets, and a choice of jobs that includes some with no talking to strangers.',
    ],
  },
  {
    id: 'religion',
    field: 'humanities',
    criteria: [
      {
        name: 'Knowledge',
        called: 'accuracy, facts, content, beliefs, description, ao1, knowledge and understanding, practices',
        levels: [
          'Names a belief, story, object or practice',
          'Describes it, using pictures or notes',
          'Describes it accurately, with the tradition’s own words',
          'Shows that people within the tradition differ',
        ],
      },
      {
        name: 'Meaning for believers',
        called: 'understanding, meaning, explanation, significance, symbolism, impact, explain',
        levels: [
          'Matches a practice or symbol to its meaning',
          'Gives a reason why it matters to believers',
          'Explains how belief shapes what people do, with an example',
          'Links it to a teaching or text, and explains the link',
        ],
      },
      {
        name: 'Reflecting',
        called: 'reflection, personal response, own view, opinion, respect, connections, evaluation',
        levels: [
          'Asks or picks a question about it',
          'Gives a thought of their own about it',
          'Makes a respectful link with other beliefs or with everyday life',
          'Considers how two people with different beliefs might see it',
        ],
      },
    ],
    supports: [
      'Use objects, photos and believers’ own accounts, with a picture word bank.',
      'Let pupils reflect without saying what they themselves believe, and ask nobody to speak for a faith.',
    ],
  },
  {
    id: 'ethics',
    field: 'humanities',
    criteria: [
      {
        name: 'Viewpoints',
        called: 'different views, both sides, arguments, balance, perspectives, analysis, understanding',
        levels: [
          'Gives one view on the question',
          'Gives two different views',
          'Explains different views fairly, with the reasons behind each',
          'Tests each view by finding its strongest and weakest point',
        ],
      },
      {
        name: 'Teachings and examples',
        called: 'evidence, teachings, religious teachings, sources of authority, quotes, knowledge, examples',
        levels: [
          'Matches a teaching or example to a view',
          'Refers to a teaching, principle or example',
          'Uses accurate teachings, principles or examples for each view',
          'Shows how one teaching or principle can be read in two ways',
        ],
      },
      {
        name: 'Conclusion',
        called: 'judgement, evaluation, own view, opinion, justified conclusion',
        levels: [
          'Picks the view that seems strongest',
          'Gives a conclusion with a reason',
          'Reaches a conclusion that follows from weighing the views',
          'Answers the best objection to their conclusion',
        ],
      },
    ],
    supports: [
      'Give viewpoint and teaching cards to sort along an agree-to-disagree line.',
      'Say the topic beforehand, and let pupils argue a view without saying whether it is their own.',
    ],
  },
  {
    id: 'taking-action',
    field: 'humanities',
    criteria: [
      {
        name: 'The issue',
        called: 'understanding, research, knowledge, problem, issue, need, idea',
        levels: [
          'Names a need or problem',
          'Describes it, and who it affects',
          'Explains the need, with evidence',
          'Shows how different people see it',
        ],
      },
      {
        name: 'The plan',
        called: 'planning, action plan, solution, action, organisation, feasibility, proposal',
        levels: [
          'Picks something that could be done',
          'Lists the steps to take',
          'Sets out workable steps, with who, when and what is needed',
          'Foresees an obstacle, and plans for it',
        ],
      },
      {
        name: 'Judging the result',
        called: 'reflection, evaluation, impact, outcome',
        levels: [
          'Says what they hope will change',
          'Says how they would know that it worked',
          'Uses evidence to judge what it achieves or is likely to',
          'Proposes a next step from that evidence',
        ],
      },
    ],
    supports: [
      'Offer a short list of issues to choose from, and a one-page planning frame.',
      'Give a choice of roles, including some behind the scenes.',
    ],
  },
  {
    id: 'enterprise',
    field: 'humanities',
    criteria: [
      {
        name: 'The idea and its customers',
        called: 'idea, product, market research, target market, innovation, creativity, research',
        levels: [
          'Names a product or service',
          'Says who would buy it, and why',
          'Shapes the idea round what customers say that they want',
          'Shows how it differs from what is already on offer',
        ],
      },
      {
        name: 'Costs and price',
        called: 'finance, budget, profit, costing, money, financials, pricing',
        levels: [
          'Finds what one item costs',
          'Lists the costs and sets a price',
          'Works out costs, price and expected profit correctly',
          'Works out how many must be sold to break even',
        ],
      },
      {
        name: 'Promotion',
        called: 'marketing, advertising, pitch, presentation, branding',
        levels: [
          'Chooses a name or logo',
          'Makes a message that says what is on offer',
          'Promotes it in a way that suits its customers',
          'Tries the message on customers, and improves it',
        ],
      },
    ],
    supports: [
      'Give a one-page plan and a costing table, with a calculator.',
      'Supply any materials and starting money from school, and offer roles behind the scenes.',
    ],
  },
];
