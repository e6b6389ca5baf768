import fs from 'node:fs';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { getFeedPath } from '../../src/repositories/timetable.repository.js';
import { createFeedTables, createZip, listDepartures, STOPS } from '../support/gtfsFeed.js';
import { createHouse, createOsmContent, searchLabels } from '../support/osmFile.js';
import { createTestContext } from '../support/testContext.js';
import { importFile } from './importFiles.js';
import { startProcess } from './processes.js';

const ROW_COUNT = 10_000;

const createRows = (rowCount, createRow) =>
  Array.from({ length: rowCount }, (unused, index) => createRow(index));
const countRows = ({ database }, clause) => database.prepare(`SELECT count(*) FROM ${clause}`).pluck().get();

/** Imports `content` in a process of its own, and kills that as soon as `hasBegunWriting()` is true. */
async function killImport(server, { kind, content, hasBegunWriting }) {
  const filePath = path.join(server.config.dataDirectory, `${kind}.data`);
  fs.writeFileSync(filePath, content);
  const importProcess = startProcess(server.config, [
    'src/cli.js',
    'import',
    kind,
    filePath,
    '--allow-removals',
  ]);
  await vi.waitUntil(hasBegunWriting, { interval: 2, timeout: 50_000 });
  expect(await importProcess.stop('SIGKILL')).toBe('SIGKILL');
}

it('keeps the earlier garages when their import is killed, and replaces them on a second run', async () => {
  const server = await createTestContext();
  await importFile(server, 'garages');
  const content = ['id,name,lat,lng', ...createRows(ROW_COUNT, index => `new${index},Garage,47,15`)].join(
    '\n',
  );

  await killImport(server, {
    kind: 'garages',
    content,
    hasBegunWriting: () => countRows(server, 'garages') > 2,
  });
  const keptCount = countRows(server, "garages WHERE id IN ('g1', 'g2')");
  await importFile(server, 'garages', content, { allowRemovals: true });

  expect(keptCount).toBe(2);
  expect([countRows(server, 'garages'), countRows(server, 'garages_bounds')]).toEqual([ROW_COUNT, ROW_COUNT]);
});

it('leaves no member without products when the import is killed, and completes on a second run', async () => {
  const server = await createTestContext();
  const content = [
    'memberNumber,email,displayName,status,validUntil,hasTravelCover,productType,productName',
    ...createRows(ROW_COUNT, index => `N${index},,Anna Gruber,active,2027-12-31,true,membership,Mitglied`),
  ].join('\n');
  const countMembers = () => countRows(server, "memberships WHERE member_number LIKE 'N%'");

  await killImport(server, { kind: 'members', content, hasBegunWriting: () => countMembers() > 0 });
  const memberCountWithoutProduct = countMembers() - countRows(server, 'products');
  await importFile(server, 'members', content);

  expect(memberCountWithoutProduct).toBe(0);
  expect([countMembers(), countRows(server, 'products')]).toEqual([ROW_COUNT, ROW_COUNT]);
});

it('serves the earlier timetable when its import is killed, and the new one after a second run', async () => {
  const server = await createTestContext();
  await importFile(server, 'gtfs');
  const trips = createRows(ROW_COUNT, () => ({ line: 'S9', calls: ['A 10:15', 'B 10:20'] }));
  const content = await createZip(createFeedTables({ trips }), { compress: false });
  const buildDirectory = `${getFeedPath(server.config.dataDirectory, 'gtfs.data')}.build`;

  await killImport(server, { kind: 'gtfs', content, hasBegunWriting: () => fs.existsSync(buildDirectory) });
  const [departure] = await listDepartures(server.api, STOPS.A);
  const { counts } = await importFile(server, 'gtfs', content);

  expect(departure.line).toBe('S1');
  expect(counts.trips).toBe(ROW_COUNT);
});

it('serves the earlier addresses when the map import is killed, and the new ones after a second run', async () => {
  const server = await createTestContext();
  await importFile(server, 'osm');
  const nodes = createRows(ROW_COUNT, index => createHouse('Neugasse', String(index), 'Wien', [48.2, 16.4]));
  const content = createOsmContent({ nodes });
  const streetDirectory = path.join(server.config.dataDirectory, 'streets');
  const hasBegunWriting = () => fs.readdirSync(streetDirectory).some(name => name.startsWith('build-'));

  await killImport(server, { kind: 'osm', content, hasBegunWriting });
  const earlierLabels = await searchLabels(server.api, 'Erdbergstraße 1');
  await importFile(server, 'osm', content, { allowRemovals: true });

  expect(earlierLabels[0]).toContain('Erdbergstraße 1');
  expect((await searchLabels(server.api, 'Neugasse 7'))[0]).toContain('Neugasse 7');
});
