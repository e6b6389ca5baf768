import { MINUTE_MS } from '../config/constants';
import useCurrentPosition from './useCurrentPosition';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

/** Takes a new fix for a position that is sent or read out unchecked. Null while only an old one is at hand. */
export default function useRecentPosition() {
  const { position, isLocating } = useCurrentPosition({ maximumAgeMs: 0 });
  return position && isLocating && Date.now() - position.timestampMs > MAX_POSITION_AGE_MS ? null : position;
}
