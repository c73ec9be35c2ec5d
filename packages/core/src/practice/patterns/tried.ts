/** A kind of thing that staff try, and what to do about it now. */
export interface Attempt {
  id: string;
  /** Some word of this kind has to be there for the sorter to be believed. It proves nothing by itself. */
  needs: RegExp;
  /** Only for force and masking: words that count whatever the sorter says. */
  cue?: RegExp;
  next: string;
}

export const MASKING: Attempt = {
  id: 'masking',
  cue: /\b(?:(?:quiet|still|calm|good|listening) (?:hands|body|feet|mouth|sitting|looking)|hands (?:down|still|in (?:\w+ )?lap)|sit\w* (?:on (?:\w+ )?hands|nicely|properly|up straight)|(?:sit|keep|stay|be)\w* (?:\w+ )?still|eye[- ]contact|eyes on|look\w* at (?:me|us|the (?:teacher|speaker)|adults)|whole[- ]body listening|(?:stop|not|no)\b(?: \w+){0,2} (?:stim|flap|rock|hum|fidget|tic)(?:s|\w?ing)?\b)/i,
  needs: /\b(?:hands|still|eye|look|listening|sit(?!\w* out)|stop|body|tape|voice|out loud|fidget|rock)/i,
  next: 'Let this go. It asks the student to hide or hold in something that they need, which takes attention from learning.',
};

/** For any other coercion, which no change of form makes acceptable. */
export const COERCION_NEXT =
  'Let this go, and put nothing like it in its place. It adds pressure and leaves the difficulty where it was.';

export const TO_LET_GO: readonly Attempt[] = [
  {
    id: 'force',
    needs: /\b(?:hold|held|carr|escort|lift|physical|pull|peel|handling|hand over|block|by the arm)/i,
    cue: /\b(?:restrain|holding (?:him|her|them)(?! hand)|carr(?:y|ied|ying) (?:him|her|them)|seclu|lock(?:ed|ing)|shut\w* (?:\w+ )?in\b|pinn)/i,
    next: 'Being held or shut in is frightening and raises the next alarm. Review each occasion with your safeguarding lead, and plan for space in its place.',
  },
  {
    id: 'lost-break',
    needs: /\b(?:break|recess|play|lunch|golden|yard|free time|morning tea)/i,
    next: 'Breaks are when the student recovers, so give them back in full, whatever has happened.',
  },
  {
    id: 'penalty',
    needs:
      /\b(?:detention|c[1-4]|point|referral|iss\b|suspen|exclu|isolat|report|zero|demerit|warning|name on|consequence|sanction|punish|lines|mark|making (?:him|her)|off\b|card|clip|peg|write.?up|threat|lose|kept|slip)/i,
    next: 'Penalties leave the difficulty where it was. Set them aside for this pattern, and tell the student that they have a fresh start.',
  },
  {
    id: 'taking-away',
    needs: /\b(?:confiscat|tak|took|ban|no |remov|los|off the|not allowed|my desk|lock|block)/i,
    next: 'Let this go. Losing something that matters adds worry, and leaves the need behind the pattern unmet.',
  },
  {
    id: 'reward',
    needs: /\b(?:stick|reward|token|dojo|prize|point|contract|earn|jar|brib|treat|star|incentiv|merit|lure|sweets)/i,
    next: 'An incentive cannot remove what is in the way, and missing it adds shame. Put that effort into the changes here.',
  },
  {
    id: 'sent-away',
    needs: /\b(?:sen[dt]|time.?out|buddy class|remov|corridor|on.?call|exit|office|outside|hall)/i,
    next: 'Being sent away may bring relief and shame together. Offer the relief earlier, as a break that the student chooses.',
  },
  {
    id: 'limit-need',
    needs: /\b(?:toilet|bathroom|restroom|pass|nurse|water|drink|bite|eat|pudding)/i,
    next: 'Lift the limit, and tell the student that you have. A need of the body cannot be rationed or put off, and worry adds to it.',
  },
  {
    id: 'ignoring',
    needs: /\b(?:ignor|respond|react|attention)/i,
    next: 'An unanswered message tends to get louder. Respond early and briefly to the need.',
  },
  {
    id: 'forced-sorry',
    needs: /\b(?:sorry|apolog)/i,
    next: 'Let this go. An apology on demand adds shame and does not reach the reason, so help put things right in private.',
  },
  {
    id: 'rationing',
    needs: /\b(?:token|limit|only|ticket|card|three|\d)/i,
    next: 'Let this go. A limit adds the worry of running out, and leaves the need as strong as it was.',
  },
  MASKING,
];

