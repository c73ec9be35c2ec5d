import { TLSSocket } from 'node:tls';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { Certificate } from '../school/certificate';
import { refuse } from './failure';

export const AUTHORITY_PATH = '/school-certificate.crt';

const explanation = (secure: string, isSelfMade: boolean) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Inclusive Classroom</title>
      <body
        style="margin: auto; padding: 24px; max-width: 680px; font: 20px/1.45 sans-serif; background: #f7f3ea; color: #25302e"
      >
        <h1>This address needs https</h1>
        <p>Without it, other people on the network could read what you type, and the app could not save your work.</p>
        <p>Scan your school’s QR code, or go to <a href="${secure}">${secure}</a>.</p>
        ${
          isSelfMade &&
          html`<h2>For whoever sets up this tablet</h2>
            <p>
              This server made its own certificate, so the browser warns about it until you
              <a href="${AUTHORITY_PATH}">install the certificate</a> and trust it. First check that its fingerprint is
              the one that the server shows when it starts.
            </p>`
        }
      </body>
    </html>`;

/** Where the server has HTTPS, plain HTTP from another computer gets only an explanation and the certificate. */
export function httpsOnly({ authority }: Certificate, publicUrl?: string) {
  const app = new Hono<{ Bindings: HttpBindings }>();
  if (authority) {
    const headers = { 'Content-Type': 'application/x-x509-ca-cert' };
    app.get(AUTHORITY_PATH, (c) => c.body(new Uint8Array(authority.raw), 200, headers));
  }
  return app.use(async (c, next) => {
    if (c.env.incoming.socket instanceof TLSSocket || c.get('caller').network === undefined) return next();
    const secure = publicUrl ?? `https://${new URL(c.req.url).host}`;
    if (c.req.path.startsWith('/api/')) return refuse(c, 'forbidden', `This server needs HTTPS. Use ${secure}.`);
    return c.html(explanation(secure, authority !== undefined), 403);
  });
}
