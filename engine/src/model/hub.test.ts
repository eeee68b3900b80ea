import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { engineSettings } from '../settings.ts';
import { fetchModel } from './hub.ts';

const weights = 'the weights';
const spec = {
  repo: 'maker/model',
  revision: 'abc123',
  files: [{ name: 'model.bin', sha256: createHash('sha256').update(weights).digest('hex') }],
};

async function listen(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { server, url: `http://127.0.0.1:${server.address().port}/` };
}

async function hubThat(answer) {
  const [requests, headers] = [[], []];
  const { url } = await listen((request, response) => {
    requests.push(request.url);
    headers.push(request.headers);
    answer(request, response);
  });
  const MODELS_DIR = mkdtempSync(join(tmpdir(), 'models-'));
  vi.stubEnv('XDG_CACHE_HOME', MODELS_DIR);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    rmSync(MODELS_DIR, { recursive: true });
  });
  const settings = engineSettings.parse({ MODELS_DIR, HF_ENDPOINT: url });
  return { requests, headers, settings, folder: join(MODELS_DIR, 'maker/model') };
}

const hubServing = (status, body) => hubThat((_, response) => response.writeHead(status).end(body));

function serveRange({ headers }, response) {
  const from = Number(/\d+/.exec(headers.range)?.[0] ?? 0);
  response.writeHead(from >= weights.length ? 416 : from ? 206 : 200).end(weights.slice(from));
}

function leave(folder, name, content) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, name), content);
}

const saved = (folder) => readdirSync(folder).map((name) => [name, readFileSync(join(folder, name), 'utf8')]);

test('downloads the pinned revision once', async () => {
  const { requests, settings, folder } = await hubServing(200, weights);
  expect(await fetchModel(spec, settings)).toBe(folder);
  await fetchModel(spec, settings);
  expect(readFileSync(join(folder, 'model.bin'), 'utf8')).toBe(weights);
  expect(requests).toEqual(['/maker/model/resolve/abc123/model.bin']);
});

test('replaces a file that was damaged after it was verified', async () => {
  const { settings, folder } = await hubServing(200, weights);
  await fetchModel(spec, settings);
  leave(folder, 'model.bin', 'the wei');
  await fetchModel(spec, settings);
  expect(readFileSync(join(folder, 'model.bin'), 'utf8')).toBe(weights);
});

test('keeps nothing of a download with the wrong checksum', async () => {
  const { settings, folder } = await hubServing(200, 'other weights');
  await expect(fetchModel(spec, settings)).rejects.toThrow('does not match its checksum');
  expect(saved(folder)).toEqual([]);
});

test('says how to supply a model that the hub refuses', async () => {
  const { settings } = await hubServing(403, '');
  await expect(fetchModel(spec, settings)).rejects.toThrow(
    /maker\/model \(the hub answered 403\).*MODELS_DIR/s,
  );
});

test.each([
  ['half a file', 'the w', ['bytes=5-']],
  ['a whole file', weights, ['bytes=11-']],
  ['the wrong bytes', 'xxxxx', ['bytes=5-', undefined]],
])('goes on from %s, and sweeps the leftovers', async (_, partial, ranges) => {
  const { settings, folder, headers } = await hubThat(serveRange);
  leave(folder, 'model.bin.part', partial);
  leave(folder, 'model.bin.5d1c.part', 'the');
  await fetchModel(spec, settings);
  expect(headers.map(({ range }) => range)).toEqual(ranges);
  expect(saved(folder)).toEqual([['model.bin', weights]]);
});

test('starts over where the hub ignores the range', async () => {
  const { settings, folder } = await hubServing(200, weights);
  leave(folder, 'model.bin.part', 'the w');
  await fetchModel(spec, settings);
  expect(saved(folder)).toEqual([['model.bin', weights]]);
});

test('resumes a download that stalls', async () => {
  const { settings, folder, headers } = await hubThat((request, response) =>
    request.headers.range ? serveRange(request, response) : response.write('the w'),
  );
  await fetchModel(spec, { ...settings, HF_HUB_DOWNLOAD_TIMEOUT: 3 });
  expect(headers.at(-1).range).toBe('bytes=5-');
  expect(saved(folder)).toEqual([['model.bin', weights]]);
});

test('gives up on a silent hub', async () => {
  const { settings } = await hubThat(() => {});
  await expect(fetchModel(spec, { ...settings, HF_HUB_DOWNLOAD_TIMEOUT: 0.2 })).rejects.toThrow(/Timeout/);
});

test('two starts at once download once', async () => {
  const { settings, requests } = await hubServing(200, weights);
  await Promise.all([fetchModel(spec, settings), fetchModel(spec, settings)]);
  expect(requests).toHaveLength(1);
});

test('sends the token to the hub, and not to where it redirects', async () => {
  const store = await hubServing(200, weights);
  const hub = await hubThat((_, response) =>
    response.writeHead(302, { location: store.settings.HF_ENDPOINT }).end(),
  );
  await fetchModel(spec, { ...hub.settings, HF_TOKEN: 'hf_secret' });
  expect([...hub.headers, ...store.headers].map(({ authorization }) => authorization)).toEqual([
    'Bearer hf_secret',
    undefined,
  ]);
});

test.each([
  ['', 1],
  ['127.0.0.1', 0],
])('with no_proxy "%s", goes through the proxy %i times', async (exempt, count) => {
  const { settings } = await hubServing(200, weights);
  const tunnels = [];
  const proxy = await listen();
  proxy.server.on('connect', (request, client) => {
    tunnels.push(request.url);
    const hub = connect(Number(new URL(settings.HF_ENDPOINT).port), '127.0.0.1');
    client.write('HTTP/1.1 200 OK\r\n\r\n');
    pipeline(client, hub, client, () => {});
  });
  vi.stubEnv('http_proxy', proxy.url);
  vi.stubEnv('no_proxy', exempt);
  await fetchModel(spec, settings);
  expect(tunnels).toHaveLength(count);
});
