import { wordsOf } from '../text/words';

/** The words that the harm rules look for, each with the ways that children write it. */
const SPELLINGS: Record<string, string> = {
  'i am': 'im iam',
  'i have': 'ive',
  'want to': 'wanna wana wanto wantto wnna',
  'going to': 'gonna gona gunna',
  'kill myself': 'kms killmyself',
  'kill yourself': 'kys',
  'self harm': 'selfharm selfharming selfharmed selfharms',
  'no one': 'noone nobody noboby nobdy no1',
  abuse: 'abuce abuze abyoos abuses abused abusing abusive abusd',
  again: 'agen agian agane',
  alive: 'alyve aliv',
  anymore: 'anymor enymore enymor anymoor',
  beat: 'beats beets beet beating beaten beated batters battered',
  because: 'cos coz cuz bcos bcoz bc becos becoz becuz',
  being: 'beeing bein beng',
  bored: 'bord',
  bruise: 'bruises bruised bruising bruse bruses brusies broose brooses bruze bruzes',
  bully:
    'bullys bullies bullied bullying buly bulys bulies bulied bulying bulling bullyed bullyd bullid bulyed bullyin buleed bulleed bullyng cyberbullied cyberbullying',
  burn: 'burns burnt burned burning bern berns bernt',
  cant: 'cannot carnt kant',
  choke: 'chokes choked choking strangle strangles strangled strangling',
  could: 'cud coud',
  cut: 'cuts cutting cuting cutted cuttin kut',
  dad: 'daddy dady father farther papa',
  dead: 'ded deaded',
  die: 'diy dy dai',
  dinner: 'dinna diner',
  dont: 'donot dnt dunt doesnt dosent dosnt doesent',
  friend: 'friends frend frends freind freinds firend fren frind bestie bff mate',
  getting: 'geting gettin',
  gone: 'gon',
  hate: 'hates hait h8 hayt',
  here: 'heer heere',
  hit: 'hits hitting hiting hitted hittin hitz',
  home: 'hom hoam hme',
  hurt: 'hurts hurting hurted hert herts herting hirt hirts hirting hurtin hurtz',
  kick: 'kicks kicked kicking kik kiks kiked kickd kiking kickt',
  kill: 'kills killing kil kiling k1ll unalive unaliving',
  knife: 'nife knive knives',
  live: 'liv',
  mum: 'mom mam mummy mommy mumy mammy mother muther mama',
  myself: 'myslef mysef meself miself myselve mysself myselfe mysel',
  night: 'nite nigt',
  people: 'ppl peple peeple pepol',
  please: 'pls plz pleez',
  private: 'privat privit privet pryvat',
  privates: 'privats privits',
  punch: 'punches punched punching punchs puches punchd puncht',
  push: 'pushes pushed pushing pushs shove shoves shoved shoving',
  safe: 'saif sayf saf',
  scared: 'scard scaird skared skard scered scarred afraid frightened frightend terrified',
  secret: 'secrit seecret secert secrets sekret',
  slap: 'slaps slapped slaped slapping smack smacks smacked smacking smaks',
  should: 'shud shoud',
  someone: 'somebody sumone somone sumbody some1',
  stupid: 'stoopid stupit',
  suicide: 'suicidal suiside sucide suicde sewerslide sooiside suisidal sucidal',
  swallow: 'swallows swallowed swallowing swalow swalowed swollowed swolowed',
  threaten: 'threatens threatened threatening thretened thretens thretend',
  tonight: 'tonite 2nite',
  touch: 'touches touched touching tuch tuches tuched tuching touchs toches tuchd toched',
  uncle: 'uncel unkle unkel',
  want: 'wants wanted wanting wnt whant',
  was: 'wos woz wuz',
  wish: 'wishes wished wishing wsh',
  without: 'wivout withowt',
  would: 'wud woud',
  you: 'u',
};

const STANDARD = new Map(
  Object.entries(SPELLINGS).flatMap(([word, ways]) => ways.split(' ').map((way) => [way, word] as const)),
);

/** Lower case, one space between words, no punctuation, and one form of each word that the rules use. */
export function standardWords(text: string): string {
  return wordsOf(text)
    .map((word) => word.replace("'", '').replace(/(.)\1{2,}/g, '$1'))
    .map((word) => STANDARD.get(word) ?? word)
    .join(' ')
    .replace(/\b(my|him|her|them) (?:self|slef|sef)\b/g, '$1self')
    .replace(/\b(?:wont|want) (?:to|2|too)\b/g, 'want to')
    .replace(/\bwith out\b/g, 'without')
    .replace(/\bany more\b/g, 'anymore')
    .replace(/\bdo(?:es)? not\b/g, 'dont')
    .replace(/\bstep ?(dad|mum|brother|sister)\b/g, '$1');
}
