import type { CallableRequest } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Identifies the caller for rate limits: by IPv4 address, or by /64 prefix, which one IPv6 client controls. */
export function getClientNetwork({ rawRequest }: CallableRequest): string {
  // `rawRequest.ip` is the header's first entry, which the client can forge. Google's front end appends the last.
  const forwardedAddresses = String(rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip);
  const address = forwardedAddresses.slice(forwardedAddresses.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
