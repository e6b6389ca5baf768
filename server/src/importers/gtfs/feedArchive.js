import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { CsvError, parse } from 'csv-parse';
import yauzl from 'yauzl';
import { OperatorError } from '../../errors.js';

const MAX_ENTRY_COUNT = 200;
const MAX_UNCOMPRESSED_BYTES = 8 * 1024 ** 3;
const MAX_COMPRESSION_RATIO = 200;
const MAX_ROW_BYTES = 64 * 1024;

const CSV_OPTIONS = {
  bom: true,
  max_record_size: MAX_ROW_BYTES,
  record_delimiter: ['\r\n', '\n'],
  relax_column_count_less: true,
  relax_quotes: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
};

function checkEntrySizes(entries) {
  const totalBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (totalBytes > MAX_UNCOMPRESSED_BYTES) {
    throw new Error(`it expands to ${totalBytes} bytes; the limit is ${MAX_UNCOMPRESSED_BYTES}`);
  }
  const entry = entries.find(
    ({ compressedSize, uncompressedSize }) => uncompressedSize > compressedSize * MAX_COMPRESSION_RATIO,
  );
  if (entry) {
    throw new Error(`${entry.fileName} expands to over ${MAX_COMPRESSION_RATIO} times its compressed size`);
  }
}

/** Keys the tables by base name, because feeds are often zipped together with their directory. */
async function listTableEntries(zipFile) {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw new Error(`it has ${zipFile.entryCount} entries; the limit is ${MAX_ENTRY_COUNT}`);
  }
  const entries = new Map();
  for await (const entry of zipFile.eachEntry()) {
    const tableName = path.basename(entry.fileName);
    if (entries.has(tableName) && tableName.endsWith('.txt')) {
      throw new Error(`it contains ${tableName} twice; import one feed at a time`);
    }
    entries.set(tableName, entry);
  }
  checkEntrySizes([...entries.values()]);
  return entries;
}

function convertHeader(header, requiredColumns) {
  const columns = header.map(name => name.trim());
  const missingColumn = requiredColumns.find(name => !columns.includes(name));
  if (missingColumn) {
    throw new OperatorError(`column ${missingColumn} is missing; found ${columns.join(', ')}`);
  }
  return columns;
}

function convertRecord(columns, values) {
  const row = {};
  columns.forEach((name, index) => {
    row[name] = values[index]?.trim() || undefined;
  });
  return row;
}

/** yauzl verifies an entry's size but not its checksum, and csv-parse accepts bytes that are not UTF-8. */
async function* verifyChunks(chunks, entry, onChunk) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    decoder.decode(chunk, { stream: true });
    onChunk(chunk);
    yield chunk;
  }
  if (checksum !== entry.crc32) {
    throw new OperatorError('the CRC-32 checksum does not match; the zip file is damaged');
  }
}

/** Opens a GTFS zip for streaming. The caller closes it. */
export async function openFeedArchive(filePath, onProgress) {
  let zipFile;
  let entries;
  try {
    zipFile = await yauzl.openPromise(filePath, { autoClose: false });
    entries = await listTableEntries(zipFile);
  } catch (error) {
    zipFile?.close();
    throw new OperatorError(`${filePath} is not a usable zip file: ${error.message}`);
  }

  /** Calls `onRow` for each row of `tableName`, if the feed has that table. An empty field is undefined. */
  async function readTable(tableName, requiredColumns, onRow) {
    const entry = entries.get(tableName);
    if (!entry) {
      return;
    }
    let completed = 0;
    let rowNumber = 0;
    let rowError;
    function reportChunk(chunk) {
      completed += chunk.length;
      onProgress({ phase: tableName, completed, total: entry.uncompressedSize });
    }
    async function readRecords(records) {
      let columns;
      for await (const values of records) {
        rowNumber += 1;
        try {
          if (columns) {
            onRow(convertRecord(columns, values));
          }
          columns ??= convertHeader(values, requiredColumns);
        } catch (error) {
          rowError = error;
          throw error;
        }
      }
    }

    try {
      const chunks = await zipFile.openReadStreamPromise(entry);
      await pipeline(verifyChunks(chunks, entry, reportChunk), parse(CSV_OPTIONS), readRecords);
    } catch (streamError) {
      if (rowError instanceof OperatorError) {
        throw new OperatorError(`${tableName}, row ${rowNumber}: ${rowError.message}`);
      }
      const problem = streamError instanceof CsvError ? 'is not valid CSV' : 'cannot be read';
      throw rowError ?? new OperatorError(`${tableName} ${problem}: ${streamError.message}`);
    }
  }

  return { hasTable: tableName => entries.has(tableName), readTable, close: () => zipFile.close() };
}
