// Slips that cannot be guessed from their letters, because they are very short or are other words.
import { wordSet } from '../../text/words';

const pairs = (list: string) =>
  new Map([...wordSet(list)].map((pair) => pair.replace(/_/g, ' ').split('=') as [string, string]));

/** A word as children type it, and as it is shown. */
export const SLIPS: ReadonlyMap<string, string> = pairs(`
  yor=your nown=noun nowns=nouns wot=what wat=what wut=what wots=what’s wats=what’s sed=said ses=says sez=says sais=says wiv=with wif=with wen=when
  wer=were wos=was woz=was wuz=was wy=why hoo=who ov=of fer=for cud=could shud=should wud=would
  cum=come sumone=someone sumthing=something somthing=something sumtimes=sometimes noone=no_one alot=a_lot
  becos=because becuz=because becus=because becoz=because becaus=because cos=because coz=because cuz=because bc=because
  bcos=because bcuz=because u=you ur=your r=are pls=please plz=please ppl=people abt=about tho=though thru=through
  idk=I_don’t_know dunno=don’t_know wanna=want_to gonna=going_to gotta=have_to kinda=kind_of hafta=have_to
  hw=homework hwk=homework pg=page qs=questions ch=chapter ppt=PowerPoint bday=birthday bff=best_friend
  bestie=best_friend tmrw=tomorrow tmr=tomorrow tmoz=tomorrow tomoz=tomorrow tomoro=tomorrow 2moro=tomorrow
  rn=right_now chem=chemistry bio=biology geog=geography sci=science mins=minutes prez=presentation
  riting=writing ritten=written rong=wrong reed=read reeding=reading meen=mean meens=means ment=meant dus=does duz=does
  dose=does storey=story fite=fight nite=night lite=light tonite=tonight frend=friend frends=friends frens=friends
  fren=friend skool=school scool=school wurk=work werk=work hav=have mak=make mayk=make lik=like sox=socks agen=again
  gud=good nuthing=nothing enuf=enough larf=laugh larfed=laughed laffed=laughed laffing=laughing cryed=cried tryed=tried
  sor=saw thay=they thort=thought tork=talk anser=answer ansers=answers peple=people pepol=people evry=every
  techer=teacher teecher=teacher ticher=teacher owt=out nex=next tidey=tidy cloths=clothes lern=learn wensday=Wednesday wendsday=Wednesday wonted=wanted egipt=Egypt hom=home pak=pack lisen=listen mi=my
  diry=diary gard=guard dum=dumb infront=in_front aswell=as_well atleast=at_least everyones=everyone’s
  autum=autumn summery=summary thurs=Thursday tues=Tuesday fri=Friday im=I’m ive=I’ve il=I’ll dont=don’t dnt=don’t cant=can’t carnt=can’t wont=won’t didnt=didn’t dident=didn’t doesnt=doesn’t
  dosnt=doesn’t dosent=doesn’t isnt=isn’t wasnt=wasn’t arent=aren’t arnt=aren’t werent=weren’t hasnt=hasn’t havent=haven’t
  havnt=haven’t couldnt=couldn’t wouldnt=wouldn’t shouldnt=shouldn’t whats=what’s thats=that’s hes=he’s shes=she’s
  theres=there’s theyre=they’re youre=you’re weve=we’ve youve=you’ve youll=you’ll whos=who’s someones=someone’s somebodys=somebody’s
`);

/** Real words that the words round them show to be slips. */
export const SLIPS_IN_CONTEXT: readonly (readonly [RegExp, string])[] = [
  [/(?<!\b(?:the|a|one|main|good|which|each) )\bcause(?= (?:I|he|she|we|they)\b)/g, 'because'],
  [/\b(don’t|didn’t|doesn’t|not|i|you|even|to|only) (?:no|now)\b(?! one| longer| more)/gi, '$1 know'],
  [/\b(my|the|a) hole (?=\w)(?!in\b|punch)/gi, '$1 whole '],
  [/\b(at|in|a|during|every|morning|lunch) brake\b/gi, '$1 break'],
  [/\b(is|it|its|are|all|not|them|this|that|the|got|was) rite\b/gi, '$1 right'],
  [/\brite\b/gi, 'write'],
  [/(^|\bto |\band )right (?=an? |my |about |some )/gi, '$1write '],
  [
    /\b(is|its|it’s|was|are|way|talks?|goes|speaks?|there’s|have|got) to (?=hard|fast|loud|big|much|many|easy|noisy|long|quick)/gi,
    '$1 too ',
  ],
  [/\b(\w+’t) here\b/gi, '$1 hear'],
  [/\b(know|understand|get) were\b/gi, '$1 where'],
  [/\bwhat were (?=\w+ing\b|meant|supposed)/gi, 'what we’re '],
  [/\bwitch (?=one|page|question|bit|part)/gi, 'which '],
  [
    /\b(scared|worried|think|and|but|said|so) ill (?=get|be|take|wait|let|do|look|fail|think|have|forget)/gi,
    '$1 I’ll ',
  ],
  [
    /\bits (?=(?:due|fine|too|so|not|an?|all|really|the|my|full|on|in|at|hard|only|just|about|for|been|boring|going|raining|\d+|period|already|nearly|like|always|still|very|because|got)\b)/gi,
    'it’s ',
  ],
  [/\b(said|think|thought|told \w+|wish|if|promised) id\b/gi, '$1 I’d'],
  [/^were (?=\w+ing\b)/gi, 'we’re '],
  [/\bill (?=(?:forget|fail|mess|miss|never)\b)/gi, 'I’ll '],
  [/\bdo I no\b/gi, 'do I know'],
  [/\byour (?=(?:not|so|a|an|being|going|coming)\b)/gi, 'you’re '],
  [/\bid (?=like|rather|love)/gi, 'I’d '],
  [/\bsin,? because\b/gi, 'sin cos'],
  [/\b(in|on|up|of|do|done) there (?=(?:books?|work|hay|food|veg|water|cage|own|part|bit)\b)/gi, '$1 their '],
  [/\bthere (?=all \w+)/gi, 'they’re '],
  [/\b(I|only|never) herd\b/gi, '$1 heard'],
  [/\bdairy (?=entr)/gi, 'diary '],
  [/\bgo toilet\b/gi, 'go to the toilet'],
  [/\b(a) (?=[aeio]\w{3}|eye|egg|art|old)(?!one|eu)/gi, '$1n '],
];

/** Names that children type in lower case, and that no dictionary of plain words has. */
export const NAMES: ReadonlyMap<string, string> = new Map(
  [
    ...wordSet(`
      I PE RE DT ICT PSHE GCSE GCSEs SATs WW1 WW2 ADHD AAC CV TV USA UK DNA ELA TA IXL Monday Tuesday Wednesday Thursday
      Friday Saturday Sunday English French Spanish German Welsh Latin Lego Minecraft Roblox Fortnite Pokemon TikTok
      YouTube Snapchat WhatsApp Instagram Discord Xbox Uno Sparx Hegarty Cornell MyMaths Seneca Duolingo Kahoot Chromebook iPad PowerPoint
      Shakespeare Macbeth Romeo Juliet Scrooge Picasso Romans Roman Vikings Viking Tudors Tudor Victorians Victorian Egypt
      Egyptian Egyptians Greek Greeks Aztecs Christmas Easter Ramadan Irish Eid Diwali Halloween Hinduism Buddhism Islam Christianity
      Judaism Sikhism Pythagoras Jekyll Hyde Gatsby Frankenstein Othello Ozymandias Beowulf Narnia Mr Mrs Ms Dr
    `),
  ].map((name) => [name.toLowerCase(), name]),
);
