import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['geography', 'science'],
  express: 'Let pupils point, sort cards, annotate a map or picture, or explain aloud or in writing.',
};

export const THE_GLOBE = lessonsIn(SHARED, [
  {
    name: 'latitude and longitude',
    cue: says('latitude|longitude'),
    unless: says('climate|time zones?'),
    covers:
      'line equator prime meridian greenwich hemisphere coordinate locate place globe map degree tropic absolute location',
    goal: 'use latitude and longitude to find and give a place’s position',
    snag: 'Lines of latitude run east to west but measure north and south, and the order is the reverse of a graph’s.',
    words: ['latitude', 'longitude', 'equator', 'prime meridian'],
    choice: 'Let pupils choose places to find, on a globe or a flat map.',
    show: 'Mark the equator and prime meridian on a globe and a map, with latitude drawn as the rungs of a ladder.',
    opener: 'Ask how a ship in the middle of an ocean could say where it is.',
    model:
      'Find 30°N, 30°E: go north from the equator, then east from the prime meridian, to reach Egypt. Then work back from a place to its position.',
    practice: 'Pairs find four places from their coordinates, then give coordinates for two of their own.',
    stretch: 'Pupils analyse where they would land if N and S were swapped, and create a mystery trail.',
    check: 'Ask which continent is at 20°S, 140°E. Look for Australia, with latitude found first.',
    job: 'checks that latitude comes first, with its N or S',
    ways: [
      'Ask which places in the world matter to {interest}. The student finds three on the map, and gives the latitude and longitude of each.',
      'Give coordinates for a world tour to do with {interest}. The student finds each stop, and adds one for a partner.',
      'Have the student choose a host city for {event}, and give a partner only its latitude and longitude to find it by.',
    ],
  },
  {
    name: 'the continents and oceans',
    cue: says('continents'),
    unless: says('drift'),
    covers: 'ocean seven five world map locate globe',
    goal: 'name and locate the seven continents and five oceans',
    snag: 'A flat map splits the Pacific, and continents are easily confused with countries.',
    words: ['continent', 'ocean', 'equator'],
    choice: 'Let pupils choose which continent to start from.',
    show: 'Show a globe beside a flat map, with cut-out continents that can be handled and placed.',
    opener: 'Turn a globe, and ask whether there is more land or water.',
    model: 'Start from your own continent, and place the others one at a time, naming the ocean crossed to reach each.',
    practice: 'Pupils place and label the continents and oceans, checking against a globe or atlas.',
    stretch: 'Pupils create a route round the world, and judge whether it could be done by sea alone.',
    check:
      'Give a blank map. Look for the continents named, and the Atlantic between the Americas and Europe and Africa.',
    job: 'checks each label against the globe',
    ways: [
      'Ask where in the world things to do with {interest} come from or happen. The student finds each continent, and names the oceans between.',
      'Give a blank world map. The student plans a tour for {interest} to every continent, labelling each ocean crossed.',
      'Have the student send an imaginary parcel to do with {interest} round the world, with clues from which a partner names each continent and ocean.',
    ],
  },
  {
    name: 'climate change',
    cue: says('climate change|global warming'),
    covers:
      'evidence cause effect response temperature co2 carbon dioxide graph data mitigation adaptation human impact solution',
    goal: 'use evidence to link greenhouse gases to warming, and weigh up a response',
    snag: 'Year-to-year changes hide the trend, and the subject can frighten pupils or seem to blame their families.',
    words: ['trend', 'greenhouse gas', 'response'],
    choice: 'Let pupils choose one response to weigh up, including some that are already working.',
    show: 'Put graphs of carbon dioxide and global temperature one above the other, on the same years.',
    opener: 'Show the two graphs without titles, and ask what pupils notice.',
    model:
      'Read the axes and trend of each graph. Explain that burning fossil fuels adds carbon dioxide, which traps more heat, then weigh one response by its effect, cost and fairness.',
    practice:
      'Pupils describe each trend with two figures, link it to one effect, and rate one response by the same three tests.',
    stretch: 'Pupils judge who gains and who bears the cost of their response, and how to make it fairer.',
    check:
      'Ask what the graphs show and what could be done. Look for both trends, the link between them, and a strength and a limit of one response.',
    job: 'checks each of the group’s claims against the graphs',
    ways: [
      'Ask how hotter or wilder weather could affect {interest}. The student links that to the trend on today’s graph, and suggests a response.',
      'Give three ways to cut the emissions from an event to do with {interest}. The student rates each for effect, cost and fairness.',
      'Have the student make a message for people who are keen on {interest}, with one cause of warming, one effect on them and one thing that helps.',
    ],
  },
  {
    name: 'deforestation',
    cue: says('deforestation'),
    covers: 'amazon rainforest cause effect impact tropical brazil solution',
    goal: 'give causes and effects of deforestation, and weigh up a response',
    snag: 'The forest is far away, and it is easy to blame people whose reasons are never heard.',
    words: ['deforestation', 'habitat', 'sustainable'],
    choice: 'Let pupils choose whose view to explore, such as a farmer’s, an Indigenous community’s or a scientist’s.',
    show: 'Put two satellite pictures of one forest, years apart, between cards for causes and effects.',
    opener: 'Show the two pictures, and ask what has changed and who might have done it.',
    model:
      'Trace one chain: forest is cleared for cattle, so habitats are lost, soil washes away and stored carbon is released.',
    practice: 'Pupils build chains for farming, logging and mining, and mark who gains and who loses.',
    stretch: 'Pupils judge which response would protect most forest while letting people earn a living.',
    check: 'Ask for two causes and two effects. Look for one chain linked with “so”.',
    job: 'checks each link in the chain from cause to effect',
    ways: [
      'Ask which things used for {interest} could contain wood, paper, metal or rubber. The student traces how getting one of them can clear forest, and what follows.',
      'Give cards on causes and effects. The student uses them to write a forest-friendly buying guide for people who are keen on {interest}.',
      'Say that a forest could be cleared to build a centre for {interest}. The student lists who and what would gain or lose, and proposes a better plan.',
    ],
  },
]);
