import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../api/baseApi';

/** Aborts the running request for the previous `argument` when it changes: a weak signal serves the new one sooner. */
export default function useSupersededRequestAbort(endpoint, argument) {
  const dispatch = useDispatch();
  const serializedArgument = JSON.stringify(argument);
  const previousArgumentRef = useRef(serializedArgument);

  useEffect(() => {
    const previousArgument = previousArgumentRef.current;
    previousArgumentRef.current = serializedArgument;
    if (previousArgument && serializedArgument && previousArgument !== serializedArgument) {
      dispatch(baseApi.util.getRunningQueryThunk(endpoint.name, JSON.parse(previousArgument)))?.abort();
    }
  }, [dispatch, endpoint, serializedArgument]);
}
