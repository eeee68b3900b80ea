import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fetchModel } from './hub.ts';

const weights = 'the weights';
const spec = {
  repo: 'maker/model',
  revision: 'abc123',
  files: [{ name: 'model.bin', sha256: createHash('sha256').update(weights).digest('hex') }],
};

async function hubServing(status, body) {
  const requests = [];
  const hub = createServer((request, response) => {
    requests.push(request.url);
    response.writeHead(status).end(body);
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const MODELS_DIR = mkdtempSync(join(tmpdir(), 'models-'));
  onTestFinished(() => {
    hub.close();
    rmSync(MODELS_DIR, { recursive: true });
  });
  const settings = { MODELS_DIR, HF_ENDPOINT: `http://127.0.0.1:${hub.address().port}/` };
  return { requests, settings, folder: join(MODELS_DIR, 'maker/model') };
}

test('downloads the pinned revision once', async () => {
  const { requests, settings, folder } = await hubServing(200, weights);
  expect(await fetchModel(spec, settings)).toBe(folder);
  await fetchModel(spec, settings);
  expect(readFileSync(join(folder, 'model.bin'), 'utf8')).toBe(weights);
  expect(requests).toEqual(['/maker/model/resolve/abc123/model.bin']);
});

test('replaces a damaged file', async () => {
  const { settings, folder } = await hubServing(200, weights);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'model.bin'), 'the wei');
  await fetchModel(spec, settings);
  expect(readFileSync(join(folder, 'model.bin'), 'utf8')).toBe(weights);
});

test('keeps nothing of a download with the wrong checksum', async () => {
  const { settings, folder } = await hubServing(200, 'other weights');
  await expect(fetchModel(spec, settings)).rejects.toThrow('does not match its checksum');
  expect(readdirSync(folder)).toEqual([]);
});

test('says how to supply a model that the hub refuses', async () => {
  const { settings } = await hubServing(403, '');
  await expect(fetchModel(spec, settings)).rejects.toThrow(
    /maker\/model \(the hub answered 403\).*MODELS_DIR/s,
  );
});
