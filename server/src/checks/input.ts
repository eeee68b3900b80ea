import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findLink, MAX_IMAGE_BYTES, MAX_PASTE_LENGTH, Problem } from '#contract';

export type CheckInput = { sourceType: 'link'; url: string } | { sourceType: 'screenshot'; bytes: Buffer };

export const LinkBody = z.object({ url: z.string().describe('A link, or pasted text that holds one') });

/** Room for the form's own headers and boundaries. */
const FORM_OVERHEAD_BYTES = 64 * 1024;

export const UPLOAD_LIMITS = { fileSize: MAX_IMAGE_BYTES, files: 2, fields: 10, fieldSize: 1024 };

const imageTooLarge = () => new Problem('too_large', 'The image is over 1.5 MB. Send a smaller one.');
const noImage = () =>
  new Problem('invalid_image', 'Send one JPEG, PNG, HEIC or WebP file in the form field “image”.');

export async function readCheckInput(request: FastifyRequest): Promise<CheckInput> {
  return request.isMultipart()
    ? { sourceType: 'screenshot', bytes: await readUpload(request) }
    : { sourceType: 'link', url: readLink(request.body) };
}

function readLink(body: unknown): string {
  const text = LinkBody.safeParse(body).data?.url ?? '';
  if (text.length > MAX_PASTE_LENGTH) {
    throw new Problem('invalid_link', 'That text is too long. Paste just the link.', { reason: 'no_link' });
  }
  const link = findLink(text);
  if (link.ok) return link.url;
  const message = link.reason === 'several_links' ? 'Send one link at a time' : 'Enter a valid link';
  throw new Problem('invalid_link', message, { reason: link.reason });
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_IMAGE_BYTES + FORM_OVERHEAD_BYTES)
    throw imageTooLarge();
  const files: { field: string; bytes: Buffer }[] = [];
  try {
    for await (const file of request.files())
      files.push({ field: file.fieldname, bytes: await file.toBuffer() });
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? imageTooLarge()
      : noImage();
  }
  const [file, ...others] = files;
  if (file?.field !== 'image' || others.length > 0) throw noImage();
  if (file.bytes.length === 0) throw new Problem('invalid_image', 'The image file is empty.');
  return file.bytes;
}
