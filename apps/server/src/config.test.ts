import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { readConfig } from './config';

it('listens on loopback with the real models by default, and takes an empty variable as unset', () => {
  expect(readConfig({ PORT: '', MODEL: '' }, [])).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    lan: false,
    model: undefined,
  });
});

it('tidies addresses and folders', () => {
  const env = {
    MODEL_URL: 'http://localhost:1/v1/',
    ALLOWED_ORIGINS: 'https://A.example/, http://b.example:81',
    INIT_CWD: '/school',
    MODELS_DIR: 'm',
  };
  expect(readConfig(env, [])).toMatchObject({
    modelUrl: 'http://localhost:1/v1',
    allowedOrigins: ['https://a.example', 'http://b.example:81'],
    modelsDir: resolve('/school/m'),
  });
});

it.each([
  ['PORT', 'eighty'],
  ['REVISE', 'yes'],
  ['PORT', '70000'],
  ['THREADS', '0'],
  ['MODEL_URL', 'http://localhost:1'],
  ['MODEL_URL', 'localhost:1/v1'],
  ['ALLOWED_ORIGINS', '*'],
  ['JOIN_CODE', 'short'],
  ['PUBLIC_URL', 'http://tools.school.example'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfig({ [name]: value }, [])).toThrow(new RegExp(`^${name} must`));
});

it('refuses settings that make no sense apart', () => {
  expect(() => readConfig({ VALKEY_URL: 'redis://127.0.0.1' }, [])).toThrow(/needs JOIN_CODE/);
  expect(() => readConfig({ TLS_CERT: 'cert.pem' }, ['--lan'])).toThrow(/together/);
  expect(() => readConfig({ TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }, [])).toThrow(/--lan/);
});

it('reads --demo, and refuses anything else', () => {
  expect(readConfig({}, []).demo).toBeUndefined();
  expect(readConfig({}, ['--demo']).demo).toBe('ok');
  expect(readConfig({}, ['--demo=refusal']).demo).toBe('refusal');
  for (const arg of ['--demo=maybe', '--dem', 'demo']) expect(() => readConfig({}, [arg])).toThrow(/Usage/);
});
