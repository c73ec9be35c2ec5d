export interface Attempt {
  cue: RegExp;
  next: string;
}

export const MASKING: Attempt = {
  cue: /\b(?:(?:quiet|still|calm|good|listening) (?:hands|body|feet|mouth|sitting|looking)|hands (?:down|still|in (?:\w+ )?lap)|sit\w* (?:on (?:\w+ )?hands|nicely|properly|up straight)|(?:sit|keep|stay|be)\w* (?:\w+ )?still|eye[- ]contact|eyes on|look\w* at (?:me|us|the (?:teacher|speaker)|adults)|whole[- ]body listening|(?:stop|not|no)\b(?: \w+){0,2} (?:stim|flap|rock|hum|fidget|tic)(?:s|\w?ing)?\b)/i,
  next: 'Let this go, in every form. Hiding a need to move or look away uses up the attention that learning needs. Tell the student that it has ended.',
};

/** For any other coercion, which no change of form makes acceptable. */
export const COERCION_NEXT =
  'Let this go, and put nothing like it in its place. It adds pressure and leaves the difficulty where it was.';

/** What staff commonly try that should end, and why. */
export const TO_LET_GO: readonly Attempt[] = [
  {
    cue: /\b(?:restrain|holding (?:him|her|them)(?! hand)|carr(?:y|ied|ying) (?:him|her|them)|seclu|lock(?:ed|ing)|shut\w* (?:\w+ )?in\b|pinn)/i,
    next: 'Being held or shut in is frightening and raises the next alarm. Review each occasion with your safeguarding lead, and plan for space in its place.',
  },
  {
    cue: /\b(?:(?:los|miss|tak|took|remov)\w* (?:[\w'’]+ ){0,3}(?:break|play|recess|lunch|golden)|ke(?:pt|ep\w*) (?:\w+ )?in\b|stay\w* in\b|(?:finish|complet|catch|work)\w* (?:\w+ ){0,2}(?:at|in|during|through) (?:break|play|recess|lunch))/i,
    next: 'Breaks are when the student recovers, so give them back in full, whatever has happened.',
  },
  {
    cue: /\b(?:detention|sanction|consequence|punish|isolation|suspen|exclu|(?<!minute )warnings\b|zeros?\b|(?:sen[dt]\w*|mov\w+) (?:\w+ )?to (?:the )?back of the (?:line|queue)|report card|(?:office|discipline|behaviou?r) referral|^referrals?\b|write-?ups?|names? on (?:the )?board|ban(?:s|ned|ning)?\b|confiscat|(?:tak\w+|took) (?:\w+ ){0,3}away|took (?:the|his|her|their)\b|c[1-4]\b|clip\w* down|remov\w+ (?:\w+ )?(?:access|privileges?)|privileges|making \w+ (?:clean|tidy|redo|stay|finish|miss)|demerit|(?:rubbish|litter|yard|trash) (?:duty|pick)|community service|stand\w* (?:him|her|them) up|sit\w* (?:\w+ )?out|miss (?:the|out)|threat|(?:tardy|late) (?:slip|mark)|on report|(?:red|yellow) cards?|(?:writ\w+|giv\w+) lines|(?:tell\w*|told) (?:\w+ )?off)/i,
    next: 'Penalties leave the difficulty where it was. Set them aside for this pattern, and solve one problem together afterwards.',
  },
  {
    cue: /\b(?:sticker|reward|chart|token|points|dojo|prize|brib|incentive|contract)/i,
    next: 'An incentive cannot supply a missing skill or quieten a room, and missing it adds shame. Put that effort into removing one barrier.',
  },
  {
    cue: /\b(?:sen[dt]\w* (?:\w+ )?(?:out|to)|time[- ]?out(?! (?:card|pass))|remov\w+ from|(?:thinking|naughty|reflection) (?:chair|spot|step|room)|buddy class)/i,
    next: 'Being sent away may bring relief and shame together. Offer the relief earlier, as a break that the student chooses.',
  },
  {
    cue: /\b(?:limit|max|ration|only|cap)\w* (?:\w+ ){0,3}(?:nurse|toilet|bathroom|restroom|water|drinks?)\b/i,
    next: 'Lift the limit, and tell the student that you have. A need of the body cannot be rationed, and worry about running out adds to it.',
  },
  {
    cue: /\bcount\w* (?:down from|to) (?:\d|three|five|ten)/i,
    next: 'Being counted at adds pressure just when the student has least to spare. Say it once, then give quiet time.',
  },
  { cue: /\bignor/i, next: 'An unanswered message tends to get louder. Respond early and briefly to the need.' },
  {
    cue: /\b(?:(?:toilet|bathroom|restroom) (?:\w+ )?(?:limit|ban)|limit\w* (?:\w+ )?(?:toilet|bathroom)|(?:one|a|three|try a) bites?|(?:make|making|made) \w+ (?:eat|finish))/i,
    next: 'Let this go. Pressure about food or the toilet raises the worry and can harm health.',
  },
  {
    cue: /\b(?:(?:mak|made|forc)\w* \w+ (?:say sorry|apologi)|apology letter)/i,
    next: 'An apology on demand teaches little. Once all is calm, let the student choose a way to put things right.',
  },
  {
    cue: /\bhand[- ]over[- ]hand/i,
    next: 'Let this go, since being moved by someone else can be frightening. Do the task alongside, and let the student join when ready.',
  },
  MASKING,
];

/** How an attempt went, where that says more than what it was. */
export const OUTCOMES: readonly Attempt[] = [
  {
    cue: /\b(?:worse|disaster|backfired|escalat\w+)\b/i,
    next: 'Stop this. That it made things worse is a clue, so ask the student what it felt like.',
  },
  {
    cue: /\b(?:(?:wo|does|did)n['’]?t|will not|never|refuses? to) (?:use|wear|has$|does$)/i,
    next: 'Using it may feel too public, or be out of reach once stress is high. Keep it on offer, and design a quieter version together.',
  },
];

/** What staff commonly try that can help, and how to build on it. */
export const TO_BUILD_ON: readonly Attempt[] = [
  {
    cue: /\b(?:counsell?(?:or|ing)|elsa|mentor|social worker|psycholog|therap|check[- ]?ins?\b|key (?:adult|worker))/i,
    next: 'Keep this going. With the student’s agreement, share this plan with that person, so that it changes lessons too.',
  },
  {
    cue: /\b(?:pencil grip|slope|slant board|overlay|standing desk|chew(?:y|elry| toy| necklace)|putty|cushion)/i,
    next: 'Equipment helps only if it meets the need behind this. Ask the student, and leave it on offer if they like it.',
  },
  {
    cue: /\b(?:scrib(?:e|ing)|typing|speech[- ]to[- ]text|extra time|chunk\w*|(?:shorter|reduced|less) (?:tasks?|work\w*))\b/i,
    next: 'Offer this from the start of the task, so that the student does not have to struggle first to get it.',
  },
  {
    cue: /\b(?:calm|quiet|safe|sensory) (?:down )?(?:corner|space|area|room)|(?:break|exit|time[- ]?out) (?:card|pass)|(?:movement|sensory|brain) breaks?/i,
    next: 'Keep it, and offer it before the hard point. Asking for it mid-distress may be out of reach.',
  },
  {
    cue: /\b(?:timer|countdown|minute warning)/i,
    next: 'Counting down calms some students and alarms others. Ask which, and try ending at a natural stopping point.',
  },
  {
    cue: /\b(?:visual|(?<!revision )timetable|now and next|first.then|checklist|task (?:board|plan))/i,
    next: 'Keep it within the student’s reach, let them mark it off themselves and use it on easy days too.',
  },
  {
    cue: /\b(?:seat|mov\w+ (?:him|her|them|to|tables?|desks?)|sitting (?:him|her|them|at|next))/i,
    next: 'A new seat helps only if the place was the problem. Let the student test two spots and tell you the difference.',
  },
  {
    cue: /\b(?:fidget|wobble|ear defenders|headphones|weighted)/i,
    next: 'Ask the student whether it helps, offer a choice of two, and have it out before it is needed.',
  },
  {
    cue: /\b(?:(?:call|phon|ring|rang|email|contact|meet|met|sp[eo]a?k|talk|letter|note)\w* (?:\w+ )?(?:parents?|home|mum|mom|dad|family|carers?)|(?:parent|home)[- ](?:meeting|conference|school|call|contact))/i,
    next: 'Keep talking with the family: ask what helps at home, and share good moments too.',
  },
  {
    cue: /\b(?:remind|nag|prompt|telling|told|asking|explain|reason|talk(?:s|ed|ing)\b|talk(?= (?:to|with|about)|$)|chats?|conversation|reassur|redirect|lesson\b|restorative)/i,
    next: 'Words alone ask the student to do differently in the same conditions. Keep talks for hearing their view, and change the conditions first.',
  },
  {
    cue: /\b(?:prais|encourag)/i,
    next: 'Praise can feel like a spotlight. Try noticing one specific thing, in private.',
  },
  {
    cue: /\b(?:sentence starters?|writing frames?|word (?:bank|mat)|scaffold|graphic organi)/i,
    next: 'This helps with wording, so the block may lie elsewhere. Keep it available, and ask which part is hardest.',
  },
  {
    cue: /\b(?:planner|diary|agenda)/i,
    next: 'A record helps only if it is looked at in time. Tie it to one fixed moment, with an adult alongside at first.',
  },
  {
    cue: /\b(?:social stor|script)/i,
    next: 'Keep it if it explains and offers choices. It works best beside a real change in the setting.',
  },
  {
    cue: /\b(?:buddy|(?:chang|swap|mov)\w+ (?:the |his |her )?(?:groups?|partners?))/i,
    next: 'Different people help most when everyone’s part is clear. Ask the student who they find easiest, and why.',
  },
];
