import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import type { Transfer } from '@/hooks/transfer/useTransfer';
import { getText } from '@/i18n/getText';

interface TransferStatusProps {
  transfer: Omit<Transfer<[]>, 'run'>;
  operation: 'export' | 'import' | 'restore';
}

/** The progress of a running transfer, or the cause of a failed one. */
export function TransferStatus({
  transfer: { errorText, isPending, percent, cancel },
  operation,
}: TransferStatusProps): ReactElement | null {
  if (errorText !== null)
    return (
      <Notice tone="danger" title={getText(`transfer.${operation}.failed`)} message={errorText} />
    );
  if (!isPending) return null;
  const label = getText(`transfer.${operation}.running`);
  return (
    <Row gap="lg">
      <Stack
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="sm"
        isFlexible
      >
        <Row justify="space-between">
          <AppText variant="rowTitle">{label}</AppText>
          <AppText variant="metricSmall">{percent}%</AppText>
        </Row>
        <ProgressBar fraction={percent / 100} color="accent" trackColor="inactive" />
      </Stack>
      <Button variant="secondary" size="small" label={getText('common.cancel')} onPress={cancel} />
    </Row>
  );
}
