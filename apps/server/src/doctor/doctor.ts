import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Hono } from 'hono';
import type { Config } from '../config';
import type { Engine } from '../engines/engine';
import { openEmbedder, openEngine, usableMemory } from '../engines/open-models';
import { valkeyCounters } from '../http/counters';
import { listen } from '../http/listen';
import { LANGUAGE_MODELS } from '../models/catalogue';
import { Problem, safeDescription } from '../problem';
import { formatSize, type Reporter } from '../reporter';
import { describeRevising } from '../revise/revising';
import { prepareInvitation } from '../school/invitation';
import { checkLongPrompt, checkSchema, measureSpeed } from './engine-checks';

function checkMemory({ model, modelUrl }: Config): string {
  const has = formatSize(usableMemory());
  if (model || modelUrl) return `${has}.`;
  const least = Math.min(...LANGUAGE_MODELS.map(({ memory }) => memory));
  if (usableMemory() >= least) return `${has}, and the smallest listed model needs ${formatSize(least)}.`;
  throw new Problem(`${has} is too little. Use a computer with ${formatSize(least)}, or set MODEL_URL.`);
}

function checkWebApp({ webDir }: Config): string {
  if (existsSync(join(webDir, 'index.html'))) return `it is in ${webDir}.`;
  throw new Problem(`there is none in ${webDir}. Check WEB_DIR, or reinstall.`);
}

async function checkNetwork(config: Config): Promise<string> {
  const { certificate } = await prepareInvitation(config);
  const server = await listen(new Hono(), { ...config, certificate });
  await server.close(0);
  return `port ${server.port} is free${certificate ? ', and the certificate can be used' : ''}.`;
}

/** Tries the parts as a start would, with the same settings. True when every check passes. */
export async function doctor(config: Config, reporter: Reporter): Promise<boolean> {
  let failures = 0;
  async function check(name: string, run: () => string | Promise<string>) {
    try {
      reporter.say(`OK    ${name}: ${await run()}`);
    } catch (error) {
      failures++;
      reporter.say(`FAIL  ${name}: ${safeDescription(error)}`);
    }
  }

  const { valkeyUrl, modelHost } = config;
  let engine = undefined as Engine | undefined;
  await check('Memory', () => checkMemory(config));
  await check('Web app', () => checkWebApp(config));
  await check('Network', () => checkNetwork(config));
  if (valkeyUrl) await check('Valkey', () => valkeyCounters(valkeyUrl).then(() => 'it answers.'));
  await check('Embedding model', () => openEmbedder(config, reporter).then(() => 'it runs.'));
  await check('Language model', async () => {
    engine = await openEngine(config, reporter);
    return `${engine.name} passes a simple test. Text ${modelHost ? `goes to ${modelHost}` : 'stays on this computer'}.`;
  });
  if (engine) {
    const checks = { Speed: measureSpeed, Schema: checkSchema, 'Long prompts': checkLongPrompt };
    for (const [name, run] of Object.entries(checks)) await check(name, () => run(engine!));
    await check('Revising', () => describeRevising({ ...config, name: engine!.name }, engine!));
    await engine.close?.();
  }
  reporter.say(failures === 0 ? '\nEverything works.' : `\nChecks that failed: ${failures}.`);
  return failures === 0;
}
