import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { useRecord } from '@/hooks/data/useRecords';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { shareRoute } from '@/lib/stores/transfer/exportData';
import type { Session } from '@/types/records';

export function ShareRouteButton({ session }: { session: Session }): ReactElement | null {
  const runtime = useUserRuntime();
  const route = useRecord('route', session.id).data;
  const sharing = useAction(() => shareRoute(runtime, session.id));
  if (!route) return null;
  return (
    <Button
      variant="secondary"
      icon={Share}
      label={getText('transfer.shareRoute')}
      isLoading={sharing.isPending}
      onPress={sharing.run}
    />
  );
}
