// Alternatives that many cues share, in regular-expression syntax.

export const OWN = 'your|their|my|our';
export const YOU = 'you|they|we|I';
export const KIDS = 'students?|pupils?|children|child|chn|learners?|kids';
export const EVERYONE = `everyone|everybody|(?:every|each|all(?: the)?) (?:${KIDS}|person|member)|the whole class`;
export const PARENT = '(?:mum|mom|mam|mummy|mommy|mammy|mother|dad|daddy|father)s?';
export const RELATIVE = `${PARENT}|parents?|grandparents?|family|families|relatives`;
export const ELDER =
  '(?:great[- ]){0,3}(?:grand(?:parent|mother|father|ma|pa|d?ad)s?|gran|grann(?:y|ies)|nann?as?|nan|abuel[ao]s?|koro|kuia|ancestors?)';
/** Those whose lives a lesson asks about. */
export const THEIRS = '(?:your|their)(?: own)?';
export const BRING = 'brings?|bringing|sends? in|brought';
export const AT_HOME = 'homework|HW|h/w|at home|home learning|tonight|over the weekend';
export const FEAST = 'christmas|xmas|easter|thanksgiving|halloween';
/** A rule that keeps pupils safe must never be offered back as a choice. */
export const SAFETY_RULE = 'fire (?:drill|alarm)s?|evacuat\\w+|lockdown|seat ?belts?|life ?jackets?';
/** In a list of things, or in pupils' hands, the same sticks are for making something. */
export const NAME_STICKS =
  '(?<!\\b(?:gets?|take|\\d+) )(?:lolly|lollipop|popsicle|equity|name) ?sticks(?!,| (?:and|\\+|to (?:make|build)))';
