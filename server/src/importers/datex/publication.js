import fs from 'node:fs/promises';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { OperatorError } from '../../errors.js';
import { classifyRecord } from './classification.js';
import { findElements, findText, getElementType, getLocalizedText } from './elements.js';
import { readLocation } from './location.js';
import { readValidPeriods } from './validity.js';

const MAX_FILE_BYTES = 100 * 1024 * 1024;
const MAX_DESCRIPTION_LENGTH = 1000;
const INTERNAL_COMMENT_TYPES = ['internalNote', 'dataProcessingNote'];

// htmlEntities also decodes numeric character references such as &#228;.
const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  parseTagValue: false,
  htmlEntities: true,
});

async function readDocument(filePath) {
  const { size } = await fs.stat(filePath);
  if (size > MAX_FILE_BYTES) {
    throw new OperatorError(`${filePath} has ${size} bytes, expected at most ${MAX_FILE_BYTES}`);
  }
  const bytes = await fs.readFile(filePath);
  try {
    const xml = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    const { err: syntaxError } = XMLValidator.validate(xml);
    if (syntaxError) {
      throw new Error(`line ${syntaxError.line}: ${syntaxError.msg.replaceAll(/\s+/g, ' ')}`);
    }
    return parser.parse(xml);
  } catch (error) {
    throw new OperatorError(`${filePath} is not complete XML in UTF-8 (${error.message})`);
  }
}

/** The public comments, with descriptions of the event before those of its location. */
function readDescription(record) {
  const isLocation = comment => Number(comment.commentType === 'locationDescriptor');
  const texts = findElements(record, 'generalPublicComment')
    .filter(comment => !INTERNAL_COMMENT_TYPES.includes(comment.commentType))
    .sort((first, second) => isLocation(first) - isLocation(second))
    .map(getLocalizedText)
    .filter(Boolean);
  const description = [...new Set(texts)].join('\n') || getLocalizedText(record.cause?.causeDescription);
  return [...(description ?? '')].slice(0, MAX_DESCRIPTION_LENGTH).join('');
}

function readDelaySeconds(record) {
  const delaySeconds = Math.round(Number(findText(record.impact, 'delayTimeValue')));
  return Number.isSafeInteger(delaySeconds) && delaySeconds > 0 ? delaySeconds : null;
}

function readSituation(situation, now) {
  const { informationStatus = 'real', confidentiality } = situation.headerInformation ?? {};
  const situationRecords = findElements(situation, 'situationRecord');
  return situationRecords.map(record => {
    if (!record['@_id']) {
      throw new OperatorError(`Situation ${situation['@_id']} has a situationRecord without an id`);
    }
    return {
      id: record['@_id'],
      informationStatus,
      confidentiality: record.confidentialityOverride ?? confidentiality ?? 'noRestriction',
      ...classifyRecord(record, situationRecords),
      ...readLocation(record),
      description: readDescription(record),
      delaySeconds: readDelaySeconds(record),
      periods: readValidPeriods(record, now),
    };
  });
}

/** Reads the situation records of a DATEX II publication, version 2 or 3, with or without an envelope. */
export async function readSituationRecords(filePath, now) {
  const xmlDocument = await readDocument(filePath);
  const publications = ['payloadPublication', 'payload']
    .flatMap(name => findElements(xmlDocument, name))
    .filter(payload => getElementType(payload) === 'SituationPublication');
  if (publications.length === 0) {
    throw new OperatorError(`${filePath} has no DATEX II payload of type SituationPublication`);
  }
  return findElements(publications, 'situation').flatMap(situation => readSituation(situation, now));
}
