/** Our connector names, each with its OpenStreetMap `socket:*` keys. */
export const OSM_SOCKETS_BY_CONNECTOR = {
  CCS: ['type2_combo', 'tesla_supercharger_ccs'],
  'Type 2': ['type2', 'type2_cable', 'tesla_destination'],
  CHAdeMO: ['chademo'],
  Tesla: ['tesla_supercharger'],
  'Type 1': ['type1', 'type1_cable'],
  CEE: ['cee_blue', 'cee_red_16a', 'cee_red_32a'],
  Schuko: ['schuko', 'typee'],
};

// CCS comes first because its other name, "Type 2 Combo", also matches Type 2.
const NAME_PATTERNS = [
  ['CCS', /ccs|combo/i],
  ['Type 2', /^type?[\s_-]*2|mennekes/i],
  ['Type 1', /^type?[\s_-]*1/i],
  ['CHAdeMO', /chademo/i],
  ['Schuko', /schuko/i],
];

/** Splits a list such as "Typ2, CCS" into our connector names. An unknown name is kept as written. */
export function parseConnectorList(text) {
  const names = text
    .replace(/["'[\]{}]/g, '')
    .split(/[;,|/+\n]|\s(?:und|and|&)\s/)
    .map(name => name.trim())
    .filter(name => name !== '')
    .map(name => NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? name);
  return [...new Set(names)];
}
