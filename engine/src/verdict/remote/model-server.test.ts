import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { answerWith, redirectTo, serveLoopback } from '../../testing/loopback.ts';
import { ModelFailure, ModelServer } from './model-server.ts';
import { Opinion } from './prompt.ts';
import { completion, COMPLETIONS, opinion, serveModel } from './testing/stand-in.ts';

const MESSAGES = [{ role: 'user', content: '{}' }];
const ask = (options, signal?) => new ModelServer(options).ask(MESSAGES, Opinion, signal);

afterEach(() => vi.useRealTimers());

describe('the request', () => {
  test.each([
    ['', COMPLETIONS],
    ['/', COMPLETIONS],
    ['/v1', COMPLETIONS],
    ['/v1/', COMPLETIONS],
    [COMPLETIONS, COMPLETIONS],
    ['/llm', `/llm${COMPLETIONS}`],
    ['/llm/v1/', `/llm${COMPLETIONS}`],
  ])('for an address that ends in "%s" goes to %s', async (ending, path) => {
    const model = await serveModel(() => opinion(), path);
    expect(await ask({ url: model.url(ending) })).toEqual(opinion());
  });

  test('names the model only when one is set, and carries the schema', async () => {
    const model = await serveModel(() => opinion());
    await ask({ url: model.url(), model: 'large' });
    await ask({ url: model.url() });
    expect(model.asked[0]).toMatchObject({
      model: 'large',
      temperature: 0,
      reasoning_effort: 'none',
      response_format: {
        type: 'json_schema',
        json_schema: {
          schema: { required: ['isOffer', 'flags', 'suggestReadReviews'], additionalProperties: false },
        },
      },
    });
    expect(model.asked[1]).not.toHaveProperty('model');
  });

  test('leaves out reasoning_effort for a server that refuses it', async () => {
    const efforts = [];
    const { url } = await serveLoopback({
      [COMPLETIONS]: async (request, response) => {
        const { reasoning_effort: effort } = await json(request);
        efforts.push(effort);
        response.writeHead(effort ? 400 : 200).end(completion(JSON.stringify(opinion())));
      },
    });
    const server = new ModelServer({ url: url() });
    expect(await server.ask(MESSAGES, Opinion)).toEqual(opinion());
    expect(await server.ask(MESSAGES, Opinion)).toEqual(opinion());
    expect(efforts).toEqual(['none', undefined, undefined]);
  });

  test('sends the name and password of the address as basic authentication', async () => {
    const model = await serveModel(() => opinion());
    await ask({ url: model.url('/', 'judge:secret@127.0.0.1') });
    expect(model.requests[0].headers.authorization).toBe(`Basic ${btoa('judge:secret')}`);
  });

  test('is dropped when the check is cancelled', async () => {
    const check = new AbortController();
    const reason = new Error('cancelled');
    let closed;
    const server = await serveLoopback({
      [COMPLETIONS]: (_request, response) => {
        closed = once(response, 'close');
        check.abort(reason);
      },
    });
    await expect(ask({ url: server.url() }, check.signal)).rejects.toBe(reason);
    await closed;
  });
});

describe('a failure', () => {
  const misfit = 'gave an answer that does not fit the schema';
  const flag = { quote: 'Zelle only', category: 'unprotected_payment', severity: 'high' };
  const saying = (answer) => answerWith(completion(JSON.stringify(answer)));
  const endless = (_request, response) => {
    const pour = () => response.write(' '.repeat(65_536), (error) => error || setImmediate(pour));
    pour();
  };

  test.each([
    [
      'an error that quotes the listing',
      answerWith('cannot parse "Zelle only"', {}, 500),
      'answered with status 500',
    ],
    ['a redirect', redirectTo('/elsewhere', 307), 'answered with status 307'],
    ['a dropped connection', (request) => request.socket.destroy(), 'could not be reached (ECONNRESET)'],
    ['an endless answer', endless, 'gave too long an answer'],
    ['a web page', answerWith('<h1>Welcome</h1>'), misfit],
    ['no choices', answerWith('{"choices":[]}'), misfit],
    ['no content', answerWith(completion(null)), misfit],
    ['prose', answerWith(completion('Zelle only is a bad sign.')), misfit],
    ['an answer cut short', answerWith(completion('{"isOffer":true,"flags":[{"quote":"Zel')), misfit],
    ['an unknown category', saying(opinion([{ ...flag, category: 'bad_vibes' }])), misfit],
    ['a flood of flags', saying(opinion(Array(50).fill(flag))), misfit],
  ])('is named in our own words after %s, with no second request', async (_name, route, message) => {
    const server = await serveLoopback({ [COMPLETIONS]: route });
    await expect(ask({ url: server.url() })).rejects.toStrictEqual(new ModelFailure(message));
    expect(server.requests).toHaveLength(1);
  });

  test.each([
    ['never answers', () => {}],
    ['stalls in mid-answer', (_request, response) => response.write('{"choices":')],
  ])('to answer in time gives a rest to a server that %s', async (_name, route) => {
    const { url } = await serveLoopback({ [COMPLETIONS]: route });
    const server = new ModelServer({ url: url(), patienceMs: 200 });
    await expect(server.ask(MESSAGES, Opinion)).rejects.toStrictEqual(new ModelFailure('was too slow'));
    expect(server.isResting).toBe(true);

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 30_000 });
    expect(server.isResting).toBe(false);
  });
});
