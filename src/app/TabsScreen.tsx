import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProjectsScreen } from '../features/projects';
import type { TabRoutes } from '../shared/navigation/routes';
import { Icon, useColors, type IconComponent } from '../shared/ui';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'link' : 'mutedText'} />
    ),
  };
}

export function TabsScreen() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarStyle: { height: bottom + 58, paddingTop: 2 },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, overflow: 'visible' },
      }}
    >
      <Tabs.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createTabOptions('Projects', Layers)}
      />
    </Tabs.Navigator>
  );
}
