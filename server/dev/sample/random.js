import seedrandom from 'seedrandom';

/** A deterministic random source: the same `seed` gives the same sequence. */
export function createRandom(seed) {
  const nextFraction = seedrandom(seed);
  return {
    nextFraction,
    nextNumber: (minimum, maximum) => minimum + nextFraction() * (maximum - minimum),
    nextInteger: (minimum, maximum) => minimum + Math.floor(nextFraction() * (maximum - minimum + 1)),
    pickItem: items => items[Math.floor(nextFraction() * items.length)],
  };
}
