// npm runs this when it packs the project or installs it from Git, and both need the build.
// It also runs after a checkout's own install, which does not.
import path from 'node:path';
import { root } from './lib/run.mjs';
import { buildAll } from './lib/steps.mjs';

const { npm_command: command, INIT_CWD: typedIn = root } = process.env;
const inCheckout = path.join(typedIn, path.sep).startsWith(root);
if (!inCheckout || command === 'pack' || command === 'publish') await buildAll();
