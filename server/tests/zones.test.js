import { describe, expect, it } from 'vitest';
import { createTestContext } from './support/testContext.js';
import {
  createBox,
  createZoneFeature,
  DISTRICT,
  importZoneFeatures,
  RESIDENTS_BAY,
  SHOPPING_STREET,
} from './support/zones.js';

async function createZoneContext() {
  const context = await createTestContext();
  await importZoneFeatures(context, [DISTRICT, SHOPPING_STREET, RESIDENTS_BAY]);
  return context;
}

const listIds = response => response.body.items.map(zone => zone.id);

describe('GET /zones', () => {
  it.each([
    ['city=Wien', ['district', 'street', 'bay']],
    ['city=vienna', ['district', 'street', 'bay']],
    ['city=Zell am See', []],
    ['bbox=16.304,48.209,16.306,48.211', ['district', 'street']],
    ['city=Wien&detail=overview', ['district']],
  ])('with %s lists %j', async (query, expectedIds) => {
    const { api } = await createZoneContext();

    expect(listIds(await api.get(`/zones?${query}`))).toEqual(expectedIds);
  });

  it('returns the shape and the rule of a zone', async () => {
    const { api } = await createZoneContext();

    const response = await api.get('/zones?city=Wien');

    expect(response.body.items[0]).toMatchObject({
      ...DISTRICT.properties,
      polygon: DISTRICT.geometry,
      residentsOnly: false,
    });
  });

  it.each([
    ['a narrow box', '16.3,48.2,16.32,48.22', 6],
    ['all of Austria', '9,46,18,50', 5],
  ])('for %s (%s) gives a district with a 1 m dent %i positions', async (title, bbox, expectedCount) => {
    const context = await createTestContext();
    const dentedRing = DISTRICT.geometry.coordinates[0].toSpliced(1, 0, [16.31, 48.20001]);
    await importZoneFeatures(context, [
      createZoneFeature({}, { type: 'Polygon', coordinates: [dentedRing] }),
    ]);

    const response = await context.api.get(`/zones?bbox=${bbox}`);

    expect(response.body.items[0].polygon.coordinates[0]).toHaveLength(expectedCount);
  });

  it('requires a city or a box', async () => {
    const { api } = await createTestContext();

    expect((await api.get('/zones')).status).toBe(422);
  });

  it('describes the paid hours of one zone by day', async () => {
    const { api } = await createZoneContext();

    const response = await api.get('/zones/district');

    expect(response.body.schedules.paid.days[0].intervals).toMatchObject([{ from: '09:00', to: '22:00' }]);
  });

  it('lists only cities that have zones', async () => {
    const { api } = await createZoneContext();

    expect((await api.get('/zone-cities')).body.items).toMatchObject([{ name: 'Wien', zoneCount: 3 }]);
  });
});

describe('import zones', () => {
  const openRing = DISTRICT.geometry.coordinates[0].slice(0, 4);

  it.each([
    [createZoneFeature({ paidHours: 'werktags tagsüber' }), /Feature 1: paidHours .* OpenStreetMap syntax/],
    [createZoneFeature({ city: 'Villach' }), /city "Villach" is not one of Amstetten/],
    [createZoneFeature({}, RESIDENTS_BAY.geometry), /is a line.*--set residentsOnly=true/],
    [createZoneFeature({}, createBox([48.2, 16.3, 48.22, 16.32])), /swapped/],
    [createZoneFeature({}, createBox([2500, 340000, 2600, 340100])), /projected/],
    [createZoneFeature({}, { type: 'Polygon', coordinates: [openRing] }), /ring whose last position differs/],
    [createZoneFeature({}, { type: 'Point', coordinates: [16.3, 48.2] }), /geometry is Point/],
    [createZoneFeature({}, null), /geometry is missing/],
  ])('refuses invalid feature %# and names the cause', async (feature, expectedMessage) => {
    const context = await createTestContext();

    await expect(importZoneFeatures(context, [feature])).rejects.toThrow(expectedMessage);
  });
});
