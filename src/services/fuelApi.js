import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['FuelStation']} FuelStation */
/** @typedef {import('../api/schema').components['schemas']['RankedFuelStation']} RankedFuelStation */
/** @typedef {import('../api/schema').components['schemas']['FuelStationDetail']} FuelStationDetail */
/** @typedef {import('../api/schema').components['schemas']['FuelDetour']} FuelDetour */

const getStationUrl = stationId => `/fuel/${encodeURIComponent(stationId)}`;

export const fuelApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listFuelStations: builder.query({ query: params => ({ url: '/fuel', params }) }),
    listCheapestFuelStations: builder.query({ query: params => ({ url: '/fuel/cheapest', params }) }),
    getFuelStation: builder.query({ query: getStationUrl }),
    getFuelDetour: builder.query({
      query: ({ stationId, ...params }) => ({ url: `${getStationUrl(stationId)}/detour`, params }),
    }),
  }),
});
