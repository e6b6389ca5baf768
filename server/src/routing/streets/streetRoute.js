import polylineCodec from '@mapbox/polyline';
import { POLYLINE_PRECISION } from '../polylinePrecision.js';

function getMainRoadName(maneuvers) {
  const lengthsByName = new Map();
  for (const { street_names: names, length } of maneuvers) {
    if (names) {
      lengthsByName.set(names[0], (lengthsByName.get(names[0]) ?? 0) + length);
    }
  }
  const [longestEntry] = [...lengthsByName].sort((first, second) => second[1] - first[1]);
  return longestEntry?.[0] ?? null;
}

/** One leg of a Valhalla trip. */
export class StreetRoute {
  #coordinates;

  constructor({ summary, shape, maneuvers }) {
    this.durationSeconds = Math.round(summary.time);
    this.distanceMeters = Math.round(summary.length * 1000);
    this.polyline = shape;
    this.mainRoadName = getMainRoadName(maneuvers);
  }

  /** The line as `[lng, lat]` points, decoded on first use: a response sends only `polyline`. */
  get coordinates() {
    this.#coordinates ??= polylineCodec.toGeoJSON(this.polyline, POLYLINE_PRECISION).coordinates;
    return this.#coordinates;
  }
}
