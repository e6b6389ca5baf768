import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

// Android stores about 2 MB per value, and persisting escapes the JSON once more.
const MAX_TOTAL_CHARACTER_COUNT = 1_200_000;
const MAX_ENTRY_CHARACTER_COUNT = 800_000;
const MAX_ENTRY_COUNT = 80;

export const REMOTE_CONFIG_CACHE_KEY = 'remoteConfig';

/** Drops the oldest entries over the limits. Essential entries, which a breakdown request needs, always stay. */
function limitEntries(entries) {
  const newestFirst = Object.entries(entries).sort(
    ([, first], [, second]) => second.loadedAtMs - first.loadedAtMs,
  );
  let characterCount = 0;
  const keptEntries = newestFirst.filter(([, entry], index) => {
    const fits =
      index < MAX_ENTRY_COUNT && characterCount + entry.characterCount <= MAX_TOTAL_CHARACTER_COUNT;
    characterCount += fits ? entry.characterCount : 0;
    return fits || entry.isEssential;
  });
  return Object.fromEntries(keptEntries);
}

function keepRemoteConfig({ entries }) {
  const remoteConfig = entries[REMOTE_CONFIG_CACHE_KEY];
  return { entries: remoteConfig ? { [REMOTE_CONFIG_CACHE_KEY]: remoteConfig } : {} };
}

const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState: { entries: {} },
  reducers: {
    responseStored(state, { payload: { cacheKey, data, loadedAtMs, isEssential = false } }) {
      const characterCount = JSON.stringify(data).length;
      if (characterCount <= MAX_ENTRY_CHARACTER_COUNT) {
        const entry = { data, loadedAtMs, isEssential, characterCount };
        state.entries = limitEntries({ ...state.entries, [cacheKey]: entry });
      }
    },
    responseRemoved(state, { payload: cacheKey }) {
      delete state.entries[cacheKey];
    },
    optionalResponsesRemoved: ({ entries }) => ({
      entries: Object.fromEntries(Object.entries(entries).filter(([, entry]) => entry.isEssential)),
    }),
  },
  extraReducers: builder => builder.addCase(sessionEnded, keepRemoteConfig),
  selectors: { selectStoredResponse: (state, cacheKey) => state.entries[cacheKey] },
});

export const { responseStored, responseRemoved, optionalResponsesRemoved } = responseCacheSlice.actions;
export const { selectStoredResponse } = responseCacheSlice.selectors;
export default responseCacheSlice;
