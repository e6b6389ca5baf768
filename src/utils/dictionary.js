import { PHRASE_LANGUAGES, PHRASES } from '../i18n/phrases';
import { matchesSearch } from './text';

const LANGUAGE_BY_COUNTRY = {
  AT: 'de',
  CH: 'de',
  CZ: 'cs',
  DE: 'de',
  ES: 'es',
  FR: 'fr',
  HR: 'hr',
  HU: 'hu',
  IT: 'it',
  LI: 'de',
  MC: 'fr',
  SI: 'sl',
  SK: 'sk',
  SM: 'it',
  VA: 'it',
};

export function listTargetLanguages(sourceLanguage) {
  return PHRASE_LANGUAGES.filter(language => language !== sourceLanguage);
}

/** The language of the country that the user is in, English where we have none, and never the user's own. */
export function getDefaultTargetLanguage({ countryCode, sourceLanguage }) {
  const localLanguage = countryCode ? (LANGUAGE_BY_COUNTRY[countryCode] ?? 'en') : null;
  const targetLanguages = listTargetLanguages(sourceLanguage);
  return targetLanguages.includes(localLanguage) ? localLanguage : targetLanguages[0];
}

/** Returns `{ id, category, source, translation }`. A search covers both languages and every category. */
export function findPhrases({ sourceLanguage, targetLanguage, category, query }) {
  const phrases = PHRASES.map(phrase => ({
    id: phrase.id,
    category: phrase.category,
    source: phrase.texts[sourceLanguage],
    translation: phrase.texts[targetLanguage],
  }));
  return query.trim()
    ? phrases.filter(({ source, translation }) => matchesSearch(`${source} ${translation}`, query))
    : phrases.filter(phrase => phrase.category === category);
}
