import { Piscina } from 'piscina';
import { readFeed, readFeedFile } from '../../repositories/timetable.repository.js';
import { getViennaDate } from '../../utils/calendar.js';
import { listBikeStations, listTransitGarages, listWalkingStops } from './accessStops.js';
import { listStationDepartures } from './departureBoard.js';
import { planJourneys } from './journeyPlanner.js';
import { createRideLeg } from './rideLeg.js';
import { addDays } from './serviceCalendar.js';
import { createTimetable } from './timetable.js';

// Each export is a task that timetable.service.js runs in this thread.

const timetable = createTimetable(
  Piscina.workerData.filePaths.map(filePath => readFeedFile(filePath, readFeed)),
);

/** A day either side counts, for the night trips of the last day and the morning trips of the first. */
function coversTime(epochSeconds) {
  const date = getViennaDate(epochSeconds * 1000);
  return date >= addDays(timetable.firstDate, -1) && date <= addDays(timetable.lastDate, 1);
}

const getBoardingStop = ride => ride.pattern.calls[ride.firstCallIndex].stop;
const getAlightingStop = ride => ride.pattern.calls[ride.lastCallIndex].stop;

function describeJourney({ rides }) {
  return {
    originStopIndex: getBoardingStop(rides[0]).index,
    destinationStopIndex: getAlightingStop(rides.at(-1)).index,
    rideLegs: rides.map(createRideLeg),
    changes: rides.slice(1).map((ride, index) => {
      const [from, to] = [getAlightingStop(rides[index]), getBoardingStop(ride)];
      return {
        ...timetable.transfers.findTransfer(from.index, to.index),
        isWithinStation: from.station === to.station,
      };
    }),
  };
}

/** Null if the timetable does not cover the time. */
export function findDepartures(query) {
  return coversTime(query.epochSeconds) ? listStationDepartures(timetable, query) : null;
}

/** Null if the timetable does not cover the time. */
export function findEndpointStops({ from, to, departEpochSeconds }) {
  if (!coversTime(departEpochSeconds)) {
    return null;
  }
  return {
    originStops: listWalkingStops(timetable, from),
    destinationStops: listWalkingStops(timetable, to),
  };
}

export function findBikeStations(query) {
  return listBikeStations(timetable, query);
}

export function findTransitGarages(query) {
  return listTransitGarages(timetable, query);
}

export function findJourneys(query) {
  return planJourneys(timetable, query).map(describeJourney);
}

export function correctTransfers(changes) {
  changes.forEach(timetable.transfers.correctTransfer);
}
