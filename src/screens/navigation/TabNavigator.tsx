import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, useColors } from '../../../components';
import { AlgorithmsScreen } from '../algorithms/AlgorithmsScreen';
import { CalculatorsScreen } from '../calculators/CalculatorsScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { ProfilesScreen } from '../profiles/ProfilesScreen';
import { ReferenceScreen } from '../reference/ReferenceScreen';

const TAB_BAR_HEIGHT = 58;
const NARROW_WINDOW_WIDTH = 360;

export type TabParamList = {
  Algorithms: undefined;
  Calculators: undefined;
  Profiles: undefined;
  Reference: undefined;
  History: undefined;
};

const TAB_SCREENS = [
  { name: 'Algorithms', component: AlgorithmsScreen, icon: Workflow },
  { name: 'Calculators', component: CalculatorsScreen, icon: Calculator },
  { name: 'Profiles', component: ProfilesScreen, icon: HeartPulse },
  { name: 'Reference', component: ReferenceScreen, icon: BookOpen },
  { name: 'History', component: HistoryScreen, icon: History },
] as const;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(name: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

/** Tabs are lazy by default: only the first one mounts at launch. */
export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: {
          fontSize: width < NARROW_WINDOW_WIDTH ? 10 : 11,
          lineHeight: 14,
          marginHorizontal: -5,
          maxWidth: width / 5,
        },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TAB_SCREENS.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={createTabOptions(name, icon)}
        />
      ))}
    </Tabs.Navigator>
  );
}
