// The only module that reads the environment and the command line.
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { JOIN_CODE } from '@inclusive/core/generation/join-link';
import { STAND_IN_MODES } from '@inclusive/core/generation/stand-in';
import envPaths from 'env-paths';
import * as v from 'valibot';
import { Problem } from './problem';
import { hostOf, isLoopback } from './school/addresses';

const USER_FOLDERS = envPaths('inclusive-classroom', { suffix: '' });

export const USAGE = `Usage: inclusive-classroom [options]   (in a checkout: npm start -- [options])

  --lan                      Serve tablets on the school network over HTTPS, and show a QR code
  --demo[=${STAND_IN_MODES.join('|')}]  Use the labelled stand-in, with no models
  doctor                     Check memory, model and engine, and measure speed
  --help                     Show this

Other settings are environment variables: see docs/server.md.`;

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
  HOST: v.optional(v.string()),
  PUBLIC_URL: v.optional(webAddress(/^https:\/\/[^/]+$/, 'must be an address such as https://tools.school.example')),
  TLS_CERT: v.optional(v.string()),
  TLS_KEY: v.optional(v.string()),
  JOIN_CODE: v.optional(v.pipe(v.string(), v.regex(JOIN_CODE, 'must be 16 to 128 letters, digits and hyphens'))),
  DATA_DIR: v.optional(v.string(), USER_FOLDERS.data),
  PROXIES: v.optional(wholeNumber(0, 5), '0'),
  ADDRESS_LIMIT: v.optional(wholeNumber(1, 1_000_000), '3000'),
  VALKEY_URL: v.optional(v.pipe(v.string(), v.regex(/^rediss?:\/\/./, 'must start with redis:// or rediss://'))),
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
  REVISE: v.optional(v.picklist(['auto', 'on', 'off'], 'must be auto, on or off'), 'auto'),
  MODELS_DIR: v.optional(v.string(), USER_FOLDERS.cache),
  HF_ENDPOINT: v.optional(webAddress(/./, 'must be an address that starts with https://'), 'https://huggingface.co'),
  MODEL_WAIT: v.optional(wholeNumber(0, 180), '12'),
  // One core is left for the embedder and the routes. The engine's threads stall badly when they must share.
  THREADS: v.optional(wholeNumber(1, 256), String(Math.max(1, availableParallelism() - 1))),
});

const argumentsSchema = v.object({
  values: v.object({
    demo: v.optional(v.picklist(STAND_IN_MODES)),
    lan: v.optional(v.boolean(), false),
    help: v.optional(v.boolean(), false),
  }),
  positionals: v.strictTuple([v.optional(v.literal('doctor'))]),
});

function readArguments(args: string[]) {
  try {
    const parsed = parseArgs({
      args: args.map((arg) => (arg === '--demo' ? '--demo=ok' : arg)),
      options: { demo: { type: 'string' }, lan: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
      allowPositionals: true,
    });
    const { values, positionals } = v.parse(argumentsSchema, parsed);
    return { ...values, doctor: positionals[0] === 'doctor' };
  } catch {
    throw new Problem(`"${args.join(' ')}" is not an option.\n\n${USAGE}`);
  }
}

function checkTogether(env: v.InferOutput<typeof environmentSchema>, lan: boolean): void {
  if (!env.TLS_CERT !== !env.TLS_KEY) throw new Problem('TLS_CERT and TLS_KEY must be set together.');
  if (env.TLS_CERT && !lan) throw new Problem('TLS_CERT is used only with --lan. Add that option, or unset it.');
  if (env.VALKEY_URL && !env.JOIN_CODE) throw new Problem('VALKEY_URL needs JOIN_CODE, the same on every replica.');
}

export type Config = ReturnType<typeof readConfig>;

export function readConfig(environment = process.env, args = process.argv.slice(2)) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = v.safeParse(environmentSchema, given, { abortPipeEarly: true });
  if (!parsed.success) {
    throw new Problem(parsed.issues.map((issue) => `${issue.path?.[0].key} ${issue.message}.`).join('\n'));
  }
  const env = parsed.output;
  const options = readArguments(args);
  checkTogether(env, options.lan);
  const path = (given: string) => resolve(env.INIT_CWD, given);
  const publicUrl = env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin;
  const modelHost = env.MODEL_URL && !options.demo ? hostOf(env.MODEL_URL) : undefined;
  return {
    ...options,
    port: env.PORT,
    host: env.HOST ?? (options.lan ? '0.0.0.0' : '127.0.0.1'),
    publicUrl,
    allowedOrigins: publicUrl ? [publicUrl, ...env.ALLOWED_ORIGINS] : env.ALLOWED_ORIGINS,
    tls: env.TLS_CERT && env.TLS_KEY ? { cert: path(env.TLS_CERT), key: path(env.TLS_KEY) } : undefined,
    joinCode: env.JOIN_CODE,
    dataDir: path(env.DATA_DIR),
    proxies: env.PROXIES,
    addressLimit: env.ADDRESS_LIMIT,
    valkeyUrl: env.VALKEY_URL,
    isReplica: env.VALKEY_URL !== undefined,
    workingDir: resolve(env.INIT_CWD),
    webDir: path(env.WEB_DIR),
    modelsDir: path(env.MODELS_DIR),
    model: env.MODEL,
    modelUrl: env.MODEL_URL,
    /** Set only when people's text goes on to another computer. */
    modelHost: modelHost && !isLoopback(modelHost) ? modelHost : undefined,
    modelApiKey: env.MODEL_API_KEY,
    modelWaitSeconds: env.MODEL_WAIT,
    revise: env.REVISE,
    hub: env.HF_ENDPOINT,
    threads: env.THREADS,
  };
}
