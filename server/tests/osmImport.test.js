import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { encodeOsmPbf } from '../dev/sample/network/osmPbf.js';
import { findStreetRoute } from '../src/services/streetRoute.service.js';
import { createHouse, createOsmContent, importOsmElements, searchLabels } from './support/osmFile.js';
import { createTestContext } from './support/testContext.js';

const CLI_PATH = path.join(import.meta.dirname, '../src/cli.js');
const OLD_HOUSE = createHouse('Altgasse', '1', 'Wien', [48.2, 16.4]);
const NEW_HOUSE = createHouse('Neugasse', '1', 'Wien', [48.2, 16.4]);
const SQUARE = [
  [48.2, 16.4],
  [48.2, 16.402],
  [48.202, 16.402],
  [48.202, 16.4],
  [48.2, 16.4],
];
const VALID_CONTENT = createOsmContent({ nodes: [NEW_HOUSE] });

const listStreetFiles = ({ config }) => fs.readdirSync(path.join(config.dataDirectory, 'streets'));

describe('import osm', () => {
  it('positions a building at its centre', async () => {
    const server = await createTestContext();
    await importOsmElements(server, { ways: [{ points: SQUARE, tags: OLD_HOUSE.tags }] });

    const response = await server.api.get('/geocode').query({ query: 'Altgasse 1' });

    expect(response.body.items).toMatchObject([{ lat: 48.201, lng: 16.401 }]);
  });

  it('positions a multipolygon at the centre of the members that the extract contains', async () => {
    const server = await createTestContext();
    const members = [1, 99].map(ref => ({ type: 'way', ref, role: 'outer' }));
    await importOsmElements(server, {
      ways: [{ points: SQUARE }],
      relations: [{ id: 1, members, tags: OLD_HOUSE.tags }],
    });

    const response = await server.api.get('/geocode').query({ query: 'Altgasse 1' });

    expect(response.body.items).toMatchObject([{ lat: 48.201, lng: 16.401 }]);
  });

  it('stores an address once when two objects carry it', async () => {
    const server = await createTestContext();

    const { counts } = await importOsmElements(server, { nodes: [OLD_HOUSE, OLD_HOUSE] });

    expect(counts.addresses).toBe(1);
  });

  it('switches a running server to the new addresses', async () => {
    const server = await createTestContext();
    await importOsmElements(server, { nodes: [OLD_HOUSE] });
    await searchLabels(server.api, 'gasse');

    await importOsmElements(server, { nodes: [NEW_HOUSE] });

    expect(await searchLabels(server.api, 'gasse')).toEqual(['Neugasse, Wien']);
  });

  it('keeps only the current and the previous version on disk', async () => {
    const server = await createTestContext();

    for (const house of [OLD_HOUSE, NEW_HOUSE, OLD_HOUSE]) {
      await importOsmElements(server, { nodes: [house] });
    }

    expect(listStreetFiles(server).filter(name => name.startsWith('version-'))).toHaveLength(2);
  });

  it.each([
    ['an empty file', '', 'is not an .osm.pbf file'],
    ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>', 'is not an .osm.pbf file'],
    ['a truncated file', VALID_CONTENT.subarray(0, -10), 'truncated or damaged'],
    [
      'a damaged block',
      Buffer.concat([VALID_CONTENT.subarray(0, -10), Buffer.alloc(10)]),
      'truncated or damaged',
    ],
    ['trailing garbage', Buffer.concat([VALID_CONTENT, Buffer.alloc(40)]), 'truncated or damaged'],
    ['a file without elements', encodeOsmPbf({}), 'contains no OSM elements'],
    [
      'an unsorted file',
      encodeOsmPbf({ nodes: [2, 1].map(id => ({ ...NEW_HOUSE, id })) }),
      'node 1 is out of order',
    ],
  ])('refuses %s and changes nothing', async (description, content, expectedMessage) => {
    const server = await createTestContext();
    await importOsmElements(server, { nodes: [OLD_HOUSE] });
    const expectedFiles = listStreetFiles(server);

    await expect(server.importContent('osm', { fileName: 'map.osm.pbf', content })).rejects.toThrow(
      expectedMessage,
    );

    expect(listStreetFiles(server)).toEqual(expectedFiles);
    expect(await searchLabels(server.api, 'gasse')).toEqual(['Altgasse, Wien']);
  });

  it("refuses to remove over a fifth of a source's addresses", async () => {
    const server = await createTestContext();
    await importOsmElements(server, { nodes: [OLD_HOUSE, NEW_HOUSE] });

    await expect(importOsmElements(server, { nodes: [NEW_HOUSE] })).rejects.toThrow('--allow-removals');
  });

  it('keeps the addresses when another source has only point objects', async () => {
    const server = await createTestContext();
    await importOsmElements(server, { nodes: [OLD_HOUSE] });

    const station = { lat: 48.2, lng: 16.4, tags: { amenity: 'fuel', name: 'Donau Tank' } };
    await importOsmElements(server, { nodes: [station] }, { source: 'stations' });

    expect(await searchLabels(server.api, 'gasse')).toEqual(['Altgasse, Wien']);
  });

  it('imports everything but the graph on a platform without a Valhalla binary', async () => {
    const server = await createTestContext();
    const filePath = path.join(server.config.dataDirectory, 'map.osm.pbf');
    fs.writeFileSync(
      filePath,
      createOsmContent({ ways: [{ points: SQUARE, tags: { highway: 'primary', name: 'Ring' } }] }),
    );
    const unsupportedPlatform = 'data:text/javascript,import os from "node:os"; os.platform = () => "aix";';

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', unsupportedPlatform, CLI_PATH, 'import', 'osm', filePath],
      { env: { ...process.env, DATA_DIRECTORY: server.config.dataDirectory } },
    );

    const position = { lat: 48.2, lng: 16.4 };
    expect(stdout).toContain('Skipped the street graph');
    expect(await searchLabels(server.api, 'Ring')).toEqual(['Ring']);
    expect(await findStreetRoute(server.context, { mode: 'car', from: position, to: position })).toEqual({
      status: 'no_data',
    });
  });
});
