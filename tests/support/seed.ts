import * as fc from 'fast-check';

// SEED and RUNS widen the search by hand; CI always runs the same cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106), numRuns: Number(process.env.RUNS ?? 200) });
