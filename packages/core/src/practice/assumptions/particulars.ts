import { says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { ELDER, RELATIVE } from './words';

const CLOTHES =
  'wear\\w*|worn|dress\\w*|costumes?|cloth\\w+|outfits?|comes? (?:as|in)|shirts?|skirts?|suits?|trousers|pants|uniform|attire|shoes|ties?|vests?|hats?|jumpers?|p[ya]jamas|PJs|mufti';
const FOOD =
  'eat\\w*|ate|foods?|\\w*lunch\\w*|meals?|dinners?|breakfasts?|snacks?|diets?|calori\\w+|tast\\w+|drink\\w*|plates?|kai|sugar|cook\\w*|dish\\w*';

/** These findings speak of a particular thing, so the sentence must have it. The sorter knows only what a line is like. */
export const PARTICULARS: Readonly<Record<string, RegExp>> = {
  'culture-costume': says(`${CLOTHES}|head\\w+|feather\\w*|paint|faces?|wigs?|sombreros?|turbans?|towels`),
  costume: says(CLOTHES),
  'dress-smart': says(CLOTHES),
  'gendered-dress': says(`${CLOTHES}|leotards?|shorts|heels`),
  'eye-contact': says('eyes?|eyeballs?|look\\w*|gaze|star(?:e|ing)|track\\w*|SLANT|fac(?:e|ing)|watch\\w*'),
  hair: says('hair\\w*|braids?|locs|dread\\w+|afros?|cornrows|ponytails?|buns?|plaits?'),
  'skin-colour': says('skin\\w*|flesh|peach|nude|pink|faces?'),
  strobe: says('strob\\w+|flash\\w*|flick\\w+|lights?|lighting'),
  slur: says('slurs?|words?|terms?|language|uncensored|as written|names|insults?'),
  'baby-photo': says(
    'bab(?:y|ies)|photo\\w*|pic\\w*|born|birth|little|young\\w*|toddler|first|life|memor\\w+|heirloom|album|keepsake',
  ),
  'name-story': says('\\w*nam(?:e[sd]?|ing)|called'),
  renaming: says('\\w*names?|call\\w*|pronounce|say'),
  grandparents: says(`${ELDER}|grand\\w+|old\\w*|elder\\w*|pop|generations?`),
  'parents-jobs': says(`${RELATIVE}|home|grown[- ]ups?|adults?`),
  'home-on-show': says(
    'photo\\w*|pic\\w*|film\\w*|video\\w*|vlog\\w*|record\\w*|cameras?|clips?|tour|selfies?|webcams?|snap|view',
  ),
  'own-meals': says(FOOD),
  'eyes-shut': says('eyes?|blindfold\\w*|heads? down|sight|see\\w*|look\\w*'),
  'public-reading': says('read\\w*|popcorn|aloud|round[- ]robin|paragraph|page'),
  'spelling-marked': says('\\w*spel\\w+|SPaG|grammar|punctuation|errors?'),
  'body-on-show': says('weigh\\w*|measur\\w+|heights?|BMI|scales?|fat|waists?|mass|\\w+est|callipers'),
  'rich-examples': /[£$€\d]|\b(?:cost|price|buy|spend|budget|pay)/i,
};

export const hasItsParticulars = ({ id, cue }: Assumption, sentence: string): boolean =>
  PARTICULARS[id]?.test(sentence) !== false || cue?.test(sentence) === true;
