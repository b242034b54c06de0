/** The Pay Tracker below its screens, used as they use it, with a clock to set and a way to restart. */
import { deviceDay } from '@/lib/pay/days';
import { withRuleChange } from '@/lib/pay/rule-history';
import { listShifts } from '@/lib/pay/timesheet';

import { at, jobWith, times } from './support';

jest.mock('@/services/calendar', () => ({ deviceWeekStart: 1 }));

const MODULES = ['db/clock', 'db/database', 'db/jobs', 'db/shifts', 'store/pay', 'store/pay-reads', 'store/premium'];

export const app = {};
let sqlite;

export const OK = { ok: true };
export const refused = (message) => ({ ok: false, message: expect.stringMatching(message) });

export const setNow = (when) =>
  void jest.spyOn(Date, 'now').mockReturnValue(typeof when === 'string' ? at(when) : when);
afterEach(() => jest.restoreAllMocks());

/** Loads the app afresh, with Premium, on the bytes of a database or on an empty one. */
export async function launch(file) {
  jest.resetModules();
  sqlite = Object.assign(jest.requireActual('../support/expo-sqlite').sqlite, { file });
  Object.assign(app, ...MODULES.map((path) => jest.requireActual(`@/${path}`)));
  await app.purchase('lifetime');
}

export const restart = () => launch(sqlite.db.export());

/** Leaves two jobs with these rules, and no shifts. */
export async function startWith(rules) {
  if (!sqlite) await launch();
  await app.loadEntitlement();
  for (const { id } of await app.withDatabase(app.selectJobs)) await app.removeJob(id);
  for (const id of ['ward', 'bar']) await app.storeJob(jobWith(id, rules));
}

export const entry = (id, start, end, rest) => ({ id, jobId: 'ward', note: '', ...times(start, end), ...rest });
export const save = (...details) => app.storeShift(entry(...details));

export const storedJob = (id = 'ward') => app.withDatabase((db) => app.selectJob(db, id));
export const stored = (jobId = 'ward') =>
  app.withDatabase((db) => app.selectShiftsAround(db, jobId, { start: 0, end: 8e15 }));
export const earnings = async (jobId) => (await stored(jobId)).map(({ pay }) => pay?.earnings.toFixed(2));

/** The job as its editor would save it. `later` is the answer about the changes that this one reaches back past. */
export async function changedFrom(from, rules, jobId, later = 'keep') {
  const job = await storedJob(jobId);
  const through = later === 'replace' ? deviceDay(Date.now()) : from;
  return { ...job, history: withRuleChange(job.history, { from, rules }, through) };
}

export const changeRules = async (...change) => app.storeJob(await changedFrom(...change));

/** The rows that Shifts shows for one job. */
export async function listed(unit, day, jobId = 'ward') {
  const { sheets } = await app.readTimesheets({ unit, jobId }, day);
  const sheet = sheets.find(({ job }) => job.id === jobId);
  return Object.assign(listShifts(sheet, Date.now()), { period: sheet.period });
}

/** Presses a button of Live Shift at a time. */
export function press(action, when, jobId = 'ward') {
  setNow(when);
  if (action === 'undo') return app.resumeShift(jobId);
  return action === 'clockIn' ? app.startShift(jobId) : app.pressClock(jobId, action);
}
