import { followerOf } from '@inclusive/core/edit/follow';
import { PART_OF_LESSON_NOTE } from '@inclusive/core/edit/lesson-parts';
import { unseenVersion, wordingOf } from '@inclusive/core/edit/spares';
import { FailureError, type Failure } from '@inclusive/core/generation/failure';
import { withDraftKept } from '@inclusive/core/generation/keep-draft';
import { prepareRequest, withNamesBack } from '@inclusive/core/generation/request';
import { generateWhole } from '@inclusive/core/generation/whole-result';
import { readDoc } from '@inclusive/core/shapes/read';
import { writeDoc } from '@inclusive/core/shapes/write';
import type { ToolDef } from '@inclusive/core/tools/tool';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Generation } from '../../data/generation';
import type { NewGeneration } from '../../data/generations';
import { useSettings, useStore } from '../../data/hooks';
import { deviceRegion } from '../../platform/region';
import { STARTING, withEvent, type Progress } from './progress';
import { useServer } from './useServer';

/** A checked form, ready to send. */
export type Submission = Omit<NewGeneration, 'tool'> & { schoolwork?: boolean; isPart?: boolean };

// The server's failures arrive as FailureErrors, so anything else came from the database.
const failureOf = (error: unknown): Failure => (error instanceof FailureError ? error.failure : { kind: 'storage' });

/** One visit to a tool: at most one request under way, and the versions of one result. */
export function useGenerate(tool: ToolDef, unsaved?: Generation) {
  const server = useServer();
  const { generations, pupilNames } = useStore();
  const { ageBand } = useSettings();
  const [versions, setVersions] = useState(unsaved ? [unsaved] : []);
  const [shownId, show] = useState(unsaved?.id);
  const [unchanged, setUnchanged] = useState(false);
  /** Each version's wording as it arrived, before any edit. */
  const arrived = useRef<string[]>([]);
  const [progress, setProgress] = useState<Progress>();
  const [failure, setFailure] = useState<Failure>();
  const running = useRef<AbortController>(undefined);
  const revision = useRef<AbortController>(undefined);
  const failedId = useRef<string>(undefined);

  // A row that cannot be dropped now is dropped the next time the app starts.
  const drop = useCallback(
    (id: string | undefined) => void (id && generations.discard(id).catch(() => undefined)),
    [generations],
  );

  async function prepare({ inputs, activity, schoolwork }: Submission) {
    const context = { age: tool.mode === 'teacher' ? ageBand : undefined, region: deviceRegion() };
    return prepareRequest(tool, inputs, await pupilNames.guard(), { activity, context, schoolwork });
  }

  async function run({ submission, signal }: { submission: Submission; signal: AbortSignal }) {
    const { schoolwork: _, isPart, ...form } = submission;
    const { request, swap } = await prepare(submission);
    drop(failedId.current);
    const { id } = await generations.create({ tool, ...form });
    revision.current = new AbortController();
    const service = withDraftKept(withNamesBack(server, swap), revision.current.signal);
    try {
      const markdown = await generateWhole(service, tool, request, {
        signal,
        onEvent: (event) => !signal.aborted && setProgress((shown) => shown && withEvent(shown, event)),
      });
      const answer = readDoc(markdown);
      const onShow = versions.map(({ outputMarkdown }) => wordingOf(readDoc(outputMarkdown)));
      const follow = followerOf(tool, form.inputs);
      const doc =
        unseenVersion(answer, [...arrived.current, ...onShow], follow) ?? unseenVersion(answer, onShow, follow);
      if (!doc) return void drop(id);
      if (!signal.aborted) arrived.current.push(wordingOf(doc));
      const notes = isPart ? [...doc.notes, PART_OF_LESSON_NOTE] : doc.notes;
      return await generations.finish(id, writeDoc({ ...doc, notes }));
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

  /** Resolves with the new result, or with nothing if it failed, was cancelled, came out the same or was a second tap. */
  async function start(submission: Submission): Promise<Generation | undefined> {
    if (running.current) return undefined;
    const { signal } = (running.current = new AbortController());
    setFailure(undefined);
    setUnchanged(false);
    setProgress(STARTING);
    try {
      const made = await mutateAsync({ submission, signal });
      if (signal.aborted) return undefined;
      if (made) {
        setVersions((earlier) => [...earlier, made]);
        show(made.id);
      } else setUnchanged(versions.length > 0);
      return made;
    } catch (error) {
      if (!signal.aborted) setFailure(failureOf(error));
      return undefined;
    } finally {
      if (!signal.aborted) stop();
    }
  }

  const dropVersions = () => versions.forEach(({ id }) => drop(id));
  // A teacher's result stays until it is discarded, so that closing the app loses nothing.
  const onLeave = useEffectEvent(() => tool.mode === 'student' && dropVersions());
  useEffect(() => () => void onLeave(), []);
  useEffect(
    () => () => {
      running.current?.abort();
      drop(failedId.current);
    },
    [drop],
  );

  return {
    result: versions.find(({ id }) => id === shownId),
    versions,
    show,
    unchanged,
    progress,
    failure,
    prepare,
    start,
    cancel: stop,
    keepDraft: () => revision.current?.abort(),
    /** Shows a change to a version, such as a new title. */
    update(changed: Generation) {
      setVersions((all) => all.map((each) => (each.id === changed.id ? changed : each)));
      setUnchanged(false);
    },
    dismissFailure: () => setFailure(undefined),
    close() {
      stop();
      dropVersions();
      setVersions([]);
      arrived.current = [];
      setFailure(undefined);
    },
  };
}

export type GenerateSession = ReturnType<typeof useGenerate>;
