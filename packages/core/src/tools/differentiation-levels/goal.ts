// The goal alone, without what the teacher says about the class or asks of this tool.
import { expandShorthand } from '../../lesson/shorthand';
import { isTaskVerb } from '../../task/address';
import { readAsks } from '../../task/asks';
import { ordersIn, type Brief } from '../../task/brief';
import { readGoal, type Goal } from '../../task/goal';
import { sentencesOf } from '../../text/sentences';

const MOST_SENTENCES = 8;
const ABOUT_THE_CLASS =
  /^(?:I|we|my|our|this is|it['’]s|mixed|some|most|several|a few|one (?:pupil|student|child)|please|can you|need|want|so|ok)\b|\b(?:ability|levels?|rubric|EAL|ELLs?|SEND?|IEPs?|dyslexi\w+|autis\w+|ADHD)\b/i;
const A_STANDARD = /^(?:CCSS\S* )?(?=\S{0,20}\d)(?=\S{0,20}[A-Z])[A-Z\d]{1,4}(?:[.-][A-Za-z\d]{1,4}){1,4}:? /;

const isAboutTheWork = (sentence: string) =>
  !ABOUT_THE_CLASS.test(sentence) && readAsks(sentence).some(({ role }) => role === 'order' || role === 'rule');

export function goalOf(brief: Brief): Goal {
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
  const orders = ordersIn(brief).map(({ text }) => text);
  return goal.isAction || orders.length === 0 || !ABOUT_THE_CLASS.test(first) ? goal : readGoal(orders.join('\n'));
}
