import { describe, expect, it } from 'vitest';
import { convertFeedHours } from '../src/importers/fuel/feedHours.js';
import { getOpeningState } from '../src/utils/openingHours.js';
import { getStationDetail, importFeed, importPriceCsv, listAllStations } from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';

const FIRST_PRICE = {
  fuelType: 'diesel',
  priceEur: 1.599,
  source: 'official',
  reportedAt: '2027-01-12T09:00:00.000Z',
};

async function createServerWithPrice() {
  const server = await createTestContext();
  await importFeed(server, [{ id: 1, diesel: 1.599 }]);
  server.clock.advanceMinutes(60);
  return server;
}

const getPrices = async server => (await getStationDetail(server)).prices;
const countHistoryRows = ({ database }) =>
  database.prepare('SELECT COUNT(*) FROM official_price_history').pluck().get();

describe('price feed import', () => {
  it('adds no station or history row when repeated', async () => {
    const server = await createServerWithPrice();

    await importFeed(server, [{ id: 1, diesel: 1.599 }]);

    expect(await listAllStations(server)).toHaveLength(1);
    expect(countHistoryRows(server)).toBe(1);
  });

  it('renews the time of an unchanged price', async () => {
    const server = await createServerWithPrice();

    await importFeed(server, [{ id: 1, diesel: 1.599 }]);

    expect(await getPrices(server)).toMatchObject([{ reportedAt: '2027-01-12T10:00:00.000Z' }]);
  });

  it.each([
    ['lists the station without a price', [{ id: 1 }]],
    ['is empty', []],
  ])('keeps the last price with its time when the feed %s', async (description, stations) => {
    const server = await createServerWithPrice();

    await importFeed(server, stations);

    expect(await getPrices(server)).toEqual([FIRST_PRICE]);
  });

  it('tidies stray spaces and addresses in capitals', async () => {
    const server = await createTestContext();
    const location = {
      address: 'MÜHLGASSE 2 ',
      postalCode: '1180',
      city: 'WIEN',
      latitude: 48.2,
      longitude: 16.4,
    };

    await importFeed(server, [{ id: 1, name: ' Alpin  Tank', location }]);

    expect(await getStationDetail(server)).toMatchObject({
      name: 'Alpin Tank',
      address: 'Mühlgasse 2, 1180 Wien',
    });
  });

  it.each([
    [{ diesel: 1599 }, 'Station 2: prices.amount 1599 is not between 0.1 and 10'],
    [{ location: {} }, 'Station 2: location.latitude'],
    [{ prices: 'none' }, 'Station 2: prices "none" is not a list of objects'],
  ])('changes nothing for a station with %j', async (defect, expectedMessage) => {
    const server = await createServerWithPrice();

    const result = importFeed(server, [
      { id: 1, diesel: 1.299 },
      { id: 2, ...defect },
    ]);

    await expect(result).rejects.toThrow(expectedMessage);
    expect(await getPrices(server)).toEqual([FIRST_PRICE]);
  });
});

describe('feed hours', () => {
  it('reach past midnight into a day with other hours', () => {
    const hoursText = convertFeedHours([
      { day: 'MO', from: '18:00', to: '03:00' },
      { day: 'DI', from: '06:00', to: '22:00' },
    ]);

    expect(getOpeningState(hoursText, new Date('2027-01-12T01:00:00+01:00')).isOpen).toBe(true);
  });

  it('apply day FE on a public holiday', () => {
    const hoursText = convertFeedHours([
      { day: 'MI', from: '06:00', to: '22:00' },
      { day: 'FE', from: '00:00', to: '00:00' },
    ]);

    expect(getOpeningState(hoursText, new Date('2027-01-06T12:00:00+01:00')).isOpen).toBe(false);
  });

  it('are unknown when no day has times', () => {
    expect(convertFeedHours([{ day: 'MO', from: '00:00', to: '00:00' }])).toBeNull();
  });
});

describe('price CSV import', () => {
  it('reads a file as an Austrian spreadsheet saves it', async () => {
    const server = await createServerWithPrice();
    const content =
      '\uFEFFPreisliste;;;\r\n\r\nstationId;fuelType;priceEur;reportedAt\r\n1;Diesel;1,489 €;12.01.2027 10:30\r\n;;;\r\n';

    await server.importContent('fuel-prices', { fileName: 'preise.csv', content });

    expect(await getPrices(server)).toMatchObject([
      { priceEur: 1.489, reportedAt: '2027-01-12T09:30:00.000Z' },
    ]);
  });

  it('does not replace a price with an older one', async () => {
    const server = await createServerWithPrice();

    await importPriceCsv(server, ['1,diesel,1.399,2027-01-11T09:00:00Z']);

    expect(await getPrices(server)).toEqual([FIRST_PRICE]);
  });

  it('adds no history row when unsorted rows are imported twice', async () => {
    const server = await createServerWithPrice();
    const lines = ['1,diesel,1.5,2027-01-11T09:00:00Z', '1,diesel,1.4,2027-01-10T09:00:00Z'];
    await importPriceCsv(server, lines);

    await importPriceCsv(server, lines);

    expect(countHistoryRows(server)).toBe(3);
  });

  it('skips and names an unknown station', async () => {
    const server = await createServerWithPrice();

    const { counts, notices } = await importPriceCsv(server, ['1,diesel,1.5,', '77,diesel,1.5,']);

    expect(counts).toMatchObject({ 'prices changed': 1, 'prices skipped': 1 });
    expect(notices).toEqual([expect.stringContaining('unknown (77)')]);
  });

  it('refuses a file in which every station is unknown', async () => {
    const server = await createServerWithPrice();

    await expect(importPriceCsv(server, ['77,diesel,1.5,'])).rejects.toThrow('unknown (77)');
  });

  it.each([
    ['1,kerosene,1.5,', 'Line 3: fuelType "kerosene"'],
    ['1,diesel,cheap,', 'Line 3: priceEur "cheap" is not a number'],
    ['1,diesel,1.5,2027-01-13T09:00:00Z', 'Line 3: reportedAt 2027-01-13T09:00:00.000Z is in the future'],
  ])('changes nothing for the row %s', async (line, expectedMessage) => {
    const server = await createServerWithPrice();

    await expect(importPriceCsv(server, ['1,diesel,1.299,', line])).rejects.toThrow(expectedMessage);

    expect(await getPrices(server)).toEqual([FIRST_PRICE]);
  });
});
