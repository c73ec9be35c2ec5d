import { writePrompt } from '../generation/prompt';
import { readRequest } from '../generation/read-request';
import { withShortfallNoted } from '../generation/whole-result';
import type { GenerateOptions, GenerateReply, GenerationService } from '../generation/wire';
import { choosePicture } from '../pictures/choose';
import { cautions, needsHelpCard, SAFEGUARDING_NOTE } from '../safety/screen';
import type { Doc } from '../shapes/doc';
import { writeDoc } from '../shapes/write';
import type { Inputs, ToolDef } from '../tools/tool';
import { typedText } from '../tools/typed-text';
import { oneLine } from '../text/words';
import { compose, type Drafted } from './compose';
import { createKit, type Kit } from './kit';
import type { Models } from './models';
import { UnusableInput, type Plan } from './plan';
import { regionalWording } from './regional/regional';
import { revise } from './revise/revise';

/** Each tool's server-only half sits beside its form, so the app never bundles it. */
async function loadDrafter(tool: ToolDef): Promise<(inputs: Inputs, kit: Kit) => Promise<Plan>> {
  return (await import(`../tools/${tool.id}/draft.ts`)).draft;
}

const rejected = (code: string, message: string): GenerateReply => ({ text: '', status: 'error', code, message });

interface Work extends GenerateOptions {
  tool: ToolDef;
  inputs: Inputs;
  kit: Kit;
  /** A result as it is sent. */
  written: (doc: Doc) => string;
}

/** The checked result, with the pipeline's own notes. */
async function resultOf({ tool, inputs, kit, written, signal, onEvent }: Work, models: Models): Promise<Doc> {
  const { mode, cardCountKey } = tool;
  const typed = typedText(tool, inputs);
  const wording = regionalWording(kit.context.region, typed);
  const notes = cautions(tool, typed);
  const plan = await (await loadDrafter(tool))(inputs, kit);
  const revised = (drafted: readonly Drafted[], draft: Doc) =>
    revise(drafted, {
      model: models.language,
      mode,
      // The title says which of a lesson's activities the draft is for.
      task: `${writePrompt(tool, inputs)}\n\nTitle: ${plan.title}`,
      typed,
      cardCount: cardCountKey ? Number(inputs[cardCountKey]) : undefined,
      wording,
      pictureFor: (text) => choosePicture(kit, text),
      signal,
      onAsk: () => onEvent?.({ type: 'progress', message: 'Reading it over', draft: written(draft) }),
    });
  const mayRevise = models.mayRevise && !notes.includes(SAFEGUARDING_NOTE);
  return compose(
    { ...plan, notes: [...new Set([...notes, ...(plan.notes ?? [])])] },
    { mode, source: oneLine(typed), wording, onEvent, ...(mayRevise && { revise: revised }) },
  );
}

/** Read, draft, check and revise, for every tool. `notes` go above each result. Rejects only when a model fails. */
export function createComposer(models: Models, notes: readonly string[] = []): GenerationService {
  return {
    async generate(request, { signal, onEvent } = {}) {
      const checked = readRequest(request);
      if (!checked.ok) return rejected(checked.code, checked.message);
      const { tool, inputs } = checked;
      const progress = (message: string) => onEvent?.({ type: 'progress', message });
      const { context, activity } = request;
      const kit = createKit(models, { context, activity, signal, onAsk: () => progress('Choosing the words') });
      if (await needsHelpCard(tool, inputs, request.schoolwork, kit))
        return { text: '', status: 'refused', reason: 'help' };
      progress('Reading');
      const written = (doc: Doc) =>
        writeDoc(withShortfallNoted({ ...doc, notes: [...notes, ...doc.notes] }, tool.outputSections(inputs)));
      try {
        const doc = await resultOf({ tool, inputs, kit, written, signal, onEvent }, models);
        if (doc.sections.length === 0) return { text: '', status: 'refused' };
        return { text: written(doc), status: 'ok' };
      } catch (error) {
        if (error instanceof UnusableInput) return rejected('unusable-input', error.message);
        throw error;
      }
    },
  };
}
