import type { Criterion } from './rubric';

/** Criteria whose names mean the same in every field, and are exact enough to be tried before any other. */
export const PLAIN_CRITERIA: readonly (Criterion & { cue: RegExp })[] = [
  {
    name: 'Subheadings',
    cue: /\bsub-?(?:headings?|titles?)/i,
    levels: [
      'Sorts facts under given subheadings',
      'Writes a subheading for one section',
      'Gives each section a subheading that matches its content',
      'Words and orders the subheadings to lead the reader on',
    ],
  },
  {
    name: 'Subject words',
    cue: /\b(?:technical|scientific|subject(?:[- ]specific)?|key|geographical|historical|topic) (?:vocab\w*|language|terms|terminology|words)/i,
    levels: [
      'Matches a key word to its picture or meaning',
      'Uses key words from a word bank',
      'Uses the subject’s own terms correctly throughout',
      'Explains the terms for someone new to them',
    ],
  },
  {
    name: 'Explanation',
    cue: /^expla\w+$/i,
    levels: [
      'Says or shows one thing that it is about',
      'Describes the main parts, with prompts',
      'Explains how the parts connect, using “because” or “so”',
      'Answers a new question about it, with a reason',
    ],
  },
  {
    name: 'Time words',
    cue: /\btime (?:connectives|words|adverbials|conjunctions|openers)|sequenc\w+ words/i,
    levels: [
      'Puts “first” and “then” cards in order',
      'Adds time words from a word bank',
      'Uses a range of time words to make the order clear',
      'Uses time phrases that show how long or how soon',
    ],
  },
  {
    name: 'Powerful verbs',
    cue: /\b(?:powerful|strong|vivid) verbs|verb choice/i,
    levels: [
      'Picks the stronger of two verbs',
      'Swaps some plain verbs, using a word bank',
      'Chooses verbs that show exactly how things happen',
      'Explains the effect of one verb over another',
    ],
  },
  {
    name: 'Historical detail',
    cue: /\b(?:histor\w+ (?:accuracy|detail|knowledge|facts|content)|authentic\w*|period detail)\b/i,
    levels: [
      'Picks a feature of the period from pictures',
      'Includes one true feature of the period',
      'Includes several features that match the evidence',
      'Shows which source each feature came from',
    ],
  },
  {
    name: 'Subject knowledge',
    cue: /\b(?:(?:scien\w+|geograph\w+|factual|subject) (?:accuracy|knowledge|understanding|content|facts))\b/i,
    levels: [
      'Gives one true fact[ about {topic}]',
      'Gives the main facts with notes nearby',
      'Gives correct facts[ about {topic}] throughout and links them',
      'Spots and corrects a common mix-up',
    ],
  },
  {
    name: 'Formal language',
    cue: /\b(?:formal\w*|standard english|academic (?:language|style|tone))\b/i,
    levels: [
      'Picks the more formal of two phrases',
      'Uses formal phrases from a bank',
      'Keeps to formal words, with no slang or short forms',
      'Words claims carefully, with phrases such as “may suggest”',
    ],
  },
  {
    name: 'Paragraphs',
    cue: /\b(?:paragraph\w*)\b/i,
    levels: [
      'Sorts given sentences by topic',
      'Keeps sentences on one point together',
      'Gives each point its own paragraph, with a clear opening sentence',
      'Links paragraphs so that each builds on the last',
    ],
  },
  {
    name: 'Personal response',
    cue: /\b(?:personal (?:response|view|opinion|reflection|connection)|own (?:view|opinion|ideas))\b/i,
    levels: [
      'Shows what they think by word, picture or choice',
      'Gives a view with a reason',
      'Explains own view with an example',
      'Compares own view with a different one',
    ],
  },
  {
    name: 'Examples',
    cue: /\b(?:examples?)\b/i,
    levels: [
      'Picks an example from those given',
      'Gives an example of their own',
      'Backs each point with an example and says how it fits',
      'Gives a contrasting example and explains the difference',
    ],
  },
  {
    name: 'Persuasive devices',
    cue: /\b(?:persuasive (?:devices|techniques|language|features)|rhetoric\w*|AFOREST|DAFOREST)\b/i,
    levels: [
      'Points to a persuasive device in an example',
      'Uses one device from a list',
      'Uses several devices that suit the reader',
      'Explains the effect that each is meant to have',
    ],
  },
  {
    name: 'Sentence variety',
    cue: /\b(?:sentence (?:variety|openers|starters|types|fluency)|varied sentences|openers)\b/i,
    levels: [
      'Completes a sentence from a starter',
      'Starts sentences in two different ways',
      'Varies the openings and lengths of sentences',
      'Shapes a sentence for an effect they can name',
    ],
  },
  {
    name: 'Adjectives',
    cue: /\b(?:adjectives?|describing words|noun phrases)\b/i,
    levels: [
      'Picks a describing word from a word bank',
      'Adds own describing words to some nouns',
      'Chooses describing words that make a clear picture',
      'Swaps a word for a more exact one and says why',
    ],
  },
  {
    name: 'Ending',
    cue: /\b(?:endings?|resolution)\b/i,
    levels: [
      'Says what happens last',
      'Writes an ending that fits the events',
      'Writes an ending that settles the main problem',
      'Links the ending back to the opening',
    ],
  },
  {
    name: 'Suspense',
    cue: /\b(?:suspense|tension)\b/i,
    levels: [
      'Picks the tensest moment in an example',
      'Adds a hint that something is wrong',
      'Builds tension by holding something back',
      'Uses sentence length to speed up or slow the moment',
    ],
  },
  {
    name: 'Title and labels',
    cue: /\b(?:titles?|headings?|labels?|labell?ing)\b/i,
    levels: [
      'Places a given title or label',
      'Adds own, with a word bank',
      'Gives a clear title or label wherever one is needed',
      'Words them so that the work makes sense without help',
    ],
  },
  {
    name: 'Research',
    cue: /\b(?:research)\b/i,
    levels: [
      'Finds one fact in a given source',
      'Finds several facts and notes them',
      'Selects relevant facts from more than one source, in own words',
      'Checks a fact in a second source and says which to trust',
    ],
  },
];
