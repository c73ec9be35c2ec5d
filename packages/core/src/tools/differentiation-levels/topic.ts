// What the work is about, for the few cells that can name it.
import { fill } from '../../text/template';

const ABOUT =
  /\b(?:about|(?<=\b(?:report|poster|leaflet|talk|presentation|project|file|podcast|infographic) )on) ([\p{L}\d'’ -]{3,45}?)(?=[.,;:(]|$| (?:with|using|including|for|that) )/u;
/** With any of these, the words may be a clause or a choice still to be made. */
const NO_PLAIN_TOPIC =
  /\b(?:an?|any|one|you\w*|their|my|our|it|them|this|and|or|to|in|how|why|what|who|some\w*|topic|choice|each|\d{1,3}|A\d)\b/i;

export function topicIn(sentence: string): string | undefined {
  const topic = ABOUT.exec(sentence)?.[1]?.trim();
  return topic && !NO_PLAIN_TOPIC.test(topic) ? topic : undefined;
}

export const withTopic = (level: string, topic?: string): string =>
  level.replace(/\[( \w+ \{topic\})\]/g, (_, words: string) => (topic ? fill(words, { topic }) : ''));
