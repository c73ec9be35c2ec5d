import type { Rubric } from '../rubric';

export const SENTENCE_SKILLS: readonly Rubric[] = [
  {
    id: 'grammar',
    field: 'writing',
    criteria: [
      {
        name: 'Spotting it',
        called: 'identifying, identify, recognising, understanding, knowledge, finding',
        levels: [
          'Picks the sentence that shows the feature, from two',
          'Marks the feature in given sentences',
          'Finds the feature in a new text and says what job it does',
          'Tells it apart from something that looks like it',
        ],
      },
      {
        name: 'Using it',
        called: 'use, accuracy, application, applying, own sentences, grammar, punctuation, correct use, in writing',
        levels: [
          'Completes a started sentence with the feature',
          'Writes own sentences that follow a model',
          'Uses the feature correctly in own writing',
          'Uses it in different ways, to change meaning or emphasis',
        ],
      },
      {
        name: 'Checking',
        called: 'editing, proofreading, correcting, self correction',
        levels: [
          'Picks the correct one of two versions',
          'Corrects a slip that has been pointed out',
          'Finds and corrects slips with the feature in own work',
          'Gives the rule behind each correction',
        ],
      },
    ],
    supports: [
      'Give word and punctuation cards to build and change sentences before writing them.',
      'Keep one correct example, with the feature marked, on each table.',
    ],
  },
  {
    id: 'sentence-punctuation',
    field: 'writing',
    criteria: [
      {
        name: 'Whole sentences',
        called: 'sentences, makes sense, sentence structure, complete sentences, grammar, ideas',
        levels: [
          'Says or builds a sentence with word cards',
          'Writes a sentence that makes sense by itself',
          'Writes several sentences, each a whole idea',
          'Mixes short and longer sentences, with none running on',
        ],
      },
      {
        name: 'Capital letters',
        called: 'capitals, capitalisation',
        levels: [
          'Points to where a capital goes',
          'Adds the missing capitals to given sentences',
          'Starts every sentence with a capital',
          'Uses capitals for names, places and “I” as well',
        ],
      },
      {
        name: 'End marks',
        called: 'full stops, periods, punctuation, end punctuation',
        levels: [
          'Puts a full stop at the end of the writing',
          'Ends some sentences with a full stop',
          'Ends every sentence with a mark in the right place',
          'Chooses between a full stop, question mark and exclamation mark to fit the meaning',
        ],
      },
    ],
    supports: [
      'Let pupils say or record each sentence first, with a counter for each word.',
      'Give a picture checklist: capital, spaces, end mark, read it back.',
    ],
  },
  {
    id: 'speech-punctuation',
    field: 'writing',
    criteria: [
      {
        name: 'Marking the spoken words',
        called: 'inverted commas, speech marks, quotation marks, accuracy',
        levels: [
          'Highlights the words that are spoken',
          'Puts speech marks round the spoken words in given sentences',
          'Puts speech marks round exactly the spoken words in own writing',
          'Marks speech correctly when it is split by who said it',
        ],
      },
      {
        name: 'Punctuation in speech',
        called: 'punctuation, commas, capital letters, other punctuation',
        levels: [
          'Starts the spoken words with a capital',
          'Puts an end mark inside the closing speech mark',
          'Places capitals, commas and end marks correctly round the speech',
          'Keeps them correct whether the speaker is named before, after or in the middle',
        ],
      },
      {
        name: 'Showing who speaks',
        called: 'new speaker new line, reporting clause, dialogue tags, said, layout, speech verbs',
        levels: [
          'Matches a speech bubble to its speaker',
          'Adds “said” and a name',
          'Names the speaker and starts a new line for each new one',
          'Uses an action or an exact verb to show how the words are said',
        ],
      },
    ],
    supports: [
      'Start from speech bubbles, and move the words into a sentence with speech-mark cards.',
      'Keep a model exchange on each table, with every mark labelled.',
    ],
  },
  {
    id: 'fronted-adverbials',
    field: 'writing',
    criteria: [
      {
        name: 'Opening with an adverbial',
        called: 'fronted adverbials, use, adverbials, openers, accuracy',
        levels: [
          'Picks an opener card to go before a sentence',
          'Adds an opener of their own to a given sentence',
          'Starts own sentences with adverbials that fit the meaning',
          'Uses adverbials to link one sentence or paragraph to the last',
        ],
      },
      {
        name: 'The comma',
        called: 'comma, commas, punctuation',
        levels: [
          'Places a comma card after the opener',
          'Adds the comma in given sentences',
          'Puts a comma after each fronted adverbial in own writing',
          'Places the comma correctly after a long or double opener',
        ],
      },
      {
        name: 'Range',
        called: 'variety, time place manner, effect, vocabulary',
        levels: [
          'Sorts opener cards into when and where',
          'Takes two kinds of opener from a word mat',
          'Uses openers for when, where and how',
          'Mixes fronted and plain sentences so that the key moment stands out',
        ],
      },
    ],
    supports: [
      'Give opener cards, a comma card and sentence strips to put together.',
      'Keep a mat of when, where and how openers on each table.',
    ],
  },
  {
    id: 'joining-clauses',
    field: 'writing',
    criteria: [
      {
        name: 'Joining ideas',
        called: 'conjunctions, connectives, clauses, use, sentence structure, accuracy, grammar, complex sentences',
        levels: [
          'Joins two sentence strips with a linking word',
          'Finishes a sentence after a given linking word',
          'Writes own sentences with a second clause and a linking word that fits',
          'Moves or changes a clause to shift the emphasis',
        ],
      },
      {
        name: 'Knowing the parts',
        called: 'identifying, identify clauses, understanding, main clause, terminology',
        levels: [
          'Points to the linking word',
          'Marks the two clauses in a sentence',
          'Says which clause can stand alone, and what the other adds',
          'Explains how a different linking word would change the meaning',
        ],
      },
      {
        name: 'Punctuation',
        called: 'commas, comma',
        levels: [
          'Starts with a capital and ends with a full stop',
          'Places a comma by following a model',
          'Uses commas where the clauses need them',
          'Punctuates a clause correctly at the start, middle or end',
        ],
      },
    ],
    supports: [
      'Give clause strips and linking-word cards to arrange before writing.',
      'Keep one marked example of each sentence pattern in view.',
    ],
  },
  {
    id: 'apostrophes',
    field: 'writing',
    criteria: [
      {
        name: 'Placing the apostrophe',
        called: 'accuracy, use, apostrophes, punctuation',
        levels: [
          'Picks the correct one of two versions',
          'Adds the apostrophe to given words',
          'Places apostrophes correctly in own sentences',
          'Places them correctly in tricky cases, such as “children’s” or “won’t”',
        ],
      },
      {
        name: 'Possession',
        isExtra: true,
        called: 'belonging',
        askedBy: 'possession, possessive',
        levels: [
          'Says who owns the thing',
          'Adds ’s for one owner',
          'Shows who owns what correctly in own sentences',
          'Shows the difference between one owner and several, with irregular plurals too',
        ],
      },
      {
        name: 'Contractions',
        isExtra: true,
        askedBy: 'contraction, omission',
        levels: [
          'Matches a short form to its two words',
          'Shortens two words, using letter cards',
          'Puts the apostrophe where the letters are left out',
          'Chooses a short or full form to suit how formal the writing is',
        ],
      },
      {
        name: 'Knowing why',
        called: 'explaining, understanding, reasoning, identifying',
        levels: [
          'Finds an apostrophe in a text',
          'Sorts examples by the job that the apostrophe does',
          'Says what each of their apostrophes shows',
          'Explains the difference between “its” and “it’s”',
        ],
      },
      {
        name: 'Checking',
        called: 'editing, proofreading',
        levels: [
          'Checks one word against a model',
          'Corrects a slip that has been pointed out',
          'Finds missing apostrophes in own work',
          'Takes out apostrophes from plain plurals, and says why',
        ],
      },
    ],
    supports: [
      'Give letter cards and an apostrophe card to move about.',
      'Keep a picture example of each use on the table.',
    ],
  },
  {
    id: 'noun-phrases',
    field: 'writing',
    criteria: [
      {
        name: 'Building the phrase',
        called: 'noun phrases, expanded noun phrases, use, structure, accuracy',
        levels: [
          'Adds an adjective card to a noun',
          'Writes a phrase with one or two adjectives',
          'Expands nouns with detail before and after them',
          'Expands only the nouns that the reader most needs to picture',
        ],
      },
      {
        name: 'Choosing words',
        called: 'adjectives, vocabulary, word choice',
        levels: [
          'Picks an adjective that fits a picture',
          'Thinks of adjectives of their own',
          'Chooses words that each add something different',
          'Chooses words that together set a mood',
        ],
      },
      {
        name: 'In sentences',
        called: 'sentences, commas, punctuation, application',
        levels: [
          'Completes a started sentence with the phrase',
          'Writes a sentence round a given phrase',
          'Uses own phrases in whole sentences, with commas between listed adjectives',
          'Places phrases at different points in sentences across a paragraph',
        ],
      },
    ],
    supports: [
      'Give a picture with noun, adjective and preposition cards to build phrases from.',
      'Collect adjectives together first, and leave them in view.',
    ],
  },
  {
    id: 'figurative-language',
    field: 'writing',
    criteria: [
      {
        name: 'Spotting it',
        called:
          'identifying, identify, understanding, knowledge, recognising, figurative language, similes, metaphors, personification',
        levels: [
          'Picks out a comparison or image from two lines',
          'Names the device in given examples',
          'Finds and names the device in a new text',
          'Tells apart devices that look alike, and says how',
        ],
      },
      {
        name: 'Creating it',
        isExtra: true,
        called: 'use, own examples, creativity, originality, application',
        askedBy: 'write, create, own, make up',
        levels: [
          'Finishes a started example',
          'Writes an example that follows a model',
          'Writes own examples that suit the subject',
          'Carries one fresh image across several lines',
        ],
      },
      {
        name: 'Meaning and effect',
        called: 'effect, meaning, explanation, explaining, analysis',
        levels: [
          'Matches an example to its plain meaning',
          'Says what an example means in plain words',
          'Explains what an example makes the reader picture or feel',
          'Explains why one image works better than another in the same place',
        ],
      },
      {
        name: 'What is compared',
        called: 'comparison, literal meaning, interpretation',
        levels: [
          'Points to the thing being described',
          'Names both the real thing and the image',
          'Says what the real thing and the image have in common',
          'Finds a second quality that they share',
        ],
      },
    ],
    supports: [
      'Pair each example with a picture and its plain meaning, since not everyone hears it as a figure of speech.',
      'Give objects or photos to compare, with a frame such as “as … as …”.',
    ],
  },
  {
    id: 'editing',
    field: 'writing',
    criteria: [
      {
        name: 'Improving the meaning',
        called: 'revising, revision, improvements, content, word choice, vocabulary, redrafting',
        levels: [
          'Picks the better of two versions of a sentence',
          'Changes or adds a word to make a sentence clearer',
          'Adds, cuts or rewrites sentences so that the piece is clearer',
          'Moves or reshapes whole parts for the reader',
        ],
      },
      {
        name: 'Correcting',
        called: 'proofreading, accuracy, spelling, punctuation, grammar, editing, conventions, spag',
        levels: [
          'Corrects a slip that has been marked',
          'Finds slips of one kind, using a checklist',
          'Finds and corrects most slips in spelling, punctuation and grammar',
          'Spots a slip that they often make, and checks the whole piece for it',
        ],
      },
      {
        name: 'Acting on advice',
        called: 'feedback, peer feedback, responding to feedback, reflection',
        levels: [
          'Picks one suggestion to try',
          'Makes a change that a reader suggested',
          'Acts on feedback, and shows what changed',
          'Decides which suggestions to take, and gives reasons',
        ],
      },
    ],
    supports: [
      'Check for one thing at a time, with a short checklist and a draft on every other line.',
      'Let pupils hear their draft read back by a partner or by text-to-speech.',
    ],
  },
  {
    id: 'spelling',
    field: 'writing',
    criteria: [
      {
        name: 'Spelling the words',
        called: 'accuracy, spelling, correct spelling, recall',
        levels: [
          'Builds a word with letter tiles, beside a model',
          'Writes a word correctly after looking and covering it',
          'Spells the words being studied without a model',
          'Spells new words that follow the same pattern',
        ],
      },
      {
        name: 'Patterns',
        called: 'rules, pattern, strategies, word parts, understanding, rule',
        levels: [
          'Finds the part that two words share',
          'Sorts words by their pattern',
          'Gives the pattern or memory trick that helps with each word',
          'Finds a word that breaks the pattern, and says how',
        ],
      },
      {
        name: 'In own writing',
        called: 'application, sentences, use in sentences, meaning, using the words',
        levels: [
          'Picks the word that completes a sentence',
          'Writes a sentence with one of the words',
          'Spells the words correctly in own sentences',
          'Finds and corrects these words when checking other work',
        ],
      },
    ],
    supports: [
      'Offer letter tiles, a keyboard or a whiteboard, and a few words at a time.',
      'Mark the tricky part of each word, and keep any scores private.',
    ],
  },
  {
    id: 'handwriting',
    field: 'writing',
    criteria: [
      {
        name: 'Forming letters',
        called: 'letter formation, formation, joins, joining, accuracy',
        levels: [
          'Traces or makes letters in a large size',
          'Forms letters beside a model, from the right starting point',
          'Forms letters, and any joins taught, so that each can be read',
          'Keeps letters easy to read through a longer piece',
        ],
      },
      {
        name: 'Size and spacing',
        called: 'spacing, size, on the line, neatness, legibility, presentation, finger spaces',
        levels: [
          'Leaves a gap between two words, using a spacer',
          'Places most letters on the line',
          'Keeps tall, short and hanging letters distinct, with gaps between words',
          'Adjusts size to suit different lines or a label',
        ],
      },
      {
        name: 'Writing in comfort',
        called: 'grip, pencil grip, posture, comfort, stamina, fluency',
        levels: [
          'Tries two pens or grips and picks one',
          'Sets up paper and pen with a picture prompt',
          'Sets up in the way that suits their hand, and pauses when it tires',
          'Chooses between handwriting and typing to suit the job',
        ],
      },
    ],
    supports: [
      'Offer a choice of pens, grips, slopes and lined paper, for either hand.',
      'Keep practice short, with a letter strip that shows where each letter starts.',
    ],
  },
];
