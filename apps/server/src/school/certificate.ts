import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { generate } from 'selfsigned';
import { Problem, safeDescription } from '../problem';
import { kept } from './kept';

const DAY_MS = 86_400_000;
/** Apple's devices refuse a certificate that lasts more than 825 days. */
const DAYS_VALID = 800;
const RENEW_DAYS_BEFORE = 14;
const CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

export interface Certificate {
  key: string;
  cert: string;
  /** What a device installs to trust a certificate that this server made. */
  authority?: X509Certificate;
}

const covers = (certificate: X509Certificate, name: string) =>
  (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name, { subject: 'never' })) !== undefined;

const daysLeft = (certificate: X509Certificate) => (Date.parse(certificate.validTo) - Date.now()) / DAY_MS;

export async function schoolCertificate(files: { cert: string; key: string }, name: string): Promise<Certificate> {
  let pair: Certificate;
  try {
    pair = { cert: await readFile(files.cert, 'utf8'), key: await readFile(files.key, 'utf8') };
    createSecureContext(pair);
  } catch (error) {
    throw new Problem(
      `TLS_CERT and TLS_KEY cannot be used (${safeDescription(error)}). They must be PEM files: a certificate and its own key, with no passphrase.`,
    );
  }
  const certificate = new X509Certificate(pair.cert);
  if (daysLeft(certificate) < 0) throw new Problem(`TLS_CERT expired on ${certificate.validTo}. Renew it.`);
  if (!covers(certificate, name)) {
    throw new Problem(
      `TLS_CERT is for ${certificate.subjectAltName ?? 'no address'}, not ${name}. Set PUBLIC_URL to the address that it is for.`,
    );
  }
  return pair;
}

/** The authority's key is never stored, so a tablet that trusts it cannot later be fooled about any other site. */
async function makeBundle(name: string): Promise<string> {
  const common = {
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - DAY_MS),
    notAfterDate: new Date(Date.now() + DAYS_VALID * DAY_MS),
  };
  const today = new Date().toISOString().slice(0, 10);
  const authority = await generate([{ name: 'commonName', value: `Inclusive Classroom authority ${today}` }], {
    ...common,
    extensions: [
      { name: 'basicConstraints', cA: true, pathLenConstraint: 0, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  const server = await generate([{ name: 'commonName', value: 'Inclusive Classroom server' }], {
    ...common,
    ca: { key: authority.private, cert: authority.cert },
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'keyUsage', digitalSignature: true, keyEncipherment: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [isIP(name) ? { type: 7, ip: name } : { type: 2, value: name }] },
    ],
  });
  return [server.private, server.cert, authority.cert].join('\n');
}

/** Kept until the address changes or it nears its end, since every tablet must trust a new one afresh. */
export async function ownCertificate(dataDir: string, name: string): Promise<Certificate> {
  const stillGood = (bundle: string) => {
    const [server, authority] = bundle.match(CERTIFICATE) ?? [];
    const certificate = server && authority && new X509Certificate(server);
    return !!certificate && covers(certificate, name) && daysLeft(certificate) > RENEW_DAYS_BEFORE;
  };
  const bundle = await kept(dataDir, 'certificate.pem', () => makeBundle(name), stillGood);
  const [cert, authority] = bundle.match(CERTIFICATE)!;
  return { key: bundle, cert, authority: new X509Certificate(authority!) };
}
