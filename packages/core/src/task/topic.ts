import { isAffirming } from '../safety/affirming';
import { oneLine, withoutFullStop } from '../text/words';

const LONGEST_TOPIC = 70;
const TOPIC =
  /\b(?:about|(?<=\b(?:views|beliefs|opinions?|ideas|information|focus|focusing|based|essay|report|poster|leaflet|presentation|slides|slideshow|powerpoint|talk|speech|project|paper|paragraphs?|words|page|piece|article|file|sheet|notes|facts|research|questions|quiz|podcast|video|debate|argument|poem|map|booklet|brochure|guide|sources|data|survey|people|marker|lesson|unit|homework|study|cards|flashcards|write-?up) )on (?:the (?:topic|theme|subject) of)?|explaining|describing|showing|comparing|research(?:ing)?(?! (?:project|paper|task|report|homework))|revise(?! for)|(?:explain|describe)(?= how| why)|(?:timeline|biography|diagram|model|map|summary|description|review|study) of) ?(?<= )([^.;:?!\n(]{3,140})/gi;
// What follows these belongs to the task, not to its subject.
const TOPIC_ENDS =
  /,| [-–—] | (?:and |then )+(?:then|write|make|create|present|include|use|draw|hand|answer|explain|give|produce|prepare|design|share|add|label|complete)\b| (?:mon|tues?|weds?|thu(?:rs?)?|fri|(?:mon|tues|wednes|thurs|fri)day|tomorrow|next week)$| (?:using|under (?:timed|exam|test)|including|with|that|which|due|to (?:the class|present|share|show)|in (?:your|their|pairs|groups|at least|no more|\d{1,3} |the style|French|Spanish|German)|for (?:homework|\d|the (?:class|school|test|exam)|an? |your|year|younger)|by (?:next|\w+day|\d|tomorrow)|on (?:\w+day|an? |A\d)|from (?:the point|memory))/i;
const NOT_A_SUBJECT =
  /^(?:\d|(?:it|book$|them|this|these|that|time|each|one|your own|their|his|her|A\d|\w+day|pages?|p\.|paper|lined|squared|google|teams|scratch|how to|what you)\b|(?:(?:the|an?|your|mini) )+(?:board|sheet|worksheet|back|table|desk|carpet|computer|laptop|tablet|page|whiteboard|floor|grid|line|map|graph|piece|poster|topic|working|number line|sticky|recorder|keyboard))/i;

/** Our checks on wording would stop a subject such as "crime and punishment" unless it is marked as the user's own. */
export const asOwnWords = (words: string): string => (isAffirming(words) ? words : `“${words}”`);

/** What a task is about, in words that fit after "about". Nothing when it does not plainly say. */
export function topicOf(task: string): string | undefined {
  for (const [, rest] of task.matchAll(TOPIC)) {
    const topic = withoutFullStop(oneLine(rest!.split(TOPIC_ENDS)[0]!));
    const isWhole = topic.length >= 3 && topic.length <= LONGEST_TOPIC && !/["“”{}]/.test(topic);
    if (isWhole && !NOT_A_SUBJECT.test(topic)) return asOwnWords(topic);
  }
  return undefined;
}
