/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Draws from a log-normal distribution with the given median and 99th percentile. */
export function drawLogNormal(random: Random, median: number, percentile99: number): number {
  const normal = Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const normalPercentile99 = 2.326;
  return median * (percentile99 / median) ** (normal / normalPercentile99);
}

/** Draws with a probability that falls with the index, as word frequencies do. */
export function drawWord(random: Random, words: string[]): string {
  return words[Math.floor((words.length + 1) ** random()) - 1] ?? '';
}
