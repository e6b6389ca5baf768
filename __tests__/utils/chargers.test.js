import { matchesChargerFilters } from '../../src/utils/chargers';

describe('matchesChargerFilters', () => {
  it.each([
    [50, { connector: null, minKw: 50 }, true],
    [49, { connector: null, minKw: 50 }, false],
    [null, { connector: null, minKw: 22 }, false],
    [null, { connector: 'CCS', minKw: null }, true],
    [150, { connector: 'CHAdeMO', minKw: 50 }, false],
  ])('a CCS charger of %s kW with filters %j matches: %s', (maxKw, filters, expected) => {
    expect(matchesChargerFilters({ connectors: ['CCS'], maxKw }, filters)).toBe(expected);
  });
});
