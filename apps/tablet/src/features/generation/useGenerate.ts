import { FailureError, type Failure } from '@inclusive/core/generation/failure';
import { buildRequest } from '@inclusive/core/generation/request';
import { generateWhole } from '@inclusive/core/generation/whole-result';
import type { ToolDef } from '@inclusive/core/tools/tool';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Generation } from '../../data/generation';
import type { NewGeneration } from '../../data/generations';
import { useSettings, useStore } from '../../data/hooks';
import { deviceRegion } from '../../platform/region';
import { STARTING, withEvent, type Progress } from './progress';
import { useServer } from './useServer';

/** A checked form, ready to send. */
export type Submission = Omit<NewGeneration, 'tool'> & { schoolwork?: boolean };

// The server's failures arrive as FailureErrors, so anything else came from the database.
const failureOf = (error: unknown): Failure => (error instanceof FailureError ? error.failure : { kind: 'storage' });

/** One visit to a tool: at most one request under way, and one result. Whatever is unsaved goes when it ends. */
export function useGenerate(tool: ToolDef) {
  const server = useServer();
  const { generations } = useStore();
  const { ageBand } = useSettings();
  const [result, setResult] = useState<Generation>();
  const [progress, setProgress] = useState<Progress>();
  const [failure, setFailure] = useState<Failure>();
  const running = useRef<AbortController>(undefined);
  const failedId = useRef<string>(undefined);

  // A row that cannot be dropped now is dropped the next time the app starts.
  const drop = useCallback(
    (id: string | undefined) => void (id && generations.discard(id).catch(() => undefined)),
    [generations],
  );

  async function run({ submission, signal }: { submission: Submission; signal: AbortSignal }) {
    const { schoolwork, ...form } = submission;
    const context = { age: tool.mode === 'teacher' ? ageBand : undefined, region: deviceRegion() };
    const request = buildRequest(tool, form.inputs, { activity: form.activity, context, schoolwork });
    drop(failedId.current);
    const { id } = await generations.create({ tool, ...form });
    try {
      const markdown = await generateWhole(server, tool, request, {
        signal,
        onEvent: (event) => !signal.aborted && setProgress((shown) => shown && withEvent(shown, event)),
      });
      return await generations.finish(id, markdown);
    } catch (error) {
      const { kind } = failureOf(error);
      if (kind === 'help') drop(id);
      else await generations.fail((failedId.current = id), kind);
      throw error;
    } finally {
      if (signal.aborted) drop(id);
    }
  }
  const { mutateAsync } = useMutation({ mutationFn: run });

  function stop() {
    running.current?.abort();
    running.current = undefined;
    setProgress(undefined);
  }

  /** Resolves with the new result, or with nothing if it failed, was cancelled or was a second tap. */
  async function start(submission: Submission): Promise<Generation | undefined> {
    if (running.current) return undefined;
    const { signal } = (running.current = new AbortController());
    setFailure(undefined);
    setProgress(STARTING);
    try {
      const made = await mutateAsync({ submission, signal });
      if (signal.aborted) return undefined;
      setResult(made);
      return made;
    } catch (error) {
      if (!signal.aborted) setFailure(failureOf(error));
      return undefined;
    } finally {
      if (!signal.aborted) stop();
    }
  }

  const resultId = result?.id;
  useEffect(() => () => drop(resultId), [drop, resultId]);
  useEffect(
    () => () => {
      running.current?.abort();
      drop(failedId.current);
    },
    [drop],
  );

  return {
    result,
    progress,
    failure,
    start,
    cancel: stop,
    /** Shows a change to the result, such as a new title, unless another result has taken its place. */
    update: (changed: Generation) => setResult((shown) => (shown?.id === changed.id ? changed : shown)),
    dismissFailure: () => setFailure(undefined),
    close() {
      stop();
      setResult(undefined);
      setFailure(undefined);
    },
  };
}

export type GenerateSession = ReturnType<typeof useGenerate>;
