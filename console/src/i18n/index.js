import { createTranslator } from '../../../src/i18n';
import de from './de.json';
import en from './en.json';

/** The app's texts, so that staff and members use the same words, and the console's own under `console`. */
export function createConsoleTranslator(language) {
  const translator = createTranslator(language);
  translator.addResourceBundle(language, 'translation', { console: { de, en }[language] });
  return translator;
}
