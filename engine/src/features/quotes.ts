import { MAX_QUOTE_LENGTH } from '#contract';
import type { Span } from '../listing.ts';

/** Cuts text to a length, at a space where there is one, and never through a character. */
export function clip(text: string, length = MAX_QUOTE_LENGTH): string {
  if (text.length <= length) return text;
  const space = text.lastIndexOf(' ', length);
  return text.slice(0, space > length / 2 ? space : length).replace(/[\ud800-\udbff]$/, '');
}

/** A span with enough whole words around it to make sense. */
export function withContext(text: string, { start, end }: Span, reach = 40): string {
  if (text.length <= 2 * reach + end - start) return clip(text);
  const from = start <= reach ? 0 : Math.min(start, text.indexOf(' ', start - reach) + 1 || start);
  const to = end + reach >= text.length ? text.length : Math.max(end, text.lastIndexOf(' ', end + reach));
  return clip(text.slice(from, to));
}

export const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
