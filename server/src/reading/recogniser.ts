/** PaddleOCR's PP-OCRv4 text recogniser (Apache-2.0), run as WebAssembly. */
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { parse } from 'protobufjs';

import { Strip, STRIP_HEIGHT } from './strip';

const WEIGHTS = 'ch_PP-OCRv4_rec_infer.onnx';
const SHA256 = '48fc40f24f6d2a207a2b1091d3437eb3cc3eb6b676dc3ef9c37384005483683b';

/** The one field of an ONNX file that the runtime does not expose. It holds the alphabet. */
const METADATA = parse(`syntax = "proto3";
  message Entry { string key = 1; string value = 2; }
  message Model { repeated Entry metadata = 14; }`).root.lookupType('Model');

/** A character, where its middle is along the strip, and how likely it is from 0 to 1. */
export interface Character {
  text: string;
  x: number;
  confidence: number;
}

/** Less likely classes than this are not added up. */
const NEGLIGIBLE = 0.001;

export class Recogniser {
  private constructor(
    private readonly session: InferenceSession,
    private readonly alphabet: readonly string[],
  ) {}

  static async load(folder: string): Promise<Recogniser> {
    const path = join(folder, WEIGHTS);
    const weights = await readFile(path);
    if (createHash('sha256').update(weights).digest('hex') !== SHA256)
      throw new Error(`${path} is not the expected file: its SHA-256 must be ${SHA256}.`);

    const { metadata } = METADATA.toObject(METADATA.decode(weights)) as { metadata: { key: string; value: string }[] };
    const characters = metadata.find((entry) => entry.key === 'character')!.value.split('\n');
    env.wasm.numThreads = 1;
    // Class 0 is "nothing here", and the class after the alphabet is the space.
    return new Recogniser(await InferenceSession.create(weights), ['', ...characters, ' ']);
  }

  /** Characters that `fold` maps to the same text pool their likelihood. Spaces are left out. */
  async read(strip: Strip, fold = (text: string) => text): Promise<Character[]> {
    const plane = strip.ink.map((ink) => 1 - 2 * Math.min(1, ink));
    const input = new Float32Array(3 * plane.length);
    for (const channel of [0, 1, 2]) input.set(plane, channel * plane.length);
    const outputs = await this.session.run({ x: new Tensor(input, [1, 3, STRIP_HEIGHT, strip.width]) });
    const { data, dims } = outputs[this.session.outputNames[0]!]!;
    const [, steps = 0, classes = 0] = dims;

    const characters: Character[] = [];
    let previous = '';
    for (let step = 0; step < steps; step++) {
      const likelihoods = new Map<string, number>();
      (data as Float32Array).subarray(step * classes, (step + 1) * classes).forEach((likelihood, index) => {
        if (likelihood < NEGLIGIBLE) return;
        const text = fold(this.alphabet[index]!.trim());
        likelihoods.set(text, (likelihoods.get(text) ?? 0) + likelihood);
      });
      const [text, likelihood] = [...likelihoods].sort((a, b) => b[1] - a[1])[0] ?? ['', 0];
      // Doubt over which step a character falls in is no doubt over what it is.
      const confidence = likelihood / (1 - (likelihoods.get('') ?? 0));
      const last = characters.at(-1);
      if (text && text !== previous) characters.push({ text, x: ((step + 0.5) * strip.width) / steps, confidence });
      else if (text && last) last.confidence = Math.max(last.confidence, confidence);
      previous = text;
    }
    return characters;
  }
}
