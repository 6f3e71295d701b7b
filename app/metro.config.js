const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const domain = path.resolve(__dirname, '../domain/src');
const entry = path.resolve(__dirname, 'index.js');

// These are both imported and required, which would bring in two builds of each.
const dualPackages = ['@reduxjs/toolkit', 'react-hook-form'];

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  watchFolders: [domain],
  resolver: {
    resolveRequest(context, name, platform) {
      // The shared code takes its packages from the app, never from the server's node_modules.
      const isDomainPackage = context.originModulePath.startsWith(domain) && !name.startsWith('.');
      return context.resolveRequest(
        {
          ...context,
          ...(isDomainPackage && { originModulePath: entry }),
          ...(dualPackages.includes(name) && { isESMImport: true }),
        },
        name.replace(/^@domain(?=\/)/, domain),
        platform,
      );
    },
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
