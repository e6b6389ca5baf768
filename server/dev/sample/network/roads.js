import { createCountryRoads } from './countryRoads.js';
import { connectRoads } from './junctions.js';
import { NETWORK_TOWNS } from './landUse.js';
import { SAMPLE_MOTORWAYS } from './motorways.js';
import { createAllTownStreets } from './townStreets.js';
import { VIENNA_MAIN_ROADS } from './vienna.js';

/** All sample roads as `{ highway, name?, roadRef?, town?, coordinates }`. Connected roads share a point. */
export function createSampleRoads() {
  const vienna = NETWORK_TOWNS.find(town => town.name === 'Wien');
  const mainRoads = [
    ...SAMPLE_MOTORWAYS.map(motorway => ({ ...motorway, highway: 'motorway' })),
    ...VIENNA_MAIN_ROADS.map(road => ({ ...road, town: vienna })),
    ...createCountryRoads(),
  ];
  return connectRoads([...mainRoads, ...createAllTownStreets(mainRoads)]);
}
