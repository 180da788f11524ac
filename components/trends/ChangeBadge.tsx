import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { getText } from '@/i18n/getText';

const ICONS = {
  level: Minus,
  up: TrendingUp,
  down: TrendingDown,
  faster: TrendingUp,
  slower: TrendingDown,
};

interface ChangeBadgeProps {
  percent: number;
  isPace?: boolean;
  /** Names what was compared. */
  suffix: string;
}

/** The tone is neutral, because less load is the goal in a taper. */
export function ChangeBadge({ percent, isPace = false, suffix }: ChangeBadgeProps): ReactElement {
  const direction = getDirection(percent, isPace);
  const change = getText(`history.trends.change.${direction}`, { percent: Math.abs(percent) });
  return <StatusBadge tone="muted" icon={ICONS[direction]} label={`${change} ${suffix}`} />;
}

function getDirection(percent: number, isPace: boolean): keyof typeof ICONS {
  if (percent === 0) return 'level';
  if (isPace) return percent < 0 ? 'faster' : 'slower';
  return percent > 0 ? 'up' : 'down';
}
