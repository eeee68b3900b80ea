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
    NetworkStateType: { UNKNOWN: 'UNKNOWN' },
    getNetworkStateAsync: async () => device.networkState(),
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
  const onIos = () => require('react-native').Platform.OS === 'ios';
  const payloads = (values) =>
    Object.entries(values).flatMap(([shareType, value]) => (value ? [{ shareType, value }] : []));
  return {
    getSharedPayloads() {
      const { image, text, url } = device.shared ?? {};
      if (onIos()) return payloads({ image, text, url });
      // An Android share has one text, which counts as a URL only when it is nothing else and comes alone.
      const whole = [text, url].filter(Boolean).join(' ');
      return payloads(!image && /^https?:\S+$/.test(whole) ? { url: whole } : { image, text: whole });
    },
    clearSharedPayloads() {
      device.files.delete(device.shared?.image);
      device.shared = null;
    },
  };
});

jest.mock('expo-clipboard', () => {
  const { device } = require('./device');
  return {
    getStringAsync: async () => device.clipboard.text,
    async getUrlAsync() {
      if (require('react-native').Platform.OS !== 'ios') throw new Error('Only on iOS.');
      return device.clipboard.url;
    },
    async setStringAsync(text) {
      device.clipboard = { text, url: null };
      return true;
    },
  };
});

jest.mock('expo-image-picker', () => {
  const { device } = require('./device');
  const resultOf = (asset) => ({ canceled: !asset, assets: asset && [asset] });
  const permission = (name) => ({
    status: device.permissions[name],
    granted: device.permissions[name] === 'granted',
  });
  const request = (name) => async () => {
    if (device.permissions[name] === 'undetermined') {
      device.prompts.push(name);
      device.permissions[name] = 'granted';
    }
    return permission(name);
  };
  return {
    getMediaLibraryPermissionsAsync: async () => permission('library'),
    requestMediaLibraryPermissionsAsync: request('library'),
    requestCameraPermissionsAsync: request('camera'),
    launchImageLibraryAsync: async () => resultOf(device.picked),
    launchCameraAsync: async () => resultOf(device.picked),
    async getPendingResultAsync() {
      const asset = require('react-native').Platform.OS === 'android' ? device.pendingPick : null;
      device.pendingPick = null;
      return asset && resultOf(asset);
    },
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
