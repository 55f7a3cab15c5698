/** The origin of a server address. Anything but HTTPS is refused, as tokens and tracks go there. */
export function secureOrigin(address: string | undefined): string {
  if (!address?.toLowerCase().startsWith('https://')) {
    throw new Error(`The server's address must start with https://, and is "${address ?? ''}"`);
  }
  return new URL(address).origin;
}
