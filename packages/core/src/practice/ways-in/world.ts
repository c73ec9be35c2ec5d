import { says } from '../triggers/cues';
import type { Learning } from './learning';

export const WORLD: readonly Learning[] = [
  {
    id: 'forces',
    cue: says(
      "forces?|friction|gravity|motion|newton['’]?s?|air resistance|momentum|speed|acceleration|push(?:es)? and pulls?|kinetic",
    ),
    phrases: ['forces and motion', 'friction and air resistance', "Newton's laws"],
    atOnce:
      'Ask the student to sketch {mover} and add an arrow for each push or pull. Then ask where {topic} shows up in the sketch.',
    prepared: [
      'Find a short clip or photo of {mover}. The student predicts what would change with more mass or less grip, and explains it in today’s terms.',
      'Have the student write {format} that explains one movement from {interest}, using three key words from {topic} correctly.',
    ],
  },
  {
    id: 'living-things',
    cue: says(
      'habitats?|adaptations?|food (?:chains?|webs?)|classif\\w+|ecosystems?|evolution|living things|life cycles?',
    ),
    phrases: ['habitats and adaptation', 'food chains', 'classifying living things', 'life cycles'],
    atOnce:
      'Ask which living things {character} might meet, and have the student pick one they know about. Use it as the first example for {topic}.',
    prepared: [
      'Have the student invent a creature that could live in {setting}. They justify each feature with an idea from {topic}, then compare it with a real species.',
      'Give the lesson’s real examples on cards. The student presents each as {format}, with the science kept accurate.',
    ],
  },
  {
    id: 'science',
    broad: true,
    cue: says(
      'science|photosynthesis|cycle|digest\\w+|circulat\\w+|respiration|cells?|circuits?|electric\\w+|reactions?|states of matter|evaporat\\w+|erosion|atoms?|particles?|energy|plants?|rocks?|light|sound|magnet\\w*|materials|volcano\\w*|mixtures?|solar system|periodic table|acids?',
    ),
    phrases: [
      'photosynthesis',
      'the water cycle',
      'electric circuits',
      'chemical reactions',
      'the digestive system',
      'cells and organs',
      'atoms and elements',
      'light and sound',
    ],
    atOnce:
      'Ask the student to take you through {process}: what is needed, what happens and what results. Ask the same three questions about {topic}, then where the comparison breaks down.',
    prepared: [
      'Give the key terms for {topic} on cards. The student lays them out as {display} for each term, and explains every link in scientific words.',
      'Have the student explain {topic} as {format}, with three key terms used correctly. Check it against the same criteria as everyone else’s work.',
    ],
  },
  {
    id: 'grave-history',
    serious: true,
    cue: says(
      'wars?|WW ?(?:1|2|I+)|trenches|blitz|refugees?|terroris\\w+|black death|plague|holocaust|slave\\w*|genocide|apartheid|civil rights|segregation|famine|racism',
    ),
    phrases: ['the Holocaust', 'causes of the First World War', 'the slave trade', 'apartheid and civil rights'],
    atOnce:
      'Ask how the student decides whether a claim about {interest} can be trusted. Apply the same tests to one source on {topic}, without turning the events into a game.',
    prepared: [
      'Ask how they keep track of all they know about {interest}. Let them use that system to organise the dates, people and sources for {topic}.',
      'Experts on {interest} care about exact words. Invite the student to bring that care to a glossary for {topic}, with a source for each entry.',
    ],
  },
  {
    id: 'belief',
    serious: true,
    cue: says(
      'religio\\w+|islam\\w*|muslims?|christian\\w*|hindu\\w*|sikh\\w*|buddh\\w+|judaism|jewish|worship|pilgrimage|diwali|ramadan|passover|easter story',
    ),
    phrases: ['the beliefs of Islam', 'Christian worship', 'Hindu festivals', 'world religions'],
    atOnce:
      'Ask what people who love {interest} do regularly, and why it matters to them. Then ask what the believers in today’s lesson do and why, and how a faith differs from a hobby.',
    prepared: [
      'Ask how they keep track of all they know about {interest}. Let them use that system to organise the key beliefs and practices in {topic}.',
      'Ask what outsiders get wrong about {interest}. The student then writes a short, respectful “what people get wrong” guide to {topic}, from the lesson’s sources.',
    ],
  },
  {
    id: 'history',
    broad: true,
    cue: says(
      'history|romans?|vikings?|tudors?|victorians?|egypt\\w*|ancient|revolution|empire|medieval|century|stone age|great fire|normans?|1066|saxons?|greeks?|armada',
    ),
    phrases: ['the Romans', 'the Industrial Revolution', 'the Great Fire of London', 'ancient Egypt'],
    atOnce:
      'Ask what the nearest thing to {interest} was at that time, if anything, and what that tells us about life then. The student looks for evidence in today’s work on {topic}.',
    prepared: [
      'Give five key events or facts from {topic} on cards. The student sets them out as {display} for each, and explains which mattered most.',
      'Have the student report one moment from {topic} as {format}. Every fact must come from the lesson’s sources.',
    ],
  },
  {
    id: 'geography',
    broad: true,
    cue: says(
      'geography|maps?|rivers?|climate|rainforests?|continents?|countries|settlements?|coasts?|biomes?|grid references?|population|trade|urbani[sz]ation',
    ),
    phrases: ['rivers and coasts', 'map skills', 'climate zones', 'rainforests'],
    atOnce:
      'Ask where in the world the student would go for {interest}, and find it on a map. Use that place as a comparison when you look at {topic}.',
    prepared: [
      'Give a map or photo from the lesson. The student plans a visit there for {character}, using key words from {topic} to explain each choice.',
      'Have the student present the main ideas of {topic} as {display} for each, and explain how one leads to another.',
    ],
  },
  {
    id: 'art',
    broad: true,
    cue: says(
      'art|painting|drawing|sculpture|collage|printing|colou?r mixing|portraits?|perspective|design|textiles|shading',
    ),
    phrases: ['colour mixing', 'drawing in perspective', 'making a collage or sculpture'],
    atOnce:
      'Offer {setting}, or anything else from {interest}, as the subject. The technique stays the same as for the class: {topic}.',
    prepared: [
      'Bring two pictures from {interest} in different styles. The student looks for today’s technique in each, then tries it.',
      'Set a brief: a cover or poster for fans of {interest} that shows {topic}. The student explains one choice they made.',
    ],
  },
  {
    id: 'music',
    broad: true,
    cue: says('music|rhythms?|pulse|pitch|tempo|compos(?:e|ing|ition)|melody|notation|dynamics'),
    phrases: ['rhythm and pulse', 'composing a melody', 'tempo and dynamics'],
    atOnce:
      'Have the student say and clap words from {interest}, such as {words}. Use that pattern as their material for {topic}.',
    prepared: [
      'Play a theme or sound linked to {interest}, at a volume the student chooses. They describe it with today’s musical words.',
      'Have the student compose a short soundtrack for {setting} that shows {topic}, and mark where it happens.',
    ],
  },
  {
    id: 'movement',
    broad: true,
    cue: says('PE|gymnastics|dance|throwing|catching|passing|balanc(?:e|es)|athletics|fitness|netball|dribbling'),
    phrases: ['throwing and catching', 'gymnastic balances', 'passing in netball'],
    atOnce:
      'Ask the student to name each part of today’s skill after something from {interest}. Use their names as the cues while they practise {topic}.',
    prepared: [
      'Lay out the practice as {display} for each part of the skill. The student helps to plan the order, then works through it.',
      'Have the student invent a short drill for {topic} with a theme from {interest}, and teach it to one partner.',
    ],
  },
  {
    id: 'computing',
    broad: true,
    cue: says('computing|algorithms?|coding|programming|debug\\w*|loops?|scratch|python|spreadsheets?'),
    phrases: ['writing algorithms', 'loops in Scratch', 'debugging programs'],
    atOnce:
      'Ask for the exact steps of {process}, and follow them as literally as a computer would. The student fixes the gaps, then links them to {topic}.',
    prepared: [
      'Give a starter file with a picture of {character}. The student uses {topic} to make it do something true to {interest}.',
      'Have the student build a quiz or tool for fans of {interest} that uses today’s skill, and ask a classmate to test it.',
    ],
  },
  {
    id: 'people',
    broad: true,
    cue: says('PSHE|friendships?|feelings|emotions|kindness|bullying|respect|online safety|teamwork|conflict|rights'),
    phrases: ['friendship and kindness', 'managing feelings', 'staying safe online'],
    atOnce:
      'Ask: “When might {character} have to deal with this?” Talking about {topic} through someone else is often easier than talking about yourself.',
    prepared: [
      'Write a short dilemma about {topic} between two people who both love {interest}. The student gives two ways forward and what might follow from each.',
      'Have the student write three pieces of advice on {topic} for a club about {interest}, each with its reason.',
    ],
  },
];
