// What a lesson takes pupils to have done, seen or been given outside school.
import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { KIDS, PARENT, THEIRS } from './words';

export const EXPERIENCE: readonly Assumption[] = [
  {
    id: 'true-of-all',
    focus: ['culture', 'money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        `(?:(?:most|all|nearly all)(?: of (?:them|you|the class|(?:our|the|my) (?:${KIDS}|families))| (?:our |the )?(?:${KIDS}|families))?|every(?:one|body)|every (?:child|kid|family|house|home)) (?:will|would|should|['’]ll) (?:already |probably |surely )?(?:know|be familiar|be used to|recogni[sz]e|own|have (?:been (?:to|on|in|at|\\w+ing)|seen|played|watched|helped|visited|eaten|tried|had|heard|flown|grown|spent|a (?!go|turn|chance|copy)|one|people|someone|access))`,
      ),
      says(
        "(?:they|you|we)(?:['’](?:ll|ve)| will| have)? all (?:already )?(?:knows?|loves?|watch(?:ed)?|own|celebrate|been (?:to|on|\\w+ing)|seen|played|grew up|(?:have|got) (?:one|phones|a (?:phone|garden|pet|bike|car|tablet|TV)|been|seen|played))",
      ),
      says(
        "every(?:one|body)(?: here| in town)?(?:['’]s| has) (?:someone|been (?:to|on)|seen|played|got one|one at home)|every(?:one|body) (?:knows|loves|watches|follows)|who (?:doesn['’]t|does not) (?:love|like|know)",
      ),
    ),
    unless: says(
      'by the end|last (?:lesson|week|term|year)|yesterday|so (?:that )?(?:every|they|we)\\w*|(?:until|once|when|sure|check|ensure) (?:that )?(?:every|they|we)\\w*',
    ),
    assumes: 'this is true of every pupil’s life outside the lesson',
    leavesOut:
      'pupils who have grown up with different experiences, and who will not say so once it is treated as normal',
    rewrite:
      'Plan as if it is new to some, and give everyone the background first. Say: “Some of us know this and some do not. Here is all you need.”',
  },
  {
    id: 'who-has-done',
    focus: ['money', 'family', 'culture'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      before(
        '(?:^|(?<=[:,\\"“–-] ?|ask |ask them |hands up |find out ))who(?:[\'’]s| has| have| had| here has)? ?(?:ever )?(?:been|went|gone|got|flown|visited|stayed|helps?|helped|owns?|goes|lives|has|have|had)',
        `at home|holidays?|abroad|overseas|planes?|beach|seaside|farm|camp\\w*|cottage|cabin|bach|lake|garden|zoo|theat(?:re|er)|museum|restaurant|ski\\w*|boat|ferry|famil(?:y|ies)|pets?|house|summer|weekend|${PARENT}`,
      ),
      says(
        "(?:hands? up|stand up|show of hands)[:,]? (?:if|who)(?: (?:you|they))?(?:['’]ve| have| has)? (?:been|went|flown|own|live)",
      ),
    ),
    assumes: 'every pupil has had the chance to do this, or can comfortably say that they have not',
    leavesOut: 'pupils whose family, home or budget has not allowed it, and who must show that to the class',
    rewrite:
      'Start from something that you give everyone, such as a photo or an object, and ask: “What do you notice? What do you wonder?”',
  },
  {
    id: 'home-survey',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      near(
        'count|check|read|audit|survey|list|measure|tally|record|look (?:at|in|for)|find|photograph|time|collect',
        `(?:in|from|round|around) ${THEIRS} (?:house|home|kitchen|fridge|cupboards?|pantry|wardrobe|garage|shed)|(?:water|electricity|gas|power|smart) meter|(?:appliances|devices|light ?bulbs|taps|labels|showers?|rooms|screens) at home`,
      ),
      says(
        '(?:hydro|power|water|gas|phone|grocery|shopping) (?:bills?|receipts?) from home|bring (?:in )?(?:an?|the|your) (?:\\w+ )?(?:receipt|bill)',
      ),
    ),
    unless: says('like something|methods|examples'),
    assumes: 'every pupil has a home where they can find this out, and is happy for others to know it',
    leavesOut: 'pupils in shared or temporary housing, and those whose answer would show that they have less',
    rewrite:
      'Give everyone the same sample household to work from, and say: “Nobody needs to find out or bring anything from home.”',
  },
  {
    id: 'school-break-work',
    focus: ['money', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: says(
      '(?:done|read|finished|completed?|prepared?|researched|learn(?:ed|t)?) (?:\\w+ ){0,3}(?:over|during) (?:the )?(?:(?:winter|spring|summer|fall|christmas|easter) (?:break|holidays?)|holidays?|half[- ]term|mid-?term|summer|weekend)|been done over break|(?:summer|holiday) (?:reading|homework)|should have (?:been )?(?:read|watched|done|finished) (?:\\w+ ){0,4}(?:at home|last night|for (?:homework|HW))',
    ),
    assumes: 'every pupil had the time, quiet and help to do this outside school',
    leavesOut: 'pupils who work, care for someone or have no calm place at home',
    rewrite:
      'Open with a short catch-up that anyone can use, and say: “If you have not had the chance, start here. You can still take a full part.”',
  },
  {
    id: 'one-future',
    focus: ['money', 'culture', 'family'],
    weight: 2,
    risk: 'labels',
    cue: says(
      'when (?:you|they) (?:all )?(?:go|get|head|are) (?:off )?(?:to|at|in) (?:college|uni\\w*)|(?:your|their) (?:first car|dream (?:college|university)|college fund)|(?:proper|real|dead[- ]end) jobs?|end up (?:working|stacking|flipping)',
    ),
    assumes: 'one path after school is open to, and wanted by, everyone',
    leavesOut: 'pupils with other plans or less money, and those whose families took another route',
    rewrite: 'Show several routes as equally good, and say: “Choose one to explore. It need not be your own plan.”',
  },
  {
    id: 'local-roots',
    focus: ['culture', 'family'],
    weight: 2,
    risk: 'excludes',
    cue: says(
      `(?:find|look up|locate|pin|mark)s? ${THEIRS} (?:sur|last |family )?names?(?= (?:and|on the map|in the (?:census|register|records)))|${THEIRS} (?:clan|tartan|townland|county colours|family (?:farm|land|grave|name|coat of arms))|(?:have|has) always (?:lived|done|been|farmed) (?:in|here)|(?:lived|been) here for generations|which (?:house|farm) was theirs`,
    ),
    assumes: 'every pupil’s family has roots here that they can trace',
    leavesOut: 'pupils whose families came from elsewhere or moved about, and pupils who are adopted or in care',
    rewrite:
      'Give a set of examples from here and elsewhere, and say: “Choose any that interests you. It need not be your own.”',
  },
];
