import { useSelector } from 'react-redux';
import { selectLocation } from '../store/slices/locationSlice';
import { getDistanceMeters } from '../utils/geometry';
import useFormatters from './useFormatters';

/** The straight-line distance from the user to `target` as text, or null without a position or a target. */
export default function useDistanceText(target) {
  const { formatDistance } = useFormatters();
  const position = useSelector(state => selectLocation(state).position);
  return position && target ? formatDistance(getDistanceMeters(position, target)) : null;
}
