import { describe, expect, it } from 'vitest';
import { SAMPLE_CITIES } from '../dev/sample/network/cities.js';
import { SAMPLE_MOTORWAYS } from '../dev/sample/network/motorways.js';
import { createSampleRoads } from '../dev/sample/network/roads.js';
import { createTransitLines } from '../dev/sample/network/transitLines.js';
import { getDistanceMeters } from '../src/utils/geometry.js';

// Holds only the roads that are connected to the A1.
const roads = createSampleRoads();

describe('the sample network', () => {
  it('connects every motorway', () => {
    const roadRefs = roads.filter(road => road.highway === 'motorway').map(road => road.roadRef);

    expect(roadRefs).toEqual(SAMPLE_MOTORWAYS.map(motorway => motorway.roadRef));
  });

  it('connects streets in each of the 20 cities', () => {
    const cityNames = new Set(roads.filter(road => road.town?.isCity).map(road => road.town.name));

    expect(cityNames).toEqual(new Set(SAMPLE_CITIES.map(city => city.name)));
  });

  it('has bus stops in each of the 20 cities', () => {
    const busLines = createTransitLines(roads).filter(line => line.lineType === 'bus');
    const stopPositions = busLines.flatMap(line => line.stops).map(({ point: [lng, lat] }) => ({ lat, lng }));

    const citiesWithoutStop = SAMPLE_CITIES.filter(city =>
      stopPositions.every(position => getDistanceMeters(city, position) > city.radiusMeters),
    );

    expect(citiesWithoutStop).toEqual([]);
  });
});
