import type { Rubric } from '../rubric';

export const NUMBER: readonly Rubric[] = [
  {
    id: 'maths',
    field: 'maths',
    criteria: [
      {
        name: 'Method',
        called: 'strategy, process, approach, procedure, steps, problem solving',
        levels: [
          'Completes the missing step in a worked example',
          'Follows a worked example to answer a similar question',
          'Reaches correct answers with a suitable method[ for {topic}]',
          'Adapts the method to a question set in a new way, or works it backwards',
        ],
      },
      {
        name: 'Showing the maths',
        called: 'representation, model, diagram, communication',
        levels: [
          'Shows one question with objects or a drawing',
          'Records some steps with numbers, symbols or a diagram',
          'Records each step with correct notation, so that someone else can follow',
          'Shows the same idea in two ways, and links them',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, explaining, justification, understanding',
        levels: [
          'Says or points to what they did first',
          'Describes the steps that they took',
          'Explains why the method works and the answer makes sense',
          'States a general rule, and tests it on a new case',
        ],
      },
    ],
    supports: [
      'Give worked examples that fade: fully done, half done, then blank.',
      'Keep equipment, squared paper and a card of key words with pictures on every table.',
    ],
  },
  {
    id: 'counting',
    field: 'maths',
    criteria: [
      {
        name: 'Counting sequence',
        called: 'counting, sequence, rote counting, fluency, skip counting',
        levels: [
          'Joins in with a count, by voice, sign or pointing',
          'Continues a count, using a number track',
          'Counts on and back in the steps set, from different starting numbers',
          'Predicts whether a number will come up in the count, and says why',
        ],
      },
      {
        name: 'Counting things',
        called: 'one to one, accuracy, one to one correspondence, strategy',
        levels: [
          'Moves one object for each number',
          'Counts a small set that is lined up',
          'Counts a set accurately, and gives the last number as the total',
          'Groups a large set to count it more easily',
        ],
      },
      {
        name: 'Numerals',
        called: 'recording, number recognition, writing numbers',
        levels: [
          'Matches a numeral to the same numeral',
          'Picks the numeral for a set',
          'Writes or selects the numeral for each total',
          'Fills gaps in a sequence of numerals',
        ],
      },
    ],
    supports: [
      'Keep number tracks, ten frames and things worth counting on every table.',
      'Accept pointing, signing or number cards as well as speech.',
    ],
  },
  {
    id: 'place-value',
    field: 'maths',
    criteria: [
      {
        name: 'Value of digits',
        called: 'place value, understanding, accuracy, digits, reading numbers',
        levels: [
          'Builds a number with equipment, beside a picture',
          'Names the place of each digit, using a chart',
          'Gives the value of any digit, including in numbers with a zero',
          'Explains how a digit’s value changes when it moves one place',
        ],
      },
      {
        name: 'Showing a number',
        called: 'representation, partitioning, model, expanded form, representing',
        levels: [
          'Matches a number to its picture',
          'Splits a number into its places',
          'Shows a number in digits, in words and split into its places',
          'Splits the same number in several different ways',
        ],
      },
      {
        name: 'Comparing and ordering',
        isExtra: true,
        called: 'comparing, ordering',
        askedBy: 'compare, order',
        levels: [
          'Picks the larger of two numbers that have been built',
          'Compares two numbers on a place value chart',
          'Orders numbers and uses < and > correctly',
          'Finds a number that lies between two close ones',
        ],
      },
      {
        name: 'Multiplying and dividing by tens',
        isExtra: true,
        askedBy: 'multiply, divide',
        levels: [
          'Slides digit cards one place on a chart',
          'Multiplies or divides by 10, using a chart',
          'Moves digits the right number of places either way, with zeros where needed',
          'Finds the missing multiplier or divisor',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, explaining, justification',
        levels: [
          'Points to the digit that answers a question',
          'Describes a number with place value words',
          'Uses place value to explain why an answer is right',
          'Finds and explains the slip in a wrong answer',
        ],
      },
    ],
    supports: [
      'Keep place value charts, counters and base ten equipment on every table.',
      'Let pupils build each number before drawing or writing it.',
    ],
  },
  {
    id: 'rounding',
    field: 'maths',
    criteria: [
      {
        name: 'Finding the neighbours',
        called: 'number line, place value, model, understanding, representation',
        levels: [
          'Places a number between two marked ends on a number line',
          'Names the two round numbers on either side',
          'Finds both neighbours and the halfway point, for any place asked',
          'Gives the range of numbers that would round to a given value',
        ],
      },
      {
        name: 'Rounding',
        called: 'accuracy, method, answers',
        levels: [
          'Picks the nearer end on a number line',
          'Rounds to one given place, using a number line',
          'Rounds to each place asked for, including halfway cases',
          'Rounds correctly when a 9 carries into the next place',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, explaining, justification, application',
        levels: [
          'Points to the digit that decides',
          'Says whether it rounds up or down, with a starter',
          'Explains each answer by its distance from the neighbours',
          'Chooses how far to round in a real situation, and says why',
        ],
      },
    ],
    supports: ['Give blank number lines with the middle marked.', 'Have the place being rounded to underlined first.'],
  },
  {
    id: 'written-addition',
    field: 'maths',
    criteria: [
      {
        name: 'Setting out',
        called: 'layout, place value, lining up, presentation, organisation',
        levels: [
          'Puts digits into a ready-made place value grid',
          'Copies a calculation into labelled columns',
          'Lines up every digit by its place value',
          'Lines up numbers of different lengths taken from a word problem',
        ],
      },
      {
        name: 'Calculating',
        called: 'accuracy, regrouping, exchanging, method, computation, carrying, borrowing, renaming, calculation',
        levels: [
          'Works a question with no exchange, using equipment',
          'Makes one exchange, with equipment alongside',
          'Exchanges wherever it is needed, and reaches correct answers',
          'Handles exchanges in a row, such as across a zero, and finds missing digits',
        ],
      },
      {
        name: 'Checking',
        called: 'estimating, inverse, check, reasonableness',
        levels: [
          'Compares an answer with a given one',
          'Estimates first by rounding',
          'Checks with an estimate or the inverse, and corrects any slip',
          'Finds and explains the slip in someone else’s working',
        ],
      },
    ],
    supports: [
      'Keep base ten equipment and large squared paper on every table.',
      'Give worked examples with each exchange marked.',
    ],
  },
  {
    id: 'mental-addition',
    field: 'maths',
    criteria: [
      {
        name: 'Strategy',
        called: 'method, strategies, mental strategies, efficiency, fluency',
        levels: [
          'Counts objects to find the answer',
          'Counts on or back, using a number line',
          'Uses known facts, such as tens or doubles, to reach correct answers',
          'Chooses between strategies to suit the numbers',
        ],
      },
      {
        name: 'Showing it',
        called: 'model, representation, recording, number sentence, equation',
        levels: [
          'Shows the question with objects',
          'Draws the question or marks the jumps',
          'Writes a number sentence that matches their model',
          'Writes the related addition and subtraction facts',
        ],
      },
      {
        name: 'Explaining',
        called: 'reasoning, explanation, communication',
        levels: [
          'Shows again what they did',
          'Describes their steps, with a starter',
          'Explains why their strategy gives the right answer',
          'Compares their strategy with someone else’s',
        ],
      },
    ],
    supports: [
      'Keep ten frames, counters and number lines on every table.',
      'Give time to think with no race, and accept answers shown on cards or a whiteboard.',
    ],
  },
  {
    id: 'multiplication-facts',
    field: 'maths',
    criteria: [
      {
        name: 'Showing a fact',
        called: 'model, representation, arrays, understanding, groups',
        levels: [
          'Makes equal groups with objects',
          'Draws groups or an array for a fact',
          'Shows the same fact as equal groups, an array and a number sentence',
          'Splits an array to show how a harder fact is built from easier ones',
        ],
      },
      {
        name: 'Finding the answer',
        called: 'recall, accuracy, fluency, facts, speed, strategy',
        levels: [
          'Counts the objects to find the answer',
          'Skip counts along a number line to reach the total',
          'Recalls each fact or works it out from a known one, in their own time',
          'Uses the facts with larger numbers, such as multiples of ten',
        ],
      },
      {
        name: 'Related facts',
        called: 'division facts, inverse, fact families, connections, reasoning',
        levels: [
          'Turns an array to show the same total',
          'Writes two multiplications for one array',
          'Gives the multiplication and division facts that go together',
          'Uses related facts to find missing numbers',
        ],
      },
    ],
    supports: [
      'Keep counters and a multiplication grid on every table.',
      'Practise a few facts at a time, with no timer and no public scores.',
    ],
  },
  {
    id: 'written-multiplication',
    field: 'maths',
    criteria: [
      {
        name: 'Setting out',
        called: 'layout, place value, partitioning, model, area model, representation',
        levels: [
          'Splits a number into its places, using equipment',
          'Fills in a ready-drawn grid or frame',
          'Sets out the method with every part in its right place',
          'Shows how two written methods give the same parts',
        ],
      },
      {
        name: 'Multiplying',
        called: 'accuracy, calculation, method, computation, partial products, strategy',
        levels: [
          'Finds one part, using a multiplication grid',
          'Finds each part, with a worked example alongside',
          'Finds every part and combines them for the correct product',
          'Finds missing digits in a finished calculation',
        ],
      },
      {
        name: 'Checking',
        called: 'estimating, estimation, reasonableness, check',
        levels: [
          'Compares an answer with a calculator’s',
          'Estimates first by rounding',
          'Uses an estimate to check the size of the answer, and corrects any slip',
          'Finds and explains the slip in someone else’s working',
        ],
      },
    ],
    supports: [
      'Keep a multiplication grid and large squared paper on every table.',
      'Give worked examples that fade: fully done, half done, then blank.',
    ],
  },
  {
    id: 'written-division',
    field: 'maths',
    criteria: [
      {
        name: 'Setting out',
        called: 'layout, place value, model, representation',
        levels: [
          'Shares a number out, using place value equipment',
          'Fills in a ready-drawn frame',
          'Sets out the division with each digit in its right place',
          'Sets up the division from a word problem',
        ],
      },
      {
        name: 'Dividing',
        called: 'accuracy, calculation, method, computation, steps, strategy',
        levels: [
          'Finds how many groups fit, using a list of multiples',
          'Works through each step, with a worked example alongside',
          'Carries out every step and reaches the correct answer',
          'Handles a zero in the answer, and finds missing digits',
        ],
      },
      {
        name: 'Remainders and checking',
        called: 'remainders, checking, interpreting remainders, inverse',
        levels: [
          'Shows what is left over',
          'Writes any remainder beside the answer',
          'Deals with any remainder correctly, and checks by multiplying',
          'Decides whether a remainder should be rounded, shared or left, to suit the question',
        ],
      },
    ],
    supports: [
      'Have pupils list the divisor’s multiples first, or give the list ready-made.',
      'Keep place value counters and a step card on every table.',
    ],
  },
  {
    id: 'fractions',
    field: 'maths',
    criteria: [
      {
        name: 'Equal parts',
        called: 'model, representation, understanding, diagram, visual model, showing fractions',
        levels: [
          'Picks the picture that shows equal parts',
          'Splits a shape or set into equal parts',
          'Shows a given fraction with a shape, a set or a number line',
          'Shows the same fraction in several ways, or builds the whole from a part',
        ],
      },
      {
        name: 'Naming fractions',
        called: 'notation, accuracy, writing fractions, vocabulary, naming',
        levels: [
          'Matches a fraction to its picture',
          'Fills in the top or bottom number for a shaded shape',
          'Reads and writes the fraction for any number of parts',
          'Names fractions that are equal to or more than one whole',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, explaining, justification',
        levels: [
          'Points to the whole and to a part',
          'Says what the bottom number counts',
          'Explains what the top and bottom numbers each show',
          'Explains why more parts make each part smaller',
        ],
      },
    ],
    supports: [
      'Keep fraction strips, counters and paper to fold on every table.',
      'Let pupils build or fold each fraction before writing it.',
    ],
  },
  {
    id: 'equivalent-fractions',
    field: 'maths',
    criteria: [
      {
        name: 'Showing fractions',
        called: 'model, representation, diagram, visual model',
        levels: [
          'Lays fraction strips side by side to find a match',
          'Shades diagrams of the same whole to show two fractions',
          'Draws a model or number line that shows how the fractions relate',
          'Picks the model that shows it best, and says why',
        ],
      },
      {
        name: 'Renaming',
        called: 'equivalence, accuracy, method, simplifying, converting, equivalent fractions, calculation',
        levels: [
          'Finds another name for a fraction on a fraction wall',
          'Renames a fraction by following a worked example',
          'Renames fractions correctly without changing their value',
          'Finds missing numbers in a chain of equal fractions',
        ],
      },
      {
        name: 'Comparing',
        isExtra: true,
        called: 'ordering',
        askedBy: 'compare, order',
        levels: [
          'Picks the larger of two fractions from pictures',
          'Compares fractions that share a top or bottom number',
          'Compares and orders fractions with different denominators',
          'Finds a fraction that lies between two others',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, explaining, justification',
        levels: [
          'Shows with strips whether two fractions are the same size',
          'Describes what was done to each number',
          'Explains why two fractions are or are not equal',
          'Finds and explains the slip in a wrong answer',
        ],
      },
    ],
    supports: [
      'Keep a fraction wall, strips and a multiplication grid on every table.',
      'Give worked examples with a picture beside each step.',
    ],
  },
  {
    id: 'adding-fractions',
    field: 'maths',
    criteria: [
      {
        name: 'Showing the parts',
        called: 'model, representation, diagram, visual model',
        levels: [
          'Builds each fraction with strips',
          'Draws both fractions on wholes of the same size',
          'Draws a model that shows the calculation and its answer',
          'Matches each part of the model to a step in the written method',
        ],
      },
      {
        name: 'Calculating',
        called: 'computation, accuracy, method, calculation, common denominator, denominators, procedure',
        levels: [
          'Combines or takes away same-sized parts, using strips',
          'Follows a worked example, making the parts the same size where needed',
          'Works with a common denominator and reaches correct answers',
          'Works with answers beyond one whole, and gives them in simplest form',
        ],
      },
      {
        name: 'Making sense of the answer',
        called: 'explanation, reasoning, checking, estimating, justification, reasonableness',
        levels: [
          'Says whether the answer is more or less than one whole',
          'Compares the answer with a half or a whole',
          'Explains why the answer is a sensible size, and why the parts must match',
          'Explains the slip in an answer where the denominators were added',
        ],
      },
    ],
    supports: [
      'Keep fraction strips and a multiplication grid on every table.',
      'Give worked examples that fade: fully done, half done, then blank.',
    ],
  },
  {
    id: 'multiplying-fractions',
    field: 'maths',
    criteria: [
      {
        name: 'Showing it',
        called: 'model, representation, diagram, visual model',
        levels: [
          'Folds or shades a strip to match a question',
          'Completes a started diagram',
          'Draws a model that shows the calculation and its answer',
          'Writes a story that fits the calculation',
        ],
      },
      {
        name: 'Calculating',
        called: 'computation, accuracy, method, calculation, procedure',
        levels: [
          'Completes the missing step in a worked example',
          'Follows a worked example for a similar question',
          'Carries out the method and reaches correct answers',
          'Works with mixed numbers, simplifying along the way',
        ],
      },
      {
        name: 'Size of the answer',
        called: 'explanation, reasoning, checking, estimating, reasonableness',
        levels: [
          'Says whether the answer is bigger or smaller than the start',
          'Predicts bigger or smaller before calculating',
          'Explains why the answer is the size that it is',
          'States when the answer will grow or shrink, with examples',
        ],
      },
    ],
    supports: [
      'Keep fraction strips and grid paper on every table.',
      'Give worked examples with a picture beside each step.',
    ],
  },
  {
    id: 'fractions-of-amounts',
    field: 'maths',
    criteria: [
      {
        name: 'Equal parts',
        called: 'model, bar model, representation, diagram',
        levels: [
          'Shares objects into equal groups',
          'Fills in a ready-drawn bar model',
          'Draws a model with the right number of equal parts',
          'Uses a model to find the whole from a part',
        ],
      },
      {
        name: 'Finding the amount',
        called: 'calculation, accuracy, method, computation',
        levels: [
          'Finds a half or a quarter by sharing',
          'Divides to get a unit fraction of the amount',
          'Finds several parts by dividing and then multiplying',
          'Compares fractions of different amounts',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, explaining, checking',
        levels: [
          'Points to the part that answers the question',
          'Says what they divided by',
          'Explains what each step finds',
          'Finds and explains the slip in a wrong answer',
        ],
      },
    ],
    supports: [
      'Give counters and blank bar models to share onto.',
      'Keep a multiplication grid and a worked example on every table.',
    ],
  },
  {
    id: 'converting-fractions',
    field: 'maths',
    criteria: [
      {
        name: 'Showing the value',
        called: 'model, representation, understanding, diagram',
        levels: [
          'Shades a hundred square to match a number',
          'Reads a shaded square in two forms',
          'Shows on a square or number line that the forms are equal',
          'Shows values above one whole or below one hundredth',
        ],
      },
      {
        name: 'Converting',
        called: 'accuracy, method, calculation, conversions',
        levels: [
          'Matches cards for a half and a quarter',
          'Converts tenths and hundredths, using a chart',
          'Converts correctly in each direction asked',
          'Converts less familiar values, such as eighths, by dividing',
        ],
      },
      {
        name: 'Comparing',
        called: 'ordering, reasoning, application, explanation',
        levels: [
          'Picks the larger of two values from pictures',
          'Compares two values in the same form',
          'Compares values in different forms by converting them',
          'Chooses the handiest form for a problem, and says why',
        ],
      },
    ],
    supports: ['Give hundred squares and a double number line.', 'Keep a card of common equivalents on every table.'],
  },
  {
    id: 'percentages',
    field: 'maths',
    criteria: [
      {
        name: 'Setting it up',
        called: 'model, understanding, representation, bar model, setup, strategy',
        levels: [
          'Shades or labels a bar to show the percentage',
          'Marks which amount is 100%',
          'Shows what is known and what is wanted, in a bar, table or equation',
          'Sets up a question in which the original amount is unknown',
        ],
      },
      {
        name: 'Calculating',
        called: 'accuracy, method, calculation, computation',
        levels: [
          'Finds 50% or 10% of an amount',
          'Builds other percentages from 10% and 1%, with an example alongside',
          'Reaches correct answers for any percentage asked',
          'Uses a single multiplier, including for one change after another',
        ],
      },
      {
        name: 'Making sense of the answer',
        called: 'reasoning, explanation, checking, interpretation, application',
        levels: [
          'Says whether the answer should be more or less than the start',
          'Estimates, using a half or a tenth',
          'Gives the answer in context, and checks it against an estimate',
          'Explains why a rise and a fall by the same percentage do not cancel',
        ],
      },
    ],
    supports: [
      'Give blank bar models marked in tenths.',
      'Allow a calculator, and keep a worked example of each kind of question in view.',
    ],
  },
  {
    id: 'ratio',
    field: 'maths',
    criteria: [
      {
        name: 'Showing the relationship',
        called: 'model, representation, writing ratios, notation, table, setup, understanding',
        levels: [
          'Builds the relationship with counters',
          'Fills in a started bar model or table',
          'Shows the relationship in a model, table or equation, in the right order',
          'Shows it in two ways, and links them',
        ],
      },
      {
        name: 'Solving',
        called: 'accuracy, method, calculation, strategy, computation',
        levels: [
          'Doubles or halves both amounts',
          'Finds the value of one part or one unit',
          'Scales up or down correctly to find any missing amount',
          'Solves a problem with several steps, or where only a difference is given',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, checking, interpretation, justification',
        levels: [
          'Says what each number stands for',
          'Describes the relationship with “for every”',
          'Explains the answer in context, and checks that the relationship holds',
          'Explains why adding the same to both amounts changes the relationship',
        ],
      },
    ],
    supports: [
      'Give two kinds of counter, blank bar models and ratio tables.',
      'Allow a calculator, and keep a worked example in view.',
    ],
  },
  {
    id: 'negative-numbers',
    field: 'maths',
    criteria: [
      {
        name: 'On the number line',
        called: 'model, ordering, representation, number line, understanding',
        levels: [
          'Finds a negative number on a marked line',
          'Orders numbers on both sides of zero',
          'Shows a question as a position or move on a number line',
          'Writes a question to match a given move',
        ],
      },
      {
        name: 'Calculating',
        called: 'accuracy, method, computation, signs, calculation',
        levels: [
          'Counts through zero on a number line',
          'Works out answers with a line or counters',
          'Reaches correct answers, with the right sign',
          'Finds missing numbers in questions with several steps',
        ],
      },
      {
        name: 'In context',
        called: 'reasoning, explanation, application, real life',
        levels: [
          'Matches a negative number to a picture, such as a thermometer',
          'Says what zero means in a situation',
          'Explains what an answer and its sign mean',
          'Uses a pattern or model to show why a sign rule works',
        ],
      },
    ],
    supports: [
      'Give number lines that run both across and up, and counters marked + and −.',
      'Start from temperatures or floors in a lift.',
    ],
  },
  {
    id: 'factors',
    field: 'maths',
    criteria: [
      {
        name: 'Finding them',
        called: 'accuracy, factors, multiples, method, calculation, primes',
        levels: [
          'Builds arrays or counts in steps to find one',
          'Finds several, using a multiplication grid',
          'Finds all that the question asks for',
          'Finds them for larger numbers, using divisibility tests or prime factors',
        ],
      },
      {
        name: 'Working in order',
        called: 'systematic, strategy, organisation, recording',
        levels: [
          'Records one result',
          'Fills in a started list, tree or diagram',
          'Works in an order that shows none is missed',
          'Says how they know when to stop',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, vocabulary, justification, understanding',
        levels: [
          'Matches a key word to an example',
          'Uses the key words in a started sentence',
          'Explains why a number does or does not belong',
          'Tests a general claim with examples and counter-examples',
        ],
      },
    ],
    supports: [
      'Keep counters, a hundred square and a multiplication grid on every table.',
      'Give a card with each key word and a picture example.',
    ],
  },
  {
    id: 'number-rules',
    field: 'maths',
    criteria: [
      {
        name: 'Using the rules',
        called: 'accuracy, method, rules, calculation, computation, procedure',
        levels: [
          'Picks the first step, using a rule card',
          'Applies one rule at a time, beside an example',
          'Applies the rules correctly in questions that need more than one',
          'Works backwards to make a question with a given answer',
        ],
      },
      {
        name: 'Working',
        called: 'showing work, notation, steps, layout, communication',
        levels: [
          'Completes the missing line in a worked example',
          'Writes some of the steps',
          'Writes one step to a line, in correct notation',
          'Finds a shorter route, and shows that it gives the same value',
        ],
      },
      {
        name: 'Reasoning',
        called: 'explanation, understanding, justification, checking',
        levels: [
          'Picks the correct one of two worked answers',
          'Names the rule used at a step',
          'Explains why each rule applies where it does',
          'Finds and explains the slip in a wrong answer',
        ],
      },
    ],
    supports: [
      'Keep a rule card, with one example for each rule, on every table.',
      'Have pupils underline the part that they will work on next.',
    ],
  },
  {
    id: 'word-problems',
    field: 'maths',
    criteria: [
      {
        name: 'Understanding the problem',
        called: 'understanding, model, representation, diagram, comprehension, bar model, choosing the operation',
        levels: [
          'Acts out or draws what is happening',
          'Marks what is known and what is asked',
          'Shows the problem as a model or number sentence that fits',
          'Spots information that is extra or missing',
        ],
      },
      {
        name: 'Solving',
        called: 'strategy, method, accuracy, calculation, computation, problem solving',
        levels: [
          'Works one step, using equipment',
          'Carries out the steps, with a similar example alongside',
          'Chooses the steps and carries them out correctly',
          'Solves it a second way, and compares the two',
        ],
      },
      {
        name: 'Explaining the answer',
        called: 'explanation, communication, reasoning, answer, checking, answer sentence, justification',
        levels: [
          'Points to the number that answers the question',
          'Gives the answer in a sentence, with its unit',
          'Shows why the answer makes sense in the story',
          'Says how the answer would change if one fact did',
        ],
      },
    ],
    supports: [
      'Read each problem aloud or offer it as audio, with a picture for any unfamiliar setting.',
      'Give blank bar models, and keep counters and number facts on every table.',
    ],
  },
  {
    id: 'maths-investigation',
    field: 'maths',
    criteria: [
      {
        name: 'Working in order',
        called: 'systematic, strategy, method, approach, problem solving, recording, organisation',
        levels: [
          'Tries one case',
          'Tries several cases and records them',
          'Works through cases in an order, so that none is missed',
          'Changes one condition, and explores what follows',
        ],
      },
      {
        name: 'Finding a pattern',
        called: 'patterns, conjecture, generalising, rule, noticing',
        levels: [
          'Says one thing that they notice',
          'Describes a pattern in the results',
          'Makes a prediction from the pattern, and tests it',
          'States a general rule, in words or symbols',
        ],
      },
      {
        name: 'Convincing others',
        called: 'reasoning, explanation, justification, communication, proof',
        levels: [
          'Shows one result that works',
          'Describes what they did and found',
          'Explains why their result must be right',
          'Gives an argument that covers every case',
        ],
      },
    ],
    supports: [
      'Give equipment to try cases with, and a blank table for results.',
      'Keep hint cards where anyone can take one.',
    ],
  },
  {
    id: 'money',
    field: 'maths',
    criteria: [
      {
        name: 'Knowing values',
        called: 'coins, recognising coins, understanding, identifying coins, counting money, model',
        levels: [
          'Matches coins or notes to their values',
          'Counts a set of one kind of coin',
          'Makes a given amount from mixed coins and notes',
          'Makes the same amount with the fewest pieces',
        ],
      },
      {
        name: 'Calculating',
        called: 'accuracy, totals, method, strategy, calculation, adding, change',
        levels: [
          'Picks a coin or note that is enough to pay',
          'Finds a total or change by counting real coins',
          'Works out totals or change correctly',
          'Works out the total and change for several items, and checks by counting on',
        ],
      },
      {
        name: 'Writing amounts',
        called: 'notation, recording, symbols, working',
        levels: [
          'Matches a price label to an amount',
          'Writes whole amounts with their symbol',
          'Writes each amount with the right symbol and any decimal point',
          'Writes the same amount in both the larger and the smaller unit',
        ],
      },
    ],
    supports: [
      'Use real or realistic coins, with a mat that shows each value.',
      'Give a blank number line for counting on, and price labels with pictures.',
    ],
  },
  {
    id: 'budget',
    field: 'maths',
    criteria: [
      {
        name: 'Costs',
        called: 'calculations, accuracy, maths, calculation, totals, costing, computation',
        levels: [
          'Finds the price of each chosen item',
          'Lists and adds costs, with a calculator or frame',
          'Works out each cost from its quantity and price, and totals them correctly',
          'Works out how the total changes when a price or quantity does',
        ],
      },
      {
        name: 'Keeping to the budget',
        called: 'budgeting, planning, within budget, plan',
        askedBy: 'budget',
        levels: [
          'Says whether one item can be afforded',
          'Compares the total with the money available',
          'Covers what is needed within the budget, and shows what is left',
          'Keeps something back for the unexpected, and shows how much',
        ],
      },
      {
        name: 'Explaining choices',
        called: 'justification, reasoning, decisions, explanation, decision making, choices',
        levels: [
          'Says which option they chose',
          'Gives a reason for one choice',
          'Uses the figures to justify the main choices',
          'Compares two plans, and says what each gives up',
        ],
      },
    ],
    supports: [
      'Give everyone the same made-up budget and price list, so that no one’s own money comes into it.',
      'Offer a ready-made table or spreadsheet, and a calculator.',
    ],
  },
  {
    id: 'best-buy',
    field: 'maths',
    criteria: [
      {
        name: 'Making prices comparable',
        called: 'method, unit price, calculation, accuracy, strategy, calculations',
        levels: [
          'Finds the price and amount for each option',
          'Works out one option for a set amount, beside an example',
          'Works out every option for the same amount',
          'Takes offers or fixed charges into account',
        ],
      },
      {
        name: 'Working',
        called: 'showing work, communication, units, organisation',
        levels: [
          'Fills in a started table',
          'Writes the calculation for each option',
          'Sets out each option with units, so that they can be compared',
          'Shows in a table or graph where the best option changes',
        ],
      },
      {
        name: 'Recommendation',
        called: 'conclusion, decision, justification, reasoning, explanation',
        levels: [
          'Picks an option',
          'Names the cheapest, with one figure',
          'Uses the figures to justify the best value',
          'Says when the cheapest would not be the best choice',
        ],
      },
    ],
    supports: [
      'Give real labels or adverts, and a comparison table with headings.',
      'Allow a calculator, and keep a worked example in view.',
    ],
  },
];
