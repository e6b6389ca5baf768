export const MAX_FAVOURITE_COUNT = 200;

export const TARGET_ICONS = {
  station: 'gas-station',
  garage: 'parking',
  charger: 'ev-station',
  partner: 'tag-heart',
  route: 'directions',
};

export function isSameTarget(first, second) {
  return first.targetType === second.targetType && first.targetId === second.targetId;
}

export function extractTarget({ targetType, targetId }) {
  return { targetType, targetId };
}

/** The first of `targets` that are not in `savedTargets` and fit beside them. */
export function listTargetsWithinLimit(targets, savedTargets) {
  return targets
    .filter(target => !savedTargets.some(savedTarget => isSameTarget(savedTarget, target)))
    .slice(0, MAX_FAVOURITE_COUNT - savedTargets.length);
}

/** The name of a station, garage, charger, partner branch or saved route. */
export function getSummaryName(summary) {
  return summary?.name ?? summary?.partnerName ?? summary?.operator ?? null;
}
