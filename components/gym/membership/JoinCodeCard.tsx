import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useGymRequest } from '@/hooks/gym/useGym';
import { useClockValue } from '@/hooks/runtime/useClock';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { toLocalDate } from '@/lib/domain/common/dates';
import type { Gym } from '@/types/gym';

export function JoinCodeCard({
  gym: { id: gymId, name, joinCode, codeExpiresAt },
}: {
  gym: Gym;
}): ReactElement {
  const { textSharing } = useServices();
  const sendGymRequest = useGymRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const expiresAtMs = codeExpiresAt ? Date.parse(codeExpiresAt) : 0;
  const isExpired = useClockValue((nowMs) => nowMs >= expiresAtMs);
  const date = formatDate(toLocalDate(expiresAtMs));
  const sharing = useAction(() =>
    textSharing.shareText(getText('gym.code.shareText', { gym: name, code: joinCode ?? '', date })),
  );
  const regeneration = useAction(async () => {
    await sendGymRequest((api) =>
      api.POST('/gyms/{gymId}/join-code', { params: { path: { gymId } } }),
    );
    setIsConfirming(false);
  });
  return (
    <Card
      label={getText('gym.code.label')}
      accessory={
        <StatusBadge
          tone={isExpired ? 'warning' : 'success'}
          label={getText(isExpired ? 'gym.code.expired' : 'gym.code.validUntil', { date })}
        />
      }
    >
      <AppText
        selectable
        isCentered
        adjustsFontSizeToFit
        numberOfLines={1}
        variant="metricLarge"
        color={isExpired ? 'muted' : 'text'}
        style={styles.code}
      >
        {joinCode}
      </AppText>
      <Row gap="sm">
        {!isExpired && (
          <Button
            size="small"
            isFlexible
            icon={Share}
            label={getText('gym.code.share')}
            onPress={sharing.run}
          />
        )}
        <Button
          size="small"
          isFlexible
          variant={isExpired ? 'primary' : 'secondary'}
          icon={RefreshCw}
          label={getText('gym.code.regenerate')}
          onPress={isExpired ? regeneration.run : () => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={getText('gym.code.confirmTitle')}
          message={getText('gym.code.confirmMessage')}
          confirmLabel={getText('gym.code.regenerate')}
          onConfirm={regeneration.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: SPACING.sm },
});
