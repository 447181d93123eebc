/** Returns a seeded generator (Park–Miller) of integers from 0 to `limit` - 1. */
export function createRandomIntegerGenerator(seed: number): (limit: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return (limit) => {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * limit);
  };
}
