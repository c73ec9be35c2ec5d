// What kind of thing a word names, as far as putting back a note's small words needs to know.
import nlp from 'compromise';
import { isRealWord } from '../../practice/pupil-words/dictionary';
import { fold, wordSet } from '../../text/words';

export const PLACES = wordSet(`
  hall gym gymnasium library office playground yard field oval classroom room corner area centre center entrance gate
  canteen cafeteria corridor hallway foyer lobby arena exit seaside beach zoo farm park museum castle cinema theatre
  theater aquarium pool church chapel cathedral mosque temple auditorium court pitch track stage lab kitchen garden base
  hub unit block building basement shelter cloakroom carpark station airport clinic surgery studio workshop shed shop
  store cafe restaurant hotel hostel cabin tent wood forest lake river hill road street stadium rink wharenui marae quad
  blacktop astro crematorium cemetery ward house flat campus gallery bathroom restroom washroom toilet
`);

export const PEOPLE = wordSet(`
  teacher tutor nurse dentist doctor photographer invigilator proctor examiner secretary priest bishop instructor driver
  guide leader principal head headteacher deputy sub substitute reliever aide assistant para ta sna ea lsa supervisor
  manager lifeguard visitor coach escort monitor counsellor counselor therapist psychologist worker officer caretaker
  custodian librarian hairdresser barber optician hygienist surgeon handler owner author speaker referee judge mentor
  buddy adult audience class school crowd baby dog family choir team everyone someone nobody staff children people
  parents adults teachers pupils students kids boys girls nurses hosts visitors actors builders leaders families friends
`);

/** There is only one in the place, so it takes "the". */
const KNOWN_THINGS = wordSet(`
  door window front back end side edge middle aisle carpet mat rug floor wall board whiteboard screen bus minibus van
  taxi train ferry queue line row table desk intercom menu register roll handle alarm bell siren signal whistle timer
  fence bench sink bin fridge shelf cupboard stairs lift elevator path list timetable schedule calendar morning afternoon
  evening weekend start hatch counter till machine camera flash chair needle interval ceremony funeral wedding concert
  party disco trip journey exam test lesson session swing slide trampoline microphone mic piano altar coffin cage tank
  date driveway ground top bottom way radio app phone rota
`);

/** Any one will do, so it takes "a". */
const ANY_THINGS = wordSet(`
  hat cap coat raincoat jacket towel bottle bag backpack tray plate apron helmet costume badge lanyard snack drink book
  toy teddy torch flashlight ticket sticker plaster bandaid cubicle locker belt seatbelt vest gown mask harness lead leash
  card pass note letter map photo picture pencil pen ruler calculator case fidget blanket pillow cushion swimsuit tie
  shirt jumper hoodie dress certificate medal prize ribbon turn partner group seat number wristband warning countdown
  question song speech story poem game race job task tour talk film video present gift injection jab spray mirror
  headset laptop tablet ipad chromebook box pouch pad candle coin cup spoon comb cape circle bunk bed lifejacket
`);

const OWN_THINGS = wordSet(`
  arm hand hands mouth eyes ear ears nose teeth hair face chin finger sleeve sleeves pocket name peg wallet neck cubby planner lap
`);

const NO_ARTICLE = wordSet(`
  lunch dinner breakfast tea supper break recess playtime lunchtime hometime bedtime time assembly registration homeroom
  dismissal school class pe maths math english science art music drama history geography literacy numeracy phonics
  homework work food water kai camp mass uniform help practice kit pickup drop-off pick-up transport contact entry
  attendance care club day term year week everything nothing everyone everybody nobody someone something all both
  cream country music football soccer rugby netball basketball chess yoga pizza toast milk fruit money equipment medicine sunscreen speech
  therapy choir band reception home weather lego play snack roll call
`);

export const FAMILY_NAME =
  /^(?:m[uoa]m(?:my)?|dad(?:dy)?|gran(?:ny|d?ma|d?pa|d?dad)?|nann?[ay]?|pop|poppa|koro|aunt(?:ie|y)?|uncle)(?:['’]s)?$/i;
export const TITLE = /^(?:M(?:rs?|s|iss|x|me)|Dr|Fr|Father|Sister|Whaea|Matua|Múinteoir|Señora?|Sra?)\.?$/i;

export const isPlural = (word: string): boolean =>
  /[^siu'’]s$|^(?:children|people|staff|teeth|feet|men|women|taxis|menus)$/i.test(word) &&
  !/^(?:maths|phonics|news|christmas|gymnastics|athletics)$/i.test(word);

export function articleOf(noun: string): 'the' | 'a' | 'my' | undefined {
  const word = fold(noun);
  if (OWN_THINGS.has(word)) return 'my';
  if (ANY_THINGS.has(word)) return 'a';
  const isKnown = KNOWN_THINGS.has(word) || PLACES.has(word) || (PEOPLE.has(word) && !isPlural(word));
  return isKnown && (word === 'roll' || !NO_ARTICLE.has(word)) ? 'the' : undefined;
}

/** For the first word of a note, whose capital letter says nothing. */
export function isKnownName(word: string): boolean {
  const bare = word.replace(/['’]s$/, '');
  if (FAMILY_NAME.test(bare) || TITLE.test(bare)) return true;
  return (
    /^\p{Lu}\p{Ll}+$/u.test(bare) && !articleOf(bare) && !NO_ARTICLE.has(fold(bare)) && nlp(bare).has('#FirstName')
  );
}

/** A word that no dictionary has keeps its capital letter too. */
export const isName = (word: string): boolean =>
  isKnownName(word) ||
  (/^\p{Lu}\p{Ll}+(?<!ed|ing|s|down|time|over)(?:['’]s)?$/u.test(word) &&
    !NO_ARTICLE.has(fold(word)) &&
    !isRealWord(word.toLowerCase().replace(/['’]s$/, '')));

/** By the lists, or else by a tagger that knows the word as nothing but a noun. */
export function isNoun(word: string): boolean {
  const one = fold(word).replace(/(?<=[^s])s$/, '');
  return (
    !!articleOf(one) || NO_ARTICLE.has(one) || (isRealWord(fold(word)) && nlp(`the ${fold(word)}`).has('the #Noun'))
  );
}

export const takesNoArticle = (noun: string): boolean =>
  NO_ARTICLE.has(fold(noun)) && !/^(?:break|class|club|day|week|practice|snack|play|call|band|choir)$/i.test(noun);

/** Whether a subject that ends in this word needs "the" before it. */
export const wantsThe = (head: string): boolean =>
  !NO_ARTICLE.has(fold(head)) &&
  (articleOf(head) !== undefined || (!isPlural(head) && !/ing$|\d/.test(head) && isRealWord(head.toLowerCase())));
