import { testPostgres } from './lib/postgres.mjs';
import { runNode, toolPath } from './lib/run.mjs';
import { install } from './lib/steps.mjs';

await install();
const chosen = process.argv.slice(2);
const tests = chosen.length > 0 ? chosen : ['tests/backend', 'tests/sync', 'tests/postgres'];
await runNode([toolPath('jest'), ...tests, '--selectProjects', 'node'], {
  env: { TEST_DATABASE_URL: testPostgres({ durable: false }) },
});
