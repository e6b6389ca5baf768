export const TIME_ZONE = 'Europe/Vienna';
export const VIENNA_CENTER = { lat: 48.2085, lng: 16.3731 };
export const HOME_COUNTRY_CODE = 'AT';
export const DEEP_LINK_PREFIX = 'wegwart://';
export const REQUEST_TIMEOUT_MS = 15_000;
export const MINUTE_MS = 60_000;
export const PRICED_FUEL_TYPES = ['diesel', 'super95', 'super100', 'lpg', 'cng'];
