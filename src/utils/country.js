import { iso1A2Code } from '@rapideditor/country-coder';

/** The ISO 3166-1 code of the country at `position`, worked out on the device. Null at sea. */
export function getCountryCode({ lat, lng }) {
  return iso1A2Code([lng, lat]);
}
