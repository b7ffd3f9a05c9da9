module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the components of Paper that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
