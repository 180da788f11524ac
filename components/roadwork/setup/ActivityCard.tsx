import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StrapSettingsRow } from '@/components/heart-rate/StrapSettingsRow';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SPACING } from '@/constants/layout';
import { useGpsSignal, useLocationStatus } from '@/hooks/roadwork/useLocation';
import { getText } from '@/i18n/getText';
import type { RoadworkSettings } from '@/lib/db/roadwork/roadworkValues';
import { LocationNotice } from '../LocationNotice';
import { SignalBars } from '../SignalBars';
import { ModePicker } from './ModePicker';

export function ActivityCard({
  settings,
  onChange,
}: {
  settings: RoadworkSettings;
  onChange: (fields: Partial<RoadworkSettings>) => void;
}): ReactElement {
  const hasAccess = useLocationStatus(({ access }) => access === 'granted');
  return (
    <Card style={styles.card}>
      <ModePicker value={settings.mode} onChange={(mode) => onChange({ mode })} />
      {!settings.isIndoor && <LocationNotice />}
      <RowList>
        {!settings.isIndoor && hasAccess && <SignalRow />}
        <StrapSettingsRow />
        <SwitchRow
          icon={House}
          title={getText('roadwork.setup.indoor')}
          subtitle={getText('roadwork.setup.indoorHint')}
          value={settings.isIndoor}
          onChange={(isIndoor) => onChange({ isIndoor })}
        />
      </RowList>
    </Card>
  );
}

function SignalRow(): ReactElement {
  const signal = useGpsSignal();
  return (
    <ListRow
      leading={<SignalBars signal={signal} />}
      title={getText(`roadwork.signal.${signal}.title`)}
      subtitle={getText(`roadwork.signal.${signal}.hint`)}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs, gap: SPACING.sm },
});
