// These kinds name particular things, such as a clock or a café, so the teacher's words must show that the lesson has them.
import type { Kind } from '../topic';

const opening = (words: string) =>
  new RegExp(
    String.raw`(?<!\p{L})(?:${words
      .trim()
      .split(/\s*\|\s*/)
      .join('|')})`,
    'iu',
  );

const SHOWN_BY: Record<string, RegExp> = {
  ordering:
    opening(`order(?!s)|caf[eéf]|restaurant|shop|siopa|buy|market|march[eé]|menu|ticket|booking|bakery|price|cost|
    waiter|customer|ask\\w* for|voudrais|quisiera|möchte|vorrei`),
  'giving-opinions': opening(
    'opinion|like|dislik|prefer|favou?rite|j.aime|j.adore|gusta|encanta|prefiero|gern|piace|maith liom|hoffi|suki',
  ),
  'daily-routine': opening('routine|rutina|time|clock|day|heure|hora|uhr|spät|tagesablauf'),
  'finding-the-way': opening('direction|way|left|map|où est|dónde'),
  'with-time':
    opening(`clock|(?<!(?:in|keep|keeping) )time(?!s table)|schedule|half past|quarter (?:past|to)|duration|how long|analog|digital|[ap]\\.?m\\b|
    24|seconds|minutes (?:and|to|into|past)|hours (?:and|to|into)`),
  'with-a-calendar': opening('calendar|days?\\b|week|month|date'),
  'with-money': opening(`money|coin|change|pric|cost|shop|pay|spend|dollar|cent|pound|pence|euro|budget|notes|bills|buy|
    [£$€]|\\d+[pc]\\b`),
  'with-percentages': opening(
    'per ?cent|%|interest|discount|tax|VAT|GST|tips?\\b|mark-?up|multiplier|depreciat|sale|profit',
  ),
  'with-angles': opening('angle|acute|obtuse|protractor|degree|bearing|turn|theorem|trig|parallel|sine|cosine'),
  proving: opening('(?:dis)?pro[ov]|show that|justif|congruen'),
  summarising: opening('summar|(?:main|central|key) (?:idea|point)|gist|pr[eé]cis'),
  newspaper: opening('news|headline|journalis|article|report|press|front page'),
  letters: opening('letter|e-?mail|postcard|message|invit|note|writ\\w* to'),
  scripts: opening('script|play|scene|stage|screen|dialogue|podcast|radio|monologue'),
  poems: opening(
    'poe[mt]|sonnet|stanza|verse|ballad|haiku|rhym|lyric|odes?\\b|limerick|kenning|acrostic|cinquain|rap\\b|spoken word|slam',
  ),
  printing: opening('\\w*print|lino|stamp|block|collagraph|etch'),
  clay: opening('clay|pot|ceramic|coil|slab|glaz|kiln'),
  painting: opening('paint|\\w*colou?r|acrylic|brush|wash|tint|tone|mix|gouache|tempera'),
  sewing: opening('sew|\\w*stitch|embroider|appliqu|needle|fabric|felt|textile|seam|hem|button'),
  cooking: opening(
    'cook|bak|food|recipe|dish|meal|kitchen|ingredient|mak|prepar|chop|knife|knead|dough|fry|boil|sauce|soup|salad|bread|pastry|scone|home ec',
  ),
  growing: opening(
    'grow|sow|plant|seed|garden|soil|compost|prun|graft|cutting|harvest|crop|farm|agricultur|horticultur|animal|livestock|feed|groom',
  ),
  spreadsheets: opening('spreadsheet|excel|sheets|formula|cell|sum\\b|\\w*lookup'),
  swimming: opening('swim|\\w*stroke|crawl|freestyle|div(?:e|ing)|pool|water|float|aquatic|scull|butterfly|glid'),
  singing: opening('sing|song|choir|chor|round|vocal|voice|harmon|waiata|canon|unison|carol|anthem'),
  voting: opening('vot|elect|ballot|referend|democra|campaign|first past|MMP|part(?:y|ies)'),
};

export const hasParticulars = ({ id }: Kind): boolean => id in SHOWN_BY;

export const isBackedBy = ({ id }: Kind, words: string): boolean => SHOWN_BY[id]?.test(words) ?? true;
