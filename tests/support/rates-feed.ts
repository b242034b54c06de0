/** A feed in the ECB's layout, with made-up rates. */
export const SAMPLE_RATES = { USD: '1.0875', JPY: '160.50', GBP: '0.84', CHF: '0.96', BGN: '1.9558' };

export function ratesFeed(date = '2025-03-14', rates: Record<string, string> = SAMPLE_RATES) {
  const entries = Object.entries(rates).map(([code, rate]) => `<Cube currency='${code}' rate='${rate}'/>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Test rates</gesmes:subject>
  <Cube>
    <Cube time='${date}'>
      ${entries.join('\n      ')}
    </Cube>
  </Cube>
</gesmes:Envelope>`;
}

/** Replies that must leave the cached rates as they are. Each is dated after the default feed. */
export const BAD_FEEDS = {
  'an HTML page': '<!doctype html><html><body><h1>Sign in to the Wi-Fi</h1></body></html>',
  'a cut-off file': ratesFeed('2025-03-17', { USD: '2', JPY: '3' }).split("<Cube currency='JPY'")[0],
  'a bad rate': ratesFeed('2025-03-17', { USD: '2', JPY: 'N/A' }),
};
