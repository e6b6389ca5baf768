import { createGtfsFile } from './gtfsFile.js';
import { createOsmFile } from './osmFile.js';
import { createSampleRoads } from './roads.js';
import { createTransitLines } from './transitLines.js';

/** Resolves to the sample network as the contents of an .osm.pbf file and a GTFS zip. */
export async function createNetworkFiles(now) {
  const roads = createSampleRoads();
  return { osmFile: createOsmFile(roads), gtfsFile: await createGtfsFile(createTransitLines(roads), now) };
}
