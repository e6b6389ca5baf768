export const SIMULATED_STAFF = { id: null, displayName: 'Sabine (Simulation)' };

/** The simulator leaves a case alone once a person has acted on it in the console. */
export function isLeftToSimulator({ staffActions }) {
  return staffActions.every(action => action.staffName === SIMULATED_STAFF.displayName);
}

export function getSecondsSince({ clock }, instant) {
  return (clock.now().getTime() - Date.parse(instant)) / 1000;
}
