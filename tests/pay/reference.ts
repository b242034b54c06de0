/** The pay rules as the plainest code: every minute is looked at alone, with decimal.js for the money. */
import DecimalJs from 'decimal.js';

const Exact = DecimalJs.clone({ precision: 60, rounding: DecimalJs.ROUND_HALF_UP });

/** The earnings of one job's finished shifts, in order of their start, to two places. */
export function referencePay(shifts) {
  const minutesOn = {};
  return shifts.map(({ start, end, breaks, rules }) => {
    const { nightStart, nightEnd } = rules;
    const threshold = rules.overtimeAfterHours === null ? Infinity : Number(`${rules.overtimeAfterHours}`) * 60;
    let weighted = new Exact(0);
    for (let minute = start; minute < end; minute += 60_000) {
      if (breaks.some((pause) => minute >= pause.start && minute < pause.end)) continue;
      const date = new Date(minute);
      const [day, time] = [date.toDateString(), date.toTimeString().slice(0, 5)];
      minutesOn[day] = (minutesOn[day] ?? 0) + 1;

      const multipliers = ['1'];
      if (nightStart < nightEnd && time >= nightStart && time < nightEnd) multipliers.push(`${rules.nightMultiplier}`);
      if (nightStart > nightEnd && (time >= nightStart || time < nightEnd))
        multipliers.push(`${rules.nightMultiplier}`);
      if (day.startsWith('Sat') || day.startsWith('Sun')) multipliers.push(`${rules.weekendMultiplier}`);
      if (minutesOn[day] > threshold) multipliers.push(`${rules.overtimeMultiplier}`);
      weighted = weighted.add(Exact.max(...multipliers));
    }
    return weighted.mul(`${rules.baseRate}`).div(60).toFixed(2);
  });
}
