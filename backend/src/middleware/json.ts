import express, { type Response } from 'express';

export const jsonBody = express.json({ limit: '1mb' });

/** Sends text that is already JSON, without the work that Express's `send` adds. */
export function sendJson(response: Response, json: string, status = 200): void {
  const body = Buffer.from(json);
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json').setHeader('Content-Length', body.length).end(body);
}
