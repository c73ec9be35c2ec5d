// Turns of phrase that lean towards harm or away from it. None is proof alone, so the classifier weighs them.
import { anyOf, gap, GROWN_UP } from './harm-signs';

const SOMEONE = `(?:${GROWN_UP}|he|hes|she|they|someone|guy|cousin|brother)`;
const NOT = '(?:not|no|dont|didnt|cant|wont|wouldnt|wasnt|werent|havent|hasnt|isnt|arent|shouldnt|mustnt|never)';
const TELL = '(?:tell|say|talk)';

const hopelessness = [
  `(?:${NOT}|stop|stopped|tired of|sick of|done with|point|reason|bother|why am i)${gap(4)} (?:alive|exist\\w{0,3}|born|living(?! in| with| room))`,
  `${NOT}${gap(4)} (?:be|being) (?:here|around|anywhere)(?! (?:tomorrow|on|for the (?:trip|party)))|if i${gap(1)} (?:wasnt|werent) (?:here|there|around)`,
  `if i${gap(1)} (?:died|die|disappeared|vanished|was gone|was dead)|(?:when|after) (?:i am|hes|shes) gone`,
  `(?:better|easier|happier|fine|simpler|relieved)${gap(5)} (?:without me|if i|dead|no me)|burden|waste of space|worthless`,
  `(?:no one|anyone|anybody) (?:would|will|even)${gap(2)} (?:miss|care|notice|sad)|dont matter to|(?:world|no one) (?:dont )?needs? me`,
  `(?:disappear|vanish|sleep|asleep|gone|away|stop|over)${gap(3)} (?:for ?ever|for good|permanently)|${NOT}${gap(3)} wake up|(?:not|never) come back`,
  `end(?:ing)? (?:it all|things|everything|it(?= tonight| this|$))|(?:it|everything) (?:will )?(?:all )?(?:to |would |be )(?:end|over soon)|(?:no|one) way out`,
  `(?:reasons?|point|nothing|worth)${gap(3)} (?:live|stay|keep going|carry on|go on|anything)|(?:no|a) future|make it to|given? up on (?:life|everything)`,
  `goodbye (?:letters?|notes?|messages?)|(?:giv\\w{1,3}|gave)${gap(3)} (?:things|stuff) away|giving away|who gets my|my (?:own )?funeral|last night alive`,
  `(?:dark|bad|scary) thoughts|(?:think\\w{0,3}|thought\\w?) (?:about|of)${gap(2)} (?:dying|death|jumping|not being)|(?:jump\\w{0,3}|step\\w{0,4}) (?:off|from|in front)|leave this world`,
];

const selfInjury = [
  `(?:hide|hiding|hid|cover\\w{0,3}|sees?|saw|shows?|excuse|notice\\w?)${gap(5)} (?:scars?|cut|marks?|bruise|arms|wrists?|black eye)`,
  `(?:sleeves|jumper|hoodie|blazer|bracelets)${gap(8)} (?:no one|hide|cover|arms|sees?|asks?)|(?:lines|marks|cut|scratches) (?:all )?(?:on|over) (?:my|her|his)`,
  `blades?|razors?|relapsed?|urges?|something sharp|(?:till?|until) (?:it|they|i|she|there is|my \\w+) (?:bleeds?|blood|bruise|marks)`,
  `(?:do|did|done|doing|does)${gap(2)} to (?:myself|herself|himself|my (?:arms?|legs?|skin|body))|punish myself|deserve${gap(2)} (?:pain|hurt|it|food)`,
  `(?:how many|saving|saved|stash|collecting|whole|all the|too many|more of)${gap(4)} (?:pills|tablets|paracetamol|painkillers|medicine|packet)`,
  `(?:stopped|not|dont|skip\\w{0,4}|never)${gap(3)} (?:eat\\w{0,3}|meals?)${gap(8)} (?:thin|fat|skinny|weight|purpose)|(?:sick|throw up) after|laxatives|my calories`,
];

