module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Imports each Paper component from its own file, so that the unused ones stay out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
