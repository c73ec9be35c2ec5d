// Rubrics for particular projects, put together from the named criteria.
import { NAMED_CRITERIA } from './named';
import type { SkillRubric } from './rubric';

const rows = (...names: string[]) => names.map((name) => NAMED_CRITERIA.find((each) => each.name === name)!);

export const PROJECTS: readonly SkillRubric[] = [
  {
    field: 'drama',
    isProduct: true,
    cue: /\b(?:monologue|soliloquy|readers?['’]? theat(?:re|er))/i,
    criteria: rows('Understanding the piece', 'Showing emotion', 'Knowing the words'),
    supports: [
      'Give the words in large print, in short chunks, with a recording to replay.',
      'Offer a choice of audience: the class, one person or a camera.',
    ],
  },
  {
    field: 'speaking',
    isForAnySubject: true,
    cue: /\b(?:mock (?:trial|election|parliament|council)|model (?:UN|united nations)|town hall meeting)/i,
    criteria: rows('Playing a role', 'Making a case', 'Building on ideas'),
    supports: [
      'Give each role a card with its job, its facts and some opening lines.',
      'Show the order of speakers, and offer roles that need no live speaking.',
    ],
  },
  {
    field: 'speaking',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:book (?:talk|trailer|pitch))/i,
    criteria: rows('Hook', 'Summary', 'Recommendation'),
    supports: [
      'Give a cue card with one box for each part of the talk.',
      'Offer a choice of audience: the class, a small group, one adult or a recording.',
    ],
  },
  {
    field: 'language',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:pepeha|mihimihi|mihi\b)/i,
    criteria: rows('Introducing oneself', 'Order', 'Pronunciation'),
    supports: [
      'Give a frame with a picture for each line, and a recording to replay.',
      'Let pupils leave out or adapt any line about family, and share with one person or by recording.',
    ],
  },
  {
    field: 'writing',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:CV\b|r[eé]sum[eé](?= |$)|job application|personal statement)/i,
    criteria: rows('Skills and experience', 'Clear sections', 'Spelling, punctuation and grammar'),
    supports: [
      'Give a template and a finished example for a first job.',
      'Offer cards of skills to sort, and count hobbies and help at home as experience.',
    ],
  },
  {
    field: 'writing',
    isProduct: true,
    cue: /\b(?:personal narrative|small moment|memoir|narrative\b.{0,12}a time)/i,
    criteria: rows('Hook', 'Beginning, middle and end', 'Showing feelings'),
    supports: [
      'Let pupils tell or sketch the moment in three boxes before writing.',
      'Let anyone choose a moment that feels safe to share, and type or dictate it.',
    ],
  },
  {
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:one[- ]pager|lapbook|trading cards?|museum (?:exhibit|display|label))/i,
    criteria: rows('Facts', 'Visual impact', 'Connections'),
    supports: [
      'Give a template with a box for each part, and a finished example on another topic.',
      'Let parts be typed, drawn or printed, and moved about before they are fixed.',
    ],
  },
  {
    field: 'maths',
    cue: /\b(?:slope(?![- ]intercept)|gradient of|rate of change)/i,
    criteria: rows('Finding slope', 'Linking forms', 'Meaning in context'),
    supports: [
      'Give large grids, with the rise and the run in two colours.',
      'Keep one worked example in view as a graph, a table and a calculation.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:plan an? (?:\w+ ){0,2}(?:trip|holiday|vacation|party|event|day out)\b.{0,120}budget)/i,
    criteria: rows('A workable plan', 'Budget', 'Explaining thinking'),
    supports: [
      'Give a planning table with columns for time, activity, cost and running total.',
      'Offer a short list of options in large print, and a calculator for anyone.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:(?:bus|train|ferry|rail|tv) (?:timetable|schedule)s?(?<!\b(?:analogue|clock)\b.{0,80})|elapsed time)/i,
    criteria: rows('Durations', 'Explaining thinking', 'Stating the answer'),
    supports: [
      'Give a large copy of the times, and a card to cover those not in use.',
      'Keep blank time lines and a geared clock on every table.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:scale (?:plan|drawing)|floor ?plan)/i,
    criteria: rows('Drawing to scale', 'Labels', 'Explaining thinking'),
    supports: [
      'Give squared paper, with the scale written as a table of lengths.',
      'Offer cut-out shapes to move about before anything is drawn.',
    ],
  },
  {
    field: 'maths',
    cue: /\b(?:fair[- ]shar\w+|equal[- ]shar\w+ problems)/i,
    criteria: rows('Fair shares', 'Naming fractions', 'Explaining thinking'),
    supports: [
      'Give paper shapes to fold and cut, and a plate for each person in the problem.',
      'Keep a fraction wall in view, labelled in words and symbols.',
    ],
  },
  {
    field: 'science',
    isForAnySubject: true,
    cue: /\b(?:titrat\w+)/i,
    criteria: rows('Using apparatus', 'Reading scales', 'Reliability'),
    supports: [
      'Give a picture method and a ready-drawn results table, and practise first with water.',
      'Keep a worked calculation in view, with one step on each line.',
    ],
  },
  {
    field: 'science',
    isForAnySubject: true,
    cue: /\b(?:(?:grow|germinat|plant)\w* (?:\w+ )?(?:beans?|seeds?|cress|sunflowers?|vegetables|bulbs))/i,
    criteria: rows('Caring for plants', 'Observing over time', 'Drawing conclusions'),
    supports: [
      'Give a record page with the same few boxes each time, and accept photos.',
      'Offer gloves or tools for the soil, and a picture rota for watering.',
    ],
  },
  {
    field: 'science',
    isForAnySubject: true,
    cue: /\b(?:(?:measure|record|track|observe)\w* (?:\w+ ){0,3}(?:rainfall|weather)|weather (?:station|diary|log))/i,
    criteria: rows('Reading scales', 'Recording results', 'Using data'),
    supports: [
      'Use instruments with large markings, and read them at the same time each day.',
      'Give a ready-drawn table with weather symbols and the first row filled in.',
    ],
  },
  {
    field: 'science',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:model\b.{0,30}\b(?:cell|atom|lungs?|heart|DNA|digestive system)|cells?\b.{0,40}\bmodel)/i,
    criteria: rows('What the model shows', 'Labels', 'What each part does'),
    supports: [
      'Keep a large labelled diagram beside each pupil, with ready-printed labels.',
      'Offer a choice of materials, including dry ones and a digital model.',
    ],
  },
  {
    field: 'humanities',
    isForAnySubject: true,
    cue: /\b(?:(?:waste|litter|energy|rubbish|traffic|water|accessibility) (?:audit|survey|count)|fieldwork|field study|quadrats?|transect|bird count|bioblitz)/i,
    criteria: rows('Collecting evidence', 'Recording results', 'Drawing conclusions'),
    supports: [
      'Practise the method once in class, and give a picture card of it with a ready-drawn table.',
      'Offer a choice of job, such as counting, recording or photographing.',
    ],
  },
  {
    field: 'pe',
    isForAnySubject: true,
    cue: /\b(?:orienteering)/i,
    criteria: rows('Using maps', 'Navigating', 'Sharing the jobs'),
    supports: [
      'Start with markers in sight of the base, and give a photo of each.',
      'Give a large, simple map, and agree the boundary and the signal to return.',
    ],
  },
  {
    field: 'pe',
    cue: /\b(?:lay[- ]?ups?)/i,
    criteria: rows('Footwork', 'Hitting the target', 'Beating own best'),
    supports: [
      'Mark the steps on the floor and the aiming point on the board.',
      'Offer a lighter ball, a lower hoop and a quieter place to practise.',
    ],
  },
  {
    field: 'pe',
    cue: /\b(?:(?:long|high|triple|broad) jump|hurdl\w+)/i,
    criteria: rows('Footwork', 'Take-off and landing', 'Beating own best'),
    supports: [
      'Mark the run-up and take-off with flat spots, and show the action in three photos.',
      'Let pupils keep their results private, and compare only with their own.',
    ],
  },
  {
    field: 'pe',
    cue: /\b(?:javelin|shot put|discus|vortex|(?:overarm|overhand) throw(?!\w* and catch))/i,
    criteria: rows('Stance', 'Follow-through', 'Beating own best'),
    supports: [
      'Mark where each foot goes, and show the action in three photos.',
      'Offer lighter or softer things to throw, with one clear signal to throw and one to collect.',
    ],
  },
  {
    field: 'pe',
    cue: /\b(?:cross[- ]country|distance run\w*|(?:run|jog) (?:for )?(?:a mile|\d+ ?(?:minutes|km|laps)))/i,
    criteria: rows('Pacing', 'Beating own best', 'Reflection'),
    supports: [
      'Mark a short loop, so that anyone can walk, rest or rejoin.',
      'Let pupils keep their times private, and compare only with their own.',
    ],
  },
  {
    isForAnySubject: true,
    cue: /\b(?:enterprise|market day|(?:run|running) a (?:\w+ )?(?:stall|business|sale)|business plan|mini[- ]company)/i,
    criteria: rows('A workable plan', 'Advertising', 'Profit'),
    supports: [
      'Give a planning sheet with columns for money in and money out, and a calculator.',
      'Offer a choice of jobs, including some away from customers.',
    ],
  },
  {
    field: 'art',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:photo(?:graph(?:y|ic)?)? (?:series|essay|project|portfolio)|series of (?:\w+ )?photo\w*)/i,
    criteria: rows('Idea', 'Framing', 'Editing images or sound'),
    supports: [
      'Give a shot list with an example of each kind of shot.',
      'Offer a stand for the camera, and let objects or places stand in for people.',
    ],
  },
  {
    field: 'humanities',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:class(?:room)? (?:treaty|charter|constitution|agreement|contract)|(?:treaty|charter|constitution) for (?:our|the|their) class\w*)/i,
    criteria: rows('Agreeing rules', 'Building on ideas', 'Reasons'),
    supports: [
      'Give example rules on cards to sort, keep or reword.',
      'Collect ideas in writing or pictures first, so that nobody has to speak up to be heard.',
    ],
  },
  {
    field: 'personal',
    isForAnySubject: true,
    cue: /\b(?:unpack\w*|(?:morning|arrival|end of day) routine|follow (?:a |the |their )?(?:visual )?(?:schedule|timetable))/i,
    criteria: rows('Following a routine', 'Starting', 'Asking for help'),
    supports: [
      'Keep a picture checklist where the routine happens, with a way to mark off each step.',
      'Give each thing one labelled place, and offer a start before the room gets busy.',
    ],
  },
  {
    field: 'pe',
    isForAnySubject: true,
    cue: /\b(?:(?:tag |touch |flag )(?:rugby|football)|\d ?v ?\d game|small[- ]sided game|invasion games?|ultimate frisbee)/i,
    criteria: rows('Passing', 'Supporting play', 'Knowing the rules'),
    supports: [
      'Start with small teams and no defenders, and set the teams yourself.',
      'Show the rules on a picture card, and use a hand signal in place of a whistle.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:probability experiment|experimental (?:and theoretical|probability)|relative frequency)/i,
    criteria: rows('Recording results', 'Expected results', 'Comparing results'),
    supports: [
      'Give a ready-drawn tally table and a blank grid of outcomes.',
      'Offer a felt mat or an app for the trials, to keep the noise down.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:best (?:buys?|value)|unit pric\w+|compare (?:\w+ ){0,3}(?:phone plans|tariffs|prices|deals))/i,
    criteria: rows('Comparing prices', 'Explaining thinking', 'Recommendation'),
    supports: [
      'Give a table with one column for each option, and a calculator for anyone.',
      'Start with two options that differ in only one way.',
    ],
  },
  {
    field: 'reading',
    isForAnySubject: true,
    cue: /\b(?:(?:analy[sz]e|deconstruct|annotate) (?:\w+ ){0,3}(?:advert\w*|ads?\b|commercials?|speech|propaganda)|rhetorical analysis)/i,
    criteria: rows('Spotting techniques', 'Effect on the audience', 'Purpose and audience'),
    supports: [
      'Give a large copy to mark up, and a card of techniques with an example of each.',
      'Offer a frame with three boxes: what I notice, what it is called, what it does.',
    ],
  },
  {
    field: 'science',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:field guide|(?:identify|classify) (?:\w+ ){0,2}(?:trees|birds|minibeasts|insects|leaves|invertebrates|plants|shells))/i,
    criteria: rows('Identifying', 'Scientific drawing', 'Science words'),
    supports: [
      'Give a short key with photos, and start with two specimens that are very different.',
      'Offer photos, gloves or a viewing pot for anyone who prefers not to touch.',
    ],
  },
  {
    field: 'speaking',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:public service announcement|PSA\b|awareness (?:campaign|video))/i,
    criteria: rows('Main message', 'Facts', 'Call to action'),
    supports: [
      'Show two short examples, and give a planning frame with a box for each part.',
      'Offer jobs in front of and behind the camera or page, and a quiet place to work.',
    ],
  },
  {
    field: 'humanities',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:interview (?:an?|their|your) (?:\w+ ){0,3}(?:grandparent|elder|relative|family member|neighbou?r|older|kaum[aā]tua|veteran|worker)|oral history)/i,
    criteria: rows('Asking questions', 'Notes', 'Summary'),
    supports: [
      'Give question starters on cards, and let the interview be recorded or done in writing.',
      'Offer a member of staff to interview, so that nobody depends on family.',
    ],
  },
  {
    field: 'personal',
    isForAnySubject: true,
    cue: /\b(?:first aid|recovery position|CPR\b|DRS?ABCD?\b)/i,
    criteria: rows('Checking for danger', 'First aid steps', 'Getting help'),
    supports: [
      'Give a photo card of the steps, and a script for the practice call.',
      'Use only a dummy for CPR and choking practice. For other steps, ask before touching a partner.',
    ],
  },
  {
    field: 'personal',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:(?:well-?being|wellness|self[- ]care|hauora|personal (?:health|development)) plan|smart goals?)/i,
    criteria: rows('Setting goals', 'Steps to take', 'Reasons'),
    supports: [
      'Give a frame with one box for each goal, and example goals to adapt.',
      'Let pupils keep personal details private, or plan for an invented person.',
    ],
  },
  {
    field: 'making',
    isForAnySubject: true,
    cue: /\b(?:egg drop|(?:design|stem|engineering) challenge|design (?:and \w+ )?an? (?:[\w-]+ ){0,2}\w*(?:proof|resistant) \w+)/i,
    criteria: rows('Design features', 'Meeting the brief', 'Testing and improving'),
    supports: [
      'List what the design has to do on a card, and offer pre-cut parts.',
      'Warn that tests may break the model, and photograph it first.',
    ],
  },
  {
    field: 'writing',
    isProduct: true,
    isForAnySubject: true,
    cue: /\b(?:(?:alternat\w+|new|different|own) ending|sequel|next chapter)/i,
    criteria: rows('Matching the original', 'Order', 'Showing feelings'),
    supports: [
      'Give a story map of the original, with empty boxes for the new part.',
      'Let pupils act out or draw their idea first, and type or dictate it.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:(?:add|subtract)\w* (?:and \w+ )?decimals)/i,
    criteria: rows('Lining up digits', 'Calculating', 'Estimating'),
    supports: [
      'Give squared paper with the decimal points already marked.',
      'Keep place value counters and play money on every table.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:lines? of symmetry|symmetrical (?:\w+ )?(?:patterns?|shapes?|figures?))/i,
    criteria: rows('Lines of symmetry', 'Symmetry', 'Explaining thinking'),
    supports: [
      'Keep mirrors, tracing paper and shapes to fold on every table.',
      'Give large grids, with the mirror line in a strong colour.',
    ],
  },
  {
    field: 'maths',
    isForAnySubject: true,
    cue: /\b(?:survey (?:the|our|their) (?:class|school|classmates)|(?:conduct|carry out) a (?:class )?survey)/i,
    criteria: rows('Recording results', 'Showing data', 'Using data'),
    supports: [
      'Give a ready-drawn tally table, and squared paper with the axes marked.',
      'Let answers be collected on slips of paper, so that nobody has to ask aloud.',
    ],
  },
];
