// One order may stand for several steps: a named routine, a list of parts or a whole piece of work.
import type { Kit } from '../../compose/kit';
import { kindOfOrder } from '../../practice/task-kinds/kinds';
import { CARD_LIMIT } from '../../shapes/doc';
import { usualStepsOf } from '../../task/pieces';
import { withoutFullStop } from '../../text/words';
import { withArticles } from './articles';
import { portionsOf } from './portions';
import { PRODUCTS, ROUTINES, type Stage } from './stages';
import type { Step } from './steps';

const A_PIECE_OF_WORK =
  /^(?:write|make|design|create|produce|prepare|draw|construct|plot) (?:an?|your(?: own)?) ((?:[\w-]+ ){0,3}?[\w-]+)(?=$|[,:]| (?:about|on|of|for|from|to|in|with|that|home|as|\w{2,}ing) )/i;
const TOPIC =
  / (?:about|on|of|for|from|home|as|to(?= the| an? | your | \p{Lu})|(?:show|explain|describ|compar|retell)ing) (?!your (?:\w*book|whiteboard)|(?:\w+ )?paper|A[34]\b).*?(?=$| using | in your |,)/u;
const ROUTINES_TOPIC =
  / (?:about|on(?= wh| how| \p{Lu})) [^,.:(]*?(?=$|[,.:(]| using | in (?:your|their) | and then | then )/u;
const STATIONS = /^Do each station( for [^:]+)?: (.+)/;
const PARTS = /^(Add|Include|Label|Draw|Write) ((?:[^,:]{3,30}, )+[^,:]{3,50})$/;
const ADDS_A_PART = /^(?:Add|Write|Draw|Label|Plot|Include|Explain|Start|State|Give)\b/;
// Ideas come before the stages of the work, even when the work was named first.
const PLANS_IT = /^(?:Brainstorm|Plan)\b/;
const FEWEST_STAGES = 3;

/** All the main stages and as many extra ones as fit, or none when the main ones do not. */
function fitted(stages: readonly Stage[], topic: string, room: number): string[] {
  const extras = stages.filter(({ isExtra }) => isExtra);
  const spare = room - stages.length + extras.length;
  return stages
    .filter((stage) => spare >= 0 && extras.indexOf(stage) < spare)
    .map(({ text }) =>
      text.replace('{topic}', (slot) => (text.length - slot.length + topic.length < CARD_LIMIT ? topic : '')),
    );
}

function routineIn({ text, moment }: Step, room: number): string[] {
  // The lesson's reader has already put think-pair-share into plain words.
  const name = text.startsWith('Talk to your partner') ? moment.quote : text;
  const routine = ROUTINES.find(({ cue }) => cue.test(name));
  const topic = ROUTINES_TOPIC.exec(text)?.[0] ?? /: .*\?$/.exec(text)?.[0] ?? '';
  return routine && !/^(?:Watch|Listen|Look at|Check|Highlight|Label)\b/.test(text)
    ? fitted(routine.stages, topic, room)
    : [];
}

function partsOf({ text }: Step): string[] {
  const [, time = '', stations] = STATIONS.exec(text) ?? [];
  if (stations) return stations.split(/,? and (?!.*,)|, /).map((station) => `Do the ${station} station${time}`);
  const [, verb, list] = PARTS.exec(text) ?? [];
  const parts = list?.split(/,? and (?!.*,)|, /) ?? [];
  const isPlain = (part: string) => !/^(?:or|then|each)\b|\b(?:in|on|with|to|for|about|using|wh\w+|how)\b/.test(part);
  const isParallel =
    verb === 'Add' || verb === 'Include' || parts.every((part) => /^(?:(?:an?|the|your|\d+) |\w+$)/.test(part));
  return parts.length >= FEWEST_STAGES && isParallel && parts.every(isPlain)
    ? parts.map((part) => withArticles(`${verb === 'Include' ? 'Add' : verb} ${part}`))
    : [];
}

async function stagesOfWork(kit: Kit, { text }: Step, room: number): Promise<string[]> {
  const [whole, work] = A_PIECE_OF_WORK.exec(text) ?? [];
  if (!work || room < FEWEST_STAGES) return [];
  const product = PRODUCTS.find(({ cue }) => cue.test(work));
  const topic = TOPIC.exec(text.slice(whole!.length))?.[0] ?? '';
  if (product)
    return fitted(product.stages, topic.replace(/^ (?:of|comparing) /, ' for ').replace(' retelling ', ' of '), room);
  const kind = await kindOfOrder(kit, text);
  if (!kind || kind.isGeneral) return [];
  const around = (stage: string) => ({ text: stage, isExtra: true });
  const stages = [...kind.prepare.map(around), ...kind.make.map((stage) => ({ text: stage })), around(kind.finish)];
  const worded = stages.map((stage) => ({ ...stage, text: withoutFullStop(usualStepsOf(text)(stage.text)) }));
  const cards = fitted(worded, '', room);
  // Stages that never say what the work is about would serve worse than the order itself.
  const subject = /^ (?:about|on|of) (?!your )/.test(topic) ? topic.split(' ').pop()! : '';
  return cards.some((card) => card.includes(subject)) ? cards : [];
}

/** While there are cards to spare, an order gives way to the steps that it stands for. */
export async function withImpliedSteps(kit: Kit, chosen: readonly Step[], count: number): Promise<readonly Step[]> {
  const steps = [...chosen];
  const stages = (step: Step, room: number) => stagesOfWork(kit, step, room);
  const portions = ({ text }: Step, room: number) => portionsOf(text, room);
  for (const breakDown of [routineIn, partsOf, stages, portions])
    for (const step of chosen.filter((each) => steps.includes(each))) {
      const room = count - steps.length + 1;
      const following = chosen.slice(chosen.indexOf(step) + 1, chosen.indexOf(step) + 3);
      const isSpelledOut =
        following.filter(({ text }) => ADDS_A_PART.test(text)).length === 2 &&
        (breakDown === routineIn || breakDown === stages);
      const texts = isSpelledOut ? [] : await breakDown(step, room);
      const isRepeat = steps.some((each) => each !== step && texts.includes(each.text));
      if (texts.length <= 1 || texts.length > room || isRepeat) continue;
      const place = steps.indexOf(step);
      const planning = steps
        .slice(place + 1, place + 2)
        .filter(({ text }) => breakDown === stages && PLANS_IT.test(text));
      steps.splice(place, 1 + planning.length, ...planning, ...texts.map((text) => ({ ...step, text })));
    }
  return steps;
}
