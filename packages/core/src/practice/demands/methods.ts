/** A method that teachers name and seldom spell out, with the steps that it always has. */
export interface Method {
  /** Fits after "the usual steps for". */
  name: string;
  cue: RegExp;
  steps: readonly string[];
}

const method = (name: string, cue: RegExp, steps: string): Method => ({ name, cue, steps: steps.split(' > ') });

// prettier-ignore
export const METHODS: readonly Method[] = [
  method('long division', /\blong division\b/i, 'Set out the question > Divide the first digits, and write the result on top > Multiply back and subtract > Bring down the next digit > Repeat until every digit is used > Write any remainder'),
  method('short division', /\b(?:short division|bus stop (?:method|division))\b/i, 'Set out the question > Divide the first digit, and write the result on top > Carry what is left to the next digit > Repeat until every digit is used > Write any remainder'),
  method('long multiplication', /\blong multiplication\b|\b\d[- ]digit (?:by|x) 2[- ]digit multiplication/i, 'Set out the numbers in columns > Multiply by the ones digit, noting anything carried > Start the second row with a zero > Multiply by the tens digit > Add the rows'),
  method('the grid method', /\b(?:grid method|area model|box method)\b/i, 'Partition each number > Write the parts round the grid > Multiply to fill each box > Add up the boxes'),
  method('column subtraction', /\bcolumn subtraction\b|\bsubtract\w* with (?:regrouping|exchang\w+|borrowing|renaming)/i, 'Set out the numbers in columns > Start at the ones column > Exchange if the top digit is too small > Subtract each column in turn > Check the answer by adding'),
  method('column addition', /\bcolumn addition\b|\badd\w* with (?:regrouping|carrying|renaming)/i, 'Set out the numbers in columns > Add the ones column > Write down any carried digit > Add each of the other columns in turn > Check the answer against an estimate'),
  method('elimination', /\bequations?\b.{0,30}\belimination\b|\bsimultaneous equations\b/i, 'Choose which letter to eliminate > Multiply every term of an equation, so that the numbers in front of that letter match > Add or subtract the equations > Solve for the letter that is left > Substitute back to find the other letter'),
  method('solving an equation', /\b(?:two|2|multi|one)[- ]step equations?\b|\bsolv\w+ (?:linear )?equations?\b/i, 'Copy the equation > Decide what to undo first > Do the same to both sides > Repeat until the letter is alone > Check by putting the answer into the equation'),
  method('adding or subtracting fractions', /\b(?:add|subtract)\w* (?:and subtract\w* )?fractions\b(?!.*\b(?:same|like) denom)/i, 'Find a common denominator > Rewrite each as an equivalent fraction > Add or subtract the numerators > Simplify the answer'),
  method('Pythagoras’ theorem', /\bpythagor\w+/i, 'Label the hypotenuse > Put the known lengths into the formula > Square them > Decide whether to add or subtract > Take the square root'),
  method('trigonometry', /\b(?:trig(?:onometry)?|SOH ?CAH ?TOA)\b/i, 'Label the hypotenuse, opposite and adjacent sides > Choose the ratio > Put the known values into the formula > Rearrange it > Work it out on the calculator'),
  method('factorising a quadratic', /\bfactor\w* (?:\w+ )?(?:quadratics?|trinomials?)\b/i, 'Note the product and the sum that are needed > List the factor pairs > Write the pair that works into the brackets > Expand the brackets to check'),
  method('rounding', /\bround\w* (?:\w+ ){0,2}to (?:the )?nearest\b|^rounding\b/i, 'Find the place to round to > Look at the digit to its right > Decide whether to round up or down > Write the rounded number'),
  method('measuring an angle', /\bprotractor\b|\bmeasur\w+ angles\b/i, 'Put the centre of the protractor on the corner of the angle > Line up zero with one arm > Read the protractor scale that starts at that zero'),
  method('telling the time', /\btell\w* (?:the )?time\b/i, 'Tell the two hands apart > Work out the hour from the short hand > Count the minutes round to the long hand > Say or write the time'),
  method('a word problem', /\b(?:word|story) problems?\b/i, 'Read the word problem > Work out what is being asked > Choose the operation > Calculate > Check that the answer fits the question'),
  method('drawing a graph', /\b(?:draw|plot|mak|construct)\w* (?:an? |the )?(?:line |bar |scatter )?(?:graphs?|bar charts?)\b/i, 'Find the biggest value > Choose a scale and draw the axes > Plot each value > Add a title and labels'),
  method('a grid reference', /\bgrid ref\w*/i, 'Find the place on the map > Read along for the first half of the grid reference > Read up for the second half'),
  method('using a microscope', /\bmicroscopes?\b/i, 'Put the slide on the stage > Focus on low power > Move to a higher power > Record what you see'),
  method('a titration', /\btitrations?\b/i, 'Put on eye protection > Fill the burette and read it > Measure the other solution into the flask, with indicator > Swirl while adding, up to the colour change > Record the new reading > Repeat until the results agree'),
  method('balancing an equation', /\bbalanc\w+ (?:chemical |symbol )?equations?\b/i, 'Count the atoms of each element on both sides > Pick one element to balance > Put a number in front of a formula > Recount every element > Repeat until both sides match'),
  method('a paragraph with evidence', /\b(?:PEEL?|TEEL|PETAL|RACES?|CER)\b/, 'Write your point > Find evidence for it > Explain how the evidence supports the point > Link back to the question'),
  method('taking notes', /\b(?:Cornell notes|lecture notes|notes (?:from|during) (?:an? |the )?(?:lecture|video|slides))\b/i, 'Set out the page > Listen for the main points > Write short notes while listening'),
  method('a spelling test', /\bspelling test\b/i, 'Number the lines > Listen to each word > Write it before the next is read > Go back to any gaps'),
  method('look, cover, write, check', /\blook,? (?:say,? )?cover\b/i, 'Look at the word and say it > Cover the word > Write it from memory > Check it letter by letter'),
  method('an inquiry', /\b(?:an?|own|personal|independent|guided) (?:[ie]nquiry|(?:research|passion) project)\b|\bgenius hour\b/i, 'Choose one question to look into > Plan what to do in each session > Research the question > Make notes on what you find > Draw a conclusion'),
  method('using a dictionary', /\bdictionar(?:y|ies)\b/i, 'Work out how the word starts > Open the dictionary near that letter > Use the next letters to find the word > Pick the meaning that fits'),
  method('opening a combination lock', /\b(?:combination|combo) locks?\b/i, 'Recall the numbers > Enter the combination in order > Open the lock > Lock it again afterwards'),
  method('a safety drill', /^(?:\w+ )?(?:lock ?down|earthquake|tornado|shelter[- ]in[- ]place|intruder) (?:drill|practice)/i, 'Stop as soon as the drill begins > Take cover at once, in the way that was practised > Wait there until an adult says it is over'),
  method('adding on a number line', /\bnumber line\b.{0,20}\badd|\badd\w*\b.{0,30}\bnumber line/i, 'Mark the first number on the number line > Split the second number into easy jumps > Draw each jump, and write where it lands > Read off the last number'),
  method('reading a timetable', /\b(?:bus|train) (?:timetable|schedule)s?\b/i, 'Note where the journey starts and ends, and when > Find the row for each stop > Read down the column for one journey > Compare its times with the time needed'),
  method('packing from a list', /\bpack\w* (?:a bag )?for (?:camp|the trip|a trip|the residential)|\b(?:gear|kit|packing) list\b/i, 'Read one item on the list > Fetch it > Pack it, and tick it off > Repeat until every item is ticked'),
  method('a percentage of an amount', /\bpercent\w* of (?:an? )?(?:amount|number|quantit)/i, 'Note the whole amount and the percentage wanted > Divide to find 10% or 1% > Multiply or add to build up the percentage > Check that the answer is a sensible size'),
  method('finding a mean', /\b(?:find|calculat|work)\w* (?:out )?the mean\b/i, 'Add up the values > Count how many there are > Divide the total by that count'),
  method('tying laces', /\b(?:shoe ?laces|t(?:ie|ying) (?:\w+ )?(?:shoes|laces))\b/i, 'Cross the laces and pull one under > Make a loop and hold it > Wrap the other lace round and push it through > Pull both loops tight'),
];
