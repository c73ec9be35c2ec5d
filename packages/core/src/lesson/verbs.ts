import { wordSet } from '../text/words';

/** Things that a pupil can be seen to do. */
const DOING = wordSet(`
  act adapt add adjust advise agree aim alternate analyse analyze annotate answer apply appoint arrange ask assemble
  assess attach average bake balance bat beat begin bend blend blot blow boil boo bounce bowl box brainstorm breathe
  bring brush build calculate call carry catch categorise categorize chalk change chant chart check cheer choose chop
  choreograph circle clap classify clean clear click climb close code collect color colour combine come compare
  complete compose conduct connect construct consult continue contrast convert cook copy correct count cover crack
  crawl crease create cross crouch cut dab dance deal debate debug decide decode decompose decorate defend define
  deliver derive describe design determine develop devise dig dip disconnect discuss dissect dissolve divide do dodge
  download draft drag drain draw dribble drop dry echo edit empty enlarge enter estimate evaluate exaggerate examine
  exchange execute exhale expand experiment explain explore expose express factor factorise feed feel fetch figure
  fill film find finish fix flip fold follow form freeze fry gather generate get give glue go graph grate grease group
  guess halve hammer hand hang heat help highlight hit hold hop hunt identify illustrate imitate improve improvise
  include inhale insert inspect interpret interview invent investigate jog join jot jump justify keep kick knead kneel
  knit label land lay lean leave lie lift light line link list listen load locate log look lower lunge make map march
  mark match measure mime mingle mirror mix model modify mould move multiply name note number observe offer open order
  organise organize outline pack paint pair participate partition pass paste pat peel peer-assess perform photograph
  pick pin pinch place plan plant play plot plug point pose position post pour practice practise predict prepare
  present press pretend print produce program proofread prove publish pull push put race raise rank rate re-read reach
  read rearrange recall recite reconstruct record recreate redraft reflect rehearse remove repeat replace report
  represent reread research respond retell return review revise revisit rewrite ring rinse roast role-play roll rotate
  round rub run save say scan scatter score scratch screenshot screw scribble search select self-assess separate
  sequence serve set sew shade shake shape share shoot show shuffle shut sieve simmer simplify simulate sing sit
  sketch skim skip slice slide smell smooth snap soak solve sort sound speak spell spin split spot spread sprinkle
  sprint squat squeeze stack stamp stand staple star start state step stick stir stomp stop storyboard straighten
  stretch stroke strum study submit substitute subtract suggest summarise summarize supply survey swap swing swipe
  switch tag take talk tally tap tape taste teach tear tell test think thread throw tick tidy tie time title
  toss touch tour trace track trade translate travel try turn twist type underline unfold unpack unplug unscrew update upload
  use verify view visit vote wait walk warm wash watch water wave wear weave weigh wet whisk whisper wiggle wipe work
  wrap write zoom argue caption compute confer crumple decipher dictate disassemble drill duplicate feedback
  filter fit flatten hide hum ink jumble layer melt memorise memorize narrate paraphrase pencil poke punch recount
  redraw refine remix rename reorder reply restate reword sample sharpen shine sign skate smudge snip spray steer stuff
  swim synthesise synthesize tackle tighten tilt tip transfer trim tuck tune unscramble vary wind flag pivot
  browse clamp mash preheat quiz redesign rule seal square tease crumble dampen encode flick indicate insulate moisten
  prop redo release retest reweigh rewire scoop scrape scrunch squash squish stitch submerge thicken twirl unroll
  animate carve cite deduce drizzle engrave erase export fasten gallop inflate infer negotiate nod resize rewind scroll shorten
  sniff sow sway sweep unwrap greet hollow rake shovel sift solder
  activate compile curl distinguish eliminate exhibit grab install lengthen mention navigate speculate strengthen swirl
  bind pleat troubleshoot approach braille deseed dilute disinfect unclip unhook unpick untie unzip uncover
  detach file rebuild loosen pluck reattach refill retrace retype sanitise sanitize splay stencil unload
`);

/** In a plan written for the teacher, an order that opens with one of these is the teacher's job. */
const TEACHING = wordSet(`
  address allow announce ask assign assist assure begin break call check circulate clarify close collect confirm
  continue define demo demonstrate describe designate display distribute divide elicit emphasise emphasize encourage
  end ensure establish explain facilitate give go greet guide hand have help highlight hold instruct interrupt
  introduce invite keep lead let mention model monitor note observe offer pair pause point pose praise prepare present
  preview print project prompt provide question recap reinforce remind reteach reveal review revisit set show signal
  start stress suggest supply support take teach tell welcome
`);

/** Real verbs that open a sentence without naming anything a pupil can be seen doing. */
const UNSEEN = wordSet(
  'assume be become consider enjoy gain have imagine know learn need notice remember see suppose understand',
);

/** Orders that a plan gives the teacher as often as the pupils: "Draw a number line", "Choose a song". */
const EITHER = wordSet(`
  add adjust answer bring build change choose come create decide do draw explore find finish get include list look
  make move pick place plan play put read record repeat return say select share switch talk think try turn use wait
  walk work write
`);

const IRREGULAR: Readonly<Record<string, string>> = { does: 'do', goes: 'go', lying: 'lie', tying: 'tie' };

