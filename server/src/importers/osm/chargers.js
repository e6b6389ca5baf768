import { OSM_SOCKETS_BY_CONNECTOR } from '../../utils/connectors.js';
import { MAX_CHARGER_KW } from '../chargers.importer.js';
import { createCommonColumns, isOpenToCars, parseCountTag, prepareTableImport } from './pointRows.js';

const HOUSEHOLD_CONNECTORS = ['Schuko', 'CEE'];
const OUTPUT_KEY = /^(socket:\w+:output|charging_station:output|maxpower)$/;
const KILOWATTS_PER_UNIT = { w: 0.001, kw: 1, kva: 1, mw: 1000 };

function listConnectors(tags) {
  const hasSocket = socket => ![undefined, 'no', '0'].includes(tags[`socket:${socket}`]);
  return Object.keys(OSM_SOCKETS_BY_CONNECTOR).filter(connector =>
    OSM_SOCKETS_BY_CONNECTOR[connector].some(hasSocket),
  );
}

function parseKilowatts(text) {
  const [, number, unit = 'kw'] =
    /^(\d+(?:[.,]\d+)?)\s*(w|kw|kva|mw)?$/.exec(text.trim().toLowerCase()) ?? [];
  return number ? Math.round(number.replace(',', '.') * KILOWATTS_PER_UNIT[unit] * 10) / 10 : 0;
}

function getMaxKw(tags) {
  const outputs = Object.keys(tags)
    .filter(key => OUTPUT_KEY.test(key))
    .flatMap(key => tags[key].split(';').map(parseKilowatts))
    .filter(kilowatts => kilowatts <= MAX_CHARGER_KW);
  return Math.max(0, ...outputs) || null;
}

/** Bicycle chargers often lack `motorcar=no`; they show by having no connector that only cars use. */
function isForBicyclesOnly(tags) {
  const allowsBicycles = ['yes', 'designated'].includes(tags.bicycle);
  const allowsCars = ['yes', 'designated'].includes(tags.motorcar ?? tags.car);
  const hasCarConnector = listConnectors(tags).some(connector => !HOUSEHOLD_CONNECTORS.includes(connector));
  return allowsBicycles && !allowsCars && !hasCarConnector;
}

function createChargerRow(osmObject) {
  const { tags } = osmObject;
  return {
    ...createCommonColumns(osmObject),
    connectors: listConnectors(tags).join(';'),
    maxKw: getMaxKw(tags),
    pointCount: parseCountTag(tags['capacity:motorcar'] ?? tags.capacity),
  };
}

export const chargerHandler = {
  matchesTags: tags =>
    tags.amenity === 'charging_station' &&
    isOpenToCars(tags) &&
    tags.car !== 'no' &&
    !isForBicyclesOnly(tags),
  prepareImport: (context, osmObjects, options) =>
    prepareTableImport(context, { table: 'chargers', rows: osmObjects.map(createChargerRow), options }),
};
