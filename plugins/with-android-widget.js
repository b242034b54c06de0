/** Edits react-native-android-widget's source at prebuild, so that no key is lost and no other app sees the widget. */
const { readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const { EDITS } = require('./android-widget-edits');
const replaceOnce = require('./replace-once');

const LIBRARY = path.dirname(require.resolve('react-native-android-widget/package.json'));

const withEdits = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const { file, before, after } of EDITS) {
        const target = path.join(LIBRARY, 'android/src/main', file);
        const edited = replaceOnce(readFileSync(target, 'utf8').replaceAll('\r\n', '\n'), before, after);
        // A package manager may have hard-linked the file into other projects, which must not change with it.
        rmSync(target);
        writeFileSync(target, edited);
      }
      return mod;
    },
  ]);

const withoutImageProvider = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
    const others = (application.provider ?? []).filter(({ $ }) => $['android:name'] !== name);
    application.provider = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    return mod;
  });

module.exports = (config) => withPlugins(config, [withEdits, withoutImageProvider]);
