import type { ReactElement } from 'react';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../text/AppText';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => Promise<unknown> | void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const confirmation = useAction(onConfirm);
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="muted">{message}</AppText>
      <Button label={confirmLabel} isLoading={confirmation.isPending} onPress={confirmation.run} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
