import { mergeStoredState } from '../../src/store/storedState';

const mergeSlice = (sliceName, initialState, storedState) =>
  mergeStoredState(storedState, initialState, initialState, { key: sliceName });

it.each([
  ['abroad', { draft: null }, { draft: { idempotencyKey: 'key-1' } }],
  ['abroad', { unsentMessages: [] }, { unsentMessages: [null] }],
  ['breakdown', { draft: null }, { draft: {} }],
  ['cases', { breakdown: [] }, { breakdown: [{ id: 'case-1' }] }],
  ['favourites', { entries: [] }, { entries: {} }],
  ['location', { lastKnownPosition: null }, { lastKnownPosition: { lat: '48' } }],
  ['responseCache', { entries: {} }, { entries: { profile: null } }],
  ['responseCache', { entries: {} }, { entries: null }],
  ['session', { accountEmail: null }, { accountEmail: 7 }],
])('restores the %s slice as %j from the damaged value %j', (sliceName, initialState, storedState) => {
  expect(mergeSlice(sliceName, initialState, storedState)).toEqual(initialState);
});

it('keeps the intact values beside a damaged one', () => {
  const initialState = { units: 'metric', theme: 'system', homeLocation: null };
  const homeLocation = { lat: 47.07, lng: 15.44 };

  const state = mergeSlice('settings', initialState, { units: 'imperial', theme: null, homeLocation });

  expect(state).toEqual({ units: 'imperial', theme: 'system', homeLocation });
});
