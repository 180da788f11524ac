import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Avatar } from '@/components/ui/layout/Avatar';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/layout/Sheet';
import type { PanelProps } from '../panel/controls';

export function AccountChooser({ fakes }: PanelProps): ReactElement | null {
  const { chooser } = useStore(fakes.platformSignIn.controls);
  if (!chooser) return null;
  return (
    <SafeAreaProvider style={{ position: 'absolute' }}>
      <Sheet title="Test logins" onClose={() => chooser.selectLogin(null)}>
        <RowList>
          {chooser.logins.map((login) => (
            <ListRow
              key={login.email}
              leading={<Avatar name={login.name} />}
              title={login.name}
              subtitle={login.description}
              onPress={() => chooser.selectLogin(login)}
            />
          ))}
        </RowList>
      </Sheet>
    </SafeAreaProvider>
  );
}
