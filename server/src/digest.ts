import { createHash, createHmac, randomBytes } from 'node:crypto';

export const digest = (data: string | Uint8Array): string => createHash('sha256').update(data).digest('hex');

export const keyedDigest = (key: string, text: string): string =>
  createHmac('sha256', key).update(text).digest('hex');

/** 256 random bits. In hex, because mail programs drop a link's trailing dash or underscore. */
export const newSecret = (): string => randomBytes(32).toString('hex');
