import { rankOptions } from '../routing/optionRanking.js';
import { createRouteOption, createStreetLeg, createStreetWay } from '../routing/routeOption.js';
import { findCombinedOptions } from './combinedRoute.service.js';
import { findStreetRoute } from './streetRoute.service.js';
import { findTransitOptions, prepareTransitSearch } from './transitRoute.service.js';

const TIMETABLE_FINDERS = { transit: findTransitOptions, combined: findCombinedOptions };

async function findStreetOptions(context, mode, { from, to, departEpochSeconds }) {
  const { status, route } = await findStreetRoute(context, { mode, from, to });
  if (status !== 'ok') {
    return { options: [], reason: status };
  }
  const leg = createStreetLeg(createStreetWay(route, { mode, from, to }), departEpochSeconds);
  return { options: [createRouteOption(mode, [leg])] };
}

/** Returns the ranked options of all `modes`, and for each mode without one the reason. */
export async function planRoutes(context, { from, to, modes, departAt }) {
  const query = { from, to, departEpochSeconds: Math.floor(departAt.getTime() / 1000) };
  let transitPreparation;

  async function findModeOptions(mode) {
    if (!(mode in TIMETABLE_FINDERS)) {
      return findStreetOptions(context, mode, query);
    }
    transitPreparation ??= prepareTransitSearch(context, query);
    const { status, search } = await transitPreparation;
    return status === 'ok' ? TIMETABLE_FINDERS[mode](search) : { options: [], reason: status };
  }

  const results = await Promise.all(modes.map(findModeOptions));
  const items = rankOptions(results.flatMap(result => result.options));
  const unavailableModes = results
    .map(({ options, reason }, index) => ({
      mode: modes[index],
      reason: options.length > 0 ? 'too_slow' : reason,
    }))
    .filter(({ mode }) => !items.some(item => item.mode === mode));
  return { items, unavailableModes };
}
