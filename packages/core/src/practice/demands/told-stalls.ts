import type { StepKindId } from '../task-kinds/step-kinds';
import type { Load } from './demand';

/** A stall known by how it is told, whatever it is about. What the cue captures is the `{it}` of its wording. */
export interface ToldStall extends Load {
  cue: RegExp;
  /** The sorts of step where it is usually seen, likeliest first. */
  at?: readonly StepKindId[];
  /** It is set off by something outside the steps, so it need not belong to one. */
  isAnEvent?: boolean;
  /** It fits so much that any other known cause comes first. */
  isLoose?: boolean;
  /** It comes at the first step, unless its words name another. */
  isAtTheStart?: boolean;
}

const WORDS = String.raw`[\w'-]+(?: (?!(?:and|but|so|then|instead|because)\b)[\w'-]+)`;
const told = (pattern: string) => new RegExp(pattern, 'i');
const ENDS = String.raw`(?=$|[.,;]| (?:and|but|so|then|instead|because)\b)`;

export const TOLD_STALLS: readonly ToldStall[] = [
  {
    cue: told(
      String.raw`\b(?:(?<!(?:even|asks?|asking|know|checks?|sure|only|as) )if|when(?= (?:\S+ ){1,3}(?:jams|breaks|crashes|freezes|spills|runs out|goes wrong|doesn't work|won't))|(?:fine|ok|okay) (?:until|till|unless)) (?!(?:he|she|they|I|we|you|it comes)\b)(?=(?:\S+ ){1,6}(?:is|are|isn't|aren't|has|doesn't|won't|asks?|goes|gets|changes|runs|takes|breaks|moves|jams|crashes|freezes|spills)\b)(${WORDS}{1,9}?)(?:${ENDS}|(?<!what|that|where)(?= (?:he|she|they) ))`,
    ),
    isAnEvent: true,
    demand: 'switching',
    udl: '6.2',
    hidden: 'The steps do not say what to do if “{it}”, so a new plan has to be made on the spot.',
    support:
      'At a calm time, agree one thing to do if “{it}”. Put it on a card to carry or show, name who can help, and rehearse it once.',
  },
  {
    cue: told(
      String.raw`\b(?:sees|looks at|opens) (?:any )?(${WORDS}{1,5}) and (?:just )?(?:shuts|closes|cries|panics|gives up|freezes|stops|refuses|puts|walks)\b`,
    ),
    isAtTheStart: true,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'The sight of “{it}” may feel like too much, before any work has begun.',
    support:
      'Look at “{it}” first yourself, and pass on just one small part that can be done today. Bring the next when that is done.',
  },
  {
    cue: told(
      String.raw`\bspends (?:the |all )?(?:whole |entire )?(?:ages|forever|hour|lesson|time|period|session|\d+ min\w*) (?:on |at )?(${WORDS}{0,5})${ENDS}`,
    ),
    demand: 'switching',
    udl: '6.4',
    hidden: 'Nothing shows when enough time has gone on “{it}”, or prompts the move to the next part.',
    support:
      'Agree a limit for “{it}” that can be seen, such as three tries or five minutes on a timer. Start the next part together, and keep time to go back at the end.',
  },
  {
    cue: told(
      String.raw`\b(?:(?:go(?:es)?|skips?|jumps?) straight to|does(?= (?:\S+ ){1,3}first and)) (${WORDS}{0,3}?)(?: first)?${ENDS}`,
    ),
    demand: 'holding back a response',
    udl: '6.4',
    hidden: 'Every part is on offer at once, and “{it}” may be the clearest or most inviting.',
    support: 'Give out one step at a time, start the first together, and show on a card when “{it}” is coming.',
  },
  {
    cue: told(String.raw`\b((?:puts|does|adds) ${WORDS}{0,2} before (?:the|his|her|their) ${WORDS}{0,1})${ENDS}`),
    demand: 'planning',
    udl: '6.3',
    hidden: 'The order matters, but nothing shows it until it has gone wrong.',
    support: 'For “{it}”, lay the things out in the order they are used, under a photo strip of that order.',
  },
  {
    cue: told(
      String.raw`^(?:straight |right |just )?after ((?:the |my |I )?(?:demo\w*|input|instructions|model\w*|carpet|explanation))`,
    ),
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Everything is shown or said once, then has to be carried away in mind and turned into a first move.',
    support: 'Leave a numbered picture or example of each stage where pupils work, and do the first move together.',
  },
  {
    cue: told(String.raw`\b(?:as far as|stuck at) (${WORDS}{1,3}) and (?:just )?(?:stays|stops)\b`),
    demand: 'switching',
    udl: '6.3',
    hidden: 'Nothing at “{it}” shows that this step is over, or what comes next.',
    support: 'Put a picture of the next step at “{it}”, or move this step to the end where the order allows.',
  },
  {
    cue: told(
      String.raw`\b((?:forgets (?:to|the|his|her|their) (?!next|steps?|order|instructions?|rest|method|sequence)|(?:never|doesn't) (?=(?:save|wash|clean|put|close|lock|shut|turn|log|sign|tick|label|return|bring|pack))|leaves the (?=\w+ (?:off|on|open|running|unlocked)${ENDS}))${WORDS}{0,4})${ENDS}`,
    ),
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Attention has moved on by then, and nothing on the spot prompts that part.',
    support:
      'For “{it}”, put a bright reminder where the pupil is looking at that moment, and give that part its own tick box.',
  },
  {
    cue: told(
      String.raw`\b(?:terrified|scared|afraid|frightened|petrified|nervous|anxious|worried) (?:of|about|by|that) (${WORDS}{0,4})`,
    ),
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Watching out for “{it}” may take the attention that the step needs.',
    support:
      'Talk about “{it}” beforehand: what will happen and how it is kept safe. Let the pupil watch from a distance first, and choose when to join in.',
  },
  {
    cue: /\bkeeps (?:lifting|poking|touching|opening|peeking|prodding|taking it out)\b/i,
    at: ['wait'],
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'Something interesting is happening within reach, and the pupil has nothing to do but leave it alone.',
    support:
      'Give a way to watch without touching, such as a sketch or photo at set times, and show on a timer when it can be handled.',
  },
  {
    cue: /\b(?:didn't|doesn't|never) (?:know|knew|realis\w+|realiz\w+) (?:there (?:was|is)|it was|about it)\b/i,
    isAtTheStart: true,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'The pupil has to remember to go and look, and nothing tells them that there is anything to find.',
    support: 'Fix one time each day for looking, beside an adult at first, and give the pupil a note of it to carry.',
  },
  {
    cue: /\b(?:at the same time|both at once|two things at once|while (?:also|still) \w+ing)\b/i,
    demand: 'switching',
    udl: '6.2',
    hidden: 'Two things are wanted at once, and at least one of them still needs full attention.',
    support:
      'Practise each part alone until it is easy, then one straight after the other, before putting them together.',
  },
  {
    cue: /\bwhen (?:there's|there is|it gets|it's|it is) (?:a )?(?:queue|line|busy|rush|hectic)\b|\b(?:people|others|queue|line) (?:waiting )?behind\b|\b(?:when|if) (?:\w+ ){0,2}(?:rushed|hurried)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'People waiting add a pressure to hurry, which can crowd out steps that the pupil knows.',
    support:
      'Have others wait further back, agree that it is one thing at a time, and start at a quiet time before building up.',
  },
  {
    cue: /\b(?:nothing|doesn't start|leaves it|does it all) (?:\w+ ){0,2}(?:until|till|to|on) the (?:last|night before|day before|weekend|deadline)|\bnight before\b/i,
    isAtTheStart: true,
    demand: 'starting',
    udl: '6.2',
    hidden: 'With the deadline far off, nothing makes today the day to begin.',
    support: 'Do the first step in class, and give each later step its own date and a two-minute look from you.',
  },
  {
    cue: /\b(?:adds|multiplies|uses|grabs) (?:up )?(?:all the|every|any|whatever) numbers?\b/i,
    at: ['calculate', 'method'],
    demand: 'planning',
    udl: '6.2',
    hidden: 'The numbers stand out more than what they stand for, and nothing prompts a pause to pick the right ones.',
    support:
      'Cover the numbers while the pupil says or draws what is needed, then uncover only the ones that they ask for.',
  },
  {
    cue: /\b(?:runs?|races?|charges?|shoots?|rushes) (?:off|ahead|on) (?:without|before|ahead)\b/i,
    isAtTheStart: true,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The urge to get going is strong, and nothing builds in a stop before it.',
    support:
      'Put a checkpoint at the start, where the pupil shows what comes first, and make them the one who calls “ready”.',
  },
  {
    cue: /\b(?:so|too|over|very) ?-?excited\b/i,
    isAnEvent: true,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'Excitement wants to be acted on at once, and it can push the rest of the step out of mind.',
    support:
      'Put a time for sharing the excitement on the list, straight after the part that must be finished, and rehearse that order.',
  },
  {
    cue: /\b(?:doesn't|won't|can't|never) (?:go|get|goes|gets|settle|settles) back (?:to|on)\b|\bafter (?:an |any )?interruptions?\b|\bif (?:\w+ ){0,2}interrupted\b/i,
    demand: 'switching',
    udl: '6.2',
    hidden: 'After a break in the work, nothing shows where the pupil had got to, so it means starting all over again.',
    support:
      'Mark the next thing to do with a sticky note before the pupil stops, and point to it when they come back.',
  },
  {
    cue: /\b(?:can never|can't|cannot|never) finds? (?:it|them|(?:the|his|her|their) \w+) (?:again|next|later|after)\b/i,
    at: ['save'],
    demand: 'organising',
    udl: '6.3',
    hidden: 'Where it was put has to be remembered days later, and nothing was decided about that at the time.',
    support:
      'Agree one place and one name for it, written on a card, and check that it is there before the pupil leaves.',
  },
  {
    cue: /\b(?:talks?|goes on|speaks?) (?:for (?:\d+|ages|ever)|and talks|on and on|at length|non-?stop)\b/i,
    at: ['present', 'discuss'],
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'There is a lot that the pupil wants to share, and nothing shows how much is wanted.',
    support:
      'Pick three things to say together, each on a card to put down once it is said, and set another time to hear the rest.',
  },
  {
    cue: /\b(?:says?|thinks?) (?:\S+ ){0,2}(?:is |it's |are |I'm |he's |she's )(?:all )?(?:bad|rubbish|stupid|dumb|terrible|trash|no good|useless)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'With no fair standard in view, the pupil may be measuring the work against a perfect one.',
    support: 'Show a good-enough example, and point to one exact thing that the pupil’s own work already does.',
  },
  {
    cue: /\b(?:if|when) (?:\S+ ){1,3}(?:wins|loses|beats|is out|gets out)\b|\b(?:has to|must|needs to) win\b|\b(?:hates|can't (?:cope with|handle|bear)) losing\b/i,
    at: ['game'],
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'The result is out of the pupil’s hands, and losing arrives suddenly with nothing to do next.',
    support:
      'Play some rounds as a team against a target, keep rounds short, and rehearse what to do straight after losing one.',
  },
  {
    cue: /\bcan't (?:hold|keep|retain|remember) (?:the|all|more than|it|them)\b|\b(?:gone|forgotten) by the time\b/i,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'What has to be remembered may fade while the pupil is busy acting on it.',
    support: 'Put it where it can be seen or replayed, and give it a small piece at a time.',
  },
  {
    cue: told(
      String.raw`\b(?:doesn't know|no idea|can't (?:tell|work out|decide)|not sure|never knows) (which ${WORDS}{0,4})`,
    ),
    demand: 'planning',
    udl: '6.2',
    hidden: 'There is a decision to make about “{it}”, and the task gives no rule for making it.',
    support: 'Think that decision aloud on two examples, and write the question that settles it on a card.',
  },
  {
    cue: /\b(?:asks?|asking) (?:\w+ )?(?:over and over|again and again|repeatedly|constantly|\d+ times)\b|\bkeeps asking (?:if|when|whether|how long)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Asking again may be a way to cope with not knowing, since a spoken answer does not stay.',
    support: 'Answer once in writing or pictures, for the pupil to keep, and point to it warmly each time.',
  },
  {
    cue: /\b(?:has to|must|needs to|insists on) (?:be|being|go|going|sit|sitting|have|having) (?:first|last|at the front|in the same|the same)\b/i,
    at: ['wait'],
    demand: 'switching',
    udl: '6.2',
    hidden: 'Having it the same each time may be what makes this step predictable.',
    support:
      'Give the pupil a place or turn that they can count on, shown on a chart, and tell them about any change beforehand.',
  },
  {
    cue: /\b(?:corrects|polices|tells on|tells off|reports) (?:\w+ )?(?:others|everyone|people|the other|me|partner|classmates)\b/i,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The pupil has noticed a rule being broken, and has no agreed way to deal with that.',
    support:
      'Thank them for noticing, give a note pad for passing it to you, and say which things are yours to sort out.',
  },
  {
    cue: /\b(?:can do it|does it|fine|knows (?:it|them)) (?:\w+ ){0,3}(?:1:1|one to one|with me|at home|in isolation|on (?:the )?(?:carpet|whiteboards?)),? but\b/i,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'What helps in one setting may be missing in the other, so the skill does not come to mind there.',
    support: 'Use the same words, layout and prompt card in both, and do the first one together after the move.',
  },
  {
    cue: /\b(?:spills?|drops?|knocks? over|trips? over|bumps? into) (?:it|them|things|everything|the|his|her|their|half)\b/i,
    demand: 'sustained attention',
    udl: '7.4',
    hidden:
      'Handling things may need the pupil’s full attention, just when the step asks them to think about something else.',
    support: 'Clear the space, give less to handle at a time, and let the pupil do this part before it gets busy.',
  },
  {
    cue: /\b(?:uses?|puts? [io]n|tips? in|takes?|squeezes?|pours?|adds?) (?:far |way )?(?:too much|too many|half (?:a|the) \w+|the whole (?:bottle|tube|pot|roll))\b|\bprints \d+\b/i,
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'Nothing shows how much is enough, or that it has already worked.',
    support:
      'Show the right amount in a photo or set out only that much, and build in a stop to look before adding more.',
  },
  {
    cue: /\b(?:eats|licks|chews|mouths|tastes) (?:the|it|them|everything)\b/i,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The materials may meet a real need to chew or taste, and they are right at hand.',
    support: 'Offer something safe to chew, check whether the pupil is hungry, and keep anything unsafe with an adult.',
  },
  {
    cue: /\b(?:gets lost (?:on the way|between|in the (?:building|corridor))|wrong (?:room|classroom|building))\b/i,
    at: ['travel', 'look-up'],
    demand: 'working memory',
    udl: '6.3',
    hidden: 'The place has to be worked out and the route kept in mind, among many that look alike.',
    support: 'Walk the route at a quiet time, and give a card with a photo of each door and who to ask.',
  },
  {
    cue: /\b(?:left (?:and|from|or) right|lefts and rights)\b/i,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Left and right have to be worked out afresh each time, and they swap when someone faces the other way.',
    support: 'Mark one hand with a band, and give directions by that or by landmarks in the room.',
  },
  {
    cue: /\b(?:asks? (?:to go )?(?:to|for)|needs|hides in|goes to|disappears to|always in) the (?:toilets?|bathroom|washroom|restroom|loo)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Leaving may be the only way that the pupil has to get a pause from this step, or it may be a real need.',
    support:
      'Keep the toilet freely available. Offer a break card as well, and have a small first move ready for their return.',
  },
  {
    cue: /\b(?:says|nods|tells me) (?:\S+ ){0,3}(?:understands?|gets it|got it|knows what to do)\b/i,
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'It can feel understood while someone is explaining, and saying otherwise is hard.',
    support: 'Ask the pupil to show you the first move, in place of asking whether they understand.',
  },
  {
    cue: /\b(?:finish(?:es|ed)|done) (?:early|first|in \w+ min\w*),? (?:and )?then\b/i,
    demand: 'switching',
    udl: '6.2',
    hidden: 'The task does not say what to do once it is finished.',
    support: 'Put a “when I have finished” choice at the end of the steps, with something worth going on to.',
  },
  {
    cue: /\b(?:doesn't|not|never) answer\w* the (?:actual )?question\b|\bwrites everything (?:he|she|they) knows?\b/i,
    at: ['write', 'extended', 'answer'],
    demand: 'planning',
    udl: '6.2',
    hidden: 'The topic brings a lot to mind, and the exact question drops out of view.',
    support: 'Have the question put into the pupil’s own words on a sticky note, to move down the page as they write.',
  },
  {
    cue: /\b(?:on|checks|checking|gets out) (?:his|her|their) phones?\b/i,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The phone offers a quick reward, and this step has no near finish line.',
    support: 'Agree a place out of reach for it, a short stretch of work and a set time to check it.',
  },
  {
    cue: /\b(?:re-?(?:does|writes|records|draws|starts|types)|(?:does|records|starts) it (?:again|over)) (?:\w+ ){0,3}(?:\d+ times|again and again|over and over)\b/i,
    demand: 'time',
    udl: '6.4',
    hidden: 'Another try is always possible, and nothing says which is good enough.',
    support: 'Show a good-enough example, agree on two tries, and keep both so that the pupil can pick one.',
  },
  {
    cue: /\b(?:either|or) (?:\w+ ){1,3}or (?:the )?(?:whole|all|for ?ever|ages)\b|\b(?:doesn't|never) knows? when (?:to stop|it's (?:done|finished))\b/i,
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'Nothing shows when this step is finished.',
    support: 'Give a finished sample to compare with, and one test that means “done”.',
  },
  {
    cue: told(
      String.raw`\b(?:won't|refuses to|hates|can't bear|will not) (?:to )?(?:wear|wearing|put on) (${WORDS}{0,2})`,
    ),
    at: ['gear', 'dress'],
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'The feel or smell of “{it}” may be too uncomfortable to work through.',
    support:
      'Ask what is wrong with “{it}”, and let the pupil try others and keep one as their own. If it is for safety, offer another job until one suits.',
  },
  {
    cue: /\b(?:too bright|the lights|glare|too hot|too cold|the cold)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Coping with the light or the temperature may be taking the effort that the task needs.',
    support: 'Ask what is worst, and change the pupil’s place, clothing or shade before the task starts.',
  },
  {
    cue: /\b(?:push(?:es|ing)|shov(?:es|ing)|barg(?:es|ing)|elbows?|scrum|stampede|bottleneck)\b(?! (?:it|the|everything|things))/i,
    at: ['wait', 'travel', 'gather'],
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'Everyone needs the same small space at the same moment.',
    support: 'Send a few pupils at a time, and let this pupil go first or last, as they prefer.',
  },
  {
    cue: /\b(?:blank|empty) (?:slips?|pages?|sheets?|docs?|documents?|screens?|boxes|paper|whiteboards?)\b|\bjust (?:a|the|his|her|their) (?:name|date|title)\b/i,
    at: ['write', 'question', 'answer', 'sentence', 'ideas', 'first-line', 'plan', 'reason'],
    demand: 'starting',
    udl: '6.2',
    hidden: 'The first words have to be produced from nothing, with no sign of what would be good enough.',
    support:
      'Print the first few words, or two openings to choose from, and have the answer said aloud before it is written.',
  },
  {
    cue: /\b(?:chats?|chatting|talks?|talking|socialis\w+|socializ\w+) (?:to|with|instead|the whole)|\bchatting\b/i,
    demand: 'sustained attention',
    udl: '7.4',
    hidden: 'Talk is right there and rewarding, while this step shows little sign of progress.',
    support:
      'Mark a near finish line, say when there will be time to talk, and offer a place with fewer people passing.',
  },
  {
    cue: /\b(?:lets? (?:\w+ ){1,2}do (?:it|all|every)|partner does (?:it|all|every)|just watch(?:es)?|stands back|does nothing in the group)\w*/i,
    at: ['team', 'experiment', 'roles'],
    demand: 'starting',
    udl: '6.2',
    hidden: 'With no part that is plainly theirs, the pupil has to push in to take a turn.',
    support: 'Give the pupil one named step that the others need, and the equipment for it.',
  },
  {
    cue: /\bargu\w+ (?:over|about) who\b|\b(?:all|both) wants? to\b|\bfight\w* over\b/i,
    at: ['team', 'roles', 'experiment'],
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The task leaves pupils to work out who does what, and to wait while others have the best jobs.',
    support: 'Give out named jobs on cards before the work starts, and show when the jobs will swap.',
  },
  {
    cue: told(
      String.raw`\b((?:skips?|misses(?: out)?|leaves out|omits|ignores|(?:doesn't|never) (?=(?:write|use|check|read|fill|show|record|add|label|do the))\w+) ${WORDS}{0,3})|^(${WORDS}{0,2} (?:is |are |gets? )?(?:not|never) (?:gets )?(?:done|filled in|finished|happens))`,
    ),
    isLoose: true,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Nothing prompts this part at the moment it is needed, or shows that it has been missed.',
    support: 'Give this part its own tick box, start it together, and look at it before the pupil goes on.',
  },
  {
    cue: told(String.raw`\b(wrong ${WORDS}{0,1})`),
    isLoose: true,
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'There is a choice inside this step, and nothing shows at the time when it has gone wrong.',
    support:
      'For “{it}”, mark the right one with a colour or a picture, and have the pupil point to it before going on.',
  },
  {
    cue: told(String.raw`\b((?:hates?|refuses? to|won't|will not|avoids|can't stand) ${WORDS}{0,4})`),
    isLoose: true,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'This part may cost the pupil far more than it seems to, with no easy way to say why.',
    support:
      'Ask in private about “{it}”, with choices to point to: too hard, too uncomfortable or too public. Offer another way to do that part.',
  },
];
