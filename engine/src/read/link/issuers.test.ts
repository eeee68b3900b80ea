import 'reflect-metadata';
import { KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as x509 from '@peculiar/x509';
import { expect, test, vi } from 'vitest';
import { failureOf, serveLoopback } from '../../testing/loopback.ts';
import { fetchLink } from './index.ts';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY_MS = 86_400_000;

async function issue(name, { by, issuerUrl, isAuthority = true, daysLeft = 1 } = {}) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${by?.name ?? name}`,
    notBefore: new Date(Date.now() - 9 * DAY_MS),
    notAfter: new Date(Date.now() + daysLeft * DAY_MS),
    publicKey: keys.publicKey,
    signingKey: (by?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(isAuthority),
      ...(isAuthority ? [] : [new x509.SubjectAlternativeNameExtension([{ type: 'dns', value: name }])]),
      ...(issuerUrl ? [new x509.AuthorityInfoAccessExtension({ caIssuers: issuerUrl })] : []),
    ],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { name, keys, key, pem: certificate.toString('pem'), der: Buffer.from(certificate.rawData) };
}

const root = await issue('Test root');

/** A shop whose certificate comes from the last of `issuers`, each of which is published on loopback. */
async function serveShop(
  makeIssuers,
  { sendsChain = false, allowsIssuers = true, namesRoot = true, ...leaf } = {},
) {
  const published = {};
  const repository = await serveLoopback(published);
  const issuers = await makeIssuers((index) => repository.url(`/${index}.cer`));
  issuers.forEach(({ der }, index) => (published[`/${index}.cer`] = der));
  const { key, pem } = await issue(leaf.name ?? 'shop.example', {
    ...leaf,
    by: issuers.at(-1),
    issuerUrl: repository.url(`/${issuers.length - 1}.cer`),
    isAuthority: false,
  });
  const cert = [pem, ...(sendsChain ? issuers.map((issuer) => issuer.pem) : [])].join('\n');
  const shop = await serveLoopback({ '/': '<h1>Kettle</h1>' }, { key, cert });
  const onNetworkError = vi.fn();
  const fetching = fetchLink(shop.url('/', 'shop.example'), {
    ...shop.access,
    allowHosts: [...shop.access.allowHosts, ...(allowsIssuers ? repository.access.allowHosts : [])],
    trustedRoots: namesRoot ? [root.pem] : undefined,
    onNetworkError,
  });
  return { fetching, shop, repository, onNetworkError };
}

const oneIssuer = async () => [await issue('Issuer', { by: root })];

test('a whole chain needs no other request', async () => {
  const { fetching, repository } = await serveShop(oneIssuer, { sendsChain: true });
  expect(await fetching).toMatchObject({ kind: 'page' });
  expect(repository.connections()).toBe(0);
});

test('missing intermediates are fetched', async () => {
  const { fetching, repository } = await serveShop(async (urlOf) => {
    const [upper] = await oneIssuer();
    return [upper, await issue('Lower issuer', { by: upper, issuerUrl: urlOf(0) })];
  });
  expect(await fetching).toMatchObject({ kind: 'page' });
  expect(repository.requests.map(({ url }) => url)).toEqual(['/1.cer', '/0.cer']);
});

test('a chain may end at a root that the operator added', async ({ onTestFinished }) => {
  const folder = mkdtempSync(join(tmpdir(), 'roots-'));
  onTestFinished(() => {
    rmSync(folder, { recursive: true });
    vi.unstubAllEnvs();
  });
  writeFileSync(join(folder, 'extra.pem'), root.pem);
  vi.stubEnv('NODE_EXTRA_CA_CERTS', join(folder, 'extra.pem'));
  const { fetching } = await serveShop(oneIssuer, { namesRoot: false });
  expect(await fetching).toMatchObject({ kind: 'page' });
});

test('an intermediate is not fetched from a private address', async () => {
  const { fetching, repository } = await serveShop(oneIssuer, { allowsIssuers: false });
  expect(await failureOf(fetching)).toMatchObject({ reason: 'unreachable' });
  expect(repository.connections()).toBe(0);
});

const UNVERIFIED = 'UNABLE_TO_VERIFY_LEAF_SIGNATURE';

test.each([
  [
    'a root of the shop’s own',
    async (urlOf) => [await issue('Own', { issuerUrl: urlOf(0) })],
    {},
    UNVERIFIED,
  ],
  [
    'an issuer under a root’s name',
    async () => [await issue('Issuer', { by: await issue(root.name) })],
    {},
    UNVERIFIED,
  ],
  [
    'an issuer that is no authority',
    async () => [await issue('a.example', { by: root, isAuthority: false })],
    {},
    UNVERIFIED,
  ],
  [
    'an expired issuer',
    async () => [await issue('Issuer', { by: root, daysLeft: -1 })],
    {},
    'CERT_HAS_EXPIRED',
  ],
  ['an expired certificate', oneIssuer, { daysLeft: -1 }, 'CERT_HAS_EXPIRED'],
  ['another host’s certificate', oneIssuer, { name: 'other.example' }, 'ERR_TLS_CERT_ALTNAME_INVALID'],
])('%s is refused before any request is sent', async (_name, issuers, leaf, code) => {
  const { fetching, shop, onNetworkError } = await serveShop(issuers, leaf);
  expect(await failureOf(fetching)).toMatchObject({ reason: 'unreachable' });
  expect([shop.requests, onNetworkError.mock.calls]).toEqual([[], [[code]]]);
});
