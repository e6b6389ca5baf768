const LIGHT_COLORS = {
  abroad: '#E2E5EC',
  land: '#EEF0F4',
  border: '#A9B2CC',
  water: '#BBD7F6',
  park: '#D4EBD3',
  street: '#FFFFFF',
  mainRoad: '#FFFFFF',
  mainRoadCasing: '#D9DDE6',
  motorway: '#D3DBF2',
  motorwayCasing: '#B4C0E2',
  townLabel: '#39426B',
  label: '#6A7394',
};
const DARK_COLORS = {
  abroad: '#0E1429',
  land: '#141B33',
  border: '#4A5688',
  water: '#0F2D55',
  park: '#163128',
  street: '#252F52',
  mainRoad: '#2E3A62',
  mainRoadCasing: '#1B2341',
  motorway: '#3C4B7E',
  motorwayCasing: '#1B2341',
  townLabel: '#C3CBEA',
  label: '#8691B8',
};
const MAX_TILE_ZOOM = 14;
// At Austria's latitude, with MapLibre's 512 px tiles.
const METERS_PER_PIXEL_AT_ZOOM_12 = 12.8;

const scaleByZoom = (...stops) => ['interpolate', ['exponential', 1.6], ['zoom'], ...stops];
const hasRoadClass = (...roadClasses) => ['in', ['get', 'roadClass'], ['literal', roadClasses]];
const createLayer = (id, type, sourceLayer, properties) => ({
  id,
  type,
  source: 'basemap',
  'source-layer': sourceLayer,
  ...properties,
});

function createAreaLayers(colors) {
  const riverPixels = ['/', ['get', 'widthMeters'], METERS_PER_PIXEL_AT_ZOOM_12];
  const riverWidth = [
    ...['interpolate', ['exponential', 2], ['zoom']],
    ...[5, ['max', 0.5, ['/', riverPixels, 16]], 9, ['max', 1, ['/', riverPixels, 6]]],
    ...[12, riverPixels, 18, ['*', riverPixels, 64]],
  ];
  const createFill = (name, color) =>
    createLayer(name, 'fill', name, { paint: { 'fill-color': color, 'fill-antialias': false } });
  return [
    { id: 'abroad', type: 'background', paint: { 'background-color': colors.abroad } },
    createFill('country', colors.land),
    createFill('park', colors.park),
    createFill('lake', colors.water),
    createLayer('river', 'line', 'river', {
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.water, 'line-width': riverWidth },
    }),
    createLayer('border', 'line', 'country', { paint: { 'line-color': colors.border, 'line-width': 1 } }),
  ];
}

function createRoadLayers(colors) {
  const createRoadLayer = (id, roadClasses, color, widthStops) =>
    createLayer(id, 'line', 'road', {
      filter: hasRoadClass(...roadClasses),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': scaleByZoom(...widthStops) },
    });
  const mainRoads = ['primary', 'secondary'];
  return [
    createRoadLayer('street', ['minor', 'path'], colors.street, [11, 0.6, 14, 3, 18, 18]),
    createRoadLayer('collector', ['tertiary'], colors.street, [10, 0.7, 14, 4.5, 18, 24]),
    createRoadLayer('main-road-casing', mainRoads, colors.mainRoadCasing, [8, 0, 11, 3.4, 14, 9.5, 18, 35]),
    createRoadLayer('main-road', mainRoads, colors.mainRoad, [8, 0.9, 11, 2.2, 14, 7, 18, 31]),
    createRoadLayer('motorway-casing', ['motorway'], colors.motorwayCasing, [5, 1.2, 11, 5, 14, 12, 18, 42]),
    createRoadLayer('motorway', ['motorway'], colors.motorway, [5, 0.6, 11, 3.4, 14, 9.5, 18, 38]),
  ];
}

function createLabelLayers(colors) {
  const createLabelLayer = (id, sourceLayer, { color = colors.label, layout, ...properties }) =>
    createLayer(id, 'symbol', sourceLayer, {
      ...properties,
      // Without a `glyphs` URL, MapLibre draws text with the page's fonts.
      layout: { 'text-font': ['Roboto'], 'text-field': ['get', 'name'], 'text-size': 11, ...layout },
      paint: { 'text-color': color, 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
    });
  const roadLayout = { 'symbol-placement': 'line', 'text-field': ['get', 'label'], 'text-padding': 12 };
  return [
    createLabelLayer('street-name', 'road', {
      minzoom: 14.8,
      filter: hasRoadClass('minor', 'tertiary'),
      layout: roadLayout,
    }),
    createLabelLayer('main-road-name', 'road', {
      minzoom: 13,
      filter: hasRoadClass('primary', 'secondary'),
      layout: { ...roadLayout, 'symbol-spacing': 350 },
    }),
    createLabelLayer('motorway-number', 'road', {
      minzoom: 8,
      filter: hasRoadClass('motorway'),
      layout: { ...roadLayout, 'symbol-spacing': 400, 'text-rotation-alignment': 'viewport' },
    }),
    createLabelLayer('district-name', 'district', {
      maxzoom: 14.5,
      layout: {
        'text-size': 10,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 10,
      },
    }),
    createLabelLayer('town-name', 'town', {
      maxzoom: 14,
      color: colors.townLabel,
      layout: {
        'text-size': ['step', ['get', 'population'], 11, 20_000, 13, 1_000_000, 16],
        'text-padding': 10,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
    }),
  ];
}

/** A MapLibre style over the dev server's vector tiles. */
export function createBasemapStyle({ apiBaseUrl, isDark }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const tiles = [`${apiBaseUrl}/dev/basemap/{z}/{x}/{y}.mvt`];
  return {
    version: 8,
    sources: { basemap: { type: 'vector', tiles, maxzoom: MAX_TILE_ZOOM } },
    layers: [...createAreaLayers(colors), ...createRoadLayers(colors), ...createLabelLayers(colors)],
  };
}
