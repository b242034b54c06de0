/** The seconds since midnight that a clock showing `HH:mm` or `HH:mm:ss` stands for. */
export function secondOfDay(time: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return (hours * 60 + minutes) * 60 + seconds;
}
