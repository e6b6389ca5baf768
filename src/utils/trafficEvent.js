import { getDistanceMeters } from './geometry';

export const TRAFFIC_EVENT_APPEARANCES = {
  jam: { icon: 'car-multiple', tone: 'error', markerColor: 'white', markerBackground: 'flowJammed' },
  roadworks: {
    icon: 'traffic-cone',
    tone: 'warning',
    markerColor: 'onAssistance',
    markerBackground: 'flowSlow',
  },
  closure: { icon: 'minus-circle', tone: 'error', markerColor: 'surface', markerBackground: 'flowClosed' },
  accident: { icon: 'car-emergency', tone: 'error', markerColor: 'white', markerBackground: 'flowJammed' },
  other: { icon: 'alert', tone: 'primary', markerColor: 'onPrimary', markerBackground: 'primary' },
};

/** The events of `type`, or of every type if it is null. A stored list may hold events that have ended by `nowMs`. */
export function filterTrafficEvents(events, { type, nowMs }) {
  return events.filter(
    event => (!type || event.type === type) && (!event.end || Date.parse(event.end) > nowMs),
  );
}

/** Sorts nearest first and adds `distanceMeters`. Without a `position`, sorts by road number. */
export function sortTrafficEvents(events, position) {
  if (!position) {
    const getRoadKey = ({ roadRef }) => roadRef.replace(/\d+/, digits => digits.padStart(5, '0')) || '~';
    return [...events].sort((first, second) => (getRoadKey(first) < getRoadKey(second) ? -1 : 1));
  }
  return events
    .map(event => ({ ...event, distanceMeters: getDistanceMeters(position, event) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** The `route` query parameter. */
export function formatRouteParameter({ from, to }) {
  return [from.lat, from.lng, to.lat, to.lng].map(degrees => degrees.toFixed(5)).join(',');
}
