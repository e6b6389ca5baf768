import { findPrice, isPriceStale, isReportPending } from '../../src/utils/fuelPrice';
import { createStepLine } from '../../src/utils/priceChart';

const NOW_MS = Date.parse('2027-01-12T12:00:00Z');

describe('age of a price', () => {
  it.each([
    ['2027-01-10T12:00:00Z', false],
    ['2027-01-10T11:59:00Z', true],
  ])('reported at %s is stale: %s', (reportedAt, expectedIsStale) => {
    expect(isPriceStale({ reportedAt }, NOW_MS)).toBe(expectedIsStale);
  });

  it('counts as no price after 7 days', () => {
    const station = { prices: [{ fuelType: 'diesel', reportedAt: '2027-01-05T12:00:00Z' }] };

    expect(findPrice(station, 'diesel', NOW_MS)).toBeNull();
  });
});

it('does not count a stored report as pending after its time of publication', () => {
  expect(isReportPending({ status: 'pending', publishAt: '2027-01-12T11:59:00Z' }, NOW_MS)).toBe(false);
});

describe('price chart', () => {
  it('starts an older price at the left edge and steps down at the time of the change', () => {
    const history = [
      { priceEur: 1.6, reportedAt: '2027-01-01T12:00:00Z' },
      { priceEur: 1.5, reportedAt: '2027-01-09T00:00:00Z' },
    ];

    expect(createStepLine(history, NOW_MS)).toEqual({ path: 'M0,0H50V100H100', endY: 100 });
  });

  it('draws a single price at half height', () => {
    const history = [{ priceEur: 1.6, reportedAt: '2027-01-09T00:00:00Z' }];

    expect(createStepLine(history, NOW_MS).path).toBe('M50,50H100');
  });
});
