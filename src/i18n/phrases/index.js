import accident from './accident.json';
import breakdown from './breakdown.json';
import carParts from './carParts.json';
import medical from './medical.json';
import police from './police.json';
import workshop from './workshop.json';

// The translations are model-written.
const PHRASES_BY_CATEGORY = { breakdown, accident, medical, workshop, carParts, police };

export const PHRASE_CATEGORIES = Object.keys(PHRASES_BY_CATEGORY);
export const PHRASE_LANGUAGES = ['it', 'hr', 'sl', 'hu', 'cs', 'sk', 'fr', 'es', 'en', 'de'];

/** Each phrase is `{ id, category, texts }`, with `texts` by language code. */
export const PHRASES = Object.entries(PHRASES_BY_CATEGORY).flatMap(([category, phrases]) =>
  Object.entries(phrases).map(([id, texts]) => ({ id, category, texts })),
);
