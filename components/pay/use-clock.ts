import { useNow } from '@/components/hooks/use-now';
import { deviceDay } from '@/lib/pay/days';

const IDLE_TICK_MS = 30_000;

/** The time, read every second while a shift is running. */
export const useClock = (isRunning: boolean) => useNow(isRunning ? 1000 : IDLE_TICK_MS).getTime();

export const useToday = () => deviceDay(useNow(IDLE_TICK_MS));
