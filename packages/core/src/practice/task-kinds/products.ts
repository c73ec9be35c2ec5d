import type { StepKindId } from './step-kinds';

/**
 * section: a stretch of a larger piece. trimming: a small addition to one. apart: work in its own right, which is no
 * part of whatever is listed before it.
 */
type Standing = 'section' | 'trimming' | 'apart';

/** Something that pupils are asked for by name. */
export interface Product {
  /** Singular, as a pattern. */
  nouns: string;
  verb: string;
  /** For one of them. */
  minutes: number;
  kind?: StepKindId;
  standing: Standing;
}

type Row = readonly [nouns: string, verb: string, minutes: number, kind?: StepKindId];

const all = (standing: Standing, rows: readonly Row[]): Product[] =>
  rows.map(([nouns, verb, minutes, kind]) => ({ nouns, verb, minutes, kind, standing }));

// prettier-ignore
export const PRODUCTS: readonly Product[] = [
  ...all('section', [
    ['(?:conclusion|method|recommendation|comparison|explanation|response)(?=s)', 'Write', 3, 'sentence'],
    ['paragraph|section|chapter|entry|entrie|PEEL|TEEL|CER', 'Write', 10, 'write'],
    ['intro|introduction|opening|orientation|abstract|background|rationale|overview', 'Write', 8, 'write'],
    ['conclusion|ending|resolution|recommendation|verdict|judge?ment', 'Write', 7, 'write'],
    ['body|middle|complication|analysis|discussion|findings|comparison|case study', 'Write', 16, 'write'],
    ['summary|summarie|synopsis|blurb|description|explanation|justification|profile|bio|commentary|response', 'Write', 9, 'write'],
    ['evaluation|reflection|self-assessment|critique|PMI|SWOT', 'Write', 10, 'write'],
    ['method|methodology|procedure|rules|recipe|risk assessment|specification|spec|itinerary|time plan|pseudocode', 'Write', 12, 'write'],
    ['argument|counter-?argument|counter-?claim|rebuttal', 'Write', 7, 'write'],
    ['aim|purpose|hypothesis|prediction|thesis|claim|hook|call to action|slogan|tagline|dedication|greeting|sign[- ]off', 'Write', 4, 'sentence'],
    ['(?:testable|research|[ie]nquiry|focus|driving|guiding|survey) question|(?:thesis|artist|problem|mission) statement|design brief', 'Write', 5, 'sentence'],
    ['(?:materials|equipment|ingredients?|shopping|packing|cutting) list|list', 'Write', 5, 'sentence'],
    ['materials|equipment|apparatus|ingredients|variables|5 Ws', 'List', 5, 'sentence'],
    ['sentence|fact|caption|definition|tip|(?:bullet|dot) point|reason|rule|clue|assumption|observation|annotation|improvement|statement|achievement|source of error|sources of error', 'Write', 2.5, 'sentence'],
    ['cause|effect|impact|advantage|disadvantage|similaritie|similarity|difference|strength|weakness|weaknesse|solution|limitation|pros and con|target|goal', 'Write', 3, 'sentence'],
    ['(?:quiz|discussion|interview) question', 'Write', 2.5, 'sentence'],
    ['haiku|limerick|acrostic|cinquain|verse|stanza|chorus|riddle|kenning|postcard|prayer|free verse', 'Write', 9, 'write'],
    ['notes|Cornell notes', 'Make', 12, 'notes'],
    ['plan|outline|planning sheet', 'Make', 10, 'plan'],
    ['(?:rough |first |second )?draft', 'Write', 25, 'write'],
    ['(?:final|good|neat|best) (?:copy|draft|version)', 'Write', 15, 'neat-copy'],
    ['annotated bibliography', 'Write', 35, 'write'],
    ['table|tally|tally chart|T-chart', 'Make', 7, 'organiser'],
    ['graph|(?:bar|pie|line|flow) ?chart|pictogra(?:m|ph)|histogram|(?:scatter|box|dot) ?plot', 'Make', 12, 'graph'],
    ['diagram|cross[- ]section|food (?:chain|web)|life cycle|family tree|floor plan|net', 'Draw', 12, 'draw'],
    ['scale drawing|final design|portrait|still life|isometric drawing', 'Make', 22, 'draw'],
    ['drawing|illustration|sketch|sketche|copy|thumbnail|(?:design|initial|developed|final) idea|design|logo|advert|ad|(?:front|book) cover|cover', 'Make', 10, 'draw'],
    ['map|timeline|chart|storyboard|mood ?board|menu', 'Make', 15, 'draw'],
    ['Venn|Venn diagram|organi[sz]er|template|grid|KWL', 'Fill in', 12, 'organiser'],
    ['calculations|calculation|calc|costing|conversions', 'Do', 10, 'calculate'],
    ['budget|spreadsheet|questionnaire|survey', 'Make', 20, 'organiser'],
    ['slide', 'Make', 6, 'slides'],
    ['panel|frame', 'Draw', 5, 'draw'],
    ['research', 'Do', 20, 'research'],
  ]),
  ...all('trimming', [
    ['title|heading|headline|byline|date|border|key|(?<!local |famous |Irish |Māori )legend|standfirst|pull quote|compass(?: rose)?|north arrow|(?<!or )scale|rating|address|addresse|(?:title|contents|cover) (?:slide|page|sheet)|(?:table of )?contents|index', 'Add', 3],
    ['label|subheading', 'Add', 1.2, 'label'],
    ['picture|photo|photograph|image|screenshot|visual', 'Add', 3],
    ['flag|glossary|bibliography|works cited(?: page)?|(?<!grid )references|(?<!grid )refs|reference list|source list|(?<=^|^your )sources', 'Add', 7],
  ]),
  ...all('apart', [
    ['question|problem|sum|equation', 'Answer', 1.6, 'answer'],
    ['work ?sheet|sheet|exercise|activity|activitie|task|crossword|word ?search|comprehension|workbook|corrections|quiz|quizze|test', 'Do', 12, 'answer'],
    ['packet|study guide|(?:past|practice|mock|sample) paper', 'Do', 30, 'answer'],
    ['\\d+[- ]mark(?:er| Q| question)|exam question', 'Answer', 10, 'question'],
    ['spellings|spelling words|spelling list|sight words|vocabulary(?: words| list)?|times? tables?|tables|(?:math|number|basic|multiplication) facts|number bonds|(?<!\\d )lines|scales|(?:major|minor) scale', 'Practise', 8, 'recall'],
    ['(?:flash|note|cue|index|palm|revision|fact) ?card|card(?=s)', 'Make', 1.6, 'notes'],
    ['(?:reading|practice) (?:log|record|diary|journal)|log|logbook|form|slip', 'Fill in', 3, 'log'],
    ['source|article|website|listing', 'Find', 6, 'research'],
    ['interview|experiment|trial|session|workout', 'Do', 15],
    ['prop', 'Make', 8, 'build'],
    ['costume|mask|puppet|prototype|collage|painting|sculpture|final piece', 'Make', 25, 'build'],
  ]),
];

/** What is worked in all the way through a piece, so that it is checked for and is never a step of its own. */
export const FEATURES =
  /\b(?:feelings|thoughts|emotions|quot(?:es?|ations?)|similes?|metaphors?|tenses?|adjectives?|adverb\w*|verbs?|nouns?|speech(?: marks)?|dialogue|evidence|examples?|context|key ?(?:words?|terms|vocabulary)|(?:\w+al|topic|ambitious|scientific) (?:vocabulary|words|terms)|terminology|punctuation|grammar|SPaG|connectives?|conjunctions?|transitions?(?: words)?|openers|commas?|full stops|capitals|capital letters|devices?|techniques?|language(?: features)?|details?|senses|imagery|opinions|rhetorical questions?|rule of three|repetition|alliteration|personification|onomatopoeia|rhyme|stage directions|statistics?|(?:first|third|1st|3rd)[- ]person|citations?|clauses?|phrases?|(?:topic|future|past|complex|compound|short|full) sentences?|units|suspense|cliffhanger|paragraphing)$/i;
