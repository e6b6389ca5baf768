const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
// Up to this relative luminance white text has a contrast of 4.5; above it black text has.
const MAX_LUMINANCE_FOR_WHITE = 0.183;
const MIN_LINE_LUMINANCE = 0.08;
const MAX_LINE_LUMINANCE = 0.8;

function getLinearChannel(hexColor, index) {
  const value = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** The relative luminance of a six-digit `hexColor`, by the WCAG formula. */
function getLuminance(hexColor) {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => sum + weight * getLinearChannel(hexColor, index), 0);
}

/** The colour role, white or black, that is readable on `hexColor`. */
export function getReadableTextColor(hexColor) {
  return getLuminance(hexColor) <= MAX_LUMINANCE_FOR_WHITE ? 'white' : 'black';
}

/** A line's own `hexColor`, or the accent colour where it has none or would vanish against the theme. */
export function getVisibleLineColor(hexColor, { colors, dark }) {
  if (!hexColor) {
    return colors.accent;
  }
  const luminance = getLuminance(hexColor);
  const isVisible = dark ? luminance >= MIN_LINE_LUMINANCE : luminance <= MAX_LINE_LUMINANCE;
  return isVisible ? hexColor : colors.accent;
}
