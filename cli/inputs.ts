import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { findLink, Problem } from '#contract';
import {
  type Checker,
  type EngineSettings,
  openChecker,
  prepareModels,
  type Source,
  sourceOf,
} from '#engine';

const MAX_THREADS = 4;

export async function openLocalChecker(settings: EngineSettings): Promise<Checker> {
  await prepareModels(settings);
  return openChecker(settings, { threads: Math.min(MAX_THREADS, availableParallelism()) });
}

export function linkIn(text: string, noLinkMessage: string): string {
  const found = findLink(text);
  if (found.ok) return found.url;
  const message = found.reason === 'no_link' ? noLinkMessage : 'There is more than one link. Give just one.';
  throw new Problem('invalid_link', message, { reason: found.reason });
}

export async function readBytes(path: string): Promise<Buffer> {
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw new Problem('invalid_request', `Cannot read ${path} (${error.code}).`);
  });
}

export async function savedSource(path: string, address?: string | null): Promise<Source> {
  const url = address ? linkIn(address, 'The address given for the page is not a valid link.') : null;
  return sourceOf(await readBytes(path), { url });
}
