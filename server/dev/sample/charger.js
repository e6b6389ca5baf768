import { stringify } from 'csv-stringify/sync';
import { listSampleLocations } from './locations.js';
import { createRandom } from './random.js';
import { importSampleFile } from './sampleImport.js';

const OPERATORS = [
  'Donaustrom',
  'Alpenvolt',
  'Ladepunkt Austria',
  'Sonnenkabel',
  'Gipfelstrom',
  'Flusskraft',
];
const EQUIPMENT = [
  { connectors: 'Type 2', maxKw: 11 },
  { connectors: 'Type 2', maxKw: 11 },
  { connectors: 'Type 2', maxKw: 22 },
  { connectors: 'Type 2;Schuko', maxKw: 22 },
  { connectors: 'CCS;Type 2;CHAdeMO', maxKw: 50 },
  { connectors: 'CCS;Type 2', maxKw: 75 },
  { connectors: 'CCS', maxKw: 150 },
  { connectors: 'CCS', maxKw: 300 },
];
const OPENING_HOURS = ['24/7', '24/7', '24/7', 'Mo-Sa 06:00-22:00; Su,PH off', null];

export async function loadChargerSamples(context) {
  const random = createRandom('chargers');
  const locations = listSampleLocations(random, { countPerSquareKilometer: 0.9, townCount: 320 });
  const chargers = locations.map(({ lat, lng, address }, index) => ({
    id: `charger-${index + 1}`,
    operator: random.pickItem(OPERATORS),
    address,
    lat,
    lng,
    ...random.pickItem(EQUIPMENT),
    pointCount: random.pickItem([2, 2, 4, 6]),
    openingHours: random.pickItem(OPENING_HOURS),
  }));
  const content = stringify(chargers, { header: true });
  await importSampleFile(context, 'chargers', { fileName: 'chargers.csv', content });
}
