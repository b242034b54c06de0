/** A worker of the built-in solver that goes wrong on demand. Its `MODEL_DIR` is a folder of notes from the test. */
const { existsSync, rmSync } = require('node:fs');
const { join } = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { threadId } = require('node:worker_threads');
const { workerData } = require('piscina');

const note = (name) => join(workerData, name);

function solve(problem) {
  if (problem === 'stall') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (problem === 'die') process.exit(1);
  if (existsSync(note('die once'))) {
    rmSync(note('die once'));
    process.exit(1);
  }
  if (problem === 'die when idle')
    setTimeout(() => {
      throw new RangeError('secret');
    }, 50);
  return { problemText: problem, steps: ['Name the thread'], answer: String(threadId) };
}

async function load() {
  while (existsSync(note('load slowly'))) await sleep(10);
  return solve;
}

module.exports = load();
