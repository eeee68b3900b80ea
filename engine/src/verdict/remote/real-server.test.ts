import { expect, test, vi } from 'vitest';
import { engineSettings, parseSettings } from '../../settings.ts';
import { conclude, openModel } from '../index.ts';
import { ModelServer, remoteJudge } from './index.ts';
import { Opinion } from './prompt.ts';
import { DEMAND, shop } from './testing/listings.ts';

const { TEST_JUDGE_URL: url, TEST_JUDGE_MODEL: model } = process.env;
/** This tests the protocol, so any model will do, however slow or poor. */
const patienceMs = 600_000;

test.runIf(url)('a real model server answers within the schema', { timeout: 2 * patienceMs }, async () => {
  const server = new ModelServer({ url, model, patienceMs });
  const ask = vi.spyOn(server, 'ask');
  const judge = remoteJudge(await openModel(parseSettings(engineSettings, process.env), 2), server);
  const listing = shop(`<p>Größe: 22 cm [new]</p><p>${DEMAND}</p>`);

  const { verdict, flags } = conclude(listing, await judge.weigh(listing));

  expect(ask).toHaveResolvedWith(expect.schemaMatching(Opinion));
  expect(verdict).toBe('dont_buy');
  expect(flags[0].evidenceText).toContain('Western Union');
});
