import path from 'node:path';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { init, link } from './accounts';
import { backup } from './backup';
import { demo } from './demo/run';
import { explain } from './failure';
import { ADDRESS, APP, DATA, LOG, MAP, NETWORK, PORT, WEB, required } from './options';
import { resetDevices } from './resetDevices';
import { serve } from './serve';

const program = new Command('field-survey')
  .description('The Field Survey server.')
  .version(version)
  .showHelpAfterError('Add --help to see the options.');

const web = WEB.default(path.join(__dirname, 'web'), 'the bundled web app');
const email = required('--email <email>', 'the email address of the user', 'EMAIL');

const COMMANDS = [
  {
    name: 'demo',
    does: 'Serve a sample organization on this computer only',
    options: [PORT, web, ...MAP],
    run: demo,
  },
  {
    name: 'init',
    does: 'Create the first organization and System Administrator, and print their personal link',
    options: [
      ...DATA,
      required('--org <name>', 'the name of the organization', 'ORG'),
      required('--name <name>', 'the name of the administrator', 'NAME'),
      email,
      ...ADDRESS,
    ],
    run: init,
  },
  {
    name: 'serve',
    does: 'Serve the API and the web app',
    options: [...DATA, ...ADDRESS, ...NETWORK, web, ...MAP, ...APP, LOG],
    run: serve,
  },
  {
    name: 'link',
    does: 'Print a new personal link for a user who is locked out',
    options: [...DATA, email, ...ADDRESS],
    run: link,
  },
  {
    name: 'backup',
    does: 'Copy a SQLite installation, running or not, with its media',
    options: [...DATA, required('--to <dir>', 'a new or empty folder for the copy', 'BACKUP_TO')],
    run: backup,
  },
  {
    name: 'reset-devices',
    does: 'Make every device download its data again, after a restore. Nobody is signed out or loses work',
    options: DATA,
    run: resetDevices,
  },
];

for (const { name, does, options, run } of COMMANDS) {
  const command = program.command(name).description(does).action(run);
  for (const option of options) command.addOption(option);
}

// Deployment files often set a variable to nothing, meaning that it is not used.
for (const { envVar } of COMMANDS.flatMap(({ options }) => options)) {
  if (envVar && process.env[envVar] === '') delete process.env[envVar];
}

program.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});
