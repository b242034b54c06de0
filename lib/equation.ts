/** `a = b`, or `a ≈ b` if b is marked as rounded. */
export const equation = (left: string, right: string) =>
  right.startsWith('≈') ? `${left} ≈ ${right.slice(1)}` : `${left} = ${right}`;
