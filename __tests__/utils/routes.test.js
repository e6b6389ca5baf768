import polyline from '@mapbox/polyline';
import { getReadableTextColor } from '../../src/utils/colorContrast';
import { isBoardNear, listUpcomingDepartures } from '../../src/utils/departures';
import {
  getLegCoordinates,
  getNavigationTarget,
  listTimelineSteps,
  simplifyOptionLines,
} from '../../src/utils/routeOption';
import { findFastestOption, getEmptyPlanReason } from '../../src/utils/routePlan';
import { PALACE, PARK_AND_RIDE_OPTION } from '../screens/Routes/routeFixtures';

describe('listUpcomingDepartures', () => {
  it.each([
    ['2027-01-12T08:59:00Z', [null]],
    ['2027-01-12T09:54:30Z', [5]],
    ['2027-01-12T09:59:30Z', [0]],
    ['2027-01-12T10:00:01Z', []],
  ])('counts down to 10:00 at %s', (now, expectedMinutes) => {
    const departures = listUpcomingDepartures([{ departAt: '2027-01-12T10:00:00Z' }], Date.parse(now));

    expect(departures.map(departure => departure.minutesLeft)).toEqual(expectedMinutes);
  });
});

describe('getEmptyPlanReason', () => {
  it.each([
    ['outside_area', { car: 'outside_area', walk: 'too_far', combined: 'no_route' }],
    ['no_data', { car: 'no_data', bike: 'too_far' }],
    ['too_far', { walk: 'too_far' }],
    ['no_route', { combined: 'no_route' }],
  ])('answers %s for %j', (expectedReason, reasonsByMode) => {
    const unavailableModes = Object.entries(reasonsByMode).map(([mode, reason]) => ({ mode, reason }));

    expect(getEmptyPlanReason({ unavailableModes })).toBe(expectedReason);
  });
});

describe('findFastestOption', () => {
  it('names none of several options that take equally long', () => {
    expect(findFastestOption([{ durationSeconds: 600 }, { durationSeconds: 600 }])).toBeUndefined();
  });
});

describe('isBoardNear', () => {
  const stops = [{ lat: 48.2022, lng: 16.3917, distanceMeters: 240 }];

  it.each([
    ['a few steps on', { lat: 48.2, lng: 16.392 }, true],
    ['in another city', { lat: 47.07, lng: 15.44 }, false],
  ])('judges a stored board %s', (description, position, expected) => {
    expect(isBoardNear(stops, position)).toBe(expected);
  });
});

describe('simplifyOptionLines', () => {
  it('keeps the bends of a line and drops the points between them', () => {
    const points = [
      [48, 16],
      [48, 16.01],
      [48, 16.02],
      [48.01, 16.02],
    ];

    const { legs } = simplifyOptionLines({ legs: [{ polyline: polyline.encode(points, 6) }] });

    expect(getLegCoordinates(legs[0])).toEqual([
      [16, 48],
      [16.02, 48],
      [16.02, 48.01],
    ]);
  });
});

describe('a park-and-ride option', () => {
  it('navigates to the garage by car', () => {
    expect(getNavigationTarget(PARK_AND_RIDE_OPTION)).toMatchObject({
      destination: { name: 'Wien Mitte' },
      mode: 'car',
    });
  });

  it('shows the time to park in its timeline', () => {
    const steps = listTimelineSteps(PARK_AND_RIDE_OPTION, { from: { label: 'Home' }, to: PALACE });

    expect(steps.filter(step => step.type === 'pause')).toEqual([
      { type: 'pause', kind: 'park', seconds: 300 },
    ]);
  });
});

describe('getReadableTextColor', () => {
  it.each([
    ['#002682', 'white'],
    ['#FFD500', 'black'],
  ])('writes on %s in %s', (background, expectedColor) => {
    expect(getReadableTextColor(background)).toBe(expectedColor);
  });
});
