import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Router, type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { v4 as uuid } from 'uuid';
import { LIMITS, Refusal } from '../../../domain';
import { callerOf } from '../middleware/authenticate';
import type { Backend } from '../services/backend';
import { callerOfGrant, findMediaFile, grantFor, thumbnailOf } from '../services/media/access';
import { incomingFolder, tooLarge } from '../services/media/files';
import { receiveMedia } from '../services/media/receive';

const FORM_LIMITS = { fileSize: LIMITS.videoBytes, files: 1, fields: 20, fieldSize: 1_000 };
const NO_SNIFF = { 'X-Content-Type-Options': 'nosniff' };

/** Only a broken limit is a final answer: after a cut connection or a full disk, the phone must resend. */
function streamTo(file: string, request: Request, response: Response): Promise<void> {
  const storage = multer.diskStorage({
    destination: (_request, _part, done) => done(null, path.dirname(file)),
    filename: (_request, _part, done) => done(null, path.basename(file)),
  });
  return new Promise((resolve, reject) => {
    multer({ storage, limits: FORM_LIMITS }).single('file')(request, response, (error?: unknown) => {
      if (!error) resolve();
      else if (!(error instanceof MulterError)) reject(error);
      else if (error.code === 'LIMIT_FILE_SIZE') reject(tooLarge('video'));
      else reject(new Refusal('invalid', `The upload form was refused: ${error.message}.`));
    });
  });
}

export function mediaRoutes(backend: Backend): Router {
  return Router()
    .post('/media', async (request, response) => {
      const caller = await callerOf(backend, request);
      const file = path.join(await incomingFolder(backend.settings.mediaDir), uuid());
      const remoteUrl = await streamTo(file, request, response)
        .then(() => receiveMedia(backend, caller, request.body ?? {}, request.file?.path))
        .finally(() => rm(file, { force: true }));
      response.json({ remoteUrl });
    })
    .post('/media/:id/grant', async (request, response) => {
      const { id } = request.params;
      const grant = await grantFor(backend, await callerOf(backend, request), id);
      response.json({ url: `/media/${id}?grant=${grant}` });
    })
    .get('/media/:id/thumbnail', async (request, response) => {
      const image = await thumbnailOf(backend, await callerOf(backend, request), request.params.id);
      response.type('image/jpeg').set(NO_SNIFF).send(image);
    })
    .get('/media/:id', async (request, response) => {
      const { id } = request.params;
      const { grant } = request.query;
      const caller = await (typeof grant === 'string'
        ? callerOfGrant(backend, grant, id)
        : callerOf(backend, request));
      const file = await findMediaFile(backend, caller, id);
      response.sendFile(file.path, {
        // The data folder may itself lie under a dotted one.
        dotfiles: 'allow',
        cacheControl: false,
        headers: { ...NO_SNIFF, 'Content-Type': file.contentType },
      });
    });
}
