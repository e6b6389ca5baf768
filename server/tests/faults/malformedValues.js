import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { expect, inject } from 'vitest';

/** Seeded by the test's name, so each test gets the same inputs on every run. `npm run test:faults` sends more. */
export function checkProperty(arbitrary, checkInput) {
  const seed = crc32(expect.getState().currentTestName);
  const options = { seed, numRuns: inject('fuzzRunCount'), endOnFailure: true };
  return fc.assert(fc.asyncProperty(arbitrary, checkInput), options);
}

const EDGE_TEXTS = [
  ...['', ' ', '\u0000', 'a\u0000b', '😀', '"', "'", '%', '*', '-', '\\', '../..', '" OR 1 --', 'NEAR(a b)'],
  ...['__proto__', 'constructor', 'null', 'NaN', 'Infinity', 'x'.repeat(3000)],
  ...['0', '-1', '90', '-90', '180', '0.5', '1e21', '1e999', '9007199254740993', '0x10'],
  ...['90,180', '-90,-180', '0,0,0,0', '-180,-90,180,90', '18,50,9,46', ',,,'],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '2016-12-31T23:59:60Z', '0000-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59-23:59', '2027-01-12T09:00:00+01', '2027-01-12 09:00:00z'],
];

/** Mostly texts at the edge of what a number, date, position or search term admits. */
export const malformedText = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

/** A JSON value, or undefined for a missing one. */
export const malformedValue = fc.oneof(
  malformedText,
  fc.constantFrom(undefined, null, true, 0, -1, 90, -90, 180, 0.5, 1e21, 2 ** 53, [], {}, [null], '\ud800'),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Returns the key path of every property and element in `value`, at any depth. */
export function listKeyPaths(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map(keyPath => [key, ...keyPath]),
  ]);
}

/** Returns a copy of `container` with `replacement` at `keyPath`. */
export function replaceValue(container, [key, ...remainingKeys], replacement) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    remainingKeys.length > 0 ? replaceValue(container[key], remainingKeys, replacement) : replacement;
  return copy;
}
