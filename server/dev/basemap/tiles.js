import geojsonvt from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import vtpbf from 'vt-pbf';
import { getAddressIndex } from '../../src/geocoding/addressIndex.js';
import { listRoadsInBounds } from '../../src/repositories/addressIndex.repository.js';
import { readStreetManifest } from '../../src/routing/streets/streetData.js';
import { SAMPLE_SOURCE_PREFIX } from '../sample/sampleImport.js';
import { createFeature, STATIC_LAYERS } from './staticLayers.js';

const ROAD_MIN_ZOOMS = { motorway: 4, primary: 8, secondary: 8, tertiary: 10, minor: 11, path: 14 };
const ROAD_NAME_MIN_ZOOM = 13;
// The sample's rivers and parks are approximate, and would cover imported streets in a closer view.
const APPROXIMATE_LAYERS = ['river', 'lake', 'park'];
const APPROXIMATE_MAX_ZOOM = 9;
const TILE_MARGIN_SHARE = 0.02;

const tileCache = new LRUCache({ max: 2000 });
const createTileIndex = features => geojsonvt({ type: 'FeatureCollection', features }, { indexMaxZoom: 0 });
const staticIndexes = Object.entries(STATIC_LAYERS).map(([name, features]) => [
  name,
  createTileIndex(features),
]);

function getTileBounds({ zoom, x, y }) {
  const getLongitude = column => (column / 2 ** zoom) * 360 - 180;
  const getLatitude = row => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) * 180) / Math.PI;
  return {
    west: getLongitude(x - TILE_MARGIN_SHARE),
    east: getLongitude(x + 1 + TILE_MARGIN_SHARE),
    north: getLatitude(y - TILE_MARGIN_SHARE),
    south: getLatitude(y + 1 + TILE_MARGIN_SHARE),
  };
}

/** One feature per class and label, which keeps a tile quick to draw. */
function listRoadFeatures(addressIndex, tile) {
  const roadClasses = Object.keys(ROAD_MIN_ZOOMS).filter(roadClass => tile.zoom >= ROAD_MIN_ZOOMS[roadClass]);
  const features = new Map();
  for (const { roadClass, name, coordinates } of listRoadsInBounds(
    addressIndex,
    getTileBounds(tile),
    roadClasses,
  )) {
    const streetLabel = tile.zoom >= ROAD_NAME_MIN_ZOOM ? name : null;
    const label = (roadClass === 'motorway' ? name?.split(' ')[0] : streetLabel) ?? '';
    const featureKey = `${roadClass} ${label}`;
    if (!features.has(featureKey)) {
      features.set(featureKey, createFeature('MultiLineString', [], { roadClass, label }));
    }
    const lines = features.get(featureKey).geometry.coordinates;
    // The index stores a road in pieces; joined again, they survive simplification at a low zoom.
    if (String(lines.at(-1)?.at(-1)) === String(coordinates[0])) {
      lines.at(-1).push(...coordinates.slice(1));
    } else {
      lines.push(coordinates);
    }
  }
  return [...features.values()];
}

function createTile(context, manifest, tile) {
  const { zoom, x, y } = tile;
  const hidesApproximations =
    manifest && !manifest.source.startsWith(SAMPLE_SOURCE_PREFIX) && zoom > APPROXIMATE_MAX_ZOOM;
  const indexes = staticIndexes.filter(
    ([name]) => !hidesApproximations || !APPROXIMATE_LAYERS.includes(name),
  );
  if (manifest) {
    indexes.push(['road', createTileIndex(listRoadFeatures(getAddressIndex(context), tile))]);
  }
  const layers = indexes.map(([name, index]) => {
    const features = index.getTile(zoom, x, y)?.features ?? [];
    return [name, { features: features.filter(({ tags }) => zoom >= (tags.minZoom ?? 0)) }];
  });
  return Buffer.from(vtpbf.fromGeojsonVt(Object.fromEntries(layers), { version: 2 }));
}

/** A Mapbox vector tile with the outlines, the town names and the roads of the published address index. */
export function getBasemapTile(context, tile) {
  const manifest = readStreetManifest(context.config);
  const cacheKey = [manifest?.version, tile.zoom, tile.x, tile.y].join('/');
  if (!tileCache.has(cacheKey)) {
    tileCache.set(cacheKey, createTile(context, manifest, tile));
  }
  return tileCache.get(cacheKey);
}
