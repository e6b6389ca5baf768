import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/duration.js';
import { createRandom } from '../random.js';
import { getLocalityName, ROAD_SECTIONS } from './roadSections.js';

const URBAN_JAM_FACTOR = 5;

const createManagementDetail = code =>
  `<roadOrCarriagewayOrLaneManagementType>${code}</roadOrCarriagewayOrLaneManagementType>`;
const ROADWORKS_CAUSE = '<cause><causeType>roadMaintenance</causeType></cause>';

// In each period of `durationMs`, a section has the incident with the given `probability`.
const JAM = {
  recordType: 'AbnormalTraffic',
  detail: '<abnormalTrafficType>stationaryTraffic</abnormalTrafficType>',
  describe: stretch => `Stau ${stretch}, Rettungsgasse bilden`,
  level: 'jammed',
  maxDelayMinutes: 25,
  durationMs: HOUR_MS,
  probability: 0.015,
};
const ROADWORKS = {
  recordType: 'RoadOrCarriagewayOrLaneManagement',
  detail: ROADWORKS_CAUSE + createManagementDetail('laneClosures'),
  describe: stretch => `Fahrbahnsanierung ${stretch}, Tempo 80`,
  level: 'slow',
  hasEnd: true,
  durationMs: 60 * DAY_MS,
  probability: 0.04,
};
const PLANNED_ROADWORKS = {
  recordType: 'MaintenanceWorks',
  describe: stretch => `Brückenarbeiten ${stretch}`,
  hasEnd: true,
  periodOffset: 1,
  durationMs: 30 * DAY_MS,
  probability: 0.015,
};
const ACCIDENT = {
  recordType: 'Accident',
  describe: stretch => `Unfall ${stretch}, der rechte Fahrstreifen ist blockiert`,
  level: 'jammed',
  maxDelayMinutes: 35,
  durationMs: 90 * MINUTE_MS,
  probability: 0.01,
};
const CLOSURE = {
  recordType: 'RoadOrCarriagewayOrLaneManagement',
  detail: createManagementDetail('roadClosed'),
  describe: stretch => `Sperre ${stretch}, eine Umleitung ist eingerichtet`,
  level: 'closed',
  hasEnd: true,
  durationMs: 8 * HOUR_MS,
  probability: 0.006,
};
const BREAKDOWN = {
  recordType: 'VehicleObstruction',
  detail: '<vehicleObstructionType>brokenDownVehicle</vehicleObstructionType>',
  describe: stretch => `Ein Lkw steht ${stretch} auf dem Pannenstreifen`,
  durationMs: 45 * MINUTE_MS,
  probability: 0.008,
};
const INCIDENT_KINDS = [CLOSURE, ACCIDENT, JAM, ROADWORKS, BREAKDOWN, PLANNED_ROADWORKS];

// These sections always have their incident, so that Vienna and the road to Graz show every type.
const PERMANENT_KINDS = {
  'A23-4': JAM,
  'A4-1': ROADWORKS,
  'A22-2': BREAKDOWN,
  'A2-12': ROADWORKS,
  'A2-20': PLANNED_ROADWORKS,
  'A2-27': ACCIDENT,
  'S6-4': CLOSURE,
};

function describeStretch({ coordinates }) {
  const [startName, endName] = [coordinates[0], coordinates.at(-1)].map(getLocalityName);
  return startName === endName ? `bei ${startName}` : `zwischen ${startName} und ${endName}`;
}

function drawIncident(section, kind, now) {
  const { durationMs, periodOffset = 0 } = kind;
  // Each section has its own phase, so that incidents do not all change at once.
  const phaseMs = createRandom(section.id).nextInteger(0, durationMs / MINUTE_MS - 1) * MINUTE_MS;
  const periodIndex = Math.floor((now - phaseMs) / durationMs) + periodOffset;
  const id = `${section.id}-${INCIDENT_KINDS.indexOf(kind)}-${periodIndex}`;
  const random = createRandom(id);
  const probability = kind.probability * (kind === JAM && section.isUrban ? URBAN_JAM_FACTOR : 1);
  if (random.nextFraction() >= probability && PERMANENT_KINDS[section.id] !== kind) {
    return undefined;
  }
  const startMs = periodIndex * durationMs + phaseMs;
  return {
    id,
    kind,
    section,
    description: kind.describe(describeStretch(section)),
    delaySeconds: kind.maxDelayMinutes ? random.nextInteger(6, kind.maxDelayMinutes) * 60 : 0,
    start: new Date(startMs).toISOString(),
    end: kind.hasEnd ? new Date(startMs + durationMs).toISOString() : null,
  };
}

/** The incident on `section` at `now`, or undefined. The same arguments give the same result. */
export function findSampleIncident(section, now) {
  const permanentKind = PERMANENT_KINDS[section.id];
  const kinds = permanentKind ? [permanentKind] : INCIDENT_KINDS;
  return kinds.map(kind => drawIncident(section, kind, now)).find(Boolean);
}

export function listSampleIncidents(now) {
  return ROAD_SECTIONS.flatMap(section => findSampleIncident(section, now) ?? []);
}
