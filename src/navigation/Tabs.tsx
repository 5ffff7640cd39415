import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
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
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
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
