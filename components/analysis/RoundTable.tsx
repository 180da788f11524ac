import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText, type TextKey } from '@/i18n/getText';
import { findComparableRound, RECOVERY_SEC } from '@/lib/domain/heart-rate/sessionHeartRate';
import type { Round } from '@/types/records';

const FULL_BAR_RECOVERY_BPM = 45;
const COLUMN_FLEXES = { round: [3.6, 3.4, 3.4, 6.6], station: [6, 3.4, 3.4, 4.4] };

type RowKind = keyof typeof COLUMN_FLEXES;

export function RoundTable({
  rounds,
  previousRounds,
}: {
  rounds: Round[];
  previousRounds: Round[];
}): ReactElement {
  const kind = rounds.some(({ stationName }) => stationName) ? 'station' : 'round';
  return (
    <Card title={getText(`timer.analysis.tableTitles.${kind}`)}>
      <RowList>
        <TableRow kind={kind}>
          {([kind, 'shortAverage', 'peak', 'recovery'] as const).map((name) => (
            <SectionLabel key={name}>{getText(`timer.analysis.${name}`)}</SectionLabel>
          ))}
        </TableRow>
        {rounds.map((round) => {
          const previous = findComparableRound(previousRounds, round);
          return (
            <TableRow key={round.index} kind={kind}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {round.stationName ?? round.index + 1}
              </AppText>
              <Figure value={round.avgHr} previousValue={previous?.avgHr} />
              <Figure value={round.peakHr} previousValue={previous?.peakHr} />
              {typeof round.recoveryBpm === 'number' ? (
                <Row gap="sm">
                  <Stack isFlexible>
                    <ProgressBar
                      color="green"
                      fraction={round.recoveryBpm / FULL_BAR_RECOVERY_BPM}
                    />
                  </Stack>
                  <Figure value={round.recoveryBpm} previousValue={previous?.recoveryBpm} />
                </Row>
              ) : (
                <AppText variant="caption" color="muted">
                  {getText(getNoRecoveryKey(round, rounds.length))}
                </AppText>
              )}
            </TableRow>
          );
        })}
      </RowList>
    </Card>
  );
}

function getNoRecoveryKey({ index, restSec }: Round, roundCount: number): TextKey {
  if (index === roundCount - 1) return 'timer.cues.final_bell';
  return restSec < RECOVERY_SEC ? 'timer.analysis.shortRest' : 'common.noValue';
}

function TableRow({ kind, children }: { kind: RowKind; children: ReactNode[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row accessible gap="xs" style={[styles.row, { borderColor: colors.border }]}>
      {COLUMN_FLEXES[kind].map((flex, index) => (
        <View key={index} style={{ flex }}>
          {children[index]}
        </View>
      ))}
    </Row>
  );
}

interface FigureProps {
  value?: number | null;
  previousValue?: number | null;
}

function Figure({ value = null, previousValue = null }: FigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <AppText variant="rowTitle">{value ?? getText('common.noValue')}</AppText>
      {previousValue !== null && (
        <AppText variant="axis" color="muted">
          {getText('timer.analysis.previous', { value: previousValue })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1 },
  figure: { minWidth: 48 },
});
