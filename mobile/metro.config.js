const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const contract = path.resolve(__dirname, '../contract');
const config = getDefaultConfig(__dirname);

config.watchFolders = [contract];
config.resolver.resolveRequest = (context, name, platform) => {
  const resolve = (target, from = context) => context.resolveRequest(from, target, platform);
  if (name === '@contract') return resolve(path.join(contract, 'src/index.ts'));
  if (name.startsWith('@/')) return resolve(path.join(__dirname, 'src', name.slice(2)));
  // The contract's packages come from the app's own install, so a phone build needs none of the server's.
  if (context.originModulePath.startsWith(contract) && !name.startsWith('.')) {
    return resolve(name, { ...context, originModulePath: __filename });
  }
  return resolve(name);
};

module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
