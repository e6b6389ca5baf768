import { describe, expect, it } from 'vitest';
import { runImport } from '../../src/importers/index.js';
import { getRealDataPath } from '../support/realData.js';
import { createTestContext } from '../support/testContext.js';

/** Imports a file with the clock at `now`, its publication time. */
async function importRealFile(fileName, now) {
  const { api, context } = await createTestContext({ now });
  const { counts } = await runImport(context, 'traffic', {
    filePath: getRealDataPath(`traffic/${fileName}`),
  });
  const { body } = await api.get('/traffic');
  return { counts, events: body.items, findEvent: id => body.items.find(event => event.id === id) };
}

describe('DATEX II version 3 from NDW', () => {
  const importDutchFile = () => importRealFile('nl-ndw-situations-v3.xml', '2026-06-21T19:43:00Z');

  it('types all 853 records or counts them as skipped', async () => {
    const { counts, events } = await importDutchFile();

    const countType = type => events.filter(event => event.type === type).length;
    expect(['roadworks', 'closure', 'accident', 'other'].map(countType)).toEqual([502, 139, 2, 199]);
    expect(counts['skipped without coordinates']).toBe(11);
  });

  it('places every event in the Netherlands', async () => {
    const { events } = await importDutchFile();

    expect(events.filter(({ lat, lng }) => lat < 50.7 || lat > 53.6 || lng < 3.3 || lng > 7.3)).toEqual([]);
  });

  it('reads a point with a bearing and a time in nanoseconds', async () => {
    const { findEvent } = await importDutchFile();

    expect(findEvent('NDW06_51e0c193-dedd-457d-8a05-aeb4dac6a968_1')).toMatchObject({
      type: 'accident',
      lat: 51.68256,
      lng: 5.842405,
      direction: 'northWest',
      start: '2026-06-21T18:58:30.847Z',
      end: null,
    });
  });

  it('reads a line inside an itinerary', async () => {
    const { findEvent } = await importDutchFile();

    expect(findEvent('RWS01_M1146779_CLOSED_LANES_D2_WWA')).toMatchObject({
      type: 'roadworks',
      lat: 51.983249,
      lng: 5.974319,
      start: '2026-05-19T07:30:31.000Z',
      end: '2031-05-18T10:00:00.000Z',
    });
  });
});

describe('DATEX II version 2 from Bison Futé', () => {
  const importFrenchFile = () => importRealFile('fr-dir-situations-v2.xml', '2026-06-25T16:05:36Z');

  it('places all 8 records inside the SOAP envelope', async () => {
    const { counts } = await importFrenchFile();

    expect(counts.added + counts.ended).toBe(8);
  });

  it('places a section at its "from" point, which follows "to" in the file', async () => {
    const { findEvent } = await importFrenchFile();

    expect(findEvent('251209-001171-1')).toMatchObject({
      type: 'roadworks',
      roadRef: 'N164',
      lat: 48.254482,
      lng: -3.4110432,
      start: '2025-12-09T09:38:13.271Z',
      end: '2026-08-28T15:30:00.000Z',
    });
  });

  it('omits a record that ended before the publication', async () => {
    const { findEvent } = await importFrenchFile();

    expect(findEvent('251022-000640-1')).toBeUndefined();
  });
});

describe('DATEX II version 2 from Fintraffic', () => {
  it('is refused, because its records have only location codes', async () => {
    const result = importRealFile('fi-roadworks-v2.xml', '2026-07-20T08:00:00Z');

    await expect(result).rejects.toThrow(/No record can be placed.*\(3\)/);
  });
});
