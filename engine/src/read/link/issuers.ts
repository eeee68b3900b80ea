import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { rootCertificates } from 'node:tls';
import { webAddress } from './guard.ts';

/** What Node says of a chain that stops short of a trusted root. */
export const INCOMPLETE_CHAIN = ['UNABLE_TO_VERIFY_LEAF_SIGNATURE', 'UNABLE_TO_GET_ISSUER_CERT_LOCALLY'];

const MAX_ISSUERS = 3;
const PEM = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

let systemRoots: Promise<X509Certificate[]> | undefined;

/** Naming any authority for a connection replaces Node's own, the operator's extra ones included. */
async function loadSystemRoots(): Promise<X509Certificate[]> {
  const extra = await readFile(process.env.NODE_EXTRA_CA_CERTS ?? '', 'latin1').catch(() => '');
  return [...rootCertificates, ...(extra.match(PEM) ?? [])].flatMap((pem) => certificateIn(pem) ?? []);
}

/**
 * Fetches the intermediates that a server left out, as browsers do, from the address in each certificate.
 * Returns the authorities to connect with, or null unless signatures lead all the way to a trusted root:
 * a stranger's certificate among the authorities would vouch for anything.
 */
export async function completeChain(
  served: Uint8Array,
  download: (url: URL) => Promise<Uint8Array>,
  trusted?: string[],
): Promise<string[] | null> {
  const roots =
    trusted?.map((pem) => new X509Certificate(pem)) ?? (await (systemRoots ??= loadSystemRoots()));
  const issuers: X509Certificate[] = [];
  let last = certificateIn(served);
  while (last && issuers.length < MAX_ISSUERS) {
    const url = webAddress(/^CA Issuers - URI:(http.+)$/m.exec(last.infoAccess ?? '')?.[1] ?? '');
    const issuer = url && certificateIn(await download(url));
    if (!issuer || !isSignedBy(last, issuer)) return null;
    issuers.push(issuer);
    if (roots.some((root) => isSignedBy(issuer, root))) return [...roots, ...issuers].map(String);
    last = issuer;
  }
  return null;
}

const isSignedBy = (subject: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

function certificateIn(encoded: Uint8Array | string): X509Certificate | null {
  try {
    return new X509Certificate(encoded);
  } catch {
    return null;
  }
}
