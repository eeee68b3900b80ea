// expo-sharing's iOS extension has no privacy manifest, and App Store Connect refuses an upload without one.
const fs = require('node:fs');
const path = require('node:path');
const { withXcodeProject } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const TARGET = 'expo-sharing-extension';
const FILE = 'PrivacyInfo.xcprivacy';

/** The app group's defaults, and the dates of files in its container. */
const SHARING_APIS = Object.entries({ UserDefaults: '1C8F.1', FileTimestamp: 'C617.1' }).map(
  ([api, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  }),
);

// Not the xcode package's addResourceFile, which skips a file named like one of the app's.
function addResource(project) {
  const { PBXNativeTarget, PBXResourcesBuildPhase, PBXFileReference, PBXBuildFile } =
    project.hash.project.objects;
  const target = Object.values(PBXNativeTarget).find(({ name }) => name?.replaceAll('"', '') === TARGET);
  const resources = target.buildPhases.map(({ value }) => PBXResourcesBuildPhase[value]).find(Boolean);
  if (resources.files.some(({ comment }) => comment.startsWith(FILE))) return;

  const fileRef = project.generateUuid();
  PBXFileReference[fileRef] = {
    isa: 'PBXFileReference',
    lastKnownFileType: 'text.xml',
    path: `"${TARGET}/${FILE}"`,
    sourceTree: 'SOURCE_ROOT',
  };
  const buildFile = project.generateUuid();
  PBXBuildFile[buildFile] = { isa: 'PBXBuildFile', fileRef };
  project.pbxGroupByName(TARGET).children.push({ value: fileRef, comment: FILE });
  resources.files.push({ value: buildFile, comment: `${FILE} in Resources` });
}

const withShareExtensionPrivacy = (config) =>
  withXcodeProject(config, (config) => {
    const manifest = { NSPrivacyTracking: false, NSPrivacyAccessedAPITypes: SHARING_APIS };
    fs.writeFileSync(path.join(config.modRequest.platformProjectRoot, TARGET, FILE), plist.build(manifest));
    addResource(config.modResults);
    return config;
  });

module.exports = { SHARING_APIS, withShareExtensionPrivacy };
