export const getLocales = () => [
  { languageTag: 'en-US', decimalSeparator: '.', digitGroupingSeparator: ',', currencyCode: 'USD' },
];
export const getCalendars = () => [{ firstWeekday: 1, uses24hourClock: true }];
