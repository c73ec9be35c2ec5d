import type { JobId } from './jobs';
import type { PieceId } from './pieces';

/** Something that a pupil must have to hand. It is listed when a job is of one of its kinds and has its words. */
interface Need {
  /** Only the first need of each sort is listed. */
  sort: string;
  kinds?: readonly (JobId | PieceId)[];
  /** `{it}` is whatever its group finds. */
  words?: RegExp;
  need: string;
}

const PROGRAM =
  /\b(PowerPoint|Scratch|Python|GarageBand|BandLab|Musescore|Excel|Sheets|Canva|Tinkercad|Minecraft|iMovie|Audacity|Photoshop|ArcGIS|Java|GitHub)\b/;

export const NEEDS: readonly Need[] = [
  { sort: 'device', words: PROGRAM, need: 'a charged device with {it}' },
  { sort: 'device', kinds: ['online', 'slides', 'code', 'watch', 'upload'], need: 'a charged device, and your login' },
  {
    sort: 'device',
    words: /\b(online|typed|type (?:it )?up|font|double[- ]spaced|spreadsheet|discussion board)\b/i,
    need: 'a charged device, and your login',
  },
  { sort: 'camera', kinds: ['record', 'video'], need: 'a device that can record' },
  { sort: 'camera', kinds: ['photo'], words: /\b(photo|picture)/i, need: 'a phone, tablet or camera' },
  {
    sort: 'text',
    kinds: ['read'],
    words: /\b(?:chapters?|pages?|act|scene)\b[^,.(]{0,14} (?:of|in|from) (\p{Lu}[^,.(]{1,40})$/u,
    need: 'your copy of {it}',
  },
  { sort: 'text', kinds: ['read'], need: 'what you are reading, in print or as audio' },
  {
    sort: 'text',
    words: /\b((?<!witness |interview )quot(?:es|ations)|text(?:ual)? evidence|this extract)\b/i,
    need: 'the text you are using',
  },
  { sort: 'text', words: /\b(book re(?:port|view))/i, need: 'the book' },
  { sort: 'sheet', kinds: ['paper'], need: 'the exam paper' },
  {
    sort: 'sheet',
    kinds: ['questions', 'comprehension'],
    words: /\b(pages? \d+(?: ?(?:[-–]|and|to) ?\d+)?)/i,
    need: 'the book with {it}',
  },
  { sort: 'sheet', kinds: ['questions', 'comprehension'], need: 'the questions' },
  {
    sort: 'papers',
    words:
      /\b(?:the|your|in|out|complete) ((?:reading|practice|test|sourcing|planning|cover|budget|graphic|knowledge) (?:log|record|diary|table|chart|sheet|organi[sz]er)|organi[sz]er|(?<!a )booklet|handout|template|mark scheme|rubric|checklist|word (?:bank|mat)|sketchbook|scrapbook|jotter|planner|textbook|workbook|notes|guide)\b/i,
    need: 'your {it}',
  },
  { sort: 'results', kinds: ['lab'], words: /(report|write.up)/i, need: 'your results and notes from the practical' },
  { sort: 'words', kinds: ['spellings'], need: 'your list of words' },
  { sort: 'words', kinds: ['memorise'], need: 'a copy of what you are learning' },
  { sort: 'notes', kinds: ['revise', 'essay'], need: 'your class notes' },
  {
    sort: 'sources',
    kinds: ['research', 'report', 'artist', 'slides', 'references'],
    need: 'books or websites to look things up in',
  },
  { sort: 'instrument', kinds: ['instrument'], need: 'your instrument and music' },
  { sort: 'person', kinds: ['survey'], need: 'people you know who are happy to be asked' },
  { sort: 'food', kinds: ['cook', 'kitchen'], need: 'the ingredients and kitchen things, checked for allergies' },
  { sort: 'adult', kinds: ['cook', 'heat', 'outing'], need: 'an adult to be with you' },
  { sort: 'pieces', kinds: ['sort'], need: 'the cards or pieces for the task' },
  { sort: 'cards', kinds: ['cards'], need: 'blank cards' },
  {
    sort: 'named',
    words:
      /(?<!than an? )\b(shoe ?box|cereal box|cardboard|(?:popsicle|lolly|craft) sticks|straws|tape|clay|weights|index card|postcard|tri-?fold board|(?:un)?lined paper|(?:grid|graph|squared) paper|protractor|atlas|dictionary|thermometer|stopwatch|calculator|ruler|apron|(?:green|red|purple) pen|colou?red pencils?|watercolou?rs?|acrylics?|charcoal|pastels?)\b/i,
    need: '{it}',
  },
  { sort: 'materials', kinds: ['model'], need: 'the materials and tools for what you are making' },
  { sort: 'equipment', kinds: ['experiment'], words: /\b(trials|experiment|investigat)/i, need: 'the equipment' },
  { sort: 'paper', words: /\b(A[23])\b/, need: '{it} paper' },
  { sort: 'glue', kinds: ['sort', 'pictures'], words: /\b(cut|glue|stick|paste|print)/i, need: 'scissors and glue' },
  { sort: 'highlighter', words: /^(highlight)\b/i, need: 'a highlighter' },
  { sort: 'graph', kinds: ['graph'], need: 'squared paper and a ruler, or an app that makes graphs' },
  { sort: 'drawing', kinds: ['artwork'], need: 'your art materials' },
  {
    sort: 'drawing',
    kinds: ['drawing', 'diagram', 'map', 'poster', 'comic', 'design', 'cover'],
    need: 'things to draw and colour with',
  },
  { sort: 'drawing', words: /^(colou?r)\b/i, need: 'things to colour with' },
];
