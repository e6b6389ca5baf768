import { findLeadingBounds, listWithinRankingRadius } from '../../src/utils/fuelRanking';

const VIENNA = { lat: 48.2, lng: 16.4 };
const GRAZ = { lat: 47.07, lng: 15.44 };
const VIEW = { origin: VIENNA, visibleBounds: { west: 16.37, south: 48.18, east: 16.43, north: 48.22 } };

it('does not offer the stored ranking of another town', () => {
  expect(listWithinRankingRadius([VIENNA, GRAZ], GRAZ)).toEqual([GRAZ]);
});

it('widens the view around the origin to a cheapest station outside it', () => {
  expect(findLeadingBounds([{ lat: 48.25, lng: 16.5 }], VIEW)).toEqual({
    west: expect.closeTo(16.3),
    south: expect.closeTo(48.15),
    east: 16.5,
    north: 48.25,
  });
});

it('keeps a view that holds the three cheapest stations', () => {
  expect(findLeadingBounds([VIENNA, VIENNA, VIENNA, GRAZ], VIEW)).toBeNull();
});
