import { runNode, toolPath } from './lib/run.mjs';
import { buildAll } from './lib/steps.mjs';

await buildAll();
await runNode([toolPath('@playwright/test', 'playwright'), 'test', ...process.argv.slice(2)]);
