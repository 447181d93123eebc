import { useEffect } from 'react';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api';

/** Reloads everything that shows orders when the editor closes. */
export function useOrderListRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(api.util.invalidateTags(['Order'])), [dispatch]);
}
