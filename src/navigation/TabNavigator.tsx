import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ClientsScreen } from '@/features/clients/ClientsScreen';
import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { LibraryScreen } from '@/features/library/LibraryScreen';
import { useResumeDraftPrompt } from '@/features/quote-editor/useResumeDraftPrompt';
import { QuotesScreen } from '@/features/quotes/QuotesScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useScreenOptions } from './useScreenOptions';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { tabOptions } = useScreenOptions();
  useResumeDraftPrompt();

  return (
    <Tab.Navigator screenOptions={tabOptions} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      <Tab.Screen name="Dashboard" getComponent={() => DashboardScreen} />
      <Tab.Screen name="Quotes" getComponent={() => QuotesScreen} />
      <Tab.Screen name="Clients" getComponent={() => ClientsScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
