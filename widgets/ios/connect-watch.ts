import { leaveForWatch, onWatchChange, onWatchMessage } from '@/services/watch';
import { inTurn, keepInStep } from '@/store/companions';
import { readSetup } from '@/store/inbox';
import { answerWatch, watchFace } from '@/store/watch';

export function connectWatch(): void {
  onWatchMessage((received) => inTurn(() => answerWatch(received)));
  onWatchChange(keepInStep(async () => leaveForWatch(watchFace(await readSetup()))));
}
