// One press of Generate, timed, with the app's own rule for a retry.
import { FailureError, failureMessage, type Failure } from '@inclusive/core/generation/failure';
import { buildRequest } from '@inclusive/core/generation/request';
import { generateWhole } from '@inclusive/core/generation/whole-result';
import type { GenerateReply, GenerateRequest, GenerationService } from '@inclusive/core/generation/wire';
import type { Doc } from '@inclusive/core/shapes/doc';
import { readDoc } from '@inclusive/core/shapes/read';
import type { Inputs, ToolDef } from '@inclusive/core/tools/tool';
import { BUSY } from '../apps/server/src/engines/turns';

/** The progress message that comes with each call of the language model. */
const ASKING_THE_MODEL = 'Choosing the words';

export interface Attempt {
  /** What the app would show. */
  doc?: Doc;
  failure?: { kind: Failure['kind']; message: string };
  /** The server gave every section, or the exact number of cards, with no patching by the app. */
  isWhole: boolean;
  seconds: number;
  firstItemSeconds?: number;
  modelCalls: number;
  sawPlace?: boolean;
  wasToldBusy?: boolean;
}

export const stopAfter = (seconds: number) =>
  seconds === Infinity ? undefined : AbortSignal.timeout(Math.ceil(seconds * 1000));

/** A reply is whole when the app would not ask again. */
async function isWholeReply(tool: ToolDef, request: GenerateRequest, reply: GenerateReply): Promise<boolean> {
  let requests = 0;
  const replay = { generate: async () => (requests++, reply) };
  return generateWhole(replay, tool, request).then(
    () => requests === 1,
    () => false,
  );
}

/** Rejects only when the server cannot be reached or the signal aborts. */
export async function attempt(
  service: GenerationService,
  tool: ToolDef,
  inputs: Inputs,
  signal?: AbortSignal,
): Promise<Attempt> {
  const request = buildRequest(tool, inputs);
  const result: Attempt = { isWhole: false, seconds: 0, modelCalls: 0 };
  const started = performance.now();
  const elapsed = () => (performance.now() - started) / 1000;
  const watched: GenerationService = {
    async generate() {
      const reply = await service.generate(request, {
        signal,
        onEvent(event) {
          if (event.type === 'item') result.firstItemSeconds ??= elapsed();
          if (event.type !== 'progress') return;
          if (event.message === ASKING_THE_MODEL) result.modelCalls++;
          if (event.message === BUSY.message) result.wasToldBusy = true;
          if (event.place) result.sawPlace = true;
        },
      });
      result.seconds = elapsed();
      result.isWhole = await isWholeReply(tool, request, reply);
      return reply;
    },
  };
  try {
    result.doc = readDoc(await generateWhole(watched, tool, request));
  } catch (error) {
    if (!(error instanceof FailureError)) throw error;
    const { kind } = error.failure;
    result.failure = { kind, message: kind === 'help' ? 'The help card is shown.' : failureMessage(error.failure) };
  }
  return result;
}
