/** A question for each feeling that an adult may name. */
export const FEELINGS: readonly { cue: RegExp; question: string }[] = [
  {
    cue: /\b(?:embarrass|foolish|humiliat|judged|watched|undermined|exposed)/i,
    question: 'Whose opinion were you most aware of, and what might you have done with no audience?',
  },
  {
    cue: /\b(?:scared|afraid|frighten|terrified|shak(?:en|y|ing)|unsafe|panick|shock)/i,
    question: 'What did you fear would happen, and who can you talk that through with today?',
  },
  {
    cue: /\b(?:angry|furious|raging|livid|out of control|cross\b|annoy|irritat|impatien|wound up|frustrat|exasperat|fed up|mad\b)/i,
    question: 'What was the first sign of that in your body, and what could you do at that point next time?',
  },
  {
    cue: /\b(?:guilt|ashamed|mortif|sorry|gutted|heartless|petty|cruel|coward|awful|dreadful|responsible|terrible|bad\b|regret|mean\b|horri|sick)/i,
    question: 'What does that feeling show you care about, and what would be a fair amount to take on yourself?',
  },
  {
    cue: /\b(?:helpless|useless|stuck|lost|powerless|out of my depth|failure|incompetent|hopeless|defeated)/i,
    question: 'What were you expecting yourself to fix alone, and who could share it?',
  },
  {
    cue: /\b(?:tired|exhaust|drained|worn|overwhelm|stress|burn|flustered|frazzled|rushed)/i,
    question: 'What had already drained you, and what could be taken off you at that time of day?',
  },
  {
    cue: /\b(?:hurt|stung|offended|insulted|disappoint|disrespected|rejected|upset|sad\b|tearful|attacked|defensive)/i,
    question: 'Which part stung most, and what do you need before you next meet?',
  },
  {
    cue: /\b(?:confus|baffled|puzzled|unsure|curious|surprised|blindsided)/i,
    question: 'What do you most want to understand, and who could tell you?',
  },
  {
    cue: /\b(?:worried|anxious|nervous|dread|uneasy)/i,
    question: 'What are you most concerned will happen next, and which part of that can you do something about?',
  },
  {
    cue: /\b(?:relie[fv]|proud|pleased|glad)/i,
    question: 'What does that tell you about the teacher you want to be on harder days?',
  },
];
