import { configureStore } from '@reduxjs/toolkit';

export function createAppStore() {
  return configureStore({ reducer: () => null });
}
