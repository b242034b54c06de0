/** Copies `plugins/android/` into the app's module, and puts its signing, R8 rules and backup rules to use. */
const { cpSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const APPLY = '\napply from: "release.gradle"\n';

const withFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(path.join(projectRoot, 'plugins/android'), path.join(platformProjectRoot, 'app'), { recursive: true });
      return mod;
    },
  ]);

const withReleaseScript = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += APPLY;
    return mod;
  });

const withBackupRules = (config) =>
  withAndroidManifest(config, (mod) => {
    // `allowBackup="false"` would also stop a phone-to-phone transfer on Android 11 and earlier.
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return mod;
  });

module.exports = (config) => withPlugins(config, [withFiles, withReleaseScript, withBackupRules]);
