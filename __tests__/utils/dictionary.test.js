import { PHRASE_LANGUAGES, PHRASES } from '../../src/i18n/phrases';
import { findPhrases, getDefaultTargetLanguage } from '../../src/utils/dictionary';

const searchPhrases = query =>
  findPhrases({ sourceLanguage: 'de', targetLanguage: 'cs', category: 'police', query });

it('has at least 60 phrases', () => {
  expect(PHRASES.length).toBeGreaterThanOrEqual(60);
});

it('has every phrase in every language', () => {
  const incompletePhrases = PHRASES.filter(({ texts }) =>
    PHRASE_LANGUAGES.some(language => !texts[language]),
  );

  expect(incompletePhrases).toEqual([]);
});

it.each(['KUHLER', 'kühler', 'chladic '])('finds the radiator by "%s"', query => {
  expect(searchPhrases(query).map(phrase => phrase.translation)).toContain('Chladič');
});

it.each([
  ['HR', 'de', 'hr'],
  ['GR', 'de', 'en'],
  ['AT', 'en', 'de'],
  ['AT', 'de', 'it'],
  [null, 'en', 'it'],
])('in %s translates from %s into %s', (countryCode, sourceLanguage, expectedLanguage) => {
  expect(getDefaultTargetLanguage({ countryCode, sourceLanguage })).toBe(expectedLanguage);
});
