import { OperatorError } from '../errors.js';
import { TRAFFIC_FLOW_TABLE } from '../repositories/trafficFlow.repository.js';
import { MINUTE_MS } from '../utils/duration.js';
import { createLineColumns, simplifyFlowLine } from '../utils/trafficLine.js';
import {
  createEnumField,
  createIdField,
  createInstantField,
  createTextField,
  readRecordsById,
  replaceSourceRows,
} from './records/index.js';

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
const FLOW_FORMAT = {
  geometryTypes: ['LineString', 'MultiLineString'],
  fields: {
    id: createIdField(),
    roadRef: createTextField(),
    level: createEnumField({ values: ['free', 'slow', 'jammed', 'closed'], isRequired: true }),
    measuredAt: createInstantField({ isRequired: true }),
  },
};

/** Each part of a MultiLineString becomes a segment of its own. */
function createSegmentRows({ id, roadRef, level, measuredAt, geometry }) {
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.map((line, index) => ({
    id: index === 0 ? id : `${id}#${index + 1}`,
    roadRef: roadRef ?? '',
    level,
    measuredAt,
    ...createLineColumns(simplifyFlowLine(line)),
  }));
}

/** The file is a snapshot: it replaces every segment of its source, with no limit on removals. */
export async function importTrafficFlow(context, options) {
  const { records, notices } = await readRecordsById(options, FLOW_FORMAT);
  // A time in the future would keep a segment current indefinitely.
  const futureRecord = records.find(
    record => Date.parse(record.measuredAt) - context.clock.now() > MAX_CLOCK_SKEW_MS,
  );
  if (futureRecord) {
    throw new OperatorError(
      `Segment ${futureRecord.id}: measuredAt ${futureRecord.measuredAt} is in the future`,
    );
  }
  const counts = await replaceSourceRows(context, {
    table: TRAFFIC_FLOW_TABLE,
    rows: records.flatMap(createSegmentRows),
    source: options.source,
    allowRemovals: true,
  });
  return { counts, notices };
}
