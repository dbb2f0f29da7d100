const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [__dirname, path.join(root, 'domain'), path.join(root, 'node_modules')];

// scripts/build-web.js cuts the icon font and its name table down to the icons in use, and says where it put them.
const iconSubset = process.env.EWMS_ICON_SUBSET;
const ICON_FILE = /\/MaterialCommunityIcons\.(ttf|json)$/;

config.resolver.resolveRequest = (context, name, platform) => {
  const target = iconSubset && ICON_FILE.test(name) ? path.join(iconSubset, path.basename(name)) : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
