import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Command, InvalidArgumentError } from 'commander';
import { openOffice } from './office';
import { simulate } from './simulate';

function count(text) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('It must be a whole number from 1.');
  return Number(text);
}

async function runHere({ from, seeds, trace }) {
  const office = await openOffice();
  let failed = false;
  for (let seed = from; seed < from + seeds; seed++) {
    await simulate(office, seed, trace ? { trace: console.log } : {}).catch((error) => {
      failed = true;
      console.error(`Seed ${seed} failed: ${error.message}`);
      console.error(`  See it again: npm run simulate -- --from ${seed} --seeds 1 --trace`);
    });
    if (seed % 500 === 0) console.log(`Reached seed ${seed}.`);
  }
  await office.close();
  return !failed;
}

async function runShared({ from, seeds, jobs }) {
  const share = Math.ceil(seeds / jobs);
  // A larger young heap spares much collecting.
  const execArgv = [...process.execArgv, '--max-semi-space-size=64'];
  const exits = [];
  for (let done = 0; done < seeds; done += share) {
    const args = ['--from', from + done, '--seeds', Math.min(share, seeds - done)].map(String);
    exits.push(once(fork(__filename, args, { execArgv }), 'exit'));
  }
  return (await Promise.all(exits)).every(([code]) => code === 0);
}

new Command('simulate')
  .description('Runs the sync engine against the backend under random faults.')
  .option('--seeds <count>', 'how many runs', count, 200)
  .option('--from <seed>', 'the first seed', count, 1)
  .option('--jobs <count>', 'how many processes share the seeds', count, 1)
  .option('--trace', 'print each step')
  .action(async (options) => {
    // Also a run that hangs until nothing is left to wait for counts as failed.
    process.exitCode = 1;
    if (!(await (options.jobs > 1 ? runShared : runHere)(options))) return;
    console.log(`${options.seeds} seeds from ${options.from}: nothing lost, nothing twice.`);
    process.exitCode = 0;
  })
  .parseAsync();
