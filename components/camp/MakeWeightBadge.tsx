import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import type { Tone } from '@/components/ui/feedback/tones';
import { getText } from '@/i18n/getText';
import type { MakeWeightStatus } from '@/lib/domain/camp/makeWeight';

const TONES: Record<MakeWeightStatus, Tone> = {
  on_weight: 'success',
  on_track: 'success',
  behind: 'warning',
  unsafe: 'danger',
};

export function MakeWeightBadge({ status }: { status: MakeWeightStatus }): ReactElement {
  return <StatusBadge label={getText(`camp.makeWeight.statuses.${status}`)} tone={TONES[status]} />;
}
