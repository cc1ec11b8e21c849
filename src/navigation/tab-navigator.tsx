import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { playSelectionHaptic } from '@/lib/haptics';
import { fontFamilies } from '@/lib/theme';
import { AccountScreen } from '@/screens/account/account-screen';
import { AnalyticsScreen } from '@/screens/analytics/analytics-screen';
import { RemindersScreen } from '@/screens/reminders/reminders-screen';
import { SeasonsScreen } from '@/screens/seasons/seasons-screen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Seasons: 'ticket',
  Analytics: 'stats-chart',
  Reminders: 'notifications',
  Account: 'person-circle',
} as const;

export function TabNavigator(): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={({ route }) => ({
        headerShown: false,
        freezeOnBlur: true,
        tabBarAccessibilityLabel: route.name,
        // The bar's height is fixed. iOS shows a large label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontFamily: fontFamilies.strong, fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? 'primary' : 'muted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Seasons" component={SeasonsScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
