/** Checks the projects that `expo prebuild` has just written. `npm run test:native` does both. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { expo } from '../../app.json';
import { APP_LINK, WIDGET_NAME } from '../../constants/companions';
import { syntaxFaults } from '../companions/swift';

const read = (file) => readFileSync(file, 'utf8');
const run = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8' });
const holds = (file, ...texts) => texts.forEach((text) => assert.ok(read(file).includes(text), `${file}: ${text}`));

test('the iOS app embeds the widget and the watch app', () => {
  holds(
    'ios/CalculatorPayTracker.xcodeproj/project.pbxproj',
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    `${WIDGET_NAME}.swift in Sources`,
    'CalculatorWatch.app in Embed Watch Content',
    'WatchConnectivity.framework in Frameworks',
    'SDKROOT = watchos',
    `${expo.ios.bundleIdentifier}.watch`,
  );
  holds('ios/CalculatorPayTracker/AppDelegate.swift', 'initializeReactHost');
  for (const target of ['CalculatorPayTracker', 'ExpoWidgetsTarget'])
    holds(`ios/${target}/${target}.entitlements`, `group.${expo.ios.bundleIdentifier}`);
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
  const main = 'android/app/src/main';
  holds(`${main}/AndroidManifest.xml`, 'android:supportsRtl="false"');
  holds(`${main}/AndroidManifest.xml`, `.widget.${WIDGET_NAME}`, `android:scheme="${APP_LINK.split(':')[0]}"`);
  holds(`${main}/java/${expo.android.package.replaceAll('.', '/')}/widget/${WIDGET_NAME}.java`, 'RNWidgetProvider');
  holds(`${main}/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`, 'appwidget-provider');
  const library = 'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';
  holds(`${library}/RNWidget.java`, 'intent.setData(Uri.fromParts(');
  holds(`${library}/RNWidgetProvider.java`, '"pressedAt"');
});

test('the Android app links no iOS-only module', () => {
  const linked = (command) => run('node_modules/expo/bin/autolinking', command, '--platform', 'android', '--json');
  assert.match(linked('react-native-config'), /react-native-android-widget/);
  assert.doesNotMatch(linked('react-native-config') + linked('resolve'), /watch-connectivity|expo-widgets/);
});
