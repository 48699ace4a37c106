const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build loads SQLite and the barcode decoder as WebAssembly files of its own.
config.resolver.assetExts.push('wasm');

module.exports = config;
