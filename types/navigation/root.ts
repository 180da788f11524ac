import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParamList } from './account';
import type { CampParamList } from './camp';
import type { GymParamList, GymTabParamList } from './gym';
import type { HistoryParamList } from './history';
import type { NutritionParamList } from './nutrition';
import type { RoadworkParamList } from './roadwork';
import type { SpeechParamList } from './speech';
import type { TimerParamList } from './timer';
import type { TransferParamList } from './transfer';

export type TabParamList = GymTabParamList & {
  Today: undefined;
  Timer: undefined;
  Run: undefined;
  Nutrition: undefined;
  Camp: undefined;
  History: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CampParamList &
  GymParamList &
  HistoryParamList &
  NutritionParamList &
  RoadworkParamList &
  SpeechParamList &
  TimerParamList &
  TransferParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

/** The screens of one area, by route name. */
export type RouteTable<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
