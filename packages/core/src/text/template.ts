/** Fills each `{slot}` in one pass, so a value is never read as a pattern or a slot. Unknown slots stay. */
export function fill(template: string, values: Readonly<Record<string, string | number | undefined>>): string {
  return template.replace(/\{(\w+)\}/g, (slot, key: string) =>
    Object.hasOwn(values, key) ? String(values[key] ?? slot) : slot,
  );
}
