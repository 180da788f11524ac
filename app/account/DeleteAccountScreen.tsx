import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ExportSettingsRow } from '@/components/transfer/ExportSettingsRow';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';

export function DeleteAccountScreen(): ReactElement {
  const { userStore } = useAppRuntime();
  const { email, tier } = useAccount();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount(): Promise<void> {
    await userStore.getState().deleteAccount();
    showToast({ message: getText('account.deletion.deleted') });
  }

  return (
    <DetailScreen
      title={getText('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={getText('account.deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card>
        <EmptyState
          icon={Trash}
          title={getText('account.deletion.warningTitle')}
          message={getText('account.deletion.warning')}
        />
      </Card>
      <ListCard label={getText('account.deletion.exportFirst')}>
        <ExportSettingsRow />
      </ListCard>
      {tier !== 'free' && <Notice message={getText('account.deletion.subscription')} />}
      {isConfirming && (
        <ConfirmSheet
          title={getText('account.deletion.confirmTitle')}
          message={getText('account.deletion.confirmMessage', { email })}
          confirmLabel={getText('account.deletion.confirm')}
          onConfirm={deleteAccount}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </DetailScreen>
  );
}
