// Boards for what nobody knows yet. A countdown or a fixed plan would be a promise that may be broken.
import type { Kit } from '../../compose/kit';
import { sentencesOf } from '../../text/sentences';
import { card, fromLines, type Board } from './cards';
import { swapIn } from './changes';
import { asLabel, stepLabel } from './labels';
import { listIn } from './lists';

const A_WAIT = /\b(?:wait\w*|until|till|late|how (?:much )?long(?:er)?)\b/i;
const NO_KNOWN_END =
  /\b(?:(?:could|might|can) (?:be|take) \d+[^.]{0,20}?\b(?:(?:could|might|can) (?:be|take)|or|to) \d|any(?:thing|where) (?:from|between|up to)|\d+ ?(?:to|or|[-–]) ?\d+ ?min|sometimes \d+[^.]{0,20}sometimes|varies|unpredictable|no (?:set|fixed) (?:time|end)|(?:(?:we|I) (?:never|don['’]?t|can['’]?t) (?:know|say|tell)|nobody knows) (?:\w+ )?(?:how long|when))/i;
const WHILE_WAITING = fromLines([['Choose something to do', 'puzzle-piece']]);
const ALWAYS_OPEN = fromLines([
  ['Any news?', 'red-question-mark'],
  ['I need a break', 'pause-button'],
]);

export async function openWaitBoard(text: string, kit: Kit): Promise<Board | undefined> {
  if (!A_WAIT.test(text) || !NO_KNOWN_END.test(text)) return undefined;
  const options = sentencesOf(text)
    .filter((sentence) => !NO_KNOWN_END.test(sentence))
    .map(listIn)
    .find((listed) => listed?.kind === 'choice')?.labels;
  const own = options && (await Promise.all(options.map((option) => card(kit, option, 'I can choose'))));
  return {
    format: 'open-wait',
    cards: [
      { label: 'Now', text: 'Waiting', picture: 'hourglass-not-done' },
      ...(own ?? WHILE_WAITING),
      ...ALWAYS_OPEN,
    ],
  };
}

const UNDECIDED =
  /\b(?:(?:do|wo)n['’]?t (?:know|hear|find out) (?:\w+ )?(?:until|till)|only (?:know|hear|find out)|depend(?:s|ing) on|(?:might|may) or (?:might|may) not)\b|\b(?:might|may) be [^.]{1,40} or\b|\bif [^.]{1,80}\botherwise\b/i;
const NEWS_COMES = /\b(?:know|hear|find out) (?:\w+ )?(?:until|till|at|on|by) ([^.,;]{1,24}(?:\.\d\d)?)/i;
const MAYBE_OR =
  /\b(?:might|may|could|will either) be ([^.,]{1,40}?),? or (?:it )?(?:(?:might|may|could) be )?([^.,]{1,40}?)(?= depend|[.,]|$)/i;
const ONE_OR_OTHER = /\beither ([^.,]{1,50}?),? or ([^.,]{1,50}?)(?= and | depend|[.,]|$)/i;
const IF_OTHERWISE =
  /\bif [^.]{1,40}? ((?:we|s?he|they|it['’]s) [^.,]{1,40}?)[.,]? (?:otherwise|if not),? ([^.,]{1,40})/i;
const IN_ITS_PLACE = /\b((?:we|s?he|they) (?:(?!\b(?:we|s?he|they)\b)[^.,]){1,40}) instead\b/i;
const WHO = /^(?:we|s?he|they|it)(?:['’](?:re|s|ll be)| (?:are|is|will be|do|does|have|has)) /i;

const planLabel = (words?: string) => words && stepLabel(words.replace(WHO, '').replace(/\bme$/, 'my teacher'));

/** The usual plan and the other one, as far as the teacher names them. */
function plansIn(text: string): (string | undefined)[] {
  const stated =
    (MAYBE_OR.exec(text) ?? ONE_OR_OTHER.exec(text))?.slice(1) ?? IF_OTHERWISE.exec(text)?.slice(1).reverse();
  if (stated) return stated.map(planLabel);
  const swap = swapIn(text);
  return [swap?.old, planLabel(IN_ITS_PLACE.exec(text)?.[1]) ?? swap?.instead];
}

export async function eitherWayBoard(text: string, kit: Kit): Promise<Board | undefined> {
  if (!UNDECIDED.test(text)) return undefined;
  const [usual, other] = plansIn(text);
  const when = asLabel(NEWS_COMES.exec(text)?.[1] ?? '');
  if (!when && !(usual && other)) return undefined;
  const plan = (words: string | undefined, otherwise: string, label: string) =>
    words ? card(kit, words, label) : { label, text: otherwise, picture: 'spiral-calendar' };
  return {
    format: 'either-way',
    tip: usual && other ? undefined : 'Write or draw each real plan on its card before you show it.',
    cards: [
      await plan(usual, 'The usual plan', 'Plan A'),
      await plan(other, 'The other plan', 'Plan B'),
      { text: 'Not known yet', picture: 'red-question-mark' },
      ...(when ? [{ label: 'We find out', text: when, picture: 'alarm-clock' }] : []),
    ],
  };
}