export const TO_BUILD_ON: readonly Attempt[] = [
  {
    id: 'reminders',
    needs: /\b(?:remind|prompt|redirect|tell|told|nag|ask|say|said|cue|signal|repeat|coax|tap|shush)/i,
    next: 'Words alone ask the student to do differently while the need stays the same, so meet the need first.',
  },
  {
    id: 'talks',
    needs: /\b(?:talk|word|chat|conversation|restorative|explain|discuss|spoke|reason|asked)/i,
    next: 'Keep talks for hearing the student’s view, at a calm time, and end each with one thing that adults will change.',
  },
  {
    id: 'lessons',
    needs: /\b(?:lesson|circle|zones|skills|book|story|activity|mindset|role|taught|breath|model|mistakes)/i,
    next: 'The student may know the idea and be unable to reach it in the moment, so pair it with the practical changes here.',
  },
  {
    id: 'reassuring',
    needs: /\b(?:reassur|telling|told|saying|answer|promis)/i,
    next: 'Spoken comfort fades quickly. Acknowledge the feeling first, then give the student something definite to do or check.',
  },
  {
    id: 'praise',
    needs: /\b(?:prais|encourag|positive)/i,
    next: 'Encouragement cannot remove what is in the way. Keep it quiet and specific.',
  },
  {
    id: 'seat',
    needs: /\b(?:seat|sat\b|sit|mov|front|table|spot|desk|line|place)/i,
    next: 'A different place may be only part of the answer. Ask the student which spot is easiest, and why.',
  },
  {
    id: 'timer',
    needs: /\b(?:timer|warning|count|notice)/i,
    next: 'A time signal helps some students and adds pressure for others. Ask which it is, and keep it only if it helps.',
  },
  {
    id: 'visuals',
    needs:
      /\b(?:visual|timetable|schedule|list|board|planner|map|diary|written|card|notes(?! (?:home|in|to)\b)|calendar)/i,
    next: 'This helps only if it shows what the student needs to know. Ask them what it leaves out.',
  },
  {
    id: 'sensory-aid',
    needs:
      /\b(?:cushion|fid|defender|chew|weight|band|putty|phones|plugs|desk|grip|slope|overlay|ball|pen|spare|stool)/i,
    next: 'Equipment helps only if it meets the need behind this. Ask the student, and leave it on offer if it does.',
  },
  {
    id: 'break-offer',
    needs: /\b(?:corner|break|pass|card|room|space|area|tent|circuit)/i,
    next: 'Keep it, and offer it before the hard point. Asking for it mid-distress may be out of reach.',
  },
  {
    id: 'scaffold',
    needs: /\b(?:starter|word|frame|organi|plan|eas|simpl|differ|number|example|phonics|tutor|interven|group)/i,
    next: 'This eases one part of the task, and the barrier may lie in another. Keep it on offer to anyone who wants it.',
  },
  {
    id: 'adjustment',
    needs: /\b(?:time|scrib|laptop|typ|short|chunk|reduc|fewer|exten|re(?:take|write)|room|alone|early|start|choice)/i,
    next: 'Keep this as an option that is agreed beforehand, and ask the student what it leaves unsolved.',
  },
  {
    id: 'family',
    needs:
      /\b(?:home|parent|m[uoa]m|dad|famil|carer|gran|nan\b|wh[aā]nau|letter)(?!\w{0,4} (?:took|takes|bought|tried)\b)/i,
    next: 'Keep talking with the family: ask what they see and what helps, and share good moments too.',
  },
  {
    id: 'helper',
    needs: /\b(?:counsel|elsa|mentor|psych|key|check.?in|senco|worker|therap|pastoral|camhs|nurture|OT\b)/i,
    next: 'Keep this going. With the student’s agreement, share this plan with that person, so that it changes lessons too.',
  },
  {
    id: 'peers',
    needs: /\b(?:budd|partner|group|role|pair|friend|club|rota|peer)/i,
    next: 'Arrangements with classmates work best when the student has helped to plan them. Ask what they would keep.',
  },
  {
    id: 'job',
    needs: /\b(?:job|monitor|helper|leader|charge|referee|message|responsib)/i,
    next: 'A role can help a student to belong without reaching the cause. Keep it if they enjoy it.',
  },
];

/** How an attempt went, where that says more than what it was. */
export const OUTCOMES: readonly { cue: RegExp; next: string }[] = [
  {
    cue: /\b(?:worse|disaster|backfired|escalat\w+)\b/i,
    next: 'Stop this. That it made things worse is a clue, so ask the student what it felt like.',
  },
  {
    cue: /\b(?:(?:wo|does|did)n['’]?t|will not|never|refuses? to) (?:use|wear|has$|does$)/i,
    next: 'Using it may feel too public, or be out of reach once stress is high. Keep it on offer, and design a quieter version together.',
  },
];
