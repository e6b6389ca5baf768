import bbox from '@turf/bbox';
import {
  createAddressIndex,
  finishAddressIndex,
  getAddressIndexPath,
  insertHouse,
  insertRoad,
  insertSettlement,
} from '../repositories/addressIndex.repository.js';
import { insertLocation } from '../repositories/locationSearch.repository.js';
import { getBoundsAround } from '../utils/geometry.js';
import { findLocality } from './locality.js';
import { getAddress, getRoadClass, getRoadName, getSettlement, isLandmark } from './osmTags.js';
import { getHouseNumberKey } from './searchText.js';
import { StreetRegistry } from './streetRegistry.js';

// Short pieces have tight bounds, which keeps a spatial query selective.
const MAX_ROAD_PIECE_SEGMENT_COUNT = 16;
const LANDMARK_WEIGHT = 3;
const STREET_WEIGHT = 1;
const PROGRESS_INTERVAL_ROW_COUNT = 5000;

/** Writes the address index of one import into `directory`. */
export class AddressIndexBuilder {
  #database;
  #streetRegistry = new StreetRegistry();
  #namedLocations = [];
  #counts = { towns: 0, roads: 0, addresses: 0 };

  constructor(directory) {
    this.#database = createAddressIndex(getAddressIndexPath(directory));
  }

  addObject({ osmId, lat, lng, tags }, points) {
    const settlement = osmId.startsWith('node/') && getSettlement(tags);
    const address = getAddress(tags);
    if (settlement) {
      this.#addSettlement({ ...settlement, lat, lng });
    } else if (isLandmark(tags)) {
      const town = tags['addr:city'];
      this.#namedLocations.push({
        type: 'landmark',
        name: tags.name,
        town,
        lat,
        lng,
        weight: LANDMARK_WEIGHT,
      });
    }
    if (address) {
      this.#addHouse({ ...address, lat, lng });
    }
    if (osmId.startsWith('way/') && points.length > 1 && getRoadClass(tags)) {
      this.#addRoad(tags, points);
    }
  }

  /** Writes the searchable locations, the most important first, and returns the counts. */
  finishIndex(onProgress) {
    const { streets } = this.#streetRegistry;
    const locations = [
      ...this.#namedLocations.sort((first, second) => second.weight - first.weight),
      ...streets,
    ];
    locations.forEach((location, index) => {
      const locality = location.isTown ? {} : findLocality(this.#database, location, location.town);
      insertLocation(this.#database, { weight: STREET_WEIGHT, ...location, ...locality });
      if (index % PROGRESS_INTERVAL_ROW_COUNT === 0) {
        onProgress({ phase: 'Indexing names', completed: index, total: locations.length });
      }
    });
    finishAddressIndex(this.#database);
    return { ...this.#counts, streets: streets.length };
  }

  close() {
    this.#database.close();
  }

  #addSettlement(settlement) {
    const { name, lat, lng, radiusMeters, isDistrict } = settlement;
    insertSettlement(this.#database, { ...settlement, ...getBoundsAround(settlement, radiusMeters) });
    // Of two settlements of one type, the larger ranks first.
    const weight = settlement.weight + radiusMeters / 100_000;
    this.#namedLocations.push({ type: 'town', name, lat, lng, weight, isTown: !isDistrict });
    this.#counts.towns += 1;
  }

  #addHouse({ streetName, houseNumber, town, postcode, lat, lng }) {
    const streetId = this.#streetRegistry.addPiece({
      type: 'street',
      name: streetName,
      lat,
      lng,
      town,
      postcode,
    });
    const numberKey = getHouseNumberKey(houseNumber);
    if (insertHouse(this.#database, { streetId, houseNumber, numberKey, lat, lng })) {
      this.#counts.addresses += 1;
    }
  }

  #addRoad(tags, points) {
    const roadClass = getRoadClass(tags);
    const name = getRoadName(tags);
    const type = roadClass === 'motorway' ? 'motorway' : 'street';
    const isTunnel = tags.tunnel === 'yes';
    for (let start = 0; start < points.length - 1; start += MAX_ROAD_PIECE_SEGMENT_COUNT) {
      const coordinates = points.slice(start, start + MAX_ROAD_PIECE_SEGMENT_COUNT + 1);
      const [lng, lat] = coordinates[Math.floor(coordinates.length / 2)];
      const streetId = name && this.#streetRegistry.addPiece({ type, name, lat, lng });
      const [west, south, east, north] = bbox({ type: 'LineString', coordinates });
      insertRoad(this.#database, {
        roadClass,
        name,
        streetId,
        isTunnel,
        coordinates,
        west,
        south,
        east,
        north,
      });
    }
    this.#counts.roads += 1;
  }
}
