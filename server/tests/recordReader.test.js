import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createIdField, createTextField, readRecordsById } from '../src/importers/records/index.js';

const FORMAT = { hasPosition: true, fields: { id: createIdField(), name: createTextField() } };
const HEADER = 'id,name,lat,lng';
const ROW = '1,Mödling,48.08,16.28';
const RECORD = { id: '1', name: 'Mödling', lat: 48.08, lng: 16.28 };
const POINT = { type: 'Point', coordinates: [16.28, 48.08, 240] };

function readContent(content, options) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'wegwart-records-'));
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'input');
  fs.writeFileSync(filePath, content);
  return readRecordsById({ filePath, fieldMap: {}, constants: {}, onProgress() {}, ...options }, FORMAT);
}

function createGeoJson(feature, extraMembers) {
  return JSON.stringify({ type: 'FeatureCollection', features: [feature], ...extraMembers });
}

describe('record reader', () => {
  it.each([
    ['plain CSV', `${HEADER}\n${ROW}\n`],
    ['German Excel CSV', '\uFEFFid;name;lat;lng\r\n1;Mödling;48,08;16,28\r\n;;;\r\n'],
    ['UTF-16 with tabs', Buffer.from('\uFEFFid\tname\tlat\tlng\r\n1\tMödling\t48,08\t16,28\r\n', 'utf16le')],
    ['title rows', `sep=,\nGaragen, Stand Jänner\n\n${HEADER}\n${ROW}`],
    ['other column spellings', ' ID , Name ,Latitude,LON\n1, "Mödling", 48.08, 16.28'],
    ['trailing delimiters', `${HEADER},,\n${ROW},,\n`],
    ['two concatenated exports', `${HEADER}\n${ROW}\n${HEADER}\n${ROW}\n`],
    ['GeoJSON', createGeoJson({ properties: { id: 1, name: 'Mödling' }, geometry: POINT })],
    [
      'GeoJSON with feature IDs',
      `\uFEFF${createGeoJson({ id: 1, properties: { name: 'Mödling' }, geometry: POINT })}`,
    ],
  ])('reads %s', async (title, content) => {
    expect((await readContent(content)).records).toEqual([RECORD]);
  });

  it.each([
    ['Windows-1252', Buffer.from(`${HEADER}\n${ROW}`, 'latin1'), 'Line 2 is not UTF-8 text'],
    [
      'a Windows-1252 header',
      Buffer.from('id;name;Breitengrad;Längengrad\n1;A;48,1;16,3', 'latin1'),
      'Speichern unter and "CSV UTF-8',
    ],
    ['a workbook', Buffer.from('504b030414', 'hex'), 'workbook'],
    ['an empty file', '', 'no header row'],
    ['a header alone', HEADER, 'no records'],
    ['a missing column', 'id,name,lat\n1,A,48.1', 'no column "lng"'],
    ['a repeated column', `${HEADER},Name\n${ROW},B`, '2 columns for name'],
    ['a cut-off row', `${HEADER}\n${ROW}\n2,Bad`, 'Line 3 has 2 values'],
    ['unquoted decimal commas', `${HEADER}\n1,A,48,08,16,28`, 'quote values that contain the delimiter'],
    ['an unclosed quote', `${HEADER}\n1,"A,48.08,16.28`, 'not valid CSV'],
    ['a reused ID', `${HEADER}\n${ROW}\n1,Baden,48,16.2`, 'Line 3: id "1" is already used by line 2'],
    ['swapped coordinates', `${HEADER}\n1,A,16.28,48.08`, 'latitude and longitude swapped'],
    ['projected coordinates', `${HEADER}\n1,A,341000,2500`, 'is projected'],
    ['a position of 0, 0', `${HEADER}\n1,A,0,0`, 'outside Europe'],
    [
      'a bad value after a multi-line one',
      `${HEADER}\n1,"A\nB",48,16\n2,C,x,16`,
      'Line 4: lat "x" is not a number',
    ],
    ['cut-off JSON', '{"type":"FeatureCollection","features":[', 'not valid UTF-8 JSON'],
    [
      'a projected crs',
      createGeoJson({}, { crs: { properties: { name: 'EPSG:31256' } } }),
      'projected (EPSG:31256)',
    ],
    [
      'a feature without a position',
      createGeoJson({ properties: { id: 1 }, geometry: null }),
      'position is missing',
    ],
  ])('refuses %s and names the cause', async (title, content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(expectedMessage);
  });

  it('reads a field from a mapped column', async () => {
    const { records } = await readContent(`id,BEZEICHNUNG,lat,lng\n${ROW}`, {
      fieldMap: { name: 'BEZEICHNUNG' },
    });

    expect(records).toEqual([RECORD]);
  });

  it('gives a field a constant', async () => {
    const { records } = await readContent('id,lat,lng\n1,48.08,16.28', { constants: { name: 'Mödling' } });

    expect(records).toEqual([RECORD]);
  });

  it('refuses a mapping for an unknown field', async () => {
    const reading = readContent(`${HEADER}\n${ROW}`, { fieldMap: { title: 'name' } });

    await expect(reading).rejects.toThrow('Unknown field "title"');
  });

  it('reports the columns that it did not read', async () => {
    expect((await readContent(`id,nmae,lat,lng\n${ROW}`)).notices).toEqual(['Columns not read: nmae']);
  });
});
