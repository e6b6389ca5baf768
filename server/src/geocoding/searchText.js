const ABBREVIATIONS = new Map([
  ['st', 'sankt'],
  ['dr', 'doktor'],
  ['prof', 'professor'],
  ['wr', 'wiener'],
  ['hbf', 'hauptbahnhof'],
  ['bhf', 'bahnhof'],
  ['bf', 'bahnhof'],
]);
const SHORT_FORMS = new Map([...ABBREVIATIONS].reverse().map(([short, long]) => [long, short]));
const STREET_SUFFIX = /^(.{2,})(strasse|gasse|weg|platz|allee|ring|kai|zeile|gurtel|lande|brucke)$/;
// A number of up to three digits with an optional letter; a staircase and door ("/2/14") or range end is dropped.
const HOUSE_NUMBER =
  /(?<=^|[\s,.]|\p{L}{3})(\d{1,3})(?: ?([a-z]))?(?: ?[/-](?:[\d /-]|top|tür|stiege)*)?(?=$|[\s,])/giu;
const POSTAL_DETAILS = /\b(A-)?\d{4}\b|(österreich|austria)\s*$/giu;

/** Lower-case words in which "ö", "oe" and "o" are equal, as are "ß" and "ss". */
export function splitWords(text) {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll(/\p{M}/gu, '')
    .replaceAll('ß', 'ss')
    .replaceAll(/([aou])e+/g, '$1');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

const expandWord = word => ABBREVIATIONS.get(word) ?? word.replace(/str$/, 'strasse');

/** Equal for the spellings of one name: "Mariahilferstr." and "Mariahilfer Straße"; "St." and "Sankt". */
export function getNameKey(text) {
  return splitWords(text).map(expandWord).join('');
}

/**
 * The terms under which `name` is indexed: the rest of the name, joined, from each word on, with and without
 * abbreviations. Typed words then match as prefixes whether they are written together or apart.
 */
export function listSearchTerms(name) {
  const words = splitWords(name).map(expandWord);
  const spellings = [words, words.map(word => SHORT_FORMS.get(word) ?? word)];
  const joinedTerms = spellings.flatMap(spelling =>
    spelling.map((word, index) => spelling.slice(index).join('')),
  );
  const suffixes = words.flatMap(word => STREET_SUFFIX.exec(word)?.[2] ?? []);
  return [...new Set([...joinedTerms, ...suffixes])];
}

export const getHouseNumberKey = houseNumber => houseNumber.toLowerCase().replaceAll(' ', '');

/** Splits "Hauptstraße 5a/2, Wien" into its last house number, "5a", and the remaining text. Null without both. */
export function extractHouseNumber(query) {
  const match = [...query.matchAll(HOUSE_NUMBER)].at(-1);
  if (!match) {
    return null;
  }
  const text = `${query.slice(0, match.index)} ${query.slice(match.index + match[0].length)}`;
  const numberKey = getHouseNumberKey(match[1] + (match[2] ?? ''));
  return splitWords(text).length > 0 ? { text, numberKey } : null;
}

/** Drops the postcode and the country of a pasted address. */
export const removePostalDetails = query => query.replaceAll(POSTAL_DETAILS, ' ');
