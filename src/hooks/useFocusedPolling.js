import { useIsFocused } from '@react-navigation/native';

/** Query options that poll every `intervalMs` while the screen and the app are in front; 0 turns polling off. */
export default function useFocusedPolling(intervalMs) {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}
