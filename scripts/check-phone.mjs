// Checks what can be checked of the phone apps without a native build: their config and their bundles.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { expoEnv, root, runNode, say, toolPath } from './lib/run.mjs';
import { install } from './lib/steps.mjs';

await install();
say('Checking the native config');
const config = JSON.parse(
  execFileSync(process.execPath, [toolPath('expo'), 'config', '--type', 'introspect', '--json'], {
    cwd: root,
    encoding: 'utf8',
    env: { ...process.env, ...expoEnv, FIELD_SURVEY_API_URL: 'https://survey.example.org' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const permissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name']);
for (const name of [
  'CAMERA',
  'RECORD_AUDIO',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
]) {
  assert(permissions.includes(`android.permission.${name}`), `Android lacks ${name}`);
}
assert(
  !permissions.includes('android.permission.SYSTEM_ALERT_WINDOW'),
  'Android asks to draw over other apps',
);
assert.equal(application.$['android:allowBackup'], 'false', 'Android backups must be off');

const filters = application.activity.flatMap((activity) => activity['intent-filter'] ?? []);
const filterFor = (scheme) =>
  filters.find(({ data }) => data?.some(({ $ }) => $['android:scheme'] === scheme));
assert(filterFor('fieldsurvey'), 'Android does not open fieldsurvey: links');
assert.equal(filterFor('https')?.$['android:autoVerify'], 'true', 'Android does not open personal links');

const cap = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
assert(Number(cap?.value) > 6, "AsyncStorage is still at Android's 6 MB default");

for (const use of ['Camera', 'Microphone', 'LocationWhenInUse', 'LocationAlwaysAndWhenInUse']) {
  assert.match(ios.infoPlist[`NS${use}UsageDescription`] ?? '', /task/, `iOS does not explain ${use}`);
}
assert(ios.infoPlist.UIApplicationSceneManifest, 'An Xcode 27 build would crash at launch');
assert(ios.infoPlist.UIBackgroundModes.includes('location'), 'iOS cannot track in the background');
assert(
  ios.infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('fieldsurvey')),
  'iOS does not open fieldsurvey: links',
);
assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], ['applinks:survey.example.org']);

if (!process.argv.includes('--config-only')) {
  say('Exporting the Android and iOS bundles');
  const output = ['--output-dir', 'node_modules/.cache/field-survey/phone'];
  // The bytecode compiler has no build for Linux on Arm.
  await runNode([toolPath('expo'), 'export', '-p', 'android', '-p', 'ios', '--no-bytecode', ...output], {
    env: expoEnv,
  });
}
