const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Escaped, an Arabic letter takes six bytes of the bundle instead of two.
config.transformer.minifierConfig.output.ascii_only = false;

// Only the components of src/components/ui/styled.ts take classes.
module.exports = withNativewind(config, {
  globalClassNamePolyfill: false,
  disableTypeScriptGeneration: true,
});
