import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback, useState } from 'react';
import { LogSheet } from '@/components/log/LogSheet';
import { LogSheetContext } from '@/hooks/history/useOpenLogSheet';
import type { TabParamList } from '@/types/navigation/root';
import { TabBar } from './TabBar';
import { useTabSet } from './tabs';

const BottomTabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <LogSheetProvider>
      <TabScreens />
    </LogSheetProvider>
  );
}

function LogSheetProvider({ children }: { children: ReactElement }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openLogSheet = useCallback(() => setIsOpen(true), []);
  return (
    <LogSheetContext value={openLogSheet}>
      {children}
      {isOpen && <LogSheet onClose={() => setIsOpen(false)} />}
    </LogSheetContext>
  );
}

function TabScreens(): ReactElement {
  const tabSet = useTabSet();
  return (
    <BottomTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} {...tabSet} />}
    >
      {tabSet.tabs.map(({ name, component }) => (
        <BottomTabs.Screen key={name} name={name} component={component} />
      ))}
    </BottomTabs.Navigator>
  );
}
