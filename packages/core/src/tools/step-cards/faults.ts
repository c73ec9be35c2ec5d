// What can be wrong with a card's wording, whatever the lesson.
import { isAffirming } from '../../safety/affirming';
import { namesDeclinedPractice } from '../../safety/declined';
import { ordersWrongdoing } from './wrongdoing';

const NOTHING_TO_SEE =
  /^(?:click here|hear th(?:is|at)|make it through|leave feeling|stop working$|work on (?:this|it) for a while|explain that|place (?:\w+ )?emphasis|find it (?:difficult|hard|easy)|\w+ (?:on )?(?:\w+day|tomorrow)$|track the (?:screen|board)|(?:note|notice|observe) that|think (?:about|that|it)|feel (?!the)|keep in mind|make sure|take (?:care|note)|come to|get to|get it\b(?! (?:checked|marked|signed))|start with|draw attention|pay attention|keep .* in mind|make use|use th(?:e|is) information$|find out for|work (?:on your own|alone|together)$|get (?:a sense|an idea|the idea)|develop an? (?:understanding|sense)|(?:look|sound) (?:like|different|similar)|succeed)\b/i;
// Shorthand that means something to the teacher and nothing to a child.
const CRYPTIC =
  /->|→|\w—\w| > \p{L}{3}|\p{Ll}{2}\. \p{Ll}|[a-z] ?\/|\p{L}{3} = \p{L}{3}|[:;][)(|]|::|\(\s*\)|\(the teacher\)|<.*>|https?:|\betc\b|\b(?:LO|SC|AfL|TA|KO|PV|LQ|ELL?s?|[LMH]A)\b/u;
// What is left when a label or an aside has been cut from the middle.
const BROKEN =
  / (?:the|an?) (?:in|the|per|on|to|and|from|at|about)\b(?!-| [b-z]\b)|^\w+[’']|^(?:Talk about with|(?:Listen to|Look at) the \w+ the|Open with|(?!Think)\w+ of)\b|\b(?:answering|saying|asking|showing|including|just|e\.g)$|=$| ! |^\w+ and (?:up|down|out)$|^\w{4,}ing | and (?:left|\w{3,}[^e]ed) (?:in|on|about) (?:the|an?)\b|^[^:]*; |^(?!Answer: |Solve: )[^"“'‘]*[a-z]{4}[.?!] [A-Z]/;
// A story's past tense, or a noun that was taken for a verb.
const NO_ORDER =
  /^(?:Became|Began|Bought|Brought|Came|Caught|Chose|Drew|Fell|Found|Gave|Got|Grew|Heard|Held|Kept|Knew|Lost|Made|Met|Ran|Said|Sat|Stood|Took|Told|Went|Wrote|(?!Shred|Embed)\w{2,}[^e\W]ed) |^\w+ (?:can|could|may|might|must|should|will|would) (?:also |not )?be |^(?!Help|Let|Make|Check|Say|Show|Pretend)\w+ [a-z]{3,}[^s\W]s (?:assume|require|seem|tend|depend|consist)\b|^\w+ (?:forms|plays|provides|involves|requires) an? (?!few|second)/;
const STOPS_SHORT = /\b(?:(?<!\b(?:word|using|use|and|or|with|you) )(?:must|should)|(?<=(?: \w+){3} )and (?:say|ask))$/;
const LEADS_THE_CLASS =
  /^Facili\w+|\b(?:pull|bring|call) them (?:back )?(?:together )?(?:to|for) an? [\w -]{0,15}discussion|^(?:Talk about|Discuss) the fact that|^Listen to the teacher introduce the [Aa]ctivity$/;
// The teacher's part, mentioned away from where it happens, would be a card out of order.
const OUT_OF_PLACE = /^(?:Watch|Listen to) the teacher .*\b(?:after|before|between) the\b/;
// The name of a game, but a child may take it literally.
const READS_AS_VIOLENCE =
  /^(?:beat|hit|kick|shoot|kill|punch|push|stab|cut|burn) (?:(?:the|your|a) (?:teacher|partner|friend|goalie|keeper)|yourself)\b|\b(?:cut|snip|trim|chop|slice|burn|heat|solder|staple|pierce|drill|saw|glue|sew)(?: off)? your (?:legs?|arms?|hands?|fingers?|thumbs?|feet|head|ears?|eyes?)\b(?! ?(?:print|shape|outline|puppet))/i;
// Shorthand for where a thing goes, which a child may take as where they go.
const READS_AS_CLIMBING =
  /(?:^|and |, )(?:stand|sit|climb|hang|jump|balance)(?: up)? (?:on|onto|from|off|out of) (?:\w+ ){0,2}(?:\w*sill|window|ledge|table|desk|shelf|radiator|counter|ceiling|roof)s?\b/i;
// Left in a card, these show that it still speaks about pupils, or to the teacher.
const WRONG_VOICE =
  /\b(?:(?<!(?:other|new|younger|older|for|of) )(?:students|pupils|learners|children)|(?:the|each|a) (?:student|pupil|learner|child)|I|we|my|me|our|^\w+ you|and you|^(?:Pass|Hand|Give) out|^(?:Give|Hand) (?:each|every) (?:group|pair|team|table|kid)|^(?:Tell|Ask) the class to|^Point out (?:that|how)|^Call on|^Confer with|^Check in (?:with|on) (?!your|a partner|the teacher)|^Circulate|^Stamp (?:the )?books|^(?:Save|Leave) (?:\w+ )?discussion|on (?:his|her) cards|for us$|^(?:Divide|Split|Gather|Bring|Stop|Walk|Lead) the class\b|^Collect (?:in|everything|(?:the )?(?:books|papers|sheets))|^(?:Get|Tell|Ask|Send|Challenge|Invite) them to|^Put them (?:with a partner|in \w+ (?:group|team)))\b/;

/** False for wording that is never shown, however well it ranks. */
export const isForPupil = (text: string): boolean =>
  !NOTHING_TO_SEE.test(text) &&
  !CRYPTIC.test(text) &&
  !BROKEN.test(text) &&
  !NO_ORDER.test(text) &&
  !STOPS_SHORT.test(text) &&
  !LEADS_THE_CLASS.test(text) &&
  !OUT_OF_PLACE.test(text) &&
  !WRONG_VOICE.test(text.replace(/["“].*["”]|(?<= )['‘].*['’]|: .*\?$/, '')) &&
  !/: .*\b(?:students|pupils|learners)\b/.test(text) &&
  !READS_AS_VIOLENCE.test(text) &&
  !READS_AS_CLIMBING.test(text) &&
  !ordersWrongdoing(text) &&
  isAffirming(text) &&
  !namesDeclinedPractice(text);
