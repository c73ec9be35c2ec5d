// The only module that reads the environment and the command line.
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { STAND_IN_MODES } from '@inclusive/core/generation/stand-in';
import envPaths from 'env-paths';
import * as v from 'valibot';
import { Problem } from './problem';

const USAGE = `Usage: npm start [-- --demo[=${STAND_IN_MODES.join('|')}]]. Other settings are environment variables: see docs/server.md.`;

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(v.string(), v.digits(message), v.transform(Number), v.minValue(min, message), v.maxValue(max, message));
};

const webAddress = (pattern: RegExp, message: string) =>
  v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\/$/, '')),
    v.check((text) => /^https?:\/\/[^@]+$/.test(text) && URL.canParse(text) && pattern.test(text), message),
  );

// npm runs scripts from the project's root, and says in INIT_CWD where the command was typed.
const environmentSchema = v.object({
  INIT_CWD: v.optional(v.string(), '.'),
  PORT: v.optional(wholeNumber(0, 65_535), '8080'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  ALLOWED_ORIGINS: v.pipe(
    v.optional(v.string(), ''),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    v.array(webAddress(/\/\/[^/]+$/, 'must list addresses such as https://tools.school.example, with commas between')),
    v.mapItems((address) => new URL(address).origin),
  ),
  WEB_DIR: v.optional(v.string(), fileURLToPath(new URL('../../tablet/dist', import.meta.url))),
  MODEL: v.optional(v.string()),
  MODEL_URL: v.optional(webAddress(/\/v1$/, 'must be an address that ends in /v1, such as http://127.0.0.1:8081/v1')),
  MODEL_API_KEY: v.optional(v.string()),
  MODELS_DIR: v.optional(v.string(), envPaths('inclusive-classroom', { suffix: '' }).cache),
  HF_ENDPOINT: v.optional(webAddress(/./, 'must be an address that starts with https://'), 'https://huggingface.co'),
  // One core is left for the embedder and the routes. The engine's threads stall badly when they must share.
  THREADS: v.optional(wholeNumber(1, 256), String(Math.max(1, availableParallelism() - 1))),
});

function readDemoMode(args: string[]) {
  try {
    const withValue = args.map((arg) => (arg === '--demo' ? '--demo=ok' : arg));
    const { demo } = parseArgs({ args: withValue, options: { demo: { type: 'string' } } }).values;
    return v.parse(v.optional(v.picklist(STAND_IN_MODES)), demo);
  } catch {
    throw new Problem(`"${args.join(' ')}" is not an option. ${USAGE}`);
  }
}

export type Config = ReturnType<typeof readConfig>;

export function readConfig(environment = process.env, args = process.argv.slice(2)) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = v.safeParse(environmentSchema, given, { abortPipeEarly: true });
  if (!parsed.success) {
    throw new Problem(parsed.issues.map((issue) => `${issue.path?.[0].key} ${issue.message}.`).join('\n'));
  }
  const env = parsed.output;
  return {
    demo: readDemoMode(args),
    port: env.PORT,
    host: env.HOST,
    allowedOrigins: env.ALLOWED_ORIGINS,
    workingDir: resolve(env.INIT_CWD),
    webDir: resolve(env.INIT_CWD, env.WEB_DIR),
    modelsDir: resolve(env.INIT_CWD, env.MODELS_DIR),
    model: env.MODEL,
    modelUrl: env.MODEL_URL,
    modelApiKey: env.MODEL_API_KEY,
    hub: env.HF_ENDPOINT,
    threads: env.THREADS,
  };
}
