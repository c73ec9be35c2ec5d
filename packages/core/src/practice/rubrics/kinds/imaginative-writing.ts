import type { Rubric } from '../rubric';

export const IMAGINATIVE_WRITING: readonly Rubric[] = [
  {
    id: 'writing',
    field: 'writing',
    criteria: [
      {
        name: 'Ideas',
        called: 'content, detail, development, elaboration, creativity, imagination, originality',
        levels: [
          'Gives one idea that fits the task, in words or with a picture',
          'Gives several ideas that fit the task',
          'Develops each main idea with details or examples',
          'Chooses the details that will matter most to the reader, and leaves out the rest',
        ],
      },
      {
        name: 'Structure',
        called: 'organisation, order, sequence, paragraphs, flow, cohesion',
        levels: [
          'Puts two ideas in an order that makes sense',
          'Has an opening, with related ideas kept together',
          'Leads the reader from an opening, through linked parts, to an ending',
          'Shapes the piece so that the ending picks up or turns the opening',
        ],
      },
      {
        name: 'Word choice',
        called: 'vocabulary, language, words, style',
        levels: [
          'Uses fitting words from a word bank',
          'Adds some exact nouns, verbs or adjectives of their own',
          'Chooses words that suit the purpose and reader throughout',
          'Varies words and sentences to change the mood or stress a point',
        ],
      },
    ],
    supports: [
      'Read a short model of the same kind of writing together, and mark what makes it work.',
      'Let anyone say it aloud or sketch it first, then write, type or dictate.',
    ],
  },
  {
    id: 'story',
    field: 'writing',
    criteria: [
      {
        name: 'Plot',
        called:
          'structure, organisation, storyline, sequence, problem, resolution, problem and solution, conflict, events, story structure, ideas, content, narrative arc, complication, order',
        askedBy: 'beginning middle and end',
        levels: [
          'Tells one event that happens to a character',
          'Tells a beginning, a problem and an ending in order',
          'Builds up a problem and resolves it, with each event leading to the next',
          'Plants an early detail that pays off in a turn or in the ending',
        ],
      },
      {
        name: 'Characters',
        called: 'character, characterisation, character development',
        levels: [
          'Names a character and says what they do',
          'Says what a character looks like or feels',
          'Shows what a character is like through what they do, say or think',
          'Shows a character changing because of what happens',
        ],
      },
      {
        name: 'Description',
        called: 'descriptive language, detail, imagery, descriptive detail',
        levels: [
          'Says where the story happens',
          'Adds describing words for the place or the action',
          'Uses exact details that let the reader picture the key moments',
          'Chooses details that build a mood, and shifts the mood as events change',
        ],
      },
      {
        name: 'Moral or explanation',
        isExtra: true,
        called: 'lesson, message',
        askedBy: 'moral, fable, pourquoi',
        levels: [
          'Chooses a lesson for the story from a list',
          'States the lesson at the end',
          'Makes the events lead to the lesson',
          'Lets the reader work out the lesson from a character’s choices before it is stated',
        ],
      },
    ],
    supports: [
      'Offer a story map with a box for each part, and picture cards for characters and places.',
      'Let anyone tell the story to a partner or a recorder first, then write, type or dictate it.',
    ],
  },
  {
    id: 'story-opening',
    field: 'writing',
    criteria: [
      {
        name: 'Hook',
        called: 'opening, engages the reader, first line, ideas, suspense, tension',
        levels: [
          'Starts with a sentence that says who or where',
          'Starts with action, speech or a question, following a model',
          'Opens in a way that leaves the reader with a question',
          'Holds something back, and drops clues that keep the question alive',
        ],
      },
      {
        name: 'Setting the scene',
        called: 'setting, description, atmosphere, character, detail',
        levels: [
          'Names a place or a character',
          'Adds a detail that can be seen or heard',
          'Brings in the place and a character through a few exact details',
          'Chooses details that set a mood and hint at what is coming',
        ],
      },
      {
        name: 'Sentences for effect',
        called: 'sentence variety, sentences, pace, sentence structure',
        levels: [
          'Writes or dictates a whole sentence',
          'Uses both a short sentence and a longer one',
          'Varies sentence length and openings to control the pace',
          'Saves a very short or repeated sentence for the key moment',
        ],
      },
    ],
    supports: [
      'Put three published openings side by side, and sort them by how they hook the reader.',
      'Offer a picture to start from, and let anyone try first lines aloud or on a whiteboard.',
    ],
  },
  {
    id: 'personal-narrative',
    field: 'writing',
    criteria: [
      {
        name: 'Telling the moment',
        called: 'structure, organisation, sequence, focus, events, ideas, content, order, beginning middle and end',
        levels: [
          'Tells one thing that happened',
          'Tells what happened in order',
          'Keeps to one experience, with a lead-in, a key moment and a close',
          'Slows the key moment down and moves quickly over the rest',
        ],
      },
      {
        name: 'Detail',
        called: 'description, elaboration, sensory details, show not tell, descriptive language',
        levels: [
          'Says who was there or where it was',
          'Adds something that was seen, heard or said',
          'Uses action, speech or senses so that the reader can picture it',
          'Chooses small details that stand for what the experience meant',
        ],
      },
      {
        name: 'Reflection',
        called: 'feelings, voice, thoughts, meaning, personal voice, emotion',
        levels: [
          'Gives one thought or feeling about it',
          'Says what they thought or felt at two points',
          'Shows why the experience mattered to them',
          'Sets what they thought then beside what they think now',
        ],
      },
    ],
    supports: [
      'Let the experience be small, borrowed or made up, and let pupils choose who reads it.',
      'Offer a three-box sketch of before, during and after to talk through first.',
    ],
  },
  {
    id: 'description',
    field: 'writing',
    criteria: [
      {
        name: 'Senses and detail',
        called: 'detail, description, sensory details, ideas, content, setting, five senses, descriptive detail',
        askedBy: 'senses, sensory',
        levels: [
          'Names things that can be seen',
          'Adds details from a second sense, such as sound or touch',
          'Uses exact details from several senses, so that the reader can picture it',
          'Chooses only the details that build one mood',
        ],
      },
      {
        name: 'Word choice',
        called:
          'vocabulary, adjectives, language, descriptive language, ambitious vocabulary, powerful verbs, wow words',
        levels: [
          'Picks describing words from a word bank',
          'Adds adjectives or verbs of their own',
          'Uses exact nouns, verbs and adjectives that suit the subject',
          'Carries one image or family of words through the piece',
        ],
      },
      {
        name: 'Guiding the reader',
        called: 'structure, organisation, order, paragraphs',
        levels: [
          'Describes one part',
          'Describes several parts, one at a time',
          'Moves through the description in a clear order, such as far to near',
          'Zooms in or shifts the view at a chosen point to change the mood',
        ],
      },
    ],
    supports: [
      'Keep a large picture or a real object in view, with a grid for noting each sense.',
      'Build a word bank together first, and let anyone say a sentence aloud before writing or dictating it.',
    ],
  },
  {
    id: 'character-description',
    field: 'writing',
    criteria: [
      {
        name: 'Appearance',
        called: 'description, detail, physical description, looks, ideas, content',
        levels: [
          'Names one or two features of the character',
          'Describes several features, with adjectives',
          'Gives exact details that let the reader picture the character',
          'Picks details of appearance that hint at the character’s past or nature',
        ],
      },
      {
        name: 'Personality',
        called: 'character, traits, show not tell, characterisation, feelings, actions',
        levels: [
          'Chooses a word for what the character is like',
          'Gives a trait and one thing that the character does',
          'Shows the traits through how the character moves, speaks or acts',
          'Shows two sides of the character that pull against each other',
        ],
      },
      {
        name: 'Word choice',
        called: 'vocabulary, adjectives, language, descriptive language',
        levels: [
          'Picks describing words from a word bank',
          'Adds adjectives or verbs of their own',
          'Uses exact words and comparisons that suit the character',
          'Keeps to a family of words that steers how the reader feels about the character',
        ],
      },
    ],
    supports: [
      'Give an outline figure, with the outside for looks and the inside for thoughts and traits.',
      'Keep a picture of the character and a word bank in view, and accept typing or dictation.',
    ],
  },
  {
    id: 'poem',
    field: 'writing',
    criteria: [
      {
        name: 'Idea',
        called: 'ideas, theme, content, meaning, message, creativity, originality, feeling, emotion',
        levels: [
          'Collects words or lines on one subject',
          'Writes several lines that stay with the subject',
          'Builds one clear feeling or idea through the whole poem',
          'Turns or deepens the idea in the last lines',
        ],
      },
      {
        name: 'Imagery and word choice',
        called:
          'imagery, word choice, vocabulary, language, figurative language, poetic devices, techniques, description, devices',
        levels: [
          'Picks words that fit the subject from a word bank',
          'Adds a describing phrase or comparison of their own',
          'Uses exact words and images that let the reader see or hear the subject',
          'Carries one fresh image across several lines',
        ],
      },
      {
        name: 'Form and sound',
        called: 'form, structure, pattern, layout, format, follows the form, shape',
        levels: [
          'Sets words out in lines',
          'Follows the poem’s pattern in part, using a frame',
          'Keeps to the chosen form, with line breaks and sounds that suit it',
          'Uses a break, a repeat or a change in the pattern to stress a key word',
        ],
      },
    ],
    supports: [
      'Read two or three poems of the same kind aloud, and leave one on each table with its pattern marked.',
      'Let pupils write words on strips and move them about before fixing the lines.',
    ],
  },
  {
    id: 'haiku',
    field: 'writing',
    criteria: [
      {
        name: 'Syllable pattern',
        called: 'syllables, form, structure, pattern, format, 5 7 5',
        levels: [
          'Claps or counts the syllables in chosen words',
          'Builds a line in a frame with a box for each beat',
          'Fits every line to its syllable count',
          'Keeps the count with no filler words',
        ],
      },
      {
        name: 'Image',
        called: 'imagery, ideas, nature, content, theme, senses',
        levels: [
          'Names one thing seen or heard',
          'Gives two details of the same moment',
          'Catches one moment in a clear picture',
          'Sets two images side by side, so that the last line surprises',
        ],
      },
      {
        name: 'Word choice',
        called: 'vocabulary, language, words',
        levels: [
          'Picks words from a word bank',
          'Adds a describing word of their own',
          'Uses exact nouns and verbs',
          'Suggests a season or a feeling without naming it',
        ],
      },
    ],
    supports: [
      'Give a frame with a box for each syllable, and counters to move into the boxes.',
      'Start from a photo or a look outside, with word cards that show their syllable counts.',
    ],
  },
  {
    id: 'diary',
    field: 'writing',
    criteria: [
      {
        name: 'Viewpoint',
        called:
          'voice, first person, in role, character, perspective, point of view, empathy, character voice, diary features, features',
        levels: [
          'Writes or dictates a sentence as “I”',
          'Stays as “I” while telling what happened',
          'Keeps to what this writer would know, notice and say',
          'Lets the reader see something that the writer does not say outright',
        ],
      },
      {
        name: 'Events and detail',
        called:
          'detail, content, facts, historical detail, historical accuracy, accuracy, knowledge, events, historical facts, sequence, structure, description, chronological order',
        levels: [
          'Tells one event that fits the writer’s situation',
          'Tells events in order, with a detail from the text or topic',
          'Weaves in several accurate details of the writer’s time, place or story',
          'Picks details that show why these events matter to this writer',
        ],
      },
      {
        name: 'Thoughts and feelings',
        called: 'feelings, emotion, thoughts, reflection, emotive language',
        levels: [
          'Names one thought or feeling',
          'Gives a feeling and what caused it',
          'Shows how thoughts or feelings change as events unfold',
          'Shows mixed feelings, or hopes and fears about what comes next',
        ],
      },
    ],
    supports: [
      'Give picture cards of the events to put in order, with a bank of names and topic words.',
      'Let anyone answer a partner’s questions in role first, then write, type or dictate.',
    ],
  },
  {
    id: 'recount',
    field: 'writing',
    criteria: [
      {
        name: 'Events in order',
        called: 'sequence, structure, order, chronological order, organisation, events, sequencing, content',
        levels: [
          'Tells one thing that happened',
          'Tells several events in order',
          'Opens with who, where and when, then tells the events in order to a close',
          'Gives most space to the events that mattered most',
        ],
      },
      {
        name: 'Detail',
        called: 'description, ideas, interesting details, vocabulary, feelings, personal comment',
        levels: [
          'Names a person, place or thing from the day',
          'Adds a detail to some events',
          'Gives exact details and a comment for the main events',
          'Chooses details that show why it was worth telling',
        ],
      },
      {
        name: 'Time words and tense',
        called: 'time connectives, time words, past tense, connectives, language features, grammar, time conjunctions',
        levels: [
          'Uses “first” or “then”',
          'Uses several time words, mostly with the past tense',
          'Links events with varied time words, in a steady past tense',
          'Steps back or forward in time without losing the reader',
        ],
      },
    ],
    supports: [
      'Give photos of the event to put in order and talk through before writing.',
      'Keep a strip of time words on each table, and accept typing or dictation.',
    ],
  },
  {
    id: 'script',
    field: 'writing',
    criteria: [
      {
        name: 'Script layout',
        called: 'layout, format, conventions, features, structure, presentation',
        levels: [
          'Puts a speaker’s name beside a line',
          'Starts a new line, with a name, for each speaker',
          'Sets out scenes, speakers and lines so that others can perform from it',
          'Uses scene breaks to move time or place without a narrator',
        ],
      },
      {
        name: 'Dialogue',
        called: 'speech, characters, character, plot, ideas, content',
        levels: [
          'Writes or dictates one line for a character',
          'Writes an exchange in which characters answer each other',
          'Moves the story on through what the characters say',
          'Gives each character their own way of speaking',
        ],
      },
      {
        name: 'Stage directions',
        called: 'directions, brackets, action',
        levels: [
          'Chooses a word for how a line is said',
          'Adds some directions in brackets',
          'Gives directions for voice, movement and setting where actors need them',
          'Uses a direction to show something that the words hide',
        ],
      },
    ],
    supports: [
      'Give a two-column frame for speaker and line, with a page of a real script beside it.',
      'Let pupils try the scene with puppets or a partner, and write down what was said.',
    ],
  },
  {
    id: 'comic',
    field: 'writing',
    criteria: [
      {
        name: 'Sequence',
        called: 'story, plot, structure, order, content, organisation, accuracy, ideas',
        levels: [
          'Shows one event in a panel',
          'Shows several events in order',
          'Shows every key event, so that a new reader can follow from panel to panel',
          'Uses panel size or a close-up to stress the key moment',
        ],
      },
      {
        name: 'Speech and captions',
        called: 'words, dialogue, captions, speech bubbles, text, writing',
        levels: [
          'Adds a word or label to a panel',
          'Adds speech or a caption to most panels',
          'Uses speech and captions to tell what the pictures cannot',
          'Gives speakers and narrator clearly different voices',
        ],
      },
      {
        name: 'Pictures',
        called: 'illustrations, visuals, drawing, images, artwork',
        levels: [
          'Draws or chooses a picture that fits',
          'Keeps characters or objects recognisable across panels',
          'Shows who, where and what is happening in each panel',
          'Uses viewpoint, symbols or expression to add meaning',
        ],
      },
    ],
    supports: [
      'Offer ready-drawn panels, and sticky notes for trying out the order.',
      'Accept stick figures, cut-outs or a comic app, so that drawing is not what is judged.',
    ],
  },
];
