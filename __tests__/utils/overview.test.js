import {
  getDayPeriod,
  getFirstName,
  isElectricDriver,
  parseDiscountPercent,
  resolveResponseOrigin,
  selectOverviewOrigin,
} from '../../src/utils/overview';

const VIENNA = { lat: 48.2, lng: 16.4 };
const GRAZ = { lat: 47.07, lng: 15.44 };

describe('origin', () => {
  it.each([
    ['current', { position: VIENNA, lastKnownPosition: VIENNA, homeLocation: GRAZ }],
    ['lastKnown', { position: null, lastKnownPosition: VIENNA, homeLocation: GRAZ }],
    ['home', { position: null, lastKnownPosition: null, homeLocation: GRAZ }],
  ])('is %s when no better position is known', (source, positions) => {
    expect(selectOverviewOrigin(positions).source).toBe(source);
  });

  it('is the position of a stored response that describes another area', () => {
    const origin = resolveResponseOrigin({ source: 'current', position: GRAZ }, { position: VIENNA });

    expect(origin).toEqual({ source: 'lastKnown', position: VIENNA });
  });
});

it.each([
  ['electric', [], true],
  ['diesel', ['electric'], true],
  ['diesel', ['electric', 'diesel'], false],
  ['diesel', [], false],
])('preferred fuel %s with vehicles %j counts as electric: %s', (preferredFuel, fuelTypes, expected) => {
  const vehicles = fuelTypes.map(fuelType => ({ fuelType }));

  expect(isElectricDriver({ preferredFuel, vehicles })).toBe(expected);
});

it.each([
  [4, 'evening'],
  [5, 'morning'],
  [11, 'day'],
  [18, 'evening'],
])('hour %d belongs to the period %s', (hour, period) => {
  expect(getDayPeriod(hour)).toBe(period);
});

it('skips academic titles before the first name', () => {
  expect(getFirstName('Mag. Dr. Anna Gruber')).toBe('Anna');
});

it.each([
  ['20 % Rabatt', '20'],
  ['-15% auf den Tagestarif', '15'],
  ['Zweite Stunde 50 % günstiger', null],
])('parses the discount of "%s" as %s', (benefitText, percent) => {
  expect(parseDiscountPercent(benefitText)).toBe(percent);
});
