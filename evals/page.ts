import { html, raw } from 'hono/html';

export interface Reading {
  heading: string;
  input: string;
  result: string;
  scores: string;
  /** The plain design's result for the same input. */
  plain?: Reading;
}

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; margin: 2rem; color: #222; background: #fff }
  nav { display: flex; flex-wrap: wrap; gap: 0.25rem 1rem }
  article { display: grid; grid-template-columns: 2fr 3fr 3fr; gap: 0 2rem; border-top: 1px solid #bbb }
  h3 { grid-column: 1 / -1 }
  h4 { margin: 0 0 0.5rem }
  p { color: #555; font-size: 14px }
  pre { font: inherit; margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
  article > pre { max-height: 32rem; overflow: auto; padding: 0.75rem; background: #f4f2ec }
`;

const column = (design: string, { result, scores }: Pick<Reading, 'result' | 'scores'>) =>
  html`<section>
    <h4>${design}</h4>
    <pre>${result}</pre>
    <p>${scores}</p>
  </section>`;

const article = (reading: Reading) =>
  html`<article>
    <h3>${reading.heading}</h3>
    <pre>${reading.input}</pre>
    ${column('This product', reading)}
    ${column('The plain design', reading.plain ?? { result: 'Not run yet.', scores: '' })}
  </article>`;

/** Each input beside its results, tool by tool. The `html` tag escapes every value. */
export const page = (
  title: string,
  tools: readonly { id: string; name: string; readings: readonly Reading[] }[],
): string =>
  String(
    html`<!doctype html>
      <html lang="en">
        <meta charset="utf-8" /><title>${title}</title>
        ${raw(`<style>${STYLE}</style>`)}
        <h1>${title}</h1>
        <nav>${tools.map(({ id, name }) => html`<a href="#${id}">${name}</a>`)}</nav>
        ${tools.map(
          ({ id, name, readings }) =>
            html`<h2 id="${id}">${name}</h2>
              ${readings.map(article)}`,
        )}
      </html>`,
  );
