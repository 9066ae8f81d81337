const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { addPrintRoute } = tsx.require('./server/printRoute.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintRoute;

module.exports = config;
