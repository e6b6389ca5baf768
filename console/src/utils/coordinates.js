// Austria and its border regions. Swapped latitude and longitude fall outside.
const SERVICE_AREA = { south: 45.5, north: 49.5, west: 8.5, east: 18 };
const COORDINATE_PAIR = /^\(?(\d+[.,]\d+)\s*°?\s*N?[\s,;/]+(\d+[.,]\d+)\s*°?\s*[EO]?\)?$/i;

const parseDecimal = text => Number(text.replace(',', '.'));

/** Reads decimal degrees as maps and the app write them: "48.2, 16.4", "48,2 16,4", "48.2 N, 16.4 O". Null otherwise. */
export function parseCoordinates(text) {
  const match = text.trim().match(COORDINATE_PAIR);
  return match && { lat: parseDecimal(match[1]), lng: parseDecimal(match[2]) };
}

export function isInServiceArea({ lat, lng }) {
  const { south, north, west, east } = SERVICE_AREA;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** The form that maps and navigation devices accept. */
export function serializeCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
