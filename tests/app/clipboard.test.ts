import { setStringAsync } from 'expo-clipboard';

import { copyFigure } from '@/services/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test.each([
  ['≈−0,125', '-0,125'],
  ['x = 0.125', 'x = 0.125'],
  ['1.234,50', '1.234,50'],
])('copying %s gives %s, with every mark kept', async (figure, copied) => {
  await copyFigure(figure);
  expect(setStringAsync).toHaveBeenLastCalledWith(copied);
});
