import got, { RequestError, TimeoutError } from 'got';
import { z } from 'zod';

/** Leaves a check's 30 seconds room for a slow link, the reading and a wait for a worker. */
const PATIENCE_MS = 10_000;
/** A server that hangs would otherwise hold up every check, and the queue behind it. */
const REST_MS = 30_000;
const MAX_TOKENS = 800;
const MAX_BYTES = 256 * 1024;

export interface Message {
  role: 'system' | 'user';
  content: string;
}

/** Its message is ours alone and fit for a log. A server's own errors may quote the listing. */
export class ModelFailure extends Error {}

const Completion = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});

function completionsAddress(base: string): URL {
  const url = new URL(base);
  const root = url.pathname.replace(/(\/v1(\/chat\/completions)?)?\/?$/, '');
  url.pathname = `${root}/v1/chat/completions`;
  return url;
}

function parseAnswer<Answer>(body: string, schema: z.ZodType<Answer>): Answer {
  try {
    const [{ message }] = Completion.parse(JSON.parse(body)).choices;
    return schema.parse(JSON.parse(message.content));
  } catch {
    throw new ModelFailure('gave an answer that does not fit the schema');
  }
}

/** An OpenAI-compatible server. The operator names it, so it may be on a private address. */
export class ModelServer {
  readonly #address: URL;
  readonly #model?: string;
  readonly #patienceMs: number;
  #restsUntil = 0;
  #takesReasoningEffort = true;

  constructor({
    url,
    model,
    patienceMs = PATIENCE_MS,
  }: {
    url: string;
    model?: string;
    patienceMs?: number;
  }) {
    this.#address = completionsAddress(url);
    this.#model = model;
    this.#patienceMs = patienceMs;
  }

  /** True for a while after the server was too slow. */
  get isResting(): boolean {
    return Date.now() < this.#restsUntil;
  }

  /** Rejects with a ModelFailure, or with the signal's reason. */
  async ask<Answer>(messages: Message[], schema: z.ZodType<Answer>, signal?: AbortSignal): Promise<Answer> {
    const request = {
      model: this.#model,
      messages,
      temperature: 0,
      max_tokens: MAX_TOKENS,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(schema) },
      },
    };
    try {
      return parseAnswer(await this.#complete(request, signal), schema);
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof TimeoutError) {
        this.#restsUntil = Date.now() + REST_MS;
        throw new ModelFailure('was too slow');
      }
      throw error instanceof RequestError ? new ModelFailure(`could not be reached (${error.code})`) : error;
    }
  }

  /** Ollama's thinking models answer in time only when told not to think, but some servers refuse that field. */
  async #complete(request: object, signal?: AbortSignal): Promise<string> {
    const withoutThinking =
      this.#takesReasoningEffort && (await this.#post({ ...request, reasoning_effort: 'none' }, signal));
    const isRefused = withoutThinking && withoutThinking.status === 400;
    const { status, body } =
      withoutThinking && !isRefused ? withoutThinking : await this.#post(request, signal);
    if (status !== 200) throw new ModelFailure(`answered with status ${status}`);
    if (isRefused) this.#takesReasoningEffort = false;
    return body;
  }

  async #post(json: object, signal?: AbortSignal): Promise<{ status?: number; body: string }> {
    signal?.throwIfAborted();
    const stream = got.stream.post(this.#address, {
      json,
      signal,
      timeout: { request: this.#patienceMs },
      // A listing goes to the address that the operator gave, and nowhere else.
      followRedirect: false,
      throwHttpErrors: false,
    });
    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of stream) {
      size += chunk.length;
      if (size > MAX_BYTES) throw new ModelFailure('gave too long an answer');
      chunks.push(chunk);
    }
    return { status: stream.response?.statusCode, body: Buffer.concat(chunks).toString() };
  }
}
