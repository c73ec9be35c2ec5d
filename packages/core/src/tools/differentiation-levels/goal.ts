// The goal alone, without what the teacher says about the class or asks of this tool.
import { expandShorthand } from '../../lesson/shorthand';
import { isTaskVerb } from '../../task/address';
import { wordsIn } from '../../task/amounts';
import { readGoal, type Goal } from '../../task/goal';
import { isJob, type Item } from '../../task/items/item';
import type { SetTask } from '../../task/items/read';
import { itemsIn } from '../../task/items/sentence';
import { namedIn } from '../../task/named-work';
import { sentencesOf } from '../../text/sentences';
import { ordersIn } from './brief';

const MOST_SENTENCES = 8;
const ABOUT_THE_CLASS =
  /^(?:I|we|my|our|this is|it['’]s|mixed|some|most|several|a few|one (?:pupil|student|child)|please|can you|need|want|so|ok)\b|\b(?:ability|levels?|rubric|EAL|ELLs?|SEND?|IEPs?|dyslexi\w+|autis\w+|ADHD)\b/i;
const ITS_MARKS = /^(?:late|graded|marked)\b|\d (?:marks|points)$/i;
const A_STANDARD = /^(?:CCSS\S* )?(?=\S{0,20}\d)(?=\S{0,20}[A-Z])[A-Z\d]{1,4}(?:[.-][A-Za-z\d]{1,4}){1,4}:? /;

const setsWork = (item: Item) =>
  isJob(item) ||
  item.role === 'question' ||
  (item.role === 'rule' && item.opens && !ITS_MARKS.test(item.text)) ||
  (item.role === 'thing' && item.opens && (item.isPart || wordsIn(item.text) || namedIn(item.text)));

const isAboutTheWork = (sentence: string) => !ABOUT_THE_CLASS.test(sentence) && itemsIn(sentence).some(setsWork);

export function goalOf(brief: SetTask): Goal {
  const [opening = brief.text, ...rest] = sentencesOf(expandShorthand(brief.text.replace(A_STANDARD, '')));
  const first = opening
    .replace(/^IEP (?:goal|target)\W+(?:(?:the )?(?:student|pupil) )?(?:will )?(?:independently )?/i, '')
    .replace(/\bcan I (.+)\?$/i, '$1')
    .replace(/^(?:students|pupils|children|learners) (?=(\w+))/i, (who, next) => (isTaskVerb(next) ? '' : who));
  // A class or a topic on its own is a heading, so whatever follows it is the goal.
  const follows =
    first.split(' ').length <= 4 && !readGoal(first).isAction
      ? rest.slice(0, 1).filter((each) => !ABOUT_THE_CLASS.test(each))
      : [];
  const more = rest.slice(0, MOST_SENTENCES).filter((each) => follows.includes(each) || isAboutTheWork(each));
  const goal = readGoal([first, ...more].join('\n'));
  const orders = ordersIn(brief);
  return goal.isAction || orders.length === 0 || !ABOUT_THE_CLASS.test(first) ? goal : readGoal(orders.join('\n'));
}
