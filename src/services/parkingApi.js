import { baseApi } from '../api/baseApi';
import { getZoneBounds } from '../utils/zones';

/** @typedef {import('../api/schema').components['schemas']['Zone']} Zone */
/** @typedef {import('../api/schema').components['schemas']['ParkingAnswer']} ParkingAnswer */

export const parkingApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listZones: builder.query({
      query: params => ({ url: '/zones', params }),
      transformResponse: ({ items }) => ({
        items: items.map(zone => ({ ...zone, bounds: getZoneBounds(zone) })),
      }),
    }),
    getZone: builder.query({ query: zoneId => `/zones/${encodeURIComponent(zoneId)}` }),
    listZoneCities: builder.query({ query: () => '/zone-cities' }),
    getParkingAnswer: builder.query({
      query: params => ({ url: '/parking', params }),
      // A stored answer must say which position it is for.
      transformResponse: (answer, meta, { lat, lng }) => ({ ...answer, position: { lat, lng } }),
    }),
  }),
});
