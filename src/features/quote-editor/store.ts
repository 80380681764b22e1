import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { editorSlice } from './state/editorSlice';

export function createAppStore() {
  return configureStore({
    reducer: { editor: editorSlice.reducer },
    // These development checks would walk up to 500 lines on every keystroke.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppThunk = ThunkAction<void, AppState, undefined, UnknownAction>;
