import { listTargetsWithinLimit, MAX_FAVOURITE_COUNT } from '../../src/utils/favourites';

const createTargets = (targetType, count) =>
  Array.from({ length: count }, (unused, index) => ({ targetType, targetId: String(index) }));

it('fills the free capacity with the oldest targets', () => {
  const savedTargets = createTargets('garage', MAX_FAVOURITE_COUNT - 2);

  expect(listTargetsWithinLimit(createTargets('station', 5), savedTargets)).toEqual(
    createTargets('station', 2),
  );
});

it('spends no capacity on a target that is saved already', () => {
  const savedTargets = createTargets('garage', MAX_FAVOURITE_COUNT - 1);
  const [station] = createTargets('station', 1);

  expect(listTargetsWithinLimit([savedTargets[0], station], savedTargets)).toEqual([station]);
});
