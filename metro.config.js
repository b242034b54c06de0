const { getDefaultConfig } = require('expo/metro-config');

const relayRates = require('./scripts/relay-rates');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly on web.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = relayRates;

module.exports = config;
