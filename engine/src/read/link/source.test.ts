import { expect, test } from 'vitest';
import { sourceOf } from './source.ts';

const kindOf = (content, contentType?) =>
  sourceOf(Buffer.from(content, 'latin1'), { url: null, contentType }).kind;

test.each(['\xff\xd8\xff\xe0', '\x89PNG\r\n', 'RIFF\0\0\0\0WEBPVP8 ', '\0\0\0\x18ftypheic'])(
  '%j is a picture, whatever the server calls it',
  (content) => expect(kindOf(content, 'text/html')).toBe('image'),
);

test.each([
  ['\n<!DOCTYPE HTML><p>a\0b', 'application/pdf'],
  ['\xff\xfe<\0p\0>\0', undefined],
  ['\0<\0p\0>', 'text/html; charset=utf-16be'],
  ['Kettle for sale', 'text/plain'],
])('%j is a page', (content, contentType) => expect(kindOf(content, contentType)).toBe('page'));

test.each([
  ['%PDF-1.4 <html>', 'text/html'],
  ['\0\0\0\x18ftypmp42', undefined],
  ['PK\x03\x04', undefined],
  ['<svg xmlns="http://www.w3.org/2000/svg">', undefined],
  ['{"price":1}', 'application/json'],
])('%j is refused', (content, contentType) => {
  expect(() => kindOf(content, contentType)).toThrow('not a web page');
});

test('only a page past 2 MB is cut', () => {
  const read = (size) => sourceOf(Buffer.alloc(size, 'a'), { url: null });
  expect(read(2 ** 21).truncated).toBe(false);
  expect(read(2 ** 21 + 1)).toMatchObject({ truncated: true, bytes: { length: 2 ** 21 } });
});
