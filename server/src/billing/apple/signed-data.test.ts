import { SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { readSettings } from '../../settings.ts';
import { makeChain, mark } from '../testing/certificates.ts';
import { readSigned } from './signed-data.ts';

const payload = { signedDate: Date.parse('2024-06-01'), productId: 'any' };
const refused = (reading) => expect(reading).rejects.toMatchObject({ body: { code: 'invalid_receipt' } });
const [ours, foreign] = await Promise.all([makeChain(), makeChain()]);

test('what a trusted chain signed is read, also after its certificate has run out', async () => {
  const chain = await makeChain({ leaf: { notAfter: new Date('2024-06-02') } });
  expect(await readSigned(await chain.sign(payload), chain.rootSha256)).toEqual(payload);
});

test('by default no root but Apple’s is trusted', async () => {
  const { APPLE_ROOT_SHA256 } = readSettings({});
  expect(APPLE_ROOT_SHA256).toMatch(/^63343ABF\w{48}653E9179$/);
  await refused(readSigned(await ours.sign(payload), APPLE_ROOT_SHA256));
});

const SIGNER_OID_BYTES = Buffer.from('060a2a864886f76364060b01', 'hex');

test.each([
  ['a signer without the App Store’s mark', { leaf: { marks: [] } }],
  ['a signer with the mark inside another extension', { leaf: { marks: [mark('1.2.3', SIGNER_OID_BYTES)] } }],
  ['an intermediate without its mark', { intermediate: { marks: [] } }],
  ['an intermediate that is no authority', { intermediate: { ca: false } }],
  ['a signer that names another issuer', { leaf: { issuer: 'CN=Someone else' } }],
  ['a signer that had run out', { leaf: { notAfter: new Date('2024-05-31') } }],
  ['a signer not yet valid', { leaf: { notBefore: new Date('2024-06-02') } }],
  ['an intermediate that had run out', { intermediate: { notAfter: new Date('2024-05-31') } }],
  ['a root that had run out', { root: { notAfter: new Date('2024-05-31') } }],
])('a chain with %s is refused', async (_, changes) => {
  const chain = await makeChain(changes);
  await refused(readSigned(await chain.sign(payload), chain.rootSha256));
});

async function withAnotherPayload() {
  const [header, , signature] = (await ours.sign(payload)).split('.');
  const [, body] = (await ours.sign({ ...payload, productId: 'better' })).split('.');
  return [header, body, signature].join('.');
}

test.each([
  ['a foreign chain', () => foreign.sign(payload)],
  ['a foreign chain under our root', () => foreign.sign(payload, { x5c: foreign.x5c.with(2, ours.x5c[2]) })],
  ['a foreign signer in our chain', () => foreign.sign(payload, { x5c: ours.x5c.with(0, foreign.x5c[0]) })],
  ['our chain with a foreign signature', () => foreign.sign(payload, { x5c: ours.x5c })],
  ['a short chain', () => ours.sign(payload, { x5c: ours.x5c.slice(0, 2) })],
  ['certificates that are none', () => ours.sign(payload, { x5c: ['AAAA', 'AAAA', 'AAAA'] })],
  ['a changed payload', withAnotherPayload],
  ['no signing date', () => ours.sign({ productId: 'any' })],
  ['no signature', () => new UnsecuredJWT(payload).encode()],
  [
    'the certificate used as a shared secret',
    () =>
      new SignJWT(payload).setProtectedHeader({ alg: 'HS256', x5c: ours.x5c }).sign(Buffer.from(ours.x5c[0])),
  ],
  ['plain text', () => 'a receipt'],
])('%s is refused', async (_, make) => {
  await refused(readSigned(await make(), ours.rootSha256));
});
