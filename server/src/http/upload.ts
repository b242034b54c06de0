/** The multipart form of `POST /solve`, and its limits. */
import type { FastifyMultipartAttachFieldsToBodyOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { MAX_PROBLEM_LENGTH, problemTextSchema } from '@/lib/solve/problem';

import { Refusal } from '../refusal';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
/** Room for the boundaries and the other field. */
const MAX_FORM_BYTES = MAX_FILE_BYTES + 64 * 1024;
/** A longer field is cut off without a word. At 4 bytes a character, what is left is still too long, and is refused. */
const MAX_FIELD_BYTES = 4 * (MAX_PROBLEM_LENGTH + 1);

export const MULTIPART_OPTIONS: FastifyMultipartAttachFieldsToBodyOptions = {
  attachFieldsToBody: 'keyValues',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 8, fieldSize: MAX_FIELD_BYTES },
};

export const tooLarge = () => new Refusal(413, 'too_large', 'The image is larger than 5 MB.');

const WHAT_TO_SEND = 'Send “installId” and either a file “image” or a field “text”';

export const badForm = () => new Refusal(400, 'bad_form', `The form could not be read. ${WHAT_TO_SEND}.`);

const BAD_INSTALL_ID = 'The field “installId” must hold 1 to 128 characters.';

const uploadSchema = z.object({
  image: z.instanceof(Buffer, { error: 'The field “image” must hold a file.' }).optional(),
  text: z.unknown().optional(),
  installId: z.string(BAD_INSTALL_ID).trim().min(1, BAD_INSTALL_ID).max(128, BAD_INSTALL_ID),
});

/** Refuses what the headers alone rule out, before the body is read. */
export async function checkHeaders({ headers }: FastifyRequest): Promise<void> {
  if (Number(headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
  if (!/^multipart\/form-data/i.test(headers['content-type'] ?? ''))
    throw new Refusal(415, 'not_multipart', `${WHAT_TO_SEND}, as multipart/form-data.`);
}

/** `problem` is an image file, or a typed line. Throws a Refusal. */
export function readUpload(request: FastifyRequest): { installId: string; problem: Buffer | string } {
  const { installId, image, text } = parseOrRefuse(uploadSchema, request.body ?? {}, 'missing_field');
  if (text === undefined) {
    if (!image) throw new Refusal(400, 'missing_field', `${WHAT_TO_SEND}.`);
    return { installId, problem: image };
  }
  if (image) throw badForm();
  return { installId, problem: parseOrRefuse(problemTextSchema, text, 'bad_text') };
}

function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown, code: string): T {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw new Refusal(400, code, parsed.error.issues.map((issue) => issue.message).join(' '));
}
