/** Returns every element called `name` below `element`, in document order. */
export function findElements(element, name) {
  if (typeof element !== 'object') {
    return [];
  }
  return Object.entries(element).flatMap(([key, child]) =>
    key === name ? child : findElements(child, name),
  );
}

/** The text of an element, with or without attributes. */
export function getText(element) {
  return typeof element === 'object' ? element['#text'] : element;
}

/** The first non-empty text of an element called `name` below `element`. */
export function findText(element, name) {
  return findElements(element, name).map(getText).find(Boolean);
}

/** The German value of a MultilingualString, or else its first value. */
export function getLocalizedText(element) {
  const values = findElements(element, 'value');
  return getText(values.find(value => /^de\b/i.test(value['@_lang'])) ?? values[0]);
}

/** The element's xsi:type without its namespace prefix. */
export function getElementType(element) {
  return element['@_type']?.split(':').at(-1);
}
