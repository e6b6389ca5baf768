// A label is one way to reach a stop: `{ time, rideCount, walkSeconds }`. A bag holds the Pareto set of a stop's
// labels by time and ride count; walking only breaks ties.

export function isDominated(bag, time, rideCount, walkSeconds) {
  for (const label of bag) {
    if (label.time <= time && label.rideCount <= rideCount) {
      const isTie = label.time === time && label.rideCount === rideCount;
      if (!isTie || label.walkSeconds <= walkSeconds) {
        return true;
      }
    }
  }
  return false;
}

/** Returns a bag with `label`, which must not be dominated, and without the labels it dominates. */
export function addLabel(bag, label) {
  if (bag.length === 0) {
    return [label];
  }
  const remainingLabels = bag.filter(other => other.time < label.time || other.rideCount < label.rideCount);
  remainingLabels.push(label);
  return remainingLabels;
}

/** The label with the fewest rides among those that reach the stop by `time`. */
export function findBoardingLabel(bag, time) {
  let bestLabel = null;
  for (const label of bag) {
    if (label.time <= time && (bestLabel === null || label.rideCount < bestLabel.rideCount)) {
      bestLabel = label;
    }
  }
  return bestLabel;
}
