const DISTRICT_HOURS = 'Mo-Fr 09:00-22:00; PH off';
const STREET_HOURS = 'Mo-Fr 08:00-18:00; Sa 08:00-12:00; PH off';

export function createBox([west, south, east, north]) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export function createZoneFeature(properties, geometry = createBox([16.3, 48.2, 16.32, 48.22])) {
  return { type: 'Feature', properties: { id: 'district', city: 'Wien', ...properties }, geometry };
}

export const DISTRICT = createZoneFeature({
  name: 'Bezirk',
  maxMinutes: 120,
  paidHours: DISTRICT_HOURS,
  timeLimitHours: DISTRICT_HOURS,
});

export const SHOPPING_STREET = createZoneFeature(
  { id: 'street', maxMinutes: 90, paidHours: STREET_HOURS, timeLimitHours: STREET_HOURS },
  createBox([16.305, 48.21, 16.31, 48.2102]),
);

export const RESIDENTS_BAY = createZoneFeature(
  { id: 'bay', name: 'Kandlgasse 30', residentsOnly: true },
  {
    type: 'LineString',
    coordinates: [
      [16.315, 48.2053],
      [16.3153, 48.2053],
    ],
  },
);

export function importZoneFeatures({ importContent }, features) {
  const content = JSON.stringify({ type: 'FeatureCollection', features });
  return importContent('zones', { fileName: 'zones.geojson', content });
}
