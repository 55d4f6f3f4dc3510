import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Figure, Period} from '../lib/budget';
import type {AreaKey} from '../models/careItem';

export type Routes = {
  Tabs: undefined;
  Area: {areaId: AreaKey};
  Starters: {areaId?: AreaKey};
  Item: {itemId: string};
  History: {itemId: string};
  ItemEditor: {itemId?: string; areaId?: AreaKey};
  AvoidNotes: undefined;
  Shops: undefined;
  ShopEditor: {shopId?: string};
  Composer: {shopId?: string; itemId?: string; draftId?: string};
  EventEditor: {eventId?: string};
  BudgetLines: {figure: Figure; period: Period};
  Privacy: undefined;
};

export type ScreenProps<R extends keyof Routes> = NativeStackScreenProps<
  Routes,
  R
>;

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
