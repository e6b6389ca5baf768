import consoleDe from '../../console/src/i18n/de.json';
import consoleEn from '../../console/src/i18n/en.json';
import de from '../../src/i18n/de';
import en from '../../src/i18n/en';

/** Lists each key with the names of its placeholders. */
function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key} ${[...new Set(value.match(/\{\{\w+\}\}/g))].sort()}`
      : listKeys(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in German and English', () => {
  expect(listKeys(de).sort()).toEqual(listKeys(en).sort());
});

it('has the same keys and placeholders in both languages of the console', () => {
  expect(listKeys(consoleDe).sort()).toEqual(listKeys(consoleEn).sort());
});
