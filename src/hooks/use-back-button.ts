import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from './use-services';

/** Makes the Android back button call onBackPress while isEnabled and the screen is focused. */
export function useBackButton(isEnabled: boolean, onBackPress: () => void) {
  const { systemUi } = useAdapters();
  const isActive = useIsFocused() && isEnabled;
  useEffect(
    () => (isActive ? systemUi.onBackPress(onBackPress) : undefined),
    [isActive, onBackPress, systemUi],
  );
}
