/** The ECB's daily XML feed. It is taken whole or not at all. */
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { BASE, rateSetSchema, type RateSet } from './rate-set';

/** The real feed has under 2,000 characters. */
export const MAX_FEED_LENGTH = 100_000;

export type FeedReading = { ok: true; value: RateSet } | { ok: false; message: string };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (_name, path) => path === 'Envelope.Cube.Cube.Cube',
});

const envelopeSchema = z.object({
  Envelope: z.object({
    Cube: z.object({
      Cube: z.object({ time: z.string(), Cube: z.array(z.object({ currency: z.string(), rate: z.string() })) }),
    }),
  }),
});

function parseXml(xml: string): unknown {
  try {
    // Without validation the parser closes the open tags of a cut-off file, and reads it as a shorter one.
    return parser.parse(xml, true);
  } catch {
    return undefined;
  }
}

export function readFeed(xml: string, fetchedAt: Date): FeedReading {
  const envelope = envelopeSchema.safeParse(xml.length > MAX_FEED_LENGTH ? undefined : parseXml(xml));
  if (!envelope.success) return { ok: false, message: 'The reply was not a complete list of rates.' };

  const { time, Cube: entries } = envelope.data.Envelope.Cube.Cube;
  const set = rateSetSchema.safeParse({
    date: time,
    base: BASE,
    rates: Object.fromEntries(entries.map(({ currency, rate }) => [currency, rate])),
    fetchedAt: fetchedAt.toISOString(),
  });
  if (!set.success || Object.keys(set.data.rates).length !== entries.length)
    return { ok: false, message: 'The reply held a rate or a date that is not valid.' };
  return { ok: true, value: set.data };
}
