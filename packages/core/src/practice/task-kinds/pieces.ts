import type { TaskKindId } from './kinds';

/** A piece of work that is big enough to have parts or stages. */
export interface Piece {
  /** Singular, as a pattern. */
  nouns: string;
  verb: string;
  minutes: number;
  /**
   * prose: runs on from an opening to an ending. sections: is written under headings. page: is laid out to be looked
   * at. object: is made first and added to after. set: is nothing but the work listed for it.
   */
  form: 'prose' | 'sections' | 'page' | 'slides' | 'spoken' | 'object' | 'code' | 'set';
  /** The kind whose usual steps are true of every such piece. */
  stages?: TaskKindId;
  /** It gives information that has to be found first. */
  needsFacts?: boolean;
}

type Row = readonly [nouns: string, verb: string, minutes: number, Piece['form'], TaskKindId?, 'facts'?];

// prettier-ignore
const ROWS: readonly Row[] = [
  ['(?:persuasive|argumentative|opinion) (?:essay|text|piece|writing|article)|editorial|exposition', 'Write', 45, 'prose', 'persuasion'],
  ['essay|DBQ|extended (?:response|answer)|(?:research|term|position) paper', 'Write', 50, 'prose', 'essay'],
  ['story|narrative|myth|fable|fairy ?tale|legend of', 'Write', 40, 'prose', 'story'],
  ['letter|e-?mail', 'Write', 25, 'prose', 'letter'],
  ['(?:diary|journal) entry|recount|memoir|personal narrative|(?:personal|reflective) essay|eyewitness account', 'Write', 28, 'prose', 'recount'],
  ['(?:news|newspaper) (?:article|report|story)|front page', 'Write', 35, 'prose', 'news'],
  ['(?:setting|character) description|descriptive (?:piece|writing)', 'Write', 12, 'prose'],
  ['poem|sonnet|ballad|rap|song', 'Write', 22, 'prose', 'poem'],
  ['play ?script', 'Write', 35, 'prose', 'script'],
  ['script|monologue|blog(?: post)?|(?:magazine|feature) article|manifesto|personal statement', 'Write', 30, 'prose', 'any-writing'],
  ['(?:book|film|movie) (?:review|report)|review', 'Write', 30, 'sections', 'review'],
  ['(?:lab|practical|prac|experiment) (?:report|write[- ]?up)', 'Write', 50, 'sections', 'lab-report'],
  ['write[- ]?up|proposal|CV|resum[eé]|business plan|(?:training|fitness|meal) (?:programme|program|plan)', 'Write', 40, 'sections'],
  ['(?:information|non-chronological|research|country|animal|state) report|biography|case study|information text', 'Write', 45, 'sections', 'report', 'facts'],
  ['report', 'Write', 45, 'sections', 'any-writing'],
  ['fact ?(?:file|sheet)|(?:artist )?research page|artist (?:study|page)|infographic', 'Make', 35, 'page', 'poster', 'facts'],
  ['poster|leaflet|brochure|pamphlet|flyer|travel guide|one-pager|lapbook', 'Make', 35, 'page', 'poster', 'facts'],
  ['(?:tri-?fold|display|poster|fair|bristol) board|backboard|tri-?fold|(?:page|scrapbook) spread|web ?page|web ?site|Google Site', 'Make', 40, 'page'],
  ['comic(?: strip)?|graphic novel', 'Make', 35, 'object', 'comic'],
  ['mind ?map|concept map', 'Make', 18, 'page', 'mind-map'],
  ['presentation|power ?point|slide ?show|slide deck|Google Slides|slide pitch', 'Make', 40, 'slides', 'presentation', 'facts'],
  ['speech', 'Write', 35, 'spoken', 'any-writing'],
  ['instructions', 'Write', 22, 'prose', 'instructions'],
  ['talk|oral|pitch|oral presentation', 'Prepare', 30, 'spoken', 'talk'],
  ['podcast(?: episode)?|video|film|vlog|documentary|animation|stop[- ]motion|trailer|commercial|PSA', 'Make', 45, 'spoken', 'recording'],
  ['model|diorama|replica', 'Make', 45, 'object', 'model'],
  ['board game', 'Make', 50, 'object', 'any-making'],
  ['(?:Python|Scratch|computer|micro:bit)(?: \\w+){0,2} (?:program|game|project)|(?:Python|Scratch) \\w+|program|app', 'Make', 40, 'code', 'program'],
  ['project', 'Do', 90, 'set', 'project', 'facts'],
  ['anthology|portfolio|folio|scrapbook|magazine|investigation', 'Do', 60, 'set'],
];

export const PIECES: readonly Piece[] = ROWS.map(([nouns, verb, minutes, form, stages, facts]) => ({
  nouns,
  verb,
  minutes,
  form,
  stages,
  needsFacts: facts !== undefined,
}));
