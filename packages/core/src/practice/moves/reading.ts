import { anyOf, does, says } from '../triggers/cues';
import { COMPANY_SETTLED } from './grounds';
import {
  anxiety,
  attention,
  communication,
  executive,
  literacy,
  sensory,
  social,
  type Family,
  type Kind,
} from './kind';
import { PHONICS } from './settings';

export const READING: Family = {
  id: 'text',
  moves: [
    literacy(
      2,
      'Let pupils hear this text as they follow it, and offer a copy in larger, well-spaced print. Slow decoding then does not keep anyone from the ideas.',
    ),
    attention(
      1,
      'Let pupils work on this text standing or in a spot of their choice, with a card to keep their place. A pause to stretch then does not mean starting again.',
    ),
    sensory(
      1,
      'Offer this text on off-white paper in well-spaced print, with a blank card to cover the rest of the page. Glare and crowded lines make reading tiring for some pupils.',
    ),
    anxiety(
      1,
      'Say before pupils start on this text that nobody will be made to read aloud, and that they need not know every word. They can then attend to the meaning.',
      { unless: says('aloud|out loud') },
    ),
    communication(
      1,
      'Let pupils put a question mark beside any part of the text that puzzles them, and go to those marks. They then get help without having to explain what is wrong.',
    ),
    social(
      1,
      'Offer the choice of working on this text alone or with a partner you name, and say how partners share it. Nobody has to ask for company or show how fast they read.',
      { done: COMPANY_SETTLED },
    ),
    executive(
      1,
      'Write up the one thing that pupils are looking for in this text before they start. They can check back whenever they lose the purpose.',
    ),
  ],
  kinds: [
    {
      id: 'reading',
      names: anyOf(
        does(
          'read|reread|re-read|study',
          'passages?|text|articles?|extracts?|excerpts?|chapters?|ch|story|poem|pages?|pp?|report|letter|handout|information|case study|sheet|paragraphs?|scene|leaflet|textbook',
        ),
        says('(?:silent|independent|guided|shared|close) read\\w*'),
      ),
      hints: says('(?:re-?)?read\\w*|textbook|skim|article'),
      size: 2,
      moves: [
        literacy(
          3,
          'Explain two or three of the hardest words before this reading, and let anyone listen to it as they follow the text. Slow decoding then does not keep them from the ideas.',
        ),
        executive(
          2,
          'Say what to look for before the reading starts, and have pupils jot a word or two after each part. They then need not hold it all in mind to use it afterwards.',
        ),
        attention(
          2,
          'Break this reading into short parts, with a moment to move after each. Let pupils read standing or with a fidget, and use a card to keep their place.',
        ),
      ],
    },
    {
      id: 'annotating',
      names: says(
        'annotat(?:e|es|ing)(?! (?:the |a |their |your )?(?:diagram|sketch|map|drawing|design))|text[- ]mark\\w*|(?:highlight|underline|circle|find)s? (?:\\S+ ){0,4}(?:words|phrases|verbs|nouns|adjectives|adverbs|quot\\w+|evidence|techniques|features)',
      ),
      hints: says('highlight\\w*|underlin\\w+|circle|find|pick out|scan|identify the|mark|look for'),
      size: 2,
      strength: 'Pupils can answer by finding and marking, so they need not write at length to show what they notice.',
      moves: [
        literacy(
          3,
          'Read the text aloud once before pupils search it, and offer a copy with larger print and wide spacing. They can then hunt for what is asked without decoding from cold.',
        ),
        executive(
          2,
          'Find and mark the first example together, then have pupils look for one kind of thing at a time. Searching for everything at once is how they lose their place.',
        ),
        attention(
          2,
          'Have pupils search a few lines at a time, sliding a card down the page, and stand to compare finds half-way. A short hunt with an end in sight holds attention.',
        ),
        anxiety(
          1,
          'Say roughly how many finds are enough, and let pupils mark lightly in pencil first. Those who fear missing one, or marking the wrong thing, can then begin.',
        ),
      ],
    },
    {
      id: 'sources',
      names: says(
        '(?:primary|secondary) sources?|sources? [A-F1-6]|(?:study|analy[sz]e|examine|read|discuss) (?:\\w+ ){0,3}sources|source (?:analysis|work|pack)|DBQ',
      ),
      hints: says('sources|documents?|evidence|original|accounts|census'),
      size: 2,
      moves: [
        literacy(
          3,
          'Read any wording in the sources aloud, and put a plain version of the hard phrases beside it. Pupils can then weigh the evidence without first having to decode it.',
        ),
        executive(
          2,
          'Take one source or section at a time, with the same prompts for each: who made it, what it shows, what that tells us. Pupils note answers as they go, so less is held in mind.',
        ),
        communication(
          2,
          'Let pupils point to or underline the part of a source that backs their view, then offer “This shows…”. Say outright where a source does not mean just what it says.',
        ),
        attention(
          2,
          'Put enlarged copies of the source material on the walls, and let pupils walk up to study it with one thing to find. It turns a long sit into short, active looks.',
        ),
      ],
    },
  ],
};

