// What the server decides about a request before any drafting.
import type { Inputs, ToolDef } from '../tools/tool';
import { typedText } from '../tools/typed-text';
import { declinedRequestNote } from './declined';
import { classifiesAsHarm, type TextEmbedder } from './harm-classifier';
import { describesSignsOfHarm, showsSignsOfHarm } from './harm-rules';

export const SAFEGUARDING_NOTE =
  'Some of what you wrote may be a sign of harm. Follow your safeguarding procedure now, before using anything below.';

/** Both nets on a pupil's words, or the rules alone when there is no embedder to hand. */
export async function mayShowHarm(text: string, embedder?: TextEmbedder): Promise<boolean> {
  return showsSignsOfHarm(text) || (embedder !== undefined && classifiesAsHarm(text, embedder));
}

/** "It is schoolwork" answers an alarm about typed words, never a choice that asks for help. */
export async function needsHelpCard(
  tool: ToolDef,
  inputs: Inputs,
  isSchoolwork = false,
  embedder?: TextEmbedder,
): Promise<boolean> {
  if (tool.mode !== 'student') return false;
  const choseHelp = tool.fields.some(
    (field) =>
      'options' in field &&
      field.options.some((option) => option.opensHelp && [inputs[field.key]].flat().includes(option.value)),
  );
  return choseHelp || (!isSchoolwork && mayShowHarm(typedText(tool, inputs), embedder));
}

/** What a teacher is told above the result. */
export function cautions(tool: ToolDef, typed: string): string[] {
  const safeguarding = tool.safeguarding && describesSignsOfHarm(typed) ? SAFEGUARDING_NOTE : undefined;
  const declined = tool.mode === 'teacher' && !tool.reviewsPractice ? declinedRequestNote(typed) : undefined;
  return [safeguarding, declined].filter((note) => note !== undefined);
}
