import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestContext, startTestServer } from './support/testContext.js';
import {
  createBox,
  createZoneFeature,
  DISTRICT,
  importZoneFeatures,
  RESIDENTS_BAY,
  SHOPPING_STREET,
} from './support/zones.js';

const IN_DISTRICT = { lat: 48.205, lng: 16.315 };
const IN_STREET = { lat: 48.2101, lng: 16.307 };
const BESIDE_STREET = { lat: 48.2104, lng: 16.307 };
const BESIDE_DISTRICT = { lat: 48.1998, lng: 16.31 };
const IN_SALZBURG = { lat: 47.805, lng: 13.045 };
const IN_GRAZ = { lat: 47.075, lng: 15.435 };
const IN_LINZ = { lat: 48.305, lng: 14.285 };
const IN_BADEN = { lat: 48.005, lng: 16.235 };
const IN_RESIDENTS_AREA = { lat: 48.2181, lng: 16.3181 };
const TUESDAY_MORNING = '2027-01-12T10:00:00+01:00';
const SUNDAY_NOON = '2027-01-17T12:00:00+01:00';

const IN_CUT_OUT_STREET = { lat: 48.2201, lng: 16.307 };

const ZONES = [
  createZoneFeature(
    { ...SHOPPING_STREET.properties, id: 'cut-out' },
    createBox([16.305, 48.22, 16.31, 48.2202]),
  ),
  DISTRICT,
  SHOPPING_STREET,
  RESIDENTS_BAY,
  createZoneFeature({ id: 'residents', residentsOnly: true }, createBox([16.318, 48.218, 16.3182, 48.2182])),
  createZoneFeature(
    {
      id: 'salzburg',
      city: 'Salzburg',
      maxMinutes: 180,
      paidHours: 'Mo-Fr 09:00-19:00',
      timeLimitHours: 'Mo-Fr 09:00-19:00; Sa 09:00-16:00',
    },
    createBox([13.04, 47.8, 13.05, 47.81]),
  ),
  createZoneFeature(
    { id: 'green', city: 'Graz', paidHours: 'Mo-Fr 09:00-20:00' },
    createBox([15.43, 47.07, 15.44, 47.08]),
  ),
  createZoneFeature({ id: 'no-hours', city: 'Linz', maxMinutes: 90 }, createBox([14.28, 48.3, 14.29, 48.31])),
  createZoneFeature(
    { id: 'paid-only', city: 'Baden', maxMinutes: 90, paidHours: 'Mo-Fr 08:00-12:00,13:30-18:00' },
    createBox([16.23, 48, 16.24, 48.01]),
  ),
];

let server;
beforeAll(async () => {
  server = await startTestServer();
  await importZoneFeatures(server, ZONES);
  await server.importContent('garages', {
    fileName: 'garages.csv',
    content:
      'id,name,lat,lng,openingHours\nday,Tag,48.2051,16.315,Mo-Fr 07:00-20:00\nall,Nonstop,48.207,16.315,24/7\n',
  });
});
afterAll(() => server.close());

async function getAnswer(position, dateTime, accuracyMeters) {
  const response = await server.api
    .get('/parking')
    .query({ ...position, dateTime, accuracyMeters })
    .expect(200);
  return response.body;
}

