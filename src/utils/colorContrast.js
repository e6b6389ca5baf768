const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
// Up to this relative luminance white text has a contrast of 4.5; above it black text has.
const MAX_LUMINANCE_FOR_WHITE = 0.183;

function getLinearChannel(hexColor, index) {
  const value = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** The colour role, white or black, that is readable on a six-digit `hexColor`, by the WCAG formula. */
export function getReadableTextColor(hexColor) {
  const luminance = CHANNEL_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * getLinearChannel(hexColor, index),
    0,
  );
  return luminance <= MAX_LUMINANCE_FOR_WHITE ? 'white' : 'black';
}
