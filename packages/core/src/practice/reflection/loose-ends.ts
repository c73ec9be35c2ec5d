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
    cue: /\b(?:(?:did|has)(?:n['’]?t| not) (?:come back|been (?:in|back)|returned)(?=[.,]|$| since| to school)|never came back|been (?:off|absent) (?:ever )?since)/i,
    amends: 'Check today that the school knows where the student is, and get word to them that they are welcome back.',
  },
  {
    cue: /\b(?:wet|soiled) (?:him|her|them)sel/i,
    amends:
      'Tell the family privately today. Let the student know that it was not their fault, and agree a silent signal for the toilet.',
  },
  {
    cue: /(?<!\bI )\b(?:never ate|ate nothing|(?:did(?:n['’]?t| not)) (?:eat|get (?:any |his |her )?(?:lunch|dinner))|(?:missed|had no|went without) (?:his |her )?(?:lunch|dinner|sitting)\b(?! ?(?:play|break|time|recess))|went hungry)/i,
    amends:
      'Offer food that the student can eat if there is still time today, and tell the family about the missed meal.',
    next: 'Agree a back-up food and a quiet place to eat it, with the student and whoever serves meals, so that a hard moment never costs a meal.',
  },
  {
    cue: /\b(?:nothing (?:\w+ ){0,2}(?:since|for weeks|all term)|(?:is|has)(?:n['’]?t| not) (?:been )?(?:sleeping|slept|eating)|(?:third|fourth|fifth) (?:day|week|lesson) (?:running|in a row))/i,
    amends: 'This goes beyond one moment, so tell your pastoral lead or counsellor today what you have noticed.',
    next: 'Check in privately each day this week, asking how the student is before any talk of work. Then agree one small thing to start with.',
  },
  {
    cue: /\b(?:others|kids|children|pupils|students|class(?:mates)?|they)\b[^.]{0,24}\b(?:call\w* (?:him|her)|chant|copy(?:ing)? (?:it|me)|repeat\w* it|teas|mimic)/i,
    amends:
      'Ask the student how they want it handled, then tell those who joined in that it stops now. Alert other staff, and check in a few days that it has.',
  },
  {
    cue: /\b(?:m[uoa]m|dad|mother|father|parents?|carer)\b(?:['’]s)? (?:\w+ ){0,2}(?:e-?mail|rang|phoned|called|complain|wrote|messaged|came in|wants|says|is (?:upset|furious|angry))|\b(?:e-?mail|complaint|call|message) from (?:\w+ )?(?:m[uoa]m|dad|mother|father|parent|home)/i,
    amends: 'Talk to the family today: say plainly what happened, own your part and tell them what will be different.',
  },
  {
    cue: /\b(?:asked|wants|asking) to (?:move|change|switch|drop|leave) (?:out of )?(?:my |the )?(?:class|set|group|subject|course)/i,
    amends: 'Take the request seriously, and let the student talk it over with another adult whom they trust.',
  },
  {
    cue: /\b(?:(?:knocked|broke|wrecked|ripped|tore|ruined|took|smashed) (?:\w+ )?(?:another \w+|a \w+|someone(?: else)?)['’]s|(?:another|the other|the(?<=another [^.]{0,80})) (?:girl|boy|child|kid|pupil|student) (?:\w+ )?(?:cried|crying|in tears|upset))/i,
    amends: SEE_TO_THE_OTHER_CHILD,
  },
  {
    cue: /\b(?:what|which|want an?|need an?) (?:\w+ ){0,2}(?:punishment|consequence|sanction)/i,
    amends:
      'You asked about a penalty. It would not show you why this happened, so hear the student first, then agree together what to do next time.',
  },
];
