import { EVENT, PEOPLE, type Situation } from './situation';

export const ACTIVITIES: readonly Situation[] = [
  {
    ...EVENT,
    id: 'swimming-gala',
    title: 'A swimming carnival or gala',
    happens: [
      ['People usually sit in groups and wait for each race.', 'Wait', 'hourglass-not-done'],
      ['A race may start with a loud beep, whistle or bang.', 'Races', 'person-swimming'],
      ['There may be cheering. The ground is often wet.', 'Cheering', 'clapping-hands'],
    ],
    why: 'It is a day for swimming and cheering each other on. The start signal is loud so that all the swimmers hear it.',
    feel: 'I might feel excited, hot or tired of waiting.',
    can: [
      ['I can ask for a warning before each start.', 'bell'],
      ['I can ask to sit further from the pool.', 'chair'],
    ],
    adult: 'An adult can show me the order of races and a quieter spot.',
  },
  {
    ...EVENT,
    id: 'run',
    title: 'A school run or walk',
    happens: [
      ['People usually start together, after a signal.', 'Start', 'triangular-flag'],
      ['Some may go fast and some slowly. People finish at different times.', 'My own pace', 'person-running'],
      ['I may get hot and breathe faster. That usually settles when I rest.', 'Rest', 'droplet'],
    ],
    why: 'It is a way to move our bodies together. Every body has its own speed.',
    feel: 'I might feel full of energy, or tired and out of breath.',
    can: [
      ['I can slow down or walk.', 'person-walking'],
      ['I can ask to start at the side, where there is more room.', 'left-right-arrow'],
    ],
    adult: 'I can tell any adult straight away if something hurts or it is hard to breathe.',
  },
  {
    ...EVENT,
    id: 'snow-sport',
    title: 'Skating or skiing',
    happens: [
      ['The boots or helmet may feel tight and heavy.', 'Get ready', 'gloves'],
      ['An adult usually shows us how to move and stop.', 'Watch', 'teacher'],
      ['It may be cold and slippery. People often wobble or fall.', 'Have a go', 'snowflake'],
    ],
    why: 'It is a chance to try a winter sport. Balance takes practice, and a helmet helps protect my head.',
    feel: 'I might feel excited, wobbly or cold.',
    can: [
      ['I can ask to try on the gear beforehand.', 'gloves'],
      ['I can go slowly, or watch first.', 'turtle'],
    ],
    adult: 'An adult can adjust my gear, and help if I fall or get cold.',
  },
  {
    ...EVENT,
    id: 'adventure',
    title: 'An adventure activity',
    happens: [
      ['An instructor usually explains the safety rules first.', 'Listen', 'teacher'],
      ['There may be safety gear to wear. It may feel tight.', 'Safety gear', 'shield'],
      ['People often take turns, so there may be some waiting.', 'Take turns', 'hourglass-not-done'],
    ],
    why: 'It is a chance to try something new with my body. The rules and gear help keep me safe.',
    feel: 'I might feel excited, scared or both.',
    can: [
      ['I can watch first, and choose how much to try.', 'eyes'],
      ['I can agree a stop signal with the instructor.', 'raised-hand'],
    ],
    adult: 'The instructor can tell me before they check my gear.',
  },
  {
    ...EVENT,
    id: 'match',
    title: 'Playing in a match or contest',
    happens: [
      ['There may be people I do not know.', 'Arrive', 'busts-in-silhouette'],
      ['There is often waiting between turns.', 'Wait', 'hourglass-not-done'],
      ['I may win, lose or draw. People may cheer.', 'Play', 'trophy'],
    ],
    why: 'A contest lets people try their skills together. Nobody knows the result beforehand.',
    feel: 'I might feel keen or nervous. A result might feel unfair.',
    can: [
      ['I can ask to go through the rules first.', 'clipboard'],
      ['I can rest somewhere quiet between turns.', 'couch-and-lamp'],
    ],
    adult: 'My adult can tell me when my turn is, and listen afterwards.',
  },
  {
    ...PEOPLE,
    id: 'getting-out',
    title: 'When I am out in a game',
    happens: [
      ['In some games, a player is out when they miss or are caught.', 'Out', 'stop-sign'],
      ['That player usually waits, or goes to the back of the line.', 'Wait', 'hourglass-not-done'],
      ['There is often another turn later. Players may disagree about who was out.', 'Another turn', 'repeat-button'],
    ],
    why: 'Getting out is how the game gives everyone a turn. It happens to very good players too.',
    feel: 'Being out might make me feel hot or cross. It might feel unfair.',
    can: [
      ['I can move or squeeze something while I wait.', 'open-hands'],
      ['I can choose to play again or do something else.', 'repeat-button'],
    ],
    adult: 'An adult can go over the rules with all the players, and listen if it felt unfair.',
  },
  {
    ...EVENT,
    id: 'music-lesson',
    title: 'Making music',
    happens: [
      ['The teacher usually shows us what to play or sing.', 'Listen', 'teacher'],
      ['Many people may make sounds at once. It may be loud.', 'Make music', 'musical-notes'],
      ['We may repeat the same part several times.', 'Try again', 'repeat-button'],
    ],
    why: 'Repeating a part helps people learn it. Wrong notes are part of practice.',
    feel: 'I might enjoy the music. Some sounds might hurt my ears.',
    can: [
      ['I can cover my ears, or ask to sit near the door.', 'ear'],
      ['I can listen first and join in when I am ready.', 'musical-notes'],
    ],
    adult: 'The teacher can warn me before the loud parts.',
  },
  {
    ...EVENT,
    id: 'messy',
    title: 'When an activity is messy',
    happens: [
      ['Some materials may feel wet, cold or sticky.', 'Materials', 'artist-palette'],
      ['Some may get on hands or clothes.', 'Make', 'paintbrush'],
      ['We usually wash and tidy at the end.', 'Wash', 'wash-hands'],
    ],
    why: 'Different materials make different things. Some people’s skin notices them more.',
    feel: 'I might like the feel, or want it off straight away.',
    can: [
      ['I can ask for gloves or use a tool.', 'gloves'],
      ['I can wipe or wash my hands when I need to.', 'wash-hands'],
    ],
    adult: 'An adult can keep a cloth near me and find another way to join in.',
  },
  {
    ...EVENT,
    id: 'machines',
    title: 'Using tools and machines',
    happens: [
      ['The teacher usually shows each tool and its safety rules first.', 'Watch', 'teacher'],
      ['We may wear goggles or an apron.', 'Safety gear', 'goggles'],
      ['Machines may be loud and may shake. There may be dust.', 'Use the tool', 'gear'],
    ],
    why: 'Tools let us make things that hands alone cannot. The rules help stop people getting hurt.',
    feel: 'I might feel keen or nervous. A machine starting might make me jump.',
    can: [
      ['I can watch other people before my turn.', 'eyes'],
      ['I can switch the machine off before I step away.', 'stop-sign'],
    ],
    adult: 'The teacher can stand beside me. I tell them straight away if I am hurt.',
  },
  {
    ...EVENT,
    id: 'boat',
    title: 'Going on a boat',
    happens: [
      ['There is often a wait before getting on.', 'Wait', 'hourglass-not-done'],
      ['The engine may be loud. The boat may rock.', 'On the boat', 'water-wave'],
      ['We get off when the crew says it is time.', 'Get off', 'person-walking'],
    ],
    why: 'A boat carries people over water. It rocks because the water moves.',
    feel: 'I might feel excited, wobbly or a bit sick.',
    can: [
      ['I can sit down and look at something far away.', 'eyes'],
      ['I can tell or show an adult if I feel sick.', 'nauseated-face'],
    ],
    adult: 'The adult with me can tell me how much of the journey is left.',
  },
];
