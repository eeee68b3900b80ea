// What a phone would hold or answer. The stand-ins in nativeModules.js read and write it.
const freshState = () => ({
  keychain: new Map(),
  /** By address: `{ size, width, height }`. */
  files: new Map(),
  /** What another app has shared: any of `{ image, text, url }`, each as a string. */
  shared: null,
  clipboard: { text: '', url: null },
  /** 'granted', 'denied' or 'undetermined'. A prompt is answered with yes. */
  permissions: { library: 'undetermined', camera: 'undetermined' },
  prompts: [],
  picked: null,
  /** What was picked before Android closed the app. */
  pendingPick: null,
  connected: true,
  /** What the system says in place of the truth: the type 'NONE' or 'UNKNOWN'. */
  misreportedNetwork: null,
  /** How many bytes a picture takes once saved in a format. */
  sizeOf: () => 200_000,
});

const device = {
  ...freshState(),
  networkListeners: new Set(),
  networkState() {
    const type = device.misreportedNetwork ?? (device.connected ? 'WIFI' : 'NONE');
    return { type, isConnected: type === 'WIFI' };
  },
  reset: () => Object.assign(device, freshState()),
};

module.exports = { device };
