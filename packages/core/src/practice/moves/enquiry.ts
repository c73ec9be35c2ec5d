// Moments that longer enquiries and design challenges tend to have.
import { anyOf, does, says } from '../triggers/cues';
import type { Situation } from './situation';

export const ENQUIRY: readonly Situation[] = [
  {
    id: 'sources',
    weight: 3,
    cue: does(
      'read|study|examine|analy[sz]e|annotate|compare',
      '(?:document|source)s? [A-F1-6]|(?:primary|historical) (?:sources?|documents?)|(?:the|these) (?:sources|documents)|testimony|eyewitness accounts?',
    ),
    phrases: ['Read Document A', 'Study the sources', 'Analyse the primary source', 'Compare the eyewitness accounts'],
    moves: [
      [
        'literacy',
        '2.2',
        'Put a plain-English version beside each written source, and read the original aloud once. Old or formal wording then does not decide who gets to weigh the evidence.',
      ],
      [
        'executive function',
        '6.3',
        'Give one source at a time, with the same three prompts for each: who made it, what it says and how far to trust it.',
      ],
    ],
  },
  {
    id: 'testing-builds',
    weight: 3,
    adult: true,
    cue: does(
      'test|launch|race',
      'towers?|bridges?|boats?|designs?|prototypes?|structures?|rockets?|parachutes?|cars?',
    ),
    phrases: ['Test the towers', 'Each team tests its bridge', 'Launch the rockets', 'Test their designs'],
    moves: [
      [
        'anxiety',
        '9.1',
        'Say before testing that some builds will fail, and that a failure is a result. Offer a photo first, and a private trial, to anyone who dreads seeing theirs break.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give those watching a prediction to mark before each test, and let them stand where they can see. Waiting then becomes part of the work.',
      ],
    ],
  },
  {
    id: 'jigsaw',
    weight: 3,
    adult: true,
    cue: says(
      'jigsaw (?:groups?|activity|reading)|expert groups?|home groups?|teach(?:es)? (?:it to )?(?:each other|the rest of|their (?:group|partner))|exchange (?:findings|information)',
    ),
    phrases: [
      'Return to home groups',
      'Work in expert groups',
      'Teach each other what they found',
      'Exchange findings',
    ],
    moves: [
      [
        'communication',
        '5.1',
        'Have each pupil put their two key points on a card before they pass them on. They can then say them, read them or hand the card over.',
      ],
      [
        'anxiety',
        '7.4',
        'Check each pupil’s points privately before others rely on them, and let two share the job. Being the only source for classmates can weigh heavily.',
      ],
    ],
  },
  {
    id: 'voting',
    weight: 2,
    adult: true,
    cue: anyOf(
      says('(?:take|hold|have) a (?:quick |class |final )?(?:vote|poll)|show of hands'),
      does('vote', 'on|for|by|with'),
    ),
    phrases: ['Take a class vote', 'Ask for a show of hands', 'Students vote on the best one'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Take this vote on folded slips, and allow “not sure”. Pupils can then give their own answer without checking what everyone else thinks.',
      ],
      [
        'social',
        '8.4',
        'Say before the vote that being in the minority is useful, and that nobody will be asked to defend their choice unless they offer.',
      ],
    ],
  },
  {
    id: 'showing-own-work',
    weight: 2,
    adult: true,
    cue: anyOf(
      does(
        'display|pin up|lay out|screen|exhibit',
        '(?:their|the|your|finished) (?:\\w+ )?(?:works?|prints|paintings|posters|drawings|films|animations)',
      ),
      says('volunteers (?:to )?(?:read|share|perform)'),
    ),
    phrases: [
      'Display the finished work',
      'Lay out their paintings',
      'Volunteers read their opening',
      'Screen the finished films',
    ],
    moves: [
      [
        'anxiety',
        '7.4',
        'Tell pupils at the start that work will be shared here, and let them choose a part, leave their name off or opt out. Nobody is then caught by surprise.',
      ],
      [
        'social',
        '8.5',
        'Give everyone one way to respond to a classmate’s work: “I noticed…”. Agree that there is no ranking and no guessing whose is whose.',
      ],
    ],
  },
  {
    id: 'settling-on-one',
    weight: 3,
    cue: says(
      '(?:settle|agree|decide) on (?:one|a single|a shared|a group)|(?:reach|come to) (?:an? )?(?:agreement|consensus|verdict)|must agree',
    ),
    phrases: ['Teams settle on one plan', 'The group must agree', 'Reach a consensus'],
    moves: [
      [
        'social',
        '8.3',
        'Give a fixed way to agree: each shows one idea, each names something useful in another’s, then all vote. Say beforehand that most ideas will not be picked whole.',
      ],
      [
        'communication',
        '5.4',
        'Have everyone put their choice on a slip before the talk starts, and read all the slips. The decision then does not go to the quickest speaker.',
      ],
    ],
  },
];
