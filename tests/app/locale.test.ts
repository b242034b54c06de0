import { localize } from '@/lib/decimal';

test.each([
  // As expo-localization reports these two in a browser.
  ['ar-EG', '١', '٫', '1٬266٫71'],
  ['fa-IR', '۱', '٫', '1٬266٫71'],
  // A phone whose owner chose other marks than the language's.
  ['en-US', '.', ',', '1.266,71'],
  ['de-DE', null, null, '1.266,71'],
])('%s with the marks %j and %j writes %s', (languageTag, digitGroupingSeparator, decimalSeparator, expected) => {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag, digitGroupingSeparator, decimalSeparator }],
  }));
  expect(localize('1266.71', jest.requireActual('@/services/locale').deviceNumberStyle)).toBe(expected);
});
