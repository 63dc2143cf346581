import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import {
  settingsChanged,
  type Settings,
} from '../../redux/slices/settings-slice';

export function useSettings() {
  const dispatch = useStoreDispatch();
  return {
    settings: useStoreSelector(state => state.settings),
    changeSettings: (changes: Partial<Settings>) =>
      dispatch(settingsChanged(changes)),
  };
}
