import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

/** A client of the API with one session. Calls resolve to `{status, body, headers}`. */
export class Shopper {
  constructor(url, { userId, token } = {}) {
    Object.assign(this, { url, userId, token });
  }

  static async signUp(url) {
    const { status, body } = await new Shopper(url).call('POST', '/auth/anonymous');
    expect(status).toBe(200);
    return new Shopper(url, body);
  }

  /** The same session, on another server. */
  at(url) {
    return new Shopper(url, this);
  }

  async call(method, path, { json, body, headers, signal } = {}) {
    const response = await fetch(this.url + path, {
      method,
      signal,
      body: json === undefined ? body : JSON.stringify(json),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && text ? JSON.parse(text) : text,
    };
  }

  /** Checks a link, an image's bytes, or a list of them. */
  check(input, { key, signal, path = '/checks' } = {}) {
    const options = { signal, headers: key && { 'idempotency-key': key } };
    if (typeof input === 'string') return this.call('POST', path, { ...options, json: { url: input } });
    const form = new FormData();
    for (const part of [input].flat())
      form.append('image', new Blob([part], { type: 'image/png' }), 'listing.png');
    return this.call('POST', path, { ...options, body: form });
  }

  addTo({ id }, pictures, options) {
    return this.check(pictures, { ...options, path: `/checks/${id}/pictures` });
  }

  sendReceipt(receipt, { store = 'test', ...terms } = {}) {
    return this.call('POST', '/billing/verify', { json: { store, receipt, ...terms } });
  }

  async subscribe(receipt = randomUUID()) {
    expect((await this.sendReceipt(receipt)).body.entitlement.status).toBe('active');
    return this;
  }

  askForMail(email, language) {
    return this.call('POST', '/auth/magic-link', { json: { email, language } });
  }

  /** On success, goes on with the new session. */
  async verify(proof) {
    const answer = await this.call('POST', '/auth/verify', { json: proof });
    if (answer.status === 200) Object.assign(this, answer.body);
    return answer;
  }

  async me() {
    return (await this.call('GET', '/me')).body;
  }

  async freeLeft() {
    return (await this.me()).quota.freeLeft;
  }

  async history() {
    return (await this.call('GET', '/checks')).body.checks;
  }
}

/** An answer's status and error code, such as "402 quota_exhausted", or just "200". */
export const outcome = ({ status, body }) => [status, body?.code].filter(Boolean).join(' ');

/** As `outcome`, with the error's reason. */
export const cause = (answer) => [outcome(answer), answer.body?.reason].filter(Boolean).join(' ');

export function tally(answers) {
  const counts = {};
  for (const answer of answers) counts[outcome(answer)] = (counts[outcome(answer)] ?? 0) + 1;
  return counts;
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
