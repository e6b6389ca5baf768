import { useEffect, useEffectEvent, useRef } from 'react';
import { createPinFromFix, findPinProblem, shouldAdoptFix } from '../utils/breakdownRequest';
import useCurrentPosition from './useCurrentPosition';

const REFINEMENT_DELAY_MS = 3000;

/**
 * Takes a new fix, asking for the permission once, and puts it into the `pin` field of `form`. A first fix often
 * comes from the cell network, so it goes on locating while the pin is inaccurate.
 * A pin that the user has confirmed, or that belongs to a draft, is not replaced. Returns the location state.
 */
export default function useGpsPin(form, { hasDraft }) {
  const location = useCurrentPosition({ maximumAgeMs: 0 });
  const { position, permission, locate, requestAccess } = location;
  const hasRequestedPermissionRef = useRef(false);

  const adoptFix = useEffectEvent(() => {
    const pin = form.getValues('pin');
    if (!pin || (!hasDraft && shouldAdoptFix(pin, position, Date.now()))) {
      form.setValue('pin', createPinFromFix(position, Date.now()));
      form.clearErrors(['pin', 'locationDescription']);
    }
  });

  const refinePin = useEffectEvent(() => {
    const pin = form.getValues('pin');
    if (pin && !hasDraft && findPinProblem(pin, Date.now()) === 'inaccurate') {
      locate();
    }
  });

  useEffect(() => {
    if (!position) {
      return undefined;
    }
    adoptFix();
    const timeout = setTimeout(() => refinePin(), REFINEMENT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [position]);

  useEffect(() => {
    if (permission === 'denied' && !hasRequestedPermissionRef.current) {
      hasRequestedPermissionRef.current = true;
      requestAccess();
    }
  }, [permission, requestAccess]);

  return location;
}
