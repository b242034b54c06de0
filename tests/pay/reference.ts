/** The pay rules as the plainest code: each minute alone, on the engine's own local time, with decimal.js for money. */
import DecimalJs from 'decimal.js';

import { travelTo } from './support';

const Exact = DecimalJs.clone({ precision: 60, rounding: DecimalJs.ROUND_HALF_UP });

function* paidMinutes({ start, end, breaks }, step) {
  for (let minute = start; minute < end; minute += step * 60_000)
    if (!breaks.some((pause) => minute >= pause.start && minute < pause.end)) yield new Date(minute);
}

/**
 * The earnings of one job's finished shifts, in order of their start, to two places. Where every time is a multiple of
 * `step` minutes, it can take that many at once.
 */
export const referencePay = (shifts, step = 1) =>
  shifts.map((shift, index) => {
    const goBack = travelTo(shift.zone);
    const { rules } = shift;
    const { nightStart, nightEnd } = rules;
    const threshold = rules.overtimeAfterHours ? rules.overtimeAfterHours * 60 : Infinity;
    const minutesOn = {};
    const count = (day) => (minutesOn[day] = (minutesOn[day] ?? 0) + step);
    for (const earlier of shifts.slice(0, index))
      for (const date of paidMinutes(earlier, step)) count(date.toDateString());

    let weighted = new Exact(0);
    for (const date of paidMinutes(shift, step)) {
      const [day, time] = [date.toDateString(), date.toTimeString().slice(0, 5)];
      const multipliers = ['1'];
      if (nightStart < nightEnd && time >= nightStart && time < nightEnd) multipliers.push(rules.nightMultiplier);
      if (nightStart > nightEnd && (time >= nightStart || time < nightEnd)) multipliers.push(rules.nightMultiplier);
      if (day.startsWith('Sat') || day.startsWith('Sun')) multipliers.push(rules.weekendMultiplier);
      if (count(day) > threshold) multipliers.push(rules.overtimeMultiplier);
      weighted = weighted.add(Exact.max(...multipliers));
    }
    goBack();
    return weighted.mul(step).mul(rules.baseRate).div(60).toFixed(2);
  });
