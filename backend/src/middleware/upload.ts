import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { LIMITS, Refusal } from '../../../domain';
import type { Backend } from '../services/backend';
import { tooLarge } from '../services/media/files';
import { newIncomingPath } from '../services/media/incoming';
import type { Upload } from '../services/media/receive';

const PARTS = ['file', 'thumbnail'];
const FORM_LIMITS = {
  fileSize: LIMITS.videoBytes,
  files: 2,
  fields: 20,
  fieldSize: 1_000,
  fieldNestingDepth: 0,
};
/** More than a form's fields and boundaries can take. */
const FORM_BYTES = 64 * 1024;

/** Only a fault in the form is a final answer: after a cut connection or a full disk, the phone must resend. */
function explain(error: unknown, request: Request): unknown {
  if (request.destroyed && !request.complete) return new Refusal('unavailable', 'The upload was cut off.');
  if (error instanceof Refusal || (error as NodeJS.ErrnoException).syscall) return error;
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return tooLarge(request.body?.type === 'photo' ? 'photo' : 'video');
  }
  const part = error instanceof MulterError && error.field ? ` (${error.field})` : '';
  return new Refusal('invalid', `The upload form was refused: ${(error as Error).message}${part}.`);
}

function readForm(base: string, request: Request, response: Response): Promise<Upload> {
  const parse = multer({
    limits: FORM_LIMITS,
    storage: multer.diskStorage({
      destination: (_request, _part, done) => done(null, path.dirname(base)),
      filename: (_request, { fieldname }, done) => done(null, `${path.basename(base)}.${fieldname}`),
    }),
    fileFilter({ body, headers }, _part, done) {
      const oversized = Number(headers['content-length']) > LIMITS.photoBytes + FORM_BYTES;
      if (body.type === 'photo' && oversized) done(tooLarge('photo'));
      else done(null, true);
    },
  }).fields(PARTS.map((name) => ({ name, maxCount: 1 })));

  return new Promise((resolve, reject) => {
    parse(request, response, (error?: unknown) => {
      if (error) return reject(explain(error, request));
      const { file, thumbnail } = (request.files ?? {}) as Record<string, Express.Multer.File[] | undefined>;
      resolve({ fields: request.body, file: file?.[0]?.path, thumbnail: thumbnail?.[0]?.path });
    });
  });
}

/** Streams a multipart form's files to disk for `use`, then removes any that it did not move away. */
export async function withUpload<Result>(
  { settings }: Backend,
  request: Request,
  response: Response,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.is('multipart/form-data')) {
    throw new Refusal('invalid', 'Send the upload as multipart/form-data.');
  }
  const base = await newIncomingPath(settings.mediaDir);
  try {
    return await use(await readForm(base, request, response));
  } finally {
    await Promise.all(PARTS.map((name) => rm(`${base}.${name}`, { force: true })));
  }
}
