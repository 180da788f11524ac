import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Equal from 'lucide-react-native/icons/equal';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import type { Tone } from '@/components/ui/feedback/tones';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { type CampStatus, type FightResult, getCampStatus } from '@/lib/domain/camp/camp';
import type { Camp } from '@/types/records';

const BADGE_STYLES: Record<FightResult | CampStatus, { tone: Tone; icon: LucideIcon }> = {
  win: { tone: 'success', icon: Trophy },
  loss: { tone: 'danger', icon: X },
  draw: { tone: 'muted', icon: Equal },
  no_contest: { tone: 'muted', icon: Ban },
  planned: { tone: 'muted', icon: CalendarClock },
  active: { tone: 'muted', icon: CalendarClock },
  done: { tone: 'warning', icon: PencilLine },
};

/** Shows the result, or the camp's status while there is none. */
export function ResultBadge({ camp }: { camp: Camp }): ReactElement {
  const today = useToday();
  const key = camp.result ?? getCampStatus(camp, today);
  return <StatusBadge label={getText(`camp.result.names.${key}`)} {...BADGE_STYLES[key]} />;
}
