import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

/** Leaves a form once its request has succeeded. Pass isSavedRef to DiscardGuard. */
export function useFormExit() {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  function exitForm(navigateAway = () => navigation.goBack()) {
    isSavedRef.current = true;
    // A stack action applies to the top screen, which is another one if the user has left.
    if (navigation.isFocused()) {
      navigateAway();
    }
  }

  return { exitForm, isSavedRef };
}
