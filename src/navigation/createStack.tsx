import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useNavigationState } from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/layout/Screen';
import { ScreenBoundary } from '../components/feedback/ScreenBoundary';
import { loadedOnDemand } from './loadedOnDemand';
import type { Routes, ScreenProps } from './types';

/** Screens by route name. Each loads when first shown, so that start-up runs none of the editors. */
export type Screens = {
  [Name in keyof Routes]?: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>;
};

function CrashFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const root = useNavigationState(state => state.index === 0);
  return (
    <Screen root={root} title={t('app.name')}>
      {children}
    </Screen>
  );
}

const frame = (state: ReactNode) => <CrashFrame>{state}</CrashFrame>;
const layout = ({ children }: { children: ReactElement }) => (
  <ScreenBoundary frame={frame}>{children}</ScreenBoundary>
);

/** A tab's stack; the first screen is its root. */
export function createStack(screens: Screens): ComponentType {
  const Stack = createNativeStackNavigator();
  const routes = Object.entries(screens).map(([name, load]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={loadedOnDemand(load as () => Promise<{ default: ComponentType }>)}
    />
  ));
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={layout}>
        {routes}
      </Stack.Navigator>
    );
  };
}
