export function normalizeEmailAddress(text) {
  return text.trim().toLowerCase();
}
