import { anyOf, does, says } from '../triggers/cues';
import type { Sign } from './sign';

/** Sorts of activity that let pupils in by their nature, most telling first. */
export const ACTIVITIES: readonly Sign[] = [
  {
    id: 'active',
    udl: '4.1',
    adult: true,
    cue: anyOf(
      does('act out|dramati[sz]e|role[- ]?play|mime|dance|clap|stretch|jog|march|throw|dribble'),
      says(
        'get them (?:walking|moving)|continuum line|rotate (?:through|a?round)|gallery walk|carousel|mingle|freeze[- ]frames?|(?:move|run)s? around|(?:scavenger|treasure) hunt',
      ),
    ),
    phrases: [
      'Act it out',
      'Get them walking',
      'Make freeze frames',
      'Move around the room',
      'Clap the rhythm',
      'Stretch and jog',
      'Rotate through the stations',
    ],
    text: 'Movement is part of the task itself, which suits pupils who think and focus best when their bodies are busy.',
  },
  {
    id: 'own-ideas',
    udl: '7.2',
    adult: true,
    cue: does('make up|invent|create|design|come up with|think of|compose|write', '(?:your|their) own'),
    phrases: ['Make up your own example', 'Design their own version', 'Create your own'],
    text: 'Pupils make something of their own here, which leaves room for their interests and ways of thinking.',
  },
  {
    id: 'checking-in',
    udl: '8.5',
    adult: true,
    cue: says(
      'circulates?|(?:wander|circle|walk) around(?=[,;.]| and (?:help|check|support))|giv(?:e|ing) hints|check in with',
    ),
    unless: says('blood|air'),
    phrases: ['Circulate and support', 'Help students who are stuck by giving hints', 'Check in with each group'],
    text: 'You come to pupils while they work, so help does not depend on asking in front of the class.',
  },
  {
    id: 'pairs',
    udl: '8.3',
    adult: true,
    cue: says(
      'in pairs|with (?:a|your|their) partner|^pairs (?!of)\\w+|partners (?:alternate|take turns)|pair (?:work|up)',
    ),
    phrases: ['Work in pairs', 'Do it with a partner', 'Pairs complete the task'],
    text: 'Pupils work with one other person here, so there is someone to check with before asking the teacher.',
  },
  {
    id: 'small-groups',
    udl: '8.3',
    adult: true,
    cue: says(
      'in (?:small |your |their |mixed |table )?(?:groups?|teams|threes|fours)|^groups (?!of)\\w+|into (?:\\w+ )?(?:groups|teams|pairs)',
    ),
    phrases: ['Work in small groups', 'Divide the class into groups', 'In teams of four'],
    text: 'Pupils work with a few classmates here, so they can see how others start and need not manage alone.',
  },
  {
    id: 'open-question',
    udl: '3.3',
    adult: true,
    questions: true,
    cue: says(
      'what (?:do|did) (?:you|they) (?:notice|wonder|think)|what can you see|notice and wonder|what surprised you|in your own words',
    ),
    phrases: ['What do you notice?', 'What do you think?', 'What can you see?', 'What surprised you?'],
    text: 'This has more than one good answer, so every pupil has something to offer.',
  },
  {
    id: 'drawn',
    udl: '5.1',
    adult: true,
    outlastsChange: true,
    cue: does('draw|sketch|paint|label|illustrate'),
    unless: says('conclusions?|on (?:your|their)|attention|a (?:card|name)|lots'),
    phrases: ['Draw a picture', 'Sketch a diagram', 'Paint what you see', 'Label the diagram'],
    text: 'Pupils can show their thinking in a picture, a route that does not depend on long writing or speech.',
  },
  {
    id: 'making',
    udl: '5.1',
    adult: true,
    outlastsChange: true,
    cue: does(
      'make|build|design|create|decorate|cook|bake|construct|sew',
      'cards?|posters?|models?|masks?|collages?|puppets?|games?|\\w+ chart|graphs?|timelines?|leaflets?|maps?|salads?|pizzas?|soup|bread|cakes?|sculptures?|telephones|decorations?|trees?',
    ),
    phrases: ['Make a card', 'Build a model', 'Design a poster', 'Make a bar chart', 'Cook the dish'],
    text: 'Pupils end up with something that they have made and can see, which gives the work a clear purpose and finish.',
  },
  {
    id: 'first-hand',
    udl: '1.2',
    adult: true,
    outlastsChange: true,
    cue: does('observe|investigate|dissect|test|measure|examine|handle|hunt|taste|smell|experiment'),
    phrases: ['Observe the plants', 'Investigate what happens', 'Measure it', 'Taste the fruit', 'Dissect it'],
    text: 'Pupils find out at first hand, so the learning does not rest on talk and print alone.',
  },
  {
    id: 'heard',
    udl: '1.2',
    adult: true,
    outlastsChange: true,
    cue: anyOf(
      does('sing'),
      says(
        'listen to (?:\\S+ ){1,4}(?:music|song|piece|recording|poem)|play (?:\\w+ )?(?:percussion|instruments|drums)',
      ),
    ),
    phrases: ['Sing the song together', 'Listen to the music', 'Play percussion'],
    text: 'The learning comes through sound here, which gives a way in to pupils who find print hard.',
  },
  {
    id: 'own-lives',
    udl: '7.2',
    adult: true,
    outlastsChange: true,
    cue: does(
      'write|describe|draw|talk|share|tell|discuss|bring|survey|interview',
      '(?:your|their|our) (?:own |favou?rite )?(?:famil\\w+|holidays?|vacation|weekend|li(?:fe|ves)|home|house|bedroom|book|toy|hobb\\w+|experiences?|summer|grandparents?)',
    ),
    phrases: [
      'Write about your weekend',
      'Describe their own home',
      'Bring your favourite book',
      'Talk about their family',
    ],
    text: 'The task starts from pupils’ own lives, which gives them a reason to care about it.',
  },
  {
    id: 'playful',
    udl: '7.3',
    adult: true,
    outlastsChange: true,
    cue: anyOf(does('play', 'games?|bingo|tag|snap'), says('warm[- ]up game|quiz|kahoot|relay')),
    phrases: ['Play a game', 'Finish with a quiz', 'Play bingo', 'A team relay'],
    text: 'Practice comes in short turns with a quick result, which helps many pupils to stay with it.',
  },
  {
    id: 'went-over',
    udl: '8.5',
    adult: true,
    outlastsChange: true,
    cue: says(
      '(?:mark|check|go over|review)\\w* (?:\\w+ ){0,2}together|self[- ](?:mark|assess|check)\\w*|exit (?:ticket|slip)|go over (?:the )?(?:answers|homework)',
    ),
    phrases: ['Mark it together', 'Pupils self-assess', 'Exit ticket', 'Go over the answers'],
    text: 'Understanding is checked within the lesson, so a pupil who is lost does not stay lost for long.',
  },
];
