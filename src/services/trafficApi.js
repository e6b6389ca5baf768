import { baseApi } from '../api/baseApi';

/** @typedef {import('../api/schema').components['schemas']['TrafficEvent']} TrafficEvent */
/** @typedef {import('../api/schema').components['schemas']['TrafficFlowSegment']} TrafficFlowSegment */

export const trafficApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listTrafficEvents: builder.query({ query: params => ({ url: '/traffic', params }) }),
    getTrafficEvent: builder.query({ query: eventId => `/traffic/${encodeURIComponent(eventId)}` }),
    listTrafficFlow: builder.query({ query: params => ({ url: '/traffic-flow', params }) }),
  }),
});