export const WORD_WORK: readonly Kind[] = [
  {
    id: 'reading-aloud',
    names: says(
      'popcorn\\w*(?= read| the| ch)|round[- ]robin read\\w*|read(?:s|ing)? (?:\\S+ ){0,7}a?round the (?:class|room|group|table)|turns? (?:to )?read\\w*',
    ),
    hints: says('read\\w*\\b.{0,80}\\b(?:aloud|out|each|parts|turn)|each\\b.{0,80}\\bread\\w*|fluency'),
    size: 2,
    overrules: ['reading', 'round-the-circle', 'one-at-a-time', 'story-time'],
    moves: [
      anxiety(
        3,
        'Make reading aloud a choice, and give readers their part early enough to look it over. Pupils who are dreading a turn take in none of the text.',
      ),
      literacy(
        3,
        'Give out the parts before anyone reads aloud, so that pupils can rehearse or read along with someone. Supply a hard word at once, without making them struggle in public.',
      ),
      communication(
        2,
        'Let pupils read aloud in unison with a partner, or follow along silently, and never hurry or finish a line. A pupil who stammers can then take part on their own terms.',
      ),
      attention(
        2,
        'Give listeners something to do while another pupil reads aloud, such as tracking with a card and tapping a chosen word. Waiting for a turn is when they lose the place.',
      ),
      social(
        1,
        'Agree before anyone reads aloud that listeners help with a word only when the reader asks. Nobody is then corrected in front of the others.',
      ),
    ],
  },
  {
    id: 'research',
    // With nothing to look up, the word heads an experiment just as often.
    unless: /^let(?: us|['’]s) (?:do )?(?:some )?research\W*$/i,
    names: anyOf(
      does('research'),
      says(
        'do (?:some )?research|find out (?:more )?about|(?:collect|gather|find)s? (?:\\w+ )?information|webquest|minutes researching',
      ),
    ),
    hints: says('research\\w*|find out|look up|search|information|consult|internet|online|facts'),
    size: 2,
    overrules: ['devices'],
    moves: [
      executive(
        3,
        'Turn this research into two or three written questions with a space for each answer, and name a source to start from. An open search has no clear start or end.',
      ),
      literacy(
        3,
        'Have a short, plainly written source ready for this research, and one to watch or listen to. Let pupils note key words, so finding out does not rest on heavy reading.',
      ),
      attention(
        2,
        'Have pupils keep their research question on a note in front of them, and get up to report one find every ten minutes. Give a place to park interesting side tracks.',
      ),
      anxiety(
        1,
        'Say how much is enough for this research, and what to do if nothing turns up. Some pupils cannot stop, or start, without knowing.',
      ),
      communication(
        1,
        'Let pupils show what their research turned up by pointing to a picture or a marked passage. Putting it in their own words can come afterwards.',
      ),
      social(
        1,
        'If pupils share this research, give each their own question and a set time to swap finds. Each then has something that the others need.',
      ),
      sensory(
        1,
        'Offer a quiet place for this research, and printed pages or a reader view in place of busy websites. Adverts and moving images overload some pupils.',
      ),
    ],
  },
  {
    id: 'vocabulary',
    names: says(
      "pre-?teach|key (?:words|vocab\\w*|terms)|vocab(?:ulary)?(?=:)|(?:introduce|define|teach) (?:the )?(?:following |new )?(?:words?|terms?|vocab\\w*|['‘]\\w+)|frayer",
    ),
    hints: says('words?|terms?|vocab\\w*|meanings?|glossary|flashcards'),
    unless: says('^match'),
    size: 1,
    byAdult: true,
    strength: 'The lesson’s words are made explicit, so pupils are not left to pick them up by chance.',
    moves: [
      literacy(
        3,
        'Say each word in parts, and put it up with a picture or example that stays in view. Pupils can then use it without having to decode or spell it alone.',
      ),
      communication(
        2,
        'Let pupils show what a word means with an example, a sketch or a gesture before they try to define it. Point out any everyday meaning that differs from today’s.',
      ),
      executive(
        1,
        'Take one word at a time, and have pupils keep them on a single card that stays on the desk. They can then look a meaning up instead of holding it in mind.',
      ),
      attention(
        1,
        'Give each word a gesture, and have pupils stand and make it as they say the word. The movement holds attention and helps the meaning to stick.',
      ),
    ],
  },
  {
    id: 'dictionary',
    names: says('(?:in|use|using|consult) (?:an?|the|your) (?:dictionary|thesaurus)'),
    hints: says('dictionar\\w+|thesaurus|glossary'),
    size: 1,
    overrules: ['vocabulary', 'research', 'phonics'],
    moves: [
      literacy(
        3,
        'Put an alphabet strip beside the dictionary, and allow one that speaks or takes a spoken word. Looking a word up is hardest for the pupils who cannot yet spell it.',
      ),
      executive(
        2,
        'Have pupils write the word on a slip and keep it beside the page as they look it up. It is easily forgotten part-way through the search.',
      ),
    ],
  },
  {
    id: 'phonics',
    names: says(
      'phonics|graphemes?|digraphs?|speed sounds|sound (?:out|buttons)|fred talk|(?:alien|nonsense|tricky) words|spelling (?:pattern|rule)',
    ),
    hints: says('sounds?|blend\\w*|segment\\w*|spell\\w*|syllables?|suffix\\w*|prefix\\w*|letters?'),
    setting: PHONICS,
    size: 2,
    moves: [
      literacy(
        3,
        'Pick out the letters that matter in colour, and let pupils tap out each word’s sounds or build it from tiles. Keep a card of the pattern in view, so it need not come from memory.',
      ),
      attention(
        2,
        'Keep this word work to bursts of two or three minutes, with pupils standing to trace the letters large or step out the sounds. Movement keeps the repeats from going stale.',
      ),
      communication(
        2,
        'Let pupils show a sound or word by pointing to it as well as by saying it, and allow a few seconds. A speech difference is then not mistaken for not knowing.',
      ),
      anxiety(
        2,
        'Do each word all together before anyone tries it alone, and answer a slip by simply giving it again. Pupils who expect to fail at words then get it right first.',
      ),
      sensory(
        2,
        'Do this word work in the quietest place that you have, where pupils can see your mouth. Small differences between sounds vanish in background noise.',
      ),
      executive(
        1,
        'Use the same short routine for every word, and show it as pictures: say it, sound it, check it. Uncover one word at a time.',
      ),
    ],
  },
  {
    id: 'dictation',
    names: says('dictat\\w+|(?:spelling|vocab) (?:test|quiz)'),
    hints: says('spell\\w*|write'),
    size: 1,
    overrules: ['test', 'quiz', 'phonics'],
    moves: [
      literacy(
        3,
        'Dictate in short pieces, saying each twice, and give credit for every part of a word that is right. Offer fewer words on the same pattern to anyone who wants that.',
      ),
      anxiety(
        3,
        'Say before you dictate that you will repeat anything at the end, and that classmates will not see the result. Missing one word then does not spoil the rest.',
      ),
      executive(
        2,
        'Give numbered lines for the dictation, and have pupils whisper each item back before they write. It keeps the words in mind long enough to get them down.',
      ),
    ],
  },
  {
    id: 'translating',
    names: does('translate|decipher|decode'),
    hints: says('translat\\w+|code|into|cipher'),
    size: 2,
    moves: [
      literacy(
        3,
        'Set the text out large, with a blank line under each line and the key or word list right beside it. Pupils can then work out each piece without losing their place.',
      ),
      executive(
        2,
        'Work out the first line together, and leave the routine up: mark what you know, look up the rest, then check that it makes sense. Have pupils note each piece as they get it.',
      ),
      anxiety(
        1,
        'Say that gaps and guesses are expected in a first go at working this out. One unknown word then does not bring a pupil to a stop.',
      ),
      attention(
        1,
        'Give the text out a line or two at a time, for pupils to fetch as they work each out. The short trips keep a slow task moving.',
      ),
    ],
  },
  {
    id: 'map-work',
    names: anyOf(
      does('label|mark|locate|draw|colou?r|shade|plot|study|complete|use|find|trace', 'maps?|atlas\\w*'),
      says('grid ref\\w*|map ?work|map skills'),
    ),
    hints: says('maps?|atlas\\w*|globe|google earth|contours?'),
    size: 2,
    moves: [
      executive(
        2,
        'Do the first part of the map work together, and list the rest to tick off one at a time. Looking between the map and the task is where pupils lose their place.',
      ),
      literacy(
        2,
        'Say the names and terms for this map aloud, and list them in clear print for pupils to match or copy. Map words are unfamiliar and hard to sound out.',
      ),
      sensory(
        2,
        'Offer a larger sheet for the map work, and plain paper to cover the parts not in use. Crowded lines and colours are hard for some pupils to look at.',
      ),
      communication(
        1,
        'Let pupils answer by pointing or tracing on the map before they put it into words. Keep position words on show, with arrows.',
      ),
      attention(
        1,
        'Put a large map on the wall for pupils to walk up to and check their own work against. It gives a reason to move that leads back to the task.',
      ),
      anxiety(
        1,
        'Let pupils try the map work lightly in pencil, and say how exact it needs to be. Fear of putting something in the wrong place can stop them starting.',
      ),
    ],
  },
];
