const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const domain = path.resolve(__dirname, '../domain/src');
const entry = path.resolve(__dirname, 'index.js');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  watchFolders: [domain],
  resolver: {
    resolveRequest(context, name, platform) {
      // The shared code takes its packages from the app, never from the server's node_modules.
      const isDomainPackage = context.originModulePath.startsWith(domain) && !name.startsWith('.');
      return context.resolveRequest(
        isDomainPackage ? { ...context, originModulePath: entry } : context,
        name.replace(/^@domain(?=\/)/, domain),
        platform,
      );
    },
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
