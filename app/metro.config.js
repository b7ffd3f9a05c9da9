const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Terser's fast mode, which only shortens names and removes whitespace.
config.transformer.minifierConfig.compress = false;

module.exports = config;
