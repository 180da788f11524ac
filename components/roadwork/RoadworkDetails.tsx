import type { ReactElement } from 'react';
import { SessionSummaryCard } from '@/components/history/SessionSummaryCard';
import type { Session } from '@/types/records';

export function RoadworkDetails({ session }: { session: Session }): ReactElement {
  return <SessionSummaryCard session={session} />;
}
