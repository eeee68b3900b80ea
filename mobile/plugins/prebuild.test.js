// Generates the native projects in a copy of the app, which needs neither Xcode nor the Android SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const app = path.resolve(__dirname, '..');
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'trust-check-prebuild-'));
const project = path.join(scratch, 'project');
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');

function copyTo(folder, ...names) {
  for (const name of names) fs.cpSync(path.join(app, name), path.join(folder, name), { recursive: true });
}

const run = (cwd, script, ...args) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BUILD_NUMBER: '42' },
  });

beforeAll(() => {
  copyTo(project, 'app.config.js', 'package.json', 'assets', 'plugins', 'src/theme/tokens.json');
  fs.symlinkSync(path.join(app, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  run(project, 'expo/bin/cli', 'prebuild', '--no-install');
});
afterAll(() => fs.rmSync(scratch, { recursive: true, force: true }));

test('the iOS app adopts scenes', () => {
  const { UISceneConfigurations } = plist.parse(read('ios/TrustCheck/Info.plist')).UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test.each(['TrustCheck', 'expo-sharing-extension'])('%s bundles a privacy manifest of its own', (name) => {
  const file = `${name}/PrivacyInfo.xcprivacy`;
  const apis = plist.parse(read(`ios/${file}`)).NSPrivacyAccessedAPITypes;
  expect(apis.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons)).toEqual(['1C8F.1', 'C617.1']);

  const { objects } = IOSConfig.XcodeUtils.getPbxproj(project).hash.project;
  const target = Object.values(objects.PBXNativeTarget).find((each) => each.name?.includes(name));
  const resources = target.buildPhases
    .flatMap(({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [])
    .map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]?.path ?? '');
  expect(resources.filter((each) => each.includes('xcprivacy'))).toEqual([expect.stringContaining(file)]);
});

test('the build number reaches the iOS app, its extension and the Android app', () => {
  expect(plist.parse(read('ios/TrustCheck/Info.plist')).CFBundleVersion).toBe('42');
  expect(read('ios/TrustCheck.xcodeproj/project.pbxproj')).toMatch(/CURRENT_PROJECT_VERSION = "?42"?;/);
  expect(read('android/app/build.gradle')).toMatch(/versionCode 42\b/);
});

test("the patch that keeps an image's text applies to expo-sharing, which Android builds from source", () => {
  const patched = path.join(scratch, 'patched');
  const sharing = 'node_modules/expo-sharing';
  copyTo(patched, 'package.json', 'patches', `${sharing}/package.json`, `${sharing}/android/src`);
  expect(run(patched, 'patch-package', '--error-on-fail', '--error-on-warn')).toMatch(/expo-sharing.*✔/);

  const linked = run(app, 'expo/bin/autolinking', 'resolve', '--platform', 'android', '--json');
  expect(JSON.parse(linked).configuration.buildFromSource).toEqual(['expo-sharing']);
});
