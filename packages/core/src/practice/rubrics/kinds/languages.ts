import type { Rubric } from '../rubric';

export const LANGUAGES: readonly Rubric[] = [
  {
    id: 'language',
    field: 'language',
    criteria: [
      {
        name: 'Message',
        called:
          'communication, content, task completion, comprehensibility, can be understood, meaning, ideas, detail, clarity',
        levels: [
          'Gets one idea across with single words',
          'Gets several ideas across in set phrases',
          'Covers each point of the task in sentences that can be understood',
          'Adds reasons, opinions or details beyond the model',
        ],
      },
      {
        name: 'Vocabulary',
        called:
          'vocab, vocabulaire, vocabulario, stór focal, foclóir, kupu, range, word choice, range of language, words',
        levels: [
          'Matches topic words to pictures',
          'Uses topic words from a word bank',
          'Uses a range of topic words in their own sentences',
          'Brings in words from other topics, or finds a way round a missing one',
        ],
      },
      {
        name: 'Grammar',
        called:
          'accuracy, gramadach, grammaire, structures, sentence structure, language, language control, grammatical accuracy',
        levels: [
          'Completes a sentence from a sentence builder',
          'Changes a word or two in model sentences',
          'Uses the taught forms and word order correctly in new sentences',
          'Joins and varies the taught structures in longer sentences',
        ],
      },
    ],
    supports: [
      'Give a sentence builder with pictures, and audio to replay.',
      'Let details about self, home or family be made up, and any speaking be done with one partner or recorded.',
    ],
  },
  {
    id: 'conversation',
    field: 'language',
    criteria: [
      {
        name: 'Getting the message across',
        called: 'communication, content, task completion, comprehensibility, can be understood, message, fluency',
        levels: [
          'Uses a single word, sign or phrase that fits',
          'Uses set phrases from a prompt card',
          'Gets each part of the message across in their own sentences',
          'Adds details, or finds another way to put something',
        ],
      },
      {
        name: 'Responding',
        called: 'interaction, listening, comprehension, questions, understanding, spontaneity, asking questions',
        levels: [
          'Shows that they have understood a question',
          'Answers questions that they have practised',
          'Asks and answers questions to keep the exchange going',
          'Handles a question or turn that they had not prepared',
        ],
      },
      {
        name: 'Words and phrases',
        called: 'vocabulary, vocab, grammar, accuracy, language, range',
        levels: [
          'Picks the phrase that fits, from two',
          'Uses the taught phrases, with a model nearby',
          'Uses the taught words and forms accurately, with fitting politeness',
          'Combines them with language from other topics',
        ],
      },
    ],
    supports: [
      'Give a dialogue frame with pictures, audio to replay and time to rehearse.',
      'Let the exchange be with one partner or recorded, by voice or communication aid.',
    ],
  },
  {
    id: 'verb-forms',
    field: 'language',
    criteria: [
      {
        name: 'Forming verbs',
        called: 'accuracy, conjugation, endings, verb endings, grammar, formation',
        levels: [
          'Matches a verb form to its person',
          'Builds forms with a verb table',
          'Forms the taught verbs correctly for each person',
          'Applies the pattern to new verbs, and handles common irregular ones',
        ],
      },
      {
        name: 'In sentences',
        called: 'use, application, sentences, communication, context, usage',
        levels: [
          'Picks the form that completes a sentence',
          'Changes the verb in a model sentence',
          'Uses the right form in their own sentences',
          'Moves between persons or tenses in a short text',
        ],
      },
      {
        name: 'Checking',
        called: 'editing, self correction, understanding, proofreading',
        levels: [
          'Picks the correct one of two forms',
          'Corrects a marked slip, using the table',
          'Finds and corrects slips in their own verbs',
          'Gives the rule behind each correction',
        ],
      },
    ],
    supports: [
      'Give stems and endings on cards to put together, with a verb table in view.',
      'Practise a few verbs at a time, with audio to replay.',
    ],
  },
  {
    id: 'understanding-a-language',
    field: 'language',
    criteria: [
      {
        name: 'Main points',
        called: 'gist, comprehension, understanding, meaning, main idea',
        levels: [
          'Picks out a familiar word',
          'Says what it is about',
          'Gives the main points accurately',
          'Picks up an opinion or attitude that is not stated outright',
        ],
      },
      {
        name: 'Details',
        called: 'accuracy, detail, translation, grammar, tenses',
        levels: [
          'Matches a phrase to a picture',
          'Finds details when told what to look or listen for',
          'Gets the details right, including who, when and any negatives',
          'Puts a tricky phrase into natural wording',
        ],
      },
      {
        name: 'New words',
        called: 'strategies, vocabulary, inference, cognates',
        levels: [
          'Spots a word that is like one they know',
          'Looks up a new word in a glossary',
          'Works out new words from context or word parts',
          'Explains which clue gave the meaning',
        ],
      },
    ],
    supports: [
      'Let pupils replay or reread in short sections, with a glossary.',
      'Give the questions first, and accept answers by ticking, drawing or speaking.',
    ],
  },
  {
    id: 'pepeha',
    field: 'language',
    criteria: [
      {
        name: 'Order and parts',
        called: 'structure, order, content, format, sentence patterns, accuracy',
        levels: [
          'Gives a greeting and their name',
          'Gives several lines, following a frame',
          'Gives the lines that are right for them in a fitting order, with a greeting and a close',
          'Adapts the greeting or lines to suit the occasion',
        ],
      },
      {
        name: 'Pronunciation',
        called: 'fluency, delivery, vowels, clarity',
        levels: [
          'Echoes or selects a line after a model',
          'Gives practised words with their vowel sounds, by voice or aid',
          'Gives each line and name with care for vowels, macrons, “wh” and “ng”',
          'Applies those sounds to names not met before',
        ],
      },
      {
        name: 'Meaning',
        called: 'understanding, understanding what it means, knowledge',
        levels: [
          'Matches a line to its picture',
          'Says what some lines mean',
          'Explains what each line means',
          'Explains why places and people come before their own name',
        ],
      },
      {
        name: 'Connection to place',
        isExtra: true,
        called: 'connection, identity, personal connection, belonging',
        askedBy: 'matters',
        levels: [
          'Shows a place that they have named',
          'Gives a fact about one of their places',
          'Explains why one of the places matters to them',
          'Shares a story or memory that links them to the place',
        ],
      },
    ],
    supports: [
      'Give frames for both Māori and non-Māori pupils, with a picture for each line and a recording to replay.',
      'Let pupils leave out or adapt any line about family, and share with one person or by recording.',
    ],
  },
];
