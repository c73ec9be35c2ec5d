import type { EffortId } from './efforts';
import type { JobId } from './jobs';

/**
 * One stage of a big piece: its effort, usual minutes and words, where `{it}` is the piece's noun.
 * It is left out when the teacher sets a job of the kind that it names.
 */
export type Stage = readonly [effort: EffortId, minutes: number, text: string, unlessSet?: JobId];

/** A kind of work that needs stages. Its key is a label of the assignment-parts sorter. */
export interface PieceKind {
  /** Prose is written from start to end. A collection is put together from parts. A build is one thing, added to. */
  form: 'prose' | 'collection' | 'build';
  /** What teachers call it. The stages fit only if one of these was typed, or the sorter is sure. */
  nouns: RegExp;
  /** What to call it when none of those was typed. */
  noun?: string;
  prepare: readonly Stage[];
  opening?: Stage;
  /** The bulk of the work. Parts that the teacher lists take its place. */
  body: readonly Stage[];
  finish: readonly Stage[];
  /** The step for one listed topic or part. */
  part: string;
  /** What each counted paragraph holds. */
  paragraph?: string;
  /** Said only where the teacher has given no more than the piece's name. */
  done: string;
}

const READ_BACK: Stage = ['improving', 5, 'Read your {it} through, and fix anything that is unclear.', 'edit'];
const FIND_FACTS: Stage = ['finding', 15, 'Gather what you need to know for your {it}, as short notes.', 'research'];
const LAY_OUT: Stage = ['planning', 5, 'Plan where each part of your {it} will go.', 'plan'];
const WRITE_PART = 'Write this part of your {it}: {part}.';
export const ADD_PART = 'Add this to your {it}: {part}.';

