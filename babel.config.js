module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the Paper components that we never import out of the release.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
