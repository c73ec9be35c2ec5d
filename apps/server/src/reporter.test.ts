import { expect, it } from 'vitest';
import { createReporter } from './reporter';

function progressLines(isTTY) {
  let text = '';
  const reporter = createReporter({ isTTY, write: (more) => (text += more) });
  for (let done = 0; done <= 1000; done++) reporter.progress('Downloading', done * 2e6, 2e9);
  return text.trimEnd().split('\n');
}

it('redraws one line on a terminal, and writes a line a tenth to a log', () => {
  expect(progressLines(true)).toHaveLength(1);
  expect(progressLines(false)).toHaveLength(11);
  expect(progressLines(false)[5]).toBe('  Downloading [##########----------] 50% of 2.0 GB');
});
