import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BYTE_COUNT = 8;

/** Returns the IPv4 address, or the /64 prefix of an IPv6 one: a subscriber owns a whole /64. */
export function getClientNetwork({ ip }: { ip?: string }): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTE_COUNT).join('.');
}
