const { execFileSync } = require('node:child_process');
const path = require('node:path');

// Some tests run the built command. It is built once, before Jest's workers could race to do so.
module.exports = () => {
  execFileSync(process.execPath, [path.join(__dirname, '../../scripts/build.mjs'), 'server']);
};
