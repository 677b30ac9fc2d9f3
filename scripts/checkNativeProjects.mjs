/** Generates both native projects in a temporary copy, and checks what the plugins wrote. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const WIDGET_DEFINITIONS_PATH = 'src/services/device/liveStatus/widgetDefinitions.json';
const COPIED_PATHS = ['package.json', 'app.config.ts', 'assets', WIDGET_DEFINITIONS_PATH];
const APPLICATION_ID = 'app.sallang.check';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  // The offline banner.
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // Medication reminders are scheduled again after a restart.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sallang-prebuild-'));
const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const widgetNames = JSON.parse(readFileSync(WIDGET_DEFINITIONS_PATH, 'utf8')).map(
  ({ name }) => name,
);

function assertIncludes(filePath, ...expectedTexts) {
  const content = readProjectFile(filePath).replace(/>\s+</g, '><');
  for (const text of expectedTexts) assert(content.includes(text), `${filePath} lacks ${text}`);
}

function runPrebuild() {
  for (const copiedPath of COPIED_PATHS) {
    cpSync(copiedPath, path.join(projectDirectory, copiedPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', 'all'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      APPLICATION_ID,
      GOOGLE_SERVICES_FILE: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkIosProject() {
  const appGroup = `<string>group.${APPLICATION_ID}</string>`;
  assertIncludes(
    'ios/Sallang.xcodeproj/project.pbxproj',
    'com.apple.product-type.app-extension',
    `${APPLICATION_ID}.widgets`,
  );
  assertIncludes('ios/ExpoWidgetsTarget/Info.plist', 'com.apple.widgetkit-extension');
  assertIncludes(
    'ios/ExpoWidgetsTarget/index.swift',
    'WidgetLiveActivity()',
    ...widgetNames.map((name) => `${name}()`),
  );
  assertIncludes('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', appGroup);
  assertIncludes('ios/Sallang/Sallang.entitlements', appGroup, '<key>aps-environment</key>');
  assertIncludes(
    'ios/Sallang/Info.plist',
    '<key>NSSupportsLiveActivities</key><true/>',
    '<key>ExpoWidgets_EnablePushNotifications</key><true/>',
    '<key>BGTaskSchedulerPermittedIdentifiers</key>',
    '<string>processing</string>',
    '<string>remote-notification</string>',
    '<string>sallang</string>',
  );
  const permissions = readProjectFile('ios/Sallang/Info.plist').match(/\w+UsageDescription/g);
  assert.deepEqual(permissions.sort(), EXPECTED_IOS_PERMISSIONS);
}

/** Gradle merges the libraries' manifests into the app's, and honours its removals. */
function listAndroidPermissions(appManifest) {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const tags = [appManifest, ...libraryManifests].join('').match(/<uses-permission[^>]+>/g);
  const getName = (tag) => tag.match(/android:name="[^"]*\.(\w+)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function checkAndroidProject() {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const receiverNames = (manifest.match(/<receiver[^]*?<\/receiver>/g) ?? [])
    .filter((receiver) => receiver.includes('android.appwidget.action.APPWIDGET_UPDATE'))
    .map((receiver) => receiver.match(/android:name="[^"]*\.(\w+)"/)[1]);
  assert.equal(receiverNames.length, 4);
  assert.deepEqual(receiverNames, widgetNames);
  for (const name of widgetNames) {
    assertIncludes(
      `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
      'android:updatePeriodMillis="1800000"',
    );
    assert(manifest.includes(`android:label="@string/${name}_label"`), `${name} has no label.`);
    for (const directory of ['values', 'values-b+ko', 'values-b+en']) {
      assertIncludes(
        `android/app/src/main/res/${directory}/strings.xml`,
        `name="${name}_label"`,
        `name="${name}_description"`,
      );
    }
  }
  assert(
    manifest.includes('android:scheme="sallang"'),
    'AndroidManifest.xml lacks the link scheme.',
  );
  const fontPath = path.join(projectDirectory, 'android/app/src/main/assets/fonts/Ionicons.ttf');
  assert(existsSync(fontPath), "The widgets' icon font was not copied.");
  assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
}

try {
  runPrebuild();
  checkIosProject();
  console.log('ios: widget extension, entitlements, background modes and permissions');
  checkAndroidProject();
  console.log('android: four widget receivers and permissions');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
