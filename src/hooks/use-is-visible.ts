import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdapters } from './use-services';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { lifecycle } = useAdapters();
  const [isInForeground, setIsInForeground] = useState(() =>
    lifecycle.isInForeground(),
  );
  useEffect(() => lifecycle.onForegroundChange(setIsInForeground), [lifecycle]);
  return useIsFocused() && isInForeground;
}
