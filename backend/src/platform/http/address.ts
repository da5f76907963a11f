import type {IncomingMessage} from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyaddr from 'proxy-addr';

/** Who is asking, for rate limits. One IPv6 customer holds a whole /64, so that counts as one address. */
export function addressOf(request: IncomingMessage, proxyHops: number): string {
  const text = proxyaddr(request, (_, hop) => hop < proxyHops);
  if (!ipaddr.isValid(text)) {
    return 'unknown';
  }
  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
