import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { isMinor } from '@/lib/domain/account/profile';
import { getMakeWeightAdvice, type MakeWeightSummary } from '@/lib/domain/camp/makeWeight';

const TONES = {
  minor: 'warning',
  unsafe: 'danger',
  too_fast: 'warning',
  some_left: 'muted',
} as const;

export function MakeWeightAdvice({ summary }: { summary: MakeWeightSummary }): ReactElement | null {
  const advice = getMakeWeightAdvice(summary, isMinor(useProfile().dob, useToday()));
  return (
    advice && <Notice tone={TONES[advice]} message={getText(`camp.makeWeight.advice.${advice}`)} />
  );
}
