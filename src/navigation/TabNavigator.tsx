import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {PersonStanding, Sun} from '../constants/icons';
import {BodyScreen} from '../screens/body/BodyScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {TabBar} from './components/TabBar';

const ICONS = {Today: Sun, Body: PersonStanding};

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
    </Tab.Navigator>
  );
}
