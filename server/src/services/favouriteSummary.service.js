import { listChargersByIds } from '../repositories/charger.repository.js';
import { listGaragesByIds } from '../repositories/garage.repository.js';
import { listBranchesByIds } from '../repositories/partner.repository.js';
import { listStationSummaries } from './fuel.service.js';

const SUMMARY_SOURCES = {
  station: listStationSummaries,
  garage: ({ database }, ids) => listGaragesByIds(database, ids),
  charger: ({ database }, ids) => listChargersByIds(database, ids),
  partner: ({ database }, ids) => listBranchesByIds(database, ids),
  // Saved routes are private; their owner reads them from /me/routes.
  route: () => [],
};

/** Returns `{ targetType, targetId, [targetType]: summary }` for each target that exists. */
export function listFavouriteSummaries(context, targets) {
  return targets.flatMap(({ targetType, targetId }) => {
    const summaries = SUMMARY_SOURCES[targetType](context, [targetId]);
    return summaries.map(summary => ({ targetType, targetId, [targetType]: summary }));
  });
}
