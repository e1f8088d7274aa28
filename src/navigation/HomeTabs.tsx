import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncBanner } from '../components/sync/SyncBanner';
import { Icon, useWideLayout, type IconName } from '../components/ui';
import { ReportsTab } from '../screens/dispatch/ReportsTab';
import { MapTab } from '../screens/field/MapTab';
import { SettingsTab } from '../screens/field/SettingsTab';
import { TasksTab } from '../screens/field/TasksTab';
import { colors, radius, space, typography } from '../theme';
import type { TabParams } from './params';

const Tabs = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 60;

const TABS: { name: keyof TabParams; component: ComponentType; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Tasks', component: TasksTab, icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  { name: 'Map', component: MapTab, icon: 'map-outline', activeIcon: 'map' },
  { name: 'Reports', component: ReportsTab, icon: 'chart-box-outline', activeIcon: 'chart-box' },
  { name: 'Settings', component: SettingsTab, icon: 'cog-outline', activeIcon: 'cog' },
];

/** The tabs sit under the status bar and the banner, and draw their own titles. */
export function HomeTabs() {
  const insets = useSafeAreaInsets();
  const wide = useWideLayout();
  return (
    <View style={[styles.home, { paddingTop: insets.top }]}>
      <SyncBanner />
      <Tabs.Navigator
        safeAreaInsets={{ top: 0 }}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarLabelPosition: wide ? 'beside-icon' : 'below-icon',
          tabBarLabelStyle: wide ? typography.label : typography.captionStrong,
          tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
          tabBarItemStyle: styles.tab,
        }}
      >
        {TABS.map(({ name, component, icon, activeIcon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarAccessibilityLabel: name,
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? activeIcon : icon} size={24} color={color} />
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  home: { flex: 1, backgroundColor: colors.page },
  tab: { borderRadius: radius.md, paddingTop: space.xs / 2 },
});
