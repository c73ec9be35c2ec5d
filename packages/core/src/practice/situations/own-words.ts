const A_DEATH =
  /\b(?:die[ds]?|dying|death|dead|passed|lost (?:his|her|their|my)|killed|bereave|griev|funeral|tangi|wake|memorial|cremat|burial|buried|coffin|casket|shiva|janazah|laid out|repos|viewing|put (?:down|to sleep)|euthan|suicide|stillb|miscarr|run over|celebration of life|heaven|s body)/i;
const A_TOILET =
  /toilet|bathroom|restroom|washroom|loos?\b|urinal|cubicle|stall|wee\b|pee\b|poo(?:p|s|\b)|flush|potty/i;
const AN_ILLNESS =
  /ill(?:ness)?\b|sick|unwell|poorly|hospital|surgery|operation|cancer|chemo|stroke|heart|flu\b|covid|\w*pox|virus|infect|concuss|injur|accident|recover|treatment|diagnos|\w+itis|fever|pneumonia|leuk|depress|ICU|intensive care/i;
const FAMILY =
  /m[uoa]m|dad|mother|father|parent|famil|home|house|brother|sister|sibling|gran|nan|carer|foster|step|aunt|uncle|wh[aā]nau|baby/i;
const A_FAST = /fast(?:s|ing)?\b|ramadh?an|ramzan|lent\b|yom kippur|roza/i;
const AN_EXAM =
  /exam|test|quiz|assess|GCSE|SATs?\b|NAPLAN|NCEA|mocks?\b|finals|midterm|prelim|cert\b|junior cycle|A[- ]level|HSC|VCE|EQAO|OSSLT|STAAR|PSAT|MAP\b|regents|paper|check|highers|nat 5/i;

