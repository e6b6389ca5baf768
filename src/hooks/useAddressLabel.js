import usePositionLabel from './usePositionLabel';

/** "My position" would mislead once the user has moved on, so that end of a route is labelled with its address. */
export default function useAddressLabel(end) {
  const { label } = usePositionLabel(end?.isCurrentPosition ? end : null);
  return end?.isCurrentPosition ? { ...end, label } : end;
}
