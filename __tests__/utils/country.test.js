import { HOUR_MS } from '../../src/config/constants';
import { findCurrentCountryCode } from '../../src/utils/country';

const UDINE = { lat: 46.0711, lng: 13.2346, timestampMs: 0 };

it('names the country of a recent position while there is no fix', () => {
  expect(findCurrentCountryCode({ position: null, lastKnownPosition: UDINE }, HOUR_MS)).toBe('IT');
});

it("names no country from yesterday's position", () => {
  expect(findCurrentCountryCode({ position: null, lastKnownPosition: UDINE }, 24 * HOUR_MS)).toBeNull();
});
