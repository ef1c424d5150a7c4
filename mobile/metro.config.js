const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// In a browser, each module runs when it is first used, so Timeline opens without waiting for the rest.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
