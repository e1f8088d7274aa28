import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { say } from './run.mjs';

// Debian keeps the server's programs off PATH, in a folder for each version.
const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const versions = fs.existsSync(DEBIAN) ? fs.readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  return [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN, version, 'bin')),
  ].find((folder) => fs.existsSync(path.join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * The URL of a PostgreSQL server for tests: TEST_DATABASE_URL, or else a throwaway one that ends
 * with this process. That one asks for no password, so it listens only on a socket in a private folder.
 */
export function testPostgres({ durable }) {
  if (process.env.TEST_DATABASE_URL) return process.env.TEST_DATABASE_URL;
  const programs = findPrograms();
  if (!programs) {
    say('PostgreSQL is not installed. Install it, or set TEST_DATABASE_URL to a server for tests.');
    process.exit(1);
  }
  say('Starting a throwaway PostgreSQL');
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'field-survey-pg-'));
  const user = owner();
  if (user) fs.chownSync(dir, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', 'data', ...args], { cwd: dir, ...user });
  process.on('exit', () => {
    if (fs.existsSync(path.join(dir, 'data/postmaster.pid'))) call('pg_ctl', 'stop', '-m', 'immediate');
    fs.rmSync(dir, { recursive: true, force: true });
  });

  call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  const settings = [
    `listen_addresses = ''`,
    `unix_socket_directories = '${dir}'`,
    'max_connections = 300',
    `fsync = ${durable}`,
  ];
  fs.appendFileSync(path.join(dir, 'data/postgresql.conf'), settings.join('\n'));
  call('pg_ctl', 'start', '-l', 'log');
  return `postgres://postgres@localhost/postgres?host=${encodeURIComponent(dir)}`;
}
