const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

// Jest loads CommonJS only, so packages that ship just ES modules go through Babel.
const ES_MODULES = ['file-type', 'strtok3', 'token-types', 'uint8array-extras', '@tokenizer', '@borewit'];
const NATIVE_SOURCES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@maplibre',
  'mapbox-gl',
];

const transformOnly = (packages) => [
  `/node_modules/(?!(${packages.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

const devicesDir = path.join(__dirname, 'tests/support/native/devices');
const deviceStandIns = fs
  .readdirSync(devicesDir)
  .filter((name) => /\.tsx?$/.test(name))
  .map((name) => path.join(devicesDir, name));

const nodeFolders = ['domain', 'backend', 'sync', ...(process.env.TEST_DATABASE_URL ? ['postgres'] : [])];

const common = {
  resolver: '<rootDir>/tests/support/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/bench/node_modules/'],
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.ts?(x)'],
  transformIgnorePatterns: transformOnly([...NATIVE_SOURCES, ...ES_MODULES]),
  setupFiles: ['<rootDir>/tests/support/native/setup.ts', ...deviceStandIns],
});

module.exports = {
  testTimeout: 240_000,
  // Tests mostly wait on a server, and one process would keep every suite's copy of the app in memory.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  workerIdleMemoryLimit: '1500MB',
  globalSetup: '<rootDir>/tests/support/buildServer.js',
  projects: [
    {
      ...common,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/tests/{${nodeFolders}}/**/*.test.ts`],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'jest', platform: 'web', isServer: true } },
        ],
      },
      transformIgnorePatterns: transformOnly(ES_MODULES),
    },
    phone('ios'),
    phone('android'),
  ],
};
