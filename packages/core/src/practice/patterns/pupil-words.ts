/** Things that a pupil may say which need an answer of their own, whatever the pattern. Most pressing first. */
export const FOLLOW_UPS: readonly { cue: RegExp; next: string }[] = [
  {
    cue: /\b(?:(?:touch|hit|hurt|push|kick)\w* me\b)/i,
    next: 'Take it as a report. Ask only “Tell me what happened”, and write down the answer. If it suggests more than a knock or a squabble, tell your safeguarding lead today.',
  },
  {
    cue: /(?<!not )\b(?:hungry|starving|no (?:food|breakfast))/i,
    next: 'Check allergies and offer food now, with no conditions. If the student is often hungry, tell your safeguarding lead.',
  },
  {
    cue: /\bcan['’]?t breathe/i,
    next: 'Any trouble breathing needs first aid at once, and the emergency services if it is severe or does not ease. Later, ask what it feels like and when it starts.',
  },
  {
    cue: /\b(?:I(?:['’]?m| am| feel| look| sound) (?:(?!not)\w+ )?(?:stupid|dumb|thick|rubbish|useless|idiot|worst)|hate myself|(?:going to|gonna|I['’]ll|always) fail)/i,
    next: 'This may be shame speaking. Acknowledge it before any reassurance, and tell the pastoral lead if you hear it often, or today if it is self-hatred.',
  },
  {
    cue: /\b(?:pick\w* on me|laugh\w* at me|hates? me|(?:nobody|no one) (?:likes|plays|wants))/i,
    next: 'Take the feeling seriously without arguing with it. Ask what happened to make it feel that way, and look into it.',
  },
  {
    cue: /\b(?:hurts?\b|feel sick\b|\w*aches?\b)/i,
    next: 'Take the pain as real. Ask where it hurts and what sets it off, and tell the school nurse if it lasts.',
  },
  {
    cue: /\b(?:every(?:one|body)|they|people)(?:['’]s|['’]re| is| are| all| will)? (?:star(?:e|ing)|look\w* at (?:me|you)|watch\w* (?:me|you))/i,
    next: 'Feeling watched may be part of it. Ask when that is worst, and agree a way through that moment that draws no attention.',
  },
  {
    cue: /^\W*what if\b/i,
    next: 'Treat it as a real question. Ask what the student pictures happening, then say truthfully what the plan is and who would help.',
  },
  {
    cue: /^\W*(?:I )?(?:dunno|don['’]?t (?:know(?: why)?|care)|idk|cba|can['’]?t be \w+|whatever|nothing|(?:just )?shrugs?|won['’]?t say|(?:I['’]?m |it['’]?s )?fine)\W*$/i,
    next: 'A short answer can mean that the reason is hard to find, or hard to say. Offer guesses to point to, and let the student say neither.',
  },
];
