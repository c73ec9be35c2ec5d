import { anyOf, does, says } from '../triggers/cues';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Family } from './kind';
import { MUSIC } from './settings';

const BY_EAR = 'Pupils learn this by making the sounds themselves, which gives a way in to those who find print hard.';

export const MUSIC_MAKING: Family = {
  id: 'music-making',
  moves: [
    sensory(
      2,
      'Agree a volume and a silent stop signal before the music starts, and offer ear defenders and a place at the edge. A whole class making sound is painful for some pupils.',
    ),
    communication(
      2,
      'Lead the music with the same few hand signals for start, stop and again, and show each part before you describe it. Spoken directions get lost in the sound.',
    ),
    executive(
      2,
      'Take the music one short phrase at a time, and keep its order on show to point along. Pupils who lose their place can then come back in.',
    ),
    anxiety(
      2,
      'Let pupils listen first and join the music when ready, and say that nobody will be made to do it alone. A slip is then hidden in the group’s sound.',
    ),
    attention(
      1,
      'Let pupils stand, sway or step with the music, and keep the talk between goes to one point. Waiting in silence is harder than taking part.',
    ),
    social(
      1,
      'Say who has which part in the music and who gives the count-in. Pupils then need not catch a glance or a nod to know when to join.',
    ),
    literacy(
      1,
      'Teach the music by ear first, and add colours or pictures to anything written. Joining in then does not depend on reading at speed.',
    ),
  ],
  kinds: [
    {
      id: 'singing',
      names: anyOf(does('sing'), says('singing|vocal warm|learn (?:the )?(?:\\w+ )?(?:song|verse|chorus)')),
      hints: says('songs?|verses?|chorus|choir|waiata|hymn|carols|hum'),
      size: 2,
      strength: BY_EAR,
      moves: [
        sensory(
          3,
          'Start the singing softly, and let pupils stand at the end of a row or wear ear defenders. Being in the middle of many voices is painful for some.',
        ),
        communication(
          2,
          'Count humming, signing or doing actions as joining in the singing, and take new words a line at a time. Some pupils cannot get words out at the song’s speed.',
        ),
        literacy(
          2,
          'Teach the song’s words by echo, a line at a time, with a picture to cue each part. Singing then does not depend on reading at speed.',
        ),
      ],
    },
    {
      id: 'instruments',
      names: anyOf(
        does(
          'play|practi[sc]e',
          'instruments?|chords?|keyboards?|recorders?|ukuleles?|drums?|glock\\w*|xylophones?|guitars?|percussion|melody|riff',
        ),
        says(
          'boomwhackers|per keyboard|drumming|sectionals|long tones|(?:give|hand|get)s? out (?:the )?(?:instruments|drums|percussion|recorders|ukuleles)',
        ),
      ),
      hints: says('play\\w*|practi[sc]e|strum|beat|band|accompany|ukuleles?|recorders'),
      setting: MUSIC,
      size: 2,
      strength: BY_EAR,
      moves: [
        sensory(
          3,
          'Have only some of the instruments sounding at a time, with a stop signal that pupils can see. Offer ear defenders and the quietest corner, as many playing at once can hurt.',
        ),
        attention(
          2,
          'Allow a minute of free play first, then practise in short bursts with one aim each. Give a silent way to rehearse while you talk, as an idle instrument is hard to resist.',
        ),
        executive(
          2,
          'Mark the playing into short sections to tick off, and say which to start on and how many times. “Practise it” does not tell a pupil what to do first.',
        ),
      ],
    },
    {
      id: 'clapping',
      names: anyOf(
        does('clap', 'rhythms?|beat|pulse|patterns?|back|along'),
        does('do|perform|tap', 'rhythms?'),
        says('body percussion'),
      ),
      hints: says('clap\\w*|tap|stamp'),
      byAdult: true,
      setting: MUSIC,
      size: 1,
      strength: BY_EAR,
      moves: [
        sensory(
          3,
          'Use two-finger claps or knee taps for the rhythm, and offer ear defenders. A whole class clapping or stamping is sharp enough to hurt some ears.',
        ),
        executive(
          2,
          'Keep each rhythm short, and show it as a row of marks that you point along. Pupils then need not hold it in mind after one hearing.',
        ),
      ],
    },
    {
      id: 'composing',
      names: anyOf(does('compose', 'melody|piece|tune|rhythm|music|song|bars?|ostinato'), says('soundscape')),
      hints: says('compos\\w+|create|make up|improvise|invent|jingle'),
      setting: MUSIC,
      size: 2,
      overrules: ['designing'],
      strength: BY_EAR,
      moves: [
        executive(
          3,
          'Limit the composing to a few sounds and a set length at first, and have pupils save or jot each idea that they like. Endless choice stalls some, and good ideas get lost.',
        ),
        sensory(
          3,
          'Offer headphones or a quieter space for the composing, and call a silent minute now and then. Everyone trying out sounds at once is hard to bear or think in.',
        ),
        anxiety(
          2,
          'Offer a short pattern that pupils can change to make their own, and say who will hear the result. Making up music from nothing feels very exposing.',
        ),
      ],
    },
  ],
};
