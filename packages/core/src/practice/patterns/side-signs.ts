import type { Strain } from './circumstances';

/** A detail that needs an answer of its own, whatever the main pattern is. */
export interface SideSign extends Strain {
  cue: RegExp;
}

export const SIDE_SIGNS: readonly SideSign[] = [
  {
    label: 'Eating',
    cue: /\b(?:lunch (?:comes|goes) home|uneaten|(?:does(?:n['’]?t| not)|won['’]?t|barely|hardly) eats?\b|(?:barely|hardly) touches (?:\w+ )?lunch|not eating|skips lunch)/i,
    within: ['eating', 'hungry', 'dining-room'],
    cause: 'Going through the day on little food leaves less for coping, and may be a sign of strain itself.',
    change: 'Offer a quieter place to eat, with no comment on how much. Tell the family and school nurse what you see.',
  },
  {
    label: 'The toilet',
    cue: /\b(?:(?:n['’]?t|not|never|avoids?) (?:\w+ ){0,3}us(?:e|es|ing) the (?:school )?(?:toilet|bathroom|washroom|restroom|loo)|holds? (?:it|on) all day)/i,
    within: ['accidents', 'toilets'],
    cause: 'Holding on all day is uncomfortable, and can cause stomach pain.',
    change: 'Offer a quiet toilet that can be used without asking, and let the family and school nurse know.',
  },
  {
    label: 'Aches and pains',
    cue: /\b(?:(?:stomach|tummy|head|belly) ?aches?|migraines?|sore (?:tummy|stomach|head))/i,
    within: ['health', 'aches'],
    cause: 'Repeated pain is real, whether it comes from worry or from illness.',
    change: 'Ask the family to have the pain checked by a doctor, and share when it happens.',
  },
  {
    label: 'Missed days',
    cue: /\b(?:missed \d+ days|attendance (?:is |has )?(?:\w+ )?(?:\d|drop|slip|fall|down)|(?:lots of|frequent|more) absences)/i,
    within: ['attendance', 'skipping'],
    cause: 'Missed days can be an early sign that school is costing more than the student has.',
    change:
      'Meet the family and pastoral lead now about the missed days. Agree a gentle start, with no backlog waiting.',
  },
  {
    label: 'Caring at home',
    cue: /\b(?:young carer|(?:looks? after|cares? for|minds|babysits|gets|takes) (?:his |her |their |the )?(?:little|younger|baby) (?:brother|sister|sibling)|(?:looks? after|cares? for) (?:his |her |their )?(?:m[uoa]m|dad|siblings))/i,
    within: ['family-worry'],
    cause: 'The student may have done a good deal of caring for others before school begins.',
    change: 'Ask the pastoral lead about support for young carers, and be flexible about arrival and deadlines.',
  },
  {
    label: 'Medicine',
    cue: /\b(?:(?:meds|medication|tablets?|dose)\b[^.]{0,20}(?:chang|wears? off|wearing off|increas|new)|(?:new|started|changed) (?:\w+ )?(?:meds|medication))/i,
    within: ['health'],
    cause: 'The timing may be linked to the student’s medicine, which only the prescriber can judge.',
    change: 'Give the family a plain record of times and what you see, to share with the prescriber.',
  },
  {
    label: 'Other students',
    cue: /\b(?:(?:others|other (?:kids|children|boys|girls|students)|classmates|peers|(?:some|the|two|of) (?:boys|girls|lads))\b[^.]{0,50}(?:for (?:a laugh|fun|the craic)|on purpose|to (?:get a|see (?:him|her)) react|wind(?:s|ing)?\b|egg\w* (?:him|her) on|teas|mock|mimic|repeat it|imitat|snigger|snicker|film))/i,
    within: ['targeted'],
    cause: 'Other students may be adding to it, and that is not this student’s fault.',
    change:
      'Speak privately to those involved and stop it, under the anti-bullying policy. Give the student a private way to report it.',
  },
  {
    label: 'Language',
    cue: /\b(?:EAL\b|ELL\b|ESL\b|new to English|little English|newcomer)/i,
    within: ['new-language'],
    cause: 'Working in a new language all day is tiring, and makes it harder to explain what is wrong.',
    change: 'Ask for the student’s view in their strongest language, and back instructions with pictures.',
  },
  {
    label: 'Sight and hearing',
    cue: /\b(?:squint|(?:lost|broken?|without|won['’]?t wear) (?:his |her )?glasses|glue ear|ear infections?|grommets)/i,
    within: ['health', 'missing-it', 'light', 'unused-aid'],
    cause: 'The student may not be seeing or hearing everything.',
    change: 'Ask the family about a recent sight or hearing check, and offer a seat close to the teaching.',
  },
  {
    label: 'Whole-class penalties',
    cue: /\b(?:whole class (?:is |gets |was )?(?:kept|punish|los)|(?:class|collective) (?:detention|punishment))/i,
    within: [],
    cause: 'A penalty for what others did can feel deeply unjust.',
    change: 'End whole-class penalties, and deal with each matter privately.',
  },
  {
    label: 'Few spoken words',
    cue: /\b(?:non-? ?(?:verbal|speaking)|minimally verbal|pre-?verbal|(?:has|uses) (?:very |only a )?few (?:spoken )?words|(?:little|limited) speech)/i,
    within: ['aided-speech', 'not-speaking'],
    cause: 'With little speech, this may be the clearest way that the student has of telling you something.',
    change: 'Use fewer words, show the next step with a photo or object, and keep a “not yet” picture within reach.',
  },
];
