import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Users from 'lucide-react-native/icons/users';
import { useMembership } from '../../shared/infrastructure/session/useSession';
import type { TabName, TabRoutes } from '../../shared/navigation/types';
import type { IconComponent } from '../../shared/ui/Icon';
import { TabBar } from '../../shared/ui/TabBar';
import { useAppText } from '../locales';
import { FEATURES } from './features';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<TabName, IconComponent> = {
  workbench: LayoutDashboard,
  customers: Users,
  projects: HardHat,
  inspections: ClipboardCheck,
  me: CircleUser,
};

function createIconRenderer(TabIcon: IconComponent) {
  return ({ color, size }: { color: string; size: number }) => (
    <TabIcon color={color} size={size} />
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const t = useAppText();
  const tabs = useMembership().tabs.flatMap(
    name => FEATURES.find(feature => feature.tab?.name === name)?.tab ?? [],
  );
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: createIconRenderer(TAB_ICONS[name]),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
