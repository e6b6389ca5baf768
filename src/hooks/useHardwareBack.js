import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import usePlatform from './usePlatform';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export default function useHardwareBack(isEnabled, onBack) {
  const { backButton } = usePlatform();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    return isEnabled && isFocused ? backButton.subscribe(() => handleBack()) : undefined;
  }, [backButton, isEnabled, isFocused]);
}
