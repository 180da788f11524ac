import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import { getText } from '@/i18n/getText';
import { getZoneMinBpm, type Zone, ZONES } from '@/lib/domain/heart-rate/zones';

export function ZoneTable(): ReactElement {
  const { maxHr } = useProfile();
  return (
    <ListCard label={getText('timer.zones.title', { maxHr })}>
      {ZONES.map((zone) => (
        <ListRow
          key={zone}
          icon={Heart}
          color={`zone${zone}`}
          title={getText('timer.zones.name', { zone })}
          subtitle={getText(`timer.zones.descriptions.${zone}`)}
          trailing={<Metric variant="metricSmall" value={formatBpmRange(zone, maxHr)} />}
        />
      ))}
    </ListCard>
  );
}

function formatBpmRange(zone: Zone, maxHr: number): string {
  const nextZone = ZONES.find((candidate) => candidate > zone);
  const minBpm = getZoneMinBpm(zone, maxHr);
  if (!nextZone) return `${minBpm}+`;
  const nextMinBpm = getZoneMinBpm(nextZone, maxHr);
  return zone === 1 ? `< ${nextMinBpm}` : `${minBpm}–${nextMinBpm - 1}`;
}
