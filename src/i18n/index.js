import { createInstance } from 'i18next';
import de from './de';
import en from './en';

/** `setting` is `system`, `de` or `en`. A device in any other language than German gets English. */
export function resolveLanguage(setting, deviceLanguageCode) {
  if (setting !== 'system') {
    return setting;
  }
  return deviceLanguageCode === 'de' ? 'de' : 'en';
}

export function createTranslator(language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { [language]: { translation: language === 'de' ? de : en } },
    initAsync: false,
    // React Native draws text as text. Escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return translator;
}
