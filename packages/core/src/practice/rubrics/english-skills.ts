import type { SkillRubric } from './rubric';
import { READING_A_TEXT } from './shared-criteria';

export const ENGLISH_SKILLS: readonly SkillRubric[] = [
  {
    cue: /\b(?:fronted adverbials?)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Using fronted adverbials',
        levels: [
          'Picks an adverbial card to start a given sentence',
          'Adds own opener that says when, where or how',
          'Opens sentences with adverbials of different kinds that fit the meaning',
          'Moves an adverbial and explains the change in effect',
        ],
      },
      {
        name: 'The comma',
        levels: [
          'Points to the comma in an example',
          'Adds the comma to a given sentence',
          'Puts a comma after each fronted adverbial',
          'Finds and fixes a missing or misplaced comma',
        ],
      },
      {
        name: 'Effect on the reader',
        levels: [
          'Says what an opener tells us',
          'Chooses the better of two openers',
          'Uses openers to guide the reader through time or place',
          'Mixes them with other openings so that none is overused',
        ],
      },
    ],
    supports: [
      'Give adverbial cards sorted by when, where and how, with a comma card to place.',
      'Have each sentence said aloud before it is written.',
    ],
  },
  {
    cue: /\b(?:apostrophes?)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Spotting',
        levels: [
          'Points to the apostrophe in a word',
          'Sorts examples into belonging and missing letters',
          'Says what each apostrophe in a text is doing',
          'Explains why a plain plural has none',
        ],
      },
      {
        name: 'Using',
        levels: [
          'Places an apostrophe card in a given word',
          'Adds apostrophes with an example alongside',
          'Places them correctly in own sentences',
          'Handles plural owners, and “its” and “it’s”',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Picks the correct one of two versions',
          'Fixes a slip once it is pointed out',
          'Finds and fixes own slips',
          'Explains a correction to someone else',
        ],
      },
    ],
    supports: [
      'Give letter tiles and an apostrophe tile to move about.',
      'Keep one colour-coded example of each use on the desk.',
    ],
  },
  {
    cue: /\b(?:speech marks|inverted commas|direct speech|quotation marks|punctuat\w+ (?:speech|dialogue))\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Marking speech',
        levels: [
          'Highlights the words that are spoken',
          'Moves words from a speech bubble into speech marks',
          'Puts speech marks round exactly the spoken words',
          'Splits one speech round the reporting clause',
        ],
      },
      {
        name: 'Other punctuation',
        levels: [
          'Starts the speech with a capital letter',
          'Adds an end mark with a model alongside',
          'Puts the comma or end mark inside, with a new line for each speaker',
          'Finds and fixes slips in a passage',
        ],
      },
      {
        name: 'Saying who speaks',
        levels: [
          'Names the speaker',
          'Adds “said” and the name',
          'Chooses reporting words that show how it is said',
          'Uses an action in place of a reporting word',
        ],
      },
    ],
    supports: [
      'Start from speech bubbles, with punctuation cards to place.',
      'Keep one colour-coded correct example on every desk.',
    ],
  },
  {
    cue: /\b(?:noun phrases?|adjectives)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Choosing words',
        levels: [
          'Picks an adjective to match a picture',
          'Adds own adjective to a noun',
          'Chooses describing words that each add something new',
          'Swaps a word for a more exact one and says why',
        ],
      },
      {
        name: 'Building phrases',
        levels: [
          'Puts word cards in order',
          'Follows a frame to expand a noun',
          'Adds detail before and after the noun, with commas where needed',
          'Varies the length of phrases for effect',
        ],
      },
      {
        name: 'In sentences',
        levels: [
          'Completes a started sentence',
          'Puts a phrase into own sentence',
          'Uses phrases across a piece to build a clear picture',
          'Cuts description that does not help the reader',
        ],
      },
    ],
    supports: [
      'Give pictures or objects to describe, and colour-coded word cards.',
      'Have each phrase said aloud before it is written.',
    ],
  },
  {
    cue: /\b(?:conjunctions?|(?:relative|subordinate) clauses?|(?:complex|compound) sentences)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Joining ideas',
        levels: [
          'Picks a joining word for two given ideas',
          'Finishes a sentence after the joining word',
          'Writes own sentences in which the added clause makes sense',
          'Moves the clause and explains the change in effect',
        ],
      },
      {
        name: 'Knowing the parts',
        levels: [
          'Points to the joining word',
          'Underlines each clause with a model alongside',
          'Says which clause can stand alone',
          'Explains how a different joining word changes the meaning',
        ],
      },
      {
        name: 'Punctuation',
        levels: [
          'Marks the start and end of the sentence',
          'Copies the comma pattern from an example',
          'Uses commas where the clause needs them',
          'Finds and fixes a run-on sentence',
        ],
      },
    ],
    supports: [
      'Put clauses on strips of two colours, to join and move about.',
      'Have each sentence said aloud before it is written.',
    ],
  },
  {
    cue: /\b(?:haikus?)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Syllable pattern',
        levels: [
          'Claps or taps the syllables in a word',
          'Fits one line to its count',
          'Writes three lines of five, seven and five syllables',
          'Swaps words to keep the count and sharpen the meaning',
        ],
      },
      {
        name: 'Imagery',
        levels: [
          'Names something seen or heard[ about {topic}]',
          'Adds describing words that make a picture',
          'Captures one moment with details from the senses',
          'Sets two images side by side to make a surprise',
        ],
      },
      {
        name: 'Word choice',
        levels: [
          'Picks words from a word bank',
          'Adds words of their own',
          'Chooses exact words, with none only there to fill the count',
          'Explains why one word works better than another',
        ],
      },
    ],
    supports: [
      'Give a frame with one box for each syllable, and a word bank sorted by syllable count.',
      'Put a photo or object on each table to write from.',
    ],
  },
  {
    cue: /\b(?:main idea|(?:key|supporting) details)\b/i,
    field: 'reading',
    criteria: [
      {
        name: 'Main idea',
        levels: [
          'Says what the text is about',
          'Picks the main idea from three options',
          'States the main idea in own sentence',
          'Explains how it develops through the text',
        ],
      },
      {
        name: 'Supporting details',
        levels: [
          'Highlights one fact in the text',
          'Finds details that match a given idea',
          'Selects the details that best support the main idea',
          'Explains why one detail matters more than another',
        ],
      },
      {
        name: 'Own words',
        levels: [
          'Picks out key words',
          'Mixes own phrases with the text’s',
          'Puts the points in own sentences, with no added opinion',
          'Links the points briefly for someone who has not read it',
        ],
      },
    ],
    supports: [
      'Mark the text into sections, with one sticky note for each, and offer it as audio.',
      'Give a frame with one box for the main idea and a box for each detail.',
    ],
  },
  {
    cue: /\b(?:infer\w*|character (?:traits|feelings|motiv\w+))\b/i,
    field: 'reading',
    criteria: [
      {
        name: 'Making inferences',
        levels: [
          'Chooses between two ideas about a picture or line',
          'Suggests something that the text hints at',
          'Draws inferences that fit the whole passage',
          'Offers a second reading and weighs the two',
        ],
      },
      {
        name: 'Evidence',
        levels: [
          'Points to a clue',
          'Copies words that go with the idea',
          'Chooses the words that best support each inference',
          'Links clues from different parts of the text',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Completes “I think …”',
          'Adds a reason with “because”',
          'Explains how the clue leads to the idea',
          'Explains why the writer hinted and did not tell',
        ],
      },
    ],
    supports: [
      'Give a three-column frame: the text says, I know, so I think.',
      'Offer the text as audio, and accept any inference that the clues support.',
    ],
  },
  {
    cue: /\b(?:fluen\w+|read\w* aloud)\b/i,
    field: 'reading',
    criteria: READING_A_TEXT,
    supports: [
      'Let pupils hear the passage first, and choose who listens to them read.',
      'Offer larger print and a line guide. A stammer or an accent is never counted as an error.',
    ],
  },
  {
    cue: /\b(?:themes? (?:of|in)|(?:identify|determine|find)\w* (?:the|a) theme)\b/i,
    field: 'reading',
    criteria: [
      {
        name: 'Stating the theme',
        levels: [
          'Picks a big idea from a list',
          'Names a topic that runs through the text',
          'States the theme as a message, in a full sentence',
          'Shows how two themes connect or pull apart',
        ],
      },
      {
        name: 'Evidence',
        levels: [
          'Points to one event that fits',
          'Gives a detail or quotation for it',
          'Uses evidence from the beginning, middle and end',
          'Chooses the strongest evidence and says why',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Says what happens to a character',
          'Says what a character learns',
          'Explains how the evidence builds the theme',
          'Links it to the writer’s choices or to another text',
        ],
      },
    ],
    supports: [
      'Give theme cards to match to events before any writing.',
      'Offer the text as audio, with key passages marked.',
    ],
  },
];
