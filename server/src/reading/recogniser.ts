/** A neural text recogniser with a CTC output, run as WebAssembly. */
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import { STRIP_HEIGHT, type Strip } from './strip';

/** A character, where its middle is along the strip, and how likely it is from 0 to 1. */
export interface Character {
  text: string;
  /** The likeliest of the look-alikes that `text` stands for. */
  form: string;
  x: number;
  confidence: number;
}

export interface Recognised {
  characters: Character[];
  /** The likeliest character at each step where "nothing here" won. */
  hunches: Character[];
}

/** Less likely classes than this are not added up. */
const NEGLIGIBLE = 0.0005;

const likeliestFirst = (a: { likelihood: number }, b: { likelihood: number }) => b.likelihood - a.likelihood;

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
  async read(strip: Strip, fold: (form: string) => string): Promise<Recognised> {
    const plane = strip.ink.map((ink) => 1 - 2 * Math.min(1, ink));
    const input = new Float32Array(3 * plane.length);
    for (const channel of [0, 1, 2]) input.set(plane, channel * plane.length);
    const outputs = await this.session.run({ x: new Tensor(input, [1, 3, STRIP_HEIGHT, strip.width]) });
    const { data, dims } = outputs[this.session.outputNames[0]!]!;
    const [, steps = 0, classes = 0] = dims;

    const recognised: Recognised = { characters: [], hunches: [] };
    let open: Character | undefined;
    for (let step = 0; step < steps; step++) {
      const { blank, best } = this.weigh((data as Float32Array).subarray(step * classes, (step + 1) * classes), fold);
      const x = ((step + 0.5) * strip.width) / steps;
      if (!best || best.likelihood < blank) {
        if (best) recognised.hunches.push({ text: best.text, form: best.form, x, confidence: best.likelihood });
        open = undefined;
        continue;
      }
      // Doubt over which step a character falls in is no doubt over what it is.
      const confidence = best.likelihood / (1 - blank);
      if (open?.text === best.text) open.confidence = Math.max(open.confidence, confidence);
      else recognised.characters.push((open = { text: best.text, form: best.form, x, confidence }));
    }
    return recognised;
  }

  /** How likely it is that one step holds nothing, and the likeliest thing that it may hold. */
  private weigh(likelihoods: Float32Array, fold: (form: string) => string) {
    const forms: { form: string; likelihood: number }[] = [];
    for (let index = 0; index < likelihoods.length; index++)
      if (likelihoods[index]! > NEGLIGIBLE)
        forms.push({ form: this.alphabet[index]!.normalize('NFKC').trim(), likelihood: likelihoods[index]! });

    const pooled = new Map<string, { text: string; form: string; likelihood: number }>();
    for (const { form, likelihood } of forms.sort(likeliestFirst)) {
      const text = fold(form);
      if (!pooled.has(text)) pooled.set(text, { text, form, likelihood: 0 });
      pooled.get(text)!.likelihood += likelihood;
    }
    const best = [...pooled.values()].sort(likeliestFirst).find(({ text }) => text);
    return { blank: pooled.get('')?.likelihood ?? 0, best };
  }
}
