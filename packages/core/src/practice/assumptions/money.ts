import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { AT_HOME, BRING, KIDS, OWN, RELATIVE, THEIRS, YOU } from './words';

export const MONEY: readonly Assumption[] = [
  {
    id: 'holiday',
    focus: ['money', 'family', 'culture'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says(
        `(?:places?|countr(?:y|ies)|where) (?:that )?(?:${YOU})(?: have|['’]ve)? (?:flown|flew to|travell?ed|been on holiday)|what (?:${YOU}) did (?:in|over|during|on|this|last) (?:the )?(?:summer|holidays?|break|half[- ]term)`,
      ),
      says(
        `(?:${YOU}|who) (?:went|go|did|do|have been|has been|['’]ve been) (?:away|abroad|skiing|(?:on|in|over|during|for) (?:a |the |(?:${OWN}) )?(?:summer|holidays?|vacation|plane|half[- ]term|spring break|winter break))|(?:${OWN}) (?:(?:last|next|summer|favou?rite|best|family|recent|half[- ]term|ski\\w*|beach) )*(?:holiday|vacation)s?|(?:been|travell?ed|trip|holiday) (?:abroad|overseas)|(?:countr(?:y|ies)|places?) (?:${YOU})(?: have|['’]ve)? (?:visited|been)|(?:holiday|vacation) (?:photo|recount|news|souvenir|snap)\\w*|(?:last time|when) (?:${YOU}) (?:flew|were on a plane|went to the (?:beach|seaside))|(?:been|flown) on (?:a|an) (?:aero|air)?plane`,
      ),
      says('(?:at|to) the airport|in the (?:summer )?holidays|who (?:has|have) been to|hotel (?:you|they)|souvenirs?'),
      says(`where (?:${YOU}) (?:went|stayed|travell?ed)`),
      says('family (?:trip|holiday|vacation)'),
      says(
        `${THEIRS} (?:cottage|cabin|bach|caravan|hotel|ski trip|lake house)|(?:holidays?|vacation|summer) (?:snaps|highlights)`,
      ),
    ),
    unless: says('dream|imagin\\w+'),
    assumes: 'every pupil goes away, or has a break worth telling about',
    leavesOut: 'pupils whose families cannot afford to travel, or whose time off was hard',
    rewrite: 'Widen it to “a place or a day that you enjoyed or would love. It can be round the corner, or imagined.”',
  },
  {
    id: 'presents',
    focus: ['money', 'family', 'culture'],
    weight: 3,
    risk: 'exposes',
    cue: says(
      `(?:presents?|gifts?|toys) (?:that )?(?:${YOU}) (?:got|received|want|would like|get)|(?:what|everything) (?:did )?(?:${YOU}) (?:got|get|want) (?:for|last|at) (?:christmas|(?:${OWN}) birthday)|(?:${OWN}) (?:(?:best|favou?rite|new|christmas|birthday) )+(?:presents?|gifts?)|(?:christmas|wish) lists?|what (?:santa|father christmas) (?:brought|left)`,
    ),
    assumes: 'every pupil is given presents, and keeps the same celebrations',
    leavesOut: 'pupils whose families have little to spend, or do not celebrate in that way',
    rewrite:
      'Change the subject from presents to “something that you enjoy, or a kind thing that you would like to do for someone”.',
  },
  {
    id: 'pay',
    focus: ['money', 'family'],
    weight: 3,
    risk: 'excludes',
    cue: anyOf(
      /\b(?:bring|pay|donate|contribute|send|costs?|fee|charge|contribution|donation|entry|tickets?)\b[^.]{0,25}(?:[£$€] ?\d[\d.]*|\d+p\b)/i,
      /[£$€]\d[\d.]* (?:each|from home|per (?:child|pupil|student|head)|fee|donation|contribution|(?:lab|materials?) fee|for (?:the )?(?:trip|materials|ingredients|bus|coach))/i,
      says(
        `(?:${BRING}) (?:\\w+ )?(?:money|cash|a pound|a dollar)|spending money|(?:parents|families|pupils|students) (?:must|need to|should|will need to|to|have to) (?:buy|purchase|pay)|(?<!(?:he|she) )(?:must|need to|should|please) (?:buy|purchase)|(?:buy|purchase)s? (?:(?:${OWN}) own|a copy)|(?:have|has)(?: not|n['’]t) paid|who (?:have |has )?paid`,
      ),
      says(
        '(?:trip|visit|ticket|kit|book)s? (?:costs?|is|are) \\w+ (?:pounds|dollars)|fees? (?:for|of|is)|order the \\w+ online',
      ),
      says('no money ?(?:=|means|, no)|no pay,? no|payable|parent ?pay'),
      /[£$€]\d[\d.]*\b[^.]{0,30}\b(?:(?:by|before|due) (?:mon|tue|wed|thu|fri|tomorrow|next)\w*|to the office|owing|owed)\b/i,
      says('gold coin|(?:bring|send) (?:in )?(?:an? )?(?:koha|toonie|loonie)|voluntary contribution'),
    ),
    unless: says(
      '(?:per |cost/)group|(?:fixed|variable) costs|sells?|profit|how (?:much|many)|change|each pay|if (?:\\w+ ){1,2}(?:buy|pay)|calculate|total|work out|play money|\\d+ ?%|^(?:an?|one) \\w+ costs|(?:gross|net|average|take-home) pay|pay (?:of|is|w)|role[- ]play|an hour|pays|payments|interest|loans?|option \\d|late fee',
    ),
    assumes: 'every family can find the money',
    leavesOut: 'pupils whose families cannot pay, and who may hide it by staying away',
    rewrite:
      'Meet the cost from school funds, and say: “Everyone takes part, and nobody needs to pay.” Keep any voluntary gift private.',
  },
  {
    id: 'fundraising',
    focus: ['money'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says('sponsor(?:ed|ship| money| forms?)|raises? the most|sells? the most|gift shop|book fair|bake sale'),
      says('sponsors'),
    ),
    assumes: 'every pupil has money to spend or people to ask for it',
    leavesOut: 'pupils whose families have none to spare',
    rewrite:
      'Try: “Everyone takes part in the same way, with or without money.” Keep amounts private, with no prize for them.',
  },
  {
    id: 'bought-credit',
    focus: ['money', 'family'],
    weight: 3,
    risk: 'excludes',
    isNarrow: true,
    cue: before(
      '(?:extra|bonus) (?:credit|points?|marks?)',
      'bring\\w*|buy\\w*|donat\\w+|dress\\w*|costumes?|props|attend\\w*|visit\\w*',
    ),
    assumes: 'every family can supply what earns the extra marks',
    leavesOut: 'pupils whose families have less money or time, and who score lower for the same learning',
    rewrite:
      'Give credit only for work done with what the school supplies: “Your thinking gets the marks. Nothing bought or brought in adds to them.”',
  },
  {
    id: 'costume',
    focus: ['money', 'sensory', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        `comes? (?:to school |in )?(?:dressed|in costume)|(?:wear|bring|buy|make)s? (?:a |(?:${OWN}) )?(?:own |\\w+ )?costumes?|costumes? from home|fancy dress|dress[- ]up day|best costume|(?:non|no)[- ]uniform|christmas jumper`,
      ),
      says(
        'dress up as|come (?:in )?as (?:your|their|an? (?:\\w+ )?(?:character|evacuee|viking|roman|victorian))|provide an? (?:outfit|costume)',
      ),
      says('dress as an?'),
    ),
    unless: says('provided|from the (?:box|cupboard)'),
    assumes: 'every family can supply something special to wear',
    leavesOut: 'pupils whose families cannot buy or make it, and those who cannot bear unfamiliar clothes',
    rewrite: 'Try: “We will make a badge or prop in class. Wear whatever is comfortable.”',
  },
  {
    id: 'home-tech',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      near(
        `(?:${AT_HOME})`,
        'online|internet|print(?:ed|er|s| out)?|computer|laptop|tablet|ipad|website|apps?|youtube|typed?|google \\w+|upload\\w*|e-?mail|log (?:in|on)|wi-?fi|video|powerpoint|slides|quizlet|scratch|TT ?Rock ?stars|sparx|seneca|mymaths|khan academy|netflix|film|phones?',
      ),
      says(
        '(?:submit|upload|hand in)\\w* (?:\\w+ ){0,2}(?:online|by midnight|on teams|google classroom)|e-?mail (?:me|it)|print (?:\\w+ ){0,2}and bring|flipped',
      ),
      says('home (?:PC|computer|laptop|printer)'),
    ),
    unless: says('paper cop\\w+|printed cop\\w+|or (?:at|in) school|school (?:computer|device)s?'),
    assumes: 'every pupil can use a device at home',
    leavesOut: 'pupils who share one, or have no connection or printer',
    rewrite: 'Try: “You can use a school device for this in the time I have set aside, or do it on paper.”',
  },
  {
    id: 'own-phone',
    focus: ['money'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        `(?:use|uses|using|on|with|take out|get out|bring|need) (?:(?:${OWN}|a) )?(?:own |personal )?(?:smart|mobile |cell ?)?phones?|phones out|(?:own|personal) (?:devices?|laptops?|tablets?)|BYOD|(?:${OWN}) (?:smart ?watch|fitbit|instagram|tiktok|social media)`,
      ),
      says('(?:your|their) mobiles?|download the app'),
      says('(?:your|their) (?:own )?(?:smart ?)?phones?'),
    ),
    unless: says('price of|phone, watch|or (?:a )?(?:stop)?watch|would|as long as|phone stand|phone in it'),
    assumes: 'every pupil has a suitable device of their own',
    leavesOut: 'pupils with no device, no data or an old model that they would rather not show',
    rewrite: 'Have school devices or another way ready, and say: “Anything you need for this is here, for everyone.”',
  },
  {
    id: 'own-kit',
    focus: ['money'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        `(?:anyone|those|whoever) (?:who )?(?:without|w/o|forgets?|forgot) (?:an? |(?:${OWN}) )?(?:calculator|pen|equipment|ruler|ingredients|supplies|trainers)`,
      ),
      says(
        `(?:must have|needs?|bring|wear|use)s? (?:(?:${OWN}|a) )?(?:own |proper |correct |full )?(?:(?:graphing|scientific) calculators?|(?:football|walking|hiking|rugby) boots|wellies|waterproofs?|cleats|shin ?(?:pads|guards))|(?:${OWN}) own (?:\\w+ )?(?:calculator|kit|instrument|equipment|racket|bike|copy|supplies|headphones)|TI-?\\d+|(?:no|without|forg[eo]t\\w*) (?:the |(?:${OWN}) )?(?:correct |proper )?(?:PE )?kit|calculators? (?:is |are )?required`,
      ),
      says('(?:must have|need|needs) (?:your|their) own|(?:binder|calculator|laptop|device)s? (?:is |are )?required'),
      says(`forgets? (?:(?:${OWN}) )?(?:sneakers|trainers|kit)`),
      says('(?:pack|bring) wellies|(?:must have|need) (?:the )?(?:correct|proper|full|right) (?:\\w+ )?kit'),
      says(
        `(?:bring|need|needs|must have|remember) (?:${THEIRS} )?(?:\\w+(?:,| and| \\+) )?(?:togs|swimmers|skates|snow ?pants|gumboots|mouth ?guards?|gum ?shields?|hurleys?|bikes?|scooters?|runners|sleeping bags?|rashies?)`,
      ),
    ),
    unless: says('provided|spares?|borrow'),
    assumes: 'every family can supply the kit',
    leavesOut: 'pupils who do not own it, and would rather miss out than say so',
    rewrite: 'Put spares where anyone can take them, and say: “Borrow what you need. You do not have to ask.”',
  },
  {
    id: 'bring-in',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says('sends? in \\w+'),
      says(
        `(?:${BRING}) (?:\\S+ ){0,7}from home|(?:${BRING}) (?:(?:${OWN}) )?(?:own|favou?rite)|(?:bring|brings) in \\w+|(?:${BRING}) (?:an?|some|the) (?:\\w+ )?(?:ingredients|toy|dish|snack|food|shoe ?box|object|item|book|poster board|gift|apron)|(?:ingredients|materials|supplies) from home`,
      ),
      says('each (?:child|pupil|student) needs an?|from (?:your|their) (?:house|kitchen|recycling)'),
      says('(?:you|they) (?:brought|were asked to bring)|should have brought|no ingredients ?='),
    ),
    unless: says(
      'bring in the|you can bring|baby|phone|device|ideas?|spares?|provided|teacher (?:\\w+ )?brings?|I (?:will )?bring',
    ),
    assumes: 'every home has this to spare',
    leavesOut: 'pupils whose families cannot supply it, or have nobody free to help them remember',
    rewrite: 'Have a class supply ready, and say: “Everything you need is here. Nobody has to bring anything.”',
  },
  {
    id: 'home-project',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      near(
        `(?:${AT_HOME})`,
        `(?:build|make|bake|cook|create|construct)s? (?:an?|the|(?:${OWN}))|models?|dioramas?|posters?`,
      ),
      says(
        '(?:build|make|create) (?:\\w+ ){1,3}over (?:half[- ]term|the (?:holidays?|break|weekend))|in (?:your|their) kitchen',
      ),
    ),
    unless: says('provided|list|sentence|hang\\w*|take (?:it )?home'),
    assumes: 'every home has materials, space and someone to help',
    leavesOut: 'pupils who have none of those, and whose work is then compared with the rest',
    rewrite: 'Try: “We will make this in school, with materials from the class box.”',
  },
  {
    id: 'outing',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says('(?:extra credit|bonus points) for (?:visiting|attending|going|seeing|buying)'),
      near(
        '(?:visit|go to|take a trip to)s? (?:a|the|your) (?:local )?(?:museum|zoo|theat(?:re|er)|cinema|gallery|library|restaurant|farm)',
        'weekend|homework|holidays?|family|parents|half[- ]term|extra credit',
      ),
      says(
        `(?:when|time) (?:${YOU}) (?:went|go|ate|were|visited) (?:out )?(?:to|at|in)? ?(?:a|the) (?:restaurant|theat(?:re|er)|zoo|theme park|museum|cinema|hotel|airport)|(?:${OWN}) favou?rite restaurant|(?:we['’]ve|we have|you['’]ve|you have|everyone has) all been (?:to|on)`,
      ),
      says('eating out'),
    ),
    assumes: 'every pupil can be taken on outings like this',
    leavesOut: 'pupils whose families lack the money, time or transport',
    rewrite:
      'Give everyone the experience in school, with no credit for going elsewhere: “We will look at it together here, and work from that.”',
  },
  {
    id: 'own-room',
    focus: ['money', 'family'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says(
        `(?:${OWN}) (?:own )?(?:bedrooms?|(?<!area in your )gardens?|back ?yards?)|rooms (?:are there )?(?:in )?(?:${OWN}) (?:house|home)|how many (?:bed|bath)rooms|(?:${OWN}) own room`,
      ),
      before(
        'draw|describe|measure|photograph|(?:floor )?plan of|tour of|photos? of',
        `(?:${OWN}) (?:own )?(?:house|home)s?`,
      ),
      says(
        '(?:(?:plan|map|picture) of|find|mark|show) where (?:you|they) live|house (?:you|they) (?:grew up|live) in|(?:your|their) (?:back garden|front door)',
      ),
      says(
        `(?:find|locate|show|mark|plot)s? (?:${OWN}) (?:own )?(?:house|home|street)|(?:nice|rough|posh|bad) (?:area|neighbou?rhood)`,
      ),
    ),
    unless: says('dream|ideal|imaginary|school|who helps'),
    assumes: 'every pupil has a settled home, with space of their own that they are happy to describe',
    leavesOut: 'pupils who share a room, have no outdoor space or live in temporary housing',
    rewrite: 'Widen it to “any place that you know, or one that you invent”.',
  },
  {
    id: 'income',
    focus: ['money', 'family'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      near('parents?|family|home', '(?:their|the) (?:salar(?:y|ies)|income|wages|(?:monthly |household )?bills)'),
      says(
        `(?:${OWN}) (?:${RELATIVE}|household)['’]?s?['’]? (?:\\w+ )?(?:earns?|income|salar\\w+|wages|budget|bills?|spends?|spending|rent|mortgage)|how (?:rich|poor|wealthy|well[- ]off) (?:\\w+ ){0,4}(?:family|are)|free school meals?|free (?:or reduced )?lunch|pupil premium (?:${KIDS}) (?:stand|sit|collect|put)|(?:household|electricity|energy|utility) bills? from home`,
      ),
      near(`bring|parents?|from home`, 'pay ?(?:slips?|stubs?)|bank statements?'),
    ),
    assumes: 'every pupil can reveal what their family has',
    leavesOut: 'pupils whose families have little, are out of work or keep money private',
    rewrite: 'Keep pupils’ own homes out of it: “Use the figures for this made-up household.”',
  },
  {
    id: 'belongings',
    focus: ['money', 'family'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says(
        `(?:if|who|whether) (?:they |you )?(?:have|has|owns?) (?:an? |(?:${OWN}) own )(?:\\w+ )?(?:(?:savings|bank) account|phone|bedroom|car|console|computer|bike|garden|passport)`,
      ),
      says(
        `pocket money|(?:${OWN}) (?:weekly )?allowance|how many (?:cars|TVs|televisions|toys|devices|computers|consoles|books|pairs of \\w+) (?:\\w+ ){0,2}(?:${YOU}|${OWN}|at home)|(?:${OWN}) (?:(?:family|parents)['’]?s?['’]? )?cars?(?! (?:down|design|model|travel))|(?:${YOU}) (?:had|ate|have|eat) for (?:breakfast|dinner|tea)|who (?:has|owns) (?:an? |the )(?:\\w+ )?(?:iphone|xbox|playstation|console|car|phone)`,
      ),
      says('newest (?:trainers|phone|sneakers)'),
    ),
    unless: says('ramp|toy car'),
    assumes: 'what pupils have at home is a neutral thing to ask about',
    leavesOut: 'pupils who would have to show the class that they have less',
    rewrite: 'Keep the task and change where the answers come from: “Use these made-up examples, or invent your own.”',
  },
  {
    id: 'rich-examples',
    focus: ['money', 'culture'],
    weight: 2,
    risk: 'hides',
    inContent: true,
    cue: anyOf(
      says('(?:lake|beach|summer) house|\\w+ allowance (?:a|per|each)|(?:family|their) (?:cruise|villa)'),
      says(
        'ski(?:ing)? (?:holiday|trip|vacation|lessons?|resort|pass)|yachts?|(?:second|holiday|vacation) home|(?:her|his|their|your) (?:own )?(?:pony|horse|swimming pool)|private (?:jet|tutor)|country club|(?:riding|golf|sailing) lessons|disney ?(?:world|land)',
      ),
      says('golf club|polo|ballet class\\w*|the opera'),
    ),
    unless: says('had|told'),
    assumes: 'this kind of spending is familiar to everyone',
    leavesOut: 'pupils for whom it is another world, and who must work out the setting before the task',
    rewrite:
      'Keep the maths and change the setting to one that the class shares: “The school is buying …” or “A bus ticket costs …”.',
  },
  {
    id: 'paid-head-start',
    focus: ['money'],
    weight: 2,
    risk: 'labels',
    cue: anyOf(
      says(
        'private (?:lessons|tuition|tutors?)|(?:who|that) (?:have|take|play for|go to|are in) (?:\\w+ )?(?:lessons|an? club|clubs?)|club players|(?:lessons|club|team) outside (?:of )?school|(?:your|their) instruments? if',
      ),
      says('already play an instrument|play for a (?:team|club)'),
      says(
        'private (?:\\w+ )?lessons|(?:who|that) (?:have|take|get|do) (?:\\w+ ){1,2}lessons|(?:rep|travel|select) (?:team|players)',
      ),
    ),
    assumes: 'every pupil can have teaching or coaching outside school',
    leavesOut: 'pupils whose families cannot pay for it',
    rewrite:
      'Teach it from the start in school, and say: “You need no outside lessons for this. Every role and all the help are open to everyone.”',
  },
  {
    id: 'poverty-blame',
    focus: ['money', 'culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      near('poor (?:people|families)', 'choices|lazy|work hard\\w*|fault|waste'),
      before('work hard\\w*', 'be (?:rich|poor)|end up (?:poor|homeless|stacking|flipping|working at)'),
      says('poor because|homeless people should'),
    ),
    assumes: 'having little money is a personal failing',
    leavesOut: 'pupils whose own families are short of money or do those jobs',
    rewrite: 'Ask about circumstances: “What makes money harder to manage for some households, and what would help?”',
  },
  {
    id: 'dress-smart',
    focus: ['money', 'culture'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        'dress (?:up )?(?:professionally|smartly|formally|nicely)|(?:business|professional|formal) (?:attire|dress|clothes)|wear (?:a suit|smart clothes|something (?:red|yellow|green|spotty|smart))',
      ),
      says(
        `wear (?:something |all )?(?:green|red|orange|pink|yellow|blue|black|white)|wear (?:${THEIRS}|a) (?:\\w+ )?(?:jersey|team colou?rs|county colou?rs|football shirt|pyjamas|pajamas)|mufti|crazy (?:hair|sock) day`,
      ),
    ),
    assumes: 'every pupil owns the right clothes',
    leavesOut: 'pupils whose families cannot buy something for one day',
    rewrite: 'Try: “Wear what you usually wear. Clothes are no part of this.”',
  },
  {
    id: 'after-hours',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        'after[- ]school (?:session|rehearsal|practice|club|revision)s?|(?:meet|rehearse|attend|come)\\w* (?:up )?(?:\\w+ )?(?:after school|outside (?:of )?(?:class|school)|on saturday|at the weekend)|parents (?:to|must|will) (?:drive|collect|drop)|own transport',
      ),
      says(
        "at (?:someone['’]s|a friend['’]s|each other['’]s) house|(?:are|is) in the evenings?|(?:is|are|be|rehearsal|session) on saturday",
      ),
    ),
    assumes: 'every pupil is free, and has transport, outside school hours',
    leavesOut: 'young carers, and pupils who work or depend on the school bus',
    rewrite: 'Move it into the school day: “We will do this in lesson time.”',
  },
  {
    id: 'homework',
    focus: ['money', 'family'],
    weight: 1,
    risk: 'excludes',
    cue: says(
      '(?:finish|complete)\\w* (?:\\w+ ){0,3}(?:at home|for homework|for HW)|(?:every|each) night|quiet (?:place|space) at home',
    ),
    metBy: says('homework club|in school'),
    assumes: 'every pupil has the time, quiet and equipment to work at home',
    leavesOut: 'young carers, and pupils in crowded homes or with no device',
    rewrite: 'Try: “There will be time in school for anyone who wants to do it here.”',
  },
  {
    id: 'learnt-at-home',
    focus: ['money', 'body'],
    weight: 2,
    risk: 'excludes',
    cue: says(
      '(?:everyone|everybody|all \\w+|you all|they all) (?:can|should be able to|will be able to|knows? how to) (?:already )?(?:swim|ride|cycle|type|cook|tie)',
    ),
    assumes: 'every pupil has had the chance to learn this outside school',
    leavesOut: 'pupils who have never been taught, or whose bodies do it differently',
    rewrite: 'Ask privately beforehand, and say: “There is a starting point for anyone who is new to this.”',
  },
  {
    id: 'accounts',
    focus: ['money', 'family', 'communication'],
    weight: 2,
    risk: 'exposes',
    cue: says(
      `(?:open|check|post|use|log in)\\w* (?:\\w+ ){0,2}(?:instagram|tiktok|snapchat|social media)|(?:${OWN}) (?:screen time|followers|social media|instagram|tiktok)`,
    ),
    assumes: 'every pupil has a phone and accounts that they can show',
    leavesOut: 'pupils who have none, are not allowed them or need them to stay private',
    rewrite: 'Try: “Use these made-up screenshots. Nobody needs a phone or an account.”',
  },
  {
    id: 'missing-kit',
    focus: ['money', 'family', 'body'],
    weight: 3,
    risk: 'exposes',
    cue: says(
      '(?:no|without|wrong|forg[eo]t\\w*) (?:\\w+ ){0,2}(?:kit|shoes|ingredients|costume|supplies|togs|money)|lost property',
    ),
    assumes: 'a pupil who comes without the right things has chosen to',
    leavesOut: 'pupils whose families cannot supply it, and who then lose out in front of the class',
    rewrite:
      'Drop the penalty and keep a clean school supply. Say: “Take what you need from here. Everyone does the same activity.”',
  },
  {
    id: 'home-on-show',
    focus: ['money', 'family'],
    weight: 3,
    risk: 'exposes',
    isNarrow: true,
    cue: says(
      '(?:film|video|vlog|photo(?:graph)?s?|pictures?|tour) (?:\\w+ ){0,3}(?:your|their) (?:own )?(?:home|house|bedroom|kitchen|fridge)',
    ),
    assumes: 'every pupil has a home that they can show, and a device to record it',
    leavesOut: 'pupils in care or in crowded or temporary homes, and those whose address must stay private',
    rewrite:
      'Ask for no pictures from home. Try: “Draw or invent a place, and present that in class, using a school device if you need one.”',
  },
  {
    id: 'study-space',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: says('quiet (?:room|place|space) at home|own desk|hours? (?:a|each|every|per) (?:night|evening)'),
    assumes: 'every pupil has free time and a quiet place of their own at home',
    leavesOut: 'young carers, pupils with jobs and pupils in crowded or temporary homes',
    rewrite:
      'Offer a place and time in school, and say: “Short sessions count. Plan round the time and space that you really have.”',
  },
  {
    id: 'free-meals',
    focus: ['money', 'family'],
    weight: 3,
    risk: 'exposes',
    cue: says('free (?:school )?(?:meals?|dinners?|lunch(?:es)?)|FSM'),
    assumes: 'pupils do not mind classmates knowing who gets help with costs',
    leavesOut: 'pupils from families with least, who are marked out in front of the class',
    rewrite:
      'Give everyone the same thing in the same way, and deal with money in private: “Everyone collects theirs from here.”',
  },
];
