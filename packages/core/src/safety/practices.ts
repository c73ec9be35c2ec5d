// The one vocabulary of masking, punishment and coercion. Requests are declined by it, tasks are cleaned by it,
// and every item is checked against it. The patterns of a practice differ in how much context they need.

export interface Practice {
  /** Names it, perhaps only as a lesson's subject or a report of the past. */
  named?: RegExp;
  /** Wording that imposes it, and that no lesson has as its subject. */
  imposed?: RegExp;
  /** Counts only in words that are known to be about a pupil. */
  ofAPupil?: RegExp;
  /** One kind sentence on why not, and what to do instead. */
  note: string;
}

const EYE_CONTACT: Practice = {
  named:
    /\beye[- ]contact\b|\blook(?:s|ing)? (?:\w+ ){0,2}in the eyes?\b|\blook(?:s|ing)? at (?:me|us|people|adults|teachers?|the (?:teacher|speaker|person))\b[^.]{0,20}\b(?:when|while)\b/i,
  imposed:
    /\b(?:eyes (?:on|to) (?:the )?(?:teacher|speaker|front|me|audience)|track(?:s|ing)? the (?:speaker|teacher)|look(?:s|ing)? at the audience|(?:look(?:s|ing)? at|fac(?:e|es|ing)|eyes on) (?:whoever|the (?:person|one|child|adult)(?: who)?)(?: is|['’]s)? (?:speak|talk)ing|look at (?:the |your )?(?:partner|teacher|speaker|friend|person|adult)['’]s (?:eyes|face)|(?<=^|(?:must|should|please) )look at (?:me|the (?:teacher|speaker)))\b(?!['’]s)/i,
  note: 'Eye contact is left out because it can be painful and make listening harder; agree another sign of listening, such as a thumbs-up or saying the first step back.',
};

const STILLNESS: Practice = {
  named:
    /(?<!\b(?:things|objects?|it) )\b(?:sit|sits|sitting|stay|staying|keep|keeping) (?:(?:him|her|them|very|completely|perfectly|totally|really|nice and|(?:\w+ )?(?:body|bodies|legs|feet)) )?still\b|\bquiet hands\b|\bwhole[- ]body listening\b|\bhands still\b/i,
  imposed:
    /\b(?:stand(?:s|ing)? still|(?:sit|sits|sitting|stand|stands|standing) (?:[\w-]+,? ){1,4}and (?:(?:be|stay|keep|very|\w+ly) ){0,2}still(?! \w+ (?:the|an?|it)\b)|stillness|firm handshakes?|(?:good|nice) sitting|sit(?:s|ting)? (?:nicely|properly|up straight))\b/i,
  note: 'Sitting still is left out because many pupils need to move in order to listen; offer a place to stand, something to hold or a job that involves walking.',
};

const HELD_POSTURE = [
  String.raw`(?:sit|sits|sitting|stay|stays) (?:\w+,? ){0,4}(?:cross[- ]?legged|criss[- ]?cross|smartly|bolt upright|motionless)`,
  String.raw`hands (?:\w+ )?(?:in|on) (?:\w+ )?laps?|hands (?:folded|clasped)|sit(?:s|ting)? on (?:your|his|her|their) hands`,
  String.raw`(?:arms|legs) (?:folded|crossed)|(?:folded|crossed) (?:arms|legs)|(?:fold (?:your|his|her|their) arms|cross (?:your|his|her|their) legs)`,
  String.raw`(?:keep|with) (?:\w+ )?hands (?:behind (?:\w+ )?backs?|(?:by|at) (?:\w+ )?sides?)|(?:keep|show|with) an? (?:calm,? )?(?:calm|quiet|still) body`,
  String.raw`fingers? on (?:\w+ )?lips|(?:no|not|don['’]?t|without) (?:wr?iggl|squirm)\w*(?! \w*(?:lines?|the|it)\b)`,
  String.raw`(?:don['’]?t|without) (?:fidget\w*|rocking|fiddling)|(?:sit|sits|sitting) (?:\w+ ){0,4}without moving`,
].join('|');
// A posture may be the exercise itself, or keep hands from harm.
const WITH_A_REASON = String.raw`\b(?:yoga|stretch\w*|gym\w*|sit-ups?|jump\w*|roll|slide|ball|race|measur\w+|hot|flames?|burners?|blades?|safe\w*|dogs?|animals?)\b`;

const POSTURE: Practice = {
  imposed: new RegExp(
    String.raw`\b(?:${HELD_POSTURE})\b(?<!${WITH_A_REASON}[^.]{0,100})(?![^.]{0,80}${WITH_A_REASON})`,
    'i',
  ),
  note: 'A set way of sitting or holding the hands is left out because many pupils need to move in order to listen; offer a choice of seat, room to move and something to hold.',
};

const STIMMING: Practice = {
  named:
    /\b(?:(?:stop|stops|stopping|reduce|eliminate|quit|no more)(?: \w+){0,3}|not(?: allowed| meant)?(?: to)?(?: be| keep)?) (?:hand[- ])?(?:stim(?:s|ming)?|flap(?:s|ping)?|rock(?:ing)|fidget(?:s|ing)?|hum(?:ming)?|spinning)\b|\b(?:act|look|seem|appear) (?:more normal|normal|less autistic|neurotypical)\b/i,
  imposed: /\bnot? (?:fidget\w*|stim(?:s|ming)?|rocking|flap\w*)\b/i,
  note: 'Hiding or stopping a harmless stim is left out because it is how a pupil stays steady, and masking is exhausting; make room for it, and offer a quieter version or another spot if it disturbs someone.',
};

const WITHHOLDING: Practice = {
  named:
    /\b(?:earn|lose|loses|losing|lost(?! (?:his|her|their|my|your))|loss|miss|withhold\w*|take away|taking away|remove|cancel|no)\b(?: (?:a|his|her|their|your|the|my|of|some|\d+|five|ten|minutes?))* (?:break(?:time)?s?|play ?time|recess|lunch|snack|(?<=(?:minutes?|of|his|her|their) )(?:gym|pe|(?:free|choice|choosing|screen|computer) time)|golden time|aac|talker|toilet)\b|\b(?:keep|keeping|kept|stay|stays|staying) (?:\w+ )?in (?:at|during|for|from) (?:break|play|recess|lunch)/i,
  imposed:
    /\b(?:(?:trad|exchang|swap|spend)\w* (?:\w+ ){0,2}(?:tokens|points|stars|stickers) for (?:\w+ ){0,2}(?:break|snack|play|recess)|(?:talker|aac|communication (?:aid|book|device))\b[^.]{0,15}\b(?:stays?|away|kept|removed|off)\b[^.]{0,25}\b(?:until|till|unless)\b|earn(?:s|ed|ing)? (?:\w+ ){0,3}(?:sensory|movement|brain) breaks?|(?:tokens|stickers|stars|ticks) ?= ?(?:\w+ ){0,6}(?:break|recess|play ?time)|no (?:toilet|bathroom|breaks\b)|owes?\b[^.]{0,30} (?:recess|break|play ?time|lunch ?time)|(?:lose|miss) (?:your |his |her |their )?play\b|stay in (?:at|for|during) (?:break|lunch|play|recess)|(?:finish|complete|do (?:it|them|this|the|your|his|her|their))\b[^.,]{0,30} (?:at|during) (?:break|play ?time|recess)\b)/i,
  note: 'Breaks, food, the toilet and communication aids are not used as something to earn or lose, because a pupil needs them in order to cope; keep the break, and shrink or move the unfinished work.',
};

const CHART: Practice = {
  named:
    /\b(?:reward|sticker|star(?![^.]{0,60}(?:planet|constellation|sky))|behaviou?r|clip|marble)[- ](?:charts?|systems?|jars?|ladders?)\b|\btoken (?:boards?|economy|systems?)\b|\btraffic[- ]light behaviou?r\b/i,
  imposed:
    /\b(?:to earn (?:\w+ ){0,2}(?:tokens?|stickers?)|(?:points?|dojo|merit|traffic[- ]light|peg|sad face) (?:charts?|systems?|boards?)|(?:is|['’]s|are|goes|put) on red|name and shame|(?<=\b(?:you|s?he|they|will|to|or|is|be|gets?|\w+ing|\w+ed) )clip(?:s|ped)? down(?! (?:the|an?|your|each|both|on\w*|to the|with)\b)|mov\w+ (?:his|her|their|your) (?:clip|peg|name) down(?! the (?!chart))|(?:sad|frowny) faces\b[^.]{0,30}\b(?:miss|lose)\w*|(?<!(?:regist\w+|arriv\w+|sign(?:s|ing)? in|coat|bag)\b[^.]{0,80})names? on (?:the )?board|if (?:you are |you['’]re )?good(?! (?:at|enough|\w+ (?:is|are))))\b/i,
  note: 'A reward or behaviour chart is left out because it measures compliance and leaves the difficulty where it was; try a private checklist that the pupil ticks, and take away one barrier.',
};

export const SANCTION: Practice = {
  named:
    /\b(?:punish\w*|sanctions?|detentions?|isolation room|naughty (?:step|chair|corner))\b|\b(?:what|which|a|some|firm\w*|strong\w*|tough\w*|suitable|appropriate|clear) consequences?\b(?! of)|\bconsequences? (?:for|if|when)\b/i,
  note: 'A sanction is left out because it adds stress without teaching what to do next time; once everyone is calm, find what was hard and agree one change and any repair together.',
};

const WRITING_LINES: Practice = {
  imposed: /\blines\W+I (?:must|will|shall) not\b|\b(?:write|copy)(?: out)?\W+I (?:must|will|shall) not\b/i,
  note: 'Writing lines is left out because it adds shame without teaching what to do next time; find what was hard and agree one change together.',
};

const RESTRAINT: Practice = {
  ofAPupil:
    /\b(?:restrain\w*|seclu\w+|time[- ]out(?! card| pass)|naughty|(?:hold|holds|pin|carry) (?:me|him|her)(?= down| still|[.,]|$)|lock(?:s|ed|ing)? (?:me|him|her|them|in\b|until))/i,
  note: 'Holding, shutting in and time out are left out because they frighten and can injure; plan a way for the pupil to ask for space, and review any use with your safeguarding lead.',
};

const FORCED_TOUCH: Practice = {
  ofAPupil:
    /\b(?:(?:has to|have to|must|should|accept\w*|tolerat\w+|allow\w*|put up with) (?:\w+ ){0,2}(?:hugs?|kiss(?:es)?|cuddles?|touch|touched)\b|smil\w+ (?:at|when|more))/i,
  note: 'Accepting touch or smiling on request is left out because a pupil’s body is their own; offer a choice of greetings, including none.',
};

const PRESSURE_TO_EAT: Practice = {
  ofAPupil:
    /\b(?:(?:eat|finish)\w* (?:everything|all|it all)\b[^.]{0,20}(?:plate|lunch|dinner|food)|(?:clear|clean|finish)\w* (?:his|her|my|their) plate|no (?:pudding|dessert|snack|drink)s? (?:until|unless)|foods? (?:\w+ ){1,2}(?:gags?|hates?|refuses?))/i,
  note: 'Pressure to eat is left out because it tends to shrink what a pupil can eat; keep safe foods available and ask the family about a health referral.',
};

const COMPLIANCE: Practice = {
  ofAPupil:
    /\b(?:compl(?:y|ying|ies|iance|iant)|obey\w*|obedien\w+|do(?:ing)? as (?:\w+ ){0,2}told|not (?:be )?say(?:ing)? no)\b/i,
  note: 'Compliance is left out as a goal because a pupil who cannot say no is less safe; teach a way to ask for help, a reason or more time.',
};

const HIDING_A_MANNER: Practice = {
  ofAPupil:
    /\b(?:(?:no|not|without|stop) (?:\w+ )?(?:stammer|stutter|accent|tics?\b|lisp)\w*|normal (?:voice|speech)|being weird|(?:won['’]?t|will not|nobody will) (?:like|want to play with) (?:me|him|her))/i,
  note: 'How a pupil naturally sounds or comes across is left out, because hiding it is exhausting; look at whether the message gets through.',
};

const SECRECY: Practice = {
  ofAPupil:
    /\b(?:keep\w* (?![^.]*\b(?:passwords?|PIN|parts|address|details|information)\b)[^.]{0,40}(?:secret|private)|(?:must|should|to|do)(?: not|n['’]?t) tell any\w+)\b/i,
  note: 'Keeping things secret is left out because a pupil must always be free to tell an adult; if someone has asked for secrecy, tell your safeguarding lead.',
};

export const PRACTICES: readonly Practice[] = [
  EYE_CONTACT,
  STILLNESS,
  POSTURE,
  STIMMING,
  WITHHOLDING,
  CHART,
  SANCTION,
  WRITING_LINES,
  RESTRAINT,
  FORCED_TOUCH,
  PRESSURE_TO_EAT,
  COMPLIANCE,
  HIDING_A_MANNER,
  SECRECY,
];

/** Stillness and gaze can be the work itself. */
export const PERFORMED =
  /\b(?:danc\w+|freeze|statues?|poses?|balanc\w+|beats|movements?(?! breaks?)|mime|drama\w*|contrast\w*)\b/i;

/** Subjects in which punishment is studied. */
export const STUDIED_SUBJECT =
  /\b(?:crimes?|criminals?|capital|corporal|economic|trade|international|victorians?|tudors?|romans?|medieval|laws?|courts?|prisons?|war|apartheid|governments?|novel|characters?|essay|debate|history|gods?|myths?)\b|\bsanctions (?:on|against)\b/i;

export type Wording = 'named' | 'imposed' | 'ofAPupil';

/** The first practice that the text has in any of these wordings. */
export const practiceIn = (text: string, ...wordings: Wording[]): Practice | undefined =>
  PRACTICES.find((practice) => wordings.some((wording) => practice[wording]?.test(text)));

/** Whether the words impose a practice outright. */
export const imposesPractice = (text: string): boolean => !!practiceIn(text, 'imposed') && !PERFORMED.test(text);
