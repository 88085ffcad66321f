/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tallyfolk',
  slug: 'tallyfolk',
  scheme: 'tallyfolk',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'app.tallyfolk' },
  android: { package: 'app.tallyfolk' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
  extra: { serverUrl: process.env.PUBLIC_URL },
};
