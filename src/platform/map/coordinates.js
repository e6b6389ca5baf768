export function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

/** Converts GeoJSON's `[lng, lat]` pairs. */
export function toLatLngList(coordinates) {
  return coordinates.map(([longitude, latitude]) => ({ latitude, longitude }));
}
