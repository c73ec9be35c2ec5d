import ipaddr from 'ipaddr.js';

/** A URL's host as a certificate or a socket writes it, without the brackets of IPv6. */
export const hostOf = (url: string) => new URL(url).hostname.replace(/[[\]]/g, '');

export const isLoopback = (host: string) =>
  host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');

/** One IPv6 device can take any address in its /64, so those count as one. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return String(parsed.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/64`) : parsed);
}
