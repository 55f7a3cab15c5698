import ipaddr from 'ipaddr.js';

/** The key of per-address limits: an IPv4 address, or the /64 that one IPv6 subscriber controls. */
export function getClientNetwork(ip: string): string {
  // A trusted proxy can forward a value that is not an address, such as "unknown".
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
