import { says } from '../../triggers/cues';
import type { Kind } from '../topic';

export const STRANDS: readonly Kind[] = [
  {
    id: 'with-symbols',
    suits: ['maths'],
    cue: says(
      'algebra\\w*|equations?|expressions?|formulae?|functions?|inequalit\\w+|quadratics?|polynomials?|sequences?',
    ),
    goal: 'work a new example a step at a time, and check it with numbers',
    snag: 'Letters hide the numbers that they stand for, and one lost sign can hide a sound method.',
    choice: 'Let pupils choose to order a cut-up solution, finish a started one or begin afresh.',
    show: 'Set out one example for {topic} with one step to a line, its reason beside it, and a table or sketch of the same thing.',
    express: 'Let pupils order printed lines, use a step frame, write or talk through their working.',
    opener: 'Give a case of today’s problem with plain numbers, and ask what would stay the same with others.',
    model:
      'Work two examples of {topic} aloud, marking what changes on each line, and check each by putting a number in.',
    practice: 'Pupils finish a half-worked example, then try three that each change one thing, checking with numbers.',
    stretch: 'Pupils analyse a worked answer with one slip in it, then create a question that would catch someone out.',
    check: 'Give one new question on {topic}, like the model. Look for one step to a line, and a check with numbers.',
    job: 'tests each answer by putting a number in',
    ways: [
      'Ask for an amount that changes in {interest}, such as a score or a price. Let it be the letter in today’s first question on {topic}, for the student to solve and explain.',
      'Write three of today’s questions as worked answers by {character}, one with a slip. The student tests each with numbers, and mends the wrong one.',
    ],
  },
  {
    id: 'with-parts',
    suits: ['maths'],
    cue: says('fractions?|decimals?|percent\\w*|ratios?|proportion\\w*|rates?|money|prices?|costs?|wages?|tax'),
    goal: 'solve a new problem, and show why the size of the answer makes sense',
    snag: 'A rule can be followed with no picture of the amounts, so an absurd answer goes unnoticed.',
    choice: 'Let pupils choose the setting for their questions, and the size of their numbers.',
    show: 'Draw each example for {topic} as a bar or a double number line, with the same numbers in the written steps beside it.',
    express: 'Let pupils answer with objects, a bar model, written steps or a spoken explanation.',
    opener: 'Show one of today’s questions with three possible answers, and ask which cannot be right.',
    model:
      'Draw one example of {topic}, label what is known, estimate, and match each written step to the drawing. Repeat with a second.',
    practice: 'Pupils estimate, sketch and solve, starting with a half-drawn example.',
    stretch: 'Pupils create a story for a given drawing, and judge a partner’s.',
    check:
      'Give one new question on {topic}. Look for an estimate, a labelled sketch and an answer that agrees with both.',
    job: 'estimates each answer first, so that the group can tell if it is sensible',
    ways: [
      'Ask what {item} costs, and for one more real figure from {interest}. Put those into today’s first question on {topic}, for the student to draw and solve.',
      'Make a price list for {event}, for the student to correct. They use its figures in three of today’s questions.',
    ],
  },
  {
    id: 'with-shapes',
    suits: ['maths'],
    cue: says(
      'areas?|perimeters?|volumes?|angles?|triangles?|circles?|polygons?|pythag\\w+|trig\\w*|congruen\\w+|shapes?|prisms?|sectors?|sine|cosine',
    ),
    goal: 'mark up a new diagram, and give the reason for each step',
    snag: 'A diagram gives everything at once, and a turned or unlabelled one looks like a new problem.',
    choice: 'Let pupils choose to start from a cut-out, a labelled diagram or a word problem.',
    show: 'Put a cut-out or real object beside a large diagram for {topic}, and mark one fact on it at a time.',
    express: 'Let pupils use cut-outs or tracing paper, label a printed diagram, write or talk it through.',
    opener: 'Show today’s first diagram with no question, and ask what pupils know and could find.',
    model:
      'For {topic}, mark what is given and what is wanted, name the fact that links them, and work it through. Repeat with the diagram turned.',
    practice: 'Pupils only mark up three diagrams, then go back and solve them.',
    stretch: 'Pupils create a diagram with just enough information, and justify that nothing is missing.',
    check: 'Give one new diagram for {topic}. Look for the given facts marked, a reason for each step, and any units.',
    job: 'marks what is given on each diagram before anyone calculates',
    ways: [
      'The student sketches part of {setting} in the shape of today’s first diagram, gives it believable measurements, and uses it for {topic}.',
      'Draw three of today’s diagrams over pictures to do with {interest}, with the same numbers. The student marks what is given, and solves each.',
    ],
  },
  {
    id: 'with-data',
    suits: ['maths'],
    cue: says(
      'data|surveys?|statistic\\w*|graphs?|charts?|averages?|sampl\\w+|(?:dot|line) plots?|frequency|probabilit\\w+',
    ),
    goal: 'use today’s method on a set of data, and say what the result means',
    snag: 'Counting, drawing and calculating can crowd out what the numbers are about.',
    choice: 'Let pupils choose the question that their data will answer.',
    show: 'Set out a small set of data for {topic} as cards or cubes, and trace one value into the table or chart.',
    express: 'Let pupils move cards, complete a ready-drawn chart, write or talk through what they find.',
    opener: 'Show the data with no title, and ask what it could be about.',
    model: 'Work through {topic} with a few values, then say in one sentence what the result tells us.',
    practice: 'Pupils repeat the steps on a second set, and finish “This shows that …”.',
    stretch: 'Give a claim about the data. Pupils judge whether it is fair.',
    check: 'Give a small new set of data for {topic}. Look for the right steps, and one sentence on what it shows.',
    job: 'checks that every value has been counted once',
    ways: [
      'The student jots down {data}, from memory or as estimates, and uses those as the data for {topic}.',
      'Print a small table about {interest}, with a bold claim under it. The student uses today’s method to test the claim.',
    ],
  },
  {
    id: 'in-space',
    suits: ['science'],
    cue: says('orbit\\w*|stars|constellations?|moon|planets?|eclipses?|solar system|the sun|tides?|galax\\w+'),
    goal: 'use a model to explain what we see',
    snag: 'The sizes are beyond experience, and we see from Earth what diagrams show from space.',
    choice: 'Let pupils choose to move the model, watch from the Earth’s place or draw.',
    show: 'Put photos for {topic} beside a model made from balls and a lamp, and a flat diagram with the same labels.',
    express: 'Let pupils move the model, label a diagram, or explain aloud or in writing.',
    opener:
      'Show two photos for today’s question, and ask what could explain the difference. Say never to look at the Sun, even in an eclipse.',
    model:
      'Say what each object stands for, then go through {topic} a step at a time, stopping to ask what we would see from Earth.',
    practice: 'Pupils repeat it with their own model, and draw and caption three moments.',
    stretch: 'Pupils judge what the model shows well, and what it gets wrong.',
    check: 'Give a new picture for {topic}. Look for the model or a diagram being used to explain it.',
    job: 'checks each drawing against the model',
    ways: [
      'Say that {character} looks up and asks about {topic}. The student sketches the answer for them, with labels.',
      'Give balls, a torch and a sticker for {character}. The student sets up today’s model, and says what that person would see.',
    ],
  },
  {
    id: 'with-substances',
    suits: ['science'],
    cue: says(
      'reactions?|chemical|substances?|molecul\\w+|atoms?|ions?|acids?|metals?|gases|particles?|matter|conservation of mass|combustion|rust\\w*|polymers?|hydrocarbons?',
    ),
    goal: 'link what can be seen to what the particles are doing',
    snag: 'What is seen, what the particles do and what is written are three different stories.',
    choice: 'Let pupils choose to start from the real example, the counters or the words.',
    show: 'Show {topic} in three rows: what we see, the particles, and the words or symbols.',
    express: 'Let pupils use counters, a labelled drawing, speech or writing.',
    opener:
      'Show a safe example or a clip, giving any safety rule. Pupils note what they see, and what they think is happening.',
    model: 'Go through one example of {topic}: describe it, build it from counters, then write it down.',
    practice: 'Pupils complete the same three rows for a second example.',
    stretch: 'Change one thing in the example. Pupils predict the result, and justify it with particles.',
    check: 'Give one new example for {topic}. Look for an observation, and a reason that uses particles.',
    job: 'checks that each drawing matches what was seen',
    ways: [
      'After your first example, ask where {topic} could matter in {setting}. The student sketches it, with a close-up of the particles.',
      'Give tokens on the theme of {interest} to stand for particles. The student builds today’s example with them, and writes the key.',
    ],
  },
  {
    id: 'living-things',
    suits: ['science'],
    cue: says(
      'plants?|animals?|species|organisms?|ecosystems?|habitats?|life cycles?|birds?|insects?|fish|trees?|bees?|corals?|migrat\\w+',
    ),
    goal: 'describe it for a real living thing, and say why it matters to its survival',
    snag: 'Much of it is too slow, small or far away to watch, and comes with new names.',
    choice: 'Let pupils choose one living thing or stage to become expert on.',
    show: 'Set out photos for {topic} in order, joined by labelled arrows, beside a specimen or a short clip.',
    express:
      'Let pupils order and label pictures, draw, or explain aloud or in writing, with no need to handle anything living.',
    opener: 'Show one close-up photo, and ask what pupils notice and wonder.',
    model: 'Go through {topic} a photo at a time, saying what happens and how it helps or harms the living thing.',
    practice: 'Pupils order and label their own pictures, adding a “because” to each arrow.',
    stretch: 'Change one thing in the surroundings. Pupils predict the effect, and justify it.',
    check: 'Give unlabelled pictures for {topic}. Look for two points described, and one explained with “because”.',
    job: 'asks “How does that help it or harm it?” at each step',
    ways: [
      'Ask which headings the student would put on a fact card about {interest}. They make the same kind of card for {topic}, from today’s facts.',
      'Give today’s photos. The student orders them, and explains each in the style of {format}.',
    ],
  },
];
