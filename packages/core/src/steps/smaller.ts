import { firstWord, isDoingVerb } from '../lesson/verbs';
import { sentencesOf } from '../text/sentences';
import { capitalise, withoutFullStop } from '../text/words';

/** Ways into a step that is one action, by its verb. They add to the step and never replace it. */
const WAYS_IN: readonly (readonly [RegExp, string, string])[] = [
  [/^(?:write|draft|describe)\b/i, 'Say or think the first few words.', 'Write only those words.'],
  [/^(?:read|reread|skim)\b/i, 'Put your finger on the first line.', 'Read only that line.'],
  [/^(?:answer|solve|calculate|work out)\b/i, 'Cover everything but the first part.', 'Do only that part.'],
  [/^(?:draw|sketch)\b/i, 'Point to where it will go.', 'Draw one line or one shape.'],
  [/^(?:choose|pick|decide)\b/i, 'Look at only two of the choices.', 'Point to one. You can change it later.'],
  [/^(?:tidy|pack|sort)\b/i, 'Pick up the nearest thing.', 'Put that one thing in its place.'],
  [/^(?:list|brainstorm|jot|plan)\b/i, 'Think of one idea. Any idea will do.', 'Put down one word for it.'],
  [/^(?:check|proofread|edit)\b/i, 'Cover everything but the first part.', 'Check only that part.'],
  [/^(?:copy|label)\b/i, 'Point to the first word you need.', 'Write only that word.'],
];

// Splitting these could part an action from its condition, or change someone's exact words.
const KEEP_WHOLE = /[“"(]|\b(?:if|unless|when|until|before|after|or|not|never|how|to)\b|n[’']t\b/i;
const JOIN = /(, and then |, then | and then |, and | then | and |[,;] )/;
// "Get a pencil and paint" names two things, so an action needs an object that shows it is one.
const HAS_OBJECT = /^\S+ (?:the|an?|your|it|them|each|one|two|some|what|down|up|out|in|on)\b/i;
const isAction = (text: string) => isDoingVerb(firstWord(text)) && HAS_OBJECT.test(text);

function actionsIn(sentence: string): string[] {
  if (KEEP_WHOLE.test(sentence) || !isAction(sentence)) return [sentence];
  const [first = '', ...rest] = sentence.split(JOIN);
  const actions = [first];
  for (let at = 0; at < rest.length; at += 2) {
    const [join = '', clause = ''] = [rest[at], rest[at + 1]];
    if (isAction(clause)) actions.push(clause);
    else actions[actions.length - 1] += join + clause;
  }
  return actions.length > 1 ? actions.map((action) => `${capitalise(withoutFullStop(action))}.`) : [sentence];
}

/** Smaller steps for one that is too big, or none when no rule fits. */
export function smallerSteps(text: string): string[] {
  const sentences = sentencesOf(text);
  // A remark such as "It can be messy" is not a thing to tick off.
  const isAllActions = sentences.every((sentence) => isDoingVerb(firstWord(sentence))) && !/[“"]/.test(text);
  const parts = isAllActions ? sentences.flatMap(actionsIn) : [];
  if (parts.length > 1) return parts;
  const [, ...wayIn] = WAYS_IN.find(([opens]) => opens.test(text)) ?? [];
  return wayIn.length > 0 ? [...wayIn, `Now carry on: ${text}`] : [];
}
