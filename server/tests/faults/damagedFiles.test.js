import fs from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { OperatorError } from '../../src/errors.js';
import { IMPORT_KINDS } from '../../src/importers/index.js';
import { listFeedFiles } from '../../src/repositories/timetable.repository.js';
import { readStreetManifest } from '../../src/routing/streets/streetData.js';
import { importTrafficRecords } from '../support/datex.js';
import { createZip, formatTable } from '../support/gtfsFeed.js';
import { FEED_TABLES, IMPORT_FILES, importFile } from './importFiles.js';
import {
  checkProperty,
  listKeyPaths,
  malformedText,
  malformedValue,
  replaceValue,
} from './malformedValues.js';
import { startPopulatedServer } from './operations.js';
import { watchCommits } from './secondConnection.js';

const JSON_KINDS = ['fuel-prices', 'zones', 'traffic-flow'];
const TEXT_KINDS = ['garages', 'chargers', 'cameras', 'partners', 'members', 'traffic'];
const TOKEN_PATTERN = /[\w.:/+-]+/g;

const server = await startPopulatedServer();

/** Arbitrary copies of `content` in which a range of bytes is cut off, dropped or overwritten. */
function damageBytes(content) {
  const bytes = Buffer.from(content);
  const removedLength = fc.constantFrom(0, 1, 2, 20, bytes.length);
  return fc
    .tuple(fc.nat(bytes.length - 1), removedLength, fc.uint8Array({ maxLength: 3 }))
    .map(([offset, length, insertedBytes]) =>
      Buffer.concat([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + length)]),
    );
}

function damageToken(text) {
  return fc
    .tuple(fc.constantFrom(...text.matchAll(TOKEN_PATTERN)), malformedText)
    .map(
      ([match, replacement]) =>
        text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length),
    );
}

function damageJsonValue(text) {
  const document = JSON.parse(text);
  return fc
    .tuple(fc.constantFrom(...listKeyPaths(document)), malformedValue)
    .map(([keyPath, value]) => JSON.stringify(replaceValue(document, keyPath, value)));
}

/** Imports each arbitrary content: it is either served in the contract's shape, or refused with nothing changed. */
function checkImports(kind, contentArbitrary, encodeContent = content => content) {
  const getDataVersion = watchCommits(server);
  const getStoredState = () => ({
    dataVersion: getDataVersion(),
    streetVersion: readStreetManifest(server.config).version,
    timetableVersion: listFeedFiles(server.config.dataDirectory).version,
    fileNames: fs.readdirSync(server.config.dataDirectory, { recursive: true }),
  });

  async function checkImport(content) {
    const storedState = getStoredState();
    const encodedContent = await encodeContent(content);
    const [{ reason }] = await Promise.allSettled([
      importFile(server, kind, encodedContent, { allowRemovals: true }),
    ]);
    if (reason) {
      expect(reason, reason.stack).toBeInstanceOf(OperatorError);
      expect(getStoredState()).toEqual(storedState);
      return;
    }
    for (const url of IMPORT_FILES[kind].readUrls) {
      await server.api.get(url).set(server.staff.headers).expect(200);
    }
  }

  return checkProperty(contentArbitrary, checkImport);
}

describe('an import is valid or changes nothing', () => {
  it.each(IMPORT_KINDS)('%s with damaged bytes', kind =>
    checkImports(kind, damageBytes(IMPORT_FILES[kind].content)),
  );

  it.each(TEXT_KINDS)('%s with a malformed token', kind =>
    checkImports(kind, damageToken(IMPORT_FILES[kind].content)),
  );

  it.each(JSON_KINDS)('%s with a malformed value', kind =>
    checkImports(kind, damageJsonValue(IMPORT_FILES[kind].content)),
  );

  it.each(Object.keys(FEED_TABLES))('gtfs with a malformed token in %s', tableName =>
    checkImports('gtfs', damageToken(formatTable(FEED_TABLES[tableName])), table =>
      createZip({ ...FEED_TABLES, [tableName]: table }),
    ),
  );

  it.each(IMPORT_KINDS)('%s refuses an empty file', async kind => {
    await expect(importFile(server, kind, '')).rejects.toBeInstanceOf(OperatorError);
  });
});

it('keeps an end time that its offset carries past the year 9999 a valid instant', async () => {
  await importTrafficRecords(server, [{ id: 'endless', end: '9999-12-31T23:59:59-01:00' }]);

  expect((await server.api.get('/traffic/endless')).body.end).toBe('9999-12-31T23:59:59.000Z');
});
