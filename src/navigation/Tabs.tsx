import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/layout/Icon';
import { restoreFocus } from '../services/platform/keyboardFocus';
import { useColors } from '../theme';
import { ApplicationsStack } from './ApplicationsStack';
import { DashboardStack } from './DashboardStack';
import { FloatingTabBar } from './FloatingTabBar';
import { LettersStack } from './LettersStack';
import { ResumesStack } from './ResumesStack';
import { SettingsStack } from './SettingsStack';

const Tab = createBottomTabNavigator();

const TABS = [
  { title: 'tab.resumes', stack: ResumesStack, icon: 'document-text' },
  { title: 'tab.applications', stack: ApplicationsStack, icon: 'briefcase' },
  { title: 'tab.letters', stack: LettersStack, icon: 'mail' },
  { title: 'tab.dashboard', stack: DashboardStack, icon: 'stats-chart' },
  { title: 'tab.settings', stack: SettingsStack, icon: 'settings' },
] as const;

const tabBar = (props: BottomTabBarProps) => <FloatingTabBar {...props} />;

/** A browser would still tab into the screens that lie under the chosen one. */
function Scene({ children }: { children: ReactNode }) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={covered ? styles.covered : styles.fill}>{children}</View>;
}

const scene = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;

const iconOf = (icon: (typeof TABS)[number]['icon']) =>
  function TabGlyph({ focused, color, size }: { focused: boolean; color: string; size: number }) {
    return <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />;
  };

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={restoreFocus}
    >
      <Tab.Navigator tabBar={tabBar} screenLayout={scene} screenOptions={{ headerShown: false }}>
        {TABS.map(({ title, stack, icon }) => (
          <Tab.Screen
            key={title}
            name={title}
            component={stack}
            options={{ title: t(title), tabBarIcon: iconOf(icon) }}
          />
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, covered: { display: 'none' } });
