/** Something in an account that is still open, whatever lay behind the moment. */
export interface LooseEnd {
  cue: RegExp;
  amends: string;
  /** The thing to try, where no cause is known. */
  next?: string;
}

export const SEE_TO_THE_OTHER_CHILD =
  'Check on the other child and hear each side separately. Once all is calm, let the student choose a way to put it right.';

/** Most pressing first. */
export const LOOSE_ENDS: readonly LooseEnd[] = [
  {
    cue: /\b(?:fire (?:drill|alarm)|evacuat)/i,
    amends:
      'Getting out safely comes first, so ask for a personal evacuation plan for this student, with a named adult, ear defenders and notice of drills.',
  },
  {
    cue: /\b(?:screenshot|filmed|posted (?:it|a (?:photo|video)))/i,
    amends:
      'Tell your safeguarding lead today that an image was taken, so that it is dealt with and the student is supported. Do not copy, share or delete it yourself.',
  },
  {
    cue: /\bI (?:\w+ )?(?:cried|broke down|burst into tears|can['’]?t (?:cope|do this))/i,
    amends:
      'You need looking after too. Tell a colleague or manager today how things are, and ask what can be taken off you.',
  },
  {
    cue: /\b(?:panic attack|hyperventilat)/i,
    amends: 'Tell the family and the pastoral lead or school nurse today how distressed the student became.',
  },
  {
    cue: /\b(?:(?:did|has)(?:n['’]?t| not) (?:come back|been (?:in|back)|returned)(?=[.,]|$| since| to school)|never came back|(?:and|then) went home|(?:been )?(?:off|absent) (?:(?:ever )?since|(?:for |from )?(?:the|my) (?:last|next)|for \w+ days))/i,
    amends: 'Check today that the school knows where the student is, and get word to them that they are welcome back.',
  },
  {
    cue: /\b(?:(?:n['’]?t|not) (?:go(?:ing)? (?:to|for)|hav(?:e|ing)|eat|get(?:ting)?)|no) (?:his |her |their |any )?(?:lunch|dinner|snack|morning tea) (?:until|till|unless)\b/i,
    amends:
      'Make sure that the student has eaten. Tell them that food will never wait on anything that they do or say.',
  },
  {
    cue: /\b(?:deleted|binned|shredded|(?:ripped|tore|screwed) up) (?:it\b|(?:the|his|her) (?:whole )?(?:essay|story|work|file|doc))/i,
    amends: 'Offer to help recover the work, and give credit for what you saw of it.',
  },
  {
    cue: /\b(?:wet|soiled) (?:him|her|them)sel/i,
    amends:
      'Tell the family privately today. Suggest a health check if the student needs to go often, and stop any teasing.',
  },
  {
    cue: /(?<!\bI )\b(?:never ate|ate nothing|(?:did(?:n['’]?t| not)) (?:eat|get (?:any |his |her )?(?:lunch|dinner))|(?:missed|had no|went without) (?:his |her )?(?:lunch|dinner|sitting)\b(?! ?(?:play|break|time|recess))|went hungry)/i,
    amends:
      'Offer food that the student can eat if there is still time today, and tell the family about the missed meal.',
  },
  {
    cue: /\b(?:nothing (?:\w+ ){0,2}(?:since|for weeks|all term)|homeless|evicted|young carer|(?:takes?|looks? after) (?:my|his|her) (?:little |baby )?(?:brother|sister|m[uoa]m)|(?:in|into) a (?:hotel|motel|hostel|shelter|refuge)|(?:is|has)(?:n['’]?t| not) (?:been )?(?:sleeping|slept|eating)|(?:third|fourth|fifth) (?:day|week|lesson) (?:running|in a row))/i,
    amends: 'This goes beyond one moment, so tell your pastoral lead or counsellor today what you have noticed.',
    next: 'Check in privately each day this week, asking how the student is before any talk of work. Then agree one small thing to start with.',
  },
  {
    cue: /\b(?:others|kids|children|pupils|students|class(?:mates)?|they)\b[^.]{0,24}\b(?:call\w* (?:him|her)|chant|copy(?:ing)? (?:it|me)|repeat\w* it|teas|mimic|blam\w+ (?:him|her)|turned on (?:him|her))/i,
    amends:
      'Ask the student how they want it handled, then tell those who joined in that it stops now. Alert other staff, and check in a few days that it has.',
  },
  {
    cue: /\b(?:m[uoa]m|dad|mother|father|parents?|carer)\b(?:['’]s)? (?:\w+ ){0,2}(?:e-?mail|rang|phoned|called|complain|heard|overheard|wrote|messaged|came in|wants|says|asked (?:for|to)|requested|is coming in|is (?:upset|furious|angry))|\b(?:e-?mail|complaint|call|message) from (?:\w+ )?(?:m[uoa]m|dad|mother|father|parent|home)/i,
    amends:
      'Talk to the family today, or fix a time to meet. Hear what they know, own your part and tell them what will be different.',
  },
  {
    cue: /\b(?:(?:mimick|mock|imitat|copi|made fun of)\w* (?:me|my)\b|(?:racist|sexist|homophobic) [^.]{0,30}\b(?:me|my)\b)/i,
    amends:
      'What was aimed at you matters too. Once you are calm, tell the student in private why it was not OK and agree how they can put it right. Record anything discriminatory, and ask a senior colleague for support.',
  },
  {
    cue: /\b(?:asked|wants|asking) to (?:move|change|switch|drop|leave) (?:out of )?(?:my |the )?(?:class|set|group|subject|course)/i,
    amends: 'Take the request seriously, and let the student talk it over with another adult whom they trust.',
  },
  {
    cue: /\b(?:(?:knock\w+|broke|breaking|wrecked|ripped|tore|ruined|took|smashed) (?:\w+ )?(?:another \w+|a \w+|someone(?: else)?)['’]s|(?:another|the other|the(?<=another [^.]{0,80})) (?:girl|boy|child|kid|pupil|student) (?:\w+ )?(?:cried|crying|in tears|upset))/i,
    amends: SEE_TO_THE_OTHER_CHILD,
  },
];