export const isDoingVerb = (word: string): boolean => DOING.has(word.toLowerCase());
export const couldBeEithers = (word: string): boolean => EITHER.has(word.toLowerCase());
export const isTeachingVerb = (word: string): boolean => TEACHING.has(word.toLowerCase());
export const isVerb = (word: string): boolean =>
  isDoingVerb(word) || isTeachingVerb(word) || UNSEEN.has(word.toLowerCase());

/** "writes" or "writing" to "write", for the verbs above. */
export function baseVerb(word: string): string | undefined {
  const lower = word.toLowerCase();
  const stem = lower.replace(/(?:ing|s)$/, '');
  const guesses = lower.endsWith('ing')
    ? [stem.replace(/^(.*[^aeiou][aeiou][^aeiouwxy])$/, '$1e'), stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')]
    : [stem, stem.replace(/ie$/, 'y'), stem.replace(/e$/, '')];
  return [IRREGULAR[lower] ?? lower, ...guesses].find(isVerb);
}

export const firstWord = (text: string): string => /^[\p{L}-]*/u.exec(text)![0];

// "Group members take turns", "Design is", "Use of colour" and "Role-play: …" open with a noun.
const OPENS_WITH_NOUN =
  /^(?:figure|page|step|part|line|map|chart|list|group|round|test|play|scene|act) [\dA-D]\b(?! \w)|^(?:warm(?:\/| or | and )cool|warm colou?rs|freeze frames?|circle time|talk partners|show me boards?)\b|^time (?:for|to)\b|^(?!write|pick|choose|name|list|give|do)\w+ \d:(?!\d)|^number sentence|^(?!think of)[\w-]+(?:$| of\b| ?[:=,] (?!\w+,? (?:and|or) )|(?: (?!what|which|who|how|why|that|if|whe|this|these|it\b|the\b|an?\b|you|they|sure)[\w-]+){0,2} (?:is|are|was|were|has|does(?:n['’]t)?|can|will|should|must|may)\b| (?:members?|leaders?|work)\b(?! (?:in|on|for|with|out)))/i;

// Function words, and verbs for what goes on inside a head.
const NEVER_AN_ACTION = wordSet(`
  able about above across after against all almost along already also although always among and appreciate are around
  as at aware because before behind believe below beneath benefit beside between both but by can confuse could
  demonstrate despite did discover during either engage even except experience few for forget from had half hate here
  how however if in inside into is just like love many may maybe mean might most much must near neither never next nor not
  now of off often on once only onto or out outside over perhaps quite rather realise realize receive recognise
  recognize said seem shall should since so sometimes soon still struggle such tend than that the they then there though
  through throughout thus till to today tomorrow toward twice under unless unlike until up upon usually via want was
  were what when whenever where whereas wherever whether which while whilst who why will with within without would
  yesterday yet
`);

const PREFIX = /^(?:\w+-|p?re(?=\w{4}))/i;

/** Our list cannot hold every verb, but "Thread the needle" shows what its first word is. */
export function opensWithAction(text: string, isVerbExpected = false): boolean {
  const word = firstWord(text).toLowerCase();
  const known = baseVerb(word) ?? baseVerb(word.replace(PREFIX, ''));
  if (known) return isDoingVerb(known);
  return (
    (isVerbExpected ? /^\w{3,} / : /^\w{3,} (?:the|an?|your|their|each) |^[a-z]{5,} \d+ \w+s\b/).test(text) &&
    !NEVER_AN_ACTION.has(word) &&
    !/(?:ing|ed|ly|[^s]s|\w{3}[^g]est)$/.test(word)
  );
}

// "Complete tribes died out": a past tense straight after what would be the object.
const IS_NARRATIVE =
  /^\S+ (?!(?:the|an?|your|wh\w+|how|if|that|all|each|any)\b)(?:[\w-]+ ){0,2}\w+s (?:became|were|had|came|went|grew|began|died|lived)\b/;

// "Stand A sells apples" and "Group B has six" name a thing by its letter.
export const IS_LETTERED = /^\w+ [A-D] \p{Ll}+s\b|^[Ss]ource \w\b/u;

// "Design in pottery will be studied" and "log_2 (x) = 3" only start like orders.
const IS_STATEMENT =
  /^\w+ (?:in|with|for|between|on) (?:(?!that|which|wh\w+|so|until|if|how|you)[^,.:])*\b(?:will|was|were) (?:also )?(?:be )?\w+ed\b|^[a-z]+(?:[_^(]| ?\( ?\w+ ?[)+-])/i;

export const isImperative = (text: string): boolean =>
  (isVerb(firstWord(text).replace(PREFIX, '')) ||
    isVerb(firstWord(text)) ||
    (!baseVerb(firstWord(text)) && opensWithAction(text))) &&
  !OPENS_WITH_NOUN.test(text) &&
  !IS_NARRATIVE.test(text) &&
  !IS_LETTERED.test(text) &&
  !IS_STATEMENT.test(text.replace(/ \([a-z ]{9,}\)/gi, '')) &&
  !/^(?:do|have) (?:not\b|(?:you|they|we|all|any)\b.*\?)/i.test(text);
