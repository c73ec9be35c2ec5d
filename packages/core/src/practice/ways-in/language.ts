import { says } from '../triggers/cues';
import type { Learning } from './learning';

export const LANGUAGE: readonly Learning[] = [
  {
    id: 'persuading',
    cue: says('persua\\w+|argument\\w*|opinion (?:writing|piece|essay)|debat\\w+|adverts?|rhetoric\\w*'),
    phrases: ['persuasive writing', 'building an argument', 'writing an opinion piece'],
    atOnce:
      'Ask {debate}, then take the other side. Jot down the student’s reasons as they answer: that is their plan for {topic}.',
    prepared: [
      'Write a short, weak argument about {interest}. The student improves it with today’s techniques and labels each one.',
      'Have the student write to someone who knows nothing about {interest}, persuading them to give it a try. Use the same success criteria as the class.',
    ],
  },
  {
    id: 'instructing',
    cue: says('instructions|instructional|procedural|imperative|how-to|explanation texts?'),
    phrases: ['writing instructions', 'imperative verbs', 'explanation texts'],
    atOnce:
      'Ask the student to talk you through {process}, while you mime exactly what they say. The gaps they notice show what their writing needs.',
    prepared: [
      'Write the steps for {process} on strips, with one missing. The student orders them, adds the missing step and marks the features from today’s lesson.',
      'Have the student write a beginner’s guide to one part of {interest}, to the class’s success criteria, and test it on a real beginner.',
    ],
  },
  {
    id: 'informing',
    cue: says(
      'non-?chronological|reports?|information texts?|informational|newspaper|biograph\\w+|recounts?|fact files?|diary|letter writing|letters? to',
    ),
    unless: says('lab report'),
    phrases: ['non-chronological reports', 'writing a newspaper article', 'writing a recount or diary'],
    atOnce:
      'Ask for three things about {interest} that most people do not know, and note each on its own line. The student chooses one as the subject for {topic}.',
    prepared: [
      'Bring a short piece about {interest} in the form the class is learning. The student marks its features, and corrects any facts, before writing their own.',
      'Have the student write today’s piece about, or as, {character}, to the same success criteria. Find it a real reader who wants to know.',
    ],
  },
  {
    id: 'poetry',
    cue: says('poe(?:ms?|try)|haiku|similes?|metaphors?|figurative|alliteration|personification'),
    phrases: ['writing poetry', 'similes and metaphors', 'figurative language'],
    atOnce:
      'Ask what you would see, hear and feel in {setting}, and write down the student’s exact words. They shape those into a first example for {topic}.',
    prepared: [
      'Bring a picture from {interest} and a few of its words, such as {words}. The student uses them to try each technique from the lesson.',
      'Have the student borrow the pattern of today’s model text for a piece about {interest}, then say what the pattern adds.',
    ],
  },
  {
    id: 'grammar',
    cue: says(
      'grammar|punctuation|adverb\\w*|adjectives?|nouns?|verbs?|clauses?|commas?|apostrophes?|speech marks|tenses?|conjunctions?|sentences?|full stops',
    ),
    unless: says('french|spanish|german'),
    phrases: ['fronted adverbials', 'using commas and apostrophes', 'expanded noun phrases', 'past tense'],
    atOnce:
      'Ask for one true sentence about {interest} and write it down. The student changes or extends it to show {topic}, and says what that does to the meaning.',
    prepared: [
      'Write five sentences about {character}, with mistakes in today’s skill. The student is the expert editor who finds and fixes them.',
      'Have the student write {format} that uses today’s skill three times, and underline each one.',
    ],
  },
  {
    id: 'word-reading',
    cue: says('phonics|spelling|digraphs?|graphemes?|prefix\\w*|suffix\\w*|syllables?|handwriting|cvc'),
    phrases: ['phonics', 'spelling patterns', 'prefixes and suffixes'],
    atOnce:
      'Ask the student to say words from {interest}, such as {words}, while you write them. Hunt together for today’s pattern, and sort them into “has it” and “does not”.',
    prepared: [
      'Put each of today’s words on a picture of one {group}. The student reads or builds each word to collect it.',
      'Write three short captions about {character} that use today’s words. The student reads them, draws them and adds one more.',
    ],
  },
  {
    id: 'story-writing',
    cue: says(
      'narrative|stor(?:y|ies) (?:writing|openings?)|writ\\w+ (?:an? )?(?:\\w+ )?stor(?:y|ies)|creative writing|descriptive|(?:setting|character) descriptions?|describ\\w+ (?:a )?(?:setting|character)s?|suspense',
    ),
    phrases: ['writing a story', 'describing a setting', 'creative writing', 'building suspense'],
    atOnce:
      'Say: “Picture {character} in {setting}, and something goes wrong. What is it?” Note the answer as the student’s starting point for {topic}.',
    prepared: [
      'Bring a picture from {interest} and a word bank with {words}. The student adds the expert words you missed, then writes to the class’s success criteria.',
      'Let the student plan the piece as {display} for each part, then write one part at a time.',
    ],
  },
  {
    id: 'literature',
    cue: says(
      'inference|infer\\w*|comprehension|novel|shakespeare|macbeth|romeo|themes?|characters?|main idea|chapter|inspector calls|christmas carol|mice and men',
    ),
    phrases: ['making inferences from a text', 'character and theme in a novel', 'reading comprehension', 'Macbeth'],
    atOnce:
      'Ask: “What would {character} make of what happens in this text?” The student backs up the answer with a line from today’s reading.',
    prepared: [
      'Find a short text about {interest} and practise today’s reading skill on it first. Then go straight to the class text and ask the same questions.',
      'Have the student track the class text as {display} for each key moment, and add a quotation to each as evidence.',
    ],
  },
  {
    id: 'languages',
    cue: says(
      'french(?! revolution)|spanish(?! (?:armada|civil|flu))|german(?! (?:unification|history))|mandarin|italian|welsh|latin',
    ),
    phrases: ['French vocabulary', 'speaking Spanish', 'German verbs'],
    atOnce:
      'Ask which three words from {interest} the student would most like to be able to say. Look them up together and put them into today’s sentence pattern.',
    prepared: [
      'Make a picture card for {character}. The student uses today’s phrases to speak or write as that character.',
      'Have the student make {format} in the language, using at least five words or phrases from {topic}.',
    ],
  },
];
