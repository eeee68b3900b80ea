import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import { serveLoopback } from '../../../testing/loopback.ts';

export const COMPLETIONS = '/v1/chat/completions';

export const completion = (content: unknown) =>
  JSON.stringify({ choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }] });

/** A model server on loopback whose model answers with `opine(lines)`. It keeps the bodies that it was sent. */
export async function serveModel(opine, path = COMPLETIONS) {
  const asked = [];
  const answer: RequestListener = async (request, response) => {
    const body = await json(request);
    asked.push(body);
    const lines = body.messages
      .at(-1)
      .content.split('\n')
      .map((line) => JSON.parse(line));
    response.end(completion(JSON.stringify(opine(lines.slice(1)))));
  };
  return { ...(await serveLoopback({ [path]: answer })), asked };
}

export const opinion = (flags = [], rest = {}) => ({
  isOffer: true,
  flags,
  suggestReadReviews: false,
  ...rest,
});
