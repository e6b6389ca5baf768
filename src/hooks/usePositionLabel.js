import { skipToken } from '@reduxjs/toolkit/query';
import { geocodeApi } from '../services/geocodeApi';
import useFormatters from './useFormatters';

/** Names `position`: `address` and `locality` where the server knows them; `label` is the address or the coordinates. */
export default function usePositionLabel(position) {
  const { formatCoordinates } = useFormatters();
  const params = position ? { lat: position.lat.toFixed(5), lng: position.lng.toFixed(5) } : skipToken;
  const { currentData } = geocodeApi.useReverseGeocodeQuery(params, { refetchOnFocus: false });
  if (!position) {
    return { label: null, address: null, locality: null };
  }
  const match = currentData?.items[0];
  return {
    label: match?.label ?? formatCoordinates(position),
    address: match?.label ?? null,
    locality: match?.locality ?? null,
  };
}
