import { KeyObject, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function createCertificate(subject, { issuer, isAuthority, extensionId }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter: new Date(Date.now() + YEAR_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(extensionId ? [new Extension(extensionId, false, DER_NULL)] : []),
    ],
  });
  return { certificate, keys };
}

export function createRoot() {
  return createCertificate('CN=Test Root', { issuer: undefined, isAuthority: true, extensionId: undefined });
}

/** Returns a function that signs as the App Store does, with a new chain under `root`. */
export async function createSigner(
  root,
  { extensionId = '1.2.840.113635.100.6.11.1', isIssuerAuthority = true } = {},
) {
  const issuer = await createCertificate('CN=Test Issuer', {
    issuer: root,
    isAuthority: isIssuerAuthority,
    extensionId: '1.2.840.113635.100.6.2.1',
  });
  const signer = await createCertificate('CN=Test Signer', { issuer, isAuthority: false, extensionId });
  const x5c = [signer, issuer, root].map(({ certificate }) => certificate.toString('base64'));
  return (claims: object) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...claims })))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(KeyObject.from(signer.keys.privateKey));
}
