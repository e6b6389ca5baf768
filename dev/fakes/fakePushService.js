import { createEmitter } from './createEmitter';

export function createFakePushService() {
  const messages = createEmitter();
  const tokens = createEmitter();
  return { register() {}, unregister() {}, onMessage: messages.subscribe, onTokenChange: tokens.subscribe };
}
