import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  CalendarHeart,
  PersonStanding,
  Settings,
  Sun,
  Wallet,
} from '../constants/icons';
import {BodyScreen} from '../screens/body/BodyScreen';
import {BudgetScreen} from '../screens/budget/BudgetScreen';
import {EventsScreen} from '../screens/events/EventsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {TabBar} from './components/TabBar';

const ICONS = {
  Today: Sun,
  Body: PersonStanding,
  Events: CalendarHeart,
  Budget: Wallet,
  Settings,
};

const Tab = createBottomTabNavigator<Record<keyof typeof ICONS, undefined>>();
const drawTabBar = (props: BottomTabBarProps) => (
  <TabBar {...props} icons={ICONS} />
);

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenOptions={{headerShown: false, freezeOnBlur: true}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Body" component={BodyScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Budget" component={BudgetScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
