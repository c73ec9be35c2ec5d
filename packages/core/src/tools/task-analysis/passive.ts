// "Work must be saved with both names" is a step, though it is not worded as one.
import { isTaskVerb } from '../../task/address';
import { ask, isOrder, type Ask } from '../../task/ask';
import { uncapitalise } from '../../text/words';

const PASSIVE =
  /^((?!you|no |pupils|students|children)(?:[\w'’-]+ ){1,4}?)(?:must|should|needs? to|ha(?:s|ve) to) (?:then )?be (\w+)(.*)/i;
const IRREGULAR: Readonly<Record<string, string>> = {
  written: 'write',
  drawn: 'draw',
  made: 'make',
  taken: 'take',
  worn: 'wear',
  cut: 'cut',
  put: 'put',
};
// These say how the work must be, and are no step of their own.
const A_STATE = /^(?:based|typed|finished|completed|used|spaced|detailed|presented|focused|balanced|written)$/;

function verbOf(participle: string): string | undefined {
  if (!participle.endsWith('ed')) return Object.hasOwn(IRREGULAR, participle) ? IRREGULAR[participle] : undefined;
  const stem = participle.slice(0, -2);
  return [`${stem}e`, stem, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y')].find(isTaskVerb);
}

export function ordersInPassive(each: Ask): Ask[] {
  const [, thing, participle = '', rest = ''] = (!isOrder(each) && PASSIVE.exec(each.text)) || [];
  const verb = !A_STATE.test(participle) && verbOf(participle);
  if (!thing || !verb) return [each];
  const [, before, second = '', after] = /^(.*?) and (\w+)(.*)/.exec(rest) ?? [];
  const object = uncapitalise(thing.trim())
    .replace(/^they$/, 'them')
    .replace(/^their /, 'your ');
  return verbOf(second)
    ? [ask('order', `${verb} ${object}${before}`), ask('order', `${verbOf(second)} ${object}${after}`)]
    : [ask('order', `${verb} ${object}${rest}`)];
}
