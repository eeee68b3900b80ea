// `web` builds dist/ for the server to serve. `native` builds both phone bundles, as a check, and discards them.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = path.resolve(__dirname, '..');
const run = (script, ...args) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

function exportTo(folder, ...options) {
  run('expo/bin/cli', 'export', '--output-dir', folder, ...options);
  const leak = fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .find((name) => fs.readFileSync(path.join(folder, name), 'utf8').includes('stand-in.example'));
  if (leak) throw new Error(`The stand-in server is in the release bundle ${leak}.`);
}

if (process.argv[2] === 'web') {
  exportTo(path.join(root, 'dist'), '--platform', 'web');
  run('@shopify/react-native-skia/scripts/setup-canvaskit.js', 'dist');
} else {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'trust-check-bundles-'));
  try {
    exportTo(folder, '--platform', 'ios', '--platform', 'android', '--no-bytecode');
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
