import type { GenerateEvent } from '@inclusive/core/generation/wire';
import type { Section } from '@inclusive/core/shapes/doc';
import { withoutPhoto } from '@inclusive/core/shapes/photo';

/** A result on its way: what the server last said it was doing, and the items finished so far. */
export interface Progress {
  message: string;
  sections: Section[];
  /** The server has sent a whole draft, and is revising it. */
  hasDraft?: boolean;
}

export const STARTING: Progress = { message: 'Waiting for the server', sections: [] };

export function withEvent(progress: Progress, event: GenerateEvent): Progress {
  const { sections, hasDraft } = progress;
  if (event.type === 'progress') return { message: event.message, sections, hasDraft: hasDraft || !!event.draft };
  if (event.type === 'replace') {
    const revised = { ...event.section, items: event.items.map(withoutPhoto) };
    return { ...progress, sections: sections.map((each) => (each.heading === revised.heading ? revised : each)) };
  }
  const [head, item] = [event.section, withoutPhoto(event.item)];
  const last = sections[sections.length - 1];
  return {
    ...progress,
    sections:
      last?.heading === head.heading
        ? [...sections.slice(0, -1), { ...last, items: [...last.items, item] }]
        : [...sections, { ...head, items: [item] }],
  };
}