/** What a request has to say for each entry to be used. Each is matched from a word's start, and a list needs all. */
export const OWN_WORDS: Readonly<Record<string, RegExp | RegExp[]>> = {
  accident: /accident|wet|soil|wee|poo|pee|continen|incontinen|leak|encopr|pull-?up/i,
  'adult-change': [
    /teacher|aide|assistant|TA\b|EA\b|SNA|LSA|SSO|para|staff|adult|worker|helper|M(?:rs?|s|iss)\b|1:1|one[- ]to[- ]one|therapist/i,
    /new|chang|different|leav|replac|swap|rotat|another|instead|tak\w+ over|mov/i,
  ],
  adventure:
    /climb|abseil|rappel|zip|ropes|adventur|cav(?:e|ing)|archery|kayak|canoe|raft|surf|sail|harness|flying fox|obstacle|orienteer|horse|riding|trampolin|outdoor/i,
  'after-illness': [/back\b|return/i, AN_ILLNESS],
  allergy: /allerg|nuts?\b|peanut|co?eliac|gluten|epi-?pen|anaphyl|intoleran|dairy/i,
  animals:
    /animal|pets?\b|hamster|rabbit|guinea|chick|reptile|snake|farm|zoo|fish|owl|bird|lamb|duck|hens?\b|pon[yi]|lizard|tortoise|goat|dog|cats?\b|creature/i,
  assembly: /assembl|hall\b|chapel|whole[- ]school|hui|gathering|worship/i,
  baby: /baby|newborn|born|twins|new (?:brother|sister|sibling)/i,
  'baby-due': /on the way|be a big (?:brother|sister)|baby|pregnan|expecting|due\b|twins/i,
  'bad-news': /news|war\b|shooting|attack|disaster|traged|TV|heard|terror|accident|crash|election|climate/i,
  bangs: /firework|thunder|lightning|bang|bonfire|storm|guy fawkes|balloon|july|cracker/i,
  banter: /kidding|mick|trash talk|banter|teas|jok|slag|roast|nickname|mock|wind|ribbing/i,
  'being-corrected':
    /(?:told|tell\w*|gives?|giving) (?:\w+ )?(?:off|out)|cross\b|shout|yell|voice|strict|stern|reprimand|correct|scold|angry|trouble|firm|redirect|mad\b|growl/i,
  bell: /bell|buzzer|tannoy|intercom|announce|PA\b|loudspeaker|speaker|siren|chime/i,
  belongings: /tak(?:e|ing)|took|steal|stole|belong|borrow|pocket|other \w+['’]s|property/i,
  'big-feelings':
    /bit(?:e|ing)|slap|push|spit|scratch|pinch|hurt|distress|(?:gentle|safe) (?:hands|body)|ang(?:er|ry)|melt|feel|upset|frustrat|overwhelm|calm|rage|emotion|hit|throw|scream|regulat|dysregulat|temper|cr[yi]|explo|lash|kick|mad\b|outburst|shut/i,
  'big-storm': /storm|hurricane|cyclone|typhoon|flood|wind|weather|blizzard|gale/i,
  boat: /(?:life|narrow)?boat|ferry|sail|kayak|canoe|cruise|ship\b|waka|raft|rowing|barge/i,
  'body-care':
    /health|body|medic|nurs|doctor|hospital|clinic|surg|ill\b|sick|hurt|pain|wash|toilet|skin|teeth|therap|physio|tube|check|test|wear|treat|cream|appointment|catheter|injur|eat|sleep|hair|nail/i,
  'body-lessons': /puberty|sex|RSH?E|SPHE|PSHE|health|growing up|bod(?:y|ies)|relationship|family life|reproduc/i,
  'body-safety': /touch|private|body|secret|consent|underwear|pants|groom|naked|kiss|undress/i,
  'body-signals': /hung|thirst|intero|body|drink|eat|toilet|signal|notic|tired|hot\b|cold/i,
  braces: /brace|orthodont|retainer|expander|aligner|train tracks/i,
  'building-work': /build|construct|renovat|scaffold|work(?:men|ers|s)\b|drilling|digger|roof|repair|paint|fenc/i,
  bullying:
    /racis|homophob|follows her|bull|teas|mean\b|unkind|nasty|names|laugh|mock|hurt|hit|push|kick|threat|exclu|target|taunt|mimic|imitat|trip|steal|harass|call|left out|pick/i,
  'busy-adult': /busy|interrupt|wait|attention|talking|phone|helping/i,
  buying: /sale|sell|buy|fair|stall|shop|money|f[eê]te|market|canteen|store/i,
  'buying-lunch': /lunch|dinner|canteen|cafeteria|tuck ?shop|meal|tray/i,
  'called-on': /call|ask|pick|aloud|out loud|spot|answer|sticks|question/i,
  'calling-out': /turn to speak|chos|choos|picked|call|shout|blurt|hand|interrupt|answer/i,
  ceremony: /award|prize|ceremon|certificate|medal|troph|presentation|honou?r|speech (?:day|night)/i,
  changing: [/undress|chang|dress|locker room/i, /PE\b|P\.E|gym|swim|kit\b|cloth|room|sport|changed|games/i],
  chewing: /chew|bit(?:e|ing)|mouth|suck|lick|gnaw/i,
  choosing: /choos|choice|decid|decision|pick|option/i,
  cinema: /cinema|film|movie|screening|imax|pictures/i,
  'class-split': /split|another class|other class|different class|divid|combin|shared out|merg|join|dispers/i,
  'classmate-upset': [
    /classmate|peer|another|other|someone|friend/i,
    /upset|cr[yi]|melt|sick|ill\b|unwell|hurt|scream|distress|vomit|faint|angry|outburst|sad|shout|throw/i,
  ],
  clocks: /clock|daylight|time change/i,
  'clothes-on': /cloth|shoe|sock|strip|undress|shirt|jumper|trouser|pants|uniform|coat|barefoot|top\b|naked/i,
  club: /club|scouts|cubs|brownies|guides|after[- ]?(?:school|care)|OSHC|beavers|practice|training|program|care\b/i,
  cold: /cold|snow|ic[ey]\b|freez|winter|frost|minus|chill/i,
  'coming-in': [/break|recess|play|yard|outside|lunch/i, /end|in\b|inside|back|over|bell|whistle|lin(?:e|ing)|after/i],
  communion: /communion|eucharist|wafer|the host/i,
  confession: /confession|reconciliation|penance|priest/i,
  confirmation: /confirm|anoint/i,
  conversation: /talk|convers|topic|interrupt|monolog|chat|info|interest/i,
  cooking: /cook|bak(?:e|ing)|food tech|kitchen|home ec|recipe|oven|making|hospitality/i,
  correcting: /correct|wrong|mistake|error|point\w* out/i,
  crush: /crush|fanc|girlfriend|boyfriend|dat(?:e|ing)|romant|love|ask\w* (?:\w+ ){1,2}out|likes a|flirt|kiss/i,
  customers: /customer|till|shop|caf[eé]|serv|retail|public|store|counter|cashier|reception/i,
  cycling: /bik(?:e|ing)|(?:bi)?cycl|scoot/i,
  dance: /danc|disco|prom\b|formal|ball\b|social\b|debs|c[eé]il/i,
  death: A_DEATH,
  dementia: /dementia|alzheimer|forg[eo]t|remember|memory|recogni[sz]e|confused|know who/i,
  dentist: /dent|teeth|tooth|filling|hygienist|fluoride|orthodont/i,
  detention: /detention|(?:stay|kept|keep)\w* (?:\w+ )?(?:behind|in|back|after)|isolation|reflection|suspen/i,
  differences: /differen|disab|wheelchair|fair|unfair|why|autis|stim|flap|syndrome|classmate|another/i,
  doctor: /doctor|GP\b|nurse|clinic|hospital|appointment|check|pa?ediatric|medical|physical|Dr\b/i,
  dogs: /dog|pupp/i,
  'dress-up': /dress|costume|book (?:day|week)|hallowe|hair|p[ya]jama|spirit|mask|face paint|wacky/i,
  driving: /driv|\bcar\b|learner|permit/i,
  'drop-off': /drop|goodbye|separat|cling|leav|gate|morning|let go/i,
  dying:
    /dying|hospice|terminal|palliative|to live|end of life|(?:will|to) die|(?:not|won['’]t) (?:\w+ ){0,2}(?:get better|recover|survive)/i,
  earthquake: /quake|shak|tremor|\bdrop\b|and cover/i,
  eating: /eat|food|lunch|ARFID|diet|meal|snack/i,
  'eating-out':
    /restaurant|caf[eé]|(?:eat\w*|meal|lunch|dinner) out|out (?:for|to) (?:a )?(?:lunch|dinner|meal|eat)|diner|mcdonald|pizza|food court|pub\b/i,
  eclipse: /eclipse/i,
  'emergency-drill': /drill|emergenc|siren|evacuat/i,
  'emergency-visit':
    /fire ?(?:fight|m[ae]n|engine|truck|brigade|service|crew|station|safety|dep)|police|garda|paramedic|ambulance|officer|emergency|coastguard|lifeboat|firies|RCMP|constable|sheriff/i,
  ending:
    /discharg|any more|releas|(?:taken|cut) down|end|last|finish|stop|over\b|clos|final|no (?:more|longer)|goodbye|cancel/i,
  errand: /office|errand|message|reception|register|attendance|note\b|secretary/i,
  evacuation: /evac\b|emergency|burning|smoke|siren|fire|alarm|evacuat|assembly point|muster/i,
  'exam-hall': AN_EXAM,
  'eye-test': /\beye|vision|sight|optic|optom|glasses|letter chart/i,
  'falling-out':
    /f[ae]ll\w* out|argu|disagree|fight|fought|quarrel|conflict|row\b|fallout|not (?:speaking|talking)|friend/i,
  'family-day':
    /(?:mother|father|grandparent)\S* day|open (?:day|house|evening|morning|afternoon|night|class)|parents|famil|grandparents|mums|moms|dads|wh[aā]nau/i,
  'family-meeting': /meeting|conference|review|parent\S* (?:evening|night|teacher)|parent-teacher|interview|IEP/i,
  'family-time': [/contact|visit|access|family time|see|supervis/i, FAMILY],
  fasting: A_FAST,
  feedback: /mark|feedback|correct|pen\b|comment|cross|edit|redraft|critic|grad(?:ed|ing)/i,
  festival:
    /festival|diwali|eid\b|christmas|hanukk|new year|holi\b|matariki|easter|hallowe|thanksgiving|celebrat|vaisakhi|purim|carnival|naidoc|patrick/i,
  'finding-rooms':
    /rooms?\b|classroom|corridor|hallway|between (?:class|lesson|period)|lost|way (?:a)?round|passing|changeover|navigat|campus|changing class/i,
  'first-aid':
    /hurt|first[- ]aid|nurse|sick|ill\b|unwell|pain|graze|cuts?\b|bleed|nosebleed|fall|fell|bump|\w*ache|injur|plaster|band-?aid|blood|scrape/i,
  flight: /\bfl(?:y|ight|ies)|(?:a[ie]ro?)?plane|airport/i,
  'food-smells': /smell|food|lunch|eat|chew/i,
  'friend-away': [
    /friend|buddy|mate|pal\b/i,
    /away|absent|off\b|sick|ill\b|holiday|vacation|(?:not|isn['’]t) (?:at|in|there|here)/i,
  ],
  'friend-moving': [
    /friend|buddy|mate|pal\b|classmate/i,
    /mov|leav|left|emigrat|(?:another|different|new|changing) school|transfer/i,
  ],
  'friend-others': /jealous|plays? with (?:other|someone)|friend|buddy|mate|pal\b|bestie|BFF/i,
  'from-home': /home|toy|teddy|comfort|plush|blanket|bring|cards/i,
  funeral: A_DEATH,
  gathering:
    /assembl|ceremon|gather|celebrat|event|service|festival|party|concert|crowd|hall|day\b|night|evening|mass\b|show|opening|welcom/i,
  germs: /emetophob|threw up|throw\w* up|germ|cough|sneez|sick|vomit|ill|virus|covid|bug|flu\b|cold|contamin|catch/i,
  'getting-older': /teenager|turn (?:\d|ten)|older|birthday|grow|turning|age\b|double digits/i,
  'getting-out': /out\b|tag|eliminat|caught/i,
  gifts: /gift|presents?\b|cards?\b|valentine|secret santa|kringle/i,
  graduation: /graduat|leavers|gown|diploma|commencement|moving[- ]up|promotion|valedict/i,
  greeting:
    /shak\w+ (?:\S+ ){0,2}hand|greet|hello|hi\b|good morning|goodbye|wav(?:e|ing)|hand ?shake|shak\w+ hands|high[- ]five/i,
  'group-work': /group|partner|pair|team|together|collaborat/i,
  haircut: /hair|barber|clipper|trim/i,
  'hard-mornings':
    /morning|refus|avoid|attend|EBSA|(?:com|go|get)\w* (?:in)?to school|stay\w* (?:at )?home|gate|school can|coming in/i,
  'hard-topic': /topic|lesson|unit|learn|stud|histor|book|novel|read|war\b|holocaust|slaver|film|documentar/i,
  'hearing-no':
    /not (?:yet|today)|(?:her|my) way|turned down|accept|no\b|not now|den[yi]|refus|can['’]?t have|cannot have|not allowed|own way|later/i,
  'hearing-test': /hear|\bears?\b|audiolog/i,
  heat: /hot\b|heat|degrees|warm|humid|temperature/i,
  help: /too hard|get it|know what to do|help|stuck|understand|ask|confus/i,
  'home-change': FAMILY,
  'home-time': /home ?time|end of (?:the )?(?:school )?day|dismiss|going home|pack|pick[- ]?up|home-time|last bell/i,
  homework: /homework|home learning|at home|assignment|study|revis/i,
  'honest-words':
    /personal|overshar|asks|comment|blunt|honest|remark|rude|fat\b|ugly|smell|appear|tells?\b|says|point|filter/i,
  household:
    /mov\w+ (?:in|out|back)|liv(?:e|ing)|step|partner|boyfriend|girlfriend|stay|leaving|universit|college|lodger|blended/i,
  hygiene:
    /wash|hygien|deodor|shower|smell|odou?r|teeth|brush|clean|soap|bath|BO\b|nose|sweat|tissue|sanitis|handwash/i,
  injection: /blood|needle|inject|phlebot|cannula/i,
  injury: /broke|cast\b|plaster|sling|sprain|fractur|injur|stitch|crutch|concuss|boot|splint|heal|bandage|burn/i,
  insects:
    /insect|bees?\b|wasp|spider|bugs?\b|fl(?:y|ies)|ants?\b|moth|mosquito|minibeast|cicada|beetle|butterfl|creepy/i,
  inspection: /inspect|ofsted|ERO\b|estyn|observ|review|accredit|evaluat|superintendent|HMI|WSE|governor|audit/i,
  interview: /interview/i,
  joining: /join|play|alone|own\b|friend|includ|left out|edge|watch|lonely/i,
  jokes: /jok|sarcas|idiom|saying|literal|figur|pun|prank|expression|april fool|metaphor/i,
  'leading-play': /boss|rules|control|charge|way\b|direct|dictat|lead|ideas?\b|script/i,
  leaving:
    /(?:another|different) (?:school|building|district)|last week|reassign|transferr|quit|contract ends|leav|left|retir|last day|new job|goodbye|moving|resign|finish/i,
  'leaving-room':
    /out of (?:the )?(?:door|room|class)|under (?:the )?(?:table|desk)|stay\w* in|leav|r[ua]n|bolt|walk\w* out|escap|hid|flee|storm|exit|elop|abscond|get\w* (?:away|out)/i,
  'leaving-school':
    /option|subject|college|universit|career|leav|post[- ]?(?:16|school|secondary)|elective|after (?:high )?school|sixth form|future|course|pathway|TAFE/i,
  'library-visit': /librar|media cent|bookmobile/i,
  lice: /\blice|\bnits?\b|kutu|hair|head/i,
  listening: /listen|eye|look|attention|attend|track the/i,
  lockdown: /bad guy|active threat|lock|intruder|shooter|ALICE|code \w+|secure|shelter|hid(?:e|ing)/i,
  locker: /lock|padlock/i,
  'long-trip': /holiday|vacation|trip|travel|overseas|abroad|visit|away|going (?:back )?to|weeks in/i,
  'loose-tooth': /tooth|teeth/i,
  losing: /los(?:e|es|ing|t|er)\b|wins?\b|winn|won\b(?!['’])|beaten|com\w+ (?:last|second)|sportsm|competitive|defeat/i,
  lost: /(?:find|see|lose) my|see her (?:group|adult)|lost|separated|wander|los(?:e|es|ing) (?:sight|her|the)|find (?:her|the|m[uo]m|dad)|left behind|missing/i,
  lunch: /lunch|dinner|canteen|cafeteria|dining|meal/i,
  machines: /machine|tool|saw|drill|lathe|solder|workshop|wood|metal|sew|shop\b|D&?T\b|weld|sander|glue gun|tech/i,
  'making-up': /sorry|apolog|mak\w+ (?:up|amends)|repair|restorative|hurt|right\b/i,
  marae: /marae|p[oō]w?hiri|whakatau|hongi|m[aā]ori/i,
  match:
    /match|tournament|compet|contest|fixture|game|final|league|blitz|quiz|debat|inter-?school|bee|try-?out|meet|olymp/i,
  measuring: /weigh|measur|height|BMI|scales/i,
  medicine: /medic|meds|tablet|pill|inhaler|insulin|diabet|puffer|dose|blood sugar|glucose|asthma|antibiotic/i,
  messaging: /messag|text|chat|whatsapp|snap|DM|e-?mail|repl[yi]/i,
  messy: /mess|paint|glue|clay|stick|slime|mud|sand|papier|dough|dirty|wet|textur|chalk|art\b|foam/i,
  mislaid: /los[ets]|losing|forg[eo]t|missing|mislai|misplac|find|left/i,
  mistakes: /incorrect|mistake|wrong|perfect|error|rub|eras|rip|tear|scrunch|crumpl|mess/i,
  mobility: /wheelchair|crutch|walker|frame|cane|mobility|power ?chair|stander|hoist|splint|stick|scooter|AFO/i,
  moving:
    /gets up|walks? around|quiet hands|rolls|chair|mov|sit|still|fidget|wiggl|wriggl|rock|flap|stim|pac(?:e|ing)|seat|wander|jump|spin|bounc/i,
  'moving-away': /mov|relocat|posted|posting|PCS/i,
  'moving-house': /shifting|mov|new (?:house|home|flat|apartment)|relocat/i,
  'music-lesson':
    /music|sing|choir|band|orchestra|instrument|recorder|violin|ukulele|drum|guitar|piano|keyboard|whistle|percussion|brass/i,
  'my-brain': /autis|ADHD|diagnos|dyslex|dysprax|neurodiver|brain|different|tourette|takiw/i,
  'my-things': /touch|mov|borrow|tak(?:e|ing)|took|us(?:e|ing)|belongings|her (?:things|stuff)/i,
  'new-activity':
    /new|first|start|try|begin|lesson|class|session|unit|workshop|activit|learn|never|going|club|course|day\b/i,
  'new-carer':
    /foster|carer|kinship|placement|adopt|respite|in(?:to)? care|(?:liv|stay|mov)\w* (?:in )?with|guardian|caregiver/i,
  'new-class':
    /mov\w+ from (?:\S+ ){1,3}(?:in)?to (?:\S+ ){0,2}(?:class|grade|year|juniors)|to the juniors|reshuffl|(?:new|next|different|another|chang\w+(?: of)?|switch\w*|mov\w+) (?:\S+ ){0,2}(?:class|teacher|year|grade|room|homeroom|form|set\b)|(?:mov|go|step)\w* (?:up|into)|transition|(?:class|teacher)\w* (?:\w+ ){0,2}chang|(?:start\w*|(?:mov|go)\w* to) (?:year|grade|[yp]\d|\d)/i,
  'new-country': /countr|emigrat|immigra|abroad|overseas|refugee|mov\w+ (?:\w+ )?(?:to|from)|arrived|relocat|newcomer/i,
  'new-food': /food|tast|eat|menu|fruit|veg|meal|snack|dish/i,
  'new-head': /head|principal|tumuaki|leader|deputy|director/i,
  'new-name': /name|pronoun|called|married|trans/i,
  'new-person': [
    /new|join|arriv|start/i,
    /girl|boy|pupil|student|child|kid|classmate|person|someone|adult|aide|assistant|TA\b|staff/i,
  ],
  'new-school':
    /(?:high|middle|secondary) school (?:next|in)|(?:y|year )6 to (?:y|year )7|new campus|leaving primary|place at (?:\w+ ){1,3}school|(?:mov|transition|transfer)\w* (?:\S+ ){0,4}to (?:\S+ ){0,3}(?:school|college|academy|secondary)|(?:new|next|different|another|chang\w+|mov\w+|switch\w*) (?:\S+ )?school|(?:start|mov|go|transition|transfer|off|begin)\w* (?:\S+ ){0,3}(?:secondary|high school|middle school|intermediate|college|junior high|big school|special school|primary)|start\w* (?:at )?(?:\w+ )?school|transfer|enrol/i,
  'new-tool':
    /laptop|ipad|tablet|device|AAC|talker|software|chromebook|timer|cushion|grip|overlay|headphones|defenders|tool|fidget|slope|to[- ](?:text|speech)|typing|stool|aids?\b|pen\b|schedule|scribe/i,
  noise: /nois|loud|sound|dryer|ears?\b|echo|din\b|volume/i,
  'nose-spray': /\bflu|spray|nasal|nose/i,
  'not-chosen':
    /try-?out|cast list|squad|captain|prefect|parts\b|else got|chosen|pick|select|elect|audition|miss(?:ed|es|ing) out|(?:not|\w+n['’]?t) (?:get|mak|win)|vote|cut from|part\b|role/i,
  'not-invited': /invit|uninvit|left out|exclu|party|sleepover/i,
  'not-safe': /safe|unsafe|hurt|hit|scared|afraid|frighten|abus|violen|bruis|disclos|neglect|threat|fight|drunk|drink/i,
  'not-speaking': /mut(?:e|ism)|speak|talk|words|voice|verbal|silent|whisper|speech|shut/i,
  'not-working':
    /power|broke|not working|outage|down\b|wi-?fi|internet|crash|freez|flat|batter|out of order|blackout|work|glitch|load/i,
  online:
    /e-?safety|player|online|internet|web|apps?\b|chat|gaming|roblox|minecraft|fortnite|discord|snapchat|tiktok|instagram|youtube|password|cyber|social media|messag|photos|scam/i,
  'online-lesson': /online|video|zoom|remote|virtual|teams|google meet|distance|camera/i,
  operation: /operat|surg|ana?esthe|tonsil|grommet|adenoid|procedure|ear tubes|sedat/i,
  'oral-exam': /oral|speaking|spoken|viva/i,
  'others-day': /birthday|award|prize|candle|presents|star of|special|celebrat|certificate|attention/i,
  outdoors: /outdoor|outside|forest|bush|garden|nature|wood|pond|beach|field/i,
  'own-clothes':
    /jumper|jersey|uniform|non-uniform|mufti|clothes|dress|jeans|p[ya]jama|wear|civvies|casual|shirt|socks/i,
  'own-exam-room': [
    AN_EXAM,
    /room|separate|scribe|reader|extra time|arrangement|accommodat|provision|breaks|laptop|centre|own|special/i,
  ],
  'own-fast': A_FAST,
  'own-journey': [
    /walk|travel|journey|bus|cycl|train|rid(?:e|ing)|home/i,
    /alone|own|self|herself|independen|without|solo/i,
  ],
  'own-sounds': /hum|noises|sounds|echo|script|repeat|vocal|sing|herself|tics?\b|squeal|whistl|mutter/i,
  parade: /parad|process|march|float/i,
  'parent-away': [FAMILY, /away|deploy|trip|overseas|abroad|FIFO|travel|hospital|posted|gone|offshore|rig/i],
  'parental-leave': /baby|pregnan|[mp]aternity|mat leave|parental|expecting|birth|\bdue\b/i,
  'part-time':
    /part[- ]time|reduced|phased|gradual|half[- ]days?|mornings|reintegrat|return|back\b|hour a day|shortened|partial/i,
  party: /part(?:y|ies)|birthday|celebrat|sleepover/i,
  pe: /PE\b|P\.E|gym|phys|sport|games|HPE/i,
  performance:
    /show|play\b|concert|perform|nativity|stage|production|recital|musical|sing|assembly|pageant|kapa haka|solo|danc/i,
  period: /period|menstr|pads?\b|sanitary|tampon|bleed/i,
  'pet-died': A_DEATH,
  'pet-ill': /pets?\b|dog|cats?\b|pupp|kitten|rabbit|hamster|guinea|horse|pony|bird|budgie|fish|vet/i,
  'phone-rule': /phone|mobile|cell|yondr|pouch|smart ?watch|device/i,
  photo: /photo|picture|portrait|camera/i,
  'pick-up': /pick|collect|fetch|home|after[- ]?school/i,
  'picking-teams': /team|partner|pair|groups/i,
  playtime: /break|recess|play|yard|morning tea|interval|lunchtime|oval/i,
  practical: /practical|experiment|lab|science|dissect|bunsen|chemi|biolog/i,
  praise: /prais|compliment|well done|good (?:job|work)|positive|recogni|award|sticker/i,
  presenting: /present|speech|show[- ]and[- ]tell|front of|talk|shar|news|oral|speak|aloud|report|recit/i,
  pressure:
    /dar(?:e|ing)|pressur|egg|vap|smok|(?:tell|told|get|got|mak|ask|push|put)\w* her|say(?:ing)? no|fit in|led\b|advantage|set up|trick/i,
  prison: /prison|jail|gaol|custody|incarcerat|sentence|remand|arrest|correction|locked up|inside/i,
  'private-habits': /nose|scratch|pick|itch|fart|wind|burp|spit|wedgie|gas\b|adjust|private/i,
  'private-touch':
    /private|masturbat|genital|pants|trousers|underwear|touch\w* herself|self[- ]touch|rub|expos|crotch/i,
  puberty: /pubert|bod(?:y|ies)|voice|hair|bras?\b|breast|shav|acne|spots|erection|wet dream|develop|growth|pimple/i,
  'public-transport': /bus|train|tram|subway|metro|tube|transit|transport|luas|dart|rail|underground/i,
  rally: /rall(?:y|ies)|pep\b|cheer|chant|spirit|homecoming|haka|loud|house/i,
  residential:
    /hotel|tents?\b|host family|residential|camp|overnight|nights?\b|sleep|away from home|PGL|hostel|dorm|noho|outdoor ed/i,
  results: /result|marks?\b|grades|report|score|(?:a|her|low|bad) grade|percent|fail|an? [A-F]\b/i,
  return: /back\b|return|after (?:the )?(?:\w+ )?(?:holiday|break|vacation|summer|half)|new term|first day/i,
  'ride-change': [
    /bus|taxi|driver|escort|van\b|route|transport|minibus|car\b/i,
    /new|differen|chang|late|sub|replac|another|away|instead|off\b|detour|diver|br[eo]/i,
  ],
  'road-safety':
    /creek|pavement|sidewalk|footpath|danger|road|street|traffic|cars?\b|cross|parking|water|river|pond|rail|r[ua]n|bolt|dart|wander|kerb|curb|fence|gate/i,
  'role-play': /role|drama|act(?:s|ing|or)?\b|pretend|character|part\b|debat|improv|villain|mock/i,
  'room-move': [
    /room|classroom|portable|prefab|cabin|building|hall|library|demountable/i,
    /mov|different|new|chang|temporar|relocat|instead|another|swap/i,
  ],
  'rough-play': /rough|wrestl|fight|tackl|push|chas|too hard|bump|physical|strength|tag\b/i,
  routine: /school|class|lesson|morning|day\b|time|routine|lunch|break|recess|lin(?:e|ing)|regist/i,
  rules: /rule|tattl|tell\w* (?:on|tales)|polic|dob|snitch|cheat|report|tales/i,
  run: /run|cross[- ]?country|\w*athon|jog|walk|mile|laps|terry fox|\dk/i,
  'running-late': /late|tard|delay|on time/i,
  santa: /santa|christmas|costume|mascot|bunny|dress|character|\belf/i,
  scan: /scan|MRI|x-?ray|CT\b|ultrasound|EEG|ECG|EKG|echo/i,
  'school-change': /new|chang|different|merg|replac|no longer|switch|introduc|ban/i,
  'school-closed':
    /clos(?:e|ing|ure)|snow day|strike|no school|inset|shut|day off|(?:pupil|student)[- ]free|teacher[- ]only|P[DA] day|holiday|curriculum day|training day/i,
  'school-visit': [
    /visit|taster|tour|orientation|induction|open (?:day|evening|night|house)|transition|shadow|(?:step|mov\w+)[- ]up/i,
    /school|secondary|college|high|middle|intermediate|campus|(?:year|grade) \d|transition/i,
  ],
  schoolwork:
    /work|lesson|writ|read|math|spell|test|exam|task|homework|learn|class|question|answer|project|essay|assignment/i,
  seat: /rearrang|furniture|carpet spot|seat|desk|table|sit|places?\b/i,
  'seat-belt': /belt|seatbelt|buckle|unbuckl|harness|bus|taxi|car\b|van\b|minibus/i,
  security: /security|detector|scanner|bag (?:check|search)|wand|pat[- ]?down|screening|TSA/i,
  seizure: /seizure|epilep|\bfits?\b|convuls/i,
  senses:
    /sens|smell|nois|loud|light|sound|touch|textur|bright|feel|crowd|itch|hot\b|cold|wet|taste|echo|buzz|flicker|hum/i,
  service: /mass\b|service|church|chapel|liturg|cathedral|pray|carol|harvest|christingle|ash\b|ashes/i,
  sharing: /let (?:anyone|others)|else is using|shar|turn|hog|wait|grab|snatch/i,
  'sharing-adult': /aide|assistant|TA\b|EA\b|SNA|LSA|SSO|para|helper|1:1|one[- ](?:to|on)[- ]one|support|worker|adult/i,
  shopping: /shop|supermarket|store|mall|grocer|market/i,
  silence: /silen|remembrance|anzac|armistice|veterans|memorial|last post|quiet/i,
  'small-group': /group|withdraw|pull|interven|resource|support|out of class|tutor|SET\b|taken out|one[- ]to[- ]one/i,
  'small-talk': /talk|chat|conversation|friend|know|introduc|meet/i,
  smoke: /smok|\w*fire|air quality|haze/i,
  'snow-sport': /\bski|skat|snow|\bice\b|\brink|sled|tobog/i,
  'social-worker':
    /social work|case ?worker|child (?:protect|safety|welfare)|CPS|tusla|oranga|social (?:services|care)|children['’]?s (?:aid|services)|cafcass|DCF|guardian/i,
  'someone-ill': AN_ILLNESS,
  space: /faces?\b|bubble|laps|space|close|hug|touch|kiss|lean|boundar|strok|lap\b|cuddl|hands|tickl|sniff/i,
  'speaking-up': /advoca|tell|ask|speak|explain|say|needs?\b/i,
  'special-day': /day\b|week\b|event|fair|f[eê]te|carnival|gala|fundrais|celebrat|night/i,
  specialist:
    /psych|therap|OT\b|SLT|SALT|SLP|EP\b|speech|counsel|assess|evaluat|specialist|physio|CAMHS|NEPS|paediat|mentor|testing/i,
  'sports-day': /sports? ?day|field day|athletic|carnival|track|races|olympic|sports/i,
  'spot-taken': /spot|seat|place|chair|space|peg|table|first|front|square/i,
  'starting-work': /work|start|begin|blank|initiat|refus|avoid|procrast|going|put\w* off/i,
  stopping:
    /stop|transition|finish|end|off\b|away|switch|time['’]?s? (?:is )?up|mov\w+ (?:on|from)|leav|hand\w* (?:\w+ )?back/i,
  stranger:
    /address|car stops|tricky people|safe adult|leave school with|stranger|know|unknown|unfamiliar|anyone|anybody|lift|approach|go(?:es)? (?:off )?with/i,
  'strong-words': /swear|swore|curs|cuss|language|words?\b|profan|slur/i,
  'student-teacher':
    /(?:student|trainee|pre-?service|prac|practice) teach|trainee|placement|PGCE|practicum|intern|candidate|teaching practice|learning to|training to|prac\b/i,
  'sun-safety': /sun|hats?\b|UV|shade/i,
  supply:
    /substitutes|filling in|occasional teacher|won['’]t be in|jury|vacation|course|supply|sub(?:s|stitute)?\b|relie[fv]|cover|away|absent|off\b|out\b|sick|different (?:teacher|adult)|casual|CRT|guest teacher|leave|TO?TOC|TOC/i,
  swimming: /togs|swim|pool|baths|aquatic|water|hydro/i,
  'swimming-gala': [/swim|pool/i, /gala|carnival|rac(?:e|ing)|meet|sports|compet|relay/i],
  'taking-a-break': /break|calm|quiet|time[- ]?out|sensory room|regulat|chill|exit/i,
  tangihanga: /\btangi(?:hanga)?\b|marae|m[aā]ori|wharenui|kaum[aā]tua/i,
  'temporary-home':
    /temporar|shelter|refuge|motel|hotel|homeless|evict|stay|hostel|emergency|caravan|flood|fire|couch|sofa/i,
  'term-end': /holiday|vacation|term|break\b|end of|last (?:week|day)|summer|christmas/i,
  test: AN_EXAM,
  theatre: /theat|panto|show|play\b|concert|perform|musical|ballet|orchestra|circus|puppet|opera\b/i,
  tidying: /tid[yi]|clean|pack|clear|put\w* (?:\w+ ){0,3}(?:away|back)/i,
  'timetable-change':
    /called off|is off|isn['’]t on|to plan|moving from|half day|chang|cancel|swap|different|unexpected|timetable|schedule|postpon|moved|instead|surprise/i,
  toilet: A_TOILET,
  'toilet-privacy': A_TOILET,
  tornado: /tornado|twister|weather|storm|cyclone/i,
  transport: /bus|taxi|transport|van\b|minibus|cab\b|coach|ride|car\b|journey/i,
  trip: /fieldwork|theme park|bowling|picnic|trip|excursion|outing|visit|tour|museum|zoo|farm|going to|aquarium|gallery/i,
  truth: /lie[sd]?\b|lying|truth|true|fib|honest|stories|tales|mak\w+ (?:\w+ )?up|den[yi]|exagger/i,
  tsunami: /tsunami|wave|get gone|high(?:er)? ground/i,
  'two-homes': /divorc|separat|split|two (?:ho|bed)|custody|mov\w+ out|left|between|br\w+ up|apart|weekends|dad['’]s/i,
  'two-teachers':
    /teachers|job[- ]?shar|co-?teach|team[- ]teach|different teacher|specialist|part[- ]time|second teacher/i,
  unfinished: /finish|unfinish|incomplete|complet|out of time|done|half/i,
  uniform: /uniform|blazer|tie\b|wear|cloth|shoes|kit\b|jumper|shirt/i,
  vaccination: /vacc|immuni|jabs?\b|jags?\b|shots?\b|needle|inject|HPV|booster/i,
  visitor: /visit|guest|speaker|coming|comes|incursion|author/i,
  voices: /voice|volume|loud|shout|quiet|whisper|yell/i,
  waiting: /first|front|wait|lin(?:e|ing)|queu|patien/i,
  wake: A_DEATH,
  wearing: /wear|glasses|aids?\b|patch|splint|brace|helmet|orthot|mask|implant|monitor|AFO|spectacles/i,
  wedding:
    /wedding|marr|christening|baptis|mitzvah|anniversar|reunion|quincea|family|flower girl|page ?boy|bridesmaid|ring bearer|naming|engagement/i,
  'wet-play': /wet|rain|indoor|inside|weather|snow|icy/i,
  'with-people':
    /friend|peer|classmate|other|people|someone|child|kid|girls|boys|pupils|students|partner|group|team|play|talk|everyone|adult|teacher|staff|social|tell|says|ask/i,
  'work-experience': /work|job|placement|intern|co-?op|volunteer|apprentic|employ/i,
  'working-dog': /dog|pupp|canine/i,
  worrying:
    /worr|anxi|scare|afraid|fear|frighten|terrif|nervous|panic|dread|phobi|what if|reassur|upset|distress|asking/i,
  worship: /mosque|church|temple|synagogue|gurdwara|cathedral|mandir|worship|chapel|shrine|abbey/i,
};
