import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { users } from '../db/schema.ts';
import { recordSubscription } from '../billing/subscriptions.ts';
import { testStore } from '../billing/test-store.ts';
import { newAddress, secretsIn } from '../testing/mailbox.ts';
import { SCREENSHOT } from '../testing/shop.ts';
import { outcome, Shopper, tally, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';

const folder = mkdtempSync(join(tmpdir(), 'trust-check-test-'));
const [WEB_DIR, MAIL_DIR] = [join(folder, 'web'), join(folder, 'mail')];
mkdirSync(WEB_DIR);
writeFileSync(join(WEB_DIR, 'index.html'), '<title>The app</title>');
writeFileSync(join(WEB_DIR, 'app.js'), 'start()');
writeFileSync(join(folder, 'private.txt'), 'private');
afterAll(() => rm(folder, { recursive: true }));

const signUpFrom = (url, address) =>
  new Shopper(url).call('POST', '/auth/anonymous', { headers: { 'x-forwarded-for': address } });
const navigation = { headers: { accept: 'text/html,*/*' } };

describe('a server with the web build, behind a trusted proxy', () => {
  const world = useTestServer('embedded', {
    WEB_DIR,
    MAIL_DIR,
    SMTP_URL: '',
    TRUST_PROXY: 'loopback',
    SIGNUPS_PER_HOUR: '8',
    OPERATOR_NAME: 'Smith & <b>Sons</b>',
    SUPPORT_EMAIL: 'help@trust.example',
  });
  const get = (path, options) => new Shopper(world.url).call('GET', path, options);

  test('is healthy', async () => {
    expect((await get('/health')).body).toEqual({ status: 'ok' });
  });

  test('describes its API', async () => {
    const { openapi, paths } = (await get('/openapi.json')).body;
    expect(openapi).toMatch(/^3\./);
    const { requestBody, responses, parameters } = paths['/checks'].post;
    expect(requestBody.content['application/json'].schema.required).toEqual(['url']);
    expect(requestBody.content['multipart/form-data'].schema.properties.image.items.format).toBe('binary');
    expect(parameters).toMatchObject([{ in: 'header', name: 'idempotency-key', required: false }]);
    expect(responses[200].content['application/json'].schema.properties.verdict.enum).toContain('dont_buy');
    expect(responses['4XX'].content['application/json'].schema.required).toEqual(['code', 'message']);
  });

  test('serves the app’s files, and the app itself for any navigation', async () => {
    expect((await get('/app.js')).body).toBe('start()');
    for (const path of ['/', '/history', '/result/1'])
      expect((await get(path, navigation)).body).toContain('The app');
    expect(outcome(await get('/missing.js'))).toBe('404 not_found');
    expect((await get('/..%2fprivate.txt')).body).toHaveProperty('code');
    expect(outcome(await get('/me', navigation))).toBe('401 unauthorized');
  });

  test('the mailed link’s page offers the app and the browser, in the reader’s language', async () => {
    const { body } = await get('/auth/open', { headers: { 'accept-language': 'nl, de-CH;q=0.8' } });
    expect(body).toContain('href="trustcheck://sign-in?token=">App öffnen');
    expect(body).toContain('href="/sign-in#token="');
  });

  test('the legal pages name the operator, as text', async () => {
    for (const page of ['terms', 'privacy']) {
      expect((await get(`/legal/${page}`)).body).toContain('Smith &#38; &#60;b&#62;Sons');
    }
    expect((await get('/legal/delete-account')).body).toContain('mailto:help@trust.example');
  });

  test.each([
    ['?lang=es', 'de', 'es'],
    ['?lang=fr', '', 'fr'],
    ['?lang=<b>&lang=nl', 'de-AT', 'de'],
    ['', 'nl', 'en'],
  ])('the legal pages for %j in a %j browser are in %s', async (query, browser, language) => {
    const pages = await times(3, (index) =>
      get(`/legal/${['terms', 'privacy', 'delete-account'][index]}${query}`, {
        headers: { 'accept-language': browser },
      }),
    );
    const account = { en: 'account', es: 'cuenta', de: 'Konto', fr: 'compte' }[language];
    for (const { body } of pages)
      expect(body).toMatch(new RegExp(`<html lang="${language}">.*<p>[^<]*${account}`, 's'));
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'takes a call that names %s but has no body',
    async (type) => {
      const options = { headers: { 'content-type': type } };
      const { body: session } = await new Shopper(world.url).call('POST', '/auth/anonymous', options);
      expect(outcome(await new Shopper(world.url, session).call('DELETE', '/account', options))).toBe('204');
    },
  );

  test('names the field that is wrong', async () => {
    const shopper = await world.signUp();
    expect((await shopper.sendReceipt('x', { store: 'cash' })).body).toMatchObject({
      code: 'invalid_request',
      message: expect.stringMatching(/^store: /),
    });
    const broken = { body: '{', headers: { 'content-type': 'application/json' } };
    expect(outcome(await shopper.call('POST', '/auth/magic-link', broken))).toBe('400 invalid_request');
  });

  test.each([
    ['an IPv4 client, whatever it claims itself', (n) => `192.0.2.${n}, 198.51.100.1`],
    ['an IPv4 client on any port', (n) => `198.51.100.2:${4000 + n}`],
    ['an IPv6 network', (n) => `2001:db8:1:2::${n}`],
  ])('limits sign-ups for %s', async (_name, address) => {
    const answers = await times(10, (n) => signUpFrom(world.url, address(n)));
    expect(tally(answers)).toEqual({ 200: 8, '429 rate_limited': 2 });
    expect(outcome(await signUpFrom(world.url, '203.0.113.9'))).toBe('200');
    expect(JSON.stringify(world.logs)).not.toContain('TRUST_PROXY');
  });

  test('writes mail to a folder, and logs nothing about people or listings', async () => {
    const [shopper, email] = [await (await world.signUp()).subscribe('secret-receipt'), newAddress()];
    const firstToken = shopper.token;
    const { body: check } = await shopper.check(world.shop.link('/dont-buy'));
    await shopper.check(SCREENSHOT);
    await shopper.check(world.shop.link('/gone'));
    await signUpFrom(world.url, '203.0.113.77');
    await shopper.askForMail(email);
    const [file] = await readdir(MAIL_DIR);
    const { link, token, code } = secretsIn(await readFile(join(MAIL_DIR, file), 'utf8'));
    expect(link).toBe(`${world.url}/auth/open#token=${token}`);
    await get(`/auth/open?token=${token}`);
    await get(`/nowhere/${token}`);

    // The database's own error quotes the query's values.
    await world.db.execute(sql`alter table ${users} add constraint broken check (email is null)`);
    expect(outcome(await shopper.verify({ code }))).toBe('500 internal');
    await world.db.execute(sql`alter table ${users} drop constraint broken`);
    expect(outcome(await shopper.verify({ code }))).toBe('200');

    expect(world.logs).toContainEqual(
      expect.objectContaining({ msg: 'request', route: '/checks', status: 422 }),
    );
    expect(world.logs.find(({ msg }) => msg === 'request failed').err.cause.code).toBe('23514');
    const log = JSON.stringify(world.logs.filter(({ msg }) => !msg.startsWith('Server listening')));
    const quotes = check.flags.map(({ evidenceText }) => evidenceText);
    const secrets = [
      firstToken,
      shopper.token,
      token,
      `"${code}"`,
      email,
      'secret-receipt',
      check.summary,
      ...quotes,
    ];
    for (const secret of [...secrets, '127.0.0.1', '203.0.113.77', '/dont-buy'])
      expect(log).not.toContain(secret);
  });
});

describe('a server as an operator first starts it', () => {
  const world = useTestServer('embedded', { BILLING: '', SMTP_URL: '', SIGNUPS_PER_HOUR: '3' });

  test('refuses test receipts, and ignores test purchases made earlier', async () => {
    const shopper = await world.signUp();
    expect(outcome(await shopper.sendReceipt('free please'))).toBe('400 invalid_receipt');
    const earlier = await testStore(world.clock.now).verify('earlier');
    await recordSubscription(world.db, earlier, world.clock.now(), {
      userId: shopper.userId,
      restore: false,
    });
    expect((await shopper.me()).entitlement.status).toBe('none');
  });

  test('says that sign-in is not set up, and has no app to serve', async () => {
    const shopper = await world.signUp();
    expect((await shopper.askForMail(newAddress())).body.reason).toBe('no_mail');
    expect(outcome(await shopper.call('GET', '/history', navigation))).toBe('404 not_found');
    expect((await shopper.call('GET', '/auth/open')).body).not.toContain('/sign-in#');
  });

  test('does not believe a forwarded address', async () => {
    world.clock.advance({ minutes: 61 });
    const answers = await times(5, (n) => signUpFrom(world.url, `203.0.113.${n}`));
    expect(tally(answers)).toEqual({ 200: 3, '429 rate_limited': 2 });
    expect(world.logs.filter(({ msg }) => msg.includes('TRUST_PROXY'))).toMatchObject([{ level: 'warn' }]);
  });
});
