import type { Job } from './types';

const MAX_NAME_LENGTH = 40;

const plainName = (name: string) => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** `taken` are the names of the other jobs. Letter case and spacing do not tell two names apart. */
export function nameProblem(name: string, taken: readonly string[]): string | undefined {
  const { length } = [...name.trim()];
  if (length === 0) return 'Enter a name';
  if (length > MAX_NAME_LENGTH) return `Use at most ${MAX_NAME_LENGTH} characters`;
  return taken.map(plainName).includes(plainName(name)) ? 'Another job has this name' : undefined;
}

/** The names that a job may not take. It may always keep the one it has. */
export function namesTakenFor(id: string | undefined, jobs: readonly Job[]): string[] {
  const own = plainName(jobs.find((job) => job.id === id)?.name ?? '');
  return jobs.map(({ name }) => name).filter((name) => plainName(name) !== own);
}
