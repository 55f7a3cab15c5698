import { isIPv4 } from 'node:net';

export function isLoopback(url: string): boolean {
  const { hostname } = new URL(url);
  return isIPv4(hostname) ? hostname.startsWith('127.') : ['localhost', '[::1]'].includes(hostname);
}

/** This machine, a private IPv4 network, or a bare name such as a container's. */
export function isPrivate(url: string): boolean {
  const { hostname } = new URL(url);
  const pattern = isIPv4(hostname) ? /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./ : /^[\w-]+$/;
  return isLoopback(url) || pattern.test(hostname);
}
