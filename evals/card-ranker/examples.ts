import { readdirSync, readFileSync } from 'node:fs';

export interface Example {
  lesson: string;
  /** The right cards. Any other card that is proposed counts as wrong. */
  cards: Map<string, 'central' | 'right'>;
}

/**
 * The model-written, model-labelled lessons in `lessons/`. Each follows a line "%% lesson", and its right cards
 * follow "%% cards", marked "* " when central and "+ " otherwise.
 */
export function examples(): Example[] {
  const folder = new URL('lessons/', import.meta.url);
  return readdirSync(folder)
    .sort()
    .flatMap((file) =>
      readFileSync(new URL(file, folder), 'utf8')
        .split(/^%% lesson\r?\n/m)
        .slice(1),
    )
    .map((example) => {
      const [lesson = '', cards = ''] = example.split(/^%% cards$/m);
      const marked = [...cards.matchAll(/^([*+]) (.+)/gm)];
      return { lesson, cards: new Map(marked.map(([, mark, text]) => [text!, mark === '*' ? 'central' : 'right'])) };
    });
}
