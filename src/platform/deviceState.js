import { Appearance, AppState, BackHandler } from 'react-native';
import { trigger as triggerHapticFeedback } from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';

export const locale = {
  /** The first of the user's preferred languages that the app has, else English. */
  getLanguageCode: () => findBestLanguageTag(['de', 'en'])?.languageTag ?? 'en',
};

export const appearance = {
  getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  subscribe(listener) {
    const subscription = Appearance.addChangeListener(() => listener(appearance.getColorScheme()));
    return () => subscription.remove();
  },
};

export const appState = {
  // iOS is "inactive" during launch and under a system prompt; the app is still on screen then.
  isActive: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const backButton = {
  /** While `listener` is subscribed, it receives Android's back press in place of the navigator. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const haptics = {
  confirm: () => triggerHapticFeedback('notificationSuccess'),
  warn: () => triggerHapticFeedback('notificationWarning'),
};
