import { readPage } from '../index.ts';

export const read = (html: string | Uint8Array, more = {}) =>
  readPage({ kind: 'page', bytes: Buffer.from(html), url: null, truncated: false, ...more });

export const textsIn = (html: string) => read(html).blocks.map(({ text }) => text);

export const outline = (html: string) => read(html).blocks.map(({ role, text }) => `${role}: ${text}`);
