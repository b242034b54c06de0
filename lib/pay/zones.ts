/** Between instants and what the clocks of a time zone show. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { IANAZone } from 'luxon';

import { remembered } from './collections';
import type { Day, Instant, Interval, Zone } from './types';

const lookUpOffset = (at: Instant, zone: Zone) => Math.round(IANAZone.create(zone).offset(at) * millisecondsInMinute);

const midnightOffsets = new Map<Zone, Map<number, number>>();

/** In milliseconds ahead of UTC. A look-up is slow, so one serves for a whole day on which the clocks do not change. */
export function offsetAt(at: Instant, zone: Zone): number {
  const known = remembered(midnightOffsets, zone, () => new Map<number, number>());
  const atMidnight = (day: number) => remembered(known, day, () => lookUpOffset(day * millisecondsInDay, zone));
  const utcDay = Math.floor(at / millisecondsInDay);
  const offset = atMidnight(utcDay);
  return offset === atMidnight(utcDay + 1) ? offset : lookUpOffset(at, zone);
}

/** A date whose UTC fields are what the zone's clocks show. */
export const wallClockAt = (at: Instant, zone: Zone) => new Date(at + offsetAt(at, zone));

const writtenDays = new Map<number, Day>();

export function dayAt(at: Instant, zone: Zone): Day {
  const clock = wallClockAt(at, zone);
  return remembered(writtenDays, Math.floor(clock.getTime() / millisecondsInDay), () =>
    clock.toISOString().slice(0, 10),
  );
}

/** `HH:mm:ss` */
export const timeAt = (at: Instant, zone: Zone) => wallClockAt(at, zone).toISOString().slice(11, 19);

/** When the clocks show this time, in order: never if they skip it, and twice if they repeat it. */
export function instantsShowing(day: Day, time: string, zone: Zone): Instant[] {
  const shown = Date.parse(`${day}T${time}Z`);
  const offsets = new Set([-millisecondsInDay, millisecondsInDay].map((away) => offsetAt(shown + away, zone)));
  return [...offsets].map((offset) => shown - offset).filter((at) => wallClockAt(at, zone).getTime() === shown);
}

/** Holds the days from `first` to `last` in every time zone. */
export const anywhereOn = (first: Day, last: Day): Interval => ({
  start: Date.parse(first) - millisecondsInDay,
  end: Date.parse(last) + 2 * millisecondsInDay,
});
