import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader, type ProtectedHeaderParameters } from 'jose';

// DER encodings of the extension ids that mark Apple's receipt signer (1.2.840.113635.100.6.11.1) and its
// issuer (1.2.840.113635.100.6.2.1). Developers hold other certificates under the same root.
const SIGNER_EXTENSION = Buffer.from('060a2a864886f76364060b01', 'hex');
const ISSUER_EXTENSION = Buffer.from('060a2a864886f76364060201', 'hex');

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: number): boolean {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo);
}

/** The root in `x5c` is the sender's claim, so the chain is checked against `root` instead. */
function verifyChain(
  { x5c = [] }: ProtectedHeaderParameters,
  root: X509Certificate,
): [signer: X509Certificate, issuer: X509Certificate] {
  const [signer, issuer] = x5c.slice(0, 2).map(der => new X509Certificate(Buffer.from(der, 'base64')));
  if (!signer || !issuer || x5c.length !== 3) {
    throw new Error(`x5c has ${x5c.length} certificates, expected 3`);
  }
  if (!isIssuedBy(signer, issuer) || !isIssuedBy(issuer, root)) {
    throw new Error('x5c does not lead to the configured root certificate');
  }
  if (!signer.raw.includes(SIGNER_EXTENSION) || !issuer.raw.includes(ISSUER_EXTENSION)) {
    throw new Error('x5c is not a chain for App Store receipts');
  }
  return [signer, issuer];
}

/** Returns the payload of a JWS that the App Store signed. Rejects for any other. */
export async function verifyAppleSignature(jws: string, root: X509Certificate): Promise<unknown> {
  const [signer, issuer] = verifyChain(decodeProtectedHeader(jws), root);
  const { payload } = await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  const claims: { signedDate: number } = JSON.parse(Buffer.from(payload).toString());
  // A restored transaction can be older than the lifetime of the certificate that signed it.
  if (![signer, issuer, root].every(certificate => isValidAt(certificate, claims.signedDate))) {
    throw new Error(`a certificate was not valid at signedDate ${claims.signedDate}`);
  }
  return claims;
}
