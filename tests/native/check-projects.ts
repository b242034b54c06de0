/** Generates both native projects with a maker's settings, and checks them. `npm run test:native` runs it. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { IOSConfig, XML } from 'expo/config-plugins';

import { APP_LINK, WIDGET_NAME } from '../../constants/companions';
import { syntaxFaults } from '../companions/swift';

const APP_ID = 'org.maker.sums';
const APPLE_TEAM_ID = 'ABCDE12345';
const ANDROID = 'android/app/src/main';
const WIDGET_LIBRARY = 'node_modules/react-native-android-widget/android/src/main';
const WIDGET_JAVA = `${WIDGET_LIBRARY}/java/com/reactnativeandroidwidget`;

const env = { ...process.env, APP_ID, APPLE_TEAM_ID };
const read = (file) => readFileSync(file, 'utf8');
const run = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8', env });
const holds = (file, ...texts) => texts.forEach((text) => assert.ok(read(file).includes(text), `${file}: ${text}`));

const readXml = (file) => XML.readXMLAsync({ path: `${ANDROID}/${file}` });
const androidApplication = async () => (await readXml('AndroidManifest.xml')).manifest.application[0];

function iosTarget(name) {
  const project = IOSConfig.XcodeUtils.getPbxproj('.');
  const [id, target] = IOSConfig.Target.findNativeTargetByName(project, name);
  const builds = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(project, target.buildConfigurationList);
  return {
    /** Its distinct values in Debug and Release. */
    setting: (key) => [...new Set(builds.map(([, { buildSettings }]) => String(buildSettings[key])))],
    resources: () =>
      project.buildPhase('Resources', id) && project.pbxResourcesBuildPhaseObj(id).files.map(({ comment }) => comment),
  };
}

before(() => run('node_modules/expo/bin/cli', 'prebuild', '--clean', '--no-install'));
// A later build would otherwise take these projects, with the made-up identifier.
after(() => ['ios', 'android'].forEach((folder) => rmSync(folder, { recursive: true, force: true })));

test("every target takes the maker's identifier and team", () => {
  for (const [name, suffix] of [
    ['CalculatorPayTracker', ''],
    ['ExpoWidgetsTarget', '.ExpoWidgetsTarget'],
    ['CalculatorWatch', '.watch'],
  ]) {
    assert.deepEqual(iosTarget(name).setting('PRODUCT_BUNDLE_IDENTIFIER'), [APP_ID + suffix]);
    assert.deepEqual(iosTarget(name).setting('DEVELOPMENT_TEAM'), [APPLE_TEAM_ID]);
  }
  holds('android/app/build.gradle', `applicationId '${APP_ID}'`);
});

test('the iOS app and its widget need iOS 17, and declare their use of the App Group', () => {
  for (const name of ['CalculatorPayTracker', 'ExpoWidgetsTarget']) {
    assert.deepEqual(iosTarget(name).setting('IPHONEOS_DEPLOYMENT_TARGET'), ['17.0']);
    assert.ok(iosTarget(name).resources()?.includes('PrivacyInfo.xcprivacy in Resources'), name);
  }
  holds('ios/Podfile.properties.json', '"ios.deploymentTarget": "17.0"');
  holds('ios/CalculatorPayTracker/PrivacyInfo.xcprivacy', 'NSPrivacyAccessedAPICategoryUserDefaults', '1C8F.1');
});

test('iOS backups leave out the folder of the photos', () => {
  const [, folder] = read('services/files.ts').match(/Paths\.document, '(\w+)'/);
  holds(
    'ios/CalculatorPayTracker/AppDelegate.swift',
    `documentsDirectory.appendingPathComponent("${folder}"`,
    'isExcludedFromBackup = true',
  );
});

test('the iOS app embeds the widget and the watch app', () => {
  holds(
    'ios/CalculatorPayTracker.xcodeproj/project.pbxproj',
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    `${WIDGET_NAME}.swift in Sources`,
    'CalculatorWatch.app in Embed Watch Content',
    'WatchConnectivity.framework in Frameworks',
    'SDKROOT = watchos',
  );
  holds('ios/CalculatorPayTracker/AppDelegate.swift', 'initializeReactHost');
  for (const target of ['CalculatorPayTracker', 'ExpoWidgetsTarget'])
    holds(`ios/${target}/${target}.entitlements`, `group.${APP_ID}`);
});

