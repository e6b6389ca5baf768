import { stringify } from 'csv-stringify/sync';
import { listSampleLocations } from './locations.js';
import { createRandom } from './random.js';
import { importSampleFile } from './sampleImport.js';
import { listSampleZones } from './zones.js';

const OPERATORS = ['Stadtpark Garagen', 'Parkwerk', 'Alpenpark Betriebs GmbH'];
const NAME_PREFIXES = ['Garage', 'Parkhaus', 'Tiefgarage'];
const OPENING_HOURS = ['24/7', '24/7', '24/7', 'Mo-Su 06:00-24:00', 'Mo-Sa 07:00-22:00; Su,PH off'];
const MEMBER_BENEFITS = ['20 % Rabatt', '10 % Rabatt', 'Erste Stunde gratis', null, null, null];
const PARK_AND_RIDE_INTERVAL = 12;
const INCOMPLETE_INTERVAL = 17;

function formatEuros(amount) {
  return `${amount.toFixed(2).replace('.', ',')} €`;
}

function createGarage(random, { lat, lng, address, streetName }, garageNumber) {
  const isParkAndRide = garageNumber % PARK_AND_RIDE_INTERVAL === 0;
  const hourlyPrice = random.nextInteger(15, 48) / 10;
  const garage = {
    id: `garage-${garageNumber}`,
    name: `${isParkAndRide ? 'P+R' : random.pickItem(NAME_PREFIXES)} ${streetName}`,
    operator: random.pickItem(OPERATORS),
    address,
    lat,
    lng,
    priceText: isParkAndRide
      ? '4,60 €/Tag'
      : `${formatEuros(hourlyPrice)}/h; ${formatEuros(Math.round(hourlyPrice * 8))}/Tag`,
    openingHours: random.pickItem(OPENING_HOURS),
    spaces: random.nextInteger(6, 80) * 10,
    memberBenefit: random.pickItem(MEMBER_BENEFITS),
    isParkAndRide: String(isParkAndRide),
  };
  const isIncomplete = garageNumber % INCOMPLETE_INTERVAL === 0;
  return isIncomplete ? { ...garage, priceText: null, openingHours: null, spaces: null } : garage;
}

export async function loadParkingSamples(context) {
  const random = createRandom('garages');
  const locations = listSampleLocations(random, { countPerSquareKilometer: 1.2, townCount: 160 });
  const garages = locations.map((location, index) => createGarage(random, location, index + 1));
  await importSampleFile(context, 'garages', {
    fileName: 'garages.csv',
    content: stringify(garages, { header: true }),
  });
  await importSampleFile(context, 'zones', {
    fileName: 'zones.geojson',
    content: JSON.stringify({ type: 'FeatureCollection', features: listSampleZones() }),
  });
}
