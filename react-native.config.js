const { crashlytics } = require('./app.config')({ projectRoot: __dirname }).extra;

const unlinked = { platforms: { ios: null, android: null } };

// Firebase's build steps fail without its config files, so it is linked only when they are there.
module.exports = {
  dependencies: crashlytics
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
