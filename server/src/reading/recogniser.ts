/** A neural text recogniser with a CTC output, run as WebAssembly. */
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import { STRIP_HEIGHT, type Strip } from './strip';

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

  static async load(weights: Uint8Array, characters: readonly string[]): Promise<Recogniser> {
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
