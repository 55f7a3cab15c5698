import { writeFile } from 'node:fs/promises';
import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** Writes a new self-signed certificate for 127.0.0.1 and its key. Returns the certificate's PEM. */
export async function writeCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  await writeFile(TLS_CERT_FILE, cert);
  await writeFile(TLS_KEY_FILE, key);
  return cert;
}
