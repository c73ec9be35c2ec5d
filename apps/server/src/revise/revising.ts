// Whether this server revises: by the REVISE setting, or else by the model's exam.
import { setTimeout as pause } from 'node:timers/promises';
import type { LanguageModel } from '@inclusive/core/compose/models';
import type { Config } from '../config';
import type { Asker } from '../engines/turns';
import { safeDescription } from '../problem';
import type { Reporter } from '../reporter';
import type { ExamResult } from './exam';
import { EXAM_PAPER } from './exam-paper';
import { rememberedResult, sitAndRemember, wasTooSlow, type Candidate } from './record';
import { GaveWay, spareTime, type SpareTime } from './spare-time';

const TIMING = {
  /** The longest that a draft already on screen waits for its revision. */
  revisionMs: 45_000,
  /** The exam's drafts are far shorter than real ones. */
  questionMs: 25_000,
  /** Before the exam, while the tools warm up, and again each time it has given way. */
  pauseMs: 10_000,
};

type Setting = Candidate & Pick<Config, 'revise'>;

function verdict(name: string, result: ExamResult): string {
  const marks = Object.values(result.marks);
  const right = marks.filter((mark) => mark === 'right').length;
  if (result.passed) return `on: ${name} passed its exam, with ${right} of ${EXAM_PAPER.length} right.`;
  if (wasTooSlow(result)) return `off: ${name} is too slow for it on this computer.`;
  const why = marks.includes('spoilt') ? 'made a draft worse' : 'missed too many faults';
  return `off: ${name} ${why} in its exam. Results come from the rules and the library, as usual.`;
}

/** A model for the exam, which waits and asks again whenever it has had to give way. */
function patient(spare: SpareTime, { questionMs, pauseMs }: typeof TIMING, signal?: AbortSignal): LanguageModel {
  return {
    async complete(completion) {
      for (;;) {
        try {
          return await spare.complete(completion, questionMs, signal);
        } catch (error) {
          if (!(error instanceof GaveWay)) throw error;
          await pause(pauseMs, undefined, { signal });
        }
      }
    },
  };
}

async function decide(setting: Setting, sit: () => Promise<ExamResult>) {
  if (setting.revise !== 'auto')
    return { isOn: setting.revise === 'on', why: `${setting.revise}, because REVISE says so.` };
  const result = (await rememberedResult(setting)) ?? (await sit());
  return { isOn: result.passed, why: verdict(setting.name, result) };
}

/** Returns at once. Until the model has passed, requests get their drafts. */
export function startRevising(
  setting: Setting,
  inTurn: (asker: Asker) => LanguageModel,
  atOnce: number,
  reporter: Reporter,
  timing = TIMING,
) {
  const spare = spareTime(inTurn, atOnce, timing.revisionMs);
  const stopping = new AbortController();
  const { signal } = stopping;
  let isOn = setting.revise === 'on';

  async function sit() {
    await pause(timing.pauseMs, undefined, { signal });
    return sitAndRemember(setting, patient(spare, timing, signal));
  }
  const decided = decide(setting, sit).then(
    (decision) => {
      isOn = decision.isOn;
      reporter.say(`Revising is ${decision.why}`);
    },
    (error) => {
      if (!signal.aborted)
        reporter.say(`Revising is off until the next start: its exam was cut short. ${safeDescription(error)}`);
    },
  );
  return {
    languageFor: spare.languageFor,
    mayRevise: () => isOn && spare.isFree(),
    decided,
    stop: () => stopping.abort(),
  };
}

/** For the doctor, which has the engine to itself. */
export async function describeRevising(setting: Setting, engine: LanguageModel): Promise<string> {
  const timed: LanguageModel = {
    async complete(completion) {
      const signal = AbortSignal.timeout(TIMING.questionMs);
      return engine.complete({ ...completion, signal }).finally(() => signal.throwIfAborted());
    },
  };
  return (await decide(setting, () => sitAndRemember(setting, timed))).why;
}
