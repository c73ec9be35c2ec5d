import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['history'],
  express: 'Let pupils order and caption pictures, annotate a source, or explain aloud or in writing.',
};

export const LIFE_IN_THE_PAST = lessonsIn(SHARED, [
  {
    name: 'rationing and evacuation',
    cue: says('rationing|evacu(?:ees?|ation)|home front'),
    unless: says('WW ?1|WWI\\b|drill|first world'),
    covers: 'ww2 wwii world war second britain children life',
    goal: 'explain why rationing and evacuation happened, and how they changed daily life',
    snag: 'Posters show a cheerful picture, and leaving home may be close to some pupils’ own lives.',
    words: ['home front', 'rationing', 'evacuee'],
    choice: 'Let pupils choose one source to study closely: a ration book, a poster or a child’s account.',
    show: 'Put a picture of a week’s rations and a child’s own account beside a government poster.',
    opener: 'Show a ration book and a luggage label, and ask what they were for.',
    model:
      'Explain that attacks on ships cut supplies, so food was rationed from 1940 and clothes from 1941, and that children were moved from cities likely to be bombed.',
    practice: 'Pupils use three sources to note what changed for families, why, and how people managed.',
    stretch: 'Pupils judge whether the posters give a true picture, using the accounts.',
    check:
      'Ask why things were rationed, and for one other change at home. Look for shortages and fair shares, with a source.',
    job: 'asks “How do we know?” and finds the source for each claim',
    ways: [
      'Ask what {interest} depends on, such as materials, power or travel. The student uses the sources to find which were short in wartime, and how people managed.',
      'Give a wartime poster and a personal account. The student checks one against the other, as they would an advert and a review about {interest}.',
    ],
  },
  {
    name: 'Roman roads and what the Romans changed',
    cue: says('roman (?:roads|britain)|romans in britain|romans.{0,40}(?:roads|(?:do for|change\\w*) (?:us|britain))'),
    covers: 'build why britain impact legacy town',
    goal: 'explain why the Romans built roads, and how Roman rule changed Britain',
    snag: 'Pupils list inventions without asking who they were for, or what came before.',
    words: ['empire', 'trade', 'legacy'],
    choice: 'Let pupils choose to look at the changes as a soldier, a trader or a farmer.',
    show: 'Lay a map of Roman roads over a modern one, beside pictures from before and after.',
    opener: 'Show the road map, and ask why the lines are so straight and where they lead.',
    model:
      'Explain that firm, direct roads moved soldiers, messages and goods quickly, and that towns grew along them.',
    practice: 'Pupils follow one road on the map, and link three reasons for it to three changes that it brought.',
    stretch: 'Pupils judge who gained most from the changes, and whose life changed least.',
    check: 'Ask why the roads were built and what changed. Look for moving the army, and more trade or towns.',
    job: 'asks “Who did that help?” about each change',
    ways: [
      'Ask how people and things get to where they are needed in {interest}, and what happens if they cannot. The student uses that to explain why Rome needed roads.',
      'Give a map of Roman roads. The student plans the most direct route between two towns for {character}, then says who used that road in Roman times, and why straight was best.',
    ],
  },
  {
    name: 'the Stone Age',
    cue: says('stone age|skara brae|neolithic|hunter[- ]gatherers?'),
    unless: says('iron age|bronze age|cave (?:art|paint\\w+)|stone age boy'),
    covers: 'life like people live evidence artefact farming farmer change home food tool prehistoric say',
    goal: 'use finds to describe how Stone Age people lived, and how farming changed that',
    snag: 'The time is too long ago to picture, and nothing was written down.',
    words: ['archaeologist', 'hunter-gatherer', 'settlement'],
    choice: 'Let pupils choose food, homes or tools to investigate.',
    show: 'Put photos of real finds on a long timeline, beside a picture of a house at Skara Brae.',
    opener: 'Show a flint tool, and ask what it might have been for.',
    model:
      'Go from a find to an idea: Skara Brae has stone beds, hearths and the bones of cattle and sheep, so people had settled and kept animals.',
    practice: 'Pupils study three more finds, noting what they see, what it suggests and what it cannot tell us.',
    stretch: 'Pupils judge whether farming made life better, using the finds.',
    check: 'Show a new find. Look for one idea about how people lived, and the detail that supports it.',
    job: 'asks “Which find shows that?” about each idea',
    ways: [
      'Ask which things to do with {interest} would survive 5,000 years in the ground, and what a finder would guess. The student reads today’s finds in the same way.',
      'Give photos of three finds. The student makes a card for each, like one for equipment in {interest}: its material, its use and what it tells us.',
    ],
  },
  {
    name: 'the Great Famine',
    cue: says('(?:great|irish|potato) famine|gorta m[oó]r'),
    unless: says('letters?|diary'),
    covers: 'ireland cause effect emigrate emigration family people leave blight why',
    goal: 'explain why the Famine was so severe, and why families emigrated',
    snag: 'The blight can seem to be the only cause, and hunger and leaving home may be close to some pupils’ lives.',
    words: ['blight', 'eviction', 'emigrate'],
    choice: 'Let pupils choose which source to study, and whether to respond privately.',
    show: 'Link picture cards from the failed crop to rent, eviction and emigration, with no graphic images.',
    opener: 'Say what the lesson covers. Show one record of people leaving, and ask what it tells us.',
    model:
      'Explain that blight struck from 1845, that poor tenants depended on potatoes, and that relief was too little. About a million people died, and over a million left.',
    practice: 'Pairs use the sources to find reasons why a family left, and link them with “so”.',
    stretch: 'Pupils judge which decisions by people in power made things worse, with evidence.',
    check: 'Ask why families left. Look for two linked reasons, such as hunger and eviction, and the source for one.',
    job: 'finds the source for each of the group’s statements',
    ways: [
      'Ask how the student decides whether a claim about {interest} can be trusted. They put the same tests to one Famine source, and say what it shows.',
      'Ask which details they notice in {interest} that others miss. Give a passenger list to study as closely, for what it shows about who left.',
    ],
  },
  {
    name: 'the gold rushes',
    cue: says('gold ?rush\\w*|gold ?fields'),
    covers: 'life like miner digger australia california eureka stockade licence impact chinese 1850s diggings',
    goal: 'describe life on the goldfields, and explain how it differed between groups',
    snag: 'Stories of lucky finds hide the many who found little, and the people whose land it was.',
    words: ['goldfield', 'licence', 'migrant'],
    choice:
      'Let pupils choose whose experience to follow, such as a miner’s, a storekeeper’s, a Chinese migrant’s or an Indigenous family’s.',
    show: 'Put a picture of the diggings beside a price list and short accounts from different people.',
    opener: 'Show a picture of the diggings, and ask what it would be like to live there.',
    model:
      'Draw one fact about work, one about living conditions and one about the rules from the sources, and show how unfair rules led to protest.',
    practice: 'Pupils collect evidence on their person’s work, home and treatment, then compare with a partner’s.',
    stretch: 'Pupils judge who gained and who lost from the rush.',
    check: 'Ask what life was like. Look for two details from sources, and one difference between groups.',
    job: 'asks “How do we know?” and finds the source for each claim',
    ways: [
      'Ask what tools, luck and skill count for in {interest}. The student finds in the sources how each counted on the goldfields, and what stood in a miner’s way.',
      'Give the goldfield rules and prices. The student tests them against what would be fair in {interest}, and explains why miners protested.',
    ],
  },
]);
