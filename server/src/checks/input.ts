import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findLink, MAX_IMAGE_BYTES, MAX_PASTE_LENGTH, MAX_PICTURE_PARTS, Problem } from '#contract';
import { digest } from '../digest.ts';

export interface Pictures {
  sourceType: 'screenshot';
  parts: Buffer[];
}
export type CheckInput = { sourceType: 'link'; url: string } | Pictures;

export const LinkBody = z.object({ url: z.string().describe('A link, or pasted text that holds one') });

/** Room for the form's own headers and boundaries. */
const FORM_OVERHEAD_BYTES = 64 * 1024;
const MAX_UPLOAD_BYTES = MAX_PICTURE_PARTS * MAX_IMAGE_BYTES + FORM_OVERHEAD_BYTES;

export const UPLOAD_LIMITS = {
  fileSize: MAX_IMAGE_BYTES,
  files: MAX_PICTURE_PARTS,
  fields: 10,
  fieldSize: 1024,
};

const imageTooLarge = () => new Problem('too_large', 'An image is over 1.5 MB. Send a smaller one.');
const noImage = () =>
  new Problem(
    'invalid_image',
    `Send 1 to ${MAX_PICTURE_PARTS} JPEG, PNG, HEIC or WebP files in the form field “image”.`,
  );

export const digestOf = (input: CheckInput): string =>
  input.sourceType === 'link' ? digest(input.url) : input.parts.map(digest).join();

export const pictureCountOf = (input: CheckInput): number =>
  input.sourceType === 'link' ? 0 : input.parts.length;

export function readLink(body: unknown): CheckInput {
  const text = LinkBody.safeParse(body).data?.url ?? '';
  if (text.length > MAX_PASTE_LENGTH) {
    throw new Problem('invalid_link', 'That text is too long. Paste just the link.', { reason: 'no_link' });
  }
  const link = findLink(text);
  if (link.ok) return { sourceType: 'link', url: link.url };
  const message = link.reason === 'several_links' ? 'Send one link at a time' : 'Enter a valid link';
  throw new Problem('invalid_link', message, { reason: link.reason });
}

/** How many images of the largest size the upload could hold, going by its headers. */
export function uploadSize(request: FastifyRequest): number {
  if (!request.isMultipart()) throw noImage();
  const bytes = Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES);
  if (bytes > MAX_UPLOAD_BYTES) throw imageTooLarge();
  return Math.max(1, Math.ceil((bytes - FORM_OVERHEAD_BYTES) / MAX_IMAGE_BYTES));
}

export async function readPictures(request: FastifyRequest): Promise<Pictures> {
  const files: { field: string; bytes: Buffer }[] = [];
  try {
    for await (const file of request.files())
      files.push({ field: file.fieldname, bytes: await file.toBuffer() });
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? imageTooLarge()
      : noImage();
  }
  if (files.length === 0 || files.some(({ field }) => field !== 'image')) throw noImage();
  const parts = files.map(({ bytes }) => bytes);
  if (parts.some(({ length }) => length === 0)) throw new Problem('invalid_image', 'An image file is empty.');
  return { sourceType: 'screenshot', parts };
}
