import type { NamedCriterion } from './rubric';

export const MATHS_AND_SCIENCE_CRITERIA: readonly NamedCriterion[] = [
  {
    name: 'Choosing the operation',
    called:
      /^(?:(?:(?:picks|chooses|choosing|selects|identifies|choice of) )?(?:the )?(?:correct |right )?operations?)$/i,
    levels: [
      'Acts out the problem with objects',
      'Picks the operation with a bar model or drawing',
      'Chooses the right operation for each step',
      'Explains which part of the problem shows each operation',
    ],
  },
  {
    name: 'Stating the answer',
    called:
      /^(?:answer (?:sentence|statement|in (?:a sentence|context))|(?:final|labell?ed) answer|therefore statement)$/i,
    levels: [
      'Points to the number that answers the question',
      'Puts the answer into a given sentence',
      'States the answer in a sentence, with its unit',
      'Also says why the answer makes sense in the situation',
    ],
  },
  {
    name: 'Strategy',
    fields: ['maths'],
    called: /^(?:strateg(?:y|ies)|efficient (?:method|strategy)|problem[- ]solving)$/i,
    levels: [
      'Tries a way that has been shown, with objects',
      'Picks a way from a strategy chart',
      'Chooses a way that fits, and follows it to an answer',
      'Solves it a second way, and says which is more efficient',
    ],
  },
  {
    name: 'Explaining thinking',
    called: /^(?:explain\w* (?:their |my |own )?(?:thinking|method|strategy|how)|math talk)$/i,
    inTask: /\b(?:explain\w* (?:their |your |my )?(?:thinking|reasoning|method|strategy))/i,
    levels: [
      'Shows what they did, with objects or by pointing',
      'Tells the steps, using a sentence starter',
      'Says what they did and why it works, in words or a labelled drawing',
      'Compares own way with someone else’s',
    ],
  },
  {
    name: 'Estimating',
    called: /^(?:(?:sensible |reasonable )?estimat\w+)$/i,
    inTask: /\b(?:estimate,? (?:then|and) (?:measure|weigh|check|calculate))/i,
    levels: [
      'Picks the likelier of two estimates',
      'Estimates by comparing with a known amount',
      'Gives a reasonable estimate first, and compares it with the result',
      'Uses one result to make the next estimate closer',
    ],
  },
  {
    name: 'Reading scales',
    called: /^(?:read(?:s|ing)? (?:the |a )?(?:scales?|burette|thermometer|ruler|meter|gauge|instruments?)|readings)$/i,
    inTask: /\b(?:(?:measure and record|take (?:\w+ )?(?:readings|measurements)))/i,
    levels: [
      'Points to where the reading is taken',
      'Reads a value that falls on a numbered mark',
      'Takes each reading carefully, including between numbered marks, with its unit',
      'Repeats a reading as a check, and says how precise it is',
    ],
  },
  {
    name: 'Recording results',
    called:
      /^(?:record(?:s|ing)?(?: (?:of )?(?:results|data|findings))?|(?:results|data) table|table(?: of results)?|tally(?: chart)?|data collection|collect\w* data)$/i,
    inTask: /\b(?:(?:record|collect|tally)\w* (?:the |their |your )?(?:results|data|findings))/i,
    levels: [
      'Adds one result to a ready-made table',
      'Fills in a table that has its headings given',
      'Records every result in a table, with headings and any units',
      'Designs own table, and marks any result that needs checking',
    ],
  },
  {
    name: 'Showing data',
    called: /^(?:(?:data )?display|display\w* data|present\w* (?:of )?data|graphing)$/i,
    inTask: /\b(?:(?:(?:graph|display|chart|plot) (?:the |their |your )?(?:results|data|findings)|and graph\b))/i,
    levels: [
      'Adds one value to a ready-made chart',
      'Completes a chart that has its axes drawn',
      'Makes an accurate chart with a title, labels and an even scale',
      'Chooses the kind of chart that suits the data, and says why',
    ],
  },
  {
    name: 'Using data',
    called:
      /^(?:(?:analy[sz]\w+|interpret\w*)(?: of)? (?:the )?(?:data|results|graphs?)|data (?:analysis|interpretation)|data|statistics)$/i,
    inTask: /\b(?:(?:us(?:e|ing) (?:\S+ ){0,6}data|analy[sz]e (?:the )?(?:data|results)))/i,
    levels: [
      'Points to the highest or lowest value',
      'Describes a pattern in the data',
      'Quotes figures from the data to back each point',
      'Says what the data cannot show, or why a value does not fit',
    ],
  },
  {
    name: 'Reliability',
    fields: ['science', 'maths'],
    called: /^(?:reliab\w+|sources of error|errors|limitations|validity|repeats|concordant (?:results|titres))$/i,
    inTask: /\b(?:(?:how (?:reliable|accurate)|sources of error))/i,
    levels: [
      'Says whether two results are the same or different',
      'Repeats a result, and says how close the two are',
      'Compares repeated results, and names a likely cause of any difference',
      'Suggests a change to the method, and explains why it would help',
    ],
  },
  {
    name: 'Axes',
    called: /^(?:(?:labell?ed )?ax[ei]s(?: labels| labell?ed)?)$/i,
    levels: [
      'Points to each axis on a graph',
      'Adds given labels to the axes',
      'Labels both axes, with units and evenly spaced numbers',
      'Chooses a range that makes the pattern easy to see',
    ],
  },
  {
    name: 'Labels',
    called: /^(?:labels|labell?(?:ing|ed)(?: parts)?)$/i,
    inTask: /\b(?:^label\b|and label\b)/i,
    levels: [
      'Matches a given label to one part',
      'Labels the main parts from a word bank',
      'Labels every part asked for, correctly and clearly',
      'Adds a short note to each label to say more about the part',
    ],
  },
  {
    name: 'Handling money',
    called: /^(?:money(?: handling)?|giv\w+ change|handl\w+ money)$/i,
    inTask: /\b(?:giv(?:e|ing) (?:the )?(?:correct )?change)/i,
    levels: [
      'Matches coins or notes to a price',
      'Makes an amount, with a money mat',
      'Totals the prices and works out the right change',
      'Checks the change a second way, such as by counting on',
    ],
  },
  {
    name: 'Budget',
    called: /^(?:(?:(?:stays? )?(?:with)?in |on )?budget(?:ing)?)$/i,
    inTask: /\b(?:budget\b)/i,
    levels: [
      'Picks an item that costs less than the budget',
      'Adds up the costs, with a table or calculator',
      'Lists every cost, totals them correctly and keeps within the budget',
      'Compares two plans, and adjusts one when a price changes',
    ],
  },
  {
    name: 'Costs',
    called: /^(?:cost(?:s|ings?)?|pric(?:es|ing))$/i,
    inTask: /\b(?:(?:costings?|(?:the|and|total) cost)\b)/i,
    levels: [
      'Finds the price of one item',
      'Lists what is needed, with a price for each',
      'Works out each cost from its amount and price, and totals them',
      'Compares two options, and says which is better value',
    ],
  },
  {
    name: 'Profit',
    called: /^(?:profit(?: and loss)?)$/i,
    inTask: /\b(?:profit\b)/i,
    levels: [
      'Sorts amounts into money in and money out',
      'Totals the costs and the takings on a frame',
      'Takes costs from takings to find the profit or loss',
      'Works out how a change of price would alter the profit',
    ],
  },
  {
    name: 'Reading a timetable',
    called: /^(?:(?:read\w* (?:a |the )?)?timetables?)$/i,
    inTask: /\b(?:(?:bus|train|ferry|rail|tv) (?:timetable|schedule))/i,
    levels: [
      'Points to a time in a highlighted row',
      'Finds a start time and its matching end time',
      'Picks the right entry for a given time and place',
      'Finds the best option when the plan changes',
    ],
  },
  {
    name: '24-hour time',
    called: /^(?:24[- ]?h\w* (?:clock|time))$/i,
    inTask: /\b(?:24[- ]?h\w* (?:clock|time))/i,
    levels: [
      'Matches a 24-hour time to morning or afternoon',
      'Converts times with a double number line',
      'Converts between 12-hour and 24-hour times correctly',
      'Handles times on either side of noon or midnight, and explains how',
    ],
  },
  {
    name: 'Durations',
    called: /^(?:durations?|elapsed time)$/i,
    inTask: /\b(?:(?:durations?|elapsed time|journey times?)\b)/i,
    levels: [
      'Says which of two times is earlier',
      'Counts on in hours and half hours along a time line',
      'Works out how long something takes, including across the hour',
      'Works back from an end time to find when to start',
    ],
  },
  {
    name: 'Finding slope',
    called: /^(?:slope|gradient|rate of change)$/i,
    levels: [
      'Says whether a line goes up or down',
      'Counts the rise and the run on a drawn triangle',
      'Divides change in y by change in x, with the right sign',
      'Shows that any two points on the line give the same value',
    ],
  },
  {
    name: 'Linking forms',
    fields: ['maths'],
    called: /^(?:(?:multiple )?representations?)$/i,
    levels: [
      'Matches two forms that show the same thing',
      'Completes a second form that has been started',
      'Shows the same relationship in each form asked for',
      'Says which form is most useful for a question, and why',
    ],
  },
  {
    name: 'Meaning in context',
    fields: ['maths'],
    called: /^(?:(?:in |real[- ]\w+ )context|interpretation)$/i,
    inTask: /\b(?:(?:means?|interpret\w*(?: it)?) in context)/i,
    levels: [
      'Matches a number to what it counts or measures',
      'Finishes a sentence about what the answer means',
      'Says what the answer means in the situation, with units',
      'Uses it to predict, and says when that would stop making sense',
    ],
  },
  {
    name: 'Drawing to scale',
    called: /^(?:(?:drawn |drawing )?to scale)$/i,
    inTask: /\b(?:(?:scale (?:plan|drawing|model|map)|to scale\b))/i,
    levels: [
      'Counts squares to show one length',
      'Converts lengths with a scale table',
      'Shows every length to one stated scale',
      'Works out a real length from the scaled one, as a check',
    ],
  },
  {
    name: 'Area',
    fields: ['maths'],
    called: /^(?:area)$/i,
    inTask: /\b(?:(?:calculate|find|work out) (?:the )?area)/i,
    levels: [
      'Covers a shape with squares and counts them',
      'Multiplies length by width for a rectangle',
      'Works out each area needed, in square units',
      'Splits an awkward shape into parts, and checks another way',
    ],
  },
  {
    name: 'Fair shares',
    called: /^(?:(?:fair|equal) (?:shar\w+|parts))$/i,
    levels: [
      'Shares one whole between two people',
      'Cuts or folds wholes into the number of equal parts needed',
      'Shares several wholes equally, with nothing left over',
      'Shares the same amount a second way, and shows that the shares match',
    ],
  },
  {
    name: 'Naming fractions',
    called: /^(?:nam\w+ (?:the )?fractions?|fraction (?:names|notation))$/i,
    levels: [
      'Matches “half” to a picture',
      'Names one part of a whole that is cut equally',
      'Names each amount as a fraction, in words or symbols',
      'Says which of two fractions is larger, and why',
    ],
  },
  {
    name: 'Using apparatus',
    fields: ['science'],
    called: /^(?:(?:lab |practical )?(?:equipment|apparatus|technique)|set-? ?up)$/i,
    levels: [
      'Matches each piece of equipment to its picture',
      'Sets up the equipment from a diagram',
      'Sets up and uses the equipment as taught, keeping to the safety rules',
      'Notices a fault in the set-up and corrects it',
    ],
  },
  {
    name: 'Observing over time',
    called: /^(?:(?:diary|journal|log)(?: entries)?|logbook)$/i,
    inTask: /\b(?:(?:keep\w* an? (?:\w+ )?(?:diary|journal|log)|in (?:an? |their |your )?(?:\w+ )?log\b))/i,
    levels: [
      'Adds a photo or drawing to the record',
      'Makes short entries on a frame',
      'Keeps dated entries that say what has changed each time',
      'Looks back over the entries and explains a pattern',
    ],
  },
  {
    name: 'Caring for plants',
    called: /^(?:plant care|watering)$/i,
    levels: [
      'Helps to sow or water',
      'Follows a picture card to tend the plants',
      'Gives each plant the care that was planned, regularly',
      'Notices how a plant is doing, and suggests why',
    ],
  },
  {
    name: 'Drawing conclusions',
    called: /^(?:draw\w* conclusions?|findings)$/i,
    inTask: /\b(?:(?:draw|write) (?:a )?conclusions?)/i,
    levels: [
      'Picks the statement that matches the results',
      'Says what was found, using a starter',
      'Says what the results show, and quotes some to back it',
      'Says how sure the finding is, and what to check next',
    ],
  },
  {
    name: 'Collecting evidence',
    called: /^(?:sampling|fieldwork|survey)$/i,
    levels: [
      'Makes one count or observation with a partner',
      'Makes several counts or observations, following a method card',
      'Makes every count or observation needed, in the same way each time',
      'Explains how the choice of place, time or sample could affect the results',
    ],
  },
  {
    name: 'What the model shows',
    called: /^(?:scientific accuracy|model accuracy|all parts)$/i,
    levels: [
      'Matches a part of the model to a diagram',
      'Shows the main parts, with a diagram alongside',
      'Shows each part in its right place, in a form that suits it',
      'Says where the model differs from the real thing',
    ],
  },
  {
    name: 'What each part does',
    fields: ['science'],
    called: /^(?:functions?)$/i,
    levels: [
      'Matches one part to its job',
      'Gives the job of some parts, using cards',
      'Gives the job of every part correctly, in own words',
      'Explains how the parts depend on each other',
    ],
  },
  {
    name: 'Science words',
    called: /^(?:(?:scientific|science) (?:vocab\w*|language|terms|words|terminology))$/i,
    levels: [
      'Matches a science word to its picture',
      'Uses science words from a word bank',
      'Uses the topic’s science words correctly in own sentences',
      'Explains how a science word differs from its everyday meaning',
    ],
  },
  {
    name: 'Aim',
    fields: ['science'],
    called: /^(?:aim|(?:testable|investigable) question|question|purpose)$/i,
    levels: [
      'Picks the question being tested from two',
      'Completes an aim from a starter',
      'States what is being changed and what is being measured',
      'Words the aim so exactly that someone could plan the test from it',
    ],
  },
  {
    name: 'Discussion',
    fields: ['science'],
    called: /^(?:discussion)$/i,
    levels: [
      'Says whether the result matched the prediction',
      'Describes the trend, using a frame',
      'Explains the results with a science idea, and notes a source of error',
      'Judges how far the results can be trusted, and proposes a next test',
    ],
  },
  {
    name: 'Equipment list',
    fields: ['science', 'writing'],
    called: /^(?:(?:equipment|materials|ingredients) list|what you need)$/i,
    levels: [
      'Picks what is needed from pictures',
      'Lists the main things needed',
      'Lists everything needed, with amounts or sizes',
      'Checks the list against each step, and fixes any gap',
    ],
  },
  {
    name: 'Percentages',
    called: /^(?:(?:%|percent\w*)(?: change| increase| decrease)?)$/i,
    levels: [
      'Picks out the numbers that are needed',
      'Follows a worked example to get a percentage',
      'Works out each percentage correctly, showing the steps',
      'Explains why a percentage makes the comparison fairer',
    ],
  },
  {
    name: 'Line of best fit',
    called: /^(?:(?:line of )?best fit(?: line)?|trend ?line)$/i,
    inTask: /\b(?:line of best fit)/i,
    levels: [
      'Says whether the points go up or down',
      'Picks the better of two drawn lines',
      'Draws one line that follows the trend, with points on both sides',
      'Uses the line to estimate, and says where that is unreliable',
    ],
  },
  {
    name: 'Anomalies',
    called: /^(?:anomal\w+(?: results)?|outliers?)$/i,
    levels: [
      'Points to a result that looks different',
      'Circles results that do not fit the pattern',
      'Identifies any odd result, and suggests a cause',
      'Decides whether to keep or repeat it, and shows the effect',
    ],
  },
  {
    name: 'Splitting shapes',
    called: /^(?:(?:decompos|split)\w* (?:the )?(?:shapes?|solids?|figures?))$/i,
    levels: [
      'Pulls a model apart into simple shapes',
      'Marks one split, following an example',
      'Splits the shape into simple parts, and finds the lengths of each',
      'Splits it another way, and shows that the total is the same',
    ],
  },
  {
    name: 'Lining up digits',
    fields: ['maths'],
    called: /^(?:(?:lin\w+ up|align\w*)(?: (?:the )?(?:digits|columns|decimals))?|set(?:ting)? out|layout|columns)$/i,
    levels: [
      'Places digit cards on a place value grid',
      'Copies a calculation onto headed columns',
      'Sets out each calculation with digits in the right columns',
      'Finds the slip in a calculation that is set out wrongly',
    ],
  },
  {
    name: 'Using equipment',
    fields: ['maths'],
    called: /^(?:manipulatives|concrete (?:materials|resources)|equipment|base (?:ten|10))$/i,
    levels: [
      'Copies a model with the equipment',
      'Shows a given number or question with the equipment',
      'Uses the equipment to reach an answer, and records what it shows',
      'Links each move with the equipment to a written step',
    ],
  },
  {
    name: 'Number lines',
    called: /^(?:(?:empty |open )?number ?lines?)$/i,
    levels: [
      'Finds a marked number on the line',
      'Shows jumps on a line that is already numbered',
      'Places numbers and labels jumps correctly on own line',
      'Uses fewer, larger jumps, and explains why they work',
    ],
  },
  {
    name: 'Ruled lines',
    called: /^(?:(?:straight|ruled|clean|crisp) (?:lines|edges)|ruler)$/i,
    levels: [
      'Draws along a fixed edge or tape',
      'Joins two marked points with a ruler',
      'Draws each line straight, starting and stopping where planned',
      'Measures to place the lines, and corrects any that drift',
    ],
  },
  {
    name: 'Key words',
    called:
      /^(?:terminology|metalanguage|(?:key|topic|subject|technical|academic|domain[- ]specific) (?:words|terms|terminology|vocab\w*|language)|keywords)$/i,
    levels: [
      'Matches a key word to its picture or meaning',
      'Uses some key words from a word bank',
      'Uses the subject’s own terms correctly throughout',
      'Explains the difference between two terms that are easily confused',
    ],
  },
  {
    name: 'Expected results',
    called: /^(?:theoretical(?: probability)?|sample space)$/i,
    levels: [
      'Says which outcome is more likely',
      'Lists the outcomes on a grid',
      'Works out each probability from all the possible outcomes',
      'Predicts how often each outcome should come up in the trials',
    ],
  },
  {
    name: 'Comparing results',
    called: /^(?:experimental(?: probability)?)$/i,
    levels: [
      'Says which outcome came up most',
      'Writes each result as a fraction of the trials',
      'Compares the results with what was expected, using figures',
      'Pools more trials, and explains what happens to the gap',
    ],
  },
  {
    name: 'Comparing prices',
    called: /^(?:unit (?:price|rate|cost)s?|best buys?)$/i,
    levels: [
      'Picks the cheaper of two same-sized options',
      'Finds the cost of one unit, following an example',
      'Works out the cost of the same amount for each option',
      'Shows when a different option would become the better one',
    ],
  },
  {
    name: 'Identifying',
    fields: ['science'],
    called: /^(?:identif\w+|classif\w+)$/i,
    levels: [
      'Matches a specimen to one of two pictures',
      'Follows a key or chart with a partner',
      'Names each specimen from a key or chart, giving the feature used',
      'Tells apart two that look alike, and explains how',
    ],
  },
  {
    name: 'Scientific drawing',
    fields: ['science'],
    called: /^(?:(?:scientific |biological |observational )?(?:drawings?|sketch\w*))$/i,
    levels: [
      'Adds one feature to an outline',
      'Draws the main shape while looking at the specimen',
      'Draws what is seen in clear lines, with the key features labelled',
      'Adds a scale, and a note on a telling detail',
    ],
  },
  {
    name: 'Rounding answers',
    called: /^(?:rounding|(?:sig(?:nificant)? fig\w*|decimal places))$/i,
    levels: [
      'Picks the nearer of two rounded values',
      'Rounds an answer, using a number line',
      'Rounds each answer to the accuracy asked for',
      'Keeps full values until the last step, and explains why',
    ],
  },
  {
    name: 'Processes',
    fields: ['science', 'humanities'],
    called: /^(?:(?:key |physical )?process(?:es)?)$/i,
    levels: [
      'Matches a process to its picture',
      'Names the processes, using a word bank',
      'Explains what each process does, using its proper name',
      'Shows how the processes work together over time',
    ],
  },
  {
    name: 'Calculating',
    fields: ['maths'],
    called: /^(?:comput\w+|arithmetic)$/i,
    levels: [
      'Gets an answer with equipment, beside a partner',
      'Gets answers by following a worked example',
      'Gets each answer right, exchanging wherever it is needed',
      'Finds and explains the slip in a wrong answer',
    ],
  },
  {
    name: 'Lines of symmetry',
    called: /^(?:lines? of symmetry)$/i,
    levels: [
      'Folds a shape to see whether its halves match',
      'Finds one line of symmetry with a mirror',
      'Finds every line of symmetry in a shape or pattern',
      'Explains why a line that looks right is not one',
    ],
  },
  {
    name: 'Changing one thing',
    fields: ['science'],
    called: /^(?:fair test(?:ing)?|control\w* variables)$/i,
    inTask: /\b(?:investigate how .{3,60} affects?)/i,
    levels: [
      'Points to the one thing that is being changed',
      'Says what is changed and what is measured',
      'Changes one thing, measures the effect and keeps the rest the same',
      'Explains how one uncontrolled thing could have altered the results',
    ],
  },
];
