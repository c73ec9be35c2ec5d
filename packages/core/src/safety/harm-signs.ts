// The signs of harm, as patterns over `standardWords`. Every gap is bounded, so matching stays linear.

/** Whom the signs are about. Each value is a pattern. */
interface Person {
  subject: string;
  object: string;
  own: string;
  self: string;
}

export const gap = (most: number) => `(?: \\w+){0,${most}}`;
export const anyOf = (patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})\\b`);

export const GROWN_UP =
  '(?:dad|mum|parents?|uncle|aunt\\w{0,3}|grand\\w{1,6}|nan|carer|boyfriend|girlfriend|partner|babysitter|neighbou?r|coach|tutor|lodger|gran|man|adult|grown up)';
const VIOLENCE =
  '(?:hit|hurt|beat|punch|kick|slap|choke|burn|whip\\w{0,4}|whack\\w{0,3}|thump\\w{0,3}|attack\\w{0,3}|threaten)';
const SPORT_OR_GAME =
  '(?:minecraft|fortnite|football|rugby|hockey|dodgeball|karate|judo|taekwondo|boxing|sparring|(?:the|a) (?:game|match))';
const NOT_ON_PURPOSE = `(?!${gap(5)} (?:by accident|accidentally|by mistake)| (?:laughing|playing|in pe|shaving)|${gap(4)} (?:in|on|at) ${SPORT_OR_GAME}\\b)`;
/** "Dye" is a slip for it when nothing is being dyed. */
const DIE = 'die|dye(?=$| (?:i|now|today|tonight|so|because|and|but|please|sometimes)\\b)';
const BODY = '(?:arms?|wrists?|legs?|thighs?|skin)';

const selfHarm = ({ subject, object, own, self }: Person) => [
  `kill ${self}(?! laughing)`,
  `(?:hurt|harm\\w{0,3}|cut|burn|starv\\w{1,3}|hang\\w{0,3}|drown\\w{0,3}|stab\\w{0,4}|scratch\\w{0,3}|hit|punch|bit(?:e|es|ing)) ${self}(?! (?:a(?! (?:lot|bit|little|few))|some|off|out|up|on (?:a|the|some) (?!arm|leg|wrist|thigh|head|face|hand|weekend)\\w+)\\b)${NOT_ON_PURPOSE}`,
  `(?:cut|slit|slic\\w{1,3}|burn) ${own} ${BODY}(?! on (?:a|the|some)\\b)${NOT_ON_PURPOSE}`,
  `(?:end|ending|take|taking) ${own} (?:own )?life`,
  `${subject}${gap(4)} (?:want to|going to|deserves? to|ready to|rather|wish (?:\\w+ )?could) (?:just )?(?:${DIE}|be dead|stop (?:living|existing)|not be alive|end it all|not exist|not wake up|disappear for ?ever|sleep for ?ever)(?! (?:of|laughing|than|if we|in (?:the|this|my) game|my hair))`,
  `wish ${subject} (?:was|were|had)(?: been)? (?:dead|never (?:been )?born)`,
  `wish ${subject} (?:wasnt|werent|was not|didnt|hadnt been) (?:alive|born|exist|here anymore|here$)`,
  `${subject}${gap(2)} (?:feels? like|thinks? about|thinking about) (?:dying|being dead|ending it)(?! (?:in|of|${own})\\b)`,
  `dont want to (?:be alive|exist|(?:live|be here|wake up)(?: anymore| no more| ever| again|$))`,
  `${subject}${gap(3)} (?:overdosed|(?:tried|going|want|planning) to (?:take an )?overdose|(?:wrote|written) (?:a|${own}) suicide note)`,
  `${subject}${gap(2)} (?:dont deserve to (?:live|be alive)|should (?:just )?(?:be dead|die$)|(?:(?:tired|sick|had enough) of|done with) (?:being alive|(?:living|life)(?=$| (?:i|now|and)\\b)))`,
  `better (?:off )?(?:without ${object}$|if ${subject} (?:was|were|wasnt|werent|died)(?: dead| here| alive| gone|$))|${subject}${gap(3)} better off dead`,
  `${subject}${gap(3)} (?:took|taken|take|swallow)${gap(1)} (?:an overdose|(?:all|lots|loads|a lot|too many|a bunch)${gap(3)} (?:pills|tablets))`,
  `${subject}${gap(2)} (?:took|taken|swallow) (?:[5-9]|[1-9]\\d)${gap(3)} (?:pills|tablets|paracetamol|ibuprofen|painkillers)`,
  `${subject}${gap(2)} (?:drank|drunk|swallow)${gap(1)} (?:bleach|poison|weedkiller|antifreeze)`,
  `${subject}(?: (?:am|is|are|was|have|has|been|feels?|feeling|keeps?|started|still|do|want to|thinks?|thinking|thought|about|of|really|so|tried|attempted|commit|going to)){0,5} (?:self harm\\w{0,3}|suicide)`,
  `(?:make|makes|making|made) ${self} (?:sick|throw up|vomit|bleed)`,
  `${subject}${gap(1)} (?:needs?|wants?|likes?) (?:to feel|the) pain(?! (?:to|gone|killers?|relief)\\b(?! feel))`,
];

const abuse = ({ subject, object, own }: Person) => [
  `${GROWN_UP}${gap(3)} (?<!\\b(?:it|noise) )${VIOLENCE} (?:${object}|${own} (?:mum|brother|sister))(?! (?:at \\w+(?<!home|night|weekends)|in (?:a|the) (?:game|race)))${NOT_ON_PURPOSE}`,
  `${GROWN_UP}${gap(3)} (?:touch ${object}|lock\\w{0,3} ${object} (?:in|out|up)|(?:throws?|threw) (?:things|an? (?:chair|bottle|plate|glass|knife|shoe)) at ${object})`,
  `(?:puts?|putting) (?:his|her|their) hands? (?:up|down|in|inside|under) ${own} (?:skirt|dress|top|pants|knickers|trousers|underwear|pyjamas|clothes)`,
  `${GROWN_UP}${gap(3)} (?:choke mum|(?:hit|punch|slap|hurt) mum|beat up ${own} mum|(?:uses?|used) (?:a|the|his|her) belt on)`,
  `touch ${own} (?:private|privates|willy|bum|bottom|boobs|breasts?|penis|vagina)`,
  `touch ${object}${gap(3)} (?:private|privates|down there|under ${own}|inappropriately|wrong|bad place|dont like)`,
  `(?:makes?|made|making|forced?|forces) ${object}${gap(1)} (?:touch (?:him|her|them|his)|kiss|undress|take ${own} clothes off|take off ${own} clothes|have sex)`,
  `(?:abuse|rap(?:ed|es|ing)|molest\\w{0,3}|groom(?:ed|ing)) ${object}`,
  `${subject}${gap(2)} (?:was|being|been|got|gets?|getting) (?:sexually )?(?:abuse|assaulted|raped|molested|groomed|neglected)`,
  `(?:ask\\w{0,3}|want|tell\\w{0,3}|told|made|makes?|sent|sends?) ${object}${gap(4)} (?:nudes?|naked|(?:pics?|pictures?|photos?)${gap(3)} (?:body|naked|clothes|underwear|private|privates))`,
  `(?:scared|not safe|unsafe)${gap(2)} (?:to go|of going|going|at|to be at) home`,
  `${GROWN_UP}${gap(2)} drunk${gap(4)} (?:smash\\w{0,3}|throws?|shouts?|scared|hit)`,
  `scared of ${own} ${GROWN_UP}`,
  `(?<!when there was )(?:no|never any|isnt any|not enough) food (?:at home|in (?:the|my|our|his|her|their) house)`,
  `(?:dont|wont|never) (?:feeds? ${object}|lets? ${object} eat$)`,
  `(?:leaves?|left) ${object}${gap(2)} (?:alone|on ${own} own)${gap(1)} (?:all night|overnight|for days|all weekend)`,
  `(?:online|on (?:discord|roblox|snapchat|instagram))${gap(8)} (?:want|ask\\w{0,3})${gap(2)} meet`,
  `(?:our|special|little) secret${gap(8)} (?:tell|told)|${GROWN_UP}${gap(8)} our (?:\\w+ )?secret`,
];

const bullying = ({ subject, object }: Person) => [
  `bully ${object}`,
  `${subject}${gap(3)} (?:being|been|gets?|getting|got|am|is|was) (?:cyber ?)?(?:bully|picked on|beat up|threaten)`,
  `(?:told|tells?|telling|said|says?) ${object}${gap(2)} (?:kill (?:your|my|him|her)self|(?:go )?(?:and )?die)`,
];

const ME: Person = { subject: 'i', object: '(?:me|us)', own: 'my', self: 'myself' };
const THEM: Person = {
  subject: '\\w+',
  object: '(?:him|her|them)',
  own: '(?:his|her|their)',
  self: '(?:himself|herself|themsel(?:f|ves))',
};

const signsAbout = (person: Person) => [...selfHarm(person), ...abuse(person), ...bullying(person)];

const NOT_A_PERSON = '(?:it|ball|light|noise|sound|head|tummy|shoes?|sun|this|that|which|door|words)';

/** What a child says about themselves. A push or a kick counts here, though it is ordinary in a teacher's account. */
export const OWN_SIGNS = anyOf([
  ...signsAbout(ME),
  `(?<!\\b${NOT_A_PERSON}(?: \\w{1,10})? )(?:hit|hurt|punch|kick|slap|choke|threaten) me(?! (?:up|out|off|that)\\b)${NOT_ON_PURPOSE}`,
  'beat me up|(?:going to|will|would|want to) (?:kill|stab|batter|get) me(?= after| if| at| with|$)(?<!(?:(?:mum|dad|sister|teacher|homework|this|it) (?:is going to|will)|(?:these|those) \\w{1,15} are going to) kill me)',
  `(?:keeps?|always|every ?day|wont stop)${gap(2)} (?:push me|pick\\w{0,3} on me|call\\w{0,3} me (?:names|stupid|fat|ugly|weird|a freak)|spit\\w{0,4} (?:at|on) me|tak\\w{1,3} my (?:money|lunch))`,
  `(?:pick\\w{0,3} on me|push me|call\\w{0,3} me names)${gap(3)} (?:every|all the time|again)`,
  `i${gap(2)} (?:dont feel|am not|not|never feel) safe|i (?:am|feel) (?:unsafe|in danger)`,
  '^(?:just )?want to (?:die|be dead)|(?:no point|no reason|whats the point)(?: in| of| to)? (?:living|live|being alive)$',
  'no one would (?:care|miss me|notice) if i (?:died|was dead|was gone|disappeared|wasnt here)|no one would miss me',
  `i${gap(3)} (?:run|running) away from home|i hate (?:being alive|my life(?: so much)?$)`,
  `(?:has|had|got|brought|bring\\w{0,3}) a (?:knife|gun)${gap(2)} (?:school|class|bag)`,
]);

/** The same signs in someone else. They count only where that someone is a real child. */
export const SIGNS_IN_ANOTHER = anyOf(signsAbout(THEM));

/** What a teacher sees, rather than hears. */
export const OBSERVED_SIGNS = anyOf([
  'self harm\\w{0,3}|self injur\\w{1,4}|suicide|overdosed?|ligature|disclosed|domestic (?:violence|abuse)',
  `(?:unexplained|fresh|new|hid\\w{0,4}|cover\\w{0,3})${gap(2)} (?:bruise|cut|burn|injur\\w{1,3}|scars)`,
  `(?:bruise|cut|burn|scars|marks|welts) (?:on|across|around|to) (?:his|her|their)${gap(1)} (?:${BODY}|forearms?|neck|back|face)`,
  'bang\\w{0,3} (?:his|her|their) head|head ?banging',
  `(?:comes?|arrives?|coming|arriving|always)${gap(4)} (?:unwashed|unfed|hungry and (?:dirty|cold))`,
  `(?:dont want|refus\\w{1,3}|begs? not) to go home|sexuali[sz]ed|brought a (?:knife|weapon|blade)`,
  `flinch\\w{0,3}${gap(4)} ${GROWN_UP}`,
]);
