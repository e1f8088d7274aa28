import path from 'node:path';
import { root, runNode } from './lib/run.mjs';
import { buildServer, install } from './lib/steps.mjs';

await install();
await buildServer();
// npm moves to the project's root; relative paths in arguments mean the folder where the user typed them.
await runNode([path.join(root, 'dist/cli.js'), ...process.argv.slice(2)], { cwd: process.env.INIT_CWD });
