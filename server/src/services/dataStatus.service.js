import dayjs from 'dayjs';
import { IMPORT_KINDS } from '../importers/index.js';
import { countTableRows, findLastImportRun } from '../repositories/importRun.repository.js';

const MAX_AGE_MINUTES_BY_KIND = { 'fuel-prices': 60, traffic: 30, 'traffic-flow': 30 };

// The street graph and the timetable are files of their own; their last import states their size.
const TABLE_BY_KIND = {
  'fuel-prices': 'official_prices',
  garages: 'garages',
  chargers: 'chargers',
  cameras: 'traffic_cameras',
  partners: 'partner_branches',
  members: 'memberships',
  zones: 'zones',
  'traffic-flow': 'traffic_flow_segments',
  traffic: 'traffic_events',
};

export function listDataStatus({ database, clock }) {
  return IMPORT_KINDS.map(kind => {
    const lastImport = findLastImportRun(database, kind) ?? null;
    const maxAgeMinutes = MAX_AGE_MINUTES_BY_KIND[kind] ?? null;
    const ageMinutes = lastImport ? dayjs(clock.now()).diff(lastImport.finishedAt, 'minute', true) : Infinity;
    return {
      kind,
      rowCount: kind in TABLE_BY_KIND ? countTableRows(database, TABLE_BY_KIND[kind]) : null,
      lastImport,
      maxAgeMinutes,
      isOverdue: maxAgeMinutes !== null && ageMinutes > maxAgeMinutes,
    };
  });
}
