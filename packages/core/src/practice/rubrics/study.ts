import type { TaskRubric } from './rubric';
import { READING_A_TEXT } from './shared-criteria';

export const STUDY: readonly TaskRubric[] = [
  {
    kinds: ['log'],
    criteria: [
      {
        name: 'Entries',
        levels: [
          'Makes one entry by word, photo or drawing',
          'Makes several entries, with a reminder',
          'Keeps dated entries across the whole period',
          'Plans when to make entries so that they can be compared',
        ],
      },
      {
        name: 'Detail',
        levels: [
          'Names one thing noticed',
          'Adds a detail to each entry',
          'Records exact details, such as amounts, times or labels',
          'Separates what was seen from what they think it means',
        ],
      },
      {
        name: 'Patterns',
        levels: [
          'Picks an entry to share',
          'Says what changed between two entries',
          'Describes a pattern across the entries',
          'Suggests a reason for it and a way to check',
        ],
      },
    ],
    supports: [
      'Give a page with the same few boxes for every entry, and accept photos or voice notes.',
      'Offer a regular time at school to fill it in, and treat a missed day as a gap to note.',
    ],
  },
  {
    kinds: ['comprehension'],
    field: 'reading',
    criteria: [
      {
        name: 'Finding information',
        levels: [
          'Points to an answer in a picture or a given line',
          'Finds answers that are stated in the text',
          'Gathers details from different parts of the text',
          'Picks the best of several details and says why',
        ],
      },
      {
        name: 'Inference',
        levels: [
          'Chooses between two possible meanings',
          'Suggests something that the text hints at',
          'Supports an inference with words from the text',
          'Links several clues and considers another reading',
        ],
      },
      {
        name: 'Word meaning',
        levels: [
          'Picks out a word to ask about',
          'Matches a word to its meaning in the text',
          'Works out a new word from the words around it',
          'Explains why the writer chose that word over another',
        ],
      },
    ],
    supports: [
      'Put each question beside the paragraph that it is about, and offer the text as audio.',
      'Let pupils highlight their evidence in place of copying it.',
    ],
  },
  {
    kinds: ['reading'],
    field: 'reading',
    criteria: READING_A_TEXT,
    supports: [
      'Let pupils hear the passage first, and choose who listens to them read.',
      'Offer larger print, a line guide and the audio version.',
    ],
  },
  {
    kinds: ['spelling', 'spoken-test', 'vocabulary'],
    cue: /\b(?:spell\w*|phonics|homophones)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Getting the word',
        levels: [
          'Picks the right word from two',
          'Builds or writes the word with a model nearby',
          'Produces the word correctly from memory',
          'Gets new words with the same pattern right',
        ],
      },
      {
        name: 'Patterns',
        levels: [
          'Finds a sound or part that two words share',
          'Sorts words by their pattern',
          'Explains the pattern or a way to remember it',
          'Finds an exception or a related word, and explains it',
        ],
      },
      {
        name: 'Using the words',
        levels: [
          'Matches a word to its picture or meaning',
          'Fits the word into a given sentence',
          'Uses the word correctly in own sentence',
          'Uses the words correctly in other writing',
        ],
      },
    ],
    supports: [
      'Work on three words at a time, with letter tiles or a keyboard as well as a pencil.',
      'Highlight only the tricky part of each word, and keep results private.',
    ],
  },
  {
    kinds: ['revision', 'timetable', 'flashcards'],
    field: 'personal',
    criteria: [
      {
        name: 'Priorities',
        levels: [
          'Names one thing to work on',
          'Sorts the work into secure and not yet',
          'Gives most time to what is least secure or due soonest',
          'Reorders the list after testing what they know',
        ],
      },
      {
        name: 'Using time',
        levels: [
          'Picks a time for one short session',
          'Sets out several sessions, each with one job',
          'Spreads the work across days, with rest and spare slots',
          'Returns to older material at widening gaps',
        ],
      },
      {
        name: 'Reviewing',
        levels: [
          'Ticks off something that is done',
          'Says which session helped most',
          'Checks progress and moves whatever was missed',
          'Changes a method and explains the evidence for doing so',
        ],
      },
    ],
    supports: [
      'Give a ready-made week grid and a list of the topics, so that effort goes into choosing.',
      'Do the first session together, and agree a time to look at the plan again.',
    ],
  },
  {
    kinds: ['research', 'interview', 'project'],
    field: 'humanities',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Questions',
        levels: [
          'Chooses a question about {topic} from a list',
          'Asks a question of their own',
          'Splits a big question into smaller ones and answers them',
          'Changes a question because of what they found',
        ],
      },
      {
        name: 'Sources',
        levels: [
          'Finds one fact in a given source',
          'Finds facts in two sources and names them',
          'Chooses relevant sources and checks a fact in a second one',
          'Judges which source to trust when they disagree',
        ],
      },
      {
        name: 'Findings',
        levels: [
          'Shares one thing they found',
          'Notes the findings in own words',
          'Groups findings[ about {topic}] so that they answer the question',
          'Draws a conclusion and says what is still unknown',
        ],
      },
    ],
    supports: [
      'Give two or three chosen sources, including a video or picture source.',
      'Use a notes sheet with one box for each question and a line for where the answer came from.',
    ],
  },
  {
    kinds: ['sources'],
    cue: /\b(?:(?:primary|historical) sources?|primary (?:or|and) secondary|sources?\b.{0,150}\b(?:useful|reliable)|political cartoons?|propaganda|artefacts?)\b/i,
    field: 'humanities',
    criteria: [
      {
        name: 'Reading the source',
        levels: [
          'Names something seen or said in the source',
          'Says what the source suggests[ about {topic}]',
          'Supports each inference with a detail from the source',
          'Notices what the source leaves out',
        ],
      },
      {
        name: 'Origin and purpose',
        levels: [
          'Says what kind of source it is',
          'Says who made it and when',
          'Explains how its maker or purpose affects what it shows',
          'Explains how even a one-sided source can be useful',
        ],
      },
      {
        name: 'Judgement',
        levels: [
          'Picks a source that helps with the question',
          'Gives a reason why it helps',
          'Tests the source against own knowledge or another source',
          'Reaches a verdict and says what further evidence is needed',
        ],
      },
    ],
    supports: [
      'Give each source large, with hard words explained beside it and a reading of it.',
      'Use three prompts around the source: I can see, this suggests, I still wonder.',
    ],
  },
  {
    kinds: ['sorting'],
    cue: /\b(?:sort|classify|group)\b/i,
    criteria: [
      {
        name: 'Grouping',
        levels: [
          'Matches one item to a given example',
          'Sorts familiar items into given groups',
          'Sorts new items correctly by a stated feature',
          'Creates own groups or a key that works for new items',
        ],
      },
      {
        name: 'Reasons',
        levels: [
          'Points to a feature that two items share',
          'Names the feature behind a choice',
          'Uses subject words to say why an item belongs',
          'Explains why a borderline item is hard to place',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Picks out an item that does not fit',
          'Moves an item after a question',
          'Checks each group against its rule',
          'Changes a rule when an item breaks it',
        ],
      },
    ],
    supports: [
      'Put a picture and one placed example on each heading, and add a “not sure” space.',
      'Hand over a few items at a time, as real objects or large cards.',
    ],
  },
  {
    kinds: ['by-heart'],
    field: 'speaking',
    criteria: [
      {
        name: 'Recall',
        levels: [
          'Joins in with a repeated line or action',
          'Gives a section with picture or first-word cues',
          'Gives the whole piece in order, with a cue card to hand',
          'Picks up again smoothly from any point',
        ],
      },
      {
        name: 'Meaning',
        levels: [
          'Points to a picture that matches a line',
          'Says what a section is about',
          'Uses pauses or stress to bring out the meaning',
          'Explains a choice about how to deliver a line',
        ],
      },
      {
        name: 'Practising',
        levels: [
          'Picks a line to practise',
          'Practises in chunks with a partner or recording',
          'Finds the hard places and works on them',
          'Compares two ways of learning it and says which works',
        ],
      },
    ],
    supports: [
      'Give a recording to listen to, and a picture or action for each line.',
      'Let pupils perform to one person, in a group or on a recording.',
    ],
  },
  {
    kinds: ['comparison'],
    criteria: [
      {
        name: 'Likenesses and differences',
        levels: [
          'Names one feature of each thing',
          'Gives a likeness and a difference',
          'Compares the same features in both, point by point[, to show {topic}]',
          'Finds a difference inside a likeness',
        ],
      },
      {
        name: 'Evidence',
        levels: [
          'Points to a picture or fact about one of them',
          'Gives a detail for each thing',
          'Backs every comparison with details from both',
          'Chooses the most telling details and says why they matter',
        ],
      },
      {
        name: 'Conclusion',
        levels: [
          'Says whether they are alike or different',
          'Says which difference is the biggest',
          'Explains a reason for a likeness or difference',
          'Draws a general rule and tests it on another case',
        ],
      },
    ],
    supports: [
      'Put both things side by side, with fact cards to sort into a two-column table.',
      'Give a strip of comparing words: both, whereas, unlike, similarly.',
    ],
  },
  {
    kinds: ['language', 'translation'],
    field: 'language',
    criteria: [
      {
        name: 'Message',
        levels: [
          'Gets a meaning across with single words',
          'Gives information in set phrases',
          'Gives connected information[ about {topic}] in own sentences',
          'Adds opinions, reasons or a question for the other person',
        ],
      },
      {
        name: 'Vocabulary',
        levels: [
          'Picks the right word from a picture list',
          'Uses the topic words with a list nearby',
          'Recalls topic words and joins them with linking words',
          'Reuses language from other topics, or finds a way round a missing word',
        ],
      },
      {
        name: 'Grammar',
        levels: [
          'Repeats or copies a model sentence',
          'Changes one word in a model correctly',
          'Uses the taught verb forms and word order in new sentences',
          'Uses more than one tense or person, and corrects own slips',
        ],
      },
    ],
    supports: [
      'Give a sentence builder with pictures, and audio to replay.',
      'Let speaking be recorded in private or done with one partner.',
    ],
  },
  {
    kinds: ['worksheet', 'cloze', 'test'],
    criteria: [
      {
        name: 'Knowledge',
        levels: [
          'Picks a correct answer from two',
          'Answers recall questions with notes nearby',
          'Answers the main questions correctly from memory',
          'Answers a question set in an unfamiliar context',
        ],
      },
      {
        name: 'Reasoning',
        levels: [
          'Points to where an answer came from',
          'Gives a reason for one answer',
          'Shows the steps or evidence behind each answer',
          'Explains why a tempting wrong answer is wrong',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Marks a question to ask about',
          'Corrects an answer after feedback',
          'Finds and corrects own slips',
          'Names a pattern in own slips and a way to catch them',
        ],
      },
    ],
    supports: [
      'Show a few questions at a time, with the first one worked.',
      'Read the questions aloud on request, and accept spoken or typed answers.',
    ],
  },
];
