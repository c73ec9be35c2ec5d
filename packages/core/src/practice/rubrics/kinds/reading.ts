import type { Rubric } from '../rubric';

export const READING: readonly Rubric[] = [
  {
    id: 'reading',
    field: 'reading',
    criteria: [
      {
        name: 'Finding information',
        called: 'retrieval, literal, comprehension, understanding, accuracy, recall, literal comprehension, answers',
        levels: [
          'Points to or names one thing that the text says',
          'Answers questions when shown where to look',
          'Finds the details that answer a question anywhere in the text',
          'Brings together details from different parts of the text',
        ],
      },
      {
        name: 'Reading between the lines',
        called: 'inference, inferring, interpretation, thinking, analysis, deduction',
        levels: [
          'Picks the likelier of two ideas about the text',
          'Gives an idea that the text suggests but does not state',
          'Gives such an idea with the clue that supports it',
          'Weighs two possible readings, with clues for each',
        ],
      },
      {
        name: 'Responding',
        called: 'response, personal response, opinion, connections, reflection, evaluation',
        levels: [
          'Shows which part caught their interest',
          'Gives a view or question about the text',
          'Gives a view and ties it to a part of the text',
          'Links the text to another text or to the wider world, and says what that shows',
        ],
      },
    ],
    supports: [
      'Offer the text in print and as audio, in short numbered sections.',
      'Let pupils highlight their evidence in place of copying it, and answer in speech or writing.',
    ],
  },
  {
    id: 'text-analysis',
    field: 'reading',
    criteria: [
      {
        name: 'Interpretation',
        called:
          'ao1, response, argument, thesis, understanding, ideas, point, claim, knowledge of the text, knowledge, personal response, focus, content',
        levels: [
          'Makes one point about the text that fits the question',
          'Makes several points that answer the question',
          'Builds a clear line of argument that answers the question',
          'Weighs another reading, and shows why theirs holds',
        ],
      },
      {
        name: 'Quotations',
        called: 'evidence, quotes, textual evidence, references, text evidence, use of quotations, support',
        levels: [
          'Points to a moment or line that fits',
          'Gives a quotation or reference for each point',
          'Works short, well-chosen quotations into own sentences',
          'Links quotations from different parts to show a pattern or a change',
        ],
      },
      {
        name: 'Writer’s methods',
        called:
          'ao2, analysis, language, techniques, language analysis, methods, effect, explanation, devices, effect on the reader, literary devices, terminology, language and structure, commentary',
        levels: [
          'Picks out a word or choice that stands out',
          'Names a method and says what it suggests',
          'Explains how the writer’s choices of language or structure shape meaning',
          'Shows how several choices work together to serve the writer’s purpose',
        ],
      },
      {
        name: 'Context',
        isExtra: true,
        called: "ao3, historical context, social context, writer's intentions",
        askedBy: 'context',
        levels: [
          'Gives one fact about when or why the text was written',
          'Links a fact about its time to a character or event',
          'Uses context to explain the writer’s ideas, as part of the argument',
          'Shows how audiences then and now might respond differently',
        ],
      },
    ],
    supports: [
      'Give a short bank of key quotations to sort by the point that they support.',
      'Share an annotated paragraph on a different question, and offer the text as audio.',
    ],
  },
  {
    id: 'comparing-texts',
    field: 'reading',
    criteria: [
      {
        name: 'Comparing ideas',
        called: 'comparison, ao1, similarities and differences, ideas, understanding, argument, thesis, links, content',
        levels: [
          'Says one way in which the texts are alike or different',
          'Gives both a likeness and a difference',
          'Compares the texts point by point on what the task asks',
          'Explains what a difference shows about each writer’s view',
        ],
      },
      {
        name: 'Evidence from both',
        called: 'evidence, quotations, quotes, references, textual evidence',
        levels: [
          'Points to a detail in one text',
          'Gives a detail from each text',
          'Backs each comparison with a detail or quotation from both',
          'Pairs details that look alike but work differently',
        ],
      },
      {
        name: 'How each is told',
        called: 'methods, ao2, analysis, language, techniques, language and structure, effect',
        levels: [
          'Picks out a choice made in one text',
          'Names a choice made in each',
          'Compares how the makers’ choices affect the reader or viewer',
          'Judges which choice does more for its purpose, and why',
        ],
      },
    ],
    supports: [
      'Put the two texts side by side, with a grid that has a row for each point.',
      'Give a bank of comparing words, and offer both texts as audio.',
    ],
  },
  {
    id: 'theme',
    field: 'reading',
    criteria: [
      {
        name: 'Stating the theme',
        called: 'theme, claim, understanding, central message, identifies theme, ideas, main idea',
        levels: [
          'Picks a topic that the text is about',
          'Says what a character learns',
          'States the theme as a full idea that reaches beyond the story',
          'Shows how two themes meet or pull against each other',
        ],
      },
      {
        name: 'Evidence',
        called: 'text evidence, quotes, details, support, quotations, textual evidence',
        levels: [
          'Points to one part that fits',
          'Gives two details that fit the theme',
          'Gives details from the beginning, middle and end that show the theme',
          'Picks the strongest detail, and says why it is stronger than another',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, analysis, reasoning, development, elaboration',
        levels: [
          'Links a detail to the theme with a starter',
          'Says what each detail shows',
          'Explains how the events or images build the theme',
          'Explains how a symbol, a contrast or the ending deepens it',
        ],
      },
    ],
    supports: [
      'Offer a few possible themes on cards, to test against the text.',
      'Let pupils flag evidence with sticky notes while they read or listen.',
    ],
  },
  {
    id: 'character-study',
    field: 'reading',
    criteria: [
      {
        name: 'Understanding the character',
        called: 'traits, character traits, understanding, inference, ideas, character, claim, content',
        levels: [
          'Picks a word that fits the character',
          'Names traits or feelings shown at different points',
          'Says what the character is like and why they act as they do',
          'Shows how the character changes, or has two sides',
        ],
      },
      {
        name: 'Evidence',
        called: 'text evidence, quotes, quotations, support, details, textual evidence',
        levels: [
          'Points to something that the character does',
          'Gives an action or line for one trait',
          'Backs each idea with what the character does, says or thinks',
          'Draws on what others say, and on different parts of the text',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, analysis, reasoning, elaboration',
        levels: [
          'Finishes “This shows…” for one detail',
          'Says what each detail shows',
          'Explains how the evidence supports each idea',
          'Explains why the writer made the character this way',
        ],
      },
    ],
    supports: [
      'Give an outline figure and a bank of trait words with plain meanings.',
      'Let pupils flag what the character does and says while they read or listen.',
    ],
  },
  {
    id: 'inference',
    field: 'reading',
    criteria: [
      {
        name: 'Making an inference',
        called: 'inference, inferring, ideas, understanding, answer, point, comprehension',
        levels: [
          'Picks the likelier of two ideas',
          'Gives an idea that goes beyond what is stated',
          'Makes inferences that fit all the clues given',
          'Offers two possible inferences, and says which is likelier',
        ],
      },
      {
        name: 'Clues',
        called: 'evidence, text evidence, quotes, support, cite, textual evidence',
        levels: [
          'Points to a clue in the words or picture',
          'Gives one clue for an inference',
          'Quotes or marks the clues behind each inference',
          'Brings together clues from different places',
        ],
      },
      {
        name: 'Explaining the link',
        called: 'explanation, reasoning, explain, background knowledge, justification',
        levels: [
          'Finishes “I think this because…”',
          'Says what a clue tells them',
          'Explains how the clue and what they know lead to the inference',
          'Changes or firms up an inference when a new clue appears',
        ],
      },
    ],
    supports: [
      'Give a three-box frame: the text says, I know, so I think.',
      'Start with a picture, and supply any background knowledge that the text takes for granted.',
    ],
  },
  {
    id: 'summary',
    field: 'reading',
    criteria: [
      {
        name: 'Main points',
        called: 'main idea, content, key points, key ideas, accuracy, understanding, central idea, gist',
        levels: [
          'Says what the text is about',
          'Gives some of the main points',
          'Gives the main idea and the key points that support it',
          'Shows how the key points connect to each other',
        ],
      },
      {
        name: 'Choosing what matters',
        called: 'details, supporting details, concise, length, relevance, key details, brevity, selection',
        levels: [
          'Picks the more important of two details',
          'Sorts details into needed and not needed',
          'Keeps the details that support the main idea, and leaves out the rest',
          'Cuts it to a sentence or two with the meaning intact',
        ],
      },
      {
        name: 'Own words',
        called: 'paraphrasing, paraphrase, language, wording',
        levels: [
          'Picks out key words from the text',
          'Rewords some sentences',
          'Puts the points in their own words, keeping the meaning',
          'Combines several of the writer’s points in one sentence of their own',
        ],
      },
      {
        name: 'Keeping to the text',
        isExtra: true,
        called: 'objectivity, no opinion',
        askedBy: 'without giving opinion, without opinion, objective',
        levels: [
          'Sorts statements into “the text says” and “I think”',
          'Reports mostly what the text says',
          'Reports only what the text says, with no view of their own',
          'Marks the writer’s opinions as the writer’s, with phrases such as “argues that”',
        ],
      },
    ],
    supports: [
      'Mark the text into sections, with one sticky note for each, and offer it as audio.',
      'Give a mix of main points and small details on cards to sort first.',
    ],
  },
  {
    id: 'retelling',
    field: 'reading',
    criteria: [
      {
        name: 'Events in order',
        called: 'sequence, events, order, beginning middle end, plot, structure, sequencing, content, accuracy',
        levels: [
          'Shows or tells one event from the story',
          'Puts the main events in order, using pictures',
          'Retells the beginning, middle and end with the key events',
          'Shows how each event leads to the next',
        ],
      },
      {
        name: 'Characters and setting',
        called: 'characters, setting, story elements, details, key details',
        levels: [
          'Names or points to a character',
          'Says who is in the story and where it happens',
          'Brings in the characters and setting, and what the main character wants',
          'Tells why the characters act as they do',
        ],
      },
      {
        name: 'Story language',
        called: 'vocabulary, language, expression, time words, own words',
        levels: [
          'Joins in with a repeated word, sign or phrase',
          'Links events with “then” or “next”',
          'Uses time words and phrases from the story',
          'Adds speech or description that keeps the story’s mood',
        ],
      },
      {
        name: 'The story’s lesson',
        isExtra: true,
        called: 'theme',
        askedBy: 'moral, lesson, message',
        levels: [
          'Picks the lesson from two choices',
          'Says what a character learns',
          'States the lesson, and gives details from the story that show it',
          'Shows how the lesson applies in another story or in life',
        ],
      },
    ],
    supports: [
      'Give story pictures to put in order, and puppets or props to tell it with.',
      'Let pupils hear the story again, and retell it to one person or a recorder.',
    ],
  },
  {
    id: 'reading-aloud',
    field: 'reading',
    criteria: [
      {
        name: 'Reading the words',
        called: 'accuracy, decoding, word reading, self correction',
        levels: [
          'Reads familiar words in the passage',
          'Reads most words, working some out by their parts',
          'Reads the passage accurately, going back when it stops making sense',
          'Works out unfamiliar words in a passage not seen before',
        ],
      },
      {
        name: 'Phrasing',
        called: 'fluency, pace, rate, punctuation, smoothness, speed, pausing',
        levels: [
          'Echoes a phrase after a model',
          'Reads in groups of two or three words',
          'Groups words by meaning and pauses at punctuation, at their own pace',
          'Changes pace or pauses to bring out the meaning',
        ],
      },
      {
        name: 'Showing the meaning',
        called: 'expression, prosody, intonation, comprehension, understanding',
        levels: [
          'Says what the passage is about',
          'Marks a word to stress, and tries it',
          'Uses stress or pauses that fit the meaning, or explains where they belong',
          'Reads a line in two ways, and says how the meaning changes',
        ],
      },
    ],
    supports: [
      'Give the passage ahead of time, with a recording to read along with.',
      'Let pupils read to one person or a recorder. Never count a stammer or an accent as an error.',
    ],
  },
  {
    id: 'phonics',
    field: 'reading',
    criteria: [
      {
        name: 'Sounds and letters',
        called: 'sounds, phonemes, graphemes, letter sounds, recognition, knowledge',
        levels: [
          'Matches one taught sound to its letters',
          'Gives the sounds for most taught letters, with picture cues',
          'Gives the sound for each taught letter or letter group',
          'Finds other ways to spell the same sound',
        ],
      },
      {
        name: 'Blending',
        called: 'reading, decoding, reading words, accuracy',
        levels: [
          'Picks the picture for a word that is sounded out',
          'Blends a word after sounding it out with a partner',
          'Blends the sounds to read new words',
          'Reads such words within sentences',
        ],
      },
      {
        name: 'Segmenting',
        called: 'spelling, writing, encoding',
        levels: [
          'Picks the first sound of a word',
          'Moves a counter for each sound',
          'Splits a word into sounds and picks or writes letters for each',
          'Changes one sound to make and spell a new word',
        ],
      },
    ],
    supports: [
      'Give letter tiles and a frame with a box for each sound.',
      'Keep a sound mat in view, use words that suit the pupil’s age, and accept pointing as an answer.',
    ],
  },
  {
    id: 'word-meanings',
    field: 'reading',
    criteria: [
      {
        name: 'Meaning',
        called: 'definition, understanding, accuracy, definitions, knowledge',
        levels: [
          'Matches a word to a picture or meaning',
          'Gives an example of the word',
          'Explains each word in their own words',
          'Explains how it differs from a word that is close in meaning',
        ],
      },
      {
        name: 'Working it out',
        called: 'context clues, strategies, strategy, dictionary skills, word parts, roots',
        levels: [
          'Points to a word that is new',
          'Finds a clue in the sentence, the word’s parts or a dictionary',
          'Uses clues to reach a meaning, and checks that it fits',
          'Picks the right sense of a word that has several',
        ],
      },
      {
        name: 'Using the words',
        called: 'use, application, sentences, usage',
        levels: [
          'Picks the word that completes a sentence',
          'Uses the word in a sentence that follows a model',
          'Writes or says own sentences that show the meaning',
          'Uses the word, or another form of it, in a new subject',
        ],
      },
    ],
    supports: [
      'Teach a few words at a time, each with a picture and an example.',
      'Offer a picture or talking dictionary, and welcome home languages.',
    ],
  },
  {
    id: 'media-analysis',
    field: 'reading',
    criteria: [
      {
        name: 'Spotting techniques',
        called: 'techniques, identifying, features, conventions, terminology, media language, evidence',
        levels: [
          'Points to a word, image or sound that stands out',
          'Names a technique that is used',
          'Names several techniques, with an example of each',
          'Notices what has been left out or played down',
        ],
      },
      {
        name: 'Effect on the audience',
        called: 'effect, analysis, explanation, impact, connotation',
        levels: [
          'Says what it makes them think or want',
          'Says what one technique is meant to do',
          'Explains how each technique steers the audience',
          'Explains how different audiences might take it differently',
        ],
      },
      {
        name: 'Purpose and audience',
        called: 'purpose, audience, bias, target audience, evaluation, representation, message',
        levels: [
          'Picks who it is for, from two choices',
          'Says who made it and who it is for',
          'Explains what its makers want, with clues from the piece',
          'Judges how fair or convincing it is, with reasons',
        ],
      },
    ],
    supports: [
      'Give a still or printed copy to annotate, with captions on for any clip.',
      'Offer technique cards, each with a plain meaning and an example.',
    ],
  },
];
