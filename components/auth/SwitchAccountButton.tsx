import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';

export function SwitchAccountButton(): ReactElement {
  const signOut = useAction(useAppRuntime().userStore.getState().signOut);
  return (
    <Button
      variant="plain"
      size="small"
      label={getText('auth.switchAccount')}
      onPress={signOut.run}
    />
  );
}
