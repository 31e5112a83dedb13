import ipaddr from 'ipaddr.js';

/** What one subscriber holds: an IPv4 address, or a whole IPv6 /64. */
export function networkOf(address: string): string {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? `${parsed.parts.slice(0, 4).join(':')}/64` : parsed.toString();
}

/** Widens an IPv6 network from `networkOf` to its /48, all of which one customer can have for the asking. */
export function siteOf(network: string): string {
  return network.endsWith('/64') ? `${network.split(':', 3).join(':')}/48` : network;
}

export function isPublicAddress(address: string): boolean {
  return ipaddr.isValid(address) && ipaddr.process(address).range() === 'unicast';
}
