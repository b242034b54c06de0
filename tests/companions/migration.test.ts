import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

function launchWith(file) {
  jest.resetModules();
  jest.requireActual('../support/expo-sqlite').sqlite.file = file;
  const { inTransaction } = jest.requireActual('@/db/database');
  const { deliver, takePress } = jest.requireActual('@/db/inbox');
  // A delivery prunes the ids.
  return (id) => inTransaction((db) => deliver(db, [], { epoch: 0 }).then(() => takePress(db, id)));
}

test('format 1 gets an inbox', async () => {
  const isNew = launchWith(readFileSync('tests/db/formats/1.db'));
  expect([await isNew('a'), await isNew('a')]).toEqual([true, false]);
});

test('a key that format 5 had taken is still known', async () => {
  const released = new (await initSqlJs()).Database(readFileSync('tests/db/formats/5.db'));
  released.run("INSERT INTO inbox (id) VALUES ('key:old')");
  const isNew = launchWith(released.export());
  expect([await isNew('new'), await isNew('old'), await isNew('new')]).toEqual([true, false, false]);
});
