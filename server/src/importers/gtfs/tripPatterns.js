import { listShapePoints, listStopTimes } from '../../repositories/gtfsStaging.repository.js';
import { insertPattern, insertTrip } from '../../repositories/timetable.repository.js';
import { getDistanceMeters } from '../../utils/geometry.js';
import { cutShapeSections } from './shapeSections.js';

const isTimed = stopTime => stopTime.arrivalSeconds !== null;

/** Fills the empty times between two timed stops in proportion to the distance travelled. */
function interpolateTimes(stopTimes, stops) {
  // At least a metre per hop, so that stops at one position cannot cause a division by zero.
  const getHopMeters = index =>
    Math.max(1, getDistanceMeters(stops[stopTimes[index - 1].stopIndex], stops[stopTimes[index].stopIndex]));
  stopTimes.forEach((stopTime, index) => {
    if (isTimed(stopTime)) {
      return;
    }
    let timedIndex = index;
    let remainingMeters = getHopMeters(index);
    while (!isTimed(stopTimes[timedIndex])) {
      timedIndex += 1;
      remainingMeters += getHopMeters(timedIndex);
    }
    const startSeconds = stopTimes[index - 1].departureSeconds;
    const remainingSeconds = stopTimes[timedIndex].arrivalSeconds - startSeconds;
    stopTime.arrivalSeconds =
      startSeconds + Math.round((remainingSeconds * getHopMeters(index)) / remainingMeters);
    stopTime.departureSeconds = stopTime.arrivalSeconds;
  });
}

/** Returns arrival and departure of each stop in turn, or null if the trip's times are unusable. */
function listTripTimes(stopTimes, stops) {
  if (stopTimes.length < 2 || !isTimed(stopTimes[0]) || !isTimed(stopTimes.at(-1))) {
    return null;
  }
  interpolateTimes(stopTimes, stops);
  const times = stopTimes.flatMap(stopTime => [stopTime.arrivalSeconds, stopTime.departureSeconds]);
  return times.every((seconds, index) => index === 0 || seconds >= times[index - 1]) ? times : null;
}

function listCalls(trip, stopTimes, stops) {
  const tripHeadsign = trip.headsign ?? stops[stopTimes.at(-1).stopIndex].name;
  return stopTimes.map(({ stopIndex, canBoard, canAlight, headsign }) => ({
    stopIndex,
    canBoard: canBoard === 1,
    canAlight: canAlight === 1,
    headsign: headsign ?? tripHeadsign,
  }));
}

/**
 * Writes each staged trip. Trips that differ only in their times and days share one pattern.
 * Returns the IDs of the trips that were left out.
 */
export function writeTrips(database, { trips, stops, onProgress }) {
  const patternIndexByKey = new Map();
  const skippedTripIds = [];

  function getPatternIndex({ lineIndex, shapeId }, calls) {
    const key = JSON.stringify([lineIndex, shapeId, calls.map(Object.values)]);
    if (!patternIndexByKey.has(key)) {
      const sections = cutShapeSections(
        shapeId ? listShapePoints(database, shapeId) : [],
        calls.map(call => stops[call.stopIndex]),
      );
      insertPattern(database, { index: patternIndexByKey.size, lineIndex, calls, sections });
      patternIndexByKey.set(key, patternIndexByKey.size);
    }
    return patternIndexByKey.get(key);
  }

  for (const trip of trips) {
    onProgress({ phase: 'trips', completed: trip.index, total: trips.length });
    const stopTimes = listStopTimes(database, trip.index);
    const times = listTripTimes(stopTimes, stops);
    if (!times) {
      skippedTripIds.push(trip.id);
      continue;
    }
    const patternIndex = getPatternIndex(trip, listCalls(trip, stopTimes, stops));
    const firstDepartureSeconds = stopTimes[0].departureSeconds;
    for (const startSeconds of trip.startTimes.length > 0 ? trip.startTimes : [firstDepartureSeconds]) {
      insertTrip(database, {
        patternIndex,
        serviceIndex: trip.serviceIndex,
        times: times.map(seconds => seconds - firstDepartureSeconds + startSeconds),
      });
    }
  }
  return skippedTripIds;
}
