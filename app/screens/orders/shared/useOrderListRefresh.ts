import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api';

/** Reloads everything that shows orders when the screen that edits a draft loses focus. */
export function useOrderListRefresh(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => () => dispatch(api.util.invalidateTags(['Order'])), [dispatch]));
}
