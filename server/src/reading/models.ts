/** PaddleOCR's two PP-OCRv4 text recognisers (Apache-2.0). They make different mistakes, so each checks the other. */
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'protobufjs';

import { Recogniser } from './recogniser';

export interface Models {
  /** Knows only ASCII, and reads the italic letters of typeset maths best. */
  latin: Recogniser;
  /** Knows 6,623 characters, so it can tell that a ± is no + and a π is no n. */
  wide: Recogniser;
}

/** The field of an ONNX file that holds the wide alphabet. The runtime does not expose it. */
const METADATA = parse(`syntax = "proto3";
  message Entry { string key = 1; string value = 2; }
  message Model { repeated Entry metadata = 14; }`).root.lookupType('Model');

const ascii = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index));

/** The Latin file does not list its alphabet: "0" to "~", then "!" to "/", then a space. */
const LATIN_ALPHABET = [...ascii(0x30, 0x7e), ...ascii(0x21, 0x2f), ' '];

export async function loadModels(folder: string): Promise<Models> {
  const latin = await readWeights(
    join(folder, 'en_PP-OCRv4_rec.onnx'),
    '870d81b658bb0ba59ae4a2aecf21f879e4921002be29d208cdcdb977af6e0959',
  );
  const wide = await readWeights(
    join(folder, 'ch_PP-OCRv4_rec_infer.onnx'),
    '48fc40f24f6d2a207a2b1091d3437eb3cc3eb6b676dc3ef9c37384005483683b',
  );
  const { metadata } = METADATA.toObject(METADATA.decode(wide)) as { metadata: { key: string; value: string }[] };
  const wideAlphabet = metadata.find((entry) => entry.key === 'character')!.value.split('\n');
  return { latin: await Recogniser.load(latin, LATIN_ALPHABET), wide: await Recogniser.load(wide, wideAlphabet) };
}

async function readWeights(path: string, sha256: string): Promise<Buffer> {
  const weights = await readFile(path);
  if (createHash('sha256').update(weights).digest('hex') !== sha256)
    throw new Error(`${path} is not the expected file: its SHA-256 must be ${sha256}.`);
  return weights;
}
