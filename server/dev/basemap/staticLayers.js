import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { NETWORK_TOWNS, SAMPLE_PARKS } from '../sample/network/landUse.js';
import { toPoint } from '../sample/network/lines.js';
import { VIENNA_DISTRICTS } from '../sample/network/vienna.js';
import { SAMPLE_LAKES, SAMPLE_RIVERS } from '../sample/network/waters.js';

// The smallest population that is labelled at each zoom level, from 0; every town is labelled beyond the list.
const MIN_POPULATIONS = [1e6, 1e6, 1e6, 1e6, 1e6, 90_000, 35_000, 15_000, 6000, 2500];
const DISTRICT_MIN_ZOOM = 11;
const PARK_MIN_ZOOM = 9;

export const createFeature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

function getAustriaOutline() {
  const topology = createRequire(import.meta.url)('world-atlas/countries-10m.json');
  const austria = topology.objects.countries.geometries.find(
    ({ properties }) => properties.name === 'Austria',
  );
  return feature(topology, austria);
}

function createTownFeature({ point, name, population }) {
  const minZoom = MIN_POPULATIONS.findIndex(minPopulation => population >= minPopulation);
  return createFeature('Point', point, {
    name,
    population,
    minZoom: minZoom < 0 ? MIN_POPULATIONS.length : minZoom,
  });
}

/** GeoJSON features by tile layer. A feature with a `minZoom` is left out of tiles below that level. */
export const STATIC_LAYERS = {
  country: [getAustriaOutline()],
  park: SAMPLE_PARKS.map(({ ring }) => createFeature('Polygon', [ring], { minZoom: PARK_MIN_ZOOM })),
  lake: SAMPLE_LAKES.map(({ ring }) => createFeature('Polygon', [ring])),
  river: SAMPLE_RIVERS.map(({ name, widthMeters, coordinates }) =>
    createFeature('LineString', coordinates, { name, widthMeters }),
  ),
  district: VIENNA_DISTRICTS.map(district =>
    createFeature('Point', toPoint(district), { name: district.name, minZoom: DISTRICT_MIN_ZOOM }),
  ),
  town: NETWORK_TOWNS.map(createTownFeature),
};