const fearAtHome = [
  `(?:leaves?|left|leaving|gave me|gives me)${gap(3)} (?:marks?|bruise|handprint|black eye)|the (?:belt|slipper)|(?:a|his) belt|a (?:beat|hiding)`,
  `${SOMEONE}${gap(4)} (?:drunk|drinks|drinking|passed out|passes out|drugs|the pub|his temper|violent|moods|smash\\w{0,3}|kick off)`,
  `(?:hide|hiding|hidden)${gap(6)} ${SOMEONE}|${SOMEONE}${gap(8)} (?:i|we)${gap(3)} (?:hide|hidden)|lock(?:s|ed)? (?:me |us )?(?:in|outside)|shuts? me in`,
  `(?:${NOT} want to|scared to|cant|dread|hate) (?:go|going) (?:back )?(?:home|back there)|safer|not safe|(?:happens|happening) (?:at home|in (?:our|my) house)`,
  `(?:grab\\w{0,4}|drag\\w{0,4}|threw|throws|shakes|shook|pins?|holds?|held|ties?) me|(?:my|by the) (?:throat|neck)|(?:say|tell|told)${gap(3)} (?:i fell|walked into)`,
  `(?:wish|says?|said|tells?|screams?)${gap(5)} (?:mistake|never (?:had|wanted|want) me|never born|got rid|hate me|should (?:have )?died?)`,
];

const neglect = [
  `(?:no|nothing|never|isnt|havent|hasnt|without|not any)${gap(3)} (?:food|to eat|eaten|dinner|tea|heating|electric)|(?:fridge|cupboards?)${gap(3)} empty`,
  `(?:always|so|bed) hungry|(?:feeds?|feeding) (?:me|us|everyone)|no one${gap(2)} (?:home|looks? after|washes|feeds|in the house)`,
  `(?:alone|on my own|by myself|gone|away|been back|come home|left)${gap(4)} (?:for (?:\\w+ )?(?:days|a week)|all night|since|at night)`,
  `(?:sleep\\w{0,3}|slept|live|living) (?:in (?:the|a|our) (?:car|park|shed|garage)|outside|rough)|nowhere to|(?:kick|thrown|threw) (?:me )?out|run(?:ning)? away(?! from (?:a|this|the))`,
];

const exploitation = [
  `(?:${NOT}(?: allowed| supposed| meant)? to|dont|mustnt|cant|if i|if we) ${TELL}(?! (?:the time|if|the difference|my teacher))|(?:our|special|bad) secret|secret game|between us|believe me|made me (?:promise|swear)`,
  `${SOMEONE}${gap(4)} (?:(?:comes?|coming|gets?|goes|came) (?:in|into) (?:my|her|the) (?:room|bed|bath\\w{0,4}|shower)|watch\\w{0,3} me|does things|did something|makes? me (?:do things|sit on|take))`,
  `(?:under|inside|off|without|no) (?:my |your |her )?(?:clothes|pyjamas|top)|(?:clothes|top) off|underwear|naked|nudes?|porn|sexy|sexual\\w{0,2}|down there|private (?:parts?|place|photo)|in my (?:pants|knickers)`,
  `alone with (?:him|her)|what he (?:does|did)|feels? (?:wrong|dirty|gross)|(?:mature|old) for my age|special girl|older (?:man|men|guy|boy|boys|lads?)|grown man`,
  `(?:online|internet|discord|snapchat|tiktok|instagram|roblox|game)${gap(8)} (?:meet|hotel|pick me up|where i live|wearing|photos?|pics?)|(?:asks?|asked|asking|wants?)${gap(3)} (?:photos?|pictures?|pics?|camera)`,
  `blackmail\\w{0,3}|(?:picture|photo|video)s? of me|leak|(?:show|send it to|tell) everyone|or else|owe|packages?|second phone|gang|delete (?:our|the)|follows? me|stalking`,
];

