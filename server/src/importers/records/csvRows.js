import fs from 'node:fs';
import { CsvError, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { OperatorError } from '../../errors.js';

export const SAVE_AS_CSV_INSTRUCTION =
  'In Excel choose File > Save As and the type "CSV UTF-8 (Comma delimited)"; ' +
  'in German, Datei > Speichern unter and "CSV UTF-8 (durch Trennzeichen getrennt)"';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 30;
const MAX_ROW_BYTES = 64 * 1024;
const REPLACEMENT_CHARACTER = '\uFFFD';
const PARSER_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_BYTES,
};

/** The header is the row, under any delimiter, that names the most fields. Rows above it are titles. */
function findHeader(fileHead, countKnownColumns) {
  const candidates = DELIMITERS.flatMap(delimiter => {
    // Errors are skipped because `fileHead` may end inside a quoted value; the full read reports real ones.
    const options = { ...PARSER_OPTIONS, delimiter, to: MAX_HEADER_LINE, skip_records_with_error: true };
    return parseSync(fileHead, options).map((cells, rowIndex) => {
      const columnNames = cells.map(cell => cell.trim());
      return { delimiter, rowIndex, columnNames, score: countKnownColumns(columnNames) };
    });
  });
  candidates.sort(
    (first, second) => second.score - first.score || second.columnNames.length - first.columnNames.length,
  );
  if (candidates.length === 0) {
    throw new OperatorError('The file has no header row');
  }
  return candidates[0];
}

function checkEncoding(cells, location) {
  if (cells.some(cell => cell.includes(REPLACEMENT_CHARACTER))) {
    throw new OperatorError(
      `${location} is not UTF-8 text; Excel's plain "CSV" type writes Windows-1252. ${SAVE_AS_CSV_INSTRUCTION}`,
    );
  }
}

function checkCells(cells, columnCount, location) {
  checkEncoding(cells, location);
  if (cells.length < columnCount) {
    throw new OperatorError(
      `${location} has ${cells.length} values but the header has ${columnCount}; is the file cut off?`,
    );
  }
  if (cells.slice(columnCount).some(cell => cell.trim() !== '')) {
    throw new OperatorError(
      `${location} has ${cells.length} values but the header has ${columnCount}; quote values that contain the delimiter`,
    );
  }
}

function countLineBreaks(cells) {
  return cells.reduce((count, cell) => count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0), 0);
}

async function* streamRows({ filePath, onProgress }, { delimiter, rowIndex, columnNames }) {
  const fileSize = fs.statSync(filePath).size;
  const fileStream = fs.createReadStream(filePath);
  const parser = parse({ ...PARSER_OPTIONS, delimiter });
  fileStream.on('error', error => parser.destroy(error)).pipe(parser);
  fileStream.on('data', () =>
    onProgress({ phase: 'Reading', completed: fileStream.bytesRead, total: fileSize }),
  );
  const columnCount = columnNames.findLastIndex(name => name !== '') + 1;
  let rowCount = 0;
  let lineNumber = 1;

  try {
    for await (const cells of parser) {
      const location = `Line ${lineNumber}`;
      lineNumber += 1 + countLineBreaks(cells);
      rowCount += 1;
      const isBlank = cells.every(cell => cell.trim() === '');
      const isHeader = columnNames.every((name, index) => cells[index]?.trim() === name);
      if (rowCount > rowIndex && !isBlank && !isHeader) {
        checkCells(cells, columnCount, location);
        yield { location, cells };
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new OperatorError(`The file is not valid CSV: ${error.message}`)
      : error;
  } finally {
    fileStream.destroy();
  }
}

/** Returns `{ columnNames, rows }`; `rows` streams `{ location, cells }`. */
export function openCsvRows(options, { fileHead, countKnownColumns }) {
  const header = findHeader(fileHead, countKnownColumns);
  checkEncoding(header.columnNames, 'The header row');
  return { columnNames: header.columnNames, rows: streamRows(options, header) };
}
