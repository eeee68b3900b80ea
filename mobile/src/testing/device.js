// What a phone would hold or answer. The stand-ins in nativeModules.js read and write it.
const freshState = () => ({
  keychain: new Map(),
  /** By address: `{ size, width, height }`. */
  files: new Map(),
  shared: [],
  permissions: { library: true, camera: true },
  picked: null,
  connected: true,
  /** How many bytes a picture takes once saved in a format. */
  sizeOf: () => 200_000,
});

const device = {
  ...freshState(),
  networkListeners: new Set(),
  reset: () => Object.assign(device, freshState()),
};

module.exports = { device };
