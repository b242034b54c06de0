const { getDefaultConfig } = require('expo/metro-config');

const feed = require('./constants/rates-feed.json');
const { buildWidget } = require('./scripts/build-widget');
const relayRates = require('./scripts/relay-rates');

buildWidget();

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly on web.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = relayRates(process.env.EXPO_PUBLIC_RATES_URL || feed.url);

module.exports = config;
