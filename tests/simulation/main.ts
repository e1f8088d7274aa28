import { parseArgs } from 'node:util';
import { simulate } from './simulate';

async function main() {
  const options = { seeds: { type: 'string', default: '200' }, from: { type: 'string', default: '1' } };
  const { seeds, from } = parseArgs({ options }).values;
  if (!/^[1-9]\d*$/.test(seeds) || !/^\d+$/.test(from))
    throw new Error('--seeds and --from take whole numbers.');
  for (let seed = Number(from); seed < Number(from) + Number(seeds); seed++) {
    await simulate(seed).catch((error) => {
      throw new Error(`Seed ${seed} failed: ${error.message}`);
    });
  }
  console.log(`${seeds} seeds: nothing lost, nothing twice.`);
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
