import { readFileSync } from 'node:fs';
import { createSecureContext, Server as TlsServer } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../command.ts';
import type { Settings } from '../settings/settings.ts';

/** Returns undefined behind a proxy. Throws if the certificate and key are not a valid pair. */
export function readCertificate({ tls }: Settings): { cert: Buffer; key: Buffer } | undefined {
  if (!tls) return undefined;
  try {
    const certificate = { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new OperatorError(`Cannot load TLS_CERT_FILE and TLS_KEY_FILE: ${String(error)}`);
  }
}

/** Applies a renewed certificate to new connections and keeps the open ones. */
export function reloadCertificate({ server, log }: FastifyInstance, settings: Settings): void {
  try {
    const certificate = readCertificate(settings);
    if (!certificate || !(server instanceof TlsServer)) return;
    server.setSecureContext(certificate);
    log.info('Reloaded the certificate');
  } catch (error) {
    log.error({ err: error }, 'Certificate reload failed; the previous certificate stays in use');
  }
}
