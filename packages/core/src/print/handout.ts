import type { Section } from '../shapes/doc';

/** A page of its own may be handed to a pupil. A table is a record for staff. */
export const isHandout = ({ ownPage = false, shape }: Section): boolean => ownPage && shape !== 'table';

function boardTitle({ items }: Section): string {
  const labels = items.map(({ label = '' }) => label);
  if (labels.every((label) => /^\d+$/.test(label))) return 'My steps';
  return labels.every(Boolean) ? 'My plan' : 'My cards';
}

/** These two headings tell staff what a section is, and mean nothing to a child. Any other is the teacher's choice. */
export function handoutTitle(section: Section): string {
  if (section.heading === 'Script') return 'My plan';
  return section.heading === 'Words and pictures' ? boardTitle(section) : section.heading;
}
