import { DAY_MS } from '../config/constants';

const CHART_DAY_COUNT = 7;
export const CHART_SIZE = 100;

const CHART_DURATION_MS = CHART_DAY_COUNT * DAY_MS;

export function getPriceRange(history) {
  const pricesEur = history.map(point => point.priceEur);
  return { minimumEur: Math.min(...pricesEur), maximumEur: Math.max(...pricesEur) };
}

/**
 * The step line of a non-empty price `history` over the 7 days up to `nowMs`, in a square of CHART_SIZE.
 * Returns its SVG `path` and `endY`, the height of the current price.
 */
export function createStepLine(history, nowMs) {
  const { minimumEur, maximumEur } = getPriceRange(history);
  const toChartUnits = fraction => Number((Math.min(1, Math.max(0, fraction)) * CHART_SIZE).toFixed(1));
  const [firstPoint, ...laterPoints] = history.map(({ priceEur, reportedAt }) => ({
    x: toChartUnits(1 - (nowMs - Date.parse(reportedAt)) / CHART_DURATION_MS),
    y: toChartUnits(maximumEur === minimumEur ? 0.5 : (maximumEur - priceEur) / (maximumEur - minimumEur)),
  }));
  const steps = laterPoints.map(({ x, y }) => `H${x}V${y}`).join('');
  return {
    path: `M${firstPoint.x},${firstPoint.y}${steps}H${CHART_SIZE}`,
    endY: (laterPoints.at(-1) ?? firstPoint).y,
  };
}
