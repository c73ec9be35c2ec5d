import type { Rubric } from '../rubric';

export const PERFORMING: readonly Rubric[] = [
  {
    id: 'music',
    field: 'music',
    criteria: [
      {
        name: 'Musical skills',
        called: 'accuracy, technique, skill, performance, notes, musicality',
        levels: [
          'Joins in with one sound or pattern',
          'Keeps a short pattern going, with a model',
          'Carries their part through the whole piece',
          'Shapes their part with changes in volume or tone',
        ],
      },
      {
        name: 'Keeping time',
        called: 'rhythm, timing, pulse, beat, tempo, steady beat',
        levels: [
          'Shows the beat by moving or tapping',
          'Keeps the beat for a short section',
          'Keeps in time from start to finish',
          'Holds the time against a different part',
        ],
      },
      {
        name: 'Listening and improving',
        called: 'rehearsal, practice, reflection, evaluation, listening',
        levels: [
          'Picks a part that went well',
          'Picks a part to practise',
          'Practises a part, and shows the change',
          'Uses musical words to explain what improved',
        ],
      },
    ],
    supports: [
      'Offer ear defenders, a quieter practice space and an app with headphones.',
      'Show the pattern as a grid or in pictures as well as by ear.',
    ],
  },
  {
    id: 'playing',
    field: 'music',
    criteria: [
      {
        name: 'Notes',
        called: 'accuracy, pitch, melody, correct notes, note accuracy, intonation, reading music, chords',
        levels: [
          'Plays the first notes or chord, following a model',
          'Plays a phrase with the right notes, using a chart',
          'Plays the whole piece or section with the right notes',
          'Keeps the notes secure in the hardest passage, and carries on after a slip',
        ],
      },
      {
        name: 'Rhythm',
        called: 'timing, pulse, beat, tempo, keeping time, steady beat, fluency, strumming',
        levels: [
          'Taps or plays along with the beat',
          'Plays a phrase in rhythm at a slow speed',
          'Keeps the rhythm and a steady pulse throughout',
          'Keeps in time at full speed, or alongside a different part',
        ],
      },
      {
        name: 'Technique and sound',
        called: 'technique, tone, sound, tone quality, control, posture, sound quality',
        levels: [
          'Makes a clear sound on the instrument',
          'Uses the hand position or action shown, for a phrase',
          'Uses the taught technique throughout, for an even, clear sound',
          'Keeps the sound even in the hardest passage, and shapes each phrase',
        ],
      },
      {
        name: 'Fingering',
        isExtra: true,
        called: 'finger position, hand position, fingers, chord changes, finger technique',
        levels: [
          'Places the fingers for one note or chord, using a chart',
          'Moves between a few notes or chords slowly',
          'Uses the taught fingering, with clean changes throughout',
          'Keeps changes clean in quick passages and ornaments',
        ],
      },
      {
        name: 'Breath control',
        isExtra: true,
        called: 'breathing, blowing, steady blowing, breath, embouchure, tonguing',
        levels: [
          'Holds one steady note',
          'Keeps the sound steady for a short phrase',
          'Keeps the sound steady throughout, breathing between phrases',
          'Plans breaths so that long phrases stay even',
        ],
      },
    ],
    supports: [
      'Give the music with note names or a finger chart, and a slow recording to play along with.',
      'Offer a quieter place to practise, ear defenders, and the choice of playing to one person or a recorder.',
    ],
  },
  {
    id: 'rhythm',
    field: 'music',
    criteria: [
      {
        name: 'Keeping the beat',
        called: 'pulse, beat, timing, steady beat, tempo',
        levels: [
          'Moves or taps along with a beat',
          'Keeps the beat for a few bars, with a leader',
          'Keeps a steady beat throughout',
          'Holds the beat through a change of speed',
        ],
      },
      {
        name: 'Rhythm patterns',
        called: 'rhythm, accuracy, patterns, reading, notation, technique',
        levels: [
          'Copies a short pattern',
          'Plays a pattern from words or symbols',
          'Plays each pattern accurately, rests included',
          'Makes up a pattern that fits the same beat',
        ],
      },
      {
        name: 'Playing with others',
        called: 'ensemble, listening, teamwork, group performance, performance',
        levels: [
          'Starts or stops on a signal',
          'Plays the same part as the group',
          'Comes in, keeps their part and stops with the group',
          'Holds their part against a different one, or leads',
        ],
      },
    ],
    supports: [
      'Offer ear defenders, softer beaters and a place at the edge of the group.',
      'Show each pattern as words or a grid, with a start and stop signal that can be seen.',
    ],
  },
  {
    id: 'singing',
    field: 'music',
    criteria: [
      {
        name: 'Pitch',
        called: 'tuning, melody, in tune, accuracy, intonation, pitch accuracy',
        levels: [
          'Shows when the tune goes up or down',
          'Matches the tune for a phrase, with others',
          'Keeps to the tune through the song',
          'Holds the tune against another part',
        ],
      },
      {
        name: 'Words and timing',
        called: 'rhythm, timing, kupu, words, diction, lyrics, pronunciation, ensemble',
        levels: [
          'Joins in with a repeated line, by voice or sign',
          'Keeps with the group for a verse, with the words in view',
          'Fits the words to the rhythm, starting and ending with the music',
          'Comes in accurately after a rest or on a separate entry',
        ],
      },
      {
        name: 'Expression',
        called: 'dynamics, performance, breathing, tone, phrasing, breath control',
        levels: [
          'Shows loud and quiet',
          'Follows a leader’s signal to change volume',
          'Uses breath and volume to suit the song',
          'Chooses how to shape a phrase, to bring out its words',
        ],
      },
    ],
    supports: [
      'Give the words with pictures, and a recording to learn from.',
      'Let pupils sing in a group, to one adult or on a recording, with ear defenders if wanted.',
    ],
  },
  {
    id: 'composing',
    field: 'music',
    criteria: [
      {
        name: 'Musical ideas',
        called: 'creativity, melody, ideas, originality, composition, use of elements, elements, rhythm',
        levels: [
          'Chooses sounds or notes for the piece',
          'Makes a short pattern that can be repeated',
          'Makes patterns or a tune that fit the notes, length or mood set',
          'Develops an idea by changing its rhythm, pitch or layers',
        ],
      },
      {
        name: 'Structure',
        called: 'form, organisation, shape, arrangement',
        levels: [
          'Chooses how the piece starts',
          'Puts two ideas in order',
          'Shapes the piece with a start, repetition or contrast, and an ending',
          'Brings an idea back in a changed form',
        ],
      },
      {
        name: 'Ostinato or accompaniment',
        isExtra: true,
        called: 'harmony, texture, layers',
        askedBy: 'ostinato, drone, accompaniment, bass line, chords',
        levels: [
          'Plays a given repeating part',
          'Makes up a repeating part',
          'Keeps a repeating part that fits under the tune',
          'Drops or varies the part for effect',
        ],
      },
      {
        name: 'Recording the piece',
        called: 'notation, score, performance, graphic score, recording',
        levels: [
          'Shows one sound with a symbol or a recording',
          'Notes down or records part of the piece',
          'Notes down or records it so that it can be played the same way again',
          'Marks volume and speed, so that others could perform it',
        ],
      },
    ],
    supports: [
      'Offer a small set of notes or sounds to start from, and a grid to arrange them on.',
      'Give a quieter space, ear defenders or an app with headphones.',
    ],
  },
  {
    id: 'listening-to-music',
    field: 'music',
    criteria: [
      {
        name: 'Hearing the features',
        called: 'listening, identifying, elements, instruments, accuracy, identification',
        levels: [
          'Shows when the music changes',
          'Picks out an instrument, the speed or the volume',
          'Picks out several features, and where they happen',
          'Tracks how a feature changes through the piece',
        ],
      },
      {
        name: 'Musical words',
        called: 'vocabulary, terminology, musical vocabulary, key words, description',
        levels: [
          'Picks a word or picture that fits',
          'Uses musical words from a word bank',
          'Uses musical words correctly to describe what is heard',
          'Uses them to compare it with another piece or style',
        ],
      },
      {
        name: 'Effect',
        called: 'response, opinion, analysis, mood, personal response, explanation, context',
        levels: [
          'Picks a mood for the music',
          'Gives a view with a reason',
          'Explains how the features create the mood or style',
          'Suggests why the composer or performer made those choices',
        ],
      },
    ],
    supports: [
      'Play short extracts more than once, at a comfortable volume or on headphones.',
      'Give a listening grid with a picture for each musical word.',
    ],
  },
  {
    id: 'drama',
    field: 'drama',
    criteria: [
      {
        name: 'Character',
        called:
          'characterisation, role, acting, staying in role, staying in character, focus, commitment, believability, performance',
        levels: [
          'Takes a role for one line or action',
          'Shows the role in parts of the piece',
          'Keeps up the role throughout, reacting to what happens',
          'Shows the character changing, or hiding what they feel',
        ],
      },
      {
        name: 'Voice and movement',
        called: 'expression, performance skills, acting skills, expressive skills, physical and vocal skills',
        levels: [
          'Uses one sound, sign or movement for the role',
          'Changes voice or movement to suit the role',
          'Uses voice, sign or movement to make the meaning clear',
          'Uses pause, pace or contrast to mark the key moment',
        ],
      },
      {
        name: 'Staging',
        called: 'use of space, blocking, audience awareness, stagecraft, space, proxemics',
        levels: [
          'Finds their place in the scene',
          'Enters, moves and exits as planned',
          'Uses the space so that the audience can follow the action',
          'Uses distance or levels to show how characters relate',
        ],
      },
      {
        name: 'Voice',
        isExtra: true,
        called: 'vocal skills, projection, vocal expression, volume, diction, clear voice, use of voice',
        levels: [
          'Gives one line, by voice, sign or device',
          'Gives lines so that a partner can follow',
          'Uses pace, pause and emphasis to suit the role and reach the audience',
          'Changes delivery to show a shift in the character',
        ],
      },
      {
        name: 'Movement',
        isExtra: true,
        called: 'physicality, body language, gesture, facial expression, physical skills, use of body',
        levels: [
          'Copies a pose or walk for the character',
          'Uses several actions that suit the role',
          'Uses movement or gesture, in their own range, to show the role throughout',
          'Changes movement to show a shift in the character',
        ],
      },
    ],
    supports: [
      'Offer speaking and non-speaking roles, with a script or cue cards in hand.',
      'Let pupils perform to a small group or on video, and agree any contact beforehand.',
    ],
  },
  {
    id: 'devising',
    field: 'drama',
    criteria: [
      {
        name: 'Telling the story',
        called: 'ideas, structure, story, creativity, devising, narrative, content, meaning',
        levels: [
          'Offers or picks one idea for the piece',
          'Helps to shape a moment that shows who and where',
          'Shapes the piece so that the audience can follow what happens',
          'Orders or contrasts moments to make a point',
        ],
      },
      {
        name: 'Drama techniques',
        called: 'techniques, conventions, use of techniques, use of space, levels, staging, elements of drama',
        levels: [
          'Copies a technique after seeing it',
          'Uses one technique in the piece',
          'Uses the techniques set, where they help the meaning',
          'Combines techniques to mark the key moment',
        ],
      },
      {
        name: 'Character',
        called:
          'characterisation, role, expression, performance, body language, facial expression, physicality, staying in role',
        levels: [
          'Takes a role for one pose or action',
          'Shows the role with movement, face or voice',
          'Keeps up a clear role, responding to the others',
          'Shows a change in what the character wants or feels',
        ],
      },
    ],
    supports: [
      'Give a picture or object to start from, a three-part frame and thinking time before anyone performs.',
      'Set the groups yourself, with directing and non-speaking roles on offer.',
    ],
  },
  {
    id: 'making-a-dance',
    field: 'dance',
    criteria: [
      {
        name: 'Movement ideas',
        called: 'creativity, choreography, actions, ideas, theme, originality, motif, movement, response to stimulus',
        levels: [
          'Chooses a movement that fits the idea',
          'Makes several movements that fit the idea',
          'Makes a phrase of their own that shows the idea clearly',
          'Develops the phrase by changing its size, speed or direction',
        ],
      },
      {
        name: 'Structure and space',
        called: 'structure, use of space, space, levels, formations, transitions, choreographic devices, pathways',
        levels: [
          'Chooses a starting shape',
          'Links movements in an order that can be repeated',
          'Links a start, middle and end, with changes of level or pathway',
          'Uses contrast or repetition to build to a high point',
        ],
      },
      {
        name: 'Performing',
        called: 'performance, timing, expression, control, rhythm, musicality, energy, dynamics',
        levels: [
          'Joins in for part of the dance',
          'Dances it through, with a cue',
          'Dances it through with control, in time with the music or group',
          'Changes energy to bring out the idea',
        ],
      },
    ],
    supports: [
      'Give movement cards to choose and order, each with a seated version.',
      'Keep the music low, make contact optional, and let pupils show it to one group or on video.',
    ],
  },
  {
    id: 'dance',
    field: 'dance',
    criteria: [
      {
        name: 'Steps',
        called: 'accuracy, technique, moves, memory, movement memory, sequence, footwork, actions, knowing the steps',
        levels: [
          'Copies one step, standing or seated',
          'Follows a section, with a leader',
          'Dances the steps in order, in the version that suits their body',
          'Keeps the steps exact through the links between sections',
        ],
      },
      {
        name: 'Timing',
        called: 'rhythm, musicality, in time, beat, synchronisation',
        levels: [
          'Moves with the beat',
          'Keeps time for a section, with a count',
          'Keeps in time with the music and the group',
          'Marks accents and pauses in the music',
        ],
      },
      {
        name: 'Style',
        called: 'expression, performance, energy, dynamics, character, control',
        levels: [
          'Shows one strong or soft movement',
          'Shows the dance’s energy in parts',
          'Shows the style and energy of the dance throughout',
          'Adds a touch of their own that fits the style',
        ],
      },
    ],
    supports: [
      'Teach a few counts at a time, with a video to replay and a seated version of each step.',
      'Keep the music low, make contact optional, and let pupils show it in a group or on video.',
    ],
  },
];
