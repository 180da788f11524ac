import type { ReactElement } from 'react';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { READINESS_BAND_COLORS } from '@/constants/camp';
import { SIZE } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { getText } from '@/i18n/getText';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import { getReadinessBand, SCORE_RANGE } from '@/lib/domain/readiness/score';
import { describeLastSession, getSignedExcess } from './squadText';

const RING_STROKE_WIDTH = 4;

export interface SquadItemProps {
  entry: SquadEntry;
  isSelected: boolean;
  onPress: () => void;
}

/** The compact form of a fighter who needs no attention. */
export function SquadRow({ entry, isSelected, onPress }: SquadItemProps): ReactElement {
  return (
    <ListRow
      leading={<ReadinessRing score={entry.readinessScore} />}
      title={entry.fighter.name}
      titleColor={isSelected ? 'accentText' : 'text'}
      subtitle={describeLastSession(entry)}
      trailing={<CampFigures entry={entry} />}
      onPress={onPress}
    />
  );
}

function ReadinessRing({ score }: { score: number | null }): ReactElement {
  const hasScore = score !== null;
  return (
    <ProgressRing
      fraction={(score ?? 0) / SCORE_RANGE.max}
      color={hasScore ? READINESS_BAND_COLORS[getReadinessBand(score)] : 'slate'}
      size={SIZE.touchTarget}
      strokeWidth={RING_STROKE_WIDTH}
    >
      <AppText
        role="img"
        aria-label={
          hasScore ? getText('gym.squad.readinessScore', { score }) : getText('gym.squad.noScore')
        }
        variant="bodyStrong"
        color={hasScore ? 'text' : 'muted'}
      >
        {score ?? getText('common.noValue')}
      </AppText>
    </ProgressRing>
  );
}

function CampFigures({ entry: { makeWeight, daysToFight } }: { entry: SquadEntry }): ReactElement {
  const { weightUnit } = useProfile();
  return (
    <Stack gap="none" align="flex-end">
      {makeWeight && (
        <Metric variant="metricSmall" {...getSignedExcess(makeWeight.excessKg, weightUnit)} />
      )}
      <AppText variant="caption" color="muted">
        {daysToFight === null
          ? getText('gym.squad.noCamp')
          : getText('gym.squad.daysOut', { count: daysToFight })}
      </AppText>
    </Stack>
  );
}
