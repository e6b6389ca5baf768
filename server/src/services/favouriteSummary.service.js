import { listStationSummaries } from './fuel.service.js';

const SUMMARY_SOURCES = {
  station: listStationSummaries,
};

/** Returns `{ targetType, targetId, [targetType]: summary }` for each target that exists. */
export function listFavouriteSummaries(context, targets) {
  return targets.flatMap(({ targetType, targetId }) => {
    const summaries = SUMMARY_SOURCES[targetType]?.(context, [targetId]) ?? [];
    return summaries.map(summary => ({ targetType, targetId, [targetType]: summary }));
  });
}
