import { getElementType } from './elements.js';

const TYPE_BY_RECORD_TYPE = {
  AbnormalTraffic: 'jam',
  Accident: 'accident',
  ConstructionWorks: 'roadworks',
  MaintenanceWorks: 'roadworks',
  Roadworks: 'roadworks',
};
const TYPE_BY_CAUSE = {
  abnormalTraffic: 'jam',
  congestion: 'jam',
  accident: 'accident',
  constructionWork: 'roadworks',
  roadMaintenance: 'roadworks',
};
const CLOSURE_CODES = [
  'roadClosed',
  'carriagewayClosures',
  'closedPermanentlyForTheWinter',
  'overnightClosures',
];
const SUBTYPE_BY_CODE = {
  stationaryTraffic: 'stationaryTraffic',
  slowTraffic: 'slowTraffic',
  heavyTraffic: 'slowTraffic',
  laneClosures: 'laneClosed',
  narrowLanes: 'narrowLanes',
  lanesDeviated: 'narrowLanes',
  contraflow: 'contraflow',
  hardShoulderRunningInOperation: 'hardShoulderOpen',
  weightRestrictionInOperation: 'weightRestriction',
  closedPermanentlyForTheWinter: 'winterClosure',
  vehicleOnWrongCarriageway: 'wrongWayDriver',
  brokenDownVehicle: 'brokenDownVehicle',
};
const SUBTYPE_BY_RECORD_TYPE = {
  ReroutingManagement: 'diversion',
  SpeedManagement: 'speedLimit',
  VehicleObstruction: 'obstruction',
  GeneralObstruction: 'obstruction',
  AnimalPresenceObstruction: 'obstruction',
  EnvironmentalObstruction: 'obstruction',
  WeatherRelatedRoadConditions: 'weather',
  PoorEnvironmentConditions: 'weather',
  WinterDrivingManagement: 'winterEquipment',
};

/** A traffic measure, such as a lane closure, takes the type of its cause or of the situation's main record. */
function getCauseType(record, situationRecords) {
  const situationTypes = situationRecords.map(sibling => TYPE_BY_RECORD_TYPE[getElementType(sibling)]);
  const isMeasure = getElementType(record)?.endsWith('Management');
  return TYPE_BY_CAUSE[record.cause?.causeType] ?? (isMeasure ? situationTypes.find(Boolean) : undefined);
}

/** Returns the `type` and `subtype` of the traffic event for one of the `situationRecords`. */
export function classifyRecord(record, situationRecords) {
  const recordType = getElementType(record);
  const code =
    record.roadOrCarriagewayOrLaneManagementType ??
    record.abnormalTrafficType ??
    record.vehicleObstructionType;
  const subtype = SUBTYPE_BY_CODE[code] ?? SUBTYPE_BY_RECORD_TYPE[recordType] ?? null;
  if (CLOSURE_CODES.includes(code)) {
    return { type: 'closure', subtype };
  }
  return {
    type: TYPE_BY_RECORD_TYPE[recordType] ?? getCauseType(record, situationRecords) ?? 'other',
    subtype,
  };
}
