import { readRequest } from '../generation/read-request';
import { withShortfallNoted } from '../generation/whole-result';
import type { GenerateReply, GenerationService } from '../generation/wire';
import { cautions, needsHelpCard } from '../safety/screen';
import { writeDoc } from '../shapes/write';
import type { Inputs, ToolDef } from '../tools/tool';
import { typedText } from '../tools/typed-text';
import { oneLine } from '../text/words';
import { compose } from './compose';
import { createKit, type Kit } from './kit';
import type { Models } from './models';
import { UnusableInput, type Plan } from './plan';

/** Each tool's server-only half sits beside its form, so the app never bundles it. */
async function loadDrafter(tool: ToolDef): Promise<(inputs: Inputs, kit: Kit) => Promise<Plan>> {
  return (await import(`../tools/${tool.id}/draft.ts`)).draft;
}

const rejected = (code: string, message: string): GenerateReply => ({ text: '', status: 'error', code, message });

/** Read, draft and check, for every tool. `notes` go above each result. Rejects only when a model fails. */
export function createComposer(models: Models, notes: readonly string[] = []): GenerationService {
  return {
    async generate(request, { signal, onEvent } = {}) {
      const checked = readRequest(request);
      if (!checked.ok) return rejected(checked.code, checked.message);
      const { tool } = checked;
      const typed = typedText(tool, checked.inputs);
      const progress = (message: string) => onEvent?.({ type: 'progress', message });
      const { context, activity } = request;
      const kit = createKit(models, { context, activity, signal, onAsk: () => progress('Choosing the words') });
      if (await needsHelpCard(tool, checked.inputs, request.schoolwork, kit))
        return { text: '', status: 'refused', reason: 'help' };
      progress('Reading');
      try {
        const plan = await (await loadDrafter(tool))(checked.inputs, kit);

        const doc = await compose(plan, { mode: tool.mode, source: oneLine(typed), onEvent });
        if (doc.sections.length === 0) return { text: '', status: 'refused' };
        const noted = { ...doc, notes: [...new Set([...notes, ...cautions(tool, typed), ...doc.notes])] };
        return { text: writeDoc(withShortfallNoted(noted, tool.outputSections(checked.inputs))), status: 'ok' };
      } catch (error) {
        if (error instanceof UnusableInput) return rejected('unusable-input', error.message);
        throw error;
      }
    },
  };
}
