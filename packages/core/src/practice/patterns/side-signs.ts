import type { Strain } from './circumstances';

/** A detail that needs an answer of its own, whatever the main pattern is. */
export interface SideSign extends Strain {
  cue: RegExp;
}

export const SIDE_SIGNS: readonly SideSign[] = [
  {
    label: 'Eating',
    cue: /\b(?:lunch(?: ?box)? (?:\w+ )?(?:comes|goes) (?:home|back)|uneaten|(?:does(?:n['’]?t| not)|won['’]?t|barely|hardly) eats?\b(?! breakfast)|(?:barely|hardly) touches (?:\w+ )?lunch|not eating|skips lunch)/i,
    within: ['eating', 'hungry', 'dining-room'],
    cause: 'Going through the day on little food leaves less for coping, and may be a sign of strain itself.',
    change: 'Offer a quieter place to eat, with no comment on how much. Tell the family and school nurse what you see.',
  },
  {
    label: 'The toilet',
    cue: /\b(?:(?:(?:wo|does)n['’]?t|not|never|avoids?) (?:\w+ ){0,3}us(?:e|es|ing) the (?:school )?(?:toilet|bathroom|washroom|restroom|loo)|holds? (?:it|on) all day)/i,
    within: ['accidents', 'toilets'],
    cause: 'Holding on all day is uncomfortable, and can cause stomach pain.',
    change: 'Offer a quiet toilet that can be used without asking, and let the family and school nurse know.',
  },
  {
    label: 'Aches and pains',
    cue: /\b(?:(?:stomach|tummy|head|belly) ?aches?|migraines?|sore (?:tumm|stomach|head))/i,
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
    cue: /\b(?:whole class (?:is |gets |was )?(?:kept (?:in|back|behind)|punish|los\w+ (?:their |a )?(?:break|recess|play|points?|golden|minutes|marbles))|(?:class|collective) (?:detention|punishment))/i,
    within: [],
    cause: 'A penalty for what others did can feel deeply unjust.',
    change: 'End whole-class penalties, and deal with each matter privately.',
  },
  {
    label: 'Few spoken words',
    cue: /\b(?:non-? ?(?:verbal|speaking)|minimally verbal|pre-?verbal|(?:has|uses) (?:very |only a )?few (?:spoken )?words|(?:short|two[- ]word) phrases|single words|(?:little|limited) speech)/i,
    within: ['aided-speech', 'not-speaking'],
    cause: 'With little speech, this may be the clearest way that the student has of telling you something.',
    change:
      'Cut the words in this plan to two or three, and put questions as a choice of pictures. Keep a “not yet” picture within reach.',
  },
  {
    label: 'After school',
    cue: /\b(?:explod|melt(?:s|ing)? ?down|falls? apart|sobs|cries|in (?:bits|tears)|rages|screams)[^.]{0,30}\b(?:at home|every (?:night|evening)|after school|in the car)/i,
    within: ['masking', 'attendance', 'parting', 'homework'],
    cause: 'Distress at home can be the cost of hiding worry or effort all day, however fine the student seems.',
    change: 'Believe the family’s account. Plan a quiet rest each day, and ask them weekly how the evenings are.',
  },
  {
    label: 'A change in the student',
    cue: /\b(?:was (?:\w+ ){0,2}(?:chatty|bubbly|happy|keen|fine|sociable|outgoing|engaged) (?:last|until|before)|used to (?:be|love|enjoy)|out of character|never used to|not like (?:him|her)\b(?! to))/i,
    within: ['low-mood', 'life-change'],
    cause:
      'This is not how things used to be, so something may have changed in their mood, health, friendships or home.',
    change: 'Tell the pastoral lead this week what has changed and since when, and offer a daily check-in.',
  },
  {
    label: 'Classmates',
    cue: /\b(?:others|kids|children|classmates|peers|students|people|some)\b[^.]{0,30}\b(?:groan|sigh(?!t)|fed up|avoid\w* (?:him|her)|roll\w* their eyes|(?:[dw]on['’]?t|not) (?:(?:want to )?(?:work|sit|play) with|(?:want|pick) (?:him|her)\b(?! to| up)))|\b(?:nobody|no one) (?:will|wants to) (?:work|sit|play) with/i,
    within: ['targeted', 'shut-out', 'left-out'],
    cause: 'The student may have noticed classmates drawing away, which makes each time harder.',
    change:
      'Speak privately to classmates who show that they mind: hear them, and stop any unkindness. Choose partners yourself, starting with someone kind.',
  },
  {
    label: 'Arriving late',
    cue: /\b(?:late (?:to|for) (?:(?:almost|nearly|most|every|each|all|many|several|his|her|their|single|of) ){0,3}(?:lesson|class|period)|tard(?:y|ies)\b)/i,
    within: ['crowds', 'walking-in', 'clock-watching', 'attendance'],
    cause: 'Getting between lessons means tracking the time, the timetable and the route all at once.',
    change:
      'Offer a one-day timetable with rooms on it, and extra time to move. Greet a late arrival warmly, and leave any questions until later.',
  },
  {
    label: 'Movements that help',
    cue: /\b(?:flap(?:s|ping)|stim(?:s|ming)|rocks (?:back|and|when))\b/i,
    within: ['stimming', 'tics'],
    cause: 'Repeated movements can show joy or help the student to settle, and holding them in takes effort.',
    change:
      'Let harmless movements be. No adult comments on them or asks for them to stop, and any teasing is dealt with.',
  },
  {
    label: 'Two homes',
    cue: /\b(?:two|both|between) (?:houses|homes|households)\b/i,
    within: ['two-homes'],
    cause: 'With two homes, things and routines can be left in the other one through no fault of the student’s.',
    change: 'Keep a spare set of essentials in school, and send the same information to both homes.',
  },
  {
    label: 'A tight space',
    cue: /\b(?:tiny|cramped|windowless|airless) (?:space|room|classroom)\b(?<!\b(?:hid|crawl|squeez|curl|lik|lov)[^.]{0,40})/i,
    within: ['crowds', 'smells'],
    cause: 'A small or airless room can bring heat, smells and other people very close.',
    change: 'Give the student a place near the door, and agree a way to step out for air before it gets too much.',
  },
  {
    label: 'Being on camera',
    cue: /\b(?:(?:camera|webcam) off|off (?:his|her|their) (?:camera|webcam))\b/i,
    within: [],
    cause: 'On camera, a student can feel watched all the time, and it is harder to tell when to speak.',
    change:
      'Let the camera stay off, accept answers in the chat and tell the student beforehand when a turn is coming.',
  },
  {
    label: 'Being sent out',
    cue: /\b(?:(?:gets|getting|is|being) removed from|sen(?:t|ds?) (?:him |her )?(?:out\b(?! (?:an?|the|letters?)\b)|to (?:the )?(?:corridor|hallway|isolation)))/i,
    within: [],
    cause: 'Being sent out can bring relief as well as shame, so it may have become the surest way to get a break.',
    change: 'Offer a short break in a quiet, staffed place before it gets that far, and welcome the student back.',
  },
];
