import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { EVERYONE, FEAST, KIDS, OWN, THEIRS, YOU } from './words';

export const CULTURE: readonly Assumption[] = [
  {
    id: 'reenactment',
    focus: ['culture', 'sensory', 'body'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      says(
        '(?:mock|pretend|re-?enact\\w*|role[- ]?play\\w*|simulat\\w+|act out) (?:\\w+ ){0,3}(?:slave\\w*|auction|holocaust|segregation|middle passage|concentration camp)|(?:play|are|be|as) (?:the )?slaves and (?:\\w+ ){0,3}(?:owners|masters|traders)|slave auction role',
      ),
      says('(?:like|as if) on a slave ship|(?:act|pose|dress) as (?:nazis|slaves|jews)'),
    ),
    assumes: 'people’s suffering can be acted out without harm',
    leavesOut: 'pupils whose own people lived it, and anyone who finds the acting frightening or overwhelming',
    rewrite: 'Do not act it out. Try: “Read this first-hand account. What does the writer want us to understand?”',
  },
  {
    id: 'culture-costume',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    cue: anyOf(
      says(
        'dress\\w* (?:up )?(?:as|like) (?:\\w+ ){0,3}(?:indians?|native americans?|africans?|slaves?|eskimos?|mexicans?|gypsies|arabs?)|(?:feather(?:ed)?|indian|native american) head ?(?:dress\\w*|bands?)|war paint|(?:indian|tribal) names?|pilgrims and indians',
      ),
      says(
        'tribal (?:masks?|dance|pattern)s?|war dance|(?:do|perform|hold|have) (?:a|our own) (?:corroboree|pow-?wow)|rain dance|sombreros?',
      ),
      says('tribal (?:\\w+ )?dance|chinese hats?'),
    ),
    assumes: 'a living people can be shown through dressing up',
    leavesOut: 'pupils from that people, who see themselves turned into a costume',
    rewrite:
      'Drop the dressing up, and try: “We will learn about one named nation or community, from their own words.”',
  },
  {
    id: 'spokesperson',
    focus: ['culture'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says(
        `(?:${KIDS}|anyone) (?:who (?:is|are|comes?) )?from (?:there|that \\w+|abroad|other countries|africa|asia|india|china) (?:to|can|could|will)|where (?:are you|you are|they are|they['’]re) (?:really|originally) from|(?:muslim|jewish|hindu|sikh|black|asian|african|chinese|indian|polish|mexican|hispanic|refugee|immigrant|EAL) (?:${KIDS})(?: \\w+){0,3} (?:explain|tell|share|talk|describe|teach|show)`,
      ),
      before(
        'ask|get|have|invite',
        "(?:tell|explain|share|show)\\w* (?:\\w+ ){0,3}(?:what (?:muslims|jews|hindus|sikhs|\\w+ people) (?:think|believe|do)|(?:his|her) (?:culture|religion|country|people|faith))|(?:as|since|because) (?:he|she)(?: is|['’]s) (?:from|muslim|jewish|hindu|sikh|black|chinese|indian)",
      ),
      says(
        `can (?:tell|show|teach) (?:us|the class) (?:all )?(?:about (?:ramadan|eid|diwali|hanukkah|china|india|africa|his|her|their (?:culture|religion|country))|how \\w+s (?:eat|pray|dress))|(?:black|muslim|asian|jewish) (?:${KIDS})['’]s? (?:view|opinion|perspective)`,
      ),
      /\b(?:ask|get|have) \w+(?: and \w+)? to (?:tell|show|explain|talk|teach|share)\b[^.]{0,40}\b(?:ramadan|eid|diwali|hanukkah|mosque|hijab|fasting|lunar new year|chinese new year|marae|reserve|halting site|refugee|(?:his|her) (?:journey|home country|language))\b/i,
      says(
        `(?:our|the|any) (?:māori|maori|pasifika|aboriginal|indigenous|first nations|native|navajo|traveller|roma|ukrainian|syrian|somali) (?:${KIDS}|boys?|girls?) (?:can|could|will|to|might) (?:lead|tell|share|explain|show|teach|talk)|anyone (?:with family )?from (?:another|a different) country can`,
      ),
    ),
    assumes: 'one pupil can, and wants to, speak for a whole people',
    leavesOut: 'pupils who are singled out, or marked as not from here',
    rewrite: 'Try: “We will hear from several sources. Anyone may add their own experience, and nobody has to.”',
  },
  {
    id: 'worship',
    focus: ['culture'],
    weight: 3,
    risk: 'excludes',
    cue: anyOf(
      says('(?:say|saying) thank(?:s| you) to god|(?:go|walk|going) to (?:the )?church (?:and(?! back)|for|to)'),
      says(
        `(?:say|says|recite|join in)\\w* (?:\\S+ ){0,3}(?:prayer|grace)|pray together|(?:write|writes) (?:a|their own|your own) prayer|bow (?:${OWN}) heads|thank god|sings? (?:a |the )?hymns?`,
      ),
      says('and pray|recite the pledge'),
    ),
    assumes: 'every pupil shares this belief and can join in with these words',
    leavesOut: 'pupils of other faiths, or none',
    rewrite: 'Try: “These words matter deeply to some people. You can listen, join in or think your own thoughts.”',
  },
  {
    id: 'one-faith',
    focus: ['culture', 'family'],
    weight: 2,
    risk: 'labels',
    cue: anyOf(
      says(
        `(?:your|their) (?:church|christian names?|christening|(?:first |holy )?communion|confirmation)|when (?:${YOU}) go to church|(?:we all|everyone|everybody) (?:celebrates?|believes?|prays?|goes to church|go to church)|our (?:beliefs|religion|faith|god|bible|lord)|(?:we all|everyone|you all) knows? (?:the )?(?:\\w+ )?(?:easter|christmas|nativity|bible)|from (?:church|sunday school)`,
      ),
      says('as christians,? we|(?:communion|christening|baptism|confirmation) (?:photo|picture|dress|money)s?'),
    ),
    assumes: 'the whole class shares one faith and its stories',
    leavesOut: 'pupils of other faiths, or none',
    rewrite:
      'Do not count on pupils having this in their lives. Say: “Some families believe and do this, and others do not. Either is fine here.”',
  },
  {
    id: 'festival',
    focus: ['culture', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        `(?:${OWN}) (?:favou?rite |family['’]?s? )*(?:${FEAST})|(?:${YOU}|family) (?:did|do|does|ate|eat|celebrates?|spent|spend) (?:for |at |on |over )?(?:${FEAST})|letters? to (?:santa|father christmas)|secret santa|trick[- ]or[- ]treat\\w*|(?:easter )?egg hunt`,
      ),
      before(
        'makes?|making|designs?|writes?|decorates?|sings?|colou?rs?|draws?',
        `(?:${FEAST}) (?:cards?|eggs?|decorations?|trees?|carols?|songs?|ornaments?|stockings?|bonnets?|dinner)`,
      ),
    ),
    assumes: 'every family keeps this festival',
    leavesOut: 'pupils whose families keep other festivals, or none',
    rewrite: 'Keep the skill and open the theme: “Choose any celebration, season or special day, real or invented.”',
  },
  {
    id: 'birthday',
    focus: ['culture', 'money', 'family'],
    weight: 1,
    risk: 'excludes',
    cue: says(`(?:${OWN}) (?:last |next |best )?birthday (?:party|cake)`),
    assumes: 'every pupil has birthday parties',
    leavesOut: 'pupils whose families do not celebrate birthdays or cannot pay for parties',
    rewrite: 'Widen it to “a good day, real or imagined”.',
  },
  {
    id: 'food-rules',
    focus: ['culture', 'sensory', 'body'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      before(
        'makes?|cooks?|bakes?|eats?|tastes?|serves?|shares?|try|bring|gets?|use|adds?|fry',
        'ham|pork|bacon|lard|chorizo|salami|mince|nutella|pepperoni|sausages?|beef|gelatine?|marshmallows|gummy \\w+|haribo|peanuts?|peanut butter',
      ),
      says('sausage rolls|hot dogs'),
    ),
    unless: says('vegetarian|halal|alternative|allerg\\w+|tower|structure'),
    assumes: 'everyone can eat or handle this food',
    leavesOut: 'pupils with religious or ethical food rules, or with allergies',
    rewrite:
      'Check diets and allergies first, and offer an equal choice to all: “Pick the version that suits you. One has no meat or animal products.”',
  },
  {
    id: 'gendered-taste',
    focus: ['culture', 'body'],
    weight: 3,
    risk: 'labels',
    cue: anyOf(
      says(
        '(?:boys|girls) (?:will|might|can|could|may) (?:\\w+ )?(?:like|prefer|enjoy|love|write about|design|make|draw|be)|for the (?:boys|girls)|(?:blue|pink) for (?:boys|girls)',
      ),
      near(
        'boys (?:\\w+ )?(?:make|do|wear|play|get|write|design|build|draw|are|use|research|read)',
        'girls (?:\\w+ )?(?:make|do|wear|play|get|write|design|build|draw|are|use|research|read|dance|decorate|sew)',
      ),
    ),
    assumes: 'gender decides what a pupil likes or can do',
    leavesOut: 'any pupil who differs from what is expected of a boy or a girl',
    rewrite: 'Offer the same options to all: “Here are the choices. Pick the one that suits you.”',
  },
  {
    id: 'gendered-help',
    focus: ['culture', 'body'],
    weight: 2,
    risk: 'labels',
    cue: anyOf(
      says(
        '(?:strong|big) (?:boys|lads|men)|(?:sensible|tidy|neat|helpful) girls|girls (?:to|can|will) (?:tidy|clean|wash)|boys (?:to|can|will) (?:carry|lift|move)|like a girl|man up|ladylike|boys will be boys',
      ),
      says('a (?:girl|boy) to (?:be|do|carry)'),
    ),
    assumes: 'strength and care belong to one gender each',
    leavesOut: 'pupils who are passed over, or pressed, because of their gender',
    rewrite: 'Leave gender out: “Who would like to have a go at this?”',
  },
  {
    id: 'boys-girls',
    focus: ['culture', 'body'],
    weight: 2,
    risk: 'labels',
    cue: anyOf(
      says(
        "(?:boys|girls),? then (?:the )?(?:girls|boys)|boys (?:vs?\\.?|versus|against) girls|girls (?:vs?\\.?|versus|against) boys|boy[-, /]{1,2}girl|(?:boys|girls) (?:(?:stand |sit )?on one side|on the left|line up|go first)|(?:into|by|split|separate|divide) (?:the )?(?:boys (?:and|from) girls|girls (?:and|from) boys|gender)|(?:boys|girls)['’]? team",
      ),
      says('each (?:boy|girl) (?:partners|with|next to|sits)'),
    ),
    unless: says('key|classif\\w+'),
    assumes: 'every pupil is comfortable being sorted as a boy or a girl',
    leavesOut: 'trans and non-binary pupils, and anyone who does not fit what is expected of their group',
    rewrite:
      'Leave gender out, and say: “The same options are open to everyone.” Make any groups or pairs some other way, such as by number.',
  },
  {
    id: 'gender-roles',
    focus: ['culture', 'family'],
    weight: 2,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      says(
        '(?:mum|mom|mother|mummy) (?:does|washes|makes|is doing) (?:the )?(?:dishes|washing|laundry|dinner|ironing|cleaning|housework)',
      ),
      near(
        '(?:mum|mom|mother|mummy|wife|mrs\\.? \\w+) (?:\\w+ )?(?:cooks|bakes|cleans|irons|is (?:cooking|baking|cleaning)|stays (?:at )?home|does the (?:shopping|washing|cooking)|buys a dress)',
        'dad|father|husband|mr\\.? \\w+',
      ),
      says(
        'housewi(?:fe|ves)|her husband,? (?:\\w+,? ){0,3}earns|(?:a|the|every|good) (?:scientist|engineer|doctor|pilot|programmer|leader) (?:\\w+ ){1,3}his|(?:a|the) (?:nurse|secretary) (?:\\w+ ){1,3}her',
      ),
    ),
    assumes: 'some roles belong to men and others to women',
    leavesOut: 'pupils whose families, or whose own hopes, do not fit those roles',
    rewrite: 'Swap the roles about from one example to the next, and use “they” for a person who could be anyone.',
  },
  {
    id: 'gendered-words',
    focus: ['culture'],
    weight: 1,
    risk: 'labels',
    inContent: true,
    cue: says(
      'firem[ae]n|policem[ae]n|postm[ae]n|businessm[ae]n|cavem[ae]n|dinner lad(?:y|ies)|air hostess(?:es)?|mankind',
    ),
    unless: says('pat|sam'),
    assumes: 'a word for one gender can stand for everyone',
    leavesOut: 'pupils who do not hear themselves in it',
    rewrite: 'Use a word that fits anyone, such as “people”, “firefighter” or “police officer”.',
    swaps: [
      [says('mankind'), 'humankind'],
      [says('fireman'), 'firefighter'],
      [says('firemen'), 'firefighters'],
      [says('policeman'), 'police officer'],
      [says('policemen'), 'police officers'],
    ],
  },
  {
    id: 'english-only',
    focus: ['culture', 'communication'],
    weight: 3,
    risk: 'labels',
    cue: anyOf(
      says(
        "english[- ]only|only (?:speak |use |in )?english|(?:proper|correct|good|the (?:queen|king)['’]s) english|no (?:other|home|first) languages?|no (?:slang|dialect|accents?|spanish|translat\\w+)|(?:correct|lose|drop) (?:\\w+ )?accents?",
      ),
      says(
        'no speaking \\w+|(?:home|other|first) languages? (?:are|is) (?:not allowed|banned)|correct (?:their|any) dialect',
      ),
      says('no (?:urdu|punjabi|polish|arabic|mandarin|spanglish)|(?:speak|talk) properly'),
    ),
    assumes: 'one kind of English is the only good language to think and talk in',
    leavesOut: 'multilingual pupils and those with a home dialect, who lose their best tool for thinking',
    rewrite:
      'Try: “Think and plan in any language or dialect. Where formal English is needed, we will work on it together.”',
  },
  {
    id: 'discovery',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      says(
        '(?:columbus|cook|europeans?|explorers?|settlers) (?:\\w+ )?discover\\w+|discovery of (?:america|australia|the new world)|(?:empty|unsettled|uninhabited|untamed|unexplored) (?:land|wilderness|west|interior)|(?:brought|bringing) civili[sz]ation|civili[sz]ed? the natives',
      ),
      says('found (?:a new land|australia|america)|nobody lived there'),
    ),
    unless: says('why|whether|term'),
    assumes: 'the story begins when outsiders arrive',
    leavesOut: 'Indigenous pupils, and others whose people were already there',
    rewrite: 'Say “arrived in” or “colonised”, name the people who lived there, and add a source in their voice.',
  },
  {
    id: 'pitied-place',
    focus: ['culture', 'money'],
    weight: 2,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      says(
        'charity (?:appeal|advert)s?|how (?:lucky|fortunate) (?:we|you|they) are|(?:we are|are we) (?:so )?lucky|as an? poor (?:child|person|family)|less fortunate|mud huts|third[- ]world|poor (?:countries|africans|(?:people|children) in)|starving (?:children|africans)|(?:life|children|people) in africa|african (?:village|tribe|culture)',
      ),
      says('be grateful|slums|live in huts'),
      says('in africa,? (?:people|they|children)|african (?:drumming|art|music|food|dance)'),
    ),
    assumes: 'a whole place or people can be summed up from outside, or by what it lacks',
    leavesOut: 'pupils with family there, and pupils who are poor themselves',
    rewrite:
      'Name one country or town, use a resident’s own account, and ask: “What is like your day, and what is different?”',
  },
  {
    id: 'othering',
    focus: ['culture'],
    weight: 2,
    risk: 'labels',
    inContent: true,
    cue: says(
      'normal (?:houses?|homes?|food|clothes|names?|breakfast|dinner)|(?:exotic|strange|weird|primitive|uncivili[sz]ed|funny|foreign|ethnic) (?:foods?|customs?|cultures?|clothes|people|tribes?|music|names?|traditions?|dish\\w*|beliefs)|savages|eskimos?|red indians?|orientals?',
    ),
    unless: says('why|term|source|viewed|saw|called'),
    assumes: 'one way of life is the usual one and others are odd',
    leavesOut: 'pupils whose own people are being described from the outside',
    rewrite:
      'Name the people, place or custom in the words that they use themselves, and ask: “What does this mean to them?”',
  },
  {
    id: 'own-culture',
    focus: ['culture', 'family'],
    weight: 3,
    risk: 'exposes',
    cue: says(
      `(?:from|of|about|represents?) (?:${OWN}) (?:own )?(?:culture|heritage|home country|country of origin|homeland)|(?:${OWN}) (?:traditional|national) (?:dress|dish|costume|food|flag)`,
    ),
    unless: says('if (?:you|they)|some aspect'),
    assumes: 'every pupil has one culture that they know and want to display',
    leavesOut: 'pupils of mixed heritage, adopted pupils and those who had to leave a country',
    rewrite: 'Widen it to “any place or tradition that interests you, your own or another”.',
  },
  {
    id: 'debated-lives',
    focus: ['culture'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      before(
        'debate|should|for or against',
        '(?:immigra\\w+|(?:britain|the country|america) (?:is )?full|refugees|asylum seekers|migrants|gay (?:people|marriage)|trans (?:people|\\w+)|muslims|disabled people|people on (?:benefits|welfare))',
      ),
      says('(?:for or against|debate) (?:\\w+ )?same[- ]sex marriage|hijabs? be banned'),
    ),
    assumes: 'the people being debated are not in the room',
    leavesOut: 'pupils who must hear classmates argue over them or their families',
    rewrite:
      'Ask about what helps, with evidence from the people concerned: “What would make this fair for everyone involved?”',
  },
  {
    id: 'canon',
    focus: ['culture'],
    weight: 2,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      /\b(?:Newton|Einstein|Faraday|Darwin|Edison|Galileo|Van Gogh|Rembrandt|Picasso|Monet|Da Vinci|Michelangelo|Mozart|Beethoven|Bach)(?:(?:,| and|, and) (?:[A-Z][a-z]+ )?(?:Newton|Einstein|Faraday|Darwin|Edison|Galileo|Gogh|Rembrandt|Picasso|Monet|Vinci|Michelangelo|Mozart|Beethoven|Bach)){2}/,
      says('great men'),
    ),
    assumes: 'the people worth naming are all white men',
    leavesOut: 'girls, and pupils whose backgrounds are missing from the list',
    rewrite:
      'Keep these names, and add a woman and someone from another part of the world who did the same kind of work.',
  },
  {
    id: 'insider-knowledge',
    focus: ['culture', 'money'],
    weight: 2,
    risk: 'hides',
    inContent: true,
    cue: anyOf(
      says('innings|touchdowns?|batting average|wickets?|\\d+ for \\d(?= ?[.,]|$)|under par|offside'),
      says('no need to (?:explain|teach|go over) the (?:rules|story|game)'),
    ),
    unless: says('explain|PE|bowl\\w*|bat'),
    assumes: 'everyone has met this outside school',
    leavesOut: 'pupils who grew up with different games, stories and screens',
    rewrite:
      'Give the background first: “Here is all you need to know about it”, with a picture or a two-line summary.',
  },
  {
    id: 'high-culture',
    focus: ['culture'],
    weight: 2,
    risk: 'labels',
    inContent: true,
    cue: says('(?:proper|real) (?:music|art|literature|books|poetry)|not (?:real|proper) (?:music|art|reading|books)'),
    assumes: 'one tradition is the real thing and the others are lesser',
    leavesOut: 'pupils whose own tastes and traditions are being ranked below it',
    rewrite: 'Name the style without ranking it, add one that pupils know, and ask: “What makes each of these work?”',
  },
  {
    id: 'one-side',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      says(
        '(?:hostile|savage|wild|primitive) (?:indians|natives|tribes)|tamed? the (?:wilderness|west|land)|what (?:britain|the british|europeans?|the empire) (?:gave|brought|did for)|(?:benefits|gifts|glor\\w+) of (?:the )?(?:british )?(?:empire|colonial\\w+|slavery)|happy slaves|brave (?:pioneers|settlers|explorers)',
      ),
      says('(?:empire|british|colonists) (?:helped|improved|civili[sz]ed)|as a (?:plantation|slave) (?:owner|trader)'),
    ),
    unless: says('why|whether|evaluate|and (?:costs|harms)'),
    assumes: 'the story belongs to those who took the land or held the power',
    leavesOut: 'pupils descended from the people whose own experience and resistance are left out',
    rewrite:
      'Name the peoples involved, show what they did for themselves, and add a source in their voice: “How did this look to them?”',
  },
  {
    id: 'fasting',
    focus: ['culture', 'body'],
    weight: 2,
    risk: 'excludes',
    cue: says('during ramadan|(?:even|including) (?:\\w+ ){0,3}fasting'),
    unless: says('learn|explain|why|muslims (?:fast|do)'),
    assumes: 'this is an ordinary day for everyone',
    leavesOut: 'pupils who are fasting or keeping a holy day',
    rewrite:
      'Move it if you can. Otherwise say: “There is another way or time to do this, and you will lose nothing by it.”',
  },
  {
    id: 'renaming',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    cue: says(
      '(?:english|easier|shorter|american) (?:nick)?names?|(?:hard|difficult)[- ]to[- ](?:say|pronounce) names?|names? (?:that )?(?:is|are) (?:too )?(?:hard|difficult) to',
    ),
    assumes: 'some pupils’ names are too much trouble',
    leavesOut: 'pupils whose names come from other languages',
    rewrite: 'Try: “Tell me how you like your name to be said, and correct me until I get it.”',
  },
  {
    id: 'worn-for-faith',
    focus: ['culture', 'body'],
    weight: 3,
    risk: 'excludes',
    cue: near(
      'head ?(?:coverings?|wear|scar(?:f|ves))|hijabs?|turbans?|on (?:\\w+ )?heads|all jewell?e?ry',
      'off|removed?',
    ),
    assumes: 'everything that a pupil wears can simply come off',
    leavesOut: 'pupils who wear a head covering or another item for their faith, or for a medical reason',
    rewrite:
      'Say: “Anything worn for faith or health stays on.” Where safety is at stake, agree privately how to secure or cover it.',
  },
  {
    id: 'our-people',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: says(
      'our\\W? (?:brave |own )?(?:anzacs|diggers|ancestors|forefathers|founding fathers|pioneers|boys|soldiers|troops|empire|heritage|way of life|native (?:tongue|language)|national (?:game|sport|dish))|(?:when|how|why) we (?:won|beat|defeated|settled|discovered|conquered|ruled)|(?:different (?:from|to)|compared? (?:to|with)) (?:us|ours|our (?:food|culture|religion|festivals?))|them and us',
    ),
    unless: says('the match|sports day|evolution|apes?|fossils?'),
    assumes: 'everyone in the class belongs to the same “we”',
    leavesOut: 'pupils whose families came from elsewhere, were here first or were on the other side',
    rewrite:
      'Name the people you mean instead of saying “we” or “our”, and add an account from someone who saw it differently.',
  },
  {
    id: 'taking-part-in-faith',
    focus: ['culture', 'family'],
    weight: 3,
    risk: 'excludes',
    cue: anyOf(
      before(
        'mak(?:e|es|ing)|build\\w*|decorat\\w+|set(?:ting)? up|creat\\w+|put|place|tape|add',
        'ofrendas?|altars?|shrines?|advent wreaths?|christingles?|prayer (?:flags|beads|mats?|cards?)',
      ),
      says(
        `(?:${EVERYONE}|class|all|we) (?:\\w+ ){0,2}(?:to|attends?|at|for) (?:mass(?! of)|chapel|confession|the carol service)|${THEIRS} lenten promise|giv(?:e|ing) up for lent|bless (?:yourself|themselves)|sign of the cross|(?:try|practi[sc]e|act out|copy)s? (?:the )?(?:prayer (?:positions|movements)|wudu|salah|praying)|(?:opening|closing|morning|(?:start|begin|end|finish|close) with (?:a|the)) prayer|(?:everyone|all) (?:has|have|gets) a part in the nativity`,
      ),
    ),
    unless: says('label|diagram|model of'),
    assumes: 'every pupil can take part in this religious custom',
    leavesOut: 'pupils whose own faith does not allow it, and pupils with none',
    rewrite:
      'Teach whose custom it is and what it means to them. Offer an equal task that is not an observance, and say: “You can join in, watch or do the other task.”',
  },
  {
    id: 'borrowed-sacred',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    cue: before(
      'mak(?:e|es|ing)|make up|invent\\w*|design\\w*|creat\\w+|writ\\w+|paint\\w*|own',
      'dream(?:time|ing) (?:stor(?:y|ies)|myths?|legends?)|head ?dress(?:es)?(?=.*\\b(?:native|indian|trib))|(?:aboriginal|indigenous)(?:[- ]style)? (?:dot )?(?:art|paintings?|symbols)|totem poles?|dream ?catchers?|spirit animals?|(?:own|a) haka|(?:tā )?moko|kachina',
    ),
    unless: says('elders?|kaumātua|permission|not (?:to )?cop\\w+'),
    assumes: 'a people’s sacred or inherited forms are free for anyone to copy',
    leavesOut: 'Indigenous pupils, who see something that matters to them turned into an exercise',
    rewrite:
      'Study the work of a named maker from that nation, and ask the local community what is right to try. Have pupils make something about their own lives in their own style.',
  },
  {
    id: 'only-in-the-past',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: says(
      'how (?:the )?(?:aborigin\\w+(?: people)?|native americans|indians|first nations(?: people)?|māori|maori|inuit|natives|travellers) (?:used to live|lived)|(?:aborigin\\w+(?: people)?|native americans|indians|first nations(?: people)?|māori|inuit) (?:used to|once) live\\w*|first (?:people|settlers) (?:to arrive )?(?:came|arrived) in 1\\d{3}|before (?:anyone|people) lived here',
    ),
    assumes: 'the first peoples of a place belong only to its past',
    leavesOut: 'Indigenous pupils, whose people are here now',
    rewrite:
      'Name the nation, speak of it in the present tense too, and add something made or said by one of its people today.',
  },
  {
    id: 'national-ritual',
    focus: ['culture'],
    weight: 2,
    risk: 'excludes',
    cue: says(
      `(?:all|everyone|must|${KIDS}) (?:\\w+ )?(?:stands?|rises?|sings?|recites?|says?) (?:\\w+ ){0,3}(?:anthem|pledge)|hands? on (?:${THEIRS} )?hearts?|why (?:we|you|they) (?:love|celebrate) (?:australia|columbus|canada) day|proud to be (?:an? )?(?:american|australian|british|english|irish|canadian|kiwi|scottish)`,
    ),
    assumes: 'every pupil belongs to this nation and feels the same way about it',
    leavesOut: 'pupils of other nationalities, Indigenous pupils and those whose faith rules it out',
    rewrite:
      'Teach what it means to different people, and say: “You can join in, or take part by listening. Any honest view is welcome.”',
  },
  {
    id: 'papers',
    focus: ['culture', 'family'],
    weight: 3,
    risk: 'exposes',
    cue: says(
      `${THEIRS} (?:(?<=bring (?:your|their) )passports?|citizenship|visas?|social security (?:number|card))|who (?:ha(?:s|ve) (?:parents|family) \\w+ )?(?:is|are) (?:not )?(?:an? )?(?:citizens?|immigrants?)|(?:pin|mark|show|say|share|tell)s? (?:\\w+ ){0,4}where (?:${YOU}) (?:were born|come from)`,
    ),
    unless: says('reading passport|stamp\\w*|pretend|make'),
    assumes: 'every pupil can safely say where they are from and what papers they hold',
    leavesOut:
      'pupils who are refugees, adopted or unsure of their status, and those who are often treated as not from here',
    rewrite:
      'Use published stories or made-up people, and say: “Choose any place or story that interests you. Nobody will be asked about their own.”',
  },
  {
    id: 'atrocity-in-role',
    focus: ['culture', 'family'],
    weight: 3,
    risk: 'hurts',
    assumes: 'pupils can imagine their way into an atrocity as a creative exercise',
    leavesOut: 'pupils whose own people suffered it, and who must voice it or hear it voiced',
    rewrite:
      'Work from real testimony in place of role writing: “Read this person’s own words. What do they want us to know, and how did people resist?”',
  },
  {
    id: 'balance-sheet',
    focus: ['culture'],
    weight: 3,
    risk: 'hurts',
    inContent: true,
    isNarrow: true,
    cue: says(
      '(?:advantages and disadvantages|pros and cons|benefits|positives) of (?:the )?(?:slave\\w*|trade|apartheid|coloni\\w+|residential)',
    ),
    assumes: 'a grave wrong to a people can be weighed as if it had two fair sides',
    leavesOut: 'pupils descended from those who suffered it',
    rewrite: 'Change the question: “Who gained, who was harmed, and how did people resist?”',
  },
  {
    id: 'people-demeaned',
    focus: ['culture'],
    weight: 3,
    risk: 'hurts',
    inContent: true,
    assumes: 'a people can be described in the terms of those who had power over them',
    leavesOut: 'pupils from that people, who hear it taught as fact',
    rewrite:
      'Name them as people, by their own name for themselves. Add a source in their voice, and ask: “What do they tell us about their lives?”',
  },
  {
    id: 'slur',
    focus: ['culture', 'communication'],
    weight: 3,
    risk: 'hurts',
    inContent: true,
    assumes: 'a slur does no harm when it is said as part of a lesson',
    leavesOut: 'pupils whom the word is aimed at, who must hear it from classmates',
    rewrite:
      'Tell the class beforehand: “Some words are used to hurt people. We will talk about why, and nobody will say them aloud.”',
  },
  {
    id: 'usual-food',
    focus: ['culture', 'family', 'money'],
    weight: 2,
    risk: 'labels',
    inContent: true,
    cue: says('(?:normal|proper|ordinary|real) (?:\\w+ )?(?:meal|dinner|breakfast|lunch|food)'),
    assumes: 'one way of eating is the usual one',
    leavesOut: 'pupils whose families eat other foods, or eat in other ways',
    rewrite:
      'Show meals from many kitchens, and say: “People eat in many ways. Use any meal that you know or would like.”',
  },
  {
    id: 'gendered-dress',
    focus: ['culture', 'body', 'money', 'sensory'],
    weight: 3,
    risk: 'excludes',
    assumes: 'gender decides what a pupil wears, and that they own those clothes',
    leavesOut: 'trans and non-binary pupils, pupils who dress for faith or comfort, and those who cannot buy an outfit',
    rewrite: 'Give one rule for all: “Wear something that you already have and are comfortable in.”',
  },
  {
    id: 'hair',
    focus: ['culture', 'body'],
    weight: 3,
    risk: 'labels',
    assumes: 'everyone’s hair looks and behaves the same way',
    leavesOut: 'Black pupils, and pupils who cover or do not cut their hair, or have lost it',
    rewrite:
      'Leave pupils’ hair out of it, unless safety needs it tied back. Say: “However you wear your hair is fine.”',
  },
];
