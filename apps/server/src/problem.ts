/** A failure whose message names the cause and the cure. It never holds a request's content, so it may be shown and logged. */
export class Problem extends Error {
  override name = 'Problem';
}

/** All that may be said of any error. Other libraries' messages can quote their input, so only their kind is given. */
export function safeDescription(error: unknown): string {
  if (error instanceof Problem) return error.message;
  if (!(error instanceof Error)) return 'unknown error';
  const { code } = (error.cause ?? error) as { code?: unknown };
  return typeof code === 'string' && /^[A-Z0-9_]+$/.test(code) ? code : error.name;
}
