import { Router, type Response } from 'express';
import { callerOf } from '../middleware/authenticate';
import { idOf } from '../middleware/pathId';
import { withUpload } from '../middleware/upload';
import type { Backend } from '../services/backend';
import { callerOfGrant, findMediaFile, grantFor, thumbnailOf } from '../services/media/access';
import { receiveMedia } from '../services/media/receive';

type SendError = NodeJS.ErrnoException & { status?: number; headers?: Record<string, string> };

/** Answers `Range` requests, so that video seeks. */
function sendStored(response: Response, file: { path: string; contentType: string }): Promise<void> {
  // The data folder may itself lie under a dotted one.
  const options = {
    dotfiles: 'allow',
    cacheControl: false,
    headers: { 'Content-Type': file.contentType },
  } as const;
  return new Promise((resolve, reject) =>
    response.sendFile(file.path, options, (error?: SendError) => {
      // A player drops its request at every seek.
      if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return resolve();
      if (error.status !== 416 && error.status !== 412) return reject(error);
      response.status(error.status).set(error.headers).end();
      resolve();
    }),
  );
}

export function mediaRoutes(backend: Backend): Router {
  return Router()
    .post('/media', async (request, response) => {
      await callerOf(backend, request);
      const remoteUrl = await withUpload(backend, request, response, async (upload) =>
        // Asked again: a person can be blocked during a long upload.
        receiveMedia(backend, await callerOf(backend, request), upload),
      );
      response.json({ remoteUrl });
    })
    .post('/media/:id/grant', async (request, response) => {
      const caller = await callerOf(backend, request);
      const id = idOf(request);
      const grant = await grantFor(backend, caller, id);
      response.json({ url: `/media/${id}?grant=${grant}` });
    })
    .get('/media/:id/thumbnail', async (request, response) => {
      const image = await thumbnailOf(backend, await callerOf(backend, request), idOf(request));
      response.type('image/jpeg').send(image);
    })
    .get('/media/:id', async (request, response) => {
      const { grant } = request.query;
      const caller = await (typeof grant === 'string'
        ? callerOfGrant(backend, grant, idOf(request))
        : callerOf(backend, request));
      await sendStored(response, await findMediaFile(backend, caller, idOf(request)));
    });
}
