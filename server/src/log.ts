/** Logs a fault without its message, which could quote what a user sent. */
export function logFault(place: string, error: Error): void {
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
  console.error([`${error.name} ${place}`, ...frames].join('\n'));
}
