import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components';
import { YouScreen } from '@/modules/account/screens/YouScreen';
import { useChatsBadgeCount } from '@/modules/chat/hooks/useChatsBadgeCount';
import { ChatsScreen } from '@/modules/chat/screens/ChatsScreen';
import { DeckScreen } from '@/modules/deck/screens/DeckScreen';
import { FONT_FAMILY, useColors } from '@/theme';
import type { TabParams } from '@/types/navigation';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  label: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} size={24} fixedColor={color} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const badgeCount = useChatsBadgeCount();
  const chatsLabel = badgeCount > 0 ? `Chats, ${badgeCount} new` : 'Chats';
  const chatsBadge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount || undefined;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
        tabBarLabelStyle: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: { fontFamily: FONT_FAMILY.bold, fontSize: 11, color: colors.surface },
      }}
    >
      <Tab.Screen
        name="Deck"
        component={DeckScreen}
        options={createTabOptions('Deck', 'albums', 'albums-outline')}
      />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{
          ...createTabOptions(chatsLabel, 'chatbubbles', 'chatbubbles-outline'),
          tabBarBadge: chatsBadge,
        }}
      />
      <Tab.Screen
        name="You"
        component={YouScreen}
        options={createTabOptions('You', 'person', 'person-outline')}
      />
    </Tab.Navigator>
  );
}
