// How tablets on the school's network find the server and are let in.
import { networkInterfaces } from 'node:os';
import { joinLink } from '@inclusive/core/generation/join-link';
import { renderUnicodeCompact } from 'uqr';
import type { Config } from '../config';
import { AUTHORITY_PATH } from '../http/plain-http';
import { Problem } from '../problem';
import { hostOf, isLoopback } from './addresses';
import { ownCertificate, schoolCertificate, type Certificate } from './certificate';
import { keptJoinCode } from './join-code';

export interface Invitation {
  joinCode?: string;
  certificate?: Certificate;
  /** What to print, once the port is known. */
  describe(port: number): string;
}

function nameOnNetwork({ publicUrl, host }: Config): string {
  if (publicUrl) return hostOf(publicUrl);
  if (host !== '0.0.0.0' && host !== '::') return host;
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new Problem('This computer is not on a network. Connect it, or start without --lan.');
  return found.address;
}

const trustAdvice = (address: string, fingerprint: string) =>
  [
    'This server made its own certificate, which tablets do not trust until they are told to.',
    'Until then a browser shows a warning and cannot keep the app for offline use, and the native app cannot connect.',
    `Install ${address}${AUTHORITY_PATH} on each (see docs/school.md), checking that its SHA-256 fingerprint is`,
    fingerprint,
  ].join('\n');

/** Two rows to a line, so that it fits a terminal, and in fixed colours, since a light theme would invert it. */
const qrCode = (link: string) => renderUnicodeCompact(link, { border: 2 }).replace(/.+/g, '\x1b[97;40m$&\x1b[0m');

async function onSchoolNetwork(config: Config, joinCode: string): Promise<Invitation> {
  const name = nameOnNetwork(config);
  const certificate = await (config.tls ? schoolCertificate(config.tls, name) : ownCertificate(config.dataDir, name));
  function describe(port: number) {
    const address = config.publicUrl ?? `https://${name.includes(':') ? `[${name}]` : name}:${port}`;
    const link = joinLink(address, joinCode);
    const trust = certificate.authority ? `\n${trustAdvice(address, certificate.authority.fingerprint256)}\n` : '';
    return `${trust}\n${qrCode(link)}\nOn a tablet, scan this or open ${link}\nAnyone with the link can use the server, so keep it within the school.`;
  }
  return { joinCode, certificate, describe };
}

export async function prepareInvitation(config: Config): Promise<Invitation> {
  const isShared = config.lan || config.proxies > 0 || !isLoopback(config.host);
  const joinCode = config.joinCode ?? (isShared ? await keptJoinCode(config.dataDir) : undefined);
  if (!joinCode) return { describe: () => '' };
  if (config.lan) return onSchoolNetwork(config, joinCode);
  // A code that the school set stays out of logs, which are often collected from servers behind a proxy.
  const link = joinLink(config.publicUrl ?? 'https://YOUR-PROXY', config.joinCode ? 'YOUR-JOIN-CODE' : joinCode);
  return { joinCode, describe: () => `\nThis is plain HTTP, for a proxy that serves HTTPS. Tablets join at ${link}` };
}