export const PIECE_KINDS = {
  writing: {
    form: 'prose',
    nouns: /\b(?:description|script|monologue|guide|instructions|explanation|recommendation|statement)\b/i,
    prepare: [['planning', 5, 'List what you want to say in your {it}, and number it in order.', 'plan']],
    opening: ['writing', 6, 'Write the opening of your {it}.'],
    body: [['writing', 18, 'Write the main part of your {it}, one idea at a time.']],
    finish: [['writing', 6, 'Write the end of your {it}.'], READ_BACK],
    part: WRITE_PART,
    done: 'It has an opening, a main part and an end, and you have read it through.',
  },
  essay: {
    form: 'prose',
    nouns: /\b(?:essay|research paper|comparison|answer|analysis|response)\b/i,
    noun: 'answer',
    prepare: [['planning', 9, 'Plan your main points, and note the evidence for each one.', 'plan']],
    opening: ['writing', 7, 'Write an introduction that gives your main idea.'],
    body: [
      ['writing', 12, 'Write your first main point, with its evidence and what that shows.'],
      ['writing', 12, 'Write your second main point, with its evidence and what that shows.'],
      ['writing', 12, 'Write the rest of your points, each with its evidence.'],
    ],
    finish: [['writing', 7, 'Write a conclusion that sums up your answer.'], READ_BACK],
    part: WRITE_PART,
    paragraph: 'one point, its evidence, and what that shows',
    done: 'It has an introduction, points with evidence, and a conclusion.',
  },
  argument: {
    form: 'prose',
    nouns: /\b(?:essay|argument|editorial|exposition|opinion piece)\b/i,
    prepare: [['planning', 7, 'Write down your view, and list your reasons for it.', 'plan']],
    opening: ['writing', 6, 'Write an opening that says what your view is.'],
    body: [
      ['writing', 10, 'Write your strongest reason, with a fact or an example.'],
      ['writing', 16, 'Write your other reasons, each with a fact or an example.'],
    ],
    finish: [['writing', 6, 'Write an ending that says what the reader should think or do.'], READ_BACK],
    part: WRITE_PART,
    paragraph: 'one point, with a fact or an example',
    done: 'It gives your view, your reasons and an ending.',
  },
  story: {
    form: 'prose',
    nouns: /\b(?:story|myth|fable|legend|narrative|tale|sequel|chapter|(?:new|alternative) ending)\b/i,
    prepare: [['planning', 7, 'Plan the start, middle and end of your {it}, in a few words each.', 'plan']],
    opening: ['writing', 9, 'Write the start of your {it}: who is there, and where.'],
    body: [
      ['writing', 10, 'Write the part that leads up to the biggest moment.'],
      ['writing', 10, 'Write the biggest moment.'],
    ],
    finish: [['writing', 8, 'Write how your {it} ends.'], READ_BACK],
    part: WRITE_PART,
    done: 'It has a start, a middle and an end, and you have read it through.',
  },
  letter: {
    form: 'prose',
    nouns: /\b(?:letter|email|postcard|reply)\b/i,
    prepare: [['planning', 4, 'List what your reader needs to hear, in order.', 'plan']],
    opening: ['writing', 5, 'Start your {it}: greet your reader, and say why you are writing.'],
    body: [['writing', 18, 'Write the main part of your {it}, one point at a time.']],
    finish: [['writing', 4, 'Write a closing line, and sign off.'], READ_BACK],
    part: WRITE_PART,
    done: 'It has a greeting, your message and a sign-off.',
  },
  recount: {
    form: 'prose',
    nouns: /\b(?:(?:diary|journal) entry|diary|recount|narrative|memoir|essay|blog post)\b/i,
    prepare: [['planning', 5, 'List the main things that happen in your {it}, in order.', 'plan']],
    opening: ['writing', 6, 'Write the opening of your {it}: where and when it starts.'],
    body: [['writing', 18, 'Write what happened, in order, with thoughts and feelings.']],
    finish: [['writing', 6, 'Write an ending that looks back on what happened.'], READ_BACK],
    part: WRITE_PART,
    done: 'It tells what happened in order, with thoughts and feelings.',
  },
  article: {
    form: 'prose',
    nouns: /\b(?:article|report)\b/i,
    prepare: [['planning', 6, 'Note the who, what, where and when for your {it}.', 'plan']],
    opening: ['writing', 8, 'Write a headline, and a first paragraph with the main facts.'],
    body: [['writing', 18, 'Write the rest of the details, one point to a paragraph.']],
    finish: [['writing', 5, 'Write a closing paragraph.'], READ_BACK],
    part: WRITE_PART,
    done: 'It has a headline, the main facts first, and then the details.',
  },
  review: {
    form: 'prose',
    nouns: /\b(?:review|report)\b/i,
    prepare: [
      ['planning', 6, 'Note the main things about what you are reviewing, and what you thought of them.', 'plan'],
    ],
    opening: ['writing', 5, 'Write an opening that names what your {it} is about.'],
    body: [
      ['writing', 13, 'Write a short summary for someone who does not know it.'],
      ['writing', 11, 'Write what you thought of it, with reasons and an example.'],
    ],
    finish: [READ_BACK],
    part: WRITE_PART,
    done: 'It has a short summary and your opinion, with reasons.',
  },
  talk: {
    form: 'prose',
    nouns: /\b(?:speech|talk|presentation)\b/i,
    noun: 'talk',
    prepare: [['planning', 8, 'List the main points of your {it}, in order.', 'plan']],
    opening: ['writing', 6, 'Write an opening that gets your listeners interested.'],
    body: [['writing', 16, 'Write your main points, the way you would say them.']],
    finish: [
      ['writing', 5, 'Write an ending that your listeners will remember.'],
      ['practising', 8, 'Practise your {it} with a timer, alone or with someone you choose.', 'rehearse'],
    ],
    part: WRITE_PART,
    done: 'You have an opening, your main points and an ending, and have practised them.',
  },
  project: {
    form: 'collection',
    nouns: /\b(?:booklet|anthology|portfolio|scrapbook|magazine|project)\b/i,
    prepare: [FIND_FACTS, ['planning', 6, 'List the parts of your {it}, in the order you will do them.', 'plan']],
    body: [
      ['making', 18, 'Make the first part of your {it}.'],
      ['making', 30, 'Make the other parts of your {it}, one at a time.'],
    ],
    finish: [],
    part: ADD_PART,
    done: 'Each part on your list is made, and they are together in order.',
  },
  report: {
    form: 'collection',
    nouns: /\b(?:fact (?:file|sheet)|case study|biography|report)/i,
    prepare: [FIND_FACTS, ['planning', 6, 'Sort your notes into the parts of your {it}.', 'plan']],
    body: [
      ['writing', 6, 'Write an opening that says what your {it} is about.', 'opening'],
      ['writing', 12, 'Write the first section of your {it}, from your notes.'],
      ['writing', 22, 'Write the other sections of your {it}, one at a time.'],
    ],
    finish: [],
    part: WRITE_PART,
    done: 'It has an opening, and facts in your own words, sorted into sections.',
  },
  lab: {
    form: 'collection',
    nouns: /\b(?:report|write-up|proposal)\b/i,
    prepare: [],
    body: [
      ['writing', 6, 'Write what you set out to find, and what you predicted.'],
      ['writing', 12, 'Write the method, as numbered steps.', 'method'],
      ['figuring', 12, 'Set out your results, with their units.', 'table'],
      ['writing', 10, 'Write a conclusion that says what your results show.', 'ending'],
    ],
    finish: [],
    part: WRITE_PART,
    done: 'It says what you tested, how you did it, your results and what they show.',
  },
  poster: {
    form: 'collection',
    nouns: /\b(?:poster|leaflet|brochure|infographic|one.pager|display|board|flyer|pamphlet|advert|chart)\b/i,
    prepare: [['finding', 10, 'Gather the facts or ideas for your {it}, as short notes.', 'research'], LAY_OUT],
    body: [
      ['writing', 18, 'Write the heading and the words for your {it}.'],
      ['making', 14, 'Add pictures that help to explain it.', 'pictures'],
    ],
    finish: [],
    part: ADD_PART,
    done: 'It has a heading, words and pictures that someone else can follow.',
  },
  slides: {
    form: 'collection',
    nouns: /\b(?:slideshow|presentation|slides|powerpoint)\b/i,
    noun: 'slides',
    prepare: [FIND_FACTS, ['planning', 6, 'Set up your slides, with a heading on each.', 'plan']],
    body: [
      ['making', 14, 'Put your main points on the first half of the slides.'],
      ['making', 14, 'Put your main points on the rest of the slides.'],
    ],
    finish: [],
    part: 'Put this on your slides: {part}.',
    done: 'Each slide has a heading and a few short points.',
  },
  artist: {
    form: 'collection',
    nouns: /\b(?:spread|sheet|page)\b/i,
    prepare: [['finding', 12, 'Look up the artist and their work, and make short notes.', 'research'], LAY_OUT],
    body: [
      ['writing', 15, 'Write about the artist, and what you notice in their work.', 'paragraph'],
      ['making', 20, 'Add examples of their work.', 'pictures'],
    ],
    finish: [],
    part: ADD_PART,
    done: 'It shows the artist’s work, with facts and your own view.',
  },
  comic: {
    form: 'build',
    nouns: /\b(?:comic|storyboard|strip|picture book)\b/i,
    prepare: [['planning', 7, 'Note what each picture in your {it} will show.', 'plan']],
    body: [
      ['drawing', 14, 'Draw the first half of the pictures.'],
      ['drawing', 14, 'Draw the rest of the pictures.'],
      ['writing', 9, 'Write the words that go with each picture.'],
    ],
    finish: [],
    part: ADD_PART,
    done: 'The pictures and words are in order, and someone else can follow them.',
  },
  video: {
    form: 'build',
    nouns: /\b(?:video|podcast|advert|animation|trailer|documentary|vlog|broadcast|retelling|voice note)\b/i,
    noun: 'piece',
    prepare: [['planning', 8, 'List the parts of your {it}, in order.', 'plan']],
    body: [['writing', 16, 'Note down what goes in each part, as a script to follow.']],
    finish: [
      ['practising', 8, 'Practise your {it} from start to end.', 'rehearse'],
      ['recording', 14, 'Record your {it}.', 'record'],
      ['improving', 6, 'Play your {it} back, and save the version you want to keep.'],
    ],
    part: 'Add this to your script: {part}.',
    done: 'It is recorded, saved and plays from start to end.',
  },
  model: {
    form: 'build',
    nouns: /\b(?:model|diorama|costume|mask|mobile|puppet|bridge|tower|boat|kite)\b/i,
    prepare: [
      ['planning', 6, 'Sketch how your {it} will look.', 'plan'],
      ['brief', 5, 'Collect your materials. Ask an adult about any sharp or hot tools.'],
    ],
    body: [
      ['making', 20, 'Make the main part of your {it}.'],
      ['making', 15, 'Add the smaller parts and details to your {it}.', 'content'],
    ],
    finish: [],
    part: ADD_PART,
    done: 'It holds together, and has all of its main parts.',
  },
  design: {
    form: 'build',
    nouns: /\b(?:game|invention|product)\b/i,
    prepare: [['planning', 9, 'Sketch two rough ideas, and circle the one you like best.', 'plan']],
    body: [['making', 24, 'Make the full version of your {it}, from your best idea.']],
    finish: [],
    part: ADD_PART,
    done: 'Someone else can tell what it is and how it works.',
  },
  code: {
    form: 'build',
    nouns: /\b(?:game|quiz|website|app|animation|program)\b/i,
    prepare: [['planning', 5, 'List what your {it} must do, in order.', 'plan']],
    body: [
      ['coding', 10, 'Code the first thing on your list, and run it.'],
      ['coding', 20, 'Code the rest of your {it}. Run it after each change.'],
    ],
    finish: [],
    part: ADD_PART,
    done: 'It runs from start to end, and is saved.',
  },
  perform: {
    form: 'build',
    nouns: /\b(?:melody|dance|routine|scene|sequence|composition|role play|piece)\b/i,
    noun: 'piece',
    prepare: [['other', 7, 'Try out a few ideas, and keep the ones you like.', 'plan']],
    body: [
      ['making', 12, 'Make up the first half of your {it}, and note it down.'],
      ['making', 12, 'Make up the second half of your {it}, and note it down.'],
    ],
    finish: [['practising', 8, 'Go through your {it} from start to end.', 'rehearse']],
    part: ADD_PART,
    done: 'You can go through it from start to end.',
  },
} satisfies Record<string, PieceKind>;

export type PieceId = keyof typeof PIECE_KINDS;
