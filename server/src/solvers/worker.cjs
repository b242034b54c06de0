// A worker thread starts without the main thread's TypeScript loader.
require('tsx/cjs');

const { solve, solveTyped, warmUp } = require('./worker-tasks.ts');

// Piscina counts a new thread as ready once this promise resolves.
module.exports = warmUp().then(() => (problem) => (typeof problem === 'string' ? solveTyped(problem) : solve(problem)));
