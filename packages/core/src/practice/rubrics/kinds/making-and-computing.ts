import type { Rubric } from '../rubric';

export const MAKING_AND_COMPUTING: readonly Rubric[] = [
  {
    id: 'making',
    field: 'making',
    criteria: [
      {
        name: 'Design',
        called: 'planning, ideas, plan, designing, creativity, design ideas, innovation, sketch',
        levels: [
          'Chooses an idea from examples',
          'Draws or describes an idea, with its materials',
          'Makes a labelled plan that meets the user’s need',
          'Compares ideas against the need, and justifies the one chosen',
        ],
      },
      {
        name: 'Making',
        called:
          'construction, build, craftsmanship, skills, finish, quality, practical skills, product, final product, function, functionality, use of tools',
        levels: [
          'Joins or shapes ready-cut parts safely',
          'Follows the steps, using tools safely',
          'Makes a sound product that does its job, using tools safely',
          'Solves a problem while making, and refines the finish',
        ],
      },
      {
        name: 'Evaluating',
        called: 'evaluation, testing, reflection, improving, evaluate, improvements',
        levels: [
          'Shows a part that works',
          'Says what works and what to change',
          'Tests the product against its purpose, and suggests a change',
          'Makes the change, and shows what difference it made',
        ],
      },
    ],
    supports: [
      'Offer pre-cut parts, non-slip mats and a choice of ways to join things.',
      'Show photos of the stages, and give each pupil a tray for unfinished work.',
    ],
  },
  {
    id: 'engineering',
    field: 'making',
    criteria: [
      {
        name: 'Planning',
        called: 'design, plan, ideas, sketch, blueprint, creativity, design process',
        levels: [
          'Picks a design from examples',
          'Sketches an idea, with its materials',
          'Draws a labelled design that fits the challenge and its limits',
          'Compares designs, and justifies one with a science idea',
        ],
      },
      {
        name: 'Building and testing',
        called:
          'testing, construction, building, build, data, function, performance, prototype, test, results, strength',
        levels: [
          'Builds a part and tries it',
          'Builds the design, and tests it once',
          'Builds it, tests it fairly and records the result',
          'Uses the tests to find exactly where and why it fails',
        ],
      },
      {
        name: 'Improving',
        called: 'redesign, improvement, iteration, evaluation, reflection, problem solving',
        levels: [
          'Points to a part to change',
          'Suggests a change after the test',
          'Makes a change that the test points to, and tests again',
          'Compares the versions with figures, and explains the difference',
        ],
      },
    ],
    supports: [
      'List what the design has to do on a card, and offer pre-cut parts.',
      'Say beforehand that tests may break the model, and photograph it first.',
    ],
  },
  {
    id: 'mechanisms',
    field: 'making',
    criteria: [
      {
        name: 'The mechanism',
        called: 'function, movement, mechanism, functionality, works, moving parts',
        levels: [
          'Makes a ready-made part move',
          'Assembles a moving part from a guide',
          'Makes a mechanism that moves smoothly, as planned',
          'Adjusts or combines parts to change the movement',
        ],
      },
      {
        name: 'Making',
        called: 'construction, accuracy, finish, craftsmanship, measuring, build, design',
        levels: [
          'Joins ready-cut parts safely',
          'Marks and cuts parts with a template',
          'Measures, cuts and joins safely, so that the product is firm',
          'Finishes it so that the look and the movement suit its user',
        ],
      },
      {
        name: 'Explaining how it works',
        called: 'explanation, understanding, evaluation, vocabulary, knowledge',
        levels: [
          'Points to the part that moves',
          'Names the parts',
          'Explains how one movement causes the other',
          'Predicts what changing a part would do',
        ],
      },
    ],
    supports: [
      'Have a working example to handle and take apart.',
      'Offer pre-cut parts and ready-punched holes, with a photo of each stage.',
    ],
  },
  {
    id: 'textiles',
    field: 'making',
    criteria: [
      {
        name: 'Stitching',
        called: 'stitches, sewing, technique, skills, stitch quality, sewing skills, machine skills',
        levels: [
          'Makes a few stitches through ready-made holes',
          'Sews along a marked line',
          'Sews even stitches that hold, with the ends secured',
          'Chooses a second stitch for strength or decoration',
        ],
      },
      {
        name: 'Fastening or decoration',
        isExtra: true,
        called: 'decoration',
        askedBy: 'fastening, applique, button, zip, embellishment',
        levels: [
          'Chooses and places a fastening or decoration',
          'Attaches it, with the first stitches started',
          'Attaches it securely, where the design needs it',
          'Makes it both useful and part of the look',
        ],
      },
      {
        name: 'Design and cutting',
        called: 'design, cutting, pattern, planning, template, creativity, measuring, accuracy',
        levels: [
          'Chooses fabric and matches up ready-cut pieces',
          'Draws an idea, and cuts round a template',
          'Cuts and lines up the pieces to match their design',
          'Makes their own pattern, allowing for the seams',
        ],
      },
      {
        name: 'Finished piece',
        called: 'evaluation, finish, quality, final product, evaluate, function',
        levels: [
          'Shows a part that they are pleased with',
          'Says how it matches the design',
          'Finishes a piece that does its job, and checks it against the design',
          'Makes an improvement after checking, and explains it',
        ],
      },
    ],
    supports: [
      'Offer large needles, needle threaders, hoops and fabric with the holes punched.',
      'Keep a large sample of the stitch and a photo of each stage on the table.',
    ],
  },
  {
    id: 'woodwork',
    field: 'making',
    criteria: [
      {
        name: 'Measuring and marking',
        called: 'measuring, marking out, accuracy, measurement, precision',
        levels: [
          'Marks round a template',
          'Measures and marks with a guide',
          'Measures and marks so that the parts fit',
          'Checks and corrects for square and for the width of the cut',
        ],
      },
      {
        name: 'Cutting and joining',
        called:
          'joints, construction, tool skills, use of tools, cutting, assembly, making, craftsmanship, practical skills',
        levels: [
          'Makes a cut in clamped material, with an adult',
          'Cuts near the line, and joins the parts with a jig',
          'Cuts to the line, and makes firm joints',
          'Adjusts a joint until it closes with no gap',
        ],
      },
      {
        name: 'Finish',
        called: 'finishing, sanding, quality, final product, quality of finish',
        levels: [
          'Smooths one face',
          'Sands each surface, following a step card',
          'Gives an even finish with no sharp edges',
          'Chooses a finish to suit how it will be used',
        ],
      },
      {
        name: 'Working safely',
        called: 'safety, workshop safety, safe use of tools',
        levels: [
          'Puts on protection, with a picture prompt',
          'Follows each tool’s safety steps, with a card',
          'Follows the safety steps for every tool, from setting up to clearing away',
          'Names each risk beforehand, and how to control it',
        ],
      },
    ],
    supports: [
      'Offer jigs, clamps and templates, with a photo of each stage at the bench.',
      'Supervise all tool use, with eye protection. Say before machines start, and have ear defenders for anyone.',
    ],
  },
  {
    id: 'technical-drawing',
    field: 'making',
    criteria: [
      {
        name: 'Accuracy',
        called: 'precision, measurements, dimensions, scale, technique, modelling, proportion',
        levels: [
          'Completes a started shape',
          'Makes the main shapes, following a guide',
          'Makes every part to the right size and in the right place',
          'Handles curves, holes or parts that must fit together',
        ],
      },
      {
        name: 'Conventions',
        called: 'line work, annotation, labels, presentation, views, communication, line quality',
        levels: [
          'Labels one part',
          'Adds the main sizes',
          'Shows the views, lines and sizes that a maker would need',
          'Adds a detail or section view where it helps',
        ],
      },
      {
        name: 'Meeting the brief',
        called: 'design, function, creativity, purpose, brief',
        levels: [
          'Says what the object is for',
          'Works through a checklist, adding the main features',
          'Includes every feature asked for',
          'Refines the design after checking how it would be made',
        ],
      },
    ],
    supports: [
      'Offer grid paper, non-slip tools or a starter file.',
      'Have the real object or a block model to turn and look at.',
    ],
  },
  {
    id: 'cooking',
    field: 'cooking',
    criteria: [
      {
        name: 'Following the recipe',
        called:
          'method, organisation, following instructions, recipe, time management, sequence, independence, planning',
        levels: [
          'Does one step from a picture recipe',
          'Follows the steps, with a prompt for each',
          'Follows the recipe in order, measuring accurately',
          'Adapts the recipe, or plans jobs to fit the waiting time',
        ],
      },
      {
        name: 'Food skills',
        called:
          'skills, technique, practical skills, knife skills, preparation, final product, outcome, use of equipment',
        levels: [
          'Tries one skill, such as mixing or spreading',
          'Uses each skill after seeing it shown',
          'Uses the tools with control, so that the dish turns out as planned',
          'Judges by look or feel when to adjust or stop',
        ],
      },
      {
        name: 'Safety and hygiene',
        called: 'hygiene, safety, food safety, cleaning up, cleanliness, clean up',
        levels: [
          'Washes hands, with a picture prompt',
          'Follows a safety and hygiene checklist',
          'Works safely and cleanly from setting up to clearing away',
          'Explains the risk that each rule guards against',
        ],
      },
    ],
    supports: [
      'Give a picture recipe, with ingredients supplied and set out in order. Supervise knives and heat.',
      'Check allergies and diets first, offer gloves and easy-grip tools, and keep tasting optional.',
    ],
  },
  {
    id: 'meal-planning',
    field: 'cooking',
    criteria: [
      {
        name: 'Variety',
        called: 'balance, food groups, nutrition, knowledge, content, accuracy, balanced',
        levels: [
          'Sorts foods into groups',
          'Plans a meal with foods from more than one group',
          'Plans meals that cover the food groups in the guide, from any cuisine',
          'Offers swaps that keep the variety for a different diet or budget',
        ],
      },
      {
        name: 'Reasons',
        called: 'justification, explanation, reasoning, justify, understanding, explain',
        levels: [
          'Matches a food to what it does for the body',
          'Gives a reason for one choice',
          'Explains what each choice gives the body, using the guide',
          'Weighs nutrition alongside taste, culture, cost or time',
        ],
      },
      {
        name: 'Setting out the plan',
        called: 'presentation, organisation, plan, menu, communication, layout',
        levels: [
          'Shows a meal in pictures',
          'Lists the foods for each meal',
          'Sets out each meal and drink, with its food groups labelled',
          'Adds what someone would need to shop for or prepare it',
        ],
      },
    ],
    supports: [
      'Give food picture cards from many cuisines, including mixed dishes.',
      'Plan for a made-up person, and leave out calories, weight and “good” or “bad” foods.',
    ],
  },
  {
    id: 'computing',
    field: 'computing',
    criteria: [
      {
        name: 'Using the tools',
        called: 'skills, technical skills, software skills, technique, use of software, features, formatting',
        levels: [
          'Uses one tool after seeing it shown',
          'Uses the main tools, following a picture guide',
          'Chooses and uses the tools that the task needs',
          'Finds a quicker or better way, and shows how it works',
        ],
      },
      {
        name: 'Fit for purpose',
        called: 'content, purpose, audience, design, layout, outcome, presentation',
        levels: [
          'Adds one piece of content',
          'Includes the main content asked for',
          'Produces a result that is complete and clear for its user',
          'Makes it easier to use, such as with clear contrast or captions',
        ],
      },
      {
        name: 'Checking and saving',
        called: 'saving, file management, evaluation, testing, editing',
        levels: [
          'Saves the work, with a prompt',
          'Saves it under a clear name, and finds it again',
          'Checks the result, corrects it and saves it in the right place',
          'Improves it after someone else has tried it',
        ],
      },
    ],
    supports: [
      'Give a guide with one screenshot for each step, and a starter file.',
      'Offer zoom, dictation and a choice of mouse, keyboard or touch.',
    ],
  },
  {
    id: 'programming',
    field: 'computing',
    criteria: [
      {
        name: 'Working program',
        called:
          'works, functionality, function, correctness, it works, meets the brief, requirements, outcome, gameplay, output, runs',
        levels: [
          'Runs given code and changes one thing',
          'Gets one part of the program working',
          'Makes the whole program do what was asked',
          'Makes it cope with unexpected input or events',
        ],
      },
      {
        name: 'Programming ideas',
        called:
          'code, coding, constructs, concepts, logic, use of code, programming, algorithm, coding concepts, complexity, techniques',
        levels: [
          'Puts given lines or blocks in order',
          'Uses a construct, such as a loop or a choice, by adapting an example',
          'Uses each construct that the task needs, in the right place',
          'Replaces repeated code with a loop, list or function',
        ],
      },
      {
        name: 'Testing and debugging',
        called: 'testing, debugging, problem solving, fixing errors, test',
        askedBy: 'debug',
        levels: [
          'Says whether it did what they expected',
          'Fixes a bug once its place is pointed out',
          'Tests each part, and finds and fixes bugs',
          'Plans tests that include unusual cases, and records the results',
        ],
      },
      {
        name: 'Readable code',
        isExtra: true,
        called: 'readability, code style, naming, style, documentation, code quality, organisation',
        askedBy: 'comments',
        levels: [
          'Says what one line or block does',
          'Gives some things clear names',
          'Uses clear names, layout and comments throughout',
          'Splits the code into named parts that someone else could reuse',
        ],
      },
    ],
    supports: [
      'Give starter code that already runs, and printed blocks or lines to put in order.',
      'Keep a debugging card by each screen: what did I expect, what happened, which line?',
    ],
  },
  {
    id: 'algorithms',
    field: 'computing',
    criteria: [
      {
        name: 'Sequence',
        called: 'algorithm, instructions, accuracy, planning, steps, logic, program, programming, code',
        levels: [
          'Gives one instruction, and sees what it does',
          'Puts several instructions in order',
          'Gives exact instructions, in order, that reach the goal',
          'Shortens them with a repeat or a decision',
        ],
      },
      {
        name: 'Predicting',
        called: 'prediction, tracing, explanation, understanding, reasoning',
        levels: [
          'Shows what one instruction will do',
          'Follows the instructions a step at a time',
          'Predicts the result before running them',
          'Compares two sets of instructions, and says which is better',
        ],
      },
      {
        name: 'Debugging',
        called: 'testing, fixing, problem solving, debug',
        levels: [
          'Says whether it worked',
          'Finds the step where it went wrong',
          'Finds the faulty step, fixes it and tests again',
          'Explains why the fault happened',
        ],
      },
    ],
    supports: [
      'Give instruction cards to lay out and move before entering or writing them.',
      'Let pupils walk a toy or a counter through each step.',
    ],
  },
  {
    id: 'spreadsheets',
    field: 'computing',
    criteria: [
      {
        name: 'Entering data',
        called: 'data, layout, organisation, formatting, data entry',
        levels: [
          'Types values into a ready-made sheet',
          'Enters data under headings',
          'Sets out data with headings and suitable formats',
          'Sets it out so that new data can be added easily',
        ],
      },
      {
        name: 'Formulas',
        called: 'formulae, functions, calculations, accuracy',
        levels: [
          'Changes a value, and sees what updates',
          'Copies a formula from an example',
          'Writes formulas with cell references that give correct results',
          'Uses the formulas to answer a “what if” question',
        ],
      },
      {
        name: 'Showing results',
        called: 'charts, graphs, chart, analysis, presentation, interpretation',
        levels: [
          'Points to the result that answers a question',
          'Makes a chart or summary from a guide',
          'Shows the results in a labelled chart or summary that suits them',
          'Draws a conclusion, and checks it against the data',
        ],
      },
    ],
    supports: [
      'Give a starter sheet with the data already in, and one finished formula.',
      'Offer a guide with screenshots, and show how to zoom in.',
    ],
  },
  {
    id: 'web-pages',
    field: 'computing',
    criteria: [
      {
        name: 'Building the pages',
        called: 'html, code, functionality, technical, structure, links, navigation, works',
        levels: [
          'Changes the words on a starter page',
          'Adds headings, text and an image',
          'Builds pages whose parts and links all work',
          'Organises the site so that a new page is easy to add',
        ],
      },
      {
        name: 'Design',
        called: 'css, layout, style, appearance, accessibility, usability, visual design',
        levels: [
          'Chooses a colour or font',
          'Keeps to one style on a page',
          'Uses a consistent, readable layout that suits the audience',
          'Makes it work for more people, with image descriptions and clear contrast',
        ],
      },
      {
        name: 'Content',
        called: 'information, audience, purpose, writing, accuracy',
        levels: [
          'Adds one fact or picture',
          'Adds content that keeps to the subject',
          'Gives clear content in their own words, with images credited',
          'Improves the content after watching someone use the site',
        ],
      },
    ],
    supports: [
      'Give a starter page that already works, and a card of common tags or tools.',
      'Have pupils sketch the page with paper blocks first.',
    ],
  },
  {
    id: 'animation',
    field: 'computing',
    criteria: [
      {
        name: 'Movement',
        called: 'animation, smoothness, technique, frames, technical, timing',
        levels: [
          'Makes two frames that differ',
          'Makes a short run of frames that shows movement',
          'Uses small, even changes, so that the movement is smooth',
          'Varies the spacing to speed up, slow down or pause',
        ],
      },
      {
        name: 'Story or idea',
        called: 'story, content, storyboard, planning, creativity, narrative',
        levels: [
          'Chooses a character or subject',
          'Plans a start and an end',
          'Shows a clear sequence that follows their plan',
          'Uses a close-up or change of scene for the key moment',
        ],
      },
      {
        name: 'Finishing',
        called: 'editing, sound, production, titles, presentation',
        levels: [
          'Plays it back',
          'Removes a stray frame',
          'Edits it, with any titles or sound that it needs',
          'Improves it after a viewer’s comment',
        ],
      },
    ],
    supports: [
      'Fix the camera or canvas in place, and turn on the view of the previous frame.',
      'Give a three-box storyboard, and ready-made figures for anyone who wants them.',
    ],
  },
  {
    id: 'online-safety',
    field: 'computing',
    criteria: [
      {
        name: 'Spotting risks',
        called: 'risks, knowledge, identifying risks, understanding, awareness, content',
        levels: [
          'Sorts examples into safe and not sure',
          'Names some risks',
          'Picks out the warning signs in a new example',
          'Explains why a trick or a risk can be hard to notice',
        ],
      },
      {
        name: 'Safer choices',
        called: 'strategies, advice, privacy, actions, decision making, solutions',
        levels: [
          'Picks the safer of two choices',
          'Gives a rule for staying safer',
          'Explains what to do in each situation, and why',
          'Fits the advice to a different app or a younger user',
        ],
      },
      {
        name: 'Getting help',
        called: 'reporting, help, support, who to tell',
        levels: [
          'Picks a trusted adult from pictures',
          'Says when to tell someone',
          'Shows how to block, report and tell a trusted adult',
          'Explains how to help a friend, and that it is never too late to tell',
        ],
      },
    ],
    supports: [
      'Use made-up messages and profiles, so that nobody has to share their own.',
      'Say the topic beforehand, and give a private way to ask a question or tell you something.',
    ],
  },
  {
    id: 'checking-sources',
    field: 'computing',
    criteria: [
      {
        name: 'Searching',
        called: 'search skills, keywords, research, finding information',
        levels: [
          'Picks a search word from a list',
          'Searches with key words',
          'Refines the search until the results fit the question',
          'Traces a claim back to where it began',
        ],
      },
      {
        name: 'Checking a source',
        called: 'reliability, credibility, evaluation, bias, evaluating sources, analysis',
        levels: [
          'Points to the author or site name',
          'Finds who made it, when and why',
          'Judges it by its maker, date, purpose and evidence',
          'Checks what other sources say about its maker',
        ],
      },
      {
        name: 'Reaching a verdict',
        called: 'conclusion, judgement, reasoning, justification, explanation',
        levels: [
          'Sorts sources into trust and not sure',
          'Gives a reason for trusting or doubting one',
          'Backs a verdict by comparing it with another source',
          'Says how sure they are, and what would change their mind',
        ],
      },
    ],
    supports: [
      'Give a small set of saved pages, which can be read aloud by the device.',
      'Keep a checklist in view: who, when, why and who else says so?',
    ],
  },
  {
    id: 'typing',
    field: 'computing',
    criteria: [
      {
        name: 'Finding the keys',
        called: 'technique, finger position, home row, hand position, posture',
        levels: [
          'Finds letters with a keyboard map',
          'Uses the same finger or movement for common keys',
          'Reaches all the letters in a steady way that suits their hands',
          'Reaches capitals, numbers and punctuation in the same way',
        ],
      },
      {
        name: 'Accuracy',
        called: 'errors, correcting',
        levels: [
          'Types a word from a model',
          'Types a sentence, and corrects marked slips',
          'Types a passage, and corrects their own slips',
          'Stays accurate while composing their own text',
        ],
      },
      {
        name: 'Own progress',
        called: 'speed, wpm, fluency, improvement',
        levels: [
          'Has one try recorded',
          'Compares two of their own tries',
          'Improves on their own earlier result',
          'Picks the keys that slow them down, and practises those',
        ],
      },
    ],
    supports: ['Offer a large-key keyboard, a keyguard or sticky keys.', 'Keep practice short and scores private.'],
  },
];
