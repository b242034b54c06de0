/** Two edits to react-native-android-widget's Java, made at prebuild, that a keypad cannot do without. */
const { readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const replaceOnce = require('./replace-once');

const LIBRARY = path.dirname(require.resolve('react-native-android-widget/package.json'));
const SOURCES = path.join(LIBRARY, 'android/src/main/java/com/reactnativeandroidwidget');

const EDITS = [
  {
    // The library tells buttons apart by the millisecond in which it draws them, so neighbouring keys cancel each
    // other. An intent's data is part of its identity, so each button gets its own and keeps it through a redraw.
    file: 'RNWidget.java',
    before: `        PendingIntent pendingIntent = PendingIntent.getBroadcast(
            appContext,
            (int) System.currentTimeMillis(),
            intent,
            PendingIntent.FLAG_CANCEL_CURRENT
                | PendingIntent.FLAG_MUTABLE
        );
        widgetView.setOnClickPendingIntent(`,
    after: `        intent.setData(Uri.fromParts("widget", id + clickableView.getClickAction() + clickableView.getClickActionData(), null));
        PendingIntent pendingIntent = PendingIntent.getBroadcast(
            appContext,
            0,
            intent,
            PendingIntent.FLAG_UPDATE_CURRENT
                | PendingIntent.FLAG_IMMUTABLE
        );
        widgetView.setOnClickPendingIntent(`,
  },
  {
    // Android may hold the handler back, and a shift starts when the button is pressed.
    file: 'RNWidgetProvider.java',
    before: 'additionalData = new Data.Builder()\n',
    after: 'additionalData = new Data.Builder().putDouble("pressedAt", System.currentTimeMillis())\n',
  },
];

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const { file, before, after } of EDITS) {
        const target = path.join(SOURCES, file);
        const edited = replaceOnce(readFileSync(target, 'utf8').replaceAll('\r\n', '\n'), before, after);
        // A package manager may have linked the file into other projects.
        rmSync(target);
        writeFileSync(target, edited);
      }
      return mod;
    },
  ]);
