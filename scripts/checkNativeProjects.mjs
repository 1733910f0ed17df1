// Checks what can be known of android/ and ios/ without a platform SDK: that every native library
// autolinks, that codegen accepts its specs, and that the property lists and the Xcode project parse.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

const APP_DIRECTORY = 'ios/Kingpost';
const REQUIRED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // App Store upload asks for this one because VisionCamera links audio capture.
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const runReactNative = (...args) =>
  execFileSync('node_modules/.bin/react-native', args, { encoding: 'utf8' });

function readPropertyList(fileName) {
  return plist.parse(readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8'));
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative('config'));
  assert(project.ios?.xcodeProject, '`react-native config` finds no Xcode project');
  assert.equal(project.android?.packageName, 'app.kingpost');
  for (const { name, platforms } of Object.values(dependencies)) {
    assert(platforms.ios, `${name} does not autolink on iOS`);
    assert(platforms.android, `${name} does not autolink on Android`);
  }
  console.log(`${Object.keys(dependencies).length} native libraries autolink on both platforms`);
}

function checkPropertyLists() {
  readPropertyList('Kingpost.entitlements');
  readPropertyList('PrivacyInfo.xcprivacy');
  const info = readPropertyList('Info.plist');
  for (const key of REQUIRED_USAGE_KEYS) assert(info[key], `Info.plist lacks ${key}`);
  assert.deepEqual(
    [...info.UIAppFonts].sort(),
    readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')),
    'UIAppFonts does not list the files of assets/fonts',
  );
}

function checkXcodeProject() {
  const project = xcode.project('ios/Kingpost.xcodeproj/project.pbxproj').parseSync();
  const compiledNames = project
    .pbxSourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.map(file => file.comment.replace(' in Sources', ''));
  assert.deepEqual(
    compiledNames.sort(),
    readdirSync(APP_DIRECTORY).filter(name => name.endsWith('.swift')),
    `The Xcode target does not compile exactly the Swift files of ${APP_DIRECTORY}`,
  );
  for (const { buildSettings = {} } of Object.values(project.pbxXCBuildConfigurationSection())) {
    for (const setting of ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS']) {
      const file = buildSettings[setting];
      assert(!file || existsSync(path.join('ios', file)), `${setting} names no file: ${file}`);
    }
  }
}

checkAutolinking();
runReactNative('codegen', '--platform', 'all', '--outputPath', 'build/codegen');
checkPropertyLists();
checkXcodeProject();
console.log('Codegen ran, and the property lists and the Xcode project parse');
