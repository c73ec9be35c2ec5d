interface FollowUp {
  cue: RegExp;
  next: string;
  /** The same thought for the pupil's script. */
  script?: string;
  /** Patterns that such words make likelier. */
  suggests?: readonly string[];
}

/** How to follow up what pupils often say about a hard moment. */
export const FOLLOW_UPS: readonly FollowUp[] = [
  {
    cue: /^\W*(?:I )?(?:dunno|don['’]?t know(?: why)?|idk|nothing|(?:just )?shrugs?|won['’]?t say|(?:I['’]?m |it['’]?s )?fine)\W*$/i,
    next: 'The reason may really be out of reach. Offer the guesses below to point to, and let the student say neither.',
  },
  {
    cue: /\b(?:(?:touch|hit|hurt|push|kick)\w* me\b)/i,
    next: 'Take it as a report. Ask only “Tell me what happened”, and write down the answer. If it suggests more than a knock or a squabble, tell your safeguarding lead today.',
  },
  {
    cue: /\b(?:hungry|starving|no (?:food|breakfast))/i,
    suggests: ['hungry'],
    next: 'Check allergies and offer food now, with no conditions. If the student is often hungry, tell your safeguarding lead.',
  },
  {
    cue: /\b(?:(?:head|brain) (?:\w+ ){0,2}(?:full|buzz|explod|burst|fuzzy|racing|too fast)|too much\b)/i,
    next: 'This is a clear description of overload. Believe it, and ask what fills them up and what empties them again.',
    script: 'Sometimes my head feels too full.',
  },
  {
    cue: /\b(?:itch|scratchy|spiky|seams?\b|too tight|prickl)/i,
    suggests: ['clothing', 'wearing-kit'],
    next: 'This describes real discomfort. Believe it, and try alternatives together.',
  },
  {
    cue: /\b(?:(?:busy|loud|nois\w+|crowded|bright|smell\w*|stink\w*|too many (?:people|kids|children)|echo\w*|my ears|buzzes)\b)/i,
    suggests: ['ears', 'crowds', 'light', 'textures'],
    next: 'This points to the senses. Believe it, ask which part is worst, and change that part first.',
  },
  {
    cue: /\b(?:(?:not|wasn['’]?t|haven['’]?t|hadn['’]?t|didn['’]?t) (?:\w+ )?(?:finish|done|save)|one more\b|in the middle of)/i,
    suggests: ['switching'],
    next: 'The ending came too soon. Give notice, agree a natural stopping point, and show when they can come back to it.',
  },
  {
    cue: /\b(?:I(?:['’]?m| am| feel| look| sound) (?:\w+ )?(?:stupid|dumb|thick|rubbish|useless|idiot)|(?:going to|gonna|I['’]ll|always) fail|no good|bad at)/i,
    next: 'This is shame speaking. Acknowledge it before any reassurance, and tell the pastoral lead if you hear it often.',
  },
  {
    cue: /\b(?:(?:whatever|the point|pointless|boring|bored|don['’]?t care)\b)/i,
    next: 'This can mean too easy, too hard or no hope of it going well. Ask which is nearest.',
  },
  {
    cue: /\b(?:can['’]?t|hate) read|\bwords (?:move|jump|are too)/i,
    suggests: ['hard-to-read'],
    next: 'Thank the student for telling you. Listen to them read in private, to find where it breaks down.',
  },
  {
    cue: /\b(?:can['’]?t do\b|too hard|don['’]?t (?:get|understand|know (?:what|how|where) (?:\w+ wants? me )?to (?:write|start|begin|do(?! without)))|can['’]?t think of|don['’]?t know what to put)/i,
    suggests: ['not-starting', 'new-work', 'writing-block', 'instructions'],
    next: 'Skip the reassurance at first, and ask: “Show me the bit where it gets stuck.”',
  },
  {
    cue: /\b(?:(?:not fair|unfair|cheat\w*|always me|pick\w* on|started it)\b)/i,
    suggests: ['unfairness', 'losing', 'targeted', 'reprimand'],
    next: 'Take it as a report. Ask for an example, watch for yourself, and tell the student what you will do.',
  },
  {
    cue: /\b(?:laugh\w*|star(?:e|es|ing)\b|look\w* at (?:me|it|my)|watch(?:ing|(?:es)? me)|everyone (?:will|can) (?:see|hear)|(?:everyone|people|they)(?:['’]s| is| are| all)? (?:look|see)|in front of)/i,
    suggests: ['on-the-spot', 'reading-aloud', 'looking-different'],
    next: 'Being watched seems to be the hard part. Ask whether anyone has been unkind, and offer a way that has no audience.',
  },
  {
    cue: /\b(?:hates? me|it in for me|always on at me|(?:nobody|no one) (?:likes|passes|picks|plays|listens|wants)|don['’]?t like me)/i,
    next: 'Take the feeling seriously without arguing with it. Ask what happened to make it feel that way, and look into it.',
  },
  {
    cue: /\b(?:if I (?:wait|don['’]?t say)|(?:I['’]ll|I will) forget)/i,
    suggests: ['calling-out'],
    next: 'The student has named the problem: holding the thought. Give them somewhere to put it.',
  },
  {
    cue: /\b(?:can['’]?t (?:help|stop)|didn['’]?t mean|don['’]?t notice|just (?:happens|comes out)|(?<!s?he |they )forg[eo]t\b|(?:don['’]?t|didn['’]?t) (?:know|notice|reali[sz]e) I\b)/i,
    next: 'Take this as true: it is not a decision, so penalties cannot reach it. Say: “I believe you. We’ll work on it together.”',
  },
  {
    cue: /\b(?:(?:has|have|needs?|got) to be (?:right|perfect)|perfect|looks? wrong|ruined|not (?:right|good enough)|it['’]?s not ready|rather (?:\w+ ){0,2}(?:zero|fail))/i,
    suggests: ['perfection'],
    next: 'The standard is the student’s own, and it is painful to miss. Acknowledge that before saying that it looks fine.',
  },
  {
    cue: /\b(?:telling me what|can['’]?t make me|leave me alone|go away|(?:do it|have it) my (?:own )?way|do it (?:by )?myself)/i,
    suggests: ['demands'],
    next: 'This asks for some room and some say. Give both where you safely can, and ask later what would feel better.',
  },
  {
    cue: /\b(?:what if|can['’]?t breathe|worried|scared|afraid|frightened|it might|have to be sure)/i,
    next: 'This sounds like fear. Ask what they picture happening, and agree a plan for it that they can keep in writing or pictures. Any trouble breathing needs first aid first.',
  },
  {
    cue: /\b(?:can['’]?t sit|fizz|wriggl|need to (?:move|walk|run|stand|get up)|(?:legs|body) (?:\w+ )?(?:wants?|needs?|won['’]?t))/i,
    suggests: ['moving'],
    next: 'The student is reading their own body well. Use their word for it as the signal to move.',
  },
  {
    cue: /\b(?:(?:be|being) good|hold it in|pretend|act normal)/i,
    suggests: ['masking'],
    next: 'This describes the effort of hiding strain. Ask what they hold in, and which part they would most like to stop.',
  },
  {
    cue: /\b(?:my hands? (?:is|are|gets?|can['’]?t)|my (?:hand)?writing)/i,
    suggests: ['handwriting'],
    next: 'The student is pointing to the handwriting itself. Let them say or type the ideas first, and see what changes.',
  },
  {
    cue: /\b(?:hurts?\b|needles|sick\b|\w*aches?\b)/i,
    next: 'Take the pain as real. Ask where it hurts and what sets it off, and tell the school nurse if it lasts.',
  },
  {
    cue: /\b(?:tired|can['’]?t sleep)/i,
    suggests: ['tired'],
    next: 'Believe it. Ask what gets in the way of rest, without blame, and share it with the family or school nurse.',
  },
  {
    cue: /\b(?:too easy|already know)/i,
    suggests: ['rushing'],
    next: 'Check it the quick way: offer the hardest questions first, and move the student on if they are right.',
  },
  {
    cue: /\b(?:(?:feels?|it['’]s) (?:good|nice|better|safer)|helps me|calms me)/i,
    next: 'The student is telling you that it meets a need. Keep what it gives them, and change only what is unsafe.',
  },
  {
    cue: /\b(?:too (?:fast|quick)|(?:faster|quicker) than|(?:not enough|more) time|slow down)/i,
    suggests: ['keeping-up', 'processing'],
    next: 'The pace is the problem that they name. Take away the clock for a week, and see what changes.',
  },
  {
    cue: /\b(?:behind|catch up|too late)/i,
    suggests: ['keeping-up'],
    next: 'The gap may look too big to close. Show the student the few things that really have to be done, and drop the rest.',
  },
  {
    cue: /\b(?:(?:all|breath\w+|lean\w*) (?:on|over|around) me|(?:till|until) it['’]?s empty|too close|squash|squish|in my space)/i,
    suggests: ['crowds'],
    next: 'This describes being crowded. Ask where there is enough room, and make that place theirs.',
  },
  {
    cue: /\b(?:(?:just|only|I['’]?m) asking|(?:nobody|no one) (?:\w+ )?(?:answers|explains|tells me))/i,
    suggests: ['reasons'],
    next: 'Take the question as a real one. Answer it, or say when you will.',
  },
  {
    cue: /\bI (?:hate|don['’]?t like) (?!you|my ?self|me\b)/i,
    next: 'The student has told you where to look. Break that thing into its parts together, and ask which part is worst.',
  },
];

const MOST_THOUGHTS = 2;

/** One for each separate thought in what the pupil said. */
export function followUpsFor(pupilWords: string): FollowUp[] {
  const thoughts = pupilWords
    .split(/[.!?;] | and (?=(?:I|you|they|it|everyone)\b)/i)
    .filter((words) => words.split(' ').length > 2);
  const found = [pupilWords, ...thoughts].flatMap((words) => FOLLOW_UPS.find(({ cue }) => cue.test(words)) ?? []);
  return [...new Set(found)].slice(0, MOST_THOUGHTS);
}
