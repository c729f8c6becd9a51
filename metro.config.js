const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The Detox suite's dependencies run on the host, not in the app.
  resolver: { blockList: /[\\/]e2e[\\/]node_modules[\\/]/ },
});
