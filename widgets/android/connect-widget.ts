import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import { z } from 'zod';

import { WIDGET_KEYS, WIDGET_NAME } from '@/constants/companions';
import { takePress } from '@/db/inbox';
import { clockPressSchema, momentSchema } from '@/lib/companion/messages';
import { inTurn, keepInStep, warnOutOfDate } from '@/store/companions';
import { tapKeptKeypad } from '@/store/kept-keypad';

import { drawFailure, drawKeypad } from './Layout';

const tapSchema = z.union([z.object({ kind: z.literal('key'), key: z.enum(WIDGET_KEYS.flat()) }), clockPressSchema]);

/** `plugins/with-android-widget.js` adds the id and the time to a click. */
const pressSchema = z.object({ tap: tapSchema, pressId: z.uuid(), pressedAt: momentSchema });

/** Every copy of the widget shows the same sum. */
const redraw = (picture: ReturnType<typeof drawKeypad>) =>
  requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => picture });

/**
 * Android calls this for a press, and also to have the widget drawn. It never rejects, since React Native would not
 * report the task as ended, and the next press would wait 30 seconds for it.
 */
export async function handleTask({ widgetInfo, clickActionData }: WidgetTaskHandlerProps): Promise<void> {
  const press = pressSchema.safeParse({ ...widgetInfo, tap: clickActionData }).data;
  await inTurn(async () => {
    const picture = await tapKeptKeypad('widget', async (db, epoch) =>
      press && (await takePress(db, press.pressId))
        ? [{ tap: press.tap, stamp: { id: press.pressId, at: press.pressedAt, epoch } }]
        : [],
    ).then(drawKeypad, () =>
      drawFailure(`Storage cannot be used${press ? ', so that press was not saved' : ''}. Tap to open the app.`),
    );
    await redraw(picture);
  }).catch(warnOutOfDate);
}

export function connectWidget(): void {
  keepInStep(async () => redraw(drawKeypad(await tapKeptKeypad('widget', () => []))));
}
