import { hasPremium, loadEntitlement, purchase, restorePurchases, useEntitlement } from '@/store/premium';

import { shop } from '../support/billing';

jest.mock('@/services/billing', () => jest.requireActual('../support/billing'));

beforeEach(() => {
  Object.assign(shop, { behaviour: 'succeed', owned: undefined });
  return loadEntitlement();
});

test.each([
  ['cancelled', 'The purchase was cancelled.'],
  ['network', 'The store could not be reached. Check your connection.'],
])('a %s purchase changes nothing, says why and can be tried again', async (behaviour, message) => {
  await purchase('trial');
  const { entitlement } = useEntitlement.getState();
  shop.behaviour = behaviour;
  expect(await purchase('lifetime')).toBe(message);
  expect(useEntitlement.getState().entitlement).toBe(entitlement);
  shop.behaviour = 'succeed';
  expect(await purchase('lifetime')).toBeUndefined();
  expect(useEntitlement.getState()).toMatchObject({ entitlement: { kind: 'lifetime', expiresAt: null }, offers: [] });
});

test('restoring nothing, or an expired purchase, unlocks nothing', async () => {
  expect(await restorePurchases()).toBe('No purchase was found.');
  shop.behaviour = 'expired';
  expect(await restorePurchases()).toBe('That purchase has expired.');
  expect(hasPremium()).toBe(false);
});
