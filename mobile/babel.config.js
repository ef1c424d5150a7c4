module.exports = (api) => ({
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // A browser runs worklets as ordinary functions, and needs no second copy of each as text.
    plugins: api.caller((caller) => caller?.platform === 'web')
        ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
        : [],
});
