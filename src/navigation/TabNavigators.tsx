import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { colors, fonts, sizes, typography } from '../constants/theme';
import { useUnreadChatCount } from '../hooks/conversations';
import { t } from '../i18n';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ConversationListScreen } from '../screens/chat/ConversationListScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InquiriesScreen } from '../screens/inquiries/InquiriesScreen';
import { ManagerInboxScreen } from '../screens/inquiries/ManagerInboxScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { ProductSearchScreen } from '../screens/products/ProductSearchScreen';
import type { TabParamList } from '../types/navigation';
import { formatBadgeCount } from '../utils/format';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = {
  Dashboard: { labelKey: 'dashboard', icon: 'home' },
  Products: { labelKey: 'products', icon: 'search' },
  Orders: { labelKey: 'orders', icon: 'cube' },
  Inquiries: { labelKey: 'inquiries', icon: 'help-circle' },
  Inbox: { labelKey: 'inbox', icon: 'file-tray' },
  Conversations: { labelKey: 'chat', icon: 'chatbubbles' },
  Calendar: { labelKey: 'calendar', icon: 'calendar' },
} as const;

type GetTabOptions = (props: { route: { name: keyof TabParamList } }) => BottomTabNavigationOptions;

function useTabOptions(): GetTabOptions {
  const insets = useSafeAreaInsets();
  return ({ route }) => {
    const { labelKey, icon } = TABS[route.name];
    return {
      title: t(`common.navigation.${labelKey}`),
      headerShown: false,
      tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: typography.tab,
      tabBarAllowFontScaling: false,
      tabBarBadgeStyle: styles.badge,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={24}
          color={focused ? 'accent' : 'textSecondary'}
        />
      ),
    };
  };
}

export function CustomerTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Products" component={ProductSearchScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Inquiries" component={InquiriesScreen} />
    </Tab.Navigator>
  );
}

export function ManagerTabs(): ReactElement {
  const count = useUnreadChatCount();
  const chatOptions: BottomTabNavigationOptions = {
    tabBarBadge: count > 0 ? formatBadgeCount(count) : undefined,
    tabBarAccessibilityLabel: count > 0 ? t('common.navigation.chatUnread', { count }) : undefined,
  };
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Inbox" component={ManagerInboxScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Conversations" component={ConversationListScreen} options={chatOptions} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, elevation: 0 },
  badge: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: colors.tabBar,
  },
});
