import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { RADIUS } from '../constants/layout';
import { TAB_BAR_COLORS } from '../constants/palette';
import { FONT_FAMILIES } from '../constants/typography';
import { usePalette } from '../context/PaletteContext';
import { BorrowScreen } from '../screens/borrow/BorrowScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { RiskScreen } from '../screens/risk/RiskScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SupplyScreen } from '../screens/supply/SupplyScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import type { TabRoutes } from '../type/navigation';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 68;
const NARROW_PHONE_WIDTH = 375;

const TABS = [
  { name: 'Watchlist', title: 'Watchlist', icon: 'eye', flex: 1.1, component: WatchlistScreen },
  { name: 'Overview', title: 'Overview', icon: 'pie-chart', flex: 1.1, component: OverviewScreen },
  { name: 'Supply', title: 'Supply', icon: 'arrow-up-circle', flex: 0.9, component: SupplyScreen },
  {
    name: 'Borrow',
    title: 'Borrow',
    icon: 'arrow-down-circle',
    flex: 0.9,
    component: BorrowScreen,
  },
  { name: 'Risk', title: 'COMP & Risk', icon: 'speedometer', flex: 1.4, component: RiskScreen },
  { name: 'Settings', title: 'Settings', icon: 'settings', flex: 1.05, component: SettingsScreen },
] as const;

function buildTabOptions(tab: (typeof TABS)[number]): BottomTabNavigationOptions {
  return {
    title: tab.title,
    tabBarAccessibilityLabel: tab.title,
    tabBarButtonTestID: `tab-${tab.name.toLowerCase()}`,
    // Widths follow the labels, so that all six fit at width 320.
    tabBarItemStyle: { flex: tab.flex },
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? tab.icon : `${tab.icon}-outline`} color={color} size={26} />
    ),
  };
}

export function Tabs(): ReactNode {
  const palette = usePalette();
  const bottomInset = useSafeAreaInsets().bottom;
  const isNarrow = useWindowDimensions().width < NARROW_PHONE_WIDTH;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: TAB_BAR_COLORS.active,
        tabBarInactiveTintColor: TAB_BAR_COLORS.inactive,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [styles.label, { fontSize: isNarrow ? 10 : 11 }],
        tabBarStyle: [
          styles.bar,
          { height: BAR_HEIGHT + bottomInset },
          // In the dark theme the bar and the page are nearly the same colour.
          palette.isDark && { boxShadow: `0 0 0 1px ${palette.outline}` },
        ],
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={buildTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: 6,
    backgroundColor: TAB_BAR_COLORS.background,
    borderTopWidth: 0,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  // The negative margin cancels the tab button's own padding.
  label: { fontFamily: FONT_FAMILIES.regular, lineHeight: 16, marginHorizontal: -5, maxWidth: 200 },
});
