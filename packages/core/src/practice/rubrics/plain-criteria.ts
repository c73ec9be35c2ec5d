import type { Criterion } from './rubric';

/** Criteria whose names mean the same in every field, and are exact enough to be tried before any other. One that `isExact` comes even before the task's own rows. */
export const PLAIN_CRITERIA: readonly (Criterion & { cue: RegExp; isExact?: boolean })[] = [
  {
    name: 'Capitals and full stops',
    isExact: true,
    cue: /\b(?:CLs?|caps|capitals|capital letters?) ?(?:and|&|\+|\/) ?(?:FS|full stops?|periods)\b/i,
    levels: [
      'Adds a capital letter and a full stop to a given sentence',
      'Marks some of own sentences with both, using a checklist',
      'Starts each sentence with a capital letter and ends it with a full stop',
      'Finds and fixes any that are missing, including capitals for names',
    ],
  },
  {
    name: 'Letter layout',
    isExact: true,
    cue: /\bletter (?:layout|format|features)\b|\b(?:layout|features) of a letter/i,
    levels: [
      'Puts the greeting and own name on a letter template',
      'Writes a greeting, a message and a sign-off in order',
      'Sets out the address, date, greeting, message and sign-off in their places',
      'Also starts a new paragraph for each point, with a sign-off that suits the reader',
    ],
  },
  {
    name: 'Joining words',
    cue: /\b(?:(?:and|but|because|when|so|if)\/)+(?:and|but|because|when|so|if)\b/i,
    levels: [
      'Finishes a sentence that has the joining word given',
      'Joins two ideas with one of the words, using a word card',
      'Uses each of the words to join ideas so that they make sense',
      'Tries a different joining word, and says how it changes the meaning',
    ],
  },
  {
    name: 'Spaces between words',
    cue: /\bfinger spaces?|\bspaces? between words/i,
    levels: [
      'Puts word cards in a line with gaps between them',
      'Leaves spaces in one sentence, using a spacer',
      'Leaves a clear space between words all the way through',
      'Reads own work back and fixes any words that run together',
    ],
  },
  {
    name: 'Care of equipment',
    isExact: true,
    cue: /\b(?:look(?:s|ing)? after|(?:takes? )?cares? (?:of|for)) (?:\w+ )?(?:materials|equipment|tools|resources|instruments)|\b(?:tid(?:y|ies|ying)|clean(?:s|ing)?|clear(?:s|ing)?)[ -](?:up|away|work ?(?:space|area|station))\b/i,
    levels: [
      'Puts one thing back in its place when shown',
      'Cleans and puts things away with a picture list',
      'Uses things as shown, and leaves them clean and in their places',
      'Sets out the space beforehand so that nothing is spoilt or wasted',
    ],
  },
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
