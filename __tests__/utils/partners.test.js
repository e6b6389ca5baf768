import { createTranslator } from '../../src/i18n';
import { filterBranches, listCategories } from '../../src/utils/partners';

const { t } = createTranslator('de');
const BRANCHES = [
  {
    id: 'b1',
    partnerName: 'Reifen Huber',
    category: 'car',
    discountText: '10 % auf Service',
    address: 'Mödling',
  },
  {
    id: 'b2',
    partnerName: 'Café Zichorie',
    category: 'Kaffeehaus',
    discountText: 'Kaffee gratis',
    address: null,
  },
  { id: 'b3', partnerName: 'Café Ring', category: 'kaffeehaus', discountText: '5 %', address: 'Graz' },
];

function listMatchingIds(filters) {
  return filterBranches(t, BRANCHES, { categoryKey: null, searchText: '', ...filters }).map(({ id }) => id);
}

it('lists a known category translated, and spellings of another as one', () => {
  expect(listCategories(t, BRANCHES).map(({ key, label }) => [key, label.toLowerCase()])).toEqual([
    ['car', 'auto'],
    ['kaffeehaus', 'kaffeehaus'],
  ]);
});

it('filters by category in any case', () => {
  expect(listMatchingIds({ categoryKey: 'kaffeehaus' })).toEqual(['b2', 'b3']);
});

it.each([
  ['cafe graz', ['b3']],
  ['modling', ['b1']],
  ['gratis', ['b2']],
  ['auto', ['b1']],
  ['null', []],
])('searches for "%s"', (searchText, expectedIds) => {
  expect(listMatchingIds({ searchText })).toEqual(expectedIds);
});
