import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTheme } from '@/hooks/ui/useTheme';
import type { RootParamList, RouteTable } from '@/types/navigation/root';
import { ACCOUNT_ROUTES } from '../account/routes';
import { CAMP_ROUTES } from '../camp/routes';
import { GYM_ROUTES } from '../gym/routes';
import { HISTORY_ROUTES } from '../history/routes';
import { NUTRITION_ROUTES } from '../nutrition/routes';
import { ROADWORK_ROUTES } from '../roadwork/routes';
import { SPEECH_ROUTES } from '../speech/routes';
import { TIMER_ROUTES } from '../timer/routes';
import { TRANSFER_ROUTES } from '../transfer/routes';
import { TabNavigator } from './TabNavigator';

const ROUTES: RouteTable<RootParamList> = {
  Tabs: { component: TabNavigator },
  ...ACCOUNT_ROUTES,
  ...CAMP_ROUTES,
  ...GYM_ROUTES,
  ...HISTORY_ROUTES,
  ...NUTRITION_ROUTES,
  ...ROADWORK_ROUTES,
  ...SPEECH_ROUTES,
  ...TIMER_ROUTES,
  ...TRANSFER_ROUTES,
};

const RootStack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <RootStack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        {Object.entries(ROUTES).map(([name, { component, options }]) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
