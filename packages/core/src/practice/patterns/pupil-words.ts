/** How to follow up what pupils often say about a hard moment. */
export const FOLLOW_UPS: readonly { cue: RegExp; next: string }[] = [
  {
    cue: /^\W*(?:I )?(?:dunno|don['’]?t know|idk|nothing|shrugs?|won['’]?t say|(?:I['’]?m |it['’]?s )?fine)\W*$/i,
    next: 'The reason may really be out of reach. Offer two guesses to point to, such as “the work” and “the room”, and let the student say neither.',
  },
  {
    cue: /\b(?:touch\w*|(?:hit|hurt|push|kick)\w* me)\b/i,
    next: 'Take it as a report. Ask only “Tell me what happened”, and write down the answer. If it suggests more than a knock or a squabble, tell your safeguarding lead today.',
  },
  {
    cue: /\b(?:hungry|starving|no (?:food|breakfast))\b/i,
    next: 'Offer food now, with no conditions. If the student is often hungry, tell your safeguarding lead.',
  },
  {
    cue: /\b(?:busy|loud|nois\w+|crowded|bright|smell\w*|stink\w*|too many|itch\w*|scratchy)\b/i,
    next: 'Believe it. Visit the place together at that time, ask which part is worst, and offer a quieter time, spot or route.',
  },
  {
    cue: /(?:\bnot|n['’]?t) (?:\w+ )?(?:finished|done|saved)\b|\bone more\b/i,
    next: 'Believe it. Give notice before the end, agree a natural stopping point, and show when they can come back to it.',
  },
  {
    cue: /\b(?:the point|pointless|boring|bored|don['’]?t care)\b/i,
    next: 'This can mean too easy, too hard or no hope of it going well. Ask which is nearest, and notice whether the low mood reaches beyond lessons.',
  },
  {
    cue: /\b(?:can['’]?t do|too hard|don['’]?t (?:get|understand))\b/i,
    next: 'Skip the reassurance at first, and ask: “Show me the bit where it stops making sense.”',
  },
  {
    cue: /\b(?:not fair|unfair|cheat\w*|always me|pick\w* on|hates? me|laugh\w*|star(?:e|es|ing)|looking at me|started it)\b/i,
    next: 'Take it as a report. Ask who, where and how often, watch for yourself, and tell the student what you will do.',
  },
  {
    cue: /\b(?:can['’]?t (?:help|stop)|didn['’]?t mean|just happens|forg[eo]t)\b/i,
    next: 'Take this as true, and say: “I believe you. Let’s find something that makes that moment easier.”',
  },
  {
    cue: /\b(?:sick|tired|\w*aches?|it hurts)\b/i,
    next: 'Check the body first. Ask where and since when, meet the need, and tell whoever looks after health in school.',
  },
];
