import { anyOf, does, says } from '../triggers/cues';
import type { Assumption } from './assumption';

export const COMMUNICATION: readonly Assumption[] = [
  {
    id: 'eye-contact',
    focus: 'communication',
    weight: 3,
    udl: '5.4',
    cue: says(
      'eye[- ]contact|eyes on (?:me|the (?:teacher|speaker))|track the speaker|look(?:s|ing)? (?:\\w+ ){1,2}in the eyes?|look(?:s|ing)? at the (?:speaker|person (?:who is )?(?:speaking|talking))',
    ),
    phrases: ['Make eye contact with the audience', 'Eyes on me', 'Look at the speaker'],
    leavesOut: 'autistic pupils who listen better when looking away, and pupils raised to see a direct gaze as rude',
    rewrite: '“Look wherever helps you to think, whether you are speaking or listening.”',
  },
  {
    id: 'hands-up',
    focus: 'communication',
    weight: 2,
    udl: '5.4',
    cue: says('hands up|(?:raise|put up) (?:your|their) hands?|first (?:\\w+ )?to (?:answer|raise|put|call|shout)'),
    unless: says('stretch|arms?|above|hands if at'),
    phrases: ['Hands up if you know', 'Raise your hand to answer', 'First to answer'],
    leavesOut: 'pupils who know but need longer, or find speaking in front of the class hard',
    rewrite: '“Everyone think for ten seconds, then write, draw or say your answer.”',
  },
  {
    id: 'on-the-spot',
    focus: 'communication',
    weight: 2,
    udl: '7.4',
    cue: says(
      'cold[- ]call\\w*|(?:lolly|popsicle|equity) ?sticks to (?:pick|choose|call|select)|(?:pick|call on|choose) (?:\\w+ ){0,2}at random|randomly (?:call|pick|choose|select)\\w* (?:on )?(?:a )?(?:students?|pupils?|children)|put (?:\\w+ )?on the spot',
    ),
    phrases: ['Cold call pupils', 'Pick students at random to answer', 'Use lolly sticks to choose'],
    leavesOut: 'anxious pupils, pupils who stammer and pupils who need time to process a question',
    rewrite: '“Prepare an answer with your partner. I may ask you, and ‘come back to me’ is fine.”',
  },
  {
    id: 'public-reading',
    focus: 'communication',
    weight: 3,
    udl: '2.2',
    cue: says(
      'popcorn reading|round[- ]robin reading|take turns (?:to read|reading)|read (?:a)?round the (?:class|room)|(?:each|every) (?:pupil|student|child|learner) (?:\\w+ )?reads? (?:\\w+ ){0,3}(?:aloud|out)',
    ),
    phrases: ['Take turns reading aloud', 'Each student reads a paragraph aloud', 'Read round the class'],
    leavesOut: 'dyslexic pupils, pupils who stammer and pupils who are new to English',
    rewrite: '“Look over your part first. You can read it out, read with a partner or follow along.”',
  },
  {
    id: 'must-speak',
    focus: 'communication',
    weight: 2,
    udl: '5.1',
    cue: anyOf(
      says(
        '(?:everyone|every \\w+|each (?:pupil|student|child|learner|member|person)|all \\w+) (?:must|has to|have to|should|will) (?:speak|present|say|talk|perform)|oral (?:presentation|report)',
      ),
      does('present|perform|recite', '(?:to|in front of) the (?:whole |rest of the )?class'),
    ),
    unless: says('^present(?! your| the scene| to)|or (?:record|write)'),
    phrases: ['Everyone must speak', 'Present to the whole class', 'Give an oral presentation'],
    leavesOut: 'non-speaking pupils, pupils with selective mutism and those for whom an audience is frightening',
    rewrite: '“Share it live, as a recording or through a partner. Each way counts the same.”',
  },
  {
    id: 'fluent',
    focus: 'communication',
    weight: 2,
    udl: '5.4',
    cue: says(
      'speaks? (?:\\w+ )?(?:clearly|fluently|confidently|properly)|(?:loud|clear|confident),? (?:and )?(?:\\w+ )?voice|without (?:hesitat\\w+|pausing|stumbling)|(?:answer|speak|respond)s? in (?:full|complete) sentences',
    ),
    phrases: ['Speak clearly and confidently', 'Use a loud, clear voice', 'Answer in full sentences'],
    leavesOut: 'pupils who stammer, use a communication aid or speak quietly',
    rewrite: '“Get your meaning across in the way that works for you. Take the time you need.”',
  },
  {
    id: 'speed',
    focus: 'communication',
    weight: 2,
    udl: '8.2',
    cue: says(
      'against the clock|quick[- ]?fire|rapid[- ]fire|beat the (?:clock|timer)|speed test|timed (?:test|quiz|drill|race)|(?:fastest|quickest) (?:pupil|student|child|team|group|table|pair)|first (?:\\w+ )?to finish|as (?:fast|quickly) as (?:they|you) can',
    ),
    unless: says('run|sprint'),
    phrases: ['Quick-fire questions', 'The first to finish wins', 'A timed test', 'Answer as fast as you can'],
    leavesOut: 'pupils who think carefully, process more slowly or freeze under time pressure',
    rewrite: '“Do as many as you can do well, and compare with your own last go.”',
  },
  {
    id: 'neatness',
    focus: 'communication',
    weight: 2,
    udl: '5.2',
    cue: anyOf(
      says(
        '(?:best|neat|neatest|joined[- ]up) handwriting|neatest (?:work|book|poster)|marks? for (?:neatness|presentation)',
      ),
      does('copy|write', 'neatly'),
    ),
    phrases: ['Use your best handwriting', 'Copy it out neatly', 'Marks for neatness'],
    leavesOut: 'dyspraxic pupils and anyone for whom handwriting is slow or painful',
    rewrite: '“Make a version that someone else can read. Write it, type it or dictate it.”',
  },
  {
    id: 'own-partner',
    focus: 'communication',
    weight: 2,
    udl: '8.4',
    cue: says(
      '(?:find|choose|pick) (?:a|your own|their own) (?:partners?|groups?|teams?)|captains? (?:\\w+ )?(?:pick|choose)s?|(?:with|tell) (?:your|their) best friend|get (?:yourselves|themselves) into',
    ),
    phrases: ['Find a partner', 'Captains pick the teams', 'Choose your own group'],
    leavesOut: 'pupils who are new, are often left until last or find it hard to ask to join',
    rewrite: '“Your partners and teams are on the board.”',
  },
  {
    id: 'public-scores',
    focus: 'communication',
    weight: 3,
    udl: '7.4',
    cue: says(
      '(?:read|call|shout)s? out (?:\\w+ ){0,2}(?:scores?|marks|grades)|(?:display|post|announce|rank) (?:\\w+ ){0,2}(?:test scores|marks|grades)|leaderboard',
    ),
    phrases: ['Read out their scores', 'Display the marks', 'Show the leaderboard'],
    leavesOut: 'pupils who are near the bottom each time, in front of everyone',
    rewrite: '“Keep your score to yourself, and note one thing that has improved.”',
  },
];
