const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// The phone binary is built from the repository root, so this root needs no native configuration.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  scheme: exp.scheme,
  platforms: [...exp.platforms, 'web'],
  web: { output: 'single' },
};
