/** Currencies that left the ECB's feed for the euro, with the rate per euro that was fixed for each. */
export const REPLACED_BY_EURO: Record<string, { name: string; rate: string; year: number }> = {
  BGN: { name: 'Bulgarian Lev', rate: '1.95583', year: 2026 },
  HRK: { name: 'Croatian Kuna', rate: '7.53450', year: 2023 },
};
