import { stringify } from 'csv-stringify/sync';
import { listSampleLocations } from './locations.js';
import { createRandom } from './random.js';
import { importSampleFile } from './sampleImport.js';

const BRANCH_COUNT = 1600;

const SHOP_HOURS = 'Mo-Fr 09:00-18:30; Sa 09:00-17:00; Su,PH off';
const WORKSHOP_HOURS = 'Mo-Th 07:30-12:00,13:00-17:00; Fr 07:30-15:00; Sa,Su,PH off';

const PARTNERS = [
  ['Reifen Huber', 'car', '10 % auf Service', WORKSHOP_HOURS],
  ['Glasklar Autoglas', 'car', 'Steinschlag-Reparatur ohne Selbstbehalt', WORKSHOP_HOURS],
  ['Blitzblank Waschpark', 'car', '2 € Nachlass auf jede Wäsche', 'Mo-Su 06:00-22:00'],
  ['Schraubwerk', 'car', '15 % auf die § 57a-Begutachtung', WORKSHOP_HOURS],
  ['Café Zichorie', 'food', 'Zweiter Kaffee gratis', 'Mo-Su 07:00-20:00'],
  ['Bäckerei Morgenkorn', 'food', '10 % auf Brot und Gebäck', 'Mo-Sa 05:30-18:00; Su,PH 07:00-12:00'],
  ['Wirtshaus zur Wegwarte', 'food', '10 % auf alle Speisen', 'Tu-Su 11:00-23:00'],
  ['Gipfelstein Sport', 'shopping', '12 % auf nicht reduzierte Ware', SHOP_HOURS],
  ['Radhaus Speiche', 'shopping', '10 % auf Zubehör und Helme', SHOP_HOURS],
  ['Blattwerk Bücher', 'shopping', '15 % auf Straßenkarten und Papierwaren', SHOP_HOURS],
  ['Hotel Almrast', 'travel', '15 % auf den Tagespreis, Parken inklusive', '24/7'],
  ['Fernweg Mietwagen', 'travel', '20 % auf Mietwagen, Zusatzfahrer gratis', 'Mo-Sa 07:00-19:00'],
  ['Therme Quellgrund', 'leisure', '4 € Nachlass auf die Tageskarte', 'Mo-Su 09:00-22:00'],
  [
    'Lichtspiel Kinos',
    'leisure',
    'Zwei Karten zum Preis von einer, Montag bis Mittwoch',
    'Mo-Su 14:00-23:30',
  ],
  ['Kletterhalle Griffig', 'leisure', '20 % auf den Eintritt', null],
  ['Weitblick Optik', 'health', '20 % auf Autofahrerbrillen, Sehtest gratis', SHOP_HOURS],
  ['Physio Rückenwind', 'health', '10 % auf Massagen', 'Mo-Fr 08:00-19:00; PH off'],
].map(([partnerName, category, discountText, openingHours]) => ({
  partnerName,
  category,
  discountText,
  openingHours,
}));

// A few steps from the preview's default position, but outside the alert radius.
const FEATURED_BRANCH = {
  ...PARTNERS[0],
  address: 'Erdbergstraße 182, 1030 Wien',
  lat: 48.1951,
  lng: 16.4061,
};

export async function loadPartnerSamples(context) {
  const random = createRandom('partners');
  const locations = listSampleLocations(random, { countPerSquareKilometer: 1.6, townCount: BRANCH_COUNT });
  const otherBranches = locations.map(({ address, lat, lng }) => ({
    ...random.pickItem(PARTNERS),
    address,
    lat,
    lng,
  }));
  const branches = [FEATURED_BRANCH, ...otherBranches].slice(0, BRANCH_COUNT);
  const rows = branches.map((branch, index) => ({ id: `branch-${index + 1}`, ...branch }));
  await importSampleFile(context, 'partners', {
    fileName: 'partners.csv',
    content: stringify(rows, { header: true }),
  });
}
