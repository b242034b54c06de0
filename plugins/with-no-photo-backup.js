/** Keeps the folder of `services/files.ts` out of iOS backups. expo-file-system has no call that does this. */
const { withAppDelegate } = require('expo/config-plugins');

const replaceOnce = require('./replace-once');

const ANCHOR = '    let delegate = ReactNativeDelegate()\n';
const EXCLUDE = `    var photos = URL.documentsDirectory.appendingPathComponent("files", isDirectory: true)
    var flags = URLResourceValues()
    flags.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: photos, withIntermediateDirectories: true)
    try? photos.setResourceValues(flags)

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = replaceOnce(mod.modResults.contents, ANCHOR, EXCLUDE + ANCHOR);
    return mod;
  });
