import CheapRuler from 'cheap-ruler';

/** Straight-line distance between two `{ lat, lng }` positions. */
export function getDistanceMeters(from, to) {
  const ruler = new CheapRuler((from.lat + to.lat) / 2, 'meters');
  return ruler.distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** The `{ west, south, east, north }` box around a non-empty list of positions. */
export function getBoundsOfPositions(positions) {
  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

export function isInsideBounds({ lat, lng }, { west, south, east, north }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Rounds to about 100 m, so that GPS jitter causes no new request. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
