const path = require('node:path');

const metroConfig = require('../scripts/metro-config');

module.exports = { ...metroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
