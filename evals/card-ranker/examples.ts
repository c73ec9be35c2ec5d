import { readdirSync, readFileSync } from 'node:fs';

export interface Example {
  lesson: string;
  /** The right cards, by their `labelKey`. Any other card that is proposed counts as wrong. */
  cards: Map<string, 'central' | 'right'>;
}

/** A label holds for a card that differs only in its articles. */
export const labelKey = (card: string): string => card.toLowerCase().replace(/\b(?:the|an?|your) /g, '');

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
      return {
        lesson,
        cards: new Map(marked.map(([, mark, text]) => [labelKey(text!), mark === '*' ? 'central' : 'right'])),
      };
    });
}