test('the iOS widget has a layout before the app has run', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'widget-'));
  const registry = path.join(folder, 'registry.json');
  run('node_modules/expo-widgets/scripts/build-layout-registry.mjs', '.', 'ios', registry);
  assert.match(JSON.parse(read(registry)).widgets[WIDGET_NAME].layout, /Tap to set up/);
  rmSync(folder, { recursive: true });
});

test('the Swift source parses', () => {
  const watch = readdirSync('targets/watch').filter((name) => name.endsWith('.swift'));
  assert.ok(watch.length > 0);
  for (const file of [
    ...watch.map((name) => `targets/watch/${name}`),
    `ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`,
    'ios/CalculatorPayTracker/AppDelegate.swift',
  ])
    assert.deepEqual(syntaxFaults(read(file)), [], file);
  assert.notDeepEqual(syntaxFaults('struct A { let a: Int'), []);
  assert.notDeepEqual(syntaxFaults('let a = (1 + ]'), []);
});

test('the Android app holds the widget, and takes its link', () => {
  holds(`${ANDROID}/AndroidManifest.xml`, 'android:supportsRtl="false"');
  holds(`${ANDROID}/AndroidManifest.xml`, `.widget.${WIDGET_NAME}`, `android:scheme="${APP_LINK.split(':')[0]}"`);
  holds(`${ANDROID}/java/${APP_ID.replaceAll('.', '/')}/widget/${WIDGET_NAME}.java`, 'RNWidgetProvider');
  holds(`${ANDROID}/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`, 'appwidget-provider');
});

test("the Android widget's presses arrive once each and in order", () => {
  holds(`${WIDGET_JAVA}/RNWidget.java`, 'intent.setData(Uri.fromParts(', 'R.id.rn_widget_button_0');
  for (const folder of ['layout', 'layout-night'])
    holds(`${WIDGET_LIBRARY}/res/${folder}/rn_widget.xml`, '@+id/rn_widget_button_0');
  holds(`${WIDGET_JAVA}/RNWidgetProvider.java`, '"pressedAt"', '"pressId"');
  holds(`${WIDGET_JAVA}/RNWidgetJsCommunication.java`, 'APPEND_OR_REPLACE');
  holds(`${WIDGET_JAVA}/oss/HeadlessJsTaskWorker.java`, 'hasActiveReactInstance()');
});

test("no other app can read the Android widget's pictures", async () => {
  const providers = (await androidApplication()).provider.map(({ $ }) => [$['android:name'], $['tools:node']]);
  assert.deepEqual(providers, [['com.reactnativeandroidwidget.RNWidgetImageProvider', 'remove']]);
  assert.doesNotMatch(read(`${WIDGET_JAVA}/RNWidget.java`), /setImageViewUri|bitmapUri/i);
});

test('Android copies data to a new phone, and none to the cloud', async () => {
  const { $ } = await androidApplication();
  assert.equal($['android:allowBackup'], 'true');
  const rules = (attribute, folder) => readXml(`res/${$[`android:${attribute}`].replace('@xml', folder)}.xml`);
  const everything = (flags) =>
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.', ...flags }));
  const listed = ({ include = [], exclude = [] }) =>
    [include, exclude].map((list) => list.map((rule) => ({ ...rule.$ })));

  const modern = (await rules('dataExtractionRules', 'xml'))['data-extraction-rules'];
  assert.deepEqual(listed(modern['cloud-backup'][0]), [[], everything()]);
  assert.deepEqual(listed(modern['device-transfer'][0]), [everything(), []]);
  const older = async (folder) => listed((await rules('fullBackupContent', folder))['full-backup-content']);
  assert.deepEqual(await older('xml-v28'), [everything({ requireFlags: 'deviceToDeviceTransfer' }), []]);
  assert.deepEqual(await older('xml'), [[], everything()]);
});

test("an Android release keeps WorkManager's constructors, and takes the key that the docs describe", () => {
  holds('android/app/build.gradle', 'apply from: "release.gradle"');
  const properties = read('docs/devices.md').match(/^CALCULATOR_\w+/gm);
  holds('android/app/release.gradle', 'work-manager.pro', ...properties.map((name) => `"${name}"`));
  for (const parent of ['androidx.room.RoomDatabase', 'androidx.work.InputMerger'])
    holds('android/app/work-manager.pro', `-keep class * extends ${parent} { <init>(); }`);
});

test('the Android app links no iOS-only module', () => {
  const linked = (command) => run('node_modules/expo/bin/autolinking', command, '--platform', 'android', '--json');
  assert.match(linked('react-native-config'), /react-native-android-widget/);
  assert.doesNotMatch(linked('react-native-config') + linked('resolve'), /watch-connectivity|expo-widgets/);
});
