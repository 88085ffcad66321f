const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, with each module run when first used, so unopened screens cost nothing at start. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
