import { useEffect, useEffectEvent, useRef } from 'react';
import { createPinFromFix } from '../utils/breakdownRequest';
import useCurrentPosition from './useCurrentPosition';

/**
 * Takes a new fix, asking for the permission once, and puts it into the `pin` field of `form`.
 * A pin that the user has confirmed, or that belongs to a draft, is not replaced. Returns the location state.
 */
export default function useGpsPin(form, { hasDraft }) {
  const location = useCurrentPosition({ maximumAgeMs: 0 });
  const { position, permission, requestAccess } = location;
  const hasAskedRef = useRef(false);

  const adoptFix = useEffectEvent(() => {
    const pin = form.getValues('pin');
    if (!pin || !(pin.isConfirmed || hasDraft)) {
      form.setValue('pin', createPinFromFix(position, Date.now()));
      form.clearErrors(['pin', 'locationDescription']);
    }
  });

  useEffect(() => {
    if (position) {
      adoptFix();
    }
  }, [position]);

  useEffect(() => {
    if (permission === 'denied' && !hasAskedRef.current) {
      hasAskedRef.current = true;
      requestAccess();
    }
  }, [permission, requestAccess]);

  return location;
}