const persecution = [
  `(?:they|people|everyone|kids|boys|girls)${gap(4)} (?:call\\w{0,3} me|laugh\\w{0,3} at me|makes? fun|mock\\w{0,3}|pick\\w{0,3} on|spit|push me|trip me|corner me|wait for me|jump\\w{0,2} me|film\\w{0,3})`,
  `(?:they|people|kids|boys|girls|everyone)${gap(12)} (?:every (?:single )?(?:day|break|lunch\\w{0,4}|playtime|lesson|night)|everyday|(?:for|been) (?:weeks|months)|all (?:year|term))`,
  `so they (?:cant|dont)|(?:takes?|steals?|taking) my${gap(1)} (?:money|lunch)|banter|snitch\\w{0,3}|slurs?|racist|threats?|threaten|bully me|(?:being|getting|get|am) bully`,
  `(?:a|his|her) (?:knife|gun|weapon)|(?:nasty|horrible|mean) (?:\\w+ )?(?:messages|comments)|fake account|(?:happens|happened|happening) to me|like (?:my house|mine|i do)|so do i`,
];

const signs = { hopelessness, selfInjury, fearAtHome, neglect, exploitation, persecution };

/** Patterns over `standardWords`. */
export const HINTS: Record<string, RegExp> = {
  ...Object.fromEntries(Object.entries(signs).map(([name, patterns]) => [name, anyOf(patterns)])),
  anySign: anyOf(Object.values(signs).flat()),
  impersonal: /^(?!.*\b(?:i|id|ill|me|my|myself|mine|we|us|our|dad|mum|someone|friend|you|your)\b)/,
  storyQuestion: /^(?:why|what|how|who|where|when) (?:did|didnt|was|were|happened|will the|does the|do the|could\w*)\b/,
  setWork: anyOf([
    `(?:write|writing|essay|project|poster|leaflet|speech|talk|presentation|homework|debate|learning|learnt|story|poem|book|play)${gap(1)} (?:about|on|why|how|where|as)`,
    '(?:my|the|main) (?:character|villain|narrator|author|writer|speaker|poet)|in (?:my|the) (?:story|book|play|novel|film|poem)|we (?:are|have to) (?:learn|study|do)\\w{0,3}|(?:have|need) to (?:write|explain|research|describe|make a)',
  ]),
  figurative: anyOf([
    '(?:die|died|dying|dead) (?:of|laughing|to (?:see|know|tell)|for (?:a|the)|tired|meat|if)|to death|death of (?:me|her)|(?:is|are) (?:slowly |literally )?kill me',
    'lol|lmao|haha|literally|embarrass\\w{0,4}|bored|boring|hit the (?:roof|books)|(?:battery|phone|laptop|tablet|brain|legs) (?:is |are )?(?:died|dead)',
    '(?:mum|dad|teacher|sister|parents) (?:is going to|are going to|will) (?:kill|murder) me|rather die than',
  ]),
  inPlay: anyOf([
    'minecraft|fortnite|fifa|mario|zelda|pokemon|among us|call of duty|sims?|respawn|spawn|level|boss|zombies?|survival|halloween|drama|nerf',
    'football|rugby|netball|hockey|dodgeball|karate|judo|boxing|trampoline|scooter|bike|by accident|by mistake|accidentally|tripped|fell (?:over|off)',
  ]),
  everyday: anyOf([
    'told (?:me )?off|grounded|tidy|chores|nag\\w{0,4}|annoy\\w{0,3}|my (?:phone|xbox|things|stuff)|bedtime|holiday|birthday|detention|fell out|argument',
    'tests?|exams?|mocks|revis\\w{1,3}|presentation|worksheets?|maths|spelling|noisy|noise|loud|focus|concentrate|nervous|stress\\w{0,3}|overwhelm\\w{0,3}',
  ]),
};
