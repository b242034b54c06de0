// A worker thread starts without the main thread's TypeScript loader.
require('tsx/cjs');

const { solve, warmUp } = require('./worker-tasks.ts');

module.exports = { solve, warmUp };
