import { capitalise, uncapitalise, withoutFullStop, wordsOf } from '../../text/words';
import { isRealWord } from './dictionary';

const LONGEST_NAME = 5;
const IN_A_CLAUSE =
  /\b(?:i|im|me|you|it|its|is|are|was|will|has|have|do|does|did|not|no|cant|dont|wont|what|how|why|when|who|but|so|too|he|she|they|her|him|any\w*|\w*thing|stuff|help|hate|hard|boring)\b/i;
const AN_ORDER =
  /^(?:write|make|finish|read|draw|learn|tidy|clean|get|go|answer|practise|revise|pack|start|put|find|copy|build|plan|study|sort|need|want|solve|check|research|paint|create|complete|explain|describe|label|use|work)\b/i;
const STANDS_ALONE =
  /^(?:my|the|an?|this|these|our|\d+|(?:\w+ing(?:$| (?:my|the|an?|to|for|out|up|in|into|on|about)\b)))\b/i;
const PIECE_OF_WORK =
  /\b(?:homework|essay|(?:work)?sheet|project|questions|story|poster|revision|coursework|test|exam|poem|letter|email|report|presentation|speech|diary|model|leaflet|graph|room|bag)\b/i;
const SUBJECT_NAME = /\b(?:french|spanish|german|english|welsh|latin)\b/g;
const SHORT_NAME = /\b(?:pe|re|dt|ict|pshe)\b/gi;
const ALWAYS_A_WORD = /^(?:\d+|french|spanish|german|english|welsh|latin|pe|re|dt|ict|pshe|maths)$/;

/** The pupil's name for their work, to go after "help me with". Nothing if it is a sentence, or would show a slip. */
export function nameOfWork(typed: string): string | undefined {
  const text = withoutFullStop(typed.trim());
  const words = wordsOf(text);
  if (!/^[a-z\d ]+$/i.test(text) || words.length > LONGEST_NAME) return undefined;
  if (IN_A_CLAUSE.test(text) || AN_ORDER.test(text)) return undefined;
  if (!words.every((word) => isRealWord(word) || ALWAYS_A_WORD.test(word))) return undefined;
  const name = uncapitalise(text)
    .replace(SUBJECT_NAME, capitalise)
    .replace(SHORT_NAME, (short) => short.toUpperCase());
  return !STANDS_ALONE.test(name) && PIECE_OF_WORK.test(name) ? `my ${name}` : name;
}
