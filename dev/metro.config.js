const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without this, edits outside dev/ do not reload.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
