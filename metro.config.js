const { join, sep } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Escaped, an Arabic letter takes six bytes of the bundle instead of two.
config.transformer.minifierConfig.output.ascii_only = false;

const [styled, plain] = [true, false].map((globalClassNamePolyfill) =>
  withNativewind(config, { globalClassNamePolyfill, disableTypeScriptGeneration: true }),
);

// Only the app's own code uses classes. Left to itself, NativeWind would wrap each View of every library too.
const SOURCE = join(__dirname, 'src', sep);
const resolveRequest = (context, ...request) =>
  (context.originModulePath.startsWith(SOURCE) ? styled : plain).resolver.resolveRequest(context, ...request);

module.exports = { ...plain, resolver: { ...plain.resolver, resolveRequest } };
