import { useCallback } from 'react';
import { useStoreDispatch } from '../redux/hooks';
import { toastShown } from '../redux/slices/notices-slice';

export function useToast(): (text: string) => void {
  const dispatch = useStoreDispatch();
  return useCallback(text => dispatch(toastShown(text)), [dispatch]);
}
