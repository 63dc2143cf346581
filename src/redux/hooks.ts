import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppState, AppStore } from './store';

export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();
export const useStoreSelector = useSelector.withTypes<AppState>();
