import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { initialSettings, type Settings } from '../domain/settings';
import { deviceLocale } from '../services/platform/deviceLocale';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => initialSettings(deviceLocale()),
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSelector((state: { settings: Settings }) => state.settings[name]);
}
