import { Language } from '@contract';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { i18n } from './language';
import './index';

const features = join(__dirname, '../features');
for (const file of readdirSync(features, { recursive: true })) {
  if (file.endsWith(join('strings', 'index.ts'))) require(join(features, file));
}

const placeholdersIn = (language) =>
  Object.entries(i18n.getDataByLanguage(language)).flatMap(([feature, strings]) =>
    Object.entries(strings).map(([key, text]) => [feature, key, text.match(/{{\w+}}/g)?.sort()]),
  );

test.each(Language.options.slice(1))('%s fills in the same values as English', (language) => {
  expect(placeholdersIn(language)).toEqual(placeholdersIn('en'));
});

test("a listing's words are never read as a template", () => {
  const name = '{{name}} $t(fine) <b>&';
  expect(i18n.t('knownRetailer', { ns: 'verdict', name })).toBe(`Known retailer: ${name}`);
});
