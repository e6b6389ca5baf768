/** The appearance of each parking status and kind of zone. `mapColor` is a colour role. */
export const PARKING_APPEARANCES = {
  free: { icon: 'check-circle', tone: 'success' },
  disc: { icon: 'clock-outline', tone: 'success', mapColor: 'flowFree' },
  fee: { icon: 'currency-eur', tone: 'primary', mapColor: 'accent' },
  residentsOnly: { icon: 'home-lock', tone: 'error', mapColor: 'flowJammed' },
  unknown: { icon: 'help-circle-outline', tone: 'neutral', mapColor: 'outline' },
};

/** Hexadecimal alpha values, appended to a theme colour. */
export const FILL_ALPHA = { normal: '26', strong: '59' };
