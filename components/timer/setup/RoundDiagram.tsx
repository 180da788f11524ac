import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Round } from '@/types/records';

export function RoundDiagram({ rounds }: { rounds: Round[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.diagram}>
      {rounds.map(({ index, workSec, restSec }) => (
        <Fragment key={index}>
          <View style={[styles.work, { flex: workSec, backgroundColor: colors.green }]} />
          {restSec > 0 && (
            <View style={[styles.rest, { flex: restSec, backgroundColor: colors.red }]} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  work: { height: 28, borderRadius: 6 },
  rest: { height: 12, borderRadius: 6 },
});
