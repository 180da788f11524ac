import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { getText } from '@/i18n/getText';
import { exceedsLimit } from '@/lib/domain/camp/makeWeight';
import type { Camp } from '@/types/records';

export function OfficialWeightBadge({ camp }: { camp: Camp }): ReactElement | null {
  if (camp.officialKg === null) return null;
  return exceedsLimit(camp.officialKg, camp.targetKg) ? (
    <StatusBadge label={getText('camp.makeWeight.missed')} tone="warning" />
  ) : (
    <StatusBadge label={getText('camp.makeWeight.made')} tone="success" />
  );
}
