const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Escaped, an Arabic letter takes six bytes of the bundle instead of two.
config.transformer.minifierConfig.output.ascii_only = false;

// A library's modules are evaluated at their first use, which spares a launch a fifth of them.
// The app's own are not, or what it loads behind Home would wait for a tap.
const SOURCE = join(__dirname, 'src');
const ownFiles = readdirSync(SOURCE, { recursive: true }).map((file) => [join(SOURCE, file), true]);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: Object.fromEntries(ownFiles) } },
});

// Only the components of src/components/ui/styled.ts take classes.
module.exports = withNativewind(config, {
  globalClassNamePolyfill: false,
  disableTypeScriptGeneration: true,
});
