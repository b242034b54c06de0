import * as fc from 'fast-check';

import { wipeDatabase } from '@/db/database';
import { afterPurchase, checked } from '@/lib/premium';
import { billing } from '@/services/billing';

const at = (time) => jest.useFakeTimers({ now: new Date(time), doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
const offered = async () => (await billing.getOffers()).map(({ kind }) => kind);

beforeEach(wipeDatabase);

test('the trial lasts three days and is given once', async () => {
  at('2027-03-27T12:00:00Z');
  expect(await offered()).toEqual(['trial', 'yearly', 'lifetime']);
  expect(await billing.purchase('trial')).toMatchObject({ premium: true, expiresAt: '2027-03-30T12:00:00.000Z' });
  at('2027-03-30T12:00:00Z');
  expect(await billing.restore()).toMatchObject({ premium: false, kind: 'trial' });
  expect(await offered()).toEqual(['yearly', 'lifetime']);
  expect(await billing.purchase('trial')).toMatchObject({ premium: false });
});

test('a second year follows the first', async () => {
  at('2027-01-15T12:00:00Z');
  await billing.purchase('yearly');
  at('2027-06-01T12:00:00Z');
  expect(await billing.purchase('yearly')).toMatchObject({ expiresAt: '2029-01-15T12:00:00.000Z' });
});

test('no purchase shortens what is owned', () => {
  const end = ({ kind, expiresAt }) => (kind === 'lifetime' ? Infinity : Number(new Date(expiresAt)));
  const anyPurchase = fc.tuple(fc.constantFrom('trial', 'yearly', 'lifetime'), fc.integer({ min: -400, max: 800 }));
  fc.assert(
    fc.property(fc.array(anyPurchase), (purchases) => {
      let owned = checked(undefined, new Date());
      for (const [kind, day] of purchases) {
        const next = afterPurchase(owned, kind, new Date(2027, 0, day));
        expect(end(next)).toBeGreaterThanOrEqual(end(owned));
        owned = next;
      }
    }),
  );
});
