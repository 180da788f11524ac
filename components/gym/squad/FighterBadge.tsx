import BatteryLow from 'lucide-react-native/icons/battery-low';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { MakeWeightBadge } from '@/components/camp/MakeWeightBadge';
import { OfficialWeightBadge } from '@/components/camp/OfficialWeightBadge';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { getText } from '@/i18n/getText';
import type { SquadEntry } from '@/lib/domain/gym/squad';

/** The fighter's alert, or else their make-weight status. */
export function FighterBadge({
  entry: { alert, makeWeight, camp },
}: {
  entry: SquadEntry;
}): ReactElement | null {
  if (alert === 'low_readiness')
    return (
      <StatusBadge tone="warning" icon={BatteryLow} label={getText('gym.squad.lowReadiness')} />
    );
  if (alert === 'inactive')
    return <StatusBadge tone="muted" icon={Moon} label={getText('gym.squad.inactive')} />;
  if (makeWeight) return <MakeWeightBadge status={makeWeight.status} />;
  return camp && <OfficialWeightBadge camp={camp} />;
}
