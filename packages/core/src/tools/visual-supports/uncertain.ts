// Boards for what nobody knows yet. A countdown or a fixed plan would be a promise that may be broken.
import type { Kit } from '../../compose/kit';
import { sentencesOf } from '../../text/sentences';
import { card, fromLines, type Board } from './cards';
import { changesIn } from './changes';
import { nameLabel, stepLabel } from './labels';
import { listIn } from './lists';

const A_WAIT = /\b(?:wait\w*|until|till|late|arrives?|comes?|turns? up|delay\w*)\b/i;
const NO_KNOWN_END =
  /\b(?:(?:could|might|can) (?:be|take) \d+[^.]{0,20}?\b(?:(?:could|might|can) (?:be|take)|or|to) \d|(?:any(?:thing|where| ?time)|some ?time) (?:from|between|up to)|\d+ ?(?:to|or|[-–]) ?\d+ ?min|sometimes \d+[^.]{0,20}sometimes|varies|unpredictable|no (?:set|fixed) (?:time|end)|(?:(?:we|I) (?:never|don['’]?t|can['’]?t) (?:know|say|tell)|nobody knows) (?:\w+ )?(?:how long|when))/i;
const WHILE_WAITING = fromLines([['Choose something to do', 'puzzle-piece']]);
const ALWAYS_OPEN = fromLines([
  ['Any news?', 'red-question-mark'],
  ['I need a break', 'pause-button'],
]);

export async function openWaitBoard(text: string, kit: Kit): Promise<Board | undefined> {
  if (!A_WAIT.test(text) || !NO_KNOWN_END.test(text)) return undefined;
  const options = sentencesOf(text)
    .filter((sentence) => !NO_KNOWN_END.test(sentence))
    .map((sentence) => listIn(sentence, 'choice'))
    .find((listed) => listed?.kind === 'choice')?.items;
  const own = options && (await Promise.all(options.map(({ label }) => card(kit, label, 'I can choose'))));
  return {
    format: 'open-wait',
    cards: [
      { label: 'Now', text: 'Waiting', picture: 'hourglass-not-done' },
      ...(own ?? WHILE_WAITING),
      ...ALWAYS_OPEN,
    ],
  };
}

