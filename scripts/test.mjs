import { runNode, say, toolPath } from './lib/run.mjs';
import { install } from './lib/steps.mjs';

await install();
say('ESLint');
await runNode([toolPath('eslint'), '.', '--cache', '--max-warnings', '0']);
say('TypeScript');
await runNode([toolPath('typescript', 'tsc'), '--noEmit']);
say('Jest');
await runNode([toolPath('jest'), ...process.argv.slice(2)]);
