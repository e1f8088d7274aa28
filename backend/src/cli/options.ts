import path from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import express from 'express';
import type { Settings } from '../services/backend';

export interface DataOptions {
  data: string;
  databaseUrl?: string;
  logLevel?: string;
}

export interface AddressOptions {
  port: number;
  publicUrl?: string;
}

/** The settings that options give as they are. The others follow from the data folder. */
export type PlainSettings = Omit<Settings, 'database' | 'mediaDir'>;

const DEFAULT_PORT = 8470;

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

function parseOrigin(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new InvalidArgumentError('Write it like https://survey.example.org, with no path.');
  }
  return url.origin;
}

function parseTrustProxy(text: string): number | string {
  const value = /^\d+$/.test(text) ? Number(text) : text;
  try {
    express().set('trust proxy', value);
  } catch {
    throw new InvalidArgumentError('Give the number of proxies, such as 1, or their addresses.');
  }
  return value;
}

const parseList = (text: string) =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);

const option = (flags: string, description: string, variable: string) =>
  new Option(flags, description).env(`FIELD_SURVEY_${variable}`);

export const required = (flags: string, description: string, variable: string): Option =>
  option(flags, description, variable).makeOptionMandatory();

export const PORT = option('--port <port>', 'the port of the server', 'PORT')
  .argParser(parsePort)
  .default(DEFAULT_PORT);

export const WEB = option('--web-root <dir>', 'the web build to serve', 'WEB_ROOT').argParser((dir) =>
  path.resolve(dir),
);

export const LOG = option(
  '--log-level <level>',
  'the least level to log; debug adds every request',
  'LOG_LEVEL',
)
  .choices(['debug', 'info', 'warn', 'error'])
  .default('info');

export const DATA = [
  required('--data <dir>', 'the folder for the database and media', 'DATA'),
  new Option('--database-url <url>', 'use PostgreSQL in place of SQLite').env('DATABASE_URL'),
];

export const ADDRESS = [
  PORT,
  option(
    '--public-url <url>',
    'the address that people use; personal links start with it',
    'PUBLIC_URL',
  ).argParser(parseOrigin),
];

export const NETWORK = [
  option('--host <host>', 'the address to listen on; 0.0.0.0 for all', 'HOST').default('127.0.0.1'),
  option(
    '--trust-proxy <proxies>',
    'the number of proxies in front, or their addresses',
    'TRUST_PROXY',
  ).argParser(parseTrustProxy),
  option('--cors-origins <list>', 'other web origins that may call the API', 'CORS_ORIGINS').argParser(
    (text) => parseList(text).map(parseOrigin),
  ),
];

export const MAP = [
  new Option('--mapbox-token <token>', 'a public Mapbox token for the base map').env('MAPBOX_TOKEN'),
  new Option('--map-style-url <url>', 'the style of your own map server').env('MAP_STYLE_URL'),
];

export const APP = [
  option('--ios-app-id <id>', '<team id>.<bundle id>, for links that open the app', 'IOS_APP_ID'),
  option('--android-app-id <id>', 'the Android package, for links that open the app', 'ANDROID_APP_ID'),
  option(
    '--android-cert-fingerprints <list>',
    'SHA-256 fingerprints of its signing certificates',
    'ANDROID_CERT_FINGERPRINTS',
  ).argParser(parseList),
];
