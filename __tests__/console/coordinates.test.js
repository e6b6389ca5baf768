import { isInServiceArea, parseCoordinates } from '../../console/src/utils/coordinates';

it.each([
  '48.2085, 16.3731',
  '48.2085,16.3731',
  '48,2085 16,3731',
  '48,2085, 16,3731',
  '48,2085; 16,3731',
  ' (48.2085, 16.3731) ',
  '48.2085° N, 16.3731° E',
  '48.2085 N, 16.3731 O',
])('reads "%s"', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 48.2085, lng: 16.3731 });
});

it.each(['', 'Wien', '48.2085', '48,16', '48.2085 S, 16.3731 W', '48.2, 16.3, 12.0'])(
  'refuses "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it('puts Bregenz inside the service area', () => {
  expect(isInServiceArea({ lat: 47.5031, lng: 9.7471 })).toBe(true);
});

it('puts swapped coordinates outside the service area', () => {
  expect(isInServiceArea({ lat: 16.3731, lng: 48.2085 })).toBe(false);
});
