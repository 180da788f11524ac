import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { useToday } from '@/hooks/runtime/useClock';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { formatRelativeDate, formatTime, getDurationQuantity, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { AutoSession } from '@/lib/domain/heart-rate/autoSession';
import { SESSION_TYPES } from '@/lib/domain/session/session';
import type { SessionType } from '@/types/records';
import { DraftTimeSteppers } from './DraftTimeSteppers';

export function DraftCard({ draft }: { draft: AutoSession }): ReactElement {
  const { confirmDraft, discardDraft, restoreDraft } = useUserRuntime().autoTimingStore.getState();
  const showToast = useShowToast();
  const today = useToday();
  const [type, setType] = useState<SessionType>();
  const [times, setTimes] = useState({ startMs: draft.startMs, endMs: draft.endMs });
  const [isEditingTimes, setIsEditingTimes] = useState(false);

  const confirmation = useAction(async () => {
    if (!type) return;
    await confirmDraft(draft, { ...times, type });
    showToast({
      message: getText('history.log.saved', { type: getText(`common.sessionTypes.${type}`) }),
    });
  });
  const discard = useAction(async () => {
    await discardDraft(draft);
    showToast({
      message: getText('timer.autoTiming.discarded'),
      action: { label: getText('common.undo'), onPress: () => restoreDraft(draft) },
    });
  });

  return (
    <Card>
      <Row>
        <Stack gap="none" isFlexible>
          <Metric
            variant="metricMedium"
            label={getText('timer.autoTiming.draftTitle')}
            {...getDurationQuantity((times.endMs - times.startMs) / 1000)}
          />
          <AppText variant="caption" color="muted">
            {joinDetails(
              formatRelativeDate(draft.localDate, today),
              `${formatTime(times.startMs)}–${formatTime(times.endMs)}`,
            )}
          </AppText>
        </Stack>
        <IconButton
          icon={Pencil}
          label={getText('timer.autoTiming.changeTimes')}
          onPress={() => setIsEditingTimes(!isEditingTimes)}
        />
      </Row>
      {isEditingTimes && <DraftTimeSteppers draft={draft} times={times} onChange={setTimes} />}
      <AppText variant="rowTitle">{getText('timer.autoTiming.question')}</AppText>
      <ChipGroup
        label={getText('timer.autoTiming.question')}
        layout="grid"
        options={SESSION_TYPES}
        value={type}
        getLabel={(option) => getText(`common.sessionTypes.${option}`)}
        onChange={setType}
      />
      <Row gap="sm">
        <Button
          variant="secondary"
          size="small"
          isFlexible
          label={getText('timer.autoTiming.discard')}
          onPress={discard.run}
        />
        <Button
          size="small"
          isFlexible
          isDisabled={!type}
          label={getText('timer.autoTiming.confirm')}
          onPress={confirmation.run}
        />
      </Row>
    </Card>
  );
}
