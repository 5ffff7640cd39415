import { createStack, type Screens } from './createStack';
import { letterScreens } from './LettersStack';

/** The dashboard creates an application in its own tab too. */
export const applicationScreens: Screens = {
  ApplicationDetail: () => import('../screens/applications/ApplicationDetailScreen'),
  ...letterScreens,
};

export const ApplicationsStack = createStack({
  ApplicationList: () => import('../screens/applications/ApplicationListScreen'),
  ...applicationScreens,
});
