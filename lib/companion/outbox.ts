/** The iOS widget runs apart from the app and cannot reach its database, so it keeps its messages until the app asks. */
import { EMPTY_EDITOR, type Editor } from '@/lib/calculator/editor';

import { applyTap, type Tap } from './keypad';
import type { Message } from './messages';
import type { Setup } from './setup';

export interface WidgetState {
  setup: Setup;
  editor: Editor;
}

export interface OutboxState extends WidgetState {
  outbox: Message[];
  /** The widget's engine has no source of ids, so the app gives it a new prefix whenever it shortens the outbox. */
  idPrefix: string;
}

export const emptyState = (setup: Setup, idPrefix: string): OutboxState => ({
  setup,
  idPrefix,
  editor: EMPTY_EDITOR,
  outbox: [],
});

/** Turns the clock button to match the last clock press that the app has not yet taken. */
function withWaitingClock(state: OutboxState): OutboxState {
  const { setup, outbox } = state;
  const { job } = setup;
  const last = outbox
    .filter((message) => message.kind === 'clock')
    .filter(({ jobId }) => jobId === job?.id)
    .pop();
  return job && last ? { ...state, setup: { ...setup, job: { ...job, isRunning: last.direction === 'in' } } } : state;
}

export function tapWithOutbox(state: OutboxState, tap: Tap, at: number): OutboxState {
  const { setup, outbox, idPrefix } = state;
  const stamp = { id: `${idPrefix}:${outbox.length}`, at, epoch: setup.epoch };
  const { editor, messages } = applyTap(state.editor, tap, setup.settings, stamp);
  return withWaitingClock({ ...state, editor, outbox: [...outbox, ...messages] });
}

/** The state once the app has taken the first `taken` messages. Nothing is kept from an earlier epoch. */
export function acknowledge(
  state: OutboxState | undefined,
  taken: number,
  setup: Setup,
  idPrefix: string,
): OutboxState {
  if (state?.setup.epoch !== setup.epoch) return emptyState(setup, idPrefix);
  return withWaitingClock({ setup, idPrefix, editor: state.editor, outbox: state.outbox.slice(taken) });
}
