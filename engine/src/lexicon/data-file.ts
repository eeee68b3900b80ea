import { readFileSync } from 'node:fs';

export const weightsFile = (name: string): URL => new URL(`../../weights/${name}`, import.meta.url);

export function dataFile(name: string): URL {
  return new URL(`../../data/${name}`, import.meta.url);
}

/** The tab-separated rows of a file, without its comments and blank lines. */
export function readRows(file: URL | string): string[][] {
  return readFileSync(file, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}

/** The space-separated words of a data file. */
export function readWords(name: string): string[] {
  return readRows(dataFile(name)).flatMap(([line = '']) => line.split(' '));
}

/** Puts off building a table until it is first needed. */
export function lazy<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
