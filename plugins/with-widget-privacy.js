/**
 * Apple wants a privacy manifest in each executable's bundle, and React Native adds one to apps only. The widget links
 * the same libraries as the app, so it gets the app's. List this before expo-widgets: plugins edit the Xcode project
 * in reverse order.
 */
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const MANIFEST = 'PrivacyInfo.xcprivacy';

module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [target, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
    if (buildPhases.some(({ comment }) => comment === 'Resources')) return mod;

    const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, file]) =>
      file.path?.includes(MANIFEST),
    );
    const uuid = project.generateUuid();
    project.addToPbxBuildFileSection({ uuid, fileRef, basename: MANIFEST, group: 'Resources' });
    const { buildPhase } = project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
    buildPhase.files.push({ value: uuid, comment: `${MANIFEST} in Resources` });
    return mod;
  });
