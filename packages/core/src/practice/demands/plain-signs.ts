import type { ToldStall } from './demand';

/** Things that teachers see in any subject, with wording that is true whatever the task. */
export const PLAIN_SIGNS: readonly ToldStall[] = [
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
      'Thank them for noticing, give a note pad for passing it to you, and say which things are yours to sort out. Anything unsafe is still told to you at once.',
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
    cue: /\b(?<!only |just )(?:eats|licks|chews|mouths|tastes) (?:the|it|them|everything)\b/i,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The materials may meet a real need to chew or taste, and they are right at hand.',
    support:
      'Offer something safe to chew, check whether the pupil is hungry, and keep anything unsafe with an adult. Call a first aider if anything but food is swallowed.',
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
    hidden:
      'Leaving may be the only way that the pupil has to get a pause from this step, or they may need the toilet.',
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
    support:
      'Unless it is needed for health or communication, agree a place out of reach for it, a short stretch of work and a set time to check it.',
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
    hidden: 'Talk is right there and rewarding, and nothing brings the job back to mind.',
    support:
      'Put the job on a card to keep in hand, with a box to fill for each part. Say when there will be time to talk, and offer a quieter place or time for it.',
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
    cue: /\b(?:what's the point|pointless|waste of time|babyish|why (?:do|does|should|must) (?:I|we|he|she) (?:have|need)|(?:doesn't|can't) see (?:the point|why)|(?:won't|refuses to) (?:show|write|plan)\b.{0,25}\bbecause)\b/i,
    at: ['working', 'check', 'plan', 'redraft'],
    demand: 'persistence',
    udl: '8.2',
    hidden:
      'The purpose of this step is not visible to the pupil, so it may feel like being asked to do the work twice.',
    support:
      'Say honestly what the step is for, give it a real use, such as helping someone else follow, and ask for it on one or two chosen items.',
  },
  {
    cue: /\b(?:notices? the time|los\w+ track of (?:the )?time|remembers (?:it )?(?:too late|at \w+ ?time|afterwards)|has to be fetched|no sense of (?:time|how long)|forgets (?:it's|it is) (?:due|on|his|her))\b/i,
    isAtTheStart: true,
    demand: 'time',
    udl: '6.4',
    hidden: 'The moment has to be noticed in the middle of something else, and nothing signals it.',
    support:
      'Set an alarm or tie it to something that always happens just before, with a card that says what to do then.',
  },
  {
    cue: /\b(?:(?:rather|sooner) than (?:change|present|read|speak|perform|join|swim|go up)|too quiet|(?:people|others|everyone|anyone|friends)(?: is| are|'s)? (?:watching|looking)|in front of|back of the (?:line|queue)|(?:has|brings) a note|hides (?:his|her|their) work)\b/i,
    at: ['present', 'read-aloud', 'dress', 'record-self', 'discuss', 'move'],
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Being seen or heard may cost the pupil so much that opting out feels safer.',
    support:
      'Ask in private what would help, and offer a way to do this step with fewer people watching, such as earlier, elsewhere or with one trusted person.',
  },
  {
    cue: /\b(?:(?:never|doesn't|hasn't|not) finish\w* .{0,25}before the (?:timer|bell|change\w*|rotation)|has to finish|(?:leave|leaving) it (?:half|unfinished))\b/i,
    at: ['go-on', 'tidy'],
    demand: 'switching',
    udl: '6.2',
    hidden: 'Leaving something unfinished may be the hard part, more than the work itself.',
    support:
      'Give notice of the change, mark a stopping point that counts as done, and say when anything left can be picked up.',
  },
  {
    cue: /\b(?:chang|swap|switch)\w* (?:(?:his|her|their|the) )?(?:question|topic|idea|mind|choice|design|project|plan)s?\b/i,
    at: ['choose', 'ideas'],
    demand: 'starting',
    udl: '6.2',
    hidden: 'Choosing one means giving up the others, with no rule for what is good enough.',
    support:
      'Narrow it to two good options together, write the choice down, and keep a “next time” list for the others.',
  },
  {
    cue: /\b(?:(?:checked|done|finished|read)(?: it)? (?:in|after) (?:about )?\w+ sec\w*|guess\w* (?:the|at|instead)|makes? up (?:the )?(?:results|numbers|data|answers)|ticks? (?:everything|them all|it all)|eyeballs?|any old)\b/i,
    at: ['check', 'mark-own', 'measure', 'answer', 'read'],
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'Being finished is the only goal in sight, and nothing shows what doing this step fully involves.',
    support:
      'Give this step something to show for it, such as a mark, a number or one thing found, and look at that before the pupil goes on.',
  },
  {
    cue: /\b(?:(?:says|shouts|tells everyone|gives away) the (?:answers?|ending)|can't keep it to)\b/i,
    at: ['discuss', 'listen', 'game'],
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'A thought may vanish unless it is said at once, and nothing shows when or how to share it.',
    support:
      'Give the pupil somewhere to write or show it straight away, and a clear sign for when it is their turn to say it.',
  },
  {
    cue: /\b(?:(?:laptop|chromebook|ipad|battery|device)(?: is| always)* (?:flat|dead|not charged)|never has (?:a|the|his|her|their)|loses (?:the |his |her |their )?(?:cards|notes|slips|worksheets?|folder|pencils?))\b/i,
    at: ['gather', 'pack'],
    isAtTheStart: true,
    demand: 'organising',
    udl: '6.3',
    hidden: 'What the task needs has no fixed home, so having it ready depends on remembering.',
    support:
      'Keep everything for this task together in one marked wallet or place, with a picture list, and have a spare ready to lend without comment.',
  },
  {
    cue: /\b(?:follows me|at my (?:elbow|desk|table|side)|comes to my|calls my name|wants me to do it|hand (?:is )?up (?:straight|before|constantly)|asks? for help (?:before|straight))\b/i,
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'The task gives no way to tell whether it is going well, so an adult is the only check.',
    support: 'Give an example to check against and a card to show for help, and say exactly when you will be back.',
  },
  {
    cue: /\b(?:lies (?:down|on)|flops|won't get up|sits down and)\b/i,
    demand: 'persistence',
    udl: '8.2',
    hidden: 'The effort may be much greater than it looks, and run out before the task does.',
    support:
      'Check first that the pupil is well. Plan a rest just before that point, with an easy way back in, and mark a shorter version that still counts as finished.',
  },
  {
    cue: /\b(?:fingers? (?:don't|won't|can't|slip)|can't (?:grip|catch|balance|hold it steady)|presses too hard|needs? (?:\w+ )?(?:laces|zips?|buttons) (?:tied|done))\b/i,
    at: ['handle', 'tool', 'cut', 'dress'],
    demand: 'persistence',
    udl: '8.2',
    hidden: 'The hand or body movement may need all of the pupil’s effort, and several tries.',
    support:
      'Show the move slowly and close up, and offer an easier tool or a partly done start, so that the pupil can get on with the rest.',
  },
  {
    cue: /\bstill (?:angry|cross|upset|mad|fuming|going on|crying|arguing|talking) (?:about|from|over)\b|\bbrings? (?:\w+ ){0,2}in from (?:break|recess|the yard|lunch|play)/i,
    isAtTheStart: true,
    demand: 'switching',
    udl: '6.2',
    hidden: 'Something from just before is unfinished, and it is holding the attention that the task needs.',
    support:
      'Hear it briefly at the door or have it written down, name a time when you will sort it out, and allow a few quiet minutes first.',
  },
  {
    cue: /\bstuck on (?:q\w* ?\d+|number \d+|one|a|the first)\b|\bgets to (?:a hard one|one (?:he|she) can't)\b|\bwon't (?:skip|leave (?:one|a gap))|\bif (?:he|she|they) (?:doesn't|don't) know (?:one|a) \w+/i,
    at: ['answer', 'calculate'],
    demand: 'switching',
    udl: '6.2',
    hidden: 'Leaving one unfinished may feel like breaking a rule, so it blocks everything after it.',
    support:
      'Teach and practise a rule for it: after two minutes, mark it with a dot, move on and come back at the end.',
  },
  {
    cue: /\b(?:grab(?:s|bing)|snatch(?:es|ing)|touch(?:es|ing) everything|can't keep (?:his|her|their) hands off|helps (?:him|her)self)\b(?! any| the (?:first|numbers))/i,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The things are interesting and within reach, and nothing shows when the pupil’s turn will come.',
    support: 'Show the order of turns, and give the pupil something of their own to hold and look at until then.',
  },
  {
    cue: /\b(?:doesn't|don't|never) wants? to (?:move on|stop|leave|finish|swap)\b|\bmoves? on before\b|\bstill (?:doing|finishing|on) the (?:last|previous)\b|\b(?:can't|won't|hates) leav\w+ (?:it|anything)\b|\bhas to stop\b|\bif (?:he|she|they) (?:hasn't|haven't|isn't) (?:finished|done)\b/i,
    at: ['go-on'],
    demand: 'switching',
    udl: '6.2',
    hidden: 'The change comes before the pupil has finished, and leaving something part-way takes real effort.',
    support:
      'Give notice of the change, mark a stopping point that counts as done, and say when anything left can be picked up.',
  },
  {
    cue: /\bkeeps? (?:checking|going (?:back|over) to (?:look|check)|looking at the (?:clock|timer))\b/i,
    demand: 'sustained attention',
    udl: '7.4',
    hidden: 'Something unfinished is still being tracked, so attention keeps going back to it.',
    support: 'Let a timer do the watching, and agree set moments for a look.',
  },
  {
    cue: /\b(?:picks?|takes?|uses?|grabs?|goes with|chooses?) (?:the )?(?:very )?first\b/i,
    at: ['research', 'choose'],
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The first option ends the search, and nothing gives a reason or a way to compare.',
    support: 'Ask for three options before one is picked, with two questions on a card to judge them by.',
  },
  {
    cue: /\b(?:(?:hasn't|haven't|never|doesn't|didn't) (?:got|get|brought|bring|asked|done) .{0,25}(?:from|at) home|nothing (?:comes back )?from home|no one at home)\b/i,
    isAtTheStart: true,
    demand: 'starting',
    udl: '6.2',
    hidden: 'This step depends on someone outside school, which may be beyond the pupil’s control.',
    support: 'Ask in private, contact home yourself if that is welcome, and offer a way to do this step in school.',
  },
  {
    cue: /\b(?:(?:didn't|doesn't|don't) know what to do|what (?:are we|do (?:I|we)|am I) (?:do|doing|meant|supposed)|only (?:hears|catches|gets|does|remembers) the (?:first|last)|forgets what (?:he|she|they) (?:went|was|were|came)|(?:as soon as|straight after) I(?:'ve)? (?:finish|stop|explain))\w*/i,
    at: ['listen', 'skim', 'gather'],
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Spoken instructions disappear, and several have to be held while the first is acted on.',
    support:
      'Leave the steps in view as a short list or pictures, and point to the next one in place of saying it again.',
  },
  {
    cue: /\b(?:(?:then|and) (?:just )?(?:sits|stands|stares|waits)(?: there)?$|stands (?:there|in the middle|around)|blank stare|looks lost)/i,
    demand: 'starting',
    udl: '6.2',
    hidden: 'Nothing shows what the very next move is, so the pupil has to work it out from a standstill.',
    support:
      'Put the first move on a card, small enough to do in a few seconds, and do it together before you move away.',
  },
  {
    cue: /\bneeds? (?:me|someone|an adult|it|them|everything) (?:to )?read\b|\b(?:leaves|skips|avoids) (?:anything|the ones|everything) with (?:words|reading|text)\b/i,
    at: ['read', 'skim', 'answer'],
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Working out the words may use up the room needed for the task itself.',
    support: 'Give it as audio or with a reading tool, put one idea on each line, and explain the key words first.',
  },
  {
    cue: /\b(?:sees|at|to|comes to|mention of|as soon as (?:it's|there's)) (?:the |any )?writing\b|\bwriting (?:bit|part)\b/i,
    at: ['write', 'sentence', 'record', 'answer'],
    demand: 'persistence',
    udl: '8.2',
    hidden: 'Getting words onto the page may cost far more effort than the rest of the task.',
    support:
      'Have it said aloud first, mark how much is enough, and offer typing, dictating or labelling in its place.',
  },
  {
    cue: /\b(?:\d+ min\w*|ages|forever|half the lesson) (?:to find|looking for|finding|hunting for)\b|\b(?:doesn't|never) comes? prepared\b|\bunprepared\b/i,
    at: ['gather'],
    demand: 'organising',
    udl: '6.3',
    hidden: 'What the task needs has no fixed home, so every start begins with a search.',
    support: 'Keep a set of what is needed in one marked wallet or tray, where the work is done.',
  },
  {
    cue: /\bleaves (?:everything|it all|(?:his|her|their) (?:stuff|things)|a trail|a mess)\b|\bwalks (?:off|out|away) (?:with the|and leaves|without)\b|\b(?:crams|stuffs|shoves) (?:it|everything|things|them)\b|\bget it (?:all )?back in\b/i,
    at: ['tidy', 'pack', 'clean', 'stow'],
    demand: 'organising',
    udl: '6.3',
    hidden: 'By then attention is on leaving, and “put things away” does not say what goes where.',
    support:
      'Start this pupil two minutes early, with a photo of the finished space and one kind of thing to deal with at a time.',
  },
  {
    cue: /\b(?:anyone|someone|people|others|somebody)(?: is| are|'s| gets?| sits?| stands?| comes?)? (?:too )?(?:near|close|next to|touch\w*|bumps?)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden:
      'Having people close by may take attention that the task needs, because their movements cannot be predicted.',
    support: 'Give the pupil a marked space at an end or edge, with nobody passing behind.',
  },
  {
    cue: /\bsays? (?:\S+ ){0,2}(?:done|finished),? (?:but|when|and it)\b|\bthinks? (?:he's|she's|it's|they're) (?:done|finished)\b/i,
    at: ['check', 'hand-in'],
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'Nothing shows what “finished” includes, so the pupil goes by the feeling of having done a lot.',
    support: 'Give a short “finished means” list, with each item to be pointed to in the work.',
  },
  {
    cue: /\boverthink\w*|\b(?:wants?|needs?) to know exactly\b|\basks? (?:exactly )?how (?:many|much|long) (?:lines|sentences|words|to write|it has)|\b(?:right answer|gets it right),? (?:and )?then changes\b|\bsecond[- ]guess/i,
    demand: 'planning',
    udl: '6.2',
    hidden: 'The task can be read in more than one way, and nothing tells the pupil when they have got it right.',
    support:
      'State exactly what is wanted and how much, with one finished example, and confirm the first attempt early.',
  },
  {
    cue: /\b(?:over the (?:word|time|page) (?:limit|count)|writes (?:loads|pages|reams|far too much)|too (?:ambitious|much detail|complicated)|(?:huge|massive|enormous|elaborate) (?:plan|idea|design))\b/i,
    at: ['plan', 'choose', 'write', 'ideas'],
    demand: 'planning',
    udl: '6.2',
    hidden: 'The pupil has more ideas than will fit, and the limit does not show until it has been passed.',
    support:
      'Show the space or time as boxes to fill, pick together what goes in them, and keep the rest on a “next time” list.',
  },
  {
    cue: /\b(?:shuts|closes|covers|hides|minimi[sz]es|turns over) (?:the|his|her|their|it)\b.{0,20}\b(?:when I|if I|in (?:his|her|their) (?:desk|bag|tray)|from me)\b|\bhides the (?:sheet|work|book)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Letting unfinished work be seen may feel like being found out.',
    support:
      'Say when you will look and what for, start with what is there, and agree a private way to show “I am stuck”.',
  },
  {
    cue: /\b(?:won't|refuses? to|doesn't want to) (?:accept|take|use|have) (?:the |any |his |her )?(?:help|support|scaffold|laptop|overlay|word bank|aide|TA)\b|\blooks? different\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Visible help can mark a pupil out, which may cost more than going without.',
    support: 'Put the same help out for everyone to take, and ask the pupil in private which kind they would use.',
  },
  {
    cue: /\b(?:(?:his|her|their) own way|own method|own version|makes up (?:his|her|their) own)\b/i,
    demand: 'switching',
    udl: '6.2',
    hidden: 'The pupil has a way that makes sense to them, and nothing says which parts are fixed and why.',
    support: 'Ask to see their way, say which parts must stay and the reason, and let them choose the rest.',
  },
  {
    cue: /\b(?:not|isn't|doesn't look) (?:exactly )?(?:the same as|like) (?:the example|mine|the (?:picture|model|photo))|\blooks nothing like\b|\bgoing back to (?:fix|change|redo)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'With only one picture of “right”, any difference can look like a mistake.',
    support: 'Show three different versions that are all good enough, and keep a set time at the end for changes.',
  },
  {
    cue: /\bby the time (?:he|she|they)\b|\btakes? (?:the whole|all|half the|most of the) (?:lesson|period|time|session|block)\b/i,
    demand: 'time',
    udl: '6.4',
    hidden: 'This part takes the pupil far longer than the task allows for, so it crowds out the rest.',
    support: 'Have this part ready done or started early for the pupil, so that their time goes on the main work.',
  },
  {
    cue: /\b(?:one|any|every) interruption\b|\bloses (?:his|her|their) (?:train|thread|flow)\b/i,
    demand: 'switching',
    udl: '6.2',
    hidden: 'Where the pupil had got to is held only in mind, so one interruption wipes it.',
    support: 'Have each part ticked or jotted as it is done, and offer a place where fewer people pass.',
  },
  {
    cue: /\b(?:a|the|with) (?:sub|substitute|supply|reliever|relief teacher|cover teacher|different (?:teacher|adult|room))\b/i,
    isAnEvent: true,
    demand: 'switching',
    udl: '6.2',
    hidden: 'The pupil may rely on cues that go missing when the adult or the room changes.',
    support:
      'Put the routine on a card that any adult can follow, and tell the pupil beforehand what will stay the same.',
  },
  {
    cue: /\beach (?:bit|part|step|one)\b.{0,25}\bbut\b|\b(?:all|put it) together\b|\bmore than (?:one|two|\d) steps?\b/i,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Each part is known, but holding them all in order while doing one is a separate load.',
    support: 'Give a card with a box for each part, and join two parts at a time before asking for them all.',
  },
  {
    cue: /\b(?:doesn't (?:realise|realize|know|notice|say) (?:when )?(?:he's|she's|they're) stuck|never asks|sits quietly|flies under the radar|pretends to (?:work|write))\b/i,
    demand: 'starting',
    udl: '6.2',
    hidden: 'The pupil has to notice being stuck, then draw attention to it, and nothing prompts either.',
    support:
      'Agree a sign of being stuck, such as two minutes with nothing new, and a card to turn over. Check in early without being asked.',
  },
  {
    cue: /\b(?:wants? to|will only|would rather|prefers to) (?:work|do it) (?:alone|on (?:his|her|their) own|by (?:him|her)self)\b|\bwon't (?:sit|work|go) (?:next to|with)\b/i,
    at: ['team', 'discuss', 'pair-up', 'roles'],
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Working with others adds a second, unwritten task, and who they are may matter a great deal.',
    support:
      'Ask in private who feels safe to work with, and give the pupil a part to do alone that joins the group’s at the end.',
  },
  {
    cue: /\b(?:not|isn't|doesn't get) (?:picked|chosen|called on|a turn|a go)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Nothing shows whether a turn is coming, so each miss can feel final.',
    support: 'Show the order of turns in advance, and give a way to share that does not depend on being picked.',
  },
  {
    cue: /\b(?:(?:jumps?|dives?|rushes|goes) straight in|without (?:a )?plan\w*|skips? the plan\w*)\b/i,
    at: ['plan', 'design'],
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'The doing is inviting and the plan seems only a delay.',
    support:
      'Keep the plan to a one-minute sketch or three words, and make showing it the way to collect the materials.',
  },
  {
    cue: /\b(?:mucks?|mucking|fools?|fooling|goofs?|goofing|horsing) (?:a?round|about|off)\b/i,
    demand: 'sustained attention',
    udl: '7.4',
    hidden: 'This part has little structure, and being with friends gives a quicker reward than the task.',
    support:
      'Give the pupil a named job with something to show in five minutes, and say when you will be back to see it.',
  },
  {
    cue: /\b(?:absent|away|off|out) (?:a lot|so much|often|half the)\b|\bmissed (?:the (?:first|last)|last|a) (?:lesson|week)\b|\bwhere we(?:'re| are) up to\b/i,
    isAtTheStart: true,
    demand: 'organising',
    udl: '6.3',
    hidden: 'The task assumes earlier steps that the pupil was not there for, and nothing shows the way back in.',
    support: 'Keep a one-page “so far” sheet with the next step marked, and give any missed work ready done.',
  },
  {
    cue: /\b(?:forg\w+|gone) (?:it |them )?(?:all )?by (?:the )?(?:next|tomorrow|monday|friday)|\blike (?:he's|she's|they've) never seen\b/i,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'What was learnt has to be called up after a gap, with nothing to prompt it.',
    support: 'Begin each time with the pupil’s own worked example from last time, and keep it in view.',
  },
  {
    cue: /\b(?:others|everyone else|someone else|people) (?:are |is |have |has )?(?:finish\w*|ahead|done)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Seeing others finish makes the task feel like a race that is being lost.',
    support: 'Mark the pupil’s own finishing point in private, and have others go on to something quietly.',
  },
  {
    cue: /\bwhen (?:it|something|anything) (?:goes wrong|doesn't work|breaks)\b/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Effort can be lost in a moment, and the steps do not say what to do next when that happens.',
    support:
      'Say beforehand that this often goes wrong, and rehearse a short plan for it: put it down, take a break, show the help card.',
  },
  {
    cue: /\b(?:doesn't|don't|didn't) know what to say\b/i,
    at: ['ask', 'discuss', 'message'],
    demand: 'starting',
    udl: '6.2',
    hidden: 'The words have to be found on the spot, with someone waiting.',
    support: 'Give an opening line on a card, to say or hand over, and rehearse it once.',
  },
  {
    cue: /\b(?:\d+|three|four|five|several|constant|endless) (?:reminders|prompts)\b|\bhas to be (?:told|reminded|asked)\b/i,
    isAtTheStart: true,
    demand: 'starting',
    udl: '6.2',
    hidden: 'An adult’s prompt may be the only signal that one part is over and the next can begin.',
    support:
      'Move the prompts on to a checklist, point to it in place of speaking, and allow ten quiet seconds for a response.',
  },
  {
    cue: /\b(?:doesn't|don't|can't) (?:get|do) it\W? before\b|\bbefore (?:he's|she's|they've|even) (?:even )?(?:read|look|tri|start)\w*/i,
    isAtTheStart: true,
    demand: 'starting',
    udl: '6.2',
    hidden: 'The task may look too hard as a whole, before the pupil has found a part that they can do.',
    support:
      'Show only the first part, make it one that the pupil can surely do, and ask: “Which bit do you already know?”',
  },
  {
    cue: /\bdoes (?:just |only )?(?:one|two|a couple)\b.{0,12}\b(?:and|then) (?:says|stops|asks|quits)\b|\bstops after (?:\d+|one|two|three|a few)\b/i,
    demand: 'persistence',
    udl: '8.2',
    hidden: 'The end may look far off, and nothing marks progress on the way.',
    support: 'Mark how much is enough, split it into short runs with a box to tick, and take a short break after each.',
  },
  {
    cue: /\bonly (?:does it|works|writes|engages|interested|reads) (?:if|when) it's about\b|\b(?:always|everything is) about\b/i,
    demand: 'starting',
    udl: '6.2',
    hidden: 'Interest may be what gets the pupil started, and this task does not yet connect with it.',
    support:
      'Let the interest be the subject or the example wherever the learning allows, and ask the pupil how to link them.',
  },
  {
    cue: /\b(?:spends?|uses?|blows?) (?:up )?all (?:of )?(?:the |his |her |their )?(?:money|tokens|budget|materials|tape|paper|clay|space)\b/i,
    demand: 'planning',
    udl: '6.2',
    hidden: 'A limited supply has to be shared across steps that have not happened yet.',
    support: 'Have the supply laid out against the plan, a pile for each part, before any is used.',
  },
  {
    cue: /\b(?:too (?:fast|quickly|hard|roughly)|at top speed|full (?:speed|force))\b/i,
    demand: 'holding back a response',
    udl: '9.2',
    hidden: 'Nothing shows how fast or how hard is right until it has gone wrong.',
    support: 'Show “just right”, have the pupil match it beside you, and build in a stop after each small part.',
  },
  {
    cue: /\bmiss(?:es|ed|ing) (?:the|his|her|their) (?:\w+ )?(?:cue|signal|turn|entrance|call)\b/i,
    demand: 'sustained attention',
    udl: '7.4',
    hidden: 'Attention has to last through a long wait for one brief moment.',
    support: 'Mark what happens just before the cue on a card, and agree a get-ready sign from someone nearby.',
  },
  {
    cue: /\b(?:embarrass\w+|ashamed|whakamā|self-conscious|mortified)(?!\w)/i,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'The step may show others something that the pupil would rather keep private.',
    support: 'Talk with the pupil in private, and let them choose what is shared and with whom.',
  },
  {
    cue: /\b(?:(?:and|so) never gets (?:to|on ?to|round to)|only does the \w+(?: bit| part)|never moves on|lingers|stays at the)\b/i,
    isLoose: true,
    demand: 'switching',
    udl: '6.2',
    hidden: 'One part is absorbing or enjoyable, and nothing shows that it is over or prompts the next.',
    support:
      'Give that part an end that can be seen, such as a timer or a set amount, then start the next step together.',
  },
  {
    cue: /\b(?:\w{3,}s before \w+ing|(?:loses|forgets) which\b.{0,20}\bnext|(?:same|a) step twice|last (?:bit|part|step) first|(?:steps|it|them) (?:in the wrong|out of) order)\b/i,
    isLoose: true,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'The order has to be held in mind, and nothing shows which move is next.',
    support:
      'Number the moves of this step on a card, with a marker to slide along, and point to it in place of repeating them.',
  },
];
