import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['writing', 'reading'],
  express: 'Let pupils move cards, mark printed sentences, or say or write their own.',
};

export const WORD_AND_STUDY_SKILLS = lessonsIn(SHARED, [
  {
    name: 'its and it’s',
    cue: says("its (?:\\S+ )?it['’]s|it['’]s (?:\\S+ )?its"),
    covers: 'apostrophe contraction possessive homophone',
    goal: 'choose between “its” and “it’s”, and say how they checked',
    snag: 'An apostrophe usually shows owning, but here the owning word has none.',
    words: ['apostrophe', 'contraction', 'possessive'],
    choice: 'Let pupils choose an animal or machine to write their sentences about.',
    show: 'Use a folding strip that opens from “it’s” to “it is”, and put “its” in a row with “his” and “her”.',
    opener: 'Show “The dog wagged it is tail”, and ask what went wrong.',
    model: 'Try “it is” or “it has” in each gap. If that makes sense, write “it’s”. If not, write “its”.',
    practice: 'Pupils test and fill five gaps, then write one sentence with each word.',
    stretch: 'Pupils create one sentence that uses both, for a partner to judge.',
    check:
      'Give two gaps: one before “cold today”, and one in “the cat licked … paw”. Look for “It’s” and then “its”, with the test used.',
    job: 'tries “it is” in each sentence to test it',
    ways: [
      'Ask for one true sentence about {interest} that starts “It is”, and one about a part that something has. The student writes them with “it’s” and “its”.',
      'Write five facts about {interest} with “its” and “it’s” left out. The student fills each gap, using the “it is” test.',
    ],
  },
  {
    name: 'contractions',
    cue: says('contractions|contracted forms?'),
    unless: says('possess\\w+|muscle\\w*'),
    covers: 'apostrophe omission missing letter',
    goal: 'shorten two words into one, with the apostrophe where the letters were',
    snag: 'Pupils put the apostrophe where the words join, and not where the letters are missing.',
    words: ['contraction', 'apostrophe', 'missing letters'],
    choice: 'Let pupils choose who is speaking in their sentences.',
    show: 'Fold a strip so that the missing letters disappear, and clip an apostrophe over the fold.',
    opener: 'Read a chatty message with no contractions, and ask why it sounds odd.',
    model:
      'Turn “do not” into “don’t” and “I will” into “I’ll”, naming the lost letters. Show “won’t” as one to learn.',
    practice: 'Pupils match six pairs to their contractions, then use three in sentences.',
    stretch: 'Pupils judge where a contraction suits the reader, and where the full words are better.',
    check: 'Give “did not” and “they are”. Look for “didn’t” and “they’re”.',
    job: 'checks that each apostrophe stands where letters were taken out',
    ways: [
      'Ask what the student does not like people saying about {interest}, and write it out in full. They shorten it with contractions.',
      'Write a stiff conversation about {interest} with no contractions. The student rewrites it so that it sounds real.',
    ],
  },
  {
    name: 'using a dictionary',
    cue: says('dictionar(?:y|ies)|alphabetical order|guide words'),
    unless: says('bilingual|python'),
    covers: 'skills look up letter second third meaning definition',
    goal: 'use alphabetical order to find a word, and pick the meaning that fits',
    snag: 'The alphabet must be run through again for every letter, on a crowded page.',
    words: ['alphabetical order', 'guide word', 'definition'],
    choice: 'Let pupils choose words that they want to know, and keep an alphabet strip beside them.',
    show: 'Enlarge one page, with its guide words and the parts of one entry labelled.',
    opener: 'Ask pupils to open a dictionary as near to “m” as they can in one try.',
    model:
      'Find “shelter” aloud, by its first, second and third letters, using the guide words. Test its meaning in a sentence.',
    practice: 'Pupils order five words that start alike, then look up three and use each in a sentence.',
    stretch: 'Give a word with two meanings. Pupils judge which fits a sentence.',
    check: 'Ask for “stone”, “star” and “step” in order, and for one to be found. Look for star, step, stone.',
    job: 'checks the guide words before the group turns the page',
    ways: [
      'Ask for six words to do with {interest}. The student puts them in alphabetical order, and looks one up.',
      'Give a folded booklet. The student makes a short dictionary of {interest}, in order, with guide words and definitions.',
    ],
  },
  {
    name: 'citing sources',
    cue: says('cit(?:e|ing|ations?) (?:\\w+ )?(?:sources|MLA|APA)|MLA|APA|bibliograph\\w+|works cited|referencing'),
    covers: 'research paper credible source text format plagiarism argumentative essay harvard',
    goal: 'choose a sound source, and credit it in the text and in a list',
    snag: 'The format has many small rules, and it is unclear which ideas need a source.',
    words: ['source', 'citation', 'paraphrase'],
    choice: 'Let pupils choose the sources for their own question.',
    show: 'Draw an arrow from a citation in a paragraph to its full entry, and on to where each detail appears in the source.',
    opener: 'Show a striking claim with no source, and ask how a reader could check it.',
    model:
      'Check who wrote one source and why. Build its entry in the style that you teach, then cite it after a quotation and after a paraphrase.',
    practice: 'Pupils check two sources of their own, write an entry for each, and cite one in a sentence.',
    stretch: 'Pupils judge which of four sentences need a citation, and why.',
    check:
      'Give a new source. Look for a reason to trust it, its author, title and date in order, and a matching citation.',
    job: 'checks that each citation leads to a full entry',
    ways: [
      'Ask for a surprising fact about {interest}, and where the student learnt it. They judge that source, and credit it in today’s format.',
      'Bring two sources about {interest} that disagree. The student decides which is sounder, and writes a sentence that cites it.',
    ],
  },
]);
