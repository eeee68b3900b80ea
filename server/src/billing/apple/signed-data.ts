import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { notVouchedFor } from '../store-api.ts';

// Apple's root vouches for much else; these extensions mark the certificates that sign for the App Store.
const APP_STORE_SIGNER = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_AUTHORITY = '1.2.840.113635.100.6.2.1';

const certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const Header = z.object({ x5c: z.tuple([certificate, certificate, certificate]) });
const Dated = z.object({ signedDate: z.number() });

const isIssuedBy = (subject: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && subject.issuer === issuer.subject && subject.verify(issuer.publicKey);

const isMarked = ({ raw }: X509Certificate, oid: string) =>
  AsnConvert.parse(raw, Certificate).tbsCertificate.extensions?.some(({ extnID }) => extnID === oid);

const wasValid = ({ validFrom, validTo }: X509Certificate, at: number) =>
  Date.parse(validFrom) <= at && at <= Date.parse(validTo);

/** The payload of a JWS that the App Store signed, under the root with this SHA-256 fingerprint. */
export async function readSigned(jws: string, rootSha256: string): Promise<unknown> {
  try {
    const { x5c } = Header.parse(decodeProtectedHeader(jws));
    const [leaf, intermediate, root] = x5c;
    const payload = decodeJwt(jws);
    // Dates are checked as of signing, because a receipt outlives the certificate that signed it.
    const { signedDate } = Dated.parse(payload);
    const isAppStore =
      root.fingerprint256.replaceAll(':', '') === rootSha256 &&
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      isMarked(intermediate, DEVELOPER_RELATIONS_AUTHORITY) &&
      isMarked(leaf, APP_STORE_SIGNER) &&
      x5c.every((each) => wasValid(each, signedDate));
    if (isAppStore && (await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] }))) return payload;
  } catch {
    // Malformed and badly signed data get the same answer as a foreign chain.
  }
  throw notVouchedFor('This was not signed by the App Store.');
}
