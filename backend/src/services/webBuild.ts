import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

/** Expo puts a content hash in the names of bundles and assets, so such a file never changes. */
export const HASHED_NAME = /[-.][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

/** The service worker, headed by the list of files that it keeps. A new build changes it, and browsers notice. */
export async function serviceWorkerOf(webRoot: string): Promise<string> {
  const read = (name: string) => fs.readFile(path.join(webRoot, name), 'utf8');
  const [names, page, worker] = await Promise.all([
    fs.readdir(webRoot, { recursive: true }),
    read('index.html'),
    read('sw.js'),
  ]);
  const hashed = names.filter((name) => HASHED_NAME.test(name)).sort();
  const files = JSON.stringify(
    ['index.html', ...hashed].map((name) => encodeURI(`/${name.replaceAll(path.sep, '/')}`)),
  );
  const release = createHash('sha256').update(files).update(page).digest('hex').slice(0, 16);
  return `const RELEASE = '${release}';\nconst FILES = ${files};\n${worker}`;
}

const compress = promisify(zlib.brotliCompress);
/** Higher levels take many seconds on the bundle. */
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 } };
const compressed = new Map<string, Promise<Buffer>>();

/** A file with a hashed name, compressed once and not for each visitor. */
export function brotliOf(file: string): Promise<Buffer> {
  let body = compressed.get(file);
  if (!body) {
    compressed.set(file, (body = fs.readFile(file).then((data) => compress(data, BROTLI))));
    body.catch(() => compressed.delete(file));
  }
  return body;
}
