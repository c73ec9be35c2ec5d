// What the server decides about a request before any drafting.
import type { Inputs, ToolDef } from '../tools/tool';
import { typedText } from '../tools/typed-text';
import { declinedRequestNote } from './declined';
import { describesSignsOfHarm, showsSignsOfHarm } from './harm-rules';

export const SAFEGUARDING_NOTE =
  'Some of what you wrote may be a sign of harm. Follow your safeguarding procedure now, before using anything below.';

export async function needsHelpCard(tool: ToolDef, inputs: Inputs, isSchoolwork = false): Promise<boolean> {
  const choseHelp = tool.fields.some(
    (field) =>
      'options' in field &&
      field.options.some((option) => option.opensHelp && [inputs[field.key]].flat().includes(option.value)),
  );
  return tool.mode === 'student' && (choseHelp || (!isSchoolwork && showsSignsOfHarm(typedText(tool, inputs))));
}

/** What a teacher is told above the result. */
export function cautions(tool: ToolDef, typed: string): string[] {
  const safeguarding = tool.safeguarding && describesSignsOfHarm(typed) ? SAFEGUARDING_NOTE : undefined;
  const declined = tool.mode === 'teacher' ? declinedRequestNote(typed) : undefined;
  return [safeguarding, declined].filter((note) => note !== undefined);
}
