const path = require('node:path');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const app = path.resolve(__dirname, '../..');
const contract = path.resolve(app, '../contract');

/** As in metro.config.js, the contract's packages come from the app's own install. */
module.exports = (name, options) =>
  resolveWorklets(
    name,
    options.basedir.startsWith(contract) && !name.startsWith('.') ? { ...options, basedir: app } : options,
  );
