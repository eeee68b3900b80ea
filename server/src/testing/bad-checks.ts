import { MAX_IMAGE_BYTES, MAX_PASTE_LENGTH } from '#contract';
import { SCREENSHOT } from './shop.ts';

function form(...entries) {
  const body = new FormData();
  for (const [name, value] of entries)
    body.append(name, typeof value === 'string' ? value : new Blob([value]));
  return { body };
}
const raw = (type, body) => ({ body, headers: { 'content-type': type } });

/** Requests that POST /checks must refuse: a name, the request, and the answer. */
export const BAD_CHECKS = [
  ['not a link', { json: { url: 'notaurl' } }, '400 invalid_link'],
  ['another scheme', { json: { url: 'javascript:alert(1)' } }, '400 invalid_link'],
  ['two links', { json: { url: 'https://a.example/1 https://b.example/2' } }, '400 invalid_link'],
  ['too much text', { json: { url: 'x'.repeat(MAX_PASTE_LENGTH + 1) } }, '400 invalid_link'],
  ['a number', { json: { url: 7 } }, '400 invalid_link'],
  ['null', { json: null }, '400 invalid_link'],
  ['no body', {}, '400 invalid_link'],
  ['broken JSON', raw('application/json', '{"url":'), '400 invalid_link'],
  ['an unknown content type', raw('application/xml', '<url/>'), '400 invalid_link'],
  ['huge JSON', { json: { url: 'x'.repeat(200_000) } }, '413 too_large'],
  ['text as the image', form(['image', Buffer.from('not an image')]), '400 invalid_image'],
  ['an empty image', form(['image', Buffer.alloc(0)]), '400 invalid_image'],
  ['a field in place of the file', form(['image', 'photo.png']), '400 invalid_image'],
  ['the wrong field', form(['photo', SCREENSHOT]), '400 invalid_image'],
  [
    'a good part and a bad one',
    form(['image', SCREENSHOT], ['image', Buffer.from('x')]),
    '400 invalid_image',
  ],
  ['six parts', form(...Array(6).fill(['image', SCREENSHOT])), '400 invalid_image'],
  ['many files', form(...Array(20).fill(['image', Buffer.alloc(100_000)])), '400 invalid_image'],
  ['a form with no boundary', raw('multipart/form-data', 'x'), '400 invalid_image'],
  [
    'a form that breaks off',
    raw(
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nab',
    ),
    '400 invalid_image',
  ],
  ['one byte too many', form(['image', Buffer.alloc(MAX_IMAGE_BYTES + 1)]), '413 too_large'],
  ['a far too large image', form(['image', Buffer.alloc(20_000_000)]), '413 too_large'],
  ['an overlong key', { json: {}, headers: { 'idempotency-key': 'k'.repeat(201) } }, '400 invalid_request'],
];
