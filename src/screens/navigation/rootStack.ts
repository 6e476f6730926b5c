import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AlgorithmParamList } from '../algorithms/algorithmRoutes';
import type { CalculatorParamList } from '../calculators/calculatorRoutes';
import type { HistoryParamList } from '../history/historyRoutes';
import type { PracticeParamList } from '../practice/practiceRoutes';
import type { ProfileParamList } from '../profiles/profileRoutes';
import type { ReferenceParamList } from '../reference/referenceRoutes';
import type { SettingsParamList } from '../settings/settingsRoutes';
import type { TabParamList } from './TabNavigator';

type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AlgorithmParamList &
  CalculatorParamList &
  ProfileParamList &
  ReferenceParamList &
  HistoryParamList &
  SettingsParamList &
  PracticeParamList;

export type ScreenProps<RouteName extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  RouteName
>;

export const Stack = createNativeStackNavigator<RootParamList>();

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
