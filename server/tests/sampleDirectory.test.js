import fs from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { importSampleFile } from '../dev/sample/sampleImport.js';
import { prepareSampleDirectory } from '../dev/sampleDirectory.js';
import { createProcessConfig, createTemporaryDirectory, useDataDirectory } from './faults/dataDirectory.js';
import { IMPORT_FILES } from './faults/importFiles.js';
import { runCli, startProcess, waitForOutput } from './faults/processes.js';

const JANUARY = '2027-01-12T09:00:00Z';
const FEBRUARY = '2027-02-12T09:00:00Z';

function createSampleContext() {
  const config = createProcessConfig();
  const loadSamples = vi.fn(context =>
    importSampleFile(context, 'partners', {
      fileName: 'partners.csv',
      content: IMPORT_FILES.partners.content,
    }),
  );
  const prepareAt = time =>
    prepareSampleDirectory({ config, clock: { now: () => new Date(time) }, loadSamples });
  return { config, loadSamples, prepareAt };
}

async function importGaragesAsOperator(config) {
  const filePath = path.join(createTemporaryDirectory(), 'garages.csv');
  fs.writeFileSync(filePath, IMPORT_FILES.garages.content);
  expect((await runCli(config, ['import', 'garages', filePath])).exitCode).toBe(0);
}

it('builds sample data once, and again when it is outdated', async () => {
  const { loadSamples, prepareAt } = createSampleContext();

  await prepareAt(JANUARY);
  await prepareAt(JANUARY);
  await prepareAt(FEBRUARY);

  expect(loadSamples).toHaveBeenCalledTimes(2);
});

it('builds sample data again after an interrupted build', async () => {
  const { loadSamples, prepareAt } = createSampleContext();
  loadSamples.mockRejectedValueOnce(new Error('interrupted'));
  await expect(prepareAt(JANUARY)).rejects.toThrow('interrupted');

  await prepareAt(JANUARY);

  expect(loadSamples).toHaveBeenCalledTimes(2);
});

it("keeps an operator's file when it rebuilds sample data", async () => {
  const { config, prepareAt } = createSampleContext();
  await prepareAt(JANUARY);
  const filePath = path.join(config.dataDirectory, 'austria.osm.pbf');
  fs.writeFileSync(filePath, 'download');

  await prepareAt(FEBRUARY);

  expect(fs.readFileSync(filePath, 'utf8')).toBe('download');
});

it('never rebuilds sample data into which an operator has imported', async () => {
  const { config, prepareAt } = createSampleContext();
  await prepareAt(JANUARY);
  await importGaragesAsOperator(config);

  const hasSampleData = await prepareAt(FEBRUARY);

  const listGarageIds = ({ database }) => database.prepare('SELECT id FROM garages').pluck().all();
  expect(hasSampleData).toBe(false);
  expect(useDataDirectory(config, listGarageIds)).toEqual(['g1', 'g2']);
});

it('serves imported data as it is, without sample data or test logins', async () => {
  const config = createProcessConfig();
  await importGaragesAsOperator(config);

  const [baseUrl] = await waitForOutput(startProcess(config, ['dev/server.js']), /http:\S+/);

  const listItems = async url => (await supertest(baseUrl).get(url)).body.items;
  expect(await listItems('/garages?bbox=9,46,18,50')).toHaveLength(2);
  expect(await listItems('/partners?bbox=9,46,18,50')).toEqual([]);
  expect(await listItems('/dev/accounts')).toEqual([]);
});
