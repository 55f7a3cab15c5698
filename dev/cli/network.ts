import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getErrorCode, SetupError } from '../setup-error.ts';

export const LOOPBACK_HOST = '127.0.0.1';
export const WILDCARD_HOST = '0.0.0.0';

/**
 * Returns `port` if it is free, or an ephemeral port if `port` is 0. Otherwise throws an error that
 * names `variableName`, the environment variable that sets the port.
 */
export async function resolvePort(
  host: string,
  port: number,
  variableName: string,
): Promise<number> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const code = String(getErrorCode(error));
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the process that uses it, or set ${variableName} to another port`
        : `Port ${port} cannot be opened (${code}). Set ${variableName} to another port`,
    );
  }
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  // Expo's own override, for a computer with several network interfaces.
  const configuredHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME?.trim();
  if (configuredHost) return configuredHost;
  const externalInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!externalInterface) {
    throw new SetupError('LAN=1 needs an IPv4 network interface. Join a network, or unset LAN');
  }
  return externalInterface.address;
}
