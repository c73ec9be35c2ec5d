import type { Barrier } from './strand';

/** What teachers expect to get in the way, restated as something in the design, with a way round it. */
export const BARRIERS: readonly Barrier[] = [
  {
    id: 'reading',
    cue: /\b(?:read\w*|dyslexi\w*|decod\w+|literacy|text[- ]heavy)\b/i,
    phrases: ['some find reading hard', 'dyslexic pupils', 'wide range of reading ages'],
    label: 'Print',
    text: 'If the ideas are only in print, decoding decides who gets to them.',
    option: {
      udl: '2.2',
      text: 'Read every written instruction aloud, and give text in short, well-spaced chunks with a picture beside each.',
    },
  },
  {
    id: 'writing',
    cue: /\b(?:writ\w+|handwriting|dysgraphi\w*|spelling|recording)\b/i,
    phrases: ['reluctant writers', 'handwriting is slow and tiring', 'struggle to get ideas on paper'],
    label: 'Writing',
    text: 'If writing is the only way to answer, it hides what pupils know.',
    option: {
      udl: '5.2',
      text: 'Print anything that would be copied, and let anyone dictate, type or arrange ready-made labels.',
    },
  },
  {
    id: 'language',
    cue: /\b(?:EAL|ELLs?|ESL|ESOL|new to English|English (?:learners?|as an?|language learners?)|little English|multilingual|bilingual|newly arrived|speak \w+ at home)\b/i,
    phrases: ['pupils new to English', 'EAL learners', 'speak another language at home'],
    label: 'English',
    text: 'If meaning is carried by English alone, pupils who are learning it cannot show what they understand.',
    option: {
      udl: '2.3',
      text: 'Give the key words with pictures and room for a home-language version, and let pupils think and draft in any language.',
    },
  },
  {
    id: 'vocabulary',
    cue: /\b(?:vocab\w*|terminology|key ?words|technical (?:words|terms)|DLD|language (?:delay|needs|difficult\w+))\b/i,
    phrases: ['lots of new vocabulary', 'technical terms are confusing', 'limited vocabulary'],
    label: 'New words',
    text: 'Too many new words at once crowd out the idea.',
    option: {
      udl: '2.1',
      text: 'Choose the three words that matter most, share them before the lesson and point to their pictures each time.',
    },
  },
  {
    id: 'attention',
    cue: /\b(?:attention|focus\w*|ADHD|distract\w+|concentrat\w+|drift\w*|off[- ]task|switch off)\b/i,
    phrases: ['short attention spans', 'easily distracted', 'several pupils with ADHD'],
    label: 'Long stretches',
    text: 'Attention fades in a long stretch with nothing to do and no end in sight.',
    option: {
      udl: '6.4',
      text: 'Give each pupil a strip of the lesson’s parts to tick, and something to do or show every few minutes while you explain.',
    },
  },
  {
    id: 'movement',
    cue: /\b(?:fidget\w*|restless|sit\w*|move(?:ment)?|energ\w+|lively|hyper\w*|wriggl\w+|out of (?:their )?seats?)\b/i,
    phrases: ['need to move a lot', 'restless after lunch', 'find sitting on the carpet hard'],
    label: 'Staying seated',
    text: 'A lesson done in one seat spends the effort of pupils who think better on the move.',
    option: {
      udl: '4.1',
      text: 'Put the task cards around the room, and let anyone stand, kneel or hold a fidget while they work.',
    },
  },
  {
    id: 'sensory',
    cue: /\b(?:nois\w+|sensory|loud|overwhelm\w*|overload\w*|bright|smells?|textures?|messy?)\b/i,
    phrases: ['sensitive to noise', 'sensory overload', 'dislikes messy textures'],
    label: 'The room',
    text: 'Noise, light and touch can fill a pupil’s attention before the lesson does.',
    option: {
      udl: '7.4',
      text: 'Keep one quiet table and ear defenders open to anyone, and give notice before anything loud, bright or messy.',
    },
  },
  {
    id: 'worry',
    cue: /\b(?:anxi\w+|panic\w*|worr\w+|confiden\w+|wrong|mistakes?|fear\w*|afraid|scared|perfection\w*|nervous|self[- ](?:esteem|conscious)|embarrass\w*|give up|gives up)\b/i,
    phrases: ['worry about getting it wrong', 'low confidence', 'maths anxiety'],
    label: 'Feeling exposed',
    text: 'When the work is worrying, or errors are seen by everyone, holding back is the safest choice.',
    option: {
      udl: '7.4',
      text: 'Give thinking time and a chance to check with a partner before any answer is shared, and discuss mistakes from an invented pupil.',
    },
  },
  {
    id: 'memory',
    cue: /\b(?:memory|forget\w*|instructions|multi-?step|processing|remember\w*|retain\w*)\b/i,
    phrases: ['forget multi-step instructions', 'working memory', 'need more processing time'],
    label: 'Spoken instructions',
    text: 'Instructions that are only spoken are gone before some pupils can use them.',
    option: {
      udl: '6.3',
      text: 'Give one instruction at a time, wait ten seconds, and leave the steps on show with a picture for each.',
    },
  },
  {
    id: 'speaking',
    cue: /\b(?:non-?speaking|non-?verbal|AAC|mutism|mute|shy|stammer\w*|stutter\w*|speak\w* (?:in front|up|aloud|out)|speech|quiet)\b/i,
    phrases: ['a non-speaking pupil who uses AAC', 'selective mutism', 'shy about speaking in front of the class'],
    label: 'Answering aloud',
    text: 'If speech is the only way to join in, some pupils’ thinking goes unseen.',
    option: {
      udl: '5.4',
      text: 'Have everyone answer by card, pointing, writing or device, and add today’s key words to any communication aid beforehand.',
    },
  },
  {
    id: 'groups',
    cue: /\b(?:groups?|social\w*|partners?|friendships?|argu\w+|dominat\w+|turn[- ]taking|sharing)\b/i,
    phrases: ['group work causes arguments', 'some prefer to work alone', 'a few dominate'],
    label: 'Working with others',
    text: 'Unstructured group work adds social rules that nobody has stated.',
    option: {
      udl: '8.3',
      text: 'Set the pairs yourself, give each person a named job, and let anyone work alone and compare afterwards.',
    },
  },
  {
    id: 'change',
    cue: /\b(?:autis\w+|ASD|ASC|routines?|transitions?|changes?|unpredictab\w+|uncertain\w*)\b/i,
    phrases: ['autistic pupils who rely on routine', 'transitions are hard', 'unsettled by change'],
    label: 'Surprises',
    text: 'Not knowing what comes next, or what counts as finished, takes attention from the learning.',
    option: {
      udl: '8.1',
      text: 'Show the lesson’s parts and a finished example at the start, and give two minutes’ notice of each change.',
    },
  },
  {
    id: 'range',
    cue: /\b(?:mixed|range|abilit\w+|attain\w+|gaps|prior knowledge|behind|gifted|advanced|finish (?:early|quickly)|below|absen\w+|missed|levels)\b/i,
    phrases: ['very mixed attainment', 'gaps in prior knowledge', 'some finish early'],
    label: 'One starting point',
    text: 'A single starting point is too far on for some pupils and too slow for others.',
    option: {
      udl: '8.2',
      text: 'Put out a recap card, the main task and a deeper question, all on the same goal, and let pupils choose and switch.',
    },
  },
  {
    id: 'interest',
    cue: /\b(?:bor(?:ed|ing)|motivat\w+|unmotivated|engag\w+|disengag\w+|interest\w*|the point|relevan\w+|lazy|refus\w+|behaviou?r)\b/i,
    phrases: ['find the topic boring', 'do not see the point', 'hard to engage'],
    label: 'No clear reason',
    text: 'A task with no visible purpose or choice gives little reason to begin.',
    option: {
      udl: '7.1',
      text: 'Say in one sentence where this is used outside school, and offer two ways to begin, with the first step already done.',
    },
  },
  {
    id: 'sight',
    cue: /\b(?:visual(?:ly)? impair\w*|blind|low vision|sight\w*|colou?r[- ]?blind\w*|braille|VI)\b/i,
    phrases: ['a visually impaired pupil', 'colour blindness', 'cannot see the board'],
    label: 'Things only shown',
    text: 'Anything that is only shown, or told apart only by colour, leaves some pupils out.',
    option: {
      udl: '1.2',
      text: 'Describe aloud all that you show, give desk copies in large print or tactile form, and add a label or pattern to every colour.',
    },
  },
  {
    id: 'hearing',
    cue: /\b(?:deaf\w*|hearing|cochlear|BSL|ASL|lip-?read\w*)\b/i,
    phrases: ['a deaf pupil', 'hearing impairment', 'uses hearing aids'],
    label: 'Things only said',
    text: 'Anything that is only said, or said while pupils look elsewhere, can be missed.',
    option: {
      udl: '1.2',
      text: 'Face the class to speak, show first and then talk, write up pupils’ contributions and caption any clip.',
    },
  },
  {
    id: 'physical',
    cue: /\b(?:wheelchair|motor|dyspraxi\w*|DCD|mobility|cerebral|coordination|physical\w*|scissors|fatigue)\b/i,
    phrases: ['a wheelchair user', 'fine motor difficulties', 'dyspraxia'],
    label: 'Handling and reach',
    text: 'Equipment that is hard to hold, and tight spaces, test coordination and reach in place of the goal.',
    option: {
      udl: '4.2',
      text: 'Offer larger, lighter or easier-grip equipment, make each activity work seated or standing, and keep routes clear.',
    },
  },
  {
    id: 'number',
    cue: /\b(?:dyscalculi\w*|number (?:facts|sense)|times tables|numeracy|arithmetic|abstract)\b/i,
    phrases: ['dyscalculia', 'number facts are not secure', 'find abstract ideas hard'],
    label: 'Symbols alone',
    text: 'Ideas given only as symbols or facts to recall leave nothing to reason with.',
    option: {
      udl: '2.5',
      text: 'Keep objects, a picture of the idea and a facts sheet on every table for the whole lesson.',
    },
  },
  {
    id: 'starting',
    cue: /\b(?:start\w*|blank page|no ideas|begin\w*|organis\w+|organiz\w+|executive|independen\w+|rely on)\b/i,
    phrases: ['slow to get started', 'rely on adult help', 'find organising themselves hard'],
    label: 'Getting started',
    text: 'An open task with no visible first move leaves pupils waiting for an adult.',
    option: {
      udl: '6.2',
      text: 'Have materials on desks and the first step half done, with a “when stuck” card of three things to try.',
    },
  },
];
