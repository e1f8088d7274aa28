const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The benchmark has packages of its own, which the app never imports.
const benchPackages = path.join(__dirname, 'bench', 'node_modules').replace(/\W/g, '\\$&');
config.resolver.blockList = [config.resolver.blockList ?? [], new RegExp(`^${benchPackages}`)].flat();

module.exports = config;
