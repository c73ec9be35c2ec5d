import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['maths'],
  express: 'Let pupils show their method with a diagram, objects, written steps or a spoken explanation.',
};

export const MODELS_AND_DIAGRAMS = lessonsIn(SHARED, [
  {
    name: 'area and perimeter of rectilinear shapes',
    cue: says('rectilinear|L[- ]shapes?'),
    unless: says('(?<!area.{0,40})perimeter(?!.*area)|(?<!perimeter.{0,40})area(?!.*perimeter)'),
    covers: 'area perimeter rectangle composite compound missing side length',
    goal: 'find the area and the perimeter of a shape made from rectangles, and tell the two apart',
    snag: 'Some sides have no label, and area and perimeter use the same numbers in different ways.',
    words: ['area', 'perimeter', 'rectilinear'],
    choice: 'Let pupils choose where to split each shape, and whether to work on squared paper.',
    show: 'Run string round an L-shape for its perimeter, then cover it with squares for its area.',
    opener: 'Show an L-shaped garden, and ask what we need to know to buy a fence and turf.',
    model:
      'Cut a 2 by 2 corner from a 7 by 4 rectangle. Label all six sides and add them for a perimeter of 22. Split it into 5 × 4 and 2 × 2 for an area of 24 squares.',
    practice: 'Pupils label every side of three shapes, then find each perimeter and area with its unit.',
    stretch: 'Pupils create two shapes with the same area and different perimeters.',
    check:
      'Give a 5 cm square with a 2 cm square cut from one corner. Look for a perimeter of 20 cm and an area of 21 cm².',
    job: 'checks that every side is labelled, and that each answer has the right unit',
    ways: [
      'On squared paper, the student draws an L-shaped floor plan for something to do with {interest}, then finds the floor that it covers and the distance round it.',
      'Give a brief: plan a space for {interest} from two rectangles, with an area of 24 squares. The student finds which design needs the least wall.',
    ],
  },
  {
    name: 'the area model for multiplication',
    cue: says('area models?|(?:grid|box) method|partial products'),
    unless: says('divi\\w+|fractions?|brackets|binomials|decimals?'),
    covers: 'multiply multiplication digit number',
    goal: 'multiply by splitting both numbers by place value, and adding the parts',
    snag: 'One of the four parts is easily missed, and tens times tens loses a zero.',
    words: ['partition', 'partial product', 'total'],
    choice: 'Let pupils choose the size of their numbers, and whether to use a ready-drawn grid.',
    show: 'Draw a rectangle split into tens and ones along each side, with each part’s product inside it.',
    opener: 'Show a 13 by 12 array, and ask how it could be cut into easier pieces.',
    model: 'Split 23 × 14 into 200, 80, 30 and 12, and add them to get 322.',
    practice: 'Pupils complete two started grids, then draw three of their own, estimating first.',
    stretch: 'Pupils analyse why 23 × 14 is not 200 + 12.',
    check: 'Give 32 × 15. Look for 300, 150, 20 and 10, making 480.',
    job: 'checks that every box in the grid has been filled and added',
    ways: [
      'Ask what could come in rows or packs in {interest}. The student draws an area model for 24 lots of 13 of them, and says what each box counts.',
      'Give a plan of a space for {interest}, 32 squares by 21. The student splits it into four zones by tens and ones, and finds the total area.',
    ],
  },
  {
    name: 'experimental and theoretical probability',
    cue: says('experimental|relative frequenc\\w+|two dice'),
    unless: says('\\bdesign'),
    covers: 'probability trial outcome expected horse race game fair coin spinner roll total',
    goal: 'compare the results of trials with the probability worked out from the outcomes',
    snag: 'A few trials rarely match the theory, so pupils decide that one of them must be wrong.',
    words: ['trial', 'experimental probability', 'theoretical probability'],
    choice: 'Let pupils choose which outcome to track, and whether to run the trials or record them.',
    show: 'Put a growing bar chart of the class’s results beside a grid of all the possible outcomes.',
    opener: 'Ask which total is likeliest with two dice, and have pupils privately predict.',
    model:
      'Fill in the 36 outcomes for two dice, showing 6 ways to make 7 and 1 way to make 2. Then roll them ten times, and write the share of 7s as a fraction.',
    practice:
      'Pairs run 36 trials, compare their results with the theory, and pool them with the class’s to decide whether each total has an equal chance.',
    stretch:
      'Pupils judge why the pooled results are usually closer to the theory, and create a fair game for two dice.',
    check:
      'Say that a coin gave 7 heads in 10 tosses. Look for 7/10 as experimental, 1/2 as theoretical, and more trials as the way to test it.',
    job: 'keeps the tally, and compares it with what the theory expects',
    ways: [
      'Ask what is down to luck in {interest}. The student models it with a dice or coin, predicts 20 trials and compares what happens.',
      'Make a race track with lanes 2 to 12, each named after something from {interest}. The student runs it with two dice, and uses the outcomes to explain the result.',
    ],
  },
  {
    name: 'dependent events on tree diagrams',
    cue: says('(?<!in)dependent events?|without replacement'),
    covers: 'tree diagram independent probability branch conditional compound',
    goal: 'use a tree diagram for independent and dependent events, and say when the second probability changes',
    snag: 'The second set of branches looks the same whether or not the first pick has changed it.',
    words: ['independent', 'dependent', 'branch'],
    choice: 'Let pupils choose what is in the bag, and whether to act out each pick.',
    show: 'Draw the bag’s contents beside every branch, so that what is left can be seen.',
    opener: 'Take a counter from a bag, keep it out, and ask whether the next pick has changed.',
    model:
      'With 3 red and 2 blue, show that two reds is 3/5 × 3/5 = 9/25 if the first goes back, and 3/5 × 2/4 = 3/10 if it does not.',
    practice:
      'Pupils decide whether each of four situations is dependent, then complete its tree and multiply along the branches.',
    stretch: 'Pupils judge whether putting the counter back matters more with a small bag or a large one.',
    check: 'Give 4 green and 2 yellow, picked twice without replacement. Look for two greens as 4/6 × 3/5 = 2/5.',
    job: 'checks that each pair of branches adds up to 1',
    ways: [
      'Ask for two kinds of thing from {interest} that could be drawn from a bag. The student draws trees for two picks, with and without putting the first back.',
      'Write four pairs of chance events about {interest}. The student sorts them into independent and dependent, and draws the tree for one of each.',
    ],
  },
  {
    name: 'finding slope from graphs, tables and points',
    cue: says('slope|rate of change'),
    unless: says('intercept'),
    covers: 'find from line graph table point rise run linear formula coordinate',
    goal: 'find the slope of a line from a graph, a table or two points',
    snag: 'The changes are easily divided the wrong way round, or subtracted in different orders.',
    words: ['slope', 'rise', 'run'],
    choice: 'Let pupils choose whether to start from a graph, a table or two points.',
    show: 'Show one line as a graph, a table and two points, with the change in y and the change in x marked on each.',
    opener: 'Show two ramps, and ask how a number could say which is steeper.',
    model:
      'From (1, 2) to (3, 8), draw a rise of 6 and a run of 2, for a slope of 3. Find the same changes in a table, and then by subtracting. Say what it means as a rate of change: y gains 3 for each 1 in x.',
    practice: 'Pupils find slopes from two graphs, two tables and two pairs of points, including a negative one.',
    stretch: 'Pupils create two different pairs of points with the same slope, and justify it.',
    check: 'Give (2, 9) and (4, 5), and ask for a sketch too. Look for a slope of −2 and a falling line.',
    job: 'checks that each change in y is on top, and that its sign matches the graph',
    ways: [
      'Ask what goes up or down steadily in {interest}. The student makes a table for it, finds the slope and says what it means.',
      'Give a graph, a table and two points for three rates to do with {interest}. The student finds each slope, and ranks them.',
    ],
  },
]);
