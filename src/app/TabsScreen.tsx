import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers from 'lucide-react-native/icons/layers';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '../features/account';
import { InboxScreen, useInboxUnreadCount } from '../features/inbox';
import { ReceivedInviteCard } from '../features/members';
import { SyncBanner } from '../features/outbox';
import { ProjectsScreen } from '../features/projects';
import { MyTasksScreen } from '../features/tasks';
import type { TabRoutes } from '../shared/navigation/routes';
import { fontFamilies, Icon, useColors, type IconComponent } from '../shared/ui';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'link' : 'mutedText'} />
    ),
  };
}

function ProjectsTab() {
  return (
    <ProjectsScreen
      banner={
        <>
          <SyncBanner />
          <ReceivedInviteCard />
        </>
      }
    />
  );
}

export function TabsScreen() {
  const colors = useColors();
  const unreadCount = useInboxUnreadCount();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarStyle: { height: bottom + 58, paddingTop: 2 },
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, overflow: 'visible' },
        tabBarBadgeStyle: { end: -9, fontSize: 11, fontFamily: fontFamilies.semibold },
      }}
    >
      <Tabs.Screen
        name="Projects"
        component={ProjectsTab}
        options={createTabOptions('Projects', Layers)}
      />
      <Tabs.Screen
        name="MyTasks"
        component={MyTasksScreen}
        options={createTabOptions('My tasks', SquareCheckBig)}
      />
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          ...createTabOptions('Inbox', Inbox),
          tabBarBadge: unreadCount > 99 ? '99+' : unreadCount || undefined,
        }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions('Account', CircleUser)}
      />
    </Tabs.Navigator>
  );
}
