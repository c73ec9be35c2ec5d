// Warns, and never fails: fresh scores need the real model, which CI does not run.
import { existsSync, readFileSync } from 'node:fs';
import { fingerprint, SCORES } from './fingerprint';

const isFresh = existsSync(SCORES) && JSON.parse(readFileSync(SCORES, 'utf8')).fingerprint === fingerprint();

console.log(
  isFresh
    ? 'evals/scores.json is up to date.'
    : `Warning: evals/scores.json was not made from the present prompts and library. Run "npm run eval -- --save".`,
);
