import { matchesSearch } from './text';

const CATEGORY_ICONS = new Map([
  ['car', 'car-wrench'],
  ['food', 'silverware-fork-knife'],
  ['shopping', 'shopping'],
  ['travel', 'bag-suitcase'],
  ['leisure', 'ticket'],
  ['health', 'heart-pulse'],
]);
const DEFAULT_ICON = 'tag-heart';

/** Import files spell one category in different cases. */
function getCategoryKey(category) {
  return category.toLowerCase();
}

export function getCategoryIcon(category) {
  return CATEGORY_ICONS.get(getCategoryKey(category)) ?? DEFAULT_ICON;
}

/** The translation of a known category; any other is the club's own text. */
export function getCategoryLabel(t, category) {
  const key = getCategoryKey(category);
  return CATEGORY_ICONS.has(key) ? t(`partners.categories.${key}`) : category;
}

/** The distinct categories of `branches` as `{ key, label, icon }`, by label. */
export function listCategories(t, branches) {
  const spellingsByKey = new Map(branches.map(({ category }) => [getCategoryKey(category), category]));
  return [...spellingsByKey]
    .map(([key, category]) => ({
      key,
      label: getCategoryLabel(t, category),
      icon: getCategoryIcon(category),
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** `categoryKey` is null for all categories. `searchText` is matched against name, discount, address and category. */
export function filterBranches(t, branches, { categoryKey, searchText }) {
  const labelsByKey = new Map(listCategories(t, branches).map(({ key, label }) => [key, label]));
  const getSearchableText = ({ partnerName, discountText, address, category }) =>
    [partnerName, discountText, address, labelsByKey.get(getCategoryKey(category))].join(' ');
  return branches
    .filter(branch => categoryKey === null || getCategoryKey(branch.category) === categoryKey)
    .filter(branch => searchText === '' || matchesSearch(getSearchableText(branch), searchText));
}
