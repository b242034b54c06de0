import { randomUUID } from 'expo-crypto';
import { createWidget } from 'expo-widgets';

import { WIDGET_NAME } from '@/constants/companions';
import { acknowledge, type OutboxState } from '@/lib/companion/outbox';
import { keepInStep } from '@/store/companions';
import { receive } from '@/store/inbox';

import { LAYOUT_SOURCE } from './bundle.generated';
import type { layout, WidgetProps } from './Layout';

export function connectWidget(): void {
  // The type asks for a function, but the library needs its source text, which its Babel plugin would otherwise make.
  const widget = createWidget<WidgetProps>(WIDGET_NAME, LAYOUT_SOURCE as unknown as typeof layout);

  async function readState(): Promise<OutboxState | undefined> {
    const [entry] = await widget.getTimeline();
    return entry && (JSON.parse(entry.props.state) as OutboxState);
  }

  keepInStep(async () => {
    const state = await readState();
    const outbox = state?.outbox ?? [];
    const setup = await receive((_, { epoch }) => (state?.setup.epoch === epoch ? outbox : []));
    // It is read again, since the widget may have been pressed meanwhile.
    widget.updateSnapshot({
      state: JSON.stringify(acknowledge(await readState(), outbox.length, setup, randomUUID())),
    });
  });
}
