import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { savedPlanStored, selectSavedPlan } from '../store/slices/savedPlansSlice';
import useRoutePlan from './useRoutePlan';

/** The query of `useRoutePlan` for a saved route, whose last options outlast the response cache. */
export default function useSavedRoutePlan({ id: routeId, from, to, modes }) {
  const dispatch = useDispatch();
  const query = useRoutePlan({ from, to, modes });
  const savedPlan = useSelector(state => selectSavedPlan(state, routeId));
  const { isCurrent, data, loadedAtMs } = query;

  useEffect(() => {
    if (isCurrent && data.items.length > 0) {
      dispatch(savedPlanStored({ routeId, options: data.items, loadedAtMs }));
    }
  }, [dispatch, routeId, isCurrent, data, loadedAtMs]);

  return data === undefined ? { ...query, ...savedPlan } : query;
}
