import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { ELDER, OWN, PARENT, RELATIVE, THEIRS, YOU } from './words';

export const FAMILY: readonly Assumption[] = [
  {
    id: 'parent-day',
    focus: ['family'],
    weight: 3,
    risk: 'exposes',
    cue: says(
      `(?:mother|father)['’]?s['’]? day|mothering sunday|(?:cards?|gifts?|presents?) for (?:(?:${OWN}) )?(?:${PARENT})(?! and| or)|(?:daddy|father)[- ]daughter|(?:muffins|donuts|doughnuts) (?:with|for) (?:${PARENT})|why (?:${OWN}) (?:${PARENT}) (?:is|are)`,
    ),
    assumes: 'every pupil has that parent, and is happy to think about them',
    leavesOut: 'pupils who are bereaved, in care or apart from that parent',
    rewrite:
      'Tell families beforehand, and widen it to “someone who cares for you, or anyone you would like to thank”.',
  },
  {
    id: 'family-tree',
    focus: ['family', 'culture'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says('(?:two|2) sets of grandparents|own family tree|back to (?:great[- ])?grandparents'),
      says(
        `(?:${OWN}) (?:own )?(?:family (?:trees?|history|origins?|heritage|crest)|ancest\\w+)|(?:both sets of|all four) grandparents|(?:draw|make|create|complete|build|fill in)s? (?:an? |the )?family (?:tree|pedigree)(?! (?:of|for))|(?:back|family|tree) (?:\\w+ ){0,2}(?:three|3|four) generations|where (?:${OWN}) (?:family|grandparents|parents) (?:came|comes?|is|are|were) from|^family trees?`,
      ),
      says('(?:your|their) (?:roots|surname(?= means?| comes?| and make))|family stor(?:y|ies)'),
    ),
    assumes: 'every pupil knows their family’s past and can share it',
    leavesOut: 'pupils who are adopted, in care, refugees or cut off from relatives',
    rewrite:
      'Offer a choice to all: “Use the people who matter to you, or the family of a character or famous person.”',
  },
  {
    id: 'inherited',
    focus: ['family', 'body'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      near(`(?:photos?|pictures?) of (?:both |(?:${OWN}) )?parents`, 'features|compare|alike'),
      says(
        `(?:inherit\\w*|get|got) from (?:${OWN}|each|which) (?:${RELATIVE})|looks? (?:most |more )?like (?:${OWN}) (?:${RELATIVE})|biological (?:${RELATIVE})`,
      ),
      near(
        `(?:${OWN}|both|survey|ask) (?:${RELATIVE})`,
        '(?:eye|hair) colou?rs?|tongue[- ]roll\\w+|ear ?lobes|blood (?:types?|groups?)|traits',
      ),
      says('which parent'),
    ),
    assumes: 'pupils live with, and know, their birth relatives',
    leavesOut: 'pupils who are adopted, fostered, donor-conceived or in a stepfamily',
    rewrite: 'Give everyone the same invented family: “Use this family’s chart to trace the traits.”',
  },
  {
    id: 'baby-photo',
    focus: ['family'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says('(?:earliest|first|childhood) memor(?:y|ies)'),
      says(
        `baby (?:photo|pic)\\w*|(?:photo|picture)\\w* of (?:yourself|themselves|you|them) (?:as|when)|(?:timeline|story) of (?:${OWN}) (?:own )?li(?:fe|ves)|(?:personal|life) timeline|family (?:photo|picture)\\w*|(?:photo|picture)\\w* of (?:${OWN}) (?:whole )?family|the day (?:${YOU}) were born|birth (?:weight|story|certificate)|when (?:${YOU}) were (?:a )?bab(?:y|ies)`,
      ),
      says('from (?:your|their) birth|(?:your|their|my) first (?:words?|steps)(?! of| in| to)|your childhood'),
    ),
    unless: says('^include|suitcase|my own'),
    assumes: 'every pupil has family pictures or stories that they can share',
    leavesOut: 'pupils who are adopted, in care or refugees, who may have none, or painful ones',
    rewrite:
      'Ask for nothing from home, and try: “Draw a person or a time that you choose, or use one of my pictures.”',
  },
  {
    id: 'name-story',
    focus: ['family', 'culture'],
    weight: 2,
    risk: 'exposes',
    cue: says(
      `(?:how|why) (?:${YOU}) (?:got|were given) (?:${OWN}) names?|where (?:${OWN}) names? comes? from|(?:who|why \\w+) chose (?:${OWN}) name|who (?:${YOU}) (?:were|are) named after|story (?:of|behind) (?:${OWN}) name`,
    ),
    assumes: 'every pupil can find out the story of their name, and is happy to tell it',
    leavesOut: 'pupils who are adopted, in care or have changed their name',
    rewrite: 'Try: “Choose any name that you like, and find out about it.”',
  },
  {
    id: 'parents-jobs',
    focus: ['family', 'money'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        `what (?:jobs? |work )?(?:do |does )?(?:${OWN}) (?:${RELATIVE}) (?:(?:and|or) \\w+ )?(?:do|does|works?)|(?:${RELATIVE})(?:['’]s|s['’]|['’])? (?:jobs?|occupations?|careers?|workplaces?)|(?:${RELATIVE}) (?:\\w+ ){0,2}about (?:their|his|her) (?:jobs?|work|careers?)|where (?:${OWN}) (?:${RELATIVE}) works?`,
      ),
      says('parents? at (?:their job|work)'),
    ),
    assumes: 'every pupil has a parent with a job that they can talk about',
    leavesOut: 'pupils whose adults are out of work, ill, absent or in prison',
    rewrite: 'Keep pupils’ own adults out of it, and say: “Use a made-up person, or anyone whose work you know about.”',
  },
  {
    id: 'mum-and-dad',
    focus: ['family'],
    weight: 2,
    risk: 'exposes',
    cue: says(
      `(?:mum|mom|mam|mummy|mommy|mammy|mother)s? ?(?:and|or|&|/|,) ?(?:dad|daddy|father)s?|(?:dad|father)s? (?:and|or|&) (?:mum|mom|mother)s?|(?:your|their|our|(?<=\\b(?:ask|tell|show|with|text|ring|help|helps|helped) ))(?: ?)(?:${PARENT})(?: (?:and|or) (?:${PARENT}))?(?! tongue)|both (?:of )?(?:(?:${OWN}) )?parents`,
    ),
    unless: says(
      `(?:${PARENT})['’]s (?:job|work)|carers?|guardians?|alleles?|genes?|chromosomes?|offspring|permission|consent`,
    ),
    assumes: 'every pupil lives with, or can turn to, a particular parent',
    leavesOut: 'pupils who live with one parent, two mums or dads, relatives or carers',
    rewrite: 'Speak of “someone who looks after you”, and offer an adult in school as well.',
    swaps: [
      [
        says(
          `(?<=\\b(?:ask|tell|show|with|to|for|interview|help|from|get|thank) )(?:(?:your|their) )?(?:${PARENT})(?: ?(?:and|or|&|/) ?(?:${PARENT}))?(?!['’]|,| and)`,
        ),
        'someone who looks after {them}',
      ],
    ],
  },
  {
    id: 'one-family',
    focus: ['family'],
    weight: 2,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      says(
        `(?:normal|typical|proper|traditional|real|broken) (?:famil(?:y|ies)|homes?|parents)|when (?:${YOU}) (?:get|are) married|(?:your|their) (?:future )?(?:husband|wife)|every(?:one| family| child) has (?:a )?(?:${PARENT}|brother|sister)`,
      ),
      says('when (?:you|they) grow up and|a family (?:is|has) (?:two parents|a mum|a mom)'),
      says('opposite sex'),
    ),
    assumes: 'families, and pupils’ futures, all take one shape',
    leavesOut: 'pupils whose own family, or whose hopes, are different',
    rewrite:
      'Keep any facts, and add: “Families come in many forms, and the people who raise a child may or may not be birth parents. Not everyone marries or has children.”',
  },
  {
    id: 'describe-family',
    focus: ['family'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        `(?:poster|picture|paragraph|poem|presentation|collage|photos?|portrait|book|sentences|story|survey|graph)s? (?:\\w+ )?(?:of|about|on|showing) (?:${OWN}) (?:own )?famil(?:y|ies)`,
      ),
      says('(?:your|their) family(?: members)?(?= (?:in|using|with|to)\\b)'),
      says(
        `(?:draw|describe|present|introduce|write about|talk about|label|list)\\w* (?:\\w+ ){0,3}(?:${OWN}) (?:own )?(?:family(?!['’])|families|brothers|siblings|parents)|who lives (?:in (?:${OWN}) (?:house|home)|with (?:you|them))|how many (?:brothers|siblings|people (?:live )?in (?:${OWN}))`,
      ),
    ),
    unless: says('imagin\\w+|invent\\w*|made[- ]up|fictional'),
    assumes: 'every pupil’s family is simple and safe to describe',
    leavesOut: 'pupils who are in care, bereaved or living between homes',
    rewrite: 'Offer a choice to all: “Use your own family, a famous one or one that you make up.”',
  },
  {
    id: 'grandparents',
    focus: ['family', 'culture'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        `(?:ask|interview|talk to|speak to|phone|ring|call|visit|with|find out from)\\w* (?:(?:a|an|${OWN}) )?(?:${ELDER}|older (?:relative|family member))`,
      ),
      says('(?:elderly|older) relatives?'),
    ),
    unless: says('or (?:an?|any)\\w* (?:\\w+ )?(?:adult|neighbou?r)'),
    assumes: 'every pupil has an older relative whom they can ask',
    leavesOut: 'pupils whose grandparents have died, live far away or are out of touch',
    rewrite: 'Try: “Ask an older person you know, at home or at school, or use the account that I have ready.”',
  },
  {
    id: 'family-event',
    focus: ['family', 'money'],
    weight: 2,
    risk: 'exposes',
    cue: says(
      `(?:${RELATIVE}) (?:\\w+ ){0,2}(?:invited|attend|come in|to come|watch|volunteer|join us)|invite (?:(?:${OWN}) )?(?:${RELATIVE})`,
    ),
    assumes: 'every pupil has an adult who is free to come',
    leavesOut: 'pupils whose adults are at work, unwell or far away, and who will have nobody there',
    rewrite: 'Try: “Invite anyone you like, including an adult from school. Nobody needs to bring a guest.”',
  },
  {
    id: 'adult-help',
    focus: ['family', 'money'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        `(?:ask|get|with|interview|read to)s? (?:(?:a|an|${OWN}) )?(?:parents?|family members?|adult at home|grown[- ]up at home)|(?:read|practi[sc]e|do|complete|cook|discuss)\\w* (?:\\w+ ){0,3}with (?:${OWN}) famil(?:y|ies)|(?:parents?|families) (?:should|must|will|can|to|needs? to) (?:help|sign|check|listen|practi[sc]e|test|read|supervise)|(?:help (?:of|from)|signed by) (?:(?:a|an|${OWN}) )?(?:parents?|adult)|parent(?:al|['’]s)? (?:signature|help)`,
      ),
      says('(?:record|log|diary|planner) signed|parents? will need'),
      says(
        '(?:parents?|adults?|grown[- ]ups?|whānau) (?:at home )?(?:to|must|can|will) (?:sign|initial|help|test|time|listen)|get (?:it|this) signed|with (?:an?|your) (?:adult|grown[- ]up) at home',
      ),
    ),
    unless: says('or (?:at|in) school|salary|income|letter to|to send|email to|consent|permission'),
    assumes: 'an adult at home has the time and the English to help',
    leavesOut: 'pupils whose adults work late, are unwell or do not read English',
    rewrite: 'Make time for it in school too, and say: “Do this with someone you trust, at home or here with us.”',
  },
  {
    id: 'disclosure',
    focus: ['family', 'communication'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says(
        `(?:hardest|toughest|worst|saddest|most (?:difficult|painful|embarrassing)) (?:thing|time|moment|day|experience|challenge)s? (?:that )?(?:${YOU}|${OWN}|in (?:${OWN}))|(?:${OWN}) (?:biggest |deepest |worst )?(?:fears?|secrets?|regrets?|traumas?|insecurit\\w+)`,
      ),
      before(
        'share|tell|describe|say|write|talk|discuss|draw',
        `(?:saddest|worst|scariest|most (?:embarrassing|painful|difficult)) (?:\\w+ )?(?:memory|moment|day|experience|thing|time)|a time (?:when )?(?:${YOU}) (?:were|felt|was|got|lost) (?:\\w+ )?(?:bullied|sad|scared|afraid|hurt|ashamed|left out|someone|excluded)|someone (?:\\w+ ){0,3}(?:died|lost)|(?:personal|own) experiences? (?:of|with) (?:racism|bullying|loss|grief|discrimination|divorce)`,
      ),
      says('feel most (?:unhappy|sad|afraid)|privilege walk|step forward if'),
      near(
        `what happened (?:to (?:you|them)|at (?:${OWN}|everyone['’]s))|(?:${OWN}) (?:own )?(?:experiences?|memories)`,
        'floods?|(?:bush|wild|house )fires?|cyclone|hurricane|earthquake|evacuation|accident|lockdown',
      ),
      says(
        '(?:stand|hands?) up if (?:you|they|anyone) (?:or|in) (?:your|their) family|traumatic|what worries (?:you|them)',
      ),
      says('(?:made|makes) (?:them|you) (?:feel )?(?:sad|upset|angry|scared|cry|worried)'),
      near(
        `${THEIRS}|who|anyone`,
        '(?:parents? (?:are|is) (?:divorced|separated|in prison)|(?:smokes?|vapes?|drinks?) at home|family (?:members? )?(?:who )?(?:smokes?|drinks?|vapes?))',
      ),
      says(
        '(?:share|tell|describe|write about)s? (?:\\w+ ){0,2}(?:something personal|a secret|an embarrassing|a personal (?:struggle|problem|challenge))',
      ),
    ),
    assumes: 'every pupil’s true answer is safe to bring into class',
    leavesOut: 'pupils whose answer is painful or private',
    rewrite: 'Try: “Use a character or a made-up example. Nobody has to share anything about themselves.”',
  },
  {
    id: 'pets',
    focus: ['family', 'money'],
    weight: 1,
    risk: 'excludes',
    cue: says('(?:your|their) (?:own )?pets?'),
    unless: says('or (?:an?|any)|imagin\\w+'),
    assumes: 'every pupil has a pet',
    leavesOut: 'pupils whose home, budget or health rules one out',
    rewrite: 'Widen it to “any animal that you know or would like to know”.',
  },
  {
    id: 'family-views',
    focus: ['family', 'culture'],
    weight: 3,
    risk: 'exposes',
    cue: says(`(?:${RELATIVE}) (?:\\w+ )?(?:voted?|votes|thinks? about|believes?)(?! that)`),
    assumes: 'pupils can report their family’s private views in class',
    leavesOut: 'pupils whose families cannot vote, disagree with the majority or need privacy',
    rewrite: 'Keep families out of it: “Here are four made-up people. What might each think, and why?”',
  },
  {
    id: 'grief',
    focus: ['family', 'culture'],
    weight: 3,
    risk: 'hurts',
    cue: says(
      `(?:someone|somebody|person|relative|${ELDER}|loved one|family member|pet)s? (?:\\w+ ){0,3}(?:who|that) (?:has |have )?(?:died|passed(?! the| it| a\\b))|(?:someone|person|people|pet) (?:${YOU})(?: have|['’]ve)? (?:lost|miss)|(?:dead|deceased|late|lost) (?:relatives?|loved ones?|family members?)|${THEIRS} (?:eulogy|obituary|funeral|gravestone)`,
    ),
    unless: says('character|in the (?:poem|story|novel)'),
    assumes: 'every pupil can think about a death close to them in class, and has one that they can speak of',
    leavesOut: 'pupils who are newly bereaved, and those whose family or faith keeps the dead private',
    rewrite:
      'Tell families beforehand, and widen it to “someone or something that matters to you, from now or the past”. Make any sharing a choice.',
  },
  {
    id: 'family-past',
    focus: ['family', 'culture'],
    weight: 3,
    risk: 'exposes',
    cue: near(
      `(?:who|whose|if (?:you|they)|anyone|any of (?:you|them)) (?:\\w+ ){0,3}(?:${ELDER}|relatives?|family)|${THEIRS} (?:${ELDER}|relatives?|family)`,
      'fought|served|wars?|WW ?(?:I|II|1|2)|gallipoli|somme|army|military|veterans?|famine|[ei]m?migrat\\w+|came (?:to|here|over)|arrived|settled|convicts?|pioneers?|residential schools?|mines?|mills?',
    ),
    assumes: 'pupils’ families share this history, and that pupils know and can tell their part in it',
    leavesOut:
      'pupils whose families were elsewhere, were on another side or suffered in it, and pupils who cannot ask',
    rewrite:
      'Use published accounts from people on different sides, and ask: “What might this have meant for this person?” Leave family stories for pupils to offer.',
  },
  {
    id: 'household',
    focus: ['family', 'culture'],
    weight: 3,
    risk: 'exposes',
    cue: says(
      `who (?:slept|sleeps|stays|lives?|is|was) (?:in|at) ${THEIRS} (?:house|home|household)|(?:census|return|form) (?:\\w+ ){0,2}for ${THEIRS} (?:house|home|household|family)|(?:each|every) (?:person|member) (?:in|of) ${THEIRS} (?:house|home|household|family|whānau)|(?:biggest|largest|smallest) family|(?:number of|how many) people (?:\\w+ ){0,2}(?:at home|${THEIRS} (?:house|home|family))|head of ${THEIRS} (?:house\\w*|family)`,
    ),
    assumes: 'who is in a pupil’s home is simple, settled and safe to tell',
    leavesOut: 'pupils in care, in temporary housing or living between homes',
    rewrite:
      'Give everyone the choice of an invented household, and say: “Real or made up, nobody needs to say which.”',
  },
  {
    id: 'feelings-on-show',
    focus: ['communication', 'family'],
    weight: 2,
    risk: 'exposes',
    cue: near(
      'circle|go(?:es|ing)? a?round|(?:with|tells?|to) the (?:class|group)|aloud|in turn|on the (?:board|wall|chart)',
      `how (?:you|they)(?: are|['’]re)? (?:really )?feel(?:ing)?(?= today| right now| this morning|\\W*$)|${THEIRS} (?:worry|worries|feelings|mood|zone|weakness\\w*)|rose and (?:a )?thorn|highs? and lows?`,
    ),
    metBy: says('(?:ok|okay|fine|right|may|can|free) (?:to )?pass'),
    assumes: 'every pupil can name how they feel, and is safe to do so in front of others',
    leavesOut: 'pupils who find feelings hard to put into words, and those who are having a hard time',
    rewrite: 'Make it private, and say: “Note it for yourself or just for me. ‘Not sure’ and passing are both fine.”',
  },
  {
    id: 'straight',
    focus: ['family', 'culture', 'body'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: says(
      '(?:fancy|attracted to|interested in) (?:boys|girls)|opposite sex|asks? a (?:girl|boy) to|(?:as|into) married couples',
    ),
    assumes: 'every pupil is, or will be, half of a boy-and-girl couple',
    leavesOut: 'gay, bisexual and asexual pupils, and pupils with two mums or two dads',
    rewrite:
      'Leave gender out of any pairing or example. If relationships come up, say: “Some people are drawn to boys, some to girls, some to both and some to nobody.”',
  },
];
