// Stand-ins for native modules, written from their types and source. They test our side of each call only.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router's testing library installs Reanimated's mock, which lacks hooks that we use. The real one runs here.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@shopify/react-native-skia', () => ({ FilterMode: {}, MipmapMode: {}, useImage: () => null }));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-image', () => ({ Image: require('react-native').View }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', languageTag: 'en-GB' }];
  return { getLocales: () => locales, useLocales: () => locales };
});

jest.mock('expo-network', () => {
  const { device } = require('./device');
  return {
    getNetworkStateAsync: async () => ({ isConnected: device.connected }),
    addNetworkStateListener(listener) {
      device.networkListeners.add(listener);
      return { remove: () => device.networkListeners.delete(listener) };
    },
  };
});

jest.mock('expo-secure-store', () => {
  const { device } = require('./device');
  return {
    getItemAsync: async (key) => device.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void device.keychain.set(key, value),
    deleteItemAsync: async (key) => void device.keychain.delete(key),
  };
});

jest.mock('expo-sharing', () => {
  const { device } = require('./device');
  return {
    getSharedPayloads: () => device.shared,
    clearSharedPayloads() {
      for (const { value } of device.shared.splice(0)) device.files.delete(value);
    },
  };
});

jest.mock('expo-image-picker', () => {
  const { device } = require('./device');
  const launch = async () => ({ canceled: !device.picked, assets: device.picked && [device.picked] });
  return {
    requestMediaLibraryPermissionsAsync: async () => ({ granted: device.permissions.library }),
    requestCameraPermissionsAsync: async () => ({ granted: device.permissions.camera }),
    launchImageLibraryAsync: launch,
    launchCameraAsync: launch,
  };
});

jest.mock('expo-image-manipulator', () => {
  const { device } = require('./device');
  let serial = 0;
  const rendered = ({ width, height }) => ({
    width,
    height,
    async saveAsync(options) {
      const uri = `file:///cache/${++serial}.${options.format}`;
      device.files.set(uri, { width, height, size: device.sizeOf(options) });
      return { uri, width, height };
    },
  });
  const context = (size) => ({ resize: context, crop: context, renderAsync: async () => rendered(size) });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: {
      manipulate: (source) => context(typeof source === 'string' ? device.files.get(source) : source),
    },
  };
});

jest.mock('expo-file-system', () => {
  const { device } = require('./device');
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
  }
  class File extends Entry {
    get exists() {
      return device.files.has(this.uri);
    }
    get size() {
      return device.files.get(this.uri).size;
    }
    copy = async (target) => void device.files.set(target.uri, device.files.get(this.uri));
    delete = () => void device.files.delete(this.uri);
  }
  class Directory extends Entry {
    exists = true;
    create() {}
    list = () =>
      [...device.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  return { File, Directory, Paths: { document: 'file:///documents' } };
});
