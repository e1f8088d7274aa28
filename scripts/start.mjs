import { runNode } from './lib/run.mjs';
import { buildAll } from './lib/steps.mjs';

await buildAll();
await runNode(['dist/cli.js', 'demo', ...process.argv.slice(2)]);
