import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { formatClock } from '@/lib/domain/common/duration';
import type { LockScreenContent } from '@/types/services/timer';
import type { PanelProps } from '../panel/controls';

const REFRESH_INTERVAL_MS = 250;

/** Draws the fake's content. Its clock counts by itself, as the system's does. */
export function LockScreenPreview({ fakes: { lockScreen, clock } }: PanelProps): ReactElement {
  const { content } = useStore(lockScreen.controls);
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(clock.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  if (!content) return <div>Nothing is shown.</div>;
  return (
    <div style={{ display: 'grid', padding: 10, borderRadius: 12, background: '#000' }}>
      <strong>{content.title}</strong>
      {content.clock && (
        <strong style={{ fontSize: 28 }}>{formatClock(getClockSec(content.clock, nowMs))}</strong>
      )}
      {content.detail}
    </div>
  );
}

function getClockSec(
  { startMs, endMs }: NonNullable<LockScreenContent['clock']>,
  nowMs: number,
): number {
  return endMs === null
    ? Math.floor((nowMs - startMs) / 1000)
    : Math.max(0, Math.ceil((endMs - nowMs) / 1000));
}
