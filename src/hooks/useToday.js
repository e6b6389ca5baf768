import { MINUTE_MS } from '../config/constants';
import { getViennaDate } from '../utils/calendarDate';
import useNow from './useNow';

/** The current date in Vienna, as YYYY-MM-DD. */
export default function useToday() {
  return getViennaDate(useNow(10 * MINUTE_MS));
}
