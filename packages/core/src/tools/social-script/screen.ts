// What may go into a script. It never tells a child about their unwanted behaviour, and never promises.
import type { Situation } from '../../practice/situations/situation';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { wordCount } from '../../text/words';
import type { Said } from './roles';

const ABOUT_BEHAVIOUR =
  /\b(?:hit(?:s|ting)?|kick\w*|bit(?:es|ing)|scream\w*|shout\w*|worr(?:ies|y)|nervous|afraid|frightened|overwhelm\w*|(?:doesn['’]t|does not) (?:understand|like(?<!can [^.]{0,40}))|swear\w*|thr[oe]w\w*|(?<!wall |chair )push(?:es|ing)(?! (?:the |a )?wall)|grab\w*|snatch\w*|melt ?downs?|refus\w+|(?<!war )cr(?:ies|ied|ying)|melts? down|ballistic|gags|retch\w*|steal\w*|cheats|weird|babyish|wets? (?:him|her)self|arrested|ehcp|asd|r[ua]ns? (?:off|away|out(?! of (?!the|class|school|lesson))|into)|bolts?|hid(?:es)?|struggl\w+|upset|angry|anxious|worried|scared|terrified|panic\w*|hates?|behav\w+|can['’]?t cope|distress\w*|disrupt\w*|autis\w+|adhd|diagnos\w+|rude|(?<!not |n['’]t )in trouble|only (?:at|during) (?:break|lunch|play)|last time|instead of holding|script (?:for|about|to)|story about|be good|(?:happy|proud|sad|cross) (?:when|if))\b|\bmakes? (?:\w+ ){1,2}(?:happy|proud|sad)\b/i;
const UNSAFE =
  /\b(?:(?:hit|fight|push)\w* (?:\w+ )?back|stand up to|ignor\w+|(?:keep|is) (?:it )?(?:a )?secret|(?:not|never|n['’]t) (?:to )?tell|tales|just (?:joking|playing|a joke)|tak(?:e|es|ing) (?:\w+ ){1,2}time|finish\w*|(?:stay|wait|remain)\w* (?:inside|behind|in the class\w*|until)|go(?:es)? back|fetch|collect|hid(?:e|ing)|lift\b|elevator|(?:not|never|isn['’]t) (?:a )?real|only a (?:drill|practice))\b/i;
const SURE = { fact: 0.5, unsafe: 0.5, safe: 0.1 };
// A list of unsafe advice can never be whole, so a script about safety takes only what is known to be harmless.
const WHEN_WHERE_WHO =
  /\b(?:meet\w*|lines? up|(?:go|goes|sit|sits|walks?) (?:out )?(?:to|in|by)|announc\w+|^about \d+ min\w*|know which day|tell us when|(?:walks?|be|stays?) with|(?:tell|talk to|find) (?:M(?:rs?|s|iss)|an adult|any|the|his|her)|(?:on|next|this) (?:\w+day|week)|tomorrow|sounds? like|lasts?|(?:takes|does|calls) the (?:register|roll)|on duty|on the floor|lights (?:go|will)|\d(?:am|pm)|(?:alarm|siren|signal|bell|exit|office|room) is)\b|^\w+day\b/i;
const SEEN_IN_A_DRILL =
  /\b(?:\d+ ?(?:min|sec)\w*$|(?:rattl|check|tr[yi]|knock)\w* (?:on )?(?:the )?(?:door|handle)|(?:alarm|siren|bell)s? (?:rings?|goes|sounds?|beeps?)|loud|noisy|crowded|flash\w*|strobe|high[- ]vis|fire ?(?:fighters?|engine|truck)|police|(?:really|actually) shake|no (?:coats|bags)|leave (?:\w+ )?(?:coats?|bags?|everything))/i;
/** Right when sheltering, and dangerous in a fire. */
const A_WAY_TO_SHELTER =
  /\b(?:lights? off|doors? (?:is |gets |will be )?locked|blinds|drop\b|cover\b|hold(?: on)?$|under (?:the |our |his |her )?(?:desk|table)|kneel|crouch|hands (?:over|on))/i;
const A_WAY_TO_SAFETY =
  /\b(?:walk|go|move|head|climb|evacuate|leave)(?:e?s)?\b[^.]{0,40}\b(?:hill|high(?:er)? ground|inland|field|oval|courts?|playground|yard|car park|exit|gate|(?:assembly|muster|evacuation|safe) (?:point|area|zone|place))\b/i;
const A_WAY_TO_ANOTHER_FLOOR =
  /\b(?:walk|go|move|head|climb)(?:e?s)?\b[^.]{0,40}\b(?:(?:up|down)stairs|(?:top|upper) floor|basement|shelter)\b/i;
/** From the evacuation plan of a pupil who cannot use the usual way. */
const OWN_WAY_TO_SAFETY = /\b(?:refuge (?:point|area)|area of refuge|evac\w* chair|ramp)\b/i;
const GIVES_LEAVE = /\b(?:can|may|could|allowed|optional|have to|need to|stay\w*|if s?he)\b/i;
const A_COMFORT =
  /\b(?:ear ?(?:defenders|plugs|muffs)|headphones|holding|fidget|teddy|toy|cards?|pass|warning|knowing|buddy|friend|M(?:rs?|s|iss)|adult|breath\w*|counting|chew\w*|pictures?|drawing|writing|squeez\w+|squishy|putty|lap pad|weighted|stress ball|next to|timer|hood up|end of the row)\b/i;
// Kindly meant, but nobody can be sure of it, and a script that turns out false is not trusted again.
const A_PROMISE =
  /\b(?:(?:won['’]?t|will not|doesn['’]?t|does not|not going to|never) (?:\w+ )?(?:hurt|feel|be (?:scary|loud|hard|sad)|happen again|leave|die|go away)|nothing (?:bad|to (?:worry|be|fear))|no need to (?:worry|be)|painless|promise\w*|(?:will|['’]ll|going to) (?:all )?(?:be (?:\w+ )?(?:fine|ok|okay|alright|fun|easy|great|better|safe|happy|kind|nice)|love|enjoy|like|have (?:\w+ )?fun|get better|make (?:\w+ ){0,3}friends|win|pass)|(?:gone|went) to sleep|just sleeping)\b/i;
// Rehearsed in the first person, what a pupil hopes or believes becomes a promise too.
const A_BELIEF =
  /\b(?:(?<!(?:not|n['’]t|makes?|making) )(?:certain|sure|convinced|positive|confident|adamant)(?= (?:that|s?he|it|they|the|his|her|of|to (?:win|get|be))\b|$)|determined to|(?:set|counting) on (?:being|getting|winning)|(?:hoping|expecting) (?:to|for|that|s?he)|thinks|believes|reckons|assumes|expects (?:to|that|s?he)|hopes|insists|heart set|in (?:his|her) (?:mind|head),? (?:s?he|it)|s?he(?: has|['’]s)? (?:already )?decided|(?:tell(?:s|ing)|told) every\w+ (?:that )?s?he|s?he (?:just |already )?(?:says|knows) (?:that )?(?:s?he|it)(?:['’]ll| will|(?:['’]s| is) (?:going|getting))|definitely (?:be|get|win))\b/i;

const A_BARGAIN =
  /\b(?:earns?|(?:sticker|star|prize|reward|treat|token|points?) (?:for|if|when|each time)|clean plate|no (?:pudding|dessert|treat|play)\b[^.]{0,20}\b(?:if|unless|until))\b/i;
const A_DIAGNOSIS = /\bhas (?:(?:ARFID|OCD|PDA|ODD|SPD|DLD|FASD|PTSD)\b|an? (?:\w+ )?(?:disorder|disability))/i;
const A_LINK = /\b(?:https?:|www\.|AI (?:tools?|models?|systems?|assistants?)\b)/i;

const WHO_THE_PUPIL_IS =
  /^(?:\d{1,2}|(?:y(?:ea)?r?|grade|gr|p|s|aged?) ?\d{1,2}|\d{1,2}(?:\w\w (?:grader?|class|year)| ?y\/?o| years? old)|non-? ?(?:verbal|speaking)|EAL|ELL|(?:s?he )?(?:uses a wheelchair|has an? (?:PEEP|IEP|EHCP))|(?:limited|minimal) \w+)$|^(?:s?he(?:['’]s| is) (?:only |very |quite |a )*(?:\d{1,2}\b(?!\w| on| in line)|in (?:year|grade) \d+$|bright|literal|verbal|non-?\w+|\w+ reader)|(?:s?he )?(?:reads (?:at|well|fluently)|takes (?:\w+ )?literally))|\breading (?:age|level)\b|^(?:(?:mostly|mainly) (?!in |at |on |near )|worse\b|(?:usually |only )?happens\b.*\b(?:when|if|most)|(?:all )?staff (?:all )?(?:know|aware)$|please|keep it|make it|don['’]t (?:say|mention|tell))\b/i;

/** Said for the sake of whoever writes the script. */
export const onlyDescribesThePupil = (note: string): boolean => WHO_THE_PUPIL_IS.test(note);

const ABOUT_OTHERS =
  /^(?:(?:some|the|other|lots of) )?(?:people|audience|crowd|actors?|adults|grown-ups|teachers|parents|babies|baby|everyone|coach|referee|instructor|dogs?)\b(?!.*\b(?:him|her|his|because|when s?he|if s?he)\b)/i;

const isAboutBehaviour = (text: string) => ABOUT_BEHAVIOUR.test(text) && !ABOUT_OTHERS.test(text);

export const isFitForScript = (text: string): boolean =>
  !A_LINK.test(text) &&
  !A_BARGAIN.test(text) &&
  !A_DIAGNOSIS.test(text) &&
  !A_PROMISE.test(text) &&
  !A_BELIEF.test(text) &&
  !isAboutBehaviour(text) &&
  !isLeftOut(text) &&
  isAffirming(text);

export function isFitForSafetyScript({ words, chance }: Said, { id, inOrder }: Situation): boolean {
  const shelters = [A_WAY_TO_SHELTER, A_WAY_TO_ANOTHER_FLOOR].some((way) => way.test(words));
  if (inOrder && OWN_WAY_TO_SAFETY.test(words) && !/\b(?:lift|elevator)\b/i.test(words)) return isFitForScript(words);
  if (!isFitForScript(words) || UNSAFE.test(words)) return false;
  if (inOrder && !shelters && SEEN_IN_A_DRILL.test(words) && !GIVES_LEAVE.test(words)) return true;
  if (chance('unsafe') >= SURE.unsafe && wordCount(words) > 2) return false;
  if (shelters) return inOrder === true && (id !== 'evacuation' || /\bears\b|downstairs/.test(words));
  // Leave to do something else is where unsafe advice hides, so the sorter's word is not enough for that.
  const isPlainFact = chance('fact') >= SURE.fact && chance('unsafe') < SURE.safe && !GIVES_LEAVE.test(words);
  const kinds = [WHEN_WHERE_WHO, A_COMFORT, ...(inOrder ? [SEEN_IN_A_DRILL, A_WAY_TO_SAFETY] : [])];
  return kinds.some((kind) => kind.test(words)) || (isPlainFact && id !== 'not-safe' && id !== 'body-safety');
}

/** A sentence that is partly unfit may still have a clause to keep. */
export const clausesToKeep = (line: string): string[] =>
  isFitForScript(line) && !/ and \w+ (?:has never|needs|wants|thinks|finds)\b/.test(line)
    ? [line]
    : line.split(
        /,? (?:and|but|so|because) (?=(?:he|she|they|we|it|there|the|is|gets|\w+ (?:has|is|needs|gets|finds|wants))\b)/,
      );

/** Literally true, with no orders. */
export const soften = (text: string): string =>
  text
    .replace(/\b(?:must|should) always be\b/g, 'will usually be')
    .replace(/\b(must|should) always\b/g, '$1')
    .replace(/\b(?:must|should)(?: not|n['’]t)\b/g, 'will try not to')
    .replace(/\bshould (?=be back|be (?:over|finished|done)|take|last|arrive)/g, 'will probably ')
    .replace(/\b(?:must|should)\b/g, 'will need to')
    .replace(/(?<!not |n['’]t |was |were |here is |here are |can )\balways\b(?! on (?:a |the )?lea)/g, 'usually');
