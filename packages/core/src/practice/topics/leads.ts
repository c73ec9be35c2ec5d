// The words that teachers put before a goal, a task or a topic.
import { withoutLabels } from './statement';

const PUPILS = String.raw`(?:(?:all|the|my|every) )?(?:students?|pupils?|learners|children|chn|kids|class|they|them)`;
const WANT = String.raw`(?:(?:I|we)(?:['’]d)? )?(?:would |really )?(?:want|like|love|need)`;
const leading = (...leads: string[]) => new RegExp(`^(?:${leads.join('|')})`, 'i');

const LEADS = {
  goal: leading(
    String.raw`(?:L\.?[OI]|WALT|SWBAT|NC)\b[.:]?(?: [\d.]{1,5})?(?: [–—-])? (?:to )?`,
    String.raw`(?:(?:learning|lesson) )?(?:objective|intention|target|goal|aim)s?(?::| [–—-]| is(?= to)) (?:to )?`,
    String.raw`(?:[ei]nquiry|essential|key|big)(?: question)?: `,
    String.raw`by the end(?: of (?:the|this) \w+)?,? (?:${WANT} )?${PUPILS} (?:to|will|should|can) (?:be able to )?`,
    String.raw`.{0,40}?\bbe able to:? `,
    String.raw`(?:(?:we|${PUPILS})(?: are|['’]re) )?learning (?:how )?to |(?:I|we) can |can (?:I|we) `,
  ),
  topic: leading(
    String.raw`${WANT} (?:to do |to teach )?(?:something|a lesson) (?:on|about) |${WANT} to teach `,
    String.raw`(?:topic|focus|(?:the (?:one )?)?big idea): |we(?: are|['’]re) learning (?=how |what |why |that )|an? lesson (?:on|about) `,
  ),
  detail: leading(
    String.raw`(?=(?:build|lead|work)\w* (?:up )?to(?:wards)? an? |(?:end|finish)\w* with an? |outcome: |we(?: will|['’]ll) be \w+ing )`,
  ),
  task: leading(
    String.raw`${WANT} (?:${PUPILS} )?to `,
    String.raw`${PUPILS} (?:will|should|must|then|(?:need|have|are going) to) (?!not |be )`,
    String.raw`(?:students|pupils|children|kids) `,
    String.raw`they (?=(?:do|make|write|build|sort|test|draw) (?:an?|the|their) )`,
    String.raw`to (?!what|kill)`,
  ),
};
const BEFORE_A_TOPIC = leading(
  String.raw`(?:we|I)(?: are| am|['’]re|['’]m| have been|['’]ve been) (?:just )?(?:doing|teaching|learning about|studying|starting|reading|covering|working on|looking at|on) `,
  String.raw`(?:title|(?:lesson|slide|lab)(?: [\d.]+)?): |#+ |\[\d+\] `,
  // “Spr 2 L5” or “Lesson 1 of 5” only says where the lesson comes.
  String.raw`(?:(?:aut(?:umn)?|spr(?:ing)?|sum(?:mer)?|lesson|wk|of|L|T) ?[\d.]{1,4}[ ,:–—-]+)+`,
);
const WHEN = / (?:(?:this|next) (?:week|term|half[- ]term)|tomorrow|at the moment)\b|, for \p{Lu}\p{Ll}+$/u;

export interface Lead {
  /** Without the lead-in or any label. */
  words: string;
  role?: keyof typeof LEADS;
}

export function leadOf(clause: string): Lead {
  const words = withoutLabels(clause).replace(WHEN, '');
  if (LEADS.detail.test(words)) return { words, role: 'detail' };
  for (const role of ['goal', 'topic', 'task'] as const)
    if (LEADS[role].test(words))
      return { words: leadOf(words.replace(/^(can .*)\?$/i, '$1').replace(LEADS[role], '')).words, role };
  return BEFORE_A_TOPIC.test(words) ? leadOf(words.replace(BEFORE_A_TOPIC, '')) : { words };
}
