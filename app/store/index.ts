import { configureStore } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import type { Dependencies } from '@/services/dependencies';
import { api } from './api';

export function createStore(dependencies: Dependencies) {
  return configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    // The development checks traverse every cached row on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
