import { createStack } from './createStack';

export const SettingsStack = createStack({
  Settings: () => import('../screens/settings/SettingsScreen'),
  Account: () => import('../screens/settings/account/AccountScreen'),
});
