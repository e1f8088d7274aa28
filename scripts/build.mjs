import { buildServer, buildWeb, install } from './lib/steps.mjs';

const only = process.argv[2];
await install();
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
