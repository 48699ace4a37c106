const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build loads SQLite and the barcode decoder as WebAssembly files of its own.
config.resolver.assetExts.push('wasm');

// The web build's SQLite must be told of a full disk; sqliteStorage.js says why.
config.resolver.resolveRequest = (context, name, platform) =>
  name === './wa-sqlite/AccessHandlePoolVFS'
    ? { type: 'sourceFile', filePath: require.resolve('./tools/build/sqliteStorage.js') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
