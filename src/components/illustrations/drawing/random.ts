const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

type GetRandom = (min: number, max: number) => number;

/** Returns a Lehmer generator, so that one `seed` always gives the same drawing. */
export function createRandom(seed: number): GetRandom {
  // Squaring the multiplier decorrelates the first values of neighboring seeds.
  let state = (seed * MULTIPLIER * MULTIPLIER) % MODULUS;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (max - min) * (state / MODULUS);
  };
}
