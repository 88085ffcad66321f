const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB cap on AsyncStorage, which one large ledger would fill. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: '500' },
    ];
    return mod;
  });