const NOT_KNOWN = { text: 'Not known yet', picture: 'red-question-mark' };
const UNDECIDED =
  /\b(?:(?:do|wo)n['’]?t (?:know|hear|find out) (?:\w+ )?(?:until|till)|only (?:know|hear|find out)|depend(?:s|ing) on|(?:might|may) or (?:might|may) not)\b|\b(?:might|may) be [^.]{1,40} or\b|\bif [^.]{1,80}\b(?:otherwise|if not)\b|\b(?:might|may) (?:be|get) (?:cancell?ed|called off|postponed|moved|off)\b|\bweather permitting/i;
const NEWS_COMES = /\b(?:know|hear|find out) (?:\w+ )?(?:until|till|at|on|by) ([^.,;]{1,24}(?:\.\d\d)?)/i;
const A_TIME = /^.*(?:\d|day|morning|lunch|break|recess|noon|night|tomorrow).*/i;
const MAYBE_OR =
  /\b(?:(?:might|may|could|will either) be|might(?! or\b)) ([^.,]{1,60}?),? or (?:(?:it|we|s?he|they) )?(?:(?:might|may|could)(?: be)? )?([^.,]{1,40}?)(?= depend|[.,]|$)/i;
const MAYBE_OTHERWISE =
  /\b(?:might|may|will|['’]ll|hope to) ([^.,]{1,40}?)(?: on \w+day| tomorrow)?,? (?:but )?(?:only )?if [^.]{1,40}?[.,]? (?:otherwise|if not),? ([^.,]{1,40})/i;
const ONE_OR_OTHER = /\beither ([^.,]{1,50}?),? or ([^.,]{1,50}?)(?= and | depend|[.,]|$)/i;
const IF_OTHERWISE =
  /\bif [^.]{1,40}? ((?:we|s?he|they|it['’]s) [^.,]{1,40}?)[.,]? (?:otherwise|if not),? ([^.,]{1,40})/i;
const IF_IT_IS_OFF =
  /\bif (?:it(?:['’]?s| is) (?:off|wet|cancell?ed)|it rains|not|so),? ((?:we|s?he|they|it)\b(?! \w+n['’]t| only|\S* (?:will )?(?:know|hear|find out|decide))[^.,]{1,40})/i;
const WHO = /^(?:we|s?he|they|it)(?:['’](?:re|s|ll be)| (?:are|is|will be|do|does|have|has)) /i;

const planLabel = (words?: string) => words && stepLabel(words.replace(WHO, '').replace(/\bme$/, 'my teacher'));

/** The usual plan and the other one, as far as the teacher names them. */
function plansIn(text: string): (string | undefined)[] {
  const stated =
    (MAYBE_OTHERWISE.exec(text) ?? MAYBE_OR.exec(text) ?? ONE_OR_OTHER.exec(text))?.slice(1) ??
    IF_OTHERWISE.exec(text)?.slice(1).reverse();
  if (stated) return stated.map(planLabel);
  const facts = changesIn(
    text
      .replace(/\b(?:might|may|could)(?: or (?:might|may) not)? (?:be|get)\b/gi, 'is')
      .replace(/\bif [^.,]{1,60} (?=the )/gi, ''),
  );
  const usual = facts.find(({ role }) => role === 'usual' || role === 'off');
  return [usual?.text, planLabel(IF_IT_IS_OFF.exec(text)?.[1]) ?? facts.find(({ role }) => role === 'new')?.text];
}

export async function eitherWayBoard(text: string, kit: Kit): Promise<Board | undefined> {
  if (!UNDECIDED.test(text)) return undefined;
  const [usual, other] = plansIn(text);
  const when = nameLabel(
    A_TIME.exec(NEWS_COMES.exec(text)?.[1] ?? '')?.[0]?.replace(/^the (?=day|morning)/, 'on the '),
  );
  // Late news of a change that is always the same is no choice between two plans.
  if (
    (!when && !(usual && other)) ||
    (!/\b(?:if|might|may|either|which|whether)\b/i.test(text) && changesIn(text).length > 1)
  )
    return undefined;
  const plan = (words: string | undefined, otherwise: string, label: string) =>
    words ? card(kit, words, label) : { label, text: otherwise, picture: 'spiral-calendar' };
  return {
    format: 'either-way',
    tip: usual && other ? undefined : 'Write or draw each real plan on its card before you show it.',
    cards: [
      await plan(usual, 'The usual plan', 'Plan A'),
      await plan(other, 'The other plan', 'Plan B'),
      NOT_KNOWN,
      ...(when ? [{ label: 'We find out', text: when, picture: 'alarm-clock' }] : []),
    ],
  };
}

const KEEPS_CHANGING =
  /\b(?:keeps? (?:getting|being|changing|moving)|(?:different|changes) (?:every|each|from)|varies|(?:no|without|short) (?:notice|warning)|could be|never know)\b/i;

/** For a change that keeps happening, and goes a different way each time. */
export async function whichTodayBoard(text: string, kit: Kit): Promise<Board | undefined> {
  if (!KEEPS_CHANGING.test(text)) return undefined;
  const listed = listIn(text);
  const ways =
    listed?.kind === 'choice'
      ? listed.items.map(({ label }) => label)
      : changesIn(text).flatMap((fact) => (fact.role === 'new' ? fact.text : []));
  if (ways.length < 2) return undefined;
  const cards = await Promise.all(ways.map((way) => card(kit, way)));
  const usual = listed?.kind === 'choice' ? [] : [{ text: 'Same as usual', picture: 'check-mark-button' }];
  return { format: 'which-today', cards: [...cards, ...usual, NOT_KNOWN] };
}
