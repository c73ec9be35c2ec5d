// The link in the server's QR code. The code is in the fragment, which a browser never sends, so no proxy logs it.
const CODE = '[\\w-]{16,128}';
const ADDRESS = 'https?://(?:[\\w.-]+|\\[[\\da-f:]+\\])(?::\\d{1,5})?(?:/[\\w./~-]*?)??';
const LINK = new RegExp(`^(${ADDRESS})(?:/join#(${CODE})|/)?$`, 'i');

export const JOIN_CODE = new RegExp(`^${CODE}$`);

export const joinLink = (address: string, code: string) => `${address}/join#${code}`;

/** Reads a join link, or a server's address alone. */
export function readJoinLink(text: string): { address: string; code?: string } | undefined {
  const [, address, code] = LINK.exec(text.trim()) ?? [];
  return address ? { address, code } : undefined;
}
