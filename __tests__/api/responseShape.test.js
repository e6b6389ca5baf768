import { hasExpectedShape } from '../../src/api/responseShape';

it.each([
  ['/fuel', { items: [] }, true],
  ['/fuel', { items: null }, false],
  ['/fuel', [], false],
  ['/fuel/cheapest', { items: [] }, true],
  ['/fuel/station-1', { items: [] }, false],
])('judges the response of GET %s with %j as %s', (url, body, expectedResult) => {
  expect(hasExpectedShape({ method: 'get', url }, body)).toBe(expectedResult);
});
