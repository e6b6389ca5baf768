import fs from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { systemClock } from '../src/config/clock.js';
import { createBackup, restoreBackup } from '../src/services/backup.service.js';
import {
  createProcessConfig,
  createTemporaryDirectory,
  insertSignedInMember,
  useDataDirectory,
} from './faults/dataDirectory.js';
import { importFile, OSM_CONTENT_WITH_ROAD } from './faults/importFiles.js';
import { runCli, startServerProcess } from './faults/processes.js';
import { listDepartures, STOPS } from './support/gtfsFeed.js';
import { createTestContext } from './support/testContext.js';
import { createPhoto, postTrafficReport } from './support/trafficReport.js';

function createMemberDirectory(memberNumber) {
  const config = createProcessConfig();
  useDataDirectory(config, context => insertSignedInMember(context, memberNumber));
  return config;
}

const listMemberNumbers = dataDirectory =>
  useDataDirectory({ dataDirectory }, ({ database }) =>
    database.prepare('SELECT member_number FROM memberships').pluck().all(),
  );

async function createMemberBackup(memberNumber) {
  const backupDirectory = createTemporaryDirectory();
  await createBackup(createMemberDirectory(memberNumber), { backupDirectory });
  return backupDirectory;
}

it('restores sessions, photos, streets and timetables from the backup of a server that is writing', async () => {
  const server = await createTestContext({
    environment: { RATE_LIMIT_PER_MINUTE: '1000000' },
    overrides: { clock: systemClock },
  });
  const { headers } = server.member;
  await importFile(server, 'osm', OSM_CONTENT_WITH_ROAD);
  await importFile(server, 'gtfs');
  const { body: report } = await postTrafficReport(server.api, server.member, { photo: await createPhoto() });
  const { body: jpeg } = await server.api.get(report.photoUri).set(headers).expect(200);
  const backupDirectory = path.join(createTemporaryDirectory(), 'backup');
  const restoredConfig = { ...server.config, dataDirectory: createTemporaryDirectory() };

  let isBackupRunning = true;
  const backup = runCli(server.config, ['backup', backupDirectory]).finally(() => {
    isBackupRunning = false;
  });
  for (let index = 0; isBackupRunning; index += 1) {
    await server.api
      .patch('/me')
      .set(headers)
      .send({ displayName: `Anna ${index}` })
      .expect(200);
  }
  const restore = await runCli(restoredConfig, ['restore', backupDirectory]);

  expect([await backup, restore]).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  const { api } = await startServerProcess(restoredConfig);
  expect((await api.get(report.photoUri).set(headers)).body).toEqual(jpeg);
  expect((await api.get('/routes?from=48,16&to=48.15,16&modes=car')).body.items).toHaveLength(1);
  expect((await listDepartures(api, STOPS.A, '2027-01-12T09:00:00Z'))[0].line).toBe('S1');
});

it('writes only the database and its checksum when asked to', async () => {
  const server = await createTestContext();
  await importFile(server, 'gtfs');
  const backupDirectory = createTemporaryDirectory();

  await createBackup(server.config, { backupDirectory, isDatabaseOnly: true });

  expect(fs.readdirSync(backupDirectory).sort()).toEqual(['SHA256SUMS', 'wegwart.sqlite']);
});

it('refuses to back up a directory without a database', async () => {
  const backup = createBackup(createProcessConfig(), { backupDirectory: createTemporaryDirectory() });

  await expect(backup).rejects.toThrow('check DATA_DIRECTORY');
});

it('refuses to overwrite an earlier backup', async () => {
  const backupDirectory = await createMemberBackup('1');

  await expect(createBackup(createMemberDirectory('2'), { backupDirectory })).rejects.toThrow('is not empty');
});

it('refuses to restore over existing data unless told to replace it', async () => {
  const restore = restoreBackup(createMemberDirectory('2'), {
    backupDirectory: await createMemberBackup('1'),
  });

  await expect(restore).rejects.toThrow('pass --replace');
});

it('moves replaced data aside', async () => {
  const config = createMemberDirectory('2');
  const backupDirectory = await createMemberBackup('1');

  const replacedDirectory = await restoreBackup(config, { backupDirectory, allowsReplacing: true });

  expect([config.dataDirectory, replacedDirectory].map(listMemberNumbers)).toEqual([['1'], ['2']]);
});

it('replaces a damaged database', async () => {
  const config = createProcessConfig();
  fs.writeFileSync(path.join(config.dataDirectory, 'wegwart.sqlite'), 'x'.repeat(4096));

  await restoreBackup(config, { backupDirectory: await createMemberBackup('1'), allowsReplacing: true });

  expect(listMemberNumbers(config.dataDirectory)).toEqual(['1']);
});

it('refuses to restore under a running server', async () => {
  const { config } = await createTestContext();

  const { exitCode, stderr } = await runCli(config, ['restore', await createMemberBackup('1'), '--replace']);

  expect(exitCode).toBe(1);
  expect(stderr).toContain('is in use; stop the server');
});

it.each([
  ['damaged', 'wegwart.sqlite', filePath => fs.truncateSync(filePath, 8192), 'The backup is damaged'],
  ['incomplete', 'SHA256SUMS', fs.rmSync, 'is not a complete backup'],
])('refuses a %s backup and changes nothing', async (description, fileName, damageFile, message) => {
  const config = createMemberDirectory('2');
  const backupDirectory = await createMemberBackup('1');
  damageFile(path.join(backupDirectory, fileName));

  await expect(restoreBackup(config, { backupDirectory, allowsReplacing: true })).rejects.toThrow(message);
  expect(fs.readdirSync(config.dataDirectory)).toEqual(['wegwart.sqlite']);
  expect(listMemberNumbers(config.dataDirectory)).toEqual(['2']);
});
