import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {AvoidNotesScreen} from '../screens/avoidNotes/AvoidNotesScreen';
import {AreaScreen} from '../screens/body/AreaScreen';
import {StartersScreen} from '../screens/body/StartersScreen';
import {BudgetLinesScreen} from '../screens/budget/BudgetLinesScreen';
import {HistoryScreen} from '../screens/care/HistoryScreen';
import {ItemScreen} from '../screens/care/ItemScreen';
import {ComposerScreen} from '../screens/composer/ComposerScreen';
import {EventEditorScreen} from '../screens/events/EventEditorScreen';
import {ItemEditorScreen} from '../screens/itemEditor/ItemEditorScreen';
import {PrivacyScreen} from '../screens/settings/PrivacyScreen';
import {ShopEditorScreen} from '../screens/shops/ShopEditorScreen';
import {ShopsScreen} from '../screens/shops/ShopsScreen';
import {navigationTheme} from '../themes/libraryThemes';
import {useTokens} from '../themes/ThemeProvider';
import type {Routes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator() {
  const tokens = useTokens();
  const theme = useMemo(() => navigationTheme(tokens), [tokens]);
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Area" component={AreaScreen} />
        <Stack.Screen name="Starters" component={StartersScreen} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="AvoidNotes" component={AvoidNotesScreen} />
        <Stack.Screen name="Shops" component={ShopsScreen} />
        <Stack.Screen name="ShopEditor" component={ShopEditorScreen} />
        <Stack.Screen name="Composer" component={ComposerScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="BudgetLines" component={BudgetLinesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
