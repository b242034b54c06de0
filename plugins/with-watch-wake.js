/**
 * A message from the watch launches the phone app with no scene, and Expo starts React Native only for a scene.
 * This starts it without one, so that the watch gets an answer while the app is closed.
 */
const { withAppDelegate } = require('expo/config-plugins');

const replaceOnce = require('./replace-once');

const ANCHOR = '    reactNativeFactory = factory\n';
// Every launch begins in the background. A scene is given time to connect, as it brings the link that was opened.
const WAKE = `
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if self.window != nil { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = replaceOnce(mod.modResults.contents, ANCHOR, ANCHOR + WAKE);
    return mod;
  });
