/** The multipart form of `POST /solve`, and its limits. */
import type { FastifyMultipartAttachFieldsToBodyOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal } from '../refusal';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
/** Room for the boundaries and the other field. */
const MAX_FORM_BYTES = MAX_FILE_BYTES + 64 * 1024;

export const MULTIPART_OPTIONS: FastifyMultipartAttachFieldsToBodyOptions = {
  attachFieldsToBody: 'keyValues',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 8, fieldSize: 1024 },
};

export const tooLarge = () => new Refusal(413, 'too_large', 'The image is larger than 5 MB.');

const BAD_INSTALL_ID = 'The field “installId” must hold 1 to 128 characters.';

const uploadSchema = z.object({
  image: z.instanceof(Buffer, { error: 'The field “image” must hold a file.' }),
  installId: z.string(BAD_INSTALL_ID).trim().min(1, BAD_INSTALL_ID).max(128, BAD_INSTALL_ID),
});

/** Refuses what the headers alone rule out, before the body is read. */
export async function checkHeaders({ headers }: FastifyRequest): Promise<void> {
  if (Number(headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
  if (!/^multipart\/form-data/i.test(headers['content-type'] ?? ''))
    throw new Refusal(415, 'not_multipart', 'Send the fields “image” and “installId” as multipart/form-data.');
}

/** Throws a Refusal. */
export function readUpload(request: FastifyRequest): z.infer<typeof uploadSchema> {
  const upload = uploadSchema.safeParse(request.body ?? {});
  if (upload.success) return upload.data;
  throw new Refusal(400, 'missing_field', upload.error.issues.map((issue) => issue.message).join(' '));
}
