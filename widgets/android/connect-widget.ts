import { randomUUID } from 'expo-crypto';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { z } from 'zod';

import { WIDGET_KEYS, WIDGET_NAME } from '@/constants/companions';
import { punchSchema } from '@/lib/companion/messages';
import { inTurn, keepInStep } from '@/store/companions';
import { tapKeptKeypad } from '@/store/kept-keypad';

import { drawFailure, drawKeypad } from './Layout';

const tapSchema = z.union([z.object({ kind: z.literal('key'), key: z.enum(WIDGET_KEYS.flat()) }), punchSchema]);

/** `plugins/with-widget-taps.js` adds the time to a click. */
type Task = WidgetTaskHandlerProps & { widgetInfo: WidgetInfo & { pressedAt?: number } };

/** Every copy of the widget shows the same sum. */
const redraw = (picture: ReturnType<typeof drawKeypad>) =>
  requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => picture });

async function handleTask({ widgetInfo, clickActionData }: Task): Promise<void> {
  const at = widgetInfo.pressedAt ?? Date.now();
  const tap = tapSchema.safeParse(clickActionData).data;
  await inTurn(async () => {
    const picture = await tapKeptKeypad('widget', (_, epoch) =>
      tap ? [{ tap, stamp: { id: randomUUID(), at, epoch } }] : [],
    ).then(drawKeypad, () =>
      drawFailure(`Storage cannot be used${tap ? ', so that press was not saved' : ''}. Tap to open the app.`),
    );
    await redraw(picture);
  });
}

export function connectWidget(): void {
  registerWidgetTaskHandler(handleTask);
  keepInStep(async () => redraw(drawKeypad(await tapKeptKeypad('widget', () => []))));
}
