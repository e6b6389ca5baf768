import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DATABASE_FILE_NAME, openDatabase } from '../config/database.js';
import { listDataEntries } from '../config/dataDirectory.js';
import { OperatorError } from '../errors.js';
import { copyDatabaseSnapshot, isDatabaseInUse } from '../repositories/backup.repository.js';
import { listFeedFiles } from '../repositories/timetable.repository.js';
import { copyPublishedStreetData } from '../routing/streets/streetData.js';

// In the format of sha256sum. It is written last, so a directory without it is not a complete backup.
const CHECKSUM_FILE_NAME = 'SHA256SUMS';

function listFilePaths(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(name => name !== CHECKSUM_FILE_NAME && fs.statSync(path.join(directory, name)).isFile())
    .sort();
}

async function getChecksumLine(directory, relativePath) {
  const digest = createHash('sha256');
  await pipeline(fs.createReadStream(path.join(directory, relativePath)), digest);
  return `${digest.digest('hex')}  ${relativePath}`;
}

/** Flushes every file in `directory` to the disk and returns its checksum lines. */
async function flushAndHashFiles(directory) {
  const lines = [];
  for (const relativePath of listFilePaths(directory)) {
    fs.appendFileSync(path.join(directory, relativePath), '', { flush: true });
    lines.push(await getChecksumLine(directory, relativePath));
  }
  return lines;
}

function copyRoutingData(sourceDirectory, targetDirectory) {
  copyPublishedStreetData(sourceDirectory, targetDirectory);
  for (const filePath of listFeedFiles(sourceDirectory).filePaths) {
    fs.cpSync(filePath, path.join(targetDirectory, path.relative(sourceDirectory, filePath)));
  }
}

function moveEntries(names, sourceDirectory, targetDirectory) {
  for (const name of names) {
    fs.renameSync(path.join(sourceDirectory, name), path.join(targetDirectory, name));
  }
}

/** Copies the data into the new or empty `backupDirectory`. The server may keep running. */
export async function createBackup({ dataDirectory }, { backupDirectory, isDatabaseOnly = false }) {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (!fs.existsSync(databasePath)) {
    throw new OperatorError(`${databasePath} does not exist; check DATA_DIRECTORY`);
  }
  fs.mkdirSync(backupDirectory, { recursive: true, mode: 0o700 });
  if (fs.readdirSync(backupDirectory).length > 0) {
    throw new OperatorError(`${backupDirectory} is not empty; name a new directory for each backup`);
  }

  try {
    copyDatabaseSnapshot(databasePath, path.join(backupDirectory, DATABASE_FILE_NAME));
    if (!isDatabaseOnly) {
      copyRoutingData(dataDirectory, backupDirectory);
    }
    const lines = await flushAndHashFiles(backupDirectory);
    fs.writeFileSync(path.join(backupDirectory, CHECKSUM_FILE_NAME), `${lines.join('\n')}\n`, {
      flush: true,
    });
  } catch (error) {
    // An incomplete copy would keep a full disk full.
    for (const name of listDataEntries(backupDirectory)) {
      fs.rmSync(path.join(backupDirectory, name), { recursive: true });
    }
    throw error;
  }
}

async function stageBackup(backupDirectory, stagingDirectory) {
  for (const name of listDataEntries(backupDirectory)) {
    fs.cpSync(path.join(backupDirectory, name), path.join(stagingDirectory, name), { recursive: true });
  }
  const stagedLines = new Set(await flushAndHashFiles(stagingDirectory));
  const expectedLines = fs
    .readFileSync(path.join(backupDirectory, CHECKSUM_FILE_NAME), 'utf8')
    .trim()
    .split('\n');
  const unmatchedLine = expectedLines.find(line => !stagedLines.has(line));
  if (unmatchedLine !== undefined) {
    throw new OperatorError(
      `The backup is damaged: no file matches "${unmatchedLine}" in ${CHECKSUM_FILE_NAME}`,
    );
  }
  // Applies pending migrations, and refuses the database of a newer release.
  openDatabase(stagingDirectory).close();
}

function checkDatabaseReplaceable(dataDirectory, allowsReplacing) {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (!fs.existsSync(databasePath)) {
    return;
  }
  if (!allowsReplacing) {
    throw new OperatorError(`${databasePath} exists; pass --replace or set another DATA_DIRECTORY`);
  }
  if (isDatabaseInUse(databasePath)) {
    throw new OperatorError(`${databasePath} is in use; stop the server and any import first`);
  }
}

/**
 * Verifies a copy of the backup, then switches `dataDirectory` to it. Routing data that the backup lacks stays.
 * Returns the directory to which the replaced data was moved, or null if there was none.
 */
export async function restoreBackup({ dataDirectory }, { backupDirectory, allowsReplacing = false }) {
  if (!fs.existsSync(path.join(backupDirectory, CHECKSUM_FILE_NAME))) {
    throw new OperatorError(`${backupDirectory} is not a complete backup: ${CHECKSUM_FILE_NAME} is missing`);
  }
  checkDatabaseReplaceable(dataDirectory, allowsReplacing);

  fs.mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const stagingDirectory = fs.mkdtempSync(path.join(dataDirectory, 'restore-'));
  try {
    await stageBackup(backupDirectory, stagingDirectory);
    // A scheduled import may have started during the copy.
    checkDatabaseReplaceable(dataDirectory, allowsReplacing);
    const stagedNames = listDataEntries(stagingDirectory);
    const replacedNames = listDataEntries(dataDirectory).filter(
      name => name.startsWith(DATABASE_FILE_NAME) || stagedNames.includes(name),
    );
    const replacedDirectory =
      replacedNames.length > 0 ? fs.mkdtempSync(path.join(dataDirectory, 'replaced-')) : null;
    moveEntries(replacedNames, dataDirectory, replacedDirectory);
    moveEntries(stagedNames, stagingDirectory, dataDirectory);
    return replacedDirectory;
  } finally {
    fs.rmSync(stagingDirectory, { recursive: true });
  }
}