describe('the rule at a position', () => {
  it('gives the fee, its end and the latest time to leave', async () => {
    expect(await getAnswer(IN_DISTRICT, TUESDAY_MORNING)).toMatchObject({
      zone: { id: 'district' },
      status: 'fee',
      isPaid: true,
      isTimeLimited: true,
      nextChangeAt: '2027-01-12T21:00:00.000Z',
      leaveBy: '2027-01-12T11:00:00.000Z',
    });
  });

  it('uses the current time when dateTime is absent', async () => {
    expect((await getAnswer(IN_DISTRICT)).dateTime).toBe('2027-01-12T09:00:00.000Z');
  });

  it('counts the stay from the next morning when the limit ends first', async () => {
    expect(await getAnswer(IN_DISTRICT, '2027-01-12T20:00:00+01:00')).toMatchObject({
      leaveBy: '2027-01-13T10:00:00.000Z',
      nextRestriction: { status: 'fee', startsAt: '2027-01-13T08:00:00.000Z' },
    });
  });

  it('is free on a public holiday', async () => {
    expect(await getAnswer(IN_DISTRICT, '2027-01-06T12:00:00+01:00')).toMatchObject({
      status: 'free',
      isPaid: false,
      nextChangeAt: '2027-01-07T08:00:00.000Z',
    });
  });

  it('charges on Good Friday', async () => {
    expect((await getAnswer(IN_DISTRICT, '2027-03-26T12:00:00+01:00')).status).toBe('fee');
  });

  it('follows summer time across the Easter weekend', async () => {
    const answer = await getAnswer(IN_DISTRICT, '2027-03-27T12:00:00+01:00');

    expect(answer.nextChangeAt).toBe('2027-03-30T07:00:00.000Z');
  });

  it('asks for a disc where the stay is limited but unpaid', async () => {
    const answer = await getAnswer(IN_SALZBURG, '2027-01-16T10:00:00+01:00');

    expect(answer).toMatchObject({ status: 'disc', isPaid: false, leaveBy: '2027-01-16T12:00:00.000Z' });
  });

  it('sets no time to leave in a paid zone without a limit', async () => {
    expect(await getAnswer(IN_GRAZ, TUESDAY_MORNING)).toMatchObject({ status: 'fee', leaveBy: null });
  });

  it('applies a maximum stay without hours of its own during the paid hours', async () => {
    expect((await getAnswer(IN_BADEN, TUESDAY_MORNING)).leaveBy).toBe('2027-01-12T10:30:00.000Z');
  });

  it('starts the stay again after a lunch break', async () => {
    expect((await getAnswer(IN_BADEN, '2027-01-12T11:00:00+01:00')).leaveBy).toBe('2027-01-12T14:00:00.000Z');
  });

  it('reserves a residents area at all hours', async () => {
    expect((await getAnswer(IN_RESIDENTS_AREA, SUNDAY_NOON)).status).toBe('residentsOnly');
  });

  it('does not report free for a zone without hours', async () => {
    expect(await getAnswer(IN_LINZ, SUNDAY_NOON)).toMatchObject({ status: 'unknown', isPaid: null });
  });

  it('returns null fields where there is no zone data', async () => {
    expect(await getAnswer({ lat: 47.32, lng: 12.79 }, SUNDAY_NOON)).toMatchObject({
      zone: null,
      status: null,
      isPaid: null,
      isTimeLimited: null,
      nextChangeAt: null,
    });
  });

  it('rejects a dateTime outside this century', async () => {
    const response = await server.api
      .get('/parking')
      .query({ ...IN_DISTRICT, dateTime: '0001-01-01T00:00:00Z' });

    expect(response.status).toBe(422);
  });

  it('uses the new shape of a zone after a re-import', async () => {
    const context = await createTestContext();
    await importZoneFeatures(context, [DISTRICT]);
    await context.api.get('/parking').query(IN_DISTRICT);
    const triangle = [
      [16.3, 48.2],
      [16.32, 48.22],
      [16.3, 48.22],
      [16.3, 48.2],
    ];
    await importZoneFeatures(context, [
      { ...DISTRICT, geometry: { type: 'Polygon', coordinates: [triangle] } },
    ]);

    const response = await context.api.get('/parking').query(IN_DISTRICT);

    expect(response.body.zone).toBeNull();
  });
});

describe('a shopping street inside a district zone', () => {
  it.each([
    ['2027-01-12T08:30:00+01:00', 'street', 90],
    ['2027-01-12T10:00:00+01:00', 'street', 90],
    ['2027-01-12T19:00:00+01:00', 'district', 120],
    ['2027-01-16T10:00:00+01:00', 'street', 90],
  ])('at %s applies the rule of the %s', async (dateTime, zoneId, maxMinutes) => {
    expect(await getAnswer(IN_STREET, dateTime)).toMatchObject({
      zone: { id: zoneId },
      isPaid: true,
      maxMinutes,
    });
  });

  it("applies the district's rule in a street that the district's shape leaves out", async () => {
    expect((await getAnswer(IN_CUT_OUT_STREET, '2027-01-12T19:00:00+01:00')).zone.id).toBe('district');
  });

  it("continues the stay and the fee under the district's rule", async () => {
    expect(await getAnswer(IN_STREET, '2027-01-12T17:00:00+01:00')).toMatchObject({
      nextChangeAt: '2027-01-12T17:00:00.000Z',
      statusUntil: '2027-01-12T21:00:00.000Z',
      leaveBy: '2027-01-12T18:00:00.000Z',
    });
  });
});

describe('GPS accuracy', () => {
  it('shows the stricter rule when it overlaps a boundary', async () => {
    const answer = await getAnswer(BESIDE_STREET, TUESDAY_MORNING, 30);

    expect(answer).toMatchObject({ zone: { id: 'street' }, isNearBoundary: true });
  });

  it('ignores a boundary beyond it', async () => {
    const answer = await getAnswer(BESIDE_STREET, TUESDAY_MORNING, 10);

    expect(answer).toMatchObject({ zone: { id: 'district' }, isNearBoundary: false });
  });

  it('shows the fee of a zone that it reaches from outside', async () => {
    expect((await getAnswer(BESIDE_DISTRICT, TUESDAY_MORNING, 30)).status).toBe('fee');
  });

  it('does not extend free hours to a position outside the zone', async () => {
    expect((await getAnswer(BESIDE_DISTRICT, SUNDAY_NOON, 30)).status).toBeNull();
  });
});

describe('alternatives and warnings', () => {
  it("lists residents' bays close by", async () => {
    const answer = await getAnswer(IN_DISTRICT, SUNDAY_NOON);

    expect(answer.residentsBays).toEqual([{ id: 'bay', name: 'Kandlgasse 30', distanceMeters: 33 }]);
  });

  it('names the nearest garage', async () => {
    expect((await getAnswer(IN_DISTRICT, TUESDAY_MORNING)).nearestGarage.id).toBe('day');
  });

  it('skips a garage that is closed', async () => {
    expect((await getAnswer(IN_DISTRICT, SUNDAY_NOON)).nearestGarage.id).toBe('all');
  });
});
