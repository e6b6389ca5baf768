import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { snackbarShown } from '../store/slices/snackbarSlice';

/** Returns `showSnackbar(message)`. */
export default function useSnackbar() {
  const dispatch = useDispatch();
  return useCallback(message => dispatch(snackbarShown(message)), [dispatch]);
}
