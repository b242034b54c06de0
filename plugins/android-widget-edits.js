/** The edits that `with-android-widget.js` makes, with paths under the library's `android/src/main`. */
const JAVA = 'java/com/reactnativeandroidwidget';

/** One for each key, the display and the clock button. */
const BUTTONS = Array.from({ length: 22 }, (_, n) => n);

/** Before Android 12 a widget cannot set a view's position, so the padding of a frame around it does that. */
const buttonLayout = (n) => `
    <FrameLayout android:id="@+id/rn_widget_frame_${n}" android:visibility="gone"
        android:layout_width="match_parent" android:layout_height="match_parent">
        <FrameLayout android:id="@+id/rn_widget_button_${n}" android:focusable="true"
            android:background="?android:attr/selectableItemBackground"
            android:layout_width="match_parent" android:layout_height="wrap_content" />
    </FrameLayout>
`;

const EDITS = [
  {
    // The library tells buttons apart by the millisecond in which it draws them, so neighbouring keys cancel each
    // other. An intent's data is part of its identity, so each button gets its own and keeps it through a redraw.
    file: `${JAVA}/RNWidget.java`,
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
  // A redraw replaces every button, which cancels a touch that has begun on the next key. So the layout gets buttons that
  // stay, and a redraw only moves them.
  ...['layout', 'layout-night'].map((folder) => ({
    file: `res/${folder}/rn_widget.xml`,
    before: '</FrameLayout>',
    after: `${BUTTONS.map(buttonLayout).join('')}</FrameLayout>`,
  })),
  {
    file: `${JAVA}/RNWidget.java`,
    before: `        for (int i = 0; i < clickableViews.size(); i++) {
            ClickableView clickableView = clickableViews.get(i);
            addClickableArea(remoteWidgetView, rootView, clickableView, widgetId);`,
    after: `        int[] frames = {${BUTTONS.map((n) => `R.id.rn_widget_frame_${n}`).join(', ')}};
        int[] buttons = {${BUTTONS.map((n) => `R.id.rn_widget_button_${n}`).join(', ')}};
        for (int i = 0; i < buttons.length; i++) {
            boolean isUsed = i < clickableViews.size();
            remoteWidgetView.setViewVisibility(frames[i], isUsed ? View.VISIBLE : View.GONE);
            if (!isUsed) continue;
            ClickableView drawn = clickableViews.get(i);
            Rect box = new Rect(0, 0, drawn.getView().getWidth(), drawn.getView().getHeight());
            rootView.offsetDescendantRectToMyCoords(drawn.getView(), box);
            remoteWidgetView.setViewPadding(frames[i], box.left, box.top, rootView.getMeasuredWidth() - box.right, 0);
            remoteWidgetView.setInt(buttons[i], "setMinimumHeight", box.height());
            remoteWidgetView.setContentDescription(buttons[i], drawn.getAccessibilityLabel());
            registerClickTask(widgetId, drawn, remoteWidgetView, buttons[i]);`,
  },
  {
    // Each press is a WorkManager job, and only the jobs of one chain are sure to run in order.
    file: `${JAVA}/RNWidgetJsCommunication.java`,
    before: '.enqueue(builder.build());',
    after: '.enqueueUniqueWork("widget-tasks", ExistingWorkPolicy.APPEND_OR_REPLACE, builder.build());',
  },
  {
    // While React Native starts, it has a context but no instance yet, and it drops a task that is given to it then.
    file: `${JAVA}/oss/HeadlessJsTaskWorker.java`,
    before: 'if (reactContext == null) {',
    after: 'if (reactContext == null || !reactContext.hasActiveReactInstance()) {',
  },
  {
    // Android may run a job late, and a shift must start at the time of the press.
    file: `${JAVA}/RNWidgetProvider.java`,
    before: 'additionalData = new Data.Builder()\n',
    after: 'additionalData = new Data.Builder().putDouble("pressedAt", System.currentTimeMillis())\n',
  },
  {
    // Android runs a job again if it stopped the app before the job had ended. With an id the press counts once.
    file: `${JAVA}/RNWidgetProvider.java`,
    before: '.putString("clickAction", ',
    after: '.putString("pressId", java.util.UUID.randomUUID().toString()).putString("clickAction", ',
  },
  // The library hands its pictures over as files that any app may read. A bitmap goes to the home screen alone.
  {
    file: `${JAVA}/RNWidget.java`,
    before: `Uri bitmapUri = saveBitmapToDisk(widgetId, "light", bitmap);
        remoteWidgetView.setImageViewUri(R.id.rn_widget_image_light, bitmapUri);`,
    after: 'remoteWidgetView.setImageViewBitmap(R.id.rn_widget_image_light, bitmap);',
  },
  {
    file: `${JAVA}/RNWidget.java`,
    before: `Uri darkBitmapUri = saveBitmapToDisk(widgetId, "dark", darkBitmap);
            remoteWidgetView.setImageViewUri(R.id.rn_widget_image_dark, darkBitmapUri);`,
    after: 'remoteWidgetView.setImageViewBitmap(R.id.rn_widget_image_dark, darkBitmap);',
  },
  {
    file: `${JAVA}/RNWidget.java`,
    before: 'setImageViewUri(R.id.rn_widget_image_dark, bitmapUri);',
    after: 'setImageViewBitmap(R.id.rn_widget_image_dark, bitmap);',
  },
];

module.exports = { BUTTONS, EDITS };
