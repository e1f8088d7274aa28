import express, { type Response } from 'express';

export const jsonBody = express.json({ limit: '1mb' });

/** Sends text that is already JSON. */
export function sendJson(response: Response, json: string, status = 200): void {
  response.status(status).type('json').send(json);
}
