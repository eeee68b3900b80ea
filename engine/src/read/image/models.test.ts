import { once } from 'node:events';
import { createReadStream, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { engineSettings, parseSettings } from '../../settings.ts';
import { DETECTOR, prepareOcrModels, RECOGNISER } from './models.ts';

test('takes the pinned files from the hub once, and loads no runtime for it', async () => {
  const own = parseSettings(engineSettings, process.env);
  await prepareOcrModels(own);

  const requests = [];
  const hub = createServer((request, response) => {
    requests.push(request.url);
    createReadStream(join(own.MODELS_DIR, request.url.replace(/resolve\/\w+\//, ''))).pipe(response);
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const MODELS_DIR = mkdtempSync(join(tmpdir(), 'ocr-models-'));
  onTestFinished(() => {
    hub.close();
    rmSync(MODELS_DIR, { recursive: true });
  });

  const settings = { ...own, MODELS_DIR, HF_ENDPOINT: `http://127.0.0.1:${hub.address().port}` };
  await prepareOcrModels(settings);
  await prepareOcrModels(settings);
  expect(requests).toEqual([
    `/${DETECTOR.repo}/resolve/${DETECTOR.revision}/inference.onnx`,
    `/${RECOGNISER.repo}/resolve/${RECOGNISER.revision}/inference.onnx`,
    `/${RECOGNISER.repo}/resolve/${RECOGNISER.revision}/inference.yml`,
  ]);
  expect(process.report.getReport().sharedObjects.join()).not.toContain('onnxruntime');
});
