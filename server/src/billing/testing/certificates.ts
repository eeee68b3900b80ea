import 'reflect-metadata';
import { createHash, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

export const mark = (oid, value = ASN1_NULL) => new Extension(oid, false, value);

async function issue(name, issuer, { curve = 'P-384', ca = true, marks = [], ...changes }) {
  const keys = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve: curve }, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2045-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [new BasicConstraintsExtension(ca), ...marks],
    ...changes,
  });
  return { certificate, privateKey: keys.privateKey, der: certificate.toString('base64') };
}

/** A chain shaped like the App Store's, but for the changes asked of each certificate. */
export async function makeChain(changes = {}) {
  const root = await issue('Test root', undefined, { ...changes.root });
  const intermediate = await issue('Test intermediate', root, {
    marks: [mark('1.2.840.113635.100.6.2.1')],
    ...changes.intermediate,
  });
  const leaf = await issue('Test signer', intermediate, {
    curve: 'P-256',
    ca: false,
    marks: [mark('1.2.840.113635.100.6.11.1')],
    ...changes.leaf,
  });
  const x5c = [leaf.der, intermediate.der, root.der];
  return {
    x5c,
    rootSha256: createHash('sha256').update(root.der, 'base64').digest('hex').toUpperCase(),
    sign: (payload, header) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.privateKey),
  };
}
