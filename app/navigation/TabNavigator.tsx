import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AiHubScreen } from '@/app/ai/hub/AiHubScreen';
import { CatalogScreen } from '@/app/catalog/CatalogScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { MyCoursesScreen } from '@/app/myCourses/MyCoursesScreen';
import { useReminderEffects } from '@/app/reminders/useReminderEffects';
import { TabBar } from '@/components/TabBar';
import { Icon } from '@/components/ui/Icon';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

import type { TabParamList } from './routes';
import { renderScreenLayout } from './ScreenErrorBoundary';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'home' | 'compass' | 'albums' | 'sparkles',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} tint={color} size={size} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useI18n();
  const dueCount = useUserData((state) => state.overview.total.dueCount);
  useReminderEffects();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ ...createTabOptions(t('shell.tabs.home'), 'home'), tabBarBadge: dueCount }}
      />
      <Tab.Screen
        name="Catalog"
        component={CatalogScreen}
        options={createTabOptions(t('shell.tabs.catalog'), 'compass')}
      />
      <Tab.Screen
        name="MyCourses"
        component={MyCoursesScreen}
        options={createTabOptions(t('shell.tabs.myCourses'), 'albums')}
      />
      <Tab.Screen
        name="AiHub"
        component={AiHubScreen}
        options={createTabOptions(t('shell.tabs.ai'), 'sparkles')}
      />
    </Tab.Navigator>
  );
}
