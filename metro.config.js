const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Escaped, an Arabic letter takes six bytes of the bundle instead of two.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
