import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { queryCache } from './queries/defineQuery';
import { settingsSlice } from './settings';

export const store = configureStore({
  reducer: combineReducers({
    settings: persistReducer(
      { key: 'settings', version: 1, storage: AsyncStorage, timeout: 0 },
      settingsSlice.reducer,
    ),
    [queryCache.reducerPath]: queryCache.reducer,
  }),
  middleware: defaults =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(queryCache.middleware),
  // The default waits for an animation frame before each query result reaches its screen.
  enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
});

export const persistor = persistStore(store);
