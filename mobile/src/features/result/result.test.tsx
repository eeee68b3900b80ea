import { CATEGORY_OF_KIND, FlagKind, Language, SummaryKey } from '@contract';
import { screen } from '@testing-library/react-native';
import { cannedCheck } from '@/api/standIn';
import { summaryIn } from '@/features/verdict';
import { i18n } from '@/i18n/language';
import { device, launch, refuse, tap, withStandIn } from '@/testing/app';

const server = withStandIn();
const shown = (words) => expect(screen.getByText(words)).toBeTruthy();
const absent = (words) => expect(screen.queryByText(words)).toBeNull();

async function open(verdict, changes = {}) {
  const check = { ...cannedCheck(verdict), idempotencyKey: 'key', ...changes };
  server.state.checks = [check];
  await launch(`/result/${check.id}`);
  return check;
}

async function addScreenshot() {
  device.files.set('file:///cache/picked', { width: 1170, height: 2532 });
  device.picked = { uri: 'file:///cache/picked', mimeType: 'image/png' };
  await tap('Add a screenshot');
}
const keptPictures = () => [...device.files.keys()].map((uri) => uri.split('/').at(-1));

test.each(Language.options)('in %s, no two kinds share a title, reason, advice or summary', (language) => {
  const subjects = [...FlagKind.options, ...new Set(Object.values(CATEGORY_OF_KIND))];
  const texts = [
    ...subjects.flatMap((subject) =>
      ['', 'why.', 'do.'].map((part) => i18n.getResource(language, 'verdict', part + subject)),
    ),
    ...SummaryKey.options.map((summaryKey) => summaryIn(language, { summaryKey, summaryParams: {} })),
  ];
  expect(texts.filter((text, index) => !text || texts.indexOf(text) !== index)).toEqual([]);
});

test("a flag shows its kind's title and advice, with its category and severity", async () => {
  await open('dont_buy');
  ["A payment you can't undo", /^Send nothing/, 'Unprotected payment', 'High risk'].forEach(shown);
});

test('what a later server adds falls back on the category and the English summary', async () => {
  const { flags, seen } = cannedCheck('check_first');
  await open('check_first', {
    summary: 'Something new is wrong.',
    summaryKey: 'new',
    notSeen: ['new'],
    flags: [{ ...flags[0], kind: 'new' }],
    seen: [...seen, { ...seen[0], kind: 'new' }],
  });
  ['Something new is wrong.', 'Pressure tactic', /^Take your time/, 'Linen duvet set'].forEach(shown);
});

test('a fine result shows what was read and what was not, and can copy its link', async () => {
  const { url } = await open('fine');
  ['Enamel stovetop kettle', '£34.00', '£39.00'].forEach(shown);
  expect(screen.getAllByText('Not shown')).toHaveLength(3);
  absent("We don't know this shop");
  absent(/can be strangers/);
  await tap('Copy link');
  expect(device.clipboard.text).toBe(url);
});

test.each([
  [{ knownRetailer: null }, ["We don't know this shop", /^Pay by card or PayPal/, /checkout's ways to pay/]],
  [{ isMarketplace: true }, [/sellers can be strangers/, /the seller's messages/]],
  [{ notSeen: ['company_details'] }, [/the shop's footer/]],
])('a fine result with %j says what is still unknown', async (changes, words) => {
  await open('fine', changes);
  words.forEach(shown);
});

test.each([null, '2020-01-01T00:00:00.000Z'])(
  'a check open until %s offers no addition',
  async (openUntil) => {
    await open('fine', { openUntil });
    shown('Looks fine to buy');
    absent('Add a screenshot');
  },
);

test('an added screenshot changes the verdict in place, with no quota', async () => {
  server.state.me.quota.freeLeft = 0;
  await open('fine');
  await addScreenshot();
  shown("Don't buy here");
  shown('Screenshot added. The verdict has changed.');
  expect([server.callsTo('POST /checks'), keptPictures()]).toEqual([[], ['key']]);
});

test("a screenshot added after another device's is kept under its own number", async () => {
  const check = await open('fine');
  check.pictureCount = 2;
  await addScreenshot();
  expect(keptPictures()).toEqual(['key.2']);
});

test('a refused addition says why, and leaves the result as it was', async () => {
  const { id } = await open('fine');
  refuse(`POST /checks/${id}/pictures`, 409, { code: 'check_closed' });
  await addScreenshot();
  shown(/takes no more screenshots/);
  shown('Your check is unchanged, and this cost nothing.');
  await tap('Back');
  shown('Looks fine to buy');
});
