import { rateSetSchema, type RateSet } from '@/lib/currency/rate-set';

import { readRecord, writeRecord } from './records';

const RECORD = 'rates';

/** A record that is not a whole RateSet counts as none, so the next download replaces it. */
export const readRates = async () => rateSetSchema.safeParse(await readRecord(RECORD)).data;

export const writeRates = (set: RateSet) => writeRecord(RECORD, set);
