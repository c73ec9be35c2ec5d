import type { SharedCriteria } from '../rubric';

export const ARTS_AND_SPORT: readonly SharedCriteria[] = [
  {
    fields: ['art', 'making'],
    criteria: [
      {
        name: 'Colour',
        called: 'use of colour, colour choice, colour scheme',
        levels: [
          'Chooses colours for the piece',
          'Keeps to a planned set of colours',
          'Uses colour to suit the subject or mood',
          'Uses contrast or harmony to lead the eye',
        ],
      },
      {
        name: 'Depth',
        called: 'background, perspective, space, distance',
        askedBy: 'foreground',
        levels: [
          'Puts one thing in front of another',
          'Shows a near part and a far part',
          'Uses size, overlap and placing to show near, middle and far',
          'Fades colour or detail into the distance',
        ],
      },
      {
        name: 'Line',
        called: 'line quality, mark making, marks',
        levels: [
          'Tries two kinds of line',
          'Uses thick and thin lines',
          'Chooses lines that suit each edge and surface',
          'Varies line to suggest movement or depth',
        ],
      },
      {
        name: 'Tone',
        called: 'shading, value, light and dark, contrast',
        levels: [
          'Makes a light and a dark area',
          'Uses light, middle and dark tones',
          'Uses a range of tones to show form',
          'Uses strong and soft contrast to lead the eye',
        ],
      },
      {
        name: 'Texture',
        called: 'surface',
        levels: [
          'Makes one textured area',
          'Makes two different textures',
          'Uses textures that suit each part',
          'Contrasts textures for effect',
        ],
      },
      {
        name: 'Pattern',
        called: 'repetition, symmetry',
        levels: [
          'Repeats a shape or mark',
          'Keeps a pattern going across one area',
          'Plans and keeps up a pattern that suits the piece',
          'Varies the pattern to create movement or focus',
        ],
      },
      {
        name: 'Shape and proportion',
        called: 'shape, proportion, form, scale',
        levels: [
          'Makes one main shape',
          'Blocks in the largest parts, using guide lines',
          'Sizes and places the shapes as they intend',
          'Changes proportion on purpose for effect',
        ],
      },
      {
        name: 'Composition',
        called: 'layout, use of space, balance',
        levels: [
          'Places one main shape',
          'Plans where the main parts go',
          'Arranges the parts so that the piece works as a whole',
          'Uses placing and empty space to lead the eye',
        ],
      },
      {
        name: 'Finish',
        called: 'craftsmanship, neatness, quality, care, presentation, aesthetics, appearance, final piece',
        levels: [
          'Finishes one part',
          'Tidies the main areas, with an example to compare',
          'Finishes edges, joins and surfaces as they intended',
          'Reworks a part to improve the finish',
        ],
      },
      {
        name: 'Trying things out',
        called: 'experimentation, sketchbook, exploring, development, risk taking, process',
        levels: [
          'Tries one material or idea',
          'Keeps two or three tries',
          'Tries several options, and uses the best in the piece',
          'Notes what each try taught them',
        ],
      },
      {
        name: 'Use of materials',
        called: 'materials, choice of materials, media, tools, use of tools',
        levels: [
          'Picks a material or tool',
          'Uses it in the way that was shown',
          'Chooses materials and tools that suit each part',
          'Explains the choice by how the material behaves',
        ],
      },
      {
        name: 'Link to the artist',
        called: 'artist research, artist link, artist influence, inspiration, research',
        levels: [
          'Picks a work that interests them',
          'Borrows one feature from it',
          'Shows the influence of work that they have studied',
          'Says what they kept and changed, and why',
        ],
      },
    ],
  },
  {
    fields: ['music'],
    criteria: [
      {
        name: 'Dynamics and expression',
        called: 'expression, musicality, phrasing, articulation, interpretation',
        askedBy: 'dynamics',
        levels: [
          'Shows loud and quiet',
          'Makes one planned change in volume',
          'Uses volume and phrasing to suit the music',
          'Shapes each phrase towards its high point',
        ],
      },
      {
        name: 'Rhythm',
        called: 'timing, pulse, beat, tempo, keeping time',
        levels: [
          'Taps along with the beat',
          'Keeps the rhythm for a phrase',
          'Keeps the rhythm and a steady pulse throughout',
          'Holds the rhythm against a different part',
        ],
      },
      {
        name: 'Pitch',
        called: 'melody, notes, tuning, intonation',
        levels: [
          'Shows when the tune goes up or down',
          'Gets the notes of one phrase',
          'Gets the notes right through the piece',
          'Notices and corrects a note as they go',
        ],
      },
      {
        name: 'Playing with others',
        called: 'ensemble, ensemble skills, listening, playing together, balance',
        levels: [
          'Starts or stops on a signal',
          'Keeps with a partner on the same part',
          'Keeps their part in time and in balance with the group',
          'Adjusts to help the group get back together',
        ],
      },
      {
        name: 'Performing',
        called: 'performance, stage presence, confidence, presentation',
        levels: [
          'Shares a part with one listener or a recorder',
          'Performs a section through',
          'Performs from start to finish, live or recorded, carrying on after any slip',
          'Plans the start, the ending and the mood for the listener',
        ],
      },
      {
        name: 'Notation',
        called: 'reading music, note reading, score, sight reading',
        askedBy: 'notation',
        levels: [
          'Matches a symbol to a sound',
          'Reads or writes a bar, with a chart',
          'Reads or writes the pitches and rhythms needed',
          'Uses marks for volume, speed or repeats',
        ],
      },
      {
        name: 'Ornaments',
        called: 'embellishments',
        askedBy: 'gracenotes, grace notes, ornamentation',
        levels: [
          'Plays one ornament by itself, slowly',
          'Puts an ornament into a short phrase',
          'Plays the ornaments cleanly in their places',
          'Keeps them crisp at full speed, without losing the beat',
        ],
      },
      {
        name: 'Knowing the piece',
        called: 'memory, memorisation',
        askedBy: 'from memory, by heart',
        levels: [
          'Echoes a short phrase straight after hearing it',
          'Gets through a phrase, with a glance at a prompt',
          'Gets through the set section from memory',
          'Picks it up from memory at the start of any phrase',
        ],
      },
    ],
  },
  {
    fields: ['pe', 'dance'],
    criteria: [
      {
        name: 'Timing',
        called: 'rhythm, tempo, musicality',
        levels: [
          'Moves once on a signal or beat',
          'Keeps a rhythm for a few moves, with a count',
          'Keeps the movements in rhythm throughout',
          'Changes speed on purpose, without losing the rhythm',
        ],
      },
      {
        name: 'Linking moves',
        called: 'transitions, flow, fluency, sequence, linking',
        levels: [
          'Does two moves one after the other',
          'Links moves, with a pause between them',
          'Moves smoothly from each one into the next',
          'Makes the end of each move the start of the next',
        ],
      },
      {
        name: 'Variety',
        called: 'range of skills, difficulty, range of moves, creativity',
        levels: [
          'Chooses one move',
          'Includes two different moves',
          'Includes a range of moves that suit their body',
          'Adds a variation of their own',
        ],
      },
      {
        name: 'Rules and fair play',
        called: 'fair play, sportsmanship, rules, respect, etiquette, sporting behaviour',
        levels: [
          'Follows one rule after seeing it shown',
          'Follows the main rules, with reminders on a card',
          'Plays by the rules, and includes others',
          'Helps to referee, or adapts a rule so that it is fair for all',
        ],
      },
      {
        name: 'Tactics',
        called: 'decision making, strategy, game sense, positioning, game play',
        levels: [
          'Picks between two options in a practice',
          'Makes a useful choice, with a cue',
          'Chooses the action that suits the moment in play',
          'Changes tactic in answer to what opponents do',
        ],
      },
      {
        name: 'Footwork',
        called: 'movement, agility, stance',
        levels: [
          'Copies the starting position',
          'Uses the movement pattern slowly',
          'Moves into a balanced position for each action',
          'Keeps the pattern at speed, and in either direction',
        ],
      },
      {
        name: 'Signalling to teammates',
        called: 'calling the ball, calling for the ball, calling, communication',
        levels: [
          'Answers a teammate’s call or sign in a practice',
          'Calls or signals in a drill, with a reminder',
          'Calls or signals early enough for teammates to act on it in play',
          'Tells teammates about space or danger that they cannot see',
        ],
      },
      {
        name: 'Positions',
        called: 'rotation, playing positions, knows positions',
        levels: [
          'Goes to a marked spot',
          'Finds the next position, using a diagram',
          'Takes up the right position at each restart',
          'Covers for a teammate who has been drawn out of position',
        ],
      },
      {
        name: 'Serving',
        called: 'serve, service',
        levels: [
          'Sends a light ball or shuttle forward from close up',
          'Lands some serves from a nearer line',
          'Lands most serves in play, with the taught action',
          'Aims the serve at a chosen space',
        ],
      },
      {
        name: 'Control',
        called: 'balance, coordination, body control',
        levels: [
          'Tries the action with support',
          'Stays steady in parts of the action',
          'Starts, moves and stops with control',
          'Keeps control when speed or direction changes',
        ],
      },
      {
        name: 'Use of space',
        called: 'space, spatial awareness, formations',
        askedBy: 'levels, pathways',
        levels: [
          'Moves within their own marked space',
          'Changes direction or level once',
          'Uses different directions and levels, keeping clear of others',
          'Plans the use of space for an effect or an advantage',
        ],
      },
      {
        name: 'Moving with others',
        called: 'synchronisation, relationships',
        askedBy: 'canon, unison, mirroring',
        levels: [
          'Copies a partner’s movement',
          'Moves with a partner to a count',
          'Times movements with or after others, as planned',
          'Switches between moving together and in turn, for effect',
        ],
      },
    ],
  },
  {
    fields: ['computing'],
    criteria: [
      {
        name: 'Loops',
        called: 'repetition',
        askedBy: 'loop, iteration',
        levels: [
          'Spots the steps that repeat',
          'Changes a given loop',
          'Uses a loop where steps repeat',
          'Uses a nested or conditional loop, and says why',
        ],
      },
      {
        name: 'Selection',
        called: 'conditionals, if statements, if else, conditions',
        levels: [
          'Says what a given condition will do',
          'Changes a given condition',
          'Writes conditions that send the program the right way',
          'Combines conditions to cover every case',
        ],
      },
      {
        name: 'Explaining the code',
        called: 'explains code, code explanation, explains how it works, explains their program, code walkthrough',
        levels: [
          'Points to the part that makes one thing happen',
          'Says or shows what several parts do',
          'Explains how each main part works, in speech, writing or labels',
          'Says what a change to the code would do, and why',
        ],
      },
      {
        name: 'Variables',
        called: 'variable, score',
        levels: [
          'Points to where a value is stored',
          'Changes a given variable',
          'Creates, updates and uses variables with clear names',
          'Uses a list or several variables together',
        ],
      },
      {
        name: 'Ease of use',
        called: 'user experience, usability, interface, design, instructions, user friendly',
        levels: [
          'Adds a title or one prompt',
          'Tells the user what to do',
          'Gives clear prompts and feedback throughout',
          'Improves it after watching someone use it',
        ],
      },
    ],
  },
  {
    fields: ['cooking'],
    criteria: [
      {
        name: 'The finished dish',
        called: 'presentation, taste, appearance, final product, texture, finish',
        levels: [
          'Puts the food on a plate',
          'Matches the picture in some ways',
          'Serves a dish that is cooked and arranged as planned',
          'Adds a finishing touch that suits the dish',
        ],
      },
      {
        name: 'Weighing and measuring',
        called: 'weighing, measuring, weighing accurately, measuring accurately, quantities',
        levels: [
          'Fills a marked cup or spoon',
          'Measures one ingredient, with a check from someone',
          'Measures every ingredient to the amount in the recipe',
          'Scales the amounts for more or fewer people',
        ],
      },
    ],
  },
  {
    fields: ['humanities'],
    criteria: [
      {
        name: 'Using sources',
        called: 'use of sources, source use, documents, sourcing',
        askedBy: 'sources',
        levels: [
          'Picks a source that fits',
          'Takes a detail from a source',
          'Uses details from sources to support each point',
          'Compares sources, and says which deserves more weight',
        ],
      },
      {
        name: 'Perspectives',
        called: 'viewpoints, empathy, different views, point of view, multiple perspectives',
        askedBy: 'perspectives',
        levels: [
          'Names someone who was involved',
          'Gives one person’s or group’s view',
          'Explains how different people saw it, and why',
          'Shows that people in the same group could disagree',
        ],
      },
      {
        name: 'Significance',
        called: 'importance, impact, legacy',
        levels: [
          'Says one thing that it changed',
          'Gives a reason why it mattered',
          'Explains who it affected, how much and for how long',
          'Shows how views of its importance have changed',
        ],
      },
      {
        name: 'Chronology',
        called: 'dates, sequence, chronological order',
        levels: [
          'Puts two events in order',
          'Orders events with a timeline to help',
          'Places events in order, with accurate dates',
          'Uses the order to explain why things happened',
        ],
      },
      {
        name: 'Context',
        called: 'contextualisation, background, historical context',
        levels: [
          'Says when or where it happened',
          'Gives one thing that was going on at the time',
          'Explains the background that bears on the question',
          'Links it to a longer trend or another place',
        ],
      },
      {
        name: 'Causes and effects',
        called: 'causes, effects, consequences, cause and effect, causation',
        levels: [
          'Names one cause or effect',
          'Describes several',
          'Explains how each led to what followed',
          'Argues which mattered most',
        ],
      },
      {
        name: 'Map work',
        called: 'map, maps, map skills, location',
        levels: [
          'Finds the place on a map',
          'Marks it on a given map',
          'Uses a labelled map to show where things are',
          'Uses the map to explain a pattern',
        ],
      },
    ],
  },
];
