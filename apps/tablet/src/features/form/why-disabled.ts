import { listOf } from '@inclusive/core/text/words';
import type { FieldProblem } from '@inclusive/core/tools/inputs';

/** What stands between the form and Generate, or nothing. */
export function whyDisabled(problems: readonly FieldProblem[], online: boolean): string | undefined {
  if (!online) return 'Needs a connection';
  const labels = (missing: boolean) =>
    listOf(problems.filter((problem) => problem.missing === missing).map(({ label }) => `“${label}”`));
  const [missing, wrong] = [labels(true), labels(false)];
  return [missing && `Still needed: ${missing}`, wrong && `Check ${wrong}`].filter(Boolean).join('. ') || undefined;
}
