import { applicationScreens } from './ApplicationsStack';
import { createStack } from './createStack';

export const DashboardStack = createStack({
  Dashboard: () => import('../screens/dashboard/DashboardScreen'),
  ...applicationScreens,
});
