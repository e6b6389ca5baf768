import { createEmitter } from './createEmitter';

const SCRIPTED_TRAVEL_TIME_MS = 18 * 60_000;
const PATROL_OFFSET_DEGREES = 0.008;
const NEXT_STATE = {
  submitted: 'accepted',
  accepted: 'dispatched',
  dispatched: 'arrived',
  arrived: 'closed',
};

/** The script's next status change for an open breakdown case, as a dispatcher would send it. */
export function getScriptedUpdate({ state, lat, lng }) {
  if (NEXT_STATE[state] !== 'dispatched') {
    return { state: NEXT_STATE[state] };
  }
  return {
    state: 'dispatched',
    etaAt: new Date(Date.now() + SCRIPTED_TRAVEL_TIME_MS).toISOString(),
    patrolPosition:
      lat === null ? null : { lat: lat + PATROL_OFFSET_DEGREES, lng: lng - PATROL_OFFSET_DEGREES },
  };
}

export function emitCaseChange(device, caseType, assistanceCase) {
  device.pushMessages.emit({ caseType, caseId: assistanceCase.id, assistanceCase });
}

/** A PushService that delivers what `emitCaseChange` emits, while it is registered and the device is online. */
export function createFakePushService(device) {
  const messages = createEmitter();
  const tokens = createEmitter();
  let unsubscribeDevice;
  return {
    register() {
      unsubscribeDevice = device.pushMessages.subscribe(message => {
        if (device.state.network !== 'offline') {
          messages.emit(message);
        }
      });
      device.setState({ isPushRegistered: true });
      tokens.emit('fake-push-token');
    },
    unregister() {
      unsubscribeDevice();
      device.setState({ isPushRegistered: false });
    },
    onMessage: messages.subscribe,
    onTokenChange: tokens.subscribe,
    onDisconnect: createEmitter().subscribe,
  };
}
