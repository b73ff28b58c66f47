import { KeyObject, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import jsonwebtoken from 'jsonwebtoken';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate(subject, issuer, extensions) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      serialNumber: '01',
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions,
    },
    webcrypto,
  );
  return { subject, keys, der: Buffer.from(certificate.rawData) };
}

/** A root, an intermediate and a leaf with the marker extensions of the App Store's signing chain. */
export async function createSigningAuthority() {
  const caExtension = new BasicConstraintsExtension(true, undefined, true);
  const root = await issueCertificate('CN=Test Root', null, [caExtension]);
  const intermediate = await issueCertificate('CN=Test Intermediate', root, [
    caExtension,
    new Extension(INTERMEDIATE_OID, false, DER_NULL),
  ]);
  const leaf = await issueCertificate('CN=Test Leaf', intermediate, [
    new Extension(LEAF_OID, false, DER_NULL),
  ]);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      jsonwebtoken.sign(
        { signedDate: Date.UTC(2027, 0, 1), ...payload },
        KeyObject.from(leaf.keys.privateKey),
        {
          algorithm: 'ES256',
          noTimestamp: true,
          header: { x5c },
        },
      ),
  };
}
