import responseCacheSlice, {
  optionalResponsesRemoved,
  REMOTE_CONFIG_CACHE_KEY,
  responseStored,
} from '../../src/store/slices/responseCacheSlice';
import { sessionEnded } from '../../src/store/slices/sessionSlice';

const storeResponse = (cacheKey, fields) => responseStored({ cacheKey, data: {}, loadedAtMs: 0, ...fields });
const listCacheKeys = actions => Object.keys(actions.reduce(responseCacheSlice.reducer, undefined).entries);
const createLists = (listCount, data = {}) =>
  Array.from({ length: listCount }, (unused, index) =>
    storeResponse(`list-${index}`, { data, loadedAtMs: index + 1 }),
  );

it('drops the oldest response beyond 80', () => {
  const cacheKeys = listCacheKeys(createLists(81));

  expect(cacheKeys).toHaveLength(80);
  expect(cacheKeys).not.toContain('list-0');
});

it('drops the oldest response beyond 1.2 million characters', () => {
  expect(listCacheKeys(createLists(3, 'x'.repeat(500_000)))).toEqual(['list-2', 'list-1']);
});

it('does not store a response of over 800,000 characters', () => {
  expect(listCacheKeys(createLists(1, 'x'.repeat(800_000)))).toEqual([]);
});

it('keeps an essential response however old it is', () => {
  const actions = [storeResponse('vehicles', { isEssential: true }), ...createLists(81)];

  expect(listCacheKeys(actions)).toContain('vehicles');
});

it('keeps only essential responses after a crash', () => {
  const actions = [storeResponse('vehicles', { isEssential: true }), ...createLists(1)];

  expect(listCacheKeys([...actions, optionalResponsesRemoved()])).toEqual(['vehicles']);
});

it("keeps only the club's contact details at sign-out", () => {
  const actions = [REMOTE_CONFIG_CACHE_KEY, 'vehicles'].map(key => storeResponse(key, { isEssential: true }));

  expect(listCacheKeys([...actions, sessionEnded({ isVoluntary: true })])).toEqual(['remoteConfig']);
});
