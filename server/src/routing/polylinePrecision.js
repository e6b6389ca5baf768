/** Decimal places of the encoded polylines in route legs. It is Valhalla's, so that street lines pass through unchanged. */
export const POLYLINE_PRECISION = 6;
